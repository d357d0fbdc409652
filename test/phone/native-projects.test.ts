import { describe, expect, test } from 'vitest';
import { testAndroidProject } from './android-cases';
import { run } from './expo';
import { testIosProject } from './ios-cases';
import { prebuilt } from './prebuild';

const project = prebuilt();

describe('the iOS project', () => testIosProject(project));
describe('the Android project', () => testAndroidProject(project));

test.each(['apple', 'android'])('autolinking finds the app’s own module for %s', async (platform) => {
  const { modules } = JSON.parse(
    await run('expo-modules-autolinking', ['resolve', '--json', '-p', platform]),
  );
  expect(JSON.stringify(modules.find(({ packageName }) => packageName === 'system-bridge'))).toContain(
    'SystemBridgeModule',
  );
});

test('autolinking finds each native module once', async () => {
  const found = JSON.parse(await run('expo-modules-autolinking', ['verify', '--json']));
  expect(found.duplicates).toEqual([]);
  expect(found.dependencies.map(({ name }) => name)).toEqual(
    expect.arrayContaining([
      'expo-iap',
      'expo-sqlite',
      'react-native-android-widget',
      'react-native-background-actions',
      'react-native-blob-util',
      'react-native-share',
      'react-native-webview',
    ]),
  );
});
