import { screen } from '@testing-library/react-native';

import type { Session } from '@fitness/domain/sessions';

import { buildSession, buildStepResult, buildWorkout } from '../factories';
import { answerConfirmation, fillField, pressControl } from './actions';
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

test('updates the totals after a step is corrected', async () => {
  await openSummary(buildRun(1, 9));
  await pressControl(/^Squat: 9 reps/);
  await pressControl('Increase Reps');
  await fillField('Weight', '8');
  await pressControl('Save');

  expect(screen.getByLabelText('Tonnage: 80 kg')).toBeOnTheScreen();
});

test('returns to Home with Done right after the session', async () => {
  await openSummary({ ...buildRun(1, 9), endedAt: new Date().toISOString() });
  await pressControl('Done');

  expect(await screen.findByRole('button', { name: 'Quick session' })).toBeOnTheScreen();
});

test('deletes a session after a confirmation', async () => {
  const phone = await openSummary(buildRun(1, 9));
  await pressControl('Delete session');
  await answerConfirmation('Delete');

  expect(phone.store.list('sessions')).toEqual([]);
});
