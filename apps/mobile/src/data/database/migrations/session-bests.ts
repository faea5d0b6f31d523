/** Adds what the analysis reads of a session, and queues every session for `indexPendingSessions`. */
export const SESSION_BESTS_MIGRATION = `
  ALTER TABLE session_totals ADD COLUMN bests TEXT NOT NULL DEFAULT '{"exercises":[]}';
  INSERT OR IGNORE INTO unindexed_sessions SELECT id FROM sessions;
`;
