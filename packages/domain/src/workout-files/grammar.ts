import type { Facts, Target, Weight } from './entry';
import type { Token, TokenKind } from './tokenize';

/** In `40x5`, a larger first number is a weight. */
const MAX_SET_COUNT = 12;
/** In `12x3`, a larger first number can also be reps. */
const MAX_USUAL_SET_COUNT = 10;
/** `@ 8` can be an effort as well as a weight. */
const MAX_RPE = 10;
/** A rest or a time below this, without a unit, is minutes. */
const MIN_BARE_SEC = 5;
/** After "rest", a smaller number of `m` is minutes. */
const MIN_REST_METRES = 20;

/** One way to read a phrase. */
export interface Meaning extends Facts {
  /** Completes a message that starts with the phrase. */
  doubt?: string;
  /** True if the phrase is kept as a note. */
  isNote?: boolean;
}

interface Rule {
  /** The kinds of consecutive tokens. `|` separates alternatives. */
  pattern: string;
  /** Returns the meanings in order of preference, or none if the rule does not apply. */
  read: (tokens: [Token, Token, Token, Token, Token], next?: Token, previous?: Token) => Meaning[];
}

/** Consecutive tokens that a rule matched, or one token without meanings. */
export interface Phrase {
  tokens: Token[];
  meanings: Meaning[];
  /** The rule's index. Of two phrases that state the same fact, the lower index wins. */
  priority: number;
}

const getValue = (token: Token) => token.values[0] ?? 0;

function readTarget({ kind, values, text }: Token): Meaning {
  if (kind === 'distance') return { distance: text };
  if (kind === 'max' || kind === 'amrap') return { targets: [{ isOpen: true }] };
  const field = kind === 'count' ? 'amount' : kind === 'time' ? 'durationSec' : 'repCount';
  return { targets: values.map((value): Target => ({ [field]: value })) };
}

function readWeights({ values, weightUnit }: Token, factor = 1): Weight[] {
  return values.map((value) => ({ value: value * factor, unit: weightUnit }));
}

function readSets(sets: Token, target: Token): Meaning {
  return { setCount: getValue(sets), ...readTarget(target) };
}

/** Reads a time. Without a unit it is seconds, or minutes if it is below `minSec`. */
export function readTime(
  token: Token,
  minSec = MIN_BARE_SEC,
): { valuesSec: number[]; doubt?: string } {
  const isMinutes =
    token.kind === 'count' && token.values.some((value) => value > 0 && value < minSec);
  if (!isMinutes) return { valuesSec: token.values };
  const valuesSec = token.values.map((value) => value * 60);
  return { valuesSec, doubt: 'has no unit and is read as minutes' };
}

function readRest(time: Token): Meaning[] {
  if (time.kind === 'distance') {
    const isMinutes = /\d ?m$/i.test(time.text) && getValue(time) < MIN_REST_METRES;
    return [isMinutes ? { restsSec: [getValue(time) * 60] } : { isNote: true }];
  }
  const { valuesSec, doubt } = readTime(time);
  return [{ restsSec: valuesSec, doubt }];
}

function readInterval(work: Token, rest: Token, sets?: Token): Meaning[] {
  const hasUnit = work.kind === 'time' || rest.kind === 'time';
  return [
    {
      ...(sets && { setCount: getValue(sets) }),
      targets: [{ durationSec: getValue(work) }],
      restsSec: rest.values,
      isWorkTime: true,
      doubt: hasUnit ? undefined : 'is read as seconds of work and rest',
    },
  ];
}

function readFormat(keyword: Token, cap?: Token): Meaning[] {
  const format = keyword.kind === 'amrap' ? 'amrap' : 'emom';
  const intervalMin = /\d/.exec(keyword.text)?.[0];
  return [
    {
      format,
      ...(cap && { capSec: readTime(cap, 61).valuesSec[0] }),
      ...(intervalMin && { intervalSec: Number(intervalMin) * 60 }),
    },
  ];
}

function readTwoNumbers(first: Token, second: Token): Meaning[] {
  const value = getValue(first);
  if (
    second.kind !== 'time' &&
    second.kind !== 'distance' &&
    (value > MAX_SET_COUNT || !Number.isInteger(value))
  )
    return [{ weights: readWeights(first), ...readTarget(second) }];
  const isDoubtful = value > MAX_USUAL_SET_COUNT && second.kind === 'count';
  return [
    { ...readSets(first, second), doubt: isDoubtful ? `is read as ${value} sets` : undefined },
  ];
}

