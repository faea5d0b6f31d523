import { quoteText } from '../import-files';
import { type Facts, getDurationSec, hasTarget, type Reading } from './entry';
import { type Meaning, parsePhrases, type Phrase } from './grammar';
import { memoizeByText } from './memoize';
import { isCatalogueName } from './names';
import { type Token, tokenizeLine } from './tokenize';

/** A longer line is prose. */
const MAX_LINE_LENGTH = 300;
/** With more words, an unknown name can be the start of a sentence. */
const MAX_WORD_COUNT = 15;
/** After a comma, a time up to this describes the tempo, as in "3 sec down". */
const MAX_TEMPO_SEC = 10;
/** A bullet, a number as in "1." or "Min 1:", or a superset's letter as in "A1". */
export const MARKER_PATTERN =
  /^(?:[-*•] |\d\d?[.)] |(?:Min|Minute|Station|Round|Set|Step|Exercise|Interval) \d\d?: |([A-H])[1-9][.:)]?(?: |$))+/;
const PUNCTUATION_KINDS = ['separator', 'dash', 'slash', 'at', 'x', 'of', 'open', 'close'];
const JOINING_WORD_PATTERN = /^(for|with|and|in|at|on|between|sets|rounds|reps|total)$/i;

const isQuantity = ({ values }: Token) => values.length > 0;
const isPunctuation = ({ kind }: Token) => PUNCTUATION_KINDS.includes(kind);
const isFiller = (token: Token) => isPunctuation(token) || JOINING_WORD_PATTERN.test(token.text);

/** Converts only full-width letters and digits, because NFKC would also make "1½" into "11⁄2". */
export function normalizeLine(text: string): string {
  const narrowText = text.replace(/[\uff01-\uff5e]/g, (letter) => letter.normalize('NFKC'));
  return narrowText.replace(/(\s|\*\*)+/g, ' ').trim();
}

export const describeUnread = (text: string) =>
  `${quoteText(text)} is not read as reps, a time or a weight.`;

/** Returns the text of `tokens` without filler at its ends. A pair of parentheses stays whole. */
function joinTokens(line: string, tokens: readonly Token[], isTrailing = isPunctuation): string {
  const first = tokens.find((token) => !isFiller(token));
  const last = tokens.filter((token) => !isTrailing(token)).at(-1);
  if (!first || !last) return '';
  const text = line.slice(first.start, last.start + last.text.length);
  const openCount = text.split('(').length - text.split(')').length;
  return openCount > 0 ? `${text})` : openCount < 0 ? `(${text}` : text;
}

/** Returns how many of the tokens are the name. A remark after the name is a note. */
function countNameTokens(line: string, tokens: readonly Token[]): number {
  if (tokens[0]?.kind === 'at' || tokens.every((token) => isQuantity(token) || isFiller(token)))
    return 0;
  if (isCatalogueName(joinTokens(line, tokens))) return tokens.length;
  const wordIndex = tokens.findIndex(({ kind }) => kind === 'word');
  // After the target, punctuation ends the name too, as in "10 squats, slow".
  const endKinds = tokens[0]?.start === 0 ? [] : ['separator', 'dash'];
  const isInName = (index: number) =>
    tokens[index + 1]?.kind === 'word' &&
    !isCatalogueName(joinTokens(line, tokens.slice(0, index)));
  const isEnd = (token: Token, index: number) =>
    token.kind === 'count' ? !isInName(index) : isQuantity(token) || endKinds.includes(token.kind);
  const endIndex = tokens.findIndex((token, index) => index > wordIndex && isEnd(token, index));
  return endIndex < 0 ? tokens.length : endIndex;
}

/**
 * Reads phrases as one exercise. Each gets its first meaning that no phrase of a higher priority
 * has stated. The first words that are left over are the name, and the others the note.
 */
export function readPhrases(line: string, phrases: readonly Phrase[], canHaveName = true): Reading {
  const reading: Reading = { facts: {}, notes: [], flags: [] };
  const meaningsByPhrase = new Map<Phrase, Meaning>();
  const isNew = (meaning: Meaning) => Object.keys(meaning).every((key) => !(key in reading.facts));
  for (const phrase of [...phrases].sort((first, second) => first.priority - second.priority)) {
    const meaning = phrase.meanings.find(isNew);
    const { ambiguity: _ambiguity, isNote: _isNote, ...facts } = meaning ?? {};
    Object.assign(reading.facts, facts);
    if (meaning) meaningsByPhrase.set(phrase, meaning);
  }

  const unmatchedTokens: Token[] = [];
  function flushUnmatchedTokens(): void {
    if (unmatchedTokens.length === 0) return;
    const nameCount = canHaveName && !reading.name ? countNameTokens(line, unmatchedTokens) : 0;
    const name = joinTokens(line, unmatchedTokens.splice(0, nameCount), isFiller);
    if (name) reading.name = name;
    const note = joinTokens(line, unmatchedTokens);
    if (note) reading.notes.push(note);
    if (unmatchedTokens.splice(0).some(isQuantity)) reading.flags.push(describeUnread(note));
  }
  for (const phrase of phrases) {
    const meaning = meaningsByPhrase.get(phrase);
    if (meaning === undefined) {
      unmatchedTokens.push(...phrase.tokens);
      continue;
    }
    flushUnmatchedTokens();
    const text = joinTokens(line, phrase.tokens);
    const isRange = !meaning.distance && phrase.tokens.some((token) => token.isRange);
    const ambiguity = meaning.ambiguity ?? (isRange ? 'is read as its lower bound' : null);
    if (meaning.isNote) reading.notes.push(text);
    else if (ambiguity) reading.flags.push(`${quoteText(text)} ${ambiguity}.`);
  }
  flushUnmatchedTokens();
  return reading;
}

