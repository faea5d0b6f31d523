import type { Page } from '@playwright/test';

import { createExerciseReference } from '@fitness/domain/exercises';
import { createOpenSet, createRepStep } from '@fitness/domain/workouts';

import {
  expect,
  openApp,
  pressButton,
  respondToConfirmation,
  selectOption,
  test,
} from '../e2e/fixtures';
import { buildWorkout } from '../factories';
import { captureState, scrollScreen } from './capture';

function createSet(exerciseId: string, repCount: number, options) {
  return createRepStep(createExerciseReference(exerciseId), repCount, { restSec: 90, ...options });
}

const BENCH_SET = createSet('bench-press', 8, { plannedWeightKg: 80, restSec: 120 });
const SUPERSET_ROUND = [
  createSet('lateral-raise', 12, { plannedWeightKg: 10, restSec: 0, supersetId: '1' }),
  createSet('face-pull', 15, { plannedWeightKg: 20, supersetId: '1' }),
];
const PUSH_DAY = buildWorkout({
  name: 'Push day',
  levelScale: 1.3,
  steps: [
    createSet('bench-press', 8, { plannedWeightKg: 40, restSec: 60, isWarmUp: true }),
    ...Array(4).fill(BENCH_SET),
    ...Array(3).fill(SUPERSET_ROUND).flat(),
    ...Array(3).fill(
      createSet('triceps-pushdown', 12, { plannedWeightKg: 26.25, note: 'Elbows in' }),
    ),
    ...[15, 10].map((repCount) => createSet('push-up', repCount, {})),
    createOpenSet(createExerciseReference('push-up'), { restSec: 90 }),
  ],
});

const fillField = (page: Page, label: string, text: string) =>
  page.getByLabel(label, { exact: true }).fill(text);

test('editor formats', async ({ page, createUser }) => {
  await openApp(page, await createUser({ fitnessLevel: 'advanced' }), '/workouts/edit');
  await expect(page.getByText('New workout')).toBeVisible();
  await captureState(page, 'editor--empty', ['small']);

  await selectOption(page, 'AMRAP');
  await fillField(page, 'Time cap', '30');
  await pressButton(page, 'Save');
  await captureState(page, 'editor--invalid');

  await fillField(page, 'Name', 'Squat ladder');
  await selectOption(page, 'Pyramid');
  await fillField(page, 'Peak reps', '6');
  await pressButton(page, 'Add exercises');
  for (const name of ['Squat', 'Push-up']) {
    await fillField(page, 'Search exercises', name);
    await page.getByRole('checkbox', { name, exact: true }).click();
  }
  await pressButton(page, 'Add 2 exercises');
  await scrollScreen(page, 0);
  await captureState(page, 'editor--pyramid');
  await selectOption(page, 'Tabata');
  await captureState(page, 'editor--tabata');
  await selectOption(page, 'EMOM');
  await captureState(page, 'editor--emom');
  await pressButton(page, 'Save & Share');
  await captureState(page, 'editor--share');
  await respondToConfirmation(page, 'Share');
  await captureState(page, 'workout--emom');
});

test('editor sets', async ({ page, createUser }) => {
  const user = await createUser();
  await user.saveRecord('workouts', PUSH_DAY);
  await openApp(page, user, `/workouts/${PUSH_DAY.id}`);
  await expect(page.getByText('Superset · 3 rounds')).toBeVisible();
  await scrollScreen(page);
  await captureState(page, 'workout--sets');

  await pressButton(page, 'Edit');
  await pressButton(page, /^Edit Bench press/);
  await captureState(page, 'editor--standard');
  await pressButton(page, /^Edit Lateral raise/);
  await fillField(page, 'Weight', '900');
  await scrollScreen(page, 260);
  await captureState(page, 'editor--superset-invalid', ['small']);

  await pressButton(page, /^Edit Push-up/);
  await page.getByRole('checkbox', { name: 'Each set' }).click();
  await scrollScreen(page);
  await captureState(page, 'editor--each-set');
  await pressButton(page, 'Set 3 options');
  await captureState(page, 'editor-options--set');
  await pressButton(page, 'Done');
  await pressButton(page, 'Options for Push-up');
  await captureState(page, 'editor-options--exercise', ['small']);
});
