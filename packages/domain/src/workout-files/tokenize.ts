import type { WeightUnit } from '../common/units';

type QuantityKind =
  'count' | 'reps' | 'sets' | 'rounds' | 'time' | 'weight' | 'distance' | 'intensity';
export type TokenKind = QuantityKind | keyof typeof KEYWORDS | 'word';

export interface Token {
  kind: TokenKind;
  text: string;
  /** The offsets in the line. */
  start: number;
  end: number;
  /** The numbers of a quantity, with times in seconds. A series such as `21-15-9` has several. */
  values: number[];
  /** True if `values` holds only the lower bound, as for `8-12` and `5+`. */
  isRange: boolean;
  weightUnit: WeightUnit | null;
}

interface Unit {
  pattern: string;
  kind: QuantityKind;
  factor?: number;
  weightUnit?: WeightUnit;
}

const MINUTES: Unit = { kind: 'time', factor: 60, pattern: `minut(?:es?|en|os)|mins?|'|′|’` };
const UNITS: Unit[] = [
  {
    kind: 'intensity',
    pattern: '%|(?:min)? ?/ ?(?:km|mile|mi)|bpm|rpm|watts?|w|°|degrees?|cm|inch(?:es)?',
  },
  { kind: 'time', pattern: `seconds?|secs?|sek(?:unden)?|seg(?:undos)?|s|"|''|″|”` },
  MINUTES,
  { kind: 'time', factor: 3600, pattern: 'hours?|hrs?|h' },
  { kind: 'time', factor: 0.001, pattern: 'ms' },
  { kind: 'weight', weightUnit: 'kg', pattern: 'kilo(?:gram)?s?|kgs?' },
  { kind: 'weight', weightUnit: 'lb', pattern: 'pounds?|lbs?|#' },
  { kind: 'reps', pattern: 'repetitions?|reps?|r|wdh|wiederholungen|repeticiones' },
  { kind: 'sets', pattern: '(?:working |work )?sets?|s[eé]ries?|sätze|satz' },
  { kind: 'rounds', pattern: 'rounds?|rds|rft|circuits|cycles|runden|rondas' },
  {
    kind: 'distance',
    pattern: '(?:kilo)?met(?:er|re)s?|km?|miles?|mi|m|yards?|yds?|feet|ft|laps?|k?cal(?:orie)?s?',
  },
];

const KEYWORDS = {
  x: '[x×*✕]|times',
  side: '(?:/ ?|(?:on |for )?(?:each|per|ea\\.?|pro|por) )(?:side|leg|arm|hand|direction|way|seite|lado)|e/s|each(?! \\p{L})|ea',
  max: '(?:to |until )?failure|max(?:imum)?(?: reps| time| hold| effort)?|as many (?:reps )?as possible',
  amrap: 'amrap',
  emom: 'e\\d?mom|every minute(?: on the minute)?',
  tabata: 'tabata',
  superset: 'super[ -]?sets?|circuit|giant[ -]?set|tri[ -]?set',
  warmup: 'warm[ _-]?ups?',
  rest: 'rest|recovery|off|break',
  work: 'on|work',
  effort: 'rpe|rir|tempo|zone|pace|level|incline|cadence',
  bodyweight: 'bw',
  repeat: 'repeat',
  every: 'every',
  of: 'of|de',
  at: '@',
  slash: '/',
  open: '[([]',
  close: '[)\\]]',
  separator: '[,;+→]|->|(?:and )?then',
  dash: '[-–—|:=.~·•]',
};

/** A unit or keyword ends its word, except before the `x` of `60kgx5`. */
const WORD_END = '(?:(?<!\\p{L})|(?![\\p{L}]|[-–]\\p{L})|(?=x\\d))';
const DECIMAL = '\\d+(?:\\.\\d+)?';
const NUMBER = `(?:\\d+:\\d\\d(?::\\d\\d)?|(?<!\\S):\\d\\d|\\d+,\\d\\d?(?= ?(?:kg|lb|min|km))|\\d\\d?,000|${DECIMAL}|(?<!\\S)\\.\\d+)`;
const SERIES = `${DECIMAL}(?:(?: ?[,/] ?|[-–])${DECIMAL}){2,}(?![\\d.]| ?[x×] ?\\d)`;
const UNIT = `[ -]?(?:${UNITS.map(({ pattern }) => `(${pattern})`).join('|')})${WORD_END}`;

