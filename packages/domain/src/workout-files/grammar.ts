import type { Facts } from './entry';
import type { Token } from './tokenize';

/** In `40x5`, a larger first number is a weight. */
const MAX_SET_COUNT = 12;
/** A larger number is neither a usual count of sets, as in `12x3`, nor an effort, as in `@ 8`. */
const MAX_SMALL_COUNT = 10;
/** A rest or a time below this, without a unit, is minutes. */
export const MIN_BARE_SEC = 5;

/** One way to read a phrase. `ambiguity` completes a message that starts with the phrase. */
export type Meaning = Facts & { ambiguity?: string; isNote?: boolean };

/** Consecutive tokens that rules matched, or one token without meanings. */
export interface Phrase {
  tokens: Token[];
  /** In the order of the rules. */
  meanings: Meaning[];
  /** The first rule's index. Of two phrases that state the same fact, the lower index wins. */
  priority: number;
}

const getValue = (token?: Token) => token?.values[0] ?? 0;

function readTarget({ kind, values, text }: Token): Meaning {
  if (kind === 'distance') return { distance: text };
  const field = kind === 'count' ? 'amount' : kind === 'time' ? 'durationSec' : 'repCount';
  return { targets: values.length > 0 ? values.map((value) => ({ [field]: value })) : [{}] };
}

function readRest({ kind, values, text }: Token): Meaning {
  const restsSec = values.map((value) => value * 60);
  // After "rest", `2m` is a time and `400m` a jog.
  if (kind === 'distance') return /^1?\d ?m$/i.test(text) ? { restsSec } : { isNote: true };
  const isMinutes = kind === 'count' && values.some((value) => value > 0 && value < MIN_BARE_SEC);
  return isMinutes ? { restsSec, ambiguity: 'is read as minutes' } : { restsSec: values };
}

function readFormat({ kind, text }: Token): Meaning {
  const intervalSec = Number(/\d/.exec(text)?.[0]) * 60;
  return { format: kind as Facts['format'], ...(intervalSec > 0 && { intervalSec }) };
}

/** What a token states in each role that a pattern can give it. */
const ROLES: Record<string, (token: Token) => Meaning> = {
  sets: (token) => ({ setCount: getValue(token) }),
  rounds: (token) => ({ roundCount: getValue(token) }),
  times: (token) => ({ multiplier: getValue(token) }),
  target: readTarget,
  work: (token) => ({ targets: [{ durationSec: getValue(token) }], isWorkTime: true }),
  rest: readRest,
  weight: ({ values, unit }) => ({ weights: values.map((value) => ({ value, unit })) }),
  pair: (token) => ({ weights: [{ value: 2 * getValue(token), unit: token.unit }] }),
  format: readFormat,
  cap: (token) => ({ capSec: getValue(token) * (token.kind === 'count' ? 60 : 1) }),
  interval: (token) => ({ format: 'emom', intervalSec: getValue(token) }),
};

/** Decides from the matched tokens and their neighbours whether a rule applies. */
type Guard = (tokens: Token[], next?: Token, previous?: Token) => boolean;

const isLoad: Guard = ([first]) =>
  first?.kind === 'weight' || getValue(first) > MAX_SET_COUNT || getValue(first) % 1 > 0;
const isLoadFirst: Guard = (tokens) =>
  isLoad(tokens) && getValue(tokens[0]) > getValue(tokens.at(-1));
const isLarge: Guard = (tokens) => getValue(tokens.find(getValue)) > MAX_SMALL_COUNT;
const isPair: Guard = (tokens) => getValue(tokens.find(getValue)) === 2;
const getEnd = (token?: Token) => token && token.start + token.text.length;
const isSign = (dash?: Token, number?: Token) =>
  dash?.text === '-' && getEnd(dash) === number?.start;
const isNegative: Guard = ([dash, weight], _next, previous) =>
  isSign(dash, weight) && getEnd(previous) !== dash?.start;
const isAmongWords: Guard = ([count], next, previous) =>
  next?.kind === 'word' && (previous?.kind === 'word' || isSign(previous, count));
const startsPart: Guard = (_tokens, next, previous) =>
  next?.kind === 'word' && ['separator', 'of', 'dash', undefined].includes(previous?.kind);
/** "30s rest 60s" and "30 min recovery run" start with a target. */
const endsRest: Guard = ([, keyword], next, previous) =>
  !next?.values.length &&
  !(startsPart([], next, previous) && !previous && keyword?.text !== 'rest');
const isNotBeforeWord: Guard = (_tokens, next) => next?.kind !== 'word';
const isNotAfterWord: Guard = (_tokens, _next, previous) => previous?.kind !== 'word';

const TARGET = 'count|reps|time|distance|max|amrap:target';
const NOTE = { isNote: true };
const LOAD_FIRST = { ambiguity: 'is read as weight × reps × sets' };

/**
 * The grammar, which docs/workout-files.md states. A pattern lists token kinds, with `|` between
 * alternatives and the role after `:`. At each token, the longest patterns that match apply.
 */
