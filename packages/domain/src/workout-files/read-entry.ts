import { quoteText } from '../import-files';
import {
  addChildren,
  createEntry,
  type Entry,
  EVIDENCE,
  getAmount,
  hasEvidence,
  hasTarget,
  raiseEvidence,
} from './entry';
import { findSection, isCatalogueName } from './names';
import { parseHeading } from './parse-line';
import { addProperty, addVariant, findSiblingUnit, readTargetFromName } from './read-property';
import { applyHeading, nestUnderHeadings, readLabelledText, readText } from './read-text';
import { addRemark, addValue, isValuePair } from './read-value';
import { isUnread } from './references';
import { findPair, findText, formatNode, formatPair, getPairs, hasField } from './tree';
import type { Pair, TreeNode } from './tree';

/** A value that states nothing. */
const EMPTY_PATTERN = /^(false|no|none|n\/a)$/i;
const SECTION_ORDER = { warmUp: -1, main: 0, coolDown: 1 };

const isTargetPair = (pair: Pair) =>
  hasField(pair, 'reps', 'repsPerSide', 'duration', 'work', 'distance');
const isNamePair = (pair: Pair) => hasField(pair, 'name', 'exercise');

function isEmptyPair(pair: Pair): boolean {
  const text = findText(pair.value);
  if (text === null) return pair.value.nodeCount === 1 && pair.value.kind !== 'error';
  // An unknown key without a value can be an exercise.
  if (text === '') return pair.field !== null;
  return text === '0' ? isTargetPair(pair) || pair.field === 'amount' : EMPTY_PATTERN.test(text);
}

/** True for `steps: [Stand tall, Lower slowly]` in an exercise. */
function isInstructionList({ key, value }: Pair, pairs: readonly Pair[]): boolean {
  if (!/^steps$/i.test(key) || value.kind !== 'list' || findPair(pairs, 'work')) return false;
  const isProse = (item: TreeNode) => item.kind === 'text' && !hasEvidence(readText(item.text, 0));
  return pairs.some(isNamePair) && pairs.some(isTargetPair) && value.items.every(isProse);
}

/** True for the list in `{superset: […], sets: 3, rest: 90}`. */
function isOwnSuperset({ field, key, value }: Pair, pairs: readonly Pair[]): boolean {
  const isSuperset = field === 'superset' && value.kind === 'list' && !/s$/i.test(key);
  return isSuperset && pairs.some(isValuePair) && !findPair(pairs, 'steps');
}

/** True for `[{sets: 3}, {reps: 10}]`, which is one mapping that is written as a list. */
function isSplitMap(items: readonly TreeNode[]): boolean {
  const pairs = items.flatMap((item) => (getPairs(item).length === 1 ? getPairs(item) : []));
  const isProperty = (pair: Pair) => isValuePair(pair) || hasField(pair, 'name', 'note', 'remark');
  const properties = pairs.filter((pair) => pair.value.kind === 'text' && isProperty(pair));
  return items.length > 1 && new Set(properties.map(({ field }) => field)).size === items.length;
}

/** Reads a pair whose value is an entry of its own. The key is its label or its heading. */
function readChild(pair: Pair): Entry {
  const { key, value, field, lineNumber } = pair;
  const text = findText(value);
  const hasHeading = hasField(pair, null, 'warmUp', 'superset', 'format');
  const isLine = hasHeading && text !== null;
  const child = isLine ? readLabelledText(key, text, lineNumber) : readEntry(value);
  if (hasHeading && !isLine) {
    if (field === null && parseHeading(key).hasName)
      child.label = child.label ? `${key} – ${child.label}` : key;
    if (child.children.length === 0) readTargetFromName(child);
    if (child.label?.startsWith(key) !== false) applyHeading(child, key);
    const isSet = ({ facts, hasUnknownKey }: Entry) => hasTarget(facts) && !hasUnknownKey;
    if (isCatalogueName(key) && child.children.some(isSet)) child.evidence = EVIDENCE.certain;
  }
  if (field === 'superset') {
    // In `supersets: [[a, b], [c, d]]`, each item is a superset.
    const isBlock = (item: Entry) => item.children.some(hasEvidence) && item.childKind !== 'sets';
    const supersets = child.children.every(isBlock) ? child.children : [child];
    child.facts.isInterleaved = false;
    for (const superset of supersets) superset.facts.isInterleaved = true;
  }
  const hasUnknownKey = field === null && !child.facts.section;
  return Object.assign(child, { lineNumber, hasUnknownKey, getText: () => formatPair(pair) });
}

