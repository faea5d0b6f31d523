import { randomUUID } from 'node:crypto';

import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';

import { joinEventEndpoint, saveEventEndpoint } from '@fitness/domain/events';
import { MIN_PRESENCE_GROUP_SIZE, reportPresenceEndpoint } from '@fitness/domain/presence';

import type { SeedContext } from './seed-context';

// Every location is in Split, Croatia.
const EVENTS = [
  {
    dayCount: 6,
    title: 'Marjan Hill 10K',
    distanceKm: 10,
    lat: 43.5092,
    lng: 16.4212,
    description: 'One lap of the forest park, with a climb to the viewpoint.',
  },
  {
    dayCount: 13,
    title: 'Harbour sunrise 5K',
    distanceKm: 5,
    lat: 43.5041,
    lng: 16.4421,
    description: 'Flat and friendly. Every pace is welcome.',
  },
  {
    dayCount: 34,
    title: 'Coast half marathon',
    distanceKm: 21.1,
    lat: 43.5027,
    lng: 16.4478,
    description: 'Out and back along the beaches.',
  },
];

const PRESENCE_POINTS = [
  { cell: { lat: 43.508, lng: 16.425 }, sport: 'running' },
  { cell: { lat: 43.515, lng: 16.445 }, sport: 'bodyweight' },
  { cell: { lat: 43.503, lng: 16.455 }, sport: 'cycling' },
] as const;
const PRESENCE_DAY_COUNT = 4;

export async function seedMap({
  now,
  setClock,
  demoUser,
  organiser,
  athletes,
}: SeedContext): Promise<void> {
  for (let dayOffset = 1 - PRESENCE_DAY_COUNT; dayOffset <= 0; dayOffset += 1) {
    setClock(addDays(now, dayOffset));
    for (const [athleteIndex, athlete] of athletes.entries()) {
      const point = PRESENCE_POINTS[Math.floor(athleteIndex / MIN_PRESENCE_GROUP_SIZE)];
      if (point) await athlete.call(reportPresenceEndpoint, { body: point });
    }
  }

  for (const [eventIndex, { dayCount, ...event }] of EVENTS.entries()) {
    const params = { id: randomUUID() };
    const date = lightFormat(addDays(now, dayCount), 'yyyy-MM-dd');
    await organiser.call(saveEventEndpoint, {
      params,
      body: { ...event, date, startTime: '09:00' },
    });
    const participants =
      eventIndex === 0 ? [demoUser, ...athletes] : athletes.slice(eventIndex * 2);
    for (const participant of participants) await participant.call(joinEventEndpoint, { params });
  }

  await demoUser.saveRecord('bookmarks', {
    id: randomUUID(),
    name: 'Pull-up bars',
    note: 'Shady until noon.',
    lat: 43.5143,
    lng: 16.4297,
  });
}
