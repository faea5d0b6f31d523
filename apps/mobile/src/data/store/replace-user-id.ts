import type { StoreConnection } from './connection';

/** Moves a profile of another id to `userId`, and returns whether there was one. */
export function replaceUserId(
  { database, runTransaction }: StoreConnection,
  userId: string,
): boolean {
  if (database.select('SELECT 1 FROM profiles WHERE id <> ?', [userId]).length === 0) return false;
  runTransaction(() => {
    database.run(`UPDATE profiles SET id = ?, document = json_set(document, '$.id', ?)`, [
      userId,
      userId,
    ]);
    for (const table of ['outbox', 'record_versions']) {
      database.run(`UPDATE ${table} SET record_id = ? WHERE table_name = 'profiles'`, [userId]);
    }
    database.run(
      `UPDATE quarantine SET row_id = ?, content = json_set(content, '$.id', ?)
       WHERE table_name = 'profiles' AND reason = 'unsupported'`,
      [userId, userId],
    );
  });
  return true;
}