/** Makes the 15 of `15x squats` reps, and the 3 of `3x plank 30s` sets. */
export function resolveMultiplier(reading: Reading): Reading {
  const { multiplier, ...facts } = reading.facts;
  if (multiplier === undefined) return reading;
  if (!hasTarget(facts)) facts.targets = [{ amount: multiplier }];
  else facts.setCount = multiplier * (facts.setCount ?? 1);
  return { ...reading, facts };
}

/** Splits before each separator or slash outside parentheses. */
function splitSegments(phrases: readonly Phrase[]): Phrase[][] {
  const segments: Phrase[][] = [[]];
  let depth = 0;
  for (const phrase of phrases) {
    const kind = phrase.tokens[0]?.kind;
    if (kind === 'open' || kind === 'close')
      depth = Math.max(0, depth + (kind === 'open' ? 1 : -1));
    if (depth === 0 && (kind === 'separator' || kind === 'slash')) segments.push([]);
    segments.at(-1)?.push(phrase);
  }
  return segments;
}

/** Decides whether a segment is another exercise or set, or a remark on the `previous` one. */
function isSeparate({ name, facts }: Reading, previous: Reading): boolean {
  if (!hasTarget(previous.facts)) return isCatalogueName(previous.name) && isCatalogueName(name);
  if (!hasTarget(facts)) return false;
  if (isCatalogueName(name) || facts.setCount) return true;
  if (name && (getDurationSec(facts) ?? Infinity) <= MAX_TEMPO_SEC) return false;
  return Boolean(facts.weights ?? (name && previous.name && !previous.facts.setCount));
}

/** Parses a line into its exercises. */
export const parseLine = memoizeByText((text): [Reading, ...Reading[]] => {
  if (text.length > MAX_LINE_LENGTH) return [{ facts: {}, notes: [text], flags: [] }];
  const line = normalizeLine(text.replace(MARKER_PATTERN, ''));
  const readGroup = (phrases: Phrase[]) => resolveMultiplier(readPhrases(line, phrases));
  const groups: { phrases: Phrase[]; summary: Reading }[] = [];
  for (const phrases of splitSegments(parsePhrases(tokenizeLine(line)))) {
    const [summary, group] = [readGroup(phrases), groups.at(-1)];
    if (group === undefined || isSeparate(summary, group.summary))
      groups.push({ phrases, summary });
    else {
      group.phrases.push(...phrases);
      group.summary.facts = { ...summary.facts, ...group.summary.facts };
    }
  }
  const readings = groups.map(({ phrases }) => readGroup(phrases)) as [Reading, ...Reading[]];
  if (line.split(' ').length > MAX_WORD_COUNT)
    for (const { name, flags } of readings)
      if (!isCatalogueName(name)) flags.push(`${quoteText(line)} can be an instruction.`);
  const groupId = MARKER_PATTERN.exec(text)?.[1];
  if (groupId) readings[0].facts.groupId = groupId;
  return readings;
});

/** Reads what the name of a block says about it, as in "Circuit x3", "AMRAP 20" or "21-15-9". */
export const parseHeading = memoizeByText((text): { facts: Facts; hasName: boolean } => {
  const line = normalizeLine(text.slice(0, MAX_LINE_LENGTH).replaceAll('_', ' '));
  const { name, facts: lineFacts } = readPhrases(line, parsePhrases(tokenizeLine(line)));
  const { multiplier, targets = [], setCount, weights: _weights, distance, ...facts } = lineFacts;
  const isRepScheme = !name && targets.length > 1 && !/^\d{4}/.test(line);
  const roundCount = multiplier ?? (targets.length > 0 || distance ? undefined : setCount);
  if (roundCount !== undefined) facts.roundCount ??= roundCount;
  if (/amrap/i.test(line)) facts.format = 'amrap';
  if (/^pyramid$/i.test(line)) facts.format = 'pyramid';
  const hasName = Boolean(name) || (!isRepScheme && Object.keys(targets[0] ?? {}).length > 0);
  return { hasName, facts: isRepScheme || facts.isWorkTime ? { ...facts, targets } : facts };
});
