import pLimit from 'p-limit';
import type { Options } from '../../core/formats/options';
import { writePages } from '../../core/pdf/page-ranges';
import { Failure } from '../../core/problems';
import type { ConvertTask, Produced } from '../domain';
import { toUtf8 } from '../io/bytes';
import { writeAll } from '../io/writer';
import { readScan, RECOGNISER_BYTES } from './ocr/read-scan';
import { acrossWorkers, type ChosenPages, reserveLanes } from './page-work';
import { VIEWER_BYTES } from './pdfium/lease';

/** A form feed, as other programs that turn PDFs into text write between pages. */
const PAGE_BREAK = '\n\f\n';
/** Fewer are read sooner than another worker opens the document. */
const PAGES_A_LANE = 8;
/** What recognising a page takes, against reading its text. */
const RECOGNITION_COST = 200;

export async function pagesToText(
  { source, pages: chosen }: ChosenPages,
  options: Options,
  task: ConvertTask,
): Promise<Produced[]> {
  const lanes = Math.min(task.cores, Math.ceil(chosen.length / PAGES_A_LANE));
  let [work, done] = [chosen.length, 0];
  const pages = await acrossWorkers({ task, source, lanes }, chosen, async (viewer, { page: number }) => {
    const text = await viewer.text(number);
    if (!text) work += RECOGNITION_COST;
    task.progress(++done / work);
    return { number, text, isSure: true };
  });

  const scans = pages.filter(({ text }) => !text);
  if (scans.length > 0) {
    const atOnce = await reserveLanes(task, scans.length, VIEWER_BYTES + RECOGNISER_BYTES);
    await pLimit(atOnce).map(scans, async (page) => {
      Object.assign(page, await readScan(source, page.number, options.scanLanguage, task));
      task.progress((done += RECOGNITION_COST) / work);
    });
  }

  if (pages.every(({ text }) => !text)) throw new Failure('no-text-found');
  const unsure = pages.filter(({ text, isSure }) => text && !isSure).map(({ number }) => number);
  if (unsure.length > 0) task.warn('recognition-unsure', { count: unsure.length, pages: writePages(unsure) });
  const output = task.createOutput();
  await writeAll(output, [toUtf8(`${pages.map(({ text }) => text).join(PAGE_BREAK)}\n`)]);
  return [{ output, expect: null }];
}
