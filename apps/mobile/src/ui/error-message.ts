import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

import { ApiError, type CommonErrorCode, type PublicationErrorCode } from '@fitness/domain/api';

import { NetworkError } from '@/data/api/network-error';
import { isStorageFullError } from '@/data/database/is-storage-full-error';

const FALLBACK_MESSAGE = 'Something went wrong. Try again.';
const STORAGE_FULL_MESSAGE = 'Your phone’s storage is full. Free some space, then try again.';

const COMMON_MESSAGES: Record<CommonErrorCode, string> = {
  invalid_request: 'Some of the details were not accepted. Check them and try again.',
  payload_too_large: 'This is too large to send.',
  unauthorized: 'Sign in again to continue.',
  forbidden: 'You are not allowed to do this.',
  not_found: 'This is no longer available.',
  rate_limited: 'Too many tries. Wait a little, then try again.',
  service_unavailable: 'The server is unavailable right now. Try again soon.',
  internal_error: 'The server had a problem. Try again soon.',
};

export const PUBLICATION_MESSAGES: Record<PublicationErrorCode, string> = {
  account_suspended:
    'A moderator has turned off sharing for your account. Your own training is not affected.',
  abusive_language: 'This has a word that others may find offensive. Reword it, then try again.',
  publication_rate_exceeded: 'You have shared a lot today. Try again tomorrow.',
  shared_workout_limit_reached:
    'You have reached the limit of shared workouts. Stop sharing one, then try again.',
};

/** Returns the text for a failed local write: that the storage is full, or else `message`. */
export function getSaveErrorMessage(error: unknown, message: string): string {
  return isStorageFullError(error) ? STORAGE_FULL_MESSAGE : message;
}

/** Returns the text that users see for `error`. `messagesByCode` adds or replaces error codes. */
export function getErrorMessage(
  error: unknown,
  messagesByCode: Partial<Record<string, string>> = {},
): string {
  if (error instanceof NetworkError)
    return 'The server could not be reached. Check your connection.';
  if (isStorageFullError(error)) return STORAGE_FULL_MESSAGE;
  if (!(error instanceof ApiError)) return FALLBACK_MESSAGE;
  if (error.errorCode === 'rate_limited' && error.retryAfterSec !== undefined) {
    const delay = formatDistanceStrict(error.retryAfterSec * 1000, 0, { roundingMethod: 'ceil' });
    return `Too many tries. Try again in ${delay}.`;
  }
  const messages: Partial<Record<string, string>> = {
    ...COMMON_MESSAGES,
    ...PUBLICATION_MESSAGES,
    ...messagesByCode,
  };
  return messages[error.errorCode] ?? FALLBACK_MESSAGE;
}
