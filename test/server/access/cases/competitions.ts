import {
  cancelCompetitionEndpoint,
  competitionSettingsSchema,
  countStrangersEndpoint,
  deleteCompetitionEndpoint,
  getCompetitionEndpoint,
  getLeaderboardEndpoint,
  inviteFriendsEndpoint,
  joinCompetitionEndpoint,
  LEADERBOARD_SOCKET_PATH,
  leaveCompetitionEndpoint,
  listCompetitionsEndpoint,
  listInvitableUsersEndpoint,
  listParticipantsEndpoint,
  listReferenceEntriesEndpoint,
  listSessionEntriesEndpoint,
  removeEntryEndpoint,
  removeParticipantEndpoint,
  saveCompetitionEndpoint,
  SOCKET_CLOSE_CODES,
  submitEntryEndpoint,
} from '@fitness/domain/competitions';
import {
  createCompetitionLinkEndpoint,
  revokeCompetitionLinkEndpoint,
} from '@fitness/domain/links';

import { buildRepSession } from '../../../competition-factories';
import { buildWorkout } from '../../../factories';
import { saveTestCompetition, submitReps } from '../../competitions';
import { subscribeAs } from '../../leaderboard-client';
import { makeFriends } from '../../make-friends';
import type { TestServer } from '../../test-server';
import {
  type AccessCase,
  type Actors,
  defineAccessCase,
  expectForSignedInRoles,
} from '../access-case';

const INVITEE_AND_OWNER = {
  stranger: 404,
  friend: 404,
  invitee: 'visible',
  owner: 'visible',
} as const;
const OWNER_ONLY = { stranger: 404, friend: 404, invitee: 403, owner: 200 };

function saveInviteOnly({ owner, invitee }: Actors, server: TestServer, isDraft = false) {
  return saveTestCompetition(server, owner, { visibility: 'invite', invitees: [invitee], isDraft });
}

async function arrangeInviteOnly(actors: Actors, server: TestServer) {
  const { id } = await saveInviteOnly(actors, server);
  return { input: { params: { id } }, marker: actors.owner.id };
}

async function arrangeDraft(actors: Actors, server: TestServer) {
  const { id } = await saveInviteOnly(actors, server, true);
  return { input: { params: { id } }, marker: actors.owner.id };
}

const listCases = (
  [
    ['mine', { owner: 'visible' }],
    ['invited', { invitee: 'visible' }],
    ['friends', { invitee: 'visible' }],
    ['public', {}],
  ] as const
).map(([scope, outcomes]) =>
  defineAccessCase({
    endpoint: listCompetitionsEndpoint,
    description: `scope ${scope}, invite-only`,
    expected: { ...expectForSignedInRoles('hidden'), ...outcomes },
    async arrange(actors, server) {
      const { id } = await saveInviteOnly(actors, server);
      const cursor = `open_2000-01-01T00:00:00.000Z_${id}`;
      return {
        input: { query: { scope, search: 'reps', sport: 'bodyweight', limit: 50, cursor } },
        marker: id,
      } as const;
    },
  }),
);

const socketCase: AccessCase = {
  route: `GET ${LEADERBOARD_SOCKET_PATH}`,
  expected: { ...INVITEE_AND_OWNER, anonymous: SOCKET_CLOSE_CODES.unauthorized },
  async tryAccess(caller, actors, server) {
    const { id } = await saveInviteOnly(actors, server);
    const { received } = await subscribeAs(server, caller, id);
    return received.leaderboards.length > 0 ? 'visible' : (received.closeCode ?? 404);
  },
};

