import { type ExerciseReference, getExerciseKey } from '../exercises/exercise-reference';
import { isGeneratedWorkout } from '../plans/progress/derive-progress';
import { convertToPacedStep } from '../plans/workouts/prescription';
import { changeExercise } from '../workouts/create-step';
import type { Step } from '../workouts/workout';
import { canEditSets, isAttempt } from './rules';
import { createSet, isSetStarted } from './sets';
import { findSetIndex, getSet, replaceSet, resolveState } from './state';
import { continueRest, findPendingSetIndex, selectSet } from './transitions';
import type { EditAction, SessionHistory, SessionSet, SessionState } from './types';

export const MAX_SESSION_SET_COUNT = 200;

/** Replaces the list of sets. If that removes the upcoming set, the next pending one follows. */
function replaceSets(state: SessionState, sets: SessionSet[]): SessionState {
  const getNewIndex = (oldIndex: number) => findSetIndex(sets, state.sets[oldIndex]?.id);
  const nextState = resolveState({
    ...state,
    sets,
    setIndex: getNewIndex(state.setIndex),
    lastSetIndex: getNewIndex(state.lastSetIndex),
    isEdited: true,
    idleMs: 0,
  });
  if (nextState.setIndex !== -1) return nextState;

  const earlierIds = state.sets.slice(0, Math.max(0, state.setIndex)).map((set) => set.id);
  const startIndex = sets.filter((set) => earlierIds.includes(set.id)).length;
  const setIndex = findPendingSetIndex(sets, startIndex);
  return setIndex === -1
    ? { ...nextState, phase: 'idle', workMs: 0 }
    : continueRest(selectSet(nextState, setIndex));
}

/** Makes the set at `setIndex` the upcoming one, unless the user has begun another. */
function preferSet(state: SessionState, setIndex: number): SessionState {
  if (setIndex === -1 || setIndex === state.setIndex || state.isTimerStarted) return state;
  return isSetStarted(getSet(state, state.setIndex)) ? state : selectSet(state, setIndex);
}

function insertSets(
  state: SessionState,
  setIndex: number,
  sources: Pick<SessionSet, 'step' | 'authoredStep'>[],
): SessionState {
  const { sets, nextSetId } = state;
  if (sources.length === 0 || sets.length + sources.length > MAX_SESSION_SET_COUNT) return state;
  const newSets = sources.map(({ step, authoredStep }, index) =>
    createSet(nextSetId + index, step, authoredStep),
  );
  const nextState = replaceSets({ ...state, nextSetId: nextSetId + newSets.length }, [
    ...sets.slice(0, setIndex),
    ...newSets,
    ...sets.slice(setIndex),
  ]);
  // A set that is added right after the last one comes before the next exercise.
  return setIndex === state.lastSetIndex + 1 ? preferSet(nextState, setIndex) : nextState;
}

function moveSets(state: SessionState, setIds: number[], beforeSetId: number | null): SessionState {
  const movedSets = state.sets.filter((set) => setIds.includes(set.id));
  const sets = state.sets.filter((set) => !setIds.includes(set.id));
  const setIndex = beforeSetId === null ? sets.length : findSetIndex(sets, beforeSetId);
  if (setIndex === -1) return state;
  sets.splice(setIndex, 0, ...movedSets);
  return preferSet(replaceSets(state, sets), findPendingSetIndex(sets, 0));
}

/** The weight and the note were meant for the other exercise. A Tabata keeps its work time. */
function swapStep({ plan }: SessionState, step: Step, exercise: ExerciseReference): Step {
  const swappedStep = changeExercise({ ...step, plannedWeightKg: null, note: undefined }, exercise);
  if (isGeneratedWorkout(plan.workout?.id ?? null)) return convertToPacedStep(swappedStep);
  return plan.workout?.format === 'tabata'
    ? { ...swappedStep, targetReps: null, targetSec: step.targetSec }
    : swappedStep;
}

