import { StyleSheet } from 'react-native';

import { getExerciseName } from '@fitness/domain/exercises';
import type { ImportedWorkout } from '@fitness/domain/workout-files';
import { type ExerciseSets, groupSteps, listWorkingSets } from '@fitness/domain/workouts';

import { ExerciseTile, SetNotes } from '@/components/exercises';
import { useProfile } from '@/data/hooks';
import { describeSets } from '@/features/workouts/describe-sets';
import { FORMAT_COLORS } from '@/features/workouts/formats';
import { GroupFrame } from '@/features/workouts/group-frame';
import { SetsLine } from '@/features/workouts/set-summary';
import { formatCount } from '@/ui/format';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { colors, spacing } from '@/ui/tokens';

/** Shows each conversion of the given steps once. The index null means the workout. */
function Conversions({
  workout,
  stepIndexes,
}: {
  workout: ImportedWorkout;
  stepIndexes: (number | null)[];
}) {
  const conversions = workout.conversions.filter(({ stepIndex }) =>
    stepIndexes.includes(stepIndex),
  );
  return [...new Set(conversions.map(({ message }) => message))].map((message) => (
    <Text key={message} variant="caption" color={colors.warning}>
      {message}
    </Text>
  ));
}

function ImportedExercise({
  workout,
  exercise,
}: {
  workout: ImportedWorkout;
  exercise: ExerciseSets;
}) {
  const { weightUnit } = useProfile();
  const { format } = workout.definition;
  const steps = exercise.sets.map(({ step }) => step);
  const workingSets = listWorkingSets({ sets: steps });
  const warmUpCount = steps.length - workingSets.length;
  const description = describeSets(workingSets.length > 0 ? workingSets : steps, {
    format,
    weightUnit,
    levelScale: 1,
  });
  const warmUpText = workingSets.length > 0 ? formatCount(warmUpCount, 'warm-up set') : 'warm-up';
  return (
    <Row align="flex-start">
      <ExerciseTile exercise={exercise.reference} size={40} color={FORMAT_COLORS[format]} />
      <Column gap={2} isFlexible>
        <Text variant="bodyStrong">{getExerciseName(exercise.reference)}</Text>
        <SetsLine description={description} details={[warmUpCount > 0 && warmUpText]} />
        <SetNotes sets={steps} />
        <Conversions
          workout={workout}
          stepIndexes={exercise.sets.map(({ stepIndex }) => stepIndex)}
        />
      </Column>
    </Row>
  );
}

export function ImportedSteps({ workout }: { workout: ImportedWorkout }) {
  return (
    <Column gap={spacing.xs} style={styles.steps}>
      <Conversions workout={workout} stepIndexes={[null]} />
      {groupSteps(workout.definition.steps).map(({ exercises, roundCount }, groupIndex) => (
        <GroupFrame
          key={groupIndex}
          exerciseCount={exercises.length}
          roundCount={roundCount}
          style={styles.group}
        >
          <Column style={exercises.length > 1 && styles.superset}>
            {exercises.map((exercise, index) => (
              <ImportedExercise key={index} workout={workout} exercise={exercise} />
            ))}
          </Column>
        </GroupFrame>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  steps: {
    paddingTop: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
  },
  group: { borderRadius: 0 },
  superset: { paddingTop: spacing.sm, paddingLeft: spacing.lg },
});
