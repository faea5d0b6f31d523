import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import { buildEventInput } from '../event-factories';
import { fillField, pressControl } from './actions';
import { createPhoneInSplit } from './map-actions';

async function openEvent(uses24HourClock: boolean) {
  const phone = await createPhoneInSplit();
  const eventId = randomUUID();
  const input = buildEventInput(new Date(), { startTime: '18:30' });
  phone.backend.map.saveEvent(eventId, phone.user.id, input);
  phone.fakes.device.setUses24HourClock(uses24HourClock);
  await phone.launchApp(`/events/${eventId}`);
  return phone;
}

test.each([
  [24, '18:30'],
  [12, '6:30 PM'],
])('a phone with a %i-hour clock shows %s', async (hourCount, expectedText) => {
  await openEvent(hourCount === 24);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a phone with a 12-hour clock stores a start time as HH:mm', async () => {
  const phone = await openEvent(false);
  await pressControl('Edit event');

  await fillField('Start time', '19:15');
  await pressControl(/^Save/);

  expect(phone.backend.map.listEventRows()).toMatchObject([{ startTime: '19:15' }]);
});
