import { roundToDecimals } from '../common/numbers';
import type { NumberRange } from '../common/schemas';
import {
  CUSTOM_EXERCISE_ID,
  getExercise,
  type ExerciseReference,
} from '../exercises/exercise-reference';
import type { Exercise } from '../exercises/exercise';
import { ImportError } from '../import-files/import-error';
import { convertToValidWeightKg } from '../weights/weight-code';
import { createOpenSet, createRepStep, createTimedStep } from '../workouts/create-step';
import {
  BPM_RANGE,
  NAME_LENGTH_RANGE,
  REST_SEC_RANGE,
  type Step,
  STEP_COUNT_RANGE,
  TARGET_REPS_RANGE,
  TARGET_SEC_RANGE,
  WEIGHT_KG_RANGE,
} from '../workouts/workout';
import { describeUnitlessWeight } from './apply-choices';
import { type Facts, getSetValue, type Reading, type Target } from './entry';
import { humanizeName, humanizePair, quoteText, resolveExercise, shortenText } from './names';

/** A number without a unit can be minutes or metres for these. */
const ENDURANCE_EXERCISE_IDS = ['run', 'walk', 'cycling', 'rowing', 'stretch'];
/** A larger time without a unit is too long to be minutes. */
const MAX_BARE_MINUTES = 120;

/** A step with what the file said about it. */
export interface StepItem {
  step: Step;
  lineNumber: number;
  /** The exercise's name in the file. */
  name: string;
  notes: string[];
  flags: string[];
  unitlessWeight: number | null;
}

/** Skips the whole workout, and not only the entry that exceeds the limit. */
export class StepLimitError extends Error {
  override readonly name = 'StepLimitError';
  override readonly message = `It has more than ${STEP_COUNT_RANGE.max} steps, which is the limit.`;
}

/** Returns `value`, or throws `ImportError` if it is not a whole number within `range`. */
export function checkInteger(value: number, { min, max }: NumberRange, unit: string): number {
  if (Number.isInteger(value) && value >= min && value <= max) return value;
  throw new ImportError(
    `${roundToDecimals(value, 2)} ${unit} is not a whole number from ${min} to ${max}.`,
  );
}

export function checkRepetitionCount(count: number, unit: 'sets' | 'rounds'): number {
  if (count > STEP_COUNT_RANGE.max) throw new StepLimitError();
  return checkInteger(count, STEP_COUNT_RANGE, unit);
}

/** Decides whether the numbers of `target` are reps or seconds. */
function resolveTarget(target: Target, exercise: Exercise, facts: Facts, flags: string[]): Target {
  const { durationSec } = target;
  const count = target.repCount ?? target.amount;
  const isEndurance = ENDURANCE_EXERCISE_IDS.includes(exercise.id);
  if (durationSec !== undefined) {
    if (
      facts.isTimeUnitMissing &&
      durationSec <= MAX_BARE_MINUTES &&
      (isEndurance || exercise.id === CUSTOM_EXERCISE_ID)
    )
      flags.push(`“${durationSec}” has no unit and is read as seconds.`);
    if (count !== undefined) flags.push(`It has ${count} reps and a time, so it is timed.`);
    return { durationSec, repCount: count };
  }
  if (
    count === undefined ||
    exercise.hasReps ||
    (isEndurance && target.repCount !== undefined && exercise.id === 'stretch')
  )
    return { repCount: count };
  if (isEndurance) throw new ImportError(`“${count}” has no unit of time.`);
  flags.push(`“${count}” has no unit and is read as seconds.`);
  return { durationSec: count };
}

function createStep(
  reference: ExerciseReference,
  { repCount, durationSec }: Target,
  options: Parameters<typeof createOpenSet>[1],
): Step {
  const plannedRepCount =
    repCount === undefined ? null : checkInteger(repCount, TARGET_REPS_RANGE, 'reps');
  if (durationSec === undefined)
    return plannedRepCount === null
      ? createOpenSet(reference, options)
      : createRepStep(reference, plannedRepCount, options);
  const targetSec = checkInteger(Math.round(durationSec), TARGET_SEC_RANGE, 'seconds');
  return createTimedStep(reference, targetSec, { ...options, plannedRepCount });
}

