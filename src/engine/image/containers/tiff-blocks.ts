// The strips or tiles that a TIFF's page, or a DNG's sensor data, is stored in.
import pLimit from 'p-limit';
import type { Rect } from '../../../core/image/geometry';
import type { Parts } from '../../io/bytes';
import { type Directory, TAG, TYPE } from '../metadata/directory';
import type { PictureFile } from './picture-file';

const COMPRESSION = { none: 1, oldJpeg: 6 };
const YCBCR = 6;
const SEPARATE_PLANES = 2;
/** Free space, sub-directories and fax parameters, whose offsets would dangle in a copy. */
const POINTER_TAGS = [288, 289, TAG.subDirectories, 400];

export const blockTags = (page: Directory) =>
  page.fields.has(TAG.tileOffsets)
    ? { offsets: TAG.tileOffsets, lengths: TAG.tileLengths }
    : { offsets: TAG.stripOffsets, lengths: TAG.stripLengths };

export function blocksOf(page: Directory): [offset: number, length: number][] {
  const tags = blockTags(page);
  const lengths = page.numbers(tags.lengths);
  return page.numbers(tags.offsets).map((offset, i) => [offset, lengths[i] ?? 0]);
}

/** Whether its blocks mean the same in another file. */
export const canMove = (page: Directory): boolean =>
  page.number(TAG.compression) !== COMPRESSION.oldJpeg && page.fields.has(blockTags(page).lengths);

export const isPointer = (tag: number): boolean => POINTER_TAGS.includes(tag);

/** The tags of baseline TIFF, which say how the pixels are stored. */
export const isLayoutTag = (tag: number): boolean => tag < TAG.xmp && !isPointer(tag);

/** Whole rows of blocks, read from a file. */
interface BlockRows {
  kind: 'tiles' | 'strips' | 'plain';
  /** The height of a block. */
  step: number;
  /** The blocks that hold those rows, the row at which they start, and the page's directory as if it had no others. */
  read: (rows: Rect) => Promise<{ blocks: Parts; top: number; layout: Directory }>;
}

export function blockRowsOf(file: PictureFile, page: Directory): BlockRows | undefined {
  const [width = 0, height = 0, samples = 1] = [TAG.width, TAG.height, TAG.samplesPerPixel].map((tag) =>
    page.number(tag),
  );
  const isTiled = page.fields.has(TAG.tileOffsets);
  const across = isTiled ? Math.ceil(width / (page.number(TAG.tileWidth) ?? width)) : 1;
  const blockHeight = Math.min(height, page.number(isTiled ? TAG.tileHeight : TAG.rowsPerStrip) ?? height);
  const ranges = blocksOf(page);
  if (!canMove(page) || page.number(TAG.planes) === SEPARATE_PLANES) return undefined;
  if (!ranges[0] || ranges.length !== across * Math.ceil(height / blockHeight)) return undefined;

  // Uncompressed rows that follow each other can be cut anywhere, however they were grouped.
  const rowBytes = Math.ceil((width * samples * (page.number(TAG.bitsPerSample) ?? 1)) / 8);
  const [start] = ranges[0];
  const isPlain =
    !isTiled &&
    (page.number(TAG.compression) ?? COMPRESSION.none) === COMPRESSION.none &&
    page.number(TAG.photometric) !== YCBCR &&
    ranges.every(
      ([offset, length], i) =>
        offset === start + i * blockHeight * rowBytes &&
        length === Math.min(blockHeight, height - i * blockHeight) * rowBytes,
    );
  const step = isPlain ? 1 : blockHeight;

  async function read({ y, height: count }: Rect) {
    const [first, end] = [Math.floor(y / step), Math.ceil((y + count) / step)];
    const rows = Math.min(height, end * step) - first * step;
    const layout = page.copy().set(TAG.height, TYPE.long, [rows]);
    const blocks = [];
    if (isPlain) {
      layout.set(TAG.rowsPerStrip, TYPE.long, [rows]);
      blocks.push(await file.read(start + y * rowBytes, rows * rowBytes));
    } else
      for (const range of ranges.slice(first * across, end * across)) blocks.push(await file.read(...range));
    return { blocks, top: first * step, layout };
  }
  // A file is read fastest from front to back.
  const inTurn = pLimit(1);
  return { kind: isTiled ? 'tiles' : isPlain ? 'plain' : 'strips', step, read: (rows) => inTurn(read, rows) };
}
