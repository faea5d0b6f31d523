import {
  ApiError,
  type Endpoint,
  type EndpointRequest,
  type EndpointResponse,
} from '@fitness/domain/api';

import type {
  HttpRequest,
  HttpResponse,
  Socket,
  SocketListeners,
  Transport,
} from '@/services/transport';

type Handler<Definition extends Endpoint> = (
  request: EndpointRequest<Definition> & { userId: string },
) => EndpointResponse<Definition>;
type SocketHandler = (client: SocketListeners) => Socket;

function matchPath(pathPattern: string, path: string) {
  const match = new RegExp(`^${pathPattern.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(path);
  return match && { ...match.groups };
}

/** Dispatches a transport's requests to handlers. An access token is the user's id. */
export function createRouter() {
  const handlersByEndpoint = new Map<Endpoint, (request: never) => unknown>();
  const socketHandlersByPath = new Map<string, SocketHandler>();
  const revokedUserIds = new Set<string>();

  function dispatchRequest({ method, path, headers, bodyText }: HttpRequest): unknown {
    const [pathname = '', queryString = ''] = path.split('?');
    const userId = headers.authorization?.replace('Bearer ', '');
    for (const [endpoint, handler] of handlersByEndpoint) {
      const params = endpoint.method === method && matchPath(endpoint.path, pathname);
      if (!params) continue;
      if (!endpoint.isPublic && (userId === undefined || revokedUserIds.has(userId))) {
        throw new ApiError(401, 'unauthorized', 'access token is invalid');
      }
      return handler({
        userId,
        params: endpoint.params?.parse(params),
        query: endpoint.query?.parse(Object.fromEntries(new URLSearchParams(queryString))),
        body: endpoint.body?.parse(JSON.parse(bodyText ?? 'null')),
      } as never);
    }
    throw new ApiError(404, 'not_found', `no handler for ${method} ${pathname}`);
  }

  async function sendRequest(request: HttpRequest): Promise<HttpResponse> {
    try {
      const bodyText = JSON.stringify(dispatchRequest(request));
      request.onBodyChunk?.(new TextEncoder().encode(bodyText));
      return { statusCode: 200, bodyText: request.onBodyChunk ? '' : bodyText };
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      const { statusCode, errorCode, message, retryAfterSec } = error;
      return { statusCode, bodyText: JSON.stringify({ errorCode, message, retryAfterSec }) };
    }
  }

  const transport: Transport = {
    baseUrl: 'http://localhost',
    send: sendRequest,
    openSocket(path, client) {
      const handler = socketHandlersByPath.get(path);
      if (handler === undefined) throw new Error(`no socket handler for ${path}`);
      return handler(client);
    },
  };

  return {
    transport,
    revokedUserIds,
    /** Registers or replaces the handler of `endpoint`. A handler throws `ApiError` to reject a request. */
    handle<Definition extends Endpoint>(endpoint: Definition, handler: Handler<Definition>): void {
      handlersByEndpoint.set(endpoint, handler);
    },
    handleSocket(path: string, handler: SocketHandler): void {
      socketHandlersByPath.set(path, handler);
    },
  };
}
