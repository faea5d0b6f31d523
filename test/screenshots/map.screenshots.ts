import type { Page } from '@playwright/test';

import { joinEventEndpoint } from '@fitness/domain/events';
import { searchMarkersEndpoint } from '@fitness/domain/map';

import { configureFakes, expect, openApp, pressButton, test } from '../e2e/fixtures';
import {
  deleteSharedMarkers,
  longPressMap,
  openWithLocation,
  publishCompetition,
  publishEvent,
  sharePresence,
  waitForMap,
} from '../e2e/support/map';
import { createTestUser } from '../e2e/support/users';
import { getDateAfter } from '../event-factories';
import { buildBookmark } from '../factories';
import { captureState } from './capture';

const TILE_URL_PATTERN = '**/basemap/tiles/**';

async function captureSheet(page: Page, buttonName: string | RegExp, name: string) {
  await page.getByRole('button', { name: buttonName }).first().click();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await captureState(page, name, ['small']);
}

async function closeSheet(page: Page): Promise<void> {
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
}

test.beforeAll(async ({ stack }) => {
  await deleteSharedMarkers(stack);
  await sharePresence(stack, { lat: 43.5105, lng: 16.425 }, 7);
  await sharePresence(stack, { lat: 43.5105, lng: 16.425 }, 3, 'bodyweight');
  await sharePresence(stack, { lat: 43.505, lng: 16.453 }, 3, 'hiit');
  await sharePresence(stack, { lat: 43.519, lng: 16.447 }, 3);

  const organiser = await createTestUser(stack, { displayName: 'Harbour Runners' });
  const getDate = (dayCount: number) => getDateAfter(new Date(), dayCount);
  const event = await publishEvent(organiser, {
    title: 'West Coast 10K',
    lat: 43.5034,
    lng: 16.4285,
  });
  await organiser.call(joinEventEndpoint, { params: { id: event.id } });
  for (const title of ['Stadium 5K', 'Stadium relay']) {
    await publishEvent(organiser, {
      title,
      date: getDate(13),
      distanceKm: 5,
      lat: 43.5196,
      lng: 16.4318,
    });
  }
  const stadium = { lat: 43.5196, lng: 16.4318 };
  await publishCompetition(organiser, { title: 'Stadium steps', location: stadium });
  await publishCompetition(organiser, {
    title: 'Riva push-ups',
    location: { lat: 43.5122, lng: 16.4418 },
  });
  await publishEvent(organiser, { title: 'Zagreb half', lat: 45.81, lng: 15.98 });
});

test('map', async ({ page, createUser }) => {
  const user = await createUser();
  const note = 'Three bars and a dip station in the shade. Quiet before eight.';
  await user.saveRecord(
    'bookmarks',
    buildBookmark({ name: 'Beach bars', note, lat: 43.5018, lng: 16.4455 }),
  );
  await openWithLocation(page, user, '/map');
  await page.getByRole('button', { name: 'Bookmark: Beach bars' }).waitFor();
  await page.getByRole('button', { name: 'Event: West Coast 10K' }).waitFor();
  await waitForMap(page);
  await captureState(page, 'map--populated', ['small']);

  await captureSheet(page, 'Training spot', 'map--training-spot');
  await closeSheet(page);
  await captureSheet(page, 'Competition: Riva push-ups', 'map--competition');
  await pressButton(page, 'Join competition');
  await page.getByRole('dialog').getByText('Joined').waitFor();
  await captureState(page, 'map--competition-joined');
  await closeSheet(page);
  await captureSheet(page, 'Event: West Coast 10K', 'map--event');
  await closeSheet(page);
  await captureSheet(page, 'Bookmark: Beach bars', 'bookmark--populated');
  await closeSheet(page);
  await captureSheet(page, 'Share my spot', 'map--sharing');
  await closeSheet(page);

  await longPressMap(page, { x: 250, y: 250 });
  await pressButton(page, 'Save bookmark');
  await captureState(page, 'bookmark--invalid', ['small']);
  await closeSheet(page);

  await pressButton(page, 'Show list');
  await captureState(page, 'map--list', ['small']);
  await pressButton(page, 'Show map');
  await pressButton(page, /^Group of .*2 events/);
  await page.getByText('3 at this place').waitFor();
  await page.waitForTimeout(500);
  await waitForMap(page);
  await captureState(page, 'map--same-place');
  await pressButton(page, 'Close');

  await pressButton(page, 'My location');
  await page.getByRole('checkbox', { name: 'Competitions' }).click();
  await page.evaluate(() => window.fakes.network.setOnline(false));
  await page.waitForTimeout(500);
  await waitForMap(page);
  await captureState(page, 'map--offline');
  await pressButton(page, 'Show list');
  await captureState(page, 'map--offline-list');
});

