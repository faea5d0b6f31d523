import Camera from 'lucide-react-native/icons/camera';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import { useState } from 'react';

import { canLinkWorkout, getApplicableRules, type Metric } from '@fitness/domain/competitions';
import { createExerciseReference, getExerciseName } from '@fitness/domain/exercises';

import { ExercisePicker, ExerciseTile } from '@/components/exercises';
import { describeWorkout, getCoverExercise, WorkoutPicker } from '@/features/workouts';
import { ListGroup, SwitchRow } from '@/ui/list-row';
import { copyWorkout } from './initial-values';
import { SelectionRow } from './selection-row';
import type { SettingsFieldsProps } from './use-competition-form';

const TILE_SIZE = 36;

const WORKOUT_HINTS: Partial<Record<Metric, string>> = {
  reps: 'Optional',
  time: 'Required, with rep targets only',
  score: 'A Tabata or AMRAP instead of the bubble game',
};

/** The exercise, workout and counting rule of a bodyweight or HIIT competition. */
export function IndoorRuleFields({ settings, errors, onChange }: SettingsFieldsProps) {
  const [openPicker, setOpenPicker] = useState<'exercise' | 'workout' | null>(null);
  const { metric, workout, exerciseId } = settings;
  const applicable = getApplicableRules(settings);
  const exercise = exerciseId === null ? undefined : createExerciseReference(exerciseId);
  const closePicker = () => setOpenPicker(null);

  return (
    <>
      <ListGroup>
        {applicable.exerciseId && (
          <SelectionRow
            icon={PersonStanding}
            leading={exercise && <ExerciseTile exercise={exercise} size={TILE_SIZE} />}
            title={exercise ? getExerciseName(exercise) : 'Any exercise'}
            subtitle={exercise ? 'Only this one counts' : 'Or count just one'}
            error={errors.exerciseId?.message}
            onPress={() => setOpenPicker('exercise')}
            onClear={exercise && (() => onChange({ exerciseId: null }))}
          />
        )}
        <SelectionRow
          icon={Dumbbell}
          leading={
            workout && <ExerciseTile exercise={getCoverExercise(workout)} size={TILE_SIZE} />
          }
          title={workout?.name ?? 'Link a workout'}
          subtitle={workout ? describeWorkout(workout, 1) : WORKOUT_HINTS[metric]}
          error={errors.workout?.message}
          onPress={() => setOpenPicker('workout')}
          onClear={workout ? () => onChange({ workout: null }) : undefined}
        />
        {applicable.isCameraOnly && (
          <SwitchRow
            icon={Camera}
            title="Camera reps only"
            subtitle="No reps added by hand"
            value={settings.isCameraOnly}
            onChange={(isCameraOnly) => onChange({ isCameraOnly })}
          />
        )}
      </ListGroup>
      <ExercisePicker
        isVisible={openPicker === 'exercise'}
        isCameraCountedOnly
        onClose={closePicker}
        onSelect={(reference) => {
          closePicker();
          onChange({ exerciseId: reference.exerciseId });
        }}
      />
      <WorkoutPicker
        isVisible={openPicker === 'workout'}
        isEligible={(candidate) => canLinkWorkout(metric, candidate)}
        onClose={closePicker}
        onSelect={(selectedWorkout) => {
          closePicker();
          onChange({ workout: copyWorkout(selectedWorkout) });
        }}
      />
    </>
  );
}
