import { randomUUID } from 'node:crypto';

import { deleteAccountEndpoint, exportAccountEndpoint } from '@fitness/domain/account';
import type { EndpointInput } from '@fitness/domain/api';
import {
  cancelEventEndpoint,
  type EventInput,
  getEventEndpoint,
  joinEventEndpoint,
  leaveEventEndpoint,
  MAX_UPCOMING_EVENT_COUNT_PER_ORGANISER,
  saveEventEndpoint,
  searchEventDaysEndpoint,
  searchEventsEndpoint,
} from '@fitness/domain/events';
import { blockUserEndpoint } from '@fitness/domain/friends';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { buildEventInput } from '../../../../../test/event-factories';
import { setUpTestServer } from '../../../../../test/server/test-server';

const TODAY = '2026-03-04';

const server = await setUpTestServer({
  environment: { MAX_PUBLICATIONS_PER_USER_PER_DAY: '1000' },
});
const organiser = await server.createUser({ displayName: 'Running club' });
const runner = await server.createUser();

beforeEach(async () => {
  server.clock.setTime(`${TODAY}T12:00:00Z`);
  await server.database.deleteFrom('events').execute();
});
afterEach(() => vi.unstubAllEnvs());

async function saveEvent(
  fields: Partial<EventInput> = {},
  id: string = randomUUID(),
  user = organiser,
) {
  const params = { id };
  await user.call(saveEventEndpoint, { params, body: buildEventInput(server.clock.now(), fields) });
  return { params };
}

type SearchBody = Partial<EndpointInput<typeof searchEventsEndpoint>['body']>;

async function listTitles(body: SearchBody = {}, user = runner): Promise<string[]> {
  const { items } = await user.call(searchEventsEndpoint, { body: { fromDate: TODAY, ...body } });
  return items.map((event) => event.title);
}

describe('organising', () => {
  it('creates an event from a title, a date, a location and a distance', async () => {
    const body = {
      title: 'Riverside 10K',
      date: '2026-05-18',
      lat: 48.14,
      lng: 11.58,
      distanceKm: 10,
    };

    expect(
      await organiser.call(saveEventEndpoint, { params: { id: randomUUID() }, body }),
    ).toMatchObject({
      ...body,
      source: 'organiser',
      organiser: { id: organiser.id, displayName: 'Running club' },
    });
  });

  it.each(['Pacific/Honolulu', 'Pacific/Kiritimati'])(
    'keeps the date on a server in %s',
    async (timeZone) => {
      vi.stubEnv('TZ', timeZone);
      const event = await saveEvent({ date: '2026-05-18' });

      expect((await runner.call(getEventEndpoint, event)).date).toBe('2026-05-18');
    },
  );

  it('edits only the changedFields', async () => {
    const { params } = await saveEvent({ title: 'Renamed elsewhere' });
    const input = buildEventInput(server.clock.now(), { title: 'Stale', distanceKm: 5 });

    const event = await organiser.call(saveEventEndpoint, {
      params,
      body: { ...input, changedFields: ['distanceKm'] },
    });

    expect(event).toMatchObject({ title: 'Renamed elsewhere', distanceKm: 5 });
  });

  it('edits the event when its id is saved again', async () => {
    const { params } = await saveEvent();
    await saveEvent({ title: 'New title' }, params.id);

    expect(await listTitles()).toEqual(['New title']);
  });

  it('rejects a date that has passed everywhere', async () => {
    await expect(saveEvent({ date: '2026-03-03' })).rejects.toMatchObject({
      errorCode: 'event_date_in_past',
    });
  });

  it('rejects a start time that has passed everywhere', async () => {
    server.clock.setTime(`${TODAY}T22:00:00Z`);

    await expect(saveEvent({ date: TODAY, startTime: '09:00' })).rejects.toMatchObject({
      errorCode: 'event_date_in_past',
    });
  });

  it('accepts an edit that keeps a start time which has passed today', async () => {
    const { params } = await saveEvent({ date: TODAY });
    server.clock.setTime(`${TODAY}T22:00:00Z`);
    await saveEvent({ date: TODAY, title: 'New title' }, params.id);

    expect(await listTitles()).toEqual(['New title']);
  });

  it('keeps the registration link in an edit that omits the field', async () => {
    const event = await saveEvent({ registrationUrl: 'https://example.test/register' });
    await saveEvent({ title: 'New title' }, event.params.id);

    expect((await runner.call(getEventEndpoint, event)).registrationUrl).toBe(
      'https://example.test/register',
    );
  });

  it('removes the registration link when it is null', async () => {
    const event = await saveEvent({ registrationUrl: 'https://example.test/register' });
    await saveEvent({ registrationUrl: null }, event.params.id);

    expect((await runner.call(getEventEndpoint, event)).registrationUrl).toBeNull();
  });

  it.each(['javascript:alert(1)', 'aifitness://profile', 'register here'])(
    'rejects the registration link %s',
    async (registrationUrl) => {
      await expect(saveEvent({ registrationUrl })).rejects.toMatchObject({ statusCode: 400 });
    },
  );

  it('omits a cancelled event from the list of an organiser who has not joined it', async () => {
    await organiser.call(cancelEventEndpoint, await saveEvent());

    expect(await listTitles({ isJoinedOnly: true }, organiser)).toEqual([]);
  });

  it("accepts yesterday's UTC date while it is still today in the west", async () => {
    server.clock.setTime(`${TODAY}T03:00:00Z`);
    await saveEvent({ title: 'Evening run', date: '2026-03-03', startTime: '19:00' });

    expect(await listTitles({ fromDate: '2026-03-03' })).toEqual(['Evening run']);
  });

  it('rejects an edit of a cancelled event', async () => {
    const event = await saveEvent();
    await organiser.call(cancelEventEndpoint, event);

    await expect(saveEvent({}, event.params.id)).rejects.toMatchObject({
      errorCode: 'event_cancelled',
    });
  });

  it('limits the upcoming events of an organiser under parallel requests', async () => {
    const requests = Array.from({ length: MAX_UPCOMING_EVENT_COUNT_PER_ORGANISER + 2 }, () =>
      saveEvent(),
    );
    const failures = (await Promise.allSettled(requests)).filter(
      ({ status }) => status === 'rejected',
    );

    expect(failures).toMatchObject(Array(2).fill({ reason: { errorCode: 'event_limit_reached' } }));
  });
});

