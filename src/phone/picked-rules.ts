import type { LocalFile } from '../core/device/files';
import { extensionOf } from '../core/formats/file-name';
import { LIMITS } from '../core/limits';
import type { Problem } from '../core/problems';

/** A copy's name starts with the time of the pick, since a moved file keeps the original's dates. */
export function copyName(original: string, pickedAt: number, unique: string): string {
  return `${pickedAt}-${unique}.${extensionOf(original) || 'bin'}`;
}

/** expo-file-system reads in place only from a documents provider, which a gallery that shares a video is not. */
const needsCopy = (uri: string) => uri.startsWith('content:') && !uri.includes('/document/');

/**
 * Whether to copy an Android document. A copy can be read at any offset, which a cloud's document cannot, and outlives
 * the leave to read it. It is not worth the wait for a file that will be refused, or the room that its result needs.
 */
export function isWorthCopying({ uri, size }: LocalFile, freeBytes: number): boolean {
  return size <= LIMITS.inputBytes && (needsCopy(uri) ? size : size * 2) < freeBytes;
}

/** What keeps a file from being read that was too large to copy. */
export function problemUncopied({ uri, size }: LocalFile): Problem | undefined {
  if (size > LIMITS.inputBytes) return { code: 'file-too-large', values: { limit: LIMITS.inputBytes } };
  return needsCopy(uri) ? { code: 'not-enough-space' } : undefined;
}
