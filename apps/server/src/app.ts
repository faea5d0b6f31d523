import fastifyRateLimit from '@fastify/rate-limit';
import fastifySwagger from '@fastify/swagger';
import fastifyWebsocket from '@fastify/websocket';
import Fastify, { type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

import type { ServerContext } from './context';
import { FEATURES } from './features';
import { handleError, handleUnknownRoute } from './http/errors';
import { createLogController, logResponse } from './http/request-log';
import { createRouter } from './http/router';
import { compileSerializer } from './http/serialization';
import { compileValidator } from './http/validation';

const MAX_BODY_BYTES = 64 * 1024;
const MAX_SOCKET_MESSAGE_BYTES = 4 * 1024;
const REQUEST_TIMEOUT_MS = 120_000;

/** Builds the HTTP application. Its plugins and routes load on `ready`, `listen` or `inject`. */
export function buildApp(context: ServerContext): FastifyInstance {
  const { config } = context;
  const logger: FastifyBaseLogger = context.logger;
  const app = Fastify({
    loggerInstance: logger,
    logController: createLogController(),
    trustProxy: config.TRUST_PROXY ?? false,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: handleError,
  });

  app.setValidatorCompiler(compileValidator);
  app.setSerializerCompiler(compileSerializer);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(handleUnknownRoute);
  app.addHook('onResponse', logResponse);

  app.register(fastifyWebsocket, { options: { maxPayload: MAX_SOCKET_MESSAGE_BYTES } });
  app.register(fastifyRateLimit, {
    max: config.MAX_REQUESTS_PER_IP_PER_MINUTE,
    timeWindow: 60_000,
    // Clients read only the Retry-After header of a rejection.
    addHeadersOnExceeding: {
      'x-ratelimit-limit': false,
      'x-ratelimit-remaining': false,
      'x-ratelimit-reset': false,
    },
  });
  app.register(fastifySwagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Fitness API', version: '1' },
      components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });

  app.register(async (routeScope) => {
    let openApiJson: string | undefined;
    routeScope.get('/openapi.json', { schema: { hide: true } }, async (_request, reply) => {
      reply.type('application/json; charset=utf-8');
      return (openApiJson ??= JSON.stringify(app.swagger()));
    });
    const router = createRouter(routeScope, context);
    for (const feature of FEATURES) await feature.registerRoutes(router, context);
  });
  return app;
}
