import fastifyCors from '@fastify/cors';

import { parseConfig } from '../../apps/server/src/config';
import type { ContextOptions } from '../../apps/server/src/context';
import { createServer, type Server } from '../../apps/server/src/server';
import { createFakePushService } from '../push-service/fake-push-service';
import { createDatabaseIfMissing } from './databases';
import { DEVELOPMENT_ENVIRONMENT } from './environment';
import { getLocalHostname } from './network';

export interface DevServer extends Omit<Server, 'start'> {
  /** The API's address on this computer. */
  url: string;
}

export interface DevServerOptions extends ContextOptions {
  /** The browser preview's origins. CORS allows no other. */
  allowedOrigins?: string[];
  /** The trace that the preview's fake camera plays in place of a generated one. */
  poseTrace?: unknown;
}

/**
 * Starts the real server with `environment` over the development settings. It adds CORS, which only
 * the browser preview needs, sends push messages to a fake, and creates the database if it is missing.
 */
export async function startDevServer(
  environment: Record<string, string | undefined>,
  { allowedOrigins = [], poseTrace, ...contextOptions }: DevServerOptions = {},
): Promise<DevServer> {
  const config = parseConfig({ ...DEVELOPMENT_ENVIRONMENT, ...environment });
  await createDatabaseIfMissing(config.DATABASE_URL);

  const server = createServer(config, {
    pushClient: createFakePushService().client,
    ...contextOptions,
  });
  server.app.register(fastifyCors, {
    origin: allowedOrigins,
    methods: ['GET', 'POST', 'PUT', 'DELETE'],
    exposedHeaders: ['retry-after'],
    maxAge: 3600,
  });
  server.app.get('/dev/pose-trace', (_request, reply) =>
    reply.status(poseTrace ? 200 : 204).send(poseTrace),
  );
  try {
    const port = await server.start();
    return { ...server, url: `http://${getLocalHostname(config.HOST)}:${port}` };
  } catch (error) {
    await server.close();
    throw error;
  }
}
