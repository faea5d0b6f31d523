import { type Facts, hasTarget, type Reading } from './entry';
import { type Meaning, parsePhrases, type Phrase } from './grammar';
import { memoize } from './memoize';
import { isCatalogueName, quoteText } from './names';
import { type Token, tokenize } from './tokenize';

/** A longer line is prose. */
const MAX_LINE_LENGTH = 300;
/** After a comma, a time up to this describes the tempo, as in "3 sec down". */
const MAX_TEMPO_SEC = 10;
/** A bullet, a number as in "1.", or a superset's letter as in "A1". */
const MARKER_PATTERN = /^(?:[-*•] |\d\d?[.)] |([A-H])[1-9][.:)]? )+/;
const FILLER_KINDS = ['separator', 'dash', 'slash', 'at', 'x', 'of', 'open', 'close'];
const FILLER_WORD_PATTERN = /^(for|with|and|in|at|of|on|between|sets|rounds|reps|total)$/i;

/** One exercise of a line. */
export interface LinePart extends Reading {
  name: string | null;
  /** True if the name precedes every number. */
  isNameFirst: boolean;
}

const isQuantity = ({ values }: Token) => values.length > 0;
const isFiller = ({ kind, text }: Token) =>
  FILLER_KINDS.includes(kind) || FILLER_WORD_PATTERN.test(text);
const sliceText = (line: string, tokens: readonly Token[]) =>
  line.slice(tokens[0]?.start ?? 0, tokens.at(-1)?.end ?? 0);

/** Removes punctuation from both ends, and joining words from the start and from a name's end. */
function trimTokens(tokens: readonly Token[], isName = false): Token[] {
  const start = tokens.findIndex((token) => !isFiller(token));
  if (start < 0) return [];
  let end = tokens.length;
  const isTrailing = (token: Token) =>
    isName ? isFiller(token) : FILLER_KINDS.includes(token.kind);
  while (isTrailing(tokens[end - 1] as Token)) end -= 1;
  const countKind = (kind: string) =>
    tokens.slice(start, end).filter((token) => token.kind === kind).length;
  const openCount = countKind('open') - countKind('close');
  return tokens.slice(
    openCount < 0 && tokens[start - 1]?.kind === 'open' ? start - 1 : start,
    openCount > 0 && tokens[end]?.kind === 'close' ? end + 1 : end,
  );
}

/** Gives each phrase its first meaning that no phrase of a higher priority has stated. */
function placePhrases(phrases: readonly Phrase[]) {
  const facts: Facts = {};
  const meaningsByPhrase = new Map<Phrase, Meaning>();
  for (const phrase of [...phrases].sort((first, second) => first.priority - second.priority)) {
    const meaning = phrase.meanings.find((candidate) =>
      Object.keys(candidate).every((key) => !(key in facts)),
    );
    if (meaning === undefined) continue;
    const { doubt: _doubt, isNote: _isNote, ...statedFacts } = meaning;
    Object.assign(facts, statedFacts);
    meaningsByPhrase.set(phrase, meaning);
  }
  return { facts, meaningsByPhrase };
}

/** Returns how many of the tokens are the name. A remark after the name is a note. */
function countNameTokens(line: string, tokens: readonly Token[], isNameFirst: boolean): number {
  if (isCatalogueName(sliceText(line, tokens))) return tokens.length;
  const wordIndex = tokens.findIndex(({ kind }) => kind === 'word');
  const endIndex = tokens.findIndex(
    (token, index) =>
      index > wordIndex &&
      (isQuantity(token) || (!isNameFirst && ['separator', 'dash'].includes(token.kind))),
  );
  return endIndex < 0 ? tokens.length : endIndex;
}

export function describeUnread(text: string): string {
  return `${quoteText(text)} is not read as reps, a time or a weight.`;
}

/** Reads phrases as one exercise. The first words that are left over are its name, and the others its note. */
export function readPhrases(
  line: string,
  phrases: readonly Phrase[],
  canHaveName = true,
): LinePart {
  const { facts, meaningsByPhrase } = placePhrases(phrases);
  const part: LinePart = { name: null, isNameFirst: false, facts, notes: [], flags: [] };
  let leftovers: { token: Token; isPlaced: boolean }[] = [];
  let hasPassedNumber = false;

  function flushLeftovers(): void {
    let tokens = trimTokens(leftovers.map(({ token }) => token));
    const isRemark =
      leftovers[0]?.token.kind === 'at' ||
      tokens.every((token) => isQuantity(token) || isFiller(token));
    if (canHaveName && part.name === null && !isRemark) {
      part.isNameFirst = !hasPassedNumber;
      const nameTokenCount = countNameTokens(line, tokens, part.isNameFirst);
      part.name = sliceText(line, trimTokens(tokens.slice(0, nameTokenCount), true)) || null;
      tokens = trimTokens(tokens.slice(nameTokenCount));
    }
    if (tokens.length > 0) part.notes.push(sliceText(line, tokens));
    if (
      leftovers.some(
        ({ token, isPlaced }) => !isPlaced && isQuantity(token) && tokens.includes(token),
      )
    )
      part.flags.push(describeUnread(sliceText(line, tokens)));
    leftovers = [];
  }

  for (const phrase of phrases) {
    const meaning = meaningsByPhrase.get(phrase);
    const needsName = canHaveName && part.name === null;
    if (meaning === undefined || (meaning.isNote && !needsName)) {
      leftovers.push(...phrase.tokens.map((token) => ({ token, isPlaced: meaning !== undefined })));
      continue;
    }
    flushLeftovers();
    hasPassedNumber ||= phrase.tokens.some(isQuantity);
    const text = sliceText(line, phrase.tokens);
    if (meaning.isNote) part.notes.push(text.replace(/^@ ?/, ''));
    if (meaning.doubt) part.flags.push(`${quoteText(text)} ${meaning.doubt}.`);
    if (!meaning.isNote && !meaning.distance && phrase.tokens.some(({ isRange }) => isRange))
      part.flags.push(`${quoteText(text)} is read as its lower bound.`);
  }
  flushLeftovers();
  return part;
}

