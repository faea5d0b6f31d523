const path = require('node:path');

const rootDir = path.join(__dirname, '../..');

// These packages publish JSX, Flow or ES modules only.
const TRANSFORMED_PACKAGES = [
  '@?expo',
  '@?react-native',
  'gifted-charts-core',
  'kdbush',
  'lucide-react-native',
  'standard-navigation',
  'supercluster',
  'uqr',
  'yaml',
];

function createProject(platform, testMatch) {
  const { watchPlugins: _watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const babelOptions = {
    configFile: path.join(__dirname, 'babel.config.js'),
    caller: { name: 'metro', bundler: 'jest', platform },
  };
  return {
    ...preset,
    displayName: platform,
    rootDir,
    roots: ['<rootDir>/apps/mobile', '<rootDir>/test/mobile'],
    testMatch,
    resolver: 'react-native-worklets/jest/resolver.js',
    transform: {
      ...preset.transform,
      '\\.[jt]sx?$': ['babel-jest', babelOptions],
      '\\.mjs$': ['babel-jest', babelOptions],
    },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      // expo-router's test library installs this mock, which lacks what the reorderable list uses.
      '^react-native-reanimated/mock$': '<rootDir>/test/mobile/actual-reanimated.js',
    },
    setupFilesAfterEnv: ['<rootDir>/test/mobile/setup.ts'],
  };
}

module.exports = {
  rootDir,
  // Routes are compiled during the first test of a file.
  testTimeout: 240_000,
  projects: [
    createProject('ios', ['**/*.test.ts?(x)']),
    createProject('android', ['<rootDir>/test/mobile/acceptance/*.test.tsx']),
  ],
};
