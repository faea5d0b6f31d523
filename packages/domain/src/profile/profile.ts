import { z } from 'zod';

import {
  createIntegerSchema,
  createTextSchema,
  idSchema,
  timestampSchema,
} from '../common/schemas';
import { distanceUnitSchema, weightUnitSchema } from '../common/units';
import { levelScaleSchema } from '../workouts/workout';

export const DISPLAY_NAME_LENGTH_RANGE = { min: 2, max: 30 };
export const BODY_WEIGHT_KG_RANGE = { min: 20, max: 400 };
export const MAX_HEART_RATE_RANGE = { min: 100, max: 230 };

export const fitnessLevelSchema = z.enum(['beginner', 'intermediate', 'advanced']);
export type FitnessLevel = z.infer<typeof fitnessLevelSchema>;

export const firstWeekdaySchema = z.enum(['monday', 'sunday']);
export type FirstWeekday = z.infer<typeof firstWeekdaySchema>;

const exerciseIdSchema = createTextSchema(1, 40);

export const profileSchema = z.object({
  /** Equal to the user's id. */
  id: idSchema,
  displayName: createTextSchema(DISPLAY_NAME_LENGTH_RANGE.min, DISPLAY_NAME_LENGTH_RANGE.max),
  fitnessLevel: fitnessLevelSchema,
  bodyWeightKg: z.number().min(BODY_WEIGHT_KG_RANGE.min).max(BODY_WEIGHT_KG_RANGE.max).nullable(),
  maxHeartRateBpm: createIntegerSchema(MAX_HEART_RATE_RANGE).nullable(),
  weightUnit: weightUnitSchema,
  distanceUnit: distanceUnitSchema,
  firstWeekday: firstWeekdaySchema,
  shareLocation: z.boolean(),
  createdAt: timestampSchema,
  /** The easier or harder variant that replaces an exercise, by the id of that exercise. */
  variantChoices: z.record(exerciseIdSchema, exerciseIdSchema).optional(),
  /** The scale to which the user has progressed in a starter workout, by its id. */
  starterLevelScales: z.record(idSchema, levelScaleSchema).optional(),
});
export type Profile = z.infer<typeof profileSchema>;
