import * as ExpoCalendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import { createNativeCalendar } from './calendar';

jest.mock('expo-calendar/legacy', () => ({
  requestCalendarPermissionsAsync: jest.fn(),
  createEventInCalendarAsync: jest.fn(),
}));

const ENTRY = {
  title: 'Riverside 10K',
  start: new Date(0),
  end: new Date(3600_000),
  isAllDay: false,
  location: '',
  notes: '',
};

/** Follows the library: before iOS 17, its form rejects without the permission. */
function setUpIos(version, isGrantedOnRequest) {
  const phone = { promptCount: 0, formTitle: null };
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  jest
    .mocked(ExpoCalendar.requestCalendarPermissionsAsync)
    .mockImplementation(async () => (phone.promptCount += 1));
  jest.mocked(ExpoCalendar.createEventInCalendarAsync).mockImplementation(async ({ title }) => {
    const isGranted = phone.promptCount > 0 && isGrantedOnRequest;
    if (parseInt(version) < 17 && !isGranted) throw new Error('CALENDAR permission is required');
    phone.formTitle = title;
  });
  return phone;
}

afterEach(() => jest.restoreAllMocks());

it.each([
  ['17.0', 0],
  ['16.7', 1],
])('opens the form on iOS %s after %d prompts', async (version, promptCount) => {
  const phone = setUpIos(version, true);
  await createNativeCalendar().openEntryForm(ENTRY);

  expect(phone).toEqual({ promptCount, formTitle: 'Riverside 10K' });
});

it('rejects on iOS 16 when the permission is denied', async () => {
  setUpIos('16.7', false);

  await expect(createNativeCalendar().openEntryForm(ENTRY)).rejects.toThrow('permission');
});
