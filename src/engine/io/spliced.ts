import type { Range } from '../../core/device/excerpt';
import type { Bytes } from './bytes';
import type { Origin } from './ranges';

/** A file that exists nowhere whole: some new bytes, and then ranges of another file laid end to end. */
export interface Spliced {
  head: Bytes;
  base: Origin;
  ranges: Range[];
}

/** One range of a spliced file. */
export function sliceOf({ head, base, ranges }: Spliced, wanted: Range): Spliced {
  const [start, end] = [wanted.offset, wanted.offset + wanted.length];
  const within: Range[] = [];
  let at = head.length;
  for (const { offset, length } of ranges) {
    const [from, to] = [Math.max(start, at), Math.min(end, at + length)];
    if (from < to) within.push({ offset: offset + from - at, length: to - from });
    at += length;
  }
  return { head: head.subarray(start, end), base, ranges: within };
}
