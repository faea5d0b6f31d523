import { getLocalDate } from '@fitness/domain/plans';

import { configureFakes, expect, openApp, pressButton, selectOption, test } from '../e2e/fixtures';
import { beginFirstStep, openWorkoutSession, prepareSession } from '../e2e/support/session';
import { buildSession, buildStep, buildWorkout } from '../factories';
import { buildPlan } from '../plan-factories';
import { createPlanFixture, MONDAY } from '../support/plan-fixture';
import { captureState, scrollScreen } from './capture';

/** Stores a plan that started on the Monday two weeks ago, with a session on each of `dayOffsets`. */
async function savePlan(user, settings, dayOffsets) {
  const fixture = createPlanFixture();
  fixture.plan = buildPlan(settings, getLocalDate(MONDAY - 14));
  await user.saveRecord('plans', fixture.plan);
  for (const offset of dayOffsets)
    await user.saveRecord('sessions', fixture.performDay(MONDAY + offset));
  return fixture;
}

test('getting a plan', async ({ page, createUser }) => {
  await configureFakes(page, (fakes) => fakes.notifications.setPromptResult('denied'));
  await openApp(page, await createUser({ fitnessLevel: 'beginner' }));
  await page.getByText('Create or import your first workout').waitFor();
  await captureState(page, 'home--plan-offer');
  await pressButton(page, 'Get a plan');
  await captureState(page, 'plan-goal--default');
  await pressButton(page, /^My own rotation/);
  await pressButton(page, 'Add a workout');
  await pressButton(page, /^Morning basics/);
  await captureState(page, 'plan-settings--rotation');
  await pressButton(page, 'Back');
  await pressButton(page, /^First push-up/);
  await captureState(page, 'plan-settings--default', ['small']);
  await pressButton(page, 'Create my plan');
  await captureState(page, 'plan--new');
  await scrollScreen(page);
  await captureState(page, 'plan--notifications-denied');
});

test('a plan under way', async ({ page, createUser }) => {
  const user = await createUser();
  const { sessions } = await savePlan(user, {}, [-14, -12, -10, -7, -5, -3, 0]);
  await openApp(page, user);
  await page.getByText('1 of 3 this week').waitFor();
  await captureState(page, 'home--training-day', ['small']);
  await pressButton(page, /Full body B/);
  await captureState(page, 'plan-workout--today');
  await pressButton(page, 'Skip this day');
  await expect(page.getByRole('heading', { name: 'Rest day' })).toBeVisible();
  await captureState(page, 'home--rest-day');
  await pressButton(page, /See plan$/);
  await captureState(page, 'plan--third-week');
  await page.goto(`/summary/${sessions.at(-1).id}`);
  await selectOption(page, 'Too easy');
  await captureState(page, 'summary--plan-feedback');
});

test('a reached goal', async ({ page, createUser }) => {
  const user = await createUser();
  const fixture = createPlanFixture();
  fixture.plan.startTargets = [{ exerciseId: 'push-up', target: 5, weightKg: null }];
  await user.saveRecord('plans', fixture.plan);
  await user.saveRecord('sessions', {
    ...fixture.performDay(MONDAY + 2),
    startedAt: getLocalDate(MONDAY + 2, 60).toISOString(),
  });
  await openApp(page, user);
  await page.getByText('Goal reached').waitFor();
  await captureState(page, 'home--done-for-today');
  await scrollScreen(page);
  await captureState(page, 'home--goal-reached');
});

test('a runner without a plan', async ({ page, createUser }) => {
  const user = await createUser();
  const startedAt = getLocalDate(MONDAY, 480).toISOString();
  await user.saveRecord(
    'sessions',
    buildSession({
      kind: 'outdoor',
      sport: 'running',
      stepResults: [],
      distanceM: 5120,
      activeSec: 1740,
      startedAt,
    }),
  );
  await openApp(page, user);
  await page.getByText('Go for a run').waitFor();
  await captureState(page, 'home--run-suggestion');
});

test('a 5K plan', async ({ page, createUser }) => {
  const user = await createUser();
  await savePlan(user, { goal: 'first-5k', minutes: 30 }, [-7, -5, 0]);
  await openApp(page, user);
  await page.getByText('1 of 3 this week').waitFor();
  await captureState(page, 'home--run-day');
  await pressButton(page, 'Start run');
  await page.getByText('Cool down').waitFor();
  await captureState(page, 'outdoor--intervals-ready');
  await pressButton(page, /^Start (run|anyway)$/);
  await captureState(page, 'outdoor--intervals', ['small']);
});

test('the offer of an easier variant', async ({ page, createUser }) => {
  await prepareSession(page);
  const workout = buildWorkout({ steps: [buildStep({ exerciseId: 'push-up' }), buildStep()] });
  await openWorkoutSession(page, await createUser(), workout);
  await beginFirstStep(page);
  await page.evaluate(() => window.fakes.camera.performReps('push-up', 10, 0.22));
  await page.getByRole('button', { name: 'Switch to knee push-up' }).waitFor();
  await captureState(page, 'session--easier-offer');
  await pressButton(page, 'Pause');
  await captureState(page, 'session--paused-variants');
});