function readThreeNumbers(first: Token, second: Token, third: Token): Meaning[] {
  const isWeightFirst =
    third.kind === 'count' &&
    (first.kind === 'weight' || getValue(first) > Math.max(MAX_USUAL_SET_COUNT, getValue(third)));
  if (!isWeightFirst) return [{ ...readSets(first, second), weights: readWeights(third) }];
  const doubt = 'is read as weight × reps × sets';
  return [{ ...readSets(third, second), weights: readWeights(first), doubt }];
}

const TARGET = 'count|reps|time|distance|max|amrap';
const isQuantity = (token?: Token) => token !== undefined && token.values.length > 0;

/** The grammar, which docs/workout-files.md states. At each token, the longest match applies. */
const RULES: Rule[] = [
  {
    pattern: 'count|weight x count|reps x count|weight',
    read: ([a, , b, , c]) => readThreeNumbers(a, b, c),
  },
  {
    pattern: 'count|time slash count|time x count',
    read: ([work, , rest, , sets]) => readInterval(work, rest, sets),
  },
  {
    pattern: 'count x count|time slash time',
    read: ([sets, , work, , rest]) => readInterval(work, rest, sets),
  },
  { pattern: `count x ${TARGET}`, read: ([first, , second]) => readTwoNumbers(first, second) },
  { pattern: `sets x|of ${TARGET}`, read: ([sets, , target]) => [readSets(sets, target)] },
  {
    pattern: 'count|reps|time|distance x sets',
    read: ([target, , sets]) => [readSets(sets, target)],
  },
  { pattern: 'reps|time|distance x count', read: ([target, , sets]) => [readSets(sets, target)] },
  {
    pattern: 'weight x count|reps|time|max',
    read: ([weight, , target], next) =>
      next?.kind === 'x' ? [] : [{ weights: readWeights(weight), ...readTarget(target) }],
  },
  {
    pattern: 'bodyweight x count|reps|max',
    read: ([, , target]) => [{ weights: [{ value: 0, unit: null }], ...readTarget(target) }],
  },
  {
    pattern: 'time x reps',
    read: ([sets, , reps]) => (/\ds$/.test(sets.text) ? [readSets(sets, reps)] : []),
  },
  {
    pattern: 'at count x weight',
    read: ([, count, , weight]) => [{ weights: readWeights(weight, getValue(count)) }],
  },
  {
    pattern: 'count x weight',
    read: ([count, , weight]) => [
      { weights: readWeights(weight), ...readTarget(count) },
      ...(getValue(count) === 2 ? [{ weights: readWeights(weight, 2) }] : []),
    ],
  },
  {
    pattern: 'count|time slash time',
    read: ([work, , rest], next) => (next?.kind === 'rest' ? [] : readInterval(work, rest)),
  },
  {
    pattern: 'amrap|emom time|count',
    read: ([keyword, cap], next) =>
      cap.kind === 'count' && next?.kind === 'word' ? [] : readFormat(keyword, cap),
  },
  { pattern: 'amrap|emom x|open|dash time', read: ([keyword, , cap]) => readFormat(keyword, cap) },
  { pattern: 'time amrap|emom', read: ([cap, keyword]) => readFormat(keyword, cap) },
  { pattern: 'emom', read: ([keyword]) => readFormat(keyword) },
  { pattern: 'every time', read: ([, time]) => [{ format: 'emom', intervalSec: getValue(time) }] },
  { pattern: 'tabata', read: () => [{ format: 'tabata' }] },
  { pattern: 'rounds', read: ([rounds]) => [{ roundCount: getValue(rounds) }] },
  { pattern: 'repeat count', read: ([, count]) => [{ roundCount: getValue(count) }] },
  { pattern: 'repeat open|x|dash count', read: ([, , count]) => [{ roundCount: getValue(count) }] },
  { pattern: 'count x open', read: ([count]) => [{ roundCount: getValue(count) }] },
  { pattern: 'sets', read: ([sets]) => [{ setCount: getValue(sets) }] },
  { pattern: 'rest time|count|distance', read: ([, time]) => readRest(time) },
  { pattern: 'rest dash time|count|distance', read: ([, , time]) => readRest(time) },
  {
    pattern: 'time|count|distance rest',
    // "30s rest 60s" and "30 min recovery run" start with a target.
    read: ([time, keyword], next, previous) =>
      isQuantity(next) || (!previous && next?.kind === 'word' && /^rec/i.test(keyword.text))
        ? []
        : readRest(time),
  },
  {
    pattern: 'effort count|time',
    read: (_tokens, next) => (next?.kind === 'x' ? [] : [{ isNote: true }]),
  },
  {
    pattern: 'count effort',
    read: ([, keyword]) => (/^r/i.test(keyword.text) ? [{ isNote: true }] : []),
  },
  { pattern: 'at time|intensity|distance', read: () => [{ isNote: true }] },
  {
    pattern: 'intensity',
    read: (_tokens, _next, previous) => (previous ? [{ isNote: true }] : []),
  },
  {
    pattern: 'count|weight slash weight',
    read: ([first, , second]) => [
      {
        weights: [{ value: getValue(first), unit: first.weightUnit ?? second.weightUnit }],
        doubt: 'is read as its first weight',
      },
    ],
  },
  { pattern: 'weight', read: ([weight]) => [{ weights: readWeights(weight) }] },
  {
    pattern: 'at count',
    read: ([, count], next) =>
      getValue(count) > MAX_RPE && next?.kind !== 'slash' ? [{ weights: readWeights(count) }] : [],
  },
  { pattern: 'reps|distance', read: ([target]) => [readTarget(target)] },
  {
    // The count of "10 squats" outranks a time after it.
    pattern: 'count',
    read: ([count], next, previous) =>
      next?.kind === 'word' && (!previous || ['separator', 'of', 'dash'].includes(previous.kind))
        ? [readTarget(count)]
        : [],
  },
  {
    pattern: 'count|reps|time side',
    read: ([target]) => [{ ...readTarget(target), isPerSide: true }, { isNote: true }],
  },
  {
    pattern: 'time work',
    read: ([time], next) =>
      next?.kind === 'word' ? [] : [{ ...readTarget(time), isWorkTime: true }],
  },
  { pattern: 'time', read: ([time]) => [readTarget(time)] },
  {
    pattern: 'count',
    read: ([count], _next, previous) => (previous?.kind === 'at' ? [] : [readTarget(count)]),
  },
  {
    pattern: 'count x',
    read: ([count]) => [{ multiplier: getValue(count) }, { setCount: getValue(count) }],
  },
  {
    pattern: 'x count',
    read: ([, count], next) =>
      next?.kind === 'x' && count.values.length > 1
        ? []
        : [{ multiplier: getValue(count) }, { setCount: getValue(count) }],
  },
  { pattern: 'x reps|time|distance', read: ([, target]) => [readTarget(target)] },
  { pattern: 'max|amrap', read: ([keyword]) => [readTarget(keyword)] },
  { pattern: 'side', read: () => [{ isPerSide: true }] },
  { pattern: 'superset', read: () => [{ isInterleaved: true }] },
  {
    pattern: 'warmup',
    read: (_tokens, _next, previous) => (previous?.kind === 'word' ? [] : [{ section: 'warmUp' }]),
  },
];

