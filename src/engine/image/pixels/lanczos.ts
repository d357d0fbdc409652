const LOBES = 3;

/** For each pixel of the result, an even number of weights and the first source pixel that they apply to. */
export interface Filters {
  taps: number;
  firsts: Int32Array;
  weights: Int32Array;
}

function lanczos(x: number): number {
  if (Math.abs(x) >= LOBES) return 0;
  const angle = Math.PI * x;
  return x === 0 ? 1 : (LOBES * Math.sin(angle) * Math.sin(angle / LOBES)) / angle ** 2;
}

/** The pixels of a line of `from` that make one pixel of a line of `to`. */
export function windowOf(from: number, to: number, index: number) {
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

/** For `count` pixels from `start`. The weights of each add up to `one`. */
export function filtersOf(from: number, to: number, start: number, count: number, one: number): Filters {
  const { taps } = windowOf(from, to, start);
  const filters = { taps, firsts: new Int32Array(count), weights: new Int32Array(count * taps) };
  const running = new Float64Array(taps + 1);
  for (let i = 0; i < count; i += 1) {
    const { first, weightAt } = windowOf(from, to, start + i);
    let total = 0;
    for (let tap = 0; tap < taps; tap += 1) running[tap + 1] = total += weightAt(tap);
    // Rounding the running sum makes the weights add up exactly.
    const upTo = (tap: number) => Math.round(((running[tap] ?? 0) * one) / total);
    for (let tap = 0; tap < taps; tap += 1) filters.weights[i * taps + tap] = upTo(tap + 1) - upTo(tap);
    filters.firsts[i] = first;
  }
  return filters;
}
