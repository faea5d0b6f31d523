import { buildStep, buildWorkout } from '../factories';
import {
  completeOnboarding,
  configureFakes,
  expect,
  generateEmail,
  listStoredRecords,
  openApp,
  pressButton,
  signIn,
  test,
} from './fixtures';
import {
  beginFirstStep,
  finishCountdown,
  openWorkoutSession,
  performReps,
  prepareSession,
} from './support/session';

const STEPS = [buildStep({ targetReps: 5, restSec: 60 }), buildStep({ exerciseId: 'lunge' })];

test.beforeEach(({ page }) => prepareSession(page));

test('a new user signs in, does five squats, and the session reaches PostgreSQL', async ({
  page,
  stack,
}) => {
  const email = generateEmail();
  await page.goto('/');
  await signIn(page, stack, email);
  await completeOnboarding(page);

  await pressButton(page, /^Quick/);
  await pressButton(page, 'Squat');
  await beginFirstStep(page);
  await performReps(page, 'squat', 5);
  await pressButton(page, 'End');

  await expect(page.getByRole('group', { name: 'Reps: 5', exact: true })).toBeVisible();
  await expect
    .poll(() => listStoredRecords(stack, email, 'sessions'))
    .toMatchObject([
      { state: 'finished', stepResults: [{ exerciseId: 'squat', cameraRepCount: 5 }] },
    ]);
});

test('acceptance check 4: five squats start the rest, and the next step follows', async ({
  page,
  createUser,
}) => {
  await openWorkoutSession(page, await createUser(), buildWorkout({ steps: STEPS }));
  await beginFirstStep(page);

  await performReps(page, 'squat', 5);
  await expect(page.getByText('Squat: 5 reps')).toBeVisible();
  await expect(page.getByLabel(/seconds of rest left/)).toBeVisible();

  await page.clock.fastForward(60_000);
  await expect(page.getByRole('heading', { name: 'Lunge' })).toBeVisible();
  await expect(page.getByLabel('0 of 10 reps')).toBeVisible();
});

test('acceptance check 5: without the camera, a session has manual rep buttons', async ({
  page,
  createUser,
}) => {
  await configureFakes(page, (fakes) => fakes.camera.setPermission('denied'));
  await openWorkoutSession(page, await createUser(), buildWorkout({ steps: STEPS }));
  await beginFirstStep(page);

  for (const buttonName of ['+1 rep', '+1 rep', '+1 rep', '−1 rep'])
    await pressButton(page, buttonName);

  await expect(page.getByText('Timer mode')).toBeVisible();
  await expect(page.getByLabel('2 of 5 reps')).toBeVisible();
});

test('acceptance check 6: ten reps with a scanned 20 kg are 200 kg of tonnage', async ({
  page,
  createUser,
}) => {
  await openApp(page, await createUser(), '/quick-session');
  await pressButton(page, 'Squat');
  await beginFirstStep(page);

  await pressButton(page, 'Scan weight');
  await page.evaluate(() => window.fakes.camera.showCode('20kg'));
  await expect(page.getByLabel('Load: 20 kg')).toBeVisible();
  await performReps(page, 'squat', 10);
  await pressButton(page, 'End');

  await expect(page.getByLabel('Tonnage: 200 kg')).toBeVisible();
});

test('a reload in mid-session resumes with the same counts', async ({ page, createUser }) => {
  await openWorkoutSession(page, await createUser(), buildWorkout({ steps: STEPS }));
  await beginFirstStep(page);
  await performReps(page, 'squat', 3);
  await expect(page.getByLabel('3 of 5 reps')).toBeVisible();

  await page.reload();
  await pressButton(page, 'Resume');
  await finishCountdown(page);

  await expect(page.getByLabel('3 of 5 reps')).toBeVisible();
});