const rulesByFirstKind = new Map<string, (Rule & { kinds: TokenKind[][]; priority: number })[]>();
for (const [priority, rule] of RULES.entries()) {
  const kinds = rule.pattern.split(' ').map((element) => element.split('|') as TokenKind[]);
  for (const kind of kinds[0] ?? []) {
    const rules = [...(rulesByFirstKind.get(kind) ?? []), { ...rule, kinds, priority }];
    rulesByFirstKind.set(
      kind,
      rules.sort((first, second) => second.kinds.length - first.kinds.length),
    );
  }
}

function matchPhrase(tokens: readonly Token[], token: Token, start: number): Phrase {
  for (const { kinds, read, priority } of rulesByFirstKind.get(token.kind) ?? []) {
    const end = start + kinds.length;
    const matchedTokens = tokens.slice(start, end);
    if (
      end > tokens.length ||
      !matchedTokens.every(({ kind }, index) => kinds[index]?.includes(kind))
    )
      continue;
    const meanings = read(
      matchedTokens as Parameters<Rule['read']>[0],
      tokens[end],
      tokens[start - 1],
    );
    if (meanings.length > 0) return { tokens: matchedTokens, meanings, priority };
  }
  return { tokens: [token], meanings: [], priority: RULES.length };
}

/** Groups all tokens into phrases, from left to right. */
export function parsePhrases(tokens: readonly Token[]): Phrase[] {
  const phrases: Phrase[] = [];
  let nextIndex = 0;
  for (const [index, token] of tokens.entries()) {
    if (index < nextIndex) continue;
    const phrase = matchPhrase(tokens, token, index);
    phrases.push(phrase);
    nextIndex += phrase.tokens.length;
  }
  return phrases;
}
