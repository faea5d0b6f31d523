/** Tables derived from finished sessions by `indexSession`, so that statistics parse no document. */
export const STATISTICS_MIGRATION = `
  CREATE TABLE session_totals (
    started_at_ms INTEGER NOT NULL,
    session_id TEXT NOT NULL UNIQUE,
    rep_count INTEGER NOT NULL,
    tonnage_kg REAL NOT NULL,
    active_sec INTEGER NOT NULL,
    distance_m REAL NOT NULL,
    hr_avg INTEGER,
    zone_1_sec INTEGER NOT NULL,
    zone_2_sec INTEGER NOT NULL,
    zone_3_sec INTEGER NOT NULL,
    zone_4_sec INTEGER NOT NULL,
    zone_5_sec INTEGER NOT NULL,
    PRIMARY KEY (started_at_ms, session_id)
  ) WITHOUT ROWID;

  CREATE TABLE performances (
    session_id TEXT NOT NULL,
    metric TEXT NOT NULL,
    subject TEXT NOT NULL,
    exercise_id TEXT,
    custom_name TEXT,
    value REAL NOT NULL,
    started_at_ms INTEGER NOT NULL,
    PRIMARY KEY (session_id, metric, subject)
  );
  CREATE INDEX performances_by_value ON performances (metric, subject, value DESC, started_at_ms);
  CREATE INDEX performances_by_start ON performances (metric, subject, started_at_ms);

  -- The distinct pairs of performances, which SQLite could otherwise find only by a full scan.
  CREATE TABLE performance_subjects (
    metric TEXT NOT NULL,
    subject TEXT NOT NULL,
    PRIMARY KEY (metric, subject)
  ) WITHOUT ROWID;
`;
