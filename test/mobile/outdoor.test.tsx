import { act, screen } from '@testing-library/react-native';

import { computeRouteDistanceM } from '@fitness/domain/routes';

import { pressControl, respondToConfirmation } from './actions';
import { advanceTime, createSignedInPhone } from './create-phone';
import { endActivity, expectDistance, simulateTravel, startRun } from './outdoor-actions';
import { sleepPhone } from './time';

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
    sleepPhone(9000);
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
    sleepPhone(600_000);
    expect(await endActivity(phone)).toMatchObject({ activeSec: 600, distanceM: 0 });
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
