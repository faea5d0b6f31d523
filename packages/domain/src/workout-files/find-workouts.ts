import { applyDeclaredUnit, type Scope } from './entry';
import { quoteText } from './read-values';
import { isSection } from './read-workout';
import { humanizeName } from './resolve-name';
import {
  createPair,
  findPair,
  findText,
  getPairs,
  isCollection,
  type Pair,
  type TreeNode,
} from './tree';

/** A part of a document that describes one workout. */
export interface WorkoutSource {
  name: string;
  lineNumber: number;
  pairs: Pair[];
  scope: Scope;
}

/** Keys that wrap a workout without naming it. */
const WRAPPER_KEY_PATTERN =
  /^(workout|routine|session|training|wod|plan|program|programme|cycle|phases|data|export)$/i;

function holdsWorkouts(node: TreeNode): boolean {
  if (node.kind === 'list') return node.items.some(holdsWorkouts);
  return getPairs(node).some(({ field, value }) => field === 'workouts' && isCollection(value));
}

function isWorkout(pairs: readonly Pair[]): boolean {
  const hasWorkoutList = pairs.some(
    ({ field, value }) =>
      field === 'workouts' && value.kind === 'list' && value.items.some(isCollection),
  );
  const hasSection = (pair: Pair) =>
    isSection(pair) && pair.field !== 'sets' && !holdsWorkouts(pair.value);
  const hasNestedSection = ({ field, value }: Pair) =>
    (field === 'tabata' || field === 'amrap' || field === 'pyramid') &&
    getPairs(value).some(isSection);
  return (
    !hasWorkoutList &&
    pairs.some(
      (pair) => hasSection(pair) || hasNestedSection(pair) || pair.field === 'templateReference',
    )
  );
}

/** Returns whether `node` is one exercise with a target, such as "Squat 3x10" or `{reps: 10}`. */
function isExercise(node: TreeNode): boolean {
  if (node.kind === 'text')
    return /\d\s*(x|×|s\b|sec|min|rep)|[x×]\s*\d|^\d+\s+\D|\D\s\d+$|\d:\d\d/i.test(
      node.text.slice(0, 120),
    );
  const pairs = getPairs(node);
  if (isWorkout(pairs) || holdsWorkouts(node)) return false;
  const [firstPair] = pairs;
  const isNamedTarget =
    pairs.length === 1 &&
    firstPair?.field === null &&
    (isExercise(firstPair.value) || /^\d+$/.test(findScalar(firstPair.value)));
  return (
    isNamedTarget || (['reps', 'sets', 'duration'] as const).some((field) => findPair(pairs, field))
  );
}

function findScalar(node: TreeNode): string {
  return node.kind === 'text' ? node.text : '';
}

/** Returns whether `node` is a list of exercises, or a mapping from their names to targets. */
function holdsExercises(node: TreeNode): boolean {
  if (node.kind === 'list')
    return node.items.some(isExercise) && !node.items.some((item) => isWorkout(getPairs(item)));
  const pairs = getPairs(node);
  return (
    pairs.length > 0 &&
    pairs.every(({ field }) => field === null || field === 'rest') &&
    pairs.some(({ value }) => isExercise(value))
  );
}

function getWorkoutName(pairs: readonly Pair[], defaultName: string): string {
  const name =
    findText(pairs, 'name', 'fallbackName') ??
    findText(getPairs(pairs.find(({ key }) => /^meta(data)?$/i.test(key))?.value), 'name');
  const isDayNumber = findText(pairs, 'name') === undefined && /^\d+$/.test(name ?? '');
  return isDayNumber ? `Day ${name}` : (name ?? defaultName);
}

/** Finds the workouts at any depth of a document. `defaultName` names one that has no name. */
export function findWorkouts(
  node: TreeNode,
  defaultName: string,
  outerScope: Scope,
  isListedWorkout = false,
): WorkoutSource[] {
  const { lineNumber } = node;
  const pairs = getPairs(node);
  const scope = applyDeclaredUnit(outerScope, pairs);
  const name = getWorkoutName(pairs, defaultName);
  const createSource = (steps: TreeNode) => ({
    name,
    lineNumber,
    scope,
    pairs: [createPair('steps', steps, lineNumber)],
  });

  if (node.kind === 'unknown-tag') {
    scope.skipEntry(lineNumber, `The tag ${node.tag} is not supported.`);
    return [];
  }
  if (isWorkout(pairs)) return [{ name, lineNumber, pairs, scope }];
  if (!isListedWorkout && holdsExercises(node)) return [createSource(node)];
  if (node.kind === 'list') {
    return node.items.flatMap((item, index) =>
      findWorkouts(
        item,
        node.items.length > 1 ? `${name} ${index + 1}` : name,
        scope,
        isListedWorkout && item.kind !== 'list',
      ),
    );
  }

  const sources = pairs.flatMap(({ key, field, value }) => {
    if (
      field === 'metadata' ||
      field === 'library' ||
      field === 'templates' ||
      field === 'unit' ||
      value.kind === 'text'
    )
      return [];
    // Beside a list of workouts, `exercises` is a catalogue of names.
    if (field === 'steps' && !holdsWorkouts(value)) return [];
    const isWrapper = field !== null || WRAPPER_KEY_PATTERN.test(key);
    return findWorkouts(
      value,
      isWrapper ? name : humanizeName(key),
      scope,
      field === 'workouts' && value.kind === 'list',
    );
  });
  if (sources.length > 0 || !isListedWorkout || holdsWorkouts(node)) return sources;
  if (node.kind === 'map' && isExercise(node)) return [createSource(node)];
  if (node.kind === 'map' || findScalar(node).length > 12)
    scope.skipEntry(lineNumber, `${quoteText(findScalar(node) || name)} has no exercises.`);
  return [];
}
