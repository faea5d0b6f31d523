import { getExerciseKey } from '../exercises/exercise-reference';
import { catchImportError, ImportError } from '../import-files/import-error';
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
import {
  humanizeName,
  humanizePair,
  isCatalogueName,
  isRestName,
  quoteText,
  SET_NAME_PATTERN,
} from './names';

/** A block's longer time is its length, and not a time for each exercise. */
const MAX_INHERITED_SEC = 120;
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
const listSteps = (sets: Sets) => sets.flat().filter(isStepItem);

/** A phase that is named "Recovery" is a step, since it has a pace of its own. */
function isRest({ name, label, type, facts }: Entry): boolean {
  if (!name && !label && facts.restsSec && !hasTarget(facts))
    return !facts.setCount && !facts.weights;
  return !isCatalogueName(name) && [name?.replace(/^recovery$/i, ''), label, type].some(isRestName);
}

/** Splits the children into exercises or blocks, and properties such as `grip: wide`. */
export function splitChildren({ name, label, facts, children, childKind, isExerciseName }: Entry) {
  if (children.length === 0) return { members: children, properties: children };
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
  return {
    members: children.filter(isMember),
    properties: children.filter((child) => !isMember(child)),
  };
}

/** Returns the entry's name or the inherited one, and its other titles as notes. */
function chooseName({ name, label }: Entry, scope: Scope, type?: string) {
  const ownName = name ?? label ?? type;
  const chosenName = SET_NAME_PATTERN.test(ownName ?? '') ? (scope.name ?? ownName) : ownName;
  const titles = [name, label].flatMap((title) =>
    title && title !== chosenName && !/^warm.?up$/i.test(title) ? title : [],
  );
  return { name: chosenName, titles: titles.map(humanizeName) };
}

