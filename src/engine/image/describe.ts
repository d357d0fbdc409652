import type { ImageFormat } from '../../core/formats/image';
import { isoBrands } from '../../core/formats/signature';
import { Failure } from '../../core/problems';
import type { Task } from '../domain';
import { type Bytes, joined } from '../io/bytes';
import { describeBmp } from './containers/bmp';
import type { Description } from './containers/description';
import { tiffKindOf } from './containers/dng';
import { describeGif } from './containers/gif';
import { describeHeif } from './containers/heif';
import { describeJpeg } from './containers/jpeg';
import { bareJxl, jxlMetadata } from './containers/jxl';
import type { PictureFile } from './containers/picture-file';
import { describePng } from './containers/png';
import { describePsd } from './containers/psd';
import { rawMetadata } from './containers/raw';
import { describeSvg } from './containers/svg';
import { describeTga } from './containers/tga';
import { describeTiff } from './containers/tiff';
import { describeWebp } from './containers/webp';
import { numberedOrientation } from './metadata/exif';
import { withPictureWorker, withRawWorker } from './workers';

/** EXIF's number for each value of LibRaw's `flip`. */
const FLIP_ORIENTATIONS = [1, 2, 4, 3, 5, 8, 6, 7];

type Describer = (file: PictureFile, task: Task) => Promise<Description>;

const describeRaw: Describer = async (file, task) => {
  const bytes = await file.whole();
  const metadata = await rawMetadata(file);
  const { flip, ...size } = await withRawWorker(task, (worker) => worker.describe(bytes));
  return { ...size, orientation: numberedOrientation(FLIP_ORIENTATIONS[flip]), hasAlpha: false, metadata };
};

const describeTiffFamily: Describer = async (file, task) => {
  const { format, stated } = await tiffKindOf(file);
  return {
    ...(stated ?? (await (format === 'tiff' ? describeTiff(file) : describeRaw(file, task)))),
    format,
  };
};

async function describeByDecoder(bytes: Bytes, format: ImageFormat, task: Task) {
  const frames = await withPictureWorker(task, (worker) => worker.describeFrames(bytes, format));
  if (!frames[0]) throw new Failure('damaged');
  const { plays, exifOrientation, ...first } = frames[0];
  const animation = frames.length > 1 ? { frameCount: frames.length, plays } : undefined;
  return { ...first, orientation: numberedOrientation(exifOrientation), animation };
}

const describeAvif: Describer = async (file, task) => {
  const still = await describeHeif(file);
  const brands = isoBrands({ bytes: await file.read(0, 64), extension: '' });
  if (!brands.includes('avis')) return still;
  return { ...still, animation: (await describeByDecoder(await file.whole(), 'avif', task)).animation };
};

const describeJxl: Describer = async (file, task) => ({
  ...(await describeByDecoder(joined(await bareJxl(file)), 'jxl', task)),
  metadata: await jxlMetadata(file),
});

const DESCRIBERS: Record<ImageFormat, Describer> = {
  jpeg: describeJpeg,
  heic: describeHeif,
  png: describePng,
  webp: describeWebp,
  gif: describeGif,
  raw: describeRaw,
  dng: describeTiffFamily,
  tiff: describeTiffFamily,
  bmp: describeBmp,
  avif: describeAvif,
  jxl: describeJxl,
  psd: describePsd,
  svg: describeSvg,
  tga: describeTga,
};

/** From its headers where they tell enough, and otherwise by a decoder. A read past a header's end means damage. */
export function describe(file: PictureFile, format: ImageFormat, task: Task): Promise<Description> {
  return DESCRIBERS[format](file, task).catch((error: unknown) => {
    throw error instanceof RangeError ? new Failure('damaged') : error;
  });
}
