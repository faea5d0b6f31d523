import { buildRepSession, HOUR_MS } from '../competition-factories';
import { expect, openApp, pressButton, test } from './fixtures';
import {
  createCompetition,
  enterSession,
  joinCompetition,
  movePeriod,
} from './support/competitions';
import { beginFirstStep, performReps, prepareSession } from './support/session';

const buildEarlierSession = (repCount: number) =>
  buildRepSession(new Date(Date.now() - HOUR_MS), repCount);

test("acceptance check 7: a session of 40 reps appears on another user's Live Board within 3 seconds", async ({
  page,
  stack,
  createUser,
  createPage,
}) => {
  const [user, rival] = [await createUser(), await createUser({ displayName: 'Athlete B' })];
  const id = await createCompetition(stack, rival, { exerciseId: 'squat' });
  await enterSession(rival, id, buildEarlierSession(35));
  const rivalPage = await createPage();
  await openApp(rivalPage, rival, `/competitions/${id}`);
  await expect(rivalPage.getByLabel('1st, You, 35 reps')).toBeVisible();

  await prepareSession(page);
  await openApp(page, user, `/competitions/${id}`);
  await pressButton(page, 'Join');
  await pressButton(page, 'Start an attempt');
  await beginFirstStep(page);
  await performReps(page, 'squat', 20);
  await performReps(page, 'squat', 20);
  await pressButton(page, 'End');
  await pressButton(page, 'Submit to competition');

  await expect(rivalPage.getByLabel('1st, Athlete A, 40 reps')).toBeVisible({ timeout: 3000 });
  await pressButton(page, 'View board of Winter reps');
  await expect(page.getByRole('group', { name: '1st, You, 40 reps' })).toBeVisible({
    timeout: 3000,
  });
});

test('acceptance check 8: a submission to a closed competition is rejected', async ({
  page,
  stack,
  createUser,
}) => {
  const [user, owner] = [await createUser(), await createUser({ displayName: 'Athlete B' })];
  const id = await createCompetition(stack, owner);
  const session = buildEarlierSession(40);
  await joinCompetition(user, id);
  await user.saveRecord('sessions', session);
  await movePeriod(stack, id, { endsAt: new Date() });
  await openApp(page, user, `/summary/${session.id}`);

  await pressButton(page, 'Submit to competition');

  await expect(page.getByText('Competition closed')).toBeVisible();
});

test('a friend who was added by code can be challenged, and accepts', async ({
  page,
  createUser,
  createPage,
}) => {
  const [user, friend] = [await createUser(), await createUser({ displayName: 'Athlete B' })];
  const friendPage = await createPage();
  await openApp(friendPage, friend, '/friends');
  await friendPage.getByLabel('Add by friend code').fill(user.friendCode.toLowerCase());
  await pressButton(friendPage, 'Send request');
  await expect(friendPage.getByText('Request sent to Athlete A')).toBeVisible();

  await openApp(page, user, '/friends');
  await pressButton(page, 'Accept Athlete B');
  await pressButton(page, 'Challenge Athlete B');
  await pressButton(page, 'Publish');
  await expect(page.getByText('Most reps · camera counted · 1 joined')).toBeVisible();
  await friendPage.goto('/compete');
  await pressButton(friendPage, 'Accept Push-up challenge');

  await expect(page.getByText('Most reps · camera counted · 2 joined')).toBeVisible();
});
