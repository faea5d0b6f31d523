import path from 'node:path';

import { concurrently } from 'concurrently';

import { isLoopbackHost } from './network';

const ROOT_DIRECTORY = path.join(import.meta.dirname, '../..');

const EXPO_ENVIRONMENT = {
  BROWSER: 'none',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
};

interface ExpoProcess {
  name: string;
  /** Relative to the repository's root. */
  projectDirectory: string;
  targetFlag: '--dev-client' | '--web';
  port: number;
  apiUrl: string;
}

/**
 * Runs `expo start` for each entry until one exits or a signal arrives, then stops all of them.
 * Expo listens either on loopback or on every interface, so it follows only a loopback `host`.
 */
export async function runExpoProcesses(
  processes: readonly ExpoProcess[],
  host: string,
): Promise<{ hasFailed: boolean }> {
  const hostFlag = isLoopbackHost(host) ? '--localhost' : '--lan';
  const { result } = concurrently(
    processes.map(({ name, projectDirectory, targetFlag, port, apiUrl }) => ({
      name,
      command: `expo start ${targetFlag} ${hostFlag} --port ${port}`,
      cwd: path.join(ROOT_DIRECTORY, projectDirectory),
      env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: apiUrl },
    })),
    { killOthersOn: ['failure', 'success'], prefixColors: 'auto' },
  );
  return result.then(
    () => ({ hasFailed: false }),
    () => ({ hasFailed: true }),
  );
}
