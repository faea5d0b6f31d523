import { getExerciseKey } from '../exercises/exercise-reference';
import { catchImportError, ImportError, quoteText } from '../import-files';
import { checkStepCount, createSets, type StepItem } from './create-sets';
import {
  createEntry,
  type Entry,
  EVIDENCE,
  type Facts,
  getAmount,
  getDurationSec,
  hasEvidence,
  hasTarget,
} from './entry';
import { convertFormatToRounds } from './formats';
import type { SkipEntry } from './import-result';
import { humanizeName, humanizePair, isCatalogueName, isRestName, resolveExercise } from './names';
import { describeUnread } from './parse-line';

/** A block's longer time is its length, and not a time for each exercise. */
const MAX_INHERITED_SEC = 120;
/** Names a kind of set, and not an exercise. */
const SET_NAME_PATTERN =
  /^(warm.?up|working|work(?=.?set)|normal|regular|top|heavy|light|back.?off|drop|failure|amrap|left|right|week)?[ _-]?(sets?)?[ _-]?\d*$/i;
/** An unknown key with one of these words can change what the exercise prescribes. */
const PRESCRIPTION_PATTERN =
  /^[^:]*(sets?(?![a-z])|reps?(?![a-z])|weight|load|rest|hold|round|side|unilateral)[^:]*: (\d|true|yes|each|both)/i;
const UNPAIRED_MESSAGE = 'The rest of its superset or circuit is unclear, so it is done alone.';
const SECTION_NAMES = { warmUp: 'Warm-up', coolDown: 'Cool-down' };

export type Item = StepItem | { restSec: number; lineNumber: number; notes: string[] };
/** The items of each set or round. A superset takes one of each exercise in turn. */
type Sets = Item[][];

/** What an entry gets from the entries around it. `name` names a set that has no name. */
interface Scope {
  defaults: Facts;
  name?: string;
  skipEntry: SkipEntry;
}

export const isStepItem = (item: Item): item is StepItem => 'step' in item;
const listTitles = ({ name, label }: Entry) => [name, label].flatMap((title) => title || []);
const isWarmUpName = (name: string) => /^warm.?up$/i.test(name);
const copyItems = (items: Item[]) => items.map((item) => ({ ...item }));
const listSteps = (sets: Sets) => sets.flat().filter(isStepItem);

/** A phase that is named "Recovery" is a step, since it has a pace of its own. */
function isRest({ name, label, type, facts }: Entry): boolean {
  if (!name && !label && facts.restsSec && !hasTarget(facts))
    return !facts.setCount && !facts.weights;
  return !isCatalogueName(name) && [name?.replace(/^recovery$/i, ''), label, type].some(isRestName);
}

/** Splits the children into exercises or blocks, and properties such as `grip: wide`. */
export function splitChildren({ name, label, facts, children, childKind, isExerciseName }: Entry) {
  // A warm-up of 10 minutes that only names its drills is one step.
  const isTimedSection =
    facts.section &&
    (getDurationSec(facts) ?? 0) > MAX_INHERITED_SEC &&
    children.every((child) => !hasTarget(child.facts) && child.children.length === 0);
  const isExercise =
    (isExerciseName === true || isCatalogueName(name ?? label)) &&
    (hasTarget(facts) || facts.setCount);
  const isMapOfExercises = !name && !childKind && !hasTarget(facts);
  const isMember = (child: Entry) =>
    isExercise || isTimedSection
      ? child.evidence === EVIDENCE.certain || (child.facts.section && hasEvidence(child))
      : !child.hasUnknownKey || hasEvidence(child) || (isMapOfExercises && hasTarget(child.facts));
  const properties = children.filter((child) => !isMember(child));
  return { members: children.filter(isMember), properties };
}

/** Returns the entry's name or the inherited one, and its other titles as notes. */
function chooseName(entry: Entry, scope: Scope, type?: string) {
  const ownName = entry.name ?? entry.label ?? type;
  const chosenName = SET_NAME_PATTERN.test(ownName ?? '') ? (scope.name ?? ownName) : ownName;
  const titles = listTitles(entry).filter((text) => text !== chosenName && !isWarmUpName(text));
  return { name: chosenName, titles: titles.map(humanizeName) };
}

