import {
  configureFakes,
  expect,
  openApp,
  pressButton,
  respondToConfirmation,
  test,
} from '../e2e/fixtures';
import { waitForMap } from '../e2e/support/map';
import { prepareOutdoorRecording, simulateTravel } from '../e2e/support/outdoor';
import { captureState, scrollScreen } from './capture';

test('run', async ({ page, createUser }) => {
  await prepareOutdoorRecording(page);
  await openApp(page, await createUser(), '/outdoor?sport=running');
  await expect(page.getByText('GPS ready')).toBeVisible();
  await waitForMap(page);
  await captureState(page, 'outdoor--ready', ['small']);

  await pressButton(page, 'Heart-rate monitor, Not paired');
  await pressButton(page, 'Find my monitor');
  await pressButton(page, 'Chest Strap 4F2A');
  await pressButton(page, 'Back');
  await pressButton(page, 'Start run');
  await simulateTravel(page, 1000, 322);
  await simulateTravel(page, 1000, 296);
  await simulateTravel(page, 1260, 390);
  await page.evaluate(() => window.fakes.location.startSimulation());
  await page.clock.runFor(30_000);
  await captureState(page, 'outdoor--recording', ['small']);

  await page.evaluate(() => {
    window.fakes.location.stopSimulation();
    window.fakes.heartRateMonitor.stopSimulation();
  });
  await page.clock.fastForward(20_000);
  await captureState(page, 'outdoor--signal-lost', ['small']);

  await pressButton(page, 'Pause');
  await captureState(page, 'outdoor--paused');

  await pressButton(page, 'Minimise');
  await captureState(page, 'home--resume-run');

  await pressButton(page, 'Finish run');
  await waitForMap(page);
  await captureState(page, 'summary--run', ['small']);
  await pressButton(page, 'Open the route map');
  await waitForMap(page);
  await captureState(page, 'summary--run-map');
  await pressButton(page, 'Close the map');
  await scrollScreen(page);
  await captureState(page, 'summary--run-splits');
});

test('long ride', async ({ page, createUser }) => {
  await prepareOutdoorRecording(page);
  await openApp(page, await createUser({ distanceUnit: 'mi' }), '/outdoor?sport=cycling');
  await pressButton(page, 'Start ride');
  await simulateTravel(page, 170_000, 18_000);
  await waitForMap(page);
  await captureState(page, 'outdoor--long-ride', ['small']);

  await pressButton(page, 'End');
  await captureState(page, 'outdoor--end-confirmation');
  await respondToConfirmation(page, 'End and save');
  await expect(page.getByRole('button', { name: /^Show all/ })).toBeAttached();
  await waitForMap(page);
  await captureState(page, 'summary--long-ride');
});

test('location problems', async ({ page, createUser }) => {
  await configureFakes(page, (fakes) => {
    fakes.location.setPosition(null);
    fakes.location.setPermission('granted');
  });
  await openApp(page, await createUser(), '/outdoor?sport=running');
  await expect(page.getByText('Waiting for GPS')).toBeVisible();
  await captureState(page, 'outdoor--no-fix', ['small']);

  await page.evaluate(() => window.fakes.location.setPermission('approximate'));
  await expect(page.getByText('Allow precise location')).toBeVisible();
  await captureState(page, 'outdoor--approximate-location');

  await page.evaluate(() => window.fakes.location.setEnabled(false));
  await expect(page.getByText('Location is off')).toBeVisible();
  await captureState(page, 'outdoor--location-off');

  await page.evaluate(() => {
    window.fakes.location.setEnabled(true);
    window.fakes.location.setPermission('denied');
  });
  await expect(page.getByText('Allow location')).toBeVisible();
  await captureState(page, 'outdoor--permission-denied', ['small']);

  await pressButton(page, 'Record time only');
  await captureState(page, 'outdoor--time-only', ['small']);
});
