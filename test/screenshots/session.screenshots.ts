import type { Page } from '@playwright/test';

import { configureFakes, expect, openApp, pressButton, test } from '../e2e/fixtures';
import { respondToConfirmation } from '../e2e/support/app';
import {
  beginFirstStep,
  finishCountdown,
  openWorkoutSession,
  performReps,
  prepareSession,
} from '../e2e/support/session';
import { buildStep, buildWorkout } from '../factories';
import { captureState } from './capture';

const OTHER_PHONES: Parameters<typeof captureState>[2] = ['small', 'landscape'];

const LEG_DAY_STEPS = [
  buildStep({ targetReps: 3, restSec: 0 }),
  buildStep({ targetReps: 12, restSec: 45 }),
  buildStep({ exerciseId: 'lunge', targetReps: 10 }),
  buildStep({ targetReps: 12 }),
  buildStep({ exerciseId: 'plank', targetReps: null, targetSec: 45 }),
];

/** Captures a state that would otherwise end while the screenshots are taken. */
async function captureFrozenState(
  page: Page,
  ...args: [name: string, phones?: typeof OTHER_PHONES]
) {
  await page.evaluate(() => window.fakes.clock.setFrozen(true));
  await captureState(page, ...args);
  await page.evaluate(() => window.fakes.clock.setFrozen(false));
}

test.beforeEach(({ page }) => prepareSession(page));

test('quick session', async ({ page, createUser }) => {
  await configureFakes(page, (fakes) => fakes.camera.leaveView());
  await openApp(page, await createUser(), '/quick-session');
  await expect(page.getByRole('heading', { name: 'Quick session' })).toBeVisible();
  await captureState(page, 'quick-session--populated');

  await pressButton(page, 'Squat');
  await expect(page.getByText('Step into view')).toBeVisible();
  await captureState(page, 'session--get-ready', OTHER_PHONES);

  await page.evaluate(() => window.fakes.clock.setFrozen(true));
  await pressButton(page, 'Start');
  await page.evaluate(() => window.fakes.camera.standStill());
  await captureFrozenState(page, 'session--countdown', OTHER_PHONES);
  await finishCountdown(page);

  await page.evaluate(() => (window.fakes.camera.isScannerReportingUsage = true));
  await pressButton(page, 'Scan weight');
  await captureState(page, 'session--scanner-consent', OTHER_PHONES);
  await pressButton(page, 'Allow');
  await captureState(page, 'session--scanning');
  await pressButton(page, 'Use back camera');
  await captureState(page, 'session--scanning-back-camera');
  await page.evaluate(() => window.fakes.camera.showCode('4006381333931'));
  await captureState(page, 'session--not-a-weight-code', ['small']);
  await page.evaluate(() => window.fakes.camera.showCode('20kg'));
  await expect(page.getByLabel('Load: 20 kg')).toBeVisible();
  await page.evaluate(() => window.fakes.camera.showCode('5kg'));
  await captureState(page, 'session--weight-scanned', ['landscape']);
  await page.evaluate(() => window.fakes.camera.hideCode());
  await page.clock.fastForward(8000);

  await pressButton(page, 'Scan weight');
  await pressButton(page, 'Enter weight');
  await captureState(page, 'session--enter-weight');
  await pressButton(page, 'Save');

  await performReps(page, 'squat', 8);
  await page.evaluate(() => window.fakes.camera.leaveView());
  await captureState(page, 'session--step-into-view', OTHER_PHONES);

  await page.clock.fastForward(1000);
  await page.goto('/');
  await expect(page.getByText('Session in progress')).toBeVisible();
  await captureState(page, 'home--session-in-progress');
});

