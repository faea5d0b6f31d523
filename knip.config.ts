import type { KnipConfig } from 'knip';

export default {
  ignoreExportsUsedInFile: true,
  workspaces: {
    '.': {
      entry: [
        'dev/cli/*.ts',
        'bench/**/main.ts',
        'test/mobile/**/*.test.tsx',
        'test/mobile/{setup.ts,actual-reanimated.cjs}',
      ],
    },
    'apps/mobile': {
      entry: ['src/app/**/*.tsx'],
      ignoreDependencies: [
        // The camera loads this peer dependency at run time.
        'react-native-vision-camera-worklets',
        // Its iOS view controller passes each screen's orientation through the development launcher.
        'expo-screen-orientation',
        // The Jest preset maps a module name to this.
        '@expo/vector-icons',
      ],
    },
    'apps/server': {
      entry: ['src/{main,moderate}.ts', 'src/**/*.test.ts'],
      // Its JSON file is resolved and read at run time.
      ignoreDependencies: ['world-atlas'],
    },
    // Expo CLI configures the bundler for these only if the workspace declares them.
    'dev/preview': { ignoreDependencies: ['@fitness/mobile', 'expo-router'] },
    'packages/*': { entry: ['src/**/*.test.ts'], includeEntryExports: true },
  },
} satisfies KnipConfig;
