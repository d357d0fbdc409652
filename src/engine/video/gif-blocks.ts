import type { Bytes, Parts } from '../io/bytes';

/** The signature and the screen's description come before it. FFmpeg always writes 256 colours. */
const PALETTE = { start: 13, end: 13 + 3 * 256 };
const FLAGS = { hasPalette: 0b1000_0000, paletteSize: 0b111 };
const EXTENSION = { introducer: 0x21, headerBytes: 2, loopLabel: 0xff };
/** A descriptor, which ends in its flags, and then the size of the first codes. */
const IMAGE = { flagsAt: 9, headerBytes: 11 };

export const TRAILER = Uint8Array.of(0x3b);

/** Data is a row of pieces, each after its length, that ends with an empty one. */
function dataEnd(gif: Bytes, start: number): number {
  let at = start;
  while (gif[at]) at += 1 + (gif[at] ?? 0);
  return at + 1;
}

function ownPaletteBytes(image: Bytes): number {
  const flags = image[IMAGE.flagsAt] ?? 0;
  return flags & FLAGS.hasPalette ? 3 * (2 << (flags & FLAGS.paletteSize)) : 0;
}

function withPalette(image: Bytes, palette: Bytes): Parts {
  if (ownPaletteBytes(image) > 0) return [image];
  const flags = Uint8Array.of(FLAGS.hasPalette | FLAGS.paletteSize);
  return [image.subarray(0, IMAGE.flagsAt), flags, palette, image.subarray(IMAGE.flagsAt + 1)];
}

/**
 * The frames of a GIF from FFmpeg, each with a palette of its own, so that they can follow another GIF's.
 * FFmpeg's `-global_palette 0` would do that, but then it makes the wrong pixels transparent.
 */
export function portableFrames(gif: Bytes): Parts {
  const palette = gif.subarray(PALETTE.start, PALETTE.end);
  const parts: Parts = [];
  for (let at = PALETTE.end; at < gif.length - TRAILER.length;) {
    const isExtension = gif[at] === EXTENSION.introducer;
    const beforeData = isExtension
      ? EXTENSION.headerBytes
      : IMAGE.headerBytes + ownPaletteBytes(gif.subarray(at));
    const block = gif.subarray(at, dataEnd(gif, at + beforeData));
    at += block.length;
    if (!isExtension) parts.push(...withPalette(block, palette));
    else if (block[1] !== EXTENSION.loopLabel) parts.push(block);
  }
  return parts;
}
