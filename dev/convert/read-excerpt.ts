import { closeSync, openSync, readSync } from 'node:fs';
import { type Excerpt, gatherRanges } from '../../src/core/device/excerpt';

export function readExcerpt({ uri, ranges }: Excerpt) {
  const file = openSync(uri, 'r');
  try {
    return gatherRanges(ranges, (target, position) => readSync(file, target, { position }));
  } finally {
    closeSync(file);
  }
}
