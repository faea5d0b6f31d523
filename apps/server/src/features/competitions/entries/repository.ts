import { computeSortValue, type Entry, type ParticipantResult } from '@fitness/domain/competitions';
import { sql } from 'kysely';

import type { Database } from '../../../database/connection';
import type { ParticipantKey } from '../participant-repository';
import { convertRowToRules } from '../repository';
import { isCompetitionOpenAt } from '../visibility';

export interface EntryKey {
  competitionId: string;
  sessionId: string;
}

export type Participation = Awaited<ReturnType<typeof lockLiveParticipations>>[number];

/**
 * Returns the rules of each live competition that the user has joined, or of `competitionId` alone.
 * Until `transaction` ends, the user cannot leave them and nothing else can change their entries.
 */
export async function lockLiveParticipations(
  transaction: Database,
  { userId, competitionId }: { userId: string; competitionId?: string },
  now: Date,
) {
  const query = transaction
    .selectFrom('competitionParticipants as own')
    .innerJoin('competitions', 'competitions.id', 'own.competitionId')
    .selectAll('competitions')
    .where('own.userId', '=', userId)
    .where('own.status', '=', 'joined')
    .where(isCompetitionOpenAt(now))
    .where('startsAt', '<=', now)
    .orderBy('competitions.id')
    .forNoKeyUpdate('own');
  const rows = await (competitionId ? query.where('id', '=', competitionId) : query).execute();
  return rows.map((row) => ({ competitionId: row.id, rules: convertRowToRules(row) }));
}

/** Returns the user's entries in each of `competitionIds`, by competition id and session id. */
export async function readEntries(
  database: Database,
  userId: string,
  competitionIds: readonly string[],
): Promise<Map<string, Map<string, Entry>>> {
  // One JSON value is much faster to parse than a row with three timestamps for each entry.
  const { rows } = await sql<{ competitionId: string; entries: Entry[] }>`
    select competition_id, json_agg(json_build_object(
      'sessionId', session_id, 'metricValue', metric_value, 'hasManualReps', has_manual_reps,
      'hasImportedActivity', has_imported_activity,
      'startedAtMs', round(date_part('epoch', started_at) * 1000),
      'endedAtMs', round(date_part('epoch', ended_at) * 1000),
      'submittedAtMs', round(date_part('epoch', submitted_at) * 1000)
    )) as entries
    from competition_entries
    where user_id = ${userId} and competition_id = any(${competitionIds})
    group by competition_id
  `.execute(database);
  return new Map(
    rows.map(({ competitionId, entries }) => [
      competitionId,
      new Map(entries.map((entry) => [entry.sessionId, entry])),
    ]),
  );
}

export async function upsertEntries(
  database: Database,
  userId: string,
  entries: readonly (Entry & EntryKey)[],
): Promise<void> {
  if (entries.length === 0) return;
  await sql`
    insert into competition_entries (user_id, competition_id, session_id, metric_value,
      has_manual_reps, has_imported_activity, started_at, ended_at, submitted_at)
    select ${userId}, "competitionId", "sessionId", "metricValue", "hasManualReps",
      "hasImportedActivity", to_timestamp("startedAtMs" / 1000), to_timestamp("endedAtMs" / 1000),
      to_timestamp("submittedAtMs" / 1000)
    from json_to_recordset(${JSON.stringify(entries)}) as entries (
      "competitionId" uuid, "sessionId" uuid, "metricValue" integer, "hasManualReps" boolean,
      "hasImportedActivity" boolean, "startedAtMs" float8, "endedAtMs" float8, "submittedAtMs" float8
    )
    on conflict (user_id, competition_id, session_id) do update set
      metric_value = excluded.metric_value, has_manual_reps = excluded.has_manual_reps,
      has_imported_activity = excluded.has_imported_activity, started_at = excluded.started_at,
      ended_at = excluded.ended_at, submitted_at = excluded.submitted_at
  `.execute(database);
}

export async function deleteEntries(
  database: Database,
  userId: string,
  keys: readonly EntryKey[],
): Promise<void> {
  if (keys.length === 0) return;
  await sql`
    delete from competition_entries
    where user_id = ${userId} and (competition_id, session_id) in (
      select * from unnest(
        ${keys.map((key) => key.competitionId)}::uuid[], ${keys.map((key) => key.sessionId)}::uuid[]
      )
    )
  `.execute(database);
}

/** Stores what the leaderboards show for the user. A trigger then notifies their subscribers. */
export async function updateResults(
  database: Database,
  userId: string,
  changes: readonly (Participation & { result: ParticipantResult | null })[],
): Promise<void> {
  if (changes.length === 0) return;
  const rows = changes.map(
    ({ competitionId, rules, result }) => sql`(
      ${competitionId}::uuid, ${result && computeSortValue(rules.metric, result.metricValue)}::integer,
      ${result?.hasManualReps ?? false}::boolean, ${result?.hasImportedActivity ?? false}::boolean,
      ${result && new Date(result.achievedAtMs)}::timestamptz
    )`,
  );
  await sql`
    update competition_participants set
      sort_value = results.sort_value, has_manual_reps = results.has_manual_reps,
      has_imported_activity = results.has_imported_activity, achieved_at = results.achieved_at
    from (values ${sql.join(rows)})
      as results (competition_id, sort_value, has_manual_reps, has_imported_activity, achieved_at)
    where user_id = ${userId} and competition_participants.competition_id = results.competition_id
  `.execute(database);
}

/** The rows are kept when the participant leaves, so that joining again restores no entry. */
export async function insertRemovedEntries(
  database: Database,
  { competitionId, userId }: ParticipantKey,
  sessionIds: readonly string[],
): Promise<void> {
  await sql`
    insert into removed_entries (user_id, competition_id, session_id)
    select ${userId}, ${competitionId}, unnest(${sessionIds}::uuid[])
    on conflict do nothing
  `.execute(database);
}

export function listRemovedEntries(database: Database, userId: string): Promise<EntryKey[]> {
  return database
    .selectFrom('removedEntries')
    .select(['competitionId', 'sessionId'])
    .where('userId', '=', userId)
    .execute();
}

/** Returns the competitions in which the user's session has an entry. */
export function listEnteredCompetitions(database: Database, userId: string, sessionId: string) {
  return database
    .selectFrom('competitionEntries')
    .innerJoin('competitions', 'competitions.id', 'competitionId')
    .select(['competitionId', 'metric', 'scoring', 'metricValue'])
    .where('userId', '=', userId)
    .where('sessionId', '=', sessionId)
    .execute();
}

export function listEntries(database: Database, userId: string) {
  return database
    .selectFrom('competitionEntries')
    .select(['competitionId', 'sessionId', 'metricValue', 'submittedAt'])
    .select(['hasManualReps', 'hasImportedActivity'])
    .where('userId', '=', userId)
    .orderBy('submittedAt')
    .execute();
}
