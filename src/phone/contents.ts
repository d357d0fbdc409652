import { File, FileMode } from 'expo-file-system';
import BlobUtil from 'react-native-blob-util';
import type { Contents } from '../core/device/contents';
import { atOffset } from './file-access';
import { pathOf } from './file-uri';
import { promised } from '../core/promised';

export const phoneContents: Contents = {
  read: promised((uri: string, offset: number, length: number) =>
    atOffset(new File(uri), FileMode.ReadOnly, offset, (handle) => handle.readBytes(length)),
  ),
  // Both platforms hash a megabyte at a time off the screen's thread. Android opens a document by its address.
  // On iOS the library has one queue, so its other calls wait for a hash to end.
  hash: (uri, algorithm) => BlobUtil.fs.hash(uri.startsWith('content:') ? uri : pathOf(uri), algorithm),
};
