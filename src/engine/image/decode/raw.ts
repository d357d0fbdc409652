import { transfer } from 'comlink';
import pLimit from 'p-limit';
import { clamp, sumBy } from '../../../core/arithmetic';
import { areaOf, longSideOf, type Rect, sameSize } from '../../../core/image/geometry';
import { MB } from '../../../core/limits';
import type { Task } from '../../domain';
import { joined } from '../../io/bytes';
import { bareJpeg } from '../containers/jpeg';
import { fileInMemory } from '../containers/picture-file';
import { clipsBelow, type LinearBand, whiteOf } from '../pixels/exposure';
import { bandsOf, blankPixels, paste, release } from '../pixels/pixels';
import type { Subject } from '../subject';
import { withPictureWorker, withRawWorker } from '../workers';
import type { Decoded, DecodeRequest } from './decoded';

/** The camera's JPEG is framed and toned in its own way, so it stands in only for a small thumbnail. */
const LARGEST_BORROWED_SIDE = 512;
const FEWEST_SHARED_PIXELS = 1_000_000;
const MOST_BAND_PIXELS = 12_000_000;
const ALL_WORKERS_BYTES = 700 * MB;
/** For each pixel: of the sensor, of the band that a worker develops, and of the picture that the page gathers. */
const BYTES = { sensor: 3, band: 20, gathered: 10 };

/** Every worker unpacks the whole sensor, so a large one is shared by fewer. */
function shareOut(subject: Subject, cores: number) {
  const bandPixels = Math.min(areaOf(subject) / cores, MOST_BAND_PIXELS);
  const workerBytes = 2 * subject.file.size + BYTES.sensor * areaOf(subject) + BYTES.band * bandPixels;
  return {
    bandPixels,
    workerBytes,
    workers: clamp(Math.floor(ALL_WORKERS_BYTES / workerBytes), 1, cores),
  };
}

export function rawMemory(subject: Subject, cores: number): number {
  const { workers, workerBytes } = shareOut(subject, cores);
  return workers * workerBytes + BYTES.gathered * areaOf(subject);
}

export async function decodeRaw(subject: Subject, task: Task, request: DecodeRequest): Promise<Decoded> {
  const { roughSide = Infinity } = request;
  const borrowed = roughSide <= LARGEST_BORROWED_SIDE && (await embeddedPicture(subject, roughSide, task));
  if (borrowed) return borrowed;

  const bands = await develop(subject, task, request);
  const white = whiteOf(bands);
  const heightOf = (some: LinearBand[]) => sumBy(some, ({ height }) => height);
  const picture = blankPixels({ width: bands[0]?.width ?? 0, height: heightOf(bands) });
  await Promise.all(
    bands.map(async (band, i) => {
      const pixels = await withPictureWorker(task, (worker) =>
        worker.expose(transfer(band, [band.values.buffer]), white),
      );
      paste(pixels, picture, { x: 0, y: heightOf(bands.slice(0, i)) });
    }),
  );
  return { picture, transparency: 'none', orientation: subject.orientation };
}

async function develop(
  subject: Subject,
  task: Task,
  { roughSide = Infinity, progress }: DecodeRequest,
): Promise<LinearBand[]> {
  const bytes = await subject.file.whole();
  const halfSize = 2 * roughSide <= longSideOf(subject);
  const whole = async () => [
    await withRawWorker(task, (worker) => worker.developWhole(bytes, halfSize), subject),
  ];
  if (halfSize || areaOf(subject) < FEWEST_SHARED_PIXELS) return whole();

  const { bandPixels, workers } = shareOut(subject, task.cores);
  const rects = bandsOf(subject, bandPixels + subject.width);
  let done = 0;
  const limit = pLimit(workers);
  const developBand = (rect: Rect, keepsStatedScale = false) =>
    withRawWorker(task, (worker) => worker.developBand(bytes, rect, keepsStatedScale), subject);
  const parts = await limit.map(rects, async (rect) => {
    const band = await developBand(rect);
    progress?.(++done / rects.length);
    return { rect, band };
  });
  // A few old sensors have slanted or oblong pixels, which LibRaw resamples, so their bands do not join.
  if (!parts.every(({ rect, band }) => sameSize(rect, band))) return whole();

  const white = whiteOf(parts.map(({ band }) => band));
  return limit.map(parts, ({ rect, band }) => (clipsBelow(band, white) ? developBand(rect, true) : band));
}

async function embeddedPicture(
  { file, orientation }: Subject,
  side: number,
  task: Task,
): Promise<Decoded | undefined> {
  const raw = await file.whole();
  const jpeg = await withRawWorker(task, (worker) => worker.embeddedJpeg(raw));
  const bare = jpeg && (await bareJpeg(fileInMemory(jpeg)).catch(() => undefined));
  if (!bare) return undefined;
  const decoded = await withPictureWorker(task, (worker) =>
    worker.decodeFile({ bytes: joined(bare), format: 'jpeg', hasAlpha: false }),
  );
  if (longSideOf(decoded.picture) >= side) return { ...decoded, orientation };
  release(decoded.picture);
  return undefined;
}
