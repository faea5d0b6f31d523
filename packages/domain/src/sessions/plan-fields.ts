import { z } from 'zod';

import { createIntegerSchema } from '../common/schemas';
import { STEP_COUNT_RANGE, TARGET_SEC_RANGE } from '../workouts/workout';

export const effortRatingSchema = z.enum(['too-easy', 'right', 'too-hard']);
export type EffortRating = z.infer<typeof effortRatingSchema>;

const runIntervalSchema = z.object({
  phase: z.enum(['warm-up', 'run', 'walk', 'cool-down']),
  durationSec: createIntegerSchema(TARGET_SEC_RANGE),
});
export type RunInterval = z.infer<typeof runIntervalSchema>;

export const runIntervalsSchema = z.array(runIntervalSchema).max(STEP_COUNT_RANGE.max);
