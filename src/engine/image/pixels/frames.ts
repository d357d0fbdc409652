import { clipped, type Rect, type Size, wholeOf } from '../../../core/image/geometry';
import type { FramePlacing } from '../containers/description';
import { blankPixels, copyPixels, cropped, OPAQUE, paste, type Pixels, release, wordsOf } from './pixels';

/** Gives a function that takes an animation's stored frames in turn, and gives each as it is seen. */
export function createCompositor(size: Size): (patch: Pixels, placing: FramePlacing) => Pixels {
  const beneath = blankPixels(size);
  return (patch, { rect, blends, disposal }) => {
    const seen = cropped(beneath, wholeOf(size));
    if (blends) blend(patch, seen, rect);
    else paste(patch, seen, rect);
    if (disposal === 'keep') copyPixels(seen, rect, beneath, rect);
    if (disposal === 'clear') paste(blankPixels(rect), beneath, rect);
    return seen;
  };
}

function blend(patch: Pixels, target: Pixels, rect: Rect) {
  const { width, height } = clipped(rect, target);
  const [over, under] = [wordsOf(patch), wordsOf(target)];
  for (let y = 0; y < height; y += 1) {
    for (let x = 0, at = (rect.y + y) * target.width + rect.x; x < width; x += 1, at += 1) {
      const pixel = over[y * patch.width + x] ?? 0;
      const alpha = pixel >>> 24;
      if (alpha > 0) under[at] = alpha === OPAQUE ? pixel : laidOver(pixel, under[at] ?? 0);
    }
  }
  release(patch);
}

function laidOver(top: number, bottom: number): number {
  const topShare = top >>> 24;
  const bottomShare = (bottom >>> 24) * (1 - topShare / OPAQUE);
  const alpha = topShare + bottomShare;
  let pixel = Math.round(alpha) << 24;
  for (let shift = 0; shift < 24; shift += 8)
    pixel |=
      Math.round((((top >> shift) & 0xff) * topShare + ((bottom >> shift) & 0xff) * bottomShare) / alpha) <<
      shift;
  return pixel;
}

/** The smallest rectangle, from even coordinates as WebP needs, outside which two frames are the same. */
export function changedRect(before: Pixels, after: Pixels): Rect {
  const [old, current] = [wordsOf(before), wordsOf(after)];
  let [left, top, right, bottom] = [Infinity, Infinity, 0, 0];
  for (let y = 0, at = 0; y < after.height; y += 1) {
    for (let x = 0; x < after.width; x += 1, at += 1) {
      if (old[at] === current[at]) continue;
      left = Math.min(left, x);
      right = Math.max(right, x);
      top = Math.min(top, y);
      bottom = y;
    }
  }
  const [x, y] = [Math.min(left, right) & ~1, Math.min(top, bottom) & ~1];
  return { x, y, width: right + 1 - x, height: bottom + 1 - y };
}

/** Clears the pixels that are the same as before, which a GIF then stores in next to nothing. */
export function clearUnchanged(patch: Pixels, before: Pixels): void {
  const [current, old] = [wordsOf(patch), wordsOf(before)];
  for (let at = 0; at < current.length; at += 1) if (current[at] === old[at]) current[at] = 0;
}
