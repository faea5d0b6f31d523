import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';

export const ROOT_DIRECTORY = path.join(import.meta.dirname, '../..');
export const APP_DIRECTORY = path.join(ROOT_DIRECTORY, 'apps/mobile');

export const resolveFromApp = createRequire(path.join(APP_DIRECTORY, 'package.json')).resolve;

const EXPO_ENVIRONMENT = {
  ...process.env,
  CI: '1',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  // Without an address the entry point only throws, and the minifier would remove the rest of it.
  EXPO_PUBLIC_API_URL: 'https://api.example.com',
};

/** Runs the Expo CLI, and prints its output only if it fails. */
export function runExpo(projectDirectory: string, commandArguments: string[]): void {
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    [resolveFromApp('expo/bin/cli'), ...commandArguments],
    { cwd: projectDirectory, env: EXPO_ENVIRONMENT, encoding: 'utf8' },
  );
  if (status !== 0) {
    throw new Error(`expo ${commandArguments[0]} exited with ${status}\n${stdout}${stderr}`);
  }
}
