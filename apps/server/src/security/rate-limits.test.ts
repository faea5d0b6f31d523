import { requestSignInCodeEndpoint, verifySignInCodeEndpoint } from '@fitness/domain/auth';
import { beforeEach, describe, expect, test } from 'vitest';

import { generateEmail } from '../../../../test/server/sign-in';
import { setUpTestServer, type TestServer } from '../../../../test/server/test-server';

const HOUR_MS = 3_600_000;

const environment = {
  MAX_SIGN_IN_CODES_PER_EMAIL_PER_HOUR: '2',
  MAX_SIGN_IN_CODES_PER_EMAIL_PER_DAY: '3',
  MAX_SIGN_IN_REQUESTS_PER_IP_PER_HOUR: '4',
};
const server = await setUpTestServer({ environment });
const sharedDatabase = { ...environment, DATABASE_URL: server.context.config.DATABASE_URL };
const proxiedServer = await setUpTestServer({
  environment: { ...sharedDatabase, TRUST_PROXY: '127.0.0.1' },
  clock: server.clock,
});

beforeEach(() => server.clock.advanceBy(24 * HOUR_MS));

function requestCode(target: TestServer, email: string, forwardedFor = '203.0.113.1') {
  return target.anonymous.send(requestSignInCodeEndpoint, {
    body: { email },
    headers: { 'x-forwarded-for': forwardedFor },
  });
}

/** Sends 5 requests in parallel, one more than the limit per IP address, and counts the rejections. */
async function countRejections(target: TestServer, getForwardedFor: (index: number) => string) {
  const responses = await Promise.all(
    Array.from({ length: 5 }, (_, index) =>
      requestCode(target, generateEmail(), getForwardedFor(index)),
    ),
  );
  return responses.filter(({ statusCode }) => statusCode === 429).length;
}

describe('per email address', () => {
  async function exhaustHourlyLimit(): Promise<string> {
    const email = generateEmail();
    await requestCode(server, email);
    await requestCode(server, email);
    return email;
  }

  test('responds with 429 and the seconds left in the window', async () => {
    const email = await exhaustHourlyLimit();
    server.clock.advanceBy(HOUR_MS - 90_000);

    expect(await requestCode(server, email)).toMatchObject({
      statusCode: 429,
      headers: { 'retry-after': '90' },
    });
  });

  test('accepts a request in the next window', async () => {
    const email = await exhaustHourlyLimit();
    server.clock.advanceBy(HOUR_MS);

    expect((await requestCode(server, email)).statusCode).toBe(200);
  });

  test('applies the daily limit across hourly windows', async () => {
    const email = await exhaustHourlyLimit();
    server.clock.advanceBy(HOUR_MS);
    await requestCode(server, email);

    expect((await requestCode(server, email)).statusCode).toBe(429);
  });

  test('holds across server processes', async () => {
    const email = await exhaustHourlyLimit();

    expect((await requestCode(proxiedServer, email)).statusCode).toBe(429);
  });

  test('the clean-up job deletes expired windows', async () => {
    await exhaustHourlyLimit();
    server.clock.advanceBy(24 * HOUR_MS);

    await server.runJob('delete-expired-rate-limit-windows');

    expect(await server.database.selectFrom('rateLimitWindows').selectAll().execute()).toEqual([]);
  });
});

describe('per IP address', () => {
  test('ignores X-Forwarded-For without TRUST_PROXY', async () => {
    expect(await countRejections(server, (index) => `203.0.113.${index}`)).toBe(1);
  });

  test('counts the clients behind a trusted proxy separately', async () => {
    expect(await countRejections(proxiedServer, (index) => `203.0.113.${index}`)).toBe(0);
  });

  test('ignores the addresses that a client prepends to X-Forwarded-For', async () => {
    expect(
      await countRejections(proxiedServer, (index) => `198.51.100.${index}, 203.0.113.1`),
    ).toBe(1);
  });

  test('counts an IPv6 /64 as one address', async () => {
    expect(await countRejections(proxiedServer, (index) => `2001:db8::${index}`)).toBe(1);
  });

  test('limits guesses at the codes of many addresses', async () => {
    await countRejections(server, () => '203.0.113.1');

    const body = { email: generateEmail(), code: '000000' };

    expect((await server.anonymous.send(verifySignInCodeEndpoint, { body })).statusCode).toBe(429);
  });
});

describe('on every route', async () => {
  const limitedServer = await setUpTestServer({
    environment: { ...sharedDatabase, MAX_REQUESTS_PER_IP_PER_MINUTE: '1' },
  });

  test('also counts requests that fail authentication', async () => {
    const route = { method: 'GET', path: '/v1/profile' } as const;
    await limitedServer.anonymous.send(route);

    expect((await limitedServer.anonymous.send(route)).json()).toMatchObject({
      errorCode: 'rate_limited',
    });
  });
});
