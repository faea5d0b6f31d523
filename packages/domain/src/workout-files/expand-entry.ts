import { getExerciseKey } from '../exercises/exercise-reference';
import { catchImportError, ImportError } from '../import-files/import-error';
import { DEFAULT_EMOM, DEFAULT_TABATA } from '../workouts/create-workout';
import { STEP_COUNT_RANGE } from '../workouts/workout';
import { checkRepetitionCount, createSets, type StepItem, StepLimitError } from './create-sets';
import { createEntry, type Entry, EVIDENCE, type Facts, hasTarget } from './entry';
import type { SkipEntry } from './find-workouts';
import {
  humanizeName,
  humanizePair,
  isCatalogueName,
  quoteText,
  REST_NAME_PATTERN,
  SET_NAME_PATTERN,
} from './names';

/** A block's longer time is its length, and not a time for each exercise. */
const MAX_INHERITED_SEC = 120;
const SECTION_NAMES = { warmUp: 'Warm-up', coolDown: 'Cool-down' };

export interface RestItem {
  restSec: number;
  lineNumber: number;
  notes: string[];
}
export type Item = StepItem | RestItem;
/** The items of each set or round. A superset takes one of each exercise in turn. */
type Sets = Item[][];

/** What an entry gets from the entries around it. */
export interface Scope {
  defaults: Facts;
  /** Names a set or a phase that has no name. */
  name: string | null;
  skipEntry: SkipEntry;
}

export const isStepItem = (item: Item): item is StepItem => 'step' in item;

/** A phase that is named "Recovery" is a step, since it has a pace of its own. */
function isRest({ name, exerciseName, label, type, facts }: Entry): boolean {
  const ownName = exerciseName ?? name;
  if (ownName === null && label === null && facts.restsSec && !hasTarget(facts))
    return !facts.setCount && !facts.weights;
  if (isCatalogueName(ownName)) return false;
  return [/^recovery$/i.test(ownName ?? '') ? null : ownName, label, type].some((text) =>
    REST_NAME_PATTERN.test(text ?? ''),
  );
}

/** Returns the exercise's name, and the entry's other names. */
function chooseName({ exerciseName, name, label, type }: Entry, scope: Scope) {
  const explicitNames = [exerciseName, name].filter((text) => text !== null);
  const ownName =
    explicitNames.find(isCatalogueName) ??
    explicitNames[0] ??
    label ??
    (type === null || (SET_NAME_PATTERN.test(type) && scope.name !== null) ? null : type);
  const isSetName = ownName === null || (scope.name !== null && SET_NAME_PATTERN.test(ownName));
  const chosenName = isSetName ? scope.name : ownName;
  const otherNames = [...explicitNames, label].filter(
    (text): text is string => text !== null && text !== chosenName && !/^warm.?up$/i.test(text),
  );
  return { name: chosenName, otherNames: otherNames.map(humanizeName) };
}

/** Splits the children into exercises or blocks, and properties such as `grip: wide`. */
export function splitChildren(entry: Entry): { members: Entry[]; properties: Entry[] } {
  const { facts, children } = entry;
  const name = entry.exerciseName ?? entry.name ?? entry.label;
  // A warm-up of 10 minutes that only names its drills is one step.
  const isTimedSection =
    facts.section !== undefined &&
    (facts.targets?.[0]?.durationSec ?? 0) > MAX_INHERITED_SEC &&
    children.every((child) => !hasTarget(child.facts) && child.children.length === 0);
  const isExercise =
    isTimedSection ||
    ((entry.exerciseName !== null || isCatalogueName(name)) &&
      (hasTarget(facts) || facts.setCount !== undefined));
  const isMapOfExercises =
    entry.name === null &&
    entry.exerciseName === null &&
    entry.childKind === null &&
    !hasTarget(facts);
  const isMember = (child: Entry) => {
    if (isExercise)
      return (
        child.evidence === EVIDENCE.certain ||
        (child.facts.section !== undefined && child.evidence > EVIDENCE.none)
      );
    return (
      !child.hasUnknownKey ||
      child.evidence > EVIDENCE.none ||
      (isMapOfExercises && hasTarget(child.facts))
    );
  };
  return {
    members: children.filter(isMember),
    properties: children.filter((child) => !isMember(child)),
  };
}