function expandExercise(entry: Entry, scope: Scope, notes: string[]): Sets {
  const { lineNumber, facts: ownFacts, flags } = entry;
  if (entry.error) throw new ImportError(entry.error);
  if (isRest(entry)) {
    const restSec = getDurationSec(ownFacts) ?? getAmount(ownFacts) ?? ownFacts.restsSec?.[0];
    if (restSec === undefined) throw new ImportError('The rest has no time.');
    const titles = listTitles(entry).filter((title) => !isRestName(title));
    return [[{ restSec, lineNumber, notes: [...titles, ...notes, ...flags] }]];
  }

  const { name, titles } = chooseName(entry, scope, entry.type);
  const facts: Facts = { ...scope.defaults, ...ownFacts };
  if (ownFacts.distance) facts.targets = ownFacts.targets;
  if (facts.roundCount !== undefined) facts.setCount = facts.roundCount * (ownFacts.setCount ?? 1);
  if (facts.format === 'amrap') facts.targets ??= [{ durationSec: facts.capSec }];
  if (facts.format) titles.push(facts.format.toUpperCase());
  // In a superset, the rest after an exercise follows each of its sets.
  if (facts.groupId && facts.restAfterSec && !facts.restsSec?.[0])
    facts.restsSec = [facts.restAfterSec];
  if (!name && facts.targets && !getDurationSec(facts) && !facts.section)
    throw new ImportError(`${quoteText(entry.getText())} has no exercise name.`);
  const unnamedTitle = facts.targets ? 'Interval' : entry.getText();
  const title = name ?? (facts.section ? SECTION_NAMES[facts.section] : unnamedTitle);
  const sets: Sets = createSets(title, { facts, flags, notes: [...titles, ...notes] }, lineNumber);
  if (facts.restAfterSec) sets.at(-1)?.push({ restSec: facts.restAfterSec, lineNumber, notes: [] });
  return sets;
}

/** Marks the steps as one superset or circuit, if they are of several exercises. */
function markSuperset(sets: Sets, lineNumber: number): Sets {
  const keys = new Set(listSteps(sets).map(({ step }) => getExerciseKey(step)));
  // `buildWorkout` replaces this id, which is unique among neighbours, with a letter.
  const supersetId = [lineNumber, ...keys].join();
  if (keys.size > 1) for (const { step } of listSteps(sets)) step.supersetId = supersetId;
  return sets;
}

/** Takes one set of each member in turn. A rest entry is part of every round. */
function interleaveSets(members: readonly Sets[]): Sets {
  return Array.from({ length: Math.max(0, ...members.map((sets) => sets.length)) }, (_, index) =>
    members.flatMap((sets) => sets[listSteps(sets).length > 0 ? index : 0] ?? []),
  );
}

const getNameKey = (name = '') => getExerciseKey(resolveExercise(name.toLowerCase()));

function isPairedWith({ facts: { groupId, partnerName } }: Entry, other: Entry): boolean {
  if (groupId && groupId === other.facts.groupId) return true;
  return Boolean(partnerName) && getNameKey(partnerName) === getNameKey(other.name ?? other.label);
}

/** Expands each member. Neighbours that are paired become one interleaved member. */
function expandMembers(members: readonly Entry[], scope: Scope): Sets[] {
  const groups: [Entry, ...Entry[]][] = [];
  for (const member of members) {
    const group = groups.at(-1);
    const previous = group?.at(-1);
    if (previous && (isPairedWith(member, previous) || isPairedWith(previous, member)))
      group?.push(member);
    else groups.push([member]);
  }
  let stepCount = 0;
  function expandMember(member: Entry): Sets {
    const sets = expandEntry(member, scope);
    stepCount = checkStepCount(stepCount + listSteps(sets).length);
    return sets;
  }
  return groups.map(([first, ...others]) => {
    if (others.length > 0)
      return markSuperset(interleaveSets([first, ...others].map(expandMember)), first.lineNumber);
    const { partnerName, isInterleaved } = first.facts;
    if (partnerName ?? (isInterleaved && !first.children.some(hasEvidence)))
      first.flags.push(UNPAIRED_MESSAGE);
    return expandMember(first);
  });
}

/** Decides what a block's `sets`, `rounds` and `rest` mean, and what its members inherit. */
function planBlock({ facts, childKind, defaults }: Entry, members: readonly Entry[], scope: Scope) {
  const isInterleaved = facts.isInterleaved === true || (facts.targets?.length ?? 0) > 1;
  const hasRestEntry = members.some((member) => isRest(member) || isRestName(member.name));
  const isSetList = childKind === 'sets' && !hasRestEntry;
  const areSetsRounds =
    isInterleaved || hasRestEntry || (isSetList && facts.setCount !== members.length);
  const statedCount = facts.roundCount ?? (areSetsRounds ? facts.setCount : undefined);
  // The time and rest of intervals and of listed sets are those of each member.
  const isPerMember = isSetList || facts.isWorkTime;
  const isRestPerRound =
    (isInterleaved || statedCount) && !isPerMember && facts.restAfterSec === undefined;
  const isLength = facts.isTimeUnitMissing ?? (getDurationSec(facts) ?? 0) > MAX_INHERITED_SEC;

  const inherited: Facts = { ...scope.defaults };
  const keys: (keyof Facts)[] = ['weights', 'weightUnit', 'isPerSide', 'bpm', 'section'];
  if (isPerMember || !isLength) keys.push('targets');
  if (!isRestPerRound) keys.push('restsSec');
  if (isSetList || (areSetsRounds && facts.setCount)) inherited.setCount = undefined;
  else keys.push('setCount');
  for (const key of keys)
    if (facts[key] !== undefined) Object.assign(inherited, { [key]: facts[key] });
  const roundRestSec = isRestPerRound ? facts.restsSec?.[0] : facts.restAfterSec;
  const roundCount = statedCount ?? 1;
  return { isInterleaved, roundCount, roundRestSec, defaults: { ...inherited, ...defaults } };
}

