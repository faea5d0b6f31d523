import { randomUUID } from 'node:crypto';

import type { EndpointInput } from '@fitness/domain/api';
import {
  cancelCompetitionEndpoint,
  joinCompetitionEndpoint,
  listCompetitionsEndpoint,
} from '@fitness/domain/competitions';
import { blockUserEndpoint } from '@fitness/domain/friends';
import { beforeEach, expect, test } from 'vitest';

import { addMs, HOUR_MS } from '../../../../../test/competition-factories';
import {
  createParticipant,
  saveTestCompetition,
  submitReps,
} from '../../../../../test/server/competitions';
import { makeFriends } from '../../../../../test/server/make-friends';
import { setUpTestServer } from '../../../../../test/server/test-server';
import type { TestUser } from '../../../../../test/server/test-user';

type ListQuery = EndpointInput<typeof listCompetitionsEndpoint>['query'];

const server = await setUpTestServer();
let owner: TestUser;
let viewer: TestUser;

beforeEach(async () => {
  await server.database.deleteFrom('competitions').execute();
  [owner, viewer] = [await server.createUser(), await server.createUser()];
});

/** Follows the cursor through pages of two. */
async function listTitles(user: TestUser, query: ListQuery): Promise<string[]> {
  const { items, nextCursor } = await user.call(listCompetitionsEndpoint, {
    query: { ...query, limit: 2 },
  });
  const laterTitles = nextCursor ? await listTitles(user, { ...query, cursor: nextCursor }) : [];
  return [...items.map((item) => item.title), ...laterTitles];
}

async function saveWithDurations(...durationsInHours: number[]): Promise<void> {
  for (const hours of durationsInHours) {
    await saveTestCompetition(server, owner, {
      title: `${hours} h`,
      endsAt: addMs(server.clock.now(), hours * HOUR_MS),
    });
  }
}

test('Public lists open competitions by their end, across pages with equal ends', async () => {
  await saveWithDurations(5, 3, 3, 3, 2, 1);
  server.clock.advanceBy(HOUR_MS);

  expect(await listTitles(viewer, { scope: 'public' })).toEqual([
    '2 h',
    '3 h',
    '3 h',
    '3 h',
    '5 h',
  ]);
});

test('Mine lists open competitions first, then the most recently closed', async () => {
  await saveWithDurations(1, 2, 3, 5, 6);
  server.clock.advanceBy(4 * HOUR_MS);

  expect(await listTitles(owner, { scope: 'mine' })).toEqual(['5 h', '6 h', '3 h', '2 h', '1 h']);
});

test("Mine holds the user's rank", async () => {
  const competition = await saveTestCompetition(server, owner);
  await submitReps(await createParticipant(server, competition), competition, 50);
  await submitReps(owner, competition, 40);

  const { items } = await owner.call(listCompetitionsEndpoint, { query: { scope: 'mine' } });

  expect(items).toMatchObject([{ ownRank: 2, participantCount: 2 }]);
});

test('Friends lists a competition that a friend has joined', async () => {
  const friend = await server.createUser();
  await makeFriends(viewer, friend);
  const { id } = await saveTestCompetition(server, owner, { title: 'Joined' });
  await saveTestCompetition(server, owner, { title: 'Not joined' });
  await friend.call(joinCompetitionEndpoint, { params: { id } });

  expect(await listTitles(viewer, { scope: 'friends' })).toEqual(['Joined']);
});

test.each([
  ['munch', ['München 100%']],
  ['%', ['München 100%']],
  ['_', []],
])(
  'the search for "%s" ignores case and accents and has no wildcards',
  async (search, expectedTitles) => {
    await saveTestCompetition(server, owner, { title: 'München 100%' });
    await saveTestCompetition(server, owner, { title: 'Other' });

    expect(await listTitles(viewer, { scope: 'public', search })).toEqual(expectedTitles);
  },
);

test('the sport filter leaves out other sports', async () => {
  await saveTestCompetition(server, owner);
  await saveTestCompetition(server, owner, { title: 'Ride', sport: 'cycling', metric: 'distance' });

  expect(await listTitles(viewer, { scope: 'public', sport: 'cycling' })).toEqual(['Ride']);
});

test('Public leaves out drafts and cancelled competitions', async () => {
  await saveTestCompetition(server, owner, { isDraft: true });
  const { id } = await saveTestCompetition(server, owner);
  await owner.call(cancelCompetitionEndpoint, { params: { id } });

  expect(await listTitles(viewer, { scope: 'public' })).toEqual([]);
});

test('Public leaves out the competitions of a blocked user', async () => {
  await saveTestCompetition(server, owner);
  await viewer.call(blockUserEndpoint, { params: { id: owner.id } });

  expect(await listTitles(viewer, { scope: 'public' })).toEqual([]);
});

test.each([
  ['130 fractional digits', `open_2026-03-04T10:00:00.${'1'.repeat(130)}Z_${randomUUID()}`],
  ['the year 0', `open_0000-03-04T10:00:00.000Z_${randomUUID()}`],
  ['30 February', `open_2026-02-30T10:00:00.000Z_${randomUUID()}`],
  ['no id', 'open_2026-03-04T10:00:00.000Z'],
])('a cursor with %s gets 400', async (_, cursor) => {
  const user = await server.createUser();

  const response = await user.send(listCompetitionsEndpoint, {
    query: { scope: 'public', cursor },
  });

  expect(response.statusCode).toBe(400);
});
