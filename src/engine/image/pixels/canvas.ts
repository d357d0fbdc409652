import { areaOf, longSideOf, type Rect, sameSize, type Size, wholeOf } from '../../../core/image/geometry';
import type { Bytes } from '../../io/bytes';
import {
  bandsOf,
  blankPixels,
  cropped,
  isPixels,
  paste,
  type Picture,
  PIXEL_BYTES,
  type Pixels,
  release,
} from './pixels';

/** Older iPhones refuse a larger canvas. */
const SAFE_CANVAS_PIXELS = 4096 * 4096;
const SAFE_CANVAS_SIDE = 16_384;
const STRIP_PIXELS = 1_500_000;
/** What a thread's spare canvases may add up to: the two heights of a photo's bands. */
const SPARE = { pixels: 4_200_000, count: 4, idleMs: 2000 };

type Context = OffscreenCanvasRenderingContext2D;

/** A canvas in main memory. One on the graphics card would have to be read back. */
export function newContext({ width, height }: Size, colorSpace: PredefinedColorSpace = 'srgb'): Context {
  const context = new OffscreenCanvas(width, height).getContext('2d', {
    willReadFrequently: true,
    colorSpace,
  });
  if (!context) throw new Error('There is no memory for a canvas.');
  return context;
}

function releaseCanvas(canvas: OffscreenCanvas): void {
  canvas.width = 0;
}

/** Latest first. Making a band's canvas takes as long as encoding it. */
const spareContexts: Context[] = [];
let spareTimer: ReturnType<typeof setTimeout> | undefined;

/** It may still show what it was last used for, which any drawing replaces. */
function borrowContext(size: Size): Context {
  const at = spareContexts.findIndex(({ canvas }) => sameSize(canvas, size));
  const [context = newContext(size)] = at < 0 ? [] : spareContexts.splice(at, 1);
  context.globalCompositeOperation = 'copy';
  return context;
}

function giveBack(context: Context): void {
  spareContexts.unshift(context);
  keepSpares(SPARE.count);
  clearTimeout(spareTimer);
  spareTimer = setTimeout(() => keepSpares(0), SPARE.idleMs);
}

function keepSpares(count: number): void {
  let pixels = 0;
  for (const spare of spareContexts.splice(0)) {
    pixels += areaOf(spare.canvas);
    if (pixels <= SPARE.pixels && spareContexts.length < count) spareContexts.push(spare);
    else releaseCanvas(spare.canvas);
  }
}

/** A canvas that is too large fails silently: it draws nothing. */
export function canvasHolds(size: Size): boolean {
  if (areaOf(size) <= SAFE_CANVAS_PIXELS && longSideOf(size) <= SAFE_CANVAS_SIDE) return true;
  try {
    const context = newContext(size);
    context.fillRect(0, 0, 1, 1);
    const [, , , alpha] = context.getImageData(0, 0, 1, 1).data;
    releaseCanvas(context.canvas);
    return alpha !== 0;
  } catch {
    return false;
  }
}

export function imageDataOf({ data, width, height }: Pixels): ImageData {
  return new ImageData(
    new Uint8ClampedArray(data.buffer, data.byteOffset, PIXEL_BYTES * width * height),
    width,
    height,
  );
}

export function readCanvas(context: Context, { width, height }: Size = context.canvas): Pixels {
  return { width, height, data: new Uint8Array(context.getImageData(0, 0, width, height).data.buffer) };
}

/** Reads whatever a canvas can draw, a strip at a time, so that no canvas is ever large. */
export function drawnPixels(
  source: CanvasImageSource,
  rect: Rect,
  colorSpace?: PredefinedColorSpace,
): Pixels {
  const strips = bandsOf(rect, STRIP_PIXELS);
  const size = strips[0] ?? rect;
  const context = colorSpace ? newContext(size, colorSpace) : borrowContext(size);
  context.globalCompositeOperation = 'copy';
  function read(strip: Rect) {
    context.drawImage(source, -rect.x, -rect.y - strip.y);
    return readCanvas(context, strip);
  }

  const pixels = strips.length > 1 ? blankPixels(rect) : read(wholeOf(rect));
  if (strips.length > 1) for (const strip of strips) paste(read(strip), pixels, strip);
  if (colorSpace) releaseCanvas(context.canvas);
  else giveBack(context);
  return pixels;
}

/** A copy of a part of a picture. */
export const pixelsIn = (picture: Picture, rect: Rect): Pixels =>
  isPixels(picture) ? cropped(picture, rect) : drawnPixels(picture, rect);

/** Uses the picture up. */
export function intoPixels(picture: Picture): Pixels {
  if (isPixels(picture)) return picture;
  const pixels = drawnPixels(picture, wholeOf(picture));
  release(picture);
  return pixels;
}

/** Lends a canvas, all of which is to be painted. */
export async function withCanvas<T>(size: Size, use: (context: Context) => Promise<T>): Promise<T> {
  const context = borrowContext(size);
  return use(context).finally(() => giveBack(context));
}

export function paint(context: Context, picture: Picture, { x, y } = { x: 0, y: 0 }): OffscreenCanvas {
  if (isPixels(picture)) context.putImageData(imageDataOf(picture), x, y);
  else context.drawImage(picture, x, y);
  return context.canvas;
}

/** Quality is from 1 to 100. */
export async function encodeCanvas(canvas: OffscreenCanvas, type: string, quality: number): Promise<Bytes> {
  const blob = await canvas.convertToBlob({ type, quality: quality / 100 });
  // A canvas answers with a PNG for a type that it lacks.
  if (blob.type !== type) throw new Error(`A canvas cannot write ${type}.`);
  return new Uint8Array(await blob.arrayBuffer());
}
