import { sumBy } from '../../core/arithmetic';
import type { ImageFormat } from '../../core/formats/image';
import { isoBrands } from '../../core/formats/signature';
import { areaOf, type Size } from '../../core/image/geometry';
import { assertPictureArea, LIMITS, MEGAPIXEL } from '../../core/limits';
import { Failure } from '../../core/problems';
import type { EngineInput, Task } from '../domain';
import { type Bytes, joined } from '../io/bytes';
import type { Description, Page } from './containers/description';
import { describeGif } from './containers/gif';
import { describeHeif } from './containers/heif';
import { bareJpeg, describeJpeg } from './containers/jpeg';
import { bareJxl, jxlMetadata } from './containers/jxl';
import { openPictureFile, type PictureFile } from './containers/picture-file';
import { describeBmp, describePsd, describeTga } from './containers/plain';
import { describePng } from './containers/png';
import { rawMetadata, tiffKindOf } from './containers/raw';
import { describeSvg } from './containers/svg';
import { describeTiff } from './containers/tiff';
import { describeWebp } from './containers/webp';
import { isProfile } from './metadata/colour';
import { numberedOrientation } from './metadata/exif';
import { hasLocation } from './metadata/metadata';
import { withPictureWorker, withRawWorker } from './workers';

/** EXIF's number for each value of LibRaw's `flip`. */
const FLIP_ORIENTATIONS = [1, 2, 4, 3, 5, 8, 6, 7];

/** A picture file that has been described, and is within the limits. */
export interface Subject extends Description {
  format: ImageFormat;
  file: PictureFile;
  pages: Page[];
}

export const frameCountOf = ({ animation }: Subject): number => animation?.frameCount ?? 1;

export const holdsLocation = ({ hidesLocation = false, metadata }: Subject): boolean =>
  hidesLocation || hasLocation(metadata);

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

export function requireWithinLimits(pictures: Size[], frameCount = 1): void {
  for (const picture of pictures) assertPictureArea(areaOf(picture));
  if (frameCount * sumBy(pictures, areaOf) > LIMITS.allFramesMegapixels * MEGAPIXEL)
    throw new Failure('frames-too-large', { limit: LIMITS.allFramesMegapixels });
}

export async function openSubject(
  { source, head, format }: EngineInput<ImageFormat>,
  task: Task,
): Promise<Subject> {
  const file = openPictureFile(source, head);
  const description = await DESCRIBERS[format](file, task).catch((error: unknown) => {
    throw error instanceof RangeError ? new Failure('damaged') : error;
  });
  const subject = { format, pages: [description], ...description, file };
  if (!subject.pages.every(({ width, height }) => width > 0 && height > 0)) throw new Failure('damaged');
  requireWithinLimits(subject.pages, frameCountOf(subject));
  // Viewers ignore a broken profile, and encoders refuse one.
  for (const { metadata } of subject.pages) if (metadata.icc && !isProfile(metadata.icc)) delete metadata.icc;

  if (subject.suspicion) {
    const bytes = joined(await bareJpeg(file));
    if (!(await withPictureWorker(task, (worker) => worker.isWholeJpeg(bytes), subject)))
      throw new Failure(subject.suspicion);
  }
  return subject;
}
