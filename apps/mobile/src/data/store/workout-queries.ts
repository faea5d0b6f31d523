import type { StoreConnection } from './connection';
import { selectDocuments } from './documents';

export function createWorkoutQueries({ database }: StoreConnection) {
  return {
    /** The most recently changed workout comes first. */
    listWorkouts: () =>
      selectDocuments(database, 'workouts', "ORDER BY document ->> 'updatedAt' DESC, rowid"),

    /** Lists the `maxCount` workouts that were stored last, in the order of storage. */
    listNewestWorkouts: (maxCount: number) =>
      selectDocuments(database, 'workouts', 'ORDER BY rowid DESC LIMIT ?', [maxCount]).reverse(),
  };
}
