import { StyleSheet, View } from 'react-native';

import { type ExerciseReference, getExerciseName } from '@fitness/domain/exercises';
import {
  type ExerciseSets,
  groupSteps,
  listWorkingSets,
  type Step,
} from '@fitness/domain/workouts';

import { ExerciseTile, SetNotes, SetNumber } from '@/components/exercises';
import {
  describeSets,
  describeTempo,
  formatSpokenSets,
  type TargetContext,
} from '@/features/workouts/describe-sets';
import { FORMAT_COLORS } from '@/features/workouts/formats';
import { GroupFrame } from '@/features/workouts/group-frame';
import { SetsLine } from '@/features/workouts/set-summary';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { colors, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

const TILE_SIZE = 48;

interface CardProps {
  context: TargetContext;
  onShowExercise: (reference: ExerciseReference) => void;
}

/** The steps of a standard workout, with one card for each exercise or superset. */
export function ExerciseGroups({ steps, ...cardProps }: CardProps & { steps: readonly Step[] }) {
  return (
    <Column gap={spacing.sm}>
      {groupSteps(steps).map(({ exercises, roundCount }, groupIndex) => (
        <GroupFrame key={groupIndex} exerciseCount={exercises.length} roundCount={roundCount}>
          {exercises.map((exercise, index) => (
            <ExerciseCard
              key={index}
              {...cardProps}
              exercise={exercise}
              isInEveryRound={exercises.length > 1 && exercise.workingSetCount === roundCount}
            />
          ))}
        </GroupFrame>
      ))}
    </Column>
  );
}

interface ExerciseCardProps extends CardProps {
  exercise: ExerciseSets;
  isInEveryRound: boolean;
}

/** Lists under the summary the sets that it leaves out, and all sets if they differ. */
function ExerciseCard({ exercise, isInEveryRound, context, onShowExercise }: ExerciseCardProps) {
  const { reference, sets } = exercise;
  const name = getExerciseName(reference);
  const steps = sets.map(({ step }) => step);
  const workingSets = listWorkingSets({ sets: steps });
  const isWarmUpOnly = workingSets.length === 0;
  const summarizedSets = isWarmUpOnly ? steps : workingSets;
  const description = describeSets(summarizedSets, context, isInEveryRound);
  const setTexts = summarizedSets.map((step) => formatSpokenSets(describeSets([step], context)));
  const areSetsEqual = new Set(setTexts).size <= 1;
  const listedSets = sets.filter(({ step }) => !areSetsEqual || !summarizedSets.includes(step));
  const hasDetails = listedSets.length > 0 || steps.some((step) => step.note !== undefined);
  return (
    <>
      <Touchable
        label={`${name}${isWarmUpOnly ? ', warm-up' : ''}: ${formatSpokenSets(description)}`}
        onPress={() => onShowExercise(reference)}
        style={styles.summary}
      >
        <ExerciseTile exercise={reference} size={TILE_SIZE} color={FORMAT_COLORS[context.format]} />
        <Column gap={0} isFlexible>
          {isWarmUpOnly && (
            <Text variant="label" color={colors.warning}>
              Warm-up
            </Text>
          )}
          <Text variant="bodyStrong">{name}</Text>
          <SetsLine description={description} details={[describeTempo(steps)]} />
        </Column>
      </Touchable>
      {hasDetails && (
        <Column gap={spacing.xs} style={styles.details}>
          {listedSets.map(({ step, stepIndex, setNumber }) => (
            <Row key={stepIndex} accessible>
              <View style={styles.setNumber}>
                <SetNumber setNumber={setNumber} />
              </View>
              <Column isFlexible>
                <SetsLine description={describeSets([step], context)} />
              </Column>
            </Row>
          ))}
          <Column gap={spacing.xs} style={styles.notes}>
            <SetNotes sets={steps} />
          </Column>
        </Column>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  details: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
  setNumber: { width: TILE_SIZE },
  notes: { paddingLeft: TILE_SIZE + spacing.md },
});
