import { cpSync, existsSync, readFileSync, symlinkSync } from 'node:fs';
import { join, relative } from 'node:path';
import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';
import { beforeAll, describe, expect, test } from 'vitest';
import { scratchFolder } from '../support/phone';
import { ROOT, run } from './expo';

const APP_ID = 'org.example.converter';
const NOT_SOURCE = /^(\..*|node_modules|build|ios|android|test-results)$/;

const project = scratchFolder();
const read = (path: string) => readFileSync(join(project, path), 'utf8');

// In a copy, since prebuild rewrites package.json and would replace a developer's own native projects.
beforeAll(async () => {
  cpSync(ROOT, project, { recursive: true, filter: (path) => !NOT_SOURCE.test(relative(ROOT, path)) });
  symlinkSync(join(ROOT, 'node_modules'), join(project, 'node_modules'));
  await run('expo', ['prebuild', '--no-install'], { cwd: project, env: { APP_ID } });
});

describe('the iOS project', () => {
  const info = () => plist.parse(read('ios/OfflineConverter/Info.plist'));

  test('takes its identifier from configuration, and starts at the WebKit that the engine is built for', () => {
    const settings = read('ios/OfflineConverter.xcodeproj/project.pbxproj');
    const valuesOf = (name: string) => new Set(settings.match(new RegExp(`(?<=${name} = "?)[^";]+`, 'g')));
    expect(valuesOf('PRODUCT_BUNDLE_IDENTIFIER')).toContain(APP_ID);
    expect(valuesOf('IPHONEOS_DEPLOYMENT_TARGET')).toEqual(new Set(['16.4']));
  });

  test('shows the app folder in Files, follows dark mode and uses scenes', () => {
    expect(info()).toMatchObject({
      UIFileSharingEnabled: true,
      LSSupportsOpeningDocumentsInPlace: true,
      UIUserInterfaceStyle: 'Automatic',
      UIApplicationSceneManifest: expect.anything(),
    });
  });

  test('explains its use of Photos, and asks for no camera, microphone or background audio', () => {
    expect(info().NSPhotoLibraryUsageDescription).toContain('To convert');
    expect(info().NSPhotoLibraryAddUsageDescription).toContain('To add');
    expect(Object.keys(info()).filter((key) => /Camera|Microphone|BackgroundModes/.test(key))).toEqual([]);
  });
});

describe('the Android project', () => {
  const readManifest = async (path: string) =>
    (await AndroidConfig.Manifest.readAndroidManifestAsync(path)).manifest;
  const ownManifest = () => readManifest(join(project, 'android/app/src/main/AndroidManifest.xml'));

  test('takes its identifier from configuration, and starts at Android 11', () => {
    expect(read('android/app/build.gradle')).toContain(`applicationId '${APP_ID}'`);
    expect(read('android/gradle.properties')).toContain('android.minSdkVersion=30');
  });

  test('stays out of cloud backup', async () => {
    expect((await ownManifest()).application[0].$['android:allowBackup']).toBe('false');
  });

  test("with its libraries' manifests, asks only for the permissions that the app uses", async () => {
    const { dependencies } = JSON.parse(read('package.json'));
    const libraries = Object.keys(dependencies)
      .map((name) => join(ROOT, 'node_modules', name, 'android/src/main/AndroidManifest.xml'))
      .filter((path) => existsSync(path));
    const manifests = await Promise.all([ownManifest(), ...libraries.map(readManifest)]);
    const declared = manifests.flatMap((manifest) => manifest['uses-permission'] ?? []).map(({ $ }) => $);
    const namesOf = (entries) => new Set(entries.map((entry) => entry['android:name'].split('.').at(-1)));
    const removed = namesOf(declared.filter((entry) => entry['tools:node'] === 'remove'));

    expect([...namesOf(declared)].filter((name) => !removed.has(name)).sort()).toEqual([
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'BILLING',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'VIBRATE',
      'WAKE_LOCK',
    ]);
  });
});

test('autolinking finds each native module once', async () => {
  const found = JSON.parse(await run('expo-modules-autolinking', ['verify', '--json']));
  expect(found.duplicates).toEqual([]);
  expect(found.dependencies.map(({ name }) => name)).toEqual(
    expect.arrayContaining([
      'expo-iap',
      'expo-sqlite',
      'react-native-blob-util',
      'react-native-share',
      'react-native-webview',
    ]),
  );
});
