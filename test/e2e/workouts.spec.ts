import type { Page } from '@playwright/test';

import { buildStep, buildWorkout } from '../factories';
import {
  expect,
  openApp,
  pressButton,
  respondToConfirmation,
  selectOption,
  test,
} from './fixtures';

const fillField = (page: Page, label: string, text: string) =>
  page.getByLabel(label, { exact: true }).fill(text);

async function enterSquatWorkout(page: Page, name: string, formatLabel: string): Promise<void> {
  await fillField(page, 'Name', name);
  await pressButton(page, 'Add exercises');
  await page.getByRole('checkbox', { name: 'Squat', exact: true }).click();
  await pressButton(page, 'Add 1 exercise');
  await selectOption(page, formatLabel);
}

test('acceptance check 2: a saved Pyramid 2/6/2 shows 5 steps of 2, 4, 6, 4 and 2 reps', async ({
  page,
  createUser,
}) => {
  await openApp(page, await createUser(), '/workouts/edit');
  await enterSquatWorkout(page, 'Squat ladder', 'Pyramid');

  await fillField(page, 'Start reps', '2');
  await fillField(page, 'Peak reps', '6');
  await fillField(page, 'Step size', '2');
  await pressButton(page, 'Save');

  await expect(page.getByRole('button', { name: /^Step \d+:/ })).toHaveText(
    [2, 4, 6, 4, 2].map((repCount) => new RegExp(`^Squat.*\\D${repCount}reps$`)),
  );
});

test('acceptance check 3: an AMRAP cap of 30 seconds blocks Save with the range', async ({
  page,
  createUser,
}) => {
  await openApp(page, await createUser(), '/workouts');
  await pressButton(page, 'New workout');
  await enterSquatWorkout(page, 'Too short', 'AMRAP');

  await fillField(page, 'Time cap', '30');
  await pressButton(page, 'Save');

  await expect(page.getByText('Enter 60 to 3,600 seconds.')).toBeVisible();
  await pressButton(page, 'Back');
  await respondToConfirmation(page, 'Discard');
  await expect(page.getByText('No workouts yet')).toBeVisible();
});

test('a second account finds and duplicates a shared workout', async ({
  page,
  createPage,
  createUser,
}) => {
  const author = await createUser();
  await openApp(page, author, '/workouts/edit');
  await enterSquatWorkout(page, 'Rooftop intervals', 'Tabata');
  await pressButton(page, 'Save & Share');
  await respondToConfirmation(page, 'Share');
  await expect.poll(() => author.listRecords('workouts')).toHaveLength(1);

  const viewer = await createUser({ displayName: 'Athlete B' });
  const viewerPage = await createPage();
  await openApp(viewerPage, viewer, '/workouts');
  await selectOption(viewerPage, 'Community');
  await fillField(viewerPage, 'Search workouts', 'rooft');
  await pressButton(viewerPage, /^Rooftop intervals, Tabata, .*Athlete A$/);
  await pressButton(viewerPage, 'Duplicate');

  await expect
    .poll(() => viewer.listRecords('workouts'))
    .toMatchObject([
      { name: 'Rooftop intervals', format: 'tabata', source: 'copied', isPublic: false },
    ]);
});

test('scrolling Community loads the next page', async ({ page, createUser }) => {
  const author = await createUser();
  for (let number = 1; number <= 25; number += 1) {
    await author.saveRecord('workouts', buildWorkout({ name: `Paged ${number}`, isPublic: true }));
  }
  await openApp(page, await createUser(), '/workouts?tab=community');
  await page.getByText('Paged 25').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(page.getByText('Paged 1', { exact: true })).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [100] });
});

test('dragging an exercise by its handle reorders the workout', async ({ page, createUser }) => {
  const user = await createUser();
  await user.saveRecord(
    'workouts',
    buildWorkout({ steps: [buildStep(), buildStep({ exerciseId: 'push-up' })] }),
  );
  await openApp(page, user, '/workouts');
  await pressButton(page, /^Leg day/);
  await pressButton(page, 'Edit');

  const handles = page.getByTestId('drag-handle');
  await handles.first().hover();
  const target = await handles.last().boundingBox();
  await page.mouse.down();
  await page.mouse.move(target?.x ?? 0, (target?.y ?? 0) + 60, { steps: 20 });
  await page.mouse.up();

  await expect(page.getByRole('button', { name: /^Edit .+:/ })).toHaveText([/^Push-up/, /^Squat/]);
});
