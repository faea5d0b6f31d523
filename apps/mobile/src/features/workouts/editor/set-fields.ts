import {
  convertToDisplayWeight,
  convertToKilograms,
  type WeightUnit,
} from '@fitness/domain/common';
import { getExercise, type LoadType } from '@fitness/domain/exercises';
import {
  BPM_RANGE,
  changeRepCount,
  changeTargetSec,
  getPrescribedRepCount,
  getTargetType,
  NOTE_MAX_LENGTH,
  noteSchema,
  REST_SEC_RANGE,
  type Step,
  stepSchema,
  TARGET_REPS_RANGE,
  TARGET_SEC_RANGE,
  WEIGHT_KG_RANGE,
} from '@fitness/domain/workouts';

import {
  isRestSetByFormat,
  isTargetSetByFormat,
  type TargetContext,
} from '@/features/workouts/describe-sets';
import { describeWeightRange } from '@/ui/weight-field';
import { describeRangeError } from './range-stepper';
import type { ValueKind } from './value-input';

/** A number of a set that the editor shows as an input. */
export interface SetField {
  /** The accessible name. */
  name: string;
  /** The short text above the input. */
  heading: string;
  kind: ValueKind;
  /** Returns null for a set without such a value. */
  getValue: (step: Step) => number | null;
  /** `value` is null for a blank input. */
  setValue: (step: Step, value: number | null) => Step;
  isValid: (step: Step) => boolean;
  errorMessage: string;
}

function isValidProperty(step: Step, key: keyof Step): boolean {
  return stepSchema.shape[key].safeParse(step[key]).success;
}

export const REPS_FIELD: SetField = {
  name: 'Reps',
  heading: 'Reps',
  kind: 'integer',
  getValue: getPrescribedRepCount,
  setValue: (step, value) =>
    getTargetType(step) === 'reps' ? changeRepCount(step, value ?? NaN) : step,
  isValid: (step) =>
    isValidProperty(step, 'targetReps') && isValidProperty(step, 'plannedRepCount'),
  errorMessage: describeRangeError(TARGET_REPS_RANGE, 'reps'),
};

const TIME_FIELD: SetField = {
  name: 'Time',
  heading: 'Time',
  kind: 'duration',
  getValue: (step) => (getTargetType(step) === 'seconds' ? step.targetSec : null),
  setValue: (step, value) =>
    getTargetType(step) === 'seconds' ? changeTargetSec(step, value ?? NaN) : step,
  isValid: (step) => getTargetType(step) !== 'seconds' || isValidProperty(step, 'targetSec'),
  errorMessage: describeRangeError(TARGET_SEC_RANGE, 'seconds'),
};

const REST_FIELD: SetField = {
  name: 'Rest',
  heading: 'Rest',
  kind: 'duration',
  getValue: (step) => step.restSec,
  setValue: (step, value) => ({ ...step, restSec: value ?? 0 }),
  isValid: (step) => isValidProperty(step, 'restSec'),
  errorMessage: describeRangeError(REST_SEC_RANGE, 'seconds of rest'),
};

export const BPM_FIELD: SetField = {
  name: 'BPM',
  heading: 'BPM',
  kind: 'integer',
  getValue: (step) => step.bpm,
  setValue: (step, value) => ({ ...step, bpm: value ?? NaN }),
  isValid: (step) => isValidProperty(step, 'bpm'),
  errorMessage: describeRangeError(BPM_RANGE, 'BPM'),
};

const WEIGHT_SIGNS: Record<LoadType, string> = { external: '', bodyweight: '+', assistance: '−' };

function createWeightField(loadType: LoadType, unit: WeightUnit): SetField {
  return {
    name: loadType === 'assistance' ? 'Assistance' : 'Weight',
    heading: WEIGHT_SIGNS[loadType] + unit,
    kind: 'decimal',
    getValue: ({ plannedWeightKg }) =>
      plannedWeightKg === null ? null : convertToDisplayWeight(plannedWeightKg, unit),
    setValue: (step, value) => ({
      ...step,
      plannedWeightKg: value === null || value === 0 ? null : convertToKilograms(value, unit),
    }),
    isValid: (step) => isValidProperty(step, 'plannedWeightKg'),
    errorMessage: `Enter ${describeWeightRange(WEIGHT_KG_RANGE, unit)}.`,
  };
}

/** Returns the input for the target of `step`, or null if it is open or the format sets it. */
export function getTargetField(step: Step, { format }: TargetContext): SetField | null {
  if (step.isOpen) return null;
  const field = getTargetType(step) === 'reps' ? REPS_FIELD : TIME_FIELD;
  // An invalid value blocks Save in every format, so its input must stay reachable.
  return isTargetSetByFormat(step, format) && field.isValid(step) ? null : field;
}

/** Returns the inputs after the target. BPM takes the room that a format without sets leaves. */
export function listOtherFields(step: Step, { format, weightUnit }: TargetContext): SetField[] {
  const hasRest = !isRestSetByFormat(format) || !REST_FIELD.isValid(step);
  return [
    createWeightField(getExercise(step).loadType, weightUnit),
    ...(hasRest ? [REST_FIELD] : []),
    ...(format === 'standard' ? [] : [BPM_FIELD]),
  ];
}

export function getNoteError({ note }: Step): string | undefined {
  if (!note?.trim() || noteSchema.safeParse(note).success) return undefined;
  return `Enter a note of up to ${NOTE_MAX_LENGTH} characters.`;
}

/** Returns one message for each kind of invalid value in `sets`. */
export function listSetErrors(sets: readonly Step[], weightUnit: WeightUnit): string[] {
  const weightField = createWeightField('external', weightUnit);
  const fieldErrors = [REPS_FIELD, TIME_FIELD, weightField, REST_FIELD, BPM_FIELD]
    .filter((field) => !sets.every(field.isValid))
    .map((field) => field.errorMessage);
  return [...new Set([...fieldErrors, ...sets.flatMap((step) => getNoteError(step) ?? [])])];
}
