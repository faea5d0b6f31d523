import { isExerciseMap } from './classify-nodes';
import type { Scope } from './entry';
import { normalizeTarget } from './normalize-target';
import { hasTarget, parseTextLine, splitTextLine } from './parse-text-line';
import { isCatalogueName } from './resolve-name';
import type { Field } from './synonyms';
import {
  createListNode,
  createPair,
  createTextNode,
  createTextPair,
  findPair,
  findText,
  getPairs,
  hasField,
  isBlank,
  isQuantity,
  type Pair,
  type TreeNode,
} from './tree';

const ROUNDS_KEY_PATTERN = /(\d+)\s*(?:rounds?|times|sets?|x)\b|\b(?:repeat|x)\s*(\d+)/i;
const LEADING_ROUNDS_PATTERN = /^(\d+)\s*rounds?\b(?:\s+of\b)?/i;

/** Keys whose mapping describes the entry itself, as in `- repeat: {count: 3, steps: []}`. */
const WRAPPER_FIELDS: (Field | null)[] = [
  null,
  'exercise',
  'rounds',
  'interleaved',
  'unrepeatedSection',
  'rest',
  'work',
  'repIncrement',
  'tabata',
  'amrap',
];
/** The wrapper keys that also name the entry. */
const NAMING_FIELDS: (Field | null)[] = [null, 'unrepeatedSection', 'rest', 'tabata', 'amrap'];
/** An entry with one of these fields is not named by its first key. */
const IDENTIFYING_FIELDS: Field[] = ['name', 'exercise', 'exerciseReference', 'steps'];
const ATTRIBUTE_FIELDS: Field[] = ['sets', 'reps', 'duration', 'weight', 'rest', 'metadata'];

function createStepsPair(lines: string[], lineNumber: number): Pair {
  const items = lines.map((line) => createTextNode(line.trim(), lineNumber));
  return createPair('steps', createListNode(items, lineNumber), lineNumber);
}

/** Converts one exercise, or a group of several such as "3 rounds of 10 squats, 5 burpees". */
function expandText(text: string, lineNumber: number): Pair[] {
  const lines = splitTextLine(text);
  const [firstLine = '', ...otherLines] = lines;
  if (otherLines.length === 0) return parseTextLine(text, lineNumber);
  const roundCountText = LEADING_ROUNDS_PATTERN.exec(firstLine)?.[1] ?? '';
  return [
    createTextPair('rounds', roundCountText, lineNumber),
    createStepsPair([firstLine.replace(LEADING_ROUNDS_PATTERN, ''), ...otherLines], lineNumber),
  ];
}

/** Converts a heading and its entries, such as `3 rounds: [...]` or `Superset A: [...]`. */
function expandHeading({ key, value, lineNumber }: Pair): Pair[] {
  const [, leadingCount, trailingCount] = ROUNDS_KEY_PATTERN.exec(key) ?? [];
  return [
    createTextPair('rounds', leadingCount ?? trailingCount ?? '', lineNumber),
    createTextPair('type', key, lineNumber),
    createPair('steps', value, lineNumber),
  ];
}

/** Returns the pairs of `[{sets: 3}, {reps: 10}]`, a mapping that was written as a list. */
function findListedAttributes(node: TreeNode): Pair[] | undefined {
  if (node.kind !== 'list' || node.items.some((item) => getPairs(item).length !== 1))
    return undefined;
  const pairs = node.items.flatMap(getPairs);
  const fields = new Set(pairs.map(({ field }) => field));
  const areAttributes =
    fields.size === pairs.length && pairs.every((pair) => hasField(pair, ATTRIBUTE_FIELDS));
  return areAttributes ? pairs : undefined;
}

/** Converts a pair whose key is a name: `Squat: 3x10`, `Squat: {reps: 10}` or a heading. */
function expandNamedPair(pair: Pair): Pair[] {
  const { key, field, value, lineNumber } = pair;
  const namePairs = hasField(pair, NAMING_FIELDS) ? [createTextPair('name', key, lineNumber)] : [];
  if (isBlank(value)) return parseTextLine(key, lineNumber);
  if (value.kind === 'text' && !LEADING_ROUNDS_PATTERN.test(key) && !value.text.includes('\n')) {
    const pairs = expandText(value.text, lineNumber);
    // The value names the exercise in `Warm-up: 5 min jog` and `A1: 10 squats`.
    const isNamedByValue =
      field === 'unrepeatedSection' ||
      (isCatalogueName(findText(pairs, 'name') ?? '') && !isCatalogueName(key));
    return isNamedByValue ? [...pairs, ...namePairs] : [...namePairs, ...pairs];
  }
  if (value.kind === 'map' && !isExerciseMap(value.pairs)) {
    const typePairs = field === 'interleaved' ? [createTextPair('type', key, lineNumber)] : [];
    return [...value.pairs, ...namePairs, ...typePairs];
  }
  return [...namePairs, ...(findListedAttributes(value) ?? expandHeading(pair))];
}

/** Returns the pair whose key names or wraps the entry, if the entry is written that way. */
function findNamedPair(pairs: readonly Pair[]): Pair | undefined {
  const exercisePair = pairs.find(
    ({ field, value }) => field === 'exercise' && value.kind === 'map',
  );
  const [firstPair] = pairs;
  if (firstPair === undefined || exercisePair) return exercisePair;

  const { value } = firstPair;
  if (hasField(firstPair, ['tabata', 'amrap']) && value.kind === 'list') return firstPair;
  const holdsFields = getPairs(value).some((pair) => !hasField(pair, [null, 'unit']));
  if (holdsFields && !isQuantity(value))
    return hasField(firstPair, WRAPPER_FIELDS) ? firstPair : undefined;

  if (!hasField(firstPair, [null, 'unrepeatedSection'])) return undefined;
  const isIdentified = IDENTIFYING_FIELDS.some((field) => findPair(pairs, field));
  // In `{power: 90, duration: 60}` the first key is an attribute of an interval.
  const isAttribute = hasTarget(pairs) && !isBlank(value);
  return isIdentified || isAttribute ? undefined : firstPair;
}

/** Converts each way of writing an entry to the flat pairs of `{name, sets, reps, ...}`. */
export function normalizeEntry(node: TreeNode, scope: Scope): Pair[] {
  if (node.kind === 'text') return expandText(node.text, node.lineNumber);

  const ownPairs = getPairs(node);
  const namedPair = findNamedPair(ownPairs);
  const pairs = normalizeTarget(
    namedPair
      ? [...ownPairs.filter((pair) => pair !== namedPair), ...expandNamedPair(namedPair)]
      : ownPairs,
  );

  const referenceId = findText(pairs, 'exerciseReference');
  return referenceId === undefined
    ? pairs
    : [...pairs, ...scope.resolveReference('library', referenceId, node.lineNumber)];
}
