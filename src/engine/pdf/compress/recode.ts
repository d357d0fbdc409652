import { transfer } from 'comlink';
import pLimit from 'p-limit';
import { sumBy } from '../../../core/arithmetic';
import type { Options } from '../../../core/formats/options';
import type { Size } from '../../../core/image/geometry';
import { searchQuality } from '../../../core/image/size-search';
import { KB } from '../../../core/limits';
import {
  estimatedBytes,
  PRESETS,
  SEARCH,
  sizeAt,
  type Strength,
  strengthAt,
} from '../../../core/pdf/compression';
import type { PageRange } from '../../../core/pdf/page-ranges';
import type { Task } from '../../domain';
import { workerOf } from '../../workers/pool';
import type { RemoteEditor } from '../edit/lease';
import { withDocument } from '../pdfium/lease';
import { written } from '../written';
import type { PhotoApi } from './photo.worker';
import script from './photo.worker.ts?worker';
import type { PictureFacts, Recoding } from './pictures';

/** A new picture must be at most this share of the old one to be worth its loss. */
const WORTHWHILE = { lossy: 0.9, lossless: 0.6 };
/** A recoded picture's dictionary may be this much longer. */
const SPARE_BYTES_A_PICTURE = 64;
/** Of many pictures, a few are tried first, so that all of them are coded only once or twice. */
const SAMPLE = { pictures: 4, ofAtLeast: 16 };

interface Job {
  editor: RemoteEditor;
  part: PageRange;
  task: Task;
  onProgress: (fraction: number) => void;
}

type Picture = PictureFacts & { index: number };

/** The part's pictures as the options want them. One that would gain nothing stays as it is. */
export async function recodePictures(
  job: Job,
  { compressPreset = 'medium', targetKB }: Options,
): Promise<Recoding> {
  const { editor, part, task, onProgress } = job;
  const pictures = (await editor.findPictures(part)).map((picture, index) => ({ ...picture, index }));
  if (targetKB === undefined || pictures.length === 0)
    return recodeAll(job, pictures, PRESETS[compressPreset], onProgress);

  const size = await editor.measurePart(
    part,
    task.pipe(() => undefined),
  );
  const rest = size - bytesOf(pictures) + SPARE_BYTES_A_PICTURE * pictures.length;
  return size <= targetKB * KB ? [] : recodeWithin(job, pictures, targetKB * KB - rest);
}

const bytesOf = (pictures: Picture[], recoded: Recoding = []) =>
  sumBy(pictures, ({ bytes }, at) => recoded[at]?.jpeg.length ?? bytes);

function recodeWithin(job: Job, pictures: Picture[], maxBytes: number): Promise<Recoding> {
  let passes = 0;
  return searchQuality(
    { maxBytes, lowest: 0, highest: SEARCH.steps },
    {
      bytesOf: (recoded: Recoding) => bytesOf(pictures, recoded),
      estimate: (step) => estimate(job, pictures, strengthAt(step)),
      encode(step) {
        // The number of passes is not known, so each takes half of what is left of the bar.
        const left = 0.5 ** passes++;
        return recodeAll(job, pictures, strengthAt(step), (done) =>
          job.onProgress(1 - left + (left * done) / 2),
        );
      },
    },
  );
}

async function estimate(job: Job, pictures: Picture[], strength: Strength): Promise<number> {
  const guess = estimatedBytes(pictures, strength);
  if (pictures.length < SAMPLE.ofAtLeast) return guess;
  const apart = Math.ceil(pictures.length / SAMPLE.pictures);
  const sample = pictures.filter(({ index }) => index % apart === apart >> 1);
  return (guess * bytesOf(sample, await recodeAll(job, sample, strength))) / estimatedBytes(sample, strength);
}

function recodeAll(
  job: Job,
  pictures: Picture[],
  strength: Strength,
  onProgress?: Job['onProgress'],
): Promise<Recoding> {
  let done = 0;
  // One more than there are cores, so that the next picture is ready when a core is.
  return pLimit(job.task.cores + 1).map(pictures, async (picture) => {
    const size = sizeAt(picture, strength);
    const jpeg =
      (await byPlatform(job, picture, size, strength.quality)) ??
      (await byPdfium(job, picture, size, strength.quality));
    onProgress?.(++done / pictures.length);
    const limit = picture.bytes * WORTHWHILE[picture.isLossless ? 'lossless' : 'lossy'];
    return jpeg && jpeg.length <= limit ? { ...size, jpeg } : undefined;
  });
}

async function byPlatform({ editor, task }: Job, picture: Picture, size: Size, quality: number) {
  const photo = await editor.photo(picture.index);
  if (!photo) return undefined;
  return task.withWorker(workerOf<PhotoApi>(script), (worker) =>
    worker.recode(transfer(photo, [photo.buffer]), picture, size, quality),
  );
}

async function byPdfium({ editor, task }: Job, { index }: Picture, size: Size, quality: number) {
  const page = await written(task, (sink) => editor.writePicture(index, sink));
  return withDocument(task, page, (viewer) => viewer.recode(size, quality));
}
