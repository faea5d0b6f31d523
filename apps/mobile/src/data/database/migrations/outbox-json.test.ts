import { migrateDatabase } from '@/data/database/migrate-database';
import { createLocalStore } from '@/data/store/local-store';
import { openSqliteDatabase } from '../../../../../../test/support/sqlite-databases';
import { ACCOUNT_MIGRATIONS } from '.';
import { OUTBOX_JSON_MIGRATION } from './outbox-json';

test.each([
  ['note,activeSec', ['note', 'activeSec']],
  [null, null],
])('a pending write with changed_fields %s keeps its fields', (storedFields, expectedFields) => {
  const database = openSqliteDatabase();
  const migrationIndex = ACCOUNT_MIGRATIONS.indexOf(OUTBOX_JSON_MIGRATION);
  migrateDatabase(database, ACCOUNT_MIGRATIONS.slice(0, migrationIndex));
  database.run(
    "INSERT INTO outbox (table_name, record_id, changed_fields) VALUES ('sessions', 'id', ?)",
    [storedFields],
  );

  migrateDatabase(database, ACCOUNT_MIGRATIONS);

  const [write] = createLocalStore(database).outbox.listPendingWrites(1);
  expect(write.changedFields).toEqual(expectedFields);
});
