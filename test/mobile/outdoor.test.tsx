// This import installs the mocks of expo-router, so it precedes the app's modules.
import { act, screen } from 'expo-router/testing-library';

import type { Profile } from '@fitness/domain/profile';
import { computeRouteDistanceM } from '@fitness/domain/routes';

import { CREDENTIALS_KEY } from '@/data/auth/authenticator';
import { registerHeadlessRecording } from '@/features/training';
import { pressControl, respondToConfirmation } from './actions';
import { advanceTime, createSignedInPhone } from './create-phone';
import { changePhoneClock, sleepPhone } from './time';

type Phone = Awaited<ReturnType<typeof createSignedInPhone>>;

const HOUR_MS = 3_600_000;

async function startRun(profileFields: Partial<Profile> = {}): Promise<Phone> {
  const phone = await createSignedInPhone(profileFields);
  await phone.launchApp('/outdoor?sport=running');
  await pressControl('Start run');
  return phone;
}

function skipTime(durationSec: number) {
  sleepPhone(durationSec * 1000);
}

/** Moves along the sample course, by default at 5:00 per km. */
async function simulateTravel({ fakes }: Phone, distanceM: number, durationSec = distanceM * 0.3) {
  skipTime(durationSec);
  act(() => fakes.location.emitTravel(distanceM, durationSec));
  await advanceTime();
}

async function endActivity({ store }: Phone) {
  await pressControl('End');
  await respondToConfirmation('End and save');
  const [session] = store.list('sessions');
  if (!session) throw new Error('expected a saved session');
  return session;
}

/** Matches within 5 m, which the corners of the course can cost. */
const expectDistance = (distanceM: number) => expect.closeTo(distanceM, -1);

describe('the live map', () => {
  const pannedCamera = { center: { lat: 43.52, lng: 16.45 }, zoom: 12 };

  it('draws the route as a line layer offline', async () => {
    const phone = await startRun();
    act(() => phone.fakes.network.setOnline(false));
    await simulateTravel(phone, 200);

    const route = phone.fakes.map.getLines().find((line) => line.id === 'route');
    expect(route.geometry.coordinates).toHaveLength(1);
  });

  it('keeps the camera that a gesture has set', async () => {
    const phone = await startRun();
    await simulateTravel(phone, 200);
    act(() => phone.fakes.map.moveCamera(pannedCamera));
    await simulateTravel(phone, 200);

    expect(phone.fakes.map.getCamera()).toEqual(pannedCamera);
  });

  it('returns to the route on request', async () => {
    const phone = await startRun();
    await simulateTravel(phone, 200);
    const fittedCamera = phone.fakes.map.getCamera();
    act(() => phone.fakes.map.moveCamera(pannedCamera));
    await pressControl('Show the whole route');

    expect(phone.fakes.map.getCamera()).toEqual(fittedCamera);
  });
});

