import type { Page } from '@playwright/test';

import { cancelCompetitionEndpoint, type CompetitionSettings } from '@fitness/domain/competitions';
import { requestFriendshipEndpoint } from '@fitness/domain/friends';
import type { Profile } from '@fitness/domain/profile';

import { addMs, buildRepSession, HOUR_MS } from '../competition-factories';
import { expect, openApp, pressButton, selectOption, test, type TestUser } from '../e2e/fixtures';
import {
  createCompetition,
  enterSession,
  joinCompetition,
  movePeriod,
} from '../e2e/support/competitions';
import { waitForMap } from '../e2e/support/map';
import { buildStep, buildStepResult, buildWorkout } from '../factories';
import { makeFriends } from '../server/make-friends';
import { captureState, scrollScreen } from './capture';

const addHours = (hourCount: number) => addMs(new Date(), hourCount * HOUR_MS);

const PUSH_UPS: Partial<CompetitionSettings> = {
  title: 'January push-ups',
  exerciseId: 'push-up',
  endsAt: addHours(52),
};
const WORKOUT = buildWorkout({
  name: 'Fifty for time',
  steps: [buildStep({ targetReps: 30 }), buildStep({ exerciseId: 'burpee', targetReps: 20 })],
});

function buildPushUps(repCount: number, manualRepCount = 0) {
  const stepResults = [buildStepResult({ exerciseId: 'push-up', repCount, manualRepCount })];
  return buildRepSession(new Date(addHours(-1)), repCount, { stepResults });
}

async function addRivals(
  createUser: (fields: Partial<Profile>) => Promise<TestUser>,
  id: string,
  repCounts: number[],
) {
  const rivals = [];
  for (const [index, repCount] of repCounts.entries()) {
    const rival = await createUser({ displayName: `Athlete ${String.fromCharCode(66 + index)}` });
    await enterSession(rival, id, buildPushUps(repCount, index === 4 ? 3 : 0));
    rivals.push(rival);
  }
  return rivals;
}

const waitForText = (page: Page, text: string | RegExp) =>
  expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();

test('compete', async ({ page, stack, createUser }) => {
  const [user, friend] = [await createUser(), await createUser({ displayName: 'Athlete B' })];
  await page.route('**/v1/competitions?*', () => undefined);
  await openApp(page, user, '/compete');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureState(page, 'compete--loading');
  await page.unroute('**/v1/competitions?*');
  await page.reload();
  await waitForText(page, 'Put it to the test');
  await captureState(page, 'compete--empty', ['small']);

  const requester = await createUser({ displayName: 'Athlete Y' });
  await requester.call(requestFriendshipEndpoint, { body: { friendCode: user.friendCode } });
  await makeFriends(user, friend);
  const id = await createCompetition(stack, friend, PUSH_UPS);
  await addRivals(createUser, id, [74, 61]);
  await enterSession(user, id, buildPushUps(58));
  await createCompetition(stack, friend, {
    title: 'Weekend bubble duel',
    sport: 'hiit',
    metric: 'score',
    visibility: 'invite',
    inviteeIds: [user.id],
  });
  await createCompetition(stack, user, {
    title: 'Spring 5K',
    sport: 'running',
    metric: 'time',
    targetDistanceM: 5000,
    startsAt: addHours(30),
    endsAt: addHours(200),
  });
  await createCompetition(stack, user, {
    title: 'The longest ride of the whole winter season, coast and hills',
    sport: 'cycling',
    metric: 'distance',
    isDraft: true,
    endsAt: addHours(300),
  });
  await page.reload();
  await selectOption(page, 'Public');
  await waitForText(page, 'Spring 5K');
  await captureState(page, 'compete--public');
  await page.getByLabel('Search competitions').fill('rowing');
  await waitForText(page, 'No matches');
  await captureState(page, 'compete--no-matches');
  await pressButton(page, 'Clear filters');

  await page.evaluate(() => window.fakes.network.setOnline(false));
  await selectOption(page, 'Friends');
  await waitForText(page, 'Retry');
  await captureState(page, 'compete--offline');
  await page.evaluate(() => window.fakes.network.setOnline(true));
  await selectOption(page, 'Mine');
  await waitForText(page, 'Athlete B invites you');
  await waitForText(page, 'Spring 5K');
  await captureState(page, 'compete--populated', ['small']);
});

