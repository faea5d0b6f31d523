import { expect, openApp, pressButton, test } from '../e2e/fixtures';
import { beginFirstStep, openWorkoutSession, prepareSession } from '../e2e/support/session';
import { buildBookmark, buildStep, buildWorkout } from '../factories';
import { captureState } from './capture';

const NAME_WITHOUT_SPACES = 'Schulterdrueckenmitkurzhantelnimsitzenaufderschraegbankoben1';

test('a long word beside a chip', async ({ page, createUser }) => {
  await prepareSession(page);
  const steps = [buildStep({ exerciseId: 'shoulder-press' }), buildStep()];
  await openWorkoutSession(page, await createUser(), buildWorkout({ steps }));
  await beginFirstStep(page);
  await pressButton(page, 'Scan weight');
  await page.evaluate(() => window.fakes.camera.showCode('22.5kg'));
  await page.getByLabel('Load: 22.5 kg').waitFor();
  await page.evaluate(() => window.fakes.camera.hideCode());
  await page.clock.fastForward(8000);
  await captureState(page, 'session--long-word', ['small']);
});

test('a name without spaces', async ({ page, createUser }) => {
  const user = await createUser();
  const step = buildStep({
    exerciseId: 'custom',
    customName: NAME_WITHOUT_SPACES,
    targetReps: null,
    targetSec: 30,
  });
  const workout = buildWorkout({ name: NAME_WITHOUT_SPACES, steps: [step] });
  await user.saveRecord('workouts', workout);
  await openApp(page, user, `/workouts/${workout.id}`);
  await page.getByRole('button', { name: /^Start/ }).waitFor();
  await captureState(page, 'workout--name-without-spaces');

  await pressButton(page, /^Start/);
  await expect(page.getByRole('button', { name: 'Close' })).toBeInViewport({ ratio: 1 });
  await captureState(page, 'session--name-without-spaces');
});

test('a sheet title without spaces', async ({ page, createUser }) => {
  const user = await createUser();
  await user.saveRecord('bookmarks', buildBookmark({ name: NAME_WITHOUT_SPACES }));
  await openApp(page, user, '/map');
  await pressButton(page, 'Show list');
  await pressButton(page, new RegExp(NAME_WITHOUT_SPACES));
  await expect(page.getByRole('button', { name: 'Close' })).toBeInViewport({ ratio: 1 });
  await captureState(page, 'bookmark--name-without-spaces', ['small']);
});

test('a failed refresh', async ({ page, createUser }) => {
  await openApp(page, await createUser(), '/friends');
  await page.getByText('No friends yet').waitFor();
  await page.route(/\/v1\/friends/, (route) => route.abort());
  await page.getByText('Could not refresh').waitFor();
  await captureState(page, 'friends--refresh-failed');
});
