import { Directory, File, Paths } from 'expo-file-system';
import { nanoid } from 'nanoid/non-secure';
import type { SharedFolder } from '../core/device/system';
import { config } from './config';
import { discard } from './file-access';
import { pathOf, uriOf } from './file-uri';
import { temporaryFolder } from './files';
import { promised } from '../core/promised';
import { iosBridge } from './system-bridge';

/** A folder in iOS's App Group. native/ios/_shared/SharedFolder.swift names the same one. */
export function openSharedFolder(): SharedFolder {
  const container = Paths.appleSharedContainers[config.extra.appGroup];
  if (!container) throw new Error(`This build is not signed for ${config.extra.appGroup}.`);
  const root = new Directory(container, 'Shared');
  iosBridge.keepOutOfBackup(root.uri);

  const uri = (path: string) => uriOf(`${pathOf(root.uri).replace(/\/$/, '')}/${path}`);
  const folderAt = (path: string) =>
    Paths.info(uri(path)).isDirectory ? new Directory(uri(path)) : undefined;

  function withParent(path: string) {
    const file = new File(uri(path));
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    return file;
  }

  return {
    uri,
    list: promised(
      (path: string) =>
        folderAt(path)
          ?.list()
          .map(({ name }) => name) ?? [],
    ),
    read: promised((path: string) => {
      const file = new File(uri(path));
      return file.exists ? file.textSync() : null;
    }),
    // expo-file-system writes in place, and its move removes the old file first.
    write: promised((path: string, text: string) => iosBridge.writeAtomically(withParent(path).uri, text)),
    moveIn: async (from, path) => new File(from).move(withParent(path)),
    async copyOut(path) {
      const copy = new File(temporaryFolder(), nanoid());
      await new File(uri(path)).copy(copy);
      return copy.uri;
    },
    remove: promised((path: string) => discard(folderAt(path) ?? new File(uri(path)))),
  };
}