export const competitionsAccessCases: AccessCase[] = [
  ...listCases,
  defineAccessCase({
    endpoint: listInvitableUsersEndpoint,
    description: 'a pending invitation reveals no member',
    expected: expectForSignedInRoles('hidden'),
    async arrange(actors, server) {
      const member = await server.createUser();
      await makeFriends(member, actors.invitee);
      const other = await server.createUser();
      await makeFriends(member, other);
      const invitees = [actors.invitee, other];
      const { id } = await saveTestCompetition(server, member, { visibility: 'invite', invitees });
      await other.call(joinCompetitionEndpoint, { params: { id } });
      return { input: {}, marker: other.id };
    },
  }),
  ...[createCompetitionLinkEndpoint, revokeCompetitionLinkEndpoint, countStrangersEndpoint].map(
    (endpoint) => defineAccessCase({ endpoint, expected: OWNER_ONLY, arrange: arrangeInviteOnly }),
  ),
  ...[removeParticipantEndpoint, removeEntryEndpoint].map((endpoint) =>
    defineAccessCase({
      endpoint,
      expected: OWNER_ONLY,
      async arrange(actors, server) {
        const { id } = await saveInviteOnly(actors, server);
        await actors.invitee.call(joinCompetitionEndpoint, { params: { id } });
        return { input: { params: { id, userId: actors.invitee.id } } };
      },
    }),
  ),
  socketCase,
  defineAccessCase({
    endpoint: getCompetitionEndpoint,
    description: 'invite-only',
    expected: INVITEE_AND_OWNER,
    arrange: arrangeInviteOnly,
  }),
  defineAccessCase({
    endpoint: getCompetitionEndpoint,
    description: 'draft',
    expected: { ...expectForSignedInRoles(404), owner: 'visible' },
    arrange: arrangeDraft,
  }),
  defineAccessCase({
    endpoint: saveCompetitionEndpoint,
    description: "with the id of the owner's competition",
    expected: OWNER_ONLY,
    async arrange({ owner, invitee }, server) {
      const competition = await saveTestCompetition(server, owner, {
        visibility: 'invite',
        invitees: [invitee],
        exerciseId: 'squat',
        workout: buildWorkout(),
        location: { lat: 48, lng: 11 },
      });
      const settings = competitionSettingsSchema.parse(competition);
      const body = { settings, isDraft: false, inviteeIds: [invitee.id], removedInviteeIds: [] };
      return { input: { params: { id: competition.id }, body } };
    },
  }),
  defineAccessCase({
    endpoint: deleteCompetitionEndpoint,
    expected: { ...expectForSignedInRoles(404), owner: 200 },
    arrange: arrangeDraft,
  }),
  defineAccessCase({
    endpoint: cancelCompetitionEndpoint,
    expected: OWNER_ONLY,
    arrange: arrangeInviteOnly,
  }),
  defineAccessCase({
    endpoint: joinCompetitionEndpoint,
    expected: INVITEE_AND_OWNER,
    arrange: arrangeInviteOnly,
  }),
  defineAccessCase({
    endpoint: leaveCompetitionEndpoint,
    expected: { ...OWNER_ONLY, invitee: 200 },
    arrange: arrangeInviteOnly,
  }),
  defineAccessCase({
    endpoint: inviteFriendsEndpoint,
    expected: OWNER_ONLY,
    async arrange(actors, server) {
      const { id } = await saveInviteOnly(actors, server);
      return { input: { params: { id }, body: { inviteeIds: [actors.friend.id] } } };
    },
  }),
  defineAccessCase({
    endpoint: listParticipantsEndpoint,
    description: 'the invitees are shown to the owner alone',
    expected: { ...INVITEE_AND_OWNER, invitee: 'hidden' },
    async arrange(actors, server) {
      const { id } = await saveInviteOnly(actors, server);
      const query = { limit: 10, cursor: '00000000-0000-0000-0000-000000000000' };
      return { input: { params: { id }, query }, marker: actors.invitee.id };
    },
  }),
  defineAccessCase({
    endpoint: submitEntryEndpoint,
    description: "with the owner's session",
    expected: { ...OWNER_ONLY, invitee: 409 },
    async arrange(actors, server) {
      const { id } = await saveInviteOnly(actors, server);
      await actors.invitee.call(joinCompetitionEndpoint, { params: { id } });
      const session = await actors.owner.saveRecord(
        'sessions',
        buildRepSession(server.clock.now(), 40),
      );
      return { input: { params: { id }, body: { sessionId: session.id } } };
    },
  }),
  defineAccessCase({
    endpoint: listSessionEntriesEndpoint,
    description: "of the owner's session",
    expected: { ...expectForSignedInRoles('hidden'), owner: 'visible' },
    async arrange({ owner }, server) {
      const competition = await saveTestCompetition(server, owner, { scoring: 'total' });
      const session = await owner.saveRecord('sessions', buildRepSession(server.clock.now(), 40));
      return { input: { params: { id: session.id } }, marker: competition.id };
    },
  }),
  defineAccessCase({
    endpoint: listReferenceEntriesEndpoint,
    description: 'rep times are shown to participants alone',
    expected: { ...INVITEE_AND_OWNER, invitee: 'hidden' },
    async arrange(actors, server) {
      const competition = await saveInviteOnly(actors, server);
      await submitReps(actors.owner, competition, 40);
      return { input: { params: { id: competition.id } }, marker: 'repOffsetsMs' };
    },
  }),
  defineAccessCase({
    endpoint: getLeaderboardEndpoint,
    expected: INVITEE_AND_OWNER,
    async arrange(actors, server) {
      const competition = await saveInviteOnly(actors, server);
      await submitReps(actors.owner, competition, 40);
      return { input: { params: { id: competition.id } }, marker: actors.owner.id };
    },
  }),
];
