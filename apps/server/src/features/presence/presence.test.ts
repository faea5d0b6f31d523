import { exportAccountEndpoint } from '@fitness/domain/account';
import type { Coordinates, Sport } from '@fitness/domain/common';
import { searchMarkersEndpoint } from '@fitness/domain/map';
import { reportPresenceEndpoint, snapToPresenceCell } from '@fitness/domain/presence';
import { sql } from 'kysely';
import { beforeEach, describe, expect, it } from 'vitest';

import { findTablesContaining } from '../../../../../test/server/find-stored-text';
import { setUpTestServer } from '../../../../../test/server/test-server';
import type { TestUser } from '../../../../../test/server/test-user';

const DAY_MS = 24 * 3600 * 1000;
const POSITION = { lat: 43.508123, lng: 16.440456 };
const CELL = snapToPresenceCell(POSITION);
const BOUNDS = { west: 16, south: 43, east: 17, north: 44 };

const server = await setUpTestServer();
const viewer = await server.createUser();

beforeEach(async () => {
  await sql`truncate presence_tallies, presence_contributors`.execute(server.database);
});

const createSharingUser = () => server.createUser({ shareLocation: true });

function reportCell(user: TestUser, cell: Coordinates = POSITION, sport: Sport = 'running') {
  return user.call(reportPresenceEndpoint, { body: { cell, sport } });
}

async function reportAsNewUsers(userCount: number, cell?: Coordinates, sport?: Sport) {
  for (let index = 0; index < userCount; index += 1)
    await reportCell(await createSharingUser(), cell, sport);
}

async function listMarkers() {
  const body = { bounds: BOUNDS, today: '2026-03-04' };
  return (await viewer.call(searchMarkersEndpoint, { body })).markers;
}

function listTallies() {
  return server.database.selectFrom('presenceTallies').selectAll().execute();
}

describe('the threshold', () => {
  it('shows nothing for two people', async () => {
    await reportAsNewUsers(2);

    expect(await listMarkers()).toEqual([]);
  });

  it.each([
    ['a +tag', ['same@example.test', 'same+1@example.test', 'same+a+b@example.test']],
    ["Gmail's dots and domain", ['same@gmail.com', 's.ame@gmail.com', 'same@googlemail.com']],
  ])('counts addresses that differ by %s as one person', async (_, emails) => {
    for (const email of emails) {
      const user = await createSharingUser();
      await server.database.updateTable('users').set({ email }).where('id', '=', user.id).execute();
      await reportCell(user);
    }

    expect(await listTallies()).toMatchObject([{ pointCount: 1 }]);
  });

  it('shows the cell for three people, with no other detail', async () => {
    await reportAsNewUsers(3);

    expect(await listMarkers()).toEqual([
      {
        kind: 'presenceCell',
        id: `${CELL.lat},${CELL.lng}`,
        ...CELL,
        minPointCount: 3,
        sports: ['running'],
        lastDay: server.clock.now().toISOString().slice(0, 10),
      },
    ]);
  });

  it('shows nothing for one person who trains three times', async () => {
    const user = await createSharingUser();
    for (const sport of ['running', 'hiit', 'cycling'] as const)
      await reportCell(user, POSITION, sport);

    expect(await listMarkers()).toEqual([]);
  });

  it('shows nothing for one person who trains on three days', async () => {
    const user = await createSharingUser();
    for (let dayIndex = 0; dayIndex < 3; dayIndex += 1) {
      server.clock.advanceBy(DAY_MS);
      await reportCell(user);
    }

    expect(await listMarkers()).toEqual([]);
  });

  it('counts each person once under parallel requests', async () => {
    const users = await Promise.all(Array.from({ length: 4 }, createSharingUser));
    await Promise.all([...users, ...users, ...users].map((user) => reportCell(user)));

    expect(await listTallies()).toMatchObject([{ pointCount: 4 }]);
  });

  it('gives the same response after a fourth person with another sport', async () => {
    await reportAsNewUsers(3);
    const markersBefore = await listMarkers();
    await reportAsNewUsers(1, POSITION, 'cycling');

    expect(await listMarkers()).toEqual(markersBefore);
  });

  it.each([
    [6, 1],
    [7, 0],
  ])('after %d days shows %d cells', async (dayCount, expectedCount) => {
    await reportAsNewUsers(3);
    server.clock.advanceBy(dayCount * DAY_MS);

    expect(await listMarkers()).toHaveLength(expectedCount);
  });
});

