import { type Bytes, lengthOf, type Parts, viewOf } from '../../io/bytes';
import { withoutLocation } from '../metadata/metadata';
import { openDirectories } from '../metadata/read-directories';
import { jpegHolds, jpegMetadata, writeJpeg } from './jpeg';
import { applicationSegment, type Jpeg, parseJpeg, type Segment } from './jpeg-segments';
import { fileInMemory, type PictureFile } from './picture-file';

/** The list of pictures in CIPA's multi-picture index. */
const INDEX = { tag: 0xb002, entryBytes: 16, lengthAt: 4, offsetAt: 8 };

/** The same coded picture without its location. Second pictures, such as an HDR gain map, stay and lose theirs. */
export async function jpegWithoutLocation(file: PictureFile): Promise<Parts | undefined> {
  const bytes = await file.whole();
  const jpeg = parseJpeg(bytes);
  if (!jpegHolds(withoutLocation(await jpegMetadata(jpeg)))) return undefined;
  const index = jpeg.segments.find(({ application }) => application === 'pictureIndex');
  // Editors often keep the index and drop the pictures.
  return index ? withSecondPictures(bytes, jpeg, index).catch(() => cleaned(jpeg)) : cleaned(jpeg);
}

async function cleaned(jpeg: Jpeg, further: Parts = []): Promise<Parts> {
  const gainMap = jpeg.segments
    .filter(({ application }) => application === 'gainMap')
    .map(({ bytes }) => bytes);
  return writeJpeg(jpeg, withoutLocation(await jpegMetadata(jpeg)), [...gainMap, ...further]);
}

/** The index counts its offsets from the start of its own data. */
async function withSecondPictures(bytes: Bytes, jpeg: Jpeg, index: Segment): Promise<Parts> {
  const segment = applicationSegment('pictureIndex', index.data);
  const directories = await openDirectories(fileInMemory(segment.subarray(-index.data.length)));
  const { fields, littleEndian } = await directories.at();
  const entries = viewOf(fields.get(INDEX.tag)?.value ?? new Uint8Array());

  const parts = await cleaned(jpeg, [segment]);
  const oldBase = index.data.byteOffset - bytes.byteOffset;
  const newBase = lengthOf(parts.slice(0, parts.indexOf(segment) + 1)) - index.data.length;
  entries.setUint32(INDEX.lengthAt, lengthOf(parts), littleEndian);

  let end = bytes.length - jpeg.trailer.length;
  for (let at = INDEX.entryBytes; at < entries.byteLength; at += INDEX.entryBytes) {
    const start = oldBase + entries.getUint32(at + INDEX.offsetAt, littleEndian);
    if (start < end) throw new Error('The pictures overlap.');
    const second = parseJpeg(bytes.subarray(start));
    end = bytes.length - second.trailer.length;
    const picture = await cleaned(second);
    entries.setUint32(at + INDEX.offsetAt, lengthOf(parts) - newBase, littleEndian);
    entries.setUint32(at + INDEX.lengthAt, lengthOf(picture), littleEndian);
    parts.push(...picture);
  }
  return parts;
}
