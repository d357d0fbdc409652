import { assertFileSize, GB } from '../../../core/limits';
import { Failure } from '../../../core/problems';
import type { Bytes } from '../../io/bytes';
import { type ReadableSource, Reader } from '../../io/reader';

/** Decoders take a picture whole, and nothing larger fits in their memory beside its pixels. */
const LARGEST_BYTES = GB;

/** A picture's bytes. Headers are read piece by piece, so that inspecting a large file costs little. */
export interface PictureFile {
  size: number;
  /** Fails as truncated where the range runs past the end. */
  read(offset: number, length: number): Promise<Bytes>;
  whole(): Promise<Bytes>;
}

export function requireRange({ size }: Pick<PictureFile, 'size'>, offset: number, length: number): void {
  if (offset + length > size) throw new Failure('truncated');
}

export function fileInMemory(bytes: Bytes): PictureFile {
  return fileOver(bytes.length, bytes, () => Promise.resolve(bytes));
}

export function openPictureFile(source: ReadableSource, head: Bytes): PictureFile {
  const reader = new Reader(source);
  return fileOver(source.size, head, (offset, length) => reader.read(offset, length));
}

function fileOver(size: number, head: Bytes, load: PictureFile['read']): PictureFile {
  let known = head;

  async function read(offset: number, length: number) {
    requireRange({ size }, offset, length);
    assertFileSize(length, LARGEST_BYTES);
    return offset + length <= known.length ? known.subarray(offset, offset + length) : load(offset, length);
  }

  return { size, read, whole: async () => (known = await read(0, size)) };
}
