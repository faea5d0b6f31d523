import Flame from 'lucide-react-native/icons/flame';
import Trash from 'lucide-react-native/icons/trash-2';
import { StyleSheet } from 'react-native';

import { getExercise } from '@fitness/domain/exercises';
import {
  canEditSets,
  getShownDurationSec,
  getShownSet,
  getUnconfirmedSet,
  hasEnded,
  isMeasuredByTime,
  type SessionSet,
} from '@fitness/domain/session-engine';
import type { EnteredSet } from '@fitness/domain/sessions';

import { findExerciseRows } from '@/features/training/session/set-groups';
import type { SessionViewProps } from '@/features/training/session/views/view-props';
import { Chip } from '@/ui/chip';
import { SegmentedControl } from '@/ui/segmented-control';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { colors, spacing } from '@/ui/tokens';
import { SetFormSheet } from './set-form-sheet';
import { useRemoveSets } from './use-exercise-actions';

const RPE_OPTIONS = ['6', '7', '7.5', '8', '8.5', '9', '9.5', '10'].map((value) => ({
  value,
  label: value,
}));

interface EditSetSheetProps extends SessionViewProps {
  set: SessionSet;
  isWeightFocused?: boolean;
  onClose: () => void;
}

export function EditSetSheet({ runner, view, set, isWeightFocused, onClose }: EditSetSheetProps) {
  const removeSets = useRemoveSets(runner);
  const exercise = getExercise(set.step);
  const setId = set.id;
  const isWarmUp = set.step.isWarmUp ?? false;

  const isEditable = canEditSets(runner.plan);
  const initialDurationSec =
    isEditable && isMeasuredByTime(runner.plan, set.step) ? getShownDurationSec(set) : undefined;
  const row = findExerciseRows(view.sets, setId).find((other) => other.set === set);
  const setName = isWarmUp ? 'Warm-up' : `Set\u00a0${row?.setNumber}`;

  function saveSet({ durationSec, ...values }: EnteredSet, isLogged = false): void {
    runner.dispatch({ type: 'confirmSet', setId, set: values });
    if (isLogged) runner.dispatch({ type: 'logSet', setId });
    if (durationSec !== undefined && durationSec !== initialDurationSec)
      runner.dispatch({ type: 'setDuration', setId, durationSec });
    onClose();
  }

  function toggleRpe(rpe: number): void {
    runner.dispatch({ type: 'setRpe', setId, rpe: set.rpe === rpe ? null : rpe });
  }

  return (
    <SetFormSheet
      title={isEditable ? `${exercise.name} · ${setName}` : exercise.name}
      exercise={exercise}
      set={{ ...(getUnconfirmedSet(set) ?? getShownSet(set)), durationSec: initialDurationSec }}
      isWeightFocused={isWeightFocused}
      onSubmit={saveSet}
      onLog={
        set.status === 'pending' && !hasEnded(view) ? (values) => saveSet(values, true) : undefined
      }
      onClose={onClose}
    >
      <Column gap={spacing.xs}>
        <Text variant="label">RPE · how hard, out of 10</Text>
        <SegmentedControl
          label="RPE"
          options={RPE_OPTIONS}
          value={set.rpe === undefined ? null : String(set.rpe)}
          onChange={(value) => toggleRpe(Number(value))}
          isOnSurface
        />
      </Column>
      {view.isSetTable && isEditable && !hasEnded(view) && (
        <Row gap={spacing.sm} style={styles.actions}>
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
    </SetFormSheet>
  );
}

const styles = StyleSheet.create({ actions: { flexWrap: 'wrap', rowGap: 0 } });
