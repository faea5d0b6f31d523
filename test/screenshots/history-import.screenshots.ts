import { expect, openApp, pressButton, test } from '../e2e/fixtures';
import { chooseImportFile } from '../e2e/support/import';
import { STRONG_HEADER, STRONG_LOG } from '../support/history-files';
import { captureState } from './capture';

test('history import', async ({ page, createUser }) => {
  await openApp(page, await createUser(), '/workouts/import');
  await chooseImportFile(
    page,
    'log.csv',
    `${STRONG_HEADER}\n12/4/2023 15:54,Pull,264h,Pull Up,1,10,8,0,0,,,`,
  );
  await captureState(page, 'history-import--questions', ['small']);

  await chooseImportFile(page, 'strong.csv', STRONG_LOG);
  await page.getByRole('radio', { name: 'lb' }).click();
  await captureState(page, 'history-import--preview');
  await pressButton(page, 'Import 3 sessions');
  await expect(page.getByText('3 sessions imported')).toBeVisible();
  await captureState(page, 'history-import--done', ['small']);

  await page.reload();
  await expect(page.getByText('Earlier imports')).toBeVisible();
  await captureState(page, 'import--earlier-imports');
  await chooseImportFile(page, 'strong.csv', STRONG_LOG);
  await captureState(page, 'history-import--nothing-new');
});
