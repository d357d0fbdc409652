import type { Options } from '../../core/formats/options';
import { DEFAULT_DPI } from '../../core/formats/pdf';
import { areaOf, scaled } from '../../core/image/geometry';
import { assertPictureArea } from '../../core/limits';
import { suffixOf } from '../../core/pdf/page-ranges';
import { POINTS_AN_INCH } from '../../core/pdf/paper';
import type { ConvertTask, Produced } from '../domain';
import { writeAll } from '../io/writer';
import { acrossWorkers, type ChosenPages, reserveLanes } from './page-work';
import { VIEWER_BYTES } from './pdfium/lease';
import type { PictureSetting } from './pdfium/pdfium.worker';

/** PDFium's bitmap, and the encoder's two copies of it. */
const BYTES_A_PIXEL = 12;

export async function pagesToImages(
  { source, count, pages }: ChosenPages,
  target: PictureSetting['target'],
  { quality, dpi = DEFAULT_DPI }: Options,
  task: ConvertTask,
): Promise<Produced[]> {
  const pictures = pages.map(({ page, points }) => ({ page, size: scaled(points, dpi / POINTS_AN_INCH) }));
  const pixels = Math.max(...pictures.map(({ size }) => areaOf(size)));
  assertPictureArea(pixels);

  const lanes = await reserveLanes(task, pictures.length, VIEWER_BYTES + pixels * BYTES_A_PIXEL);
  let done = 0;
  return acrossWorkers({ task, source, lanes }, pictures, async (viewer, { page, size }) => {
    const output = task.createOutput();
    await writeAll(output, [await viewer.picture(page, size, { target, quality, dpi })]);
    task.progress(++done / pictures.length);
    const suffix = count > 1 ? suffixOf({ first: page, last: page }, count) : undefined;
    return { output, suffix, expect: { format: target, ...size } };
  });
}