describe('recording', () => {
  it('shows the time, distance and pace', async () => {
    await simulateTravel(await startRun(), 200);
    await advanceTime(500);
    const labels = ['Time: 1:00', /^Distance: 0\.19 km$/, /^Pace: 5:0\d \/km$/];
    expect(labels.filter((label) => screen.queryByLabelText(label) === null)).toEqual([]);
  });

  it('shows the speed of a ride in the unit of the profile', async () => {
    const phone = await createSignedInPhone({ distanceUnit: 'mi' });
    await phone.launchApp('/outdoor?sport=cycling');
    await pressControl('Start ride');
    await simulateTravel(phone, 200, 25);
    await advanceTime(500);
    expect(screen.getByLabelText('Speed: 17.9 mph')).toBeOnTheScreen();
  });

  it('speaks each split once, also behind a locked screen', async () => {
    const phone = await startRun();
    act(() => phone.fakes.lifecycle.setForeground(false));
    await simulateTravel(phone, 1100);
    await simulateTravel(phone, 100);
    expect(phone.fakes.speech.getSpokenTexts()).toEqual([
      expect.stringMatching(/^1 kilometre in 5 minutes.*\. Pace 5 minutes.* per kilometre\.$/),
    ]);
  });

  it('speaks no split when the voice is muted', async () => {
    const phone = await startRun();
    await pressControl('Mute voice');
    await simulateTravel(phone, 1100);
    expect(phone.fakes.speech.getSpokenTexts()).toEqual([]);
  });

  it('counts neither the time nor the distance of a pause', async () => {
    const phone = await startRun();
    await simulateTravel(phone, 200);
    await pressControl('Pause');
    await simulateTravel(phone, 500);
    await pressControl('Resume');
    await simulateTravel(phone, 100);
    expect(await endActivity(phone)).toMatchObject({
      activeSec: 90,
      distanceM: expectDistance(300),
    });
  });

  it('stores a route that reproduces the distance of the session', async () => {
    const phone = await startRun();
    await simulateTravel(phone, 1500);
    const session = await endActivity(phone);
    const routePoints = phone.store.get('recordings', session.id)?.routePoints ?? [];
    expect(computeRouteDistanceM(routePoints)).toBe(session.distanceM);
  });

  it('stops location updates at the end', async () => {
    const phone = await startRun();
    await simulateTravel(phone, 100);
    await endActivity(phone);
    expect(phone.fakes.location.isRecording()).toBe(false);
  });

  it('discards a run that ends within 10 seconds', async () => {
    const phone = await startRun();
    skipTime(9);
    await pressControl('End');
    await respondToConfirmation('Discard');
    expect(phone.store.list('sessions')).toMatchObject([{ state: 'discarded' }]);
  });

  it('exports the route as GPX from the summary', async () => {
    const phone = await startRun();
    await simulateTravel(phone, 300);
    await endActivity(phone);
    await pressControl(/^Export GPX/);
    expect(phone.fakes.files.getSharedFiles()).toMatchObject([
      {
        name: expect.stringMatching(/^run-.*\.gpx$/),
        text: expect.stringContaining('<trkpt lat="43.507450"'),
      },
    ]);
  });
});

describe('without a position', () => {
  it('says that it is waiting for GPS', async () => {
    const phone = await createSignedInPhone();
    phone.fakes.location.setPosition(null);
    await phone.launchApp('/outdoor?sport=running');
    expect(await screen.findByText('Waiting for GPS')).toBeOnTheScreen();
  });

  it('gets ready once a denied permission is granted in Settings', async () => {
    const phone = await createSignedInPhone();
    phone.fakes.location.setPermission('denied');
    await phone.launchApp('/outdoor?sport=running');
    await pressControl('Open Settings');
    phone.fakes.location.setPermission('granted');
    expect(await screen.findByRole('button', { name: 'Start run' })).toBeOnTheScreen();
  });

  it('records the time alone when the permission is denied', async () => {
    const phone = await createSignedInPhone();
    phone.fakes.location.setPermission('denied');
    await phone.launchApp('/outdoor?sport=running');
    await pressControl('Record time only');
    skipTime(600);
    expect(await endActivity(phone)).toMatchObject({ activeSec: 600, distanceM: 0 });
  });
});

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
    skipTime(300);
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
    skipTime(40);
    changePhoneClock(-HOUR_MS);
    await phone.launchApp('/');
    await pressControl('Resume run');
    await simulateTravel(phone, 300);
    expect(await endActivity(phone)).toMatchObject(EXPECTED_RUN);
  });
});

describe('when "Allow once" has lapsed', () => {
  it('asks again on Resume and records the distance', async () => {
    const phone = await startRun();
    await simulateTravel(phone, 200);
    await pressControl('Pause');
    phone.fakes.location.setPermission('undetermined');
    await pressControl('Resume');
    await simulateTravel(phone, 100);
    expect(await endActivity(phone)).toMatchObject({ distanceM: expectDistance(300) });
  });

  it('asks again when a restarted app continues the run', async () => {
    const phone = await startRun();
    phone.fakes.location.setPermission('undetermined');
    await phone.launchApp('/');
    expect(await phone.fakes.location.getPermission()).toBe('granted');
  });

  it('asks only once when the user declines', async () => {
    const { fakes } = await startRun();
    await pressControl('Pause');
    fakes.location.setPermission('denied');
    const requestPermission = jest.spyOn(fakes.location, 'requestPermission');
    await pressControl('Resume');
    act(() => fakes.lifecycle.setForeground(false));
    act(() => fakes.lifecycle.setForeground(true));
    await advanceTime();
    expect(requestPermission).toHaveBeenCalledTimes(1);
  });
});

describe('signing out during a run', () => {
  async function pressSignOut(): Promise<Phone> {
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
    skipTime(30);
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

  async function startRunAndUnmount(): Promise<Phone> {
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
