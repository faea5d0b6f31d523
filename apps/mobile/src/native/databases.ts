import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { Databases } from '../services/databases';

export function createNativeDatabases(): Databases {
  return {
    async open(name) {
      const database = await openDatabaseAsync(`${name}.db`, { useNewConnection: true });
      // A session commits several times a second on the JavaScript thread. NORMAL omits the fsync
      // of each commit: a killed process loses nothing, and a power failure only the last commits.
      database.execSync(
        'PRAGMA busy_timeout = 2000; PRAGMA journal_mode = WAL; PRAGMA synchronous = NORMAL',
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
