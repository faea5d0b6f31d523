import { act, screen } from '@testing-library/react-native';

import type { Coordinates } from '@fitness/domain/common';

import { SAMPLE_COURSE_START as SPLIT } from '../../dev/fakes/sample-course';
import { buildBookmark } from '../factories';
import { answerConfirmation, fillField, pressControl } from './actions';
import { advanceTime, createSignedInPhone } from './create-phone';
import { createPhoneInSplit } from './map-actions';

/** A position about `distanceKm` north of the phone. */
function getNorthOfSplit(distanceKm: number): Coordinates {
  return { lat: SPLIT.lat + distanceKm / 111.2, lng: SPLIT.lng };
}

async function openMapWithBookmark() {
  const phone = await createPhoneInSplit({ title: 'Hill run', ...getNorthOfSplit(2) });
  phone.store.save(
    'bookmarks',
    buildBookmark({ name: 'Bars', note: 'Shady', ...getNorthOfSplit(-1) }),
  );
  await phone.launchApp('/map');
  await screen.findByRole('button', { name: 'Event: Hill run' });
  await screen.findByLabelText('Your location');
  return phone;
}

describe('the map', () => {
  test('hides a kind when its chip is turned off', async () => {
    await openMapWithBookmark();
    await pressControl('Events', 'checkbox');

    expect(screen.queryByRole('button', { name: 'Event: Hill run' })).toBeNull();
  });

  test('splits a cluster when it is tapped', async () => {
    const phone = await openMapWithBookmark();
    act(() => phone.fakes.map.moveCamera({ center: SPLIT, zoom: 6 }));
    await pressControl('Group of 1 event, 1 bookmark');

    expect(await screen.findByRole('button', { name: 'Event: Hill run' })).toBeOnTheScreen();
  });

  test("joins an event from its pin's sheet", async () => {
    await openMapWithBookmark();
    await pressControl('Event: Hill run');
    await pressControl('Join event');

    expect(await screen.findByText('Joined')).toBeOnTheScreen();
  });

  test('lists the pins by distance when tiles fail', async () => {
    const phone = await openMapWithBookmark();
    act(() => phone.fakes.map.failTile());
    act(() => phone.fakes.map.failTile());

    const rows = await screen.findAllByRole('button', { name: / km$/ });
    expect(rows.map((row) => row.props.accessibilityLabel)).toEqual([
      'Bookmark: Bars, Shady, 1 km',
      expect.stringMatching(/^Event: Hill run, .*, 2 km$/),
    ]);
  });

  test('stays on screen when one tile fails', async () => {
    const phone = await openMapWithBookmark();
    act(() => phone.fakes.map.failTile());

    expect(screen.getByRole('button', { name: 'Event: Hill run' })).toBeOnTheScreen();
  });

  test('offers the list after 8 s without tiles', async () => {
    const phone = await openMapWithBookmark();
    act(() => phone.fakes.map.setLoading(true));
    await advanceTime(8000);
    await pressControl('See the pins as a list');

    expect(await screen.findByText('Pins and spots')).toBeOnTheScreen();
  });

  test('shows "Offline" and keeps a bookmark readable', async () => {
    const phone = await openMapWithBookmark();
    act(() => phone.fakes.network.setOnline(false));
    expect(screen.getByText('Offline')).toBeOnTheScreen();

    await pressControl('Bookmark: Bars');
    expect(screen.getByText('Shady')).toBeOnTheScreen();
  });

  test('with location denied, remembers the chosen city after a restart', async () => {
    const phone = await createSignedInPhone();
    phone.fakes.location.setPermission('denied');
    await phone.launchApp('/map');
    await pressControl('Choose a city');
    await fillField('Search cities', 'zurich');
    await pressControl('Zürich, Switzerland');
    await phone.launchApp('/map');
    await screen.findByTestId('map-view');

    expect(phone.fakes.map.getCamera()?.center).toEqual({ lat: 47.367, lng: 8.55 });
  });
});

describe('a bookmark', () => {
  test('is synced after an edit', async () => {
    const phone = await openMapWithBookmark();
    await pressControl('Bookmark: Bars');
    await pressControl('Edit');
    await fillField('Note (optional)', 'Sunny');
    await pressControl('Save bookmark');

    expect(phone.backend.listRecords(phone.user.id, 'bookmarks')).toMatchObject([
      { name: 'Bars', note: 'Sunny' },
    ]);
  });

  test('is deleted after a confirmation', async () => {
    await openMapWithBookmark();
    await pressControl('Bookmark: Bars');
    await pressControl('Delete');
    await answerConfirmation('Delete');

    expect(screen.queryByRole('button', { name: 'Bookmark: Bars' })).toBeNull();
  });

  test('keeps typed text when closing is not confirmed', async () => {
    await openMapWithBookmark();
    await pressControl('Bookmark the centre of the map');
    await fillField('Name', 'Track');
    await pressControl('Close');
    await answerConfirmation('Keep editing');

    expect(screen.getByDisplayValue('Track')).toBeOnTheScreen();
  });
});
