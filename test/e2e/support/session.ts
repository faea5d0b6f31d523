import { expect, type Page } from '@playwright/test';

import type { Workout } from '@fitness/domain/workouts';
import type { CountedExerciseId } from '@fitness/pose/counting';

import { configureFakes, openApp, pressButton } from './app';
import type { TestUser } from './users';

const COUNTDOWN_MS = 3000;
const REP_DURATION_MS = 2500;

/** Takes control of the clock and stops the camera's figure. Call it before the app opens. */
export async function prepareSession(page: Page): Promise<void> {
  await page.clock.install();
  await configureFakes(page, (fakes) => fakes.camera.standStill());
}

/** Goes from Get ready, through the countdown, to the first step. */
export async function beginFirstStep(page: Page): Promise<void> {
  await page.getByRole('heading', { name: 'Get ready' }).waitFor();
  // With the user in view, the session starts by itself and the button can disappear at any time.
  await page.getByRole('button', { name: 'Start', exact: true }).evaluateAll((buttons) => {
    for (const button of buttons) button.click();
  });
  await finishCountdown(page);
}

export async function finishCountdown(page: Page): Promise<void> {
  await page.clock.fastForward(COUNTDOWN_MS);
  await expect(page.getByRole('button', { name: /metronome/ })).toBeVisible();
}

/** Opens Get ready for `workout`, which is stored for `user` first. */
export async function openWorkoutSession(
  page: Page,
  user: TestUser,
  workout: Workout,
): Promise<void> {
  await user.saveRecord('workouts', workout);
  await openApp(page, user, `/workouts/${workout.id}`);
  await pressButton(page, /^Start/);
}

/** Lets the time that the reps take pass, then shows them to the camera. */
export async function performReps(
  page: Page,
  exerciseId: CountedExerciseId,
  repCount: number,
): Promise<void> {
  await page.clock.fastForward(Math.min(repCount * REP_DURATION_MS, 14_000));
  await page.evaluate((set) => window.fakes.camera.performReps(set.exerciseId, set.repCount), {
    exerciseId,
    repCount,
  });
}

/** Taps the set table's Log button `setCount` times, a minute apart. */
export async function logSets(page: Page, setCount: number): Promise<void> {
  for (let index = 0; index < setCount; index += 1) {
    await page.clock.fastForward(60_000);
    await pressButton(page, /^Log /);
  }
}
