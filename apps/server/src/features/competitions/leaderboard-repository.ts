import {
  getCompetitionState,
  type Leaderboard,
  LEADERBOARD_ROW_COUNT,
  type LeaderboardRow,
  type Metric,
  type ParticipantResult,
  type Standing,
} from '@fitness/domain/competitions';
import { type InferResult, type RawBuilder, sql } from 'kysely';

import type { Database } from '../../database/connection';
import { selectDisplayName } from '../friends';
import type { ParticipantKey } from './participant-repository';
import { isCompetitionVisibleTo } from './visibility';

// This file ranks in SQL what the domain's `Ranking` ranks in memory. A test compares the two.

/** The results of the current row of `competitions`. */
const RESULTS = sql`competition_participants as result
  where result.competition_id = competitions.id and result.sort_value is not null`;

const RESULT_FIELDS = sql`'metricValue', abs(result.sort_value),
  'hasManualReps', result.has_manual_reps, 'hasImportedActivity', result.has_imported_activity`;

const TOP_ROWS = sql<LeaderboardRow[]>`(
  select coalesce(json_agg(json_build_object(
    ${RESULT_FIELDS}, 'userId', user_id, 'rank', rank,
    'displayName', ${selectDisplayName('result.userId')}
  ) order by sort_value, achieved_at, user_id), '[]')
  from (
    select *, rank() over (order by sort_value)
    from (
      select * from ${RESULTS} order by sort_value, achieved_at, user_id limit ${LEADERBOARD_ROW_COUNT}
    ) as top_results
  ) as result
)`;

/** Selects the user's standing in the current row of `competitions`. Its cost grows with the rank. */
export function selectStanding(userId: string): RawBuilder<Standing | null> {
  const others = sql`competition_participants as other where other.competition_id = competitions.id`;
  return sql`(
    select json_build_object(${RESULT_FIELDS}, 'rank', better.result_count + 1, 'next', (
      select json_build_object('metricValue', abs(other.sort_value), 'rank', better.result_count + 1 - count(*))
      from ${others} and other.sort_value = (
        select max(other.sort_value) from ${others} and other.sort_value < result.sort_value
      )
      group by other.sort_value
    ))
    from (select * from ${RESULTS} and result.user_id = ${userId}) as result,
      lateral (
        select count(*) as result_count from ${others} and other.sort_value < result.sort_value
      ) as better
    where competitions.state <> 'cancelled'
  )`;
}

type LeaderboardHeader = Omit<Leaderboard, 'rows'>;

function selectHeader(database: Database, competitionId: string) {
  return database
    .selectFrom('competitions')
    .select(['metric', 'state', 'startsAt', 'endsAt', 'revision', 'participantCount'])
    .where('id', '=', competitionId);
}

function convertRowToHeader(
  {
    state,
    startsAt,
    endsAt,
    revision,
    participantCount,
  }: InferResult<ReturnType<typeof selectHeader>>[number],
  now: Date,
): LeaderboardHeader {
  const schedule = { state, startsAt: startsAt.toISOString(), endsAt: endsAt.toISOString() };
  return { state: getCompetitionState(schedule, now.getTime()), revision, participantCount };
}

/** Reads in one statement, and so from one snapshot. Returns undefined unless the user can see it. */
export async function readLeaderboard(
  database: Database,
  { competitionId, userId }: ParticipantKey,
  now: Date,
): Promise<{ leaderboard: Leaderboard; standing: Standing | null } | undefined> {
  const row = await selectHeader(database, competitionId)
    .select([TOP_ROWS.as('rows'), selectStanding(userId).as('standing')])
    .where(isCompetitionVisibleTo(userId))
    .executeTakeFirst();
  return (
    row && {
      leaderboard: { ...convertRowToHeader(row, now), rows: row.rows },
      standing: row.standing,
    }
  );
}

/** Returns nothing about any user, and applies no access rule. */
export async function findLeaderboardHeader(
  database: Database,
  competitionId: string,
  now: Date,
): Promise<{ metric: Metric; header: LeaderboardHeader } | undefined> {
  const row = await selectHeader(database, competitionId).executeTakeFirst();
  return row && { metric: row.metric, header: convertRowToHeader(row, now) };
}

/** Returns the results of `userIds`, or of all participants without it, by user id. */
export async function readResults(
  database: Database,
  competitionId: string,
  userIds?: readonly string[],
): Promise<Map<string, ParticipantResult>> {
  const query = database
    .selectFrom('competitionParticipants')
    .select(['userId', 'hasManualReps', 'hasImportedActivity'])
    .select(sql<number>`abs(sort_value)`.as('metricValue'))
    .select(sql<number>`date_part('epoch', achieved_at) * 1000`.as('achievedAtMs'))
    .where('competitionId', '=', competitionId)
    .where('sortValue', 'is not', null);
  const rows = await (
    userIds ? query.where(sql<boolean>`user_id = any(${userIds})`) : query
  ).execute();
  return new Map(rows.map(({ userId, ...result }) => [userId, result]));
}

export async function readDisplayNames(
  database: Database,
  userIds: readonly string[],
): Promise<Map<string, string>> {
  const { rows } = await sql<{ userId: string; displayName: string }>`
    select listed.user_id, ${selectDisplayName('listed.userId')} as display_name
    from unnest(${userIds}::uuid[]) as listed (user_id)
  `.execute(database);
  return new Map(rows.map(({ userId, displayName }) => [userId, displayName]));
}

/** Returns those of `userIds` who exist and can see the competition. */
export async function listViewerIds(
  database: Database,
  competitionId: string,
  userIds: readonly string[],
): Promise<Set<string>> {
  if (userIds.length === 0) return new Set();
  const viewers = await database
    .selectFrom(['users', 'competitions'])
    .select('users.id')
    .where('competitions.id', '=', competitionId)
    .where(sql<boolean>`users.id = any(${userIds})`)
    .where(isCompetitionVisibleTo(sql.ref('users.id')))
    .execute();
  return new Set(viewers.map((viewer) => viewer.id));
}
