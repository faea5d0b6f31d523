import fastifyCors from '@fastify/cors';

import { parseConfig } from '../../apps/server/src/config';
import type { ContextOptions } from '../../apps/server/src/context';
import { createServer, type Server } from '../../apps/server/src/server';
import { createDatabaseIfMissing } from './databases';
import { DEVELOPMENT_ENVIRONMENT } from './environment';

export interface DevServer extends Omit<Server, 'start'> {
  /** The API's address on the loopback interface. */
  url: string;
}

interface DevServerOptions extends ContextOptions {
  /** The trace that the preview's fake camera plays in place of a generated one. */
  poseTrace?: unknown;
}

/**
 * Starts the real server with `environment` over the development settings. It adds CORS, which only
 * the browser preview needs, and creates the database if it is missing.
 */
export async function startDevServer(
  environment: Record<string, string | undefined>,
  { poseTrace, ...contextOptions }: DevServerOptions = {},
): Promise<DevServer> {
  const config = parseConfig({ ...DEVELOPMENT_ENVIRONMENT, ...environment });
  await createDatabaseIfMissing(config.DATABASE_URL);

  const server = createServer(config, contextOptions);
  server.app.register(fastifyCors, {
    methods: ['GET', 'POST', 'PUT', 'DELETE'],
    exposedHeaders: ['retry-after'],
    maxAge: 3600,
  });
  server.app.get('/dev/pose-trace', (_request, reply) =>
    reply.status(poseTrace ? 200 : 204).send(poseTrace),
  );
  try {
    const port = await server.start();
    return { ...server, url: `http://127.0.0.1:${port}` };
  } catch (error) {
    await server.close();
    throw error;
  }
}
