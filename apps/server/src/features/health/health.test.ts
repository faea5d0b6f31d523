import { getProfileEndpoint } from '@fitness/domain/sync';
import { afterAll, afterEach, describe, expect, inject, test } from 'vitest';

import { startTcpProxy } from '../../../../../test/server/tcp-proxy';
import { setUpTestServer } from '../../../../../test/server/test-server';
import { createThrowawayDatabase } from '../../../../../test/server/throwaway-database';

const database = await createThrowawayDatabase(inject('templateDatabaseName'));
const proxy = await startTcpProxy(database.url);
afterAll(() => proxy.stop());
const server = await setUpTestServer({
  environment: {
    DATABASE_URL: proxy.url,
    DATABASE_STATEMENT_TIMEOUT_MS: '2000',
    LOG_LEVEL: 'silent',
  },
});

afterEach(() => proxy.resume());

async function getHealthStatus(): Promise<number> {
  return (await server.app.inject('/health')).statusCode;
}

describe('an unresponsive PostgreSQL', () => {
  test('fails the health check with 503', async () => {
    await getHealthStatus();

    proxy.freeze();

    expect(await getHealthStatus()).toBe(503);
  });

  test('fails a request on an open connection with 503', async () => {
    const user = await server.createUser();

    proxy.freeze();

    expect((await user.send(getProfileEndpoint)).statusCode).toBe(503);
  });

  test('passes the health check once it resumes', async () => {
    proxy.freeze();
    await getHealthStatus();

    await proxy.resume();

    expect(await getHealthStatus()).toBe(200);
  });
});
