import { normalizeSearchText } from '@fitness/domain/common';
import {
  type Competition,
  type CompetitionRules,
  type CompetitionSettings,
  type CompetitionState,
  getCompetitionState,
} from '@fitness/domain/competitions';
import { type InferResult, type Selectable, sql } from 'kysely';

import type { Database } from '../../database/connection';
import { isBlockedBetween, selectDisplayName } from '../friends';
import { selectStanding } from './leaderboard-repository';
import { isLinkedBy } from './links/repository';
import type { CompetitionsTables } from './tables';
import { isCompetitionOpenAt, isCompetitionVisibleTo } from './visibility';

/** A competition without the user's standing, whose cost grows with the number of entries. */
export type VisibleCompetition = Omit<Competition, 'ownRank' | 'ownStanding'>;

const DRAFT_INVITEE_IDS = sql<string[]>`array(
  select user_id from competition_participants as invitee
  where competitions.state = 'draft' and invitee.competition_id = competitions.id
    and invitee.status = 'invited'
)`;

/** Selects every competition, joined with the user's row as `own`. */
function selectCompetitions(database: Database, userId: string) {
  return database
    .selectFrom('competitions')
    .leftJoin('competitionParticipants as own', (join) =>
      join.onRef('own.competitionId', '=', 'competitions.id').on('own.userId', '=', userId),
    )
    .selectAll('competitions')
    .select(['own.status as ownStatus', DRAFT_INVITEE_IDS.as('draftInviteeIds')])
    .select(selectDisplayName('competitions.ownerId').as('ownerName'));
}

export function selectVisibleCompetitions(database: Database, userId: string) {
  return selectCompetitions(database, userId).where(isCompetitionVisibleTo(userId));
}

type CompetitionRow = InferResult<ReturnType<typeof selectVisibleCompetitions>>[number];

export function convertRowToRules(
  row: Selectable<CompetitionsTables['competitions']>,
): CompetitionRules {
  return { ...row, startsAt: row.startsAt.toISOString(), endsAt: row.endsAt.toISOString() };
}

function convertRowToVisibleCompetition(row: CompetitionRow, now: Date): VisibleCompetition {
  const { ownerId, ownerName, lat, lng, state } = row;
  const rules = convertRowToRules(row);
  return {
    ...row,
    ...rules,
    state: getCompetitionState({ ...rules, state }, now.getTime()),
    owner: ownerId === null ? null : { id: ownerId, displayName: ownerName },
    location: lat === null || lng === null ? null : { lat, lng },
  };
}

export function convertRowToCompetition(
  row: CompetitionRow & Pick<Competition, 'ownStanding'>,
  now: Date,
): Competition {
  const { ownStanding } = row;
  return {
    ...convertRowToVisibleCompetition(row, now),
    ownStanding,
    ownRank: ownStanding?.rank ?? null,
  };
}

export async function findCompetitionWithRank(
  database: Database,
  userId: string,
  competitionId: string,
  now: Date,
): Promise<Competition | undefined> {
  const row = await selectVisibleCompetitions(database, userId)
    .select(selectStanding(userId).as('ownStanding'))
    .where('competitions.id', '=', competitionId)
    .executeTakeFirst();
  return row && convertRowToCompetition(row, now);
}

/** A link also opens an invite-only competition, but not across a block with its owner. */
export async function findLinkedCompetition(
  database: Database,
  userId: string,
  token: string,
  now: Date,
): Promise<Competition | undefined> {
  const row = await selectCompetitions(database, userId)
    .select(selectStanding(userId).as('ownStanding'))
    .where(isLinkedBy(token))
    .where(({ not, ref }) => not(isBlockedBetween(userId, ref('competitions.ownerId'))))
    .executeTakeFirst();
  return row && convertRowToCompetition(row, now);
}

export async function findVisibleCompetition(
  database: Database,
  userId: string,
  competitionId: string,
  now: Date,
): Promise<VisibleCompetition | undefined> {
  const row = await selectVisibleCompetitions(database, userId)
    .where('competitions.id', '=', competitionId)
    .executeTakeFirst();
  return row && convertRowToVisibleCompetition(row, now);
}

export async function lockCompetition(transaction: Database, competitionId: string): Promise<void> {
  await transaction
    .selectFrom('competitions')
    .select('id')
    .where('id', '=', competitionId)
    .forNoKeyUpdate()
    .execute();
}

/** Returns false if `competitionId` exists and has another owner. */
export async function upsertCompetition(
  database: Database,
  { competitionId, ownerId }: { competitionId: string; ownerId: string },
  { location, ...settings }: CompetitionSettings & { state: CompetitionState },
): Promise<boolean> {
  const columns = {
    ...settings,
    searchText: normalizeSearchText(settings.title),
    startsAt: new Date(settings.startsAt),
    endsAt: new Date(settings.endsAt),
    lat: location?.lat ?? null,
    lng: location?.lng ?? null,
  };
  const selectColumns = (table: string) =>
    sql.join(Object.keys(columns).map((column) => sql.ref(`${table}.${column}`)));
  const revision = sql<number>`competitions.revision
    + ((${selectColumns('competitions')}) is distinct from (${selectColumns('excluded')}))::integer`;
  const row = await database
    .insertInto('competitions')
    .values({ ...columns, id: competitionId, ownerId })
    .onConflict((conflict) =>
      conflict
        .column('id')
        .doUpdateSet({ ...columns, revision })
        .where('competitions.ownerId', '=', ownerId),
    )
    .returning('id')
    .executeTakeFirst();
  return row !== undefined;
}

export async function countOpenCompetitions(
  database: Database,
  ownerId: string,
  now: Date,
): Promise<number> {
  const { competitionCount } = await database
    .selectFrom('competitions')
    .select(({ fn }) => fn.countAll<number>().as('competitionCount'))
    .where('ownerId', '=', ownerId)
    .where((where) => where.or([where('state', '=', 'draft'), isCompetitionOpenAt(now)]))
    .executeTakeFirstOrThrow();
  return competitionCount;
}

export async function markCompetitionCancelled(
  database: Database,
  competitionId: string,
): Promise<void> {
  await database
    .updateTable('competitions')
    .set({ state: 'cancelled' })
    .where('id', '=', competitionId)
    .execute();
}

/** Deletes the owner's draft `competitionId`, or all of the owner's drafts without it. */
export async function deleteDrafts(
  database: Database,
  ownerId: string,
  competitionId?: string,
): Promise<void> {
  const query = database
    .deleteFrom('competitions')
    .where('ownerId', '=', ownerId)
    .where('state', '=', 'draft');
  await (competitionId === undefined ? query : query.where('id', '=', competitionId)).execute();
}

/** Stores the state that each competition has at `now`. */
export async function updateDueStates(database: Database, now: Date): Promise<void> {
  await database
    .updateTable('competitions')
    .set({ state: sql`case when ends_at <= ${now} then 'closed' else 'live' end` })
    .where(
      sql<boolean>`state = 'upcoming' and starts_at <= ${now}
        or state in ('upcoming', 'live') and ends_at <= ${now}`,
    )
    .execute();
}

export function listOwnedCompetitions(database: Database, ownerId: string) {
  return database
    .selectFrom('competitions')
    .selectAll()
    .where('ownerId', '=', ownerId)
    .orderBy('startsAt')
    .execute();
}
