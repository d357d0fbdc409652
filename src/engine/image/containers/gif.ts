import { clamp } from '../../../core/arithmetic';
import { sameSize, type Size, UPRIGHT } from '../../../core/image/geometry';
import { Failure } from '../../../core/problems';
import { ascii, type Bytes, fromUtf8, joined, little, type Parts, textAt, viewOf } from '../../io/bytes';
import { delaysInTicks } from './delays';
import type { Description, StoredFrame } from './description';
import {
  BLOCK,
  blocksOf,
  CONTROL,
  type Image,
  IMAGE,
  imagesOf,
  LABEL,
  SCREEN,
  TRAILER,
  withOwnPalette,
} from './gif-blocks';
import type { PictureFile } from './picture-file';

const APPLICATION = { nameAt: 3, nameBytes: 11, dataAt: 14, repeatsAt: 16 };
const NAME = { loop: 'NETSCAPE2.0', xmp: 'XMP DataXMP', icc: 'ICCRGBG1012' };
const DISPOSALS = ['keep', 'keep', 'clear', 'restore'] as const;
const TICK_MS = 10;

const applicationOf = (block: Bytes) =>
  block[0] === BLOCK.extension && block[1] === LABEL.application
    ? textAt(block, APPLICATION.nameAt, APPLICATION.nameBytes)
    : '';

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
  return [...blocksOf(await file.whole()).filter(isPlaceless), TRAILER];
}

function imageBlocks(
  image: Image,
  { rect, disposal }: Pick<StoredFrame, 'rect' | 'disposal'>,
  ticks: number,
): Parts {
  const flags = (DISPOSALS.lastIndexOf(disposal) << 2) | Number(hasClearColour(image));
  return [
    little(1, BLOCK.extension, LABEL.control, 4, flags),
    little(2, Math.min(ticks, 0xffff), image.control[CONTROL.clearIndexAt] ?? 0),
    little(1, BLOCK.image),
    little(2, rect.x, rect.y, rect.width, rect.height),
    ...withOwnPalette(image),
  ];
}

function gifFile({ width, height }: Size, blocks: Parts): Parts {
  return [ascii('GIF89a'), little(2, width, height), little(1, 0, 0, 0), ...blocks, TRAILER];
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
