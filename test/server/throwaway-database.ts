import { randomBytes } from 'node:crypto';

import pg from 'pg';

import { migrateDatabase } from '../../apps/server/src/database/migrate';
import {
  getDevelopmentDatabaseUrl,
  replaceDatabaseName,
  runMaintenanceQuery,
} from '../../dev/server/databases';

interface ThrowawayDatabase {
  name: string;
  url: string;
  /** Drops the database and any remaining clones of it. */
  drop(): Promise<void>;
}

async function dropDatabases(namePrefix: string): Promise<void> {
  const serverUrl = getDevelopmentDatabaseUrl();
  const databases = await runMaintenanceQuery<{ name: string }>(
    serverUrl,
    'select datname as name from pg_database where starts_with(datname, $1)',
    [namePrefix],
  );
  for (const { name } of databases) {
    await runMaintenanceQuery(
      serverUrl,
      `drop database if exists ${pg.escapeIdentifier(name)} with (force)`,
    );
  }
}

/** Creates a database on the server that DATABASE_URL names: a clone of `templateName`, or empty. */
export async function createThrowawayDatabase(
  templateName?: string,
  namePrefix = templateName ?? 'fitness_test',
): Promise<ThrowawayDatabase> {
  const serverUrl = getDevelopmentDatabaseUrl();
  const name = `${namePrefix}_${randomBytes(6).toString('hex')}`;
  const template = pg.escapeIdentifier(templateName ?? 'template1');
  await runMaintenanceQuery(serverUrl, `create database ${name} template ${template}`);
  return { name, url: replaceDatabaseName(serverUrl, name), drop: () => dropDatabases(name) };
}

export async function createMigratedDatabase(): Promise<ThrowawayDatabase> {
  const database = await createThrowawayDatabase();
  try {
    await migrateDatabase(database.url);
    return database;
  } catch (error) {
    await database.drop();
    throw error;
  }
}
