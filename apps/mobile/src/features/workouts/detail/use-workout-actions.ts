import { router } from 'expo-router';

import { getWorkoutDefinition, type WorkoutDefinition } from '@fitness/domain/workouts';

import { useSaveWorkout } from '@/features/workouts/use-save-workout';
import { useServices } from '@/services/services-context';
import { useShowToast } from '@/ui/toast';

/** Returns a function that saves a private copy of a definition and opens it. */
export function useDuplicateWorkout() {
  const { device, haptics } = useServices();
  const saveWorkout = useSaveWorkout();
  const showToast = useShowToast();
  return (definition: WorkoutDefinition) => {
    const id = device.generateId();
    if (
      !saveWorkout({ ...getWorkoutDefinition(definition), id, isPublic: false, source: 'copied' })
    )
      return;
    haptics.play('success');
    showToast('Copy added to your workouts');
    router.replace(`/workouts/${id}`);
  };
}
