import { type Size, UPRIGHT } from '../../../core/image/geometry';
import { ascii, lengthOf, little, type Parts, viewOf } from '../../io/bytes';
import { resolutionOf } from '../metadata/metadata';
import type { Description } from './description';
import { type PictureFile, requireRange } from './picture-file';

const BMP = {
  pixelsAt: 10,
  headerLengthAt: 14,
  widthAt: 18,
  heightAt: 22,
  depthAt: 28,
  compressionAt: 30,
  lengthAt: 34,
  xAt: 38,
  yAt: 42,
};
const OS2_BMP = { bytes: 26, headerLength: 12, widthAt: 18, heightAt: 20 };
/** Every program reads the third version of the format. */
const THIRD_VERSION = { bytes: 54, headerLength: 40, depth: 24 };
const UNCOMPRESSED_BMP = [0, 3];

export async function describeBmp(file: PictureFile): Promise<Description> {
  const start = viewOf(await file.read(0, OS2_BMP.bytes));
  const plain = { orientation: UPRIGHT, hasAlpha: false, metadata: {} };
  if (start.getUint32(BMP.headerLengthAt, true) === OS2_BMP.headerLength)
    return {
      ...plain,
      width: start.getUint16(OS2_BMP.widthAt, true),
      height: start.getUint16(OS2_BMP.heightAt, true),
    };

  const header = viewOf(await file.read(0, BMP.yAt + 4));
  const at = (offset: number) => header.getInt32(offset, true);
  const [width, height, depth] = [
    at(BMP.widthAt),
    Math.abs(at(BMP.heightAt)),
    header.getUint16(BMP.depthAt, true),
  ];
  const length = UNCOMPRESSED_BMP.includes(at(BMP.compressionAt))
    ? (width * height * depth) / 8
    : at(BMP.lengthAt);
  requireRange(file, at(BMP.pixelsAt), length);
  return {
    ...plain,
    width,
    height,
    hasAlpha: depth === 32,
    metadata: { dpi: resolutionOf(at(BMP.xAt), at(BMP.yAt), 'metre') },
  };
}

/** Of an opaque picture, whose rows go from the bottom up. */
export function writeBmp({ width, height }: Size, rows: Parts): Parts {
  const { bytes, headerLength, depth } = THIRD_VERSION;
  const length = lengthOf(rows);
  const [planes, uncompressed, unstated] = [1, 0, [0, 0, 0, 0]];
  return [
    ascii('BM'),
    little(4, bytes + length, 0, bytes, headerLength, width, height),
    little(2, planes, depth),
    little(4, uncompressed, length, ...unstated),
    ...rows,
  ];
}
