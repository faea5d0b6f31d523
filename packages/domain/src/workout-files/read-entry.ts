import { catchImportError, ImportError } from '../import-files/import-error';
import { createEntry, type Entry, EVIDENCE, hasTarget } from './entry';
import { humanizeName, isCatalogueName, quoteText } from './names';
import { parseHeading, parseLine } from './parse-line';
import {
  addChildren,
  applyHeading,
  applySection,
  nestUnderHeadings,
  readLabelledText,
  readText,
} from './read-text';
import { addRemark, addValue, isValueField, type ValueField } from './read-value';
import type { References } from './references';
import type { Field } from './synonyms';
import {
  createMapNode,
  findPair,
  findText,
  formatNode,
  formatPair,
  getPairs,
  type Pair,
  type TreeNode,
} from './tree';

/** A value that states nothing. */
const EMPTY_PATTERN = /^(|false|no|none|n\/a)$/i;
const TRUE_PATTERN = /^(true|yes)$/i;
const COUNT_PATTERN = /^\d+$/;
const TARGET_FIELDS: (Field | null)[] = ['reps', 'repsPerSide', 'duration', 'work', 'distance'];
const DESCRIPTIVE_FIELDS: (Field | null)[] = ['name', 'unit', 'note', 'metadata'];
/** The unit that a `unit`, `type` or `endCondition` gives to the number beside it. */
const MEASURES = [
  { pattern: /\bmin(ute)?s?\b/i, unit: 'min' },
  { pattern: /\b(s|sec(ond)?s?|timed?|duration|hold|countdown)\b/i, unit: 's' },
  { pattern: /\b(reps?|repetitions?|count)\b/i, unit: 'reps' },
  { pattern: /\b(distance|m|met(er|re)s?)\b/i, unit: 'metres' },
  { pattern: /\b(km|kilomet(er|re)s?)\b/i, unit: 'km' },
  { pattern: /\b(mi|miles?)\b/i, unit: 'mi' },
  { pattern: /\b(k?cal|calories)\b/i, unit: 'cal' },
];

function findSiblingUnit(pairs: readonly Pair[], field: ValueField): string | null {
  if (field !== 'amount' && field !== 'duration' && field !== 'reps') return null;
  const isMeasure = (pair: Pair) =>
    (pair.field === 'unit' && !/s$/i.test(pair.key)) ||
    (pair.field === 'type' && field === 'amount');
  const text = pairs
    .filter(isMeasure)
    .map(({ value }) => formatNode(value))
    .join(' ');
  const unit = text === '' ? undefined : MEASURES.find(({ pattern }) => pattern.test(text))?.unit;
  return unit === undefined || (field === 'duration' && !['s', 'min'].includes(unit)) ? null : unit;
}

/** Reads a pair whose value is an entry of its own. The key is its label or its heading. */
function readChild(pair: Pair, references: References): Entry {
  const { key, value, field, lineNumber } = pair;
  const text = findText(value);
  const isStructure = field !== null && !['warmUp', 'superset', 'format'].includes(field);
  const child =
    text === null || isStructure
      ? readEntry(value, references)
      : readLabelledText(key, text, lineNumber);
  if (text === null && !isStructure) {
    if (field === null && parseHeading(key).hasName)
      child.label = [key, child.label].filter(Boolean).join(' – ');
    if (child.children.length === 0) readTargetFromName(child);
    if (child.label?.startsWith(key) !== false) applyHeading(child, key);
    if (
      isCatalogueName(key) &&
      child.children.some(({ facts, hasUnknownKey }) => hasTarget(facts) && !hasUnknownKey)
    )
      child.evidence = EVIDENCE.certain;
  }
  if (field === 'superset') child.facts.isInterleaved = true;
  return Object.assign(child, {
    lineNumber,
    getText: () => formatPair(pair),
    hasUnknownKey: field === null && !child.facts.section,
  });
}

