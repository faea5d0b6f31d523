import { ApiError, type ErrorResponse } from '@fitness/domain/api';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { isDatabaseUnavailableError, isMissingReferenceError } from '../database/errors';

const ERROR_CODES_BY_STATUS: Record<number, string> = {
  404: 'not_found',
  413: 'payload_too_large',
  429: 'rate_limited',
};

function convertToApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) return error;
  if (error.statusCode !== undefined && error.statusCode >= 400 && error.statusCode < 500) {
    const errorCode = ERROR_CODES_BY_STATUS[error.statusCode] ?? 'invalid_request';
    return new ApiError(error.statusCode, errorCode, error.message);
  }
  if (isMissingReferenceError(error))
    return new ApiError(404, 'not_found', 'a referenced record was deleted');
  if (isDatabaseUnavailableError(error)) {
    return new ApiError(503, 'service_unavailable', 'database is unavailable');
  }
  return new ApiError(500, 'internal_error', 'internal server error');
}

/** Responds to every error with `{ errorCode, message }`. The cause of a 5xx goes to the log alone. */
export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { statusCode, errorCode, message, retryAfterSec } = convertToApiError(error);
  if (statusCode >= 500) request.log.error({ req: request, err: error }, 'request failed');
  if (retryAfterSec !== undefined) reply.header('retry-after', retryAfterSec);
  reply
    .status(statusCode)
    .type('application/json')
    .send({ errorCode, message, retryAfterSec } satisfies ErrorResponse);
}

export function handleUnknownRoute(request: FastifyRequest): never {
  throw new ApiError(404, 'not_found', `no ${request.method} route matches the path`);
}