/** Adds the items under a key such as `exercises` or `sets` as children of `entry` itself. */
function addItems(entry: Entry, pair: Pair, kind: Entry['childKind']): void {
  const block = readEntry(pair.value);
  const isContainer = getPairs(pair.value).every((inner) => inner.field === null) && !block.name;
  const hasOnlyChildren = block.children.length > 0 && Object.keys(block.facts).length === 0;
  const items = isContainer && hasOnlyChildren ? block.children : [block];
  for (const item of items) {
    item.hasUnknownKey = false;
    if (kind === 'sets') item.evidence = EVIDENCE.certain;
  }
  raiseEvidence(addChildren(entry, items), EVIDENCE.probable);
  if (entry.childKind !== 'workouts') entry.childKind = kind;
}

/** Reads a pair such as `reps: 8-12`, or the entries under such a key. */
function addValuePair(entry: Entry, pair: Pair, pairs: readonly Pair[]): void {
  const { field, value } = pair;
  // Beside reps or a time, a `target` is a pace or a muscle.
  if (field === 'amount' && pairs.some(isTargetPair)) return addRemark(entry, pair);
  const isItemList =
    value.kind === 'list' &&
    (hasField(pair, 'sets', 'rounds') || value.items.some((item) => findText(item) === null));
  if (isItemList) return addItems(entry, pair, field === 'sets' ? 'sets' : 'steps');
  if (value.kind !== 'map' || findText(value) !== null) {
    const isRead = addValue(entry, { ...pair, unit: pair.unit ?? findSiblingUnit(pair, pairs) });
    if (!isRead && isTargetPair(pair))
      entry.error = `${quoteText(formatPair(pair))} is not a number of reps or a time.`;
    return;
  }
  const child = readChild(pair);
  const isProperty =
    !hasField(pair, 'work', 'rest', 'rounds', 'sets') && child.children.length === 0;
  if (!(hasEvidence(child) || child.facts.weights) || (isProperty && getAmount(child.facts)))
    return addRemark(entry, pair);
  // `target: {reps: 10}` and `duration: {minutes: 5}`
  if (isProperty) return addPairs(entry, value.pairs);
  // `rest: {duration: 30}` and `repeat: {times: 4, steps: […]}`
  if (field === 'rest') child.type = 'rest';
  if (field === 'sets') entry.childKind = 'sets';
  addChildren(entry, [child]);
}

/** Returns the pairs of a mapping that describes its parent, such as `settings` or `exercise: {name: …}`. */
function findInlinedPairs({ field, value }: Pair): Pair[] | null {
  if (value.kind !== 'map') return null;
  const { pairs } = value;
  if (field === 'settings')
    return pairs.filter((pair) => isValuePair(pair) || pair.field === 'unit');
  if (field === 'format' && pairs.every(isValuePair)) return pairs;
  const isHeader = (pair: Pair) => hasField(pair, 'name', 'unit', 'note', 'metadata');
  if (field === 'wrapper' && pairs.every(isHeader)) return pairs;
  if (field !== 'exercise' || !findPair(pairs, 'name') || pairs.some(isValuePair)) return null;
  return pairs.map((pair) => (pair.field === 'name' ? { ...pair, field } : pair));
}

/** Reads a pair as if it were alone in its mapping. */
function readPair(pair: Pair): Entry {
  const getText = () => formatPair(pair);
  return readMap(createEntry(pair.lineNumber, getText), [pair]);
}

function addPair(entry: Entry, pair: Pair, pairs: readonly Pair[]): void {
  const { field } = pair;
  if (isUnread(pair) || hasField(pair, 'reference', 'variant') || isEmptyPair(pair)) return;
  const isNote = isInstructionList(pair, pairs);
  if (addProperty(entry, isNote ? { ...pair, field: 'note' } : pair)) return;
  if (isValuePair(pair)) return addValuePair(entry, pair, pairs);

  const inlinedPairs = findInlinedPairs(pair);
  if (inlinedPairs) {
    if (field === 'format') applyHeading(entry, pair.key);
    addPairs(entry, inlinedPairs);
  } else if (field === 'defaults' || field === 'restBetweenExercises') {
    const settings: Pair = { ...pair, field: field === 'defaults' ? 'settings' : 'rest' };
    entry.defaults = { ...entry.defaults, ...readPair(settings).facts };
  } else if (field === 'steps' || field === 'workouts') addItems(entry, pair, field);
  else if (field === 'setList') addItems(entry, pair, 'sets');
  else if (isOwnSuperset(pair, pairs)) {
    addItems(entry, pair, 'steps');
    entry.facts.isInterleaved = true;
  } else addChildren(entry, [readChild(pair)]);
}

