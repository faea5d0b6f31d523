import { z } from 'zod';

import { defineEndpoint } from '../api/endpoint';
import { createTextSchema } from '../common/schemas';
import { distanceUnitSchema } from '../common/units';
import { firstWeekdaySchema, fitnessLevelSchema } from '../profile/profile';
import { heartRateBpmSchema } from '../sessions/session';
import { analysisSchema } from './analysis';

export const MIN_ANALYSIS_SESSION_COUNT = 3;
export const MAX_DAILY_ANALYSIS_COUNT = 5;
export const ANALYSIS_WEEK_COUNT = 12;

export type AnalysisErrorCode = 'too_few_sessions' | 'analysis_limit_reached';

const totalSchema = z.number().min(0).max(1e10);

const weeklyTotalsSchema = z.object({
  sessionCount: totalSchema.int(),
  repCount: totalSchema.int(),
  tonnageKg: totalSchema,
  activeMinutes: totalSchema.int(),
  distanceM: totalSchema,
  hrAvg: heartRateBpmSchema.nullable(),
  exercises: z
    .array(z.object({ exerciseId: createTextSchema(1, 40), sessionCount: totalSchema.int() }))
    .max(200),
});
export type WeeklyTotals = z.infer<typeof weeklyTotalsSchema>;

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

const analysisRequestSchema = z.object({
  timeZone: createTextSchema(1, 64).refine(isTimeZone, 'must be an IANA time zone'),
  firstWeekday: firstWeekdaySchema,
  fitnessLevel: fitnessLevelSchema,
  distanceUnit: distanceUnitSchema,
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
