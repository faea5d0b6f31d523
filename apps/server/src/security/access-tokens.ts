import { ApiError } from '@fitness/domain/api';
import { createSigner, createVerifier } from 'fast-jwt';

import type { Clock } from '../clock';
import type { Database } from '../database/connection';
import { createUserLookup } from './user-lookup';

const ACCESS_TOKEN_LIFETIME_SEC = 15 * 60;

interface Credentials {
  userId: string;
  expiresAt: Date;
}

export interface AccessTokens {
  issue(userId: string): string;
  /** Throws a 401 `ApiError` if `token` is invalid or expired, or its account is deleted. */
  verify(token: string): Promise<Credentials>;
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
  const doesUserExist = createUserLookup(database);

  function decodeToken(token: string): Credentials {
    try {
      const claims = verifyClaims(token) as { sub: string; exp: number };
      return { userId: claims.sub, expiresAt: new Date(claims.exp * 1000) };
    } catch {
      throw createUnauthorizedError('access token is malformed or has an invalid signature');
    }
  }

  return {
    issue(userId) {
      const exp = Math.floor(clock.now().getTime() / 1000) + ACCESS_TOKEN_LIFETIME_SEC;
      return signClaims({ sub: userId, exp });
    },
    async verify(token) {
      const credentials = decodeToken(token);
      if (credentials.expiresAt <= clock.now()) {
        throw createUnauthorizedError('access token has expired');
      }
      if (!(await doesUserExist(credentials.userId))) {
        throw createUnauthorizedError('access token belongs to a deleted account');
      }
      return credentials;
    },
  };
}
