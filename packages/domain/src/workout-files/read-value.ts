import { type Entry, type Facts, getSetValue, hasTarget, type Reading, type Target } from './entry';
import { parsePhrases, readTime } from './grammar';
import { memoize } from './memoize';
import { humanizePair, quoteText } from './names';
import { describeUnread, normalizeLine, readPhrases, resolveMultiplier } from './parse-line';
import type { Field } from './synonyms';
import { type Token, tokenize } from './tokenize';
import { findText, formatNode, formatPair, type Pair } from './tree';

const MAX_VALUE_LENGTH = 100;
/** A time cap below this, without a unit, is minutes. */
const MIN_CAP_SEC = 60;
const NO_WEIGHT_PATTERN = /^(bw|body ?weight|none|-)$/i;

interface ValueRule {
  /** The kind of a number without a unit. */
  kind: Token['kind'];
  /** Returns the facts that the field takes from those of its text, or null if the text lacks them. */
  select: (facts: Facts) => Facts | null;
}

function createTimeRule(createFacts: (timesSec: number[]) => Facts): ValueRule {
  return {
    kind: 'time',
    select({ targets, restsSec }) {
      const timesSec = restsSec ?? targets?.flatMap(({ durationSec }) => durationSec ?? []) ?? [];
      return timesSec.length > 0 ? createFacts(timesSec) : null;
    },
  };
}

function createNumberRule(fact: keyof Facts): ValueRule {
  return {
    kind: 'count',
    select: ({ targets }) =>
      targets?.[0]?.amount === undefined ? null : { [fact]: targets[0].amount },
  };
}

const selectTarget = (facts: Facts) => (hasTarget(facts) ? facts : null);
const selectAny = (facts: Facts) => (Object.keys(facts).length > 0 ? facts : null);

const VALUE_RULES = {
  reps: { kind: 'reps', select: selectTarget },
  repsPerSide: { kind: 'reps', select: (facts) => selectTarget({ ...facts, isPerSide: true }) },
  duration: { kind: 'time', select: selectTarget },
  work: { kind: 'time', select: (facts) => selectTarget({ ...facts, isWorkTime: true }) },
  amount: { kind: 'count', select: selectTarget },
  sets: { kind: 'sets', select: selectAny },
  rounds: { kind: 'rounds', select: selectAny },
  weight: { kind: 'weight', select: ({ weights }) => (weights ? { weights } : null) },
  rest: createTimeRule((restsSec) => ({ restsSec })),
  restAfter: createTimeRule(([restAfterSec]) => ({ restAfterSec })),
  restBetweenExercises: createTimeRule(([restBetweenExercisesSec]) => ({
    restBetweenExercisesSec,
  })),
  timeCap: createTimeRule(([capSec]) => ({ capSec })),
  every: createTimeRule(([intervalSec]) => ({ intervalSec, format: 'emom' })),
  bpm: createNumberRule('bpm'),
  startReps: createNumberRule('startReps'),
  peakReps: createNumberRule('peakReps'),
  repIncrement: createNumberRule('repIncrement'),
  levelScale: createNumberRule('levelScale'),
} satisfies Partial<Record<Field, ValueRule>>;
export type ValueField = keyof typeof VALUE_RULES;

export function isValueField(field: Field | null): field is ValueField {
  return field !== null && field in VALUE_RULES;
}

