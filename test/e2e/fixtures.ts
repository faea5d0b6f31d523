import { test as baseTest, expect, type Page } from '@playwright/test';

import type { Profile } from '@fitness/domain/profile';

import { startThrowawayStack, type ThrowawayStack } from '../server/throwaway-stack';
import { connectPage } from './support/app';
import { createTestUser, type TestUser } from './support/users';

interface TestFixtures {
  createUser: (profileFields?: Partial<Profile>) => Promise<TestUser>;
  /** Opens another phone, which has its own storage. */
  createPage: () => Promise<Page>;
}

export const test = baseTest.extend<TestFixtures, { stack: ThrowawayStack }>({
  /** The real server, PostgreSQL and SMTP inbox. The tests of one worker share it. */
  stack: [
    async ({ playwright: _playwright }, provide) => {
      const stack = await startThrowawayStack(
        { TILE_DIRECTORY: process.env.TILE_DIRECTORY },
        { allowedOrigins: [new URL(process.env.PREVIEW_URL).origin] },
      );
      await provide(stack);
      await stack.close();
    },
    { scope: 'worker' },
  ],
  baseURL: async ({ stack: _stack }, provide) => provide(process.env.PREVIEW_URL),
  page: async ({ page, stack }, provide) => {
    const uncaughtErrors: string[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error.stack ?? error.message));
    await connectPage(page, stack);
    await provide(page);
    expect(uncaughtErrors).toEqual([]);
  },
  createUser: async ({ stack }, provide) =>
    provide((profileFields) => createTestUser(stack, profileFields)),
  createPage: async ({ browser, stack }, provide) => {
    const pages: Page[] = [];
    await provide(async () => {
      const page = await browser.newPage();
      pages.push(page);
      await connectPage(page, stack);
      return page;
    });
    await Promise.all(pages.map((page) => page.close()));
  },
});

export { expect };
export * from './support/app';
export * from './support/users';
