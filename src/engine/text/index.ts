import { proxy } from 'comlink';
import type { Size } from '../../core/image/geometry';
import { assertFileSize, MB } from '../../core/limits';
import { PAPER } from '../../core/pdf/paper';
import type { DomainEngine, Task } from '../domain';
import { blobSource, type ReadableSource } from '../io/reader';
import type { Sink } from '../io/services';
import { assertSaysSample, SAMPLE_TEXT } from '../pdf/probe';
import { written } from '../pdf/written';
import { workerOf } from '../workers/pool';
import type { TextApi } from './text.worker';
import script from './text.worker.ts?worker';

/** About what fills the most pages that a PDF may have. */
const LARGEST_BYTES = 50 * MB;
/** The text as bytes, decoded, cleaned and in paragraphs. */
const MEMORY = { timesInput: 8, fonts: 80 * MB };
const MISSING_SHOWN = 12;

const toPdf = (
  task: Task,
  source: ReadableSource,
  paper: Size,
  sink: Sink,
  onProgress: (fraction: number) => void,
) =>
  task.withWorker(workerOf<TextApi>(script), (worker) =>
    worker.toPdf(source, paper, sink, proxy(onProgress)),
  );

async function probe(_: string, task: Task) {
  const sample = blobSource(new Blob([SAMPLE_TEXT]));
  await assertSaysSample(
    await written(task, (sink) => toPdf(task, sample, PAPER.a4, sink, () => undefined)),
    task,
  );
}

export const textEngine: DomainEngine<'txt', 'pdf'> = {
  inspect({ source }) {
    assertFileSize(source.size, LARGEST_BYTES);
    return Promise.resolve({});
  },

  async convert({ inputs: [{ source }], options }, task) {
    await task.reserve(source.size * MEMORY.timesInput + MEMORY.fonts);
    const output = task.createOutput();
    const paper = options.pageSize === 'letter' ? PAPER.letter : PAPER.a4;
    const { pages, missing } = await toPdf(task, source, paper, output, task.progress);
    if (missing.length > 0)
      task.warn('glyphs-missing', {
        count: missing.length,
        characters: missing.slice(0, MISSING_SHOWN).join(' '),
      });
    return [{ output, expect: { format: 'pdf', pages } }];
  },

  probeRead: probe,
  probeWrite: probe,
};
