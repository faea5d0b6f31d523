import {
  completeOnboarding,
  expect,
  generateEmail,
  requestSignInCode,
  signIn,
  test,
} from './fixtures';

test('acceptance check 1: a new account sees the first-workout prompt on Home', async ({
  page,
  stack,
}) => {
  await page.goto('/');
  await signIn(page, stack, generateEmail());
  await completeOnboarding(page);

  await expect(page.getByText('Create or import your first workout')).toBeVisible();
});

test('an unreachable server shows the sign-in failure', async ({ page, stack }) => {
  await page.route(`${stack.url}/**`, (route) => route.abort('connectionrefused'));
  await page.goto('/');
  await requestSignInCode(page, generateEmail());

  await expect(page.getByText('Sign-in failed, try again')).toBeVisible();
});
