import { Failure } from '../../../core/problems';
import { textAt, viewOf } from '../../io/bytes';
import { type Directory, TAG } from '../metadata/directory';
import { exifOf, orientationOf, withoutMakerNote } from '../metadata/exif';
import type { Metadata } from '../metadata/metadata';
import { openDirectories } from '../metadata/read-directories';
import { boxesIn, boxesOf, findBox } from './boxes';
import type { Description } from './description';
import { jpegMetadata } from './jpeg';
import { parseJpeg } from './jpeg-segments';
import { fileInMemory, type PictureFile, requireRange } from './picture-file';
import { blocksOf, tiffMetadata } from './tiff';

/** A colour filter array, and linear sensor values. */
const SENSOR_PHOTOMETRICS = [32803, 34892];
/** Sony's kind of RAW, and Canon's slices. */
const MAKER_SENSOR_TAGS = [0x7000, 0xc640];
const JPEG_XL = 52546;
const DNG_ACTIVE_AREA = 50829;
const RAF_PREVIEW_AT = 84;
const UUID_BYTES = 16;

/** What a file that starts as a TIFF is. A DNG also states its size, which otherwise only LibRaw knows. */
export async function tiffKindOf(
  file: PictureFile,
): Promise<{ format: 'tiff' | 'dng' | 'raw'; stated?: Description }> {
  const directories = await openDirectories(file);
  const chain = await directories.chain();
  const all = [...chain];
  for (const offset of chain[0]?.numbers(TAG.subDirectories) ?? []) all.push(await directories.at(offset));

  const sensors = all.filter(holdsSensorData);
  for (const [offset, length] of sensors.flatMap(blocksOf)) requireRange(file, offset, length);
  const main = sensors.find((sensor) => !sensor.number(TAG.subfileType));
  if (main?.number(TAG.compression) === JPEG_XL) throw new Failure('dng-jpeg-xl');
  if (!main || !chain[0]?.fields.has(TAG.dngVersion)) return { format: sensors.length > 0 ? 'raw' : 'tiff' };

  const [top = 0, left = 0, bottom = main.number(TAG.height) ?? 0, right = main.number(TAG.width) ?? 0] =
    main.numbers(DNG_ACTIVE_AREA);
  const page = { width: right - left, height: bottom - top, orientation: orientationOf(chain[0]) };
  return { format: 'dng', stated: { ...page, hasAlpha: false, metadata: await rawMetadata(file) } };
}

const holdsSensorData = (directory: Directory) =>
  SENSOR_PHOTOMETRICS.includes(directory.number(TAG.photometric) ?? 0) ||
  MAKER_SENSOR_TAGS.some((tag) => directory.fields.has(tag));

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
