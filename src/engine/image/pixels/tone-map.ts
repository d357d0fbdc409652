import { convertLrgbToRgb, convertRgbToLrgb, convertXyz65ToRgb } from 'culori/fn';
import { type Hdr, primariesOf } from '../metadata/colour';
import type { Pixels } from './pixels';

/** The brightness of white paper in an HDR picture, by ITU-R BT.2408. Light is counted in these. */
const WHITE_NITS = 203;
/** Light up to here is left as it is, and all that is brighter is eased into the rest. */
const KNEE = 0.5;
const LEVELS = 4096;
const PQ = {
  m1: 2610 / 16384,
  m2: 2523 / 32,
  c1: 107 / 128,
  c2: 2413 / 128,
  c3: 2392 / 128,
  peakNits: 10_000,
};
const HLG = { a: 0.17883277, b: 0.28466892, c: 0.55991073, gamma: 1.2, peakNits: 1000 };

/** From a signal to nits, by ITU-R BT.2100. */
const TO_NITS: Record<Hdr['transfer'], (signal: number) => number> = {
  pq(signal) {
    const root = signal ** (1 / PQ.m2);
    return PQ.peakNits * (Math.max(root - PQ.c1, 0) / (PQ.c2 - PQ.c3 * root)) ** (1 / PQ.m1);
  },
  hlg(signal) {
    const scene = signal <= 0.5 ? signal ** 2 / 3 : (Math.exp((signal - HLG.c) / HLG.a) + HLG.b) / 12;
    return HLG.peakNits * scene ** HLG.gamma;
  },
};

/** Turns HDR pixels into sRGB, in place. It dims a pixel's three channels together, which keeps its hue. */
export function toneMap({ data }: Pixels, { transfer, gamut }: Hdr): void {
  const light = Float32Array.from({ length: 256 }, (_, level) => TO_NITS[transfer](level / 255) / WHITE_NITS);
  const levels = Uint8ClampedArray.from(
    { length: LEVELS + 1 },
    (_, i) => 255 * convertLrgbToRgb({ r: i / LEVELS, g: 0, b: 0 }).r,
  );
  const [red, green, blue] = primariesOf(gamut).map((primary) =>
    convertRgbToLrgb(convertXyz65ToRgb(primary)),
  );
  if (!red || !green || !blue) return;

  for (let at = 0; at < data.length; at += 4) {
    const x = light[data[at] ?? 0] ?? 0;
    const y = light[data[at + 1] ?? 0] ?? 0;
    const z = light[data[at + 2] ?? 0] ?? 0;
    const r = Math.max(0, x * red.r + y * green.r + z * blue.r);
    const g = Math.max(0, x * red.g + y * green.g + z * blue.g);
    const b = Math.max(0, x * red.b + y * green.b + z * blue.b);
    const peak = Math.max(r, g, b);
    const gain = LEVELS * (peak > KNEE ? (1 - (1 - KNEE) ** 2 / (peak + 1 - 2 * KNEE)) / peak : 1);
    data[at] = levels[Math.round(r * gain)] ?? 0;
    data[at + 1] = levels[Math.round(g * gain)] ?? 0;
    data[at + 2] = levels[Math.round(b * gain)] ?? 0;
  }
}
