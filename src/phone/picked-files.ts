import { File, Paths } from 'expo-file-system';
import { nanoid } from 'nanoid/non-secure';
import pLimit from 'p-limit';
import type { LocalFile } from '../core/device/files';
import type { PickedFile } from '../core/device/pickers';
import { RESERVED_BYTES } from '../core/engine/file-failure';
import { isExpired } from '../core/expiry';
import { cacheFolder, discard } from './file-access';
import { copyName, isWorthCopying, problemUncopied } from './picked-rules';

const pickedFolder = () => cacheFolder('picked');

async function keep(handed: LocalFile): Promise<PickedFile> {
  const { uri, name } = handed;
  const tooLarge = { ...handed, problem: problemUncopied(handed) };
  if (uri.startsWith('content:') && !isWorthCopying(handed, Paths.availableDiskSpace)) return tooLarge;

  const kept = new File(pickedFolder(), copyName(name, Date.now(), nanoid()));
  try {
    // Only what a picker has put in the cache is ours to move. On iOS a copy is a clone, which costs nothing.
    await (uri.startsWith(Paths.cache.uri) ? new File(uri).move(kept) : new File(uri).copy(kept));
    // A provider may state no size, or that of another version of the file.
    return { uri: kept.uri, name, size: kept.size };
  } catch {
    const isFull = Paths.availableDiskSpace < RESERVED_BYTES;
    discard(kept);
    // Inspecting it fails this one file with its cause, and spares the rest of the pick.
    return isFull ? tooLarge : handed;
  }
}

/** Takes what the system hands over into the app's cache, since it lends each file only for a short time. */
export const keepPicked = (handed: LocalFile[]): Promise<PickedFile[]> => pLimit(1).map(handed, keep);

export const pickedCopies = (): string[] =>
  pickedFolder()
    .list()
    .map(({ uri }) => uri);

export function removeExpiredPicks(): void {
  for (const entry of pickedFolder().list()) if (isExpired(entry.name, Date.now())) entry.delete();
}
