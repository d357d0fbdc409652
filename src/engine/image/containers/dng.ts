import type { Rect } from '../../../core/image/geometry';
import { Failure } from '../../../core/problems';
import { joined } from '../../io/bytes';
import { Directory, TAG, TYPE } from '../metadata/directory';
import { orientationOf } from '../metadata/exif';
import { openDirectories } from '../metadata/read-directories';
import type { Description, Slicer } from './description';
import { type PictureFile, requireRange } from './picture-file';
import { rawMetadata } from './raw';
import { blockRowsOf, blocksOf, isPointer } from './tiff-blocks';
import { writeTiff } from './tiff-write';

const SENSOR_PHOTOMETRIC = { mosaic: 32803, linear: 34892 };
/** Sony's kind of RAW, and Canon's slices. */
const MAKER_SENSOR_TAGS = [0x7000, 0xc640];
const JPEG_XL = 52546;
const FLOATING_POINT = 3;
const ACTIVE_AREA = 50829;
const MASKED_AREAS = 50830;
/** The camera's white balance, in its two forms. */
const AS_SHOT_TAGS = [50728, 50729];
/** The camera's make and model. */
const CAMERA_TAGS = [271, 272];
/** Longer values in the first directory are profiles, makers' notes and original files, which developing does not use. */
const LONGEST_SETTING_BYTES = 1024;

/** What a file that starts as a TIFF is. A DNG also states its size, which otherwise only LibRaw knows. */
export async function tiffKindOf(
  file: PictureFile,
): Promise<{ format: 'tiff' | 'dng' | 'raw'; stated?: Description }> {
  const directories = await openDirectories(file);
  const all = await directories.chain();
  const [first] = all;
  for (const offset of first?.numbers(TAG.subDirectories) ?? []) all.push(await directories.at(offset));

  const sensors = all.filter(holdsSensorData);
  for (const [offset, length] of sensors.flatMap(blocksOf)) requireRange(file, offset, length);
  const main = sensors.find((sensor) => !sensor.number(TAG.subfileType));
  if (main?.number(TAG.compression) === JPEG_XL) throw new Failure('dng-jpeg-xl');
  if (!main || !first?.fields.has(TAG.dngVersion)) return { format: sensors.length > 0 ? 'raw' : 'tiff' };
  return { format: 'dng', stated: await describeDng(file, first, main) };
}

const holdsSensorData = (directory: Directory) =>
  Object.values(SENSOR_PHOTOMETRIC).includes(directory.number(TAG.photometric) ?? 0) ||
  MAKER_SENSOR_TAGS.some((tag) => directory.fields.has(tag));

async function describeDng(file: PictureFile, first: Directory, sensor: Directory): Promise<Description> {
  const [top = 0, left = 0, bottom = sensor.number(TAG.height) ?? 0, right = sensor.number(TAG.width) ?? 0] =
    sensor.numbers(ACTIVE_AREA);
  const size = { width: right - left, height: bottom - top };
  return {
    ...size,
    orientation: orientationOf(first),
    hasAlpha: false,
    isDemosaiced: sensor.number(TAG.photometric) === SENSOR_PHOTOMETRIC.linear,
    metadata: await rawMetadata(file),
    slicer: slicerOf(file, first, sensor, { x: left, y: top, ...size }),
  };
}

/** Only where a slice develops as it would in the whole. It must start where the colour filter's pattern does. */
function slicerOf(file: PictureFile, first: Directory, sensor: Directory, active: Rect): Slicer | undefined {
  // LibRaw measures black in the masked areas, and scales floating-point values by the largest that it finds.
  if (sensor.fields.has(MASKED_AREAS) || sensor.number(TAG.sampleFormat) === FLOATING_POINT) return undefined;
  if (!AS_SHOT_TAGS.some((tag) => first.fields.has(tag))) return undefined;

  const settings = [...first.fields].filter(
    ([tag, { value }]) =>
      (tag >= TAG.dngVersion || CAMERA_TAGS.includes(tag)) && value.length <= LONGEST_SETTING_BYTES,
  );
  const own = [...sensor.fields].filter(([tag]) => !isPointer(tag));
  const stored = blockRowsOf(file, new Directory(sensor.littleEndian, new Map([...settings, ...own])));
  // LibRaw reads strips as one, and drops the first row of an active area that starts on an odd one.
  if (!stored || stored.kind === 'strips' || (stored.kind === 'tiles' && (stored.step | active.y) & 1))
    return undefined;

  const { step, read } = stored;
  async function slice(rows: Rect) {
    const y = active.y + rows.y;
    const { layout, blocks, top } = await read({ ...rows, y });
    layout.set(ACTIVE_AREA, TYPE.long, [y - top, active.x, y - top + rows.height, active.x + active.width]);
    return joined(writeTiff([{ layout, blocks, metadata: {} }]));
  }
  return { step, slice };
}
