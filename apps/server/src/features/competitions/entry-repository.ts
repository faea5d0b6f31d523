import { computeSortValue, type EntryResult, type Metric } from '@fitness/domain/competitions';
import { sql } from 'kysely';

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

/** Stores the session's entry. An entry whose value is unchanged keeps its `submittedAt`. */
export async function upsertEntry(
  database: Database,
  entry: ParticipantKey & EntryResult & { sessionId: string; submittedAt: Date },
): Promise<void> {
  const { metricValue, hasManualReps } = entry;
  const submittedAt = sql<Date>`case when competition_entries.metric_value = excluded.metric_value
    then competition_entries.submitted_at else excluded.submitted_at end`;
  await database
    .insertInto('competitionEntries')
    .values(entry)
    .onConflict((conflict) =>
      conflict
        .columns(['userId', 'competitionId', 'sessionId'])
        .doUpdateSet({ metricValue, hasManualReps, submittedAt }),
    )
    .execute();
}

/** Copies the participant's best entry, the earliest among equals, to the participant's row. */
export async function updateBestEntry(
  database: Database,
  key: ParticipantKey,
  metric: Metric,
): Promise<void> {
  const { competitionId, userId } = key;
  await sql`
    update competition_participants set (sort_value, has_manual_reps, achieved_at) = (
      select metric_value * ${computeSortValue(metric, 1)} as sort_value, has_manual_reps, submitted_at
      from competition_entries where user_id = ${userId} and competition_id = ${competitionId}
      order by sort_value, submitted_at limit 1
    )
    where competition_id = ${competitionId} and user_id = ${userId}
  `.execute(database);
}

export function listEntries(database: Database, userId: string) {
  return database
    .selectFrom('competitionEntries')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('submittedAt')
    .execute();
}
