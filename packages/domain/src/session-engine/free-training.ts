import { type ExerciseReference, getExercise } from '../exercises/exercise-reference';
import { setRepCount } from '../sessions/rep-tally';
import { addHistory, MAX_SESSION_SET_COUNT } from './editing';
import { createQuickStep } from './plan';
import { isRecognizing } from './rules';
import { createSet } from './sets';
import { findSetIndex, getSet, replaceSet, resolveState } from './state';
import { beginWork, completeSet, selectSet } from './transitions';
import type { FreeTrainingAction, SessionState } from './types';

/** The set lasted until its last rep, and not until the pause after it was noticed. */
function endRecognizedSet(state: SessionState): SessionState {
  if (state.phase === 'idle') return state;
  const workMs = Math.max(0, state.workMs - state.idleMs);
  return completeSet({ ...state, workMs, recognizedSetId: null });
}

function startRecognizedSet(
  state: SessionState,
  exercise: ExerciseReference,
  ageMs: number,
): SessionState {
  const { sets, nextSetId, phase, activeMs } = state;
  if (phase !== 'idle' || sets.length >= MAX_SESSION_SET_COUNT) return state;
  const set = {
    ...createSet(nextSetId, createQuickStep(exercise)),
    durationMs: Math.min(ageMs, activeMs),
  };
  const nextState = resolveState({
    ...state,
    sets: [...sets, set],
    nextSetId: nextSetId + 1,
    recognizedSetId: set.id,
  });
  return beginWork(selectSet(nextState, sets.length));
}

/** Reps that the camera checked as another movement, or against another standard, become manual. */
function correctExercise(
  state: SessionState,
  { setId, exercise, isSameStandard }: FreeTrainingAction & { type: 'correctExercise' },
): SessionState {
  const setIndex = findSetIndex(state.sets, setId);
  if (setIndex === -1) return state;
  const { step, entry, status, durationMs, repCount, cameraRepCount, cameraReps, rpe, note } =
    getSet(state, setIndex);
  const isVerified =
    isSameStandard && getExercise(step).poseModelKey === getExercise(exercise).poseModelKey;

  // A set without reps takes the weight of its new exercise.
  const emptyState = resolveState(
    replaceSet(state, setIndex, { ...createSet(setId, createQuickStep(exercise)), entry }),
  );
  const emptySet = { ...getSet(emptyState, setIndex), status, durationMs, rpe, note };
  const manualSet = setRepCount(emptySet, repCount, emptySet.load);
  const correctedSet = isVerified
    ? { ...manualSet, cameraRepCount, cameraReps, manualRepCount: repCount - cameraRepCount }
    : manualSet;
  return replaceSet(emptyState, setIndex, correctedSet);
}

export function applyFreeTrainingAction(
  state: SessionState,
  action: FreeTrainingAction,
): SessionState {
  if (state.status !== 'running' || !isRecognizing(state)) return state;
  switch (action.type) {
    case 'startRecognizedSet':
      return startRecognizedSet(
        addHistory(endRecognizedSet(state), action.history),
        action.exercise,
        action.ageMs,
      );
    case 'endRecognizedSet':
      return endRecognizedSet(state);
    case 'correctExercise':
      return correctExercise(addHistory(state, action.history), action);
  }
}
