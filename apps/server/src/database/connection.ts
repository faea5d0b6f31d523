import { Socket } from 'node:net';

import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';

import type { Config } from '../config';
import { createCallbackPool } from './callback-pool';
import type { Tables } from './tables';

const CONNECTION_TIMEOUT_MS = 5000;
/** How long after its statement timeout PostgreSQL has to report that timeout. */
const RESPONSE_TIMEOUT_MARGIN_MS = 5000;

/** The connection pool or a transaction. Every repository function takes one first. */
export type Database = Kysely<Tables>;

const typeParsers = new pg.TypeOverrides();
// Counts and revisions stay far below 2^53.
typeParsers.setTypeParser(pg.types.builtins.INT8, Number);
// The default parser returns midnight in the process's time zone, which shifts the date.
typeParsers.setTypeParser(pg.types.builtins.DATE, (text) => text);

/** Creates a pool that recovers from a lost connection: the next query opens a new one. */
export function createPool(config: Config, logger: Logger, options: pg.PoolConfig = {}): pg.Pool {
  const pool = new pg.Pool({
    connectionString: config.DATABASE_URL,
    max: config.DATABASE_POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    statement_timeout: config.DATABASE_STATEMENT_TIMEOUT_MS,
    keepAlive: true,
    ...options,
  });
  // An `error` event without a listener would end the process.
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.warn({ err: error }, 'database connection lost'));
  });
  pool.on('error', () => logger.debug('idle database connection removed from the pool'));
  return pool;
}

/** A frozen PostgreSQL enforces no statement timeout and keeps its connections open. */
function createSocket({ DATABASE_STATEMENT_TIMEOUT_MS: statementTimeoutMs }: Config): Socket {
  const socket = new Socket();
  if (statementTimeoutMs === 0) return socket;
  return socket.setTimeout(statementTimeoutMs + RESPONSE_TIMEOUT_MARGIN_MS, () => socket.destroy());
}

export function createDatabase(config: Config, logger: Logger): Database {
  const pool = createPool(config, logger, {
    types: typeParsers,
    stream: () => createSocket(config),
  });
  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool: createCallbackPool(pool) }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
