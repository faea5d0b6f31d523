import {
  refreshTokensEndpoint,
  revokeRefreshTokenEndpoint,
  type TokenPair,
} from '@fitness/domain/auth';
import { pullChangesEndpoint } from '@fitness/domain/sync';
import { createSigner } from 'fast-jwt';
import { describe, expect, test } from 'vitest';

import { signIn } from '../../../../../test/server/sign-in';
import { setUpTestServer } from '../../../../../test/server/test-server';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;
const UNAUTHORIZED = { statusCode: 401, errorCode: 'unauthorized' };

const server = await setUpTestServer();

async function getStatusWithToken(accessToken: string): Promise<number> {
  const response = await server.anonymous.send(pullChangesEndpoint, {
    query: { afterRevision: 0 },
    headers: { authorization: `Bearer ${accessToken}` },
  });
  return response.statusCode;
}

function refreshTokens({ refreshToken }: Pick<TokenPair, 'refreshToken'>) {
  return server.anonymous.call(refreshTokensEndpoint, { body: { refreshToken } });
}

describe('access token', () => {
  test('is valid just before 15 minutes have passed', async () => {
    const { tokens } = await signIn(server);
    server.clock.advanceBy(15 * MINUTE_MS - 1000);

    expect(await getStatusWithToken(tokens.accessToken)).toBe(200);
  });

  test('expires after 15 minutes, also when it was verified before', async () => {
    const { tokens } = await signIn(server);
    await getStatusWithToken(tokens.accessToken);
    server.clock.advanceBy(15 * MINUTE_MS);

    expect(await getStatusWithToken(tokens.accessToken)).toBe(401);
  });

  test.each([
    ['signed with another secret', { key: 'another-secret-of-sufficient-length' }],
    ['unsigned', { algorithm: 'none' }],
  ] as const)('is rejected when %s', async (_, signerOptions) => {
    const user = await server.createUser();

    const accessToken = createSigner(signerOptions)({ sub: user.id, exp: 2 ** 32 });

    expect(await getStatusWithToken(accessToken)).toBe(401);
  });

  test('cannot be replaced by a refresh token', async () => {
    const { tokens } = await signIn(server);

    expect(await getStatusWithToken(tokens.refreshToken)).toBe(401);
  });
});

describe('refresh token', () => {
  test('renews an expired access token', async () => {
    const { tokens } = await signIn(server);
    server.clock.advanceBy(300 * DAY_MS);

    expect(await getStatusWithToken((await refreshTokens(tokens)).accessToken)).toBe(200);
  });

  test('rotates on use', async () => {
    const { tokens } = await signIn(server);

    expect((await refreshTokens(tokens)).refreshToken).not.toBe(tokens.refreshToken);
  });

  test('returns the same successor when a refresh is repeated after a lost response', async () => {
    const { tokens } = await signIn(server);
    const lostTokens = await refreshTokens(tokens);
    server.clock.advanceBy(30 * DAY_MS);

    expect((await refreshTokens(tokens)).refreshToken).toBe(lostTokens.refreshToken);
  });

  test('is rejected once its successor has been used', async () => {
    const { tokens } = await signIn(server);
    await refreshTokens(await refreshTokens(tokens));

    await expect(refreshTokens(tokens)).rejects.toMatchObject(UNAUTHORIZED);
  });

  test('revokes its family when it is presented after its successor', async () => {
    const { tokens } = await signIn(server);
    const latestTokens = await refreshTokens(await refreshTokens(tokens));

    await refreshTokens(tokens).catch(() => undefined);

    await expect(refreshTokens(latestTokens)).rejects.toMatchObject(UNAUTHORIZED);
  });

  test('is rejected with an altered generation', async () => {
    const { tokens } = await signIn(server);

    const refreshToken = tokens.refreshToken.replace('.0.', '.1.');

    await expect(refreshTokens({ refreshToken })).rejects.toMatchObject(UNAUTHORIZED);
  });

  test('expires after a year without use', async () => {
    const { tokens } = await signIn(server);
    server.clock.advanceBy(365 * DAY_MS);

    await expect(refreshTokens(tokens)).rejects.toMatchObject(UNAUTHORIZED);
  });

  test('is rejected after revocation', async () => {
    const { tokens } = await signIn(server);

    await server.anonymous.call(revokeRefreshTokenEndpoint, { body: tokens });

    await expect(refreshTokens(tokens)).rejects.toMatchObject(UNAUTHORIZED);
  });

  test("stays valid after the revocation of another device's token", async () => {
    const firstDevice = await signIn(server);
    const secondDevice = await signIn(server, firstDevice.user.email);

    await server.anonymous.call(revokeRefreshTokenEndpoint, { body: firstDevice.tokens });

    await expect(refreshTokens(secondDevice.tokens)).resolves.toHaveProperty('accessToken');
  });
});
