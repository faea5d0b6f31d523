import { ApiError, type PublicationErrorCode } from '@fitness/domain/api';
import { containsAbusiveLanguage } from '@fitness/domain/moderation';

import type { ServerContext } from '../../context';
import { enforceRateLimit, RateLimitError } from '../../security/rate-limits';
import { isSuspended } from '../reports';

const DAY_SEC = 24 * 3600;

interface Publication {
  /** Every text of the content that other users can read. */
  texts: readonly string[];
  /** An edit of published content does not count toward the daily limit. */
  isNew: boolean;
}

export class PublicationError extends ApiError {
  constructor(
    statusCode: number,
    override readonly errorCode: PublicationErrorCode,
    message: string,
  ) {
    super(statusCode, errorCode, message);
  }
}

async function countPublication(context: ServerContext, userId: string): Promise<void> {
  const maxRequestCount = context.config.MAX_PUBLICATIONS_PER_USER_PER_DAY;
  try {
    await enforceRateLimit(
      context,
      { name: 'publications per user', maxRequestCount, windowSec: DAY_SEC },
      userId,
    );
  } catch (error) {
    if (!(error instanceof RateLimitError)) throw error;
    throw new PublicationError(429, 'publication_rate_exceeded', error.message);
  }
}

/** Throws a `PublicationError` unless the user may show the content to other users. */
export async function authorizePublication(
  context: ServerContext,
  userId: string,
  { texts, isNew }: Publication,
): Promise<void> {
  if (await isSuspended(context.database, userId)) {
    throw new PublicationError(403, 'account_suspended', 'the operator has suspended the caller');
  }
  if (texts.some(containsAbusiveLanguage)) {
    throw new PublicationError(400, 'abusive_language', 'a shared text contains an abusive word');
  }
  if (isNew) await countPublication(context, userId);
}
