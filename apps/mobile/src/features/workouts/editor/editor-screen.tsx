import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import {
  createWorkout,
  createWorkoutDefinition,
  getDefaultLevelScale,
} from '@fitness/domain/workouts';

import { useProfile, useRecord, useSetting } from '@/data/hooks';
import { MissingWorkoutScreen } from '@/features/workouts/missing-workout-screen';
import { useServices } from '@/services/services-context';
import { LEVEL_SCALE_SETTING } from './level-scale-setting';
import { WorkoutEditor } from './workout-editor';

/** Edits the user's workout with the route's `id`, or a new workout without one. */
export function WorkoutEditorScreen() {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return id === undefined ? <NewWorkoutEditor /> : <StoredWorkoutEditor workoutId={id} />;
}

function NewWorkoutEditor() {
  const { device } = useServices();
  const { fitnessLevel } = useProfile();
  const [chosenLevelScale] = useSetting(LEVEL_SCALE_SETTING);
  const [workout] = useState(() => {
    const levelScale = chosenLevelScale ?? getDefaultLevelScale(fitnessLevel);
    return createWorkout(createWorkoutDefinition({ name: '', steps: [], levelScale }), {
      id: device.generateId(),
      source: 'created',
      updatedAt: new Date().toISOString(),
    });
  });
  return <WorkoutEditor isNew initialWorkout={workout} />;
}

function StoredWorkoutEditor({ workoutId }: { workoutId: string }) {
  // The first value is kept, so that the editor can distinguish the user's edits from synced ones.
  const [workout] = useState(useRecord('workouts', workoutId));
  return workout === null ? (
    <MissingWorkoutScreen />
  ) : (
    <WorkoutEditor isNew={false} initialWorkout={workout} />
  );
}