const RULES: [pattern: string, guard?: Guard | null, meaning?: Meaning][] = [
  ['count|weight:weight x count|reps:target x count:sets', isLoadFirst, LOAD_FIRST],
  ['count:sets x count|reps:target x count|weight:weight'],
  ['count:work slash count:rest x count:sets', null, { ambiguity: 'is read as work and rest' }],
  ['count|time:work slash count|time:rest x count:sets'],
  ['count:sets x count|time:work slash time:rest'],
  ['count:weight x count|reps|max:target', isLoad],
  ['count:sets x count:target', isLarge, { ambiguity: 'is read as sets × reps' }],
  [`count|sets:sets x ${TARGET}`],
  [`sets:sets of ${TARGET}`],
  ['count|reps|time|distance:target x sets:sets'],
  ['reps|time|distance:target x count:sets'],
  ['time:sets x reps:target', ([sets]) => /\ds$/.test(sets?.text ?? '')],
  ['weight:weight x count|reps|time|max:target'],
  ['bodyweight:weight x count|reps|max:target'],
  ['at count x weight:pair', isPair],
  ['count:target x weight:weight'],
  ['count x weight:pair', isPair],
  ['count|time:work slash time:rest', (_tokens, next) => next?.kind !== 'rest'],
  ['amrap|emom:format time:cap'],
  ['amrap|emom:format count:cap', isNotBeforeWord],
  ['amrap|emom:format x|open|dash time:cap'],
  ['time:cap amrap|emom:format'],
  ['emom|tabata:format'],
  ['every time:interval'],
  ['rounds:rounds'],
  ['repeat count:rounds'],
  ['repeat open|x|dash count:rounds'],
  ['count:rounds x open'],
  ['sets:sets'],
  ['rest time|count|distance:rest'],
  ['rest dash time|count|distance:rest'],
  ['time|count|distance:rest rest', endsRest],
  ['effort count|time', (_tokens, next) => next?.kind !== 'x', NOTE],
  ['count effort', ([, keyword]) => /^r/i.test(keyword?.text ?? ''), NOTE],
  ['at time|intensity|distance', null, NOTE],
  ['intensity', (_tokens, _next, previous) => previous !== undefined, NOTE],
  ['count|weight slash weight:weight', null, { ambiguity: 'is read as its second weight' }],
  ['dash weight:weight', isNegative, { ambiguity: 'is read as a load, and not as assistance' }],
  ['weight:weight'],
  ['at count:weight', (tokens, next) => isLarge(tokens) && next?.kind !== 'slash'],
  ['reps|distance:target'],
  ['count:target', (...context) => startsPart(...context) && !isAmongWords(...context)],
  ['count|reps|time:target side', null, { isPerSide: true }],
  ['count|reps side', isNotAfterWord, NOTE],
  ['time:work work', isNotBeforeWord],
  ['time:target'],
  ['count:target', isAmongWords, { ambiguity: 'is read as the target, and not as the name' }],
  ['count:target', (_tokens, _next, previous) => previous?.kind !== 'at'],
  ['count:times x'],
  ['x count:times'],
  ['x count:sets'],
  ['x reps|time|distance:target'],
  ['max|amrap:target'],
  ['side', null, { isPerSide: true }],
  ['superset', null, { isInterleaved: true }],
  ['warmup', isNotAfterWord, { section: 'warmUp' }],
];

const COMPILED_RULES = RULES.map(([pattern, guard, meaning], priority) => {
  const elements = pattern.split(' ').map((element) => element.split(':'));
  const kinds = elements.map(([alternatives = '']) => alternatives.split('|'));
  return { kinds, roles: elements.map(([, role = '']) => ROLES[role]), guard, meaning, priority };
}).sort((first, second) => second.kinds.length - first.kinds.length);

function matchPhrase(tokens: readonly Token[], start: number): Phrase {
  const phrase: Phrase = { tokens: tokens.slice(start, start + 1), meanings: [], priority: 0 };
  if (tokens[start]?.kind === 'word') return phrase;
  for (const { kinds, roles, guard, meaning, priority } of COMPILED_RULES) {
    if (phrase.meanings.length > 0 && kinds.length < phrase.tokens.length) break;
    if (!kinds.every((options, index) => options.includes(tokens[start + index]?.kind ?? '')))
      continue;
    const match = tokens.slice(start, start + kinds.length);
    if (guard && !guard(match, tokens[start + kinds.length], tokens[start - 1])) continue;
    if (phrase.meanings.length === 0) Object.assign(phrase, { tokens: match, priority });
    const meanings = match.map((token, index) => roles[index]?.(token));
    phrase.meanings.push(Object.assign({}, meaning, ...meanings) as Meaning);
  }
  return phrase;
}

/** Groups all tokens into phrases, from left to right. */
export function parsePhrases(tokens: readonly Token[]): Phrase[] {
  const phrases: Phrase[] = [];
  for (let start = 0; start < tokens.length; start += phrases.at(-1)?.tokens.length ?? 1)
    phrases.push(matchPhrase(tokens, start));
  return phrases;
}
