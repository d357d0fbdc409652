import {
  type Orientation,
  sameSize,
  type Size,
  thenMirrored,
  thenTurned,
  UPRIGHT,
} from '../../../core/image/geometry';
import { Failure } from '../../../core/problems';
import { big, type Bytes, fromUtf8, joined, type Parts, textAt, toUtf8, viewOf } from '../../io/bytes';
import { hidesExifLocation, readExif, writeExif } from '../metadata/exif';
import { hasLocation, type Metadata, resolutionIn, withoutLocation } from '../metadata/metadata';
import { colourOfCodes } from '../metadata/profile';
import { boxesOf, fieldsOf } from './boxes';
import type { Description } from './description';
import { type Item, readItems } from './heif-items';
import { type PictureFile, requireRange } from './picture-file';

const ALPHA_PLANE = /auxid:1\b|auxiliary:alpha/;
const PICTURE_TYPES = ['hvc1', 'av01', 'grid'];
const SPACE = 0x20;
/** In the properties `ispe` and `pixi`. */
const AT = { width: 4, height: 8, firstDepth: 5 };

export async function openHeif(file: PictureFile) {
  const boxes = await boxesOf(file);
  const meta = boxes.find(({ type }) => type === 'meta');
  if (!meta) throw new Failure('truncated');
  const { primary, items } = await readItems(meta);
  for (const { offset, length } of items.flatMap(({ extents }) => extents))
    requireRange(file, offset, length);
  return { primary, items, hasClip: boxes.some(({ type }) => type === 'mpvd') };
}

const propertyOf = (item: Item, wanted: string) => item.properties.find(({ type }) => type === wanted)?.data;
const isMetadata = ({ type, label }: Item) =>
  type === 'Exif' || (type === 'mime' && label.includes('rdf+xml'));

export async function itemData(file: PictureFile, { extents }: Item): Promise<Bytes> {
  const parts = [];
  for (const { offset, length } of extents) parts.push(await file.read(offset, length));
  return joined(parts);
}

async function metadataIn(file: PictureFile, item: Item): Promise<Metadata> {
  const data = await itemData(file, item);
  return item.type === 'Exif' ? { exif: await readExif(data) } : { xmp: fromUtf8(data) };
}

/** HEIC and AVIF. */
export async function describeHeif(file: PictureFile): Promise<Description> {
  const { primary, items, hasClip } = await openHeif(file);
  const about = (kind: string) => items.filter(({ references }) => references[kind]?.includes(primary.id));
  const blocks = new Map<Item, Metadata>();
  for (const item of items.filter(isMetadata)) blocks.set(item, await metadataIn(file, item));
  const own = [...blocks].filter(([{ references }]) => references.cdsc?.includes(primary.id) ?? true);
  const metadata = own.reduce<Metadata>((all, [, found]) => ({ ...found, ...all }), {});
  const firstTile = items.find(({ id }) => primary.type === 'grid' && id === primary.references.dimg?.[0]);
  const { hdr, icc } = colourOf(firstTile ? [primary, firstTile] : [primary]);
  const hasAlpha = about('auxl').some((item) =>
    ALPHA_PLANE.test(textAt(propertyOf(item, 'auxC') ?? new Uint8Array())),
  );
  const size = visibleSize(primary);

  return {
    ...size,
    orientation: primary.properties.reduce(transformed, UPRIGHT),
    hasAlpha,
    bitDepth: propertyOf(primary, 'pixi')?.[AT.firstDepth] ?? 8,
    hdr,
    metadata: { ...metadata, icc, dpi: resolutionIn(metadata.exif) },
    hidesLocation: [...blocks.values()].some(hasLocation),
    losses: [
      ...(countPictures(items) > 1 ? (['other-pictures-dropped'] as const) : []),
      ...(hasClip ? (['motion-dropped'] as const) : []),
    ],
    tile: firstTile && !hasAlpha ? tileOf(primary, codedSize(firstTile)) : undefined,
    thumbnails: about('thmb').map((item) => ({ id: item.id, ...visibleSize(item) })),
  };
}

/** Only where tiles of that size make up all of the picture, and no more. */
function tileOf(grid: Item, tile: Size): Size | undefined {
  const size = codedSize(grid);
  const count = Math.ceil(size.width / tile.width) * Math.ceil(size.height / tile.height);
  return count === grid.references.dimg?.length && sameSize(size, visibleSize(grid)) ? tile : undefined;
}

function codedSize(item: Item): Size {
  const extent = propertyOf(item, 'ispe');
  return extent
    ? { width: viewOf(extent).getUint32(AT.width), height: viewOf(extent).getUint32(AT.height) }
    : { width: 0, height: 0 };
}

function visibleSize(item: Item): Size {
  const aperture = propertyOf(item, 'clap');
  if (!aperture) return codedSize(item);
  const next = fieldsOf(aperture);
  return { width: Math.round(next(4) / next(4)), height: Math.round(next(4) / next(4)) };
}

/** `irot` turns anticlockwise. `imir` flips top to bottom at 0, and left to right at 1. */
function transformed(
  orientation: Orientation,
  { type, data: [value = 0] }: Item['properties'][number],
): Orientation {
  if (type === 'irot') return thenTurned(orientation, -value);
  return type === 'imir' ? thenTurned(thenMirrored(orientation), value & 1 ? 0 : 2) : orientation;
}

function colourOf(items: Item[]): ReturnType<typeof colourOfCodes> {
  const stated = items.flatMap(({ properties }) => properties).filter(({ type }) => type === 'colr');
  const find = (kinds: string[]) =>
    stated.find(({ data }) => kinds.includes(textAt(data, 0, 4)))?.data.subarray(4);
  const [icc, codes] = [find(['prof', 'rICC']), find(['nclx'])];
  const coded = codes ? colourOfCodes(viewOf(codes).getUint16(0), viewOf(codes).getUint16(2)) : {};
  return icc && !coded.hdr ? { icc } : coded;
}

/** Those that stand by themselves: not tiles, thumbnails, depth maps or gain maps. */
function countPictures(items: Item[]): number {
  const parts = new Set(items.flatMap(({ references }) => references.dimg ?? []));
  const isExtra = ({ id, hidden, references }: Item) =>
    hidden || parts.has(id) || references.thmb || references.auxl;
  return items.filter((item) => PICTURE_TYPES.includes(item.type) && !isExtra(item)).length;
}

/** Overwrites each block of metadata where it lies, so that no offset changes. Gives up where one would not fit. */
export async function heifWithoutLocation(file: PictureFile): Promise<Parts | undefined> {
  const bytes = (await file.whole()).slice();
  const { items, hasClip } = await openHeif(file);
  if (hasClip) return undefined;
  for (const item of items.filter(isMetadata)) {
    const { exif, xmp = '' } = withoutLocation(await metadataIn(file, item));
    const block = exif ? joined([big(4, 0), writeExif(exif)]) : toUtf8(xmp);
    const [extent, ...others] = item.extents;
    if (!extent || others.length > 0 || block.length > extent.length) return undefined;
    bytes
      .fill(item.type === 'Exif' ? 0 : SPACE, extent.offset, extent.offset + extent.length)
      .set(block, extent.offset);
  }
  // A block that the file no longer lists is still in it.
  return (await hidesExifLocation(bytes)) ? undefined : [bytes];
}
