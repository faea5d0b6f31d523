export const RECONCILIATION_MIGRATION = `
  ALTER TABLE outbox ADD COLUMN is_conditional INTEGER NOT NULL DEFAULT FALSE;

  ALTER TABLE sessions ADD COLUMN import_key TEXT
    GENERATED ALWAYS AS (iif(json_valid(document), document ->> 'importKey', NULL));
  CREATE INDEX sessions_by_import_key ON sessions (import_key) WHERE import_key IS NOT NULL;
`;
