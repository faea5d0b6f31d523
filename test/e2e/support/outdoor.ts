import type { Page } from '@playwright/test';

import { configureFakes } from './app';

/** Takes control of the clock and of the location fake. Call it before the app opens. */
export async function prepareOutdoorRecording(page: Page): Promise<void> {
  await page.clock.install();
  await configureFakes(page, (fakes) => fakes.location.stopSimulation());
}

/** Moves `distanceM` along the sample course in `durationSec` of simulated time. */
export async function simulateTravel(
  page: Page,
  distanceM: number,
  durationSec: number,
): Promise<void> {
  await page.clock.fastForward(durationSec * 1000);
  await page.evaluate((leg) => window.fakes.location.emitTravel(leg.distanceM, leg.durationSec), {
    distanceM,
    durationSec,
  });
}
