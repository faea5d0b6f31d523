import { screen } from '@testing-library/react-native';

import { fillField, pressControl, respondToConfirmation } from './actions';
import { addAthlete } from './competition-actions';
import { createSignedInPhone } from './create-phone';
import type { SignedInPhone } from './session-actions';

let phone: SignedInPhone;

beforeEach(async () => {
  phone = await createSignedInPhone();
});

describe('Friends', () => {
  test("shares the user's code", async () => {
    await phone.launchApp('/friends');

    await pressControl('Share your friend code');
    await pressControl('Send link');

    expect(phone.fakes.files.getSharedTexts()).toEqual([
      expect.stringContaining(`http://localhost/link/friend/${phone.user.friendCode}`),
    ]);
  });

  test.each([
    ['abc', 'A friend code has 8 letters and digits.'],
    ['00000000', 'Nobody has that code. Check it and try again.'],
  ])('explains why the code %s is rejected', async (code, expectedText) => {
    await phone.launchApp('/friends');

    await fillField('Add by friend code', code);
    await pressControl('Send request');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('announces an incoming request on Home', async () => {
    phone.backend.friends.saveFriendship({
      requesterId: addAthlete(phone, 'Athlete B').id,
      recipientId: phone.user.id,
      status: 'pending',
    });
    await phone.launchApp('/');

    await pressControl('1 friend request, From Athlete B');

    expect(await screen.findByRole('button', { name: 'Accept Athlete B' })).toBeOnTheScreen();
  });

  test('moves a blocked friend to the blocked list', async () => {
    const requesterId = addAthlete(phone, 'Athlete B').id;
    phone.backend.friends.saveFriendship({
      requesterId,
      recipientId: phone.user.id,
      status: 'accepted',
    });
    await phone.launchApp('/friends');

    await pressControl('More options for Athlete B');
    await pressControl('Block');
    await respondToConfirmation('Block');

    expect(await screen.findByRole('button', { name: 'Unblock Athlete B' })).toBeOnTheScreen();
  });
});
