import { cancelCompetitionEndpoint, inviteFriendsEndpoint } from '@fitness/domain/competitions';
import { beforeEach, describe, expect, test } from 'vitest';

import { addMs, HOUR_MS } from '../../../../../../test/competition-factories';
import {
  createParticipant,
  saveTestCompetition,
  submitReps,
} from '../../../../../../test/server/competitions';
import { makeFriends } from '../../../../../../test/server/make-friends';
import { readInbox } from '../../../../../../test/server/notifications';
import { setUpTestServer } from '../../../../../../test/server/test-server';
import type { TestUser } from '../../../../../../test/server/test-user';

const STARTED = 'It has started. Good luck!';
const ENDING = 'It ends soon. There is still time to move up.';

const server = await setUpTestServer();
let owner: TestUser;

const getTimeAfter = (hourCount: number) => addMs(server.clock.now(), hourCount * HOUR_MS);

async function announceAfter(hourCount: number): Promise<void> {
  server.clock.advanceBy(hourCount * HOUR_MS);
  await server.runJob('send-competition-announcements');
}

beforeEach(async () => {
  owner = await server.createUser({ displayName: 'Athlete A' });
});

describe('an invitation', () => {
  let friend: TestUser;

  beforeEach(async () => {
    friend = await server.createUser();
    await makeFriends(owner, friend);
  });

  test('names the inviter', async () => {
    const { id } = await saveTestCompetition(server, owner);

    await owner.call(inviteFriendsEndpoint, { params: { id }, body: { inviteeIds: [friend.id] } });

    expect(await readInbox(friend)).toEqual(['Athlete A invited you to compete.']);
  });

  test('to a draft is announced at its publication', async () => {
    const { id } = await saveTestCompetition(server, owner, { isDraft: true, invitees: [friend] });
    const draftInbox = await readInbox(friend);

    await saveTestCompetition(server, owner, { id });

    expect(draftInbox).toEqual([]);
    expect(await readInbox(friend)).toEqual(['Athlete A invited you to compete.']);
  });
});

test('announces the start, the approaching end and the result, once each', async () => {
  await saveTestCompetition(server, owner, { startsAt: getTimeAfter(1), endsAt: getTimeAfter(97) });

  const inboxes = [];
  for (const hourCount of [0, 1, 71, 1, 24, 1]) {
    await announceAfter(hourCount);
    inboxes.push(await readInbox(owner));
  }

  const all = ['The results are in.', ENDING, STARTED];
  expect(inboxes).toEqual([[], [STARTED], [STARTED], [ENDING, STARTED], all, all]);
});

test('announces no start of a competition that is live from its publication', async () => {
  await saveTestCompetition(server, owner);

  await announceAfter(1);

  expect(await readInbox(owner)).toEqual([]);
});

test('announces a postponed start at its new time only', async () => {
  const { id } = await saveTestCompetition(server, owner, { startsAt: getTimeAfter(1) });
  await saveTestCompetition(server, owner, { id, startsAt: getTimeAfter(5) });

  await announceAfter(4);

  expect(await readInbox(owner)).toEqual([]);
});

test.each([
  [
    [30, 20],
    ['You won!', 'You finished #2. See the results.'],
  ],
  [
    [30, 30],
    ['You tied for first place!', 'You tied for first place!'],
  ],
])('tells the participants with %j reps their result', async (repCounts, expected) => {
  const competition = await saveTestCompetition(server, owner);
  const users = [owner, await createParticipant(server, competition)];
  for (const [index, user] of users.entries())
    await submitReps(user, competition, repCounts[index]);
  await announceAfter(47);

  await announceAfter(1);

  expect(await Promise.all(users.map(async (user) => (await readInbox(user))[0]))).toEqual(
    expected,
  );
});

test.each([
  ['New title', ['The organiser changed this competition. Check the details.']],
  ['Winter reps', []],
])('a save with the title "%s" sends a participant %j', async (title, expected) => {
  const competition = await saveTestCompetition(server, owner);
  const participant = await createParticipant(server, competition);

  await saveTestCompetition(server, owner, { id: competition.id, title });
  await announceAfter(0);

  expect(await readInbox(participant)).toEqual(expected);
  expect(await readInbox(owner)).toEqual([]);
});

test('announces a cancellation, and no result after it', async () => {
  const competition = await saveTestCompetition(server, owner);
  const participant = await createParticipant(server, competition);

  await owner.call(cancelCompetitionEndpoint, { params: { id: competition.id } });
  await announceAfter(49);

  expect(await readInbox(participant)).toEqual(['This competition is cancelled.']);
});
