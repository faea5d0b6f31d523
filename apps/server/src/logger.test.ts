import { once } from 'node:events';

import { refreshTokensEndpoint, verifySignInCodeEndpoint } from '@fitness/domain/auth';
import { sql } from 'kysely';
import { beforeEach, expect, test } from 'vitest';
import WebSocket from 'ws';

import { buildBookmark } from '../../../test/factories';
import { requestSignInCode } from '../../../test/server/sign-in';
import { setUpTestServer } from '../../../test/server/test-server';

const LATITUDE = 48.152137;

const server = await setUpTestServer({ environment: { LOG_LEVEL: 'debug' } });

beforeEach(() => {
  server.logLines.length = 0;
});

/** Omits the time and process id, whose digits could match a code by chance. */
function readLog(): string {
  expect(server.logLines).not.toHaveLength(0);
  return server.logLines.join('').replace(/"(time|pid)":\d+/g, '');
}

test('logs one line per request, with its route pattern', async () => {
  await server.app.inject('/v1/sessions/abc');

  expect(server.logLines.map((line) => JSON.parse(line))).toMatchObject([
    { req: { method: 'GET', route: '/v1/sessions/:id' }, statusCode: 401 },
  ]);
});

test('logs no address, code or token of a sign-in', async () => {
  const body = await requestSignInCode(server);
  const { tokens } = await server.anonymous.call(verifySignInCodeEndpoint, { body });
  await server.anonymous.call(refreshTokensEndpoint, { body: tokens });
  await server.app.inject({
    url: '/v1/profile',
    headers: { authorization: `Bearer ${tokens.accessToken}` },
  });

  const secrets = [body.email, body.code, tokens.accessToken, tokens.refreshToken];
  expect(secrets.filter((secret) => readLog().includes(secret))).toEqual([]);
});

test('logs no coordinates of a body', async () => {
  const user = await server.createUser();

  await user.saveRecord('bookmarks', buildBookmark({ lat: LATITUDE }));

  expect(readLog()).not.toContain(LATITUDE);
});

test.each([`/health?lat=${LATITUDE}`, `/unknown/${LATITUDE}?lat=${LATITUDE}`])(
  'logs no part of the URL %s',
  async (url) => {
    await server.app.inject(url);

    expect(readLog()).not.toContain(LATITUDE);
  },
);

test.each([
  ['a data exception', sql`select ${LATITUDE}::integer`],
  ['a constraint violation', sql`insert into users (email) values (${LATITUDE})`],
])('logs no value that %s quotes', async (_, statement) => {
  await statement
    .execute(server.database)
    .catch((error) => server.context.logger.error({ err: error }, 'failed'));

  expect(readLog()).not.toContain(LATITUDE);
});

test('logs no address that an SMTP error quotes', () => {
  server.context.logger.error(
    { err: new Error('550 <athlete@example.test>: unknown user') },
    'failed',
  );

  expect(readLog()).not.toContain('athlete');
});

test('logs no URL of a WebSocket upgrade on an HTTP route', async () => {
  const socket = new WebSocket(`${await server.listen()}/health?lat=${LATITUDE}`);

  await once(socket, 'close');

  expect(readLog()).not.toContain(LATITUDE);
});