function swapExercise(
  state: SessionState,
  setIds: number[],
  exercise: ExerciseReference,
): SessionState {
  const swappedSets = state.sets.filter((set) => setIds.includes(set.id));
  const swappedKeys = swappedSets.map((set) => getExerciseKey(set.step));
  const sets = state.sets.map((set) => {
    if (!swappedSets.includes(set)) return set;
    if (isSetStarted(set)) return { ...set, isSwappedOut: true };
    const step = swapStep(state, set.step, exercise);
    return {
      ...createSet(set.id, step, swapStep(state, set.authoredStep, exercise)),
      startActiveMs: set.startActiveMs,
    };
  });
  const roundSteps = state.roundSteps.map((step) =>
    swappedKeys.includes(getExerciseKey(step)) ? swapStep(state, step, exercise) : step,
  );
  const nextState = replaceSets({ ...state, roundSteps, holdStatus: 'unknown' }, sets);
  const isRestarted =
    canEditSets(state.plan) && sets[state.setIndex] !== state.sets[state.setIndex];
  return isRestarted ? selectSet(nextState, state.setIndex) : nextState;
}

function replaceExercise(
  state: SessionState,
  { exerciseKeys, reference }: EditAction & { type: 'replaceExercise' },
): SessionState {
  const replaceStep = (step: Step) =>
    exerciseKeys.includes(getExerciseKey(step)) ? { ...step, ...reference } : step;
  const sets = state.sets.map((set) => ({
    ...set,
    step: replaceStep(set.step),
    authoredStep: replaceStep(set.authoredStep),
  }));
  const exerciseHistory = exerciseKeys.map((key) => state.history[key]).find(Boolean);
  return addHistory(
    { ...state, sets, roundSteps: state.roundSteps.map(replaceStep) },
    exerciseHistory ? { [getExerciseKey(reference)]: exerciseHistory } : {},
  );
}

function setWarmUp(state: SessionState, setId: number, isWarmUp: boolean): SessionState {
  const markStep = (step: Step): Step => ({ ...step, isWarmUp: isWarmUp || undefined });
  const sets = state.sets.map((set) =>
    set.id === setId
      ? { ...set, step: markStep(set.step), authoredStep: markStep(set.authoredStep) }
      : set,
  );
  return replaceSets(state, sets);
}

function setNote(state: SessionState, setId: number | null, note: string): SessionState {
  if (setId === null) return { ...state, note };
  const setIndex = findSetIndex(state.sets, setId);
  return setIndex === -1
    ? state
    : replaceSet(state, setIndex, { ...getSet(state, setIndex), note });
}

/** An exercise that is already in the session keeps its history, which has its progression. */
export function addHistory(state: SessionState, history: SessionHistory): SessionState {
  return { ...state, history: { ...history, ...state.history } };
}

export function applyEditAction(state: SessionState, action: EditAction): SessionState {
  const { plan, sets } = state;
  if (action.type === 'setNote') return setNote(state, action.setId, action.note.trim());
  if (action.type === 'replaceExercise') return replaceExercise(state, action);
  if (action.type === 'swapExercise') {
    if (isAttempt(plan)) return state;
    return swapExercise(addHistory(state, action.history), action.setIds, action.exercise);
  }
  if (!canEditSets(plan)) return state;

  switch (action.type) {
    case 'copySets': {
      const setIndex = findSetIndex(sets, action.afterSetId);
      const sources = sets.filter((set) => action.setIds.includes(set.id));
      return setIndex === -1 ? state : insertSets(state, setIndex + 1, sources);
    }
    case 'addSteps': {
      const sources = action.steps.map((step) => ({ step, authoredStep: step }));
      return insertSets(addHistory(state, action.history), sets.length, sources);
    }
    case 'removeSets':
      return replaceSets(
        state,
        sets.filter((set) => !action.setIds.includes(set.id)),
      );
    case 'moveSets':
      return moveSets(state, action.setIds, action.beforeSetId);
    case 'setWarmUp':
      return setWarmUp(state, action.setId, action.isWarmUp);
  }
}
