import { expect, openApp, pressButton, test } from '../e2e/fixtures';
import { respondToConfirmation } from '../e2e/support/app';
import { logSets, openWorkoutSession, prepareSession } from '../e2e/support/session';
import { buildPushDay } from '../support/push-day';
import { captureState } from './capture';

test.beforeEach(({ page }) => prepareSession(page));

test('set table', async ({ page, createUser }) => {
  const workout = buildPushDay();
  await openWorkoutSession(page, await createUser(), workout);
  await pressButton(page, 'Turn camera off');
  await logSets(page, 5);
  await captureState(page, 'set-table--superset');
  await pressButton(page, 'End');
  await respondToConfirmation(page, 'End session');
  await page.waitForURL(/summary/);
  await page.clock.fastForward(1000);

  await page.goto(`/workouts/${workout.id}`);
  await pressButton(page, /^Start/);
  await logSets(page, 2);
  await captureState(page, 'set-table--rest', ['small', 'landscape']);
  await pressButton(page, 'Bench press set 2: 8 reps');
  await captureState(page, 'set-table--edit-set', ['small']);
  await pressButton(page, 'Save');
  await pressButton(page, /^Up next/);
  await captureState(page, 'set-table--exercises');
  await pressButton(page, /^Bench press, /);

  await pressButton(page, 'Turn camera on');
  await captureState(page, 'session--rest-with-last-time');
  await pressButton(page, 'Skip rest');
  await captureState(page, 'session--set-with-last-time');
});

test('empty workout', async ({ page, createUser }) => {
  await openApp(page, await createUser(), '/quick-session');
  await pressButton(page, 'Start an empty workout');
  await expect(page.getByText('No exercises yet')).toBeVisible();
  await captureState(page, 'set-table--empty');

  await pressButton(page, 'Add exercises');
  await page.getByRole('checkbox', { name: 'Plank', exact: true }).first().click();
  await pressButton(page, 'Add 1 exercise');
  await pressButton(page, /^Plank set 1: \d+ seconds/);
  await captureState(page, 'set-table--edit-hold');
  await pressButton(page, 'Save');
  await pressButton(page, 'How to: Plank');
  await captureState(page, 'set-table--instructions');
  await pressButton(page, 'Close');
  await pressButton(page, 'Start timer');
  await captureState(page, 'set-table--timed-set');

  for (const setNumber of [1, 2, 3]) {
    await page.clock.fastForward(5000);
    await page.getByRole('checkbox', { name: `Plank set ${setNumber}`, exact: true }).click();
  }
  await captureState(page, 'set-table--all-done');
});
