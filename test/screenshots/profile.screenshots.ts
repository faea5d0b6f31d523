import { pushWritesEndpoint } from '@fitness/domain/sync';

import { configureFakes, expect, openApp, pressButton, selectOption, test } from '../e2e/fixtures';
import { captureState, scrollScreen } from './capture';

test('profile', async ({ page, createUser }) => {
  await openApp(page, await createUser({ bodyWeightKg: 72.5 }), '/profile');
  await expect(page.getByText('Everything is synced')).toBeVisible();
  await captureState(page, 'profile--populated', ['small']);
  await scrollScreen(page);
  await captureState(page, 'profile--populated-end');

  await pressButton(page, 'Credits');
  await captureState(page, 'credits--populated');
  await pressButton(page, 'Back');
  await pressButton(page, 'Edit profile');
  await page.getByLabel('Display name').fill('An athlete with the longest na');
  await page.getByLabel('Max heart rate (optional)').fill('400');
  await pressButton(page, 'Save');
  await captureState(page, 'profile-edit--invalid');
  await page.getByLabel('Max heart rate (optional)').fill('188');
  await pressButton(page, 'Save');
  await scrollScreen(page, 0);
  await captureState(page, 'profile--long-text', ['small']);
});

test('sync status', async ({ page, createUser }) => {
  await openApp(page, await createUser(), '/profile');
  await expect(page.getByText('Everything is synced')).toBeVisible();
  await page.evaluate(() => window.fakes.network.setOnline(false));
  await selectOption(page, 'lb');
  await pressButton(page, /^Offline/);
  await captureState(page, 'sync--offline');

  await page.route(`**${pushWritesEndpoint.path}`, (route) =>
    route.fulfill({
      status: 413,
      json: { errorCode: 'payload_too_large', message: 'body exceeds 8388608 bytes' },
      headers: { 'access-control-allow-origin': '*' },
    }),
  );
  await page.evaluate(() => window.fakes.network.setOnline(true));
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureState(page, 'sync--rejected');

  await page.unrouteAll();
  await pressButton(page, 'Try again');
  await expect(page.getByRole('heading', { name: 'Everything is synced' })).toBeVisible();
  await captureState(page, 'sync--synced');
});

test('screens without data', async ({ page, createUser }) => {
  const user = await createUser();
  await openApp(page, user, '/stats');
  await expect(page.getByText('No sessions yet')).toBeVisible();
  await captureState(page, 'stats--empty', ['small']);

  for (const name of ['history', 'records', 'analyses']) {
    await page.goto(`/${name}`);
    await expect(page.getByRole('heading', { name: /^No .* yet$/ })).toBeVisible();
    await captureState(page, `${name}--empty`);
  }
  await pressButton(page, 'Analyse with AI');
  await captureState(page, 'analysis--too-few-sessions');

  await page.goto('/no-such-screen');
  await expect(page.getByText('Nothing here')).toBeVisible();
  await captureState(page, 'not-found--empty');
});

test('error boundary', async ({ page, createUser }) => {
  await configureFakes(page, (fakes) => {
    fakes.DatePicker = () => {
      throw new Error('date picker failed to render');
    };
  });
  await openApp(page, await createUser(), '/events/edit');
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await captureState(page, 'app--error');
  await pressButton(page, 'Back to Home');
  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
});
