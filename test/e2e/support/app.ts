import type { Page } from '@playwright/test';

import { CREDENTIALS_KEY } from '@/data/auth/authenticator';
import type { PreviewServices } from '../../../dev/preview/create-services';
import { findSignInCode } from '../../../dev/mail-inbox/received-mail';
import type { ThrowawayStack } from '../../server/throwaway-stack';
import { alignBrowserClock } from './clock';
import type { TestUser } from './users';

/** Points the preview in `page` at `stack`, with the server's date and any FONT_SCALE. */
export async function connectPage(page: Page, stack: ThrowawayStack): Promise<void> {
  await alignBrowserClock(page.context());
  await page.addInitScript((settings) => Object.assign(window, settings), {
    apiUrl: stack.url,
    fontScale: Number(process.env.FONT_SCALE),
  });
}

/** Runs `configure` in the page before the app starts, on every later load. It captures nothing. */
export async function configureFakes(
  page: Page,
  configure: (fakes: PreviewServices) => void,
): Promise<void> {
  await page.addInitScript(`(window.configureFakes ??= []).push(${configure.toString()})`);
}

/** Opens the app at `route`, signed in as `user`. A later reload keeps what the app stored. */
export async function openApp(page: Page, user: TestUser, route = '/'): Promise<void> {
  await page.addInitScript(
    ({ key, credentials }) => {
      if (localStorage.getItem(credentials.user.id) !== null) return;
      localStorage.setItem(credentials.user.id, 'seeded');
      localStorage.setItem(key, JSON.stringify(credentials));
    },
    { key: CREDENTIALS_KEY, credentials: user.credentials },
  );
  await page.goto(route);
}

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

export async function selectOption(page: Page, name: string): Promise<void> {
  await page.getByRole('radio', { name, exact: true }).click();
}

/** Presses a button of the open confirmation dialog. */
export async function respondToConfirmation(page: Page, buttonName: string): Promise<void> {
  await page
    .getByTestId('confirmation')
    .getByRole('button', { name: buttonName, exact: true })
    .click();
}

export async function requestSignInCode(page: Page, email: string): Promise<void> {
  await page.getByLabel('Email', { exact: true }).fill(email);
  await pressButton(page, 'Email me a code');
}

/** Signs in on the Sign-in screen with the code that the server mailed. */
export async function signIn(page: Page, stack: ThrowawayStack, email: string): Promise<void> {
  await requestSignInCode(page, email);
  const codeField = page.getByLabel('Sign-in code');
  await codeField.waitFor();
  await codeField.fill(findSignInCode(stack.inbox.mails, email) ?? '');
}

export async function completeOnboarding(page: Page, displayName = 'Athlete A'): Promise<void> {
  await page.getByLabel('Display name').fill(displayName);
  await pressButton(page, 'Start training');
}
