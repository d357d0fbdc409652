import { areaOf, type Rect, type Size } from '../../../core/image/geometry';
import { blankPixels, OPAQUE, type Pixels, wordsOf } from './pixels';

/** How much light fell on a band of a RAW picture. */
export interface Metering {
  /** The sensor level that the largest value stands for. LibRaw chooses it for each band. */
  fullScale: number;
  /** One for each channel. */
  histograms: Uint32Array[];
}

const LEVELS = 0x10000;
const BIN_SHIFT = 3;
const BINS = LEVELS >> BIN_SHIFT;
/** dcraw's and LibRaw's normal exposure: the brightest hundredth is white, under the curve of BT.709. */
const CLIPPED_SHARE = 0.01;
const curve = (light: number) => (light < 0.018 ? 4.5 * light : 1.099 * light ** 0.45 - 0.099);
/** How far below white, and in how many sampled pixels, clipping starts to show. */
const SEAM = { level: 0.98, samples: 1000 };
/** An odd step takes in every position of the colour filter. */
const SAMPLE_EVERY = 7;

export function histogramsOf(values: Uint16Array, channels: number): Uint32Array[] {
  return Array.from({ length: channels }, (_, channel) => {
    const counts = new Uint32Array(BINS);
    for (let at = channel; at < values.length; at += SAMPLE_EVERY * channels) {
      const bin = (values[at] ?? 0) >> BIN_SHIFT;
      counts[bin] = (counts[bin] ?? 0) + 1;
    }
    return counts;
  });
}

/** The sensor level to show as white. */
export function whiteOf(bands: Metering[]): number {
  const ceiling = Math.max(...bands.map(({ fullScale }) => fullScale));
  const topBins = (bands[0]?.histograms ?? []).map((_, channel) => {
    const counts = new Uint32Array(BINS);
    for (const { histograms, fullScale } of bands) {
      histograms[channel]?.forEach((count, own) => {
        const bin = Math.floor((own * fullScale) / ceiling);
        counts[bin] = (counts[bin] ?? 0) + count;
      });
    }
    let left = CLIPPED_SHARE * counts.reduce((sum, count) => sum + count);
    return counts.findLastIndex((count) => (left -= count) < 0);
  });
  return ((Math.max(...topBins) + 1) / BINS) * ceiling;
}

/** Whether a band's own scale cut off colours that the whole picture has room for, which would show as a seam. */
export function clipsBelow({ histograms, fullScale }: Metering, white: number): boolean {
  return (
    fullScale < SEAM.level * white && histograms.some((counts) => (counts[BINS - 1] ?? 0) > SEAM.samples)
  );
}

/**
 * Until the exposure is known, a pixel's light is kept in its four bytes as three logarithms. One step of theirs is less
 * than a level of the result, down to a white that is a thirtieth of the full scale.
 */
const LOG = { bits: 10, largest: 1023, knee: LEVELS / 256 };
const LOG_STEPS = LOG.largest / Math.log1p(LEVELS / LOG.knee);

let logarithms: Uint16Array | undefined;

/** From three values a pixel that are in proportion to the light, or one from a monochrome sensor. */
export function unexposed(values: Uint16Array, size: Size): Pixels {
  const table = (logarithms ??= new Uint16Array(LEVELS).map((_, value) =>
    Math.round(LOG_STEPS * Math.log1p(value / LOG.knee)),
  ));
  const logAt = (at: number) => table[values[at] ?? 0] ?? 0;
  const channels = values.length / areaOf(size);
  const step = channels === 1 ? 0 : 1;
  const pixels = blankPixels(size);
  const words = wordsOf(pixels);
  for (let i = 0, at = 0; i < words.length; i += 1, at += channels)
    words[i] = logAt(at) | (logAt(at + step) << LOG.bits) | (logAt(at + 2 * step) << (2 * LOG.bits));
  return pixels;
}

/** Turns an `unexposed` band of a picture into colours, in place. */
export function expose(picture: Pixels, band: Rect, { fullScale }: Metering, white: number): void {
  const lightOf = (logarithm: number) =>
    (LOG.knee * Math.expm1(logarithm / LOG_STEPS) * fullScale) / LEVELS / white;
  const levels = new Uint8ClampedArray(LOG.largest + 1).map(
    (_, logarithm) => 255 * curve(lightOf(logarithm)),
  );
  const levelOf = (bits: number) => levels[bits & LOG.largest] ?? 0;
  const words = wordsOf(picture).subarray(band.y * band.width, (band.y + band.height) * band.width);
  for (let at = 0; at < words.length; at += 1) {
    const word = words[at] ?? 0;
    words[at] =
      levelOf(word) |
      (levelOf(word >> LOG.bits) << 8) |
      (levelOf(word >> (2 * LOG.bits)) << 16) |
      (OPAQUE << 24);
  }
}
