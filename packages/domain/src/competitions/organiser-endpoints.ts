import { z } from 'zod';

import { defineEndpoint } from '../api/endpoint';
import { emptyResponseSchema, idParamsSchema } from '../api/schemas';
import { idSchema } from '../common/schemas';

const participantParamsSchema = idParamsSchema.extend({ userId: idSchema });

export const removeParticipantEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/v1/competitions/:id/participants/:userId',
  summary: 'Withdraw an invitation, or remove a participant until the owner invites them again',
  params: participantParamsSchema,
  response: emptyResponseSchema,
});

export const countStrangersEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/competitions/:id/stranger-count',
  summary: "Count the participants and invitees who are not the owner's friends",
  params: idParamsSchema,
  response: z.object({ strangerCount: z.int() }),
});

export const removeEntryEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/v1/competitions/:id/participants/:userId/entry',
  summary: "Remove a participant's result from a live competition",
  params: participantParamsSchema,
  /** With `metricValue`, another result is not removed, so a repeated or late request is safe. */
  query: z.object({ metricValue: z.coerce.number<number>().optional() }),
  response: emptyResponseSchema,
});
