import { screen } from '@testing-library/react-native';

import { pressControl } from './actions';
import { advanceTime, createSignedInPhone } from './create-phone';
import { performReps, scanCode, type SignedInPhone, startQuickSquats } from './session-actions';

let phone: SignedInPhone;

beforeEach(async () => {
  phone = await createSignedInPhone();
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
