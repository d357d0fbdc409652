import type { Size } from '../../../core/image/geometry';
import type { Bytes } from '../../io/bytes';

/** Rows of one byte a pixel. */
export interface Grey extends Size {
  data: Bytes;
}

/** Less is a little quicker, and makes more mistakes. */
export const SCAN_DPI = 300;
export const WHITE = 255;

/** A window on a picture. Its size is the result's. */
export interface View extends Size {
  /** Where its middle lies on the picture. */
  x: number;
  y: number;
  /** How far it is turned clockwise, in radians. */
  angle: number;
  /** The picture's pixels to each of its own. */
  step?: number;
}

/** What a view shows. Beyond the picture that is white. */
export function seenIn(source: Grey, { x, y, width, height, angle, step = 1 }: View): Grey {
  const [cos, sin] = [Math.cos(angle) * step, Math.sin(angle) * step];
  const data = new Uint8Array(width * height);
  for (let row = 0, to = 0; row < height; row += 1) {
    const [left, down] = [(1 - width) / 2, row + (1 - height) / 2];
    const [startX, startY] = [x - 0.5 + left * cos - down * sin, y - 0.5 + left * sin + down * cos];
    for (let column = 0; column < width; column += 1)
      data[to++] = levelAt(source, startX + column * cos, startY + column * sin);
  }
  return { width, height, data };
}

function levelAt({ width, height, data }: Grey, x: number, y: number): number {
  if (x < 0 || y < 0 || x >= width - 1 || y >= height - 1) return WHITE;
  const at = (y | 0) * width + (x | 0);
  const above = between(data[at] ?? 0, data[at + 1] ?? 0, x - (x | 0));
  const below = between(data[at + width] ?? 0, data[at + width + 1] ?? 0, x - (x | 0));
  return (between(above, below, y - (y | 0)) + 0.5) | 0;
}

export const between = (from: number, to: number, share: number): number => from + (to - from) * share;
