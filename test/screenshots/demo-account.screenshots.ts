import { createAnalysisEndpoint } from '@fitness/domain/analysis';

import { DEMO_EMAIL, seedDemoData } from '../../dev/seed/seed-demo-data';
import { expect, pressButton, selectOption, signIn, test } from '../e2e/fixtures';
import { captureState, scrollScreen } from './capture';

test.beforeEach(async ({ page, stack }) => {
  await seedDemoData(stack.databaseUrl);
  await page.goto('/');
  await signIn(page, stack, DEMO_EMAIL);
  await expect(page.getByText('Your competitions')).toBeVisible();
  await expect(page.getByRole('button', { name: '12-week streak' })).toBeVisible();
});

test('home', async ({ page }) => {
  await captureState(page, 'home--populated', ['small']);
  await scrollScreen(page);
  await captureState(page, 'home--populated-end');
});

test('inbox, total competition and summary', async ({ page }) => {
  await pressButton(page, /^Notifications/);
  await captureState(page, 'inbox--demo');
  await page.goto('/compete');
  await pressButton(page, /^50 km in 30 days/);
  await page.getByText('Athlete G').waitFor();
  await captureState(page, 'competition--demo-total');
  await page.goto('/history');
  await page
    .getByRole('button', { name: /^Push day/ })
    .first()
    .click();
  await page.getByRole('heading', { name: 'Push day' }).waitFor();
  await captureState(page, 'summary--demo');
});

test('stats', async ({ page }) => {
  await page.getByRole('tab', { name: 'Stats' }).click();
  await captureState(page, 'stats--populated', ['small']);
  await pressButton(page, 'Previous week');
  await selectOption(page, 'Tonnage');
  await captureState(page, 'stats--previous-week-tonnage', ['small']);
  await scrollScreen(page, 480);
  await captureState(page, 'stats--muscles');
  await scrollScreen(page);
  await captureState(page, 'stats--populated-end');

  await pressButton(page, 'See all: Personal records');
  await captureState(page, 'records--populated');
  await pressButton(page, /^Bench press, Heaviest weight/);
  await captureState(page, 'exercise--records', ['small']);
  await selectOption(page, 'History');
  await captureState(page, 'exercise--history');
  await selectOption(page, 'How to');
  await captureState(page, 'exercise--instructions');
  await page.goto('/exercises');
  await page.getByLabel('Search exercises').waitFor();
  await captureState(page, 'exercises--populated');
  await page.goto('/exercise?exerciseId=deadlift');
  await selectOption(page, 'Records');
  await captureState(page, 'exercise--empty');
  await page.goto('/progress?metric=distanceM&subject=running');
  await page.getByText('Latest').waitFor();
  await captureState(page, 'progress--populated');

  await page.goto('/history');
  await page.getByRole('button', { name: 'Edit history' }).waitFor();
  await captureState(page, 'history--populated');
  await pressButton(page, 'Edit history');
  await captureState(page, 'history--editing', ['small']);
});

test('analysis', async ({ page }) => {
  const analysisUrl = `**${createAnalysisEndpoint.path}`;
  const rejectAnalysis = (status, errorCode) =>
    page.route(analysisUrl, (route) =>
      route.fulfill({
        status,
        json: { errorCode, message: errorCode },
        headers: { 'access-control-allow-origin': '*' },
      }),
    );
  await page.getByRole('tab', { name: 'Stats' }).click();

  await page.evaluate(() => window.fakes.network.setOnline(false));
  await pressButton(page, 'Analyse with AI');
  await captureState(page, 'analysis--offline');

  await page.evaluate(() => window.fakes.network.setOnline(true));
  await rejectAnalysis(500, 'internal_error');
  await pressButton(page, 'Retry');
  await captureState(page, 'analysis--error');

  await rejectAnalysis(429, 'analysis_limit_reached');
  await pressButton(page, 'Retry');
  await captureState(page, 'analysis--limit-reached');

  await page.unroute(analysisUrl);
  await pressButton(page, 'Close');
  await pressButton(page, 'Analyse with AI');
  await expect(page.getByText('Based on your weekly totals')).toBeVisible();
  await captureState(page, 'analysis--populated');

  await pressButton(page, 'Close');
  await scrollScreen(page, 560);
  await captureState(page, 'stats--analysis');
  await pressButton(page, 'Saved analyses');
  await captureState(page, 'analyses--populated');
});
