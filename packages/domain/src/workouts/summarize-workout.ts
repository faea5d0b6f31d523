import { sumBy } from '../common/numbers';
import type { MuscleGroup } from '../exercises/muscles';
import { getExercise } from '../exercises/exercise-reference';
import { expandWorkout } from './expand-workout';
import type { Step, WorkoutDefinition } from './workout';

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

export function summarizeWorkout(
  definition: WorkoutDefinition,
  levelScale = definition.levelScale,
): WorkoutSummary {
  const steps = expandWorkout(definition, levelScale);
  return {
    durationSec:
      definition.amrapCapSec ??
      Math.round(sumBy(steps, (step) => estimateWorkSec(step) + step.restSec)),
    stepCount: steps.length,
    repCount: sumBy(steps, (step) => step.targetReps ?? step.plannedRepCount ?? 0),
  };
}

/** Returns the primary muscle group of each exercise, without duplicates, in step order. */
export function listMuscleGroups(definition: WorkoutDefinition): MuscleGroup[] {
  return [
    ...new Set(definition.steps.flatMap((step) => getExercise(step).muscleGroups.slice(0, 1))),
  ];
}
