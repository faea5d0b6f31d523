import {
  type Competition,
  getCompetitionEndpoint,
  getLeaderboardEndpoint,
  inviteFriendsEndpoint,
  listCompetitionsEndpoint,
  listParticipantsEndpoint,
} from '@fitness/domain/competitions';
import { blockUserEndpoint, unblockUserEndpoint } from '@fitness/domain/friends';
import { beforeEach, describe, expect, test } from 'vitest';

import {
  createParticipant,
  readRanks,
  saveTestCompetition,
  submitReps,
} from '../../../../../test/server/competitions';
import { subscribeAs } from '../../../../../test/server/leaderboard-client';
import { makeFriends } from '../../../../../test/server/make-friends';
import { setUpTestServer } from '../../../../../test/server/test-server';
import type { TestUser } from '../../../../../test/server/test-user';

const server = await setUpTestServer();
let owner: TestUser;
let participant: TestUser;
let competition: Competition;
let params: { id: string };

const blockUser = (blocker: TestUser, { id }: TestUser) =>
  blocker.call(blockUserEndpoint, { params: { id } });

async function listOwnCompetitions(user: TestUser, scope = 'mine') {
  return (await user.call(listCompetitionsEndpoint, { query: { scope } })).items;
}

beforeEach(async () => {
  owner = await server.createUser();
  competition = await saveTestCompetition(server, owner);
  params = { id: competition.id };
  participant = await createParticipant(server, competition, 'Athlete B');
  await submitReps(participant, competition, 40);
});

describe.each([
  ['the owner', () => blockUser(owner, participant)],
  ['a participant', () => blockUser(participant, owner)],
])('a block by %s of the other', (_, block) => {
  test('removes the participant from an open competition', async () => {
    await block();

    expect(await readRanks(owner, competition)).toEqual([]);
    expect(await listOwnCompetitions(participant)).toEqual([]);
  });

  test('keeps the results of a closed competition', async () => {
    server.clock.setTime(competition.endsAt);

    await block();

    expect(await readRanks(owner, competition)).toEqual([[1, 40]]);
  });

  test('hides a closed competition from the participant', async () => {
    server.clock.setTime(competition.endsAt);

    await block();

    await expect(participant.call(getCompetitionEndpoint, { params })).rejects.toMatchObject({
      statusCode: 404,
    });
  });
});

test("withdraws the blocked user's invitation to a third person's competition", async () => {
  const invitee = await server.createUser();
  await makeFriends(participant, invitee);
  await participant.call(inviteFriendsEndpoint, { params, body: { inviteeIds: [invitee.id] } });

  await blockUser(invitee, participant);

  expect(await listOwnCompetitions(invitee, 'invited')).toEqual([]);
});

describe("in a third person's competition", () => {
  let rival: TestUser;

  async function readRows(viewer: TestUser) {
    const { rows } = (await viewer.call(getLeaderboardEndpoint, { params })).leaderboard;
    return rows.map((row) => [
      row.rank,
      row.displayName,
      [participant.id, rival.id].includes(row.userId),
    ]);
  }

  beforeEach(async () => {
    rival = await createParticipant(server, competition, 'Athlete C');
    await submitReps(rival, competition, 30);
  });

  test('both keep their rank, and are anonymous only to each other', async () => {
    await blockUser(rival, participant);

    expect(await Promise.all([rival, participant, owner].map(readRows))).toEqual([
      [
        [1, 'Athlete', false],
        [2, 'Athlete C', true],
      ],
      [
        [1, 'Athlete B', true],
        [2, 'Athlete', false],
      ],
      [
        [1, 'Athlete B', true],
        [2, 'Athlete C', true],
      ],
    ]);
  });

  test('neither is in the list of participants of the other', async () => {
    await blockUser(rival, participant);

    const { items } = await participant.call(listParticipantsEndpoint, { params, query: {} });

    expect(items.map(({ id }) => id).sort()).toEqual([owner.id, participant.id].sort());
  });

  test('an open leaderboard follows a block and its end', async () => {
    const client = await subscribeAs(server, rival, competition.id);

    await blockUser(rival, participant);
    const blocked = await client.waitForLeaderboard(({ rows }) => rows[0].isAnonymous === true);
    client.received.leaderboards.length = 0;
    await rival.call(unblockUserEndpoint, { params: { id: participant.id } });
    const unblocked = await client.waitForLeaderboard(({ rows }) => !rows[0].isAnonymous);

    expect(blocked.rows[0].displayName).toEqual('Athlete');
    expect(unblocked.rows[0].displayName).toEqual('Athlete B');
  });
});
