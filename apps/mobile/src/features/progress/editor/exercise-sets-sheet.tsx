import { useState } from 'react';

import { type ExerciseReference, getExerciseKey, getExerciseName } from '@fitness/domain/exercises';
import {
  applySetDrafts,
  createSetDraft,
  type Session,
  setDraftSchema,
} from '@fitness/domain/sessions';
import { groupByExercise } from '@fitness/domain/workouts';

import { Button } from '@/ui/button';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { useConfirmClose } from '@/ui/use-confirm-leave';
import { SetTable } from './set-table';
import { useSaveSessionEdit } from './use-save-session-edit';

interface ExerciseSetsSheetProps {
  session: Session;
  exercise: ExerciseReference;
  onClose: () => void;
}

/** Corrects the sets of one exercise of a past session. */
export function ExerciseSetsSheet({ session, exercise, onClose }: ExerciseSetsSheetProps) {
  const confirmClose = useConfirmClose(onClose);
  const saveEdit = useSaveSessionEdit();
  const [original] = useState(session);
  const [originalSets] = useState(() => original.stepResults.map(createSetDraft));
  const [sets, setSets] = useState(originalSets);
  const [isValidated, setIsValidated] = useState(false);
  const exerciseSets = groupByExercise(sets.entries()).find(
    ({ reference }) => getExerciseKey(reference) === getExerciseKey(exercise),
  );

  function saveSets(): void {
    setIsValidated(true);
    if (exerciseSets?.sets.some(({ step }) => !setDraftSchema.safeParse(step).success)) return;
    if (saveEdit(original, applySetDrafts(original, sets))) onClose();
  }

  return (
    <Sheet
      title={getExerciseName(exercise)}
      onClose={() => void confirmClose(sets !== originalSets)}
      footer={<Button label="Save" variant="accent" onPress={saveSets} />}
    >
      {exerciseSets ? (
        <>
          <Text variant="caption">Tap a number to mark a warm-up.</Text>
          <SetTable
            exercise={exerciseSets}
            sessionSets={sets}
            isValidated={isValidated}
            onChange={setSets}
          />
        </>
      ) : (
        <Text>No set is left. Saving removes this exercise from the session.</Text>
      )}
    </Sheet>
  );
}