test('map without a location', async ({ page, createUser }) => {
  await openApp(page, await createUser(), '/map');
  await page.getByRole('button', { name: /^Group of/ }).waitFor();
  await waitForMap(page);
  await captureState(page, 'map--first-use', ['small']);

  await configureFakes(page, (fakes) => fakes.location.setPermission('denied'));
  await page.reload();
  await waitForMap(page);
  await captureState(page, 'map--permission-denied');
  await pressButton(page, 'Choose a city');
  await captureState(page, 'cities--populated');
  await page.getByLabel('Search cities').fill('xyz');
  await captureState(page, 'cities--empty');
  await page.getByLabel('Search cities').fill('split');
  await pressButton(page, 'Split, Croatia');
  await page.getByRole('button', { name: 'Event: West Coast 10K' }).waitFor();
  await page.waitForTimeout(500);
  await waitForMap(page);
  await page.mouse.move(195, 420);
  for (const [wheelDelta, name] of [
    [900, 'map--region'],
    [1800, 'map--country'],
  ] as const) {
    for (let step = 0; step < wheelDelta; step += 300) {
      await page.mouse.wheel(0, 1000);
      await page.waitForTimeout(500);
    }
    await waitForMap(page);
    await captureState(page, name);
  }
});

test('sharing and bookmarks on a new phone', async ({ page, createUser }) => {
  await openApp(page, await createUser({ shareLocation: true }), '/map');
  await pressButton(page, 'Choose a city');
  await page.getByLabel('Search cities').fill('münchen');
  await captureState(page, 'cities--local-name');
  await pressButton(page, 'Munich, Germany');
  await waitForMap(page);
  await captureState(page, 'map--no-detail', ['small']);
  await captureSheet(page, 'Sharing needs location', 'map--sharing-needs-location');
  await closeSheet(page);

  await pressButton(page, 'Show list');
  await pressButton(page, 'Bookmark where I am');
  await captureState(page, 'bookmark--new', ['small']);
  await pressButton(page, 'Move');
  await waitForMap(page);
  await captureState(page, 'bookmark--move');
});

test('map with failures', async ({ page, createUser }) => {
  await page.route(TILE_URL_PATTERN, (route) => route.abort());
  await openWithLocation(page, await createUser(), '/map');
  await page.getByText('The map did not load').waitFor();
  await page.getByText('West Coast 10K').waitFor();
  await captureState(page, 'map--tiles-failed');

  await page.unroute(TILE_URL_PATTERN);
  await page.route(`**${searchMarkersEndpoint.path}`, (route) => route.abort());
  await pressButton(page, 'Retry');
  await page.getByText('Pins did not load').waitFor();
  await waitForMap(page);
  await captureState(page, 'map--pins-failed');
  await pressButton(page, 'Show list');
  await captureState(page, 'map--pins-failed-list');
});

test('map with tiles that never arrive', async ({ page, createUser }) => {
  await page.route(TILE_URL_PATTERN, () => undefined);
  await openWithLocation(page, await createUser(), '/map');
  await page.getByText('The map is slow to load').waitFor();
  await captureState(page, 'map--tiles-slow', ['small']);
});