function expandExercise(entry: Entry, scope: Scope, notes: string[]): Sets {
  const { lineNumber, facts: ownFacts, flags } = entry;
  const { name, otherNames } = chooseName(entry, scope);
  if (isRest(entry)) {
    const [target] = ownFacts.targets ?? [];
    const restSec = target?.durationSec ?? target?.amount ?? ownFacts.restsSec?.[0];
    if (restSec === undefined) throw new ImportError('The rest has no time.');
    const restNames = [entry.name, entry.exerciseName, entry.label].filter(
      (text): text is string => text !== null && !REST_NAME_PATTERN.test(text),
    );
    for (const flag of flags) notes.push(flag);
    return [[{ restSec, lineNumber, notes: [...restNames, ...notes] }]];
  }

  const { targets: defaultTargets, ...defaults } = scope.defaults;
  const facts: Facts = { ...defaults, ...ownFacts, section: ownFacts.section ?? defaults.section };
  if (!hasTarget(ownFacts)) facts.targets = defaultTargets;
  if (ownFacts.roundCount !== undefined)
    facts.setCount = ownFacts.roundCount * (ownFacts.setCount ?? 1);
  if (facts.format === 'amrap')
    facts.targets ??= [facts.capSec ? { durationSec: facts.capSec } : { isOpen: true }];
  const isTimed = facts.targets?.[0]?.durationSec !== undefined;
  if (name === null && !isTimed && facts.section === undefined)
    throw new ImportError(
      `${quoteText(entry.getText())} has ${facts.targets ? 'no exercise name' : `${facts.distance ? 'a distance but ' : ''}no reps or time`}.`,
    );
  const formatNotes = facts.format ? [facts.format.toUpperCase()] : [];
  const fallbackName = facts.section ? SECTION_NAMES[facts.section] : 'Interval';
  const sets: Sets = createSets(
    name ?? fallbackName,
    { facts, flags, notes: [...otherNames, ...formatNotes, ...notes] },
    lineNumber,
  );
  if (facts.restAfterSec !== undefined)
    sets.at(-1)?.push({ restSec: facts.restAfterSec, lineNumber, notes: [] });
  return sets;
}

function checkStepCount(items: Item[]): Item[] {
  if (items.filter(isStepItem).length > STEP_COUNT_RANGE.max) throw new StepLimitError();
  return items;
}

/** Marks the steps as one superset or circuit, if they are of several exercises. */
function markSuperset(sets: Sets, lineNumber: number): Sets {
  const exerciseKeys = new Set(
    sets
      .flat()
      .filter(isStepItem)
      .map(({ step }) => getExerciseKey(step)),
  );
  if (exerciseKeys.size < 2) return sets;
  // `buildWorkout` replaces this id, which is unique among neighbours, with a letter.
  const supersetId = `${lineNumber} ${[...exerciseKeys].join()}`;
  return sets.map((items) =>
    items.map((item) =>
      isStepItem(item) ? { ...item, step: { ...item.step, supersetId } } : item,
    ),
  );
}

/** Takes one set of each member in turn. A rest entry, or the rest after an exercise, ends every round. */
function interleaveSets(members: readonly Sets[]): Sets {
  const roundCount = Math.max(0, ...members.map((sets) => sets.length));
  return Array.from({ length: roundCount }, (_, roundIndex) =>
    members.flatMap((sets) => {
      const lastItems = sets.at(-1) ?? [];
      const steps = sets[roundIndex]?.filter(isStepItem) ?? [];
      const hasOwnRest = steps.some(({ step }) => step.restSec > 0) && roundIndex < sets.length - 1;
      const isPresent = steps.length > 0 || !lastItems.some(isStepItem);
      return lastItems.filter(isStepItem).length > 2
        ? (sets[roundIndex] ?? [])
        : [
            ...steps,
            ...(isPresent && !hasOwnRest ? lastItems.filter((item) => !isStepItem(item)) : []),
          ];
    }),
  );
}

/** Expands each member. Neighbours with the same `groupId` become one interleaved member. */
function expandMembers(members: readonly Entry[], scope: Scope): Sets[] {
  const groups: { entry: Entry; members: Sets[] }[] = [];
  let stepCount = 0;
  for (const entry of members) {
    const sets = expandEntry(entry, scope);
    stepCount += sets.flat().filter(isStepItem).length;
    if (stepCount > STEP_COUNT_RANGE.max) throw new StepLimitError();
    const group = groups.at(-1);
    if (entry.facts.groupId !== undefined && entry.facts.groupId === group?.entry.facts.groupId)
      group.members.push(sets);
    else groups.push({ entry, members: [sets] });
  }
  return groups.map(({ entry, members }) =>
    members.length > 1
      ? markSuperset(interleaveSets(members), entry.lineNumber)
      : (members[0] ?? []),
  );
}