function expandExercise(entry: Entry, scope: Scope, notes: string[]): Sets {
  const { lineNumber, facts: ownFacts, flags } = entry;
  if (entry.error) throw new ImportError(entry.error);
  if (isRest(entry)) {
    const restSec = getDurationSec(ownFacts) ?? getAmount(ownFacts) ?? ownFacts.restsSec?.[0];
    if (restSec === undefined) throw new ImportError('The rest has no time.');
    const titles = [entry.name, entry.label].flatMap((title) =>
      title && !isRestName(title) ? title : [],
    );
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

function mapSteps(sets: Sets, changeItem: (item: StepItem) => StepItem): Sets {
  return sets.map((items) => items.map((item) => (isStepItem(item) ? changeItem(item) : item)));
}

/** Marks the steps as one superset or circuit, if they are of several exercises. */
function markSuperset(sets: Sets, lineNumber: number): Sets {
  const keys = new Set(listSteps(sets).map(({ step }) => getExerciseKey(step)));
  // `buildWorkout` replaces this id, which is unique among neighbours, with a letter.
  const supersetId = [lineNumber, ...keys].join();
  return keys.size < 2
    ? sets
    : mapSteps(sets, (item) => ({ ...item, step: { ...item.step, supersetId } }));
}

/** Takes one set of each member in turn. A rest entry is part of every round. */
function interleaveSets(members: readonly Sets[]): Sets {
  return Array.from({ length: Math.max(0, ...members.map((sets) => sets.length)) }, (_, index) =>
    members.flatMap((sets) => sets[listSteps(sets).length > 0 ? index : 0] ?? []),
  );
}

/** Expands each member. Neighbours with the same `groupId` become one interleaved member. */
function expandMembers(members: readonly Entry[], scope: Scope): Sets[] {
  const groups: { first: Entry; memberSets: Sets[] }[] = [];
  let stepCount = 0;
  for (const member of members) {
    const [sets, group] = [expandEntry(member, scope), groups.at(-1)];
    stepCount = checkStepCount(stepCount + listSteps(sets).length);
    if (member.facts.groupId && member.facts.groupId === group?.first.facts.groupId)
      group.memberSets.push(sets);
    else groups.push({ first: member, memberSets: [sets] });
  }
  return groups.map(({ first, memberSets }) =>
    memberSets.length > 1
      ? markSuperset(interleaveSets(memberSets), first.lineNumber)
      : memberSets.flat(),
  );
}

/** Decides what a block's `sets`, `rounds` and `rest` mean, and what its members inherit. */
function planBlock({ facts, childKind, defaults }: Entry, members: readonly Entry[], scope: Scope) {
  const isInterleaved = facts.isInterleaved === true || (facts.targets?.length ?? 0) > 1;
  const hasRestEntry = members.some((member) => isRest(member) || isRestName(member.name));
  const isSetList = childKind === 'sets' && !hasRestEntry;
  const areSetsRounds =
    isInterleaved || hasRestEntry || (isSetList && facts.setCount !== members.length);
  const roundCount = facts.roundCount ?? (areSetsRounds ? facts.setCount : undefined);
  const isRestPerRound =
    (isInterleaved || roundCount) &&
    !facts.isWorkTime &&
    !isSetList &&
    facts.restAfterSec === undefined;
  const isLength =
    !isSetList &&
    !facts.isWorkTime &&
    (facts.isTimeUnitMissing ?? (getDurationSec(facts) ?? 0) > MAX_INHERITED_SEC);

  const inherited: Facts = { ...scope.defaults };
  const keys: (keyof Facts)[] = ['weights', 'weightUnit', 'isPerSide', 'bpm', 'section'];
  if (!isLength) keys.push('targets');
  if (!isRestPerRound) keys.push('restsSec');
  if (isSetList || (areSetsRounds && facts.setCount)) inherited.setCount = undefined;
  else keys.push('setCount');
  for (const key of keys)
    if (facts[key] !== undefined) Object.assign(inherited, { [key]: facts[key] });
  const roundRestSec = isRestPerRound ? facts.restsSec?.[0] : facts.restAfterSec;
  return {
    isInterleaved,
    roundCount: checkStepCount(roundCount ?? 1, 'rounds'),
    roundRestSec,
    defaults: { ...inherited, ...defaults },
  };
}

/** Repeats or interleaves the members. A warm-up before them and a cool-down after them run once. */
function expandBlock(entry: Entry, members: readonly Entry[], scope: Scope): Sets {
  const { lineNumber } = entry;
  const { isInterleaved, roundCount, roundRestSec, defaults } = planBlock(entry, members, scope);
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
    rounds = Array.from({ length: roundCount }, () => rounds).flat();
  checkStepCount(listSteps(rounds).length);
  if (isInterleaved || roundCount > 1) rounds = markSuperset(rounds, lineNumber);
  return [...expandOnce(members.slice(0, start)), ...rounds, ...expandOnce(members.slice(end))];
}

function expandOrThrow(original: Entry, scope: Scope): Sets {
  const { members, properties } = splitChildren(original);
  const entry = original.facts.format ? convertFormatToRounds(original, members.length) : original;
  const { facts, lineNumber } = entry;
  const notes = [...entry.notes, ...properties.map((property) => humanizePair(property.getText()))];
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
  if (name && name !== scope.name && !steps.some(isOwnSet) && !/^warm.?up$/i.test(name))
    titles.unshift(humanizeName(name));
  if (titles.length + notes.length + entry.flags.length === 0) return sets;
  return mapSteps(sets, (item) => {
    if (item !== steps[0] && !isOwnSet(item)) return item;
    const flags = [...entry.flags, ...item.flags];
    return { ...item, notes: [...titles, ...notes, ...item.notes], flags };
  });
}

/** Expands an exercise or a block into its sets. An unreadable entry is skipped and has none. */
export function expandEntry(entry: Entry, scope: Scope): Sets {
  const result = catchImportError(() => expandOrThrow(entry, scope));
  if (result instanceof ImportError) scope.skipEntry(entry.lineNumber, result.message);
  return result instanceof ImportError ? [] : result;
}