describe('a report', () => {
  it('is rejected while sharing is off', async () => {
    await expect(reportCell(viewer)).rejects.toMatchObject({ errorCode: 'sharing_disabled' });
  });

  it('is stored as the cell, whatever position was sent', async () => {
    await reportAsNewUsers(1);

    expect(await listTallies()).toMatchObject([CELL]);
  });

  it('leaves the counts of other cells unchanged', async () => {
    for (let index = 0; index < 40; index += 1) await reportAsNewUsers(1, { lat: index, lng: 0 });

    expect((await listTallies()).map((tally) => tally.pointCount)).toEqual(Array(40).fill(1));
  });
});

describe('no record links a user to a cell', () => {
  it('adds the user id to no table', async () => {
    const user = await createSharingUser();
    const tablesBefore = await findTablesContaining(server.database, user.id);
    await reportCell(user);

    expect(await findTablesContaining(server.database, user.id)).toEqual(tablesBefore);
  });

  it('stores the cell in the tallies alone', async () => {
    await reportAsNewUsers(1);

    expect(await findTablesContaining(server.database, String(CELL.lng))).toEqual([
      'presence_tallies',
    ]);
  });

  it('gives the tallies the same transaction metadata, whoever wrote which', async () => {
    for (const lat of [30, 10, 20, 10]) await reportAsNewUsers(1, { lat, lng: 0 });

    const { rows } = await sql`
      select distinct xmin::text, xmax::text, cmin::text from presence_tallies
    `.execute(server.database);
    expect(rows).toHaveLength(1);
  });

  it('rewrites 32 tallies when the day has more', async () => {
    const day = server.clock.now().toISOString().slice(0, 10);
    const tallies = Array.from({ length: 200 }, (_, lng) => ({
      day,
      lat: 0,
      lng: lng / 2,
      pointCount: 1,
      pointCountBySport: { hiit: 1 },
    }));
    await server.database.insertInto('presenceTallies').values(tallies).execute();
    await reportAsNewUsers(1);

    const { rows } = await sql`
      select from presence_tallies
      where xmin = (select xmin from presence_tallies where lat = ${CELL.lat})
    `.execute(server.database);
    expect(rows).toHaveLength(32);
  });

  it('stores the tallies in the order of their cells, not of their arrival', async () => {
    for (const lat of [30, 10, 20]) await reportAsNewUsers(1, { lat, lng: 0 });

    const rows = await server.database
      .selectFrom('presenceTallies')
      .select('lat')
      .orderBy(sql`ctid`)
      .execute();
    expect(rows.map((row) => Math.round(row.lat))).toEqual([10, 20, 30]);
  });

  it('logs no coordinates', async () => {
    await reportAsNewUsers(3);
    await listMarkers();

    expect(server.logLines.join()).not.toMatch(/43\.5|16\.4/);
  });

  it('has no cell in the account export', async () => {
    const user = await createSharingUser();
    await reportCell(user);

    expect(JSON.stringify(await user.call(exportAccountEndpoint))).not.toContain(String(CELL.lng));
  });
});

describe('the clean-up job', () => {
  async function runJobAfter(dayCount: number): Promise<void> {
    server.clock.advanceBy(dayCount * DAY_MS);
    await server.runJob('delete-expired-presence');
  }

  it("keeps today's contributors, who would otherwise count twice", async () => {
    const user = await createSharingUser();
    await reportCell(user);
    await runJobAfter(0);
    await reportCell(user);

    expect(await listTallies()).toMatchObject([{ pointCount: 1 }]);
  });

  it('deletes the contributors of past days', async () => {
    await reportAsNewUsers(1);
    await runJobAfter(1);

    expect(await server.database.selectFrom('presenceContributors').selectAll().execute()).toEqual(
      [],
    );
  });

  it.each([
    [2, 1, 0],
    [3, 6, 1],
    [3, 7, 0],
  ])(
    'with %d points, after %d days keeps %d tallies',
    async (userCount, dayCount, expectedCount) => {
      await reportAsNewUsers(userCount);
      await runJobAfter(dayCount);

      expect(await listTallies()).toHaveLength(expectedCount);
    },
  );
});
