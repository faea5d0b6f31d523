import type { BrowserContext } from '@playwright/test';

import { shiftDate } from '../../support/shift-date';
import { TEST_START_TIME_MS } from '../../support/test-time';

const OFFSET_MS = TEST_START_TIME_MS - Date.now();

// The tests and the server run in this process.
shiftDate(OFFSET_MS);

/** Gives the pages of `context` the date of this process. `page.clock` works on top of it. */
export async function alignBrowserClock(context: BrowserContext): Promise<void> {
  await context.addInitScript(shiftDate, OFFSET_MS);
}
