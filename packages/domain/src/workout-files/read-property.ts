import { quoteText } from '../import-files';
import { isJsonEqual } from '../sync/fields';
import { type Entry, EVIDENCE, getAmount, hasTarget } from './entry';
import { humanizeName, isCatalogueName } from './names';
import { MARKER_PATTERN, parseLine } from './parse-line';
import { applyHeading, readText } from './read-text';
import { addRemark } from './read-value';
import { findText, formatNode, formatPair, getPairs, type Pair } from './tree';

/** The unit that a `unit`, `type` or `endCondition` gives to the number beside it. */
const MEASURES = Object.entries({
  min: /\bmin(ute)?s?\b/i,
  s: /\b(s|sec(ond)?s?|timed?|duration|hold|countdown)\b/i,
  reps: /\b(reps?|repetitions?|count)\b/i,
  metres: /\b(distance|m|met(er|re)s?)\b/i,
  km: /\b(km|kilomet(er|re)s?)\b/i,
  mi: /\b(mi|miles?)\b/i,
  cal: /\b(k?cal|calories)\b/i,
});

export function findSiblingUnit({ field }: Pair, pairs: readonly Pair[]): string | null {
  if (field !== 'amount' && field !== 'duration' && field !== 'reps') return null;
  // `units` concerns the whole file.
  const isMeasure = (pair: Pair) =>
    pair.field === 'unit' ? !/s$/i.test(pair.key) : pair.field === 'type' && field === 'amount';
  const text = pairs.flatMap((pair) => (isMeasure(pair) ? formatNode(pair.value) : [])).join(' ');
  const measures = field === 'duration' ? MEASURES.slice(0, 2) : MEASURES;
  return text === '' ? null : (measures.find(([, pattern]) => pattern.test(text))?.[0] ?? null);
}

function addLabel(entry: Entry, label: string): void {
  entry.label = entry.label === undefined ? label : `${entry.label} – ${label}`;
}

/** Of `name: Main lift` and `exercise: Squat`, one is the name and the other becomes the label. */
function addName(entry: Entry, name: string, isExerciseName: boolean): void {
  const rateName = (text: string, isExercise = false) =>
    /^[\da-f-]*\d[\da-f-]*$/i.test(text)
      ? -1
      : Number(isCatalogueName(text)) * 2 + Number(isExercise);
  const earlierName = entry.name;
  const isBetter =
    !earlierName || rateName(name, isExerciseName) > rateName(earlierName, entry.isExerciseName);
  if (earlierName) addLabel(entry, isBetter ? earlierName : name);
  if (isBetter) entry.name = name;
  entry.isExerciseName ||= isExerciseName;
}

/** Adds a pair that describes `entry`. Returns false if the pair is a value or an entry of its own. */
export function addProperty(entry: Entry, pair: Pair): boolean {
  const { field, value } = pair;
  const { facts } = entry;
  const text = formatNode(value);
  const namesPartner = field === 'superset' && value.kind === 'text' && isCatalogueName(text);
  if (field === 'note') entry.notes.push(text);
  else if (field === 'remark') addRemark(entry, pair);
  else if (field === 'partner' || namesPartner) {
    facts.partnerName = text;
    addRemark(entry, pair);
  } else if (field === 'distance') facts.distance = formatPair(pair);
  else if (field === 'type') {
    const words = getPairs(value).map((inner) => formatNode(inner.value));
    entry.type ??= words.find((word) => /^\D/.test(word)) ?? text;
    applyHeading(entry, text);
  } else if (field === 'unit') {
    if (/\b(kgs?|kilo(gram)?s?|metric)\b/i.test(text)) facts.weightUnit = 'kg';
    if (/\b(lbs?|pounds?|imperial)\b/i.test(text)) facts.weightUnit = 'lb';
  } else return findText(value) !== null && addScalar(entry, pair, text);
  return true;
}

function addScalar(entry: Entry, pair: Pair, text: string): boolean {
  const { field, key } = pair;
  const { facts } = entry;
  const [isTrue, isCount] = [/^(true|yes)$/i.test(text), /^\d+$/.test(text)];
  const isTitle = field === 'wrapper' && readText(text, 0).evidence < EVIDENCE.certain;
  if (field === 'name' || field === 'exercise') addName(entry, text, field === 'exercise');
  else if (field === 'label' || (isTitle && !text.includes('\n')))
    addLabel(entry, humanizeName(isCount ? `${key} ${text}` : text));
  else if (field === 'rest' && isTrue) entry.type = 'rest';
  else if (field === 'perSide' && (isTrue || text === '2')) facts.isPerSide = true;
  else if (field === 'warmUp' && isTrue) facts.section = 'warmUp';
  else if (field === 'format' && (isTrue || !parseLine(text)[0].name))
    applyHeading(entry, `${key.replace(/^is/i, '')} ${text}`);
  else if (isCount && (field === 'steps' || /^circuit$/i.test(key)))
    facts.roundCount = Number(text);
  else if (isCount && field === 'setList') facts.setCount = Number(text);
  else if (field === 'groupId' || (field === 'superset' && (isTrue || text.length <= 3)))
    facts.groupId = text;
  else if (field === 'perSide' || (isCount && (field === 'warmUp' || field === 'workouts')))
    addRemark(entry, pair);
  else return false;
  return true;
}

/** Completes the name with a pair such as `equipment: dumbbell`, if the catalogue has that variant. */
export function addVariant(entry: Entry, pair: Pair): void {
  const name = `${humanizeName(entry.name ?? '')} (${formatNode(pair.value)})`;
  if (entry.name && entry.childKind !== 'steps' && isCatalogueName(name)) entry.name = name;
  // A list of equipment describes the gym.
  else if (pair.value.kind !== 'list') addRemark(entry, pair);
}

/** Reads what an exercise has in its name or key, as in `name: A1. Squat 3x10`. */
export function readTargetFromName(entry: Entry): void {
  const property = entry.name === undefined ? 'label' : 'name';
  const text = entry[property] ?? '';
  const [{ name, facts, notes, flags }, ...otherParts] = parseLine(text);
  if (facts.groupId && name) {
    entry.facts.groupId ??= facts.groupId;
    entry[property] = text.replace(MARKER_PATTERN, '');
  }
  if (!facts.targets && /(each|per) (side|leg|arm)\)?$/i.test(text)) entry.facts.isPerSide = true;
  // The number in "Station 1" is part of the name.
  const isNumbered = /^\D+\d+$/.test(entry[property] ?? '') && !isCatalogueName(name);
  const { targets = facts.targets } = entry.facts;
  if (facts.targets && !getAmount(facts) && !isJsonEqual(targets, facts.targets))
    entry.flags.push(`The target in the name ${quoteText(text)} is not used.`);
  if (hasTarget(entry.facts) || !hasTarget(facts) || isNumbered || otherParts.length > 0) return;
  entry[property] = name;
  entry.facts = { ...facts, ...entry.facts };
  entry.evidence = EVIDENCE.certain;
  entry.notes.unshift(...notes);
  entry.flags.push(...flags);
}
