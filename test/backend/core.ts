import { randomInt, randomUUID } from 'node:crypto';

import { ApiError } from '@fitness/domain/api';
import {
  refreshTokensEndpoint,
  requestSignInCodeEndpoint,
  revokeRefreshTokenEndpoint,
  type User,
  verifySignInCodeEndpoint,
} from '@fitness/domain/auth';
import { generateFriendCode } from '@fitness/domain/friends';
import {
  pullChangesEndpoint,
  pushWritesEndpoint,
  type SyncChange,
  type SyncRecord,
  type SyncTable,
} from '@fitness/domain/sync';

import { createRouter } from './router';

export const SIGN_IN_CODE = '246810';

export type BackendCore = ReturnType<typeof createBackendCore>;

/** Users and synced tables, with the sign-in and sync endpoints. */
export function createBackendCore() {
  const router = createRouter();
  const usersByEmail = new Map<string, User>();
  const rowsByKey = new Map<string, SyncChange & { userId: string }>();
  let revision = 0;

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

  function writeRow(userId: string, change: Omit<SyncChange, 'revision'>): void {
    revision += 1;
    rowsByKey.set(`${userId}/${change.table}/${change.recordId}`, { ...change, userId, revision });
  }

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
  router.handle(pushWritesEndpoint, ({ userId, body }) => {
    for (const write of body.writes) writeRow(userId, write);
    return { rejections: [] };
  });
  router.handle(pullChangesEndpoint, ({ userId, query }) => ({
    changes: [...rowsByKey.values()]
      .filter((row) => row.userId === userId && row.revision > query.afterRevision)
      .sort((first, second) => first.revision - second.revision),
    hasMore: false,
  }));

  return {
    ...router,
    createTokens,
    findOrCreateUser,
    listUsers: () => [...usersByEmail.values()],
    saveRecord<Table extends SyncTable>(
      userId: string,
      table: Table,
      record: SyncRecord<Table>,
    ): void {
      writeRow(userId, { table, recordId: record.id, document: record });
    },
    listRecords<Table extends SyncTable>(userId: string, table: Table): SyncRecord<Table>[] {
      return [...rowsByKey.values()]
        .filter((row) => row.userId === userId && row.table === table && row.document !== null)
        .map((row) => row.document as SyncRecord<Table>);
    },
  };
}