describe('taking part', () => {
  it('counts a runner who joins twice once', async () => {
    const event = await saveEvent();
    await runner.call(joinEventEndpoint, event);

    expect(await runner.call(joinEventEndpoint, event)).toMatchObject({
      isJoined: true,
      participantCount: 1,
    });
  });

  it('removes a runner who leaves', async () => {
    const event = await saveEvent();
    await runner.call(joinEventEndpoint, event);

    expect(await runner.call(leaveEventEndpoint, event)).toMatchObject({
      isJoined: false,
      participantCount: 0,
    });
  });

  it('rejects joining a past event', async () => {
    const event = await saveEvent({ date: TODAY });
    server.clock.setTime('2026-03-05T12:00:00Z');

    await expect(runner.call(joinEventEndpoint, event)).rejects.toMatchObject({
      errorCode: 'event_past',
    });
  });

  it('lists a cancelled event for its participants only', async () => {
    const event = await saveEvent({ title: 'Called off' });
    await runner.call(joinEventEndpoint, event);
    await organiser.call(cancelEventEndpoint, event);

    expect(await listTitles()).toEqual(['Called off']);
    expect(await listTitles({}, await server.createUser())).toEqual([]);
  });
});

describe('searching', () => {
  it('pages by date and start time without a gap', async () => {
    await saveEvent({ title: 'Third', date: '2026-03-06', startTime: null });
    await saveEvent({ title: 'Second', date: '2026-03-05', startTime: '18:00' });
    await saveEvent({ title: 'First', date: '2026-03-05', startTime: '07:30' });

    const { nextCursor } = await runner.call(searchEventsEndpoint, {
      body: { fromDate: TODAY, limit: 1 },
    });
    expect(await listTitles({ cursor: nextCursor ?? undefined })).toEqual(['Second', 'Third']);
  });

  it('keeps the events within 100 km, also across the antimeridian', async () => {
    await saveEvent({ title: '55 km east', lat: 0, lng: -179.6 });
    await saveEvent({ title: '126 km north-west', lat: 0.8, lng: 179.1 });

    expect(await listTitles({ near: { lat: 0, lng: 179.9 } })).toEqual(['55 km east']);
  });

  it('keeps the joined events', async () => {
    await saveEvent({ title: 'Other' });
    await runner.call(joinEventEndpoint, await saveEvent({ title: 'Joined' }));

    expect(await listTitles({ isJoinedOnly: true })).toEqual(['Joined']);
  });

  it('marks the days of one month', async () => {
    await saveEvent({ date: '2026-03-31' });
    await saveEvent({ date: '2026-04-01' });
    await runner.call(joinEventEndpoint, await saveEvent({ date: '2026-03-10' }));

    expect((await runner.call(searchEventDaysEndpoint, { body: { month: TODAY } })).days).toEqual([
      { date: '2026-03-10', hasJoinedEvent: true },
      { date: '2026-03-31', hasJoinedEvent: false },
    ]);
  });

  it('omits the events of a blocked organiser', async () => {
    const blocker = await server.createUser();
    await blocker.call(blockUserEndpoint, { params: { id: organiser.id } });
    await saveEvent();

    expect(await listTitles({}, blocker)).toEqual([]);
  });

  it('omits an event that the operator has hidden', async () => {
    const { params } = await saveEvent();
    await server.database
      .insertInto('hiddenContent')
      .values({
        contentType: 'event',
        contentId: params.id,
        authorId: organiser.id,
        hiddenAt: server.clock.now(),
      })
      .execute();

    expect(await listTitles()).toEqual([]);
  });
});

describe('the account', () => {
  it('exports organised and joined events', async () => {
    await organiser.call(joinEventEndpoint, await saveEvent({ title: 'Own run' }));

    expect(JSON.stringify(await organiser.call(exportAccountEndpoint))).toMatch(
      /"organisedEvents":\[.*Own run.*"joinedEvents":\[.*Own run/,
    );
  });

  it('cancels the upcoming events of a deleted organiser', async () => {
    const formerOrganiser = await server.createUser();
    const event = await saveEvent({}, randomUUID(), formerOrganiser);
    await formerOrganiser.call(deleteAccountEndpoint);

    expect(await runner.call(getEventEndpoint, event)).toMatchObject({
      isCancelled: true,
      organiser: null,
    });
  });
});
