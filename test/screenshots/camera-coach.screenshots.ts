import type { Page } from '@playwright/test';

import { expect, openApp, pressButton, test } from '../e2e/fixtures';
import { beginFirstStep, performReps, prepareSession } from '../e2e/support/session';
import { captureState } from './capture';

const OTHER_PHONES: Parameters<typeof captureState>[2] = ['small', 'landscape'];
const ATTEMPT_PATH =
  '/quick-session?competitionId=0b0e3d0c-6f0b-4c5e-9a55-0d6c1f1f0003&sport=bodyweight';

const leaveView = (page: Page) => page.evaluate(() => window.fakes.camera.leaveView());

test.beforeEach(({ page }) => prepareSession(page));

test('attempt with an invalid rep', async ({ page, createUser }) => {
  await openApp(page, await createUser(), ATTEMPT_PATH);
  await leaveView(page);
  await pressButton(page, 'Squat');
  await expect(page.getByText('Step into view')).toBeVisible();
  await captureState(page, 'attempt--standard', OTHER_PHONES);

  await beginFirstStep(page);
  await performReps(page, 'squat', 7);
  // The notice lasts only seconds, so the figure keeps earning it.
  await page.evaluate(() => {
    const { camera } = window.fakes;
    const performHalfSquat = () => {
      camera.performReps('squat', 1, 0.7);
      camera.holdPose('squat', 0.55);
    };
    performHalfSquat();
    setInterval(performHalfSquat, 1500);
  });
  await expect(page.getByText('No rep')).toBeVisible();
  await captureState(page, 'attempt--no-rep', OTHER_PHONES);
});

test('hold', async ({ page, createUser }) => {
  await openApp(page, await createUser(), '/quick-session');
  await pressButton(page, 'Plank');
  await beginFirstStep(page);
  await page.clock.fastForward(42_000);
  await captureState(page, 'hold--held');

  await page.evaluate(() => window.fakes.camera.holdPose('sit-up', 0.9));
  await expect(page.getByText('Clock stopped')).toBeVisible();
  await page.evaluate(() => window.fakes.clock.setFrozen(true));
  await captureState(page, 'hold--stopped', OTHER_PHONES);
});

test('free training', async ({ page, createUser }) => {
  await openApp(page, await createUser(), '/quick-session');
  await captureState(page, 'quick-session--options', ['small']);
  await pressButton(page, 'Just start moving');
  await expect(page.getByText('Start moving', { exact: true })).toBeVisible();
  await captureState(page, 'free-training--waiting');

  await performReps(page, 'jumping-jack', 12);
  await performReps(page, 'squat', 8);
  await expect(page.getByLabel('8 reps', { exact: true })).toBeVisible();
  await captureState(page, 'free-training--set', OTHER_PHONES);

  await page.clock.runFor(11_000);
  await expect(page.getByText('Move to start the next set')).toBeVisible();
  await captureState(page, 'free-training--rest', OTHER_PHONES);

  await page.evaluate(() => window.fakes.camera.fail());
  await captureState(page, 'free-training--camera-failed');
});
