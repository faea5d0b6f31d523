import { computeSortValue, type EntryResult, type Metric } from '@fitness/domain/competitions';

import type { Database } from '../../database/connection';
import type { ParticipantKey } from './participant-repository';

/** Returns whether the user has joined. The user then cannot leave until `transaction` ends. */
export async function lockJoinedParticipant(
  transaction: Database,
  key: ParticipantKey,
): Promise<boolean> {
  const participant = await transaction
    .selectFrom('competitionParticipants')
    .select('status')
    .where(({ and }) => and(key))
    .forNoKeyUpdate()
    .executeTakeFirst();
  return participant?.status === 'joined';
}

export function findEntry(
  database: Database,
  key: ParticipantKey & { sessionId: string },
): Promise<EntryResult | undefined> {
  return database
    .selectFrom('competitionEntries')
    .select(['metricValue', 'hasManualReps'])
    .where(({ and }) => and(key))
    .executeTakeFirst();
}

/** Stores the entry, and makes it the participant's best entry if it beats the previous one. */
export async function insertEntry(
  transaction: Database,
  metric: Metric,
  entry: ParticipantKey & EntryResult & { sessionId: string; submittedAt: Date },
): Promise<void> {
  const { competitionId, userId, hasManualReps, submittedAt } = entry;
  const sortValue = computeSortValue(metric, entry.metricValue);
  await transaction.insertInto('competitionEntries').values(entry).execute();
  await transaction
    .updateTable('competitionParticipants')
    .set({ sortValue, hasManualReps, achievedAt: submittedAt })
    .where(({ and }) => and({ competitionId, userId }))
    .where((where) =>
      where.or([where('sortValue', 'is', null), where('sortValue', '>', sortValue)]),
    )
    .execute();
}

export function listEntries(database: Database, userId: string) {
  return database
    .selectFrom('competitionEntries')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('submittedAt')
    .execute();
}
