import { join } from 'node:path';
import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withPlugins,
  withStringsXml,
  XML,
} from 'expo/config-plugins';
import { writeLink } from '../../src/core/links/link';
import { system as english } from '../../src/locales/en/system';
import { type SystemWords, systemWords } from './words';

const { Manifest, Resources, Strings } = AndroidConfig;

const WIDGETS = {
  widgets: [
    {
      name: 'Recipes',
      label: '@string/widget_recipes_name',
      description: english.widgetDescription,
      minWidth: '110dp',
      minHeight: '110dp',
      targetCellWidth: 3,
      targetCellHeight: 2,
      resizeMode: 'horizontal|vertical',
    },
  ],
};

const named = (...names: string[]) => names.map((name) => ({ $: { 'android:name': name } }));

const shareActivity = (configChanges: string | undefined) => ({
  $: {
    'android:name': 'converter.system.ShareActivity',
    'android:exported': 'true' as const,
    'android:theme': '@style/ShareTheme',
    'android:configChanges': configChanges,
    'android:windowSoftInputMode': 'adjustResize',
    // Each share is a task of its own, so that closing it returns to the app that shared.
    'android:taskAffinity': '',
    'android:documentLaunchMode': 'always',
  },
  'intent-filter': [
    {
      action: named('android.intent.action.SEND', 'android.intent.action.SEND_MULTIPLE'),
      category: named('android.intent.category.DEFAULT'),
      data: [{ $: { 'android:mimeType': '*/*' } }],
    },
  ],
});

const benchTile = (scheme: string) => ({
  $: {
    'android:name': 'converter.system.BenchTile',
    'android:exported': 'true' as const,
    'android:label': '@string/open_bench',
    'android:icon': '@drawable/app_mark',
    'android:permission': 'android.permission.BIND_QUICK_SETTINGS_TILE',
  },
  'intent-filter': [{ action: named('android.service.quicksettings.action.QS_TILE') }],
  'meta-data': [{ $: { 'android:name': 'link', 'android:value': writeLink({ to: 'bench' }, scheme) } }],
});

/** Its type covers "local file processing", and unlike `mediaProcessing` exists before Android 15. */
const JOB_SERVICE = {
  $: {
    'android:name': 'com.asterinet.react.bgactions.RNBackgroundActionsTask',
    'android:foregroundServiceType': 'dataSync',
  },
};

/** Prebuild can run on a manifest that it has already changed. */
function including<Part extends { $: { 'android:name': string } }>(
  present: Part[] = [],
  ...added: Part[]
): Part[] {
  return [...new Map([...present, ...added].map((part) => [part.$['android:name'], part])).values()];
}

const withComponents: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = Manifest.getMainApplicationOrThrow(mod.modResults);
    const main = Manifest.getMainActivityOrThrow(mod.modResults);
    application.activity = including(application.activity, shareActivity(main.$['android:configChanges']));
    application.service = including(application.service, benchTile(String(mod.scheme)), JOB_SERVICE);
    return mod;
  });

/** The compressor's MP3 encoder allows backup in its own manifest, and Gradle refuses two that disagree. */
const withOwnBackupRule: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    Manifest.ensureToolsAvailable(mod.modResults);
    Manifest.getMainApplicationOrThrow(mod.modResults).$['tools:replace'] = 'android:allowBackup';
    return mod;
  });

const stringsOf = (words: SystemWords) =>
  Object.entries({
    open_bench: words.openBench,
    widget_recipes_name: words.widgetName,
    widget_recipes_description: words.widgetDescription,
  }).map(([name, value]) => Resources.buildResourceItem({ name, value }));

const withWords: ConfigPlugin = (config) =>
  withStringsXml(config, async (mod) => {
    mod.modResults = Strings.setStringItem(stringsOf(english), mod.modResults);
    for (const { locale, words } of systemWords()) {
      await XML.writeXMLAsync({
        path: join(
          mod.modRequest.platformProjectRoot,
          `app/src/main/res/values-b+${locale.replace('-', '+')}/strings.xml`,
        ),
        xml: {
          resources: {
            string: [...stringsOf(words), Resources.buildResourceItem({ name: 'app_name', value: mod.name })],
          },
        },
      });
    }
    return mod;
  });

// Changes apply last to first, so the widget's description, which its plugin marks as untranslatable, is replaced.
export const withAndroid: ConfigPlugin = (config) =>
  withPlugins(config, [
    withWords,
    withComponents,
    withOwnBackupRule,
    ['react-native-android-widget', WIDGETS],
  ]);
