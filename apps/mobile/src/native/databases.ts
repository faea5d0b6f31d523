import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { CONNECTION_PRAGMAS, type Databases } from '@/services/databases';

export function createNativeDatabases(): Databases {
  return {
    async open(name) {
      const database = await openDatabaseAsync(`${name}.db`, { useNewConnection: true });
      database.execSync(CONNECTION_PRAGMAS);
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
