export interface Size {
  width: number;
  height: number;
}

export interface Rect extends Size {
  x: number;
  y: number;
}

/** How to show stored pixels: mirror them left to right or not, then turn them clockwise by quarters. */
export interface Orientation {
  mirrored: boolean;
  turns: number;
}

export const UPRIGHT: Orientation = { mirrored: false, turns: 0 };

export const areaOf = ({ width, height }: Size): number => width * height;

export const longSideOf = ({ width, height }: Size): number => Math.max(width, height);

export const wholeOf = ({ width, height }: Size): Rect => ({ x: 0, y: 0, width, height });

export const sameSize = (a: Size, b: Size): boolean => a.width === b.width && a.height === b.height;

export const isUpright = ({ mirrored, turns }: Orientation): boolean => !mirrored && turns === 0;

export function scaled({ width, height }: Size, scale: number): Size {
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

/** Made smaller, where it must be, to fit a box. It is never enlarged: that would add bytes and no detail. */
export function fitInside(size: Size, { width = Infinity, height = Infinity }: Partial<Size>): Size {
  return scaled(size, Math.min(1, width / size.width, height / size.height));
}

/** As large as `room` allows, and not rounded. */
export function fitted({ width, height }: Size, room: Size): Size {
  const scale = Math.min(room.width / width, room.height / height);
  return { width: width * scale, height: height * scale };
}

/** The part of `rect` that lies inside `size`. A side of it is 0 or less where none does. */
export function clipped({ x, y, width, height }: Rect, size: Size): Rect {
  return { x, y, width: Math.min(width, size.width - x), height: Math.min(height, size.height - y) };
}

/** Row by row. Those at the right and at the bottom are cut short. */
export function tilesOf(size: Size, { width, height }: Size): Rect[] {
  const columns = Math.ceil(size.width / width);
  return Array.from({ length: columns * Math.ceil(size.height / height) }, (_, i) =>
    clipped({ x: (i % columns) * width, y: Math.floor(i / columns) * height, width, height }, size),
  );
}

export function thenTurned({ mirrored, turns }: Orientation, quarters: number): Orientation {
  return { mirrored, turns: (turns + quarters) & 3 };
}

export function thenMirrored({ mirrored, turns }: Orientation): Orientation {
  return { mirrored: !mirrored, turns: -turns & 3 };
}

export function undone({ mirrored, turns }: Orientation): Orientation {
  return { mirrored, turns: mirrored ? turns : -turns & 3 };
}

export function orientedSize({ width, height }: Size, { turns }: Orientation): Size {
  return turns % 2 === 0 ? { width, height } : { width: height, height: width };
}

/** Where a part of a picture of `size` lies once the picture has been oriented. */
export function orientedRect(rect: Rect, size: Size, { mirrored, turns }: Orientation): Rect {
  let { x, y, width, height } = rect;
  if (mirrored) x = size.width - x - width;
  for (let turn = 0; turn < turns; turn += 1) {
    const tall = turn % 2 === 0 ? size.height : size.width;
    [x, y, width, height] = [tall - y - height, x, height, width];
  }
  return { x, y, width, height };
}
