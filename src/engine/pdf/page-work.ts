// What turning pages into pictures and into text have in common.
import type { Options } from '../../core/formats/options';
import { MB, MiB } from '../../core/limits';
import { chosenPages } from '../../core/pdf/page-ranges';
import type { Task } from '../domain';
import { blobSource, holdUpTo, type ReadableSource, readBlob } from '../io/reader';
import { mapInLanes } from '../workers/lanes';
import { withEditor } from './edit/lease';
import { type Viewer, withDocument } from './pdfium/lease';

/** A copy of all of such a file is quicker than a trip for each place at which PDFium looks. */
export const COPIED_WHOLE_BYTES = 8 * MiB;
/** Up to this size a file is fetched once for all workers. A larger one each reads in parts, as it needs them. */
const SHARED_WHOLE_BYTES = 32 * MB;

export interface ChosenPages {
  source: ReadableSource;
  /** Of all the file's pages. */
  count: number;
  pages: Awaited<ReturnType<Viewer['sizes']>>;
}

/** Works on the pages that the options choose and, in a file that is fetched whole, searches them for damage meanwhile. */
export async function withChosenPages<T>(
  task: Task,
  file: ReadableSource,
  options: Options,
  work: (chosen: ChosenPages) => Promise<T>,
): Promise<T> {
  const isWhole = file.size <= SHARED_WHOLE_BYTES;
  const isBlob = isWhole && file.size > COPIED_WHOLE_BYTES;
  const source = isBlob
    ? blobSource(await readBlob(file), file.name)
    : await holdUpTo(COPIED_WHOLE_BYTES, file);
  const { count, pages } = await withDocument(task, source, async (viewer, count) => ({
    count,
    pages: await viewer.sizes(chosenPages(options.pages, count)),
  }));
  const numbers = pages.map(({ page }) => page);
  const [result] = await Promise.all([
    work({ source, count, pages }),
    isWhole && withEditor(task, (editor) => editor.checkPages(source, count, numbers), { light: true }),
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
export function acrossWorkers<Item, Result>(
  { task, source, lanes }: { task: Task; source: ReadableSource; lanes: number },
  items: Item[],
  work: (viewer: Viewer, item: Item) => Promise<Result>,
): Promise<Result[]> {
  return mapInLanes(items, lanes, (takeShare) => withDocument(task, source, takeShare), work);
}
