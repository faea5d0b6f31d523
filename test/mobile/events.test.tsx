import { act, screen } from '@testing-library/react-native';

import { getDateAfter } from '../event-factories';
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

  test('publishes an event at the place that was picked', async () => {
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

  test('asks for the place of a new event', async () => {
    const phone = await createPhoneInSplit();
    await phone.launchApp('/events/edit');
    await fillField('Title', 'Spring half');
    await pressControl('Publish event');

    expect(await screen.findByText('Choose where the run starts.')).toBeOnTheScreen();
  });
});
