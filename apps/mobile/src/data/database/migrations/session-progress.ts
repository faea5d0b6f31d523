export const SESSION_PROGRESS_MIGRATION = `
  -- The plan of the session in progress. There is at most one.
  CREATE TABLE session_in_progress (id INTEGER PRIMARY KEY CHECK (id = 1), plan TEXT NOT NULL);

  -- Its events, in order. Replaying them restores the session after the app was killed.
  CREATE TABLE session_events (sequence_number INTEGER PRIMARY KEY, event TEXT NOT NULL);
`;
