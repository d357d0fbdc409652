import type { ImageTarget } from '../../core/formats/image';
import { areaOf, type Size } from '../../core/image/geometry';
import type { Task } from '../domain';
import { isPlatformPage } from './decode/page';
import { rawMemory } from './decode/raw';
import { TRAITS } from './encode/targets';
import { frameCountOf, type Subject } from './subject';

/** For each pixel, while it is decoded and edited. */
const BYTES = { lean: 8, wasm: 14 };
/** The file, its bare copy and the decoder's own. */
const FILE_COPIES = 3;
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
  const framesHeld = animation && !animation.frames ? animation.frameCount : 1;
  return (
    FILE_COPIES * file.size +
    framesHeld * largestArea(pages) * (tile || isPlatformPage(subject, subject) ? BYTES.lean : BYTES.wasm)
  );
}

/** The peak of a conversion whose pages come out at `sizes`. */
export function conversionMemory(subject: Subject, target: ImageTarget, sizes: Size[], task: Task): number {
  const encoding = subject.file.size + largestArea(sizes) * TRAITS[target].bytesAPixel;
  const atOnce = pagesAtOnce(subject, task);
  const decoding = decodingMemory(subject, task);
  return subject.animation ? decoding + atOnce * encoding : atOnce * Math.max(decoding, encoding);
}
