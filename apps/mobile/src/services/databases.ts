export type SqlValue = string | number | null;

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
