import { getExercise } from '@fitness/domain/exercises';
import {
  BPM_RANGE,
  changeTargetType,
  getMainSet,
  getTargetType,
  NOTE_MAX_LENGTH,
  type Step,
  type TargetType,
  type WorkoutFormat,
} from '@fitness/domain/workouts';

import { formatNumber } from '@/ui/format';
import { Notice } from '@/ui/notice';
import { type Option, SegmentedControl } from '@/ui/segmented-control';
import { Column } from '@/ui/stack';
import { Stepper } from '@/ui/stepper';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';
import { spacing } from '@/ui/tokens';
import { BPM_FIELD, getNoteError } from './set-fields';

const TARGET_OPTIONS: Option<TargetType>[] = [
  { value: 'reps', label: 'Reps' },
  { value: 'seconds', label: 'Time' },
  { value: 'open', label: 'Open' },
];

const TARGET_DESCRIPTIONS: Record<TargetType, string> = {
  reps: 'A set has a number of reps.',
  seconds: 'A set ends when its time is up.',
  open: 'Do as much as you can, and end the set with a tap.',
};

interface SetOptionsProps {
  sets: Step[];
  format: WorkoutFormat;
  onUpdate: (updateSet: (step: Step) => Step) => void;
}

/** The kind of target, the metronome and the note of `sets`. */
export function SetOptions({ sets, format, onUpdate }: SetOptionsProps) {
  const mainSet = getMainSet({ sets });
  const { hasReps, beatsPerRep } = getExercise(mainSet);
  const targetType = getTargetType(mainSet);
  const isBpmValid = BPM_FIELD.isValid(mainSet);
  const notedSet = sets.find((step) => step.note !== undefined) ?? mainSet;

  /** A set with a different note of its own keeps that one. */
  function changeNote(note: string): void {
    onUpdate((step) =>
      step.note === undefined || step.note === notedSet.note ? { ...step, note } : step,
    );
  }

  return (
    <>
      {format === 'tabata' ? (
        <Notice message="The Tabata clock sets the work and the rest." />
      ) : (
        <Column gap={spacing.xs}>
          <SegmentedControl
            label="Target"
            options={TARGET_OPTIONS.filter(
              ({ value }) => value !== 'reps' || hasReps || targetType === 'reps',
            )}
            value={targetType}
            isOnSurface
            onChange={(newType) => onUpdate((step) => changeTargetType(step, newType))}
          />
          <Text variant="caption" isCentered>
            {format === 'pyramid' && targetType === 'reps'
              ? 'Each level of the pyramid sets the reps.'
              : TARGET_DESCRIPTIONS[targetType]}
          </Text>
        </Column>
      )}
      <Stepper
        label="Metronome"
        caption={
          hasReps && isBpmValid
            ? `BPM · ${formatNumber((beatsPerRep * 60) / mainSet.bpm, 1)} s a rep`
            : 'BPM'
        }
        value={mainSet.bpm}
        range={BPM_RANGE}
        increment={5}
        error={isBpmValid ? undefined : BPM_FIELD.errorMessage}
        onChange={(bpm) => onUpdate((step) => BPM_FIELD.setValue(step, bpm))}
      />
      <TextField
        label="Note"
        placeholder="Seat height, grip, a cue…"
        multiline
        isOnSurface
        maxLength={NOTE_MAX_LENGTH}
        value={notedSet.note ?? ''}
        error={getNoteError(notedSet)}
        onChangeText={changeNote}
      />
    </>
  );
}