/** Adds the items under a key such as `exercises` or `sets` as children of `entry` itself. */
function addItems(
  entry: Entry,
  pair: Pair,
  kind: Entry['childKind'],
  references: References,
): void {
  const container = readChild({ ...pair, field: 'steps' }, references);
  const isPlain =
    container.children.length > 0 &&
    container.childKind === null &&
    (container.name ?? container.exerciseName ?? container.label ?? container.error) === null &&
    Object.keys({ ...container.facts, ...container.defaults, ...container.notes }).length === 0;
  const items = isPlain ? container.children : [container];
  for (const item of items) {
    item.hasUnknownKey = false;
    if (kind === 'sets') item.evidence = EVIDENCE.certain;
  }
  addChildren(entry, items);
  entry.evidence = Math.max(entry.evidence, EVIDENCE.probable);
  if (entry.childKind !== 'workouts') entry.childKind = kind;
}

function addName(entry: Entry, property: 'name' | 'exerciseName', text: string): void {
  const earlierText = entry[property];
  // Of `exercise_id: 17` and `exercise_name: Squat`, the second is the name.
  const isBetter =
    earlierText === null ||
    (isCatalogueName(text) && !isCatalogueName(earlierText)) ||
    /^[\da-f-]*\d[\da-f-]*$/i.test(earlierText);
  if (isBetter) entry[property] = text;
  if (earlierText !== null) entry.notes.push(isBetter ? earlierText : text);
}

function addVariant(entry: Entry, pair: Pair): void {
  // A list of equipment describes the gym.
  const text = findText(pair.value) ?? '';
  const property = entry.exerciseName === null ? 'name' : 'exerciseName';
  const name = `${humanizeName(entry[property] ?? '')} (${text})`;
  if (EMPTY_PATTERN.test(text)) return;
  if (entry[property] !== null && entry.childKind !== 'steps' && isCatalogueName(name))
    entry[property] = name;
  else addRemark(entry, pair);
}

/** Adds a pair whose value is a scalar. Returns false if the pair is an entry of its own. */
function addScalar(entry: Entry, pair: Pair, text: string): boolean {
  const { field, key } = pair;
  const isCount = COUNT_PATTERN.test(text);
  if (field === 'name' || field === 'exercise')
    addName(entry, field === 'name' ? 'name' : 'exerciseName', text);
  else if (
    field === 'label' ||
    (field === 'wrapper' &&
      !text.includes('\n') &&
      parseLine(text)[0].facts.setCount === undefined &&
      readText(text, 0).evidence < EVIDENCE.certain)
  )
    entry.label = [entry.label, isCount ? `${humanizeName(key)} ${text}` : humanizeName(text)]
      .filter(Boolean)
      .join(' – ');
  else if (field === 'distance')
    entry.facts.distance = /^[\d.]+$/.test(text) ? formatPair(pair) : text;
  else if (field === 'rest' && TRUE_PATTERN.test(text)) entry.type = 'rest';
  else if (field === 'perSide' && (TRUE_PATTERN.test(text) || text === '2'))
    entry.facts.isPerSide = true;
  else if (field === 'warmUp' && TRUE_PATTERN.test(text)) entry.facts.section = 'warmUp';
  else if (field === 'warmUp' && isCount) addRemark(entry, pair);
  else if (field === 'format' && (TRUE_PATTERN.test(text) || parseLine(text)[0].name === null))
    applyHeading(
      entry,
      `${key.replace(/^is_?/i, '')} ${TRUE_PATTERN.test(text) ? '' : text}`.trim(),
    );
  else if (
    isCount &&
    (field === 'steps' || field === 'setList' || (field === 'superset' && /^circuit/i.test(key)))
  )
    entry.facts[field === 'setList' ? 'setCount' : 'roundCount'] = Number(text);
  else if (field === 'groupId' || (field === 'superset' && /^(\w{1,3}|true|yes)$/.test(text)))
    entry.facts.groupId = text;
  else if (field === 'workouts' && !/\p{L}/u.test(text)) addRemark(entry, pair);
  else return false;
  return true;
}

