import { ApiError } from '@fitness/domain/api';

/** A link can hold a malformed id, which the server rejects with 400 instead of 404. */
export function isMissingRecordError(error: unknown): boolean {
  return error instanceof ApiError && [400, 404].includes(error.statusCode);
}
