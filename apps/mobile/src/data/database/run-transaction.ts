import type { SqlDatabase } from '@/services/databases';

function rollBackSavepoint(database: SqlDatabase): void {
  try {
    database.execute('ROLLBACK TO operation; RELEASE operation');
  } catch {
    // After a full disk or an I/O error, SQLite has rolled back the whole transaction by itself.
  }
}

/** Runs `operation` atomically. Calls can be nested. */
export function runTransaction(database: SqlDatabase, operation: () => void): void {
  database.execute('SAVEPOINT operation');
  try {
    operation();
    database.execute('RELEASE operation');
  } catch (error) {
    rollBackSavepoint(database);
    throw error;
  }
}
