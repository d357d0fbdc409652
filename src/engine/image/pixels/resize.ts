import type { Rect, Size } from '../../../core/image/geometry';
import { blankPixels, type Pixels, release, wordsOf } from './pixels';

/** One band of a resize. Bands join without seams, since each is filtered as a part of the whole. */
export interface Resizing {
  from: Size;
  to: Size;
  /** The rows of the result to make. */
  band: Rect;
}

const LOBES = 3;
/** The sum of a filter's weights: the most that keeps colour times alpha times weight inside 32 bits. */
const ONE = 1 << 14;

/** For each pixel of the result, `taps` weights and the first source pixel that they apply to. */
interface Filters {
  taps: number;
  firsts: Int32Array;
  weights: Int32Array;
}

function lanczos(x: number): number {
  if (Math.abs(x) >= LOBES) return 0;
  const angle = Math.PI * x;
  return x === 0 ? 1 : (LOBES * Math.sin(angle) * Math.sin(angle / LOBES)) / angle ** 2;
}

function windowOf(from: number, to: number, index: number) {
  const stretch = Math.max(1, from / to);
  const centre = ((index + 0.5) * from) / to - 0.5;
  const taps = Math.min(from, Math.ceil(2 * LOBES * stretch));
  const first = Math.max(0, Math.min(from - taps, Math.floor(centre - LOBES * stretch) + 1));
  return { first, taps, weightAt: (tap: number) => lanczos((first + tap - centre) / stretch) };
}

function filtersOf(from: number, to: number, start: number, count: number): Filters {
  const { taps } = windowOf(from, to, start);
  const filters = { taps, firsts: new Int32Array(count), weights: new Int32Array(count * taps) };
  const running = new Float64Array(taps + 1);
  for (let i = 0; i < count; i += 1) {
    const { first, weightAt } = windowOf(from, to, start + i);
    let total = 0;
    for (let tap = 0; tap < taps; tap += 1) running[tap + 1] = total += weightAt(tap);
    // Rounding the running sum makes the weights add up exactly.
    const upTo = (tap: number) => Math.round(((running[tap] ?? 0) * ONE) / total);
    for (let tap = 0; tap < taps; tap += 1) filters.weights[i * taps + tap] = upTo(tap + 1) - upTo(tap);
    filters.firsts[i] = first;
  }
  return filters;
}

/** The part of the source that a band is made from. */
export function sourceOf({ from, to, band }: Resizing): Rect {
  const top = windowOf(from.height, to.height, band.y);
  const bottom = windowOf(from.height, to.height, band.y + band.height - 1);
  return { x: 0, y: top.first, width: from.width, height: bottom.first + bottom.taps - top.first };
}

/** A Lanczos filter over the pixels of `sourceOf`, which it uses up. Colours count by their alpha, so edges get no fringe. */
export function resized(source: Pixels, resizing: Resizing): Pixels {
  const { from, to, band } = resizing;
  const across = filtersOf(from.width, to.width, 0, to.width);
  const { taps, firsts, weights } = filtersOf(from.height, to.height, band.y, band.height);
  const top = sourceOf(resizing).y;
  const result = blankPixels(band);
  const sums = new Int32Array(4 * from.width);

  firsts.forEach((first, y) => {
    blendRows(
      wordsOf(source).subarray((first - top) * from.width),
      weights.subarray(y * taps, (y + 1) * taps),
      sums,
    );
    blendColumns(sums, across, new Uint8ClampedArray(result.data.buffer, 4 * y * to.width, 4 * to.width));
  });
  release(source);
  return result;
}

function blendRows(rows: Int32Array, weights: Int32Array, sums: Int32Array) {
  const width = sums.length >> 2;
  for (let x = 0; x < width; x += 1) {
    let red = 0,
      green = 0,
      blue = 0,
      alpha = 0;
    for (let tap = 0, at = x; tap < weights.length; tap += 1, at += width) {
      const pixel = rows[at] ?? 0;
      const weight = Math.imul(weights[tap] ?? 0, pixel >>> 24);
      red = (red + Math.imul(weight, pixel & 0xff)) | 0;
      green = (green + Math.imul(weight, (pixel >> 8) & 0xff)) | 0;
      blue = (blue + Math.imul(weight, (pixel >> 16) & 0xff)) | 0;
      alpha = (alpha + weight) | 0;
    }
    sums[4 * x] = red;
    sums[4 * x + 1] = green;
    sums[4 * x + 2] = blue;
    sums[4 * x + 3] = alpha;
  }
}

function blendColumns(sums: Int32Array, { taps, firsts, weights }: Filters, row: Uint8ClampedArray) {
  for (let x = 0, tap = 0; x < firsts.length; x += 1) {
    let red = 0,
      green = 0,
      blue = 0,
      alpha = 0;
    for (let at = 4 * (firsts[x] ?? 0), end = tap + taps; tap < end; tap += 1, at += 4) {
      const weight = (weights[tap] ?? 0) * (1 / ONE);
      red += weight * (sums[at] ?? 0);
      green += weight * (sums[at + 1] ?? 0);
      blue += weight * (sums[at + 2] ?? 0);
      alpha += weight * (sums[at + 3] ?? 0);
    }
    if (alpha < ONE / 2) continue;
    const share = 1 / alpha;
    row[4 * x] = red * share;
    row[4 * x + 1] = green * share;
    row[4 * x + 2] = blue * share;
    row[4 * x + 3] = alpha * (1 / ONE);
  }
}
