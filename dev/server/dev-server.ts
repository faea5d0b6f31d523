import fastifyCors from '@fastify/cors';

import { parseConfig } from '../../apps/server/src/config';
import type { ContextOptions, ServerContext } from '../../apps/server/src/context';
import { createServer } from '../../apps/server/src/server';
import { createDatabaseIfMissing } from './databases';
import { DEVELOPMENT_ENVIRONMENT } from './environment';

export interface DevServer {
  /** The API's address on the loopback interface. */
  url: string;
  context: ServerContext;
  close(): Promise<void>;
}

/**
 * Starts the real server with `environment` over the development settings. It adds CORS, which only
 * the browser preview needs, and creates the database if it is missing.
 */
export async function startDevServer(
  environment: Record<string, string | undefined>,
  options?: ContextOptions,
): Promise<DevServer> {
  const config = parseConfig({ ...DEVELOPMENT_ENVIRONMENT, ...environment });
  await createDatabaseIfMissing(config.DATABASE_URL);

  const server = createServer(config, options);
  server.app.register(fastifyCors, {
    methods: ['GET', 'POST', 'PUT', 'DELETE'],
    exposedHeaders: ['retry-after'],
    maxAge: 3600,
  });
  try {
    const port = await server.start();
    return { url: `http://127.0.0.1:${port}`, context: server.context, close: server.close };
  } catch (error) {
    await server.close();
    throw error;
  }
}
