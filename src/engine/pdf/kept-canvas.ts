import { sameSize, type Size } from '../../core/image/geometry';
import { newContext, releaseCanvas } from '../image/pixels/canvas';

let kept: OffscreenCanvasRenderingContext2D | undefined;

/** This worker's one canvas. Pages are mostly of one size, and a new canvas costs as much as drawing a page does. */
export function keptContext(size: Size): OffscreenCanvasRenderingContext2D {
  if (kept && sameSize(kept.canvas, size)) return kept;
  if (kept) releaseCanvas(kept.canvas);
  return (kept = newContext(size));
}
