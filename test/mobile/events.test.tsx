import { randomUUID } from 'node:crypto';

import { act, screen } from '@testing-library/react-native';

import { buildEventInput, getDateAfter } from '../event-factories';
import { fillField, pressControl } from './actions';
import { advanceTime } from './create-phone';
import { createPhoneInSplit, ZAGREB } from './map-actions';

describe('the event calendar', () => {
  test('keeps the nearby events', async () => {
    const phone = await createPhoneInSplit({ title: 'Near' }, { title: 'Far', ...ZAGREB });
    await phone.launchApp('/events');
    await screen.findByRole('button', { name: /^Far, .* 259 km away$/ });
    await pressControl('Nearby', 'checkbox');
    await screen.findByText('Near');

    expect(screen.queryByText('Far')).toBeNull();
  });

  test('lists only the events of a marked day that is pressed', async () => {
    const phone = await createPhoneInSplit(
      { title: 'Now', date: getDateAfter(new Date(), 0) },
      { title: 'Later', date: getDateAfter(new Date(), 40) },
    );
    await phone.launchApp('/events');
    await pressControl(/has events$/, 'checkbox');
    await screen.findByText('Now');

    expect(screen.queryByText('Later')).toBeNull();
  });

  test('publishes an event at the location that was picked', async () => {
    const phone = await createPhoneInSplit();
    await phone.launchApp('/events/edit?date=2199-05-18');
    await fillField('Title', 'Spring half');
    await fillField('Distance', '21,1');
    await pressControl('Place, Choose on the map');
    await screen.findByTestId('map-view');
    act(() => phone.fakes.map.moveCamera({ center: ZAGREB, zoom: 14 }));
    await pressControl('Use this place');
    await pressControl('Publish event');
    await advanceTime();

    expect(phone.backend.map.listEventRows()).toMatchObject([
      { title: 'Spring half', date: '2199-05-18', distanceKm: 21.1, ...ZAGREB },
    ]);
  });

  test('asks for the location of a new event', async () => {
    const phone = await createPhoneInSplit();
    await phone.launchApp('/events/edit');
    await fillField('Title', 'Spring half');
    await pressControl('Publish event');

    expect(await screen.findByText('Choose where the run starts.')).toBeOnTheScreen();
  });
});

async function createPhoneWithJoinedEvents(...events) {
  const phone = await createPhoneInSplit();
  for (const fields of events) {
    const input = buildEventInput(new Date(), fields);
    phone.backend.map
      .saveEvent(randomUUID(), randomUUID(), input)
      .participantIds.add(phone.user.id);
  }
  return phone;
}

async function openJoinedEvent(fields = {}) {
  const phone = await createPhoneWithJoinedEvents(fields);
  await phone.launchApp();
  await pressControl(/^Riverside 10K/);
  return phone;
}

describe('the event editor', () => {
  async function publishEvent(date, fillFields = async () => undefined) {
    const phone = await createPhoneInSplit();
    await phone.launchApp(`/events/edit?date=${date}`);
    await fillField('Title', 'Spring half');
    await pressControl('Place, Choose on the map');
    await pressControl('Use this place');
    await fillFields();
    await pressControl('Publish event');
    await advanceTime();
    return phone;
  }

  test('keeps a field that another phone has changed since it opened', async () => {
    const { backend, user, launchApp } = await createPhoneInSplit();
    const { id } = backend.map.saveEvent(randomUUID(), user.id, buildEventInput(new Date()));
    await launchApp(`/events/edit?id=${id}`);
    await fillField('Title', 'Spring half');
    backend.map.saveEvent(id, user.id, buildEventInput(new Date(), { distanceKm: 42 }));

    await pressControl('Save changes');
    await advanceTime();

    expect(backend.map.listEventRows()).toMatchObject([{ title: 'Spring half', distanceKm: 42 }]);
  });

  test('rejects a start earlier today', async () => {
    const today = getDateAfter(new Date(), 0);
    await publishEvent(today, async () => jest.setSystemTime(new Date(`${today}T09:01`)));

    expect(screen.getByText('Choose a start in the future.')).toBeOnTheScreen();
  });

  test('completes a registration link that has no scheme', async () => {
    const phone = await publishEvent('2199-05-18', () =>
      fillField('Registration link (optional)', ' example.com/run '),
    );

    expect(phone.backend.map.listEventRows()).toMatchObject([
      { registrationUrl: 'https://example.com/run' },
    ]);
  });

  test('rejects a registration link that is not an address', async () => {
    await publishEvent('2199-05-18', () => fillField('Registration link (optional)', 'ask me'));

    expect(screen.getByText(/^Enter a web address/)).toBeOnTheScreen();
  });
});

describe('a joined event', () => {
  async function restartOffline(url) {
    const phone = await createPhoneWithJoinedEvents({});
    await phone.launchApp();
    await screen.findByText('Riverside 10K');
    // The cache is persisted once a second.
    await advanceTime(2000);
    act(() => phone.fakes.network.setOnline(false));
    await phone.launchApp(url);
  }

  test.each(['/', '/events'])('opens offline from %s after a restart', async (url) => {
    await restartOffline(url);
    await pressControl(/^Riverside 10K/);

    expect(await screen.findByText('Meet at the fountain.')).toBeOnTheScreen();
  });

  test('opens its registration link', async () => {
    const phone = await openJoinedEvent({ registrationUrl: 'https://example.test/run' });
    await pressControl('Register, example.test');

    expect(phone.fakes.device.getOpenedUrls()).toEqual(['https://example.test/run']);
  });

  test('is added to the calendar at its local start', async () => {
    const phone = await openJoinedEvent({ date: '2199-05-18' });
    await pressControl('Add to calendar');

    expect(phone.fakes.calendar.getEntries()).toMatchObject([
      {
        title: 'Riverside 10K',
        start: new Date(2199, 4, 18, 9),
        end: new Date(2199, 4, 18, 10, 30),
      },
    ]);
  });

  test('opens the run recorder on its day', async () => {
    await openJoinedEvent({ date: getDateAfter(new Date(), 0) });
    await pressControl('Start the run');

    expect(await screen.findByRole('button', { name: 'Start run' })).toBeOnTheScreen();
  });

  test('offers no start before its day', async () => {
    await openJoinedEvent();
    await screen.findByText('Meet at the fountain.');

    expect(screen.queryByText('Start the run')).toBeNull();
  });
});

describe('a cancelled event', () => {
  test("takes none of Home's rows from a later event", async () => {
    const cancelled = { title: 'Called off', date: getDateAfter(new Date(), 1), isCancelled: true };
    await (await createPhoneWithJoinedEvents(cancelled, cancelled, cancelled, {})).launchApp();

    expect(await screen.findByText('Riverside 10K')).toBeOnTheScreen();
  });

  test('is removed from Home on request', async () => {
    await openJoinedEvent({ isCancelled: true });
    await pressControl('Remove from my events');
    await pressControl('Back');
    await advanceTime(1000);

    expect(screen.queryByText('Your events')).toBeNull();
  });
});
