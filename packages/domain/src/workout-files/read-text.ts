import { quoteText } from '../import-files';
import {
  addChildren,
  createEntry,
  type Entry,
  EVIDENCE,
  type Facts,
  getAmount,
  getDurationSec,
  hasTarget,
  MAX_BARE_REP_COUNT,
  raiseEvidence,
} from './entry';
import { DAY_PATTERN, findSection, isCatalogueName, isRestName } from './names';
import { MARKER_PATTERN, parseHeading, parseLine } from './parse-line';

function rateLine(name: string | undefined, facts: Facts): number {
  const isExercise = isCatalogueName(name) || facts.setCount !== undefined;
  if (isExercise) return hasTarget(facts) ? EVIDENCE.certain : EVIDENCE.probable;
  const isLoneNumber = !name && getAmount(facts) !== undefined && !facts.weights;
  return hasTarget(facts) && !isLoneNumber ? EVIDENCE.probable : EVIDENCE.none;
}

function readLine(line: string, lineNumber: number): Entry {
  const block = createEntry(lineNumber, () => line);
  let previousName: string | undefined;
  // The later parts of "Bench 1x5, 2x3" are more sets.
  const parts = parseLine(line).map(({ name = previousName, facts, notes, flags }): Entry => {
    previousName = name;
    const reading = { name, facts: { ...facts }, notes: [...notes], flags: [...flags] };
    return { ...block, ...reading, children: [], evidence: rateLine(name, facts) };
  });
  const [first = block, ...others] = parts;
  if (others.length === 0) return first;

  const { roundCount, format, capSec, intervalSec, isInterleaved, section, ...facts } = first.facts;
  first.facts = facts;
  const blockFacts = { roundCount, format, capSec, intervalSec, isInterleaved, section };
  block.facts = Object.fromEntries(
    Object.entries(blockFacts).filter(([, value]) => value !== undefined),
  );
  const isPhase = (part: Entry) => getDurationSec(part.facts) && !part.facts.setCount;
  if (/^\d/.test(line) && facts.setCount && getDurationSec(facts) && others.every(isPhase)) {
    // "6 x 1 min run, 2 min walk"
    [block.facts.roundCount, facts.setCount] = [facts.setCount, undefined];
    block.flags.push(`The whole of ${quoteText(line)} is repeated.`);
  }
  return addChildren(block, parts);
}

/** Gives `entry` the facts of its key or name, such as "3 rounds" or "Warm-up". */
export function applyHeading(entry: Entry, heading: string): void {
  entry.facts = { ...parseHeading(heading).facts, ...findSection(heading), ...entry.facts };
}

/** Makes each heading among `entries`, such as "3 rounds:", the parent of the entries after it. */
export function nestUnderHeadings(entries: readonly Entry[]): Entry[] {
  let heading: Entry | undefined;
  return entries.filter((entry) => {
    const { name, facts, children } = entry;
    const isEmpty = children.length === 0 && !hasTarget(facts);
    if (isEmpty && (name ? entry.getText().endsWith(':') : (facts.roundCount ?? facts.format)))
      heading = entry;
    else if (heading) addChildren(heading, [entry]);
    return heading === undefined || heading === entry;
  });
}

/** Reads a scalar: one line, or a block of lines that starts below `lineNumber`. */
export function readText(text: string, lineNumber: number): Entry {
  if (!text.includes('\n')) return readLine(text, lineNumber);
  const lines = text.split('\n').map((line) => line.trim());
  const entries = lines.flatMap((line, index) =>
    line ? readLine(line, lineNumber + 1 + index) : [],
  );
  const block = createEntry(lineNumber, () => text);
  return addChildren(block, nestUnderHeadings(entries));
}

/** Reads `key: text`. The key is the exercise ("Squat: 3x10") or a label ("Core: Plank 30s"). */
export function readLabelledText(key: string, text: string, lineNumber: number): Entry {
  const [{ facts: keyFacts }] = parseLine(key);
  // The number in "Day 1" is not a target.
  const isKeyLine =
    getAmount(keyFacts) === undefined ? hasTarget(keyFacts) : /^\d+ ?x? \D/.test(key);
  if (isKeyLine || keyFacts.setCount || MARKER_PATTERN.test(key))
    return readLine(`${key}: ${text}`, lineNumber);

  const entry = readText(text, lineNumber);
  const { hasName, facts } = parseHeading(key);
  applyHeading(entry, key);
  if (hasName) entry.label = key;
  const isExercise = isCatalogueName(key);
  const isLabel = !hasName || DAY_PATTERN.test(key) || Boolean(entry.facts.section ?? facts.format);
  const { name } = entry;
  const isRemark = isExercise || (!isLabel && !text.startsWith(name ?? ''));
  if (name && isRemark && !isCatalogueName(name) && !isRestName(name)) {
    entry.notes.unshift(name);
    entry.name = undefined;
  }
  if (!isExercise && getAmount(entry.facts) && !entry.facts.setCount && !entry.name)
    entry.flags.push(`${quoteText(`${key}: ${text}`)} is read as an exercise.`);
  const isWeight = (getAmount(entry.facts) ?? 0) > MAX_BARE_REP_COUNT && !entry.facts.setCount;
  if (isExercise && !isWeight) raiseEvidence(entry, rateLine(key, entry.facts));
  else if (entry.evidence === EVIDENCE.probable && !isLabel) entry.evidence = EVIDENCE.none;
  return entry;
}
