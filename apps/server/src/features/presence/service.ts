import { randomInt } from 'node:crypto';

import { ApiError } from '@fitness/domain/api';
import {
  getFirstPresenceDay,
  getPresenceDay,
  type PresenceErrorCode,
  type PresencePoint,
  snapToPresenceCell,
} from '@fitness/domain/presence';

import type { ServerContext } from '../../context';
import type { Database } from '../../database/connection';
import { computeHmac } from '../../security/hash';
import { findRecord } from '../sync';
import { getMailbox } from './mailbox';
import {
  deleteContributorsBefore,
  deleteUnusableTallies,
  getUserEmail,
  insertContributor,
  listHashNeighbours,
  lockTallies,
  rewriteTallies,
} from './repository';

const REWRITTEN_TALLY_COUNT = 32;

/**
 * PostgreSQL stores the writing transaction's id with each row and appends rows in order. Either
 * would match a single changed tally to the contributor's other writes. So the tally is deleted
 * and inserted again at a random index in a run of others, from which it cannot be distinguished.
 */
async function incrementTally(transaction: Database, day: string, point: PresencePoint) {
  const { cell, sport } = point;
  await lockTallies(transaction);
  const { before, after } = await listHashNeighbours(transaction, day, cell, REWRITTEN_TALLY_COUNT);
  const previous = after.find(({ lat, lng }) => lat === cell.lat && lng === cell.lng);
  const incremented = {
    day,
    ...cell,
    pointCount: (previous?.pointCount ?? 0) + 1,
    pointCountBySport: {
      ...previous?.pointCountBySport,
      [sport]: (previous?.pointCountBySport[sport] ?? 0) + 1,
    },
  };
  const tallies = [...before, incremented, ...after.filter((tally) => tally !== previous)];
  const minStartIndex = Math.max(0, before.length + 1 - REWRITTEN_TALLY_COUNT);
  const maxStartIndex = Math.min(
    before.length,
    Math.max(0, tallies.length - REWRITTEN_TALLY_COUNT),
  );
  const startIndex = randomInt(minStartIndex, maxStartIndex + 1);
  await rewriteTallies(transaction, tallies.slice(startIndex, startIndex + REWRITTEN_TALLY_COUNT));
}

/** Counts the first point of the day from the user's mailbox. The result does not reveal whether the point was counted. */
export async function reportPresence(
  { database, clock, config }: ServerContext,
  userId: string,
  { cell, sport }: PresencePoint,
): Promise<void> {
  const profile = await findRecord(database, 'profiles', userId, userId);
  if (!profile?.shareLocation) {
    const errorCode: PresenceErrorCode = 'sharing_disabled';
    throw new ApiError(403, errorCode, "the caller's profile does not have shareLocation true");
  }

  const day = getPresenceDay(clock.now().getTime());
  const mailbox = getMailbox(await getUserEmail(database, userId));
  const contributorHash = computeHmac(config.TOKEN_SECRET, 'presence-contributor', mailbox, day);
  await database.transaction().execute(async (transaction) => {
    if (await insertContributor(transaction, day, contributorHash)) {
      await incrementTally(transaction, day, { cell: snapToPresenceCell(cell), sport });
    }
  });
}

export async function deleteExpiredPresence({ database, clock }: ServerContext): Promise<void> {
  const nowMs = clock.now().getTime();
  const today = getPresenceDay(nowMs);
  await deleteContributorsBefore(database, today);
  await deleteUnusableTallies(database, getFirstPresenceDay(nowMs), today);
}
