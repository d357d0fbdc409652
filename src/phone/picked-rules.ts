import type { LocalFile } from '../core/device/files';
import { extensionOf } from '../core/formats/file-name';
import { LIMITS } from '../core/limits';

/** A copy's name starts with the time of the pick, since a moved file keeps the original's dates. */
export function copyName(original: string, pickedAt: number, unique: string): string {
  return `${pickedAt}-${unique}.${extensionOf(original) || 'bin'}`;
}

/**
 * Whether to copy an Android document. A copy can be read at any offset, which a cloud's document cannot, and outlives
 * the leave to read it. It is not worth the wait for a file that will be refused, or the room that its result needs.
 */
export function isWorthCopying({ uri, size }: LocalFile, freeBytes: number): boolean {
  // expo-file-system reads in place only from a documents provider, which a gallery that shares a video is not.
  const room = uri.includes('/document/') ? size * 2 : size;
  return size <= LIMITS.inputBytes && room < freeBytes;
}
