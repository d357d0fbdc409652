// A resize spends its time in these loops, so they take two taps a turn, and `| 0` spares each sum a check for overflow.
import type { Filters } from './lanczos';
import { OPAQUE } from './pixels';

/** A way to blend pixels that lie `step` apart. Where there is one set of weights, it serves every pixel. */
interface Blend {
  /** What a pixel's weights must add up to. */
  one: number;
  apply(read: Int32Array, step: number, filters: Filters, written: Int32Array): void;
}

/** The most that keeps colour times alpha times weight inside 32 bits. */
const FINE_ONE = 1 << 14;
const COARSE_BITS = 7;
/** With more, too little is left of each coarse weight. */
const MOST_COARSE_TAPS = 24;
/** A filter's negative lobes take a level less than this far below black or above white. */
const OVERSHOOT = 128;
const CLAMPED = Uint8ClampedArray.from({ length: 256 + 2 * OVERSHOOT }, (_, level) => level - OVERSHOOT);

export const blendFor = (isOpaque: boolean, taps: number): Blend =>
  isOpaque && taps <= MOST_COARSE_TAPS
    ? { one: 1 << COARSE_BITS, apply: blendOpaque }
    : { one: FINE_ONE, apply: blendByAlpha };

/** Over twice as fast: coarse weights leave room to sum red and blue side by side in one number. */
function blendOpaque(
  read: Int32Array,
  step: number,
  { taps, firsts, weights }: Filters,
  written: Int32Array,
) {
  const [count, advance] = [firsts.length, weights.length > taps ? taps : 0];
  const start = ((OVERSHOOT + 0.5) * (1 << COARSE_BITS)) | 0;
  for (let x = 0; x < count; x += 1) {
    let redAndBlue = start | (start << 16),
      green = start << 8;
    for (
      let at = firsts[x] ?? 0, tap = (x * advance) | 0, end = (tap + taps) | 0;
      tap < end;
      tap = (tap + 2) | 0
    ) {
      const one = read[at] ?? 0;
      at = (at + step) | 0;
      const other = read[at] ?? 0;
      at = (at + step) | 0;
      const a = weights[tap] ?? 0;
      const b = weights[(tap + 1) | 0] ?? 0;
      redAndBlue = (redAndBlue + Math.imul(a, one & 0xff00ff) + Math.imul(b, other & 0xff00ff)) | 0;
      green = (green + Math.imul(a, one & 0xff00) + Math.imul(b, other & 0xff00)) | 0;
    }
    written[x] =
      (CLAMPED[(redAndBlue & 0xffff) >> COARSE_BITS] ?? 0) |
      ((CLAMPED[green >> (8 + COARSE_BITS)] ?? 0) << 8) |
      ((CLAMPED[redAndBlue >>> (16 + COARSE_BITS)] ?? 0) << 16) |
      (OPAQUE << 24);
  }
}

const level = (value: number) => (value < 0 ? 0 : value > 255 ? 255 : (value + 0.5) | 0);

/** Colours count by their alpha, so edges get no fringe. */
function blendByAlpha(
  read: Int32Array,
  step: number,
  { taps, firsts, weights }: Filters,
  written: Int32Array,
) {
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
    const share = alpha < FINE_ONE / 2 ? 0 : 1 / alpha;
    written[x] =
      level(red * share) |
      (level(green * share) << 8) |
      (level(blue * share) << 16) |
      (level(alpha * (1 / FINE_ONE)) << 24);
  }
}
