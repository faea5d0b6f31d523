import { z } from 'zod';

import { parseConfig } from './config';
import { createContext, type ServerContext } from './context';
import {
  dismissReport,
  hideReportedContent,
  listOpenReports,
  restoreReportedContent,
} from './features/reports/moderation';
import { listSuspensions, reinstateAuthor, suspendAuthor } from './features/reports/suspension';

const USAGE = `usage: moderate list | hide REPORT_ID | dismiss REPORT_ID | restore REPORT_ID
       moderate suspensions | suspend USER_ID | reinstate USER_ID`;

const LISTINGS = { list: listOpenReports, suspensions: listSuspensions };

const ACTIONS = {
  hide: hideReportedContent,
  dismiss: dismissReport,
  restore: restoreReportedContent,
  suspend: suspendAuthor,
  reinstate: reinstateAuthor,
};

const commandSchema = z.union([
  z.tuple([z.enum(['list', 'suspensions'])]),
  z.tuple([z.enum(['hide', 'dismiss', 'restore', 'suspend', 'reinstate']), z.uuid()]),
]);

async function runCommand(context: ServerContext, commandArguments: string[]): Promise<void> {
  const command = commandSchema.safeParse(commandArguments).data;
  if (!command) throw new Error(USAGE);
  if (command.length === 1) {
    // JSON escapes the control characters in users' text.
    for (const row of await LISTINGS[command[0]](context)) console.log(JSON.stringify(row));
    return;
  }
  await ACTIONS[command[0]](context, command[1]);
}

let context: ServerContext | undefined;
try {
  context = createContext(parseConfig(process.env));
  await runCommand(context, process.argv.slice(2));
} catch (error) {
  console.error(error instanceof Error && error.message ? error.message : error);
  process.exitCode = 1;
} finally {
  await context?.database.destroy();
}
