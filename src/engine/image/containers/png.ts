import type { Size } from '../../../core/image/geometry';
import { Failure } from '../../../core/problems';
import { big, type Bytes, joined, little, type Parts, viewOf } from '../../io/bytes';
import type { RowLayout } from '../codecs/rows';
import { colourOfCodes, profileOf } from '../metadata/colour';
import { orientationOf } from '../metadata/exif';
import { type Metadata, withoutLocation } from '../metadata/metadata';
import type { Description, FramePlacing, StoredFrame } from './description';
import type { PictureFile } from './picture-file';
import { dataOf, findChunk, pngChunk, type PngChunk, pngChunks, pngFile } from './png-chunks';
import { isPlainNote, pngMetadataChunks, readPngMetadata } from './png-metadata';

const COLOUR_TYPE = { grey: 0, rgb: 2, palette: 3, greyAlpha: 4, rgba: 6 } as const;
const HEADER = { widthAt: 0, heightAt: 4, depthAt: 8, colourTypeAt: 9, interlaceAt: 12 };
const CONTROL = {
  widthAt: 4,
  heightAt: 8,
  xAt: 12,
  yAt: 16,
  delayAt: 20,
  perSecondAt: 22,
  disposalAt: 24,
  blendAt: 25,
};
const DISPOSALS = ['keep', 'clear', 'restore'] as const;
const SEQUENCE_BYTES = 4;
const GAMMA = { scale: 100_000, usual: 2.2, tolerance: 0.1 };

const PALETTE_CHUNKS = ['PLTE', 'tRNS'];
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
        ? { frameCount, plays: viewOf(control).getUint32(4), frames: () => framesOf(file) }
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

async function loadedChunks(file: PictureFile): Promise<PngChunk[]> {
  await file.whole();
  return pngChunks(file);
}

const stored = (chunks: PngChunk[], types: string[]) =>
  Promise.all(chunks.filter(({ type }) => types.includes(type)).map((chunk) => chunk.checked()));

/** The pixels alone. */
export const barePng = async (file: PictureFile): Promise<Parts> =>
  pngFile(await stored(await loadedChunks(file), PIXEL_CHUNKS));

/** An opaque PNG's compressed rows as they are stored, unless they are interlaced. */
export async function storedPngRows(file: PictureFile): Promise<(RowLayout & { data: Bytes }) | undefined> {
  const chunks = await loadedChunks(file);
  const all = async (type: string) => joined((await stored(chunks, [type])).map(dataOf));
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
  const kept = await stored(chunks, PLACELESS_CHUNKS);
  return pngFile([...kept.slice(0, 1), ...pngMetadataChunks({ exif, xmp }), ...notes, ...kept.slice(1)]);
}

async function framesOf(file: PictureFile): Promise<StoredFrame[]> {
  const chunks = await loadedChunks(file);
  const layout = (await stored(chunks, ['IHDR'])).map((header) => dataOf(header).subarray(HEADER.depthAt));
  const palette = await stored(chunks, PALETTE_CHUNKS);
  const frames: (FramePlacing & { data: Parts })[] = [];
  for (const chunk of chunks) {
    if (chunk.type === 'fcTL') frames.push({ ...placingOf(await chunk.data()), data: [] });
    if (chunk.type === 'IDAT' || chunk.type === 'fdAT')
      frames
        .at(-1)
        ?.data.push(dataOf(await chunk.checked()).subarray(chunk.type === 'fdAT' ? SEQUENCE_BYTES : 0));
  }
  return frames.map(({ data, ...placing }) => {
    const header = pngChunk('IHDR', big(4, placing.rect.width, placing.rect.height), ...layout);
    return { ...placing, still: pngFile([...header, ...palette, ...pngChunk('IDAT', ...data)]) };
  });
}

function placingOf(control: Bytes): FramePlacing {
  const view = viewOf(control);
  return {
    rect: {
      x: view.getUint32(CONTROL.xAt),
      y: view.getUint32(CONTROL.yAt),
      width: view.getUint32(CONTROL.widthAt),
      height: view.getUint32(CONTROL.heightAt),
    },
    delayMs: (1000 * view.getUint16(CONTROL.delayAt)) / (view.getUint16(CONTROL.perSecondAt) || 100),
    disposal: DISPOSALS[view.getUint8(CONTROL.disposalAt)] ?? 'keep',
    blends: view.getUint8(CONTROL.blendAt) === 1,
  };
}

/** `picture` is the chunks that hold the rows. */
export function writePng(
  { width, height }: Size,
  layout: RowLayout,
  metadata: Metadata,
  picture: Parts,
): Parts {
  const { channels, depth, palette } = layout;
  const trueColour = { 1: COLOUR_TYPE.grey, 3: COLOUR_TYPE.rgb, 4: COLOUR_TYPE.rgba }[channels];
  const alphas = palette?.map((colour) => colour >>> 24) ?? [];
  return pngFile([
    ...pngChunk(
      'IHDR',
      big(4, width, height),
      big(1, depth, palette ? COLOUR_TYPE.palette : trueColour, 0, 0, 0),
    ),
    ...pngMetadataChunks(metadata),
    ...(palette ? pngChunk('PLTE', little(3, ...palette.map((colour) => colour >>> 0))) : []),
    ...(alphas.some((alpha) => alpha < 255) ? pngChunk('tRNS', big(1, ...alphas)) : []),
    ...picture,
  ]);
}

/** The chunks of an animation whose frames' `still`s are their compressed rows. */
export function pngAnimationChunks(frames: StoredFrame[], plays: number): Parts {
  let sequence = 0;
  const chunks = frames.flatMap(({ rect, delayMs, disposal, blends, still }, i) => {
    const perSecond = delayMs > 0xffff ? 100 : 1000;
    const control = [
      big(4, sequence++, rect.width, rect.height, rect.x, rect.y),
      big(2, Math.round((delayMs * perSecond) / 1000), perSecond),
      big(1, DISPOSALS.indexOf(disposal), Number(blends)),
    ];
    const data = i === 0 ? pngChunk('IDAT', ...still) : pngChunk('fdAT', big(4, sequence++), ...still);
    return [...pngChunk('fcTL', ...control), ...data];
  });
  return [...pngChunk('acTL', big(4, frames.length, plays)), ...chunks];
}
