import path from 'node:path';
import process from 'node:process';

import androidPreset from 'jest-expo/android/jest-preset.js';
import iosPreset from 'jest-expo/ios/jest-preset.js';

import { TEST_START_TIME_MS } from '../../test/support/test-time.js';

process.env.TZ = 'UTC';

const rootDir = path.join(import.meta.dirname, '../..');

// These packages publish JSX, Flow or ES modules only.
const TRANSFORMED_PACKAGES = [
  '@?expo',
  '@gorhom',
  '@?react-native',
  'gifted-charts-core',
  'kdbush',
  'lucide-react-native',
  'standard-navigation',
  'supercluster',
  'uqr',
  'yaml',
];

function createProject(platform, platformPreset, testMatch) {
  const { watchPlugins: _watchPlugins, ...preset } = platformPreset;
  const babelOptions = {
    presets: ['babel-preset-expo'],
    // Metro resolves `import()` itself, and Jest does not.
    plugins: ['@babel/plugin-transform-dynamic-import'],
    // As in the app's build, `engine` keeps classes and async functions untransformed.
    caller: { name: 'metro', bundler: 'jest', platform, engine: 'hermes' },
  };
  return {
    ...preset,
    displayName: platform,
    rootDir,
    roots: ['<rootDir>/apps/mobile', '<rootDir>/test/mobile'],
    testMatch,
    fakeTimers: { now: TEST_START_TIME_MS },
    resolver: 'react-native-worklets/jest/resolver.js',
    transform: {
      ...preset.transform,
      '\\.[jt]sx?$': ['babel-jest', babelOptions],
      '\\.mjs$': ['babel-jest', babelOptions],
    },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      '^@/(.*)$': '<rootDir>/apps/mobile/src/$1',
      // Metro uses this entry. The worklets of the CommonJS build capture all of react-native.
      '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src/index.ts',
      // expo-router's test library installs this mock, which lacks what the reorderable list uses.
      '^react-native-reanimated/mock$': '<rootDir>/test/mobile/actual-reanimated.cjs',
    },
    // Reading a global is slow in Jest's sandbox, and React reads these for every element.
    sandboxInjectedGlobals: ['Array', 'Error', 'Map', 'Math', 'Object', 'Set'],
    setupFilesAfterEnv: ['<rootDir>/test/mobile/setup.ts'],
  };
}

export default {
  rootDir,
  // Routes are compiled during the first test of a file.
  testTimeout: 400_000,
  // `npm test` runs another suite at the same time, and each worker compiles the routes again.
  maxWorkers: 2,
  workerIdleMemoryLimit: '1.5GB',
  projects: [
    createProject('ios', iosPreset, ['**/*.test.ts?(x)']),
    createProject('android', androidPreset, ['<rootDir>/test/mobile/acceptance/*.test.tsx']),
  ],
};
