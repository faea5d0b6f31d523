/** The time series of sessions in progress. Their rows are deleted when the session is saved. */
export const OUTDOOR_MIGRATION = `
  CREATE TABLE heart_rate_samples (
    session_id TEXT NOT NULL,
    offset_ms INTEGER NOT NULL,
    bpm INTEGER NOT NULL,
    PRIMARY KEY (session_id, offset_ms)
  ) WITHOUT ROWID;

  CREATE TABLE location_fixes (
    id INTEGER PRIMARY KEY,
    pause_count INTEGER NOT NULL,
    timestamp_ms INTEGER NOT NULL,
    lat REAL NOT NULL,
    lng REAL NOT NULL,
    accuracy_m REAL
  );
`;
