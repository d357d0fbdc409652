import { Failure } from '../../../core/problems';
import { fromUtf8, joined, type Parts } from '../../io/bytes';
import { type Directory, TAG } from '../metadata/directory';
import { exifOf, orientationOf, withoutMakerNote } from '../metadata/exif';
import { readResources, RESOURCE } from '../metadata/iptc';
import { hasLocation, type Metadata, resolutionIn, withoutLocation } from '../metadata/metadata';
import { openDirectories } from '../metadata/read-directories';
import type { Description, Page, Slicer } from './description';
import { type PictureFile, requireRange } from './picture-file';
import { blockRowsOf, blocksOf, canMove, isLayoutTag } from './tiff-blocks';
import { writeTiff } from './tiff-write';

const MODELS: Partial<Record<number, Description['model']>> = { 0: 'grey', 1: 'grey', 5: 'cmyk' };
/** A reduced copy of a page, or a mask for one. */
const NOT_A_PAGE = 0b101;
const PHOTOSHOP_RESOURCES = 34377;
/** GeoTIFF's tie points and transformation. */
const MAP_TAGS = [33922, 34264];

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
    slicer: slicerOf(file, page),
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

/** A slice must start on a step. */
function slicerOf(file: PictureFile, page: Directory): Slicer | undefined {
  const stored = blockRowsOf(
    file,
    page.copy((tag) => isLayoutTag(tag) && tag !== TAG.orientation),
  );
  return (
    stored && {
      step: stored.step,
      slice: async (rows) => joined(writeTiff([{ ...(await stored.read(rows)), metadata: {} }])),
    }
  );
}

/** The same coded pages in a new file, which has only the tags of baseline TIFF and the metadata without location. */
export async function tiffWithoutLocation(file: PictureFile): Promise<Parts | undefined> {
  await file.whole();
  const directories = pagesAmong(await (await openDirectories(file)).chain());
  if (!directories.every(canMove)) return undefined;

  const pages = directories.map(async (page) => ({
    layout: page.copy(isLayoutTag),
    blocks: await Promise.all(blocksOf(page).map(([offset, length]) => file.read(offset, length))),
    metadata: withoutLocation(tiffMetadata(page)),
  }));
  return writeTiff(await Promise.all(pages));
}
