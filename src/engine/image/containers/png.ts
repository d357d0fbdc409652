import { Failure } from '../../../core/problems';
import { type Bytes, joined, type Parts, viewOf } from '../../io/bytes';
import type { RowLayout } from '../codecs/rows';
import { orientationOf } from '../metadata/exif';
import { withoutLocation } from '../metadata/metadata';
import { colourOfCodes } from '../metadata/profile';
import { profileOf } from '../metadata/write-profile';
import type { Description } from './description';
import type { PictureFile } from './picture-file';
import { pngFrames } from './png-animation';
import {
  COLOUR_TYPE,
  dataOf,
  findChunk,
  HEADER,
  loadedChunks,
  PALETTE_CHUNKS,
  pngChunk,
  type PngChunk,
  pngChunks,
  pngFile,
  storedChunks,
} from './png-chunks';
import { isPlainNote, pngMetadataChunks, readPngMetadata } from './png-metadata';

const GAMMA = { scale: 100_000, usual: 2.2, tolerance: 0.1 };

const PIXEL_CHUNKS = ['IHDR', ...PALETTE_CHUNKS, 'IDAT'];
const COLOUR_CHUNKS = ['iCCP', 'sRGB', 'gAMA', 'cHRM', 'cICP', 'mDCV', 'cLLI', 'sBIT', 'bKGD'];
const PLACELESS_CHUNKS = [...PIXEL_CHUNKS, ...COLOUR_CHUNKS, 'acTL', 'fcTL', 'fdAT', 'pHYs', 'tIME'];

export async function describePng(file: PictureFile): Promise<Description> {
  const chunks = await pngChunks(file);
  const has = (wanted: string) => chunks.some(({ type }) => type === wanted);
  if (chunks[0]?.type !== 'IHDR' || !has('IDAT')) throw new Failure('damaged');
  const header = viewOf(await chunks[0].data());
  const colourType = header.getUint8(HEADER.colourTypeAt);
  const { metadata, hidesLocation } = await readPngMetadata(chunks);
  const { hdr, icc } = await statedColour(chunks);
  const control = await findChunk(chunks, 'acTL');
  const frameCount = chunks.filter(({ type }) => type === 'fcTL').length;

  return {
    width: header.getUint32(HEADER.widthAt),
    height: header.getUint32(HEADER.heightAt),
    orientation: orientationOf(metadata.exif),
    hasAlpha: colourType >= COLOUR_TYPE.greyAlpha || has('tRNS'),
    bitDepth: header.getUint8(HEADER.depthAt),
    model: colourType & COLOUR_TYPE.rgb ? undefined : 'grey',
    hdr,
    metadata: { icc, ...metadata },
    hidesLocation,
    animation:
      control && frameCount > 1
        ? { frameCount, plays: viewOf(control).getUint32(4), frames: () => pngFrames(file) }
        : undefined,
  };
}

/** The colours of a PNG that has no profile. */
async function statedColour(chunks: PngChunk[]): Promise<ReturnType<typeof colourOfCodes>> {
  const codes = await findChunk(chunks, 'cICP');
  if (codes) return colourOfCodes(codes[0], codes[1]);
  const stated = !(await findChunk(chunks, 'sRGB')) && (await findChunk(chunks, 'gAMA'));
  const gamma = stated ? GAMMA.scale / viewOf(stated).getUint32(0) : GAMMA.usual;
  return Number.isFinite(gamma) && Math.abs(gamma - GAMMA.usual) > GAMMA.tolerance
    ? { icc: profileOf('sRGB', gamma) }
    : {};
}

/** The pixels alone. */
export const barePng = async (file: PictureFile): Promise<Parts> =>
  pngFile(await storedChunks(await loadedChunks(file), PIXEL_CHUNKS));

/** An opaque PNG's compressed rows as they are stored, unless they are interlaced. */
export async function storedPngRows(file: PictureFile): Promise<(RowLayout & { data: Bytes }) | undefined> {
  const chunks = await loadedChunks(file);
  const all = async (type: string) => joined((await storedChunks(chunks, [type])).map(dataOf));
  const [header, colours] = [viewOf(await all('IHDR')), viewOf(await all('PLTE'))];
  if (header.getUint8(HEADER.interlaceAt)) return undefined;
  const colourType = header.getUint8(HEADER.colourTypeAt);
  const colourAt = (_: unknown, i: number) =>
    colours.getUint16(3 * i, true) | (colours.getUint8(3 * i + 2) << 16);
  return {
    channels: colourType === COLOUR_TYPE.rgb ? 3 : 1,
    depth: header.getUint8(HEADER.depthAt),
    ...(colourType === COLOUR_TYPE.palette && {
      palette: Array.from({ length: colours.byteLength / 3 }, colourAt),
    }),
    data: await all('IDAT'),
  };
}

export async function pngWithoutLocation(file: PictureFile): Promise<Parts> {
  const chunks = await loadedChunks(file);
  const { exif, xmp } = withoutLocation((await readPngMetadata(chunks)).metadata);
  const notes: Parts = [];
  for (const chunk of chunks)
    if (await isPlainNote(chunk)) notes.push(...pngChunk(chunk.type, await chunk.data()));
  const kept = await storedChunks(chunks, PLACELESS_CHUNKS);
  return pngFile([...kept.slice(0, 1), ...pngMetadataChunks({ exif, xmp }), ...notes, ...kept.slice(1)]);
}
