export type SqlValue = string | number | null;

/**
 * Commits must persist through a power failure. A rolled-back outbox would reuse sequence numbers
 * that the server has seen, and the server ignores such writes.
 */
export const CONNECTION_PRAGMAS =
  'PRAGMA busy_timeout = 2000; PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL';

/** One SQLite connection. Calls are synchronous, so no statement interleaves with a transaction. */
export interface SqlDatabase {
  /** Executes one or more statements without parameters. */
  execute(script: string): void;
  run(statement: string, parameters?: readonly SqlValue[]): void;
  select<Row>(statement: string, parameters?: readonly SqlValue[]): Row[];
  close(): void;
}

export interface Databases {
  open(name: string): Promise<SqlDatabase>;
  /** The database must be closed. */
  delete(name: string): Promise<void>;
}
