import { z } from 'zod';

import {
  createIntegerSchema,
  createTextSchema,
  idSchema,
  sportSchema,
  timestampSchema,
} from '../common/schemas';
import { exerciseReferenceSchema } from '../exercises/exercise-reference';
import {
  levelScaleSchema,
  nameSchema,
  noteSchema,
  STEP_COUNT_RANGE,
  stepSchema,
  supersetIdSchema,
  weightKgSchema,
  workoutFormatSchema,
} from '../workouts/workout';
import { effortRatingSchema, runIntervalsSchema } from './plan-fields';

export const MAX_STEP_RESULT_COUNT = 5000;
const MAX_WEIGHT_ENTRY_COUNT = 1000;
export const MAX_CAMERA_REP_COUNT = 10_000;
const MAX_DURATION_SEC = 30 * 24 * 3600;

export const RPE_RANGE = { min: 1, max: 10 };
export const HEART_RATE_BPM_RANGE = { min: 30, max: 230 };
export const HEART_RATE_ZONE_COUNT = 5;

const countSchema = z.int().min(0).max(1_000_000);
const durationSecSchema = z.int().min(0).max(MAX_DURATION_SEC);

export const heartRateBpmSchema = z
  .int()
  .min(HEART_RATE_BPM_RANGE.min)
  .max(HEART_RATE_BPM_RANGE.max);

export const gameModeSchema = z.enum(['hands', 'full-body']);
export type GameMode = z.infer<typeof gameModeSchema>;

export const weightEntrySchema = z.object({
  weightKg: weightKgSchema,
  repCount: countSchema,
  /** Null when the weight was planned or entered by hand. */
  scannedCode: createTextSchema(1, 100).nullable(),
});
export type WeightEntry = z.infer<typeof weightEntrySchema>;

/** The reps and weight of a set that the camera could not log, for the user to confirm. */
const plannedSetSchema = z.object({ repCount: countSchema, weightKg: weightKgSchema.nullable() });
export type PlannedSet = z.infer<typeof plannedSetSchema>;

export const ENTERED_REP_COUNT_RANGE = { min: 0, max: 5000 };
export const ENTERED_SET_DURATION_SEC_RANGE = { min: 0, max: 86_400 };

/** A set as the user can type it. */
export const enteredSetSchema = plannedSetSchema.extend({
  repCount: createIntegerSchema(ENTERED_REP_COUNT_RANGE),
  /** Absent unless the set is measured by time. */
  durationSec: createIntegerSchema(ENTERED_SET_DURATION_SEC_RANGE).optional(),
});
export type EnteredSet = z.infer<typeof enteredSetSchema>;

const cameraRepSchema = z.object({
  /** The time from the session's `startedAt` to the rep, pauses included. */
  offsetMs: z.int().min(0),
  durationMs: countSchema,
  /** The range of motion; 1 is the exercise's full range. */
  depth: z.number().min(0).max(1),
  /** Whether the rep met the exercise's competition standard. Absent means valid. */
  isValid: z.boolean().optional(),
  /** A string and not an enum, so that a release can read the reasons of a later one. */
  invalidReason: createTextSchema(1, 40).optional(),
});
export type CameraRep = z.infer<typeof cameraRepSchema>;

