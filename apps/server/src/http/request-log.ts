import { type FastifyReply, type FastifyRequest, LogController } from 'fastify';

/** Logs one line per request. Fastify's own request lines would include the URL. */
export function logResponse(request: FastifyRequest, reply: FastifyReply, done: () => void): void {
  const durationMs = Math.round(reply.elapsedTime);
  request.log.info({ req: request, statusCode: reply.statusCode, durationMs }, 'request completed');
  done();
}

export function createLogController(): LogController {
  return new LogController({ disableRequestLogging: true });
}
