/**
 * Empties the derived tables and queues every session for `indexPendingSessions`. A later change
 * to `indexSession` needs only a migration with the last statement.
 */
export const EXERCISE_STATISTICS_MIGRATION = `
  DELETE FROM session_totals;
  DELETE FROM performance_subjects;
  DELETE FROM performances;

  ALTER TABLE session_totals ADD COLUMN muscle_set_counts TEXT NOT NULL DEFAULT '{}';
  ALTER TABLE performances ADD COLUMN custom_traits TEXT;
  ALTER TABLE performances ADD COLUMN merit INTEGER NOT NULL DEFAULT 0;
  DROP INDEX performances_by_value;
  CREATE INDEX performances_by_merit ON performances (metric, subject, merit DESC, started_at_ms);

  CREATE TABLE unindexed_sessions (session_id TEXT PRIMARY KEY) WITHOUT ROWID;
  INSERT OR IGNORE INTO unindexed_sessions SELECT id FROM sessions;
`;
