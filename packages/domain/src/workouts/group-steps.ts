import {
  getExerciseKey,
  pickExerciseReference,
  type ExerciseReference,
} from '../exercises/exercise-reference';
import type { Step } from './workout';

/** What steps and step results have in common. */
type GroupableStep = ExerciseReference & Pick<Step, 'isWarmUp' | 'supersetId'>;

export interface GroupedSet<Item = Step> {
  step: Item;
  /** The index in the flat list. */
  stepIndex: number;
  /** Counts the working sets of the card from 1. Null for a warm-up set. */
  setNumber: number | null;
}

/** The sets of one exercise, which are shown as one card. */
export interface ExerciseSets<Item = Step> {
  reference: ExerciseReference;
  sets: GroupedSet<Item>[];
  workingSetCount: number;
}

export interface StepGroup<Item = Step> {
  /** A superset has two exercises, and a circuit has more. */
  kind: 'exercise' | 'superset' | 'circuit';
  /** In the order of their first sets. */
  exercises: ExerciseSets<Item>[];
  /** The highest `workingSetCount` of the exercises. */
  roundCount: number;
}

function isSameGroup(step: GroupableStep, nextStep: GroupableStep): boolean {
  if (step.supersetId !== nextStep.supersetId) return false;
  return step.supersetId !== undefined || getExerciseKey(step) === getExerciseKey(nextStep);
}

/** Collects the sets of each exercise from pairs of a step index and a step, consecutive or not. */
export function groupByExercise<Item extends GroupableStep>(
  entries: Iterable<[number, Item]>,
): ExerciseSets<Item>[] {
  const exercisesByKey = new Map<string, ExerciseSets<Item>>();
  for (const [stepIndex, step] of entries) {
    const key = getExerciseKey(step);
    const exercise = exercisesByKey.get(key) ?? {
      reference: pickExerciseReference(step),
      sets: [],
      workingSetCount: 0,
    };
    exercisesByKey.set(key, exercise);
    if (!step.isWarmUp) exercise.workingSetCount += 1;
    const setNumber = step.isWarmUp ? null : exercise.workingSetCount;
    exercise.sets.push({ step, stepIndex, setNumber });
  }
  return [...exercisesByKey.values()];
}

function createGroup<Item extends GroupableStep>(entries: [number, Item][]): StepGroup<Item> {
  const exercises = groupByExercise(entries);
  return {
    kind: getGroupKind(exercises.length),
    exercises,
    roundCount: Math.max(...exercises.map((exercise) => exercise.workingSetCount)),
  };
}

export function getGroupKind(exerciseCount: number): StepGroup['kind'] {
  if (exerciseCount === 1) return 'exercise';
  return exerciseCount === 2 ? 'superset' : 'circuit';
}

/**
 * Groups flat steps or step results. Consecutive ones form a group if they share a `supersetId`,
 * or if they have none and are sets of the same exercise.
 */
export function groupSteps<Item extends GroupableStep>(steps: readonly Item[]): StepGroup<Item>[] {
  const runs: [number, Item][][] = [];
  for (const [stepIndex, step] of steps.entries()) {
    const previousStep = steps[stepIndex - 1];
    if (previousStep === undefined || !isSameGroup(previousStep, step)) runs.push([]);
    runs.at(-1)?.push([stepIndex, step]);
  }
  return runs.map(createGroup);
}
