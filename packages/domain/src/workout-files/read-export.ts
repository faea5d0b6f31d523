import { findExercise } from '../exercises/catalogue/exercises';
import { CUSTOM_EXERCISE_ID } from '../exercises/exercise-reference';
import { createWorkoutDefinition } from '../workouts/create-workout';
import { type Step, type WorkoutDefinition, workoutDefinitionSchema } from '../workouts/workout';
import { getPairs, type TreeNode } from './tree';

const OMITTED_STEP_FIELDS = {
  customName: null,
  targetReps: null,
  targetSec: null,
  plannedRepCount: null,
  plannedWeightKg: null,
};

function convertToValue(node: TreeNode): unknown {
  if (node.kind === 'list') return node.items.map(convertToValue);
  if (node.kind !== 'text')
    return Object.fromEntries(getPairs(node).map(({ key, value }) => [key, convertToValue(value)]));
  if (node.isQuoted) return node.text;
  if (node.text === 'true' || node.text === 'false') return node.text === 'true';
  return /^\d+(\.\d+)?$/.test(node.text) ? Number(node.text) : node.text;
}

const hasAllKeys = (parsed: object, original = {}) =>
  Object.keys(original).every((key) => key in parsed);
const hasExercise = ({ exerciseId, customName }: Step) =>
  customName !== null || exerciseId === CUSTOM_EXERCISE_ID || findExercise(exerciseId);

/** Reads a workout of the app's own format exactly. Returns null for one that an edit took beyond it. */
export function readExportedWorkout(node: TreeNode): WorkoutDefinition | null {
  const fields = convertToValue(node) as Partial<WorkoutDefinition>;
  if (node.kind !== 'map' || !Array.isArray(fields.steps)) return null;
  const steps = fields.steps.map(
    (step) => ({ ...OMITTED_STEP_FIELDS, ...(step as object) }) as typeof step,
  );
  const definition = createWorkoutDefinition({ name: '', ...fields, steps });
  const { data } = workoutDefinitionSchema.safeParse(definition);
  if (data === undefined || !hasAllKeys(data, fields) || !data.steps.every(hasExercise))
    return null;
  return data.steps.every((step, index) => hasAllKeys(step, steps[index])) ? data : null;
}
