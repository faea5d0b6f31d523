import type { Page } from '@playwright/test';

import { summarizeHeartRate } from '@fitness/domain/heart-rate';
import { type Session, setStepResults } from '@fitness/domain/sessions';

import { expect, openApp, pressButton, test, type TestUser } from '../e2e/fixtures';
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

const STEPS = [10, 20, 30, 20, 10].map((targetReps, index) =>
  buildStep({ exerciseId: index % 2 === 0 ? 'squat' : 'lunge', targetReps }),
);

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
  const user = await createUser();
  const workout = buildWorkout({ name: 'Leg day strength', steps: STEPS });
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
        ...summarizeHeartRate(HEART_RATE_SAMPLES.slice(ageDays * 20), null),
      }),
      STEPS.map(({ exerciseId, targetReps }) =>
        buildStepResult({
          exerciseId,
          targetReps,
          repCount: targetReps,
          meanDepth: 0.92,
          meanRepDurationMs: 2100,
          weightEntries:
            exerciseId === 'squat' ? [{ weightKg, repCount: targetReps, scannedCode: null }] : [],
        }),
      ),
    );
  const session = buildRun(0, 24);
  await user.saveRecord('workouts', workout);
  await user.saveRecord('sessions', buildRun(7, 16));
  await user.saveRecord('sessions', buildRun(3, 20));
  await user.saveRecord(
    'recordings',
    buildRecording({ id: session.id, heartRateSamples: HEART_RATE_SAMPLES }),
  );
  await openSummary(page, user, session);

  await captureState(page, 'summary--workout', ['small']);
  await scrollScreen(page, 560);
  await captureState(page, 'summary--heart-rate');
  await scrollScreen(page);
  await captureState(page, 'summary--comparison');
  await pressButton(page, /^Squat: 30 reps/);
  await captureState(page, 'summary--correct-count');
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
  await page.getByRole('button', { name: 'Log 5 × 100 kg' }).first().click();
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
