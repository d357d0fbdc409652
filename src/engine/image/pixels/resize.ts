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

/** For each pixel of the result, an even number of weights and the first source pixel that they apply to. */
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
  const taps = 2 * Math.ceil(Math.min(from / 2, LOBES * stretch));
  const first = Math.max(0, Math.min(from - taps, Math.floor(centre - LOBES * stretch) + 1));
  return {
    first,
    taps,
    weightAt: (tap: number) => (first + tap < from ? lanczos((first + tap - centre) / stretch) : 0),
  };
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
  return {
    x: 0,
    y: top.first,
    width: from.width,
    height: Math.min(from.height, bottom.first + bottom.taps) - top.first,
  };
}

/** A Lanczos filter over the pixels of `sourceOf`, which it uses up. Colours count by their alpha, so edges get no fringe. */
export function resized(source: Pixels, resizing: Resizing): Pixels {
  const { from, to, band } = resizing;
  const across = filtersOf(from.width, to.width, 0, to.width);
  const { taps, firsts, weights } = filtersOf(from.height, to.height, band.y, band.height);
  const top = sourceOf(resizing).y;
  const result = blankPixels(band);
  const [read, written, row] = [wordsOf(source), wordsOf(result), new Int32Array(from.width)];
  const columns = row.map((_, x) => x);

  firsts.forEach((first, y) => {
    const down = { taps, firsts: columns, weights: weights.subarray(y * taps, (y + 1) * taps) };
    filter(read.subarray((first - top) * from.width), from.width, down, row);
    filter(row, 1, across, written.subarray(y * to.width));
  });
  release(source);
  return result;
}

const level = (value: number) => (value < 0 ? 0 : value > 255 ? 255 : (value + 0.5) | 0);

/**
 * Blends pixels that lie `step` apart. Where there is one set of weights, it serves every pixel. A resize spends its
 * time here, so it takes two taps a turn, and `| 0` spares each sum a check for overflow.
 */
function filter(read: Int32Array, step: number, { taps, firsts, weights }: Filters, written: Int32Array) {
  const [count, advance] = [firsts.length, weights.length > taps ? taps : 0];
  for (let x = 0; x < count; x += 1) {
    let red = 0,
      green = 0,
      blue = 0,
      alpha = 0;
    for (
      let at = firsts[x] ?? 0, tap = (x * advance) | 0, end = (tap + taps) | 0;
      tap < end;
      tap = (tap + 2) | 0
    ) {
      const one = read[at] ?? 0;
      at = (at + step) | 0;
      const other = read[at] ?? 0;
      at = (at + step) | 0;
      const a = Math.imul(weights[tap] ?? 0, one >>> 24);
      const b = Math.imul(weights[(tap + 1) | 0] ?? 0, other >>> 24);
      red = (red + Math.imul(a, one & 0xff) + Math.imul(b, other & 0xff)) | 0;
      green = (green + Math.imul(a, (one >> 8) & 0xff) + Math.imul(b, (other >> 8) & 0xff)) | 0;
      blue = (blue + Math.imul(a, (one >> 16) & 0xff) + Math.imul(b, (other >> 16) & 0xff)) | 0;
      alpha = (alpha + a + b) | 0;
    }
    const share = alpha < ONE / 2 ? 0 : 1 / alpha;
    written[x] =
      level(red * share) |
      (level(green * share) << 8) |
      (level(blue * share) << 16) |
      (level(alpha * (1 / ONE)) << 24);
  }
}
