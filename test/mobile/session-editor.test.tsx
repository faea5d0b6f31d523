import { screen } from '@testing-library/react-native';

import { buildSession, buildStepResult } from '../factories';
import { fillField, pressControl, respondToConfirmation } from './actions';
import { createSignedInPhone } from './create-phone';

const SESSION = buildSession({ workoutName: 'Leg day' });

async function openEditor() {
  const phone = await createSignedInPhone();
  phone.store.save('sessions', SESSION);
  await phone.launchApp(`/summary/${SESSION.id}`);
  await pressControl('Edit session');
  return phone;
}

async function saveSession(phone) {
  await pressControl('Save');
  return phone.store.list('sessions')[0];
}

async function addExercise(name) {
  await pressControl('Add exercises');
  await fillField('Search exercises', name);
  await pressControl(new RegExp(`^${name}(,|$)`), 'checkbox');
  await pressControl('Add 1 exercise');
}

describe('editing a past session', () => {
  test('adds a manual set', async () => {
    const phone = await openEditor();
    await pressControl('Add set: Squat');

    expect((await saveSession(phone)).stepResults).toMatchObject([
      { cameraRepCount: 10 },
      { cameraRepCount: 0, manualRepCount: 10 },
    ]);
  });

  test('changes the RPE of a set', async () => {
    const phone = await openEditor();
    await fillField('Squat, set 1, RPE', '8,5');

    expect((await saveSession(phone)).stepResults).toMatchObject([{ rpe: 8.5 }]);
  });

  test('rejects an RPE above 10', async () => {
    const phone = await openEditor();
    await fillField('Squat, set 1, RPE', '11');

    expect(await saveSession(phone)).toEqual(SESSION);
    expect(screen.getByText('Enter an RPE from 1 to 10, or leave it empty')).toBeOnTheScreen();
  });

  test('adds a note to an exercise', async () => {
    const phone = await openEditor();
    await pressControl('Add note: Squat');
    await fillField('Note on Squat', ' Wide stance ');

    expect((await saveSession(phone)).stepResults).toMatchObject([{ note: 'Wide stance' }]);
  });

  test('marks a warm-up set', async () => {
    const phone = await openEditor();
    await pressControl('Squat, set 1, warm-up', 'checkbox');

    expect((await saveSession(phone)).stepResults).toMatchObject([{ isWarmUp: true }]);
  });

  test('replaces an exercise and keeps its reps', async () => {
    const phone = await openEditor();
    await pressControl('Options for Squat');
    await pressControl('Replace exercise');
    await pressControl(/^Push-up(,|$)/);

    expect((await saveSession(phone)).stepResults).toMatchObject([
      { exerciseId: 'push-up', repCount: 10 },
    ]);
  });

  test('changes the date', async () => {
    const phone = await openEditor();
    await fillField('Start date', '1 Feb 2026');

    expect((await saveSession(phone)).startedAt).toBe('2026-02-01T11:00:00.000Z');
  });

  test('rejects a date in the future', async () => {
    const phone = await openEditor();
    await fillField('Start date', '1 Feb 2099');

    expect(await saveSession(phone)).toEqual(SESSION);
    expect(screen.getByText('Choose a time in the past')).toBeOnTheScreen();
  });

  test('rejects a set without reps', async () => {
    const phone = await openEditor();
    await fillField('Squat, set 1, reps', '');

    expect(await saveSession(phone)).toEqual(SESSION);
    expect(screen.getByText(/^Enter the reps/)).toBeOnTheScreen();
  });

  test('syncs a note', async () => {
    const phone = await openEditor();
    await fillField('Note', 'Left knee hurt');
    await saveSession(phone);

    expect(phone.backend.listRecords(phone.user.id, 'sessions')).toMatchObject([
      { note: 'Left knee hurt' },
    ]);
  });

  test('asks before it drops a change', async () => {
    await openEditor();
    await fillField('Note', 'Left knee hurt');
    await pressControl('Back');
    await respondToConfirmation('Keep editing');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Left knee hurt');
  });
});

describe('logging a past session', () => {
  test('prefills an exercise with its last sets', async () => {
    const phone = await createSignedInPhone();
    const weightEntries = [{ weightKg: 60, repCount: 10, scannedCode: null }];
    const lastSet = buildStepResult({ exerciseId: 'bench-press', weightEntries });
    phone.store.save('sessions', buildSession({ stepResults: [lastSet, lastSet] }));
    await phone.launchApp('/log-session');
    await fillField('Minutes', '30');
    await addExercise('Bench press');
    await pressControl('Save');

    expect(await screen.findByLabelText('Tonnage: 1,200 kg')).toBeOnTheScreen();
  });

  test('stores a run in miles as metres', async () => {
    const phone = await createSignedInPhone({ distanceUnit: 'mi' });
    await phone.launchApp('/log-session');
    await pressControl('Run', 'radio');
    await fillField('Distance', '2,5');
    await fillField('Minutes', '24');
    await fillField('Seconds', '30');

    expect(await saveSession(phone)).toMatchObject({
      sport: 'running',
      source: 'manual',
      distanceM: 4023.36,
      activeSec: 1470,
    });
  });

  test('needs an exercise', async () => {
    const phone = await createSignedInPhone();
    await phone.launchApp('/log-session');
    await fillField('Minutes', '30');

    expect(await saveSession(phone)).toBeUndefined();
    expect(screen.getByText('Add at least one exercise')).toBeOnTheScreen();
  });
});
