import { DatabaseUnreachableError, getDevelopmentDatabaseUrl } from '../server/databases';
import { DEMO_EMAIL, seedDemoData } from './seed-demo-data';

try {
  const hasSeeded = await seedDemoData(getDevelopmentDatabaseUrl());
  console.log(
    hasSeeded ? 'The demo data is ready.' : 'The demo account exists already; nothing was changed.',
  );
  console.log(
    `Run "npm run dev" and sign in as ${DEMO_EMAIL}. That terminal prints the sign-in code.`,
  );
} catch (error) {
  if (!(error instanceof DatabaseUnreachableError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
