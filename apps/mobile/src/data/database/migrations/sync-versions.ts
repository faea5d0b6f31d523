const TABLE_NAMES = ['profiles', 'workouts', 'sessions', 'recordings', 'bookmarks', 'analyses'];

function selectSetting(key: string): string {
  return `(SELECT value ->> '$' FROM settings WHERE key = '${key}' AND json_valid(value))`;
}

const LAST_REVISION = `coalesce(${selectSetting('sync.lastRevision')}, 0)`;

/** An existing record includes every write up to the last pulled revision. */
const FIELD_VERSIONS = `json_object('id', json_object(
  'revision', ${LAST_REVISION}, 'baseRevision', ${LAST_REVISION}, 'deviceId', 'server'
))`;

function migrateTable(tableName: string): string {
  return `
    INSERT INTO record_versions
      SELECT '${tableName}', id, ${LAST_REVISION}, ${FIELD_VERSIONS}
      FROM ${tableName};
    INSERT INTO sync_cursors
      SELECT '${tableName}', ${LAST_REVISION}, TRUE FROM settings WHERE key = 'sync.lastSyncedAt';
  `;
}

export const SYNC_VERSIONS_MIGRATION = `
  -- The server's revision and field versions of each record and tombstone, as last received.
  CREATE TABLE record_versions (
    table_name TEXT NOT NULL,
    record_id TEXT NOT NULL,
    revision INTEGER NOT NULL,
    field_versions TEXT NOT NULL CHECK (json_valid(field_versions)),
    PRIMARY KEY (table_name, record_id)
  ) WITHOUT ROWID;

  CREATE TABLE sync_cursors (
    table_name TEXT PRIMARY KEY,
    after_revision INTEGER NOT NULL,
    is_downloaded INTEGER NOT NULL
  );

  -- Rows that this release cannot read, with their content unchanged.
  CREATE TABLE quarantine (
    table_name TEXT NOT NULL,
    row_id TEXT NOT NULL,
    reason TEXT NOT NULL CHECK (reason IN ('corrupt', 'unsupported')),
    content TEXT NOT NULL,
    PRIMARY KEY (table_name, row_id, reason)
  );

  ALTER TABLE outbox RENAME TO previous_outbox;
  CREATE TABLE outbox (
    sequence_number INTEGER PRIMARY KEY AUTOINCREMENT,
    table_name TEXT NOT NULL,
    record_id TEXT NOT NULL,
    -- The id of the launch that made the write. NULL is that of the launch that sends it.
    device_id TEXT,
    -- Comma-separated. NULL is the whole record.
    changed_fields TEXT,
    base_revision INTEGER NOT NULL DEFAULT 0,
    is_replay INTEGER NOT NULL DEFAULT FALSE,
    error_code TEXT,
    error_message TEXT
  );
  CREATE INDEX outbox_by_record ON outbox (table_name, record_id);
  INSERT INTO outbox
    SELECT sequence_number, table_name, record_id, ${selectSetting('sync.deviceId')}, NULL,
      ${LAST_REVISION}, FALSE, error_code, error_message
    FROM previous_outbox;
  DROP TABLE previous_outbox;

  ${TABLE_NAMES.map(migrateTable).join('')}
  UPDATE settings SET key = 'sync.checkpoint' WHERE key = 'sync.lastRevision';
  DELETE FROM settings WHERE key = 'sync.deviceId';
`;