/** Reads a pair such as `reps: 8-12`, or a list of sets under such a key. */
function addValuePair(
  entry: Entry,
  pair: Pair,
  field: ValueField,
  pairs: readonly Pair[],
  references: References,
): void {
  const { value } = pair;
  const holdsEntries =
    value.kind === 'list'
      ? field === 'sets' ||
        field === 'rounds' ||
        value.items.some((item) => findText(item) === null)
      : findText(value) === null;
  const isOtherTarget =
    field === 'amount' && pairs.some((other) => TARGET_FIELDS.includes(other.field));
  if (isOtherTarget) return addRemark(entry, pair);
  if (!holdsEntries || value.kind === 'unknown-tag') {
    const isRead = addValue(entry, pair, field, findSiblingUnit(pairs, field));
    if (!isRead && (TARGET_FIELDS.includes(field) || field === 'sets' || field === 'rounds'))
      entry.error ??= `${quoteText(formatPair(pair))} is not a number of ${field === 'sets' || field === 'rounds' ? field : 'reps or a time'}.`;
    return;
  }
  if (value.kind === 'list')
    return addItems(entry, pair, field === 'sets' ? 'sets' : 'steps', references);
  const child = readChild(pair, references);
  const isProperty =
    !['work', 'rest', 'rounds', 'sets'].includes(field) && child.children.length === 0;
  const isUnitless = isProperty && child.facts.targets?.[0]?.amount !== undefined;
  if (isUnitless || (child.evidence === EVIDENCE.none && !child.facts.weights))
    return addRemark(entry, pair);
  // `target: {reps: 10}` and `duration: {minutes: 5}`
  if (isProperty) return addPairs(entry, getPairs(value), references);
  if (field === 'rest') child.type = 'rest';
  if (field === 'sets') entry.childKind = 'sets';
  // `work: {duration: 30}` and `repeat: {times: 4, steps: […]}`
  addChildren(entry, [child]);
}

/** True for `steps: [Stand tall, Lower slowly]` in an exercise. */
function isInstructionList({ key, value }: Pair, pairs: readonly Pair[]): boolean {
  if (
    !/^steps$/i.test(key) ||
    value.kind !== 'list' ||
    !findPair(pairs, 'name') ||
    findPair(pairs, 'work')
  )
    return false;
  const isInstruction = (item: TreeNode) =>
    item.kind === 'text' && readText(item.text, 0).evidence === EVIDENCE.none;
  return (
    pairs.some(({ field }) => TARGET_FIELDS.includes(field)) && value.items.every(isInstruction)
  );
}

function addPair(entry: Entry, pair: Pair, pairs: readonly Pair[], references: References): void {
  const { field, value } = pair;
  const text = findText(value);
  if (field === 'metadata' || field === 'library' || field === 'reference' || field === 'templates')
    return;
  if (text !== null && EMPTY_PATTERN.test(text) && (field !== null || text !== '')) return;
  if (text === '0' && (TARGET_FIELDS.includes(field) || field === 'amount')) return;
  if (value.kind === 'list' && value.items.length === 0) return;
  if (
    field === 'set' &&
    text !== null &&
    COUNT_PATTERN.test(text) &&
    !findPair(pairs, 'name') &&
    !findPair(pairs, 'exercise')
  )
    return;
  if (field === 'set') return addValuePair(entry, pair, 'sets', pairs, references);
  if (text !== null && addScalar(entry, pair, text)) return;
  if (isValueField(field)) return addValuePair(entry, pair, field, pairs, references);

  const innerPairs = getPairs(value);
  const settingPairs = innerPairs.filter(
    (inner) => isValueField(inner.field) || inner.field === 'unit',
  );
  if (field === 'note') entry.notes.push(formatNode(value));
  else if (field === 'remark' || field === 'perSide' || field === 'distance')
    addRemark(entry, pair);
  else if (field === 'type') {
    const type = formatNode(value);
    entry.type ??=
      text ??
      innerPairs.map((inner) => formatNode(inner.value)).find((word) => /^\p{L}/u.test(word)) ??
      null;
    applyHeading(entry, type);
  } else if (field === 'unit') {
    const unitText = formatNode(value);
    if (/\b(kgs?|kilo(gram)?s?|metric)\b/i.test(unitText)) entry.facts.weightUnit = 'kg';
    else if (/\b(lbs?|pounds?|imperial)\b/i.test(unitText)) entry.facts.weightUnit = 'lb';
  } else if (field === 'defaults')
    entry.defaults = readEntry(createMapNode(settingPairs, pair.lineNumber), references).facts;
  else if (field === 'settings' && value.kind === 'map') addPairs(entry, settingPairs, references);
  else if (
    field === 'format' &&
    value.kind === 'map' &&
    settingPairs.length === innerPairs.length
  ) {
    applyHeading(entry, pair.key);
    addPairs(entry, settingPairs, references);
  } else if (
    field === 'exercise' &&
    findPair(innerPairs, 'name') &&
    !innerPairs.some((inner) => isValueField(inner.field))
  )
    addPairs(
      entry,
      innerPairs.map((inner) => (inner.field === 'name' ? { ...inner, field } : inner)),
      references,
    );
  else if (
    field === 'wrapper' &&
    value.kind === 'map' &&
    innerPairs.every((inner) => DESCRIPTIVE_FIELDS.includes(inner.field))
  )
    addPairs(entry, innerPairs, references);
  else if (isInstructionList(pair, pairs)) entry.notes.push(formatNode(value));
  else if (field === 'steps' || field === 'workouts') addItems(entry, pair, field, references);
  else if (field === 'setList') addItems(entry, pair, 'sets', references);
  else addChildren(entry, [readChild(pair, references)]);
}

