import { Failure } from '../../../core/problems';
import { fromUtf8, type Parts, toUtf8 } from '../../io/bytes';
import { Directory, TAG, TYPE } from '../metadata/directory';
import { exifOf, orientationOf, withoutMakerNote } from '../metadata/exif';
import { readResources, RESOURCE } from '../metadata/iptc';
import { hasLocation, type Metadata, resolutionIn, TIFF_UNIT, withoutLocation } from '../metadata/metadata';
import { openDirectories } from '../metadata/read-directories';
import { DirectoryWriter } from '../metadata/write-directories';
import type { Description, Page } from './description';
import { type PictureFile, requireRange } from './picture-file';

const MODELS: Partial<Record<number, Description['model']>> = { 0: 'grey', 1: 'grey', 5: 'cmyk' };
/** A reduced copy of a page, or a mask for one. */
const NOT_A_PAGE = 0b101;
const OLD_JPEG = 6;
const PHOTOSHOP_RESOURCES = 34377;
/** GeoTIFF's tie points and transformation. */
const MAP_TAGS = [33922, 34264];
/** Free space, sub-directories and fax parameters, whose offsets would dangle in a copy. */
const POINTER_TAGS = [288, 289, TAG.subDirectories, 400];
const RESOLUTION_SCALE = 100;

/** A page to write: how its pixels are stored, their strips or tiles, and what is known about them. */
export interface TiffPage {
  layout: Directory;
  blocks: Parts;
  metadata: Metadata;
}

const blockTags = (page: Directory) =>
  page.fields.has(TAG.tileOffsets)
    ? { offsets: TAG.tileOffsets, lengths: TAG.tileLengths }
    : { offsets: TAG.stripOffsets, lengths: TAG.stripLengths };

export function blocksOf(page: Directory): [offset: number, length: number][] {
  const tags = blockTags(page);
  const lengths = page.numbers(tags.lengths);
  return page.numbers(tags.offsets).map((offset, i) => [offset, lengths[i] ?? 0]);
}

/** A maker's note is left behind, since its offsets point all over the file that it came from. */
export function tiffMetadata(page: Directory): Metadata {
  const value = (tag: number) => page.fields.get(tag)?.value;
  const [xmp, resources] = [value(TAG.xmp), value(PHOTOSHOP_RESOURCES)];
  return {
    exif: withoutMakerNote(exifOf(page)),
    xmp: xmp && fromUtf8(xmp),
    iptc: value(TAG.iptc) ?? (resources && readResources(resources).get(RESOURCE.iptc)),
    icc: value(TAG.icc),
    dpi: resolutionIn(page),
  };
}

function pagesAmong(chain: Directory[]): Directory[] {
  const pages = chain.filter((page) => !((page.number(TAG.subfileType) ?? 0) & NOT_A_PAGE));
  return pages.length > 0 ? pages : chain;
}

export async function describeTiff(file: PictureFile): Promise<Description> {
  const chain = await (await openDirectories(file)).chain();
  const directories = pagesAmong(chain);
  const [first] = directories;
  if (!first) throw new Failure('damaged');
  for (const [offset, length] of directories.flatMap(blocksOf)) requireRange(file, offset, length);
  // The list of a page's strips is often the last thing in the file.
  if (directories.some((page) => blocksOf(page).length === 0)) throw new Failure('truncated');

  const pageOf = (page: Directory): Page => ({
    width: page.number(TAG.width) ?? 0,
    height: page.number(TAG.height) ?? 0,
    orientation: orientationOf(page),
    index: chain.indexOf(page),
    hasAlpha: page.fields.has(TAG.extraSamples),
    bitDepth: page.number(TAG.bitsPerSample) ?? 1,
    model: MODELS[page.number(TAG.photometric) ?? 0],
    metadata: tiffMetadata(page),
  });
  return {
    ...pageOf(first),
    pages: directories.map(pageOf),
    hidesLocation: chain.some(
      (page) => hasLocation(tiffMetadata(page)) || MAP_TAGS.some((tag) => page.fields.has(tag)),
    ),
    losses: first.fields.has(TAG.layers) ? ['layers-flattened'] : [],
  };
}

/** The same coded pages in a new file, which has only the tags of baseline TIFF and the metadata without location. */
export async function tiffWithoutLocation(file: PictureFile): Promise<Parts | undefined> {
  await file.whole();
  const directories = pagesAmong(await (await openDirectories(file)).chain());
  const canMove = (page: Directory) =>
    page.number(TAG.compression) !== OLD_JPEG && page.fields.has(blockTags(page).lengths);
  if (!directories.every(canMove)) return undefined;

  const pages = directories.map(async (page) => ({
    layout: page.copy((tag) => tag < TAG.xmp && !POINTER_TAGS.includes(tag)),
    blocks: await Promise.all(blocksOf(page).map(([offset, length]) => file.read(offset, length))),
    metadata: withoutLocation(tiffMetadata(page)),
  }));
  return writeTiff(await Promise.all(pages));
}

/** All the pages' directories must share one byte order. */
export function writeTiff(pages: TiffPage[]): Parts {
  const writer = new DirectoryWriter(pages[0]?.layout.littleEndian ?? true);
  for (const { layout, blocks, metadata } of pages) {
    const { exif, xmp, iptc, icc, dpi } = metadata;
    const details = exif && withoutMakerNote(exif);
    const page = new Directory(
      layout.littleEndian,
      new Map([...(details?.fields ?? []), ...layout.fields]),
      details?.children,
    );
    if (xmp) page.fields.set(TAG.xmp, { type: TYPE.byte, value: toUtf8(xmp) });
    if (iptc) page.fields.set(TAG.iptc, { type: TYPE.undefined, value: iptc });
    if (icc) page.fields.set(TAG.icc, { type: TYPE.undefined, value: icc });
    if (dpi) {
      page.set(TAG.xResolution, TYPE.rational, [Math.round(dpi.x * RESOLUTION_SCALE), RESOLUTION_SCALE]);
      page.set(TAG.yResolution, TYPE.rational, [Math.round(dpi.y * RESOLUTION_SCALE), RESOLUTION_SCALE]);
      page.set(TAG.resolutionUnit, TYPE.short, [TIFF_UNIT.inch]);
    }
    const tags = blockTags(page);
    page.set(
      tags.offsets,
      TYPE.long,
      blocks.map((block) => writer.place(block)),
    );
    page.set(
      tags.lengths,
      TYPE.long,
      blocks.map(({ length }) => length),
    );
    writer.add(page);
  }
  return writer.finish();
}
