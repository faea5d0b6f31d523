import { resolveCallerPath } from './caller-path';
import { ConfigError } from '../apps/server/src/config';
import { startMailInbox } from './mail-inbox/mail-inbox';
import { getDevelopmentDatabaseUrl } from './server/databases';
import { startDevServer } from './server/dev-server';
import { UNLIMITED_ENVIRONMENT } from './server/environment';
import { runExpoProcesses } from './server/expo-processes';
import { findFreePort, findLanAddress } from './server/network';
import { runCommand } from './server/run-command';
import { readTraceFile } from './traces/read-trace-file';

const PREFERRED_PORTS = { api: 3000, inbox: 8025, metro: 8081, preview: 8082 };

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
  const server = await startDevServer(
    {
      ...UNLIMITED_ENVIRONMENT,
      SMTP_URL: inbox.smtpUrl,
      PORT: String(await findFreePort(PREFERRED_PORTS.api)),
      ...process.env,
      HOST: '0.0.0.0',
      DATABASE_URL: getDevelopmentDatabaseUrl(),
      TILE_DIRECTORY: resolvePathVariable('TILE_DIRECTORY'),
    },
    { poseTrace },
  );

  const lanAddress = findLanAddress();
  const phoneApiUrl =
    process.env.EXPO_PUBLIC_API_URL || `http://${lanAddress}:${new URL(server.url).port}`;
  const metroPort = await findFreePort(PREFERRED_PORTS.metro);
  const previewPort = await findFreePort(PREFERRED_PORTS.preview);
  console.log(`
  Preview      http://localhost:${previewPort}
  Mail inbox   ${inbox.pageUrl} (sign-in codes are also printed here)
  API          ${server.url} (from a phone: ${phoneApiUrl})
  Metro        http://${lanAddress}:${metroPort} (open it in the phone's development build)

  Ctrl-C stops all four.
`);

  const { hasFailed } = await runExpoProcesses([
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
  ]);
  await Promise.all([server.close(), inbox.close()]);
  process.exitCode = hasFailed ? 1 : 0;
}

await runCommand(runDevelopment);
