import type { Remote } from 'comlink';
import pLimit from 'p-limit';
import { sumBy } from '../../../core/arithmetic';
import type { Options } from '../../../core/formats/options';
import { areaOf, scaled, type Size } from '../../../core/image/geometry';
import { searchQuality } from '../../../core/image/size-search';
import { KB } from '../../../core/limits';
import type { PageRange } from '../../../core/pdf/page-ranges';
import { POINTS_AN_INCH } from '../../../core/pdf/paper';
import type { Task } from '../../domain';
import type { EditorApi } from '../edit/editor.worker';
import { withDocument } from '../pdfium/lease';
import { written } from '../written';
import type { PictureFacts, Recoded } from './pictures';

interface Strength {
  dpi: number;
  quality: number;
}

const PRESETS: Record<NonNullable<Options['compressPreset']>, Strength> = {
  small: { dpi: 100, quality: 45 },
  medium: { dpi: 150, quality: 60 },
  high: { dpi: 220, quality: 80 },
};

/** The search for a named size gives up resolution and quality together, in this many steps. */
const SEARCH = { steps: 40, dpi: { least: 40, most: 300 }, quality: { least: 15, most: 90 } };
/** A new picture must be at most this share of the old one to be worth its loss. */
const WORTHWHILE = { lossy: 0.9, lossless: 0.6 };
/** Scaling by less blurs more than it saves. */
const LEAST_SCALING = 0.9;
/** What a canvas holds on every phone. */
const MOST_PIXELS = 16_000_000;
/** A recoded picture's dictionary may be this much longer. */
const SPARE_BYTES_A_PICTURE = 64;

interface Job {
  editor: Remote<EditorApi>;
  part: PageRange;
  task: Task;
  onProgress: (fraction: number) => void;
}

type Recoding = (Recoded | undefined)[];

/** The part's pictures as the options want them. One that would gain nothing stays as it is. */
export async function recodePictures(
  job: Job,
  { compressPreset = 'medium', targetKB }: Options,
): Promise<Recoding> {
  const { editor, part, task, onProgress } = job;
  const pictures = await editor.findPictures(part);
  if (targetKB === undefined || pictures.length === 0)
    return recodeAll(job, pictures, PRESETS[compressPreset]);

  const { size } = await editor.writePart(
    part,
    [],
    task.pipe(() => undefined),
  );
  if (size <= targetKB * KB) return [];
  const bytesOf = (recoded: Recoding) =>
    sumBy(pictures, ({ bytes }, at) => recoded[at]?.jpeg.length ?? bytes);
  const rest = size - bytesOf([]) + SPARE_BYTES_A_PICTURE * pictures.length;
  let passes = 0;
  return searchQuality(
    { maxBytes: targetKB * KB - rest, lowest: 0, highest: SEARCH.steps },
    {
      bytesOf,
      estimate: (step) => Promise.resolve(estimatedBytes(pictures, strengthAt(step))),
      encode(step) {
        // The number of passes is not known, so each takes half of what is left of the bar.
        const left = 0.5 ** passes++;
        return recodeAll(
          { ...job, onProgress: (done) => onProgress(1 - left + (left * done) / 2) },
          pictures,
          strengthAt(step),
        );
      },
    },
  );
}

function strengthAt(step: number): Strength {
  const { steps, dpi, quality } = SEARCH;
  return {
    dpi: dpi.least * (dpi.most / dpi.least) ** (step / steps),
    quality: Math.round(quality.least + ((quality.most - quality.least) * step) / steps),
  };
}

/** A scanned page takes about a bit a pixel at quality 60, and half of that at 20. */
function estimatedBytes(pictures: PictureFacts[], strength: Strength): number {
  const bytesAPixel = 2 ** ((strength.quality - 60) / 40) / 8;
  return sumBy(pictures, (picture) => areaOf(sizeAt(picture, strength)) * bytesAPixel);
}

function sizeAt(picture: PictureFacts, { dpi }: Strength): Size {
  const { width, height, shown } = picture;
  const needed = (dpi / POINTS_AN_INCH) * Math.max(shown.width / width, shown.height / height);
  return scaled(
    picture,
    Math.min(needed > LEAST_SCALING ? 1 : needed, Math.sqrt(MOST_PIXELS / areaOf(picture))),
  );
}

function recodeAll(
  { editor, task, onProgress }: Job,
  pictures: PictureFacts[],
  strength: Strength,
): Promise<Recoding> {
  let done = 0;
  // One more than there are cores, so that the next picture is ready when a core is.
  return pLimit(task.cores + 1).map(pictures, async (picture, index) => {
    const page = await written(task, (sink) => editor.writePicture(index, sink));
    const size = sizeAt(picture, strength);
    const jpeg = await withDocument(task, page, (viewer) => viewer.recode(size, strength.quality));
    onProgress(++done / pictures.length);
    const limit = picture.bytes * WORTHWHILE[picture.isLossless ? 'lossless' : 'lossy'];
    return jpeg && jpeg.length <= limit ? { ...size, jpeg } : undefined;
  });
}