/** Makes the 15 of `15x squats` reps, and the 3 of `3x plank 30s` sets. */
export function resolveMultiplier<Part extends Reading>(part: Part): Part {
  const { multiplier, ...facts } = part.facts;
  if (multiplier === undefined) return part;
  if (!hasTarget(facts)) return { ...part, facts: { ...facts, targets: [{ amount: multiplier }] } };
  if (facts.setCount === undefined) return { ...part, facts: { ...facts, setCount: multiplier } };
  return { ...part, facts: { ...facts, roundCount: multiplier * (facts.roundCount ?? 1) } };
}

/** Splits at each separator or slash outside parentheses. A segment starts with its separator. */
function splitSegments(phrases: readonly Phrase[]): Phrase[][] {
  const segments: Phrase[][] = [[]];
  let depth = 0;
  for (const phrase of phrases) {
    const kind = phrase.meanings.length === 0 ? phrase.tokens[0]?.kind : undefined;
    if (kind === 'open' || kind === 'close')
      depth = Math.max(0, depth + (kind === 'open' ? 1 : -1));
    if (depth === 0 && (kind === 'separator' || kind === 'slash')) segments.push([]);
    segments.at(-1)?.push(phrase);
  }
  return segments;
}

/** Decides whether `part` is another exercise or set, or a remark on `previous`. */
function isSeparatePart(part: LinePart, previous: LinePart): boolean {
  const { facts, name } = part;
  if (!hasTarget(previous.facts)) return isCatalogueName(previous.name) && isCatalogueName(name);
  if (!hasTarget(facts)) return false;
  if (isCatalogueName(name) || facts.setCount !== undefined || facts.weights !== undefined)
    return true;
  const isTempo = (facts.targets?.[0]?.durationSec ?? Infinity) <= MAX_TEMPO_SEC;
  return (
    name !== null && previous.name !== null && previous.facts.setCount === undefined && !isTempo
  );
}

export function normalizeLine(text: string): string {
  return text.normalize('NFC').replace(/\*\*/g, '').replace(/\s+/g, ' ').trim();
}

/** Parses a line into its exercises. There is at least one. */
export const parseLine = memoize((text): [LinePart, ...LinePart[]] => {
  if (text.length > MAX_LINE_LENGTH)
    return [{ name: null, isNameFirst: false, facts: {}, notes: [text], flags: [] }];
  const [marker = '', groupId] = MARKER_PATTERN.exec(text) ?? [];
  const line = normalizeLine(text.slice(marker.length));
  const readPart = (phrases: readonly Phrase[]) => resolveMultiplier(readPhrases(line, phrases));

  const groups: { phrases: Phrase[]; part: LinePart; isComplete: boolean }[] = [];
  for (const phrases of splitSegments(parsePhrases(tokenize(line, false)))) {
    const part = readPart(phrases);
    const group = groups.at(-1);
    if (group === undefined || isSeparatePart(part, group.part)) {
      groups.push({ phrases, part, isComplete: true });
      continue;
    }
    group.phrases.push(...phrases);
    group.part = { ...group.part, facts: { ...part.facts, ...group.part.facts } };
    group.isComplete = false;
  }
  const parts = groups.map(({ phrases, part, isComplete }) =>
    isComplete ? part : readPart(phrases),
  );
  const [firstPart, ...otherParts] = parts as [LinePart, ...LinePart[]];
  return [
    groupId ? { ...firstPart, facts: { ...firstPart.facts, groupId } } : firstPart,
    ...otherParts,
  ];
});

/** Reads what the name of a block says about it, as in "Circuit x3", "AMRAP 20" or "21-15-9". */
export const parseHeading = memoize((text): { facts: Facts; hasName: boolean } => {
  const line = normalizeLine(text.slice(0, MAX_LINE_LENGTH).replaceAll('_', ' '));
  const { facts, name } = readPhrases(line, parsePhrases(tokenize(line, false)));
  const {
    multiplier,
    targets,
    setCount,
    weights: _weights,
    distance,
    groupId: _groupId,
    ...headingFacts
  } = facts;
  const hasName = name !== null;
  const isRepScheme =
    !hasName && targets !== undefined && targets.length > 1 && !/^\d{4}/.test(line);
  const roundCount = facts.roundCount ?? multiplier ?? (targets || distance ? undefined : setCount);
  return {
    hasName: hasName || (!isRepScheme && targets !== undefined && !targets[0]?.isOpen),
    facts: {
      ...headingFacts,
      ...(roundCount !== undefined && { roundCount }),
      ...((isRepScheme || facts.isWorkTime) && { targets }),
      ...(/amrap/i.test(line) && { format: 'amrap' }),
      ...(/^pyramid$/i.test(line) && { format: 'pyramid' }),
    },
  };
});
