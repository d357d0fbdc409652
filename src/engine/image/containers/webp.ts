import { sumBy } from '../../../core/arithmetic';
import type { Size } from '../../../core/image/geometry';
import { Failure } from '../../../core/problems';
import {
  ascii,
  type Bytes,
  fromUtf8,
  joined,
  lengthOf,
  little,
  type Parts,
  textAt,
  toUtf8,
  viewOf,
} from '../../io/bytes';
import { orientationOf, readExif, writeExif } from '../metadata/exif';
import { type Metadata, resolutionIn, withoutLocation } from '../metadata/metadata';
import { delaysInTicks } from './delays';
import type { Description, StoredFrame } from './description';
import { type PictureFile, requireRange } from './picture-file';

const RIFF_HEADER_BYTES = 12;
const CHUNK_HEADER_BYTES = 8;
const FEATURE = { animation: 0x02, xmp: 0x04, exif: 0x08, alpha: 0x10, icc: 0x20 };
const FRAME = { xAt: 0, yAt: 3, sizeAt: 6, delayAt: 12, flagsAt: 15, dataAt: 16, clears: 1, replaces: 2 };
const EXTENDED = { featuresAt: 0, sizeAt: 4 };
const LOSSY = { widthAt: 6, heightAt: 8 };
const LOSSLESS = { bitsAt: 1, heightShift: 14, alphaShift: 28 };
const PLAYS_AT = 4;
const FOURTEEN_BITS = 0x3fff;
const PIXEL_CHUNKS = ['ALPH', 'VP8 ', 'VP8L'];

interface Chunk {
  type: string;
  data: Bytes;
}

interface Canvas extends Size {
  hasAlpha: boolean;
}

function chunksIn(bytes: Bytes): Chunk[] {
  const chunks = [];
  for (let at = 0; at + CHUNK_HEADER_BYTES <= bytes.length;) {
    const [start, length] = [at + CHUNK_HEADER_BYTES, viewOf(bytes).getUint32(at + 4, true)];
    if (start + length > bytes.length) throw new Failure('damaged');
    chunks.push({ type: textAt(bytes, at, 4), data: bytes.subarray(start, start + length) });
    at = start + length + (length % 2);
  }
  return chunks;
}

function parseWebp(bytes: Bytes): Chunk[] {
  const length = viewOf(bytes).getUint32(4, true);
  requireRange({ size: bytes.length }, CHUNK_HEADER_BYTES, length);
  return chunksIn(bytes.subarray(RIFF_HEADER_BYTES, CHUNK_HEADER_BYTES + length));
}

const uint24 = (data: Bytes, at: number) =>
  viewOf(data).getUint16(at, true) + viewOf(data).getUint8(at + 2) * 0x10000;
const sizeAt = (data: Bytes, at: number) => ({
  width: uint24(data, at) + 1,
  height: uint24(data, at + 3) + 1,
});

function canvasOf([first]: Chunk[]): Canvas {
  if (!first) throw new Failure('damaged');
  const view = viewOf(first.data);
  if (first.type === 'VP8X')
    return {
      ...sizeAt(first.data, EXTENDED.sizeAt),
      hasAlpha: !!(view.getUint8(EXTENDED.featuresAt) & FEATURE.alpha),
    };
  if (first.type === 'VP8 ')
    return {
      width: view.getUint16(LOSSY.widthAt, true) & FOURTEEN_BITS,
      height: view.getUint16(LOSSY.heightAt, true) & FOURTEEN_BITS,
      hasAlpha: false,
    };
  const bits = view.getUint32(LOSSLESS.bitsAt, true);
  return {
    width: (bits & FOURTEEN_BITS) + 1,
    height: ((bits >> LOSSLESS.heightShift) & FOURTEEN_BITS) + 1,
    hasAlpha: !!((bits >> LOSSLESS.alphaShift) & 1),
  };
}

