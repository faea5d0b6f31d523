import { expect, openApp, pressButton, test } from '../e2e/fixtures';
import { chooseImportFile } from '../e2e/support/import';
import { SAMPLE_WORKOUT_FILE } from '../support/sample-workout-file';
import { captureState } from './capture';

test('import', async ({ page, createUser }) => {
  await openApp(page, await createUser(), '/workouts/import');
  await expect(page.getByText('Bring your workouts')).toBeVisible();
  await captureState(page, 'import--empty', ['small']);

  await chooseImportFile(page, 'plans.zip', 'not a zip');
  await captureState(page, 'import--error');

  await chooseImportFile(page, 'training-log.yml', `${SAMPLE_WORKOUT_FILE}---\n`.repeat(2500));
  await captureState(page, 'import--loading');
  await pressButton(page, 'Cancel');

  await chooseImportFile(page, 'plan.yml', SAMPLE_WORKOUT_FILE);
  await captureState(page, 'import--preview', ['small']);
  await page.getByRole('radio', { name: 'kg' }).click();
  await page.getByText('Push-up', { exact: true }).scrollIntoViewIfNeeded();
  await captureState(page, 'import--unit-chosen');
  await pressButton(page, /exercises matched/);
  await captureState(page, 'import--exercise-matches');
  await pressButton(page, 'Close');
  await pressButton(page, /^1 entry skipped/);
  await captureState(page, 'import--skipped-entries');
});
