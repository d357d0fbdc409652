import type { PdfTarget } from '../../core/formats/pdf';
import { scaled } from '../../core/image/geometry';
import type { Task } from '../domain';
import { blobSource, type ReadableSource } from '../io/reader';
import type { Sink } from '../io/services';
import { loadFile } from '../io/shipped';
import { trialTask } from '../trial';
import { readScan } from './ocr/read-scan';
import { withDocument } from './pdfium/lease';
import { editPdf } from './to-pdf';
import { written } from './written';
import sample from './sample.pdf?file';

/** All that the sample says. */
export const SAMPLE_TEXT = 'Sample';

const loadSample = async () => blobSource(await loadFile(sample));

function assertSample(text: string) {
  if (text !== SAMPLE_TEXT) throw new Error(`The sample was read as "${text}".`);
}

export async function assertSaysSample(source: ReadableSource, task: Task): Promise<void> {
  assertSample(await withDocument(task, source, (viewer) => viewer.text(1)));
}

export const probeRead = async (_: string, task: Task): Promise<void> =>
  assertSaysSample(await loadSample(), task);

export async function probeWrite(target: PdfTarget, task: Task): Promise<void> {
  const source = await loadSample();
  if (target === 'txt') return assertSample((await readScan(source, 1, 'eng', task)).text);
  if (target === 'pdf') {
    const merge = (sink: Sink) => editPdf([source, source], { merge: true }, trialTask(task, sink));
    return assertSaysSample(await written(task, merge), task);
  }
  await withDocument(task, source, async (viewer) => {
    const size = scaled(await viewer.size(1), 1);
    const { width } = await createImageBitmap(new Blob([await viewer.picture(1, size, { target })]));
    if (width !== size.width) throw new Error('The sample came out at another size.');
  });
}
