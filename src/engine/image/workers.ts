import type { Remote } from 'comlink';
import { areaOf, type Size } from '../../core/image/geometry';
import type { Task } from '../domain';
import { workerOf } from '../workers/pool';
import type { PictureApi } from './picture.worker';
import pictureScript from './picture.worker.ts?worker';
import type { RawApi } from './raw.worker';
import rawScript from './raw.worker.ts?worker';

/** A worker whose WebAssembly has held more than this is ended, since that memory never shrinks. */
const MOST_PIXELS_LEFT_IDLE = 4_000_000;

const after = (held?: Size) => ({ once: !!held && areaOf(held) > MOST_PIXELS_LEFT_IDLE });

/** `held` is the picture that WebAssembly may hold whole during the work. */
export function withPictureWorker<T>(
  task: Task,
  work: (worker: Remote<PictureApi>) => Promise<T>,
  held?: Size,
): Promise<T> {
  return task.withWorker(workerOf<PictureApi>(pictureScript), work, after(held));
}

export function withRawWorker<T>(
  task: Task,
  work: (worker: Remote<RawApi>) => Promise<T>,
  held?: Size,
): Promise<T> {
  return task.withWorker(workerOf<RawApi>(rawScript), work, after(held));
}

const BAND_PIXELS = { fewest: 250_000, most: 1_200_000 };

/** How many bands to cut so many pixels into: as many for each core, each small in memory and worth its message. */
export function bandCount(pixels: number, { cores }: Task): number {
  return Math.min(
    Math.ceil(pixels / BAND_PIXELS.fewest),
    cores * Math.ceil(pixels / BAND_PIXELS.most / cores),
  );
}
