import { MiB } from '../../../core/limits';
import { Failure } from '../../../core/problems';
import { textAt, viewOf } from '../../io/bytes';
import type { PictureFile } from '../containers/picture-file';
import { Directory, TAG, TYPE_BYTES, unsignedAt } from './directory';

const BIG_TIFF_VERSION = 43;
/** Longer values are layers and makers' previews, of which only the presence matters. */
const LONGEST_VALUE_BYTES = 8 * MiB;
/** Fields may share their values, so a small file could otherwise name any amount. */
const ALL_VALUES_BYTES = 256 * MiB;
const CHILD_TAGS: Partial<Record<number, number[]>> = {
  0: [TAG.exif, TAG.gps],
  [TAG.exif]: [TAG.interoperability],
};

/** Reads the directories of a TIFF, a BigTIFF or an EXIF block. */
export async function openDirectories(file: PictureFile) {
  const littleEndian = textAt(await file.read(0, 2)) === 'II';
  const numberAt = async (at: number, width: number) =>
    unsignedAt(viewOf(await file.read(at, width)), 0, width, littleEndian);
  const isBig = (await numberAt(2, 2)) === BIG_TIFF_VERSION;
  const [countBytes, offsetBytes] = isBig ? [8, 8] : [2, 4];
  const entryBytes = 4 + 2 * offsetBytes;
  let bytesLeft = ALL_VALUES_BYTES;
  /** Twice what the file has room for, since pages may share a directory. Past that, they overlap without end. */
  let entriesLeft = (2 * file.size) / entryBytes;

  async function fieldAt(at: number) {
    if (--entriesLeft < 0) throw new Failure('damaged');
    const view = viewOf(await file.read(at, entryBytes));
    const part = (offset: number, width: number) => unsignedAt(view, offset, width, littleEndian);
    const type = part(2, 2);
    const length = part(4, offsetBytes) * (TYPE_BYTES[type] ?? 0);
    const offset = length <= offsetBytes ? at + 4 + offsetBytes : part(4 + offsetBytes, offsetBytes);
    if (length === 0 || offset + length > file.size) return undefined;

    const kept = length > LONGEST_VALUE_BYTES ? 0 : length;
    if ((bytesLeft -= kept) < 0) throw new Failure('damaged');
    return { tag: part(0, 2), field: { type, offset, value: await file.read(offset, kept) } };
  }

  async function directoryAt(offset: number, ownTag = 0): Promise<{ directory: Directory; nextAt: number }> {
    const directory = new Directory(littleEndian);
    const nextAt = offset + countBytes + (await numberAt(offset, countBytes)) * entryBytes;
    for (let at = offset + countBytes; at < nextAt; at += entryBytes) {
      const entry = await fieldAt(at);
      if (entry) directory.fields.set(entry.tag, entry.field);
    }
    for (const tag of [TAG.exif, TAG.gps, TAG.interoperability]) {
      const at = CHILD_TAGS[ownTag]?.includes(tag) && directory.number(tag);
      directory.fields.delete(tag);
      // Editors often leave these pointers dangling, and the picture is none the worse.
      const child = at && (await directoryAt(at, tag).catch(() => undefined));
      if (child) directory.children.set(tag, child.directory);
    }
    return { directory, nextAt };
  }

  const firstAt = await numberAt(offsetBytes, offsetBytes);
  return {
    at: async (offset = firstAt) => (await directoryAt(offset)).directory,

    /** The main chain: a TIFF's pages. */
    async chain(): Promise<Directory[]> {
      const found = new Map<number, Directory>();
      for (let offset = firstAt; offset !== 0 && !found.has(offset);) {
        const { directory, nextAt } = await directoryAt(offset);
        found.set(offset, directory);
        offset = await numberAt(nextAt, offsetBytes);
      }
      return [...found.values()];
    },
  };
}
