import { base64 } from '@scure/base';
import type { Chunk } from '../core/device/files';
import { RESERVED_BYTES } from '../core/engine/file-failure';
import { Failure } from '../core/problems';

/** A file that is opened afresh for each write. */
export interface Writable {
  size(): number;
  freeSpace(): number;
  append(chunk: Chunk): void;
  overwrite(position: number, bytes: Uint8Array): void;
}

export function writeChunk(file: Writable, position: number, chunk: Chunk): void {
  const size = file.size();
  // Android, short of space, has emptied the cache. An append would make the file anew, without its beginning.
  if (position > size) throw new Failure('not-enough-space');
  if (position < size)
    return file.overwrite(position, typeof chunk === 'string' ? base64.decode(chunk) : chunk);
  // On a full disk, iOS's append raises an Objective-C exception, which Swift cannot catch.
  if (file.freeSpace() < RESERVED_BYTES) throw new Failure('not-enough-space');
  file.append(chunk);
}
