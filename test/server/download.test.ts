import { once } from 'node:events';
import { createServer } from 'node:http';

import { exportAccountEndpoint } from '@fitness/domain/account';
import { afterAll, afterEach, expect, onTestFinished, test, vi } from 'vitest';

import { downloadEndpoint } from '@/data/api/download-endpoint';
import { createHttpTransport } from '@/data/api/http-transport';
import { NetworkError } from '@/data/api/network-error';
import { setUpTestServer } from './test-server';

const JSON_HEADERS = { 'content-type': 'application/json' };

const server = await setUpTestServer();
const serverUrl = await server.listen();

afterEach(() => vi.useRealTimers());
// After an abort, Node's fetch opens a connection without a request, which `close` would await.
afterAll(() => server.app.server.closeAllConnections());

function downloadExport(url, accessToken, writeChunk = vi.fn()) {
  return downloadEndpoint(createHttpTransport(url), exportAccountEndpoint, accessToken, writeChunk);
}

async function startFakeServer(sendResponse) {
  const fakeServer = createServer((_, response) => sendResponse(response));
  await once(fakeServer.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => fakeServer.close().closeAllConnections());
  return `http://127.0.0.1:${fakeServer.address().port}`;
}

test("the phone writes the server's export in chunks", async () => {
  const user = await server.createUser({ displayName: 'Žofia 🏃' });
  const chunks = [];

  await downloadExport(serverUrl, user.getAccessToken(), (chunk) => chunks.push(chunk));

  expect(JSON.parse(Buffer.concat(chunks).toString()).sections.profiles).toEqual([user.profile]);
});

test('an error response is thrown as an ApiError', async () => {
  await expect(downloadExport(serverUrl, 'invalid')).rejects.toMatchObject({ statusCode: 401 });
});

test('a failed write is rethrown', async () => {
  const user = await server.createUser();
  const writeError = new Error('disk is full');

  const download = downloadExport(serverUrl, user.getAccessToken(), () => {
    throw writeError;
  });

  await expect(download).rejects.toBe(writeError);
});

test("a captive portal's page is a network error", async () => {
  const url = await startFakeServer((response) =>
    response.writeHead(200, { 'content-type': 'text/html' }).end('<html>'),
  );

  await expect(downloadExport(url, 'token')).rejects.toThrow(NetworkError);
});

test('a truncated response is a network error', async () => {
  const url = await startFakeServer((response) =>
    response.writeHead(200, JSON_HEADERS).write('{"user":', () => response.destroy()),
  );

  await expect(downloadExport(url, 'token')).rejects.toThrow(NetworkError);
});

test('a stalled response is a network error', async () => {
  const url = await startFakeServer((response) => response.writeHead(200, JSON_HEADERS).write('{'));
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });

  const download = downloadExport(url, 'token', () => vi.advanceTimersByTime(30_000));

  await expect(download).rejects.toThrow(NetworkError);
});
