import type { Workout } from '@fitness/domain/workouts';

import { useAccount } from '@/data/account/account-context';
import { getSaveErrorMessage } from '@/ui/error-message';
import { useShowToast } from '@/ui/toast';

type WorkoutDraft = Omit<Workout, 'updatedAt'>;

/**
 * Returns a function that stores a workout, or shows the failure, and returns whether it did. Given
 * the `original` that an editor opened with, it saves only what differs from that.
 */
export function useSaveWorkout(): (workout: WorkoutDraft, original?: Workout) => boolean {
  const { store } = useAccount();
  const showToast = useShowToast();
  return (workout, original) => {
    const record = { ...workout, updatedAt: new Date().toISOString() };
    try {
      if (original) return store.saveEdit('workouts', original, record);
      store.save('workouts', record);
      return true;
    } catch (error) {
      console.warn(`workout ${workout.id} was not saved`, error);
      showToast(getSaveErrorMessage(error, 'The workout could not be saved. Try again.'), 'error');
      return false;
    }
  };
}
