import { expect, test } from 'vitest';

import { createDatabaseIfMissing } from './databases';
import { findFreePort } from './network';

test('reports an unreachable PostgreSQL in one line that names DATABASE_URL', async () => {
  const databaseUrl = `postgres://user:password@127.0.0.1:${await findFreePort()}/missing`;

  await expect(createDatabaseIfMissing(databaseUrl)).rejects.toThrow(/^[^\n]*DATABASE_URL[^\n]*$/);
});
