import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import plist from '@expo/plist';
import { type ConfigPlugin, IOSConfig, withDangerousMod, withPlugins } from 'expo/config-plugins';
import { system as english } from '../../src/locales/en/system';
import { withShareBundle, withSharePods } from './ios-share';
import { permissionTexts, withIosWords } from './ios-words';
import { writeFile } from './write-file';

const TARGETS = 'native/ios';
const MOST_SHARED = 1000;

const SHARE = {
  NSExtensionPointIdentifier: 'com.apple.share-services',
  NSExtensionPrincipalClass: '$(PRODUCT_MODULE_NAME).ShareViewController',
  NSExtensionAttributes: {
    NSExtensionActivationRule: {
      // Offers the extension when any shared item suits it. The first version needs all of them to.
      NSExtensionActivationDictionaryVersion: 2,
      NSExtensionActivationSupportsFileWithMaxCount: MOST_SHARED,
      NSExtensionActivationSupportsImageWithMaxCount: MOST_SHARED,
      NSExtensionActivationSupportsMovieWithMaxCount: MOST_SHARED,
    },
  },
};

const WIDGET = { NSExtensionPointIdentifier: 'com.apple.widgetkit-extension' };

const withExtensionPlists: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'ios',
    (mod) => {
      const { AppGroup, AppScheme } = mod.ios?.infoPlist as Record<string, string>;
      const files = {
        'share/Info.plist': { AppGroup, AppScheme, NSExtension: SHARE, ...permissionTexts(english) },
        'share/PrivacyInfo.xcprivacy': mod.ios?.privacyManifests,
        'widget/Info.plist': { AppGroup, AppScheme, NSExtension: WIDGET },
      };
      for (const [path, content] of Object.entries(files))
        writeFile(join(mod.modRequest.projectRoot, TARGETS, path), plist.build(content));
      return mod;
    },
  ]);

const withShortcuts: ConfigPlugin = (config) =>
  IOSConfig.XcodeProjectFile.withBuildSourceFile(config, {
    filePath: 'Shortcuts.swift',
    contents: readFileSync(join(__dirname, '../ios/app/Shortcuts.swift'), 'utf8'),
    overwrite: true,
  });

export const withIos: ConfigPlugin = (config) =>
  withPlugins(config, [
    withExtensionPlists,
    withShortcuts,
    withSharePods,
    withShareBundle,
    [withIosWords, TARGETS],
    ['@bacons/apple-targets', { root: TARGETS }],
  ]);