export const stepResultSchema = exerciseReferenceSchema.extend({
  targetReps: countSchema.nullable(),
  targetSec: durationSecSchema.nullable(),
  /** The sum of `cameraRepCount` and `manualRepCount`. */
  repCount: countSchema,
  cameraRepCount: countSchema,
  manualRepCount: countSchema,
  durationSec: durationSecSchema,
  isSkipped: z.boolean(),
  weightEntries: z.array(weightEntrySchema).max(MAX_WEIGHT_ENTRY_COUNT),
  /** Mean range of motion of the camera reps; 1 is the exercise's full range. */
  meanDepth: z.number().min(0).max(1).nullable(),
  meanRepDurationMs: countSchema.nullable(),
  /** In order. A correction that lowers `cameraRepCount` removes the last ones. */
  cameraReps: z.array(cameraRepSchema).max(MAX_CAMERA_REP_COUNT).optional(),
  isWarmUp: z.boolean().optional(),
  supersetId: supersetIdSchema.optional(),
  note: noteSchema.optional(),
  /** The user's rating of perceived exertion. */
  rpe: z.number().min(RPE_RANGE.min).max(RPE_RANGE.max).optional(),
  /** The reps that the workout prescribed for an exercise that the camera did not count. */
  plannedRepCount: countSchema.optional(),
  /** The set had no target, and `targetSec` was only an estimate. */
  isOpen: z.boolean().optional(),
  /** The workout's weight for the step. `weightEntries` has what was lifted. */
  plannedWeightKg: weightKgSchema.optional(),
  /** Present until the user confirms it. It counts toward nothing. */
  unconfirmedSet: plannedSetSchema.optional(),
  /** The index in the session's `recordedStepResults`. A set that an edit added has none. */
  recordedIndex: z.int().min(0).max(MAX_STEP_RESULT_COUNT).optional(),
});
export type StepResult = z.infer<typeof stepResultSchema>;

const sessionTimesSchema = z.object({
  startedAt: timestampSchema,
  endedAt: timestampSchema,
  activeSec: durationSecSchema,
});

/** A session that has ended. A session in progress is engine state and stays on the phone. */
export const sessionSchema = z.object({
  id: idSchema,
  kind: z.enum(['workout', 'bubble', 'outdoor']),
  sport: sportSchema,
  state: z.enum(['finished', 'discarded']),
  /** A copy of the workout's identity, so that editing or deleting it leaves the session intact. */
  workoutId: idSchema.nullable(),
  workoutName: nameSchema.nullable(),
  workoutFormat: workoutFormatSchema.nullable(),
  levelScale: levelScaleSchema.nullable(),
  gameMode: gameModeSchema.nullable(),
  /** Set when the session was started as an attempt at that competition. */
  competitionId: idSchema.nullable(),
  /** Absent if the app recorded the session. A `manual` one was typed in afterwards. */
  source: z.enum(['manual', 'imported']).optional(),
  /** Shared by the sessions of one import, which are undone together. */
  importId: idSchema.optional(),
  /** The start as the imported file stated it. A later import recognises the session by it. */
  importKey: createTextSchema(1, 40).optional(),
  /** Set once the user has changed an imported session, so that an undo can warn. */
  isEdited: z.boolean().optional(),
  ...sessionTimesSchema.shape,
  /** The times before their first edit. */
  recordedTimes: sessionTimesSchema.optional(),
  stepResults: z.array(stepResultSchema).max(MAX_STEP_RESULT_COUNT),
  /** `stepResults` before their first edit. */
  recordedStepResults: z.array(stepResultSchema).max(MAX_STEP_RESULT_COUNT).optional(),
  note: noteSchema.optional(),
  /** The workout's steps with the changes that the user made during the session. */
  editedSteps: z.array(stepSchema).max(STEP_COUNT_RANGE.max).optional(),
  /** Completed rounds of a Tabata or AMRAP. */
  roundCount: countSchema.nullable(),
  /** The number of steps in one round of a Tabata or AMRAP. */
  roundStepCount: z.int().min(1).max(MAX_STEP_RESULT_COUNT).optional(),
  tonnageKg: z.number().min(0).max(1_000_000_000),
  distanceM: z.number().min(0).max(10_000_000).nullable(),
  /** What a training plan prescribed for a run. */
  plannedIntervals: runIntervalsSchema.optional(),
  effortRating: effortRatingSchema.optional(),
  score: countSchema.nullable(),
  hrAvg: heartRateBpmSchema.nullable(),
  hrMax: heartRateBpmSchema.nullable(),
  /** Seconds in heart-rate zones 1 to 5. */
  hrZoneSec: z.array(durationSecSchema).length(HEART_RATE_ZONE_COUNT),
});
export type Session = z.infer<typeof sessionSchema>;
