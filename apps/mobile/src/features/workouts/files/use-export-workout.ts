import type { WorkoutDefinition } from '@fitness/domain/workouts';

import { useServices } from '@/services/services-context';
import { useShowToast } from '@/ui/toast';

/** Returns a function that opens the share sheet with a workout as a YAML file. */
export function useExportWorkout(): (workout: WorkoutDefinition) => void {
  const { files } = useServices();
  const showToast = useShowToast();

  async function shareWorkout(workout: WorkoutDefinition): Promise<void> {
    // A static import would load the YAML library and the reader when the app starts.
    const { exportWorkouts, getExportFileName } = await import('@fitness/domain/workout-files');
    await files.shareFile({
      name: getExportFileName(workout.name),
      mimeType: 'application/yaml',
      text: exportWorkouts([workout]),
    });
  }

  return (workout) => {
    shareWorkout(workout).catch(() => showToast('The workout could not be exported.', 'error'));
  };
}
