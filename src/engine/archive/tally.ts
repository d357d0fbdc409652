import { LIMITS } from '../../core/limits';
import { Failure } from '../../core/problems';

/** Adds up what an archive holds, and refuses it as soon as that is too much. */
export function createTally(freeBytes: number) {
  const total = { entries: 0, bytes: 0 };
  return function count({ entries = 0, bytes = 0 }: { entries?: number; bytes?: number | undefined }): void {
    total.entries += entries;
    total.bytes += bytes;
    if (total.entries > LIMITS.archiveEntries)
      throw new Failure('too-many-entries', { limit: LIMITS.archiveEntries });
    if (total.bytes > LIMITS.unpackedBytes)
      throw new Failure('unpacked-too-large', { limit: LIMITS.unpackedBytes });
    if (total.bytes > freeBytes) throw new Failure('not-enough-space');
  };
}
