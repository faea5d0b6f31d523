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
import { selectStanding } from './leaderboard-repository';
import { convertRowToCompetition, selectVisibleCompetitions } from './repository';
import { isCompetitionOpenAt } from './visibility';

type ListQuery = EndpointRequest<typeof listCompetitionsEndpoint>['query'];

/** The sort key of a row: whether it has ended, then `endsAt` and the id. */
const cursorSchema = z.tuple([
  z.enum(['open', 'ended']),
  z.iso.datetime({ precision: 3 }).refine((text) => text >= '1970'),
  idSchema,
]);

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

/** Only the scope `mine` has ended competitions. */
function hasEnded(now: Date): RawBuilder<boolean> {
  return sql`(competitions.state <> 'draft' and not ${isCompetitionOpenAt(now)})`;
}

/** Open competitions come first, soonest end first. Ended ones follow, the most recent first. */
function getOrder(scope: CompetitionScope, now: Date): RawBuilder<unknown> {
  if (scope !== 'mine') return sql`competitions.ends_at, competitions.id`;
  return sql`${hasEnded(now)}, case when ${hasEnded(now)} then competitions.ends_at end desc,
    competitions.ends_at, competitions.id`;
}

function isAfterCursor(scope: CompetitionScope, cursor: string, now: Date): RawBuilder<boolean> {
  const [group, endsAt, id] = parseCursor(cursor, cursorSchema);
  if (group === 'ended') {
    return sql`${hasEnded(now)} and (competitions.ends_at < ${endsAt}
      or competitions.ends_at = ${endsAt} and competitions.id > ${id})`;
  }
  const isLater = sql<boolean>`(competitions.ends_at, competitions.id) > (${endsAt}, ${id})`;
  return scope === 'mine' ? sql`(${hasEnded(now)} or ${isLater})` : isLater;
}

export async function listCompetitions(
  database: Database,
  userId: string,
  { scope, search, sport, cursor, limit }: ListQuery,
  now: Date,
): Promise<Page<Competition>> {
  let query = selectVisibleCompetitions(database, userId)
    .select([selectStanding(userId).as('ownStanding'), hasEnded(now).as('hasEnded')])
    .where(isInScope(scope, userId, now));
  if (sport) query = query.where('sport', '=', sport);
  if (search) {
    const escapedText = normalizeSearchText(search).replace(/[\\%_]/g, '\\$&');
    query = query.where('searchText', 'like', `%${escapedText}%`);
  }
  if (cursor) query = query.where(isAfterCursor(scope, cursor, now));

  const rows = await query
    .orderBy(getOrder(scope, now))
    .limit(limit + 1)
    .execute();
  const { items, nextCursor } = createPage(rows, limit, (lastRow) =>
    formatCursor([lastRow.hasEnded ? 'ended' : 'open', lastRow.endsAt.toISOString(), lastRow.id]),
  );
  return { items: items.map((row) => convertRowToCompetition(row, now)), nextCursor };
}
