import {
  ApiError,
  type Endpoint,
  type EndpointInput,
  type EndpointResponse,
  errorResponseSchema,
} from '@fitness/domain/api';

import type { HttpRequest, HttpResponse, Transport } from '../../services/transport';
import { NetworkError } from './network-error';

const REQUEST_TIMEOUT_MS = 8000;
/** A large body extends the timeout, so that a long recording uploads over a slow connection. */
const MIN_UPLOAD_BYTES_PER_MS = 20;

interface RequestParts {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: unknown;
}

function buildPath(pathPattern: string, { params = {}, query = {} }: RequestParts): string {
  const path = pathPattern.replace(/:(\w+)/g, (_match, name: string) =>
    encodeURIComponent(String(params[name])),
  );
  const queryString = Object.entries(query)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`)
    .join('&');
  return queryString === '' ? path : `${path}?${queryString}`;
}

async function sendWithTimeout(
  transport: Transport,
  request: Omit<HttpRequest, 'signal'>,
): Promise<HttpResponse> {
  const uploadMs =
    Math.floor((request.bodyText?.length ?? 0) / MIN_UPLOAD_BYTES_PER_MS / 1000) * 1000;
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS + uploadMs);
  try {
    return await transport.send({ ...request, signal: controller.signal });
  } catch (cause) {
    throw new NetworkError(`${request.method} request received no response`, { cause });
  } finally {
    clearTimeout(timer);
  }
}

function parseErrorResponse({ statusCode, bodyText }: HttpResponse): Error {
  try {
    const { errorCode, message } = errorResponseSchema.parse(JSON.parse(bodyText));
    return new ApiError(statusCode, errorCode, message);
  } catch {
    // A proxy or a captive portal answered, so the status says nothing about the request.
    return new NetworkError(`response with status ${statusCode} did not come from the API`);
  }
}

/** Sends one request. Throws `ApiError` for an error response and `NetworkError` for none. */
export async function callEndpoint<Definition extends Endpoint>(
  transport: Transport,
  endpoint: Definition,
  input: EndpointInput<Definition>,
  accessToken?: string,
): Promise<EndpointResponse<Definition>> {
  const parts = input as RequestParts;
  const hasBody = parts.body !== undefined;
  const response = await sendWithTimeout(transport, {
    method: endpoint.method,
    path: buildPath(endpoint.path, parts),
    headers: {
      ...(hasBody && { 'content-type': 'application/json' }),
      ...(accessToken !== undefined && { authorization: `Bearer ${accessToken}` }),
    },
    bodyText: hasBody ? JSON.stringify(parts.body) : undefined,
  });
  if (response.statusCode >= 400) throw parseErrorResponse(response);
  return endpoint.response.parse(JSON.parse(response.bodyText)) as EndpointResponse<Definition>;
}
