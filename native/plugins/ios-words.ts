import { join } from 'node:path';
import { type ConfigPlugin, IOSConfig, withXcodeProject } from 'expo/config-plugins';
import { system as english } from '../../src/locales/en/system';
import { type SystemWords, systemWords } from './words';
import { writeFile } from './write-file';

const PHRASES = ['sayOpenBench', 'sayConvertUnits', 'sayRunRecipe'] as const;

/** The `xcode` package has no types. */
interface Project {
  addKnownRegion(region: string): void;
}

const stringsFile = (entries: Record<string, string>) =>
  Object.entries(entries)
    .map(([key, text]) => `${JSON.stringify(key)} = ${JSON.stringify(text)};\n`)
    .join('');

export const permissionTexts = (words: SystemWords) => ({
  NSPhotoLibraryUsageDescription: words.photosPermission,
  NSPhotoLibraryAddUsageDescription: words.savePhotosPermission,
});

function phrasesOf(words: SystemWords) {
  const forSiri = (phrase: string) => phrase.replace('{{app}}', '${applicationName}');
  return Object.fromEntries(PHRASES.map((key) => [forSiri(english[key]), forSiri(words[key])]));
}

/** Gives every target its texts in each language. Siri's phrases go to the app alone, where Xcode checks them. */
export const withIosWords: ConfigPlugin<string> = (config, targetsFolder) =>
  withXcodeProject(config, (mod) => {
    const { projectRoot, platformProjectRoot, projectName = '' } = mod.modRequest;
    const project = mod.modResults as Project;
    for (const { locale, words } of systemWords()) {
      const shared = join(projectRoot, targetsFolder, '_shared', `${locale}.lproj`);
      writeFile(join(shared, 'Localizable.strings'), stringsFile(words));
      writeFile(join(shared, 'InfoPlist.strings'), stringsFile(permissionTexts(words)));

      const groupName = `${projectName}/Supporting/${locale}.lproj`;
      writeFile(join(platformProjectRoot, groupName, 'AppShortcuts.strings'), stringsFile(phrasesOf(words)));
      IOSConfig.XcodeUtils.ensureGroupRecursively(project, groupName);
      IOSConfig.XcodeUtils.addResourceFileToGroup({
        filepath: `${locale}.lproj/AppShortcuts.strings`,
        groupName,
        project,
        isBuildFile: true,
      });
      project.addKnownRegion(locale.includes('-') ? `"${locale}"` : locale);
    }
    return mod;
  });