const createPattern = (source: string) => new RegExp(source, 'iuy');
const NUMBERS_PATTERN = createPattern(`(${SERIES})|${NUMBER}`);
const UNIT_PATTERN = createPattern(UNIT);
/** With spaces, a dash usually separates two facts, as in `3x10 - 60 kg`. */
const UPPER_BOUND_PATTERN = createPattern(
  `(?:[-–~]| to )(${NUMBER})(?![\\d.]|x\\d+ ?x)| [-–] (\\d+)(?= reps|$)|\\+(?! ?[\\d.])`,
);
/** The rest of `1 min 15 s`, `1h30` or `1m30s`. */
const SMALLER_TIME_PATTERN = createPattern(
  `(?: ?(\\d\\d?) ?(?:(min(?:ute)?s?|m)|s(?:ec(?:ond)?s?)?|")|(\\d\\d))${WORD_END}(?!\\d| (?:rest|off|rec))`,
);
/** The rest of a word that starts with digits, such as `1RM` or `1-arm`. */
const WORD_SUFFIX_PATTERN = createPattern('-?(?!x|ea|e/s|amrap|rpe|rir)\\p{L}+');
const KEYWORD_KINDS = Object.keys(KEYWORDS) as (keyof typeof KEYWORDS)[];
const KEYWORD_PATTERN = createPattern(
  `(?:${Object.values(KEYWORDS)
    .map((pattern) => `(${pattern})`)
    .join('|')})(?:${WORD_END}|(?<=x)(?=max|amrap))`,
);
const WORD_PATTERN = createPattern("\\p{L}(?:[\\p{L}\\p{M}\\d_'’]|[-–‐‑]\\p{L})*|[^]");

function matchAt(pattern: RegExp, line: string, offset: number): RegExpExecArray | null {
  pattern.lastIndex = offset;
  return pattern.exec(line);
}

/** Returns the index of the alternative that matched, for a pattern with a group for each. */
function findGroupIndex(match: RegExpExecArray): number {
  return match.findIndex((group, index) => index > 0 && Boolean(group)) - 1;
}

/** Reads `1:30` as 90, `20,5` as 20.5 and `1,000` as 1000. */
function parseNumber(text: string): number {
  const parts = text.replace(',000', '000').replace(',', '.').split(':');
  return parts.reduce((total, part) => total * 60 + Number(part), 0);
}

function createToken(kind: TokenKind, line: string, start: number, end: number): Token {
  const text = line.slice(start, end);
  return { kind, text, start, end, values: [], isRange: false, weightUnit: null };
}

function readQuantity(line: string, start: number, isMinuteAbbreviated: boolean): Token | null {
  let end = start;
  function consume(pattern: RegExp): RegExpExecArray | null {
    const match = matchAt(pattern, line, end);
    end += match?.[0].length ?? 0;
    return match;
  }
  function consumeUnit(): Unit | undefined {
    const match = consume(UNIT_PATTERN);
    const isMinutes =
      match?.[0].trim().toLowerCase() === 'm' &&
      (isMinuteAbbreviated || /\d/.test(line.charAt(end)));
    if (isMinutes) return MINUTES;
    return match ? UNITS[findGroupIndex(match)] : undefined;
  }

  const [numbersText, seriesText] = consume(NUMBERS_PATTERN) ?? [];
  if (numbersText === undefined) return null;
  let numbers = (seriesText?.split(/[-–,/]/) ?? [numbersText]).map(parseNumber);
  let unit = consumeUnit();
  const isSetsOrReps = unit?.kind === 'sets' || unit?.kind === 'reps';
  const upperBound = seriesText || isSetsOrReps ? null : consume(UPPER_BOUND_PATTERN);
  if (upperBound) {
    const boundText = upperBound[1] ?? upperBound[2];
    if (!unit && boundText) numbers = [Math.min(...numbers, parseNumber(boundText))];
    const upperUnit = consumeUnit();
    unit ??= upperUnit;
  }
  if (!unit && consume(WORD_SUFFIX_PATTERN)) return createToken('word', line, start, end);

  const isClock = numbersText.includes(':');
  const factor = isClock ? (unit?.factor === 3600 ? 60 : 1) : (unit?.factor ?? 1);
  const smallerTime = factor >= 60 ? consume(SMALLER_TIME_PATTERN) : null;
  const [, unitCount, minuteUnit, bareCount] = smallerTime ?? [];
  const extraSec =
    Number(unitCount ?? 0) * (minuteUnit ? 60 : 1) + (Number(bareCount ?? 0) * factor) / 60;
  return {
    ...createToken(unit?.kind ?? (isClock ? 'time' : 'count'), line, start, end),
    values: numbers.map((number) => number * factor + extraSec),
    isRange: upperBound !== null,
    weightUnit: unit?.weightUnit ?? null,
  };
}

function readWord(line: string, start: number): Token {
  const keyword = matchAt(KEYWORD_PATTERN, line, start);
  const kind = keyword ? KEYWORD_KINDS[findGroupIndex(keyword)] : undefined;
  const text = (keyword ?? matchAt(WORD_PATTERN, line, start))?.[0] ?? ' ';
  return createToken(kind ?? 'word', line, start, start + text.length);
}

/** Splits a line with single spaces. `m` is metres unless `isMinuteAbbreviated`. */
export function tokenize(line: string, isMinuteAbbreviated: boolean): Token[] {
  const tokens: Token[] = [];
  for (let offset = 0; offset < line.length;) {
    const token = readQuantity(line, offset, isMinuteAbbreviated) ?? readWord(line, offset);
    tokens.push(token);
    offset = token.end + (line[token.end] === ' ' ? 1 : 0);
  }
  return tokens;
}
