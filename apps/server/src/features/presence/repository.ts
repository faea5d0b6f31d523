import type { Coordinates } from '@fitness/domain/common';
import { getFirstPresenceDay, MIN_PRESENCE_GROUP_SIZE } from '@fitness/domain/presence';
import { sql } from 'kysely';

import type { Database } from '../../database/connection';
import { createUnauthorizedError } from '../../security/access-tokens';
import type { PresenceTallyRow } from './tables';

export async function getUserEmail(database: Database, userId: string): Promise<string> {
  const { email } = await database
    .selectFrom('users')
    .select('email')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(() => createUnauthorizedError(`user ${userId} is deleted`));
  return email;
}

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

/**
 * Returns up to `limit` tallies of `day` on each side of `cell`, in the order of a hash of their
 * cells, which is unrelated to distance and to time. `after` starts with that of `cell`, if any.
 */
export async function listHashNeighbours(
  database: Database,
  day: string,
  cell: Coordinates,
  limit: number,
) {
  const rowHash = sql`hashfloat8(lat * 1000 + lng)`;
  const cellHash = sql`hashfloat8(${cell.lat}::float8 * 1000 + ${cell.lng}::float8)`;
  const tallies = database
    .selectFrom('presenceTallies')
    .selectAll()
    .where('day', '=', day)
    .limit(limit);
  const before = await tallies.where(rowHash, '<', cellHash).orderBy(rowHash, 'desc').execute();
  const after = await tallies.where(rowHash, '>=', cellHash).orderBy(rowHash).execute();
  return { before: before.toReversed(), after };
}

/** Deletes `tallies` and inserts them sorted by cell, so that their physical order says nothing. */
export async function rewriteTallies(database: Database, tallies: readonly PresenceTallyRow[]) {
  const sortedTallies = tallies.toSorted(
    (first, second) => first.lat - second.lat || first.lng - second.lng,
  );
  const keys = sortedTallies.map(
    ({ day, lat, lng }) => sql`(${day}::date, ${lat}::float8, ${lng}::float8)`,
  );
  await database
    .deleteFrom('presenceTallies')
    .where(sql<boolean>`(day, lat, lng) in (values ${sql.join(keys)})`)
    .execute();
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
