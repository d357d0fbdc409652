import {
  isUpright,
  type Orientation,
  orientedRect,
  orientedSize,
  wholeOf,
} from '../../../core/image/geometry';
import { blankPixels, copyPixels, type Pixels, release, wordsOf } from './pixels';

/** A turn writes down columns. Taking this many at a time keeps them in the cache. */
const COLUMNS_AT_ONCE = 8;

/** Uses the pixels up. */
export function oriented(pixels: Pixels, orientation: Orientation): Pixels {
  if (isUpright(orientation)) return pixels;
  const result = blankPixels(orientedSize(pixels, orientation));
  copyOriented(pixels, orientation, result);
  release(pixels);
  return result;
}

/** Fills `target` from the top left of `source`. */
export function copyOriented(source: Pixels, orientation: Orientation, target: Pixels): void {
  if (isUpright(orientation)) return copyPixels(source, wholeOf(target), target, wholeOf(target));
  const { width, height } = orientedSize(target, orientation);
  function indexOf(x: number, y: number) {
    const place = orientedRect({ x, y, width: 1, height: 1 }, { width, height }, orientation);
    return place.y * target.width + place.x;
  }
  const origin = indexOf(0, 0);
  const [across, down] = [indexOf(1, 0) - origin, indexOf(0, 1) - origin];

  const [read, written, stride] = [wordsOf(source), wordsOf(target), source.width];
  for (let left = 0; left < width; left += COLUMNS_AT_ONCE) {
    const right = Math.min(width, left + COLUMNS_AT_ONCE);
    for (let y = 0; y < height; y += 1)
      for (let x = left; x < right; x += 1)
        written[origin + y * down + x * across] = read[y * stride + x] ?? 0;
  }
}
