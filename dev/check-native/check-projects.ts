import {
  cpSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { APP_DIRECTORY, ROOT_DIRECTORY, runExpo } from './expo-cli';
import { checkItems, reportCheck } from './report';

const ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'BLUETOOTH',
  'BLUETOOTH_ADMIN',
  'BLUETOOTH_CONNECT',
  'BLUETOOTH_SCAN',
  'CAMERA',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_LOCATION',
  'INTERNET',
  // expo-task-manager crashes on the first background location update without it.
  'RECEIVE_BOOT_COMPLETED',
  // Without it, the notification at the end of a rest can be late.
  'SCHEDULE_EXACT_ALARM',
  'VIBRATE',
];
/** Since Android 12 the GPU delegate can load only the vendor libraries that are declared. */
const ANDROID_GPU_LIBRARIES = [
  'libGLES_mali.so',
  'libOpenCL-pixel.so',
  'libOpenCL.so',
  'libPVROCL.so',
];
/** The resizer needs Vulkan's hardware buffer extensions. */
const MIN_ANDROID_SDK_VERSION = 28;

const IOS_USAGE_DESCRIPTIONS = [
  'NSBluetoothAlwaysUsageDescription',
  'NSCalendarsFullAccessUsageDescription',
  'NSCalendarsUsageDescription',
  'NSCameraUsageDescription',
  // Added by expo-dev-client, which finds Metro with it.
  'NSLocalNetworkUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  // The audio and camera libraries link recording APIs.
  'NSMicrophoneUsageDescription',
  // expo-location links Core Motion.
  'NSMotionUsageDescription',
  // expo-calendar links the reminders API.
  'NSRemindersFullAccessUsageDescription',
  'NSRemindersUsageDescription',
];
/** expo-task-manager adds `fetch`. */
const IOS_BACKGROUND_MODES = ['audio', 'bluetooth-central', 'fetch', 'location'];

const UNCOPIED_NAMES = ['node_modules', 'src', 'android', 'ios', 'dist', '.expo'];

function listCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map((match) => match[1] ?? '');
}

function checkAndroidProject(directory: string): void {
  const manifest = readFileSync(path.join(directory, 'app/src/main/AndroidManifest.xml'), 'utf8');
  const permissionPattern =
    /<uses-permission android:name="(?:android\.permission\.)?([^"]+)"(?![^>]*tools:node="remove")/g;
  checkItems(
    'android: permissions',
    listCaptures(manifest, permissionPattern),
    ANDROID_PERMISSIONS,
  );
  reportCheck(
    'android: no permission is declared again with uses-permission-sdk-23',
    !manifest.includes('<uses-permission-sdk-23'),
  );
  checkItems(
    'android: optional GPU libraries',
    listCaptures(manifest, /<uses-native-library android:name="([^"]+)" android:required="false"/g),
    ANDROID_GPU_LIBRARIES,
  );
  reportCheck(
    "android: the server's links open the app",
    /android:autoVerify="true"(?:(?!<\/intent-filter>).)*android:pathPrefix="\/link\/"/s.test(
      manifest,
    ),
  );

  const properties = readFileSync(path.join(directory, 'gradle.properties'), 'utf8');
  const [minSdkVersion] = listCaptures(properties, /^android\.minSdkVersion=(\d+)/gm);
  reportCheck(
    `android: minSdkVersion is at least ${MIN_ANDROID_SDK_VERSION}`,
    Number(minSdkVersion) >= MIN_ANDROID_SDK_VERSION,
  );
}

function checkIosProject(directory: string): void {
  const projectName = readdirSync(directory).find((name) => name.endsWith('.xcodeproj')) ?? '';
  const { name: targetName } = path.parse(projectName);
  const readTargetFile = (name: string) =>
    readFileSync(path.join(directory, targetName, name), 'utf8');
  const entitlements = readTargetFile(`${targetName}.entitlements`);
  reportCheck(
    'ios: the app is entitled to push and universal links',
    entitlements.includes('aps-environment') && entitlements.includes('applinks:'),
  );

  const plist = readTargetFile('Info.plist');
  const descriptionPattern = /<key>(\w+UsageDescription)<\/key>\s*<string>[^<]+</g;
  checkItems(
    'ios: usage descriptions',
    listCaptures(plist, descriptionPattern),
    IOS_USAGE_DESCRIPTIONS,
  );

  const [modes = ''] = listCaptures(
    plist,
    /<key>UIBackgroundModes<\/key>\s*<array>(.*?)<\/array>/gs,
  );
  checkItems('ios: background modes', listCaptures(modes, /<string>(.*?)</g), IOS_BACKGROUND_MODES);
  reportCheck(
    'ios: the app has the scene life cycle, which Xcode 27 requires',
    plist.includes('<key>UIApplicationSceneManifest</key>'),
  );
}

/** Copies the app's configuration to `workspaceDirectory`, and returns the directory of the copy. */
function copyApp(workspaceDirectory: string): string {
  const projectDirectory = path.join(workspaceDirectory, 'mobile');
  cpSync(APP_DIRECTORY, projectDirectory, {
    recursive: true,
    filter: (source) => !UNCOPIED_NAMES.includes(path.relative(APP_DIRECTORY, source)),
  });
  for (const [source, target] of [
    [ROOT_DIRECTORY, workspaceDirectory],
    [APP_DIRECTORY, projectDirectory],
  ] as const) {
    const modulesDirectory = path.join(source, 'node_modules');
    if (existsSync(modulesDirectory)) {
      symlinkSync(modulesDirectory, path.join(target, 'node_modules'), 'junction');
    }
  }
  return projectDirectory;
}

/** Generates the native projects from a copy of the app, so a developer's own stay untouched. */
export function checkProjects(): void {
  const workspaceDirectory = mkdtempSync(path.join(tmpdir(), 'check-native-'));
  try {
    const projectDirectory = copyApp(workspaceDirectory);
    runExpo(projectDirectory, ['prebuild', '--no-install']);
    checkAndroidProject(path.join(projectDirectory, 'android'));
    checkIosProject(path.join(projectDirectory, 'ios'));
  } finally {
    rmSync(workspaceDirectory, { recursive: true, force: true });
  }
}
