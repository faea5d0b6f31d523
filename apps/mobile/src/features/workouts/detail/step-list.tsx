import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { type ExerciseReference, getExerciseName } from '@fitness/domain/exercises';
import {
  expandWorkout,
  isScalableStep,
  scaleStep,
  type Step,
  type WorkoutDefinition,
  type WorkoutFormat,
} from '@fitness/domain/workouts';

import { ExerciseDetail, openExercisePage, ExerciseTile, SetNotes } from '@/components/exercises';
import { useProfile } from '@/data/hooks';
import { describeStep, describeTarget } from '@/features/workouts/describe-workout';
import { FORMAT_COLORS } from '@/features/workouts/formats';
import { Button } from '@/ui/button';
import { formatNumber } from '@/ui/format';
import { ListGroup } from '@/ui/list-row';
import { SectionHeader } from '@/ui/section-header';
import { Sheet } from '@/ui/sheet';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { colors, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { ExerciseGroups } from './exercise-groups';

interface StepListProps {
  definition: WorkoutDefinition;
  levelScale: number;
}

const FORMAT_HINTS: Partial<Record<WorkoutFormat, string>> = {
  amrap: 'Repeat until time is up',
  emom: 'Rest for what is left of each round',
};

/**
 * A standard workout's exercise cards, or the steps that another format expands to. Both show the
 * authored targets, and the adapted targets beside them.
 */
export function StepList({ definition, levelScale }: StepListProps) {
  const { weightUnit } = useProfile();
  const [openReference, setOpenReference] = useState<ExerciseReference | null>(null);
  const { format } = definition;
  const isStandard = format === 'standard';
  return (
    <>
      <SectionHeader title={isStandard ? 'Exercises' : 'Steps'} detail={FORMAT_HINTS[format]} />
      {isStandard ? (
        <ExerciseGroups
          steps={definition.steps}
          context={{ format, levelScale, weightUnit }}
          onShowExercise={setOpenReference}
        />
      ) : (
        <ListGroup>
          {expandWorkout(definition, 1).map((step, index) => (
            <StepRow
              key={index}
              step={step}
              stepNumber={index + 1}
              levelScale={levelScale}
              format={format}
              hasNote={index < definition.steps.length}
              onPress={() => setOpenReference(step)}
            />
          ))}
        </ListGroup>
      )}
      {openReference !== null && (
        <Sheet
          title={getExerciseName(openReference)}
          footer={
            <Button
              label="History and records"
              onPress={() => {
                setOpenReference(null);
                openExercisePage(openReference);
              }}
            />
          }
          onClose={() => setOpenReference(null)}
        >
          <ExerciseDetail reference={openReference} />
        </Sheet>
      )}
    </>
  );
}

interface StepRowProps {
  step: Step;
  stepNumber: number;
  levelScale: number;
  format: WorkoutFormat;
  /** A note is shown at its step's first occurrence only. */
  hasNote: boolean;
  onPress: () => void;
}

function StepRow({ step, stepNumber, levelScale, format, hasNote, onPress }: StepRowProps) {
  const { weightUnit } = useProfile();
  const name = getExerciseName(step);
  const isAdapted = levelScale !== 1 && isScalableStep(step);
  const { target, details } = describeStep(scaleStep(step, levelScale), format, weightUnit);
  const [targetValue, ...targetUnits] = target.split(' ');
  const spokenTarget = isAdapted ? `${describeTarget(step)}, adapted to ${target}` : target;
  return (
    <Touchable
      label={`Step ${stepNumber}: ${name}, ${spokenTarget}`}
      accessibilityHint={details}
      onPress={onPress}
      style={styles.row}
    >
      <ExerciseTile exercise={step} size={48} color={FORMAT_COLORS[format]} />
      <Column gap={0} isFlexible>
        <Text variant="bodyStrong">{name}</Text>
        <Text variant="caption">{details}</Text>
        {hasNote && <SetNotes sets={[step]} />}
      </Column>
      {isAdapted && (
        <Row gap={spacing.xs} style={styles.authoredTarget}>
          <Text variant="numberSmall" color={colors.textMuted}>
            {formatNumber(step.targetReps)}
          </Text>
          <ArrowRight size={14} color={colors.textMuted} />
        </Row>
      )}
      <Row gap={3} align="baseline">
        <Text variant="numberSmall" color={isAdapted ? colors.accent : colors.text}>
          {targetValue}
        </Text>
        <Text variant="caption">{targetUnits.join(' ')}</Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.md,
    paddingRight: spacing.lg,
    paddingVertical: spacing.sm,
  },
  authoredTarget: { marginRight: -spacing.sm },
});
