import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { setUpTestServer } from '../../../../test/server/test-server';
import { createUserLookup } from './user-lookup';

const server = await setUpTestServer();

test('calls that share a query each get the result for their own user', async () => {
  const user = await server.createUser();
  const doesUserExist = createUserLookup(server.database);

  expect(await Promise.all([randomUUID(), user.id, randomUUID()].map(doesUserExist))).toEqual([
    false,
    true,
    false,
  ]);
});
