import { StyleSheet } from 'react-native';

import {
  type DraftExercise,
  getMainSet,
  listWarmUpSets,
  type Step,
} from '@fitness/domain/workouts';

import { SetNumber } from '@/components/exercises';
import type { TargetContext } from '@/features/workouts/describe-sets';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { colors, radii, sizes, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { getTargetField, listOtherFields } from './set-fields';
import { SetInputs } from './set-inputs';

/** "Warm-up 1" or "Set 2". */
export function getSetName(exercise: DraftExercise, setIndex: number): string {
  const warmUpCount = listWarmUpSets(exercise).length;
  return setIndex < warmUpCount ? `Warm-up ${setIndex + 1}` : `Set ${setIndex - warmUpCount + 1}`;
}

interface SetTableProps {
  exercise: DraftExercise;
  /** Otherwise it has only the warm-up sets, under the tiles of the working sets. */
  hasEverySet: boolean;
  context: TargetContext;
  onUpdateSet: (setIndex: number, updateSet: (step: Step) => Step) => void;
  onShowOptions: (setIndex: number) => void;
}

/** One row of inputs for each set. */
export function SetTable({
  exercise,
  hasEverySet,
  context,
  onUpdateSet,
  onShowOptions,
}: SetTableProps) {
  const warmUpSets = listWarmUpSets(exercise);
  const shownSets = hasEverySet ? exercise.sets : warmUpSets;
  if (shownSets.length === 0) return null;
  return (
    <Column gap={6}>
      {hasEverySet && <Headings step={getMainSet(exercise)} context={context} />}
      {shownSets.map((step, setIndex) => (
        <Row key={setIndex} gap={spacing.sm} align="stretch">
          <Touchable
            label={`${getSetName(exercise, setIndex)} options`}
            onPress={() => onShowOptions(setIndex)}
            style={styles.setButton}
          >
            <SetNumber setNumber={step.isWarmUp ? null : setIndex - warmUpSets.length + 1} />
          </Touchable>
          <SetInputs
            exercise={exercise}
            selector={setIndex}
            setName={getSetName(exercise, setIndex)}
            context={context}
            onUpdate={(updateSet) => onUpdateSet(setIndex, updateSet)}
            onShowOptions={() => onShowOptions(setIndex)}
          />
        </Row>
      ))}
    </Column>
  );
}

function Headings({ step, context }: { step: Step; context: TargetContext }) {
  const headings = [
    'Set',
    getTargetField(step, context)?.heading ?? 'Reps',
    ...listOtherFields(step, context).map((field) => field.heading),
  ];
  return (
    <Row aria-hidden gap={spacing.sm}>
      {headings.map((heading) => (
        <Text key={heading} variant="label" isCentered style={styles.heading}>
          {heading}
        </Text>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { flex: 1 },
  setButton: {
    flex: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    borderRadius: radii.small + 2,
    borderWidth: 1.5,
    borderColor: colors.border,
  },
});
