import {
  ApiError,
  type Endpoint,
  type EndpointInput,
  type EndpointResponse,
  errorResponseSchema,
  formatRequestPath,
} from '@fitness/domain/api';

import type { HttpRequest, HttpResponse, Transport } from '@/services/transport';
import { NetworkError, TimeoutError } from './network-error';

export const REQUEST_TIMEOUT_MS = 8000;
/** A large body extends the timeout, so that a long recording uploads over a slow connection. */
const MIN_UPLOAD_BYTES_PER_SEC = 20_000;

export interface RequestOptions {
  /** Replaces the 8 s default, for a response that can be large. */
  timeoutMs?: number;
  /** Aborting it ends the request with a `NetworkError`. */
  signal?: AbortSignal;
}

interface RequestParts {
  params?: unknown;
  query?: unknown;
  body?: unknown;
}

async function sendWithTimeout(
  transport: Transport,
  request: Omit<HttpRequest, 'signal'>,
  { timeoutMs = REQUEST_TIMEOUT_MS, signal }: RequestOptions,
): Promise<HttpResponse> {
  if (signal?.aborted) throw new NetworkError(`${request.method} request was aborted`);
  const uploadMs = Math.floor((request.bodyText?.length ?? 0) / MIN_UPLOAD_BYTES_PER_SEC) * 1000;
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  const timer = setTimeout(abortRequest, timeoutMs + uploadMs);
  signal?.addEventListener('abort', abortRequest);
  try {
    return await transport.send({ ...request, signal: controller.signal });
  } catch (cause) {
    if (controller.signal.aborted && !signal?.aborted) {
      throw new TimeoutError(`${request.method} request exceeded ${timeoutMs + uploadMs} ms`);
    }
    throw new NetworkError(`${request.method} request received no response`, { cause });
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortRequest);
  }
}

/** A body in another format comes from a proxy or a captive portal, and says nothing about the request. */
export function parseResponse({ statusCode, bodyText }: HttpResponse): unknown {
  // A proxy's size limit rejects the same request every time, as the API's does.
  if (statusCode === 413)
    throw new ApiError(statusCode, 'payload_too_large', 'request body is too large');

  const foreignResponseMessage = `response with status ${statusCode} did not come from the API`;
  let body: unknown;
  try {
    body = JSON.parse(bodyText);
  } catch {
    throw new NetworkError(foreignResponseMessage);
  }
  if (statusCode < 400) return body;

  const error = errorResponseSchema.safeParse(body).data;
  if (!error) throw new NetworkError(foreignResponseMessage);
  throw new ApiError(statusCode, error.errorCode, error.message, error.retryAfterSec);
}

/** Sends one request. Throws `ApiError` for an error response and `NetworkError` for none. */
export async function callEndpoint<Definition extends Endpoint>(
  transport: Transport,
  endpoint: Definition,
  input: EndpointInput<Definition>,
  { accessToken, ...options }: RequestOptions & { accessToken?: string } = {},
): Promise<EndpointResponse<Definition>> {
  const parts = input as RequestParts;
  const hasBody = parts.body !== undefined;
  const request = {
    method: endpoint.method,
    path: formatRequestPath(endpoint.path, parts),
    headers: {
      ...(hasBody && { 'content-type': 'application/json' }),
      ...(accessToken !== undefined && { authorization: `Bearer ${accessToken}` }),
    },
    bodyText: hasBody ? JSON.stringify(parts.body) : undefined,
  };
  const response = await sendWithTimeout(transport, request, options);
  return endpoint.response.parse(parseResponse(response)) as EndpointResponse<Definition>;
}
