import type { WorkoutFormat } from '@fitness/domain/workouts';
import type { GeneratedAlways } from 'kysely';

export interface WorkoutsTables {
  workouts: {
    /** Increases in the order of sharing, and an edit keeps it. Null unless the workout is shared. */
    shareNumber: GeneratedAlways<number | null>;
    format: GeneratedAlways<WorkoutFormat | null>;
    /** A `tsvector`. Null unless the workout is shared. */
    searchWords: GeneratedAlways<string | null>;
  };
}
