import { screen } from '@testing-library/react-native';

import { type Session, setStepResults } from '@fitness/domain/sessions';

import { buildSession, buildStep, buildStepResult, buildWorkout } from '../factories';
import { fillField, pressControl, respondToConfirmation } from './actions';
import { createSignedInPhone } from './create-phone';

const WORKOUT = buildWorkout();

function buildRun(day: number, repCount: number): Session {
  return buildSession({
    workoutId: WORKOUT.id,
    workoutName: WORKOUT.name,
    levelScale: 1,
    startedAt: `2026-03-0${day}T11:00:00.000Z`,
    stepResults: [buildStepResult({ targetReps: 10, repCount })],
  });
}

/** Stores `sessions` and opens the summary of the last one. */
async function openSummary(...sessions: Session[]) {
  const phone = await createSignedInPhone();
  phone.store.save('workouts', WORKOUT);
  for (const session of sessions) phone.store.save('sessions', session);
  await phone.launchApp(`/summary/${sessions.at(-1)?.id}`);
  return phone;
}

test('compares a session with the last run of its workout', async () => {
  await openSummary(buildRun(1, 4), buildRun(2, 7), buildRun(3, 9));

  expect(screen.getByLabelText('Reps since last time: +2, was 7')).toBeOnTheScreen();
});

test('shows a new personal record', async () => {
  await openSummary(buildRun(1, 7), buildRun(2, 9));

  expect(screen.getByLabelText('Squat, Most reps in a set: 9 reps')).toBeOnTheScreen();
});

test('raises the level scale with one tap after three sessions on target', async () => {
  const phone = await openSummary(buildRun(1, 10), buildRun(2, 10), buildRun(3, 10));
  await pressControl('Raise targets to 110%');

  expect(phone.store.get('workouts', WORKOUT.id)?.levelScale).toBe(1.1);
});

test('updates the totals after a set is corrected', async () => {
  await openSummary(buildRun(1, 9));
  await pressControl('Edit Squat');
  await fillField('Squat, set 1, reps', '10');
  await fillField('Squat, set 1, weight', '8');
  await pressControl('Save');

  expect(screen.getByLabelText('Tonnage: 80 kg')).toBeOnTheScreen();
});

test('corrects one of the two weights of a set', async () => {
  const weightEntries = [
    { repCount: 10, weightKg: 20, scannedCode: null },
    { repCount: 8, weightKg: 25, scannedCode: null },
  ];
  await openSummary(
    buildSession({ stepResults: [buildStepResult({ repCount: 18, weightEntries })] }),
  );
  await pressControl('Edit Squat');
  await fillField('Squat, set 1, part 2, weight', '27,5');
  await pressControl('Save');

  expect(screen.getByLabelText('Set 1: 20 kg × 10 + 27.5 kg × 8')).toBeOnTheScreen();
});

test('groups the sets of an exercise that alternates with another', async () => {
  const stepResults = ['squat', 'lunge', 'squat'].map((exerciseId) =>
    buildStepResult({ exerciseId }),
  );
  await openSummary(buildSession({ stepResults }));

  expect(screen.getByLabelText('Squat: 2 sets · 20 reps')).toBeOnTheScreen();
});

test('says that the range of the reps shortened in the last set', async () => {
  const buildSet = (...depths) =>
    buildStepResult({
      repCount: depths.length,
      cameraReps: depths.map((depth) => ({ offsetMs: 0, durationMs: 2000, depth })),
    });
  await openSummary(buildSession({ stepResults: [buildSet(1, 0.95, 1), buildSet(0.95, 0.6)] }));

  expect(screen.getByText(/It shortened in the last set/)).toBeOnTheScreen();
});

test('shows 0 reps for a Tabata round without reps', async () => {
  const round = buildStepResult({ repCount: 0, targetSec: 20, durationSec: 20 });
  await openSummary(buildSession({ workoutFormat: 'tabata', stepResults: [round] }));

  expect(screen.getByLabelText('Set 1: 0 reps')).toBeOnTheScreen();
});

test('dates a resumed session by its start', async () => {
  const startedAt = new Date(Date.now() - 24 * 3600 * 1000).toISOString();
  await openSummary(buildSession({ startedAt, endedAt: new Date().toISOString() }));

  expect(screen.getByText(/^Yesterday/)).toBeOnTheScreen();
});

test('estimates the energy from the body weight', async () => {
  const phone = await createSignedInPhone({ bodyWeightKg: 80 });
  const session = buildSession({ activeSec: 3600 });
  phone.store.save('sessions', session);
  await phone.launchApp(`/summary/${session.id}`);

  expect(screen.getByLabelText('Est. energy: 280 kcal')).toBeOnTheScreen();
});

test('shares the summary as an image', async () => {
  const phone = await openSummary(buildRun(1, 9));
  await pressControl('Share');
  await pressControl('Share image');

  expect(phone.fakes.files.getSharedImageNames()).toEqual(['session-2026-03-01.png']);
});

test('updates the workout with the sets that were changed during the session', async () => {
  const editedSteps = [buildStep(), buildStep({ exerciseId: 'lunge' })];
  const phone = await openSummary({ ...buildRun(5, 10), editedSteps });
  await pressControl('Update workout');

  expect(phone.store.get('workouts', WORKOUT.id)?.steps).toEqual(editedSteps);
  expect(screen.queryByText('Update workout')).toBeNull();
});

test('shows the rounds of an AMRAP and the reps beyond them', async () => {
  const stepResults = [5, 5, 5, 5, 4].map((repCount) =>
    buildStepResult({ targetReps: 5, repCount }),
  );
  await openSummary(
    setStepResults(buildSession({ workoutFormat: 'amrap', roundStepCount: 2 }), stepResults),
  );

  expect(screen.getByLabelText('Rounds: 2 + 4 reps')).toBeOnTheScreen();
});

test('saves the session as a workout', async () => {
  const phone = await openSummary(buildRun(1, 9));
  await pressControl('Save as workout');

  expect(phone.store.list('workouts')).toContainEqual(
    expect.objectContaining({
      name: 'Leg day (copy)',
      steps: [expect.objectContaining({ targetReps: 9 })],
    }),
  );
});

test('repeats a session that had no workout', async () => {
  const phone = await openSummary(
    buildSession({ stepResults: [buildStepResult({ repCount: 7 })] }),
  );
  await pressControl('Repeat session');

  expect(phone.store.sessionLog.replaySessionLog()?.plan.steps).toMatchObject([
    { exerciseId: 'squat', targetReps: 7 },
  ]);
});

test('returns to Home with Done right after the session', async () => {
  await openSummary({ ...buildRun(1, 9), endedAt: new Date().toISOString() });
  await pressControl('Done');

  expect(await screen.findByRole('button', { name: 'Quick session' })).toBeOnTheScreen();
});

test('deletes a session after a confirmation', async () => {
  const phone = await openSummary(buildRun(1, 9));
  await pressControl('Delete session');
  await respondToConfirmation('Delete');

  expect(phone.store.list('sessions')).toEqual([]);
});
