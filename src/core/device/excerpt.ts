import { sumBy } from '../arithmetic';
import type { Bytes } from '../bytes';
import { MiB } from '../limits';

export interface Range {
  offset: number;
  length: number;
}

/** Ranges of one file, which stand for their bytes laid end to end. */
export interface Excerpt {
  uri: string;
  ranges: Range[];
}

/** The app holds an excerpt whole, and reads it on the thread that draws the screens. */
export const LARGEST_EXCERPT = { bytes: 4 * MiB, ranges: 2048 };

export const totalLength = (ranges: Range[]): number => sumBy(ranges, ({ length }) => length);

/** Cuts and groups ranges so that each group makes an excerpt. */
export function* inExcerpts(ranges: Iterable<Range>): Generator<Range[]> {
  let [group, room] = [[] as Range[], LARGEST_EXCERPT.bytes];
  for (const { offset, length } of ranges) {
    for (let done = 0; done < length;) {
      const piece = { offset: offset + done, length: Math.min(length - done, room) };
      done += piece.length;
      room -= piece.length;
      if (group.push(piece) < LARGEST_EXCERPT.ranges && room > 0) continue;
      yield group;
      [group, room] = [[], LARGEST_EXCERPT.bytes];
    }
  }
  if (group.length > 0) yield group;
}

/** `readInto` returns how many bytes the file had for it. */
export function gatherRanges(
  ranges: Range[],
  readInto: (target: Bytes, offset: number) => number,
  bytes = new Uint8Array(totalLength(ranges)),
): Bytes {
  let filled = 0;
  for (const { offset, length } of ranges) {
    const target = bytes.subarray(filled, (filled += length));
    if (readInto(target, offset) < length) throw new Error('The file has become shorter.');
  }
  return bytes.subarray(0, filled);
}
