import { Logger as WorkerLogger, runMigrations } from 'graphile-worker';
import { Kysely, type Migration, Migrator, PostgresDialect, sql } from 'kysely';
import pg from 'pg';

import { MIGRATIONS } from './migrations';

const MIGRATION_LOCK_KEY = 1;
const CONNECTION_TIMEOUT_MS = 5000;

async function migrateApplicationSchema(database: Kysely<unknown>): Promise<void> {
  const migrations = Object.entries(MIGRATIONS).map(([name, statements]): [string, Migration] => [
    name,
    { up: async (transaction) => void (await statements.execute(transaction)) },
  ]);
  const provider = { getMigrations: async () => Object.fromEntries(migrations) };
  const { error } = await new Migrator({ db: database, provider }).migrateToLatest();
  if (error) throw new Error('migration failed', { cause: error });
}

/** Applies pending migrations, the job queue's included. Concurrent callers run one at a time. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  const database = new Kysely<unknown>({ dialect: new PostgresDialect({ pool }) });
  try {
    await database.connection().execute(async (lockConnection) => {
      // The lock ends with its connection, which `destroy` closes.
      await sql`select pg_advisory_lock(${MIGRATION_LOCK_KEY})`.execute(lockConnection);
      await runMigrations({
        connectionString: databaseUrl,
        logger: new WorkerLogger(() => () => undefined),
      });
      await migrateApplicationSchema(database);
    });
  } finally {
    await database.destroy();
  }
}
