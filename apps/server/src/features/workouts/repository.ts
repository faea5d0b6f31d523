import type { SharedWorkout, Workout, WorkoutFormat } from '@fitness/domain/workouts';
import { sql } from 'kysely';

import type { Database } from '../../database/connection';
import { isBlockedBetween, selectDisplayName } from '../friends';
import { isNotHidden } from '../reports';

/** How many of the newest workouts a search reads before it turns to the word index. */
export const RECENT_SCAN_ROW_COUNT = 600;
/** The divisor in the word index's second column. */
const SHARE_NUMBERS_PER_BLOCK = 1024;

interface SharedWorkoutSearch {
  viewerId: string;
  /** Word prefixes without ASCII punctuation, as `parseSearchTerms` returns them. */
  terms: readonly string[];
  format: WorkoutFormat | null;
  beforeShareNumber: number | null;
  limit: number;
}

type SharedWorkoutRow = SharedWorkout & { shareNumber: number };

function selectShared(database: Database) {
  return database.selectFrom('workouts').selectAll().where('shareNumber', 'is not', null);
}

/** Selects the rows of `candidates` that the viewer may see, the most recently shared first. */
function selectVisible(
  database: Database,
  viewerId: string,
  candidates: ReturnType<typeof selectShared>,
) {
  return database
    .selectFrom(candidates.as('workouts'))
    .select([
      'document as workout',
      'userId as authorId',
      'shareNumber',
      selectDisplayName('workouts.userId').as('authorName'),
    ])
    .where((expression) =>
      expression.not(isBlockedBetween(viewerId, expression.ref('workouts.userId'))),
    )
    .where(isNotHidden('workout'))
    .orderBy('shareNumber', 'desc')
    .$narrowType<{ workout: Workout; shareNumber: number }>();
}

function selectCandidates(
  database: Database,
  { format, beforeShareNumber }: Pick<SharedWorkoutSearch, 'format' | 'beforeShareNumber'>,
) {
  const query = format
    ? selectShared(database).where('format', '=', format)
    : selectShared(database);
  return beforeShareNumber === null ? query : query.where('shareNumber', '<', beforeShareNumber);
}

function matchesTerms(terms: readonly string[]) {
  const prefixQuery = terms.map((term) => `'${term}':*`).join(' & ');
  return sql<boolean>`search_words @@ ${prefixQuery}::tsquery`;
}

function listRecentMatches(database: Database, search: SharedWorkoutSearch) {
  const recentCandidates = selectCandidates(database, search)
    .orderBy('shareNumber', 'desc')
    .limit(RECENT_SCAN_ROW_COUNT);
  return selectVisible(database, search.viewerId, recentCandidates)
    .where(matchesTerms(search.terms))
    .limit(search.limit)
    .execute();
}

/** Continues `rows` from the word index. It reads every match, or those in the `blocks` given. */
async function appendIndexedMatches(
  database: Database,
  search: SharedWorkoutSearch,
  rows: readonly SharedWorkoutRow[],
  blocks?: readonly number[],
): Promise<SharedWorkoutRow[]> {
  const beforeShareNumber = rows.at(-1)?.shareNumber ?? search.beforeShareNumber;
  let matchingNumbers = selectCandidates(database, { format: null, beforeShareNumber })
    .clearSelect()
    .select('shareNumber')
    .where(matchesTerms(search.terms));
  // These two conditions have the form of the word index's columns.
  if (search.format) {
    matchingNumbers = matchingNumbers.where(sql<boolean>`array[format] && ${[search.format]}`);
  }
  if (blocks) {
    matchingNumbers = matchingNumbers.where(
      sql<boolean>`array[share_number / ${sql.lit(SHARE_NUMBERS_PER_BLOCK)}] && ${blocks}`,
    );
  }
  // ARRAY() runs once, apart from the outer ORDER BY and LIMIT, and reads no document.
  const matches = selectShared(database).where(
    sql<boolean>`share_number = any(array${matchingNumbers})`,
  );
  const olderRows = await selectVisible(database, search.viewerId, matches)
    .limit(search.limit - rows.length)
    .execute();
  return [...rows, ...olderRows];
}

/**
 * Lists the blocks after `recentRows` that hold twice the missing rows at the same density. Returns
 * undefined if those would be all remaining blocks, or if the matches are too few to estimate it.
 */
function estimateNextBlocks(recentRows: readonly SharedWorkoutRow[], limit: number) {
  const [newest, oldest] = [recentRows[0]?.shareNumber, recentRows.at(-1)?.shareNumber];
  if (newest === undefined || oldest === undefined || newest === oldest) return undefined;
  const meanGap = Math.max(RECENT_SCAN_ROW_COUNT, newest - oldest) / (recentRows.length - 1);
  const span = 2 * meanGap * (limit - recentRows.length);
  const firstBlock = Math.floor((oldest - span) / SHARE_NUMBERS_PER_BLOCK);
  const lastBlock = Math.floor(oldest / SHARE_NUMBERS_PER_BLOCK);
  if (firstBlock <= 0) return undefined;
  return Array.from({ length: lastBlock - firstBlock + 1 }, (_, index) => firstBlock + index);
}

/**
 * PostgreSQL cannot estimate how many rows a prefix matches, and a wrong plan reads every workout.
 * So the plan is fixed: the most common terms fill a page from the newest rows, less common ones
 * from the next blocks of the word index, and rare ones from all of it.
 */
export async function listSharedWorkouts(
  database: Database,
  search: SharedWorkoutSearch,
): Promise<SharedWorkoutRow[]> {
  const { viewerId, terms, limit } = search;
  if (terms.length === 0) {
    return selectVisible(database, viewerId, selectCandidates(database, search))
      .limit(limit)
      .execute();
  }
  const recentRows = await listRecentMatches(database, search);
  if (recentRows.length === limit) return recentRows;

  // Several terms and a format match so sparsely that one scan of the whole index is faster.
  const isSparse = terms.length > 1 && search.format !== null;
  const blocks = isSparse ? undefined : estimateNextBlocks(recentRows, limit);
  const rows = blocks
    ? await appendIndexedMatches(database, search, recentRows, blocks)
    : recentRows;
  return rows.length === limit ? rows : appendIndexedMatches(database, search, rows);
}

export function findSharedWorkout(
  database: Database,
  viewerId: string,
  { authorId, id }: { authorId: string; id: string },
): Promise<SharedWorkout | undefined> {
  const candidates = selectShared(database).where('userId', '=', authorId).where('id', '=', id);
  return selectVisible(database, viewerId, candidates).executeTakeFirst();
}

/** Applies no block, because the viewer is unknown. */
export async function findSharedWorkoutName(
  database: Database,
  { authorId, id }: { authorId: string; id: string },
): Promise<string | undefined> {
  const row = await selectShared(database)
    .clearSelect()
    .select(sql<string>`document ->> 'name'`.as('name'))
    .where('userId', '=', authorId)
    .where('id', '=', id)
    .where(isNotHidden('workout'))
    .executeTakeFirst();
  return row?.name;
}
