import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/fitness_dev';
const CONNECTION_TIMEOUT_MS = 5000;
const UNKNOWN_DATABASE_STATE = '3D000';

export class DatabaseUnreachableError extends Error {
  override readonly name = 'DatabaseUnreachableError';
}

export function getDevelopmentDatabaseUrl(): string {
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

async function connectClient(databaseUrl: string): Promise<pg.Client> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    return client;
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new DatabaseUnreachableError(
      `Cannot connect to PostgreSQL at ${new URL(databaseUrl).host} (${message || code}): start it or set DATABASE_URL.`,
      { cause: error },
    );
  }
}

/** Runs `statement` in the `postgres` database of the server that `databaseUrl` names. */
export async function runMaintenanceQuery<Row extends pg.QueryResultRow>(
  databaseUrl: string,
  statement: string,
  values: unknown[] = [],
): Promise<Row[]> {
  const client = await connectClient(replaceDatabaseName(databaseUrl, 'postgres'));
  try {
    return (await client.query<Row>(statement, values)).rows;
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await (await connectClient(databaseUrl)).end();
  } catch (error) {
    const { cause } = error as Error;
    if (!(cause instanceof pg.DatabaseError && cause.code === UNKNOWN_DATABASE_STATE)) throw error;
    await runMaintenanceQuery(
      databaseUrl,
      `create database ${pg.escapeIdentifier(getDatabaseName(databaseUrl))}`,
    );
  }
}