/** Repeats or interleaves the members. A warm-up before them and a cool-down after them run once. */
function expandBlock(entry: Entry, members: readonly Entry[], scope: Scope): Sets {
  const { lineNumber } = entry;
  const { isInterleaved, roundCount, roundRestSec, defaults } = planBlock(entry, members, scope);
  checkStepCount(roundCount, 'rounds');
  let [start, end] = [0, members.length];
  while (start < end - 1 && members[start]?.facts.section === 'warmUp') start += 1;
  while (start < end - 1 && members[end - 1]?.facts.section === 'coolDown') end -= 1;
  const onceDefaults = entry.childKind === 'sets' ? defaults : { weightUnit: defaults.weightUnit };
  const expandOnce = (entries: Entry[]) =>
    expandMembers(entries, { ...scope, defaults: onceDefaults }).flat();

  const memberSets = expandMembers(members.slice(start, end), { ...scope, defaults });
  let rounds = isInterleaved ? interleaveSets(memberSets) : memberSets.flat();
  if (listSteps(rounds).length === 0)
    for (const item of rounds.splice(0).flat())
      scope.skipEntry(item.lineNumber, 'The rest has no exercise before it.');
  if (!isInterleaved && (roundCount > 1 || roundRestSec !== undefined) && rounds.length > 0)
    rounds = [rounds.flat()];
  if (roundRestSec !== undefined)
    rounds = rounds.map((items) => [...items, { restSec: roundRestSec, lineNumber, notes: [] }]);
  // `rounds: 3` only repeats what each exercise of a superset says with `sets: 3`.
  if (rounds.length !== roundCount)
    rounds = Array.from({ length: roundCount }, () => rounds.map(copyItems)).flat();
  checkStepCount(listSteps(rounds).length);
  if (isInterleaved || roundCount > 1) rounds = markSuperset(rounds, lineNumber);
  return [...expandOnce(members.slice(0, start)), ...rounds, ...expandOnce(members.slice(end))];
}

function expandOrThrow(original: Entry, scope: Scope): Sets {
  const { members, properties } = splitChildren(original);
  const entry = original.facts.format ? convertFormatToRounds(original, members.length) : original;
  const { facts, lineNumber } = entry;
  const propertyTexts = properties.map((property) => property.getText());
  const notes = [...entry.notes, ...propertyTexts.map(humanizePair)];
  for (const text of propertyTexts)
    if (PRESCRIPTION_PATTERN.test(text)) entry.flags.push(describeUnread(text));
  if (members.length === 0) return expandExercise(entry, scope, notes);

  const { name, titles } = chooseName(entry, scope);
  const isLift = entry.isExerciseName === true || (isCatalogueName(name) && !getDurationSec(facts));
  const isPrescribed = hasTarget(facts) || (facts.weights && members.some((member) => member.name));
  if (isLift && isPrescribed && entry.childKind !== 'sets') {
    // An exercise with entries of its own, such as warm-up sets or accessories
    const warmUps = members.filter((member) => member.facts.section === 'warmUp');
    const others = members.filter((member) => !warmUps.includes(member));
    const block = createEntry(lineNumber, entry.getText);
    if (facts.weightUnit) block.facts.weightUnit = facts.weightUnit;
    const exercise = { ...entry, children: properties };
    return expandBlock(block, [...warmUps, exercise, ...others], { ...scope, name });
  }

  const sets = expandBlock(entry, members, { ...scope, name });
  const steps = listSteps(sets);
  if (steps.length === 0 && notes.length > 0)
    throw new ImportError(`${quoteText(entry.getText())} has no step that could be read.`);
  // A block's title and notes go to its first step, and an exercise's to all of its sets.
  const isOwnSet = (item: StepItem) => item.name === humanizeName(name ?? '');
  if (name && name !== scope.name && !steps.some(isOwnSet) && !isWarmUpName(name))
    titles.unshift(humanizeName(name));
  for (const item of steps.filter((item, index) => index === 0 || isOwnSet(item))) {
    item.notes = [...titles, ...notes, ...item.notes];
    item.flags = [...entry.flags, ...item.flags];
  }
  return sets;
}

/** Expands an exercise or a block into its sets. An unreadable entry is skipped and has none. */
export function expandEntry(entry: Entry, scope: Scope): Sets {
  const result = catchImportError(() => expandOrThrow(entry, scope));
  if (result instanceof ImportError) scope.skipEntry(entry.lineNumber, result.message);
  return result instanceof ImportError ? [] : result;
}
