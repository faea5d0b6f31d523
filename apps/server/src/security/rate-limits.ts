import { ApiError } from '@fitness/domain/api';
import { sql } from 'kysely';

import type { ServerContext } from '../context';
import { computeHmac } from './hash';

/** A fixed-window limit that holds across server processes. */
export interface RateLimit {
  name: string;
  maxRequestCount: number;
  windowSec: number;
}

export class RateLimitError extends ApiError {
  constructor(limit: RateLimit, retryAfterSec: number) {
    super(
      429,
      'rate_limited',
      `${limit.name} exceed ${limit.maxRequestCount} per ${limit.windowSec} s`,
      retryAfterSec,
    );
  }
}

/** The table holds a hash, because a subject can be an email or IP address. */
function computeKeyHash({ config }: ServerContext, limit: RateLimit, subject: string): string {
  return computeHmac(config.TOKEN_SECRET, 'rate-limit', limit.name, limit.windowSec, subject);
}

/** Counts one request of `subject`, and throws a `RateLimitError` if it exceeds `limit`. */
export async function enforceRateLimit(
  context: ServerContext,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  const now = context.clock.now();
  const isExpired = sql`rate_limit_windows.expires_at <= ${now}`;
  const window = await context.database
    .insertInto('rateLimitWindows')
    .values({
      keyHash: computeKeyHash(context, limit, subject),
      requestCount: 1,
      expiresAt: new Date(now.getTime() + limit.windowSec * 1000),
    })
    .onConflict((conflict) =>
      conflict.column('keyHash').doUpdateSet({
        requestCount: sql`case when ${isExpired} then 1 else rate_limit_windows.request_count + 1 end`,
        expiresAt: sql`case when ${isExpired} then excluded.expires_at else rate_limit_windows.expires_at end`,
      }),
    )
    .returning(['requestCount', 'expiresAt'])
    .executeTakeFirstOrThrow();

  if (window.requestCount > limit.maxRequestCount) {
    throw new RateLimitError(limit, Math.ceil((window.expiresAt.getTime() - now.getTime()) / 1000));
  }
}

/** Takes back one request that `enforceRateLimit` counted and the server then failed to serve. */
export async function refundRateLimit(
  context: ServerContext,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  await context.database
    .updateTable('rateLimitWindows')
    .set({ requestCount: sql`greatest(request_count - 1, 0)` })
    .where('keyHash', '=', computeKeyHash(context, limit, subject))
    .execute();
}

export async function deleteExpiredRateLimitWindows({
  database,
  clock,
}: ServerContext): Promise<void> {
  await database.deleteFrom('rateLimitWindows').where('expiresAt', '<=', clock.now()).execute();
}
