import { ApiError } from '@fitness/domain/api';
import { createSigner, createVerifier } from 'fast-jwt';

import type { Clock } from '../clock';
import type { Database } from '../database/connection';

const ACCESS_TOKEN_LIFETIME_SEC = 15 * 60;
/** Bounds how long other processes accept the token of a deleted account. */
const CACHE_LIFETIME_MS = 5000;

export interface Credentials {
  userId: string;
  expiresAt: Date;
}

export interface AccessTokens {
  issue(userId: string): string;
  /** Throws a 401 `ApiError` if `token` is invalid or expired, or its account is deleted. */
  verify(token: string): Promise<Credentials>;
  /** Makes this process check each token against the database again. */
  clearCache(): void;
}

export function createUnauthorizedError(message: string): ApiError {
  return new ApiError(401, 'unauthorized', message);
}

export function createAccessTokens(secret: string, database: Database, clock: Clock): AccessTokens {
  const signClaims = createSigner({ key: secret, algorithm: 'HS256', noTimestamp: true });
  // `verify` compares the expiry with `clock`.
  const verifyClaims = createVerifier({
    key: secret,
    algorithms: ['HS256'],
    ignoreExpiration: true,
  });
  let cache = { credentialsByToken: new Map<string, Credentials>(), createdAtMs: 0 };

  function clearCache(): void {
    cache = { credentialsByToken: new Map(), createdAtMs: performance.now() };
  }

  function decodeToken(token: string): Credentials {
    try {
      const claims: { sub: string; exp: number } = verifyClaims(token);
      return { userId: claims.sub, expiresAt: new Date(claims.exp * 1000) };
    } catch {
      throw createUnauthorizedError('access token is malformed or has an invalid signature');
    }
  }

  async function loadCredentials(token: string): Promise<Credentials> {
    // Captured first, so that a result that predates `clearCache` stays out of the new cache.
    const { credentialsByToken } = cache;
    const credentials = decodeToken(token);
    const user = await database
      .selectFrom('users')
      .select('id')
      .where('id', '=', credentials.userId)
      .executeTakeFirst();
    if (!user) throw createUnauthorizedError('access token belongs to a deleted account');
    credentialsByToken.set(token, credentials);
    return credentials;
  }

  return {
    issue(userId) {
      const exp = Math.floor(clock.now().getTime() / 1000) + ACCESS_TOKEN_LIFETIME_SEC;
      return signClaims({ sub: userId, exp });
    },
    async verify(token) {
      if (performance.now() - cache.createdAtMs > CACHE_LIFETIME_MS) clearCache();
      const credentials = cache.credentialsByToken.get(token) ?? (await loadCredentials(token));
      if (credentials.expiresAt <= clock.now())
        throw createUnauthorizedError('access token has expired');
      return credentials;
    },
    clearCache,
  };
}
