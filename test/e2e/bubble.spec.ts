import { configureFakes, expect, openApp, pressButton, test } from './fixtures';
import { popHandBubble } from './support/bubble';

test('a bubble round syncs as a session with its score', async ({ page, createUser }) => {
  const user = await createUser();
  await page.clock.install();
  await configureFakes(page, (fakes) => fakes.camera.standStill());
  await openApp(page, user);
  await pressButton(page, 'Bubbles');
  await pressButton(page, 'Play');
  await pressButton(page, 'Start');
  await page.clock.fastForward(3000);
  await popHandBubble(page);
  const scoreLabel = await page.getByLabel(/^Score: [1-9]/).getAttribute('aria-label');
  await page.clock.fastForward(60_000);

  await expect(page).toHaveURL(/\/summary\//);
  const score = Number(scoreLabel?.replace('Score: ', ''));
  await expect
    .poll(() => user.listRecords('sessions'))
    .toMatchObject([
      { kind: 'bubble', gameMode: 'hands', state: 'finished', activeSec: 60, score },
    ]);
});
