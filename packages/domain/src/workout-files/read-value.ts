import { quoteText } from '../import-files';
import { type Entry, type Facts, getAmount, getSetValue, hasTarget, type Reading } from './entry';
import { MIN_BARE_SEC, parsePhrases } from './grammar';
import { memoizeByText } from './memoize';
import { humanizePair } from './names';
import { describeUnread, normalizeLine, readPhrases, resolveMultiplier } from './parse-line';
import type { Field } from './synonyms';
import { tokenizeLine } from './tokenize';
import { formatNode, formatPair, type Pair } from './tree';

const MAX_VALUE_LENGTH = 100;
/** A time cap below this, without a unit, is minutes. */
const MIN_CAP_SEC = 60;

/** Returns the facts that a field takes from those of its text, or null if the text lacks them. */
type Selector = (facts: Facts, field: Field) => Facts | null;

const selectTarget = (facts: Facts) => (hasTarget(facts) ? facts : null);
const selectAny: Selector = (facts) => (Object.keys(facts).length > 0 ? facts : null);
const selectNumber: Selector = (facts, field) =>
  getAmount(facts) === undefined ? null : { [field]: getAmount(facts) };

function selectTime(createFacts: (timesSec: number[]) => Facts): Selector {
  return ({ targets = [], restsSec = targets.flatMap(({ durationSec }) => durationSec ?? []) }) =>
    restsSec.length > 0 ? createFacts(restsSec) : null;
}

/** For each field, the token kind of a number without a unit, and what the field takes. */
const VALUE_RULES: Partial<Record<Field, [kind: string, select: Selector]>> = {
  reps: ['reps', selectTarget],
  repsPerSide: ['reps', (facts) => selectTarget({ ...facts, isPerSide: true })],
  duration: ['time', selectTarget],
  work: ['time', (facts) => selectTarget({ ...facts, isWorkTime: true })],
  amount: ['count', selectTarget],
  sets: ['sets', selectAny],
  rounds: ['rounds', selectAny],
  weight: ['weight', ({ weights }) => (weights ? { weights } : null)],
  rest: ['time', selectTime((restsSec) => ({ restsSec }))],
  restAfter: ['time', selectTime(([restAfterSec]) => ({ restAfterSec }))],
  timeCap: ['time', selectTime(([capSec]) => ({ capSec }))],
  every: ['time', selectTime(([intervalSec]) => ({ intervalSec, format: 'emom' }))],
  bpm: ['count', selectNumber],
  startReps: ['count', selectNumber],
  peakReps: ['count', selectNumber],
  repIncrement: ['count', selectNumber],
  levelScale: ['count', selectNumber],
};

export const isValuePair = ({ field }: Pair) => field !== null && field in VALUE_RULES;

/** Reads `text` with the grammar of a line, where the field says what a lone number is. */
function parseValue(field: Field, text: string): Reading | null {
  const [kind, select] = VALUE_RULES[field] ?? ['count', selectAny];
  if (text.length > MAX_VALUE_LENGTH || /^[-−]\d/.test(text)) return null;
  let line = normalizeLine(text);
  if (kind === 'time' || kind === 'weight') line = line.replace(/^(\d+),(\d\d?)$/, '$1.$2');
  if (kind === 'weight')
    line = line.replace(/^(bw|body ?weight|-)$/i, '0').replace(/^2 ?[x×]/, '@$&');
  // Even under a time key, `400m` is a distance.
  const tokens = tokenizeLine(line, kind === 'time' && !/\d{3}/.test(line));

  const [number, ...otherNumbers] = tokens.filter(({ values }) => values.length > 0);
  // `rounds: 21-15-9` are reps, and the numbers of "RPE 8" and "0.6 * squat" are not weights.
  const hasOtherMeaning =
    ((kind === 'sets' || kind === 'rounds') && number?.values.length !== 1) ||
    tokens.some((token) => token.kind === 'effort' || (kind === 'weight' && token.kind === 'x'));
  const isLone = number?.kind === 'count' && otherNumbers.length === 0 && !hasOtherMeaning;
  const isBareTime = isLone && kind === 'time';
  const minSec = field === 'timeCap' ? MIN_CAP_SEC : MIN_BARE_SEC;
  const isMinutes = isBareTime && number.values.some((value) => value > 0 && value < minSec);
  if (isLone) number.kind = kind;
  if (isMinutes) number.values = number.values.map((value) => value * 60);

  const reading = resolveMultiplier(readPhrases(line, parsePhrases(tokens), false));
  if (isMinutes || (isBareTime && reading.notes.length > 0))
    reading.flags.push(`${quoteText(text)} is read as ${isMinutes ? 'minutes' : 'seconds'}.`);
  else if (isBareTime && field === 'duration') reading.facts.isTimeUnitMissing = true;
  const facts = select(reading.facts, field);
  // A field such as `rest` takes one fact, so a text with several is also kept whole.
  if (Object.keys(facts ?? {}).length < Object.keys(reading.facts).length) reading.notes = [text];
  return facts && { ...reading, facts };
}

