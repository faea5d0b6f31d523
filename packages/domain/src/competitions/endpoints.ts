import { z } from 'zod';

import { defineEndpoint } from '../api/endpoint';
import {
  createPageSchema,
  emptyResponseSchema,
  idParamsSchema,
  pageQuerySchema,
} from '../api/schemas';
import { createTextSchema, idSchema, sportSchema } from '../common/schemas';
import { publicUserSchema } from '../friends/endpoints';
import {
  COMPETITION_TITLE_LENGTH_RANGE,
  competitionSchema,
  competitionSettingsSchema,
  participantStatusSchema,
} from './competition';
import {
  entryResultSchema,
  leaderboardSchema,
  sessionEntrySchema,
  standingSchema,
} from './leaderboard';
import { referenceEntrySchema } from './race';

export const MAX_INVITEE_COUNT = 100;

/**
 * - `mine`: owned or joined, open ones first.
 * - `invited`: open, with an invitation that the user has not accepted or declined.
 * - `friends`: open, and owned or joined by a friend.
 * - `public`: open and public.
 */
const competitionScopeSchema = z.enum(['mine', 'invited', 'friends', 'public']);
export type CompetitionScope = z.infer<typeof competitionScopeSchema>;

const inviteeIdsSchema = z.array(idSchema).max(MAX_INVITEE_COUNT);

const settingsFields = competitionSettingsSchema.shape;

const participantSchema = publicUserSchema.extend({ status: participantStatusSchema });
export type Participant = z.infer<typeof participantSchema>;

export const listCompetitionsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/competitions',
  summary: 'List the competitions of a scope, soonest end first',
  query: pageQuerySchema.extend({
    scope: competitionScopeSchema,
    search: createTextSchema(0, COMPETITION_TITLE_LENGTH_RANGE.max).optional(),
    sport: sportSchema.optional(),
  }),
  response: createPageSchema(competitionSchema),
});

export const getCompetitionEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/competitions/:id',
  summary: 'Read a competition',
  params: idParamsSchema,
  response: competitionSchema,
});

export const saveCompetitionEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/v1/competitions/:id',
  summary: 'Create, edit or publish a competition, and invite friends to it',
  params: idParamsSchema,
  body: z.object({
    settings: competitionSettingsSchema.extend({
      scoring: settingsFields.scoring.default('best'),
      goalValue: settingsFields.goalValue.default(null),
      isImportAllowed: settingsFields.isImportAllowed.default(false),
    }),
    isDraft: z.boolean(),
    inviteeIds: inviteeIdsSchema,
    /** The invitees to take off a draft. */
    removedInviteeIds: inviteeIdsSchema.optional(),
    /** On a change to invite-only, removes everybody but the owner's friends. */
    removesStrangers: z.boolean().optional(),
  }),
  response: competitionSchema,
});

export const deleteCompetitionEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/v1/competitions/:id',
  summary: 'Delete a draft',
  params: idParamsSchema,
  response: emptyResponseSchema,
});

export const cancelCompetitionEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/v1/competitions/:id/cancellation',
  summary: 'Cancel an upcoming or live competition',
  params: idParamsSchema,
  response: competitionSchema,
});

export const joinCompetitionEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/v1/competitions/:id/participation',
  summary: 'Join a competition, or accept an invitation to it',
  params: idParamsSchema,
  response: competitionSchema,
});

export const leaveCompetitionEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/v1/competitions/:id/participation',
  summary: "Leave a competition and delete the user's entries, or decline an invitation to it",
  params: idParamsSchema,
  response: emptyResponseSchema,
});

export const inviteFriendsEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/competitions/:id/invitations',
  summary: 'Invite friends to a competition',
  params: idParamsSchema,
  body: z.object({ inviteeIds: inviteeIdsSchema.min(1) }),
  /** `invitedCount` leaves out those who were invited or had joined before. */
  response: z.object({ invitedCount: z.int() }),
});

export const listInvitableUsersEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/invitable-users',
  summary: "List the caller's friends and the members of their private groups, by name",
  response: z.object({ users: z.array(publicUserSchema) }),
});

export const listParticipantsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/competitions/:id/participants',
  summary: 'List the participants; the owner also sees the invitees',
  params: idParamsSchema,
  query: pageQuerySchema.extend({ cursor: idSchema.optional() }),
  response: createPageSchema(participantSchema),
});

export const submitEntryEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/competitions/:id/entries',
  summary: 'Submit a synced session; repeating the request creates no second entry',
  params: idParamsSchema,
  body: z.object({ sessionId: idSchema }),
  response: z.object({ entry: entryResultSchema, standing: standingSchema }),
});

export const getLeaderboardEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/competitions/:id/leaderboard',
  summary: "Read the top 50 and the user's own standing",
  params: idParamsSchema,
  response: z.object({ leaderboard: leaderboardSchema, standing: standingSchema.nullable() }),
});

export const listSessionEntriesEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/sessions/:id/entries',
  summary: "List the entries of one of the user's sessions",
  params: idParamsSchema,
  response: z.object({ entries: z.array(sessionEntrySchema) }),
});

export const listReferenceEntriesEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/competitions/:id/reference-entries',
  summary: "List the rep times of the next rank, the leader and the user's best",
  params: idParamsSchema,
  response: z.object({ referenceEntries: z.array(referenceEntrySchema) }),
});
