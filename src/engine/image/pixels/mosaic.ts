import type { Rect, Size } from '../../../core/image/geometry';
import { canvasHolds, imageDataOf, newContext } from './canvas';
import { blankPixels, paste, type Picture, type Pixels, release } from './pixels';

interface Mosaic {
  /** Puts a patch in its place, and frees it. */
  paste(patch: Pixels, at: Rect): void;
  finish(): Picture;
}

/**
 * A picture that is put together from the patches that workers make. An opaque one goes straight onto a canvas, so
 * that the encoder need not copy it there while every other core waits. A canvas would damage other colours.
 */
export function startMosaic(size: Size, isOpaque: boolean): Mosaic {
  if (!isOpaque || !canvasHolds(size)) {
    const pixels = blankPixels(size);
    return { paste: (patch, at) => paste(patch, pixels, at), finish: () => pixels };
  }
  const context = newContext(size);
  return {
    paste(patch, { x, y }) {
      context.putImageData(imageDataOf(patch), x, y);
      release(patch);
    },
    finish: () => context.canvas.transferToImageBitmap(),
  };
}
