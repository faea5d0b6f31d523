import type { SqlDatabase } from '@/services/databases';

/** Runs `operation` atomically. Calls can be nested. */
export function runTransaction(database: SqlDatabase, operation: () => void): void {
  database.execute('SAVEPOINT operation');
  try {
    operation();
  } catch (error) {
    database.execute('ROLLBACK TO operation; RELEASE operation');
    throw error;
  }
  database.execute('RELEASE operation');
}