function addPairs(entry: Entry, pairs: readonly Pair[], references: References): void {
  // In `{Squat: 5, Rest: 30s, Burpee: 5}`, the rest is an entry and not a property.
  const firstRestIndex = pairs.findIndex(({ field }) => field === 'rest');
  const hasRestEntries =
    firstRestIndex > 0 &&
    firstRestIndex < pairs.length - 1 &&
    pairs.every(({ field }) => field === null || field === 'rest');
  for (const pair of pairs) {
    if (hasRestEntries && pair.field === 'rest')
      addChildren(entry, [readEntry(createMapNode([pair], pair.lineNumber), references)]);
    else if (pair.field !== 'variant') addPair(entry, pair, pairs, references);
  }
  for (const pair of pairs) if (pair.field === 'variant') addVariant(entry, pair);
}

/** Reads the target of an exercise that has it in its name, as in `name: Squat 3x10`. */
function readTargetFromName(entry: Entry): void {
  const property = (['exerciseName', 'name', 'label'] as const).find((key) => entry[key] !== null);
  if (property === undefined) return;
  const [part, ...otherParts] = parseLine(entry[property] ?? '');
  if (part.facts.groupId !== undefined && part.name !== null) {
    entry.facts.groupId ??= part.facts.groupId;
    entry[property] = (entry[property] ?? '').replace(/^\S+ /, '');
  }
  // The number in "Station 1" is part of the name.
  const isNumbered =
    part.facts.targets?.[0]?.amount !== undefined &&
    part.isNameFirst &&
    !part.facts.setCount &&
    !isCatalogueName(part.name);
  if (hasTarget(entry.facts) || !hasTarget(part.facts) || isNumbered || otherParts.length > 0)
    return;
  entry[property] = part.name;
  entry.facts = { ...part.facts, ...entry.facts };
  entry.notes.unshift(...part.notes);
  entry.flags.push(...part.flags);
  entry.evidence = EVIDENCE.certain;
}

const SECTION_ORDER = { warmUp: -1, coolDown: 1 };

