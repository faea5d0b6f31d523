import { z } from 'zod';

export const errorResponseSchema = z.object({
  errorCode: z.string(),
  message: z.string(),
  /** How long the rate limit that rejected the request still applies. */
  retryAfterSec: z.number().optional(),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;

/** The error codes that any route can return. A feature declares its own beside its endpoints. */
export type CommonErrorCode =
  | 'invalid_request'
  | 'payload_too_large'
  | 'unauthorized'
  | 'forbidden'
  | 'not_found'
  | 'rate_limited'
  | 'service_unavailable'
  | 'internal_error';

/** The reasons why the server does not show a user's workout, competition or event to others. */
export const publicationErrorCodeSchema = z.enum([
  'account_suspended',
  'abusive_language',
  'publication_rate_exceeded',
  'shared_workout_limit_reached',
]);
export type PublicationErrorCode = z.infer<typeof publicationErrorCodeSchema>;

/** An error response. Server code throws it, and the API client throws it again on the phone. */
export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly statusCode: number,
    readonly errorCode: string,
    message: string,
    readonly retryAfterSec?: number,
  ) {
    super(message);
  }
}
