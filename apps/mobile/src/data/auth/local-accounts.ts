import { type AccountDeletion, MAX_EXCHANGED_DELETION_COUNT } from '@fitness/domain/account';
import type { User } from '@fitness/domain/auth';

import { migrateDatabase } from '@/data/database/migrate-database';
import type { Databases, SqlDatabase } from '@/services/databases';

const DATABASE_NAME = 'accounts';

/** Append only: a released script must not change. */
const MIGRATIONS = [
  `CREATE TABLE accounts (email TEXT PRIMARY KEY, user_id TEXT NOT NULL, database_name TEXT NOT NULL);
   CREATE TABLE deletions (user_id TEXT PRIMARY KEY, receipt TEXT NOT NULL);`,
];

/** Returns the name of the database that is created for a user who has none on this phone. */
export function getDatabaseName(userId: string): string {
  return `account-${userId}`;
}

export type LocalAccounts = ReturnType<typeof createLocalAccounts>;

/** The index of the accounts that have a database on this phone, and of those that were deleted. */
export function createLocalAccounts(databases: Databases) {
  async function withDatabase<Result>(
    operation: (database: SqlDatabase) => Result,
  ): Promise<Result> {
    const database = await databases.open(DATABASE_NAME);
    try {
      migrateDatabase(database, MIGRATIONS);
      return operation(database);
    } finally {
      database.close();
    }
  }

  function selectValues(statement: string, parameters: string[] = []): Promise<string[]> {
    return withDatabase((database) =>
      database.select<{ value: string }>(statement, parameters).map((row) => row.value),
    );
  }

  return {
    /**
     * Returns the name of the user's database. It belongs to the email address, because a server
     * whose backup lacks the account gives the address a new id.
     */
    resolveDatabaseName(user: User): Promise<string> {
      return withDatabase((database) => {
        const [account] = database.select<{ userId: string; name: string }>(
          'SELECT user_id AS userId, database_name AS name FROM accounts WHERE email = ?',
          [user.email],
        );
        const name = account?.name ?? getDatabaseName(user.id);
        if (account?.userId !== user.id) {
          database.run('INSERT OR REPLACE INTO accounts VALUES (?, ?, ?)', [
            user.email,
            user.id,
            name,
          ]);
        }
        return name;
      });
    },

    listUserIds: () =>
      selectValues(
        `SELECT user_id AS value FROM accounts ORDER BY rowid DESC LIMIT ${MAX_EXCHANGED_DELETION_COUNT}`,
      ),

    listDeletionReceipts: () =>
      selectValues(
        `SELECT receipt AS value FROM deletions ORDER BY rowid DESC LIMIT ${MAX_EXCHANGED_DELETION_COUNT}`,
      ),

    saveDeletion({ userId, receipt }: AccountDeletion): Promise<void> {
      return withDatabase((database) =>
        database.run('INSERT OR REPLACE INTO deletions VALUES (?, ?)', [userId, receipt]),
      );
    },

    /** Erases the user's data if the account is deleted, and returns whether it did. The database must be closed. */
    async eraseIfDeleted(userId: string): Promise<boolean> {
      const [name] = await selectValues(
        'SELECT database_name AS value FROM accounts JOIN deletions USING (user_id) WHERE user_id = ?',
        [userId],
      );
      if (name === undefined) return false;
      // Opening creates the file if an interrupted call has deleted it, since `delete` requires one.
      (await databases.open(name)).close();
      await databases.delete(name);
      await withDatabase((database) => {
        database.execute('PRAGMA secure_delete = ON');
        database.run('DELETE FROM accounts WHERE user_id = ?', [userId]);
      });
      return true;
    },
  };
}
