import type { Page } from '@playwright/test';

import { buildStep, buildWorkout } from '../factories';
import {
  configureFakes,
  expect,
  openApp,
  pressButton,
  respondToConfirmation,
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

async function openOptionsSheet(page: Page, user: TestUser): Promise<void> {
  await user.saveRecord('workouts', WORKOUT);
  await openApp(page, user, `/workouts/${WORKOUT.id}`);
  await pressButton(page, 'Edit');
  await pressButton(page, /^Edit Squat/);
  await pressButton(page, 'Options for Squat');
}

async function dragSheetDown(page: Page, contentText: string): Promise<void> {
  await page.getByRole('dialog').getByText(contentText, { exact: true }).hover();
  await page.mouse.down();
  await page.mouse.move(200, 840, { steps: 12 });
  await page.mouse.up();
}

test.beforeEach(({ page }) => prepareSession(page));

test('a double tap on Remove exercise removes one and opens nothing', async ({
  page,
  createUser,
}) => {
  await openOptionsSheet(page, await createUser());

  await tapRapidly(page, 'Remove exercise', 2);

  await expect(page.getByRole('button', { name: /^Edit .+:/ })).toHaveText([/^Lunge/]);
  await expect(page.getByTestId('confirmation')).toHaveCount(0);
});

test('seven fast taps on +1 of a 5-rep step count five', async ({ page, createUser }) => {
  await configureFakes(page, (fakes) => fakes.camera.setPermission('denied'));
  await openWorkoutSession(page, await createUser(), WORKOUT);
  await beginFirstStep(page);

  await tapRapidly(page, '+1 rep', 7);

  await expect(page.getByText('Squat: 5 reps')).toBeVisible();
});

test('a drag on its content closes a sheet', async ({ page, createUser }) => {
  await openOptionsSheet(page, await createUser());

  await dragSheetDown(page, 'Camera counts');

  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a dragged sheet returns with its changes on Keep editing', async ({ page, createUser }) => {
  await openApp(page, await createUser(), '/workouts/edit');
  await pressButton(page, 'Add exercises');
  await page.getByLabel('Search exercises').fill('Tire drag');
  await pressButton(page, 'Add “Tire drag” as your own');
  const nameField = page.getByRole('dialog').getByRole('textbox', { name: 'Exercise name' });
  await nameField.fill('Tire pull');

  await dragSheetDown(page, 'New exercise');
  await respondToConfirmation(page, 'Keep editing');

  await expect(page.getByRole('button', { name: 'Save exercise' })).toBeInViewport({ ratio: 1 });
  await expect(nameField).toHaveValue('Tire pull');
});

test('a sheet that is entering follows a shrinking window, as under a keyboard', async ({
  page,
  createUser,
}) => {
  await openOptionsSheet(page, await createUser());

  await page.setViewportSize({ width: 390, height: 400 });

  await expect(page.getByRole('button', { name: 'Close' })).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('button', { name: 'Done' })).toBeInViewport({ ratio: 1 });
});
