import { screen } from '@testing-library/react-native';

import { ApiError } from '@fitness/domain/api';
import { requestSignInCodeEndpoint } from '@fitness/domain/auth';
import { getOperatorLinksEndpoint } from '@fitness/domain/operator';

import { SIGN_IN_CODE } from '../backend/core';
import { fillField, pressControl } from './actions';
import { createPhone, createSignedInPhone } from './create-phone';

const LINKS = {
  privacyPolicyUrl: 'https://example.test/privacy',
  termsUrl: null,
  contactEmail: 'help@example.test',
};

async function requestCode(phone = createPhone()) {
  await phone.launchApp();
  await fillField('Email', 'ana@example.test');
  await pressControl('Email me a code');
  return phone;
}

describe('the code step', () => {
  test('accepts the code after a restart', async () => {
    const phone = await requestCode();
    await phone.launchApp();
    await fillField('Sign-in code', SIGN_IN_CODE);

    expect(await screen.findByText('About you')).toBeOnTheScreen();
  });

  test('is not restored once the code has expired', async () => {
    const phone = await requestCode();
    jest.setSystemTime(Date.now() + 10 * 60_000);
    await phone.launchApp();

    expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
  });

  test('is not restored after Back', async () => {
    const phone = await requestCode();
    await pressControl('Back');
    await phone.launchApp();

    expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
  });
});

test('a rate limit states how long it lasts', async () => {
  const phone = createPhone();
  phone.backend.handle(requestSignInCodeEndpoint, () => {
    throw new ApiError(429, 'rate_limited', 'sign-in codes per email exceed 5 per 3600 s', 2470);
  });
  await requestCode(phone);

  expect(await screen.findByText('Too many tries. Try again in 42 minutes.')).toBeOnTheScreen();
});

test('onboarding signs out to the email step', async () => {
  await requestCode();
  await fillField('Sign-in code', SIGN_IN_CODE);
  await screen.findByText('About you');
  await pressControl('Sign out');

  expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
});

describe("the operator's links", () => {
  test('open before sign-in', async () => {
    const phone = createPhone();
    phone.backend.handle(getOperatorLinksEndpoint, () => LINKS);
    await phone.launchApp();
    await pressControl('Privacy policy', 'link');

    expect(phone.fakes.device.getOpenedUrls()).toEqual([LINKS.privacyPolicyUrl]);
  });

  test('open from Profile', async () => {
    const phone = await createSignedInPhone();
    phone.backend.handle(getOperatorLinksEndpoint, () => LINKS);
    await phone.launchApp('/profile');
    await pressControl('Contact');

    expect(phone.fakes.device.getOpenedUrls()).toEqual(['mailto:help@example.test']);
  });
});
