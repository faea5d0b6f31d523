import { z } from 'zod';

import { sumBy } from '@fitness/domain/common';
import { getExercise, listVariantsByDifficulty } from '@fitness/domain/exercises';
import {
  getRunMinutes,
  isPlanRun,
  type PlanRun,
  type PlanWorkout,
  sumIntervalSec,
  type TrainingPlan,
} from '@fitness/domain/plans';
import { runIntervalsSchema } from '@fitness/domain/sessions';
import {
  type Step,
  stepSchema,
  summarizeWorkout,
  workoutDefinitionSchema,
} from '@fitness/domain/workouts';

import { groupBy } from './group-by';
import type { Persona, Simulation } from './simulate-plan';

type Workout = PlanWorkout | PlanRun;

/** Returns a description of the first violation, or undefined. It reads the workouts alone. */
type Check = (plan: TrainingPlan, simulation: Simulation, persona: Persona) => string | undefined;

const OTHER_LADDERS = [
  ['glute-bridge', 'single-leg-glute-bridge'],
  ['calf-raise', 'single-leg-calf-raise'],
  ['crunch', 'sit-up', 'v-up'],
  ['dead-bug', 'leg-raise'],
];
const PACED_NOTE_PATTERN = /count of (\d+)/;

function listWorkingSteps(workout: Workout): Step[] {
  return isPlanRun(workout) ? [] : workout.steps.filter((step) => !step.isWarmUp);
}

/** The sets of an exercise are one object, so a check of a step needs only one of them. */
function listDistinctSteps(workout: Workout): Step[] {
  return isPlanRun(workout) ? [] : [...new Set(workout.steps)];
}

function listDistinctWorkingSteps(workout: Workout): Step[] {
  return listDistinctSteps(workout).filter((step) => !step.isWarmUp);
}

/** A timed set that the metronome paces counts with the reps that its note asks for. */
function getRepCount(step: Step): number {
  return (
    step.targetReps ??
    step.plannedRepCount ??
    Number(PACED_NOTE_PATTERN.exec(step.note ?? '')?.[1] ?? 0)
  );
}

function getVolume(workout: Workout): number {
  return isPlanRun(workout)
    ? getRunMinutes(workout.intervals)
    : sumBy(listWorkingSteps(workout), getRepCount);
}

/** Two minutes more in each run, or one rep more in each set of one exercise. */
function getSmallestStep(workouts: Workout[]): number {
  if (workouts.every(isPlanRun)) return 2 * workouts.length;
  const repSteps = workouts.flatMap(listWorkingSteps).filter((step) => getRepCount(step) > 0);
  const setsByLadder = groupBy(repSteps, (step) => getLadder(step)[0]);
  return Math.max(0, ...setsByLadder.map((sets) => sets.length));
}

const laddersById = new Map<string, string[]>();

function getLadder({ exerciseId }: Step): string[] {
  const ladder =
    laddersById.get(exerciseId) ??
    [listVariantsByDifficulty(exerciseId).map(({ id }) => id), ...OTHER_LADDERS, [exerciseId]].find(
      (ids) => ids.includes(exerciseId),
    )!;
  laddersById.set(exerciseId, ladder);
  return ladder;
}

/** Orders the work of one movement: by variant, then weight, then target. */
function getDifficulty(step: Step): number {
  const target = getRepCount(step) || (step.targetSec ?? 0);
  return (
    getLadder(step).indexOf(step.exerciseId) * 1e6 + (step.plannedWeightKg ?? 20) * 1000 + target
  );
}

function getDifficulties(workout: Workout): Map<string, number> {
  if (isPlanRun(workout)) return new Map([['run', getRunMinutes(workout.intervals)]]);
  return new Map(
    listDistinctWorkingSteps(workout).map((step) => [getLadder(step)[0]!, getDifficulty(step)]),
  );
}

/** The easiest variant at its lowest target, or the shortest run, has nothing easier. */
function isEasiest(workout: Workout, movement: string): boolean {
  if (isPlanRun(workout)) return getRunMinutes(workout.intervals) <= 4;
  const step = listWorkingSteps(workout).find((candidate) => getLadder(candidate)[0] === movement)!;
  const isLowestTarget = getRepCount(step) > 0 ? getRepCount(step) <= 4 : step.targetSec! <= 10;
  return step.exerciseId === movement && isLowestTarget;
}

const validKeys = new Set<string>();

