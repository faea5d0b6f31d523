import { expect, type Page } from '@playwright/test';

/** Moves the fake camera's figure so that its hand touches a bubble. */
export async function popHandBubble(page: Page): Promise<void> {
  await expect(page.getByRole('img', { name: 'Hand bubble' }).first()).toBeVisible();
  await page.evaluate(() => {
    const bubble = document.querySelector('[aria-label="Hand bubble"]')!;
    const { x, y, width, height } = bubble.getBoundingClientRect();
    window.fakes.camera.reachTo('hand', { x: x + width / 2, y: y + height / 2 });
  });
}
