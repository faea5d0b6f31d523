import { configureFakes, expect, openApp, pressButton, test } from '../e2e/fixtures';
import { popHandBubble } from '../e2e/support/bubble';
import { buildSession } from '../factories';
import { captureState } from './capture';

test('bubble game before a round', async ({ page, createUser }) => {
  const user = await createUser();
  await user.saveRecord('sessions', buildSession({ kind: 'bubble', gameMode: 'hands', score: 41 }));
  await configureFakes(page, (fakes) => fakes.camera.leaveView());
  await openApp(page, user, '/bubble');
  await expect(page.getByText('Best 41')).toBeVisible();
  await captureState(page, 'bubble--choice', ['small', 'landscape']);

  await page.getByRole('radio', { name: /^Full body/ }).click();
  await pressButton(page, 'Play');
  await expect(page.getByText('Step into view')).toBeVisible();
  await captureState(page, 'bubble--get-ready', ['small', 'landscape']);

  await page.evaluate(() => window.fakes.camera.fail());
  await captureState(page, 'bubble--camera-failed');
  await page.evaluate(() => window.fakes.camera.setPermission('denied'));
  await pressButton(page, 'Retry');
  await captureState(page, 'bubble--camera-denied', ['small']);
});

test('bubble game during a round', async ({ page, createUser }) => {
  const user = await createUser();
  await user.saveRecord(
    'sessions',
    buildSession({ kind: 'bubble', gameMode: 'full-body', score: 2 }),
  );
  await configureFakes(page, (fakes) => fakes.camera.standStill());
  await openApp(page, user, '/bubble?gameMode=full-body');
  await pressButton(page, 'Start');
  await captureState(page, 'bubble--countdown');

  await popHandBubble(page);
  await captureState(page, 'bubble--playing');

  await page.evaluate(() => window.fakes.camera.playReps('jumping-jack', 60));
  await expect(page.getByText('New best')).toBeVisible({ timeout: 20_000 });
  await captureState(page, 'bubble--new-best', ['small', 'landscape']);

  await page.evaluate(() => window.fakes.camera.leaveView());
  await captureState(page, 'bubble--out-of-view');

  await pressButton(page, 'Pause');
  await captureState(page, 'bubble--paused', ['small', 'landscape']);

  await page.goto('/');
  await expect(page.getByText('Bubble game in progress')).toBeVisible();
  await captureState(page, 'home--bubble-in-progress');
});
