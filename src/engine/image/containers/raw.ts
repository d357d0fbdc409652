import { textAt, viewOf } from '../../io/bytes';
import { TAG } from '../metadata/directory';
import { exifOf, withoutMakerNote } from '../metadata/exif';
import type { Metadata } from '../metadata/metadata';
import { openDirectories } from '../metadata/read-directories';
import { boxesIn, boxesOf, findBox } from './boxes';
import { jpegMetadata } from './jpeg';
import { parseJpeg } from './jpeg-segments';
import { fileInMemory, type PictureFile } from './picture-file';
import { tiffMetadata } from './tiff';

const RAF_PREVIEW_AT = 84;
const UUID_BYTES = 16;

/** Without a profile, since the developed picture is sRGB. */
export async function rawMetadata(file: PictureFile): Promise<Metadata> {
  const start = textAt(await file.read(0, 8));
  const read =
    start === 'FUJIFILM' ? rafMetadata : start.endsWith('ftyp') ? cr3Metadata : firstDirectoryMetadata;
  const { exif, xmp, iptc } = await read(file);
  return { exif: exif && withoutMakerNote(exif), xmp, iptc };
}

const firstDirectory = async (file: PictureFile) => (await openDirectories(file)).at();

const firstDirectoryMetadata = async (file: PictureFile) => tiffMetadata(await firstDirectory(file));

async function rafMetadata(file: PictureFile): Promise<Metadata> {
  const place = viewOf(await file.read(RAF_PREVIEW_AT, 8));
  return jpegMetadata(parseJpeg(await file.read(place.getUint32(0), place.getUint32(4))));
}

/** Canon keeps each directory as a small TIFF in a box of its own. */
async function cr3Metadata(file: PictureFile): Promise<Metadata> {
  const movie = await boxesIn(await findBox(await boxesOf(file), 'moov'));
  const canon = await boxesIn(await findBox(movie, 'uuid'), UUID_BYTES);
  const [first, photo, gps] = await Promise.all(
    ['CMT1', 'CMT2', 'CMT4'].map(async (type) => {
      const content = await findBox(canon, type);
      return content && firstDirectory(fileInMemory(content));
    }),
  );
  if (photo) first?.children.set(TAG.exif, photo);
  if (gps) first?.children.set(TAG.gps, gps);
  return { exif: first && exifOf(first) };
}
