import { SAMPLE_WORKOUT_FILE } from '../support/sample-workout-file';
import { expect, openApp, pressButton, test } from './fixtures';
import { chooseImportFile } from './support/import';

test('acceptance check 10: confirming the preview of a yml export creates its workouts in the Library', async ({
  page,
  createUser,
}) => {
  await openApp(page, await createUser());
  await pressButton(page, 'Import a file');
  await chooseImportFile(page, 'plan.yml', SAMPLE_WORKOUT_FILE);
  await expect(page.getByRole('checkbox')).toContainText(['Upper body A', 'Lunch Tabata']);
  await pressButton(page, 'Import 2 workouts');

  await expect(page.getByRole('button', { name: /^(Upper body A|Lunch Tabata),/ })).toHaveCount(2);
});
