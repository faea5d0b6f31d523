import closeWithGrace from 'close-with-grace';

import { ConfigError, parseConfig } from './config';
import { createServer } from './server';

const SHUTDOWN_TIMEOUT_MS = 10_000;

async function runServer(): Promise<void> {
  const server = createServer(parseConfig(process.env));
  const { logger } = server.context;

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger }, async ({ signal, err }) => {
    if (err) logger.fatal({ err }, 'stopping after an unhandled error');
    else logger.info({ signal }, 'stopping');
    await server.close();
  });
  await server.start();
}

try {
  await runServer();
} catch (error) {
  if (!(error instanceof ConfigError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
