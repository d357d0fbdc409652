import type { Remote } from 'comlink';
import { MB } from '../../../core/limits';
import type { LeaseOptions, Task } from '../../domain';
import type { ReadableSource } from '../../io/reader';
import { workerOf } from '../../workers/pool';
import type { PdfiumApi } from './pdfium.worker';
import script from './pdfium.worker.ts?worker';

export type Viewer = Remote<PdfiumApi>;

/** Lends a worker that has the document open. */
export function withDocument<T>(
  task: Task,
  source: ReadableSource,
  work: (viewer: Viewer, pageCount: number) => T | Promise<T>,
  options?: LeaseOptions,
): Promise<T> {
  return task.withWorker(
    workerOf<PdfiumApi>(script),
    async (viewer) => {
      const result = await work(viewer, await viewer.open(source));
      await viewer.close();
      return result;
    },
    options,
  );
}

/** PDFium itself, with the fonts and decoded pictures of a usual page. */
export const VIEWER_BYTES = 80 * MB;