test('live leaderboard', async ({ page, stack, createUser }) => {
  const [user, owner] = [await createUser(), await createUser({ displayName: 'Athlete Z' })];
  await makeFriends(user, owner);
  const id = await createCompetition(stack, owner, {
    ...PUSH_UPS,
    location: { lat: 43.508, lng: 16.44 },
  });
  await openApp(page, user, `/competitions/${id}`);
  await waitForText(page, /No entries yet/);
  await captureState(page, 'competition--not-joined');

  const rivals = await addRivals(createUser, id, [74, 61, 52, 52, 47, 40, 36, 31, 30, 22, 18]);
  await enterSession(user, id, buildPushUps(58));
  await page.reload();
  await waitForText(page, '4 more reps');
  for (const rival of rivals.slice(5, 6)) await enterSession(rival, id, buildPushUps(55));
  await waitForText(page, '55');
  await captureState(page, 'competition--live', ['small']);

  await scrollScreen(page);
  await waitForMap(page);
  await captureState(page, 'competition--rules');
  await pressButton(page, /participants/);
  await waitForText(page, 'Organiser');
  await captureState(page, 'competition--participants');
  await pressButton(page, 'Close');
  await pressButton(page, 'Invite friends');
  await page.getByRole('checkbox', { name: 'Athlete Z' }).click();
  await captureState(page, 'competition--invite');
  await pressButton(page, 'Close');

  await scrollScreen(page, 0);
  await page.evaluate(() => window.fakes.network.setOnline(false));
  await captureState(page, 'competition--offline');
  await movePeriod(stack, id, { endsAt: new Date() });
  await page.evaluate(() => window.fakes.network.setOnline(true));
  await waitForText(page, 'Final results');
  await captureState(page, 'competition--closed');
});

test('other states of a competition', async ({ page, stack, createUser }) => {
  const user = await createUser();
  const title = 'Fifty for time: squats and burpees against the clock';
  const id = await createCompetition(stack, user, {
    title,
    metric: 'time',
    workout: WORKOUT,
    isCameraOnly: true,
    visibility: 'invite',
    startsAt: addHours(20),
  });
  await openApp(page, user, `/competitions/${id}`);
  await waitForText(page, /You are in/);
  await captureState(page, 'competition--upcoming', ['small']);
  await pressButton(page, /^Fifty for time,/);
  await captureState(page, 'competition--workout');
  await pressButton(page, 'Close');

  await user.call(cancelCompetitionEndpoint, { params: { id } });
  await waitForText(page, /cancelled this competition/);
  await captureState(page, 'competition--cancelled');

  await page.goto(
    `/competitions/${await createCompetition(stack, user, { ...PUSH_UPS, isDraft: true })}`,
  );
  await waitForText(page, 'Edit and publish');
  await captureState(page, 'competition--draft');
  await page.goto(`/competitions/${crypto.randomUUID()}`);
  await waitForText(page, 'Not available');
  await captureState(page, 'competition--not-found');
});

test('competition editor', async ({ page, stack, createUser }) => {
  const [user, friend] = [await createUser(), await createUser({ displayName: 'Athlete B' })];
  await makeFriends(user, friend);
  await openApp(page, user, `/competitions/edit?friendId=${friend.id}`);
  await waitForText(page, 'Athlete B');
  await captureState(page, 'competition-editor--challenge', ['small']);
  await scrollScreen(page);
  await captureState(page, 'competition-editor--audience', ['small']);

  await page.getByLabel('Title').fill('');
  await selectOption(page, 'Running');
  await selectOption(page, 'Time');
  await pressButton(page, 'Publish');
  await scrollScreen(page, 0);
  await captureState(page, 'competition-editor--invalid');

  await page.goto(`/competitions/edit?id=${await createCompetition(stack, user, PUSH_UPS)}`);
  await waitForText(page, /rules cannot change/);
  await captureState(page, 'competition-editor--live');
});

test('submission', async ({ page, stack, createUser }) => {
  const [user, owner] = [await createUser(), await createUser({ displayName: 'Athlete Z' })];
  const [liveId, closedId] = [
    await createCompetition(stack, owner, PUSH_UPS),
    await createCompetition(stack, owner),
  ];
  await addRivals(createUser, liveId, [74, 61]);
  await Promise.all([joinCompetition(user, liveId), joinCompetition(user, closedId)]);
  await movePeriod(stack, closedId, { endsAt: new Date() });
  const session = buildPushUps(58);
  await user.saveRecord('sessions', session);
  await openApp(page, user, `/summary/${session.id}`);
  await pressButton(page, 'Submit to competition');
  await captureState(page, 'submission--choice');

  await pressButton(page, /to January push-ups/);
  await pressButton(page, /to Winter reps/);
  await waitForText(page, 'Competition closed');
  await waitForText(page, 'You are on the board');
  await captureState(page, 'submission--results', ['small']);
});
