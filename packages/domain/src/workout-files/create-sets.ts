import type { NumberRange } from '../common/schemas';
import { CUSTOM_EXERCISE_ID, getExercise } from '../exercises/exercise-reference';
import { ImportError, quoteText, shortenText } from '../import-files';
import { convertToValidWeightKg } from '../weights/weight-code';
import * as workouts from '../workouts';
import { describeUnitlessWeight } from './apply-choices';
import { getSetValue, MAX_BARE_REP_COUNT, type Reading, type Target } from './entry';
import { humanizeName, humanizePair, resolveExercise } from './names';

/** A number without a unit can be minutes or metres for these. */
const ENDURANCE_MOVEMENT_IDS = ['run', 'walk', 'cycling', 'rowing', 'stair-climber', 'elliptical'];
/** A larger time without a unit is too long to be minutes. */
const MAX_BARE_MINUTES = 120;

/** An exercise as the file has it. */
type Source = Reading & { name: string; lineNumber: number };
export type StepItem = Omit<Source, 'facts'> & {
  step: workouts.Step;
  unitlessWeight: number | null;
};

/** Skips the whole workout, and not only the entry that exceeds the limit. */
export class StepLimitError extends Error {
  override readonly message = `It has more than ${workouts.STEP_COUNT_RANGE.max} steps, which is the limit.`;
}

/** Returns `value`, or throws `ImportError` if it is not a whole number within the range. */
export function checkInteger(value: number, { min, max }: NumberRange, unit: string): number {
  if (Number.isInteger(value) && value >= min && value <= max) return value;
  throw new ImportError(`${value} ${unit} is not a whole number from ${min} to ${max}.`);
}

export function checkStepCount(count: number, unit = 'steps'): number {
  if (count > workouts.STEP_COUNT_RANGE.max) throw new StepLimitError();
  return count === 0 && unit === 'steps' ? 0 : checkInteger(count, workouts.STEP_COUNT_RANGE, unit);
}

/** Decides whether the numbers of a set are reps or seconds. */
function resolveTarget({ name, facts, flags }: Source, setIndex: number): Target {
  const { durationSec, amount, repCount = amount } = getSetValue(facts.targets, setIndex) ?? {};
  const { id, movementId, hasReps } = getExercise(resolveExercise(name));
  const isEndurance = ENDURANCE_MOVEMENT_IDS.includes(movementId);
  if (durationSec === undefined && repCount !== undefined && !hasReps) {
    if (isEndurance)
      throw new ImportError(`${quoteText(name)} has ${repCount}, with no unit of time.`);
    flags.push(`“${repCount}” has no unit and is read as seconds.`);
    return { durationSec: repCount };
  }
  if (amount && amount > MAX_BARE_REP_COUNT) flags.push(`“${amount}” is read as reps.`);
  const canBeMinutes = (isEndurance || id === CUSTOM_EXERCISE_ID) && facts.isTimeUnitMissing;
  if (canBeMinutes && durationSec !== undefined && durationSec <= MAX_BARE_MINUTES)
    flags.push(`“${durationSec}” has no unit and is read as seconds.`);
  if (durationSec && repCount) flags.push(`It has ${repCount} reps and a time, so it is timed.`);
  return { durationSec, repCount };
}

/** Creates the steps of one set: two for a timed set on each side, and otherwise one. */
function createSet(source: Source, setIndex: number): StepItem[] {
  const { name, facts, lineNumber } = source;
  const [notes, flags] = [[...source.notes], [...source.flags]];
  const { repCount, durationSec } = resolveTarget({ ...source, flags }, setIndex);
  const isDoubled = facts.isPerSide && durationSec === undefined;
  if (isDoubled) notes.unshift(`${repCount ?? 'Once'} per side`);

  const { value = 0, unit = facts.weightUnit } = getSetValue(facts.weights, setIndex) ?? {};
  const plannedWeightKg = unit && value > 0 ? convertToValidWeightKg(value, unit) : null;
  const unitlessWeight = !unit && value > 0 ? value : null;
  if (unitlessWeight) flags.push(describeUnitlessWeight(value));
  else if (value > 0 && !plannedWeightKg)
    flags.push(`“${value} ${unit}” is left out as too light or too heavy.`);

  const reference = resolveExercise(name);
  const reps =
    repCount === undefined
      ? null
      : checkInteger(repCount * (isDoubled ? 2 : 1), workouts.TARGET_REPS_RANGE, 'reps');
  const restSec = Math.round(getSetValue(facts.restsSec, setIndex) ?? 0);
  const options = {
    bpm: facts.bpm === undefined ? undefined : checkInteger(facts.bpm, workouts.BPM_RANGE, 'BPM'),
    restSec: checkInteger(restSec, workouts.REST_SEC_RANGE, 'seconds of rest'),
    plannedWeightKg,
    isWarmUp: facts.section === 'warmUp',
  };
  let step =
    reps === null
      ? workouts.createOpenSet(reference, options)
      : workouts.createRepStep(reference, reps, options);
  if (durationSec !== undefined) {
    const targetSec = checkInteger(Math.round(durationSec), workouts.TARGET_SEC_RANGE, 'seconds');
    step = workouts.createTimedStep(reference, targetSec, { ...options, plannedRepCount: reps });
  }
  const item = { step, lineNumber, name: humanizeName(name), notes, flags, unitlessWeight };
  if (!facts.isPerSide || isDoubled) return [item];
  const leftItem = { ...item, step: { ...step, restSec: 0 }, notes: ['Left side', ...notes] };
  return [leftItem, { ...item, notes: ['Right side', ...notes] }];
}

/** Creates the sets of one exercise. Throws `ImportError` if it has no usable target. */
export function createSets(fullName: string, reading: Reading, lineNumber: number): StepItem[][] {
  const [facts, notes, flags] = [{ ...reading.facts }, [...reading.notes], [...reading.flags]];
  const name = shortenText(fullName, workouts.NAME_LENGTH_RANGE.max);
  if (name !== fullName) notes.unshift(fullName);
  const lack = facts.distance ? 'a distance but no reps or time' : 'no reps or time';
  if (!facts.targets && (facts.distance ?? facts.setCount === undefined))
    throw new ImportError(`${quoteText(name)} has ${lack}.`);
  if (facts.distance) notes.unshift(humanizePair(facts.distance));

  // The reps of `{name: Plank, reps: 3, duration: 30s}` repeat the time.
  const { repCount, durationSec } = facts.targets?.[0] ?? {};
  const hasReps = name !== 'Interval' && getExercise(resolveExercise(name)).hasReps;
  if (repCount && durationSec && !facts.setCount && !hasReps) {
    Object.assign(facts, { setCount: repCount, targets: [{ durationSec }] });
    flags.push(`The ${repCount} reps are read as sets.`);
  }
  const lists = [facts.targets, facts.weights, facts.restsSec];
  const listedCount = Math.max(1, ...lists.map((list) => list?.length ?? 0));
  const { setCount = listedCount } = facts;
  if (listedCount > 1 && setCount !== listedCount)
    flags.push(`It has ${setCount} sets but values for ${listedCount}.`);
  const source = { name, facts, notes, flags, lineNumber };
  const length = Math.max(checkStepCount(setCount, 'sets'), checkStepCount(listedCount));
  return Array.from({ length }, (_, index) => createSet(source, index));
}
