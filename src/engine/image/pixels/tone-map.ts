import { convertLrgbToRgb, convertRgbToLrgb, convertXyz65ToRgb } from 'culori/fn';
import { type Hdr, primariesOf } from '../metadata/colour';
import { HLG, hlgLight, PQ, pqLight, WHITE_NITS } from './hdr-light';
import type { Pixels } from './pixels';

/** Light up to this share of white is left as it is, and all that is brighter is eased into the rest. */
const KNEE = 0.5;
const LEVELS = 4096;

const TO_NITS: Record<Hdr['transfer'], (signal: number) => number> = {
  pq: (signal) => PQ.peakNits * pqLight(signal),
  hlg: (signal) => HLG.peakNits * hlgLight(signal) ** HLG.gamma,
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
