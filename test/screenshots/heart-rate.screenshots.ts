import { configureFakes, expect, openApp, pressButton, test } from '../e2e/fixtures';
import { captureState } from './capture';

test('heart-rate monitor', async ({ page, createUser }) => {
  await page.clock.install();
  await configureFakes(page, (fakes) => fakes.heartRateMonitor.stopSimulation());
  await openApp(page, await createUser(), '/profile/heart-rate');
  await expect(page.getByText('Train by heart rate')).toBeVisible();
  await captureState(page, 'heart-rate--empty', ['small']);

  await page.evaluate(() => window.fakes.heartRateMonitor.setBluetoothState('denied'));
  await pressButton(page, 'Find my monitor');
  await captureState(page, 'heart-rate--permission-denied');

  await page.evaluate(() => window.fakes.heartRateMonitor.setBluetoothState('off'));
  await captureState(page, 'heart-rate--bluetooth-off');

  await page.evaluate(() => {
    window.fakes.heartRateMonitor.setDevicesInRange([]);
    window.fakes.heartRateMonitor.setBluetoothState('on');
  });
  await captureState(page, 'heart-rate--searching');

  await page.clock.fastForward(30_000);
  await captureState(page, 'heart-rate--none-found');

  await page.evaluate(() => window.fakes.heartRateMonitor.setScanFailing(true));
  await pressButton(page, 'Search again');
  await captureState(page, 'heart-rate--error');

  await page.evaluate(() => {
    window.fakes.heartRateMonitor.setScanFailing(false);
    window.fakes.heartRateMonitor.setDevicesInRange();
  });
  await pressButton(page, 'Search again');
  await captureState(page, 'heart-rate--devices');

  await pressButton(page, 'Chest Strap 4F2A');
  await captureState(page, 'heart-rate--connecting');

  await page.evaluate(() => window.fakes.heartRateMonitor.startSimulation());
  await page.clock.runFor(70_000);
  await captureState(page, 'heart-rate--connected', ['small']);

  await page.evaluate(() => {
    window.fakes.heartRateMonitor.stopSimulation();
    window.fakes.heartRateMonitor.dropConnection();
  });
  await captureState(page, 'heart-rate--lost');
});
