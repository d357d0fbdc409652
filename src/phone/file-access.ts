import { Directory, File, type FileHandle, FileMode, Paths } from 'expo-file-system';
import type { Bytes } from '../core/bytes';
import { type Excerpt, gatherRanges } from '../core/device/excerpt';

/** A folder in the cache. The system may empty the cache at any time, so ask for it before each use. */
export function cacheFolder(name: string): Directory {
  const folder = new Directory(Paths.cache, name);
  folder.create({ intermediates: true, idempotent: true });
  return folder;
}

export function discard(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** A handle's offset has 64 bits on both platforms. The libraries' other ways to a range stop at 2 GiB on Android. */
export function atOffset<T>(file: File, mode: FileMode, offset: number, work: (handle: FileHandle) => T): T {
  const handle = file.open(mode);
  try {
    handle.offset = offset;
    return work(handle);
  } finally {
    handle.close();
  }
}

export const readExcerpt = ({ uri, ranges }: Excerpt): Bytes =>
  atOffset(new File(uri), FileMode.ReadOnly, 0, (handle) =>
    gatherRanges(ranges, (target, offset) => {
      handle.offset = offset;
      const bytes = handle.readBytes(target.length);
      target.set(bytes);
      return bytes.length;
    }),
  );
