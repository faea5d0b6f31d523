import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';

import { isStorableText } from '@fitness/domain/common';
import { getExercise, getExerciseKey } from '@fitness/domain/exercises';
import { repeatLastSet, type SetDraft } from '@fitness/domain/sessions';
import { type ExerciseSets, type GroupedSet, NOTE_MAX_LENGTH } from '@fitness/domain/workouts';

import { useProfile } from '@/data/hooks';
import { Button } from '@/ui/button';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';
import { sizes, spacing } from '@/ui/tokens';
import { CELL_GAP, SetRow } from './set-row';

export const UNSTORABLE_TEXT_ERROR = 'This text has a character that cannot be saved';

interface SetTableProps {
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
  const { name, loadType, hasReps } = getExercise(reference);
  const parts = sets.flatMap(({ step }) => step.parts);
  const hasRepsColumn = hasReps || parts.some((part) => part.repCount !== 0);
  const hasDurationColumn = sets.some(({ step }) => step.durationSec !== undefined);
  const columnLabels = [
    ...(parts.length > 0 ? [loadType === 'assistance' ? `−${weightUnit}` : weightUnit] : []),
    ...(hasRepsColumn ? ['Reps'] : []),
    ...(hasDurationColumn ? ['Sec'] : []),
    'RPE',
  ];

  // Sets with the same note share one field.
  const notedSets = sets.filter(
    ({ step }, index) =>
      step.note !== undefined && sets.findIndex((other) => other.step.note === step.note) === index,
  );

  function changeNote(changedSets: GroupedSet<SetDraft>[], note: string): void {
    onChange(
      sessionSets.map((set) =>
        changedSets.some(({ step }) => step === set) ? { ...set, note } : set,
      ),
    );
  }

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
          hasRepsColumn={hasRepsColumn}
          hasDurationColumn={hasDurationColumn}
          isValidated={isValidated}
          onChange={(changed) => onChange(sessionSets.map((set) => (set === step ? changed : set)))}
          onRemove={() => onChange(sessionSets.filter((set) => set !== step))}
        />
      ))}
      <Row>
        <Button
          label="Add set"
          isFlexible
          accessibilityLabel={`Add set: ${name}`}
          icon={Plus}
          variant="plain"
          isCompact
          isRepeatable
          onPress={() => onChange(repeatLastSet(sessionSets, getExerciseKey(reference)))}
        />
        {notedSets.length === 0 && (
          <Button
            label="Add note"
            accessibilityLabel={`Add note: ${name}`}
            icon={NotebookPen}
            variant="plain"
            isCompact
            isFlexible
            onPress={() => changeNote(sets.slice(0, 1), '')}
          />
        )}
      </Row>
      {notedSets.map(({ step: { note = '' }, stepIndex }) => (
        <TextField
          key={stepIndex}
          label={`Note on ${name}`}
          value={note}
          maxLength={NOTE_MAX_LENGTH}
          error={isStorableText(note) ? undefined : UNSTORABLE_TEXT_ERROR}
          autoFocus={note === ''}
          multiline
          isOnSurface
          onChangeText={(text) =>
            changeNote(
              sets.filter(({ step }) => step.note === note),
              text,
            )
          }
        />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  table: { marginHorizontal: -spacing.sm, marginBottom: -spacing.sm },
  header: { paddingRight: sizes.touchTarget + CELL_GAP },
  setLabel: { width: sizes.touchTarget },
  label: { flex: 1 },
});
