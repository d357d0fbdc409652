import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { AndroidConfig } from 'expo/config-plugins';
import { expect, test } from 'vitest';
import { ROOT } from './expo';
import { APP_ID, APP_SCHEME, languages } from './prebuild';

const MODULE = 'native/modules/system-bridge/android/src/main';
const RESOURCES = 'android/app/src/main/res';

export function testAndroidProject({ folder, read }) {
  const readManifest = async (path: string) =>
    (await AndroidConfig.Manifest.readAndroidManifestAsync(path)).manifest;
  const ownManifest = () => readManifest(join(folder, 'android/app/src/main/AndroidManifest.xml'));

  test('takes its identifier from configuration, and starts at Android 11', () => {
    expect(read('android/app/build.gradle')).toContain(`applicationId '${APP_ID}'`);
    expect(read('android/gradle.properties')).toContain('android.minSdkVersion=30');
  });

  test('stays out of cloud backup, whatever a library declares', async () => {
    expect((await ownManifest()).application[0].$).toMatchObject({
      'android:allowBackup': 'false',
      'tools:replace': 'android:allowBackup',
    });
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
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_DATA_SYNC',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'VIBRATE',
      'WAKE_LOCK',
    ]);
  });

  test.each([
    ['activity', '.MainActivity', ['action.VIEW', `"${APP_SCHEME}"`]],
    [
      'activity',
      'converter.system.ShareActivity',
      ['action.SEND"', 'action.SEND_MULTIPLE', '*/*', '@style/ShareTheme', 'locale'],
    ],
    [
      'service',
      'converter.system.BenchTile',
      ['QS_TILE', 'BIND_QUICK_SETTINGS_TILE', `${APP_SCHEME}://bench`],
    ],
    ['service', 'com.asterinet.react.bgactions.RNBackgroundActionsTask', ['dataSync']],
    ['receiver', '.widget.Recipes', ['APPWIDGET_UPDATE', '@xml/widgetprovider_recipes']],
  ])('declares the %s %s', async (kind, name, marks) => {
    const declared = (await ownManifest()).application[0][kind].find(({ $ }) => $['android:name'] === name);
    for (const mark of marks) expect(JSON.stringify(declared)).toContain(mark);
  });

  test('has the classes, theme and pictures that its manifest names', () => {
    for (const name of read('android/app/src/main/AndroidManifest.xml').match(/(?<=converter\.system\.)\w+/g))
      expect(read(`${MODULE}/java/converter/system/${name}.kt`)).toContain(`class ${name} `);
    expect(read(`${MODULE}/res/values/styles.xml`)).toMatch(/"ShareTheme".*windowIsTranslucent">true/s);
    expect(read(`${MODULE}/res/drawable/app_mark.xml`)).toContain('<vector');
    expect(read(`${RESOURCES}/mipmap-anydpi-v26/ic_launcher.xml`)).toContain('<monochrome');
    expect(read(`${RESOURCES}/values/styles.xml`)).toContain('splashscreen_logo');
  });

  test('names the tile and the widget in each language', async () => {
    const { readResourcesXMLAsync, getResourceItemsAsObject } = AndroidConfig.Resources;
    for (const { locale, words } of await languages()) {
      const path = join(folder, RESOURCES, `values-b+${locale.replace('-', '+')}/strings.xml`);
      expect(
        getResourceItemsAsObject((await readResourcesXMLAsync({ path })).resources.string),
      ).toMatchObject({
        open_bench: words.openBench,
        widget_recipes_name: words.widgetName,
        widget_recipes_description: words.widgetDescription,
      });
    }
  });
}