function isValidOnce(key: string, schema: z.ZodType, value: unknown): boolean {
  if (validKeys.has(key)) return true;
  if (!z.validate(schema, value)) return false;
  validKeys.add(key);
  return true;
}

/** Parsing each workout in full would take minutes, so equal steps and equal shapes are parsed once. */
function isValid(workout: Workout): boolean {
  if (isPlanRun(workout)) return z.validate(runIntervalsSchema, workout.intervals);
  return (
    isValidOnce(`${workout.name}/${workout.steps.length}`, workoutDefinitionSchema, workout) &&
    listDistinctSteps(workout).every((step) =>
      isValidOnce(
        `${step.exerciseId}/${step.targetReps}/${step.targetSec}/${step.restSec}/${step.plannedWeightKg}`,
        stepSchema,
        step,
      ),
    )
  );
}

function checkEachWorkout(isCorrect: (workout: Workout, plan: TrainingPlan) => boolean): Check {
  return (plan, { doneWorkouts }) => {
    const failure = doneWorkouts.find(({ workout }) => !isCorrect(workout, plan));
    return failure && JSON.stringify(failure.workout);
  };
}

function listPrimaryMuscles(workout: Workout) {
  return isPlanRun(workout)
    ? ['quads']
    : listDistinctWorkingSteps(workout).flatMap((step) => getExercise(step).primaryMuscles);
}

export const CHECKS: Record<string, Check> = {
  'each workout is valid': checkEachWorkout(isValid),

  'each workout starts with a warm-up': checkEachWorkout((workout) =>
    isPlanRun(workout)
      ? workout.intervals[0]?.phase === 'warm-up'
      : workout.steps[0]?.isWarmUp === true,
  ),

  'each workout needs only the stated equipment': checkEachWorkout(
    (workout, { equipment }) =>
      equipment.includes('gym') ||
      listDistinctSteps(workout).every((step) =>
        getExercise(step).requiredEquipment.every((id) => (equipment as string[]).includes(id)),
      ),
  ),

  'each workout lasts within 20% of the stated minutes': checkEachWorkout(
    (workout, { minutes }) => {
      const durationSec = isPlanRun(workout)
        ? sumIntervalSec(workout.intervals)
        : summarizeWorkout(workout).durationSec;
      return Math.abs(durationSec - minutes * 60) <= 0.2 * minutes * 60;
    },
  ),

  'no muscle is trained hard on consecutive days': (_, { doneWorkouts }) => {
    for (const [index, { day, workout }] of doneWorkouts.entries()) {
      const previous = doneWorkouts[index - 1];
      if (previous?.day !== day - 1) continue;
      const previousMuscles = listPrimaryMuscles(previous.workout);
      const muscle = listPrimaryMuscles(workout).find((id) => previousMuscles.includes(id));
      if (muscle) return `${muscle} in ${previous.workout.name} and ${workout.name}`;
    }
    return undefined;
  },

  'no week exceeds the highest earlier one by more than 10% or one step': (
    _,
    { prescribedWeeks },
  ) => {
    const volumes = prescribedWeeks.map((workouts) => sumBy(workouts, getVolume));
    const weekIndex = volumes.findIndex((volume, index) => {
      const highest = Math.max(...volumes.slice(0, index));
      return (
        index > 0 &&
        volume > highest * 1.1 &&
        volume > highest + getSmallestStep(prescribedWeeks[index]!)
      );
    });
    return weekIndex === -1 ? undefined : `week ${weekIndex + 1} of ${volumes.join(', ')}`;
  },

  'a user who meets the targets advances in every exercise': (_, { doneWorkouts }, persona) => {
    if (persona !== 'thrives') return undefined;
    const difficulties = doneWorkouts.flatMap(({ workout }) => [...getDifficulties(workout)]);
    const lastDifficulties = new Map(difficulties);
    return [...new Map(difficulties.toReversed())].find(
      ([movement, firstDifficulty]) => lastDifficulties.get(movement)! <= firstDifficulty,
    )?.[0];
  },

  'a user who misses the targets gets easier work at the next session of each exercise': (
    _,
    { doneWorkouts },
  ) => {
    const missedDifficulties = new Map<string, number>();
    for (const { workout, hasMetTargets } of doneWorkouts)
      for (const [movement, difficulty] of getDifficulties(workout)) {
        if (difficulty >= (missedDifficulties.get(movement) ?? Infinity)) return movement;
        if (hasMetTargets || isEasiest(workout, movement)) missedDifficulties.delete(movement);
        else missedDifficulties.set(movement, difficulty);
      }
    return undefined;
  },
};
