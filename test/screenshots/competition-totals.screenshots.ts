import { cancelCompetitionEndpoint, type CompetitionSettings } from '@fitness/domain/competitions';

import { addMs, buildRepSession, buildRoutePoints, HOUR_MS } from '../competition-factories';
import { expect, openApp, pressButton, test } from '../e2e/fixtures';
import {
  createCompetition,
  enterSession,
  joinCompetition,
  movePeriod,
} from '../e2e/support/competitions';
import { prepareOutdoorRecording, simulateTravel } from '../e2e/support/outdoor';
import { beginFirstStep, performReps, prepareSession } from '../e2e/support/session';
import { buildRecording } from '../factories';
import { captureState, scrollScreen } from './capture';

const buildSquats = (repCount: number, hourCount = 1) =>
  buildRepSession(new Date(Date.now() - hourCount * HOUR_MS), repCount);

test('totals', async ({ page, stack, createUser }) => {
  const [user, rival] = [await createUser(), await createUser({ displayName: 'Athlete B' })];
  const createTotal = (settings: Partial<CompetitionSettings>) =>
    createCompetition(stack, rival, {
      scoring: 'total',
      endsAt: addMs(new Date(), 500 * HOUR_MS),
      ...settings,
    });
  const squatsId = await createTotal({
    title: '1,000 squats',
    exerciseId: 'squat',
    goalValue: 1000,
    isCameraOnly: true,
  });
  const runsId = await createTotal({
    title: 'Most kilometres',
    sport: 'running',
    metric: 'distance',
    isImportAllowed: true,
  });
  const pushUpsId = await createCompetition(stack, rival, {
    title: 'Max push-ups',
    exerciseId: 'push-up',
  });
  for (const [runner, distanceM, source] of [
    [user, 3300, undefined],
    [rival, 3303, 'imported'],
  ] as const) {
    const run = {
      kind: 'outdoor',
      sport: 'running',
      activeSec: 1000,
      stepResults: [],
      distanceM,
      source,
    } as const;
    const runSession = buildRepSession(new Date(Date.now() - 2 * HOUR_MS), 0, run);
    await runner.saveRecord('sessions', runSession);
    const routePoints = buildRoutePoints({ distanceM, durationSec: 1000 });
    await runner.saveRecord('recordings', buildRecording({ id: runSession.id, routePoints }));
  }
  await rival.saveRecord('sessions', buildSquats(430));
  await user.saveRecord('sessions', buildSquats(372, 2.5));
  const session = { ...buildSquats(40), competitionId: pushUpsId };
  await user.saveRecord('sessions', session);
  // Joining adds the stored sessions to a total.
  for (const id of [squatsId, runsId, pushUpsId]) {
    await Promise.all([joinCompetition(user, id), joinCompetition(rival, id)]);
  }

  const totalCard = page.getByRole('button', { name: /412 of 1,000 reps/ });
  await openApp(page, user, `/summary/${session.id}`);
  await expect(totalCard).toBeVisible();
  await captureState(page, 'summary--competitions');
  await page.goto('/compete');
  await expect(totalCard).toBeVisible();
  await captureState(page, 'compete--totals', ['small']);
  await pressButton(page, /^Most kilometres/);
  await expect(page.getByText('Includes imported sessions')).toBeVisible();
  await captureState(page, 'competition--distance');
  await page.goto(`/competitions/${squatsId}`);
  await expect(page.getByText('588 reps to go')).toBeVisible();
  await captureState(page, 'competition--total', ['small']);

  await movePeriod(stack, squatsId, { endsAt: new Date() });
  await page.reload();
  await expect(page.getByText('Final results')).toBeVisible();
  await captureState(page, 'competition--rematch');
  await page.goto('/competitions/edit');
  await pressButton(page, /^1,000 squats/);
  await captureState(page, 'competition-editor--template', ['small']);
  await scrollScreen(page, 520);
  await captureState(page, 'competition-editor--total');
});

test('a new distance total', async ({ page, createUser }) => {
  const user = await createUser();
  await prepareOutdoorRecording(page);
  await openApp(page, user, '/competitions/edit');
  await pressButton(page, /^Most kilometres/);
  await pressButton(page, 'Publish');
  await expect(page.getByText('Nobody else has joined yet')).toBeVisible();
  await captureState(page, 'competition--alone', ['small']);

  const id = page.url().split('/').at(-1);
  await pressButton(page, 'Start a run');
  await expect(page.getByText(/^Every run adds to your total/)).toBeVisible();
  await captureState(page, 'outdoor--total');

  await pressButton(page, /^Start (run|anyway)$/);
  await user.call(cancelCompetitionEndpoint, { params: { id } });
  await simulateTravel(page, 600, 180);
  await expect(page.getByText(/^The competition was cancelled/)).toBeVisible();
  await captureState(page, 'outdoor--cancelled', ['small']);
});

test('race', async ({ page, stack, createUser }) => {
  const [user, leader, second] = [await createUser(), await createUser(), await createUser()];
  const id = await createCompetition(stack, leader, { exerciseId: 'squat', isCameraOnly: true });
  await enterSession(leader, id, buildSquats(74));
  await enterSession(second, id, buildSquats(48));
  await enterSession(user, id, buildSquats(40));
  await prepareSession(page);
  await openApp(page, user, `/competitions/${id}`);
  await page.evaluate(() => window.fakes.camera.leaveView());
  await pressButton(page, 'Start an attempt');
  await expect(page.getByText('Racing 2nd place, rep for rep')).toBeVisible();
  await captureState(page, 'attempt--reference-choice', ['small', 'landscape']);

  await beginFirstStep(page);
  for (let setIndex = 0; setIndex < 3; setIndex += 1) await performReps(page, 'squat', 9);
  await page.evaluate(() => window.fakes.clock.setFrozen(true));
  await expect(page.getByLabel(/^You 27, 2nd place/)).toBeVisible();
  await captureState(page, 'attempt--race', ['small', 'landscape']);

  await page.evaluate(() => {
    const performHalfSquat = () => window.fakes.camera.performReps('squat', 1, 0.7);
    performHalfSquat();
    setInterval(performHalfSquat, 1500);
  });
  await expect(page.getByText('No rep')).toBeVisible();
  await captureState(page, 'attempt--race-no-rep', ['small', 'landscape']);
});

test('attempt without the camera', async ({ page, stack, createUser }) => {
  const user = await createUser();
  const id = await createCompetition(stack, user, { exerciseId: 'squat', isCameraOnly: true });
  await openApp(page, user, `/competitions/${id}`);
  await page.evaluate(() => window.fakes.camera.setPermission('denied'));
  await pressButton(page, 'Start an attempt');
  await expect(page.getByText('Camera needed')).toBeVisible();
  await captureState(page, 'attempt--camera-needed', ['small']);
});
