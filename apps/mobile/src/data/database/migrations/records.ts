export const RECORDS_MIGRATION = `
  CREATE TABLE profiles (id TEXT PRIMARY KEY, document TEXT NOT NULL);
  CREATE TABLE workouts (id TEXT PRIMARY KEY, document TEXT NOT NULL);
  CREATE TABLE recordings (id TEXT PRIMARY KEY, document TEXT NOT NULL);
  CREATE TABLE bookmarks (id TEXT PRIMARY KEY, document TEXT NOT NULL);
  CREATE TABLE analyses (id TEXT PRIMARY KEY, document TEXT NOT NULL);

  CREATE TABLE sessions (
    id TEXT PRIMARY KEY,
    document TEXT NOT NULL,
    state TEXT GENERATED ALWAYS AS (document ->> 'state') STORED,
    kind TEXT GENERATED ALWAYS AS (document ->> 'kind') STORED,
    workout_id TEXT GENERATED ALWAYS AS (document ->> 'workoutId') STORED,
    started_at TEXT GENERATED ALWAYS AS (strftime('%Y-%m-%dT%H:%M:%fZ', document ->> 'startedAt')) STORED
  );
  CREATE INDEX sessions_by_start ON sessions (state, started_at);
  CREATE INDEX sessions_by_kind ON sessions (kind, state, started_at);
  CREATE INDEX sessions_by_workout ON sessions (workout_id, state, started_at);

  -- One row for each record with a write that the server has not stored.
  CREATE TABLE outbox (
    sequence_number INTEGER PRIMARY KEY AUTOINCREMENT,
    table_name TEXT NOT NULL,
    record_id TEXT NOT NULL,
    error_code TEXT,
    error_message TEXT,
    UNIQUE (table_name, record_id)
  );

  -- JSON values that stay on this phone.
  CREATE TABLE settings (key TEXT PRIMARY KEY, value TEXT NOT NULL);
`;