function readMap(entry: Entry, ownPairs: readonly Pair[], references: References): Entry {
  const error = catchImportError(() =>
    references.applyTo(ownPairs, (pairs) => addPairs(entry, pairs, references)),
  );
  const { facts, children } = entry;
  // A step needs only one readable target, as in `{reps: max, duration: 30s}`.
  if (facts.targets !== undefined && !entry.error?.match(/(sets|rounds)\.$/)) entry.error = null;
  if (error instanceof ImportError)
    Object.assign(entry, { error: error.message, evidence: EVIDENCE.certain });

  const [firstPair] = ownPairs;
  const [firstChild] = children;
  // `- Squat:` with its properties at the same indentation
  if (
    firstPair?.field === null &&
    findText(firstPair.value) === '' &&
    ownPairs.length > 1 &&
    (entry.name ?? entry.exerciseName) === null &&
    (hasTarget(facts) || facts.setCount) &&
    firstChild?.children.length === 0
  ) {
    entry.name = firstPair.key;
    children.shift();
  }
  if (
    ownPairs.length === 1 &&
    firstChild &&
    children.length === 1 &&
    entry.childKind === null &&
    (firstPair?.field === 'warmUp' || firstChild.facts.section) &&
    firstChild.children.length === 0
  )
    return firstChild;

  const heading = entry.name ?? entry.label;
  const hasExercises = children.some(
    (child) => !child.hasUnknownKey || child.evidence > EVIDENCE.none,
  );
  if (!hasExercises) readTargetFromName(entry);
  else if (entry.childKind !== 'sets')
    entry.label ??= findText(ownPairs.find(({ key }) => /^date$/i.test(key))?.value);
  if (heading !== null && hasExercises && entry.childKind !== 'sets') applyHeading(entry, heading);
  else if (heading !== null) applySection(entry, heading);
  if (facts.targets || facts.distance || facts.setCount || entry.error)
    entry.evidence = Math.max(entry.evidence, hasExercises ? EVIDENCE.probable : EVIDENCE.certain);
  if (isCatalogueName(entry.exerciseName ?? entry.name))
    entry.evidence = Math.max(entry.evidence, EVIDENCE.probable);
  // A mapping has no order, and some tools sort its keys.
  const getOrder = (child: Entry) =>
    child.facts.section &&
    ownPairs.some(
      (pair) =>
        pair.lineNumber === child.lineNumber && (pair.field === 'warmUp' || pair.field === null),
    )
      ? SECTION_ORDER[child.facts.section]
      : 0;
  if (children.some((child) => child.facts.section))
    children.sort((first, second) => getOrder(first) - getOrder(second));
  return entry;
}

/** True for `[{sets: 3}, {reps: 10}]`, which is one mapping that is written as a list. */
function isSplitMap(items: readonly TreeNode[]): boolean {
  const fields = items.map((item) =>
    getPairs(item).length === 1 ? getPairs(item)[0]?.field : null,
  );
  const isProperty = (field?: Field | null) =>
    field === 'name' || field === 'note' || field === 'remark' || isValueField(field ?? null);
  return (
    items.length > 1 &&
    fields.every(isProperty) &&
    new Set(fields).size === fields.length &&
    items.every((item) => getPairs(item)[0]?.value.kind === 'text')
  );
}

/** An item such as `- Hollow rock: 30s` is its one pair. */
function readItem(item: TreeNode, references: References): Entry {
  const entry = readEntry(item, references);
  const [child] = entry.children;
  if (getPairs(item).length !== 1 || child === undefined || entry.childKind !== null) return entry;
  if (hasTarget(child.facts) && child.facts.targets?.[0]?.amount === undefined)
    child.evidence = Math.max(child.evidence, EVIDENCE.probable);
  return Object.assign(child, { hasUnknownKey: false });
}

/** Reads any node. Each scalar becomes a fact, a name, a note or a child, unless its key is metadata. */
export function readEntry(node: TreeNode, references: References): Entry {
  const text = findText(node);
  if (text !== null) return readText(text, node.lineNumber);
  const entry = createEntry(node.lineNumber, () => formatNode(node));
  if (node.kind === 'unknown-tag')
    return Object.assign(entry, {
      error: `The tag ${node.tag} is not supported.`,
      evidence: EVIDENCE.probable,
    });
  if (node.kind !== 'list') return readMap(entry, getPairs(node), references);
  if (isSplitMap(node.items)) return readMap(entry, node.items.flatMap(getPairs), references);
  const items = node.items.filter((item) => findText(item) !== '');
  return addChildren(entry, nestUnderHeadings(items.map((item) => readItem(item, references))));
}
