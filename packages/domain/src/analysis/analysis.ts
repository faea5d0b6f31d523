import { z } from 'zod';

import { calendarDateSchema, createTextSchema, idSchema, timestampSchema } from '../common/schemas';
import { fitnessLevelSchema } from '../profile/profile';

/** What the button under the advice does. */
const nextStepSchema = z.discriminatedUnion('action', [
  z.object({ action: z.literal('repeatLastSession') }),
  z.object({ action: z.literal('startEasyWorkout') }),
  z.object({ action: z.literal('trainExercise'), exerciseId: createTextSchema(1, 40) }),
  z.object({ action: z.literal('setFitnessLevel'), fitnessLevel: fitnessLevelSchema }),
]);
export type NextStep = z.infer<typeof nextStepSchema>;

export const analysisSchema = z.object({
  id: idSchema,
  periodFrom: calendarDateSchema,
  periodTo: calendarDateSchema,
  text: createTextSchema(1, 2000),
  nextStep: nextStepSchema.optional(),
  createdAt: timestampSchema,
});
export type Analysis = z.infer<typeof analysisSchema>;
