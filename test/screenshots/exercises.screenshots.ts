import { openApp, pressButton, test } from '../e2e/fixtures';
import { buildSavedExercise } from '../factories';
import { captureState } from './capture';

test.beforeEach(async ({ page, createUser }) => {
  const user = await createUser();
  await user.saveRecord('exercises', buildSavedExercise());
  await openApp(page, user, '/workouts/edit');
  await pressButton(page, 'Add exercises');
  await page.getByLabel('Push-up', { exact: true }).waitFor();
});

test('new own exercise', async ({ page }) => {
  await captureState(page, 'exercise-picker--own', ['small']);

  await pressButton(page, 'New exercise');
  await captureState(page, 'own-exercise--empty', ['small']);
  await page.getByLabel('Exercise name').fill('Sled drag');
  await page.getByLabel('Main muscles: Glutes').click();
  await page.getByLabel('Also works: Hamstrings').click();
  await pressButton(page, 'Save exercise');
  await captureState(page, 'own-exercise--invalid');
  await page.getByLabel('Exercise name').fill('Backwards sled drag with a belt, uphill');
  await pressButton(page, 'Save exercise');
  await captureState(page, 'exercise-picker--selected');
});

test('catalogue', async ({ page }) => {
  await page.getByLabel('Search exercises').fill('Tire drag');
  await captureState(page, 'exercise-picker--no-match');
  await page.getByLabel('Search exercises').fill('Squat');
  await pressButton(page, 'About Squat');
  await captureState(page, 'exercise-picker--detail');
});

test('saved own exercise', async ({ page }) => {
  await pressButton(page, 'About Sled drag');
  await captureState(page, 'exercise-picker--own-detail', ['small']);
  await pressButton(page, 'Edit exercise');
  await captureState(page, 'own-exercise--edit');
});
