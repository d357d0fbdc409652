import { transfer } from 'comlink';
import { clamp } from '../../../core/arithmetic';
import { areaOf, type Rect, sameSize, tilesOf } from '../../../core/image/geometry';
import { MB } from '../../../core/limits';
import type { Task } from '../../domain';
import { clipsBelow, expose, type Metering, whiteOf } from '../pixels/exposure';
import { blankPixels, paste, PIXEL_BYTES, type Pixels, release } from '../pixels/pixels';
import { shareOut } from '../share-out';
import type { Subject } from '../subject';
import { type RawWorker, withRawWorker } from '../workers';
import type { DecodeRequest } from './decoded';

/** Every colour filter repeats in so many rows, and interpolation looks no further. */
const PATTERN_ROWS = 24;
/** A worker that cannot be given a slice unpacks the whole sensor for each band. */
const MOST_BAND_PIXELS = { sliced: 1_600_000, unsliced: 12_000_000 };
const ALL_WORKERS_BYTES = 700 * MB;
/** For each pixel that a worker unpacks, and for each that it develops. */
const BYTES = { mosaic: 3, demosaiced: 8, developed: 20 };
/** Past this the workers end with their bands, to make room for what comes next. */
const LARGE_PIXELS = 20_000_000;

/** As many bands for each core, and as many workers as memory allows. */
function planOf(subject: Subject, cores: number) {
  const { width, height, slicer, file, isDemosaiced } = subject;
  const count = cores * Math.ceil(areaOf(subject) / MOST_BAND_PIXELS[slicer ? 'sliced' : 'unsliced'] / cores);
  const step = isDemosaiced ? (slicer?.step ?? 1) : PATTERN_ROWS;
  const band = { width, height: step * Math.ceil(Math.max(height / count, slicer?.step ?? 1) / step) };
  const share = slicer ? Math.min(1, (band.height + (isDemosaiced ? 0 : 2 * slicer.step)) / height) : 1;
  const unpacking = 2 * file.size + BYTES[isDemosaiced ? 'demosaiced' : 'mosaic'] * areaOf(subject);
  const workerBytes = share * unpacking + BYTES.developed * areaOf(band);
  return { band, workerBytes, workers: clamp(Math.floor(ALL_WORKERS_BYTES / workerBytes), 1, cores) };
}

export function rawMemory(subject: Subject, cores: number): number {
  const { workers, workerBytes } = planOf(subject, cores);
  return workers * workerBytes + PIXEL_BYTES * areaOf(subject);
}

/** Gives up on a few old sensors with slanted or oblong pixels, which LibRaw resamples so that their bands do not join. */
export async function developInBands(
  subject: Subject,
  task: Task,
  { progress }: DecodeRequest,
): Promise<Pixels | undefined> {
  const { band, workers } = planOf(subject, task.cores);
  const [picture, bands] = [blankPixels(subject), tilesOf(subject, band)];
  const held = subject.slicer && areaOf(subject) <= LARGE_PIXELS ? band : subject;
  const meterings = new Map<Rect, Metering>();
  if (!subject.slicer) await subject.file.whole();

  const gather = (some: Rect[], keepsStatedScale: boolean) =>
    shareOut<RawWorker, Rect, void>(
      some,
      workers,
      (takeShare) => withRawWorker(task, takeShare, held),
      async (worker, rows) => {
        const { pixels, metering } = await developBand(worker, subject, rows, keepsStatedScale);
        if (sameSize(pixels, rows)) meterings.set(rows, metering);
        paste(pixels, picture, rows);
        progress?.(meterings.size / bands.length);
      },
    );

  await gather(bands, false);
  if (meterings.size < bands.length) return void release(picture);
  const white = whiteOf([...meterings.values()]);
  const clipped = [...meterings].flatMap(([rows, metering]) => (clipsBelow(metering, white) ? [rows] : []));
  await gather(clipped, true);
  for (const [rows, metering] of meterings) expose(picture, rows, metering, white);
  return picture;
}

async function developBand(worker: RawWorker, subject: Subject, rows: Rect, keepsStatedScale: boolean) {
  const { slicer, file, height, isDemosaiced } = subject;
  const margin = isDemosaiced ? 0 : PATTERN_ROWS;
  // LibRaw refuses a picture of very few rows, which the last slice could otherwise be.
  const above = Math.min(rows.y, rows.height < PATTERN_ROWS ? PATTERN_ROWS : margin);
  const below = Math.min(margin, height - rows.y - rows.height);
  const window = { ...rows, y: rows.y - above, height: above + rows.height + below };
  if (!slicer) return worker.developBand(await file.whole(), window, [above, below], keepsStatedScale);
  const slice = await slicer.slice(window);
  return worker.developBand(
    transfer(slice, [slice.buffer]),
    { ...window, y: 0 },
    [above, below],
    keepsStatedScale,
  );
}
