import type { Page } from '@playwright/test';

import { buildStep, buildWorkout } from '../factories';
import {
  answerConfirmation,
  configureFakes,
  expect,
  openApp,
  pressButton,
  test,
  type TestUser,
} from './fixtures';
import { beginFirstStep, openWorkoutSession, prepareSession } from './support/session';

const TAP_GAP_MS = 170;
const WORKOUT = buildWorkout({
  steps: [buildStep({ targetReps: 5, restSec: 60 }), buildStep({ exerciseId: 'lunge' })],
});

/** Taps the center of the button `tapCount` times, on a paused clock so that load cannot stretch the gaps. */
async function tapRapidly(page: Page, buttonName: string, tapCount: number): Promise<void> {
  await page.getByRole('button', { name: buttonName, exact: true }).hover();
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 3000);
  for (let tapIndex = 0; tapIndex < tapCount; tapIndex += 1) {
    await page.mouse.down();
    await page.mouse.up();
    await page.clock.runFor(TAP_GAP_MS);
  }
  await page.clock.resume();
}

async function openStepSheet(page: Page, user: TestUser): Promise<void> {
  await user.saveRecord('workouts', WORKOUT);
  await openApp(page, user, `/workouts/${WORKOUT.id}`);
  await pressButton(page, 'Edit');
  await pressButton(page, /^Edit step 1/);
}

async function dragSheetDown(page: Page): Promise<void> {
  await page.getByRole('dialog').getByRole('button', { name: 'Done' }).hover();
  await page.getByRole('dialog').getByText('Camera counts').hover();
  await page.mouse.down();
  await page.mouse.move(200, 840, { steps: 12 });
  await page.mouse.up();
}

test.beforeEach(({ page }) => prepareSession(page));

test('a double tap on Duplicate step adds one step and stays in the editor', async ({
  page,
  createUser,
}) => {
  await openStepSheet(page, await createUser());

  await tapRapidly(page, 'Duplicate step', 2);

  await expect(page.getByRole('button', { name: /^Edit step/ })).toHaveCount(3);
});

test('seven fast taps on +1 of a 5-rep step count five', async ({ page, createUser }) => {
  await configureFakes(page, (fakes) => fakes.camera.setPermission('denied'));
  await openWorkoutSession(page, await createUser(), WORKOUT);
  await beginFirstStep(page);

  await tapRapidly(page, '+1 rep', 7);

  await expect(page.getByText('Squat: 5 reps')).toBeVisible();
});

test('a drag on its content closes a sheet', async ({ page, createUser }) => {
  await openStepSheet(page, await createUser());

  await dragSheetDown(page);

  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a dragged sheet returns with its changes on Keep editing', async ({ page, createUser }) => {
  await openStepSheet(page, await createUser());
  await pressButton(page, 'Increase Target reps');

  await dragSheetDown(page);
  await answerConfirmation(page, 'Keep editing');

  await expect(page.getByRole('button', { name: 'Done' })).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('textbox', { name: 'Target reps' })).toHaveValue('6');
});

test('a sheet that is entering follows a shrinking window, as under a keyboard', async ({
  page,
  createUser,
}) => {
  await openStepSheet(page, await createUser());

  await page.setViewportSize({ width: 390, height: 400 });

  await expect(page.getByRole('button', { name: 'Close' })).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('button', { name: 'Done' })).toBeInViewport({ ratio: 1 });
});
