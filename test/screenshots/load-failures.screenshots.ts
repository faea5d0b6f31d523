import { randomUUID } from 'node:crypto';

import type { Route } from '@playwright/test';

import { expect, openApp, test } from '../e2e/fixtures';
import { captureState } from './capture';

const ROUTES_BY_SCREEN = {
  competition: `/competitions/${randomUUID()}`,
  event: `/events/${randomUUID()}`,
  friends: '/friends',
  'shared-workout': `/workouts/${randomUUID()}?authorId=${randomUUID()}`,
};
const SHARED_CONTENT_URL = /\/v1\/(competitions|events|friends|shared-workouts)/;

for (const [screenName, route] of Object.entries(ROUTES_BY_SCREEN)) {
  test(`${screenName} while loading and after a failure`, async ({ page, createUser }) => {
    const heldRoutes: Route[] = [];
    await page.route(SHARED_CONTENT_URL, (heldRoute) => heldRoutes.push(heldRoute));
    await openApp(page, await createUser(), route);
    await expect(page.getByRole('progressbar')).toBeVisible();
    await captureState(page, `${screenName}--loading`);

    await page.route(SHARED_CONTENT_URL, (newRoute) => newRoute.abort());
    await Promise.all(heldRoutes.map((heldRoute) => heldRoute.abort()));
    await expect(page.getByText('Could not load')).toBeVisible();
    await captureState(page, `${screenName}--error`);
  });
}
