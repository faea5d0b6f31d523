import {
  assignRanks,
  type EntryResult,
  getCompetitionState,
  type Leaderboard,
  LEADERBOARD_ROW_COUNT,
  type LeaderboardRow,
  type Metric,
  type Standing,
} from '@fitness/domain/competitions';
import { sql } from 'kysely';

import type { Database } from '../../database/connection';
import { selectDisplayName } from '../friends';
import type { ParticipantKey } from './participant-repository';
import { isCompetitionVisibleTo } from './visibility';

function selectBestEntries(database: Database, competitionId: string) {
  return database
    .selectFrom('competitionParticipants')
    .select(['userId', 'hasManualReps', sql<number>`abs(sort_value)`.as('metricValue')])
    .where('competitionId', '=', competitionId)
    .where('sortValue', 'is not', null);
}

/** Among equal values, the earlier entry is listed first. */
async function listTopRows(database: Database, competitionId: string): Promise<LeaderboardRow[]> {
  const rows = await selectBestEntries(database, competitionId)
    .select(selectDisplayName('competitionParticipants.userId').as('displayName'))
    .orderBy('sortValue')
    .orderBy('achievedAt')
    .orderBy('userId')
    .limit(LEADERBOARD_ROW_COUNT)
    .execute();
  return assignRanks(rows);
}

/** Without `viewerId` it applies no access rule, and the caller must use `listViewerIds`. */
export async function readLeaderboard(
  database: Database,
  competitionId: string,
  now: Date,
  viewerId?: string,
): Promise<{ metric: Metric; leaderboard: Leaderboard } | undefined> {
  const [competition, rows] = await Promise.all([
    database
      .selectFrom('competitions')
      .select(['metric', 'state', 'startsAt', 'endsAt', 'participantCount'])
      .where('id', '=', competitionId)
      .where(viewerId === undefined ? sql.lit(true) : isCompetitionVisibleTo(viewerId))
      .executeTakeFirst(),
    listTopRows(database, competitionId),
  ]);
  if (!competition) return undefined;
  const { metric, participantCount, startsAt, endsAt } = competition;
  const state = getCompetitionState(
    { state: competition.state, startsAt: startsAt.toISOString(), endsAt: endsAt.toISOString() },
    now.getTime(),
  );
  return { metric, leaderboard: { state, participantCount, rows } };
}

/** Returns the best entries of `userIds`, or of all participants without it, by user id. */
export async function readBestEntries(
  database: Database,
  competitionId: string,
  userIds?: readonly string[],
): Promise<Map<string, EntryResult>> {
  const query = selectBestEntries(database, competitionId);
  const rows = await (
    userIds ? query.where(sql<boolean>`user_id = any(${userIds})`) : query
  ).execute();
  return new Map(rows.map(({ userId, ...entry }) => [userId, entry]));
}

export async function findStanding(
  database: Database,
  { competitionId, userId }: ParticipantKey,
): Promise<Standing | null> {
  const entries = sql`competition_participants where competition_id = ${competitionId}`;
  const { rows } = await sql<Standing>`
    select abs(own.sort_value) as metric_value, own.has_manual_reps, better.entry_count + 1 as rank, (
      select json_build_object('metricValue', abs(sort_value), 'rank', better.entry_count + 1 - count(*))
      from ${entries} and sort_value = (select max(sort_value) from ${entries} and sort_value < own.sort_value)
      group by sort_value
    ) as next
    from competition_participants as own,
      lateral (select count(*) as entry_count from ${entries} and sort_value < own.sort_value) as better
    where own.competition_id = ${competitionId} and own.user_id = ${userId}
      and own.sort_value is not null
  `.execute(database);
  return rows[0] ?? null;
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
