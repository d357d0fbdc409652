import type { Size } from '../../../core/image/geometry';
import { blankPixels, OPAQUE, type Pixels, wordsOf } from './pixels';

/** Developed rows whose values are still in proportion to the light. */
export interface LinearBand extends Size {
  /** Three values a pixel, or one from a monochrome sensor. */
  values: Uint16Array<ArrayBuffer>;
  channels: number;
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
export function whiteOf(bands: LinearBand[]): number {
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
export function clipsBelow({ histograms, fullScale }: LinearBand, white: number): boolean {
  return (
    fullScale < SEAM.level * white && histograms.some((counts) => (counts[BINS - 1] ?? 0) > SEAM.samples)
  );
}

export function exposed(band: LinearBand, white: number): Pixels {
  const { values, channels, fullScale } = band;
  const levels = new Uint8ClampedArray(LEVELS).map(
    (_, value) => 255 * curve(((value / LEVELS) * fullScale) / white),
  );
  const levelAt = (at: number) => levels[values[at] ?? 0] ?? 0;
  const step = channels === 1 ? 0 : 1;
  const pixels = blankPixels(band);
  const words = wordsOf(pixels);
  for (let i = 0, at = 0; i < words.length; i += 1, at += channels)
    words[i] = levelAt(at) | (levelAt(at + step) << 8) | (levelAt(at + 2 * step) << 16) | (OPAQUE << 24);
  return pixels;
}
