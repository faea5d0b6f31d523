import { buildSession } from '../factories';
import { expect, openApp, pressButton, test } from './fixtures';

test("Stats shows the server's analysis of the weekly totals", async ({ page, createUser }) => {
  const user = await createUser();
  for (let index = 0; index < 3; index += 1)
    await user.saveRecord('sessions', buildSession({ startedAt: new Date().toISOString() }));
  await openApp(page, user, '/stats');
  await pressButton(page, 'Analyse with AI');

  await expect(
    page.getByRole('dialog').getByText('This week so far: 3 sessions, 30 reps'),
  ).toBeVisible();
});
