import { isUpright, type Orientation, orientedRect, orientedSize } from '../../../core/image/geometry';
import { blankPixels, type Pixels, release, wordsOf } from './pixels';

/** A turn writes down columns. Taking this many at a time keeps them in the cache. */
const COLUMNS_AT_ONCE = 64;

/** Uses the pixels up. */
export function oriented(pixels: Pixels, orientation: Orientation): Pixels {
  if (isUpright(orientation)) return pixels;
  const { width, height } = pixels;
  const result = blankPixels(orientedSize(pixels, orientation));
  function indexOf(x: number, y: number) {
    const place = orientedRect({ x, y, width: 1, height: 1 }, pixels, orientation);
    return place.y * result.width + place.x;
  }
  const origin = indexOf(0, 0);
  const [across, down] = [indexOf(1, 0) - origin, indexOf(0, 1) - origin];

  const [read, written] = [wordsOf(pixels), wordsOf(result)];
  for (let left = 0; left < width; left += COLUMNS_AT_ONCE) {
    const right = Math.min(width, left + COLUMNS_AT_ONCE);
    for (let y = 0; y < height; y += 1)
      for (let x = left; x < right; x += 1)
        written[origin + y * down + x * across] = read[y * width + x] ?? 0;
  }
  release(pixels);
  return result;
}
