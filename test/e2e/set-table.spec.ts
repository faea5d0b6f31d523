import { buildPushDay } from '../support/push-day';
import { expect, pressButton, test } from './fixtures';
import { logSets, openWorkoutSession, prepareSession } from './support/session';

test.beforeEach(({ page }) => prepareSession(page));

test('the push day takes one tap a set, and its second session shows the first one’s numbers', async ({
  page,
  createUser,
}) => {
  const workout = buildPushDay();
  await openWorkoutSession(page, await createUser(), workout);
  await pressButton(page, 'Turn camera off');
  await page.evaluate(() => {
    window.tapCount = 0;
    document.addEventListener('pointerdown', () => (window.tapCount += 1), true);
  });

  await logSets(page, 20);
  await expect(page.getByRole('heading', { name: 'All sets done' })).toBeVisible();
  expect(await page.evaluate(() => window.tapCount)).toBe(20);

  await pressButton(page, 'Finish workout');
  await page.waitForURL(/summary/);
  await page.clock.fastForward(1000);
  await page.goto(`/workouts/${workout.id}`);
  await pressButton(page, /^Start/);

  await expect(page.getByLabel('Bench press warm-up: Last time 40 kg × 10')).toBeVisible();
  await expect(page.getByLabel('Bench press set 4: Last time 80 kg × 8')).toBeVisible();
  await expect(page.getByLabel('Bench press set 4: 82.5 kg')).toBeVisible();
});
