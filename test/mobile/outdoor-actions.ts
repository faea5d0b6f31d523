import { act } from '@testing-library/react-native';

import type { Profile } from '@fitness/domain/profile';

import { pressControl, respondToConfirmation } from './actions';
import { advanceTime, createSignedInPhone } from './create-phone';
import type { SignedInPhone } from './session-actions';
import { sleepPhone } from './time';

export async function startRun(profileFields: Partial<Profile> = {}): Promise<SignedInPhone> {
  const phone = await createSignedInPhone(profileFields);
  await phone.launchApp('/outdoor?sport=running');
  await pressControl('Start run');
  return phone;
}

/** Moves along the sample course, by default at 5:00 per km. */
export async function simulateTravel(
  { fakes }: SignedInPhone,
  distanceM: number,
  durationSec = distanceM * 0.3,
) {
  sleepPhone(durationSec * 1000);
  act(() => fakes.location.emitTravel(distanceM, durationSec));
  await advanceTime();
}

export async function endActivity({ store }: SignedInPhone) {
  await pressControl('End');
  await respondToConfirmation('End and save');
  const [session] = store.list('sessions');
  if (!session) throw new Error('expected a saved session');
  return session;
}

/** Matches within 5 m, which the corners of the course can cost. */
export const expectDistance = (distanceM: number) => expect.closeTo(distanceM, -1);
