import type { ServerContext } from '../../../context';
import type { Database } from '../../../database/connection';

const MAX_TOKENS_PER_USER = 10;

/** Lists the users' tokens, the most recently registered first. */
export function listPushTokens(database: Database, userIds: readonly string[]) {
  return database
    .selectFrom('pushTokens')
    .selectAll()
    .where('userId', 'in', userIds)
    .orderBy('registeredAt', 'desc')
    .execute();
}

export async function deletePushToken(database: Database, pushToken: string): Promise<void> {
  await database.deleteFrom('pushTokens').where('pushToken', '=', pushToken).execute();
}

/** A token identifies a phone, so it moves to the user who has signed in there last. */
export async function registerPushToken(
  { database, clock }: ServerContext,
  userId: string,
  { pushToken, timeZone }: { pushToken: string; timeZone: string },
): Promise<void> {
  const columns = { userId, timeZone, registeredAt: clock.now() };
  await database
    .insertInto('pushTokens')
    .values({ pushToken, ...columns })
    .onConflict((conflict) => conflict.column('pushToken').doUpdateSet(columns))
    .execute();
  for (const token of (await listPushTokens(database, [userId])).slice(MAX_TOKENS_PER_USER)) {
    await deletePushToken(database, token.pushToken);
  }
}
