// From an HDR signal to light, by ITU-R BT.2100. Signals and results run from 0 to 1.

/** The brightness of white paper in an HDR picture, by ITU-R BT.2408. */
export const WHITE_NITS = 203;

export const PQ = {
  m1: 2610 / 16384,
  m2: 2523 / 32,
  c1: 107 / 128,
  c2: 2413 / 128,
  c3: 2392 / 128,
  peakNits: 10_000,
};
export const HLG = { a: 0.17883277, b: 0.28466892, c: 0.55991073, gamma: 1.2, peakNits: 1000 };

/** As a share of PQ's peak. */
export function pqLight(signal: number): number {
  const root = signal ** (1 / PQ.m2);
  return (Math.max(root - PQ.c1, 0) / (PQ.c2 - PQ.c3 * root)) ** (1 / PQ.m1);
}

/** In the scene. A display raises it to HLG's gamma. */
export const hlgLight = (signal: number): number =>
  signal <= 0.5 ? signal ** 2 / 3 : (Math.exp((signal - HLG.c) / HLG.a) + HLG.b) / 12;
