import { readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { APP_DIRECTORY, resolveFromApp, runExpo } from './expo-cli';
import { checkItems, reportCheck } from './report';

const PLATFORMS = ['ios', 'android'] as const;
const OUTPUT_DIRECTORY = path.join(APP_DIRECTORY, 'dist/check-native');
const MAX_BYTECODE_MB = 9;
const HERMES_MAGIC_NUMBER = Buffer.from('c61fbc03c103191f', 'hex');
const ASSET_SPECIFIERS = [
  './assets/cities.txt',
  '@fitness/pose/models/detector-crop.tflite',
  '@fitness/pose/models/landmark-crop.tflite',
  '@mediapipe/pose/pose_landmark_full.tflite',
  '@mediapipe/pose/pose_landmark_lite.tflite',
  '@mediapipe/pose/pose_solution_packed_assets.data',
];
/** Source paths are relative to the repository's root. */
const FRAME_PROCESSOR_PATH = '/apps/mobile/src/native/camera/frame-processor.ts';
const TOOLING_PATH_PATTERN = /^\/(dev|test|bench)\/|^\/(apps|packages)\/.*\.test\.tsx?$/;

type Platform = (typeof PLATFORMS)[number];

interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string; assets: { path: string }[] }>;
}

function readOutput(relativePath: string): Buffer {
  return readFileSync(path.join(OUTPUT_DIRECTORY, relativePath));
}

function checkBundle(platform: Platform, { fileMetadata }: ExportMetadata): void {
  const { bundle, assets } = fileMetadata[platform];
  const bytecode = readOutput(bundle);
  const sizeMb = bytecode.length / 1e6;
  reportCheck(
    `${platform}: the bundle is Hermes bytecode`,
    bytecode.indexOf(HERMES_MAGIC_NUMBER) === 0,
  );
  reportCheck(
    `${platform}: the bytecode is ${sizeMb.toFixed(2)} MB, of at most ${MAX_BYTECODE_MB} MB`,
    sizeMb <= MAX_BYTECODE_MB,
  );

  const assetContents = assets.map((asset) => readOutput(asset.path));
  for (const specifier of ASSET_SPECIFIERS) {
    const expectedContent = readFileSync(resolveFromApp(specifier));
    const isBundled = assetContents.some((content) => content.equals(expectedContent));
    reportCheck(`${platform}: the assets include ${specifier}`, isBundled);
  }

  const { sources } = JSON.parse(readOutput(`${bundle}.map`).toString()) as { sources: string[] };
  reportCheck(
    `${platform}: the sources include the frame processor`,
    sources.includes(FRAME_PROCESSOR_PATH),
  );
  checkItems(
    `${platform}: the sources include no development or test code`,
    sources.filter((source) => TOOLING_PATH_PATTERN.test(source)),
    [],
  );
}

/** Exports the release bundles and checks their format, size, assets and sources. */
export function checkBundles(): void {
  const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  try {
    runExpo(APP_DIRECTORY, [
      'export',
      ...platformOptions,
      '--source-maps',
      '--output-dir',
      OUTPUT_DIRECTORY,
    ]);
    const metadata = JSON.parse(readOutput('metadata.json').toString()) as ExportMetadata;
    for (const platform of PLATFORMS) checkBundle(platform, metadata);
  } finally {
    rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  }
}
