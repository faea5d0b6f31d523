import { screen } from '@testing-library/react-native';

import { CREDENTIALS_KEY } from '@/data/auth/authenticator';
import { registerHeadlessRecording } from '@/features/training';
import { pressControl, respondToConfirmation } from './actions';
import { advanceTime, createSignedInPhone } from './create-phone';
import { endActivity, expectDistance, simulateTravel, startRun } from './outdoor-actions';
import type { SignedInPhone } from './session-actions';
import { changePhoneClock, sleepPhone } from './time';

const HOUR_MS = 3_600_000;

describe('when a clock is wrong', () => {
  const EXPECTED_RUN = { state: 'finished', activeSec: 180, distanceM: expectDistance(600) };

  it.each([
    ['set back', -HOUR_MS],
    ['set forward', HOUR_MS],
  ])('keeps the time and distance when the phone’s clock is %s', async (_, deltaMs) => {
    const phone = await startRun();
    await simulateTravel(phone, 300);
    changePhoneClock(deltaMs);
    await simulateTravel(phone, 300);
    expect(await endActivity(phone)).toMatchObject(EXPECTED_RUN);
  });

  it('keeps the distance when the fixes are 1,024 weeks early', async () => {
    const phone = await startRun();
    phone.fakes.location.setReceiverClockError(-1024 * 7 * 24 * HOUR_MS);
    await simulateTravel(phone, 600);
    expect(await endActivity(phone)).toMatchObject(EXPECTED_RUN);
  });

  it('reports a signal when the fixes are an hour behind', async () => {
    const phone = await createSignedInPhone();
    phone.fakes.location.setReceiverClockError(-HOUR_MS);
    await phone.launchApp('/outdoor?sport=running');
    phone.fakes.location.startSimulation();
    await advanceTime(2000);
    phone.fakes.location.stopSimulation();
    expect(screen.getByText('GPS ready')).toBeOnTheScreen();
  });

  it('keeps a pause in the elapsed time when the clock is set back during it', async () => {
    const phone = await startRun();
    await simulateTravel(phone, 100);
    await pressControl('Pause');
    sleepPhone(300_000);
    changePhoneClock(-300_000);
    await pressControl('Resume');
    await simulateTravel(phone, 100);
    const session = await endActivity(phone);
    expect(phone.store.get('recordings', session.id).routePoints.at(-1).offsetMs).toBe(360_000);
  });

  it('continues in a new headless process after the clock was set forward', async () => {
    const phone = await startRun();
    await simulateTravel(phone, 300);
    screen.unmount();
    changePhoneClock(HOUR_MS);
    registerHeadlessRecording(phone.fakes);
    await simulateTravel(phone, 100);
    await simulateTravel(phone, 200);
    await phone.launchApp('/outdoor');
    expect(await endActivity(phone)).toMatchObject(EXPECTED_RUN);
  });

  it('counts no time for a reboot across which the clock was set back', async () => {
    const phone = await startRun();
    await simulateTravel(phone, 300);
    screen.unmount();
    phone.fakes.clock.reboot();
    sleepPhone(40_000);
    changePhoneClock(-HOUR_MS);
    await phone.launchApp('/');
    await pressControl('Resume run');
    await simulateTravel(phone, 300);
    expect(await endActivity(phone)).toMatchObject(EXPECTED_RUN);
  });
});

describe('signing out during a run', () => {
  async function pressSignOut(): Promise<SignedInPhone> {
    const phone = await startRun();
    await simulateTravel(phone, 200);
    await phone.launchApp('/profile');
    await pressControl('Sign out');
    return phone;
  }

  it('warns that the run is not finished', async () => {
    await pressSignOut();
    expect(screen.getByText('Your run is not finished')).toBeOnTheScreen();
  });

  it('stops location updates', async () => {
    const { fakes } = await pressSignOut();
    await respondToConfirmation('Sign out');
    expect(fakes.location.isRecording()).toBe(false);
  });

  it('keeps recording behind Home when the sign-in has expired', async () => {
    const phone = await startRun();
    phone.backend.revokedUserIds.add(phone.user.id);
    await phone.launchApp('/');
    await advanceTime(1000);
    expect(screen.getByText('Run in progress')).toBeOnTheScreen();
  });

  it('pauses the run until the next sign-in', async () => {
    const phone = await pressSignOut();
    const credentials = await phone.fakes.secureStorage.getItem(CREDENTIALS_KEY);
    await respondToConfirmation('Sign out');
    sleepPhone(30_000);
    await phone.fakes.secureStorage.setItem(CREDENTIALS_KEY, credentials);
    await phone.launchApp('/outdoor');
    expect(await endActivity(phone)).toMatchObject({ activeSec: 60 });
  });
});

describe('after the app is killed', () => {
  it('resumes from Home without counting the gap', async () => {
    const phone = await startRun();
    await simulateTravel(phone, 200);
    screen.unmount();
    await simulateTravel(phone, 1000);
    await phone.launchApp('/');
    await pressControl('Resume run');
    await simulateTravel(phone, 100);
    expect(await endActivity(phone)).toMatchObject({
      activeSec: 90,
      distanceM: expectDistance(300),
    });
  });

  async function startRunAndUnmount(): Promise<SignedInPhone> {
    const phone = await createSignedInPhone();
    registerHeadlessRecording(phone.fakes);
    await phone.launchApp('/outdoor?sport=running');
    await pressControl('Start run');
    await simulateTravel(phone, 200);
    screen.unmount();
    return phone;
  }

  it('stores the fixes that arrive with no React tree mounted', async () => {
    const phone = await startRunAndUnmount();
    await simulateTravel(phone, 100);
    await simulateTravel(phone, 300);
    await phone.launchApp('/outdoor');
    expect(await endActivity(phone)).toMatchObject({
      activeSec: 180,
      distanceM: expectDistance(600),
    });
  });

  it('stops location updates when nobody is signed in', async () => {
    const phone = await startRunAndUnmount();
    await phone.fakes.secureStorage.deleteItem(CREDENTIALS_KEY);
    await simulateTravel(phone, 10);
    expect(phone.fakes.location.isRecording()).toBe(false);
  });
});
