import Database from 'better-sqlite3';

import type { Databases, SqlDatabase, SqlValue } from '@/services/databases';

/** Opens SQLite in Node behind the interface that the phone's database has. */
export function openSqliteDatabase(filePath = ':memory:'): SqlDatabase {
  const database = new Database(filePath);
  return {
    execute: (script) => void database.exec(script),
    run: (statement, parameters = []) => void database.prepare(statement).run(parameters),
    select: <Row>(statement: string, parameters: readonly SqlValue[] = []) =>
      database.prepare(statement).all(parameters) as Row[],
    close: () => void database.close(),
  };
}

/** In-memory databases that persist after `close`, as files persist across a restart of the app. */
export function createMemoryDatabases(): Databases {
  const databasesByName = new Map<string, SqlDatabase>();
  return {
    async open(name) {
      const database = databasesByName.get(name) ?? openSqliteDatabase();
      databasesByName.set(name, database);
      return { ...database, close: () => undefined };
    },
    async delete(name) {
      databasesByName.delete(name);
    },
  };
}
