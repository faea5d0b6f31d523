export const EXERCISES_MIGRATION = `
  CREATE TABLE exercises (id TEXT PRIMARY KEY, document TEXT NOT NULL);
`;
