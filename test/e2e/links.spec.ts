import { createCompetitionLinkEndpoint, formatLinkPath } from '@fitness/domain/links';

import { expect, generateEmail, pressButton, signIn, test } from './fixtures';
import { createCompetition } from './support/competitions';

test('a newcomer joins an invite-only competition from its link', async ({
  page,
  stack,
  createUser,
}) => {
  const owner = await createUser();
  const id = await createCompetition(stack, owner, { visibility: 'invite' });
  const { token } = await owner.call(createCompetitionLinkEndpoint, { params: { id } });

  await page.goto(formatLinkPath({ type: 'competition', token }));
  await signIn(page, stack, generateEmail());
  await page.getByLabel('Display name').fill('Athlete A');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Join competition');

  await expect(page.getByRole('button', { name: '2 participants' })).toBeVisible();
});
