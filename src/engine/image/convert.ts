import { numberSuffix } from '../../core/formats/file-name';
import type { ImageFormat, ImageTarget } from '../../core/formats/image';
import { orientedSize } from '../../core/image/geometry';
import type { Conversion, ConvertTask, Produced } from '../domain';
import { writeAll } from '../io/writer';
import { mapAhead } from '../workers/ahead';
import { staysAnimated } from './encode/animation';
import { copyOf } from './encode/copy';
import { warnOfLosses } from './encode/plan';
import { resultSizes } from './encode/prepare';
import { render, type Rendition } from './encode/render';
import { conversionMemory, pagesAtOnce } from './memory';
import { openSubject } from './subject';

const PAGE_DIGITS = 3;

export function convertPicture(
  { inputs: [input], target, options }: Conversion<ImageFormat, ImageTarget>,
  task: ConvertTask,
): Promise<Produced[]> {
  async function write({ parts, size: { width, height }, expect }: Rendition): Promise<Produced> {
    const output = task.createOutput();
    await writeAll(output, parts);
    return { output, expect: { format: target, width, height, ...expect } };
  }

  return openSubject(input, task).then(async (subject) => {
    const commission = { subject, target, options, task };
    await task.reserve(conversionMemory(subject, target, resultSizes(commission), task));
    const copy = await copyOf(commission);
    if (copy) return [await write({ parts: copy, size: orientedSize(subject, subject.orientation) })];

    warnOfLosses(commission, staysAnimated(subject, target));
    const { pages } = subject;
    if (pages.length === 1 || target === 'tiff')
      return [await write(await render(commission, pages[0] ?? subject))];

    const outputs: Produced[] = [];
    for await (const rendition of mapAhead(pages, pagesAtOnce(subject, task), (page) =>
      render(commission, page),
    )) {
      const suffix = numberSuffix(outputs.length + 1, pages.length, PAGE_DIGITS);
      task.progress(outputs.push({ ...(await write(rendition)), suffix }) / pages.length);
    }
    return outputs;
  });
}
