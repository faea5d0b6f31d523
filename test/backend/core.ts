import { randomInt, randomUUID } from 'node:crypto';

import { deleteAccountEndpoint, exchangeDeletionsEndpoint } from '@fitness/domain/account';
import { ApiError } from '@fitness/domain/api';
import {
  refreshTokensEndpoint,
  requestSignInCodeEndpoint,
  revokeRefreshTokenEndpoint,
  type User,
  verifySignInCodeEndpoint,
} from '@fitness/domain/auth';
import { generateFriendCode } from '@fitness/domain/friends';

import { createRouter } from './router';
import { registerSync } from './sync';

export const SIGN_IN_CODE = '246810';

export type BackendCore = ReturnType<typeof createBackendCore>;

/** Users and synced tables, with the sign-in and sync endpoints. */
export function createBackendCore() {
  const router = createRouter();
  const usersByEmail = new Map<string, User>();
  const deletedUserIds = new Set<string>();

  const createTokens = (userId: string) => ({ accessToken: userId, refreshToken: userId });

  function findOrCreateUser(email: string): User {
    const user = usersByEmail.get(email) ?? {
      id: randomUUID(),
      email,
      friendCode: generateFriendCode(randomInt),
    };
    usersByEmail.set(email, user);
    return user;
  }

  function deleteUser(userId: string) {
    for (const user of usersByEmail.values())
      if (user.id === userId) usersByEmail.delete(user.email);
    deletedUserIds.add(userId);
    router.revokedUserIds.add(userId);
    return { userId, receipt: userId };
  }

  router.handle(deleteAccountEndpoint, ({ userId }) => deleteUser(userId));
  router.handle(exchangeDeletionsEndpoint, ({ body }) => ({
    deletions: body.userIds.filter((id) => deletedUserIds.has(id)).map(deleteUser),
  }));
  router.handle(requestSignInCodeEndpoint, () => ({}));
  router.handle(revokeRefreshTokenEndpoint, () => ({}));
  router.handle(verifySignInCodeEndpoint, ({ body }) => {
    if (body.code !== SIGN_IN_CODE) throw new ApiError(400, 'invalid_code', 'code is invalid');
    const user = findOrCreateUser(body.email);
    router.revokedUserIds.delete(user.id);
    return { user, tokens: createTokens(user.id) };
  });
  router.handle(refreshTokensEndpoint, ({ body }) => {
    if (router.revokedUserIds.has(body.refreshToken))
      throw new ApiError(401, 'unauthorized', 'refreshToken is revoked');
    return createTokens(body.refreshToken);
  });

  return {
    ...router,
    ...registerSync(router),
    createTokens,
    deleteUser,
    findOrCreateUser,
    listUsers: () => [...usersByEmail.values()],
  };
}
