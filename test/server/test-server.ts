import type { Profile } from '@fitness/domain/profile';
import type { FastifyInstance } from 'fastify';
import { afterAll, inject } from 'vitest';

import { buildApp } from '../../apps/server/src/app';
import { parseConfig } from '../../apps/server/src/config';
import {
  type ContextOptions,
  createContext,
  type ServerContext,
} from '../../apps/server/src/context';
import type { Database } from '../../apps/server/src/database/connection';
import { JOBS } from '../../apps/server/src/features';
import type { Mail } from '../../apps/server/src/mailer';
import {
  createFakePushService,
  type FakePushService,
  type ReceivedPushMessage,
} from '../../dev/push-service/fake-push-service';
import { DEVELOPMENT_ENVIRONMENT, UNLIMITED_ENVIRONMENT } from '../../dev/server/environment';
import { createTestClient, type TestClient } from './test-client';
import { createTestClock, type TestClock } from './test-clock';
import { createTestUser, type TestUser } from './test-user';
import { createThrowawayDatabase } from './throwaway-database';

const MAX_PRINTED_LINE_LENGTH = 300;

export interface TestServer {
  app: FastifyInstance;
  context: ServerContext;
  database: Database;
  clock: TestClock;
  /** Every route, as `METHOD /path`. */
  routes: string[];
  sentMails: Mail[];
  pushService: FakePushService;
  pushMessages: ReceivedPushMessage[];
  logLines: string[];
  anonymous: TestClient;
  createUser(profileFields?: Partial<Profile>): Promise<TestUser>;
  runJob(name: string, payload?: unknown): Promise<void>;
  /** Listens on an ephemeral loopback port and returns the origin, for WebSocket tests. */
  listen(): Promise<string>;
}

interface TestServerOptions extends Pick<ContextOptions, 'mailer'> {
  /** Overrides settings. With another test server's DATABASE_URL, this acts as a second process. */
  environment?: Record<string, string | undefined>;
  clock?: TestClock;
}

/** Builds the app on its own database. Await it at the top level of a test file or `describe`. */
export async function setUpTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const { environment = {}, clock = createTestClock() } = options;
  const databaseUrl =
    environment.DATABASE_URL ?? (await createThrowawayDatabase(inject('templateDatabaseName'))).url;
  const config = parseConfig({
    ...DEVELOPMENT_ENVIRONMENT,
    ...UNLIMITED_ENVIRONMENT,
    DATABASE_URL: databaseUrl,
    LOG_LEVEL: 'info',
    ...environment,
  });

  const routes: string[] = [];
  const sentMails: Mail[] = [];
  const logLines: string[] = [];
  const pushMessages: ReceivedPushMessage[] = [];
  const pushService = createFakePushService((message) => pushMessages.push(message));
  const context = createContext(config, {
    clock,
    mailer: options.mailer ?? { sendMail: async (mail) => void sentMails.push(mail) },
    pushClient: pushService.client,
    logDestination: {
      write(line) {
        logLines.push(line);
        // A failing test would otherwise show only "internal server error".
        if (line.includes('"msg":"request failed"'))
          console.error(line.slice(0, MAX_PRINTED_LINE_LENGTH));
      },
    },
  });
  const app = buildApp(context);
  app.addHook('onRoute', ({ method, url }) => {
    if (method !== 'HEAD') routes.push(`${method} ${url}`);
  });
  await app.ready();

  // The global teardown drops the database.
  afterAll(async () => {
    await app.close();
    await context.database.destroy();
  });

  return {
    app,
    context,
    database: context.database,
    clock,
    routes,
    sentMails,
    pushService,
    pushMessages,
    logLines,
    anonymous: createTestClient(app),
    createUser: (profileFields) => createTestUser({ app, context }, profileFields),
    async runJob(name, payload = {}) {
      const job = JOBS.find((candidate) => candidate.name === name);
      if (!job) throw new Error(`no job is named ${name}`);
      await job.run(context, payload);
    },
    listen: async () =>
      app.server.listening ? app.listeningOrigin : app.listen({ host: '127.0.0.1', port: 0 }),
  };
}
