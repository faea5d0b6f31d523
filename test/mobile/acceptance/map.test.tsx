import { act, screen } from '@testing-library/react-native';

import { SAMPLE_COURSE_START } from '../../../dev/fakes/sample-course';
import { fillField, pressControl } from '../actions';
import { advanceTime, createSignedInPhone } from '../create-phone';

async function openMapWithSharingUsers(userCount: number): Promise<void> {
  const phone = await createSignedInPhone();
  for (let index = 0; index < userCount; index += 1) {
    phone.backend.map.pointsByUserId.set(`user-${index}`, {
      cell: SAMPLE_COURSE_START,
      sport: 'running',
    });
  }
  phone.fakes.location.setPermission('granted');
  await phone.launchApp('/map');
  await screen.findByLabelText('Your location');
  await advanceTime(1000);
}

test('acceptance check 9: two users who share the same cell show no point', async () => {
  await openMapWithSharingUsers(2);

  expect(screen.queryByRole('button', { name: 'Training spot' })).toBeNull();
});

test('acceptance check 9: a third user makes the point appear', async () => {
  await openMapWithSharingUsers(3);

  expect(screen.getByRole('button', { name: 'Training spot' })).toBeOnTheScreen();
});

test('acceptance check 12: a bookmark from a long press persists after a restart', async () => {
  const phone = await createSignedInPhone();
  phone.fakes.location.setPermission('granted');
  await phone.launchApp('/map');
  await screen.findByLabelText('Your location');

  act(() => phone.fakes.map.longPress(SAMPLE_COURSE_START));
  await fillField('Name', 'Harbour steps');
  await pressControl('Save bookmark');
  await phone.launchApp('/map');

  expect(await screen.findByRole('button', { name: 'Bookmark: Harbour steps' })).toBeOnTheScreen();
});
