import { z } from 'zod';

import { defineEndpoint } from '../api/endpoint';
import { emptyResponseSchema } from '../api/schemas';
import { coordinatesSchema, sportSchema } from '../common/schemas';

export type PresenceErrorCode = 'sharing_disabled';

export const presencePointSchema = z.object({ cell: coordinatesSchema, sport: sportSchema });
export type PresencePoint = z.infer<typeof presencePointSchema>;

export const reportPresenceEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/presence',
  summary: "Count the caller in a cell for today; the caller's later points of the day are ignored",
  body: presencePointSchema,
  response: emptyResponseSchema,
});
