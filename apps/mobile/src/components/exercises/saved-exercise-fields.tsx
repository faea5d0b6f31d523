import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import {
  countMuscleSets,
  CUSTOM_EXERCISE_TYPES,
  CUSTOM_NAME_MAX_LENGTH,
  type CustomExerciseType,
  type Muscle,
  MUSCLES,
  type SavedExercise,
} from '@fitness/domain/exercises';

import { Chip } from '@/ui/chip';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';
import { MUSCLE_LABELS } from './labels';
import { MuscleMap } from './muscle-map';

const TYPE_TEXTS: Record<CustomExerciseType, { label: string; hint: string }> = {
  barbell: { label: 'Barbell', hint: 'You log weight and reps.' },
  dumbbell: { label: 'Dumbbell', hint: 'You log weight and reps.' },
  machine: { label: 'Machine', hint: 'You log weight and reps.' },
  bodyweight: { label: 'Bodyweight', hint: 'You log reps, and any added weight.' },
  assisted: { label: 'Assisted', hint: 'You log reps and assistance. Less of it is better.' },
  timed: { label: 'Timed', hint: 'It runs on a timer.' },
};

export function SavedExerciseFields({ control }: { control: Control<SavedExercise> }) {
  const {
    field: { ref: nameRef, ...name },
    fieldState: { error },
  } = useController({ control, name: 'name' });
  const { field: type } = useController({ control, name: 'type' });
  const { field: primary } = useController({ control, name: 'primaryMuscles' });
  const { field: secondary } = useController({ control, name: 'secondaryMuscles' });
  const nameError =
    error?.type === 'duplicate'
      ? 'You already have an exercise with this name.'
      : `Enter a name of 1 to ${CUSTOM_NAME_MAX_LENGTH} characters.`;

  function changePrimaryMuscles(muscles: Muscle[]): void {
    primary.onChange(muscles);
    secondary.onChange(secondary.value.filter((muscle) => !muscles.includes(muscle)));
  }

  return (
    <>
      <Row>
        <Column isFlexible>
          <TextField
            ref={nameRef}
            label="Exercise name"
            placeholder="Sled drag"
            isOnSurface
            maxLength={CUSTOM_NAME_MAX_LENGTH}
            value={name.value}
            error={error && nameError}
            onChangeText={name.onChange}
          />
        </Column>
        <MuscleMap
          height={96}
          setCounts={countMuscleSets([
            { primaryMuscles: primary.value, secondaryMuscles: secondary.value },
          ])}
        />
      </Row>
      <ChipGroup label="Type" hint={TYPE_TEXTS[type.value].hint}>
        {CUSTOM_EXERCISE_TYPES.map((value) => (
          <Chip
            key={value}
            label={TYPE_TEXTS[value].label}
            isSelected={value === type.value}
            onPress={() => type.onChange(value)}
          />
        ))}
      </ChipGroup>
      <MuscleChips
        label="Main muscles"
        options={MUSCLES}
        value={primary.value}
        onChange={changePrimaryMuscles}
      />
      {primary.value.length + secondary.value.length > 0 && (
        <MuscleChips
          label="Also works"
          options={MUSCLES.filter((muscle) => !primary.value.includes(muscle))}
          value={secondary.value}
          onChange={secondary.onChange}
        />
      )}
    </>
  );
}

interface MuscleChipsProps {
  label: string;
  options: readonly Muscle[];
  value: readonly Muscle[];
  onChange: (muscles: Muscle[]) => void;
}

function MuscleChips({ label, options, value, onChange }: MuscleChipsProps) {
  const toggleMuscle = (muscle: Muscle) =>
    onChange(
      value.includes(muscle) ? value.filter((other) => other !== muscle) : [...value, muscle],
    );
  return (
    <ChipGroup label={label}>
      {options.map((muscle) => (
        <Chip
          key={muscle}
          label={MUSCLE_LABELS[muscle]}
          accessibilityLabel={`${label}: ${MUSCLE_LABELS[muscle]}`}
          isSelected={value.includes(muscle)}
          onPress={() => toggleMuscle(muscle)}
        />
      ))}
    </ChipGroup>
  );
}

function ChipGroup({
  label,
  hint,
  children,
}: {
  label: string;
  hint?: string;
  children: ReactNode;
}) {
  return (
    <Column gap={2}>
      <Text variant="label">{label}</Text>
      <View style={styles.chips}>{children}</View>
      {hint !== undefined && <Text variant="caption">{hint}</Text>}
    </Column>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
