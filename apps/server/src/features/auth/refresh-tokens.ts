import { timingSafeEqual } from 'node:crypto';

import type { TokenPair } from '@fitness/domain/auth';

import type { ServerContext } from '../../context';
import { createUnauthorizedError } from '../../security/access-tokens';
import { computeHmac } from '../../security/hash';
import {
  deleteTokenFamily,
  insertTokenFamily,
  rotateTokenFamily,
  type TokenGeneration,
} from './repository';

/** Each refresh restarts this period. */
const REFRESH_TOKEN_LIFETIME_MS = 365 * 24 * 3600 * 1000;

/**
 * A refresh token is derived from its family and generation. The database therefore holds no
 * token, and a repeated refresh returns the same successor.
 */
function encodeRefreshToken(
  { config }: ServerContext,
  { id, generation }: TokenGeneration,
): string {
  return `${id}.${generation}.${computeHmac(config.TOKEN_SECRET, 'refresh-token', id, generation)}`;
}

function decodeRefreshToken(context: ServerContext, token: string): TokenGeneration | null {
  const [id = '', generationText] = token.split('.');
  const claimed = { id, generation: Number(generationText) };
  const expectedBytes = Buffer.from(encodeRefreshToken(context, claimed));
  const actualBytes = Buffer.from(token);
  const isAuthentic =
    expectedBytes.length === actualBytes.length && timingSafeEqual(expectedBytes, actualBytes);
  return isAuthentic ? claimed : null;
}

function computeExpiry({ clock }: ServerContext): Date {
  return new Date(clock.now().getTime() + REFRESH_TOKEN_LIFETIME_MS);
}

function issueTokenPair(
  context: ServerContext,
  family: TokenGeneration & { userId: string },
): TokenPair {
  return {
    accessToken: context.accessTokens.issue(family.userId),
    refreshToken: encodeRefreshToken(context, family),
  };
}

/** Starts a token family for a user who has just signed in. */
export async function createTokenPair(context: ServerContext, userId: string): Promise<TokenPair> {
  return issueTokenPair(
    context,
    await insertTokenFamily(context.database, userId, computeExpiry(context)),
  );
}

/**
 * Exchanges `refreshToken` for its successor, any number of times until that successor is used.
 * Presenting it later means that two parties hold the family's tokens, so the family is revoked.
 */
export async function refreshTokens(
  context: ServerContext,
  refreshToken: string,
): Promise<TokenPair> {
  const presented = decodeRefreshToken(context, refreshToken);
  if (!presented) throw createUnauthorizedError('refreshToken has an invalid signature');

  const family = await rotateTokenFamily(context.database, presented, {
    now: context.clock.now(),
    expiresAt: computeExpiry(context),
  });
  if (!family) {
    await deleteTokenFamily(context.database, presented.id);
    throw createUnauthorizedError('refreshToken is expired, revoked or superseded');
  }
  return issueTokenPair(context, family);
}

export async function revokeRefreshToken(
  context: ServerContext,
  refreshToken: string,
): Promise<void> {
  const presented = decodeRefreshToken(context, refreshToken);
  if (presented) await deleteTokenFamily(context.database, presented.id);
}
