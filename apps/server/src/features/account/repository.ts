import type { User } from '@fitness/domain/auth';

import type { Database } from '../../database/connection';

export function findUser(database: Database, userId: string): Promise<User | undefined> {
  return database
    .selectFrom('users')
    .select(['id', 'email', 'friendCode'])
    .where('id', '=', userId)
    .executeTakeFirst();
}

export async function deleteUser(database: Database, userId: string): Promise<void> {
  await database.deleteFrom('users').where('id', '=', userId).execute();
}
