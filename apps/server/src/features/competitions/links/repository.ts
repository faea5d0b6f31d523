import { type RawBuilder, sql } from 'kysely';

import type { Database } from '../../../database/connection';
import { isNotHidden } from '../../reports';

/** The SQL condition that `token` opens the current row of `competitions`. */
export function isLinkedBy(token: string): RawBuilder<boolean> {
  return sql<boolean>`(
    competitions.id = (select competition_id from competition_links where token = ${token})
    and ${isNotHidden('competition')}
  )`;
}

export async function findLinkedTitle(
  database: Database,
  token: string,
): Promise<string | undefined> {
  const row = await database
    .selectFrom('competitions')
    .select('title')
    .where(isLinkedBy(token))
    .executeTakeFirst();
  return row?.title;
}

/** Returns the competition's link, which has `token` only if there was none. */
export function upsertLink(database: Database, competitionId: string, token: string) {
  return database
    .insertInto('competitionLinks')
    .values({ competitionId, token })
    .onConflict((conflict) => conflict.column('competitionId').doUpdateSet({ competitionId }))
    .returning('token')
    .executeTakeFirstOrThrow();
}

export async function deleteLink(database: Database, competitionId: string): Promise<void> {
  await database
    .deleteFrom('competitionLinks')
    .where('competitionId', '=', competitionId)
    .execute();
}

export function listOwnedLinks(database: Database, ownerId: string) {
  return database
    .selectFrom('competitionLinks')
    .innerJoin('competitions', 'competitions.id', 'competitionId')
    .select(['competitionId', 'token'])
    .where('ownerId', '=', ownerId)
    .execute();
}
