import { scaled, type Size } from '../image/geometry';

/** "720p" names the shorter side, whichever way the phone was held. */
export function withShortSide(size: Size, most: number): Size {
  return scaled(size, Math.min(1, most / Math.min(size.width, size.height)));
}

const even = (length: number) => Math.max(2, length - (length % 2));

/** H.264 stores colour for blocks of two by two pixels. */
export const evenSize = ({ width, height }: Size): Size => ({ width: even(width), height: even(height) });
