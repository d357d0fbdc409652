import type { Rect, Size } from '../../../core/image/geometry';
import { blendFor } from './blends';
import { type Filters, filtersOf, windowOf } from './lanczos';
import { blankPixels, type Pixels, release, wordsOf } from './pixels';

/** One band of a resize. Bands join without seams, since each is filtered as a part of the whole. */
export interface Resizing {
  from: Size;
  to: Size;
  /** The rows of the result to make. */
  band: Rect;
  isOpaque: boolean;
}

/** The part of the source that a band is made from. */
export function sourceOf({ from, to, band }: Resizing): Rect {
  const top = windowOf(from.height, to.height, band.y);
  const bottom = windowOf(from.height, to.height, band.y + band.height - 1);
  return {
    x: 0,
    y: top.first,
    width: from.width,
    height: Math.min(from.height, bottom.first + bottom.taps) - top.first,
  };
}

let latest: { key: string; filters: Filters } | undefined;

/** All the bands of a picture have the same, and making them takes a third as long as resizing a band. */
function rowFilters(from: number, to: number, one: number): Filters {
  const key = [from, to, one].join();
  if (latest?.key !== key) latest = { key, filters: filtersOf(from, to, 0, to, one) };
  return latest.filters;
}

/** A Lanczos filter over the pixels of `sourceOf`, which it uses up. */
export function resized(source: Pixels, resizing: Resizing): Pixels {
  const { from, to, band, isOpaque } = resizing;
  const blend = blendFor(
    isOpaque,
    Math.max(windowOf(from.width, to.width, 0).taps, windowOf(from.height, to.height, 0).taps),
  );
  const across = rowFilters(from.width, to.width, blend.one);
  const { taps, firsts, weights } = filtersOf(from.height, to.height, band.y, band.height, blend.one);
  const top = sourceOf(resizing).y;
  const result = blankPixels(band);
  const [read, written, row] = [wordsOf(source), wordsOf(result), new Int32Array(from.width)];
  const columns = row.map((_, x) => x);

  firsts.forEach((first, y) => {
    const down = { taps, firsts: columns, weights: weights.subarray(y * taps, (y + 1) * taps) };
    blend.apply(read.subarray((first - top) * from.width), from.width, down, row);
    blend.apply(row, 1, across, written.subarray(y * to.width));
  });
  release(source);
  return result;
}
