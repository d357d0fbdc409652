// A GIF as the row of blocks that it is stored in.
import { Failure } from '../../../core/problems';
import { type Bytes, little, type Parts } from '../../io/bytes';
import { requireRange } from './picture-file';

export const BLOCK = { extension: 0x21, image: 0x2c, end: 0x3b };
export const LABEL = { control: 0xf9, application: 0xff };
export const SCREEN = { bytes: 13, widthAt: 6, heightAt: 8, flagsAt: 10 };
export const IMAGE = { bytes: 10, xAt: 1, yAt: 3, widthAt: 5, heightAt: 7, flagsAt: 9, interlaced: 0x40 };
export const CONTROL = { bytes: 8, flagsAt: 3, delayAt: 4, clearIndexAt: 6 };
const HAS_PALETTE = 0x80;

export const TRAILER = little(1, BLOCK.end);

/** A frame's blocks. */
export interface Image {
  control: Bytes;
  descriptor: Bytes;
  palette: Bytes;
  coded: Bytes;
}

const paletteBytes = (flags = 0) => (flags & HAS_PALETTE ? 3 * (2 << (flags & 7)) : 0);
const paletteFlags = ({ length }: Bytes) => (length > 0 ? HAS_PALETTE | (Math.log2(length / 3) - 1) : 0);

/** The header with its palette, then every block. */
export function blocksOf(bytes: Bytes): [Bytes, ...Bytes[]] {
  let at = SCREEN.bytes + paletteBytes(bytes[SCREEN.flagsAt]);
  const blocks: [Bytes, ...Bytes[]] = [bytes.subarray(0, at)];
  for (let start = at; bytes[start] !== BLOCK.end; start = at) {
    requireRange({ size: bytes.length }, at, 1);
    if (bytes[at] === BLOCK.image) at += IMAGE.bytes + paletteBytes(bytes[at + IMAGE.flagsAt]) + 1;
    else if (bytes[at] === BLOCK.extension) at += 2;
    else if (bytes[at] !== 0) throw new Failure('damaged');
    for (let length; (length = bytes[at++]);) at += length;
    blocks.push(bytes.subarray(start, at));
  }
  return blocks;
}

export function imagesOf([header, ...blocks]: [Bytes, ...Bytes[]]): Image[] {
  const images = [];
  let control = new Uint8Array(CONTROL.bytes);
  for (const block of blocks) {
    if (block[0] === BLOCK.extension && block[1] === LABEL.control) control = block;
    if (block[0] !== BLOCK.image) continue;
    const codedAt = IMAGE.bytes + paletteBytes(block[IMAGE.flagsAt]);
    const palette =
      codedAt > IMAGE.bytes ? block.subarray(IMAGE.bytes, codedAt) : header.subarray(SCREEN.bytes);
    images.push({
      control,
      descriptor: block.subarray(0, IMAGE.bytes),
      palette,
      coded: block.subarray(codedAt),
    });
    control = new Uint8Array(CONTROL.bytes);
  }
  return images;
}

/** An image from its flags on, with a palette of its own, so that it can stand in any GIF. */
export function withOwnPalette({ descriptor, palette, coded }: Image): Parts {
  const interlaced = (descriptor[IMAGE.flagsAt] ?? 0) & IMAGE.interlaced;
  return [little(1, interlaced | paletteFlags(palette)), palette, coded];
}