function addPairs(entry: Entry, pairs: readonly Pair[]): void {
  // In `{Squat: 5, Rest: 30s, Burpee: 5}`, the rest is an entry and not a property.
  const isSequence = pairs.every((pair) => hasField(pair, null, 'rest'));
  const hasRestEntries = isSequence && findPair(pairs.slice(1, -1), 'rest');
  for (const pair of pairs) {
    if (!hasRestEntries || pair.field !== 'rest') addPair(entry, pair, pairs);
    else addChildren(entry, [readPair(pair)]);
  }
  for (const pair of pairs)
    if (pair.field === 'variant' && !isEmptyPair(pair)) addVariant(entry, pair);
}

function readMap(entry: Entry, pairs: readonly Pair[]): Entry {
  addPairs(entry, pairs);
  const { facts, children } = entry;
  // A step needs only one readable target, as in `{reps: lots, duration: 30s}`.
  if (facts.targets) entry.error = undefined;
  const hasPrescription = hasTarget(facts) || facts.setCount !== undefined || Boolean(entry.error);
  const startsWithName = pairs[0]?.field === null && findText(pairs[0].value) === '';
  if (hasPrescription && startsWithName && !entry.name) {
    // `- Squat:` with its properties at the same indentation
    entry.name = pairs[0]?.key;
    children.shift();
  }

  const id = findText(pairs.find(({ key }) => key === 'id')?.value) ?? undefined;
  if (hasPrescription && isCatalogueName(id)) entry.name ??= id;
  const hasMembers = children.some((child) => !child.hasUnknownKey || hasEvidence(child));
  if (!hasMembers) readTargetFromName(entry);
  const heading = entry.name ?? entry.label ?? '';
  if (hasMembers && entry.childKind !== 'sets') {
    applyHeading(entry, heading);
    entry.label ??= findText(pairs.find(({ key }) => /^date$/i.test(key))?.value) ?? undefined;
  } else entry.facts = { ...findSection(heading), ...entry.facts };
  if (hasPrescription) raiseEvidence(entry, hasMembers ? EVIDENCE.probable : EVIDENCE.certain);
  if (isCatalogueName(entry.name)) raiseEvidence(entry, EVIDENCE.probable);
  return entry;
}

/** Puts `warmup` first and `cooldown` last, because some tools sort a mapping's keys. */
function sortSections(pairs: readonly Pair[]): Pair[] {
  const getOrder = ({ key }: Pair) => SECTION_ORDER[findSection(key).section ?? 'main'];
  return [...pairs].sort((first, second) => getOrder(first) - getOrder(second));
}

/** An item such as `- Hollow rock: 30s` is its one pair. */
function readItem(item: TreeNode): Entry {
  const entry = readEntry(item);
  const [child] = entry.children;
  if (getPairs(item).length !== 1 || child === undefined || entry.childKind) return entry;
  if (hasTarget(child.facts) && !getAmount(child.facts)) raiseEvidence(child, EVIDENCE.probable);
  return { ...child, hasUnknownKey: false };
}

/** In `[{round: 1, …}, {round: 2, …}]`, the key numbers the items and repeats nothing. */
function markNumberingAsMetadata(itemPairs: readonly Pair[], keyPattern: RegExp): void {
  const getNumber = (pair?: Pair) => Number(findText(pair?.value) ?? NaN);
  const pairs = itemPairs.filter((pair) => keyPattern.test(pair.key) && getNumber(pair) >= 0);
  const isNext = (pair: Pair, index: number) =>
    getNumber(pair) <= 1 || getNumber(pair) === getNumber(pairs[index - 1]) + 1;
  const isSetList = pairs[0]?.field === 'sets' && !itemPairs.some(isNamePair);
  if (isSetList || pairs.every(isNext)) for (const pair of pairs) pair.field = 'metadata';
}

/** Reads any node. Each scalar becomes a fact, a name, a note or a child, unless its key is metadata. */
export function readEntry(node: TreeNode): Entry {
  const text = findText(node);
  if (text !== null) return readText(text, node.lineNumber);
  const entry = createEntry(node.lineNumber, () => formatNode(node));
  if (node.kind === 'error') return { ...entry, error: node.reason, evidence: EVIDENCE.probable };
  if (node.kind !== 'list') return readMap(entry, sortSections(getPairs(node)));
  const itemPairs = node.items.flatMap(getPairs);
  if (isSplitMap(node.items)) return readMap(entry, itemPairs);
  for (const pattern of [/^set$/i, /^round$/i]) markNumberingAsMetadata(itemPairs, pattern);
  const items = node.items.filter((item) => findText(item) !== '');
  return addChildren(entry, nestUnderHeadings(items.map((item) => readItem(item))));
}
