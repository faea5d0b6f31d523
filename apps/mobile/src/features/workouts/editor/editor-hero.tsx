import { memo } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { countMuscleSets, getExercise } from '@fitness/domain/exercises';
import {
  NAME_LENGTH_RANGE,
  type Step,
  summarizeWorkout,
  type WorkoutDefinition,
} from '@fitness/domain/workouts';

import { MuscleMap } from '@/components/exercises';
import { describeDuration, describeStepCount } from '@/features/workouts/describe-workout';
import { FORMAT_LABELS } from '@/features/workouts/formats';
import { Card } from '@/ui/card';
import { FieldError } from '@/ui/field-error';
import { formatCount } from '@/ui/format';
import { Column, Row } from '@/ui/stack';
import { MAX_DISPLAY_FONT_SCALE, Text } from '@/ui/text';
import { TextInput } from '@/ui/text-input';
import { colors, fonts, sizes, spacing } from '@/ui/tokens';
import { useIsNarrowWindow } from '@/ui/use-is-narrow-window';
import type { EditorControl } from './editor-form';
import type { DraftEditor } from './use-draft-editor';

/** A longer name gets a smaller font, so that more of it fits beside the muscle map. */
const MAX_LARGE_NAME_LENGTH = 14;

// The figures are several hundred paths, and typing a number changes none of them.
const StepMuscleMap = memo(
  function StepMuscleMap({ steps, height }: { steps: Step[]; height: number }) {
    return <MuscleMap setCounts={countMuscleSets(steps.map(getExercise))} height={height} />;
  },
  (previous, next) =>
    previous.height === next.height &&
    previous.steps.length === next.steps.length &&
    previous.steps.every(
      ({ exerciseId, customTraits }, index) =>
        exerciseId === next.steps[index]?.exerciseId &&
        customTraits === next.steps[index].customTraits,
    ),
);

interface EditorHeroProps {
  control: EditorControl;
  editor: DraftEditor;
  previewDefinition: WorkoutDefinition | null;
}

/** The name, with the workout's size and muscles. An empty name is an error only after Save. */
export function EditorHero({ control, editor, previewDefinition }: EditorHeroProps) {
  const isNarrow = useIsNarrowWindow();
  const { field, fieldState, formState } = useController({ control, name: 'name' });
  const isErrorShown = fieldState.invalid && (formState.isSubmitted || field.value.trim() !== '');
  const { format } = editor.context;
  const summary = previewDefinition && summarizeWorkout(previewDefinition);
  const exerciseCount = editor.groups.flat().length;
  return (
    <Card style={styles.card}>
      <Row gap={spacing.sm}>
        <Column gap={2} isFlexible>
          <Text variant="label">
            {FORMAT_LABELS[format]}
            {summary && ` · ${describeDuration(format, summary.durationSec)}`}
          </Text>
          <TextInput
            aria-label="Name"
            placeholder="Add a name"
            enterKeyHint="done"
            maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
            value={field.value}
            onChangeText={field.onChange}
            style={[
              styles.name,
              field.value.length > MAX_LARGE_NAME_LENGTH && styles.longName,
              isErrorShown && styles.invalidName,
            ]}
          />
          <Text variant="caption">
            {exerciseCount === 0 ? 'No exercises yet' : formatCount(exerciseCount, 'exercise')}
            {summary && ` · ${describeStepCount(format, summary.stepCount)}`}
          </Text>
        </Column>
        <StepMuscleMap
          steps={editor.steps.filter((step) => !step.isWarmUp)}
          height={isNarrow ? 84 : 108}
        />
      </Row>
      {isErrorShown && (
        <FieldError
          message={`Enter a name of ${NAME_LENGTH_RANGE.min} to ${NAME_LENGTH_RANGE.max} characters.`}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: spacing.md, paddingRight: spacing.sm },
  name: {
    width: '100%',
    height: sizes.touchTarget,
    marginBottom: spacing.xs,
    padding: 0,
    borderBottomWidth: 1,
    borderColor: colors.border,
    fontFamily: fonts.display,
    fontSize: 32,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  longName: { fontSize: 22 },
  invalidName: { borderColor: colors.error },
});
