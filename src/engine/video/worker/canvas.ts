import type { Size } from '../../../core/image/geometry';

/** An sRGB canvas. Drawing an HDR frame on it is the platform's tone mapping. */
export function createCanvas({ width, height }: Size): OffscreenCanvasRenderingContext2D {
  const context = new OffscreenCanvas(width, height).getContext('2d', { alpha: false });
  if (!context) throw new Error('The platform gave no canvas.');
  context.imageSmoothingQuality = 'high';
  return context;
}
