import { clamp } from '../../../core/arithmetic';
import { sameSize, type Size, UPRIGHT } from '../../../core/image/geometry';
import { Failure } from '../../../core/problems';
import { ascii, type Bytes, fromUtf8, joined, little, type Parts, textAt, viewOf } from '../../io/bytes';
import { delaysInTicks } from './delays';
import type { Description, StoredFrame } from './description';
import { type PictureFile, requireRange } from './picture-file';

const BLOCK = { extension: 0x21, image: 0x2c, end: 0x3b };
const LABEL = { control: 0xf9, application: 0xff };
const SCREEN = { bytes: 13, widthAt: 6, heightAt: 8, flagsAt: 10 };
const IMAGE = { bytes: 10, xAt: 1, yAt: 3, widthAt: 5, heightAt: 7, flagsAt: 9, interlaced: 0x40 };
const CONTROL = { bytes: 8, flagsAt: 3, delayAt: 4, clearIndexAt: 6 };
const APPLICATION = { nameAt: 3, nameBytes: 11, dataAt: 14, repeatsAt: 16 };
const NAME = { loop: 'NETSCAPE2.0', xmp: 'XMP DataXMP', icc: 'ICCRGBG1012' };
const HAS_PALETTE = 0x80;
const DISPOSALS = ['keep', 'keep', 'clear', 'restore'] as const;
const TICK_MS = 10;

/** A frame's blocks. */
interface Image {
  control: Bytes;
  descriptor: Bytes;
  palette: Bytes;
  coded: Bytes;
}

const paletteBytes = (flags = 0) => (flags & HAS_PALETTE ? 3 * (2 << (flags & 7)) : 0);
const paletteFlags = ({ length }: Bytes) => (length > 0 ? HAS_PALETTE | (Math.log2(length / 3) - 1) : 0);
const applicationOf = (block: Bytes) =>
  block[0] === BLOCK.extension && block[1] === LABEL.application
    ? textAt(block, APPLICATION.nameAt, APPLICATION.nameBytes)
    : '';

/** The header with its palette, then every block. */
function blocksOf(bytes: Bytes): [Bytes, ...Bytes[]] {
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

function imagesOf([header, ...blocks]: [Bytes, ...Bytes[]]): Image[] {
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

const hasClearColour = ({ control }: Image) => (viewOf(control).getUint8(CONTROL.flagsAt) & 1) === 1;

function frameOf(image: Image): StoredFrame {
  const [control, descriptor] = [viewOf(image.control), viewOf(image.descriptor)];
  const at = (offset: number) => descriptor.getUint16(offset, true);
  const size = { width: at(IMAGE.widthAt), height: at(IMAGE.heightAt) };
  return {
    rect: { x: at(IMAGE.xAt), y: at(IMAGE.yAt), ...size },
    delayMs: TICK_MS * control.getUint16(CONTROL.delayAt, true),
    blends: true,
    disposal: DISPOSALS[(control.getUint8(CONTROL.flagsAt) >> 2) & 7] ?? 'restore',
    still: gifFile(size, imageBlocks(image, { rect: { x: 0, y: 0, ...size }, disposal: 'keep' }, 0)),
  };
}

export async function describeGif(file: PictureFile): Promise<Description> {
  const blocks = blocksOf(await file.whole());
  const images = imagesOf(blocks);
  const frames = images.map(frameOf);
  if (!images[0] || !frames[0]) throw new Failure('damaged');
  const { rect } = frames[0];
  // As browsers do, let the first frame enlarge a screen that is too small for it.
  const size = {
    width: Math.max(viewOf(blocks[0]).getUint16(SCREEN.widthAt, true), rect.x + rect.width),
    height: Math.max(viewOf(blocks[0]).getUint16(SCREEN.heightAt, true), rect.y + rect.height),
  };
  const [loop, xmp] = [NAME.loop, NAME.xmp].map((name) =>
    blocks.find((block) => applicationOf(block) === name),
  );
  const repeats = loop && viewOf(loop).getUint16(APPLICATION.repeatsAt, true);
  const showsBeneath = (image: Image) => hasClearColour(image) || !sameSize(frameOf(image).rect, size);

  return {
    ...size,
    orientation: UPRIGHT,
    hasAlpha: images.some((image, i) => frames[i - 1]?.disposal !== 'keep' && showsBeneath(image)),
    metadata: {
      xmp:
        xmp &&
        /^[^]*(<\?xpacket end[^>]*>|<\/x:xmpmeta>)/.exec(fromUtf8(xmp.subarray(APPLICATION.dataAt)))?.[0],
    },
    animation: {
      frameCount: frames.length,
      plays: repeats === 0 ? 0 : (repeats ?? 0) + 1,
      frames: () => frames,
    },
  };
}

export async function gifWithoutLocation(file: PictureFile): Promise<Parts> {
  const isPlaceless = (block: Bytes) => ['', NAME.loop, NAME.icc].includes(applicationOf(block));
  return [...blocksOf(await file.whole()).filter(isPlaceless), little(1, BLOCK.end)];
}

function imageBlocks(
  image: Image,
  { rect, disposal }: Pick<StoredFrame, 'rect' | 'disposal'>,
  ticks: number,
): Parts {
  const flags = (DISPOSALS.lastIndexOf(disposal) << 2) | Number(hasClearColour(image));
  const interlaced = (image.descriptor[IMAGE.flagsAt] ?? 0) & IMAGE.interlaced;
  return [
    little(1, BLOCK.extension, LABEL.control, 4, flags),
    little(2, Math.min(ticks, 0xffff), image.control[CONTROL.clearIndexAt] ?? 0),
    little(1, BLOCK.image),
    little(2, rect.x, rect.y, rect.width, rect.height),
    little(1, interlaced | paletteFlags(image.palette)),
    image.palette,
    image.coded,
  ];
}

function gifFile({ width, height }: Size, blocks: Parts): Parts {
  return [ascii('GIF89a'), little(2, width, height), little(1, 0, 0, 0), ...blocks, little(1, BLOCK.end)];
}

export function animatedGif(size: Size, frames: StoredFrame[], plays: number): Parts {
  const delays = delaysInTicks(frames, TICK_MS);
  const loop = [
    little(1, BLOCK.extension, LABEL.application, APPLICATION.nameBytes),
    ascii(`${NAME.loop}\x03\x01`),
    little(3, clamp(plays - 1, 0, 0xffff)),
  ];
  const blocks = frames.flatMap((frame, i) =>
    imagesOf(blocksOf(joined(frame.still))).flatMap((image) => imageBlocks(image, frame, delays[i] ?? 0)),
  );
  return gifFile(size, [...(plays === 1 ? [] : loop), ...blocks]);
}
