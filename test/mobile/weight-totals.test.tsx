import { screen } from '@testing-library/react-native';

import { setStepResults } from '@fitness/domain/sessions';

import { buildSession, buildStepResult } from '../factories';
import { createSignedInPhone } from './create-phone';

const SESSION = buildSession({ workoutName: 'Leg day' });

describe('a session with weights in pounds', () => {
  async function openSession(stepResult, path) {
    const phone = await createSignedInPhone({ weightUnit: 'lb' });
    phone.store.save('sessions', setStepResults(SESSION, [buildStepResult(stepResult)]));
    await phone.launchApp(path);
  }
  const liftedSet = {
    repCount: 30,
    weightEntries: [{ weightKg: 9.072, repCount: 30, scannedCode: null }],
  };

  test('totals an exercise without a rounding error', async () => {
    await openSession(liftedSet, `/summary/${SESSION.id}`);

    expect(screen.getByText('1 set · 600 lb')).toBeOnTheScreen();
  });

  test('is listed with its tonnage', async () => {
    await openSession(liftedSet, '/history');

    expect(screen.getByRole('button', { name: /^Leg day, .*600 lb$/ })).toBeOnTheScreen();
  });

  test('shows the weight of a carry', async () => {
    const weightEntries = [{ weightKg: 9.072, repCount: 0, scannedCode: null }];
    await openSession(
      { exerciseId: 'farmers-carry', repCount: 0, durationSec: 45, weightEntries },
      `/summary/${SESSION.id}`,
    );

    expect(screen.getByText('20 lb × 45 s')).toBeOnTheScreen();
  });
});
