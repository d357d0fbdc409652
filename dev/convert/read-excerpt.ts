import { closeSync, openSync, readSync } from 'node:fs';
import { type Excerpt, gatherRanges, LARGEST_EXCERPT } from '../../src/core/device/excerpt';

const room = new Uint8Array(LARGEST_EXCERPT.bytes);

/** The bytes are valid until the next call. */
export function readExcerpt({ uri, ranges }: Excerpt) {
  const file = openSync(uri, 'r');
  try {
    return gatherRanges(ranges, (target, position) => readSync(file, target, { position }), room);
  } finally {
    closeSync(file);
  }
}
