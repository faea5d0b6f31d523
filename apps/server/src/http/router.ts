import type { Readable } from 'node:stream';

import {
  type Endpoint,
  type EndpointRequest,
  type EndpointResponse,
  errorResponseSchema,
} from '@fitness/domain/api';
import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest, FastifySchema } from 'fastify';

import type { ServerContext } from '../context';
import { createUnauthorizedError } from '../security/access-tokens';

const BEARER_PATTERN = /^Bearer (\S+)$/i;

/** A public route knows its caller by IP address (the /64 for IPv6), any other by user id. */
type Caller<Definition extends Endpoint> = Definition extends { isPublic: true }
  ? { clientAddress: string }
  : { userId: string };

/** A handler can stream a large response as JSON text, which is sent without validation. */
type Handler<Definition extends Endpoint> = (
  request: EndpointRequest<Definition> & Caller<Definition>,
) => Promise<EndpointResponse<Definition> | Readable>;

export interface Router {
  /** Registers `endpoint` with authentication, validation and its OpenAPI description. */
  registerEndpoint<Definition extends Endpoint>(
    endpoint: Definition,
    handler: Handler<Definition>,
    options?: { maxBodyBytes?: number },
  ): void;
  /** For routes that do not exchange JSON, such as tiles and WebSockets. */
  app: FastifyInstance;
}

function createRouteSchema(endpoint: Endpoint): FastifySchema {
  return {
    summary: endpoint.summary,
    security: endpoint.isPublic ? [] : [{ accessToken: [] }],
    ...(endpoint.params && { params: endpoint.params }),
    ...(endpoint.query && { querystring: endpoint.query }),
    ...(endpoint.body && { body: endpoint.body }),
    response: { 200: endpoint.response, default: errorResponseSchema },
  };
}

export function createRouter(app: FastifyInstance, context: ServerContext): Router {
  app.decorateRequest('userId', '');

  async function authenticateRequest(request: FastifyRequest): Promise<void> {
    const token = BEARER_PATTERN.exec(request.headers.authorization ?? '')?.[1];
    if (token === undefined)
      throw createUnauthorizedError('Authorization header has no bearer token');
    const { userId } = await context.accessTokens.verify(token);
    request.setDecorator('userId', userId);
  }

  return {
    app,
    registerEndpoint(endpoint, handler, options = {}) {
      app.route({
        method: endpoint.method,
        url: endpoint.path,
        schema: createRouteSchema(endpoint),
        bodyLimit: options.maxBodyBytes,
        // This runs after the rate limit and before the body is read.
        preParsing: endpoint.isPublic ? [] : [authenticateRequest],
        handler(request, reply) {
          reply.type('application/json; charset=utf-8');
          const { params, query, body } = request;
          const caller = endpoint.isPublic
            ? { clientAddress: normalizeIP(request.ip) }
            : { userId: request.getDecorator<string>('userId') };
          // The route schema has validated each part against the endpoint's types.
          return handler({ params, query, body, ...caller } as Parameters<typeof handler>[0]);
        },
      });
    },
  };
}
