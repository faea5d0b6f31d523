import { type ExerciseReference, getExerciseKey, getExerciseName } from '@fitness/domain/exercises';
import { canEditSets, MAX_SESSION_SET_COUNT } from '@fitness/domain/session-engine';
import { createStepsFromHistory } from '@fitness/domain/weights';
import { createDefaultStep } from '@fitness/domain/workouts';

import { ExerciseDetail, ExercisePicker, MultiExercisePicker } from '@/components/exercises';
import { useAccount } from '@/data/account/account-context';
import { useProfile } from '@/data/hooks';
import { readSessionHistory } from '@/features/training/session/read-session-history';
import { findExerciseRows } from '@/features/training/session/set-groups';
import type { SessionViewProps, SheetOpener } from '@/features/training/session/views/view-props';
import { WeightEntrySheet } from '@/features/training/weights/weight-entry-sheet';
import { Sheet } from '@/ui/sheet';
import { useShowToast } from '@/ui/toast';
import { EditSetSheet } from './edit-set-sheet';
import { NoteSheet } from './note-sheet';
import { OverviewSheet } from './overview-sheet';
import { SET_LIMIT_MESSAGE } from './use-exercise-actions';

/** It names its set by id, so what is entered goes to that set even after it has ended. */
type SetSheetRequest =
  | { kind: 'set'; setId: number; isWeightFocused?: boolean }
  | { kind: 'weight' | 'swap' | 'exercise-note' | 'instructions'; setId: number };

export type SheetRequest =
  SetSheetRequest | { kind: 'overview' | 'add-exercises' | 'session-note' };

interface SheetProps<Request> extends SessionViewProps, SheetOpener {
  request: Request;
  onClose: () => void;
}

/** Returns a function that reads the history of exercises that join the session. */
function useReadHistory() {
  const { store } = useAccount();
  const { weightUnit } = useProfile();
  return (references: ExerciseReference[]) =>
    readSessionHistory(store, references.map(createDefaultStep), null, weightUnit);
}

function SheetOfSet({ runner, view, request, onClose }: SheetProps<SetSheetRequest>) {
  const readHistory = useReadHistory();
  const { setId } = request;
  const set = view.sets.find(({ id }) => id === setId);
  if (set === undefined) return null;
  const exerciseName = getExerciseName(set.step);

  const swapExercise = (exercise: ExerciseReference) => {
    // A clock format repeats its exercises, so the swap covers all their later rounds.
    const sets = canEditSets(runner.plan)
      ? findExerciseRows(view.sets, setId).map((row) => row.set)
      : view.sets.filter(({ step }) => getExerciseKey(step) === getExerciseKey(set.step));
    const setIds = sets.map(({ id }) => id);
    runner.dispatch({ type: 'swapExercise', setIds, exercise, history: readHistory([exercise]) });
  };

  switch (request.kind) {
    case 'set':
      return (
        <EditSetSheet
          runner={runner}
          view={view}
          set={set}
          isWeightFocused={request.isWeightFocused}
          onClose={onClose}
        />
      );
    case 'weight':
      return (
        <WeightEntrySheet
          load={set.load}
          exerciseName={exerciseName}
          onSubmit={(load) => {
            runner.dispatch({ type: 'setLoad', load, setId });
            onClose();
          }}
          onClose={onClose}
        />
      );
    case 'swap':
      return (
        <ExercisePicker
          isVisible
          isCustomAllowed
          replaced={set.step}
          onSelect={swapExercise}
          onClose={onClose}
        />
      );
    case 'instructions':
      return (
        <Sheet title={exerciseName} onClose={onClose}>
          <ExerciseDetail reference={set.step} />
        </Sheet>
      );
    case 'exercise-note':
      return (
        <NoteSheet
          title={exerciseName}
          note={set.note ?? set.step.note}
          onSave={(note) => runner.dispatch({ type: 'setNote', setId, note })}
          onClose={onClose}
        />
      );
  }
}

export function SessionSheet(props: SheetProps<SheetRequest>) {
  const { runner, view, request, openSheet, onClose } = props;
  const readHistory = useReadHistory();
  const showToast = useShowToast();

  function addExercises(references: ExerciseReference[]): void {
    const history = readHistory(references);
    const steps = references.flatMap((reference) =>
      createStepsFromHistory(reference, history[getExerciseKey(reference)]),
    );
    if (view.sets.length + steps.length > MAX_SESSION_SET_COUNT)
      showToast(SET_LIMIT_MESSAGE, 'error');
    else runner.dispatch({ type: 'addSteps', steps, history });
  }

  if ('setId' in request) return <SheetOfSet {...props} request={request} />;
  switch (request.kind) {
    case 'overview':
      return <OverviewSheet runner={runner} view={view} openSheet={openSheet} onClose={onClose} />;
    case 'add-exercises':
      return <MultiExercisePicker onSelect={addExercises} onClose={onClose} />;
    case 'session-note':
      return (
        <NoteSheet
          title="Session note"
          note={view.note}
          onSave={(note) => runner.dispatch({ type: 'setNote', setId: null, note })}
          onClose={onClose}
        />
      );
  }
}
