import type { Session } from '@fitness/domain/sessions';
import type { Period } from '@fitness/domain/statistics';

import type { SqlValue } from '@/services/databases';
import type { StoreConnection } from './connection';
import { selectDocuments } from './documents';

/** Each query reads finished sessions only, latest first. */
export function createSessionQueries({ database }: StoreConnection) {
  function selectSessions(condition: string, parameters: SqlValue[], maxCount: number): Session[] {
    const clauses = `WHERE state = 'finished' AND ${condition} ORDER BY started_at DESC LIMIT ?`;
    return selectDocuments(database, 'sessions', clauses, [...parameters, maxCount]);
  }

  return {
    listRecentSessions: (maxCount: number) => selectSessions('TRUE', [], maxCount),

    listSessionIds: () =>
      database
        .select<{ id: string }>(
          "SELECT id FROM sessions WHERE state = 'finished' ORDER BY started_at DESC",
        )
        .map(({ id }) => id),

    listSessionsInPeriod: ({ start, end }: Period, maxCount: number) =>
      selectSessions(
        'started_at >= ? AND started_at < ?',
        [start.toISOString(), end.toISOString()],
        maxCount,
      ),

    listWorkoutSessions: (workoutId: string, maxCount: number) =>
      selectSessions('workout_id = ?', [workoutId], maxCount),

    /** Lists the sessions of any of `workoutIds`, since `startedAt`, in which something was done. */
    listStartsOfWorkouts: (workoutIds: readonly string[], startedAt: string) =>
      database.select<{ id: string; workoutId: string; startedAtMs: number }>(
        `SELECT id, workout_id AS workoutId, started_at_ms AS startedAtMs
         FROM sessions JOIN session_totals ON session_id = id
         WHERE workout_id IN (SELECT value FROM json_each(?)) AND state = 'finished' AND started_at >= ?
         ORDER BY started_at DESC, id`,
        [JSON.stringify(workoutIds), new Date(startedAt).toISOString()],
      ),

    /** Lists the sessions in which the exercise with `exerciseKey` has a set with reps or time. */
    listExerciseSessions(exerciseKey: string, maxCount: number): Session[] {
      const selectLatestIds = (metric: string) =>
        `SELECT * FROM (SELECT session_id FROM performances WHERE metric = '${metric}' AND subject = ?
           ORDER BY started_at_ms DESC LIMIT ?)`;
      return selectDocuments(
        database,
        'sessions',
        `WHERE id IN (${selectLatestIds('setRepCount')} UNION ${selectLatestIds('setDurationSec')})
         ORDER BY started_at DESC LIMIT ?`,
        [exerciseKey, maxCount, exerciseKey, maxCount, maxCount],
      );
    },

    /** Finds the latest session of `workoutId` that started before `startedAt`. */
    findPreviousSession: (workoutId: string | null, startedAt: string): Session | null =>
      selectSessions(
        'workout_id = ? AND started_at < ?',
        [workoutId, new Date(startedAt).toISOString()],
        1,
      )[0] ?? null,
  };
}
