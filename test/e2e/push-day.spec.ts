import { groupSteps } from '@fitness/domain/workouts';

import { expect, openApp, pressButton, test } from './fixtures';

const EXERCISE_NAMES = [
  'Bench press',
  'Incline dumbbell press',
  'Shoulder press',
  'Lateral raise',
  'Face pull',
  'Triceps pushdown',
];

test('a push day of 6 exercises and 20 sets is built in at most 30 taps', async ({
  page,
  createUser,
}) => {
  const user = await createUser();
  let tapCount = 0;
  await page.exposeFunction('countTap', () => (tapCount += 1));
  await page.addInitScript(() => addEventListener('pointerdown', () => window.countTap(), true));
  await openApp(page, user, '/workouts');

  /** Every field costs a tap, and typing replaces its selected text. */
  async function typeInto(label: string, text: string): Promise<void> {
    const field = page.getByLabel(label, { exact: true });
    await field.click();
    await field.fill(text);
  }

  await pressButton(page, 'New workout');
  await typeInto('Name', 'Push day');
  await pressButton(page, 'Add exercises');
  // On a phone the search field keeps the keyboard while its results are tapped.
  await page.getByLabel('Search exercises').click();
  for (const name of EXERCISE_NAMES) {
    await page.getByLabel('Search exercises').fill(name);
    await page.getByRole('checkbox', { name, exact: true }).click();
  }
  await pressButton(page, 'Add 6 exercises');

  await typeInto('Sets', '4');
  await typeInto('Reps', '8');
  await typeInto('Weight', '80');
  await typeInto('Rest', '120');
  await pressButton(page, 'Add a warm-up set');
  await pressButton(page, /^Edit Incline dumbbell press/);
  await typeInto('Weight', '26');
  await pressButton(page, /^Edit Shoulder press/);
  await typeInto('Weight', '18');
  await pressButton(page, /^Edit Lateral raise/);
  await typeInto('Reps', '12');
  await typeInto('Weight', '10');
  await pressButton(page, 'Superset with Face pull');
  await typeInto('Reps', '15');
  await typeInto('Weight', '20');
  await pressButton(page, /^Edit Triceps pushdown/);
  await typeInto('Weight', '25');
  await pressButton(page, 'Save');

  await expect.poll(() => user.listRecords('workouts')).toHaveLength(1);
  const [{ steps }] = await user.listRecords('workouts');
  const weightsKg = groupSteps(steps).map(({ exercises }) =>
    exercises.map(({ sets }) => sets.map(({ step }) => step.plannedWeightKg)),
  );
  expect(weightsKg).toEqual([
    [[40, 80, 80, 80, 80]],
    [[26, 26, 26]],
    [[18, 18, 18]],
    [
      [10, 10, 10],
      [20, 20, 20],
    ],
    [[25, 25, 25]],
  ]);
  expect(steps[0].isWarmUp).toBe(true);
  expect(tapCount).toBeGreaterThan(0);
  expect(tapCount).toBeLessThanOrEqual(30);
});
