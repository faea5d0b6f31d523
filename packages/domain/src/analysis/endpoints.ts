import { z } from 'zod';

import { defineEndpoint } from '../api/endpoint';
import { createTextSchema, idSchema } from '../common/schemas';
import { timeZoneSchema } from '../common/time-zone';
import { distanceUnitSchema, weightUnitSchema } from '../common/units';
import { firstWeekdaySchema, fitnessLevelSchema } from '../profile/profile';
import { heartRateBpmSchema } from '../sessions/session';
import { analysisSchema } from './analysis';

export const MIN_ANALYSIS_SESSION_COUNT = 3;
export const MAX_DAILY_ANALYSIS_COUNT = 5;
export const ANALYSIS_WEEK_COUNT = 12;

export type AnalysisErrorCode = 'too_few_sessions' | 'analysis_limit_reached';

const totalSchema = z.number().min(0).max(1e10);

export const MAX_WEEKLY_EXERCISE_COUNT = 200;

const bestSetSchema = z.object({ weightKg: totalSchema.nullable(), repCount: totalSchema.int() });
export type BestSet = z.infer<typeof bestSetSchema>;

const exerciseTotalsSchema = z.object({
  exerciseId: createTextSchema(1, 40),
  sessionCount: totalSchema.int(),
  bestSet: bestSetSchema.optional(),
});

const weeklyTotalsSchema = z.object({
  sessionCount: totalSchema.int(),
  repCount: totalSchema.int(),
  tonnageKg: totalSchema,
  activeMinutes: totalSchema.int(),
  distanceM: totalSchema,
  hrAvg: heartRateBpmSchema.nullable(),
  /** The fastest average pace of a run. */
  bestPaceSecPerKm: totalSchema.optional(),
  exercises: z.array(exerciseTotalsSchema).max(MAX_WEEKLY_EXERCISE_COUNT),
});
export type WeeklyTotals = z.infer<typeof weeklyTotalsSchema>;

const analysisRequestSchema = z.object({
  /** A request that repeats the id of a saved analysis returns it, and uses up no run. */
  id: idSchema.optional(),
  timeZone: timeZoneSchema,
  firstWeekday: firstWeekdaySchema,
  fitnessLevel: fitnessLevelSchema,
  distanceUnit: distanceUnitSchema,
  /** Defaults to kg. */
  weightUnit: weightUnitSchema.optional(),
  /** The current, unfinished week first. */
  weeks: z.array(weeklyTotalsSchema).length(ANALYSIS_WEEK_COUNT),
  /** Whether any session is older than `weeks`. */
  hasOlderSessions: z.boolean(),
});
export type AnalysisRequest = z.infer<typeof analysisRequestSchema>;

export const createAnalysisEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/analyses',
  summary: 'Analyse weekly totals and save the text',
  body: analysisRequestSchema,
  response: analysisSchema,
});
