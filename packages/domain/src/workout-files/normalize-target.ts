import { hasTarget, parseTextLine } from './parse-text-line';
import { isBareNumber } from './quantities';
import type { Field, FieldUnit } from './synonyms';
import {
  createTextNode,
  createTextPair,
  findPair,
  findText,
  formatValue,
  getPairs,
  getText,
  hasField,
  isQuantity,
  type Pair,
} from './tree';

const SETS_BY_REPS_PATTERN = /^\d+\s*[x×]\s*\d/i;

/** What the value of a `measure`, `unit` or `type` key says about the number beside it. */
const MEASURES: { pattern: RegExp; field: Field; unit: FieldUnit | null }[] = [
  { pattern: /^min(ute)?s?$/i, field: 'duration', unit: 'min' },
  { pattern: /^(s|sec(ond)?s?)$/i, field: 'duration', unit: 's' },
  { pattern: /^(timed?|duration|hold|countdown|fixed.rest)$/i, field: 'duration', unit: null },
  { pattern: /^(reps?|repetitions?|count)$/i, field: 'reps', unit: null },
  {
    pattern: /^(distance|k?m|mi|miles?|(kilo)?met(er|re)s?|yards?)$/i,
    field: 'distance',
    unit: null,
  },
];

function findMeasure(pairs: readonly Pair[]) {
  const texts = pairs
    .filter((pair) => hasField(pair, ['measure', 'unit', 'type']))
    .map(({ value }) => getText(value));
  return MEASURES.find(({ pattern }) => texts.some((text) => pattern.test(text)));
}

function parseTargetText({ value, lineNumber }: Pair): Pair[] {
  return parseTextLine(formatValue(value), lineNumber).filter(({ field }) => field !== 'name');
}

/** Converts `target: 30s`, `target: {reps: 10}` or `value: 30` beside `type: time`. */
function resolveAmount(pair: Pair, pairs: readonly Pair[]): Pair[] {
  // Beside reps or a time, a `target` is a pace, a power or a muscle.
  const isOnlyTarget = !pairs.some((other) => other.field !== 'amount' && hasTarget([other]));
  if (!isOnlyTarget) return pair.key === 'amount' ? [pair] : [];
  if (pair.value.kind === 'map' && !isQuantity(pair.value))
    return getPairs(pair.value).filter((inner) =>
      hasField(inner, ['reps', 'sets', 'duration', 'weight']),
    );
  if (!isBareNumber(formatValue(pair.value))) return parseTargetText(pair);

  const measure = findMeasure(pairs);
  if (measure) return [{ ...pair, field: measure.field, unit: measure.unit }];
  // Any other measure, such as calories, is not a target that a step can hold.
  return findText(pairs, 'measure') === undefined ? [pair] : [];
}

function normalizePair(pair: Pair, pairs: readonly Pair[]): Pair[] {
  const { field, unit, value } = pair;
  if (field === 'amount') return resolveAmount(pair, pairs);
  if (field === 'duration' && unit === null)
    return [{ ...pair, unit: findMeasure(pairs)?.unit ?? null }];
  if (field !== 'sets' && field !== 'rounds' && field !== 'reps') return [pair];
  if (isQuantity(value))
    return [{ ...pair, value: createTextNode(formatValue(value), value.lineNumber) }];
  return SETS_BY_REPS_PATTERN.test(getText(value)) ? parseTargetText(pair) : [pair];
}

/** Makes one duration of `minutes: 1` and `seconds: 30`. */
function joinMinutesAndSeconds(pairs: Pair[]): Pair[] {
  const [first, second] = pairs.filter(
    ({ key, field }) => field === 'duration' && /^(min|sec)/i.test(key),
  );
  if (first === undefined || second === undefined) return pairs;
  const text = [first, second].map(({ value, unit }) => `${getText(value)} ${unit}`).join(' ');
  return [createTextPair('duration', text, first.lineNumber), ...pairs];
}

/** Converts each way of writing a target to `sets`, `reps`, `duration`, or a bare `amount`. */
export function normalizeTarget(pairs: readonly Pair[]): Pair[] {
  return joinMinutesAndSeconds(pairs.flatMap((pair) => normalizePair(pair, pairs)));
}

/** Reads the target of an entry that has it in its name alone, as in `name: Squat 3x10`. */
export function extractTargetFromName(pairs: Pair[]): Pair[] {
  const namePair = findPair(pairs, 'exercise') ?? findPair(pairs, 'name');
  if (namePair === undefined || hasTarget(pairs) || findPair(pairs, 'distance')) return pairs;
  const linePairs = parseTextLine(getText(namePair.value), namePair.lineNumber);
  // The number in "Station 1" is part of the name.
  const isTarget =
    hasTarget(linePairs) && (findPair(linePairs, 'sets') || !findPair(linePairs, 'amount'));
  return isTarget ? [...linePairs, ...pairs.filter((pair) => pair !== namePair)] : pairs;
}
