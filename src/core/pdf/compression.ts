import { sumBy } from '../arithmetic';
import type { Options } from '../formats/options';
import { areaOf, scaled, type Size } from '../image/geometry';
import { PAPER, POINTS_AN_INCH } from './paper';

/** A picture's pixels, and the largest size in points at which a page shows it. */
export interface ShownPicture extends Size {
  shown: Size;
}

export interface Strength {
  dpi: number;
  quality: number;
}

export const PRESETS: Record<NonNullable<Options['compressPreset']>, Strength> = {
  small: { dpi: 100, quality: 45 },
  medium: { dpi: 150, quality: 60 },
  high: { dpi: 220, quality: 80 },
};

/** The search for a named size gives up resolution and quality together, in this many steps. */
export const SEARCH = { steps: 40, dpi: { least: 40, most: 300 }, quality: { least: 15, most: 90 } };
/** Scaling by less blurs more than it saves. */
const LEAST_SCALING = 0.9;
/** What a canvas holds on every phone. */
const MOST_PIXELS = 16_000_000;
/** A screen's, which programs assume for a picture that names none. */
const PLACEHOLDER_DPI = 100;

export function strengthAt(step: number): Strength {
  const { steps, dpi, quality } = SEARCH;
  return {
    dpi: dpi.least * (dpi.most / dpi.least) ** (step / steps),
    quality: Math.round(quality.least + ((quality.most - quality.least) * step) / steps),
  };
}

/** A scanned page takes about a bit a pixel at quality 60, and half of that at 20. */
export function estimatedBytes(pictures: ShownPicture[], strength: Strength): number {
  const bytesAPixel = 2 ** ((strength.quality - 60) / 40) / 8;
  return sumBy(pictures, (picture) => areaOf(sizeAt(picture, strength)) * bytesAPixel);
}

export function sizeAt(picture: ShownPicture, { dpi }: Strength): Size {
  const needed = dpi / resolutionOf(picture);
  return scaled(
    picture,
    Math.min(needed > LEAST_SCALING ? 1 : needed, Math.sqrt(MOST_PIXELS / areaOf(picture))),
  );
}

/** A photo whose pixels were taken for points makes a page a metre wide. It counts as no wider than a sheet of A4. */
function resolutionOf({ width, height, shown }: ShownPicture): number {
  const stated = POINTS_AN_INCH * Math.min(width / shown.width, height / shown.height);
  const onPaper = (POINTS_AN_INCH * Math.min(width, height)) / PAPER.a4.width;
  return stated < PLACEHOLDER_DPI ? Math.max(stated, onPaper) : stated;
}
