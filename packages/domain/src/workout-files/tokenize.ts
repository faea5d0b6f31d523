import type { WeightUnit } from '../common/units';

/** The pattern of each unit. A number without one is a `count`. */
const UNITS = {
  intensity: '%|(?:min)? ?/ ?(?:km|mile|mi)|bpm|rpm|watts?|w|°|degrees?|cm|inch(?:es)?',
  sec: `seconds?|secs?|sek(?:unden)?|seg(?:undos)?|s|"|''|″|”`,
  min: `minut(?:es?|en|os)|mins?|mn|m(?=\\d)|'|′|’`,
  hour: 'hours?|hrs?|h',
  ms: 'ms',
  kg: 'kilo(?:gram)?s?|kgs?',
  lb: 'pounds?|lbs?|#',
  reps: 'repetitions?|reps?|r|wdh|wiederholungen|repeticiones',
  sets: '(?:working |work )?sets?|s[eé]ries?|sätze|satz',
  rounds: 'rounds?|rds|rft|circuits|cycles|runden|rondas',
  distance: '(?:kilo)?met(?:er|re)s?|km?|miles?|mi|m|yards?|yds?|feet|ft|laps?|k?cal(?:orie)?s?',
};
const SEC_PER_UNIT: Record<string, number> = { ms: 0.001, sec: 1, min: 60, hour: 3600 };

