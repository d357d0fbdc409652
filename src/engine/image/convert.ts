import { numberSuffix } from '../../core/formats/file-name';
import type { ImageFormat, ImageTarget } from '../../core/formats/image';
import { orientedSize } from '../../core/image/geometry';
import type { Conversion, ConvertTask, Produced } from '../domain';
import { Echoes } from '../io/echoes';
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

export async function convertPicture(
  { inputs: [input], target, options }: Conversion<ImageFormat, ImageTarget>,
  task: ConvertTask,
): Promise<Produced[]> {
  async function write(
    { parts, size: { width, height }, expect }: Rendition,
    echoes?: Echoes,
  ): Promise<Produced> {
    const output = task.createOutput();
    await writeAll(output, parts, echoes);
    return { output, expect: { format: target, width, height, ...expect } };
  }

  const subject = await openSubject(input, task);
  const commission = { subject, target, options, task };
  await task.reserve(conversionMemory(subject, target, resultSizes(commission), task));
  const copy = await copyOf(commission);
  if (copy) {
    const echoes = new Echoes(input.source.size);
    if (input.source.uri) echoes.remember(input.source.uri, 0, await subject.file.whole());
    return [await write({ parts: copy, size: orientedSize(subject, subject.orientation) }, echoes)];
  }

  warnOfLosses(commission, staysAnimated(subject, target));
  const { pages } = subject;
  if (pages.length === 1 || target === 'tiff')
    return [await write(await render(commission, pages[0] ?? subject))];

  const outputs: Produced[] = [];
  const renditions = mapAhead(pages, pagesAtOnce(subject, task), (page) => render(commission, page));
  for await (const rendition of renditions) {
    const suffix = numberSuffix(outputs.length + 1, pages.length, PAGE_DIGITS);
    task.progress(outputs.push({ ...(await write(rendition)), suffix }) / pages.length);
  }
  return outputs;
}
