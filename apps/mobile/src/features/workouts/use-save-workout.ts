import type { Workout } from '@fitness/domain/workouts';

import { useAccount } from '@/data/account/account-context';
import { useShowToast } from '@/ui/toast';

/** Returns a function that stores a workout, or shows the failure, and returns whether it did. */
export function useSaveWorkout(): (workout: Omit<Workout, 'updatedAt'>) => boolean {
  const { store } = useAccount();
  const showToast = useShowToast();
  return (workout) => {
    try {
      store.save('workouts', { ...workout, updatedAt: new Date().toISOString() });
      return true;
    } catch (error) {
      console.warn(`workout ${workout.id} was not saved`, error);
      showToast('The workout could not be saved. Try again.', 'error');
      return false;
    }
  };
}
