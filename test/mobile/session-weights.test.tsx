import { act, screen } from '@testing-library/react-native';

import { createRepStep } from '@fitness/domain/workouts';

import { buildWorkout } from '../factories';
import { fillField, pressControl } from './actions';
import { advanceTime, createSignedInPhone } from './create-phone';
import {
  endWorkout,
  LEG_STEPS,
  performReps,
  scanCode,
  type SignedInPhone,
  skipTime,
  startLegWorkout,
  startQuickSquats,
  startWorkout,
} from './session-actions';

let phone: SignedInPhone;

beforeEach(async () => {
  phone = await createSignedInPhone();
});

describe('weights', () => {
  test('offers manual entry for a code that is not a weight', async () => {
    await startQuickSquats(phone);
    await pressControl('Scan weight');
    await scanCode(phone, 'https://example.com');
    expect(screen.getByText('Not a weight code')).toBeOnTheScreen();

    await pressControl('Enter weight');
    await fillField('Weight', '12,5');
    await pressControl('Save');

    expect(screen.getByLabelText('Load: 12.5 kg')).toBeOnTheScreen();
  });

  test('adds a pair of plates to a bar while the code stays in view', async () => {
    await startQuickSquats(phone);
    await pressControl('Scan weight');
    await scanCode(phone, '20');
    await scanCode(phone, '5');
    await pressControl('Add to 20 kg');
    await pressControl('It’s a pair');
    await advanceTime(2000);

    expect(screen.getByLabelText('Load: 30 kg')).toBeOnTheScreen();
  });

  test('keeps a pair when its label is read again', async () => {
    await startQuickSquats(phone);
    await pressControl('Scan weight');
    await scanCode(phone, '10');
    await pressControl('It’s a pair');
    await act(async () => phone.fakes.camera.hideCode());
    await advanceTime(2000);
    await scanCode(phone, '10');

    expect(screen.getByLabelText('Load: 20 kg')).toBeOnTheScreen();
  });

  test('closes the scanner when the next step begins', async () => {
    await startLegWorkout(phone);
    await performReps(phone, 'squat', 3);
    await pressControl('Set weight');
    await skipTime(20_000);

    expect(screen.getByLabelText('0 of 10 reps')).toBeOnTheScreen();
  });

  test('takes a typed weight in another unit, with two decimals', async () => {
    phone.store.save('profiles', { ...phone.store.list('profiles')[0], weightUnit: 'lb' });
    await startQuickSquats(phone);
    await pressControl('Scan weight');
    await pressControl('Enter weight');
    await fillField('Weight', '20');
    await pressControl('kg', 'radio');
    await pressControl('Save');

    expect(screen.getByLabelText('Load: 44.09 lb')).toBeOnTheScreen();
  });

  test('gives a weight that is typed while the step ends to that step', async () => {
    await startLegWorkout(phone);
    await pressControl('Scan weight');
    await pressControl('Enter weight');
    await performReps(phone, 'squat', 3);
    await fillField('Weight', '20');
    await pressControl('Save');
    await skipTime(20_000);
    await endWorkout();

    expect(phone.store.list('sessions')).toMatchObject([{ tonnageKg: 60 }]);
  });

  test('saves a weight that is typed while the last set ends', async () => {
    await startWorkout(phone, buildWorkout({ steps: LEG_STEPS.slice(0, 1) }));
    await skipTime(10_000);
    await pressControl('Scan weight');
    await pressControl('Enter weight');
    await fillField('Weight', '20');
    await performReps(phone, 'squat', 3);
    await pressControl('Save');

    expect(phone.store.list('sessions')).toMatchObject([{ tonnageKg: 60 }]);
  });

  test('keeps the set’s sheet open after the rest', async () => {
    await startLegWorkout(phone);
    await performReps(phone, 'squat', 3);
    await pressControl('Edit reps and weight');
    await fillField('Weight', '45 lb');
    await skipTime(20_000);
    await pressControl('Save');
    await endWorkout();

    expect(phone.store.list('sessions')).toMatchObject([{ tonnageKg: 61.24 }]);
  });

  test('logs an uncounted lift with one tap, and names the next set', async () => {
    const lift = createRepStep({ exerciseId: 'custom', customName: 'Sled push' }, 5, {
      plannedWeightKg: 100,
    });
    await startWorkout(phone, buildWorkout({ steps: [lift, lift, ...LEG_STEPS] }));
    await skipTime(90_000);
    await pressControl('Log 100 kg × 5');

    expect(screen.getByText('Set 2 of 2 · 1:30')).toBeOnTheScreen();
  });

  test('prints labels for the chosen weights', async () => {
    await phone.launchApp('/profile/weight-labels');
    await pressControl('8 kg', 'checkbox');
    await fillField('Another weight', '22,5');
    await pressControl('Add');
    await pressControl('Print 4 labels');

    expect(phone.fakes.files.getPrintedPages()[0]?.match(/[\d.]+ kg/g)).toEqual([
      '8 kg',
      '8 kg',
      '22.5 kg',
      '22.5 kg',
    ]);
  });
});

describe('a scanner that reports usage', () => {
  beforeEach(async () => {
    phone.fakes.camera.isScannerReportingUsage = true;
    await startQuickSquats(phone);
    await pressControl('Scan weight');
  });

  test('decodes a code only after the user allows it', async () => {
    await scanCode(phone, '20kg');
    expect(screen.queryByLabelText('Load: 20 kg')).toBeNull();

    await pressControl('Allow');
    await scanCode(phone, '20kg');
    expect(screen.getByLabelText('Load: 20 kg')).toBeOnTheScreen();
  });

  test('asks for consent once', async () => {
    await pressControl('Allow');
    await pressControl('Done');
    await pressControl('Scan weight');

    expect(screen.queryByText('Scan with Google’s code reader?')).toBeNull();
  });
});

describe('the back camera', () => {
  beforeEach(async () => {
    await startQuickSquats(phone);
    await pressControl('Scan weight');
    await pressControl('Use back camera');
  });

  test('stays on past the timeout for pose frames', async () => {
    await advanceTime(31_000);

    expect(phone.fakes.camera.getFacing()).toBe('back');
  });

  test('switches to the front camera after a scan, so that the set is counted', async () => {
    await scanCode(phone, '20kg');
    await performReps(phone, 'squat', 3);

    expect(screen.getByLabelText(/^3 reps/)).toBeOnTheScreen();
  });

  test('is used again for the next scan', async () => {
    await pressControl('Done');
    expect(phone.fakes.camera.getFacing()).toBe('front');

    await pressControl('Scan weight');
    expect(phone.fakes.camera.getFacing()).toBe('back');
  });
});
