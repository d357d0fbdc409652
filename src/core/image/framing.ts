import { clamp } from '../arithmetic';
import type { Inspection } from '../engine/contract';
import type { Options } from '../formats/options';
import { Failure } from '../problems';
import { clipped, fitted, orientedSize, type Rect, sameSize, scaled, type Size, wholeOf } from './geometry';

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
  const crop = trimmed(cropOf(picture, options), options.cropAspect);
  const turns = rotate / 90;
  const turned = orientedSize(crop, { mirrored: false, turns });
  const fit = Math.min(width / turned.width, height / turned.height);
  const fillsBox = isDrawing && scalePercent === undefined && fit !== Infinity;
  return { crop, turns, size: scaled(turned, fillsBox ? fit : Math.min(fit, (scalePercent ?? 100) / 100)) };
}

export const sizeOf = ({ width = 1, height = 1 }: Inspection): Size => ({ width, height });

export const changesShape = (picture: Size, { crop, turns, size }: Framing): boolean =>
  turns !== 0 || !sameSize(crop, picture) || !sameSize(size, picture);

/** Whether the options leave a picture's pixels alone, so that in its own format it need not be encoded again. */
export const keepsPixels = (picture: Size, options: Options): boolean =>
  options.quality === undefined && !changesShape(picture, framingOf(picture, options));

/** A box on a preview as fractions of it. A cropper's rounding can put the box a pixel outside. */
export function fractionOf({ x, y, width, height }: Rect, preview: Size): Rect {
  const share = (length: number, whole: number) => clamp(length / whole, 0, 1);
  return {
    x: share(x, preview.width),
    y: share(y, preview.height),
    width: share(width, preview.width),
    height: share(height, preview.height),
  };
}

/** The middle of `box`, in exactly that shape. */
function trimmed(box: Rect, aspect: number | undefined): Rect {
  if (!aspect) return box;
  const { width, height } = scaled(fitted({ width: aspect, height: 1 }, box), 1);
  return { x: box.x + ((box.width - width) >> 1), y: box.y + ((box.height - height) >> 1), width, height };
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

function spanOf(start: number, share: number, pixels: number): [start: number, length: number] {
  const length = Math.max(1, Math.round(Math.min(share, 1 - start) * pixels));
  return [Math.min(Math.round(start * pixels), pixels - length), length];
}
