import { CLOCK, DISTANCE_UNIT, NUMBER, RANGE_END, TIME_UNIT, WEIGHT_UNIT } from './quantities';
import { createPair, type Pair } from './tree';

const MAX_LINE_LENGTH = 300;

const DURATION = String.raw`(?:${CLOCK}(?:\s*min\b)?|${NUMBER}${RANGE_END}?\s*${TIME_UNIT}(?:\s*${NUMBER}\s*${TIME_UNIT})?)`;
const COUNTS = String.raw`\d+(?:(?:\s*[,/]\s*\d+)+|${RANGE_END}+|\+)?(?![\d.,]*\d)(?!\s*${DISTANCE_UNIT}|%)`;
const REP_WORD = String.raw`(?:reps?|repetitions?|times)\b`;

/** Each pattern removes its match from the line, in this order. What remains is the name. */
const EXTRACTIONS: [key: string, source: string][] = [
  ['notes', String.raw`^([a-z]?\d{1,2}[.)]\s+|[a-z]\d?[.):]\s+)`],
  ['notes', String.raw`(@?\s*(?:rpe|rir)\s*${NUMBER}|@?\s*${NUMBER}\s*%(?:\s*(?:of\s*)?1rm)?)`],
  ['rest', String.raw`\b(?:rest|pause|break)\b(?:\s+for)?[\s:]*(${DURATION}|\d+\b(?!\s*[x×]))`],
  ['rest', String.raw`(?:with\s+)?(${DURATION})\s*(?:of\s+)?(?:rest|pause|break|off)\b`],
  ['weight', String.raw`(?:(?:@|\b(?:at|with)\b|[x×](?=\s*\d))\s*)?(${NUMBER}\s*${WEIGHT_UNIT})`],
  ['weight', String.raw`@\s*(${NUMBER})`],
  ['sets', String.raw`(\d+)\s*(?:sets?|rounds?)\b(?:\s*(?:of\b|[x×]))?`],
  ['sets', String.raw`(\d+)\s*[x×*](?=\s*(?:\d|max|amrap))`],
  ['duration', String.raw`(?:(?:\bfor|\bx|×)\s*)?(${DURATION})(?:\s+(?:of|on)\b)?`],
  ['reps', String.raw`(?:(?:\bx|×)\s*)?(${COUNTS})\s*${REP_WORD}(?:\s+of\b)?`],
  ['reps', String.raw`(?:\bx|×)\s*(${COUNTS})`],
  ['reps', String.raw`(?:^|[\s:(])(${COUNTS})\s*(?:x\b|×)`],
  ['reps', String.raw`^\s*(${COUNTS})(?=\s|$)`],
  ['reps', String.raw`(?:^|[\s:(])(${COUNTS})(?=[\s,)]*(?:$|\(|each\b|per\b|/))`],
];

const PATTERNS = EXTRACTIONS.map(([key, source]) => ({ key, pattern: new RegExp(source, 'i') }));

/** Converts a line such as "3x10 Squats @ 20 kg, rest 60 s" to the pairs of the same mapping. */
export function parseTextLine(line: string, lineNumber: number): Pair[] {
  const textsByKey = new Map<string, string>();
  let name = line;
  for (const { key, pattern } of line.length <= MAX_LINE_LENGTH ? PATTERNS : []) {
    const match = key !== 'notes' && textsByKey.has(key) ? null : pattern.exec(name);
    if (match === null) continue;
    textsByKey.set(key, match[1] ?? '');
    name = `${name.slice(0, match.index)} ${name.slice(match.index + match[0].length)}`;
  }
  name = name
    .slice(0, MAX_LINE_LENGTH)
    .replace(/\([\s,]*\)/g, '')
    .replace(/\s+/g, ' ')
    .replace(/^[\s,:;@/–—-]+|[\s,:;@/–—-]+$/g, '');
  textsByKey.set('name', name);
  return [...textsByKey].map(([key, text]) =>
    createPair(key, { kind: 'text', text, lineNumber, nodeCount: 1 }, lineNumber),
  );
}
