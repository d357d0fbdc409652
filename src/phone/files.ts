import { File, FileMode, Paths } from 'expo-file-system';
import { nanoid } from 'nanoid/non-secure';
import BlobUtil from 'react-native-blob-util';
import type { Excerpt } from '../core/device/excerpt';
import type { Chunk, Files, TemporaryFile } from '../core/device/files';
import { appFolder, namesIn } from './app-folder';
import { atOffset, cacheFolder, discard, readExcerpt } from './file-access';
import { pathOf, uriOf } from './file-uri';
import { promised } from '../core/promised';
import { type Writable, writeChunk } from './write-chunk';

export const temporaryFolder = () => cacheFolder('converting');

function createTemporary(): TemporaryFile {
  const file = new File(temporaryFolder(), nanoid());
  file.create();
  const writable: Writable = {
    size: () => (file.exists ? file.size : 0),
    freeSpace: () => Paths.availableDiskSpace,
    // The encoding applies to text alone.
    append: (chunk) => file.write(chunk, { encoding: 'base64', append: true }),
    overwrite: (position, bytes) =>
      atOffset(file, FileMode.ReadWrite, position, (handle) => handle.writeBytes(bytes)),
  };
  return {
    uri: file.uri,
    write: promised((position: number, chunk: Chunk) => writeChunk(writable, position, chunk)),
    copy: promised((position: number, excerpt: Excerpt) =>
      writeChunk(writable, position, readExcerpt(excerpt)),
    ),
    close: () => Promise.resolve(),
  };
}

const documentSize = promised((uri: string) => {
  const file = new File(uri);
  return file.exists ? file.size : null;
});

/** expo-file-system takes a file that it may not read, such as an earlier install's result, for one that is gone. */
const fileSize = (uri: string) =>
  BlobUtil.fs.stat(pathOf(uri)).then(
    ({ size }) => size,
    () => null,
  );

export const phoneFiles: Files = {
  size: (uri) => (uri.startsWith('content:') ? documentSize(uri) : fileSize(uri)),
  freeSpace: promised(() => Paths.availableDiskSpace),
  createTemporary: promised(createTemporary),
  async clearTemporary() {
    temporaryFolder().delete();
    await appFolder.clearDrafts?.();
  },
  outputNames: () => namesIn(appFolder.path),
  outputUri: (name) => uriOf(`${appFolder.path}/${name}`),
  publish: appFolder.publish,
  remove: promised((uri: string) => discard(new File(uri))),
};
