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
  const [id] = useState(() => device.generateId());
  const definition = createWorkoutDefinition({
    name: '',
    steps: [],
    levelScale: getDefaultLevelScale(fitnessLevel),
  });
  return (
    <WorkoutEditor
      isNew
      initialWorkout={{ ...definition, id, isPublic: false, source: 'created' }}
    />
  );
}

function StoredWorkoutEditor({ workoutId }: { workoutId: string }) {
  // The first value is kept, so that a deletion synced from another phone does not discard the edits.
  const [workout] = useState(useRecord('workouts', workoutId));
  return workout === null ? (
    <MissingWorkoutScreen />
  ) : (
    <WorkoutEditor isNew={false} initialWorkout={workout} />
  );
}
