// The lossless rows of PNG, TIFF and BMP.
import type { Bytes } from '../../io/bytes';
import { isPixels, type Picture, type Pixels, wordsOf } from '../pixels/pixels';

/** How pixels become bytes: grey, RGB, RGBA, or numbers of `depth` bits in a palette. */
export interface RowLayout {
  channels: 1 | 3 | 4;
  depth: number;
  palette?: number[];
}

const MOST_PALETTE_COLOURS = 256;
const PAETH_FILTER = 4;

const isGrey = (colour: number) => (colour & 0xffff) === ((colour >> 8) & 0xffff);

export const trueColourLayout = (isOpaque: boolean): RowLayout => ({ channels: isOpaque ? 3 : 4, depth: 8 });

/** The fewest bytes that hold the picture exactly. Grey cannot go with an RGB profile. */
export function layoutOf(
  picture: Picture,
  isOpaque: boolean,
  allows: { palette: boolean; grey: boolean },
): RowLayout {
  const palette = isPixels(picture) ? coloursOf(picture) : undefined;
  if (!palette) return trueColourLayout(isOpaque);
  const depth = (allows.palette && [1, 2, 4].find((bits) => palette.length <= 2 ** bits)) || 8;
  if (depth === 8 && allows.grey && isOpaque && palette.every(isGrey)) return { channels: 1, depth };
  return allows.palette ? { channels: 1, depth, palette } : trueColourLayout(isOpaque);
}

/** Unless they are more than a palette holds. */
export function coloursOf(pixels: Pixels): number[] | undefined {
  const words = wordsOf(pixels);
  const colours = new Set([words[0] ?? 0]);
  for (let at = 1; at < words.length; at += 1)
    if (words[at] !== words[at - 1] && colours.add(words[at] ?? 0).size > MOST_PALETTE_COLOURS)
      return undefined;
  return [...colours];
}

function indexedRows(pixels: Pixels, firstRow: number, palette: number[], depth: number): Bytes {
  const { width, height } = pixels;
  const words = wordsOf(pixels);
  const numbers = new Map(palette.map((colour, number) => [colour, number]));
  const stride = 1 + Math.ceil((width * depth) / 8);
  const rows = new Uint8Array(stride * (height - firstRow));
  let [colour, number] = [palette[0] ?? 0, 0];
  for (let y = firstRow; y < height; y += 1) {
    for (let x = 0; x < width; x += 1) {
      if (words[y * width + x] !== colour) number = numbers.get((colour = words[y * width + x] ?? 0)) ?? 0;
      const at = (y - firstRow) * stride + 1 + ((x * depth) >> 3);
      rows[at] = (rows[at] ?? 0) | (number << (8 - depth - ((x * depth) & 7)));
    }
  }
  return rows;
}

function paethRows({ data, width, height }: Pixels, firstRow: number, channels: number): Bytes {
  const stride = 1 + width * channels;
  const rows = new Uint8Array(stride * (height - firstRow));
  const rowAt = (y: number) =>
    y < 0 ? new Uint8Array(4 * width) : data.subarray(4 * y * width, 4 * (y + 1) * width);
  for (let y = firstRow; y < height; y += 1) {
    const filtered = rows.subarray((y - firstRow) * stride);
    filtered[0] = PAETH_FILTER;
    for (let channel = 0; channel < channels; channel += 1)
      paethChannel(rowAt(y), rowAt(y - 1), filtered, channel, channels);
  }
  return rows;
}

/** Masks stand in for branches, which a photo's noise would make the processor guess wrong. */
function paethChannel(row: Bytes, above: Bytes, filtered: Bytes, channel: number, channels: number) {
  let left = 0,
    corner = 0;
  for (let at = channel, to = 1 + channel; at < row.length; at += 4, to += channels) {
    const up = above[at] ?? 0;
    const fromLeft = Math.abs(up - corner);
    const fromUp = Math.abs(left - corner);
    const upWins = (fromUp - fromLeft) >> 31;
    const nearer = left ^ ((left ^ up) & upWins);
    const cornerWins = (Math.abs(left + up - 2 * corner) - (fromLeft ^ ((fromLeft ^ fromUp) & upWins))) >> 31;
    left = row[at] ?? 0;
    filtered[to] = left - (nearer ^ ((nearer ^ corner) & cornerWins));
    corner = up;
  }
}

/** `firstRow` is 1 where the band comes with the row above it, which the filter looks at. */
export function pngRows(pixels: Pixels, firstRow: number, { channels, depth, palette }: RowLayout): Bytes {
  return palette ? indexedRows(pixels, firstRow, palette, depth) : paethRows(pixels, firstRow, channels);
}

/** Each byte less the one to its left, which is TIFF's second predictor. */
export function tiffRows({ data, width, height }: Pixels, { channels }: RowLayout): Bytes {
  const rows = new Uint8Array(width * height * channels);
  for (let y = 0, at = 0, to = 0; y < height; y += 1)
    for (let x = 0; x < width; x += 1, at += 4)
      for (let channel = at; channel < at + channels; channel += 1)
        rows[to++] = (data[channel] ?? 0) - (x > 0 ? (data[channel - 4] ?? 0) : 0);
  return rows;
}

/** Blue, green and red from the bottom row up, each row padded to a multiple of four bytes. */
export function bmpRows({ data, width, height }: Pixels): Bytes {
  const stride = 4 * Math.ceil((3 * width) / 4);
  const rows = new Uint8Array(stride * height);
  for (let y = height - 1, at = 0; y >= 0; y -= 1) {
    for (let to = y * stride, end = to + 3 * width; to < end; at += 4) {
      rows[to++] = data[at + 2] ?? 0;
      rows[to++] = data[at + 1] ?? 0;
      rows[to++] = data[at] ?? 0;
    }
  }
  return rows;
}
