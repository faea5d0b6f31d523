import { exportWorkouts, getExportFileName } from '@fitness/domain/workout-files';
import type { WorkoutDefinition } from '@fitness/domain/workouts';

import { useServices } from '@/services/services-context';
import { useShowToast } from '@/ui/toast';

/** Returns a function that opens the share sheet with a workout as a YAML file. */
export function useExportWorkout(): (workout: WorkoutDefinition) => void {
  const { files } = useServices();
  const showToast = useShowToast();
  return (workout) => {
    files
      .shareFile({
        name: getExportFileName(workout.name),
        mimeType: 'application/yaml',
        text: exportWorkouts([workout]),
      })
      .catch(() => showToast('The workout could not be exported.', 'error'));
  };
}
