import type { KnipConfig } from 'knip';

export default {
  ignoreExportsUsedInFile: true,
  workspaces: {
    '.': {
      entry: [
        'dev/cli/*.ts',
        'bench/**/main.ts',
        'test/e2e/support/global-setup.ts',
        'test/mobile/**/*.test.tsx',
        'test/mobile/{setup.ts,actual-reanimated.cjs}',
      ],
    },
    'apps/mobile': { entry: ['src/app/**/*.tsx', 'metro.config.cjs'] },
    'apps/server': { entry: ['src/main.ts', 'src/**/*.test.ts'] },
    'dev/preview': { entry: ['metro.config.cjs'] },
    'packages/*': { entry: ['src/**/*.test.ts'], includeEntryExports: true },
  },
} satisfies KnipConfig;
