import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import plist from '@expo/plist';
import { IOSConfig } from 'expo/config-plugins';
import { expect, test } from 'vitest';
import { system as english } from '../../src/locales/en/system';
import { APP_ID, APP_SCHEME, languages } from './prebuild';

const GROUP = `group.${APP_ID}`;

export function testIosProject({ folder, read }) {
  const readPlist = (path: string) => plist.parse(read(path));
  const readStrings = (path: string) =>
    Object.fromEntries(
      Array.from(read(path).matchAll(/^(".*") = (".*");$/gm), ([, ...pair]) =>
        pair.map((text) => JSON.parse(text)),
      ),
    );
  const objectsOf = (section: string) =>
    IOSConfig.XcodeUtils.getPbxproj(folder).hash.project.objects[section];
  const commentsOf = (references) => references.map(({ comment }) => comment);

  const info = () => plist.parse(read('ios/OfflineConverter/Info.plist'));

  test('takes its identifier from configuration, and starts at the WebKit that the engine is built for', () => {
    const settings = read('ios/OfflineConverter.xcodeproj/project.pbxproj');
    const valuesOf = (name: string) => new Set(settings.match(new RegExp(`(?<=${name} = "?)[^";]+`, 'g')));
    expect(valuesOf('PRODUCT_BUNDLE_IDENTIFIER')).toEqual(
      new Set([APP_ID, `${APP_ID}.share`, `${APP_ID}.widget`]),
    );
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

  test('embeds both extensions, each built from its own folder and the shared one', () => {
    const targets = Object.values(objectsOf('PBXNativeTarget')).filter(({ name }) => name);
    expect(
      Object.fromEntries(
        targets.map((target) => [target.name, commentsOf(target.fileSystemSynchronizedGroups)]),
      ),
    ).toEqual({
      OfflineConverter: ['_shared'],
      ShareExtension: ['share', '_shared'],
      WidgetExtension: ['widget', '_shared'],
    });
    const [embedding] = Object.values(objectsOf('PBXCopyFilesBuildPhase'));
    expect(
      commentsOf(embedding.files)
        .map((file) => file.split(' ')[0])
        .sort(),
    ).toEqual(['ShareExtension.appex', 'WidgetExtension.appex']);
    expect(readPlist('native/ios/widget/Info.plist').NSExtension.NSExtensionPointIdentifier).toBe(
      'com.apple.widgetkit-extension',
    );
  });

  test.each([
    ['ios/OfflineConverter/Info.plist', 'ios/OfflineConverter/OfflineConverter.entitlements'],
    ['native/ios/share/Info.plist', 'ios/.targets/ShareExtension/generated.entitlements'],
    ['native/ios/widget/Info.plist', 'ios/.targets/WidgetExtension/generated.entitlements'],
  ])('gives %s the App Group and the scheme', (properties, entitlements) => {
    expect(readPlist(properties)).toMatchObject({ AppGroup: GROUP, AppScheme: APP_SCHEME });
    expect({ ...readPlist(entitlements) }).toEqual({ 'com.apple.security.application-groups': [GROUP] });
  });

  test('offers the share extension for files, photos and videos, with its pods and its bundle', () => {
    const { NSExtension, NSPhotoLibraryAddUsageDescription } = readPlist('native/ios/share/Info.plist');
    expect(NSExtension.NSExtensionPointIdentifier).toBe('com.apple.share-services');
    expect(Object.keys(NSExtension.NSExtensionAttributes.NSExtensionActivationRule).join()).toMatch(
      /File.*Image.*Movie/,
    );
    expect(NSPhotoLibraryAddUsageDescription).toBe(english.savePhotosPermission);
    expect(read('ios/Podfile')).toMatch(
      /API_ONLY.*target 'ShareExtension' do.*expo-dev-client.*use_react_native!/s,
    );

    const scripts = Object.values(objectsOf('PBXShellScriptBuildPhase')).map(
      ({ shellScript }) => shellScript,
    );
    expect(scripts).toContainEqual(
      expect.stringMatching(/index\.share\.ts.*BUNDLE_NAME=share.*react-native-xcode\.sh/),
    );
    expect(read('native/ios/share/ShareViewController.swift')).toContain('"share.jsbundle"');
  });

  test('opens the scheme’s links, and compiles the shortcuts and the control’s intent into the app', () => {
    expect(info().CFBundleURLTypes[0].CFBundleURLSchemes).toContain(APP_SCHEME);
    const sources = Object.values(objectsOf('PBXSourcesBuildPhase')).flatMap(({ files = [] }) =>
      commentsOf(files),
    );
    expect(sources).toContain('Shortcuts.swift in Sources');
    expect(Object.values(objectsOf('PBXFileSystemSynchronizedBuildFileExceptionSet'))).toContainEqual(
      expect.objectContaining({
        target_comment: 'OfflineConverter',
        membershipExceptions: ['_shared/OpenBenchIntent.swift'],
      }),
    );
  });

  test('has, in each language, the permission texts and every key and phrase that its Swift names', async () => {
    const swift = readdirSync(join(folder, 'native/ios'), { recursive: true })
      .filter((path) => path.endsWith('.swift'))
      .map((path) => read(`native/ios/${path}`))
      .join('');
    const keys = swift.match(
      /(?<=(?:Resource = |Representation = |itle: |Dialog: |(?:Text|Label|isplayName|description)\()")\w+(?=")/g,
    );
    const phrases = swift
      .match(/(?<=phrases: \[").*(?="\])/g)
      .map((phrase) => phrase.replace('\\(.applicationName)', '${applicationName}'));
    expect(keys).toContain('widgetDescription');

    for (const { locale, words } of await languages()) {
      const shared = `native/ios/_shared/${locale}.lproj`;
      expect(readStrings(`${shared}/InfoPlist.strings`).NSPhotoLibraryUsageDescription).toBe(
        words.photosPermission,
      );
      expect(Object.keys(readStrings(`${shared}/Localizable.strings`))).toEqual(expect.arrayContaining(keys));
      const spoken = readStrings(`ios/OfflineConverter/Supporting/${locale}.lproj/AppShortcuts.strings`);
      expect(Object.keys(spoken)).toEqual(phrases);
      for (const phrase of Object.values(spoken)) expect(phrase.split('${applicationName}')).toHaveLength(2);
      expect(read('ios/OfflineConverter.xcodeproj/project.pbxproj')).toContain(
        `${locale}.lproj/AppShortcuts.strings`,
      );
    }
  });

  test.each(['ios/OfflineConverter', 'native/ios/share'])(
    'declares in %s that nothing is tracked or collected',
    (target) => {
      const manifest = readPlist(`${target}/PrivacyInfo.xcprivacy`);
      expect(manifest).toMatchObject({ NSPrivacyTracking: false, NSPrivacyCollectedDataTypes: [] });
      expect(manifest.NSPrivacyAccessedAPITypes).toHaveLength(4);
    },
  );

  test('has its icon and splash screen', () => {
    const { images } = JSON.parse(
      read('ios/OfflineConverter/Images.xcassets/AppIcon.appiconset/Contents.json'),
    );
    expect(images.filter(({ filename }) => filename)).toHaveLength(2);
    expect(read('ios/OfflineConverter/SplashScreen.storyboard')).toContain('SplashScreenLogo');
  });
}
