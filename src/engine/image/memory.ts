import type { ImageTarget } from '../../core/formats/image';
import { areaOf, type Size } from '../../core/image/geometry';
import { MB } from '../../core/limits';
import type { Task } from '../domain';
import { isPlatformPage, isSlicedPage } from './decode/file';
import { rawMemory } from './decode/raw-bands';
import { becomesGrid } from './encode/avif-grid';
import { TRAITS } from './encode/targets';
import { frameCountOf, type Subject } from './subject';

/** For each pixel, while it is decoded and edited. */
const BYTES = { lean: 8, wasm: 14 };
/** The file, its bare copy and the decoder's own. */
const FILE_COPIES = 3;
/** A worker in which ImageMagick works on small pieces. */
const MAGICK_BYTES = 50 * MB;
const MOST_PIXELS_AT_ONCE = 36_000_000;

const largestArea = (sizes: Size[]) => sizes.reduce((largest, size) => Math.max(largest, areaOf(size)), 0);

/** How many of a picture's pages or frames are worked on together. */
export function pagesAtOnce(subject: Subject, { cores }: Task): number {
  const fitting = Math.floor(
    MOST_PIXELS_AT_ONCE / Math.max(largestArea(subject.pages), subject.file.size / 4),
  );
  return Math.max(1, Math.min(cores, fitting, subject.pages.length * frameCountOf(subject)));
}

/** The peak of decoding one page. */
export function decodingMemory(subject: Subject, { cores }: Task): number {
  const { format, file, pages, tile, animation } = subject;
  if (format === 'raw' || format === 'dng') return rawMemory(subject, cores);
  if (pages.every(isSlicedPage)) return largestArea(pages) * BYTES.lean + cores * MAGICK_BYTES;
  const framesHeld = animation && !animation.frames ? animation.frameCount : 1;
  const bytesAPixel = tile || isPlatformPage(subject, subject) ? BYTES.lean : BYTES.wasm;
  return FILE_COPIES * file.size + framesHeld * largestArea(pages) * bytesAPixel;
}

/** The peak of a conversion whose pages come out at `sizes`. */
export function conversionMemory(subject: Subject, target: ImageTarget, sizes: Size[], task: Task): number {
  const isGrid = target === 'avif' && sizes.every((size) => becomesGrid(size, !subject.hasAlpha));
  const encoding =
    subject.file.size +
    (isGrid
      ? largestArea(sizes) * BYTES.lean + task.cores * MAGICK_BYTES
      : largestArea(sizes) * TRAITS[target].bytesAPixel);
  const atOnce = pagesAtOnce(subject, task);
  const decoding = decodingMemory(subject, task);
  return subject.animation ? decoding + atOnce * encoding : atOnce * Math.max(decoding, encoding);
}