const getValueParser = memoizeByText((field) =>
  memoizeByText((text) => parseValue(field as Field, text)),
);

/** Reads a scalar, or a list with a value for each set. Returns null if any value is unreadable. */
function readValue({ value, field, unit }: Pair): Reading | null {
  const parseText = getValueParser(field ?? '');
  const readings = (value.kind === 'list' ? value.items : [value])
    .map((item) => formatNode(item) || '0')
    .map((text) => parseText(unit && /^[\d\s.,/–-]+$/.test(text) ? `${text} ${unit}` : text));
  if (!readings.every((reading) => reading !== null)) return null;
  if (readings.length <= 1) return readings[0] ?? null;
  const facts: Facts = { ...readings[0]?.facts };
  for (const key of ['targets', 'weights', 'restsSec'] as const)
    if (key in facts) facts[key] = readings.flatMap((item) => (item.facts[key] ?? []) as never[]);
  const notes = readings.flatMap((reading) => reading.notes);
  return { facts, notes, flags: readings.flatMap((reading) => reading.flags) };
}

/** Joins reps with a time, or minutes with seconds. Returns null if both state the same. */
function joinTargets({ targets: first }: Facts, { targets: second }: Facts, isTimeAdded: boolean) {
  if (!first || !second) return first ?? second;
  const targets = Array.from({ length: Math.max(first.length, second.length) }, (_, index) => {
    const [earlier = {}, later = {}] = [getSetValue(first, index), getSetValue(second, index)];
    if (isTimeAdded && earlier.durationSec && later.durationSec)
      return { durationSec: earlier.durationSec + later.durationSec };
    return Object.keys(later).some((key) => key in earlier) ? null : { ...earlier, ...later };
  });
  return targets.every((target) => target !== null) ? targets : null;
}

export function addRemark(entry: Entry, pair: Pair): void {
  entry.notes.push(humanizePair(formatPair(pair)));
}

/**
 * Adds the facts of a pair such as `reps: 8-12` to `entry`. A value that is unreadable, or that
 * contradicts an earlier one, becomes a note, and the result is false.
 */
export function addValue(entry: Entry, pair: Pair): boolean {
  const reading = readValue(pair);
  const targets = reading && joinTargets(entry.facts, reading.facts, /^(min|sec)/i.test(pair.key));
  const isStated = (key: string) =>
    key !== 'targets' && !key.startsWith('is') && key in entry.facts;
  if (reading === null || targets === null || Object.keys(reading.facts).some(isStated)) {
    addRemark(entry, pair);
    const hasNumber = /\d(?![\d.]* ?%)/.test(formatNode(pair.value));
    if (hasNumber || pair.field === 'sets') entry.flags.push(describeUnread(formatPair(pair)));
    return false;
  }
  Object.assign(entry.facts, reading.facts, targets && { targets });
  entry.notes = entry.notes.concat(reading.notes);
  entry.flags = entry.flags.concat(reading.flags);
  return true;
}
