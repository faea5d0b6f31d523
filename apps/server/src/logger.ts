import type { FastifyRequest } from 'fastify';
import pg from 'pg';
import { type DestinationStream, type Logger, pino } from 'pino';

import type { Config } from './config';

const EMAIL_PATTERN = /[^\s<>"]+@[^\s<>"]+/g;
const LOG_BUFFER_BYTES = 8192;
const LOG_FLUSH_INTERVAL_MS = 250;
const DATA_EXCEPTION_CLASS = '22';

/** Returns `error.message` without user data: SMTP replies and data exceptions quote values. */
function redactMessage(error: Error): string {
  if (error instanceof pg.DatabaseError && error.code?.startsWith(DATA_EXCEPTION_CLASS)) {
    return `data exception in ${error.routine}`;
  }
  return error.message.replace(EMAIL_PATTERN, '[email]');
}

/** Keeps a fixed set of properties, because others (such as pg's `detail`) hold row values. */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    message: redactMessage(error),
    stack: error.stack
      ?.split('\n')
      .filter((line) => line.startsWith('    at '))
      .join('\n'),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Logs the route pattern in place of the URL, whose path and query can hold coordinates. */
function serializeRequest(request: FastifyRequest): object {
  return { method: request.method, route: request.routeOptions.url ?? null };
}

/** Writes lines to standard output in batches, and flushes the rest on exit. */
function createBufferedDestination(): DestinationStream {
  return pino.destination({
    sync: false,
    minLength: LOG_BUFFER_BYTES,
    periodicFlush: LOG_FLUSH_INTERVAL_MS,
  });
}

export function createLogger(
  config: Config,
  destination: DestinationStream = createBufferedDestination(),
): Logger {
  return pino(
    {
      level: config.LOG_LEVEL,
      serializers: { err: serializeError, req: serializeRequest },
      // @fastify/websocket logs the URL of an upgrade request for a route without a socket.
      redact: ['path'],
    },
    destination,
  );
}
