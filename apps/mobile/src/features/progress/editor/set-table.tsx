import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';

import { getExercise, getExerciseKey } from '@fitness/domain/exercises';
import { repeatLastSet, type SetDraft } from '@fitness/domain/sessions';
import type { ExerciseSets } from '@fitness/domain/workouts';

import { useProfile } from '@/data/hooks';
import { Button } from '@/ui/button';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { sizes, spacing } from '@/ui/tokens';
import { CELL_GAP, SetRow } from './set-row';

export interface SetTableProps {
  /** The exercise to show, from `groupByExercise` over `sessionSets`. */
  exercise: ExerciseSets<SetDraft>;
  sessionSets: readonly SetDraft[];
  /** Shows what is invalid. It is set by the first attempt to save. */
  isValidated: boolean;
  onChange: (sessionSets: SetDraft[]) => void;
}

/** Edits the sets of one exercise. */
export function SetTable({ exercise, sessionSets, isValidated, onChange }: SetTableProps) {
  const { weightUnit } = useProfile();
  const { reference, sets } = exercise;
  const { name, loadType } = getExercise(reference);
  const hasDurationColumn = sets.some(({ step }) => step.durationSec !== undefined);
  const columnLabels = [
    ...(sets.some(({ step }) => step.parts.length > 0)
      ? [loadType === 'assistance' ? `Assist ${weightUnit}` : weightUnit, 'Reps']
      : []),
    ...(hasDurationColumn ? ['Sec'] : []),
  ];

  return (
    <Column gap={CELL_GAP} style={styles.table}>
      <Row gap={CELL_GAP} aria-hidden style={styles.header}>
        <Text variant="label" isCentered style={styles.setLabel}>
          Set
        </Text>
        {columnLabels.map((label) => (
          <Text key={label} variant="label" isCentered numberOfLines={1} style={styles.label}>
            {label}
          </Text>
        ))}
      </Row>
      {sets.map(({ step, stepIndex, setNumber }, rowIndex) => (
        <SetRow
          key={stepIndex}
          label={`${name}, set ${rowIndex + 1}`}
          set={step}
          setNumber={setNumber}
          weightUnit={weightUnit}
          hasDurationColumn={hasDurationColumn}
          isValidated={isValidated}
          onChange={(changed) => onChange(sessionSets.map((set) => (set === step ? changed : set)))}
          onRemove={() => onChange(sessionSets.filter((set) => set !== step))}
        />
      ))}
      <Button
        label="Add set"
        accessibilityLabel={`Add set: ${name}`}
        icon={Plus}
        variant="plain"
        isCompact
        isRepeatable
        onPress={() => onChange(repeatLastSet(sessionSets, getExerciseKey(reference)))}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  table: { marginHorizontal: -spacing.sm, marginBottom: -spacing.sm },
  header: { paddingRight: sizes.touchTarget + CELL_GAP },
  setLabel: { width: sizes.touchTarget },
  label: { flex: 1 },
});
