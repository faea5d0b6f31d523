import { randomUUID } from 'node:crypto';

import { type Coordinates, sumBy } from '@fitness/domain/common';
import { type CompetitionSettings, saveCompetitionEndpoint } from '@fitness/domain/competitions';
import { blockUserEndpoint } from '@fitness/domain/friends';
import { type Bounds, MAX_MARKER_COUNT_PER_KIND, searchMarkersEndpoint } from '@fitness/domain/map';
import { sql } from 'kysely';
import { beforeEach, describe, expect, it } from 'vitest';

import { buildCompetitionSettings } from '../../../../../test/competition-factories';
import { buildEventInput, getDateAfter } from '../../../../../test/event-factories';
import { setUpTestServer } from '../../../../../test/server/test-server';

const WORLD = { west: -180, south: -85, east: 180, north: 85 };
const PACIFIC = { west: 170, south: -20, east: -170, north: 20 };
const DENSE_MARKER_COUNT = 400;

const server = await setUpTestServer();
const [viewer, organiser] = [await server.createUser(), await server.createUser()];

beforeEach(async () => {
  await sql`truncate events, competitions, presence_tallies, marker_aggregates cascade`.execute(
    server.database,
  );
});

function searchMarkers(bounds: Bounds, user = viewer) {
  const today = getDateAfter(server.clock.now(), 0);
  return user.call(searchMarkersEndpoint, { body: { bounds, today } });
}

async function insertEvents(locations: Coordinates[], fields: object = {}): Promise<void> {
  const rows = locations.map((location) => ({
    ...buildEventInput(server.clock.now(), location),
    id: randomUUID(),
    organiserId: organiser.id,
    ...fields,
  }));
  await server.database.insertInto('events').values(rows).execute();
}

function publishCompetition(fields: Partial<CompetitionSettings> = {}) {
  const settings = buildCompetitionSettings(server.clock.now(), {
    location: { lat: 0, lng: 0 },
    ...fields,
  });
  const body = { settings, isDraft: false, inviteeIds: [] };
  return organiser.call(saveCompetitionEndpoint, { params: { id: randomUUID() }, body });
}

/** A line of locations on the equator, centered on longitude 0. */
function createLine(spanDeg: number): Coordinates[] {
  return Array.from({ length: DENSE_MARKER_COUNT }, (_, index) => ({
    lat: 0,
    lng: ((index + 0.5) / DENSE_MARKER_COUNT - 0.5) * spanDeg,
  }));
}

async function countAggregatedMarkers(bounds: Bounds): Promise<number> {
  return sumBy((await searchMarkers(bounds)).aggregates, (aggregate) => aggregate.markerCount);
}

describe('a sparse viewport', () => {
  it('returns the markers on both sides of the antimeridian and no others', async () => {
    await insertEvents([179, -175, 169, -169, 0].map((lng) => ({ lat: 0, lng })));

    expect((await searchMarkers(PACIFIC)).markers.map((marker) => marker.lng)).toEqual([179, -175]);
  });

  it('has no aggregates', async () => {
    await insertEvents([{ lat: 0, lng: 0 }]);

    expect((await searchMarkers(WORLD)).aggregates).toEqual([]);
  });

  it.each([
    ['cancelled', { isCancelled: true }],
    ['past', { date: '2026-03-01' }],
  ])('omits a %s event', async (_name, fields) => {
    await insertEvents([{ lat: 0, lng: 0 }], fields);

    expect((await searchMarkers(WORLD)).markers).toEqual([]);
  });

  it('omits a competition that has ended, before the job closes it', async () => {
    const { endsAt } = await publishCompetition();
    server.clock.setTime(endsAt);

    expect((await searchMarkers(WORLD)).markers).toEqual([]);
  });

  it('omits the markers of a blocked user', async () => {
    const blocker = await server.createUser();
    await blocker.call(blockUserEndpoint, { params: { id: organiser.id } });
    await insertEvents([{ lat: 0, lng: 0 }]);
    await publishCompetition();

    expect((await searchMarkers(WORLD, blocker)).markers).toEqual([]);
  });
});

describe('a dense viewport', () => {
  it('returns only the markers that are nearest to the center', async () => {
    await insertEvents(createLine(200));

    const longitudes = (await searchMarkers(WORLD)).markers.map((marker) => Math.abs(marker.lng));
    expect(longitudes).toHaveLength(MAX_MARKER_COUNT_PER_KIND);
    expect(Math.max(...longitudes)).toBeLessThan(25);
  });

  it('counts every marker in a few aggregates at world zoom', async () => {
    await insertEvents(createLine(200));
    await server.runJob('rebuild-marker-aggregates');

    expect((await searchMarkers(WORLD)).aggregates).toHaveLength(10);
    expect(await countAggregatedMarkers(WORLD)).toBe(DENSE_MARKER_COUNT);
  });

  it('counts every marker before the first rebuild', async () => {
    await insertEvents(createLine(200));

    expect(await countAggregatedMarkers(WORLD)).toBe(DENSE_MARKER_COUNT);
  });

  it('counts every marker at street level', async () => {
    await insertEvents(createLine(0.01));
    const bounds = { west: -0.01, south: -0.01, east: 0.01, north: 0.01 };

    expect(await countAggregatedMarkers(bounds)).toBe(DENSE_MARKER_COUNT);
  });

  it('counts the markers on both sides of the antimeridian', async () => {
    await insertEvents(
      createLine(10).map(({ lng }) => ({ lat: 0, lng: lng - 180 * Math.sign(lng) })),
    );
    await server.runJob('rebuild-marker-aggregates');

    expect(await countAggregatedMarkers(PACIFIC)).toBe(DENSE_MARKER_COUNT);
  });

  it('does not count an invite-only competition', async () => {
    const { id } = await publishCompetition();
    await publishCompetition({ visibility: 'invite' });
    await sql`
      insert into competitions
      select (jsonb_populate_record(competitions, jsonb_build_object('id', gen_random_uuid()))).*
      from competitions, generate_series(2, ${DENSE_MARKER_COUNT}::integer) where id = ${id}
    `.execute(server.database);
    await server.runJob('rebuild-marker-aggregates');

    expect(await countAggregatedMarkers(WORLD)).toBe(DENSE_MARKER_COUNT);
  });

  it('counts a presence cell once for all its days, and none under the threshold', async () => {
    const tallies = createLine(200).flatMap((cell, index) =>
      [0, -1].map((dayOffset) => {
        const pointCount = index % 2 === 0 ? 3 : 2;
        const day = getDateAfter(server.clock.now(), dayOffset);
        return { ...cell, day, pointCount, pointCountBySport: { running: pointCount } };
      }),
    );
    await server.database.insertInto('presenceTallies').values(tallies).execute();
    await server.runJob('rebuild-marker-aggregates');

    expect(await countAggregatedMarkers(WORLD)).toBe(DENSE_MARKER_COUNT / 2);
  });
});
