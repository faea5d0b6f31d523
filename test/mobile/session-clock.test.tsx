import { screen } from '@testing-library/react-native';

import { buildStep, buildWorkout } from '../factories';
import { pressControl } from './actions';
import { createSignedInPhone } from './create-phone';
import { endWorkout, type SignedInPhone, skipTime, startWorkout } from './session-actions';
import { changePhoneClock, sleepPhone } from './time';

const HOUR_MS = 3_600_000;
const COUNTDOWN_MS = 3000;
const PLANK = buildStep({ exerciseId: 'plank', targetReps: null, targetSec: 60, restSec: 0 });

let phone: SignedInPhone;

beforeEach(async () => {
  phone = await createSignedInPhone();
  await startWorkout(phone, buildWorkout({ steps: [PLANK] }));
  await skipTime(20_000);
});

/** Resumes the paused plank, holds it to its end and returns the saved session's durations. */
async function finishPlank() {
  await pressControl('Resume');
  await skipTime(COUNTDOWN_MS + 40_000);
  const [{ startedAt, endedAt, activeSec }] = phone.store.list('sessions');
  return { activeSec, elapsedSec: (Date.parse(endedAt) - Date.parse(startedAt)) / 1000 };
}

test('credits no plank time when the clock is set forward', async () => {
  changePhoneClock(HOUR_MS);
  await skipTime(1000);
  await endWorkout();

  expect(phone.store.list('sessions')).toMatchObject([{ stepResults: [{ durationSec: 21 }] }]);
});

test('keeps a pause in the elapsed time when the clock is set back during it', async () => {
  await pressControl('Pause');
  sleepPhone(300_000);
  changePhoneClock(-300_000);

  expect(await finishPlank()).toEqual({ activeSec: 60, elapsedSec: 363 });
});

test.each([-HOUR_MS, HOUR_MS])('ignores a clock change of %i ms while killed', async (deltaMs) => {
  sleepPhone(100_000);
  changePhoneClock(deltaMs);
  await phone.launchApp('/session');

  expect(await finishPlank()).toEqual({ activeSec: 60, elapsedSec: 163 });
});

test('counts a reboot as a pause, whatever the clock was set to before it', async () => {
  changePhoneClock(HOUR_MS);
  await pressControl('Pause');
  sleepPhone(70_000);
  phone.fakes.clock.reboot();
  sleepPhone(30_000);
  await phone.launchApp('/session');

  expect(await finishPlank()).toEqual({ activeSec: 60, elapsedSec: 163 });
});

test('warns before a sign-out that leaves the workout unfinished', async () => {
  await phone.launchApp('/profile');
  await pressControl('Sign out');

  expect(screen.getByText('Your workout is not finished')).toBeOnTheScreen();
});
