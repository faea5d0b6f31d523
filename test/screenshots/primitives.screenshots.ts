import { configureFakes, expect, openApp, pressButton, test } from '../e2e/fixtures';
import { beginFirstStep, openWorkoutSession, prepareSession } from '../e2e/support/session';
import { buildStep, buildWorkout } from '../factories';
import { captureState } from './capture';

const NAME_WITHOUT_SPACES = 'Schulterdrueckenmitkurzhantelnimsitzenaufderschraegbankoben1';

test('a long word beside a chip', async ({ page, createUser }) => {
  await prepareSession(page);
  await configureFakes(page, (fakes) => fakes.camera.setPermission('denied'));
  const steps = [buildStep({ exerciseId: 'shoulder-press', plannedWeightKg: 22.5 }), buildStep()];
  await openWorkoutSession(page, await createUser(), buildWorkout({ steps }));
  await beginFirstStep(page);
  await captureState(page, 'session--long-word', ['small']);
});

test('a name without spaces', async ({ page, createUser }) => {
  const user = await createUser();
  const step = buildStep({ exerciseId: 'custom', customName: NAME_WITHOUT_SPACES });
  const workout = buildWorkout({ name: NAME_WITHOUT_SPACES, steps: [step] });
  await user.saveRecord('workouts', workout);
  await openApp(page, user, `/workouts/${workout.id}`);
  await page.getByRole('button', { name: /^Step 1/ }).waitFor();
  await captureState(page, 'workout--name-without-spaces');

  await pressButton(page, /^Step 1/);
  await expect(page.getByRole('button', { name: 'Close' })).toBeInViewport({ ratio: 1 });
  await captureState(page, 'sheet--name-without-spaces', ['small']);

  await pressButton(page, 'Close');
  await pressButton(page, /^Start/);
  await expect(page.getByRole('button', { name: 'Close' })).toBeInViewport({ ratio: 1 });
  await captureState(page, 'session--name-without-spaces');
});

test('a failed refresh', async ({ page, createUser }) => {
  await openApp(page, await createUser(), '/friends');
  await page.getByText('No friends yet').waitFor();
  await page.route(/\/v1\/friends/, (route) => route.abort());
  await page.getByText('Could not refresh').waitFor();
  await captureState(page, 'friends--refresh-failed');
});
