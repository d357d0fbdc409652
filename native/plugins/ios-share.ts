// What a share extension needs in order to run React Native, and @bacons/apple-targets does not give it.
import { type ConfigPlugin, withPodfile, withXcodeProject } from 'expo/config-plugins';

/** Expo modules that expect an app's window or delegate. */
const APP_ONLY = ['expo-dev-client', 'expo-dev-launcher', 'expo-dev-menu', 'expo-iap', 'expo-splash-screen'];

const APP_PHASE = 'Bundle React Native code and images';
const SHARE_PHASE = 'Bundle the share extension';

/** A development bundle would not fit in an extension's memory, so even a debug build gets the release one. */
const SHARE_SETTINGS =
  'export ENTRY_FILE="$PROJECT_DIR/../index.share.ts" BUNDLE_NAME=share CONFIGURATION=Release';

/** CocoaPods forbids app-only calls in a pod that an extension links, and React Native's libraries have some. */
const ALLOW_APP_CALLS = `
    installer.pods_project.targets.flat_map(&:build_configurations).each do |configuration|
      configuration.build_settings['APPLICATION_EXTENSION_API_ONLY'] = 'NO'
    end`;

/** The `xcode` package has no types. */
interface Project {
  pbxItemByComment(comment: string, section: string): { shellScript: string } | null;
  addBuildPhase(files: [], section: string, comment: string, target: undefined, options: object): void;
}

/** Links the app's pods. React Native's generated list of components crashes on one that is left out. */
export const withSharePods: ConfigPlugin = (config) =>
  withPodfile(config, (mod) => {
    const { contents } = mod.modResults;
    if (contents.includes("target 'ShareExtension'")) return mod;
    const [, pods, hook] =
      /use_expo_modules!\n(.*?)\n( *post_install do \|installer\|)/s.exec(contents) ?? [];
    if (!pods || !hook)
      throw new Error("Expo's Podfile has changed, and the share extension's pods cannot be taken from it.");
    const target = `target 'ShareExtension' do\n  use_expo_modules!(exclude: ${JSON.stringify(APP_ONLY)})\n${pods}end\n`;
    mod.modResults.contents = `${contents.replace(hook, hook + ALLOW_APP_CALLS)}\n${target}`;
    return mod;
  });

/** Repeats the app's bundling step for the extension's entry, into the app itself, where both find the same assets. */
export const withShareBundle: ConfigPlugin = (config) =>
  withXcodeProject(config, (mod) => {
    const project = mod.modResults as Project;
    const section = 'PBXShellScriptBuildPhase';
    if (project.pbxItemByComment(SHARE_PHASE, section)) return mod;
    const quoted = project.pbxItemByComment(APP_PHASE, section)?.shellScript;
    if (!quoted) throw new Error(`Expo's Xcode project has no step "${APP_PHASE}".`);
    // The package escapes quotes, but not line ends.
    const shellScript = `${SHARE_SETTINGS}\n${JSON.parse(quoted) as string}`.replaceAll('\n', '\\n');
    project.addBuildPhase([], section, SHARE_PHASE, undefined, { shellPath: '/bin/sh', shellScript });
    return mod;
  });
