import { quoteText } from '../import-files';
import { type Entry, type Facts, getDurationSec, hasEvidence, hasTarget } from './entry';
import type { SkipEntry } from './import-result';
import { DAY_PATTERN, humanizeName, isCatalogueName, isRestName } from './names';

/** Names a part of a workout. */
const SECTION_PATTERN =
  /(?<![a-z])(activation|main|accessor(y|ies)|assistance|(block|part|round|station)[ _-]?[a-z\d]\d?$)/i;
const WEEK_PATTERN = /^(week|woche|semana|w)[ _-]?\d+/i;

/** What a workout gets from the plan around it. */
export interface Plan {
  /** Names a workout that has no name. */
  name: string;
  defaults: Facts;
  /** Precedes the label of a workout, as in "Week 1 – Monday". */
  prefix?: string;
  /** True if its key says that its entries are workouts. */
  listsWorkouts?: boolean;
  /** The exercise of a plan that lists its sets by week. */
  exerciseName?: string;
}

const getTitle = (entry: Entry) => entry.name ?? entry.label ?? '';

/** True for an exercise, with or without a list of sets, and false for a block or a plan. */
function isExercise({ childKind, children }: Entry): boolean {
  const isSet = (child: Entry) =>
    !getTitle(child) && !child.children.length && !child.facts.section;
  return childKind ? childKind === 'sets' : children.filter(hasEvidence).every(isSet);
}

function isSection(entry: Entry): boolean {
  const { section, roundCount, isInterleaved } = entry.facts;
  const title = getTitle(entry);
  return Boolean(section ?? (title ? SECTION_PATTERN.test(title) : (roundCount ?? isInterleaved)));
}

function isDay(entry: Entry): boolean {
  const titles = [entry.label, isExercise(entry) ? undefined : entry.name];
  return !isSection(entry) && titles.some((title) => DAY_PATTERN.test(title ?? ''));
}

function containsWorkouts({ childKind, children }: Entry): boolean {
  const members = children.filter(hasEvidence);
  // Some files list their exercises under `workouts`: mostly lifts, and at times a run.
  const isLift = ({ facts }: Entry) => facts.setCount ?? !(getDurationSec(facts) ?? facts.distance);
  const areLifts = members.every(isExercise) && members.filter(isLift).length > members.length / 2;
  if (childKind === 'workouts' && !areLifts) return true;
  return (
    childKind !== 'sets' && members.some((member) => isDay(member) || containsWorkouts(member))
  );
}

function isWorkout(entry: Entry, plan: Plan): boolean {
  if (containsWorkouts(entry)) return false;
  if (entry.childKind ?? entry.facts.roundCount ?? entry.facts.format ?? isExercise(entry))
    return true;
  const members = entry.children.filter(hasEvidence);
  if (members.some((member) => isExercise(member) || isSection(member))) return true;
  // The blocks of a day are one workout, unless each has a name of its own.
  const isOneDay =
    (plan.listsWorkouts === true || isDay(entry)) && !WEEK_PATTERN.test(getTitle(entry));
  return isOneDay && !members.every((member) => member.name);
}

function isRestDay({ name, type, label, facts, children }: Entry): boolean {
  if (children.length > 0 && children.every(isRestDay)) return true;
  const isRest = [name, type, label?.replace(/^.* – /, '')].some(isRestName);
  return isRest && !hasTarget(facts) && !children.some(hasEvidence);
}

/** Lists the workouts in `entry` with their names, and reports all else through `skipEntry`. */
export function* findWorkouts(
  entry: Entry,
  plan: Plan,
  skipEntry: SkipEntry,
): Generator<[Entry, Plan], void, void> {
  if (isRestDay(entry)) return;
  const { lineNumber, error, getText } = entry;
  if (error && isExercise(entry)) return skipEntry(lineNumber, error);
  if (!hasEvidence(entry))
    return skipEntry(lineNumber, `${quoteText(getText())} is not a workout.`);

  const label =
    entry.label &&
    [plan.prefix, humanizeName(entry.label.replaceAll('_', ' '))].filter(Boolean).join(' – ');
  // In "Thursday: 30 min run", the name is the exercise's.
  const isExerciseName = entry.isExerciseName === true || isExercise(entry);
  const name = (isExerciseName ? (label ?? entry.name) : (entry.name ?? label)) ?? plan.name;
  if (isWorkout(entry, plan)) return yield [entry, { ...plan, name }];

  for (const flag of entry.flags) skipEntry(lineNumber, flag);
  const { weightUnit = plan.defaults.weightUnit, restsSec = plan.defaults.restsSec } = entry.facts;
  const defaults = { ...plan.defaults, weightUnit, restsSec, ...entry.defaults };
  const prefix = label ?? (WEEK_PATTERN.test(entry.name ?? '') ? entry.name : plan.prefix);
  const listsWorkouts = entry.childKind === 'workouts';
  const exerciseName = isCatalogueName(getTitle(entry)) ? getTitle(entry) : undefined;
  const isNumbered = entry.children.filter(hasEvidence).length > 1;
  for (const [index, child] of entry.children.entries()) {
    const childName = isNumbered ? `${name} ${index + 1}` : name;
    const childPlan = { name: childName, prefix, defaults, listsWorkouts, exerciseName };
    yield* findWorkouts(child, childPlan, skipEntry);
  }
}
