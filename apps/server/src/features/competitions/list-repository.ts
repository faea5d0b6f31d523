import type { EndpointRequest } from '@fitness/domain/api';
import { idSchema, normalizeSearchText } from '@fitness/domain/common';
import type {
  Competition,
  CompetitionScope,
  listCompetitionsEndpoint,
} from '@fitness/domain/competitions';
import { type RawBuilder, sql } from 'kysely';
import { z } from 'zod';

import type { Database } from '../../database/connection';
import { createPage, formatCursor, type Page, parseCursor } from '../../database/page';
import { selectFriendIds } from '../friends';
import { convertRowToCompetition, selectVisibleCompetitions } from './repository';
import { isCompetitionOpenAt } from './visibility';

type ListQuery = EndpointRequest<typeof listCompetitionsEndpoint>['query'];

/** Later than any `endsAt`. */
const MIRROR_DATE = new Date('2200-01-01T00:00:00Z');
const cursorSchema = z.tuple([
  z.iso.datetime({ precision: 3 }).refine((text) => text >= '1970'),
  idSchema,
]);

const OWN_RANK = sql<number | null>`case when own.sort_value is not null then (
  select count(*) + 1 from competition_participants as other
  where other.competition_id = competitions.id and other.sort_value < own.sort_value
) end`;

function isInScope(scope: CompetitionScope, userId: string, now: Date): RawBuilder<boolean> {
  const isOpen = isCompetitionOpenAt(now);
  switch (scope) {
    case 'mine':
      return sql`competitions.id in (
        select id from competitions where owner_id = ${userId}
        union select competition_id from competition_participants
        where user_id = ${userId} and status = 'joined'
      )`;
    case 'invited':
      return sql`${isOpen} and own.status = 'invited'`;
    case 'friends':
      return sql`${isOpen} and competitions.id in (
        select id from competitions where owner_id in ${selectFriendIds(userId)}
        union select competition_id from competition_participants
        where user_id in ${selectFriendIds(userId)} and status = 'joined'
      )`;
    case 'public':
      return sql`${isOpen} and competitions.visibility = 'public'`;
  }
}

/** Orders by `endsAt`. Mirroring it puts ended competitions last, the most recent of them first. */
function getSortKey(scope: CompetitionScope, now: Date): RawBuilder<Date> {
  if (scope !== 'mine') return sql`competitions.ends_at`;
  const mirror = sql`${MIRROR_DATE}::timestamptz`;
  return sql`case when competitions.state = 'draft' or ${isCompetitionOpenAt(now)}
    then competitions.ends_at else ${mirror} + (${mirror} - competitions.ends_at) end`;
}

export async function listCompetitions(
  database: Database,
  userId: string,
  { scope, search, sport, cursor, limit }: ListQuery,
  now: Date,
): Promise<Page<Competition>> {
  const sortKey = getSortKey(scope, now);
  let query = selectVisibleCompetitions(database, userId)
    .select([OWN_RANK.as('ownRank'), sortKey.as('sortKey')])
    .where(isInScope(scope, userId, now));
  if (sport) query = query.where('sport', '=', sport);
  if (search) {
    const escapedText = normalizeSearchText(search).replace(/[\\%_]/g, '\\$&');
    query = query.where('searchText', 'like', `%${escapedText}%`);
  }
  if (cursor) {
    const [lastSortKey, lastId] = parseCursor(cursor, cursorSchema);
    query = query.where(sql<boolean>`(${sortKey}, competitions.id) > (${lastSortKey}, ${lastId})`);
  }

  const rows = await query
    .orderBy('sortKey')
    .orderBy('competitions.id')
    .limit(limit + 1)
    .execute();
  const { items, nextCursor } = createPage(rows, limit, (lastRow) =>
    formatCursor([lastRow.sortKey.toISOString(), lastRow.id]),
  );
  return {
    items: items.map((row) => ({ ...convertRowToCompetition(row, now), ownRank: row.ownRank })),
    nextCursor,
  };
}
