export interface Size {
  width: number;
  height: number;
}

const scaled = ({ width, height }: Size, scale: number): Size => ({
  width: Math.max(1, Math.round(width * scale)),
  height: Math.max(1, Math.round(height * scale)),
});

export const pixelsOf = ({ width, height }: Size): number => width * height;

/** A video is never enlarged: that would add bytes and no detail. */
export function fitInside(size: Size, { width = Infinity, height = Infinity }: Partial<Size>): Size {
  return scaled(size, Math.min(1, width / size.width, height / size.height));
}

/** "720p" names the shorter side, whichever way the phone was held. */
export function withShortSide(size: Size, most: number): Size {
  return scaled(size, Math.min(1, most / Math.min(size.width, size.height)));
}

const even = (length: number) => Math.max(2, length - (length % 2));

/** H.264 stores colour for blocks of two by two pixels. */
export const evenSize = ({ width, height }: Size): Size => ({ width: even(width), height: even(height) });
