import { getProfileEndpoint, getSessionEndpoint } from '@fitness/domain/sync';
import { expect, test } from 'vitest';

import { buildSession } from '../../../../../test/factories';
import { setUpTestServer } from '../../../../../test/server/test-server';

const server = await setUpTestServer();

test('returns the profile that the user last pushed', async () => {
  const user = await server.createUser();
  const profile = await user.saveRecord('profiles', { ...user.profile, weightUnit: 'lb' });

  expect(await user.call(getProfileEndpoint)).toEqual(profile);
});

test('returns a pushed session unchanged', async () => {
  const user = await server.createUser();
  const session = await user.saveRecord('sessions', buildSession());

  expect(await user.call(getSessionEndpoint, { params: { id: session.id } })).toEqual(session);
});

test('responds with 404 for a deleted session', async () => {
  const user = await server.createUser();
  const session = await user.saveRecord('sessions', buildSession());
  await user.deleteRecord('sessions', session.id);

  await expect(user.call(getSessionEndpoint, { params: { id: session.id } })).rejects.toMatchObject(
    {
      statusCode: 404,
      errorCode: 'not_found',
    },
  );
});
