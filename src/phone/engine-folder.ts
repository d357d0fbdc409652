import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { nanoid } from 'nanoid/non-secure';
import { files, page } from '../../build/engine/assets';
import type { Excerpt } from '../core/device/excerpt';
import type { EngineFolder } from '../core/link/phone-link';
import { PHONE_PATHS } from '../core/link/protocol';
import { cacheFolder, discard, readExcerpt } from './file-access';
import { promised } from '../core/promised';

const FOLDER_NAME = 'engine';
const folder = new Directory(Paths.cache, FOLDER_NAME);
const at = (path: string) => new File(folder, path);

export const ENGINE_URIS = { folder: folder.uri, page: at(PHONE_PATHS.page).uri };

async function copyAsset(name: string, to: File) {
  const id = files[name];
  if (typeof id !== 'number') throw new Error(`The engine has no file ${name}.`);
  // A new Asset each time, since the shared one remembers its copy, which is moved away below.
  const { uri, localUri } = await new Asset(Asset.fromModule(id)).downloadAsync();
  const source = new File(localUri ?? uri);
  if (!uri.startsWith('file:')) return source.move(to, { overwrite: true });

  // On iOS this is the file in the app's bundle. A copy that is killed halfway must not pass for the whole.
  const draft = at(nanoid());
  await source.copy(draft);
  await draft.move(to, { overwrite: true });
}

export const engineFolder: EngineFolder = {
  async prepare() {
    // Names carry a hash, so this removes an earlier version's files, with the old page and exchange folder.
    for (const entry of cacheFolder(FOLDER_NAME).list()) if (!(entry.name in files)) entry.delete();
    new Directory(folder, PHONE_PATHS.exchange).create();
    await copyAsset(page, at(PHONE_PATHS.page));
  },
  async unpack(name) {
    if (!at(name).exists) await copyAsset(name, at(name));
  },
  writeText: promised((path: string, text: string) => at(path).write(text)),
  writeExcerpt: promised((path: string, excerpt: Excerpt) => at(path).write(readExcerpt(excerpt))),
  rename: promised((from: string, to: string) => at(from).moveSync(at(to))),
  remove: promised((path: string) => discard(at(path))),
};
