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
import { checkItemCount, type Item, type Scope, type Sets } from './entry';
import { catchImportError, ImportError } from './import-result';
import {
  isBareNumber,
  parseCount,
  parseDurationSec,
  parseWeightKg,
  parseWeightUnit,
  splitPerSetValues,
} from './quantities';
import {
  isInRange,
  quotePair,
  quoteText,
  readCount,
  readDurationSec,
  readRepeatCount,
  readRestSec,
} from './read-values';
import { fitName, resolveExercise } from './resolve-name';
import type { Field } from './synonyms';
import { findPair, findText, formatValue, type Pair, type TreeNode } from './tree';

const NO_WEIGHT_PATTERN = /^(bw|body\s*weight|none|-)$/i;
const PER_SIDE_PATTERN = /side|leg|arm|each/i;

type AddConversion = (message: string) => void;

/** Returns the values of a pair that lists one for each set, such as `reps: [12, 10, 8]`. */
function listPerSetValues({ field, value }: Pair): TreeNode[] {
  if (value.kind === 'list') return value.items;
  if (value.kind !== 'text' || field !== 'reps') return [value];
  return splitPerSetValues(value.text).map((text) => ({ ...value, text }));
}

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

/** Reads the reps and the seconds, of which at least one is set. */
function readTarget(pairs: readonly Pair[], name: string | null, addConversion: AddConversion) {
  let repsPair = findPair(pairs, 'reps');
  let durationPair = findPair(pairs, 'duration') ?? findPair(pairs, 'work');
  const repsText = repsPair ? formatValue(repsPair.value) : '';
  // A hold is often written as `reps: 30s`, and a timed set as `reps: max` or `reps: 0` beside its time.
  if (!isBareNumber(repsText) && parseDurationSec(repsText, 's') !== null)
    [durationPair, repsPair] = [repsPair, undefined];
  if (durationPair && repsPair && !/[1-9]/.test(repsText)) repsPair = undefined;
  if (durationPair && repsPair && !/[1-9]/.test(formatValue(durationPair.value)))
    durationPair = undefined;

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

function readSet(pairs: readonly Pair[], name: string | null, scope: Scope, isLastSet: boolean) {
  const conversions: string[] = [];
  const addConversion = (message: string) => void conversions.push(message);
  /** An unreadable optional value is left out, and the step is kept. */
  function readOptional<Value>(field: Field, read: (pair: Pair) => Value): Value | undefined {
    const pair = findPair(pairs, field);
    const result = pair && catchImportError(() => read(pair));
    if (!(result instanceof ImportError)) return result;
    addConversion(`${result.message} It is left out.`);
    return undefined;
  }

  const { repCount, durationSec } = readTarget(pairs, name, addConversion);
  if (name === null && durationSec === null)
    throw new ImportError('The entry has reps but no exercise name.');
  const reference = readReference(name ?? 'Interval', pairs, scope, addConversion);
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
    const isCounted = getExercise(reference).poseModelKey !== null;
    addConversion(
      isCounted
        ? 'It has reps and a time, so it is timed.'
        : 'The camera cannot count this exercise, so it is timed.',
    );
  }
  return { step, conversions };
}

/** Reads one exercise with all its sets. */
export function readExercise(
  ownPairs: readonly Pair[],
  name: string | null,
  lineNumber: number,
  scope: Scope,
): Sets {
  const hasOwnTarget = (['reps', 'duration', 'work'] as const).some((field) =>
    findPair(ownPairs, field),
  );
  const defaults = scope.defaults.filter(
    ({ field }) => !hasOwnTarget || field === 'rest' || field === 'weight',
  );
  const columns = [...ownPairs, ...defaults]
    .filter(({ field }) => field !== null && field !== 'metadata')
    .map((pair) => ({ pair, values: listPerSetValues(pair) }));
  const listedSetCount = Math.max(
    ...columns.map(({ pair, values }) =>
      pair.field === 'reps' || pair.field === 'duration' || pair.field === 'weight'
        ? values.length
        : 1,
    ),
    1,
  );
  const setCount = Math.max(
    listedSetCount,
    readRepeatCount(findPair(ownPairs, 'sets')) * readRepeatCount(findPair(ownPairs, 'rounds')),
  );
  checkItemCount(setCount);

  const sets: Sets = [];
  for (let setIndex = 0; setIndex < setCount; setIndex += 1) {
    const isLastSet = setIndex === setCount - 1;
    const previousSet = sets.at(-1);
    if (previousSet && listedSetCount === 1 && !(isLastSet && findPair(ownPairs, 'restAfter'))) {
      sets.push(previousSet);
      continue;
    }
    const pairs = columns.map(({ pair, values }) => ({
      ...pair,
      value: values[setIndex] ?? values.at(-1) ?? pair.value,
    }));
    const item: Item = { kind: 'step', lineNumber, ...readSet(pairs, name, scope, isLastSet) };
    sets.push([item]);
  }
  return sets;
}
