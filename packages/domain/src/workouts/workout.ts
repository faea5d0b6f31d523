import { z } from 'zod';

import {
  createIntegerSchema,
  createTextSchema,
  idSchema,
  timestampSchema,
} from '../common/schemas';

export const NAME_LENGTH_RANGE = { min: 1, max: 80 };
export const STEP_COUNT_RANGE = { min: 1, max: 50 };
export const TARGET_REPS_RANGE = { min: 1, max: 1000 };
export const TARGET_SEC_RANGE = { min: 1, max: 14_400 };
export const REST_SEC_RANGE = { min: 0, max: 3600 };
export const BPM_RANGE = { min: 30, max: 200 };
export const WEIGHT_KG_RANGE = { min: 0.5, max: 500 };
export const AMRAP_CAP_SEC_RANGE = { min: 60, max: 3600 };
export const LEVEL_SCALE_RANGE = { min: 0.5, max: 1.5 };

export const workoutFormatSchema = z.enum(['standard', 'tabata', 'amrap', 'pyramid']);
export type WorkoutFormat = z.infer<typeof workoutFormatSchema>;

export const nameSchema = createTextSchema(NAME_LENGTH_RANGE.min, NAME_LENGTH_RANGE.max);
export const weightKgSchema = z.number().min(WEIGHT_KG_RANGE.min).max(WEIGHT_KG_RANGE.max);
export const levelScaleSchema = z.number().min(LEVEL_SCALE_RANGE.min).max(LEVEL_SCALE_RANGE.max);

/** Identifies an exercise: a catalogue id, or `CUSTOM_EXERCISE_ID` with a `customName`. */
export const exerciseReferenceSchema = z.object({
  exerciseId: createTextSchema(1, 40),
  customName: nameSchema.nullable(),
});
export type ExerciseReference = z.infer<typeof exerciseReferenceSchema>;

export const stepSchema = exerciseReferenceSchema.extend({
  targetReps: createIntegerSchema(TARGET_REPS_RANGE).nullable(),
  targetSec: createIntegerSchema(TARGET_SEC_RANGE).nullable(),
  bpm: createIntegerSchema(BPM_RANGE),
  restSec: createIntegerSchema(REST_SEC_RANGE),
  plannedRepCount: createIntegerSchema(TARGET_REPS_RANGE).nullable(),
  plannedWeightKg: weightKgSchema.nullable(),
});
export type Step = z.infer<typeof stepSchema>;

/** The content of a workout, without identity or ownership. */
export const workoutDefinitionSchema = z.object({
  name: nameSchema,
  format: workoutFormatSchema,
  steps: z.array(stepSchema).min(STEP_COUNT_RANGE.min).max(STEP_COUNT_RANGE.max),
  tabata: z.object({ workSec: z.int(), restSec: z.int(), roundCount: z.int() }).nullable(),
  amrapCapSec: createIntegerSchema(AMRAP_CAP_SEC_RANGE).nullable(),
  pyramid: z.object({ startReps: z.int(), peakReps: z.int(), repIncrement: z.int() }).nullable(),
  levelScale: levelScaleSchema,
});
export type WorkoutDefinition = z.infer<typeof workoutDefinitionSchema>;

export const workoutSchema = workoutDefinitionSchema.extend({
  id: idSchema,
  isPublic: z.boolean(),
  source: z.enum(['created', 'imported', 'copied']),
  updatedAt: timestampSchema,
});
export type Workout = z.infer<typeof workoutSchema>;
