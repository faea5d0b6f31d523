import { sql } from 'kysely';

import type { ServerContext } from '../../context';
import type { Database } from '../../database/connection';
import { isExistingUser, listOwnSuspensions } from './repository';

export async function isSuspended(database: Database, userId: string): Promise<boolean> {
  return (await listOwnSuspensions(database, userId)).length > 0;
}

/** Makes open leaderboards read the user's name, and the visibility of their competitions, again. */
async function refreshLeaderboards(database: Database, userId: string): Promise<void> {
  await sql`
    select pg_notify('leaderboard_changes', json_build_object('competitionId', id, 'userId', null)::text)
    from competitions
    where id in (
      select id from competitions where owner_id = ${userId}
      union select competition_id from competition_participants where user_id = ${userId}
    )
  `.execute(database);
}

async function assertUserExists(database: Database, userId: string): Promise<void> {
  if (!(await isExistingUser(database, userId))) throw new Error(`user ${userId} does not exist`);
}

/** Hides the user's name and shared content from everyone else, and resolves the reports about it. */
export async function suspendAuthor(
  { database, clock }: ServerContext,
  userId: string,
): Promise<void> {
  await assertUserExists(database, userId);
  await database
    .insertInto('suspensions')
    .values({ userId, suspendedAt: clock.now() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await database
    .updateTable('reports')
    .set({ resolvedAt: clock.now() })
    .where('authorId', '=', userId)
    .where('resolvedAt', 'is', null)
    .execute();
  await refreshLeaderboards(database, userId);
}

export async function reinstateAuthor({ database }: ServerContext, userId: string): Promise<void> {
  await assertUserExists(database, userId);
  await database.deleteFrom('suspensions').where('userId', '=', userId).execute();
  await refreshLeaderboards(database, userId);
}

export function listSuspensions({ database }: ServerContext) {
  return database.selectFrom('suspensions').selectAll().orderBy('suspendedAt').execute();
}

/** Competitions and events persist without an author, whose suspension then no longer hides them. */
export async function hideContentIfSuspended(
  { database, clock }: ServerContext,
  userId: string,
): Promise<void> {
  if (!(await isSuspended(database, userId))) return;
  await sql`
    insert into hidden_content (content_type, content_id, hidden_at)
    select 'competition', id, ${clock.now()}::timestamptz from competitions where owner_id = ${userId}
    union all
    select 'event', id, ${clock.now()} from events where organiser_id = ${userId}
  `.execute(database);
}
