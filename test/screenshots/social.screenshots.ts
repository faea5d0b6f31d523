import { cancelCompetitionEndpoint } from '@fitness/domain/competitions';
import { requestFriendshipEndpoint } from '@fitness/domain/friends';
import {
  createCompetitionLinkEndpoint,
  formatLinkPath,
  revokeCompetitionLinkEndpoint,
} from '@fitness/domain/links';

import { notifyUsers } from '../../apps/server/src/features/notifications';
import { buildRepSession, HOUR_MS } from '../competition-factories';
import { expect, openApp, pressButton, test } from '../e2e/fixtures';
import { createCompetition, enterSession, joinCompetition } from '../e2e/support/competitions';
import { makeFriends } from '../server/make-friends';
import { captureState } from './capture';

test('inbox', async ({ page, stack, createUser }) => {
  const [user, friend, requester] = await Promise.all(
    ['A', 'B', 'C'].map((suffix) => createUser({ displayName: `Athlete ${suffix}` })),
  );
  await openApp(page, user, '/notifications');
  await expect(page.getByText('Nothing new')).toBeVisible();
  await captureState(page, 'inbox--empty');

  await makeFriends(user, friend);
  const competitionId = await createCompetition(stack, friend, {
    title: 'The longest squat showdown of the whole autumn',
  });
  const cancelledId = await createCompetition(stack, friend, { title: 'Rainy 5K' });
  await friend.call(cancelCompetitionEndpoint, { params: { id: cancelledId } });
  await notifyUsers(stack.context, { kind: 'cancelled', competitionId: cancelledId }, [
    { userId: user.id },
  ]);
  for (const kind of ['starting', 'overtaken', 'endingSoon', 'result'] as const) {
    await notifyUsers(stack.context, { kind, competitionId }, [
      { userId: user.id, actorId: friend.id, rank: 2 },
    ]);
  }
  await stack.context.database
    .updateTable('notifications')
    .set({ isRead: true })
    .where('userId', '=', user.id)
    .execute();
  await createCompetition(stack, friend, { title: 'Office push-ups', inviteeIds: [user.id] });
  await requester.call(requestFriendshipEndpoint, { body: { friendCode: user.friendCode } });
  await user.saveRecord('sessions', buildRepSession(new Date(Date.now() - HOUR_MS), 30));
  await page.goto('/');
  await expect(page.getByRole('button', { name: 'Notifications, 2 unread' })).toBeVisible();
  await captureState(page, 'inbox--bell', ['small']);

  await pressButton(page, 'Notifications, 2 unread');
  await expect(page.getByText('Athlete B invited you to compete.')).toBeVisible();
  await captureState(page, 'inbox--populated', ['small']);

  await pressButton(page, 'Notification settings');
  await page.getByRole('switch', { name: 'Starting' }).click();
  await captureState(page, 'inbox--settings');
});

test('links', async ({ page, stack, createUser }) => {
  const [user, owner] = await Promise.all([createUser(), createUser({ displayName: 'Athlete B' })]);
  const params = {
    id: await createCompetition(stack, owner, {
      title: 'Office squats',
      visibility: 'invite',
      exerciseId: 'squat',
    }),
  };
  const linkPath = formatLinkPath({
    type: 'competition',
    ...(await owner.call(createCompetitionLinkEndpoint, { params })),
  });
  await page.goto(linkPath);
  await expect(page.getByText(/your link opens right after/)).toBeVisible();
  await captureState(page, 'link--sign-in', ['small']);

  await openApp(page, user);
  await expect(page.getByRole('button', { name: 'Join competition' })).toBeVisible();
  await captureState(page, 'link--invitation');

  await page.goto('/friends');
  await pressButton(page, 'Share your friend code');
  await captureState(page, 'link--friend-code');

  await page.goto(stack.url + linkPath);
  await captureState(page, 'link--page');

  await owner.call(revokeCompetitionLinkEndpoint, { params });
  await page.goto(linkPath);
  await expect(page.getByText('This link no longer works')).toBeVisible();
  await captureState(page, 'link--revoked');
});

test('organiser tools', async ({ page, stack, createUser }) => {
  const [owner, friend, stranger] = await Promise.all(
    ['A', 'B', 'C'].map((suffix) => createUser({ displayName: `Athlete ${suffix}` })),
  );
  await makeFriends(owner, friend);
  const privateId = await createCompetition(stack, owner, { visibility: 'invite' });
  await openApp(page, owner, `/competitions/${privateId}`);
  await pressButton(page, 'Invite with a link');
  await expect(page.getByLabel('QR code of the link')).toBeVisible();
  await captureState(page, 'organiser--link');

  const id = await createCompetition(stack, owner, { inviteeIds: [friend.id] });
  await enterSession(stranger, id, buildRepSession(new Date(Date.now() - HOUR_MS), 90));
  await page.goto(`/competitions/${id}`);
  await page.getByRole('button', { name: /Athlete C/ }).click();
  await captureState(page, 'organiser--row-menu');
  await pressButton(page, 'Close');
  await pressButton(page, '2 participants');
  await pressButton(page, 'More options for Athlete B');
  await captureState(page, 'organiser--participants');

  const upcomingId = await createCompetition(stack, owner, {
    startsAt: new Date(Date.now() + HOUR_MS).toISOString(),
  });
  await joinCompetition(stranger, upcomingId);
  await page.goto(`/competitions/edit?id=${upcomingId}`);
  await page.getByRole('radio', { name: 'Invite only' }).click();
  await pressButton(page, 'Save');
  await expect(page.getByText('1 person here is not your friend')).toBeVisible();
  await captureState(page, 'organiser--strangers');
});
