// What can be known about the phone builds without a phone or its SDK. Further arguments go to `expo export`.
import assert from 'node:assert/strict';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, statSync, symlinkSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { APP_DIR, runExpo } from './expo.js';

const PLATFORMS = ['android', 'ios'];

const ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'CAMERA',
  'DETECT_SCREEN_CAPTURE',
  'INTERNET',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'VIBRATE',
];

const IOS_USAGE = ['Camera', 'FaceID', 'LocalNetwork', 'LocationWhenInUse', 'Motion', 'PhotoLibrary'];

// React Native is the host, and the status bar has native code on Android alone.
const NOT_LINKED = { android: ['react-native'], ios: ['expo-status-bar', 'react-native'] };

const json = (args, options) => JSON.parse(runExpo([...args, '--json'], options));
const autolinking = (...args) => json(args, { bin: 'autolinking' });

/** Package name → its Android source folder (none on iOS), for Expo's modules and React Native's. */
function linkedOn(platform) {
  const { modules } = autolinking('resolve', '--platform', platform === 'ios' ? 'apple' : platform);
  const { dependencies } = autolinking('react-native-config', '--platform', platform);
  return new Map([
    ...Object.values(dependencies).map(({ name, platforms }) => [name, platforms.android?.sourceDir]),
    ...modules.map(({ packageName, projects }) => [packageName, projects?.[0]?.sourceDir]),
  ]);
}

/** Gradle merges each library's own manifest into the app's. */
function permissionsAskedBy(sourceDir) {
  const manifest = path.join(sourceDir, 'src/main/AndroidManifest.xml');
  const xml = existsSync(manifest) ? readFileSync(manifest, 'utf8') : '';
  return [...xml.matchAll(/<uses-permission[^>]*?android:name="([^"]+)"/g)].map(([, name]) => name);
}

const linked = Object.fromEntries(PLATFORMS.map((platform) => [platform, linkedOn(platform)]));
const { android, ios } = json(['config', '--type', 'introspect'])._internal.modResults;

test('Android asks for exactly the permissions that the app needs, and is not backed up', () => {
  const { manifest } = android.manifest;
  const own = manifest['uses-permission'].map(({ $ }) => $);
  const removed = own
    .filter((entry) => entry['tools:node'] === 'remove')
    .map((entry) => entry['android:name']);
  const asked = new Set([
    ...own.map((entry) => entry['android:name']),
    ...[...linked.android.values()].filter(Boolean).flatMap(permissionsAskedBy),
  ]);

  assert.deepEqual(
    [...asked].filter((name) => !removed.includes(name)).sort(),
    ANDROID_PERMISSIONS.map((name) => `android.permission.${name}`),
  );
  assert.equal(manifest.application[0].$['android:allowBackup'], 'false');
});

test('iOS explains exactly the access that the app needs, and insists on TLS', () => {
  const { infoPlist } = ios;
  assert.deepEqual(
    Object.keys(infoPlist)
      .filter((key) => key.endsWith('UsageDescription'))
      .sort(),
    IOS_USAGE.map((name) => `NS${name}UsageDescription`),
  );
  assert.equal(infoPlist.UIBackgroundModes, undefined);
  assert.equal(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
});

test('iOS keeps the local network’s sentence in release builds', () => {
  // The dev launcher supplies one of its own, and strips that one from them.
  assert.match(ios.infoPlist.NSLocalNetworkUsageDescription, /HR server/);
});

test('iOS marks unsent faces and sick notes as not for iCloud, at each launch', (t) => {
  const project = mkdtempSync(path.join(os.tmpdir(), 'hris-ios-'));
  t.after(() => rmSync(project, { recursive: true }));
  for (const name of ['app.config.cjs', 'package.json', 'plugins', 'assets'])
    cpSync(path.join(APP_DIR, name), path.join(project, name), { recursive: true });
  symlinkSync(path.join(APP_DIR, '../node_modules'), path.join(project, 'node_modules'), 'junction');
  runExpo(['prebuild', project, '--platform', 'ios', '--no-install']);

  const delegate = readFileSync(path.join(project, 'ios/CompanyHR/AppDelegate.swift'), 'utf8');
  assert.match(
    delegate,
    /didFinishLaunchingWithOptions[^}]+\.documentDirectory[^}]+isExcludedFromBackup = true/,
  );
});

test('every native library links on both platforms, and none twice', () => {
  const { dependencies } = JSON.parse(readFileSync(path.join(APP_DIR, 'package.json'), 'utf8'));
  const installed = autolinking('verify');
  const native = [
    ...installed.searchPaths,
    ...installed.dependencies.filter(({ name }) => name in dependencies),
  ];

  assert.deepEqual(installed.duplicates, []);
  assert.ok(native.some(({ name }) => name === 'expo-camera'));
  for (const platform of PLATFORMS) {
    assert.deepEqual(
      native.map(({ name }) => name).filter((name) => !linked[platform].has(name)),
      NOT_LINKED[platform],
    );
  }
});

test('the Android and iOS bundles export', (t) => {
  const folder = mkdtempSync(path.join(os.tmpdir(), 'hris-bundles-'));
  t.after(() => rmSync(folder, { recursive: true }));
  // Hermes's compiler is not published for Linux on Arm.
  const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  runExpo([
    'export',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    '--output-dir',
    folder,
    ...bytecode,
    ...process.argv.slice(2),
  ]);

  const { fileMetadata } = JSON.parse(readFileSync(path.join(folder, 'metadata.json'), 'utf8'));
  assert.deepEqual(Object.keys(fileMetadata).sort(), PLATFORMS);
  for (const { bundle } of Object.values(fileMetadata)) {
    t.diagnostic(`${bundle}: ${(statSync(path.join(folder, bundle)).size / 1e6).toFixed(1)} MB`);
  }
});
