import type { Options } from '../formats/options';
import { Failure } from '../problems';
import { clipped, orientedSize, type Rect, scaled, type Size, wholeOf } from './geometry';

/** What the tools make of an upright picture: it is cropped, then turned, then resized. */
export interface Framing {
  crop: Rect;
  /** Quarter turns clockwise. */
  turns: number;
  /** Of the result. */
  size: Size;
}

/** A box never enlarges pixels. It does enlarge a drawing, which loses nothing by it. */
export function framingOf(picture: Size, options: Options, isDrawing = false): Framing {
  const { rotate = 0, scalePercent, width = Infinity, height = Infinity } = options;
  const crop = cropOf(picture, options);
  const turns = rotate / 90;
  const turned = orientedSize(crop, { mirrored: false, turns });
  const fit = Math.min(width / turned.width, height / turned.height);
  const fillsBox = isDrawing && scalePercent === undefined && fit !== Infinity;
  return { crop, turns, size: scaled(turned, fillsBox ? fit : Math.min(fit, (scalePercent ?? 100) / 100)) };
}

function cropOf(picture: Size, { crop, cropFraction }: Options): Rect {
  if (crop) {
    const inside = clipped(crop, picture);
    if (inside.width > 0 && inside.height > 0) return inside;
    throw new Failure('crop-outside', { width: picture.width, height: picture.height });
  }
  if (!cropFraction) return wholeOf(picture);
  const [x, width] = spanOf(cropFraction.x, cropFraction.width, picture.width);
  const [y, height] = spanOf(cropFraction.y, cropFraction.height, picture.height);
  return { x, y, width, height };
}

/** Rounds the length by itself, so that a square box gives a square picture wherever it lies. */
function spanOf(start: number, share: number, pixels: number): [start: number, length: number] {
  const length = Math.max(1, Math.round(Math.min(share, 1 - start) * pixels));
  return [Math.min(Math.round(start * pixels), pixels - length), length];
}
