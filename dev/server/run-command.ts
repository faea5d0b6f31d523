import { ConfigError } from '../../apps/server/src/config';
import { DatabaseUnreachableError } from './databases';

/** Runs `command`. An error in the environment ends the process with one line and exit code 1. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    if (!(error instanceof DatabaseUnreachableError || error instanceof ConfigError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}