const KEYWORDS = {
  x: '[x×*✕]|times',
  side: '(?:/ ?|(?:on |for )?(?:each|per|ea\\.?|pro|por) )(?:side|leg|arm|hand|direction|way|seite|lado)|e/s|l/r|r/l|each(?! \\p{L})|ea',
  max: '(?:to |until )?failure|max(?:imum)?(?: reps| time| hold)?|as many (?:reps )?as possible',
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

export interface Token {
  /** `count`, `time`, `weight`, `word`, or a key of `UNITS` or `KEYWORDS`. */
  kind: string;
  text: string;
  /** The offset in the line. */
  start: number;
  /** The numbers of a quantity, with times in seconds. A series such as `21-15-9` has several. */
  values: number[];
  /** True if `values` holds only the lower bound, as for `8-12` and `5+`. */
  isRange?: boolean;
  unit?: WeightUnit;
}

/** A unit or keyword ends its word, except around the `x` of `60kgx5` and `3xmax`. */
const WORD_END = '(?:(?<!\\p{L})|(?!\\p{L}|[-–]\\p{L})|(?=x\\d)|(?<=x)(?=max|amrap))';
const DECIMAL = '\\d+(?:\\.\\d+)?';
const NUMBER = `(?:\\d ?)?(?:½|1/2(?= min))|\\d+:\\d\\d(?::\\d\\d)?|(?<!\\S)[:.]\\d+|\\d+,\\d\\d?(?= ?(?:kg|lb|min|km))|\\d\\d?,000|${DECIMAL}`;
const SERIES = `${DECIMAL}(?:(?: ?[,/] ?|[-–])${DECIMAL}){2,}(?![\\d.]| ?[x×] ?\\d)`;

const createPattern = (source: string) => new RegExp(source, 'iuy');
const joinGroups = (patterns: object) => `(?:(${Object.values(patterns).join(')|(')}))${WORD_END}`;
const NUMBERS_PATTERN = createPattern(`(${SERIES})|${NUMBER}`);
const UNIT_PATTERN = createPattern(`[ -]?${joinGroups(UNITS)}`);
/** With spaces, a dash usually separates two facts, as in `3x10 - 60 kg`. */
const BOUND_PATTERN = createPattern(
  `(?:[-–~]| to )(${NUMBER})| [-–] (\\d+)(?= reps|$)|\\+(?! ?\\d)`,
);
/** The rest of `1 min 15 s`, `1h30` or `1m30s`. */
const SMALLER_TIME_PATTERN = createPattern(
  `(?: ?(\\d\\d?) ?(?:(minutes?|mins?|m)|seconds?|secs?|s|")|(\\d\\d))${WORD_END}(?!\\d| re[sc]| off)`,
);
/** The rest of a word that starts with digits, such as `1RM` or `1-arm`. */
const SUFFIX_PATTERN = createPattern('-?(?!x|ea|e/s|amrap|rpe|rir)\\p{L}+');
const KEYWORD_PATTERN = createPattern(joinGroups(KEYWORDS));
const WORD_PATTERN = createPattern("\\p{L}(?:[\\p{L}\\p{M}\\d_'’]|[-–‐‑]\\p{L})*|[^]");

/** Reads `1:30` as 90, `20,5` as 20.5, `1½` as 1.5 and `1,000` as 1000. */
function parseNumber(text: string): number {
  const decimal = text.replace(',000', '000').replace(/ ?(½|1\/2)/, '.5');
  const parts = decimal.replace(',', '.').split(':');
  return parts.reduce((total, part) => total * 60 + Number(part), 0);
}

/** Splits a line with single spaces. `m` is metres unless `isMinuteAbbreviated`. */
export function tokenizeLine(line: string, isMinuteAbbreviated = false): Token[] {
  let offset = 0;
  function consumePattern(pattern: RegExp): RegExpExecArray | null {
    pattern.lastIndex = offset;
    const match = pattern.exec(line);
    offset += match?.[0].length ?? 0;
    return match;
  }
  /** Returns the key of the alternative that matches. */
  function consumeKey(pattern: RegExp, patternsByKey: object): string | undefined {
    const match = consumePattern(pattern);
    if (isMinuteAbbreviated && pattern === UNIT_PATTERN && match?.[0].trim() === 'm') return 'min';
    return match ? Object.keys(patternsByKey).find((_key, index) => match[index + 1]) : undefined;
  }

  function readQuantity([text, seriesText]: RegExpExecArray): Omit<Token, 'text' | 'start'> {
    let numbers = (seriesText?.split(/[-–,/]/) ?? [text]).map(parseNumber);
    let unit = consumeKey(UNIT_PATTERN, UNITS);
    const bound =
      seriesText || unit === 'sets' || unit === 'reps' ? null : consumePattern(BOUND_PATTERN);
    const boundText = bound?.[1] ?? bound?.[2];
    if (boundText && !unit) numbers = [Math.min(...numbers, parseNumber(boundText))];
    const boundUnit = bound ? consumeKey(UNIT_PATTERN, UNITS) : undefined;
    unit ??= boundUnit;
    if (!unit && consumePattern(SUFFIX_PATTERN)) return { kind: 'word', values: [] };

    const isRange = bound !== null;
    if (unit === 'kg' || unit === 'lb') return { kind: 'weight', values: numbers, isRange, unit };
    const isClock = text.includes(':');
    const unitSec = SEC_PER_UNIT[unit ?? (isClock ? 'sec' : '')];
    if (unitSec === undefined) return { kind: unit ?? 'count', values: numbers, isRange };
    const factor = isClock ? Math.max(1, unitSec / 60) : unitSec;
    const [, count = 0, isMinutes, bareCount = 0] =
      (factor >= 60 && consumePattern(SMALLER_TIME_PATTERN)) || [];
    const extraSec = Number(count) * (isMinutes ? 60 : 1) + (Number(bareCount) * factor) / 60;
    return { kind: 'time', values: numbers.map((number) => number * factor + extraSec), isRange };
  }

  const tokens: Token[] = [];
  for (; offset < line.length; offset += line[offset] === ' ' ? 1 : 0) {
    const start = offset;
    const numbers = consumePattern(NUMBERS_PATTERN);
    const keyword = numbers ? undefined : consumeKey(KEYWORD_PATTERN, KEYWORDS);
    if (offset === start) consumePattern(WORD_PATTERN);
    const token = numbers ? readQuantity(numbers) : { kind: keyword ?? 'word', values: [] };
    tokens.push({ ...token, start, text: line.slice(start, offset) });
  }
  return tokens;
}
