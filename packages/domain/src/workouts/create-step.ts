import { clampToRange } from '../common/numbers';
import {
  getExercise,
  pickExerciseReference,
  type ExerciseReference,
} from '../exercises/exercise-reference';
import { TARGET_SEC_RANGE, type Step } from './workout';

const MIN_UNCOUNTED_SET_SEC = 30;
const SEC_PER_UNCOUNTED_REP = 3;
const OPEN_SET_ESTIMATE_SEC = 45;
const DEFAULT_TARGET_REPS = 10;
const DEFAULT_TARGET_SEC = 30;
const DEFAULT_REST_SEC = 20;

type StepAnnotations = Pick<Step, 'isWarmUp' | 'supersetId' | 'note'>;
type StepOptions = StepAnnotations &
  Partial<Pick<Step, 'bpm' | 'restSec' | 'plannedRepCount' | 'plannedWeightKg'>>;

/** Returns those of the optional fields that are set, for a step or a step result. */
export function pickStepAnnotations({
  isWarmUp,
  supersetId,
  note,
}: StepAnnotations): StepAnnotations {
  return {
    ...(isWarmUp && { isWarmUp }),
    ...(supersetId && { supersetId }),
    ...(note && { note }),
  };
}

/** Returns the time allowed for `repCount` reps that the camera does not count. */
export function computeUncountedSetSec(repCount: number): number {
  return clampToRange(SEC_PER_UNCOUNTED_REP * repCount, {
    min: MIN_UNCOUNTED_SET_SEC,
    max: TARGET_SEC_RANGE.max,
  });
}

export function createTimedStep(
  reference: ExerciseReference,
  targetSec: number,
  options: StepOptions = {},
): Step {
  // In V8, a literal that starts with a spread and adds properties takes ten times as long.
  return Object.assign(pickExerciseReference(reference), {
    targetReps: null,
    targetSec,
    bpm: options.bpm ?? getExercise(reference).defaultBpm,
    restSec: options.restSec ?? 0,
    plannedRepCount: options.plannedRepCount ?? null,
    plannedWeightKg: options.plannedWeightKg ?? null,
    ...pickStepAnnotations(options),
  });
}

/**
 * Creates a step of `repCount` reps. If the camera cannot count the exercise, the step is timed
 * and keeps the reps as `plannedRepCount`.
 */
export function createRepStep(
  reference: ExerciseReference,
  repCount: number,
  options: StepOptions = {},
): Step {
  const timedStep = createTimedStep(reference, computeUncountedSetSec(repCount), options);
  return getExercise(reference).poseModelKey === null
    ? { ...timedStep, plannedRepCount: repCount }
    : { ...timedStep, targetReps: repCount, targetSec: null };
}

/** Creates a set without a rep target, which the user ends by a tap. */
export function createOpenSet(reference: ExerciseReference, options: StepOptions = {}): Step {
  const timedStep = createTimedStep(reference, OPEN_SET_ESTIMATE_SEC, options);
  return { ...timedStep, plannedRepCount: null, isOpen: true };
}

/** Creates the step that the editor adds for an exercise. */
export function createDefaultStep(reference: ExerciseReference): Step {
  const options = { restSec: DEFAULT_REST_SEC };
  return getExercise(reference).hasReps
    ? createRepStep(reference, DEFAULT_TARGET_REPS, options)
    : createTimedStep(reference, DEFAULT_TARGET_SEC, options);
}

export type TargetType = 'reps' | 'seconds' | 'open';

/** Returns the reps that `step` prescribes, whether or not the camera counts them. */
export function getPrescribedRepCount(step: Step): number | null {
  return step.targetReps ?? step.plannedRepCount;
}

export function getTargetType(step: Step): TargetType {
  if (step.isOpen) return 'open';
  return getPrescribedRepCount(step) === null ? 'seconds' : 'reps';
}

/** Returns `step` with the target of `source`, and with all its other fields. */
function copyTarget({ isOpen: _isOpen, ...step }: Step, source: Step): Step {
  const { targetReps, targetSec, plannedRepCount, isOpen } = source;
  return { ...step, targetReps, targetSec, plannedRepCount, ...(isOpen && { isOpen }) };
}

export function changeRepCount(step: Step, repCount: number): Step {
  return copyTarget(step, createRepStep(step, repCount));
}

export function changeTargetSec(step: Step, targetSec: number): Step {
  return copyTarget(step, createTimedStep(step, targetSec));
}

/** Returns `step` with the default target of `targetType`, unless it has such a target already. */
export function changeTargetType(step: Step, targetType: TargetType): Step {
  if (targetType === getTargetType(step)) return step;
  switch (targetType) {
    case 'reps':
      return changeRepCount(step, DEFAULT_TARGET_REPS);
    case 'seconds':
      return changeTargetSec(step, DEFAULT_TARGET_SEC);
    case 'open':
      return copyTarget(step, createOpenSet(step));
  }
}

/** Returns `step` for another exercise, at that exercise's tempo. It keeps the reps where it can. */
export function changeExercise(step: Step, reference: ExerciseReference): Step {
  const { restSec, plannedWeightKg } = step;
  const options = { ...pickStepAnnotations(step), restSec, plannedWeightKg };
  if (step.isOpen) return createOpenSet(reference, options);
  const repCount = getPrescribedRepCount(step);
  return repCount !== null && getExercise(reference).hasReps
    ? createRepStep(reference, repCount, options)
    : createTimedStep(reference, step.targetSec ?? DEFAULT_TARGET_SEC, options);
}
