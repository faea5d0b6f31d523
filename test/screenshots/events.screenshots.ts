import { randomUUID } from 'node:crypto';

import {
  cancelEventEndpoint,
  joinEventEndpoint,
  searchEventsEndpoint,
} from '@fitness/domain/events';

import { pressButton, respondToConfirmation, test } from '../e2e/fixtures';
import {
  deleteSharedMarkers,
  openWithLocation,
  publishEvent,
  waitForMap,
} from '../e2e/support/map';
import { getDateAfter } from '../event-factories';
import { captureState, scrollScreen } from './capture';

const SEARCH_URL_PATTERN = `**${searchEventsEndpoint.path}`;

test.beforeAll(({ stack }) => deleteSharedMarkers(stack));

test('event calendar and detail', async ({ page, createUser }) => {
  const [user, organiser] = [
    await createUser(),
    await createUser({ displayName: 'Coast Runners' }),
  ];
  const getDate = (dayCount: number) => getDateAfter(new Date(), dayCount);
  const event = await publishEvent(organiser, {
    title: 'Marjan hill run',
    description:
      'Meet at the south gate 20 minutes early. One loop on forest roads, with water at halfway.',
    date: getDate(2),
    registrationUrl: 'https://coastrunners.example.com/marjan',
    distanceKm: 12.5,
    lat: 43.5088,
    lng: 16.4292,
  });
  for (const runner of [user, organiser])
    await runner.call(joinEventEndpoint, { params: { id: event.id } });
  await publishEvent(organiser, {
    title: 'Sunset 5K',
    date: getDate(5),
    startTime: '17:30',
    distanceKm: 5,
  });
  await publishEvent(organiser, {
    title: 'International winter ultramarathon over three coastal passes',
    date: getDate(11),
    distanceKm: 160.9,
    lat: 45.33,
    lng: 14.44,
  });

  await openWithLocation(page, user, '/events');
  await page.getByText('Sunset 5K').waitFor();
  await captureState(page, 'event-calendar--populated', ['small']);
  await scrollScreen(page);
  await captureState(page, 'event-calendar--long-text');

  await pressButton(page, /^Marjan hill run/);
  await waitForMap(page);
  await captureState(page, 'event--joined', ['small']);
  await pressButton(page, 'Back');
  await pressButton(page, /^International/);
  await page.getByRole('button', { name: 'Join event' }).waitFor();
  await waitForMap(page);
  await captureState(page, 'event--long-text');

  await page.goto(`/events/${randomUUID()}`);
  await page.getByText('Event not found').waitFor();
  await captureState(page, 'event--not-found');
});

test('joined events on their day, cancelled and offline', async ({ page, createUser }) => {
  const [user, organiser] = [await createUser(), await createUser()];
  const today = await publishEvent(organiser, {
    title: 'Night run',
    date: getDateAfter(new Date(), 0),
    startTime: '23:30',
  });
  const cancelled = await publishEvent(organiser, { title: 'Storm 5K' });
  for (const { id } of [today, cancelled]) await user.call(joinEventEndpoint, { params: { id } });
  await organiser.call(cancelEventEndpoint, { params: { id: cancelled.id } });

  await openWithLocation(page, user, '/');
  await page.getByText('Night run').waitFor();
  await captureState(page, 'home--events');
  await pressButton(page, /^Night run/);
  await waitForMap(page);
  await captureState(page, 'event--today', ['small']);
  await pressButton(page, 'Back');

  await page.evaluate(() => window.fakes.network.setOnline(false));
  await pressButton(page, /Calendar/);
  await page.getByText('The calendar did not load').waitFor();
  await captureState(page, 'event-calendar--offline-joined');
  await pressButton(page, /^Storm 5K/);
  await captureState(page, 'event--cancelled-joined');
});

test('event calendar without events', async ({ page, createUser }) => {
  await page.route(SEARCH_URL_PATTERN, () => undefined);
  await openWithLocation(page, await createUser(), '/events');
  await page.getByRole('progressbar').waitFor();
  await captureState(page, 'event-calendar--loading');
  await page.unroute(SEARCH_URL_PATTERN);

  await page.getByRole('checkbox', { name: 'Joined', exact: true }).click();
  await page.getByText('No events').waitFor();
  await captureState(page, 'event-calendar--empty');

  await page.evaluate(() => window.fakes.network.setOnline(false));
  await pressButton(page, 'Next month');
  await page.getByRole('heading', { name: 'Offline' }).waitFor();
  await captureState(page, 'event-calendar--offline');
});

test('event editor', async ({ page, createUser }) => {
  await openWithLocation(page, await createUser(), '/events/edit');
  await pressButton(page, 'Publish event');
  await captureState(page, 'event-editor--invalid');

  await page.getByLabel('Title').fill('Harbour 10K');
  await pressButton(page, 'Place, Choose on the map');
  await waitForMap(page);
  await captureState(page, 'location-picker--populated', ['small']);
  await pressButton(page, 'Use this place');
  await waitForMap(page);
  await captureState(page, 'event-editor--populated', ['small']);
  await page.getByLabel('Registration link (optional)').fill('example.com/harbour');
  await captureState(page, 'event-editor--registration');

  await pressButton(page, 'Publish event');
  await pressButton(page, 'Cancel event');
  await respondToConfirmation(page, 'Cancel event');
  await page.getByText('The organiser cancelled this event.').waitFor();
  await page.getByText('Event published').waitFor({ state: 'hidden' });
  await captureState(page, 'event--cancelled');
});