/** Creates the steps of one set: two for a timed set on each side, and otherwise one. */
function createSet(
  name: string,
  reading: Reading,
  lineNumber: number,
  setIndex: number,
): StepItem[] {
  const { facts } = reading;
  const [notes, flags] = [[...reading.notes], [...reading.flags]];
  const reference = resolveExercise(name);
  const target = resolveTarget(
    getSetValue(facts.targets, setIndex) ?? {},
    getExercise(reference),
    facts,
    flags,
  );
  const isRepeatedPerSide = facts.isPerSide && target.durationSec !== undefined;
  if (facts.isPerSide && !isRepeatedPerSide) {
    notes.unshift(`${target.repCount ?? 'Once'} per side`);
    if (target.repCount !== undefined) target.repCount *= 2;
  }

  const weight = getSetValue(facts.weights, setIndex) ?? { value: 0, unit: null };
  const unit = weight.unit ?? facts.weightUnit;
  const plannedWeightKg =
    unit && weight.value > 0 ? convertToValidWeightKg(weight.value, unit) : null;
  const unitlessWeight = !unit && weight.value > 0 ? weight.value : null;
  if (unitlessWeight !== null) flags.push(describeUnitlessWeight(unitlessWeight));
  else if (weight.value > 0 && plannedWeightKg === null)
    flags.push(
      `“${weight.value} ${unit}” is left out: a weight is ${WEIGHT_KG_RANGE.min} to ${WEIGHT_KG_RANGE.max} kg.`,
    );

  const step = createStep(reference, target, {
    bpm: facts.bpm === undefined ? undefined : checkInteger(facts.bpm, BPM_RANGE, 'BPM'),
    restSec: checkInteger(
      Math.round(getSetValue(facts.restsSec, setIndex) ?? 0),
      REST_SEC_RANGE,
      'seconds of rest',
    ),
    plannedWeightKg,
    isWarmUp: facts.section === 'warmUp',
  });
  const item = { step, lineNumber, name: humanizeName(name), notes, flags, unitlessWeight };
  if (!isRepeatedPerSide) return [item];
  return [
    { ...item, step: { ...step, restSec: 0 }, notes: ['Left side', ...notes] },
    { ...item, notes: ['Right side', ...notes] },
  ];
}

/** Creates the sets of one exercise. Throws `ImportError` if it has no usable target. */
export function createSets(fullName: string, reading: Reading, lineNumber: number): StepItem[][] {
  let { facts } = reading;
  const [notes, flags] = [[...reading.notes], [...reading.flags]];
  const name = shortenText(fullName, NAME_LENGTH_RANGE.max);
  if (name !== fullName) notes.unshift(fullName);
  const [firstTarget] = facts.targets ?? [];
  if (firstTarget === undefined && (facts.distance !== undefined || facts.setCount === undefined))
    throw new ImportError(
      `${quoteText(name)} has ${facts.distance ? 'a distance but ' : ''}no reps or time.`,
    );
  if (facts.distance !== undefined) notes.unshift(humanizePair(facts.distance));

  // The reps of `{name: Plank, reps: 3, duration: 30s}` repeat the time.
  const { repCount, durationSec } = firstTarget ?? {};
  if (
    repCount &&
    durationSec &&
    facts.setCount === undefined &&
    (name === 'Interval' || !getExercise(resolveExercise(name)).hasReps)
  ) {
    facts = { ...facts, setCount: repCount, targets: [{ durationSec }] };
    flags.push(`The ${repCount} reps are read as sets.`);
  }
  const listedCount = Math.max(
    facts.targets?.length ?? 1,
    facts.weights?.length ?? 1,
    facts.restsSec?.length ?? 1,
  );
  if (listedCount > 1 && (facts.setCount ?? listedCount) !== listedCount)
    flags.push(`It has ${facts.setCount} sets but values for ${listedCount}.`);
  const setCount = checkRepetitionCount(
    listedCount > 1 ? Math.max(listedCount, facts.setCount ?? 1) : (facts.setCount ?? 1),
    'sets',
  );
  return Array.from({ length: setCount }, (_, setIndex) =>
    createSet(name, { facts, notes, flags }, lineNumber, setIndex),
  );
}
