import { CLOCK, DISTANCE_UNIT, NUMBER, RANGE_END, TIME_UNIT, WEIGHT_UNIT } from './quantities';
import { createTextPair, findPair, findText, hasField, isBlank, type Pair } from './tree';

const MAX_LINE_LENGTH = 300;

const DURATION = String.raw`(?:${CLOCK}(?:\s*min\b)?|${NUMBER}${RANGE_END}?\s*${TIME_UNIT}(?:\s*${NUMBER}\s*${TIME_UNIT})?)`;
const COUNTS = String.raw`\d+(?:(?:\s*[,/]\s*\d+)+|${RANGE_END}+|\+)?(?![\d.,]*\d)(?!\s*${DISTANCE_UNIT}|%)`;
/** Starts the name of a stretch, and is no list of reps. */
const ANGLE_NAME = '90[/-]90';
const TIMES = String.raw`(?:\bx|×)`;

/**
 * Each pattern removes its match from the line, in this order, and what remains is the name.
 * A key takes its first match only, except `notes`.
 */
const EXTRACTIONS: [key: string, source: string][] = [
  // "A1. ", "RPE 8", "75%", "tempo 3-1-1", the end of "3x20, 10 each side"
  ['notes', String.raw`^([a-z]?\d{1,2}[.)]\s+|[a-z]\d?[.):]\s+)`],
  ['notes', String.raw`(@?\s*(?:rpe|rir)\s*${NUMBER}|@?\s*${NUMBER}\s*%(?:\s*(?:of\s*)?1rm)?)`],
  ['notes', String.raw`\b(tempo:?\s*\d(?:[-/:]?[\dx]){2,3})\b`],
  ['notes', String.raw`(,(?<=[x×]\s*\d+,)\s*\d+\s*(?:each|per)\s+(?:side|leg|arm))`],
  // "rest 60 s", "60 s rest"
  ['rest', String.raw`\b(?:rest|pause|break)\b(?:\s+for)?[\s:]*(${DURATION}|\d+\b(?!\s*[x×]))`],
  ['rest', String.raw`(?:with\s+)?(${DURATION})\s*(?:of\s+)?(?:rest|pause|break|off)\b`],
  // "20 kg", "@ 20", the 60 of "3x10x60"
  ['weight', String.raw`(?:(?:@|\b(?:at|with)\b|[x×](?=\s*\d))\s*)?(${NUMBER}\s*${WEIGHT_UNIT})`],
  ['weight', String.raw`@\s*(${NUMBER})`],
  ['weight', String.raw`[x×](?<=\d\s*[x×]\s*\d+\s*[x×])\s*(${NUMBER})\s*$`],
  // The 3 of "3 sets", "3x10", "3x Squat 10" and "10 squats x 3"
  ['sets', String.raw`(?:${TIMES}\s*)?(\d+)\s*(?:sets?|rounds?)\b(?:\s*(?:of\b|[x×]))?`],
  ['sets', String.raw`(?=\d)(?<!\d|${TIMES}\s*)(\d+)\s*[x×*](?=\s*(?:\d|max|amrap))`],
  ['sets', String.raw`^\s*(\d+)\s*[x×](?=\s.*\s\d)`],
  ['sets', String.raw`${TIMES}(?<=\d\D+)\s*(\d+)\s*$`],
  // "45 s", "for 1:30"
  ['duration', String.raw`(?:(?:\bfor|${TIMES})\s*)?(${DURATION})(?:\s+(?:of|on)\b)?`],
  // "10 reps", "x 10", "10x"
  ['reps', String.raw`(?:${TIMES}\s*)?(${COUNTS})\s*(?:reps?|repetitions?|times)\b(?:\s+of\b)?`],
  ['reps', String.raw`${TIMES}\s*(${COUNTS})`],
  ['reps', String.raw`(?:^|[\s:(])(${COUNTS})\s*(?:x\b|×)`],
  // "10 squats", "Squat 10"
  ['amount', String.raw`^\s*(?!${ANGLE_NAME})(${COUNTS})(?=\s|$)`],
  [
    'amount',
    String.raw`(?:^|[\s:(])(?!${ANGLE_NAME})(${COUNTS})(?=[\s,)]*(?:$|\(|each\b|per\b|/))`,
  ],
];

const PATTERNS = EXTRACTIONS.map(([key, source]) => ({ key, pattern: new RegExp(source, 'i') }));
const SEPARATOR_PATTERN = /[,;]\s+(?:then\s+|and\s+)?|\s(?:\+|then|and)\s/i;

/** Returns whether `pairs` give reps or a time. */
export function hasTarget(pairs: readonly Pair[]): boolean {
  return pairs.some(
    (pair) => hasField(pair, ['reps', 'duration', 'work', 'amount']) && !isBlank(pair.value),
  );
}

/** Converts a line such as "3x10 Squats @ 20 kg, rest 60 s" to the pairs of the same mapping. */
export function parseTextLine(line: string, lineNumber: number): Pair[] {
  const textsByKey = new Map<string, string>();
  let name = line.slice(0, MAX_LINE_LENGTH).replace(/\s?\/\s?(side|leg|arm)\b/i, ' per $1');
  for (const { key, pattern } of line.length <= MAX_LINE_LENGTH ? PATTERNS : []) {
    const isTaken = textsByKey.has(key) || (key === 'amount' && textsByKey.has('reps'));
    const match = isTaken && key !== 'notes' ? null : pattern.exec(name);
    if (match === null) continue;
    textsByKey.set(key, match[1] ?? '');
    name = `${name.slice(0, match.index)} ${name.slice(match.index + match[0].length)}`;
    // Every pattern but the list marker needs a digit.
    if (!/\d/.test(name)) break;
  }
  name = name
    .replace(/\([\s,]*\)/g, '')
    .replace(/\s+/g, ' ')
    .replace(/^[\s,:;@/–—-]+|[\s,:;@/–—-]+$/g, '');
  textsByKey.set('name', name);
  return [...textsByKey].map(([key, text]) => createTextPair(key, text, lineNumber));
}

/** Returns the exercise that a parsed line names. "each side" alone names none. */
export function findLineName(pairs: readonly Pair[]): string | undefined {
  const name = findText(pairs, 'name');
  return /^(each|per)\b/i.test(name ?? '') ? undefined : name;
}

/**
 * Splits "10 squats, 5 burpees" or "Bench 1x5, 2x3" into one line an entry. A part that only adds
 * to the one before it, such as "rest 60 s", stays with it.
 */
export function splitTextLine(line: string): string[] {
  if (line.length > MAX_LINE_LENGTH || !SEPARATOR_PATTERN.test(line)) return [line];
  const lines: string[] = [];
  let remainingText = line;
  let entryLength = 0;
  for (let match; (match = SEPARATOR_PATTERN.exec(remainingText.slice(entryLength)));) {
    const entryText = remainingText.slice(0, entryLength + match.index);
    entryLength = entryText.length + match[0].length;
    const [nextPart = ''] = remainingText.slice(entryLength).split(SEPARATOR_PATTERN, 1);
    const nextPairs = parseTextLine(nextPart, 0);
    const isNamed = findLineName(nextPairs) !== undefined;
    if (!hasTarget(nextPairs) || !(isNamed || findPair(nextPairs, 'sets'))) continue;
    const entryPairs = parseTextLine(entryText, 0);
    if (!hasTarget(entryPairs)) continue;

    lines.push(entryText);
    const namePrefix = isNamed ? '' : `${findLineName(entryPairs) ?? ''} `;
    remainingText = namePrefix + remainingText.slice(entryLength);
    entryLength = 0;
  }
  return [...lines, remainingText];
}
