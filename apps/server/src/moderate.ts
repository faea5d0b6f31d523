import { z } from 'zod';

import { parseConfig } from './config';
import { createContext, type ServerContext } from './context';
import {
  dismissReport,
  hideReportedContent,
  listOpenReports,
  restoreReportedContent,
} from './features/reports/moderation';

const USAGE = 'usage: moderate list | hide REPORT_ID | dismiss REPORT_ID | restore REPORT_ID';

const ACTIONS = {
  hide: hideReportedContent,
  dismiss: dismissReport,
  restore: restoreReportedContent,
};

const commandSchema = z.union([
  z.tuple([z.literal('list')]),
  z.tuple([z.enum(['hide', 'dismiss', 'restore']), z.uuid()]),
]);

async function runCommand(context: ServerContext, commandArguments: string[]): Promise<void> {
  const command = commandSchema.safeParse(commandArguments).data;
  if (!command) throw new Error(USAGE);
  if (command[0] === 'list') {
    // JSON escapes the control characters in users' text.
    for (const report of await listOpenReports(context)) console.log(JSON.stringify(report));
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
