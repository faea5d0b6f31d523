import { z } from 'zod';

import { publicationErrorCodeSchema } from '../api/errors';
import {
  createIntegerSchema,
  createTextSchema,
  idSchema,
  timestampSchema,
} from '../common/schemas';
import {
  CUSTOM_EXERCISE_ID,
  exerciseReferenceSchema,
  isCameraCounted,
} from '../exercises/exercise-reference';
import { computePyramidLevels } from './pyramid';

export const NAME_LENGTH_RANGE = { min: 1, max: 80 };
export const NOTE_MAX_LENGTH = 500;
export const STEP_COUNT_RANGE = { min: 1, max: 50 };
export const TARGET_REPS_RANGE = { min: 1, max: 1000 };
export const TARGET_SEC_RANGE = { min: 1, max: 14_400 };
export const REST_SEC_RANGE = { min: 0, max: 3600 };
export const BPM_RANGE = { min: 30, max: 200 };
export const WEIGHT_KG_RANGE = { min: 0.5, max: 500 };
export const TABATA_WORK_SEC_RANGE = { min: 5, max: 600 };
export const TABATA_REST_SEC_RANGE = { min: 0, max: 600 };
export const TABATA_ROUND_COUNT_RANGE = { min: 1, max: STEP_COUNT_RANGE.max };
export const EMOM_INTERVAL_SEC_RANGE = { min: 10, max: 600 };
export const EMOM_ROUND_COUNT_RANGE = { min: 1, max: STEP_COUNT_RANGE.max };
export const AMRAP_CAP_SEC_RANGE = { min: 60, max: 3600 };
export const PYRAMID_REPS_RANGE = { min: 1, max: 100 };
export const PYRAMID_INCREMENT_RANGE = { min: 1, max: 50 };
export const LEVEL_SCALE_RANGE = { min: 0.5, max: 1.5 };

/** Identifies a rule that spans several fields. A Zod issue carries it as `params.rule`. */
type WorkoutRule =
  | 'one_target_required'
  | 'uncounted_exercise_is_timed'
  | 'open_set_has_no_reps'
  | 'custom_name_required'
  | 'settings_match_format'
  | 'round_for_each_step'
  | 'peak_above_start'
  | 'expanded_step_limit';

function addRuleIssue(
  context: z.RefinementCtx,
  rule: WorkoutRule,
  path: string[],
  message: string,
) {
  context.addIssue({ code: 'custom', path, message, params: { rule } });
}

export const workoutFormatSchema = z.enum(['standard', 'tabata', 'amrap', 'pyramid', 'emom']);
export type WorkoutFormat = z.infer<typeof workoutFormatSchema>;

export const nameSchema = createTextSchema(NAME_LENGTH_RANGE.min, NAME_LENGTH_RANGE.max);
export const noteSchema = createTextSchema(1, NOTE_MAX_LENGTH);
export const supersetIdSchema = createTextSchema(1, 40);
export const weightKgSchema = z.number().min(WEIGHT_KG_RANGE.min).max(WEIGHT_KG_RANGE.max);
export const levelScaleSchema = z.number().min(LEVEL_SCALE_RANGE.min).max(LEVEL_SCALE_RANGE.max);

export const stepSchema = exerciseReferenceSchema
  .extend({
    targetReps: createIntegerSchema(TARGET_REPS_RANGE).nullable(),
    targetSec: createIntegerSchema(TARGET_SEC_RANGE).nullable(),
    bpm: createIntegerSchema(BPM_RANGE),
    restSec: createIntegerSchema(REST_SEC_RANGE),
    plannedRepCount: createIntegerSchema(TARGET_REPS_RANGE).nullable(),
    plannedWeightKg: weightKgSchema.nullable(),
    /** An open set has no rep target and ends by a tap. Its `targetSec` is only an estimate. */
    isOpen: z.boolean().optional(),
    isWarmUp: z.boolean().optional(),
    /** Consecutive steps with the same id form one superset or circuit. */
    supersetId: supersetIdSchema.optional(),
    note: noteSchema.optional(),
  })
  .superRefine((step, context) => {
    if ((step.targetReps === null) === (step.targetSec === null)) {
      addRuleIssue(
        context,
        'one_target_required',
        ['targetReps'],
        'exactly one of targetReps and targetSec must be set',
      );
    } else if (step.targetReps !== null && !isCameraCounted(step)) {
      addRuleIssue(
        context,
        'uncounted_exercise_is_timed',
        ['targetReps'],
        `exerciseId "${step.exerciseId}" is not camera-counted and requires targetSec`,
      );
    }
    if (step.isOpen && (step.targetReps ?? step.plannedRepCount) !== null) {
      addRuleIssue(
        context,
        'open_set_has_no_reps',
        ['isOpen'],
        'targetReps and plannedRepCount must be null if isOpen is true',
      );
    }
    if (step.exerciseId === CUSTOM_EXERCISE_ID && step.customName === null) {
      addRuleIssue(
        context,
        'custom_name_required',
        ['customName'],
        `customName is required for exerciseId "${CUSTOM_EXERCISE_ID}"`,
      );
    }
  });
