import { refreshTokensEndpoint, revokeRefreshTokenEndpoint } from '@fitness/domain/auth';
import { pullChangesEndpoint } from '@fitness/domain/sync';

import { CREDENTIALS_KEY } from '@/data/auth/authenticator';
import { buildBookmark } from '../../factories';
import { advanceTimers, createSyncFixture, EMAIL, respondWithError } from './create-sync-fixture';

const OTHER_EMAIL = 'other@example.test';

const bookmark = buildBookmark();
let phone: Awaited<ReturnType<typeof createSyncFixture>>;

beforeEach(async () => {
  jest.useFakeTimers();
  phone = await createSyncFixture();
});
afterEach(() => jest.clearAllTimers());

function callApi() {
  return phone.account.api.call(pullChangesEndpoint, { query: { afterRevision: 0 } });
}

describe('expired access token', () => {
  const renewedTokens = { accessToken: 'renewed-access', refreshToken: 'renewed-refresh' };

  beforeEach(() => {
    phone.backend.revokedUserIds.add(phone.account.api.getAccessToken());
    phone.backend.handle(refreshTokensEndpoint, () => renewedTokens);
  });

  test('is renewed, and the request is repeated', async () => {
    await expect(callApi()).resolves.toMatchObject({ hasMore: false });
  });

  test('is renewed once for parallel requests', async () => {
    await Promise.all([callApi(), callApi(), callApi()]);

    expect(phone.requests.filter(({ path }) => path === refreshTokensEndpoint.path)).toHaveLength(
      1,
    );
  });

  test('is replaced in secure storage', async () => {
    await callApi();

    expect(await phone.storage.secureStorage.getItem(CREDENTIALS_KEY)).toContain(
      renewedTokens.refreshToken,
    );
  });

  test('leaves the user signed in when the refresh gets a 5xx', async () => {
    phone.intercept(({ path }) =>
      path === refreshTokensEndpoint.path ? respondWithError(503) : undefined,
    );

    await callApi().catch(() => undefined);

    expect(phone.authenticator.getState()).toMatchObject({ status: 'signedIn', isExpired: false });
  });

  test('is not stored when the user signs out during the refresh', async () => {
    phone.intercept(({ path }) => {
      if (path === refreshTokensEndpoint.path) void phone.authenticator.signOut();
      return undefined;
    });

    await callApi();

    expect(await phone.storage.secureStorage.getItem(CREDENTIALS_KEY)).toBeNull();
  });
});

describe('rejected refresh token', () => {
  beforeEach(async () => {
    phone.backend.revokedUserIds.add(phone.account.user.id);
    phone.account.store.save('bookmarks', bookmark);
    await advanceTimers();
  });

  test('marks the sign-in as expired', () => {
    expect(phone.authenticator.getState()).toMatchObject({ isExpired: true });
  });

  test("the same user's queue continues after the next sign-in", async () => {
    await phone.switchUser(EMAIL);

    expect(phone.listServerBookmarks()).toEqual([bookmark]);
  });

  test('another user sees none of the queue', async () => {
    await phone.switchUser(OTHER_EMAIL);

    expect(phone.account.store.list('bookmarks')).toEqual([]);
  });

  test('another user uploads none of the queue', async () => {
    await phone.switchUser(OTHER_EMAIL);
    await advanceTimers(120_000);

    expect([...phone.listServerBookmarks(), ...phone.listServerBookmarks(OTHER_EMAIL)]).toEqual([]);
  });
});

describe('sign-out', () => {
  test('revokes the refresh token', async () => {
    await phone.authenticator.signOut();

    expect(phone.requests).toMatchObject([{ path: revokeRefreshTokenEndpoint.path }]);
  });

  test('works offline', async () => {
    phone.network.setOnline(false);

    await phone.authenticator.signOut();
    await phone.authenticator.restore();

    expect(phone.authenticator.getState().status).toBe('signedOut');
  });
});
