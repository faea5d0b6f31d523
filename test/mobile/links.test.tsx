import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { formatLinkPath } from '@fitness/domain/links';
import { STARTER_WORKOUTS } from '@fitness/domain/workouts';

import { SIGN_IN_CODE } from '../backend/core';
import { buildWorkout } from '../factories';
import { fillField, pressControl, respondToConfirmation } from './actions';
import { addAthlete, addCompetition } from './competition-actions';
import { advanceTime, createPhone, createSignedInPhone } from './create-phone';
import type { SignedInPhone } from './session-actions';

let phone: SignedInPhone;
let competitionId: string;
let linkPath: string;

beforeEach(async () => {
  phone = await createSignedInPhone();
  competitionId = addCompetition(phone, { title: 'Office squats', visibility: 'invite' });
  linkPath = formatLinkPath({
    type: 'competition',
    token: phone.backend.links.createLink(competitionId),
  });
});

describe("a competition's link", () => {
  test('persists through sign-in, onboarding and a restart at each step', async () => {
    const newPhone = createPhone(phone.backend);
    await newPhone.launchApp(linkPath);
    await screen.findByText(/your link opens right after/);
    await newPhone.launchApp();
    await fillField('Email', 'newcomer@example.test');
    await pressControl('Email me a code');
    await fillField('Sign-in code', SIGN_IN_CODE);
    await screen.findByText('About you');
    await newPhone.launchApp();
    await fillField('Display name', 'Newcomer');
    await pressControl('Continue');

    expect(await screen.findByRole('button', { name: 'Join competition' })).toBeOnTheScreen();
  });

  test('joins with one tap and opens the competition', async () => {
    await phone.launchApp(linkPath);

    await pressControl('Join competition');

    expect(await screen.findByRole('button', { name: 'Leave competition' })).toBeOnTheScreen();
  });

  test('opens above the current screen of a running app', async () => {
    await phone.launchApp('/friends');
    act(() => router.navigate(linkPath));
    await screen.findByRole('button', { name: 'Join competition' });

    await pressControl('Back');

    expect(await screen.findByText('Your friend code')).toBeOnTheScreen();
  });

  test('is not opened again at the next launch', async () => {
    await phone.launchApp(linkPath);
    await screen.findByRole('button', { name: 'Join competition' });

    await phone.launchApp();
    await advanceTime(1000);

    expect(screen.queryByRole('button', { name: 'Join competition' })).toBeNull();
  });

  test('says so when it is revoked', async () => {
    await phone.launchApp(formatLinkPath({ type: 'competition', token: 'a'.repeat(32) }));

    expect(await screen.findByText('This link no longer works')).toBeOnTheScreen();
  });

  test('is a new one after the organiser has reset it', async () => {
    const settings = phone.backend.competitions.readCompetition(competitionId, phone.user.id);
    const id = phone.backend.competitions.addCompetition(phone.user.id, settings);
    await phone.launchApp(`/competitions/${id}`);
    await pressControl('Invite with a link');
    await screen.findByLabelText('QR code of the link');
    const oldToken = phone.backend.links.createLink(id);

    await pressControl('Reset link');
    await respondToConfirmation('Reset');
    await advanceTime(1000);
    await pressControl('Send link');

    const newToken = phone.backend.links.createLink(id);
    expect(newToken).not.toBe(oldToken);
    expect(phone.fakes.files.getSharedTexts()).toEqual([
      `Join “Office squats”: http://localhost/link/competition/${newToken}`,
    ]);
  });
});

test("a friend's link leaves one tap to send the request", async () => {
  const { friendCode } = addAthlete(phone, 'Athlete B');
  await phone.launchApp(formatLinkPath({ type: 'friend', friendCode }));

  await pressControl('Send request');

  expect(await screen.findByText('Request sent to Athlete B')).toBeOnTheScreen();
});

test("a shared workout's link opens it", async () => {
  const authorId = addAthlete(phone, 'Athlete B').id;
  const workout = buildWorkout({ name: 'Leg day', isPublic: true });
  phone.backend.saveRecord(authorId, 'workouts', workout);

  await phone.launchApp(formatLinkPath({ type: 'workout', authorId, id: workout.id }));

  expect(await screen.findByRole('heading', { name: 'Leg day' })).toBeOnTheScreen();
});

test("a starter workout's link opens it", async () => {
  const [{ id, name }] = STARTER_WORKOUTS;

  await phone.launchApp(formatLinkPath({ type: 'starter', id }));

  expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
});

test('a truncated link opens the not-found screen', async () => {
  await phone.launchApp(linkPath.slice(0, -5));

  expect(await screen.findByText('Nothing here')).toBeOnTheScreen();
});
