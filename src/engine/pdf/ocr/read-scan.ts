import type { Remote } from 'comlink';
import type { ScanLanguage } from '../../../core/formats/options';
import { areaOf, scaled } from '../../../core/image/geometry';
import { MB } from '../../../core/limits';
import { POINTS_AN_INCH } from '../../../core/pdf/paper';
import type { Task } from '../../domain';
import { moved } from '../../image/pixels/pixels';
import type { ReadableSource } from '../../io/reader';
import { workerOf } from '../../workers/pool';
import { type Viewer, withDocument } from '../pdfium/lease';
import { SCAN_DPI } from './grey';
import type { OcrApi } from './ocr.worker';
import script from './ocr.worker.ts?worker';
import { type Reading, readingOf } from './reading';

/** A little over an A4 page's. A page that claims to be far larger is a scan whose pixels were taken for points. */
const MOST_PIXELS = 11_000_000;

/** Tesseract with a model or two, and a page's pixels. */
export const RECOGNISER_BYTES = 100 * MB;

/** One worker finds a page's lines, and then all of them read. */
export async function readScan(
  source: ReadableSource,
  page: number,
  chosen: ScanLanguage | undefined,
  task: Task,
): Promise<Reading> {
  const withRecogniser = <T>(work: (worker: Remote<OcrApi>) => Promise<T>) =>
    task.withWorker(workerOf<OcrApi>(script), work);
  const scan = await scanOf(source, page, task);
  const { strips, language: guessed } = await withRecogniser((worker) =>
    worker.findStrips(moved(scan), chosen),
  );
  const readIn = async (language: ScanLanguage) =>
    readingOf(
      await Promise.all(strips.map((strip) => withRecogniser((worker) => worker.read(strip, language)))),
    );

  const reading = await readIn(guessed);
  const language = chosen ?? (await withRecogniser((worker) => worker.languageOf(reading.text)));
  return language === guessed ? reading : readIn(language);
}

function scanOf(source: ReadableSource, page: number, task: Task) {
  async function draw(viewer: Viewer) {
    const points = await viewer.size(page);
    return viewer.grey(
      page,
      scaled(points, Math.min(SCAN_DPI / POINTS_AN_INCH, Math.sqrt(MOST_PIXELS / areaOf(points)))),
    );
  }
  // Kept, the worker would hold on to more memory than recognition needs.
  return withDocument(task, source, draw, { once: true });
}
