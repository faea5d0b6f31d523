import type { Page } from '@playwright/test';

import { buildWorkout } from '../factories';
import {
  configureFakes,
  expect,
  openApp,
  pressButton,
  respondToConfirmation,
  signIn,
  test,
  type TestUser,
} from './fixtures';
import { beginFirstStep, performReps, prepareSession } from './support/session';

const STORED_SESSION = { state: 'finished', stepResults: [{ exerciseId: 'squat', repCount: 5 }] };

function setOnline(page: Page, isOnline: boolean): Promise<void> {
  return page.evaluate((value) => window.fakes.network.setOnline(value), isOnline);
}

async function finishSessionOffline(page: Page, user: TestUser): Promise<void> {
  await prepareSession(page);
  await openApp(page, user, '/quick-session');
  await pressButton(page, 'Squat');
  await setOnline(page, false);
  await beginFirstStep(page);
  await performReps(page, 'squat', 5);
  await pressButton(page, 'End');
  await expect(page.getByText('Not synced')).toBeVisible();
}

test('acceptance check 11: a session finished offline is marked, and syncs when back online', async ({
  page,
  createUser,
}) => {
  const user = await createUser();
  await finishSessionOffline(page, user);
  expect(await user.listRecords('sessions')).toEqual([]);

  await setOnline(page, true);

  await expect(page.getByText('Not synced')).toBeHidden();
  expect(await user.listRecords('sessions')).toMatchObject([STORED_SESSION]);
});

test('acceptance check 11: a session finished offline syncs after an app restart', async ({
  page,
  createUser,
}) => {
  const user = await createUser();
  await finishSessionOffline(page, user);
  await configureFakes(page, (fakes) => fakes.network.setOnline(false));
  await page.reload();
  await expect(page.getByText('Not synced')).toBeVisible();

  await setOnline(page, true);

  await expect.poll(() => user.listRecords('sessions')).toMatchObject([STORED_SESSION]);
});

test('signing in on a new phone restores the workouts', async ({ page, stack, createUser }) => {
  const user = await createUser();
  await user.saveRecord('workouts', buildWorkout({ name: 'Restored plan' }));
  await page.goto('/');

  await signIn(page, stack, user.email);

  await expect(page.getByText('Restored plan').first()).toBeVisible();
});

test('deleting the account on Profile removes it from PostgreSQL', async ({
  page,
  stack,
  createUser,
}) => {
  const user = await createUser();
  await openApp(page, user, '/profile');

  await pressButton(page, 'Delete account');
  await respondToConfirmation(page, 'Delete account');

  await expect(page.getByRole('button', { name: 'Email me a code' })).toBeVisible();
  expect(
    await stack.context.database
      .selectFrom('users')
      .select('id')
      .where('id', '=', user.id)
      .execute(),
  ).toEqual([]);
});
