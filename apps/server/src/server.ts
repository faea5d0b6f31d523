import type { FastifyInstance } from 'fastify';

import { buildApp } from './app';
import type { Config } from './config';
import { type ContextOptions, createContext, type ServerContext } from './context';
import { migrateDatabase } from './database/migrate';
import { JOBS } from './features';
import { startWorker, type Worker } from './worker';

export interface Server {
  app: FastifyInstance;
  context: ServerContext;
  /** Migrates the database, starts the job worker and listens. Resolves to the bound port. */
  start(): Promise<number>;
  /** Finishes the requests and jobs in progress, then closes every connection. */
  close(): Promise<void>;
}

export function createServer(config: Config, options?: ContextOptions): Server {
  const context = createContext(config, options);
  const app = buildApp(context);
  let worker: Worker | undefined;

  return {
    app,
    context,
    async start() {
      await migrateDatabase(config.DATABASE_URL);
      worker = startWorker(context, JOBS);
      const address = await app.listen({ host: config.HOST, port: config.PORT });
      return Number(new URL(address).port);
    },
    async close() {
      await Promise.all([app.close(), worker?.stop()]);
      await context.database.destroy();
    },
  };
}
