import eslint from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescriptEslint from 'typescript-eslint';

const HERMES_MESSAGE = 'Hermes does not implement this, although Node and Chromium do.';
const TEST_FILES = ['test/**', '**/*.test.{ts,tsx}', '*.config.ts'];

/** The globals of Node and browsers that React Native, Expo and Metro also provide. */
const PHONE_GLOBALS = new Set(
  `AbortController AbortSignal atob Blob btoa cancelAnimationFrame cancelIdleCallback clearImmediate
  clearInterval clearTimeout console DOMException fetch File FileReader FormData Headers performance
  process queueMicrotask Request requestAnimationFrame requestIdleCallback require Response
  setImmediate setInterval setTimeout structuredClone TextDecoder TextEncoder URL URLSearchParams
  WebSocket XMLHttpRequest`.split(/\s+/),
);
const MISSING_GLOBALS = [
  ...Object.keys({ ...globals.browser, ...globals.node }).filter(
    (name) => !PHONE_GLOBALS.has(name),
  ),
  'Atomics',
  'Iterator',
  'SharedArrayBuffer',
];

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
    // The code that runs on a phone. Type checking rejects the built-ins newer than ES2023.
    files: ['apps/mobile/**/*.{ts,tsx}', 'packages/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        {
          globals: [
            ...MISSING_GLOBALS.map((name) => ({ name, message: HERMES_MESSAGE })),
            { name: '__DEV__', message: 'An entry point passes fakes in; no flag selects them.' },
          ],
          checkGlobalObject: true,
        },
      ],
      'no-restricted-properties': [
        'error',
        ...[
          { property: 'toSorted' },
          { property: 'formatRange' },
          { property: 'formatRangeToParts' },
          { property: 'throwIfAborted' },
          { object: 'Object', property: 'groupBy' },
          { object: 'Map', property: 'groupBy' },
          { object: 'Array', property: 'fromAsync' },
          {
            object: 'Intl',
            allowProperties: ['Collator', 'DateTimeFormat', 'getCanonicalLocales', 'NumberFormat'],
          },
        ].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Property[key.name=/^(compactDisplay|notation|signDisplay)$/]',
          message: "On iOS, Hermes's Intl.NumberFormat does not support this option.",
        },
        {
          selector: "NewExpression[callee.name='TextDecoder'] > Literal[value!='utf-8']",
          message: "Expo's TextDecoder reads only 'utf-8'.",
        },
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
