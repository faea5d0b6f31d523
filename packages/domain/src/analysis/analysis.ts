import { z } from 'zod';

import { calendarDateSchema, createTextSchema, idSchema, timestampSchema } from '../common/schemas';

export const analysisSchema = z.object({
  id: idSchema,
  periodFrom: calendarDateSchema,
  periodTo: calendarDateSchema,
  text: createTextSchema(1, 2000),
  createdAt: timestampSchema,
});
export type Analysis = z.infer<typeof analysisSchema>;
