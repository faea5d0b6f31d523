import type { Scope } from './entry';
import { parseTextLine } from './parse-text-line';
import type { Field } from './synonyms';
import {
  createPair,
  findPair,
  findText,
  getPairs,
  isBlank,
  type Pair,
  type TreeNode,
} from './tree';

const ROUNDS_KEY_PATTERN = /(\d+)\s*(?:rounds?|times|sets?|x)\b|\b(?:repeat|x)\s*(\d+)/i;

/** Keys whose mapping describes the entry itself, as in `- repeat: {count: 3, steps: []}`. */
const WRAPPER_FIELDS: (Field | null)[] = [
  'exercise',
  'rounds',
  'interleaved',
  'bookend',
  'rest',
  'work',
  'repIncrement',
  'tabata',
  'amrap',
];
/** The wrapper keys that also name the entry. */
const NAMING_FIELDS: (Field | null)[] = [null, 'bookend', 'rest', 'tabata', 'amrap'];

function createTextPair(key: string, text: string, lineNumber: number): Pair {
  return createPair(key, { kind: 'text', text, lineNumber, nodeCount: 1 }, lineNumber);
}

/** Converts a pair whose key is a name: `Squat: 3x10`, `Squat: {reps: 10}` or `3 rounds: [...]`. */
function expandNamedPair({ key, field, value, lineNumber }: Pair): Pair[] {
  const namePairs = NAMING_FIELDS.includes(field) ? [createTextPair('name', key, lineNumber)] : [];
  const typePairs = field === 'interleaved' ? [createTextPair('type', key, lineNumber)] : [];
  if (value.kind === 'map') return [...value.pairs, ...namePairs, ...typePairs];
  if (isBlank(value)) return parseTextLine(key, lineNumber);
  if (value.kind === 'text') {
    const pairs = parseTextLine(value.text, lineNumber);
    // In `Warm-up: 5 min jog` the value names the exercise.
    return field === 'bookend' ? [...pairs, ...namePairs] : [...namePairs, ...pairs];
  }
  const roundsMatch = ROUNDS_KEY_PATTERN.exec(key);
  const roundsPairs = roundsMatch
    ? [createTextPair('rounds', roundsMatch[1] ?? roundsMatch[2] ?? '', lineNumber)]
    : [];
  return [
    ...namePairs,
    ...roundsPairs,
    createTextPair('type', key, lineNumber),
    createPair('steps', value, lineNumber),
  ];
}

function findNamedPair(pairs: readonly Pair[]): Pair | undefined {
  const [firstPair] = pairs;
  if (firstPair === undefined) return undefined;
  const { field, value } = firstPair;
  if (
    value.kind === 'map' &&
    getPairs(value).some((pair) => pair.field !== null && pair.field !== 'unit')
  ) {
    return WRAPPER_FIELDS.includes(field) || field === null ? firstPair : undefined;
  }
  if (field !== null && field !== 'bookend') return undefined;
  const isComplete = (['name', 'exercise', 'exerciseReference', 'steps'] as const).some((known) =>
    findPair(pairs, known),
  );
  const hasTarget = findPair(pairs, 'reps') ?? findPair(pairs, 'duration');
  return isComplete || (hasTarget && !isBlank(value)) ? undefined : firstPair;
}

/** Converts each way of writing an entry to the flat pairs of `{name, sets, reps, ...}`. */
export function normalizeEntry(node: TreeNode, scope: Scope): Pair[] {
  if (node.kind === 'text') return parseTextLine(node.text, node.lineNumber);

  const ownPairs = getPairs(node);
  const namedPair =
    findNamedPair(ownPairs) ??
    ownPairs.find(({ field, value }) => field === 'exercise' && value.kind === 'map');
  const pairs = namedPair
    ? [...ownPairs.filter((pair) => pair !== namedPair), ...expandNamedPair(namedPair)]
    : ownPairs;

  const referenceId = findText(pairs, 'exerciseReference');
  return referenceId === undefined
    ? pairs
    : [...pairs, ...scope.resolveReference('library', referenceId, node.lineNumber)];
}