/** Restates a Tabata, EMOM or AMRAP within a workout as rounds, since only a whole workout has a clock. */
function convertFormatToRounds(entry: Entry, memberCount: number): Entry {
  const { format, capSec, intervalSec = DEFAULT_EMOM.intervalSec, ...facts } = entry.facts;
  const isLength = !facts.isWorkTime && facts.targets?.[0]?.durationSec !== undefined;
  const lengthSec = capSec ?? (isLength ? facts.targets?.[0]?.durationSec : undefined);
  if (isLength && format !== 'tabata') facts.targets = undefined;
  if (format === 'tabata') {
    facts.targets = facts.isWorkTime || memberCount === 1 ? facts.targets : undefined;
    facts.targets ??= [{ durationSec: DEFAULT_TABATA.workSec }];
    facts.restsSec ??= [DEFAULT_TABATA.restSec];
    facts.isWorkTime = true;
    if (facts.setCount === undefined)
      facts.roundCount ??= Math.ceil(DEFAULT_TABATA.roundCount / memberCount);
  } else if (format === 'emom' && lengthSec)
    facts.roundCount ??= Math.ceil(lengthSec / intervalSec / memberCount);
  const title = `${format?.toUpperCase()}${lengthSec ? ` ${Math.round(lengthSec / 6) / 10} min` : ''}`;
  const flags = [...entry.flags, `The ${title} is part of a workout, so it runs as plain steps.`];
  return { ...entry, facts, flags, notes: [title, ...entry.notes] };
}

/** Returns the facts of a block that apply to each exercise in it. */
export function getDefaults({ facts, defaults, childKind }: Entry, scope: Scope): Facts {
  const {
    targets,
    weights,
    restsSec,
    restBetweenExercisesSec,
    weightUnit,
    isPerSide,
    bpm,
    section,
  } = facts;
  const durationSec = targets?.[0]?.durationSec;
  const isLength =
    durationSec !== undefined &&
    childKind !== 'sets' &&
    !facts.isWorkTime &&
    (facts.isTimeUnitMissing || durationSec > MAX_INHERITED_SEC);
  const ownDefaults = {
    targets: isLength ? undefined : targets,
    weights,
    weightUnit,
    isPerSide,
    bpm,
    section,
    restsSec: restBetweenExercisesSec === undefined ? restsSec : [restBetweenExercisesSec],
  };
  return {
    ...scope.defaults,
    ...Object.fromEntries(Object.entries(ownDefaults).filter(([, value]) => value !== undefined)),
    ...defaults,
  };
}

/** Repeats or interleaves the members. A warm-up before them and a cool-down after them run once. */
function expandBlock(entry: Entry, members: readonly Entry[], outerScope: Scope): Sets {
  const { facts, lineNumber } = entry;
  const start = members.findIndex((member) => member.facts.section !== 'warmUp');
  let end = members.length;
  while (members[end - 1]?.facts.section === 'coolDown') end -= 1;
  const mainMembers = start < 0 || start >= end ? members : members.slice(start, end);
  const [onlyMember] = mainMembers.length === 1 ? mainMembers : [];
  const isInterleaved = facts.isInterleaved === true || (facts.targets?.length ?? 0) > 1;
  const hasRestEntry = mainMembers.some(
    (member) =>
      member.children.length === 0 && (isRest(member) || REST_NAME_PATTERN.test(member.name ?? '')),
  );
  const areSetsRounds = isInterleaved || hasRestEntry || onlyMember?.facts.isInterleaved === true;
  const isSetList = entry.childKind === 'sets' && !hasRestEntry;
  const setCount = isSetList && facts.setCount === members.length ? undefined : facts.setCount;
  let roundCount = checkRepetitionCount(
    facts.roundCount ?? (areSetsRounds || isSetList ? setCount : undefined) ?? 1,
    'rounds',
  );

  const separatesRounds =
    (areSetsRounds || facts.roundCount !== undefined) && !facts.isWorkTime && !isSetList;
  const roundRestSec = facts.restAfterSec ?? (separatesRounds ? facts.restsSec?.[0] : undefined);
  const defaults = getDefaults(
    separatesRounds && facts.restAfterSec === undefined
      ? { ...entry, facts: { ...facts, restsSec: undefined } }
      : entry,
    outerScope,
  );
  if (isSetList || areSetsRounds) defaults.setCount = undefined;
  else if (setCount !== undefined) defaults.setCount = setCount;
  const scope = { ...outerScope, defaults };
  const onceScope = {
    ...outerScope,
    defaults: { weightUnit: defaults.weightUnit, section: defaults.section },
  };
  const expandOnce = (entries: readonly Entry[]) =>
    mainMembers === members ? [] : expandMembers(entries, isSetList ? scope : onceScope).flat();

  const before = expandOnce(members.slice(0, start));
  const memberSets = expandMembers(mainMembers, scope);
  // In `supersets: [[a, b], [c, d]]`, each member is a superset.
  const interleaves =
    isInterleaved &&
    mainMembers.some(
      (member) =>
        member.childKind === 'sets' ||
        member.children.every((child) => child.evidence === EVIDENCE.none),
    );
  let rounds = interleaves
    ? interleaveSets(memberSets)
    : roundCount > 1 && !onlyMember?.facts.isInterleaved
      ? [memberSets.flat(2)]
      : memberSets.flat();
  // `rounds: 3` repeats what each exercise of a superset says with `sets: 3`.
  if (rounds.length === roundCount) roundCount = 1;
  if (!rounds.flat().some(isStepItem)) {
    for (const item of rounds.flat())
      scope.skipEntry(item.lineNumber, 'The rest has no exercise before it.');
    rounds = [];
  }
  if (roundRestSec !== undefined) {
    const rest = { restSec: roundRestSec, lineNumber, notes: [] };
    const endsEachRound = interleaves || onlyMember?.facts.isInterleaved === true;
    rounds = rounds.map((items, index) =>
      endsEachRound || index === rounds.length - 1 ? [...items, rest] : items,
    );
  }
  rounds = Array.from({ length: roundCount }, () => rounds).flat();
  checkStepCount(rounds.flat());
  if (interleaves || roundCount > 1) rounds = markSuperset(rounds, lineNumber);
  return [...before, ...rounds, ...expandOnce(members.slice(end))];
}

