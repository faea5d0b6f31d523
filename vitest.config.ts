import path from 'node:path';

import { defineConfig } from 'vitest/config';

process.env.TZ = 'UTC';

export default defineConfig({
  resolve: { alias: { '@': path.join(import.meta.dirname, 'apps/mobile/src') } },
  test: {
    // No test mocks a module, so the files of a worker share their imports.
    isolate: false,
    projects: [
      {
        extends: true,
        test: { name: 'unit', include: ['{packages,dev}/**/*.test.ts'], testTimeout: 60_000 },
      },
      {
        extends: true,
        test: {
          name: 'server',
          include: ['apps/server/**/*.test.ts', 'test/server/**/*.test.ts'],
          globalSetup: 'test/server/global-setup.ts',
          testTimeout: 60_000,
          hookTimeout: 60_000,
        },
      },
    ],
  },
});