export type Step = z.infer<typeof stepSchema>;

const tabataSettingsSchema = z.object({
  workSec: createIntegerSchema(TABATA_WORK_SEC_RANGE),
  restSec: createIntegerSchema(TABATA_REST_SEC_RANGE),
  roundCount: createIntegerSchema(TABATA_ROUND_COUNT_RANGE),
});
export type TabataSettings = z.infer<typeof tabataSettingsSchema>;

const emomSettingsSchema = z.object({
  intervalSec: createIntegerSchema(EMOM_INTERVAL_SEC_RANGE),
  /** The number of intervals. They cycle through the steps, one step an interval. */
  roundCount: createIntegerSchema(EMOM_ROUND_COUNT_RANGE),
});
export type EmomSettings = z.infer<typeof emomSettingsSchema>;

export const pyramidSettingsSchema = z
  .object({
    startReps: createIntegerSchema(PYRAMID_REPS_RANGE),
    peakReps: createIntegerSchema(PYRAMID_REPS_RANGE),
    repIncrement: createIntegerSchema(PYRAMID_INCREMENT_RANGE),
  })
  .superRefine(({ startReps, peakReps }, context) => {
    if (peakReps <= startReps) {
      addRuleIssue(
        context,
        'peak_above_start',
        ['peakReps'],
        `peakReps (${peakReps}) must be greater than startReps (${startReps})`,
      );
    }
  });

const definitionFieldsSchema = z.object({
  name: nameSchema,
  format: workoutFormatSchema,
  steps: z.array(stepSchema).min(STEP_COUNT_RANGE.min).max(STEP_COUNT_RANGE.max),
  tabata: tabataSettingsSchema.nullable(),
  amrapCapSec: createIntegerSchema(AMRAP_CAP_SEC_RANGE).nullable(),
  pyramid: pyramidSettingsSchema.nullable(),
  emom: emomSettingsSchema.optional(),
  levelScale: levelScaleSchema,
});
export type WorkoutDefinition = z.infer<typeof definitionFieldsSchema>;

const SETTINGS_FIELDS = [
  { field: 'tabata', format: 'tabata' },
  { field: 'amrapCapSec', format: 'amrap' },
  { field: 'pyramid', format: 'pyramid' },
  { field: 'emom', format: 'emom' },
] as const;

function checkFormatRules(definition: WorkoutDefinition, context: z.RefinementCtx) {
  const { steps, pyramid } = definition;
  for (const { field, format } of SETTINGS_FIELDS) {
    const hasSettings = (definition[field] ?? null) !== null;
    if (hasSettings !== (definition.format === format)) {
      addRuleIssue(
        context,
        'settings_match_format',
        [field],
        `${field} must be set if and only if format is "${format}"`,
      );
    }
  }
  for (const field of ['tabata', 'emom'] as const) {
    const roundCount = definition[field]?.roundCount;
    if (roundCount !== undefined && roundCount < steps.length) {
      addRuleIssue(
        context,
        'round_for_each_step',
        [field, 'roundCount'],
        `roundCount (${roundCount}) must be at least the step count (${steps.length})`,
      );
    }
  }
  // Zod also runs this check after a range issue, and out-of-range settings cannot be expanded.
  if (pyramid !== null && pyramidSettingsSchema.safeParse(pyramid).success) {
    const stepCount = computePyramidLevels(pyramid).length * steps.length;
    if (stepCount > STEP_COUNT_RANGE.max) {
      addRuleIssue(
        context,
        'expanded_step_limit',
        ['steps'],
        `the pyramid expands to ${stepCount} steps; the maximum is ${STEP_COUNT_RANGE.max}`,
      );
    }
  }
}

/** The content of a workout, without identity or ownership. */
export const workoutDefinitionSchema = definitionFieldsSchema.superRefine(checkFormatRules);

export const workoutSchema = workoutDefinitionSchema.safeExtend({
  id: idSchema,
  isPublic: z.boolean(),
  /** Why the server last set `isPublic` to false. */
  shareRejection: publicationErrorCodeSchema.optional(),
  source: z.enum(['created', 'imported', 'copied']),
  updatedAt: timestampSchema,
});
export type Workout = z.infer<typeof workoutSchema>;
