import { deleteAccountEndpoint } from '@fitness/domain/account';
import {
  type Competition,
  countStrangersEndpoint,
  inviteFriendsEndpoint,
  joinCompetitionEndpoint,
  listParticipantsEndpoint,
  removeEntryEndpoint,
  removeParticipantEndpoint,
  saveCompetitionEndpoint,
} from '@fitness/domain/competitions';
import {
  createCompetitionLinkEndpoint,
  joinLinkedCompetitionEndpoint,
} from '@fitness/domain/links';
import { beforeEach, describe, expect, test } from 'vitest';

import { addMs, HOUR_MS } from '../../../../../../test/competition-factories';
import {
  createParticipant,
  readRanks,
  saveTestCompetition,
  submitReps,
} from '../../../../../../test/server/competitions';
import { makeFriends } from '../../../../../../test/server/make-friends';
import { readInbox } from '../../../../../../test/server/notifications';
import { setUpTestServer } from '../../../../../../test/server/test-server';
import type { TestUser } from '../../../../../../test/server/test-user';

const server = await setUpTestServer();
let owner: TestUser;
let friend: TestUser;
let competition: Competition;
let params: { id: string };

const removeFriend = (endpoint = removeParticipantEndpoint) =>
  owner.call(endpoint, { params: { ...params, userId: friend.id } });
const inviteFriend = (inviter = owner) =>
  inviter.call(inviteFriendsEndpoint, { params, body: { inviteeIds: [friend.id] } });
const joinAsFriend = () => friend.call(joinCompetitionEndpoint, { params });

async function listMemberIds(): Promise<string[]> {
  return (await owner.call(listParticipantsEndpoint, { params, query: {} })).items.map(
    ({ id }) => id,
  );
}

beforeEach(async () => {
  [owner, friend] = await Promise.all([server.createUser(), server.createUser()]);
  await makeFriends(owner, friend);
  competition = await saveTestCompetition(server, owner);
  params = { id: competition.id };
});

describe('a removed participant', () => {
  beforeEach(async () => {
    await joinAsFriend();
    await submitReps(friend, competition, 40);
    await removeFriend();
  });

  test('leaves the leaderboard', async () => {
    expect(await readRanks(owner, competition)).toEqual([]);
  });

  test.each([
    ['its id', () => joinAsFriend()],
    [
      'its link',
      async () =>
        friend.call(joinLinkedCompetitionEndpoint, {
          params: await owner.call(createCompetitionLinkEndpoint, { params }),
        }),
    ],
  ])('cannot join the competition again by %s', async (_, join) => {
    await expect(join()).rejects.toMatchObject({ errorCode: 'removed_by_organiser' });
  });

  test('cannot be invited by another participant', async () => {
    const participant = await createParticipant(server, competition);
    await makeFriends(participant, friend);

    await inviteFriend(participant);

    expect(await listMemberIds()).not.toContain(friend.id);
  });

  test("can join after the owner's invitation", async () => {
    await inviteFriend();

    expect((await joinAsFriend()).ownStatus).toBe('joined');
  });
});

test('a withdrawn invitation leaves the list and the inbox', async () => {
  await inviteFriend();

  await removeFriend();

  expect(await listMemberIds()).toEqual([owner.id]);
  expect(await readInbox(friend)).toEqual([]);
});

test("a removed entry is replaced by the participant's next best", async () => {
  await joinAsFriend();
  await submitReps(friend, competition, 20);
  await submitReps(friend, competition, 90);

  await removeFriend(removeEntryEndpoint);

  expect(await readRanks(owner, competition)).toEqual([[1, 20]]);
});

test('a repeated removal of an entry keeps the next best', async () => {
  await joinAsFriend();
  await submitReps(friend, competition, 20);
  await submitReps(friend, competition, 90);
  const request = { params: { ...params, userId: friend.id }, query: { metricValue: 90 } };
  await owner.call(removeEntryEndpoint, request);

  await expect(owner.call(removeEntryEndpoint, request)).rejects.toMatchObject({
    errorCode: 'result_changed',
  });
  expect(await readRanks(owner, competition)).toEqual([[1, 20]]);
});

test.each([removeParticipantEndpoint, removeEntryEndpoint])(
  '$path changes no final result',
  async (endpoint) => {
    await joinAsFriend();
    server.clock.setTime(competition.endsAt);

    await expect(removeFriend(endpoint)).rejects.toMatchObject({ errorCode: 'competition_closed' });
  },
);

describe('a participant who has deleted their account', () => {
  beforeEach(async () => {
    await joinAsFriend();
    await friend.call(deleteAccountEndpoint);
  });

  test('is removed without an error', async () => {
    expect(await removeFriend()).toEqual({});
  });

  test('has no entry to remove', async () => {
    await expect(removeFriend(removeEntryEndpoint)).rejects.toMatchObject({
      errorCode: 'not_joined',
    });
  });
});

describe('before a change to invite-only', () => {
  let stranger: TestUser;

  beforeEach(async () => {
    competition = await saveTestCompetition(server, owner, {
      startsAt: addMs(server.clock.now(), HOUR_MS),
    });
    params = { id: competition.id };
    stranger = await createParticipant(server, competition);
    await joinAsFriend();
  });

  test('the owner learns how many strangers have joined', async () => {
    expect(await owner.call(countStrangersEndpoint, { params })).toEqual({ strangerCount: 1 });
  });

  test.each([true, false])('removesStrangers: %s decides who stays', async (removesStrangers) => {
    const settings = { ...competition, visibility: 'invite' };

    await owner.call(saveCompetitionEndpoint, {
      params,
      body: { settings, isDraft: false, inviteeIds: [], removesStrangers },
    });

    const expectedIds = [owner.id, friend.id, ...(removesStrangers ? [] : [stranger.id])];
    expect(await listMemberIds()).toEqual(expectedIds.sort());
  });
});
