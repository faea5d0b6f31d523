import { z } from 'zod';

import { defineEndpoint } from '../api/endpoint';
import { emptyResponseSchema, idParamsSchema } from '../api/schemas';
import { competitionSchema } from '../competitions/competition';
import { linkTokenSchema } from './link';

const tokenSchema = z.object({ token: linkTokenSchema });

export const createCompetitionLinkEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/v1/competitions/:id/link',
  summary: "Get or create a competition's link. An invite-only one gives it only to its owner",
  params: idParamsSchema,
  response: tokenSchema,
});

export const revokeCompetitionLinkEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/v1/competitions/:id/link',
  summary: "Revoke a competition's link. Those who joined by it stay",
  params: idParamsSchema,
  response: emptyResponseSchema,
});

export const getLinkedCompetitionEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/competition-links/:token',
  summary: 'Read the competition of a link',
  params: tokenSchema,
  response: competitionSchema,
});

export const joinLinkedCompetitionEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/v1/competition-links/:token/participation',
  summary: 'Join the competition of a link',
  params: tokenSchema,
  response: competitionSchema,
});
