import { z } from 'zod';

import { defineEndpoint } from '../api/endpoint';
import { createPageSchema, pageQuerySchema } from '../api/schemas';
import { createTextSchema, idSchema } from '../common/schemas';
import { NAME_LENGTH_RANGE, workoutFormatSchema, workoutSchema } from './workout';

const sharedWorkoutSchema = z.object({
  workout: workoutSchema,
  authorId: idSchema,
  authorName: z.string(),
});
export type SharedWorkout = z.infer<typeof sharedWorkoutSchema>;

export const searchSharedWorkoutsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/shared-workouts',
  summary: 'Search the shared workouts by name and exercise, most recently shared first',
  query: pageQuerySchema.extend({
    cursor: z
      .string()
      .regex(/^\d{1,15}$/)
      .optional(),
    search: createTextSchema(0, NAME_LENGTH_RANGE.max).default(''),
    format: workoutFormatSchema.optional(),
  }),
  response: createPageSchema(sharedWorkoutSchema),
});

export const getSharedWorkoutEndpoint = defineEndpoint({
  method: 'GET',
  // A client generates a workout's id, so it is unique only among its author's workouts.
  path: '/v1/shared-workouts/:authorId/:id',
  summary: 'Get a shared workout',
  params: z.object({ authorId: idSchema, id: idSchema }),
  response: sharedWorkoutSchema,
});
