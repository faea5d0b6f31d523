import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { Databases } from '@/services/databases';

export function createNativeDatabases(): Databases {
  return {
    async open(name) {
      const database = await openDatabaseAsync(`${name}.db`, { useNewConnection: true });
      // Commits must survive a power failure. A rolled-back outbox would reuse sequence numbers
      // that the server has seen, and the server ignores such writes.
      database.execSync(
        'PRAGMA busy_timeout = 2000; PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL',
      );
      return {
        execute: (script) => database.execSync(script),
        run: (statement, parameters = []) => void database.runSync(statement, [...parameters]),
        select: (statement, parameters = []) => database.getAllSync(statement, [...parameters]),
        close: () => database.closeSync(),
      };
    },
    delete: (name) => deleteDatabaseAsync(`${name}.db`),
  };
}
