import type { Page } from '@playwright/test';

import {
  expect,
  generateEmail,
  listStoredRecords,
  pressButton,
  selectOption,
  signIn,
  test,
} from './fixtures';
import { performReps, prepareSession } from './support/session';

const IDLE_STEP_MS = 10_000;

/** Waits for the session to start by itself, and then only moves in front of the camera. */
async function trainHandsFree(page: Page, repsByHeading, summaryHeading: string): Promise<void> {
  const findHeading = (name: string) => page.getByRole('heading', { name, exact: true });
  await page.getByRole('button', { name: /metronome/ }).waitFor({ timeout: 20_000 });
  while (!(await findHeading(summaryHeading).isVisible())) {
    const headings = await page.getByRole('heading').allTextContents();
    const reps = repsByHeading[headings.find((heading) => heading in repsByHeading)];
    if (reps) await performReps(page, reps.exerciseId, reps.repCount);
    else await page.clock.fastForward(IDLE_STEP_MS);
  }
}

test('a beginner without a push-up gets a plan, trains hands-free and sees the next day', async ({
  page,
  stack,
}) => {
  test.slow();
  const email = generateEmail();
  await prepareSession(page);
  await page.goto('/');
  await signIn(page, stack, email);
  await page.getByLabel('Display name').fill('Athlete A');
  await pressButton(page, 'Get a plan');
  await pressButton(page, /^First push-up/);
  await selectOption(page, '15 min');
  await pressButton(page, 'Create my plan');

  await pressButton(page, /^Take the 2-minute test/);
  await trainHandsFree(
    page,
    { Squat: { exerciseId: 'squat', repCount: 4 } },
    'Your starting point',
  );
  await expect(page.getByText('Incline push-up: 6 reps')).toBeVisible();
  await pressButton(page, 'Done');

  await pressButton(page, 'Start workout');
  const repsByHeading = {
    'Incline push-up': { exerciseId: 'push-up', repCount: 6 },
    Squat: { exerciseId: 'squat', repCount: 5 },
  };
  await trainHandsFree(page, repsByHeading, 'How was it?');
  await expect(page.getByText('Incline push-up: 7 reps, up from 6')).toBeVisible();
  await pressButton(page, 'Done');

  await expect(page.getByRole('heading', { name: 'Done for today' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Friday: Full body B/ })).toBeVisible();
  await expect
    .poll(() => listStoredRecords(stack, email, 'plans'))
    .toMatchObject([{ goal: 'first-push-up', minutes: 15 }]);
});
