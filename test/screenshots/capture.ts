import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const PHONES = {
  standard: { width: 390, height: 844, insets: { top: 47, bottom: 34, left: 0, right: 0 } },
  small: { width: 320, height: 568, insets: { top: 20, bottom: 0, left: 0, right: 0 } },
  landscape: { width: 844, height: 390, insets: { top: 0, bottom: 21, left: 47, right: 47 } },
};
type PhoneName = keyof typeof PHONES;

const TRANSITION_MS = 450;
const cdpSessionsByPage = new WeakMap();

async function emulatePhone(page: Page, phoneName: PhoneName): Promise<void> {
  const { width, height, insets } = PHONES[phoneName];
  if (!cdpSessionsByPage.has(page))
    cdpSessionsByPage.set(page, await page.context().newCDPSession(page));
  await cdpSessionsByPage.get(page).send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.setViewportSize({ width, height });
  await page.waitForTimeout(TRANSITION_MS);
}

async function checkAccessibility(page: Page, name: string): Promise<void> {
  const { violations } = await new AxeBuilder({ page })
    // Keyboard scrolling is a concern of browsers; a phone's screen reader scrolls any list.
    .options({
      resultTypes: ['violations'],
      rules: { 'scrollable-region-focusable': { enabled: false } },
    })
    .setLegacyMode()
    .analyze();
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(
        (node) => `${id}: ${node.html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`,
      ),
    );
  expect.soft(findings, `serious accessibility findings in ${name}`).toEqual([]);
}

/**
 * Writes `<name>.png` at 390×844 and checks the state with axe. `name` is `<screen>--<state>`.
 * Each of `otherPhones` adds `<name>-<phone>.png`.
 */
export async function captureState(
  page: Page,
  name: string,
  otherPhones: PhoneName[] = [],
): Promise<void> {
  const outputDirectory = process.env.SCREENSHOT_DIRECTORY ?? 'test-results/screenshots';
  for (const phoneName of [...otherPhones, 'standard'] as const) {
    await emulatePhone(page, phoneName);
    const suffix = phoneName === 'standard' ? '' : `-${phoneName}`;
    await page.screenshot({ path: path.join(outputDirectory, `${name}${suffix}.png`) });
  }
  await checkAccessibility(page, name);
}

/** Scrolls the visible vertical list to `offsetY`, or to its end. */
export async function scrollScreen(page: Page, offsetY = 100_000): Promise<void> {
  await page.evaluate((top) => {
    const containers = [...document.querySelectorAll('div')].filter(
      (element) =>
        element.checkVisibility() && /auto|scroll/.test(getComputedStyle(element).overflowY),
    );
    for (const container of containers) container.scrollTop = top;
  }, offsetY);
}
