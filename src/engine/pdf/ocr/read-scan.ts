import type { ScanLanguage } from '../../../core/formats/options';
import { areaOf, scaled } from '../../../core/image/geometry';
import { MB } from '../../../core/limits';
import { POINTS_AN_INCH } from '../../../core/pdf/paper';
import type { Task } from '../../domain';
import { moving } from '../../image/pixels/pixels';
import type { ReadableSource } from '../../io/reader';
import { workerOf } from '../../workers/pool';
import { withDocument } from '../pdfium/lease';
import type { OcrApi } from './ocr.worker';
import script from './ocr.worker.ts?worker';
import type { Reading } from './reading';

/** Less is a little quicker, and makes more mistakes. */
const DPI = 300;
/** A little over an A4 page's. A page that claims to be far larger is a scan whose pixels were taken for points. */
const MOST_PIXELS = 11_000_000;

/** Tesseract with a model or two, and a page's pixels. */
export const RECOGNISER_BYTES = 180 * MB;

export async function readScan(
  source: ReadableSource,
  page: number,
  language: ScanLanguage | undefined,
  task: Task,
): Promise<Reading> {
  const pixels = await withDocument(task, source, async (viewer) => {
    const points = await viewer.size(page);
    return viewer.pixels(
      page,
      scaled(points, Math.min(DPI / POINTS_AN_INCH, Math.sqrt(MOST_PIXELS / areaOf(points)))),
    );
  });
  return task.withWorker(workerOf<OcrApi>(script), (worker) =>
    worker.readPage(moving({ ...pixels, dpi: DPI }, pixels), language),
  );
}
