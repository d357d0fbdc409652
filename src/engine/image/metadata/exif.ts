import { type Orientation, type Size, UPRIGHT } from '../../../core/image/geometry';
import { type Bytes, joined, textAt } from '../../io/bytes';
import { statesPosition } from '../../io/position';
import { fileInMemory } from '../containers/picture-file';
import { type Directory, type Field, TAG, TYPE } from './directory';
import { openDirectories } from './read-directories';
import { DirectoryWriter } from './write-directories';

export const EXIF_PREFIX = 'Exif\0\0';

const WINDOWS_CAPTION_TAGS = [18246, 18249, 40091, 40092, 40093, 40094, 40095];
/** Description, make, model, date, artist and copyright. */
const DETAIL_TAGS = [270, 271, 272, 306, 315, 33432, ...WINDOWS_CAPTION_TAGS];
/** Software, host computer and chroma position. */
const TOOL_TAGS = [305, 316, 531];
const LAYOUT_TAGS = [TAG.orientation, TAG.xResolution, TAG.yResolution, TAG.resolutionUnit];
/** The first directory's other tags describe how pixels are stored, or wrap blocks that may hold a location. */
const CARRIED_TAGS = new Set([...DETAIL_TAGS, ...TOOL_TAGS, ...LAYOUT_TAGS, TAG.exif, TAG.gps]);
/** Latitude and longitude of the camera and of its subject, and the name of the area. */
const GPS_PLACE_TAGS = [2, 4, 20, 22, 28];
/** Description and user comment. */
const NOTE_TAGS = [270, 37510, ...WINDOWS_CAPTION_TAGS];
const BLOCK_START = /II\*\0|MM\0\*/g;
const ENCODING_NAME = /^(ASCII|UNICODE)\0/;
const LONGEST_BRIEF_VALUE = 128;
const SRGB = 1;
const APPLE_NOTE = 'Apple iOS';
/** Formats put a name or an offset before the TIFF header. */
const HEADER_WITHIN_BYTES = 32;

/** By EXIF's number for each, less one. */
const ORIENTATIONS: Orientation[] = [
  { mirrored: false, turns: 0 },
  { mirrored: true, turns: 0 },
  { mirrored: false, turns: 2 },
  { mirrored: true, turns: 2 },
  { mirrored: true, turns: 3 },
  { mirrored: false, turns: 1 },
  { mirrored: true, turns: 1 },
  { mirrored: false, turns: 3 },
];

export const numberedOrientation = (number = 1): Orientation => ORIENTATIONS[number - 1] ?? UPRIGHT;

export const orientationOf = (exif: Directory | undefined): Orientation =>
  numberedOrientation(exif?.number(TAG.orientation));

/** The part of a first directory that is about the photo. Its thumbnail, which may show what was cropped, is not. */
export const exifOf = (first: Directory): Directory => first.copy((tag) => CARRIED_TAGS.has(tag));

/** A block that cannot be read counts as none, since only what has been read is ever written out. */
export async function readExif(block: Bytes | undefined): Promise<Directory | undefined> {
  const start = block ? textAt(block, 0, HEADER_WITHIN_BYTES).search(BLOCK_START) : -1;
  if (!block || start < 0) return undefined;
  return openDirectories(fileInMemory(block.subarray(start)))
    .then(async (directories) => exifOf(await directories.at()))
    .catch(() => undefined);
}

export function writeExif(exif: Directory): Bytes {
  const writer = new DirectoryWriter(exif.littleEndian);
  writer.add(exif);
  return joined(writer.finish());
}

const notesPosition = (tag: number, field?: Field) =>
  !!field && NOTE_TAGS.includes(tag) && statesPosition(textAt(field.value).replace(ENCODING_NAME, ''));

export function exifHasLocation(exif: Directory | undefined): boolean {
  const fields = [exif, exif?.children.get(TAG.exif)].flatMap((directory) => [...(directory?.fields ?? [])]);
  return (
    GPS_PLACE_TAGS.some((tag) => exif?.children.get(TAG.gps)?.fields.has(tag)) ||
    fields.some((entry) => notesPosition(...entry))
  );
}

/** Whether a block with a location lies anywhere in these bytes, whatever it belongs to. */
export async function hidesExifLocation(bytes: Bytes): Promise<boolean> {
  for (const { index } of textAt(bytes).matchAll(BLOCK_START))
    if (exifHasLocation(await readExif(bytes.subarray(index)))) return true;
  return false;
}

export const exifHasDetails = (exif: Directory | undefined): boolean =>
  DETAIL_TAGS.some((tag) => exif?.fields.has(tag)) ||
  !!exif?.children.get(TAG.exif)?.fields.has(TAG.captureDate);

/** Several makers write place names or coordinates into their private note. Apple's has none, and HDR needs it. */
export function hasPrivateNote(exif: Directory | undefined): boolean {
  const note = exif?.children.get(TAG.exif)?.fields.get(TAG.makerNote);
  return !!note && textAt(note.value, 0, APPLE_NOTE.length) !== APPLE_NOTE;
}

export function exifWithoutLocation(exif: Directory): Directory {
  const kept = filtered(exif, (tag, field) => tag !== TAG.gps && !notesPosition(tag, field));
  return hasPrivateNote(kept) ? withoutMakerNote(kept) : kept;
}

/** Both its own fields and its children's. */
function filtered(exif: Directory, keeps: (tag: number, field?: Field) => boolean): Directory {
  const kept = exif.copy(keeps);
  for (const [tag, child] of kept.children) kept.children.set(tag, child.copy(keeps));
  return kept;
}

export function withoutMakerNote(exif: Directory): Directory {
  const kept = exif.copy();
  kept.children.get(TAG.exif)?.fields.delete(TAG.makerNote);
  return kept;
}

/** The dates and the camera's data, without long notes. */
export function briefExif(exif: Directory): Directory {
  return filtered(withoutMakerNote(exif), (_, field) => (field?.value.length ?? 0) <= LONGEST_BRIEF_VALUE);
}

/** For new, upright pixels of `size`. */
export function exifForPixels(exif: Directory, size: Size, becameSrgb: boolean): Directory {
  const updated = exif.copy().set(TAG.orientation, TYPE.short, [1]);
  const photo = updated.children.get(TAG.exif);
  photo?.set(TAG.exifWidth, TYPE.long, [size.width]).set(TAG.exifHeight, TYPE.long, [size.height]);
  if (becameSrgb) photo?.set(TAG.colourSpace, TYPE.short, [SRGB]).children.delete(TAG.interoperability);
  return updated;
}
