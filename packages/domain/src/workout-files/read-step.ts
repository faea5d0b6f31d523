import { findExercise } from '../exercises/catalogue/exercises';
import {
  CUSTOM_EXERCISE_ID,
  type ExerciseReference,
  getExercise,
} from '../exercises/exercise-reference';
import { createRepStep, createTimedStep } from '../workouts/create-step';
import {
  BPM_RANGE,
  type Step,
  TARGET_REPS_RANGE,
  TARGET_SEC_RANGE,
  WEIGHT_KG_RANGE,
} from '../workouts/workout';
import type { Scope } from './entry';
import { catchImportError, ImportError } from './import-result';
import {
  isBareNumber,
  parseCount,
  parseDurationSec,
  parseWeightKg,
  parseWeightUnit,
} from './quantities';
import {
  describeUnsupportedPairs,
  isInRange,
  quotePair,
  quoteText,
  readCount,
  readDurationSec,
  readRestSec,
} from './read-values';
import { fitName, resolveExercise } from './resolve-name';
import type { Field } from './synonyms';
import { findPair, findText, formatValue, type Pair } from './tree';

const NO_WEIGHT_PATTERN = /^(bw|body\s*weight|none|-)$/i;
const PER_SIDE_PATTERN = /side|leg|arm|each/i;

type AddConversion = (message: string) => void;

function readReference(
  name: string,
  pairs: readonly Pair[],
  scope: Scope,
  addConversion: AddConversion,
): ExerciseReference {
  const customName = findText(pairs, 'customName');
  if (customName !== undefined) {
    return {
      exerciseId: findExercise(name)?.id ?? CUSTOM_EXERCISE_ID,
      customName: fitName(customName, addConversion),
    };
  }
  const fittedName = fitName(name, addConversion);
  const reference = scope.referencesByName.get(fittedName) ?? resolveExercise(fittedName);
  scope.referencesByName.set(fittedName, reference);
  return reference;
}

function readWeightKg(pair: Pair, scope: Scope): number | null {
  const text = formatValue(pair.value);
  const weightKg = NO_WEIGHT_PATTERN.test(text)
    ? 0
    : parseWeightKg(text, parseWeightUnit(pair.unit ?? '') ?? scope.weightUnit);
  if (weightKg === 0) return null;
  if (weightKg === 'missing-unit')
    throw new ImportError(`${quotePair(pair)} has no unit (kg or lb).`);
  if (isInRange(weightKg, WEIGHT_KG_RANGE)) return weightKg;
  throw new ImportError(
    `${quotePair(pair)} is not a weight from ${WEIGHT_KG_RANGE.min} to ${WEIGHT_KG_RANGE.max} kg.`,
  );
}

/** Decides which pair gives the reps and which the time, since files mix the two up. */
function findTargetPairs(pairs: readonly Pair[], hasReps: boolean, addConversion: AddConversion) {
  const amountPair = findPair(pairs, 'amount');
  const repsPair = findPair(pairs, 'reps') ?? amountPair;
  const durationPair = findPair(pairs, 'duration') ?? findPair(pairs, 'work');
  if (repsPair === undefined) return { durationPair };

  const repsText = formatValue(repsPair.value);
  // `reps: 30s`
  if (!isBareNumber(repsText) && parseDurationSec(repsText, 's') !== null)
    return { durationPair: repsPair };
  if (durationPair === undefined) {
    if (repsPair !== amountPair || hasReps) return { repsPair };
    addConversion(`${quoteText(repsText)} has no unit and is read as seconds.`);
    return { durationPair: amountPair };
  }
  // `reps: max` or `reps: 0` beside a time, and `duration: 0` beside reps
  if (!/[1-9]/.test(repsText)) return { durationPair };
  return /[1-9]/.test(formatValue(durationPair.value)) ? { repsPair, durationPair } : { repsPair };
}

/** Reads the reps and the seconds, of which at least one is set. */
function readTarget(
  pairs: readonly Pair[],
  name: string | null,
  hasReps: boolean,
  addConversion: AddConversion,
) {
  const { repsPair, durationPair } = findTargetPairs(pairs, hasReps, addConversion);
  const repsText = repsPair ? formatValue(repsPair.value) : '';
  const distancePair = findPair(pairs, 'distance');
  if (!repsPair && !durationPair) {
    const subject = name === null ? 'The entry' : quoteText(name);
    throw new ImportError(
      `${subject} has ${distancePair ? 'a distance but ' : ''}no reps or time.`,
    );
  }
  if (distancePair)
    addConversion(`${quotePair(distancePair)} is left out: a step has reps or a time.`);
  const repCount = repsPair ? readCount(repsPair, TARGET_REPS_RANGE) : null;
  const isInexact = parseCount(repsText)?.isRange === true || PER_SIDE_PATTERN.test(repsText);
  if (repsPair && isInexact) addConversion(`${quoteText(repsText)} reps became ${repCount}.`);
  return {
    repCount,
    durationSec: durationPair ? readDurationSec(durationPair, TARGET_SEC_RANGE) : null,
  };
}

/** Reads one set of an exercise as a step, with a message for each way in which it differs from the file. */
export function readStep(
  pairs: readonly Pair[],
  name: string | null,
  scope: Scope,
  isLastSet: boolean,
) {
  const conversions = describeUnsupportedPairs(pairs);
  const addConversion = (message: string) => void conversions.push(message);
  /** An unreadable optional value is left out, and the step is kept. */
  function readOptional<Value>(field: Field, read: (pair: Pair) => Value): Value | undefined {
    const pair = findPair(pairs, field);
    const result = pair && catchImportError(() => read(pair));
    if (!(result instanceof ImportError)) return result;
    addConversion(`${result.message} It is left out.`);
    return undefined;
  }

  const reference = readReference(name ?? 'Interval', pairs, scope, addConversion);
  const exercise = getExercise(reference);
  const hasReps = exercise.hasReps || reference.exerciseId === CUSTOM_EXERCISE_ID;
  const { repCount, durationSec } = readTarget(pairs, name, hasReps, addConversion);
  if (name === null && durationSec === null)
    throw new ImportError('The entry has reps but no exercise name.');
  const restSec = readOptional('rest', readRestSec);
  const usesRestAfter = isLastSet || (scope.isInterleaved && !restSec);
  const options = {
    bpm: readOptional('bpm', (pair) => readCount(pair, BPM_RANGE)),
    restSec: (usesRestAfter ? readOptional('restAfter', readRestSec) : undefined) ?? restSec,
    plannedRepCount: readOptional('plannedReps', (pair) => readCount(pair, TARGET_REPS_RANGE)),
    plannedWeightKg: readOptional('weight', (pair) => readWeightKg(pair, scope)),
  };

  const step: Step =
    durationSec === null
      ? createRepStep(reference, repCount ?? 1, options)
      : createTimedStep(reference, durationSec, {
          ...options,
          plannedRepCount: options.plannedRepCount ?? repCount,
        });
  if (repCount !== null && step.targetReps === null) {
    addConversion(
      exercise.poseModelKey !== null
        ? 'It has reps and a time, so it is timed.'
        : 'The camera cannot count this exercise, so it is timed.',
    );
  }
  return { step, conversions };
}
