import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { cp, mkdtemp, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { execa } from 'execa';
import { expo } from './expo';

// Neither step needs a phone SDK. Neither compiles native code.

/** Gradle adds the modules' own manifests to the app's, so these are read from both. */
const ANDROID_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'CAMERA',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
];
const IOS_PERMISSIONS = ['NSCameraUsageDescription', 'NSFaceIDUsageDescription'];

function namesIn(text: string, pattern: RegExp): string[] {
  return [...new Set(text.match(pattern))].sort();
}

async function manifestsOfModules(): Promise<string[]> {
  const { stdout } = await execa('expo-modules-autolinking', ['search', '--platform', 'android', '--json'], {
    cwd: 'apps/mobile',
    preferLocal: true,
  });
  const modules: Record<string, { path: string }> = JSON.parse(stdout);
  return Object.values(modules)
    .map(({ path }) => join(path, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .map((file) => readFileSync(file, 'utf8'));
}

async function checkAndroid(project: string): Promise<void> {
  const manifest = readFileSync(join(project, 'android/app/src/main/AndroidManifest.xml'), 'utf8');
  const all = [manifest, ...(await manifestsOfModules())].join('\n');
  const asked = namesIn(all, /(?<=<uses-permission[^>]*permission\.)\w+/g);
  const removed = namesIn(manifest, /(?<=permission\.)\w+(?="[^>]*tools:node="remove")/g);

  assert.deepEqual(
    asked.filter((name) => !removed.includes(name)),
    ANDROID_PERMISSIONS,
  );
  assert.match(manifest, /android:allowBackup="false"/);
  assert.match(manifest, /android:scheme="childminder"/);
  assert.doesNotMatch(manifest, /usesCleartextTraffic/);
}

function checkIos(project: string): void {
  const read = (file: string): string => readFileSync(join(project, 'ios/ChildminderAdmin', file), 'utf8');

  for (const file of [
    'Info.plist',
    'Supporting/nl.lproj/InfoPlist.strings',
    'Supporting/en.lproj/InfoPlist.strings',
  ])
    assert.deepEqual(namesIn(read(file), /NS\w+UsageDescription/g), IOS_PERMISSIONS);
  assert.match(read('Info.plist'), /NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
  assert.match(read('Info.plist'), /<string>childminder<\/string>/);
  assert.match(read('PrivacyInfo.xcprivacy'), /NSPrivacyTracking<\/key>\s*<false\/>/);
  assert.doesNotMatch(read('ChildminderAdmin.entitlements'), /<key>/);
}

/** In a copy, since prebuild rewrites package.json and would replace a developer's own native folders. */
async function checkNativeProjects(): Promise<void> {
  const project = await mkdtemp(join(tmpdir(), 'childminder-prebuild-'));
  try {
    for (const name of ['app.json', 'app.config.ts', 'package.json', 'assets'])
      await cp(join('apps/mobile', name), join(project, name), { recursive: true });
    await symlink(resolve('node_modules'), join(project, 'node_modules'), 'junction');
    await expo(['prebuild', project, '--no-install']);
    await checkAndroid(project);
    checkIos(project);
  } finally {
    await rm(project, { recursive: true });
  }
}

await checkNativeProjects();
// Compiling for Hermes catches imports and syntax that only a browser accepts.
await expo(['export', '--platform', 'android', '--platform', 'ios', '--output-dir', 'dist/phones'], {
  EXPO_PUBLIC_SERVER_URL: 'https://childminder.example',
});
