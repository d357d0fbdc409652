import { transfer } from 'comlink';
import {
  areaOf,
  clipped,
  type Rect,
  sameSize,
  type Size,
  tilesOf,
  wholeOf,
} from '../../../core/image/geometry';
import type { Bytes } from '../../io/bytes';

/** Rows of red, green, blue and alpha bytes, not premultiplied. */
export interface Pixels extends Size {
  data: Bytes;
}

/** What the platform decodes stays a bitmap until its pixels are needed, which saves two copies on the way to a canvas. */
export type Picture = Pixels | ImageBitmap;

/** `binary` where every pixel is either opaque or clear. */
export type Transparency = 'none' | 'binary' | 'partial';

export const PIXEL_BYTES = 4;
export const OPAQUE = 255;

export const isPixels = (picture: Picture | OffscreenCanvas): picture is Pixels => 'data' in picture;

export const blankPixels = ({ width, height }: Size): Pixels => ({
  width,
  height,
  data: new Uint8Array(PIXEL_BYTES * width * height),
});

/** One number a pixel, with red in its low byte and alpha in its high byte. */
export const wordsOf = (pixels: Pixels): Int32Array =>
  new Int32Array(pixels.data.buffer, pixels.data.byteOffset, areaOf(pixels));

/** Marks a value so that its pictures move to another thread, where they would otherwise be copied. */
export function moving<T extends object>(value: T, ...pictures: Picture[]): T {
  return transfer(
    value,
    pictures.map((picture) => (isPixels(picture) ? picture.data.buffer : picture)),
  );
}

export const moved = <T extends Picture>(picture: T): T => moving(picture, picture);

/** Frees a picture now. The collector would let several pile up first. */
export function release(picture: Picture): void {
  if (isPixels(picture)) free(picture.data.buffer);
  else picture.close();
}

/** Memory that is sent nowhere is freed at once. `ArrayBuffer.transfer` leaves it until its DOM wrapper is collected. */
export function free(buffer: ArrayBuffer): void {
  const { port1, port2 } = new MessageChannel();
  port2.close();
  port1.postMessage(null, [buffer]);
  port1.close();
}

/** Copies a part of `source` to a place in `target`, leaving out what would fall outside it. */
export function copyPixels(
  source: Pixels,
  from: Rect,
  target: Pixels,
  { x, y }: Pick<Rect, 'x' | 'y'>,
): void {
  const { width, height } = clipped({ ...from, x, y }, target);
  const [read, written] = [wordsOf(source), wordsOf(target)];
  for (let row = 0; row < height && width > 0; row += 1) {
    const start = (from.y + row) * source.width + from.x;
    written.set(read.subarray(start, start + width), (y + row) * target.width + x);
  }
}

export function cropped(source: Pixels, rect: Rect): Pixels {
  const part = blankPixels(rect);
  copyPixels(source, rect, part, { x: 0, y: 0 });
  return part;
}

/** Extends pixels, which it uses up, to a larger size by repeating their last column and row. */
export function padded(pixels: Pixels, size: Size): Pixels {
  if (sameSize(pixels, size)) return pixels;
  const [{ width, height }, result] = [pixels, blankPixels(size)];
  paste(pixels, result, { x: 0, y: 0 });
  const rowAt = (y: number) => wordsOf(result).subarray(y * size.width, (y + 1) * size.width);
  for (let y = 0; y < height; y += 1) rowAt(y).fill(rowAt(y)[width - 1] ?? 0, width);
  for (let y = height; y < size.height; y += 1) rowAt(y).set(rowAt(height - 1));
  return result;
}

/** Puts a patch in its place, and frees it. */
export function paste(patch: Pixels, target: Pixels, at: Pick<Rect, 'x' | 'y'>): void {
  copyPixels(patch, wholeOf(patch), target, at);
  release(patch);
}

export function transparencyOf({ data }: Pixels): Transparency {
  let found: Transparency = 'none';
  for (let at = 3; at < data.length; at += 4) {
    if (data[at] === OPAQUE) continue;
    if (data[at] !== 0) return 'partial';
    found = 'binary';
  }
  return found;
}

/**
 * The size of a band that passes between threads. Chromium reuses freed buffers of up to 960 KiB, and takes larger ones
 * fresh from the system, where touching them costs more than most work on their pixels.
 */
export const BAND_PIXELS = 240_000;

/** Whole rows of a picture, from the top, in parts of at most `pixels` each, or else of one `step` of rows. */
export function bandsOf(size: Size, pixels: number, step = 1): Rect[] {
  const { width } = size;
  return tilesOf(size, { width, height: step * Math.max(1, Math.floor(pixels / width / step)) });
}
