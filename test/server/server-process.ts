import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';

import { findFreePort } from '../../dev/server/network';

const SERVER_DIRECTORY = path.join(import.meta.dirname, '../../apps/server');
const START_TIMEOUT_MS = 30_000;

export interface ServerProcess {
  url: string;
  processId: number | undefined;
  /** Sends SIGTERM and resolves to the exit code. */
  stop(): Promise<number | null>;
}

export async function buildServer(): Promise<void> {
  await promisify(execFile)(process.execPath, ['--import', 'tsx', 'build.ts'], {
    cwd: SERVER_DIRECTORY,
  });
}

export function getBuiltEntryPath(name: 'main' | 'moderate'): string {
  return path.join(SERVER_DIRECTORY, 'dist', `${name}.js`);
}

/** Runs Node with `environment` and a free PORT, and resolves once `/health` responds there. */
export async function startServerProcess(
  environment: Record<string, string>,
  nodeArguments = [getBuiltEntryPath('main')],
): Promise<ServerProcess> {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(process.execPath, nodeArguments, {
    env: { ...environment, PORT: String(port) },
    stdio: ['ignore', environment.LOG_LEVEL === 'info' ? 'ignore' : 'inherit', 'inherit'],
  });
  const exit = once(child, 'exit');

  const deadlineMs = Date.now() + START_TIMEOUT_MS;
  while (!(await fetch(`${url}/health`).catch(() => null))?.ok) {
    if (child.exitCode !== null || Date.now() > deadlineMs) {
      child.kill();
      throw new Error(`server did not become healthy; exit code ${child.exitCode}`);
    }
    await sleep(50);
  }

  return {
    url,
    processId: child.pid,
    async stop() {
      child.kill('SIGTERM');
      await exit;
      return child.exitCode;
    },
  };
}
