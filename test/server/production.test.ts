import { execFileSync, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { request as createRequest } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { beforeAll, expect, inject, onTestFinished, test, vi } from 'vitest';

import { DEVELOPMENT_ENVIRONMENT } from '../../dev/server/environment';
import { buildServer, getBuiltEntryPath, startServerProcess } from './server-process';
import { createThrowawayDatabase } from './throwaway-database';

const MAX_ARCHIVE_BYTES = 16 * 1024 * 1024;
const INSTALL_TIMEOUT_MS = 180_000;

const database = await createThrowawayDatabase(inject('templateDatabaseName'));
const environment = { ...DEVELOPMENT_ENVIRONMENT, DATABASE_URL: database.url };

beforeAll(buildServer);

function runEntry(
  name: 'main' | 'moderate',
  env: Record<string, string>,
  ...entryArguments: string[]
) {
  return spawnSync(process.execPath, [getBuiltEntryPath(name), ...entryArguments], {
    env,
    encoding: 'utf8',
    timeout: 30_000,
  });
}

/** Follows docs/operations.md in an empty directory, with the packages that `npm ci` has cached. */
function installServerOnly(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'fitness-server-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  const archive = execFileSync('npm', ['run', '-s', 'pack:server'], {
    maxBuffer: MAX_ARCHIVE_BYTES,
  });
  execFileSync('tar', ['-xzf', '-'], { cwd: directory, input: archive });
  execFileSync(
    'npm',
    ['ci', '--omit=dev', '--workspace', '@fitness/server', '--prefer-offline', '--no-audit'],
    { cwd: directory, stdio: 'pipe' },
  );
  return directory;
}

test(
  'a server-only install serves a map tile outside the checkout',
  { timeout: INSTALL_TIMEOUT_MS },
  async () => {
    const entryPath = path.join(installServerOnly(), 'apps/server/dist/main.js');
    const server = await startServerProcess(environment, [entryPath]);
    onTestFinished(async () => void (await server.stop()));

    const response = await fetch(`${server.url}/v1/basemap/tiles/0/0/0.mvt`);

    expect(response.status).toBe(200);
  },
);

test('the built server does not start without its secrets', () => {
  expect(
    runEntry('main', { ...environment, TOKEN_SECRET: '', SIGN_IN_CODE_SECRET: '' }),
  ).toMatchObject({
    status: 1,
    stderr: 'invalid configuration: TOKEN_SECRET is required; SIGN_IN_CODE_SECRET is required\n',
  });
});

test('on SIGTERM the built server finishes the request in progress and exits with 0', async () => {
  const server = await startServerProcess(environment);
  onTestFinished(async () => void (await server.stop()));
  const request = createRequest(`${server.url}/v1/auth/revoke`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', expect: '100-continue' },
  });
  await once(request, 'continue');

  const exit = server.stop();
  await vi.waitFor(() => expect(fetch(`${server.url}/health`)).rejects.toThrow(), {
    timeout: 5000,
  });
  request.end(JSON.stringify({ refreshToken: 'unknown' }));

  const [response] = await once(request, 'response');
  response.resume();
  expect(response.statusCode).toBe(200);
  expect(await exit).toBe(0);
});

test('the built moderation command reports an unknown report id', () => {
  const reportId = crypto.randomUUID();

  expect(runEntry('moderate', environment, 'hide', reportId)).toMatchObject({
    status: 1,
    stderr: `report ${reportId} does not exist\n`,
  });
});