test('workout', async ({ page, createUser }) => {
  const user = await createUser();
  await openApp(page, user, '/profile/heart-rate');
  await pressButton(page, 'Find my monitor');
  await pressButton(page, /Chest Strap/);
  await expect(page.getByRole('button', { name: /Forget/ })).toBeVisible();
  await openWorkoutSession(page, user, buildWorkout({ steps: LEG_DAY_STEPS }));
  await beginFirstStep(page);
  await page.clock.fastForward(12_000);
  await page.clock.fastForward(8000);
  await expect(page.getByText('Do a rep or tap to stay')).toBeVisible();
  await captureFrozenState(page, 'session--moving-on', OTHER_PHONES);

  await pressButton(page, 'Stay on this step');
  await performReps(page, 'squat', 3);
  await pressButton(page, 'Scan weight');
  await page.evaluate(() => window.fakes.camera.showCode('20kg'));
  await pressButton(page, 'Done');
  await performReps(page, 'squat', 7);
  await page.clock.fastForward(3000);
  await page.evaluate(() => window.fakes.camera.holdPose('squat', 0.95));
  await captureFrozenState(page, 'session--step', OTHER_PHONES);

  await pressButton(page, 'Pause');
  await captureState(page, 'session--paused', OTHER_PHONES);

  await pressButton(page, 'Skip');
  await page.clock.fastForward(14_000);
  await captureFrozenState(page, 'session--rest', OTHER_PHONES);
});

test('lifts', async ({ page, createUser }) => {
  const lift = {
    targetReps: null,
    targetSec: 90,
    restSec: 120,
    plannedRepCount: 5,
    plannedWeightKg: 102.5,
  };
  const steps = [
    buildStep({ ...lift, exerciseId: 'custom', customName: 'Sled push' }),
    buildStep({
      ...lift,
      exerciseId: 'custom',
      customName: 'Single-arm landmine press with a pause at the top',
    }),
    buildStep(),
  ];
  await openWorkoutSession(page, await createUser(), buildWorkout({ name: 'Push day', steps }));
  await expect(page.getByText('Log by hand')).toBeVisible();
  await captureState(page, 'session--get-ready-uncounted');
  await beginFirstStep(page);
  await captureState(page, 'session--uncounted-set', OTHER_PHONES);
  await pressButton(page, 'Log 102.5 kg × 5');
  await captureState(page, 'session--rest-after-lift', ['small']);
  await pressButton(page, 'Skip rest');
  await captureState(page, 'session--long-name', ['small']);
});

test('clock formats', async ({ page, createUser }) => {
  const user = await createUser();
  const steps = [buildStep({ exerciseId: 'jumping-jack', targetReps: 120, restSec: 0 })];
  await openWorkoutSession(page, user, buildWorkout({ format: 'amrap', amrapCapSec: 600, steps }));
  await beginFirstStep(page);
  await performReps(page, 'jumping-jack', 104);
  await page.clock.fastForward(3000);
  await captureFrozenState(page, 'session--amrap', OTHER_PHONES);
  await pressButton(page, 'End');
  await respondToConfirmation(page, 'End session');

  const tabata = { workSec: 20, restSec: 10, roundCount: 8 };
  await openWorkoutSession(page, user, buildWorkout({ format: 'tabata', tabata }));
  await beginFirstStep(page);
  await performReps(page, 'squat', 2);
  await captureFrozenState(page, 'session--tabata', ['small']);
  await pressButton(page, 'End');
  await respondToConfirmation(page, 'End session');

  const emom = { intervalSec: 60, roundCount: 10 };
  await openWorkoutSession(page, user, buildWorkout({ format: 'emom', emom }));
  await beginFirstStep(page);
  await performReps(page, 'squat', 4);
  await captureFrozenState(page, 'session--emom');
});

test('timer mode', async ({ page, createUser }) => {
  await configureFakes(page, (fakes) => fakes.camera.setPermission('denied'));
  await openWorkoutSession(page, await createUser(), buildWorkout({ steps: LEG_DAY_STEPS }));
  await expect(page.getByText('Timer mode')).toBeVisible();
  await captureState(page, 'session--get-ready-camera-denied', OTHER_PHONES);
  await beginFirstStep(page);
  await pressButton(page, '+1 rep');
  await captureState(page, 'session--timer-mode', OTHER_PHONES);
});

test('weight labels', async ({ page, createUser }) => {
  await openApp(page, await createUser(), '/profile/weight-labels');
  for (const name of ['8 kg', '12 kg', '16 kg'])
    await page.getByRole('checkbox', { name, exact: true }).click();
  await captureState(page, 'weight-labels--populated', ['small']);
});