function expandOrThrow(originalEntry: Entry, scope: Scope): Sets {
  const { members, properties } = splitChildren(originalEntry);
  const { format } = originalEntry.facts;
  const isFormatBlock =
    format !== undefined && format !== 'pyramid' && (members.length > 0 || format !== 'amrap');
  const entry = isFormatBlock
    ? convertFormatToRounds(originalEntry, Math.max(1, members.length))
    : originalEntry;
  const notes = [...entry.notes, ...properties.map((property) => humanizePair(property.getText()))];
  if (entry.error !== null && (members.length === 0 || /(sets|rounds)\.$/.test(entry.error)))
    throw new ImportError(entry.error);
  if (members.length === 0) return expandExercise(entry, scope, notes);

  const { name, otherNames } = chooseName({ ...entry, type: null }, scope);
  const hasReps =
    entry.facts.targets !== undefined && entry.facts.targets[0]?.durationSec === undefined;
  if (
    entry.childKind !== 'sets' &&
    (hasTarget(entry.facts) ||
      (entry.facts.weights !== undefined && members.some((member) => member.name !== null))) &&
    (entry.exerciseName !== null || (hasReps && isCatalogueName(name)))
  ) {
    // An exercise with entries of its own, such as warm-up sets or accessories
    const exercise = { ...entry, children: properties, childKind: null };
    const warmUps = members.filter((member) => member.facts.section === 'warmUp');
    const block = {
      ...createEntry(entry.lineNumber, entry.getText),
      facts: { weightUnit: entry.facts.weightUnit },
    };
    return expandBlock(
      block,
      [...warmUps, exercise, ...members.filter((member) => !warmUps.includes(member))],
      { ...scope, name },
    );
  }

  const isNested = (member: Entry) => member.children.length > 0 && member.childKind !== 'sets';
  const blockMembers =
    entry.facts.isInterleaved && members.every(isNested)
      ? members.map((member) => ({ ...member, facts: { ...member.facts, isInterleaved: true } }))
      : members;
  const sets = expandBlock(entry, blockMembers, { ...scope, name });
  // The block's title and notes go to its first step, and an exercise's to all of its sets.
  const steps = sets.flat().filter(isStepItem);
  const isOwnName = (item: StepItem) => name !== null && item.name === humanizeName(name);
  const title =
    name === null || name === scope.name || steps.some(isOwnName) || /^warm.?up$/i.test(name)
      ? []
      : [humanizeName(name)];
  const blockNotes = [...title, ...otherNames, ...notes];
  if (steps.length === 0 && notes.length > 0)
    throw new ImportError(`${quoteText(entry.getText())} has no step that could be read.`);
  return sets.map((items) =>
    items.map((item) =>
      isStepItem(item) && (item === steps[0] || isOwnName(item))
        ? { ...item, notes: [...blockNotes, ...item.notes], flags: [...entry.flags, ...item.flags] }
        : item,
    ),
  );
}

/** Expands an exercise or a block into its sets. An entry that cannot be read is skipped and has none. */
export function expandEntry(entry: Entry, scope: Scope): Sets {
  const result = catchImportError(() => expandOrThrow(entry, scope));
  if (!(result instanceof ImportError)) return result;
  scope.skipEntry(entry.lineNumber, result.message);
  return [];
}
