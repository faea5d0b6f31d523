import Flame from 'lucide-react-native/icons/flame';
import Trash from 'lucide-react-native/icons/trash-2';

import { getExercise, getWeightStep } from '@fitness/domain/exercises';
import {
  canEditSets,
  getShownSet,
  getUnconfirmedSet,
  type SessionSet,
} from '@fitness/domain/session-engine';
import type { PlannedSet } from '@fitness/domain/sessions';

import { useProfile } from '@/data/hooks';
import type { SessionViewProps } from '@/features/training/session/views/view-props';
import { SetSheet } from '@/features/training/weights/set-sheet';
import { Chip, ChipRow } from '@/ui/chip';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { colors, spacing } from '@/ui/tokens';
import { useRemoveSets } from './use-exercise-actions';

const RPE_VALUES = [6, 7, 7.5, 8, 8.5, 9, 9.5, 10];

interface EditSetSheetProps extends SessionViewProps {
  set: SessionSet;
  isWeightFocused?: boolean;
  onClose: () => void;
}

export function EditSetSheet({ runner, view, set, isWeightFocused, onClose }: EditSetSheetProps) {
  const { weightUnit } = useProfile();
  const removeSets = useRemoveSets(runner);
  const exercise = getExercise(set.step);
  const setId = set.id;
  const isWarmUp = set.step.isWarmUp ?? false;

  function saveSet(values: PlannedSet): void {
    runner.dispatch({ type: 'confirmSet', setId, set: values });
    onClose();
  }

  function logSet(values: PlannedSet): void {
    saveSet(values);
    runner.dispatch({ type: 'logSet', setId });
  }

  return (
    <SetSheet
      exerciseName={exercise.name}
      set={getUnconfirmedSet(set) ?? getShownSet(set)}
      weightStep={getWeightStep(exercise.equipment, weightUnit)}
      isWeightFocused={isWeightFocused}
      onSubmit={saveSet}
      onLog={set.status === 'pending' ? logSet : undefined}
      onClose={onClose}
    >
      <Column gap={0}>
        <Text variant="label">RPE · how hard, out of 10</Text>
        <ChipRow>
          {RPE_VALUES.map((rpe) => (
            <Chip
              key={rpe}
              label={String(rpe)}
              accessibilityLabel={`RPE ${rpe}`}
              isSelected={set.rpe === rpe}
              onPress={() =>
                runner.dispatch({ type: 'setRpe', setId, rpe: set.rpe === rpe ? null : rpe })
              }
            />
          ))}
        </ChipRow>
      </Column>
      {view.isSetTable && canEditSets(runner.plan) && (
        <Row gap={spacing.sm}>
          <Chip
            label="Warm-up set"
            icon={Flame}
            iconColor={colors.warning}
            isSelected={isWarmUp}
            onPress={() => runner.dispatch({ type: 'setWarmUp', setId, isWarmUp: !isWarmUp })}
          />
          <Chip
            label="Remove set"
            icon={Trash}
            iconColor={colors.error}
            onPress={() => removeSets([set], onClose)}
          />
        </Row>
      )}
    </SetSheet>
  );
}
