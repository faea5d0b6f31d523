import { build, type Plugin } from 'esbuild';
import { beforeAll, expect, test } from 'vitest';

import { APP_DIRECTORY } from './expo-cli';

/** expo-router evaluates every layout at launch, and another route when it is first opened. */
const LAUNCH_FILES = [
  'index.tsx',
  'src/app/_layout.tsx',
  'src/app/sign-in.tsx',
  'src/app/(account)/_layout.tsx',
  'src/app/(account)/(tabs)/_layout.tsx',
  'src/app/(account)/(tabs)/index.tsx',
];
const OWN_SPECIFIER_PATTERN = /^(\.|@\/|@fitness\/)/;

const followOwnStaticImports: Plugin = {
  name: 'follow-own-static-imports',
  setup(builder) {
    builder.onResolve({ filter: /./ }, ({ kind, path }) => {
      const isFollowed = kind !== 'dynamic-import' && OWN_SPECIFIER_PATTERN.test(path);
      return kind === 'entry-point' || isFollowed ? undefined : { external: true };
    });
  },
};

/** Each static import that the launch reaches, as `IMPORTER -> IMPORTED`. */
let launchImports: string[];

beforeAll(async () => {
  const { metafile } = await build({
    absWorkingDir: APP_DIRECTORY,
    entryPoints: LAUNCH_FILES,
    outdir: 'dist',
    bundle: true,
    write: false,
    metafile: true,
    loader: { '.png': 'empty', '.txt': 'empty' },
    plugins: [followOwnStaticImports],
  });
  launchImports = Object.entries(metafile.inputs).flatMap(([file, { imports }]) =>
    imports.filter(({ kind }) => kind !== 'dynamic-import').map(({ path }) => `${file} -> ${path}`),
  );
});

test('the launch imports the libraries of the other adapters', () => {
  expect(launchImports).toContain('src/native/databases.ts -> expo-sqlite');
});

test.each([
  ['the importers', /packages\/domain\/src\/(import|history|workout)-files\//],
  ['the pose package', /packages\/pose\//],
  ['the camera libraries', /react-native-(vision-camera|fast-tflite)/],
  ['MapLibre', /@maplibre\//],
])('the launch does not import %s', (_description, pattern) => {
  expect(launchImports.filter((launchImport) => pattern.test(launchImport))).toEqual([]);
});
