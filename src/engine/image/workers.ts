import type { Remote } from 'comlink';
import { areaOf, type Size } from '../../core/image/geometry';
import type { Task } from '../domain';
import { workerOf } from '../workers/pool';
import type { PictureApi } from './picture.worker';
import pictureScript from './picture.worker.ts?worker';
import type { RawApi } from './raw.worker';
import rawScript from './raw.worker.ts?worker';

export type PictureWorker = Remote<PictureApi>;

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
  work: (worker: Remote<RawApi>) => Promise<T>,
  held?: Size,
): Promise<T> {
  return task.withWorker(workerOf<RawApi>(rawScript), work, after(held));
}

/** With fewer, a worker that took two at once could leave another without any. */
const FEW_ITEMS_A_CORE = 4;

/** How a worker is lent to take its share. */
type Lease = (takeShare: (worker: PictureWorker) => Promise<unknown>) => Promise<unknown>;

/** Maps many small pieces of work over all cores. Each worker takes the next as it comes free. */
export async function shareOut<Item, Result>(
  task: Task,
  items: Item[],
  work: (worker: PictureWorker, item: Item) => Promise<Result>,
  lease: Lease = (takeShare) => withPictureWorker(task, takeShare),
): Promise<Result[]> {
  const results: Result[] = [];
  const waiting = items.entries();
  async function takeItems(worker: PictureWorker) {
    for (const [i, item] of waiting) results[i] = await work(worker, item);
  }
  // With a second item asked for, a worker never waits for the page.
  const atOnce = items.length > FEW_ITEMS_A_CORE * task.cores ? 2 : 1;
  await times(Math.min(task.cores, items.length), () =>
    lease((worker) => times(atOnce, () => takeItems(worker))),
  );
  return results;
}

const times = (length: number, start: () => Promise<unknown>) => Promise.all(Array.from({ length }, start));
