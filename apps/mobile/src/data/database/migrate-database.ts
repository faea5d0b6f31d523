import type { SqlDatabase } from '@/services/databases';
import { runTransaction } from './run-transaction';

/** Applies each script of `migrations` that `database` lacks, in order. */
export function migrateDatabase(database: SqlDatabase, migrations: readonly string[]): void {
  const [row] = database.select<{ user_version: number }>('PRAGMA user_version');
  const appliedCount = row?.user_version ?? 0;
  if (appliedCount > migrations.length) {
    throw new Error(
      `database version ${appliedCount} is newer than app version ${migrations.length}`,
    );
  }
  migrations.slice(appliedCount).forEach((script, index) => {
    runTransaction(database, () => {
      database.execute(script);
      database.execute(`PRAGMA user_version = ${appliedCount + index + 1}`);
    });
  });
}
