import type { Route } from '@playwright/test';

import { createExerciseReference } from '@fitness/domain/exercises';
import {
  createRepStep,
  createTimedStep,
  searchSharedWorkoutsEndpoint,
  STARTER_WORKOUTS,
  type Workout,
} from '@fitness/domain/workouts';

import { expect, openApp, pressButton, selectOption, test } from '../e2e/fixtures';
import { buildWorkout } from '../factories';
import { captureState, scrollScreen } from './capture';

const SEARCH_URL = `**${searchSharedWorkoutsEndpoint.path}?*`;

const LIFTING_WORKOUT = buildWorkout({
  name: 'Week 3, day 2: heavy lower body with accessory work and a long finisher',
  levelScale: 1.3,
  updatedAt: '2026-01-01T00:00:00.000Z',
  steps: [
    createRepStep(createExerciseReference('deadlift'), 5, { plannedWeightKg: 142.5, restSec: 150 }),
    createRepStep(createExerciseReference('squat'), 12, { plannedWeightKg: 24, restSec: 90 }),
    createRepStep(createExerciseReference('mountain-climber'), 1000, { restSec: 60 }),
    createTimedStep({ exerciseId: 'custom', customName: 'Backwards sled drag with a belt' }, 450),
  ],
});

function copyStarter(starterName: string, fields: Partial<Workout> = {}): Workout {
  const starter = STARTER_WORKOUTS.find(({ name }) => name === starterName);
  return buildWorkout({
    ...starter,
    id: crypto.randomUUID(),
    isPublic: false,
    updatedAt: '2026-02-01T00:00:00.000Z',
    ...fields,
  });
}

test('library', async ({ page, createUser }) => {
  const user = await createUser();
  await openApp(page, user, '/workouts');
  await expect(page.getByText('No workouts yet')).toBeVisible();
  await captureState(page, 'library--empty', ['small']);

  await user.saveRecord('workouts', copyStarter('Squat pyramid'));
  await user.saveRecord('workouts', copyStarter('Four-minute burner', { isPublic: true }));
  await user.saveRecord('workouts', copyStarter('Push and core'));
  await user.saveRecord('workouts', LIFTING_WORKOUT);
  await page.reload();
  await expect(page.getByText('Squat pyramid')).toBeVisible();
  await captureState(page, 'library--populated', ['small']);

  await page.getByLabel('Search workouts').fill('yoga');
  await captureState(page, 'library--no-match');
});

test('community', async ({ page, createUser }) => {
  const author = await createUser({ displayName: 'Athlete B' });
  await author.saveRecord(
    'workouts',
    copyStarter('Dumbbell upper body', { name: 'Garage shoulders', isPublic: true }),
  );
  await author.saveRecord(
    'workouts',
    copyStarter('Burpee mountain', { name: 'Hotel room ladder', isPublic: true }),
  );
  const heldRoutes: Route[] = [];
  await page.route(SEARCH_URL, (route) => heldRoutes.push(route));
  await openApp(page, await createUser({ fitnessLevel: 'beginner' }), '/workouts');
  await selectOption(page, 'Community');
  await captureState(page, 'community--loading');

  await Promise.all(heldRoutes.map((route) => route.abort()));
  await expect(page.getByText('Could not load')).toBeVisible();
  await scrollScreen(page);
  await captureState(page, 'community--error');

  await page.evaluate(() => window.fakes.network.setOnline(false));
  await captureState(page, 'community--offline');

  await page.unroute(SEARCH_URL);
  await page.evaluate(() => window.fakes.network.setOnline(true));
  await expect(page.getByText('Hotel room ladder')).toBeVisible();
  await scrollScreen(page, 0);
  await captureState(page, 'community--populated', ['small']);

  await pressButton(page, /^Hotel room ladder/);
  await captureState(page, 'workout--community');
  await pressButton(page, 'Report');
  await selectOption(page, 'Unsafe or harmful');
  await captureState(page, 'report--form', ['small']);
  await pressButton(page, 'Send report');
  await expect(page.getByText('Report sent')).toBeVisible();
  await captureState(page, 'report--sent');
});

test('workout detail', async ({ page, createUser }) => {
  const user = await createUser({ variantChoices: { 'mountain-climber': 'high-knees' } });
  const pyramid = copyStarter('Squat pyramid', { levelScale: 0.7 });
  await user.saveRecord('workouts', pyramid);
  await user.saveRecord('workouts', LIFTING_WORKOUT);
  await openApp(page, user, '/workouts');
  await pressButton(page, /^Squat pyramid/);
  await captureState(page, 'workout--own', ['small']);

  await pressButton(page, /^Step 1:/);
  await captureState(page, 'exercise--detail');
  await pressButton(page, 'Close');
  await pressButton(page, 'Share');
  await captureState(page, 'workout-share--private');
  await page.evaluate(() => window.fakes.network.setOnline(false));
  await pressButton(page, 'Share with the community');
  await captureState(page, 'workout-share--offline');
  await pressButton(page, 'Close');
  await scrollScreen(page, 0);
  await captureState(page, 'workout--unsynced');

  await pressButton(page, 'Back');
  await pressButton(page, /^Week 3/);
  await captureState(page, 'workout--long-text');
  await scrollScreen(page);
  await captureState(page, 'workout--long-steps', ['small']);

  await pressButton(page, 'Back');
  await selectOption(page, 'Community');
  await pressButton(page, /^Four-minute burner, Tabata, 4 min, Inter/);
  await captureState(page, 'workout--starter');

  await page.goto(`/workouts/${crypto.randomUUID()}`);
  await expect(page.getByText('Workout not available')).toBeVisible();
  await captureState(page, 'workout--missing');
});

test('a workout that the server keeps private', async ({ page, createUser }) => {
  const user = await createUser();
  await user.saveRecord('workouts', copyStarter('Squat pyramid', { name: 'Shitty legs' }));
  await openApp(page, user, '/workouts');
  await pressButton(page, /^Shitty legs/);
  await pressButton(page, 'Share');
  await pressButton(page, 'Share with the community');
  await expect(page.getByRole('dialog').getByText('Saved, but not shared')).toBeVisible();
  await captureState(page, 'workout-share--rejected');

  await pressButton(page, 'Close');
  await captureState(page, 'workout--share-rejected', ['small']);
});
