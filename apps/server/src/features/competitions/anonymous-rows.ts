import type { Leaderboard } from '@fitness/domain/competitions';
import { sql } from 'kysely';

import type { Database } from '../../database/connection';
import { DEFAULT_DISPLAY_NAME } from '../friends';

/** Returns, by viewer id, the users of `leaderboard` who are across a block from that viewer. */
export async function readAnonymousIds(
  database: Database,
  { rows }: Leaderboard,
): Promise<Map<string, string[]>> {
  const userIds = rows.map((row) => row.userId);
  const result = await sql<{ viewerId: string; anonymousIds: string[] }>`
    select viewer_id, array_agg(listed_id) as anonymous_ids from (
      select blocker_id, blocked_id from blocks where blocked_id = any(${userIds})
      union select blocked_id, blocker_id from blocks where blocker_id = any(${userIds})
    ) as pairs (viewer_id, listed_id)
    group by viewer_id
  `.execute(database);
  return new Map(result.rows.map(({ viewerId, anonymousIds }) => [viewerId, anonymousIds]));
}

/** Replaces the name and id of each of `anonymousIds`. Their ranks and values stay. */
export function anonymizeRows(
  leaderboard: Leaderboard,
  anonymousIds: readonly string[] = [],
): Leaderboard {
  const rows = leaderboard.rows.map((row, rowIndex) => {
    if (!anonymousIds.includes(row.userId)) return row;
    const userId = `00000000-0000-4000-8000-${String(rowIndex).padStart(12, '0')}`;
    return { ...row, userId, displayName: DEFAULT_DISPLAY_NAME, isAnonymous: true };
  });
  return { ...leaderboard, rows };
}