/** Reads `text` with the grammar of a line, where the field says what a lone number is. */
function parseValue(field: ValueField, text: string): Reading | null {
  const { kind, select } = VALUE_RULES[field] as ValueRule;
  if (kind === 'weight' && NO_WEIGHT_PATTERN.test(text))
    return { facts: { weights: [{ value: 0, unit: 'kg' }] }, notes: [], flags: [] };
  if (text.length > MAX_VALUE_LENGTH || /^[-−]\d/.test(text)) return null;
  const isDecimal = kind === 'time' || kind === 'weight';
  const line = normalizeLine(
    kind === 'weight' && /^2 ?[x×]/i.test(text) ? `@${text}` : text,
  ).replace(/^(\d+),(\d\d?)$/, isDecimal ? '$1.$2' : '$&');
  const tokens = tokenize(line, kind === 'time' && !/\d{3}/.test(line));

  const [number, ...otherNumbers] = tokens.filter(({ values }) => values.length > 0);
  const isSeriesOfReps = (kind === 'sets' || kind === 'rounds') && number?.values.length !== 1;
  // The numbers of "0.6 * squat" and "RPE 8" are no weights.
  const hasOwnMeaning = tokens.some(
    (token) => token.kind === 'effort' || (kind === 'weight' && token.kind === 'x'),
  );
  const isLoneNumber =
    number?.kind === 'count' && otherNumbers.length === 0 && !isSeriesOfReps && !hasOwnMeaning;
  const time =
    isLoneNumber && kind === 'time'
      ? readTime(number, field === 'timeCap' ? MIN_CAP_SEC : undefined)
      : null;
  if (isLoneNumber) Object.assign(number, { kind, values: time?.valuesSec ?? number.values });

  const { facts, notes, flags } = resolveMultiplier(readPhrases(line, parsePhrases(tokens), false));
  const selectedFacts = select(
    time && !time.doubt && field === 'duration' ? { ...facts, isTimeUnitMissing: true } : facts,
  );
  const doubt =
    time?.doubt ?? (time && notes.length > 0 ? 'has no unit of time and is read as seconds' : null);
  if (doubt) flags.push(`${quoteText(text)} ${doubt}.`);
  // A field such as `rest` takes one fact, so a text with several is also kept whole.
  const isPartlyUsed =
    selectedFacts !== null && Object.keys(facts).length > Object.keys(selectedFacts).length;
  return selectedFacts && { facts: selectedFacts, notes: isPartlyUsed ? [text] : notes, flags };
}

const parseCachedValue = memoize((key) => {
  const separatorIndex = key.indexOf(' ');
  return {
    reading: parseValue(key.slice(0, separatorIndex) as ValueField, key.slice(separatorIndex + 1)),
  };
});

/** Reads a scalar, or a list with a value for each set. Returns null if any value is unreadable. */
function readPairValue(
  { value, unit: keyUnit }: Pair,
  field: ValueField,
  siblingUnit: string | null,
): Reading | null {
  const unit = keyUnit ?? siblingUnit;
  const readings = (value.kind === 'list' ? value.items : [value]).map((item) => {
    const text = findText(item) ?? formatNode(item);
    const fullText = unit !== null && /^[\d\s.,/–-]+$/.test(text) ? `${text} ${unit}` : text;
    return parseCachedValue(`${field} ${fullText || '0'}`).reading;
  });
  if (!readings.every((reading) => reading !== null)) return null;
  if (readings.length <= 1) return readings[0] ?? null;
  const facts: Facts = { ...readings[0]?.facts };
  if (facts.targets) facts.targets = readings.flatMap((reading) => reading.facts.targets ?? []);
  if (facts.weights) facts.weights = readings.flatMap((reading) => reading.facts.weights ?? []);
  if (facts.restsSec) facts.restsSec = readings.flatMap((reading) => reading.facts.restsSec ?? []);
  return {
    facts,
    notes: readings.flatMap(({ notes }) => notes),
    flags: readings.flatMap(({ flags }) => flags),
  };
}

/** Joins reps with a time, or minutes with seconds. Returns null if both state the same. */
function joinTargets(
  first: readonly Target[],
  second: readonly Target[],
  isTimeAdded: boolean,
): Target[] | null {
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
 * contradicts an earlier one, becomes a note. Returns false for an unreadable value.
 */
export function addValue(
  entry: Entry,
  pair: Pair,
  field: ValueField,
  siblingUnit: string | null,
): boolean {
  const reading = readPairValue(pair, field, siblingUnit);
  const { targets, ...facts } = reading?.facts ?? {};
  const earlierTargets = entry.facts.targets;
  const joinedTargets =
    earlierTargets && targets
      ? joinTargets(earlierTargets, targets, /^(min|sec)/i.test(pair.key))
      : targets;
  const isContradiction = Object.entries(facts).some(
    ([key, value]) =>
      key in entry.facts &&
      JSON.stringify(entry.facts[key as keyof Facts]) !== JSON.stringify(value),
  );
  if (reading === null || joinedTargets === null || isContradiction) {
    addRemark(entry, pair);
    if (/\d(?![\d.]* ?%)/.test(formatNode(pair.value)))
      entry.flags.push(describeUnread(formatPair(pair)));
    return reading !== null;
  }
  Object.assign(entry.facts, facts, joinedTargets && { targets: joinedTargets });
  entry.notes = entry.notes.concat(reading.notes);
  entry.flags = entry.flags.concat(reading.flags);
  return true;
}
