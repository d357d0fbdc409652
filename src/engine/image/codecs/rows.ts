// The lossless rows of PNG and TIFF. Bands are compressed apart, so that workers can share one picture.
import { Deflate, deflateRaw, type DeflateOptions, Z_RLE, Z_SYNC_FLUSH } from 'pako';
import { big, type Bytes, joined, type Parts } from '../../io/bytes';
import { deflatePiece } from '../../io/deflate';
import { isPixels, type Picture, type Pixels, wordsOf } from '../pixels/pixels';

/** How pixels become bytes: grey, RGB, RGBA, or numbers of `depth` bits in a palette. */
export interface RowLayout {
  channels: 1 | 3 | 4;
  depth: number;
  palette?: number[];
}

interface DeflatedBand {
  data: Bytes;
  /** The Adler-32 checksum and the length of what went in. */
  checksum: number;
  length: number;
}

const MOST_PALETTE_COLOURS = 256;
const PAETH_FILTER = 4;
const ADLER_BASE = 65_521;
/** Bytes between reductions, few enough that the sums stay small integers. */
const ADLER_RUN = 2000;
const ZLIB_HEADER = big(1, 0x78, 0x9c);
const LAST_BLOCK = big(1, 3, 0);
const TRIAL_BYTES = 48_000;
const RUNS_ONLY: DeflateOptions = { level: 1, strategy: Z_RLE };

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

function coloursOf(pixels: Pixels): number[] | undefined {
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
export function deflatePngBand(
  pixels: Pixels,
  firstRow: number,
  { channels, depth, palette }: RowLayout,
): Promise<DeflatedBand> {
  return deflated(
    palette ? indexedRows(pixels, firstRow, palette, depth) : paethRows(pixels, firstRow, channels),
  );
}

/** Each byte less the one to its left, which is TIFF's second predictor. */
export async function deflateTiffStrip(
  { data, width, height }: Pixels,
  { channels }: RowLayout,
): Promise<Bytes> {
  const rows = new Uint8Array(width * height * channels);
  for (let y = 0, at = 0, to = 0; y < height; y += 1)
    for (let x = 0; x < width; x += 1, at += 4)
      for (let channel = at; channel < at + channels; channel += 1)
        rows[to++] = (data[channel] ?? 0) - (x > 0 ? (data[channel - 4] ?? 0) : 0);
  return joined(zlibStream([await deflated(rows)]));
}

/** Searching for repeats takes twice as long as coding runs alone, and gains little on a grainy photo. A sample decides. */
async function deflated(rows: Bytes): Promise<DeflatedBand> {
  const sample = rows.subarray(rows.length >> 1).subarray(0, TRIAL_BYTES);
  const searchPays = deflateRaw(sample, { level: 2 }).length < deflateRaw(sample, RUNS_ONLY).length;
  return {
    data: searchPays ? await deflatePiece(rows) : deflateRuns(rows),
    checksum: adler32(rows),
    length: rows.length,
  };
}

function deflateRuns(rows: Bytes): Bytes {
  const deflater = new Deflate({ ...RUNS_ONLY, raw: true });
  // A flush ends on a whole byte and leaves the stream open, so the next band can follow it.
  deflater.push(rows, Z_SYNC_FLUSH);
  return joined(deflater.chunks);
}

function adler32(bytes: Bytes): number {
  let [low, high] = [1, 0];
  for (let at = 0; at < bytes.length; low %= ADLER_BASE, high %= ADLER_BASE)
    for (const end = Math.min(bytes.length, at + ADLER_RUN); at < end; at += 1) high += low += bytes[at] ?? 0;
  return high * 0x10000 + low;
}

export function zlibStream(bands: DeflatedBand[]): Parts {
  let [low, high] = [1, 0];
  for (const { checksum, length } of bands) {
    high = (high + (checksum >>> 16) + (length % ADLER_BASE) * (low - 1 + ADLER_BASE)) % ADLER_BASE;
    low = (low + (checksum & 0xffff) - 1 + ADLER_BASE) % ADLER_BASE;
  }
  return [ZLIB_HEADER, ...bands.map(({ data }) => data), LAST_BLOCK, big(2, high, low)];
}
