import { StyleSheet } from 'react-native';

import { getExerciseName } from '@fitness/domain/exercises';
import type { ImportedWorkout } from '@fitness/domain/workout-files';
import type { Step } from '@fitness/domain/workouts';

import { ExerciseTile } from '@/components/exercises';
import { useProfile } from '@/data/hooks';
import {
  describePlannedLoad,
  describeRest,
  describeTarget,
  joinDetails,
} from '@/features/workouts/describe-workout';
import { FORMAT_COLORS } from '@/features/workouts/formats';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { colors, spacing } from '@/ui/tokens';

/** Joins consecutive equal steps, and keeps only the first mention of each line's conversion. */
function groupSteps({ definition, conversions }: ImportedWorkout) {
  const groups: { step: Step; setCount: number; messages: string[] }[] = [];
  const shownKeys = new Set<string>();
  definition.steps.forEach((step, stepIndex) => {
    let group = groups.at(-1);
    if (group === undefined || JSON.stringify(group.step) !== JSON.stringify(step)) {
      group = { step, setCount: 0, messages: [] };
      groups.push(group);
    }
    group.setCount += 1;
    for (const { lineNumber, message } of conversions.filter(
      (conversion) => conversion.stepIndex === stepIndex,
    )) {
      const key = `${lineNumber} ${message}`;
      if (!shownKeys.has(key) && !group.messages.includes(message)) group.messages.push(message);
      shownKeys.add(key);
    }
  });
  return groups;
}

function ConversionText({ message }: { message: string }) {
  return (
    <Text variant="caption" color={colors.warning}>
      {message}
    </Text>
  );
}

export function ImportedSteps({ workout }: { workout: ImportedWorkout }) {
  const { weightUnit } = useProfile();
  return (
    <Column style={styles.steps}>
      {workout.conversions
        .filter(({ stepIndex }) => stepIndex === null)
        .map(({ message }, index) => (
          <ConversionText key={index} message={message} />
        ))}
      {groupSteps(workout).map(({ step, setCount, messages }, index) => (
        <Row key={index} align="flex-start">
          <ExerciseTile
            exercise={step}
            size={40}
            color={FORMAT_COLORS[workout.definition.format]}
          />
          <Column gap={0} isFlexible>
            <Text variant="bodyStrong">{getExerciseName(step)}</Text>
            <Text variant="caption">
              {joinDetails([
                setCount > 1 && `${setCount} sets`,
                describeTarget(step),
                describePlannedLoad(step, weightUnit),
                describeRest(step),
              ])}
            </Text>
            {messages.map((message) => (
              <ConversionText key={message} message={message} />
            ))}
          </Column>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  steps: {
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
  },
});