export async function describeWebp(file: PictureFile): Promise<Description> {
  const chunks = parseWebp(await file.whole());
  const all = (wanted: string) => chunks.filter(({ type }) => type === wanted).map(({ data }) => data);
  const exif = await readExif(all('EXIF')[0]);
  const [control] = all('ANIM');
  return {
    ...canvasOf(chunks),
    orientation: orientationOf(exif),
    isLossy: all('VP8 ').length > 0,
    metadata: { exif, icc: all('ICCP')[0], xmp: all('XMP ').map(fromUtf8)[0], dpi: resolutionIn(exif) },
    animation: control && {
      frameCount: all('ANMF').length,
      plays: viewOf(control).getUint16(PLAYS_AT, true),
      frames: () => all('ANMF').map(frameOf),
    },
  };
}

function frameOf(data: Bytes): StoredFrame {
  const size = sizeAt(data, FRAME.sizeAt);
  const flags = viewOf(data).getUint8(FRAME.flagsAt);
  return {
    rect: { x: 2 * uint24(data, FRAME.xAt), y: 2 * uint24(data, FRAME.yAt), ...size },
    delayMs: uint24(data, FRAME.delayAt),
    blends: !(flags & FRAME.replaces),
    disposal: flags & FRAME.clears ? 'clear' : 'keep',
    still: webpFile(
      { ...size, hasAlpha: true },
      only(chunksIn(data.subarray(FRAME.dataAt)), PIXEL_CHUNKS),
      {},
    ),
  };
}

function chunk(type: string, data: Parts): Parts {
  return [ascii(type), little(4, lengthOf(data)), ...data, new Uint8Array(lengthOf(data) % 2)];
}

const only = (chunks: Chunk[], types: string[]) =>
  chunks.flatMap(({ type, data }) => (types.includes(type) ? chunk(type, [data]) : []));

function webpFile({ width, height, hasAlpha }: Canvas, picture: Parts, { icc, exif, xmp }: Metadata): Parts {
  const has = { icc, exif, xmp, alpha: hasAlpha, animation: picture[0] && textAt(picture[0]) === 'ANIM' };
  const features = sumBy(Object.keys(has) as (keyof typeof has)[], (key) => (has[key] ? FEATURE[key] : 0));
  return chunk('RIFF', [
    ascii('WEBP'),
    ...(features ? chunk('VP8X', [little(4, features), little(3, width - 1, height - 1)]) : []),
    ...(icc ? chunk('ICCP', [icc]) : []),
    ...picture,
    ...(exif ? chunk('EXIF', [writeExif(exif)]) : []),
    ...(xmp ? chunk('XMP ', [toUtf8(xmp)]) : []),
  ]);
}

/** The same coded picture or animation with this metadata and no other. */
export function writeWebp(bytes: Bytes, metadata: Metadata): Parts {
  const chunks = parseWebp(bytes);
  return webpFile(canvasOf(chunks), only(chunks, ['ANIM', 'ANMF', ...PIXEL_CHUNKS]), metadata);
}

export const bareWebp = async (file: PictureFile): Promise<Parts> => writeWebp(await file.whole(), {});

export const webpWithoutLocation = async (file: PictureFile): Promise<Parts> =>
  writeWebp(await file.whole(), withoutLocation((await describeWebp(file)).metadata));

/** Each frame must lie at even coordinates. */
export function animatedWebp(
  canvas: Canvas,
  frames: StoredFrame[],
  plays: number,
  metadata: Metadata,
): Parts {
  const delays = delaysInTicks(frames, 1);
  const frameChunks = frames.flatMap(({ rect, blends, disposal, still }, i) =>
    chunk('ANMF', [
      little(3, rect.x / 2, rect.y / 2, rect.width - 1, rect.height - 1, delays[i] ?? 0),
      little(1, (blends ? 0 : FRAME.replaces) | (disposal === 'clear' ? FRAME.clears : 0)),
      ...only(parseWebp(joined(still)), PIXEL_CHUNKS),
    ]),
  );
  const control = chunk('ANIM', [little(4, 0), little(2, Math.min(plays, 0xffff))]);
  return webpFile(canvas, [...control, ...frameChunks], metadata);
}
