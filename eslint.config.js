import eslint from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const HERMES_MESSAGE = 'Hermes does not implement this, although Node and Chromium do.';
const TEST_FILES = ['test/**', '**/*.test.{ts,tsx}', '*.config.ts'];

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'apps/mobile/{android,ios}', 'test-results']),
  eslint.configs.recommended,
  typescriptEslint.configs.recommendedTypeChecked,
  {
    languageOptions: {
      parserOptions: {
        project: ['./tsconfig.node.json', './tsconfig.app.json'],
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      // Interfaces and Fastify handlers require promises from functions that await nothing.
      '@typescript-eslint/require-await': 'off',
      // Services are objects of closures, and none of their functions reads `this`.
      '@typescript-eslint/unbound-method': 'off',
    },
  },
  {
    files: [...TEST_FILES, '**/*.{js,cjs}'],
    extends: [typescriptEslint.configs.disableTypeChecked],
  },
  {
    files: ['**/*.cjs'],
    languageOptions: {
      sourceType: 'commonjs',
      globals: { __dirname: 'readonly', jest: 'readonly' },
    },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['apps/mobile/**', 'dev/{fakes,preview}/**'],
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: ['apps/mobile/**', 'packages/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        ...['crypto', 'Iterator'].map((name) => ({ name, message: HERMES_MESSAGE })),
        { name: '__DEV__', message: 'An entry point passes fakes in; no flag selects them.' },
      ],
      'no-restricted-properties': [
        'error',
        ...[
          { property: 'toSorted' },
          { object: 'Object', property: 'groupBy' },
          { object: 'Map', property: 'groupBy' },
          { object: 'Array', property: 'fromAsync' },
          { object: 'Intl', property: 'PluralRules' },
          { object: 'Intl', property: 'RelativeTimeFormat' },
        ].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE })),
      ],
      'no-restricted-imports': [
        'error',
        ...['lucide-react-native', 'date-fns'].map((name) => ({
          name,
          message: 'Import by subpath: the barrel bundles every module.',
        })),
      ],
    },
  },
);
