import { execFileSync, spawnSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { APP_DIRECTORY, resolveFromApp, ROOT_DIRECTORY } from './expo-cli';
import { reportCheck } from './report';

const PATCH_DIRECTORY = path.join(ROOT_DIRECTORY, 'patches');
const ML_KIT_PACKAGE = 'react-native-vision-camera-barcode-scanner';

function runAutolinking(command: string, platform: 'ios' | 'android'): unknown {
  const output = execFileSync(
    process.execPath,
    [resolveFromApp('expo/bin/autolinking'), command, '-p', platform, '--json'],
    { cwd: APP_DIRECTORY, encoding: 'utf8' },
  );
  return JSON.parse(output);
}

function listLinkedPackages(platform: 'ios' | 'android'): string[] {
  const config = runAutolinking('react-native-config', platform) as { dependencies: object };
  return Object.keys(config.dependencies);
}

/** An Expo module links a prebuilt archive, without its patch, unless it is built from source. */
function checkPatchedExpoModules(patchFileNames: string[]): void {
  const { configuration } = runAutolinking('resolve', 'android') as {
    configuration?: { buildFromSource: string[] };
  };
  const packageNames = patchFileNames.map((fileName) => fileName.replace(/\+.*/, ''));
  for (const packageName of packageNames.filter((name) => name.startsWith('expo-'))) {
    const isBuiltFromSource = configuration?.buildFromSource.includes(packageName) ?? false;
    reportCheck(`android: ${packageName} is built from source`, isBuiltFromSource);
  }
}

function checkPatch(fileName: string): void {
  const patchPath = path.join(PATCH_DIRECTORY, fileName);
  const { status } = spawnSync('git', ['apply', '--reverse', '--check', patchPath], {
    cwd: ROOT_DIRECTORY,
  });
  reportCheck(`${fileName} is applied`, status === 0);
  reportCheck(
    `${fileName} says why and until when`,
    /^Why: .*^Until: /ms.test(readFileSync(patchPath, 'utf8')),
  );
}

/** Checks the patches of the installed libraries, and which libraries a build links. */
export function checkLibraries(): void {
  const patchFileNames = readdirSync(PATCH_DIRECTORY);
  patchFileNames.forEach(checkPatch);
  checkPatchedExpoModules(patchFileNames);
  reportCheck('ios: ML Kit is not linked', !listLinkedPackages('ios').includes(ML_KIT_PACKAGE));
  reportCheck('android: ML Kit is linked', listLinkedPackages('android').includes(ML_KIT_PACKAGE));
}
