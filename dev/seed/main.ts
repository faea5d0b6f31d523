import { getDevelopmentDatabaseUrl } from '../server/databases';
import { runCommand } from '../server/run-command';
import { DEMO_EMAIL, seedDemoData } from './seed-demo-data';

await runCommand(async () => {
  const hasSeeded = await seedDemoData(getDevelopmentDatabaseUrl());
  console.log(
    hasSeeded ? 'The demo data is ready.' : 'The demo account exists already; nothing was changed.',
  );
  console.log(
    `Run "npm run dev" and sign in as ${DEMO_EMAIL}. That terminal prints the sign-in code.`,
  );
});
