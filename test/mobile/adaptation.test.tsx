import { act, screen } from '@testing-library/react-native';

import { STARTER_WORKOUTS } from '@fitness/domain/workouts';

import { buildSession, buildStep, buildStepResult, buildWorkout } from '../factories';
import { pressControl } from './actions';
import { createSignedInPhone } from './create-phone';
import { createPhoneWithPlan } from './plan-actions';
import { beginFirstStep, skipTime, startWorkout } from './session-actions';

const DAY_MS = 86_400_000;

/** By default they are too small to count. */
async function performPartialPushUps({ fakes }, repCount = 10, amplitude = 0.22) {
  await act(async () => fakes.camera.performReps('push-up', repCount, amplitude));
}

describe('variants', () => {
  const workout = buildWorkout({ steps: [buildStep({ exerciseId: 'push-up' })] });

  it('offers the easier one after partial reps, and persists the choice', async () => {
    const phone = await createSignedInPhone();
    await startWorkout(phone, workout);
    await performPartialPushUps(phone);
    expect(phone.fakes.speech.getSpokenTexts().join()).toContain('switch to the Knee push-up');
    await pressControl('Switch to knee push-up');

    expect(phone.store.get('profiles', phone.user.id).variantChoices).toEqual({
      'push-up': 'knee-push-up',
    });
  });

  it('offers the easier one after three reps that count but are shallow', async () => {
    const phone = await createSignedInPhone();
    await startWorkout(phone, workout);
    await performPartialPushUps(phone, 3, 0.4);

    expect(screen.getByRole('button', { name: 'Switch to knee push-up' })).toBeOnTheScreen();
  });

  it('starts a workout with the persisted choice', async () => {
    const phone = await createSignedInPhone({ variantChoices: { 'push-up': 'knee-push-up' } });
    await startWorkout(phone, workout);

    expect(screen.getByRole('heading', { name: 'Knee push-up' })).toBeOnTheScreen();
  });

  it("shows the persisted choice in the workout's detail", async () => {
    const phone = await createSignedInPhone({ variantChoices: { 'push-up': 'knee-push-up' } });
    phone.store.save('workouts', workout);
    await phone.launchApp(`/workouts/${workout.id}`);

    expect(screen.getByRole('button', { name: /^Knee push-up:/ })).toBeOnTheScreen();
  });

  it('steps to the harder one from Pause', async () => {
    const phone = await createSignedInPhone();
    await startWorkout(phone, workout);
    await pressControl('Pause');
    await pressControl('Harder: Diamond push-up');

    expect(phone.store.sessionLog.replaySessionLog().sets[0].step.exerciseId).toBe(
      'diamond-push-up',
    );
  });

  it('takes the easier one by itself in a plan, as a set that needs no tap', async () => {
    const phone = await createPhoneWithPlan();
    await phone.launchApp();
    await pressControl('Start workout');
    await beginFirstStep();
    await skipTime(120_000);
    await performPartialPushUps(phone);

    const { sets, setIndex } = phone.store.sessionLog.replaySessionLog();
    expect(sets[setIndex].step).toMatchObject({
      exerciseId: 'wall-push-up',
      plannedRepCount: null,
    });
  });
});

describe('Home without a plan', () => {
  it('suggests a run to a user who only runs', async () => {
    const phone = await createSignedInPhone();
    const startedAt = new Date(Date.now() - DAY_MS).toISOString();
    phone.store.save(
      'sessions',
      buildSession({ kind: 'outdoor', sport: 'running', distanceM: 5000, startedAt }),
    );
    await phone.launchApp();

    expect(screen.getByRole('button', { name: 'Start run' })).toBeOnTheScreen();
  });

  it('suggests no second workout right after the first', async () => {
    const phone = await createSignedInPhone();
    phone.store.save('sessions', buildSession({ startedAt: new Date().toISOString() }));
    await phone.launchApp();

    expect(screen.getByText('Done for today')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Start workout' })).toBeNull();
  });
});

it('raises the targets of a starter workout after three complete sessions', async () => {
  const phone = await createSignedInPhone();
  const starter = STARTER_WORKOUTS[0];
  const stepResults = starter.steps.map(({ exerciseId, targetReps, targetSec }) =>
    buildStepResult({ exerciseId, targetReps, targetSec, repCount: targetReps ?? 0 }),
  );
  const sessions = [1, 2, 3].map((dayCount) =>
    buildSession({
      workoutId: starter.id,
      levelScale: 1,
      stepResults,
      startedAt: new Date(Date.now() - dayCount * DAY_MS).toISOString(),
    }),
  );
  for (const session of sessions) phone.store.save('sessions', session);
  await phone.launchApp(`/summary/${sessions[0].id}`);
  await pressControl('Raise targets to 110%');

  expect(phone.store.get('profiles', phone.user.id).starterLevelScales).toEqual({
    [starter.id]: 1.1,
  });
});
