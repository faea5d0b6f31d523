import type { SharedWorkout, Workout, WorkoutFormat } from '@fitness/domain/workouts';
import { sql } from 'kysely';

import type { Database } from '../../database/connection';
import { isBlockedBetween, selectDisplayName } from '../friends';
import { isNotHidden } from '../reports';

/** How many of the newest workouts a search reads before it turns to the word index. */
export const RECENT_SCAN_ROW_COUNT = 600;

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

/**
 * PostgreSQL cannot estimate how many rows a prefix matches, and a wrong plan reads every workout.
 * So the plan is fixed: common terms fill a page from the newest rows, and rare terms use the index.
 */
export async function listSharedWorkouts(
  database: Database,
  { viewerId, terms, format, beforeShareNumber, limit }: SharedWorkoutSearch,
): Promise<SharedWorkoutRow[]> {
  let candidates = selectShared(database);
  if (format !== null) candidates = candidates.where('format', '=', format);
  if (beforeShareNumber !== null)
    candidates = candidates.where('shareNumber', '<', beforeShareNumber);
  if (terms.length === 0)
    return selectVisible(database, viewerId, candidates).limit(limit).execute();

  const prefixQuery = terms.map((term) => `'${term}':*`).join(' & ');
  const matchesTerms = sql<boolean>`search_words @@ ${prefixQuery}::tsquery`;
  const recentCandidates = candidates.orderBy('shareNumber', 'desc').limit(RECENT_SCAN_ROW_COUNT);
  const recentRows = await selectVisible(database, viewerId, recentCandidates)
    .where(matchesTerms)
    .limit(limit)
    .execute();
  if (recentRows.length === limit) return recentRows;

  // ARRAY() runs once, apart from the outer ORDER BY and LIMIT, and reads no document.
  const matchingNumbers = candidates.clearSelect().select('shareNumber').where(matchesTerms);
  const indexedCandidates = selectShared(database).where(
    sql<boolean>`share_number = any(array${matchingNumbers})`,
  );
  return selectVisible(database, viewerId, indexedCandidates).limit(limit).execute();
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
