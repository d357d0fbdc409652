import type { Remote } from 'comlink';
import { areaOf, type Size } from '../../core/image/geometry';
import type { Task } from '../domain';
import { workerOf } from '../workers/pool';
import type { PictureApi } from './picture.worker';
import pictureScript from './picture.worker.ts?worker';
import type { RawApi } from './raw.worker';
import rawScript from './raw.worker.ts?worker';
import { shareOut } from './share-out';

export type PictureWorker = Remote<PictureApi>;
export type RawWorker = Remote<RawApi>;

/** A worker whose WebAssembly has held more than this is ended, since that memory never shrinks. */
const MOST_PIXELS_LEFT_IDLE = 4_000_000;

const after = (held?: Size) => ({ once: !!held && areaOf(held) > MOST_PIXELS_LEFT_IDLE });

/** `held` is the picture that WebAssembly may hold whole during the work. */
export function withPictureWorker<T>(
  task: Task,
  work: (worker: PictureWorker) => Promise<T>,
  held?: Size,
): Promise<T> {
  return task.withWorker(workerOf<PictureApi>(pictureScript), work, after(held));
}

export function withRawWorker<T>(
  task: Task,
  work: (worker: RawWorker) => Promise<T>,
  held?: Size,
): Promise<T> {
  return task.withWorker(workerOf<RawApi>(rawScript), work, after(held));
}

/** Maps many small pieces of work over all cores. */
export function overCores<Item, Result>(
  task: Task,
  items: Item[],
  work: (worker: PictureWorker, item: Item) => Promise<Result>,
): Promise<Result[]> {
  return shareOut(items, task.cores, (takeShare) => withPictureWorker(task, takeShare), work);
}
