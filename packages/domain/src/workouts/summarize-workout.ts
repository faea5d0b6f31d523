import { sumBy } from '../common/numbers';
import type { MuscleGroup } from '../exercises/muscles';
import { getExercise, getExerciseKey } from '../exercises/exercise-reference';
import { getPrescribedRepCount } from './create-step';
import { expandWorkout } from './expand-workout';
import type { Step, WorkoutDefinition, WorkoutFormat } from './workout';

const TRANSITION_SEC = 3;

interface WorkoutSummary {
  durationSec: number;
  /** The number of expanded steps; of one round in an AMRAP. */
  stepCount: number;
  /** The sum of target and planned reps; of one round in an AMRAP. */
  repCount: number;
}

/** Estimates the work time of `step` at its metronome tempo, without its rest. */
export function estimateWorkSec(step: Step): number {
  return step.targetSec ?? ((step.targetReps ?? 0) * getExercise(step).beatsPerRep * 60) / step.bpm;
}

/**
 * Returns the time that a session gives for changing from `step` to another exercise without a
 * rest. A format that runs against a clock gives none.
 */
export function getTransitionSec(format: WorkoutFormat, step: Step, nextStep: Step): number {
  const hasClock = format === 'tabata' || format === 'amrap' || format === 'emom';
  const isExerciseChange = getExerciseKey(step) !== getExerciseKey(nextStep);
  return step.restSec === 0 && isExerciseChange && !hasClock ? TRANSITION_SEC : 0;
}

function estimateDurationSec({ format, amrapCapSec, emom }: WorkoutDefinition, steps: Step[]) {
  if (amrapCapSec !== null) return amrapCapSec;
  if (emom !== undefined) return emom.intervalSec * emom.roundCount;
  const stepDurationsSec = steps.map((step, index) => {
    const nextStep = steps[index + 1];
    const transitionSec = nextStep ? getTransitionSec(format, step, nextStep) : 0;
    return estimateWorkSec(step) + step.restSec + transitionSec;
  });
  return Math.round(sumBy(stepDurationsSec, (durationSec) => durationSec));
}

export function summarizeWorkout(
  definition: WorkoutDefinition,
  levelScale = definition.levelScale,
): WorkoutSummary {
  const steps = expandWorkout(definition, levelScale);
  return {
    durationSec: estimateDurationSec(definition, steps),
    stepCount: steps.length,
    repCount: sumBy(steps, (step) => getPrescribedRepCount(step) ?? 0),
  };
}

/** Returns the primary muscle group of each exercise, without duplicates, in step order. */
export function listMuscleGroups(definition: WorkoutDefinition): MuscleGroup[] {
  return [
    ...new Set(definition.steps.flatMap((step) => getExercise(step).muscleGroups.slice(0, 1))),
  ];
}
