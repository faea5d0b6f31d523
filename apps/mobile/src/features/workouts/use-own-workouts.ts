import type { Workout } from '@fitness/domain/workouts';

import { useLocalQuery } from '@/data/hooks';
import type { LocalStore } from '@/data/store/local-store';

function listOwnWorkouts(store: LocalStore): Workout[] {
  return store.workouts.listWorkouts();
}

/** Returns the user's workouts, the most recently changed first. */
export function useOwnWorkouts(): Workout[] {
  return useLocalQuery(['workouts'], listOwnWorkouts);
}
