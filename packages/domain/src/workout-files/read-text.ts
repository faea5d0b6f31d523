import { createEntry, type Entry, EVIDENCE, type Facts, hasTarget } from './entry';
import {
  COOL_DOWN_PATTERN,
  DAY_PATTERN,
  isCatalogueName,
  quoteText,
  REST_NAME_PATTERN,
  WARM_UP_PATTERN,
} from './names';
import { type LinePart, parseHeading, parseLine } from './parse-line';

/** Beside an unknown key, a larger number without a unit is more likely a weight than reps. */
const MAX_BARE_REP_COUNT = 50;
/** In a line of several exercises, these facts concern all of them. */
const BLOCK_FACTS = [
  'roundCount',
  'format',
  'capSec',
  'intervalSec',
  'isInterleaved',
  'section',
] as const;

function rateLine(name: string | null, facts: Facts): number {
  if (!hasTarget(facts))
    return isCatalogueName(name) || facts.setCount ? EVIDENCE.probable : EVIDENCE.none;
  if (facts.setCount !== undefined || isCatalogueName(name)) return EVIDENCE.certain;
  return name === null && facts.targets?.[0]?.amount !== undefined && !facts.weights
    ? EVIDENCE.none
    : EVIDENCE.probable;
}

function createPartEntry(
  { name, facts, notes, flags }: LinePart,
  line: string,
  lineNumber: number,
): Entry {
  const entry = createEntry(lineNumber, () => line);
  return Object.assign(entry, {
    name,
    facts: { ...facts },
    notes: [...notes],
    flags: [...flags],
    evidence: rateLine(name, facts),
  });
}

export function addChildren(entry: Entry, children: readonly Entry[]): Entry {
  for (const child of children) {
    entry.children.push(child);
    entry.evidence = Math.max(entry.evidence, child.evidence);
  }
  return entry;
}

function readLine(line: string, lineNumber: number): Entry {
  const [first, ...others] = parseLine(line).map((part) =>
    createPartEntry(part, line, lineNumber),
  ) as [Entry, ...Entry[]];
  if (others.length === 0) return first;
  const block = createEntry(lineNumber, () => line);
  for (const key of BLOCK_FACTS) {
    if (key in first.facts) Object.assign(block.facts, { [key]: first.facts[key] });
    first.facts[key] = undefined;
  }
  const isInterval = [first, ...others].every(
    ({ facts }) => facts.targets?.[0]?.durationSec !== undefined,
  );
  if (
    isInterval &&
    /^\d/.test(line) &&
    first.facts.setCount &&
    others.every(({ facts }) => !facts.setCount)
  ) {
    // "6 x 1 min run, 2 min walk"
    block.facts.roundCount = first.facts.setCount;
    block.flags.push(`The whole of ${quoteText(line)} is repeated.`);
    first.facts.setCount = undefined;
  }
  // The later parts of "Bench 1x5, 2x3" are more sets.
  let name = first.name;
  for (const part of others) name = part.name ??= name;
  return addChildren(block, [first, ...others]);
}

/** Gives `entry` the facts of its key or name, such as "3 rounds" or "Warm-up". */
export function applyHeading(entry: Entry, heading: string): void {
  const { section: _section, ...facts } = parseHeading(heading).facts;
  entry.facts = { ...facts, ...entry.facts };
  applySection(entry, heading);
}

export function applySection(entry: Entry, text: string): void {
  if (WARM_UP_PATTERN.test(text)) entry.facts.section ??= 'warmUp';
  else if (COOL_DOWN_PATTERN.test(text)) entry.facts.section ??= 'coolDown';
}

/** Makes each heading among `entries`, such as "3 rounds:", the parent of the entries after it. */
export function nestUnderHeadings(entries: readonly Entry[]): Entry[] {
  const blocks: Entry[] = [];
  let heading: Entry | null = null;
  for (const entry of entries) {
    const { roundCount, format } = entry.facts;
    const isEmpty =
      entry.children.length === 0 && !hasTarget(entry.facts) && entry.exerciseName === null;
    const isHeading =
      isEmpty &&
      ((entry.name === null && (roundCount ?? format) !== undefined) ||
        entry.getText().endsWith(':'));
    if (isHeading) heading = entry;
    if (isHeading || heading === null) blocks.push(entry);
    else addChildren(heading, [entry]);
  }
  return blocks;
}

/** Reads a scalar: one line, or a block of lines that starts below `lineNumber`. */
export function readText(text: string, lineNumber: number): Entry {
  if (!text.includes('\n')) return readLine(text, lineNumber);
  const lines = text
    .split('\n')
    .flatMap((line, index) =>
      line.trim() === '' ? [] : readLine(line.trim(), lineNumber + 1 + index),
    );
  return addChildren(
    createEntry(lineNumber, () => text),
    nestUnderHeadings(lines),
  );
}

/** Reads `key: text`, where the key is the exercise ("Squat: 3x10") or only a label ("Core: Plank 30s"). */
export function readLabelledText(key: string, text: string, lineNumber: number): Entry {
  const keyFacts = parseLine(key)[0].facts;
  if (
    keyFacts.targets?.[0]?.amount === undefined ? hasTarget(keyFacts) : /^\d+ ?x? \p{L}/iu.test(key)
  )
    return readLine(text === '' ? key : `${key}: ${text.replaceAll('\n', ' ')}`, lineNumber);

  const entry = readText(text, lineNumber);
  const { hasName, facts } = parseHeading(key);
  applyHeading(entry, key);
  if (/^[A-H][1-9]$/.test(key)) entry.facts.groupId = key.charAt(0);
  else if (hasName) entry.label = keyFacts.groupId ? parseLine(key)[0].name : key;
  if (keyFacts.groupId) entry.facts.groupId = keyFacts.groupId;

  const isExercise = isCatalogueName(entry.label);
  const isLabel = !hasName || DAY_PATTERN.test(key) || entry.facts.section !== undefined;
  const isRemark =
    !isCatalogueName(entry.name) && (isExercise || !(isLabel || parseLine(text)[0].isNameFirst));
  if (entry.name !== null && isRemark && !REST_NAME_PATTERN.test(entry.name)) {
    entry.notes.unshift(entry.name);
    entry.name = null;
  }
  const isLikelyWeight =
    (entry.facts.targets?.[0]?.amount ?? 0) > MAX_BARE_REP_COUNT && !entry.facts.setCount;
  if (isExercise && !isLikelyWeight)
    entry.evidence = Math.max(entry.evidence, rateLine(entry.label, entry.facts));
  else if (entry.evidence === EVIDENCE.probable && !isLabel && !facts.format)
    entry.evidence = EVIDENCE.none;
  return entry;
}
