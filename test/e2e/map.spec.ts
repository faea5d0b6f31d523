import { expect, pressButton, test } from './fixtures';
import {
  deleteSharedMarkers,
  longPressMap,
  openWithLocation,
  publishCompetition,
  publishEvent,
  sharePresence,
  waitForMap,
} from './support/map';

const SHARED_POSITION = { lat: 43.52, lng: 16.44 };

test.beforeEach(({ stack }) => deleteSharedMarkers(stack));

test('acceptance check 9: a cell shows no point for two users, and one for three', async ({
  page,
  stack,
  createUser,
}) => {
  const user = await createUser();
  await sharePresence(stack, SHARED_POSITION, 2);
  // The event arrives in the same response as every training spot.
  await publishEvent(user, { title: 'Harbour run', lat: 43.5, lng: 16.43 });
  await openWithLocation(page, user, '/map');
  await expect(page.getByRole('img', { name: 'Your location' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Event: Harbour run' })).toBeVisible();
  await expect(page.getByRole('button', { name: /training spot/i })).toHaveCount(0);

  await sharePresence(stack, SHARED_POSITION, 1);
  await page.getByRole('tab', { name: 'Home' }).click();
  await page.getByRole('tab', { name: 'Map' }).click();
  await expect(page.getByRole('button', { name: 'Training spot', exact: true })).toBeVisible();
});

test('acceptance check 12: a bookmark from a long press persists after a restart', async ({
  page,
  createUser,
}) => {
  const user = await createUser();
  await openWithLocation(page, user, '/map');
  await page.getByRole('img', { name: 'Your location' }).waitFor();
  await waitForMap(page);

  await longPressMap(page, { x: 60, y: 260 });
  await page.getByLabel('Name', { exact: true }).fill('Harbour steps');
  await pressButton(page, 'Save bookmark');
  await expect.poll(() => user.listRecords('bookmarks')).toMatchObject([{ name: 'Harbour steps' }]);
  await page.reload();

  await expect(page.getByRole('button', { name: 'Bookmark: Harbour steps' })).toBeVisible();
});

async function joinNearbyCompetition(page, createUser): Promise<void> {
  await publishCompetition(await createUser(), {
    title: 'Beach reps',
    location: { lat: 43.5, lng: 16.452 },
  });
  await openWithLocation(page, await createUser(), '/map');
  await pressButton(page, 'Competition: Beach reps');
  await pressButton(page, 'Join competition');
}

test('a nearby competition is joined from its pin', async ({ page, createUser }) => {
  await joinNearbyCompetition(page, createUser);

  await expect(page.getByRole('dialog').getByText('Joined')).toBeVisible();
});

test('no request of the map leaves the loopback interface', async ({ page, createUser }) => {
  const hostnames = new Set<string>();
  page.on('request', (request) => hostnames.add(new URL(request.url()).hostname));

  await joinNearbyCompetition(page, createUser);
  await page.getByRole('dialog').getByText('Joined').waitFor();

  // The worker's blob URL has no hostname.
  expect(
    [...hostnames].filter((hostname) => !['', 'localhost', '127.0.0.1'].includes(hostname)),
  ).toEqual([]);
});
