import { randomUUID } from 'node:crypto';

import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildEventInput } from '../event-factories';
import { fillField, pressControl } from './actions';
import { advanceTime, createSignedInPhone } from './create-phone';
import { createPhoneInSplit } from './map-actions';
import { startRun } from './outdoor-actions';
import type { SignedInPhone } from './session-actions';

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

describe('a change of time zone', () => {
  async function changeTimeZoneInBackground({ fakes }: SignedInPhone) {
    act(() => fakes.lifecycle.setForeground(false));
    fakes.device.changeTimeZone();
    act(() => fakes.lifecycle.setForeground(true));
    await advanceTime();
  }

  async function launchAt(url: string) {
    const phone = await createSignedInPhone();
    await phone.launchApp(url);
    return phone;
  }

  test('restarts the app on Home', async () => {
    const phone = await launchAt('/');

    await changeTimeZoneInBackground(phone);

    expect(phone.fakes.device.getRestartCount()).toBe(1);
  });

  test('does not restart the app in a form', async () => {
    const phone = await launchAt('/profile/edit');

    await changeTimeZoneInBackground(phone);

    expect(phone.fakes.device.getRestartCount()).toBe(0);
  });

  test('restarts the app once the user returns to Home', async () => {
    const phone = await launchAt('/profile/edit');
    await changeTimeZoneInBackground(phone);

    await pressControl('Back');

    expect(phone.fakes.device.getRestartCount()).toBe(1);
  });

  test('does not restart the app while a run is recorded', async () => {
    const phone = await startRun();
    act(() => router.navigate('/'));

    await changeTimeZoneInBackground(phone);

    expect(phone.fakes.device.getRestartCount()).toBe(0);
  });
});
