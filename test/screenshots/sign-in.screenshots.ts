import { requestSignInCodeEndpoint } from '@fitness/domain/auth';
import { pullChangesEndpoint } from '@fitness/domain/sync';

import {
  completeOnboarding,
  expect,
  generateEmail,
  pressButton,
  requestSignInCode,
  signIn,
  test,
} from '../e2e/fixtures';
import { captureState } from './capture';

test('sign-in', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByLabel('Email', { exact: true })).toBeVisible();
  await captureState(page, 'sign-in--empty', ['small']);

  await requestSignInCode(page, 'athlete@');
  await captureState(page, 'sign-in--invalid-email');

  await page.evaluate(() => window.fakes.network.setOnline(false));
  await requestSignInCode(page, generateEmail());
  await expect(page.getByText('Sign-in failed, try again')).toBeVisible();
  await captureState(page, 'sign-in--offline');

  await page.evaluate(() => window.fakes.network.setOnline(true));
  await pressButton(page, 'Email me a code');
  await page.getByLabel('Sign-in code').fill('000');
  await captureState(page, 'sign-in-code--typing', ['small']);

  await page.getByLabel('Sign-in code').fill('000000');
  await expect(page.getByText('Sign-in failed, try again')).toBeVisible();
  await captureState(page, 'sign-in-code--error');
});

test('sign-in at its hourly limit', async ({ page }) => {
  const json = { errorCode: 'rate_limited', message: 'limit exceeded', retryAfterSec: 2470 };
  await page.route(`**${requestSignInCodeEndpoint.path}`, (route) =>
    route.fulfill({ status: 429, json }),
  );
  await page.goto('/');
  await requestSignInCode(page, generateEmail());
  await expect(page.getByText('Sign-in is paused')).toBeVisible();
  await captureState(page, 'sign-in--rate-limited');
});

test('onboarding', async ({ page, stack }) => {
  const pullUrl = `**${pullChangesEndpoint.path}*`;
  await page.route(pullUrl, () => undefined);
  await page.goto('/');
  await signIn(page, stack, generateEmail());
  await expect(page.getByText('Getting your account')).toBeVisible();
  await captureState(page, 'onboarding--loading');

  await page.unroute(pullUrl);
  await expect(page.getByLabel('Display name')).toBeVisible();
  await captureState(page, 'onboarding--empty', ['small']);

  await page.getByLabel('Body weight (optional)').fill('7');
  await pressButton(page, 'Start training');
  await captureState(page, 'onboarding--invalid');

  await page.getByLabel('Body weight (optional)').fill('72,5');
  await completeOnboarding(page);
  await expect(page.getByText('Create or import your first workout')).toBeVisible();
  await captureState(page, 'home--empty', ['small']);
});
