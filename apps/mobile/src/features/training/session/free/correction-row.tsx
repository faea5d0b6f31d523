import Search from 'lucide-react-native/icons/search';

import { useState } from 'react';

import { type ExerciseReference, getExerciseName } from '@fitness/domain/exercises';
import type { SessionSet } from '@fitness/domain/session-engine';

import { ExercisePicker } from '@/components/exercises';
import { Chip, ChipRow } from '@/ui/chip';
import { Column } from '@/ui/stack';
import { Text } from '@/ui/text';
import { colors } from '@/ui/tokens';
import { listAlternatives } from './exercise-choices';

interface CorrectionRowProps {
  set: SessionSet;
  recentSets: readonly ExerciseReference[];
  onCorrect: (set: SessionSet, exercise: ExerciseReference) => void;
}

/** Changes the exercise of a recognized set in one tap. */
export function CorrectionRow({ set, recentSets, onCorrect }: CorrectionRowProps) {
  // The picker keeps its set, although the camera can start another one meanwhile.
  const [pickerSet, setPickerSet] = useState<SessionSet | null>(null);
  return (
    <Column gap={0}>
      <Text variant="label" color={colors.text} numberOfLines={1}>
        Not {getExerciseName(set.step)}?
      </Text>
      <ChipRow key={set.step.exerciseId}>
        <Chip
          label="Other"
          accessibilityLabel="Change to another exercise"
          icon={Search}
          onPress={() => setPickerSet(set)}
        />
        {listAlternatives(set.step, recentSets).map((exercise) => (
          <Chip
            key={exercise.exerciseId}
            label={getExerciseName(exercise)}
            accessibilityLabel={`Change to ${getExerciseName(exercise)}`}
            onPress={() => onCorrect(set, exercise)}
          />
        ))}
      </ChipRow>
      {pickerSet !== null && (
        <ExercisePicker
          isVisible
          isCameraCountedOnly
          onSelect={(exercise) => onCorrect(pickerSet, exercise)}
          onClose={() => setPickerSet(null)}
        />
      )}
    </Column>
  );
}
