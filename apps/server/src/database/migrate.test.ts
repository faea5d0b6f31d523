import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';

import { createThrowawayDatabase } from '../../../../test/server/throwaway-database';
import { migrateDatabase } from './migrate';
import { MIGRATIONS } from './migrations';

test('processes that start together apply each migration once', async () => {
  const database = await createThrowawayDatabase();
  onTestFinished(database.drop);

  await Promise.all([1, 2, 3].map(() => migrateDatabase(database.url)));

  const client = new pg.Client(database.url);
  await client.connect();
  const { rows } = await client.query('select name from kysely_migration order by name');
  await client.end();
  expect(rows.map(({ name }) => name)).toEqual(Object.keys(MIGRATIONS));
});
