export const PLANS_MIGRATION = `
  CREATE TABLE plans (id TEXT PRIMARY KEY, document TEXT NOT NULL);
`;
