import type { Competition } from '@fitness/domain/competitions';
import { listNotificationsEndpoint } from '@fitness/domain/notifications';
import { beforeEach, describe, expect, test } from 'vitest';

import { buildRepSession, HOUR_MS } from '../../../../../../test/competition-factories';
import {
  createParticipant,
  saveTestCompetition,
  submitAttempt,
  submitReps,
} from '../../../../../../test/server/competitions';
import { makeFriends } from '../../../../../../test/server/make-friends';
import { readInbox } from '../../../../../../test/server/notifications';
import { setUpTestServer } from '../../../../../../test/server/test-server';
import type { TestUser } from '../../../../../../test/server/test-user';

const server = await setUpTestServer();
let user: TestUser;
let competition: Competition;

const runJob = () => server.runJob('notify-overtaken-participants');

async function addStrangers(...repCounts: number[]): Promise<TestUser[]> {
  const strangers = [];
  for (const repCount of repCounts) {
    const stranger = await createParticipant(server, competition);
    await submitReps(stranger, competition, repCount);
    strangers.push(stranger);
  }
  await runJob();
  return strangers;
}

beforeEach(async () => {
  user = await server.createUser();
  competition = await saveTestCompetition(server, user);
  await submitReps(user, competition, 30);
  await runJob();
});

describe('a friend', () => {
  let friend: TestUser;

  async function submitAsFriend(...repCounts: number[]): Promise<void> {
    for (const repCount of repCounts) await submitReps(friend, competition, repCount);
    await runJob();
  }

  beforeEach(async () => {
    friend = await createParticipant(server, competition, 'Athlete F');
    await makeFriends(user, friend);
  });

  test.each([
    [[31], ['Athlete F overtook you.']],
    [[31, 35], ['Athlete F overtook you.']],
    [[30], []],
    [[29], []],
  ])('who submits %j against 30 causes %j', async (repCounts, expected) => {
    await submitAsFriend(...repCounts);

    expect(await readInbox(user)).toEqual(expected);
  });

  test('who is passed again before the job runs causes nothing', async () => {
    await submitReps(user, competition, 50);
    await submitAsFriend(40);

    expect(await readInbox(user)).toEqual([]);
    expect(await readInbox(friend)).toEqual([]);
  });

  test.each([
    [HOUR_MS - 1000, false],
    [HOUR_MS, true],
  ])('who overtakes again after %i ms renews the notification: %s', async (delayMs, expected) => {
    await submitAsFriend(31);
    await submitReps(user, competition, 32);
    await runJob();
    server.clock.advanceBy(delayMs);

    await submitAsFriend(33);

    const { items } = await user.call(listNotificationsEndpoint, { query: {} });
    expect(items.map((item) => item.createdAt === server.clock.now().toISOString())).toEqual([
      expected,
    ]);
  });

  test('who extends their lead causes nothing', async () => {
    await submitAsFriend(31);
    await server.database.deleteFrom('notifications').execute();

    await submitAsFriend(40);

    expect(await readInbox(user)).toEqual([]);
  });
});

test('a stranger who passes a user within the top three causes nothing', async () => {
  await addStrangers(40, 50);

  expect(await readInbox(user)).toEqual([]);
});

test.each([
  ['at once', [], [40, 50, 60]],
  ['from third place', [40, 50], [60]],
])('a user who is pushed out of the top three %s is notified', async (_, earlier, later) => {
  await addStrangers(...earlier);
  await addStrangers(...later);

  expect(await readInbox(user)).toEqual(['You dropped out of the top three.']);
});

test('a user who was fourth already is not notified', async () => {
  const [, , fourth] = await addStrangers(50, 40, 20);

  await addStrangers(60);

  expect(await readInbox(fourth)).toEqual([]);
});

test('a user who deletes their own best session is not notified', async () => {
  const session = buildRepSession(new Date(competition.startsAt), 70);
  await submitAttempt(user, competition, { session });
  await addStrangers(40, 50, 60);

  await user.deleteRecord('sessions', session.id);
  await runJob();

  expect(await readInbox(user)).toEqual([]);
});
