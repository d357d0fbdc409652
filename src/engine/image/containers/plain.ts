// The formats that say all that matters in one header.
import { UPRIGHT } from '../../../core/image/geometry';
import { Failure } from '../../../core/problems';
import { fromUtf8, viewOf } from '../../io/bytes';
import { readExif } from '../metadata/exif';
import { readResources, RESOURCE } from '../metadata/iptc';
import { resolutionIn, resolutionOf } from '../metadata/metadata';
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

const TGA = { bytes: 18, typeAt: 2, widthAt: 12, heightAt: 14, depthAt: 16, flagsAt: 17, alphaBits: 0x0f };
const TGA_TYPES = { plain: [1, 2, 3], runLength: [9, 10, 11] };

export async function describeTga(file: PictureFile): Promise<Description> {
  const header = viewOf(await file.read(0, TGA.bytes));
  const [type, depth] = [header.getUint8(TGA.typeAt), header.getUint8(TGA.depthAt)];
  const [width, height] = [header.getUint16(TGA.widthAt, true), header.getUint16(TGA.heightAt, true)];
  if (TGA_TYPES.plain.includes(type)) requireRange(file, TGA.bytes, (width * height * depth) / 8);
  else if (!TGA_TYPES.runLength.includes(type)) throw new Failure('damaged');
  const hasAlpha = depth === 32 || (header.getUint8(TGA.flagsAt) & TGA.alphaBits) > 0;
  return { width, height, orientation: UPRIGHT, hasAlpha, metadata: {} };
}

const PSD = {
  versionAt: 4,
  channelsAt: 12,
  heightAt: 14,
  widthAt: 18,
  depthAt: 22,
  modeAt: 24,
  sectionsAt: 26,
};
const PSD_MODES: Partial<Record<number, { channels: number; model?: Description['model'] }>> = {
  1: { channels: 1, model: 'grey' },
  3: { channels: 3 },
  4: { channels: 4, model: 'cmyk' },
  9: { channels: 3 },
};

export async function describePsd(file: PictureFile): Promise<Description> {
  const header = viewOf(await file.read(0, PSD.sectionsAt));
  const lengthAt = async (at: number) => viewOf(await file.read(at, 4)).getUint32(0);
  const resourcesAt = PSD.sectionsAt + 4 + (await lengthAt(PSD.sectionsAt)) + 4;
  const block = await file.read(resourcesAt, await lengthAt(resourcesAt - 4));
  const resources = readResources(block);

  // Lengths in the layers' section take eight bytes in a large document, which is version 2.
  const lengthBytes = 4 * header.getUint16(PSD.versionAt);
  const layersAt = resourcesAt + block.length + lengthBytes;
  const layersLength = await lengthAt(layersAt - 4);
  requireRange(file, layersAt, layersLength + 2);
  const layers =
    layersLength > lengthBytes ? viewOf(await file.read(layersAt + lengthBytes, 2)).getInt16(0) : 0;

  const { channels = 1, model } = PSD_MODES[header.getUint16(PSD.modeAt)] ?? {};
  const [exif, xmp] = [await readExif(resources.get(RESOURCE.exif)), resources.get(RESOURCE.xmp)];
  return {
    width: header.getUint32(PSD.widthAt),
    height: header.getUint32(PSD.heightAt),
    orientation: UPRIGHT,
    hasAlpha: header.getUint16(PSD.channelsAt) > channels,
    bitDepth: header.getUint16(PSD.depthAt),
    model,
    metadata: {
      exif,
      xmp: xmp && fromUtf8(xmp),
      iptc: resources.get(RESOURCE.iptc),
      icc: resources.get(RESOURCE.icc),
      dpi: resolutionIn(exif),
    },
    losses: Math.abs(layers) > 1 ? ['layers-flattened'] : [],
  };
}
