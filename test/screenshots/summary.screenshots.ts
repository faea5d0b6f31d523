import type { Page } from '@playwright/test';

import { summarizeHeartRate } from '@fitness/domain/heart-rate';
import { type Session, setStepResults } from '@fitness/domain/sessions';

import { expect, openApp, pressButton, selectOption, test, type TestUser } from '../e2e/fixtures';
import {
  buildRecording,
  buildSession,
  buildStep,
  buildStepResult,
  buildWorkout,
} from '../factories';
import { captureState, scrollScreen } from './capture';

const DAY_MS = 86_400_000;
const ACTIVE_SEC = 848;

/** `depths` are those of the camera reps. Without them, the set was logged by hand. */
function buildSet(exerciseId, weightKg, repCount, { depths, ...fields } = {}) {
  return buildStepResult({
    exerciseId,
    repCount,
    targetReps: Math.max(8, repCount),
    weightEntries: [{ weightKg, repCount, scannedCode: null }],
    ...(depths
      ? {
          cameraReps: depths.map((depth) => ({ offsetMs: 0, durationMs: 2100, depth })),
          meanDepth: 0.92,
          meanRepDurationMs: 2100,
        }
      : { manualRepCount: repCount }),
    ...fields,
  });
}

function buildPushDaySets(benchKg) {
  const depths = [0.98, 0.96, 1, 0.97, 0.95, 0.97, 0.94, 0.93];
  return [
    ...[1, 2, 3].map(() => buildSet('bench-press', benchKg, 8, { depths })),
    buildSet('bench-press', benchKg, 7, { depths: [0.95, 0.95, 0.9, 0.89, 0.84, 0.74, 0.62] }),
    buildSet('shoulder-press', 12, 10, { isWarmUp: true }),
    ...[7, 8, 9.5].map((rpe) => buildSet('shoulder-press', 24, 10, { rpe, note: 'Seat at 4' })),
    buildStepResult({ exerciseId: 'plank', repCount: 0, targetSec: 60, durationSec: 75 }),
  ];
}

const HEART_RATE_SAMPLES = Array.from({ length: ACTIVE_SEC }, (_, second) => ({
  offsetMs: second * 1000,
  bpm: Math.round(112 + 42 * Math.sin(second / 380) + 14 * Math.sin(second / 27)),
}));

async function openSummary(page: Page, user: TestUser, session: Session): Promise<void> {
  await user.saveRecord('sessions', session);
  await openApp(page, user, `/summary/${session.id}`);
  await expect(
    page.getByRole('button', { name: session.state === 'finished' ? 'Close' : 'Done' }),
  ).toBeVisible();
}

test('workout summary', async ({ page, createUser }) => {
  const user = await createUser({ bodyWeightKg: 78 });
  const workout = buildWorkout({ name: 'Push day' });
  const buildRun = (ageDays: number, weightKg: number) =>
    setStepResults(
      buildSession({
        workoutId: workout.id,
        workoutName: workout.name,
        workoutFormat: 'standard',
        levelScale: 1,
        startedAt: new Date(
          Date.now() - ageDays * DAY_MS - (ACTIVE_SEC + 120) * 1000,
        ).toISOString(),
        activeSec: ACTIVE_SEC + ageDays * 11,
        editedSteps: [buildStep({ exerciseId: 'push-up' }), buildStep({ exerciseId: 'lunge' })],
        ...summarizeHeartRate(HEART_RATE_SAMPLES.slice(ageDays * 20), null),
      }),
      buildPushDaySets(weightKg),
    );
  const session = buildRun(0, 82.5);
  await user.saveRecord('workouts', workout);
  await user.saveRecord('sessions', buildRun(7, 77.5));
  await user.saveRecord('sessions', buildRun(3, 80));
  await user.saveRecord(
    'recordings',
    buildRecording({ id: session.id, heartRateSamples: HEART_RATE_SAMPLES }),
  );
  await openSummary(page, user, session);

  await captureState(page, 'summary--workout', ['small']);
  await scrollScreen(page, 560);
  await captureState(page, 'summary--exercises', ['small']);
  await page.getByLabel('Heart rate chart').scrollIntoViewIfNeeded();
  await captureState(page, 'summary--heart-rate');
  await scrollScreen(page);
  await captureState(page, 'summary--comparison');
  await pressButton(page, 'Edit Bench press');
  await captureState(page, 'summary--correct-sets');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();

  await pressButton(page, 'Share');
  await captureState(page, 'summary--share');
  const download = page.waitForEvent('download');
  await pressButton(page, 'Share image');
  expect((await download).suggestedFilename()).toMatch(/^session-.*\.png$/);
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();

  await pressButton(page, 'Edit session');
  await page.getByLabel('Bench press, set 2, reps').fill('');
  await pressButton(page, 'Save');
  await scrollScreen(page, 0);
  await captureState(page, 'edit-session--invalid', ['small']);
  await scrollScreen(page);
  await captureState(page, 'edit-session--end');
});

test('logged run', async ({ page, createUser }) => {
  await openApp(page, await createUser({ bodyWeightKg: 64 }), '/history');
  await page.getByText('No sessions yet').waitFor();
  await captureState(page, 'history--no-sessions');
  await pressButton(page, 'Log a past session');
  await captureState(page, 'log-session--workout');
  await selectOption(page, 'Run');
  await page.getByLabel('Distance').fill('8,2');
  await page.getByLabel('Minutes').fill('44');
  await page.getByLabel('Note').fill('Windy along the river');
  await captureState(page, 'log-session--run');
  await pressButton(page, 'Save');
  await page.getByRole('button', { name: 'Share' }).waitFor();
  await captureState(page, 'summary--logged-run', ['small']);
});

test('other summaries', async ({ page, createUser }) => {
  const user = await createUser();
  const rounds = [5, 10, 5, 10, 5, 4].map((repCount, index) =>
    buildStepResult({
      exerciseId: index % 2 === 0 ? 'pull-up' : 'push-up',
      targetReps: index % 2 === 0 ? 5 : 10,
      repCount,
    }),
  );
  const amrap = buildSession({
    sport: 'hiit',
    workoutName: 'Five-minute pull and push',
    workoutFormat: 'amrap',
    roundStepCount: 2,
    activeSec: 300,
  });
  await openSummary(page, user, setStepResults(amrap, rounds));
  await captureState(page, 'summary--amrap');

  const lift = buildStepResult({
    exerciseId: 'bench-press',
    targetSec: 30,
    durationSec: 30,
    repCount: 0,
    unconfirmedSet: { repCount: 5, weightKg: 100 },
  });
  await openSummary(
    page,
    user,
    buildSession({ workoutName: 'Push day', stepResults: [lift, lift] }),
  );
  await page.evaluate(() => window.fakes.network.setOnline(false));
  await page.getByRole('button', { name: 'Log 100 kg × 5' }).first().click();
  await captureState(page, 'summary--unsynced');

  await openSummary(
    page,
    user,
    buildSession({
      kind: 'bubble',
      sport: 'hiit',
      gameMode: 'full-body',
      score: 42,
      activeSec: 60,
      stepResults: [],
    }),
  );
  await captureState(page, 'summary--bubble');

  await openSummary(page, user, buildSession({ state: 'discarded', activeSec: 4 }));
  await expect(page.getByText('Session discarded')).toBeVisible();
  await captureState(page, 'summary--discarded');
});
