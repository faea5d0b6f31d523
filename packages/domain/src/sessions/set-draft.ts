import { z } from 'zod';

import { sumBy } from '../common/numbers';
import { createIntegerSchema, createTextSchema } from '../common/schemas';
import {
  type ExerciseReference,
  getExercise,
  getExerciseKey,
  pickExerciseReference,
} from '../exercises/exercise-reference';
import { NOTE_MAX_LENGTH, weightKgSchema } from '../workouts/workout';
import { isTimedSet } from './activity';
import { applySet } from './rep-tally';
import {
  ENTERED_REP_COUNT_RANGE,
  ENTERED_SET_DURATION_SEC_RANGE,
  RPE_RANGE,
  type StepResult,
  type WeightEntry,
} from './session';
import { computeRepCount } from './totals';

/** The reps of a set at one weight. A null `repCount` is an empty field. */
export interface SetPart {
  repCount: number | null;
  weightKg: number | null;
}

/** A set of a past session while it is edited. */
export interface SetDraft extends ExerciseReference {
  /** The index in the session's `stepResults`, or null for an added set. */
  stepIndex: number | null;
  isWarmUp: boolean;
  /** One for each weight of the set. A hold has one without reps if it takes a weight. */
  parts: SetPart[];
  /** Absent unless the set is measured by time. Null is an empty field. */
  durationSec?: number | null;
  rpe?: number;
  /** Blank text is an empty field. */
  note?: string;
}

export const setDraftSchema = z.object({
  parts: z.array(
    z.object({
      repCount: createIntegerSchema(ENTERED_REP_COUNT_RANGE),
      weightKg: weightKgSchema.nullable(),
    }),
  ),
  durationSec: createIntegerSchema(ENTERED_SET_DURATION_SEC_RANGE).optional(),
  rpe: z.number().min(RPE_RANGE.min).max(RPE_RANGE.max).optional(),
  note: createTextSchema(0, NOTE_MAX_LENGTH).optional(),
});

/** Lists the reps of a set by weight, those without a weight first. It has at least one item. */
export function listSetParts({ repCount, weightEntries }: StepResult) {
  const weightedParts = weightEntries.map(({ repCount, weightKg }) => ({ repCount, weightKg }));
  const unweightedRepCount = repCount - computeRepCount(weightEntries);
  return unweightedRepCount > 0 || weightedParts.length === 0
    ? [{ repCount: unweightedRepCount, weightKg: null }, ...weightedParts]
    : weightedParts;
}

export function createSetDraft(result: StepResult, stepIndex: number | null): SetDraft {
  const { hasReps, loadType } = getExercise(result);
  const hasWeight = loadType === 'external' || result.weightEntries.length > 0;
  return {
    ...pickExerciseReference(result),
    stepIndex,
    isWarmUp: result.isWarmUp ?? false,
    rpe: result.rpe,
    note: result.note,
    parts: hasReps || hasWeight || result.repCount > 0 ? listSetParts(result) : [],
    ...((!hasReps || isTimedSet(result)) && { durationSec: result.durationSec }),
  };
}

export function createEmptySetDraft(reference: ExerciseReference): SetDraft {
  const { hasReps, loadType } = getExercise(reference);
  const values = hasReps
    ? { parts: [{ repCount: null, weightKg: null }] }
    : {
        parts: loadType === 'external' ? [{ repCount: 0, weightKg: null }] : [],
        durationSec: null,
      };
  return { ...pickExerciseReference(reference), stepIndex: null, isWarmUp: false, ...values };
}

/** Returns `set` for another exercise. It keeps its values unless one of the two is a hold. */
export function changeSetExercise(set: SetDraft, reference: ExerciseReference): SetDraft {
  const { stepIndex, isWarmUp, rpe, note, parts, durationSec } = set;
  const hasSameMeasure = getExercise(set).hasReps === getExercise(reference).hasReps;
  return {
    ...createEmptySetDraft(reference),
    stepIndex,
    isWarmUp,
    rpe,
    note,
    ...(hasSameMeasure && { parts, durationSec }),
  };
}

/** Inserts a copy of the last set of the exercise with `exerciseKey` after that set. */
export function repeatLastSet(sets: readonly SetDraft[], exerciseKey: string): SetDraft[] {
  const lastIndex = sets.map(getExerciseKey).lastIndexOf(exerciseKey);
  return sets.flatMap((set, index) =>
    index === lastIndex
      ? [
          set,
          { ...set, stepIndex: null, isWarmUp: false, rpe: undefined, parts: set.parts.slice(-1) },
        ]
      : set,
  );
}

function createEmptyStepResult(reference: ExerciseReference): StepResult {
  return {
    ...pickExerciseReference(reference),
    targetReps: null,
    targetSec: null,
    repCount: 0,
    cameraRepCount: 0,
    manualRepCount: 0,
    durationSec: 0,
    isSkipped: false,
    weightEntries: [],
    meanDepth: null,
    meanRepDurationMs: null,
  };
}

function listWeightEntries(parts: readonly SetPart[], original: StepResult): WeightEntry[] {
  return parts.flatMap(({ repCount, weightKg }) => {
    if (weightKg === null || repCount === null) return [];
    if (repCount === 0 && getExercise(original).hasReps) return [];
    const originalEntry = original.weightEntries.find((entry) => entry.weightKg === weightKg);
    return { scannedCode: null, ...originalEntry, weightKg, repCount };
  });
}

function applyParts(result: StepResult, parts: readonly SetPart[]): StepResult {
  const { unconfirmedSet, ...confirmedResult } = result;
  const repCount = sumBy(parts, (part) => part.repCount ?? 0);
  return {
    ...applySet(confirmedResult, { repCount, weightKg: null }),
    weightEntries: listWeightEntries(parts, result),
    isSkipped: result.isSkipped && repCount <= result.repCount,
  };
}

function applyDuration(result: StepResult, durationSec: number): StepResult {
  // An interval of an exercise with reps is done only if it reaches `targetSec`.
  const targetSec = getExercise(result).hasReps ? durationSec : result.targetSec;
  return { ...result, durationSec, targetSec, isSkipped: false };
}

/** Applies the values in which `set` differs from `original`. Reps that it adds are manual. */
export function applySetDraft(
  set: SetDraft,
  original: StepResult = createEmptyStepResult(set),
): StepResult {
  const { customTraits, isWarmUp, rpe, note, ...otherFields } = original;
  const originalDraft = createSetDraft(original, set.stepIndex);
  let result: StepResult = {
    ...otherFields,
    ...pickExerciseReference(set),
    ...(set.isWarmUp && { isWarmUp: true }),
    ...(set.rpe !== undefined && { rpe: set.rpe }),
    ...(set.note?.trim() && { note: set.note.trim() }),
  };
  if (JSON.stringify(set.parts) !== JSON.stringify(originalDraft.parts))
    result = applyParts(result, set.parts);
  if (typeof set.durationSec === 'number' && set.durationSec !== originalDraft.durationSec)
    result = applyDuration(result, set.durationSec);
  return result;
}
