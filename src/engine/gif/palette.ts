import { type Pixels, wordsOf } from '../image/pixels/pixels';

/** Red, green and blue. */
export type Colour = number[];

const CHANNELS = [0, 1, 2];
const SAMPLES = 50_000;
/** Steps of the golden ratio spread evenly, and never fall in with the rows or with a pattern in them. */
const GOLDEN_STEP = (Math.sqrt(5) - 1) / 2;

const levelOf = (pixel: number, channel: number) => (pixel >> (8 * channel)) & 0xff;

function samplesOf(frames: Pixels[]): Int32Array {
  const pictures = frames.map(wordsOf);
  return new Int32Array(SAMPLES).map((_, i) => {
    const pixels = pictures[Math.floor((i / SAMPLES) * pictures.length)] ?? [];
    return pixels[Math.floor(((i * GOLDEN_STEP) % 1) * pixels.length)] ?? 0;
  });
}

function spreadOf(pixels: Int32Array, channel: number) {
  let [sum, squares] = [0, 0];
  for (const pixel of pixels) {
    const level = levelOf(pixel, channel);
    sum += level;
    squares += level * level;
  }
  return { channel, mean: sum / pixels.length, error: squares - (sum * sum) / pixels.length };
}

function groupOf(pixels: Int32Array) {
  const spreads = CHANNELS.map((channel) => spreadOf(pixels, channel));
  const widest = spreads.reduce((a, b) => (b.error > a.error ? b : a));
  return { pixels, ...widest, colour: spreads.map(({ mean }) => Math.round(mean)) };
}

/** Colours for some frames. The group of pixels that its own mean serves worst is halved, again and again. */
export function paletteOf(frames: Pixels[], mostColours: number): Colour[] {
  const groups = [groupOf(samplesOf(frames))];
  while (groups.length < mostColours) {
    const worst = groups.reduce((a, b) => (b.error > a.error ? b : a));
    const { pixels, channel, mean, error } = worst;
    if (error === 0) break;
    const below = pixels.filter((pixel) => levelOf(pixel, channel) < mean);
    const above = pixels.filter((pixel) => levelOf(pixel, channel) >= mean);
    groups.splice(groups.indexOf(worst), 1, groupOf(below), groupOf(above));
  }
  return groups.map(({ colour }) => colour);
}
