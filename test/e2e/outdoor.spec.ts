import { expect, openApp, pressButton, respondToConfirmation, test } from './fixtures';
import { prepareOutdoorRecording, simulateTravel } from './support/outdoor';

test('a run syncs with its route and heart rate', async ({ page, createUser }) => {
  const user = await createUser();
  await prepareOutdoorRecording(page);
  await openApp(page, user, '/outdoor?sport=running');
  await pressButton(page, 'Heart-rate monitor, Not paired');
  await pressButton(page, 'Find my monitor');
  await pressButton(page, 'Chest Strap 4F2A');
  await pressButton(page, 'Back');
  await pressButton(page, 'Start run');
  await simulateTravel(page, 1200, 360);
  await page.clock.runFor(3000);
  await pressButton(page, 'End');
  await respondToConfirmation(page, 'End and save');

  await expect
    .poll(() => user.listRecords('recordings'))
    .toMatchObject([
      {
        routePoints: expect.arrayContaining([
          expect.objectContaining({ lat: 43.50745, lng: 16.4392 }),
        ]),
        heartRateSamples: expect.arrayContaining([
          expect.objectContaining({ bpm: expect.any(Number) }),
        ]),
      },
    ]);
});

test('a run resumes with the same distance after a reload', async ({ page, createUser }) => {
  await prepareOutdoorRecording(page);
  await openApp(page, await createUser(), '/outdoor?sport=running');
  await pressButton(page, 'Start run');
  await simulateTravel(page, 515, 150);
  const distanceLabel = await page.getByLabel(/^Distance: 0\.5\d km$/).getAttribute('aria-label');

  await page.goto('/');
  await pressButton(page, 'Resume run');
  await expect(page.getByLabel(/^Distance:/)).toHaveAttribute('aria-label', distanceLabel ?? '');
});
