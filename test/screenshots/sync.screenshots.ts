import { deleteAccountEndpoint } from '@fitness/domain/account';
import { pullChangesEndpoint } from '@fitness/domain/sync';

import { configureFakes, expect, openApp, pressButton, test } from '../e2e/fixtures';
import { buildSession } from '../factories';
import { captureState } from './capture';

test('history that is still arriving', async ({ page, createUser }) => {
  const user = await createUser();
  await user.saveRecord('sessions', buildSession());
  await user.saveRecord('sessions', buildSession());
  // The first page ends with the first session, and the second never arrives.
  await page.route(`**${pullChangesEndpoint.path}*`, (route) => {
    const url = route.request().url();
    if (url.endsWith('checkpoint=0')) return route.continue({ url: `${url}&limit=2` });
  });

  await openApp(page, user);
  await expect(page.getByText('Your history is still arriving')).toBeVisible();
  await captureState(page, 'home--history-arriving', ['small']);
  await page.getByRole('tab', { name: 'Stats' }).click();
  await captureState(page, 'stats--history-arriving');
});

test('records of a newer release', async ({ page, createUser }) => {
  const user = await createUser();
  await user.saveRecord('sessions', { ...buildSession(), sport: 'future-sport' });
  await openApp(page, user);
  await expect(page.getByText('Update the app')).toBeVisible();
  await captureState(page, 'home--update-needed');
});

test('a profile of a newer release', async ({ page, createUser }) => {
  await openApp(page, await createUser({ firstWeekday: 'future-weekday' }));
  await expect(page.getByText('Update the app')).toBeVisible();
  await captureState(page, 'onboarding--update-needed');
});

test('damaged rows', async ({ page, createUser }) => {
  await configureFakes(page, ({ databases }) => {
    const { open } = databases;
    databases.open = async (name) => {
      const database = await open(name);
      if (name.startsWith('account-')) window.accountDatabase = database;
      return database;
    };
  });
  await openApp(page, await createUser(), '/profile');
  await expect(page.getByText('Everything is synced')).toBeVisible();
  await pressButton(page, /^Everything is synced/);
  await page.evaluate(() =>
    window.accountDatabase.execute(`
      INSERT INTO quarantine VALUES ('workouts', 'id', 'corrupt', '{');
      UPDATE settings SET value = '{' WHERE key = 'sync.checkpoint';
    `),
  );
  await pressButton(page, 'Sync now');
  await expect(page.getByRole('heading', { name: '2 damaged items set aside' })).toBeVisible();
  await captureState(page, 'sync--damaged', ['small']);
});

test('an account that was deleted on another phone', async ({ page, createUser }) => {
  const user = await createUser();
  await user.call(deleteAccountEndpoint, {});
  await openApp(page, user);
  await expect(page.getByText('Your account is deleted')).toBeVisible();
  await captureState(page, 'sign-in--account-deleted', ['small']);
});
