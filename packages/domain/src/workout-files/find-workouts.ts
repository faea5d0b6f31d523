import { type Entry, EVIDENCE, type Facts, hasTarget } from './entry';
import { DAY_PATTERN, humanizeName, quoteText, REST_NAME_PATTERN, SECTION_PATTERN } from './names';

export type SkipEntry = (lineNumber: number | null, reason: string) => void;

export interface WorkoutSource {
  entry: Entry;
  name: string;
  /** What the plan around the workout sets for each exercise. */
  defaults: Facts;
}

interface Plan {
  /** Names a workout that has no name. */
  name: string;
  /** Precedes the label of a workout, as in "Week 1 – Monday". */
  prefix: string | null;
  defaults: Facts;
  /** True if its key says that its entries are workouts. */
  listsWorkouts: boolean;
}

const hasEvidence = (entry: Entry) => entry.evidence > EVIDENCE.none;
const getTitle = (entry: Entry) => entry.name ?? entry.label ?? '';

/** True for an exercise, with or without a list of sets, and false for a block, a workout or a plan. */
function isExercise(entry: Entry): boolean {
  if (entry.childKind === 'sets') return true;
  const isSet = (child: Entry) =>
    (child.name ?? child.exerciseName ?? child.label) === null &&
    child.children.length === 0 &&
    !child.facts.section;
  return entry.childKind === null && entry.children.filter(hasEvidence).every(isSet);
}

function isSection(entry: Entry): boolean {
  const { section, roundCount, isInterleaved } = entry.facts;
  const isNamed = entry.name !== null || entry.label !== null;
  return (
    section !== undefined ||
    SECTION_PATTERN.test(getTitle(entry)) ||
    (!isNamed && (roundCount !== undefined || isInterleaved === true))
  );
}

function isDay(entry: Entry): boolean {
  const titles =
    isExercise(entry) && entry.exerciseName === null && entry.name !== null && entry.label === null
      ? []
      : [entry.name, entry.label];
  return !isSection(entry) && titles.some((title) => title !== null && DAY_PATTERN.test(title));
}

function holdsWorkouts(entry: Entry): boolean {
  const children = entry.children.filter(hasEvidence);
  // Some files list their exercises under `workouts`.
  const isLift = (child: Entry) =>
    isExercise(child) &&
    (child.facts.setCount !== undefined ||
      child.childKind === 'sets' ||
      (child.facts.targets?.[0]?.durationSec === undefined &&
        hasTarget(child.facts) &&
        !child.facts.distance));
  if (entry.childKind === 'workouts' && !(children.length > 0 && children.every(isLift)))
    return true;
  return (
    entry.childKind !== 'sets' && children.some((child) => isDay(child) || holdsWorkouts(child))
  );
}

function isWorkout(entry: Entry, plan: Plan): boolean {
  if (holdsWorkouts(entry)) return false;
  const { roundCount, format } = entry.facts;
  if (
    entry.childKind !== null ||
    roundCount !== undefined ||
    format !== undefined ||
    isExercise(entry)
  )
    return true;
  const children = entry.children.filter(hasEvidence);
  if (children.some((child) => isExercise(child) || isSection(child))) return true;
  // The blocks of a day are one workout, unless they have names and exercises of their own.
  const isWeek = /week|woche|semana|^w\d+$/i.test(getTitle(entry));
  return (
    (plan.listsWorkouts || isDay(entry)) &&
    !isWeek &&
    !children.every((child) => child.name !== null)
  );
}

function isRestDay(entry: Entry): boolean {
  const isRest = [entry.name, entry.type, entry.label, entry.exerciseName].some(
    (text) => text !== null && REST_NAME_PATTERN.test(text.replace(/^.* – /, '')),
  );
  return entry.children.length === 0
    ? isRest && !hasTarget(entry.facts)
    : entry.children.every(isRestDay);
}

/** Lists the workouts in `entry`, and reports everything else in it through `skipEntry`. */
export function* findWorkouts(
  entry: Entry,
  plan: Plan,
  skipEntry: SkipEntry,
): Generator<WorkoutSource> {
  if (isRestDay(entry)) return;
  if (!hasEvidence(entry) || (entry.error !== null && isExercise(entry)))
    return skipEntry(
      entry.lineNumber,
      entry.error ?? `${quoteText(entry.getText())} is not a workout.`,
    );

  const label =
    entry.label === null
      ? null
      : [plan.prefix, humanizeName(entry.label)].filter(Boolean).join(' – ');
  // In "Thursday: 30 min run", the name is the exercise's.
  const name = (isExercise(entry) ? (label ?? entry.name) : (entry.name ?? label)) ?? plan.name;
  if (isWorkout(entry, plan)) return yield { entry, name, defaults: plan.defaults };

  for (const flag of entry.flags) skipEntry(entry.lineNumber, flag);
  const { weightUnit, restsSec, setCount } = entry.facts;
  const defaults = {
    ...plan.defaults,
    ...(weightUnit && { weightUnit }),
    ...(restsSec && { restsSec }),
    ...(setCount && { setCount }),
    ...entry.defaults,
  };
  const prefix =
    label ??
    (entry.name !== null && DAY_PATTERN.test(entry.name) && entry.name.length < 12
      ? entry.name
      : plan.prefix);
  const workoutCount = entry.children.filter(hasEvidence).length;
  for (const [index, child] of entry.children.entries()) {
    const childName = workoutCount > 1 ? `${name} ${index + 1}` : name;
    yield* findWorkouts(
      child,
      { name: childName, prefix, defaults, listsWorkouts: entry.childKind === 'workouts' },
      skipEntry,
    );
  }
}
