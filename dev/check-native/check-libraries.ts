import { execFileSync, spawnSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { APP_DIRECTORY, resolveFromApp, ROOT_DIRECTORY } from './expo-cli';
import { reportCheck } from './report';

const PATCH_DIRECTORY = path.join(ROOT_DIRECTORY, 'patches');
const ML_KIT_PACKAGE = 'react-native-vision-camera-barcode-scanner';

function listLinkedPackages(platform: 'ios' | 'android'): string[] {
  const output = execFileSync(
    process.execPath,
    [resolveFromApp('expo/bin/autolinking'), 'react-native-config', '-p', platform, '--json'],
    { cwd: APP_DIRECTORY, encoding: 'utf8' },
  );
  return Object.keys((JSON.parse(output) as { dependencies: object }).dependencies);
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
  readdirSync(PATCH_DIRECTORY).forEach(checkPatch);
  reportCheck('ios: ML Kit is not linked', !listLinkedPackages('ios').includes(ML_KIT_PACKAGE));
  reportCheck('android: ML Kit is linked', listLinkedPackages('android').includes(ML_KIT_PACKAGE));
}
