import { findLineName, hasTarget, parseTextLine } from './parse-text-line';
import { isBareNumber } from './quantities';
import { isCatalogueName } from './resolve-name';
import type { Field } from './synonyms';
import {
  findPair,
  findText,
  getPairs,
  getText,
  hasField,
  isBlank,
  isCollection,
  isQuantity,
  type Pair,
  type TreeNode,
} from './tree';

/** The fields whose mapping holds settings of a workout, and possibly its entries. */
export const SETTINGS_FIELDS: Field[] = ['tabata', 'amrap', 'pyramid', 'settings'];

/** Returns whether `node` gives reps or a time: "3x10", `{reps: 10}` or `[12, 10, 8]`. */
function isTarget(node: TreeNode): boolean {
  if (node.kind === 'list') return node.items.some(isTarget);
  if (node.kind === 'text') return hasTarget(parseTextLine(node.text, node.lineNumber));
  const pairs = getPairs(node);
  const hasCount = (['reps', 'sets', 'duration'] as const).some((field) => findPair(pairs, field));
  return hasCount && !isQuantity(node) && !isWorkout(pairs) && !holdsWorkouts(node);
}

/** Returns whether `node` is an exercise with a name and a target, in any notation. */
export function isNamedExercise(node: TreeNode): boolean {
  if (node.kind === 'text') {
    const pairs = parseTextLine(node.text, node.lineNumber);
    return hasTarget(pairs) && findLineName(pairs) !== undefined;
  }
  const pairs = getPairs(node);
  if (findText(pairs, 'name', 'exercise') !== undefined) return isTarget(node);
  return pairs.length === 1 && pairs.every(isNameTargetPair);
}

/** Returns whether `pair` is written as `Squat: 3x10`, unlike `Monday: [10 squats]`. */
function isNameTargetPair({ key, field, value }: Pair): boolean {
  if (field !== null) return false;
  // Under any other key, a number alone is more likely a setting.
  if (isBareNumber(getText(value))) return isCatalogueName(key);
  const listsExercises = value.kind === 'list' && value.items.some(isNamedExercise);
  return !listsExercises && isTarget(value);
}

/** Returns whether `node` is a list of exercises. An interval needs no name. */
export function isExerciseList(node: TreeNode): boolean {
  if (node.kind !== 'list' || node.items.some((item) => isWorkout(getPairs(item)))) return false;
  return node.items.some(
    (item) => isNamedExercise(item) || (item.kind === 'map' && isTarget(item)),
  );
}

/** Returns whether `pairs` map exercise names to targets, possibly beside a workout's settings. */
export function isExerciseMap(pairs: readonly Pair[]): boolean {
  const exercisePairs = pairs.filter(isNameTargetPair);
  if (exercisePairs.some(({ key }) => isCatalogueName(key))) return true;
  const isEntry = (pair: Pair) =>
    isNameTargetPair(pair) ||
    pair.field === 'metadata' ||
    (hasField(pair, [null, 'rest']) && !isCollection(pair.value));
  return exercisePairs.length > 0 && pairs.every(isEntry);
}

export function holdsWorkouts(node: TreeNode): boolean {
  if (node.kind === 'list') return node.items.some(holdsWorkouts);
  return getPairs(node).some(({ field, value }) => field === 'workouts' && isCollection(value));
}

/** Tells `workout: [10 squats]` from `focus: [legs, core]` and from a list of whole workouts. */
function listsEntries(node: TreeNode): boolean {
  if (node.kind !== 'list' || node.items.some((item) => findPair(getPairs(item), 'steps')))
    return false;
  return node.items.some((item) =>
    item.kind === 'text' ? isNamedExercise(item) : hasTarget(getPairs(item)),
  );
}

/** Returns whether `pair` holds entries under a key of the synonym table. */
export function isKnownSection({ field, value }: Pair): boolean {
  switch (field) {
    case 'steps':
      return !isBlank(value) && !/^\d+$/.test(getText(value));
    case 'unrepeatedSection':
      return !isBlank(value) && !/^(true|false|yes|no|none)$/i.test(getText(value));
    case 'interleaved':
    case 'rounds':
    case 'sets':
      return value.kind !== 'text' && !isQuantity(value);
    case 'tabata':
    case 'amrap':
      return value.kind === 'list';
    case 'fallbackName':
      return listsEntries(value) || getText(value).includes('\n');
    default:
      return false;
  }
}

/** Returns whether `pair` holds entries under another key, such as `accessories`. */
export function isUnknownSection(pair: Pair): boolean {
  const { key, field, value } = pair;
  if (field !== null) return false;
  if (value.kind === 'list') {
    return value.items.some(
      (item) => item.kind === 'map' || isNamedExercise(item) || isCatalogueName(getText(item)),
    );
  }
  if (isCatalogueName(key)) return isNameTargetPair(pair);
  if (value.kind === 'map') return isWorkout(value.pairs) || isExerciseMap(value.pairs);
  const linePairs = parseTextLine(getText(value), value.lineNumber);
  return hasTarget(linePairs) && isCatalogueName(findLineName(linePairs) ?? '');
}

/** Returns whether `pairs` describe one workout, as opposed to a plan or an exercise. */
export function isWorkout(pairs: readonly Pair[]): boolean {
  const listsWorkouts = pairs.some(
    ({ field, value }) =>
      field === 'workouts' && value.kind === 'list' && value.items.some(isCollection),
  );
  if (listsWorkouts) return false;
  const hasRounds = pairs.some(({ key }) => /^rounds$/i.test(key));
  return pairs.some((pair) => {
    if (pair.field === 'templateReference') return true;
    if (pair.field === null) return hasRounds && isExerciseList(pair.value);
    if (hasField(pair, SETTINGS_FIELDS) && getPairs(pair.value).some(isKnownSection)) return true;
    // A list of sets makes an exercise, and a warm-up in words can belong to a whole plan.
    if (pair.field === 'sets' || (pair.field === 'unrepeatedSection' && pair.value.kind === 'text'))
      return false;
    return isKnownSection(pair) && !holdsWorkouts(pair.value);
  });
}
