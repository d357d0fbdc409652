import type { Remote } from 'comlink';
import { MB } from '../../../core/limits';
import type { Task } from '../../domain';
import { blobSource, type ReadableSource, readBlob } from '../../io/reader';
import { workerOf } from '../../workers/pool';
import type { PdfiumApi } from './pdfium.worker';
import script from './pdfium.worker.ts?worker';

type Viewer = Remote<PdfiumApi>;

/** Lends a worker that has the document open. */
export function withDocument<T>(
  task: Task,
  source: ReadableSource,
  work: (viewer: Viewer, pageCount: number) => T | Promise<T>,
): Promise<T> {
  return task.withWorker(workerOf<PdfiumApi>(script), async (viewer) => {
    const result = await work(viewer, await viewer.open(source));
    await viewer.close();
    return result;
  });
}

/** Up to this size a file is fetched once for all workers. A larger one each reads in parts, as it needs them. */
const SHARED_WHOLE_BYTES = 32 * MB;

export async function sharedSource(source: ReadableSource): Promise<ReadableSource> {
  return source.size > SHARED_WHOLE_BYTES ? source : blobSource(await readBlob(source), source.name);
}

/** Shares items out among as many as `lanes` workers, each of which opens the document once. Results are in order. */
export async function acrossWorkers<Item, Result>(
  { task, source, lanes }: { task: Task; source: ReadableSource; lanes: number },
  items: Item[],
  work: (viewer: Viewer, item: Item) => Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  const waiting = items.entries();
  const lane = () =>
    withDocument(task, source, async (viewer) => {
      for (const [at, item] of waiting) results[at] = await work(viewer, item);
    });
  await Promise.all(items.slice(0, lanes).map(lane));
  return results;
}

/** PDFium itself, with the fonts and decoded pictures of a usual page. */
export const VIEWER_BYTES = 80 * MB;
