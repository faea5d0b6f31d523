import { act, screen } from '@testing-library/react-native';

import { ApiError } from '@fitness/domain/api';
import type { Coordinates } from '@fitness/domain/common';
import { searchMarkersEndpoint } from '@fitness/domain/map';

import { SAMPLE_COURSE_START as SPLIT } from '../../dev/fakes/sample-course';
import { buildBookmark } from '../factories';
import { fillField, pressControl, respondToConfirmation } from './actions';
import { advanceTime, createSignedInPhone } from './create-phone';
import { createPhoneInSplit, ZAGREB } from './map-actions';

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

  test('does not call the area empty when the pins fail to load', async () => {
    const phone = await createPhoneInSplit();
    phone.backend.handle(searchMarkersEndpoint, () => {
      throw new ApiError(429, 'rate_limited', 'requests exceed the limit');
    });
    await phone.launchApp('/map');
    await pressControl('Show list');
    await screen.findByText('Pins did not load');

    expect(screen.queryByText('Nothing here yet')).toBeNull();
  });

  test('shows "Offline" and keeps a bookmark readable', async () => {
    const phone = await openMapWithBookmark();
    act(() => phone.fakes.network.setOnline(false));
    expect(screen.getByText('Offline')).toBeOnTheScreen();

    await pressControl('Bookmark: Bars');
    expect(screen.getByText('Shady')).toBeOnTheScreen();
  });

  test('with location denied, persists the chosen city after a restart', async () => {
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

describe('sharing', () => {
  test('with location denied, is not shown as active', async () => {
    const phone = await createSignedInPhone({ shareLocation: true });
    phone.fakes.location.setPermission('denied');
    await phone.launchApp('/map');
    await pressControl('Choose a city');
    await fillField('Search cities', 'Wien');
    await pressControl('Vienna, Austria');

    expect(await screen.findByRole('button', { name: 'Sharing needs location' })).toBeOnTheScreen();
  });

  test('on a new phone, offers the location prompt in Profile', async () => {
    const phone = await createSignedInPhone({ shareLocation: true });
    await phone.launchApp('/profile');
    await pressControl(/^Allow location/);

    expect(await phone.fakes.location.getPermission()).toBe('granted');
  });
});

describe('a bookmark', () => {
  async function saveBookmarkNamed(name: string) {
    await fillField('Name', name);
    await pressControl('Save bookmark');
  }

  test("from the list is at the phone's position, wherever the map is", async () => {
    const phone = await createPhoneInSplit();
    await phone.launchApp('/map');
    await screen.findByLabelText('Your location');
    act(() => phone.fakes.map.moveCamera({ center: ZAGREB, zoom: 12 }));
    await pressControl('Show list');
    await pressControl('Bookmark where I am');
    await saveBookmarkNamed('Riva');

    expect(phone.store.list('bookmarks')).toMatchObject([SPLIT]);
  });

  test('from the list asks for a position when location is denied', async () => {
    const phone = await createSignedInPhone();
    phone.fakes.location.setPermission('denied');
    await phone.launchApp('/map');
    await pressControl('Show list');
    await pressControl('Bookmark where I am');
    act(() => phone.fakes.map.moveCamera({ center: ZAGREB, zoom: 14 }));
    await pressControl('Use this place');
    await saveBookmarkNamed('Jarun');

    expect(phone.store.list('bookmarks')).toMatchObject([ZAGREB]);
  });

  test('moves in Edit', async () => {
    const phone = await openMapWithBookmark();
    await pressControl('Bookmark: Bars');
    await pressControl('Edit');
    await pressControl('Move');
    act(() => phone.fakes.map.moveCamera({ center: ZAGREB, zoom: 14 }));
    await pressControl('Use this place');
    await pressControl('Save bookmark');

    expect(phone.store.list('bookmarks')).toMatchObject([ZAGREB]);
  });

  test('shows after saving although its filter was off', async () => {
    await openMapWithBookmark();
    await pressControl('Bookmarks', 'checkbox');
    await pressControl('Bookmark the centre of the map');
    await saveBookmarkNamed('Track');

    expect(await screen.findByRole('button', { name: 'Bookmark: Track' })).toBeOnTheScreen();
  });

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
    await respondToConfirmation('Delete');

    expect(screen.queryByRole('button', { name: 'Bookmark: Bars' })).toBeNull();
  });

  test('keeps typed text when closing is not confirmed', async () => {
    await openMapWithBookmark();
    await pressControl('Bookmark the centre of the map');
    await fillField('Name', 'Track');
    await pressControl('Close');
    await respondToConfirmation('Keep editing');

    expect(screen.getByDisplayValue('Track')).toBeOnTheScreen();
  });
});
