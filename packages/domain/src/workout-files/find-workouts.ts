import {
  holdsWorkouts,
  isExerciseList,
  isExerciseMap,
  isNamedExercise,
  isWorkout,
} from './classify-nodes';
import { applyDeclarations, type Scope } from './entry';
import { quoteText } from './read-values';
import { humanizeName } from './resolve-name';
import type { Field } from './synonyms';
import {
  createMapNode,
  createPair,
  findPair,
  findText,
  getPairs,
  getText,
  hasField,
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
const WRAPPER_KEY_PATTERN = /^(plan|program|programme|cycle|phases|data|export)$/i;
const DAY_KEY_PATTERN = /^((mon|tues|wednes|thurs|fri|satur|sun)day|day[\s_-]?\d+)/i;
const REST_DAY_PATTERN = /^(rest|off|rest day|day off|)$/i;
const FIELDS_WITHOUT_WORKOUTS: Field[] = ['metadata', 'library', 'templates', 'unit', 'defaults'];

function findOwnName(pairs: readonly Pair[]): string | undefined {
  const name = findText(pairs, 'name');
  if (name !== undefined) return name;
  const fallbackName = findText(pairs, 'fallbackName');
  if (fallbackName !== undefined && !fallbackName.includes('\n'))
    return /^\d+$/.test(fallbackName) ? `Day ${fallbackName}` : fallbackName;
  return findText(getPairs(pairs.find(({ key }) => /^meta(data)?$/i.test(key))?.value), 'name');
}

function createSource(steps: TreeNode, name: string, scope: Scope): WorkoutSource {
  const { lineNumber } = steps;
  return { name, lineNumber, scope, pairs: [createPair('steps', steps, lineNumber)] };
}

/** Reads `{name: Legs, Squat: 3x10, rest: 60}`. A rest between the exercises is an entry. */
function createSourceFromExerciseMap(node: TreeNode, name: string, scope: Scope): WorkoutSource {
  const pairs = getPairs(node);
  const firstEntryIndex = pairs.findIndex(({ field }) => field === null);
  const isEntry = (pair: Pair, index: number) =>
    index >= firstEntryIndex && hasField(pair, [null, 'rest']);
  const source = createSource(createMapNode(pairs.filter(isEntry), node.lineNumber), name, scope);
  const settings = pairs.filter((pair, index) => !isEntry(pair, index));
  return { ...source, pairs: [...settings, ...source.pairs] };
}

/** Finds the workouts in a node that the file presents as one, and reports it if it has none. */
function findListedWorkouts(node: TreeNode, defaultName: string, scope: Scope): WorkoutSource[] {
  const sources = findWorkouts(node, defaultName, scope);
  if (node.kind === 'unknown-tag' || holdsWorkouts(node)) return sources;
  const ownName = findOwnName(getPairs(node));
  if (sources.length > 1 && ownName !== undefined)
    return sources.map((source) => ({ ...source, name: `${ownName}: ${source.name}` }));
  if (sources.length > 0) return sources;

  const name = ownName ?? defaultName;
  if (node.kind === 'list' || isNamedExercise(node) || getText(node).includes('\n'))
    return [createSource(node, name, scope)];
  if (node.kind === 'map' || !REST_DAY_PATTERN.test(getText(node)))
    scope.skipEntry(node.lineNumber, `${quoteText(getText(node) || name)} has no exercises.`);
  return [];
}

function findInList(items: TreeNode[], name: string, scope: Scope, find: typeof findWorkouts) {
  return items.flatMap((item, index) =>
    find(item, items.length > 1 ? `${name} ${index + 1}` : name, scope),
  );
}

function isNamedCollection({ field, value }: Pair): boolean {
  return field === null && isCollection(value);
}

function findInPair(pair: Pair, outerName: string, scope: Scope): WorkoutSource[] {
  const { key, field, value } = pair;
  if (hasField(pair, FIELDS_WITHOUT_WORKOUTS)) return [];
  // Beside a list of workouts, `exercises` is a catalogue of names.
  if (field === 'steps' && !holdsWorkouts(value)) return [];
  if (field === 'workouts' && value.kind === 'list') {
    // A list of text alone, such as `days: [mon, thu]`, is a schedule.
    const hasWorkouts = value.items.some((item) => item.kind !== 'text' || isNamedExercise(item));
    return hasWorkouts ? findInList(value.items, outerName, scope, findListedWorkouts) : [];
  }
  if (field === 'workouts' && value.kind === 'map' && value.pairs.every(isNamedCollection)) {
    return value.pairs.flatMap((entry) =>
      findListedWorkouts(entry.value, humanizeName(entry.key), scope),
    );
  }

  const isNamingKey = hasField(pair, [null, 'unrepeatedSection']) && !WRAPPER_KEY_PATTERN.test(key);
  const name = isNamingKey ? humanizeName(key) : outerName;
  if (field === null && DAY_KEY_PATTERN.test(key)) return findListedWorkouts(value, name, scope);
  // The key can be a heading such as "3 rounds" or "AMRAP 20 min", so the pair stays whole.
  if (field === null && isExerciseList(value))
    return [{ name, lineNumber: value.lineNumber, scope, pairs: [pair] }];
  return findWorkouts(value, name, scope);
}

/**
 * Finds the workouts below a mapping. If it wraps a single one, as in
 * `{name: Legs, rounds: 3, garmin: {steps: []}}`, its name and settings belong to that workout.
 */
function findInMap(node: TreeNode, name: string, scope: Scope): WorkoutSource[] {
  const pairs = getPairs(node);
  const sources = pairs.flatMap((pair) => findInPair(pair, name, scope));
  const [source] = sources;
  if (source === undefined || sources.length > 1 || holdsWorkouts(node)) return sources;
  const settings = pairs.filter(({ field, value }) => field !== null && !isCollection(value));
  const workoutName = findOwnName(source.pairs) ?? findText(pairs, 'name') ?? source.name;
  return [{ ...source, name: workoutName, pairs: [...source.pairs, ...settings] }];
}

/** Finds the workouts at any depth of a document. `defaultName` names one that has no name. */
export function findWorkouts(
  node: TreeNode,
  defaultName: string,
  outerScope: Scope,
): WorkoutSource[] {
  if (node.kind === 'text') return [];
  if (node.kind === 'unknown-tag') {
    outerScope.skipEntry(node.lineNumber, `The tag ${node.tag} is not supported.`);
    return [];
  }
  if (node.kind === 'list') {
    return isExerciseList(node)
      ? [createSource(node, defaultName, outerScope)]
      : findInList(node.items, defaultName, outerScope, findWorkouts);
  }

  const { pairs, lineNumber } = node;
  const scope = applyDeclarations(outerScope, pairs);
  const name = findOwnName(pairs) ?? defaultName;
  if (isWorkout(pairs)) return [{ name, lineNumber, pairs, scope }];
  if (isExerciseMap(pairs)) return [createSourceFromExerciseMap(node, name, scope)];
  if (findPair(pairs, 'reps') && isNamedExercise(node)) return [createSource(node, name, scope)];
  const exercisePair = findPair(pairs, 'exercise');
  if (exercisePair && /tabata|pyramid/i.test(findText(pairs, 'type') ?? '')) {
    const stepsPair = createPair('steps', exercisePair.value, exercisePair.lineNumber);
    return [{ name, lineNumber, pairs: [...pairs, stepsPair], scope }];
  }
  return findInMap(node, name, scope);
}
