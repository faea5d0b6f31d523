import path from 'node:path';

import { resolveCallerPath } from './caller-path';
import { ConfigError } from '../apps/server/src/config';
import { startMailInbox } from './mail-inbox/mail-inbox';
import { createFakePushService } from './push-service/fake-push-service';
import { getDevelopmentDatabaseUrl } from './server/databases';
import { startDevServer } from './server/dev-server';
import { runExpoProcesses } from './server/expo-processes';
import { findFreePort, getNetworkHostname } from './server/network';
import { runCommand } from './server/run-command';
import { loadSecrets } from './server/secrets';
import { readTraceFile } from './traces/read-trace-file';

const PREFERRED_PORTS = { api: 3000, inbox: 8025, metro: 8081, preview: 8082 };
const SECRETS_PATH = path.join(import.meta.dirname, '../.dev-secrets.env');

/** Every interface, so that a phone on the network can connect. */
const DEFAULT_HOST = '0.0.0.0';

/** Enough for a tester who signs in often, and too few for guessing a code over the network. */
const SIGN_IN_LIMITS = {
  MAX_SIGN_IN_REQUESTS_PER_IP_PER_HOUR: '1000',
  MAX_SIGN_IN_CODES_PER_EMAIL_PER_HOUR: '60',
  MAX_SIGN_IN_CODES_PER_EMAIL_PER_DAY: '200',
};

/** Returns the path in the variable `name`, resolved against the directory in which npm was run. */
function resolvePathVariable(name: string): string | undefined {
  const value = process.env[name];
  return value ? resolveCallerPath(value) : undefined;
}

async function readPoseTrace(): Promise<unknown> {
  const tracePath = resolvePathVariable('POSE_TRACE');
  if (tracePath === undefined) return undefined;
  try {
    const { frames } = await readTraceFile(tracePath);
    return { width: frames[0]?.width, height: frames[0]?.height, frames };
  } catch (error) {
    throw new ConfigError(`POSE_TRACE: ${(error as Error).message}`);
  }
}

async function runDevelopment(): Promise<void> {
  const poseTrace = await readPoseTrace();
  const inbox = await startMailInbox({
    pagePort: await findFreePort(PREFERRED_PORTS.inbox),
    onMail: ({ to, subject }) => console.log(`[inbox] To ${to}: ${subject}`),
  });
  const { client: pushClient } = createFakePushService(({ to, title, body }) =>
    console.log(`[push] To ${to}: ${title}: ${body}`),
  );
  const host = process.env.HOST || DEFAULT_HOST;
  const previewPort = await findFreePort(PREFERRED_PORTS.preview);
  const previewOrigin = `http://localhost:${previewPort}`;
  const server = await startDevServer(
    {
      ...SIGN_IN_LIMITS,
      ...loadSecrets(SECRETS_PATH),
      SMTP_URL: inbox.smtpUrl,
      PORT: String(await findFreePort(PREFERRED_PORTS.api)),
      ...process.env,
      HOST: host,
      DATABASE_URL: getDevelopmentDatabaseUrl(),
      TILE_DIRECTORY: resolvePathVariable('TILE_DIRECTORY'),
    },
    { poseTrace, pushClient, allowedOrigins: [previewOrigin, `http://127.0.0.1:${previewPort}`] },
  );

  const networkHostname = getNetworkHostname(host);
  const phoneApiUrl =
    process.env.EXPO_PUBLIC_API_URL || `http://${networkHostname}:${new URL(server.url).port}`;
  const metroPort = await findFreePort(PREFERRED_PORTS.metro);
  console.log(`
  Preview      ${previewOrigin}
  Mail inbox   ${inbox.pageUrl} (sign-in codes are also printed here)
  API          ${server.url} (from a phone: ${phoneApiUrl})
  Metro        http://${networkHostname}:${metroPort} (open it in the phone's development build)

  Ctrl-C stops all four.
`);

  const { hasFailed } = await runExpoProcesses(
    [
      {
        name: 'metro',
        projectDirectory: 'apps/mobile',
        targetFlag: '--dev-client',
        port: metroPort,
        apiUrl: phoneApiUrl,
      },
      {
        name: 'preview',
        projectDirectory: 'dev/preview',
        targetFlag: '--web',
        port: previewPort,
        apiUrl: server.url,
      },
    ],
    host,
  );
  await Promise.all([server.close(), inbox.close()]);
  process.exitCode = hasFailed ? 1 : 0;
}

await runCommand(runDevelopment);
