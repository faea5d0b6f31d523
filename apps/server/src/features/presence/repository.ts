import type { Coordinates } from '@fitness/domain/common';
import { getFirstPresenceDay, MIN_PRESENCE_GROUP_SIZE } from '@fitness/domain/presence';
import { sql } from 'kysely';

import type { Database } from '../../database/connection';
import type { PresenceTallyRow } from './tables';

/** Serialises the writers of `presence_tallies` until the end of `transaction`. */
export async function lockTallies(transaction: Database): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtext('presence_tallies'))`.execute(transaction);
}

/** Returns false if the contributor is already recorded for `day`. */
export async function insertContributor(database: Database, day: string, contributorHash: string) {
  const result = await database
    .insertInto('presenceContributors')
    .values({ day, contributorHash })
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirstOrThrow();
  return result.numInsertedOrUpdatedRows === 1n;
}

/** Deletes and returns `rowCount` tallies of `day`: that of `cell`, if any, and random others. */
export function takeTallies(database: Database, day: string, cell: Coordinates, rowCount: number) {
  const selectedCells = database
    .selectFrom('presenceTallies')
    .select(['lat', 'lng'])
    .where('day', '=', day)
    .orderBy(sql`(lat, lng) <> (${cell.lat}, ${cell.lng})`)
    .orderBy(sql`random()`)
    .limit(rowCount);
  return database
    .deleteFrom('presenceTallies')
    .where('day', '=', day)
    .where(sql<boolean>`(lat, lng) in ${selectedCells}`)
    .returningAll()
    .execute();
}

/** Inserts `tallies` sorted by cell, so that their physical order carries no information. */
export async function insertTallies(database: Database, tallies: readonly PresenceTallyRow[]) {
  const sortedTallies = tallies.toSorted(
    (first, second) => first.lat - second.lat || first.lng - second.lng,
  );
  await database.insertInto('presenceTallies').values(sortedTallies).execute();
}

/** Selects the tallies that the map may show at `now`. Every read goes through it. */
export function selectVisibleTallies(database: Database, now: Date) {
  return database
    .selectFrom('presenceTallies')
    .where('pointCount', '>=', sql.lit(MIN_PRESENCE_GROUP_SIZE))
    .where('day', '>=', getFirstPresenceDay(now.getTime()));
}

export async function deleteContributorsBefore(database: Database, day: string): Promise<void> {
  await database.deleteFrom('presenceContributors').where('day', '<', day).execute();
}

/** Deletes the tallies before `firstDay`, and those before `today` that stayed too small. */
export async function deleteUnusableTallies(database: Database, firstDay: string, today: string) {
  await database
    .deleteFrom('presenceTallies')
    .where('day', '<', today)
    .where((row) =>
      row.or([row('day', '<', firstDay), row('pointCount', '<', MIN_PRESENCE_GROUP_SIZE)]),
    )
    .execute();
}
