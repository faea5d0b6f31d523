import { sumBy } from '../common/numbers';
import { getExercise, getExerciseKey } from '../exercises/exercise-reference';
import type { PlannedSet } from '../sessions/session';
import { getDefaultWeight } from '../weights/exercise-history';
import { createLoad } from '../weights/load';
import type { Step } from '../workouts/workout';
import { isMeasuredByTime } from './rules';
import type { SessionHistory, SessionPlan, SessionSet, SetResult } from './types';

export const EMPTY_RESULT: SetResult = {
  status: 'pending',
  repCount: 0,
  cameraRepCount: 0,
  manualRepCount: 0,
  weightEntries: [],
  cameraReps: [],
  durationMs: 0,
  isConfirmed: false,
};

/** The set has no weight until it has passed through `resolveSets`. */
export function createSet(id: number, step: Step, authoredStep = step): SessionSet {
  return {
    id,
    step,
    authoredStep,
    load: null,
    isLoadSuggested: false,
    lastTime: null,
    startActiveMs: 0,
    ...EMPTY_RESULT,
  };
}

export function isSetStarted(set: SessionSet): boolean {
  return set.status !== 'pending' || set.repCount > 0 || set.replacedResult !== undefined;
}

/** A set has a result once it has ended, or has reps or timed work. */
export function hasResult(plan: SessionPlan, set: SessionSet): boolean {
  if (set.status !== 'pending' || set.repCount > 0) return true;
  return set.durationMs > 0 && isMeasuredByTime(plan, set.step);
}

function isSameKindOfSet(first: Step, second: Step): boolean {
  return first.plannedWeightKg === second.plannedWeightKg && !first.isWarmUp === !second.isWarmUp;
}

/**
 * Gives each set last time's result, and each set that has not been started its weight: the user's
 * entry for it, their entry for the nearest earlier set of the exercise if that set is of the same
 * kind, or the default. The sets before `startIndex` stay as they are.
 */
export function resolveSets(
  sets: readonly SessionSet[],
  history: SessionHistory,
  startIndex = 0,
): SessionSet[] {
  const latestEnteredSets = new Map<string, SessionSet>();
  const warmUpCounts = new Map<string, number>();
  const workingCounts = new Map<string, number>();

  return sets.map((set, index) => {
    const { step } = set;
    const exerciseKey = getExerciseKey(step);
    const setCounts = step.isWarmUp ? warmUpCounts : workingCounts;
    const ordinal = setCounts.get(exerciseKey) ?? 0;
    setCounts.set(exerciseKey, ordinal + 1);
    if (set.entry) latestEnteredSets.set(exerciseKey, set);
    if (index < startIndex) return set;

    const { weightKg, isSuggested, lastTime } = getDefaultWeight(
      history[exerciseKey],
      step,
      ordinal,
    );
    if (isSetStarted(set)) return set.lastTime === lastTime ? set : { ...set, lastTime };
    const enteredSet = latestEnteredSets.get(exerciseKey);
    return enteredSet?.entry && isSameKindOfSet(enteredSet.step, step)
      ? { ...set, lastTime, load: enteredSet.entry.load, isLoadSuggested: false }
      : { ...set, lastTime, load: createLoad(weightKg), isLoadSuggested: isSuggested };
  });
}

/**
 * Gives an ended set the weight of its last reps. They differ if a weight was entered after them,
 * or if the reps at that weight were removed.
 */
export function showLoggedLoad(set: SessionSet): SessionSet {
  if (set.status === 'pending' || set.repCount === 0) return set;
  const hasUnweightedReps = sumBy(set.weightEntries, (entry) => entry.repCount) < set.repCount;
  const lastEntry = set.weightEntries.at(-1);
  if (lastEntry === undefined || (set.load === null && hasUnweightedReps))
    return { ...set, load: null };
  return { ...set, load: { weightKg: lastEntry.weightKg, scannedCode: lastEntry.scannedCode } };
}

function getShownRepCount(set: SessionSet): number {
  const { step } = set;
  if (set.status !== 'pending') return set.repCount;
  if (set.enteredRepCount !== undefined) return set.enteredRepCount;
  const targetReps = step.targetReps ?? step.plannedRepCount;
  if (targetReps !== null) return Math.max(targetReps, set.repCount);
  const isOpenRepSet = step.isOpen === true && getExercise(step).hasReps;
  return set.repCount === 0 && isOpenRepSet ? (set.lastTime?.repCount ?? 0) : set.repCount;
}

/** Returns the time of a set that is measured by time: its target until it has ended. */
export function getShownDurationSec({ status, step, durationMs }: SessionSet): number {
  return status === 'pending' ? (step.targetSec ?? 0) : Math.round(durationMs / 1000);
}

/** Returns what a set has logged, or what logging it now would log. */
export function getShownSet(set: SessionSet): PlannedSet {
  return { repCount: getShownRepCount(set), weightKg: set.load?.weightKg ?? null };
}

/** Returns the planned set of an uncounted step whose time ran out before it was logged. */
export function getUnconfirmedSet(set: SessionSet): PlannedSet | null {
  const repCount = set.step.plannedRepCount;
  if (set.status !== 'done' || set.isConfirmed || set.repCount > 0 || repCount === null)
    return null;
  return { repCount, weightKg: set.load?.weightKg ?? null };
}
