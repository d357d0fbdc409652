// What turning pages into pictures and into text have in common.
import { MB, MiB } from '../../core/limits';
import type { Task } from '../domain';
import { blobSource, holdUpTo, type ReadableSource, readBlob } from '../io/reader';
import { withEditor } from './edit/lease';
import { type Viewer, withDocument } from './pdfium/lease';

/** A copy of all of such a file is quicker than a trip for each place at which PDFium looks. */
export const COPIED_WHOLE_BYTES = 8 * MiB;
/** Up to this size a file is fetched once for all workers. A larger one each reads in parts, as it needs them. */
const SHARED_WHOLE_BYTES = 32 * MB;

export async function sharedSource(source: ReadableSource): Promise<ReadableSource> {
  const isShared = source.size > COPIED_WHOLE_BYTES && source.size <= SHARED_WHOLE_BYTES;
  return isShared ? blobSource(await readBlob(source), source.name) : holdUpTo(COPIED_WHOLE_BYTES, source);
}

/** The work's result, unless one of the pages is damaged. Only a file that is held whole can be searched for that. */
export async function unlessDamaged<T>(
  task: Task,
  source: ReadableSource,
  pages: number[],
  work: Promise<T>,
): Promise<T> {
  if (source.size > SHARED_WHOLE_BYTES) return work;
  const [result] = await Promise.all([
    work,
    withEditor(task, (editor) => editor.checkPages(source, pages), { light: true }),
  ]);
  return result;
}

/** Reserves room for as many pages at once as the cores and the memory allow, and resolves to how many that is. */
export async function reserveLanes(task: Task, pages: number, bytesALane: number): Promise<number> {
  const lanes = Math.min(task.cores, pages, Math.floor(task.memory / bytesALane) || 1);
  await task.reserve(lanes * bytesALane);
  return lanes;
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
