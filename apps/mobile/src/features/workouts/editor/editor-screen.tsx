import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { createWorkoutDefinition, getDefaultLevelScale } from '@fitness/domain/workouts';

import { useProfile, useRecord } from '@/data/hooks';
import { MissingWorkoutScreen } from '@/features/workouts/missing-workout-screen';
import { useServices } from '@/services/services-context';
import { WorkoutEditor } from './workout-editor';

/** Edits the user's workout with the route's `id`, or a new workout without one. */
export function WorkoutEditorScreen() {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return id === undefined ? <NewWorkoutEditor /> : <StoredWorkoutEditor workoutId={id} />;
}

function NewWorkoutEditor() {
  const { device } = useServices();
  const { fitnessLevel } = useProfile();
  const [identity] = useState(() => ({
    id: device.generateId(),
    updatedAt: new Date().toISOString(),
  }));
  const definition = createWorkoutDefinition({
    name: '',
    steps: [],
    levelScale: getDefaultLevelScale(fitnessLevel),
  });
  return (
    <WorkoutEditor
      isNew
      initialWorkout={{ ...definition, ...identity, isPublic: false, source: 'created' }}
    />
  );
}

function StoredWorkoutEditor({ workoutId }: { workoutId: string }) {
  // The first value is kept, so that the editor can tell the user's edits from synced ones.
  const [workout] = useState(useRecord('workouts', workoutId));
  return workout === null ? (
    <MissingWorkoutScreen />
  ) : (
    <WorkoutEditor isNew={false} initialWorkout={workout} />
  );
}
