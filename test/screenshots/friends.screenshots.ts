import { blockUserEndpoint, requestFriendshipEndpoint } from '@fitness/domain/friends';

import { expect, openApp, pressButton, test } from '../e2e/fixtures';
import { makeFriends } from '../server/make-friends';
import { captureState } from './capture';

test('friends', async ({ page, createUser }) => {
  const user = await createUser();
  await openApp(page, user, '/friends');
  await expect(page.getByText('No friends yet')).toBeVisible();
  await captureState(page, 'friends--empty', ['small']);

  await page.getByLabel('Add by friend code').fill(user.friendCode);
  await pressButton(page, 'Send request');
  await expect(page.getByText(/your own code/)).toBeVisible();
  await captureState(page, 'friends--own-code');

  const createAthlete = (suffix: string) => createUser({ displayName: `Athlete ${suffix}` });
  await makeFriends(user, await createAthlete('B'));
  await makeFriends(user, await createAthlete('C with a longer name'));
  await (
    await createAthlete('D')
  ).call(requestFriendshipEndpoint, { body: { friendCode: user.friendCode } });
  await user.call(requestFriendshipEndpoint, {
    body: { friendCode: (await createAthlete('E')).friendCode },
  });
  await user.call(blockUserEndpoint, { params: { id: (await createAthlete('F')).id } });
  await page.reload();
  await expect(page.getByRole('button', { name: 'Accept Athlete D' })).toBeVisible();
  await captureState(page, 'friends--populated', ['small']);

  await pressButton(page, 'More options for Athlete B');
  await captureState(page, 'friends--options');
  await pressButton(page, 'Close');
  await page.evaluate(() => window.fakes.network.setOnline(false));
  await captureState(page, 'friends--offline');
});
