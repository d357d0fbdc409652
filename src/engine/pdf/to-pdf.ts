import { proxy } from 'comlink';
import { totalBytes } from '../../core/arithmetic';
import { compresses, type Options, removesLocation } from '../../core/formats/options';
import { assertFileSize, KB, LIMITS, MB } from '../../core/limits';
import { suffixOf } from '../../core/pdf/page-ranges';
import { toolOf } from '../../core/pdf/tools';
import type { ConvertTask, Produced } from '../domain';
import { xmpWithoutLocation } from '../image/metadata/xmp';
import { type ReadableSource, Reader } from '../io/reader';
import { writeAll } from '../io/writer';
import { recodePictures } from './compress/recode';
import { type RemoteEditor, withEditor } from './edit/lease';
import { showsLocation } from './location';
import { VIEWER_BYTES } from './pdfium/lease';

/** The files themselves, their parsed objects, and pictures that have been cleaned or recoded. */
const MEMORY = { timesInput: 1.5, editor: 50 * MB };
/** After more than this, the worker is ended so that its memory goes back at once. */
const LARGE_INPUT_BYTES = 50 * MB;

type Sources = [ReadableSource, ...ReadableSource[]];

/** Merges, rotates, splits and compresses, in that order, as far as the options ask. */
export async function editPdf(sources: Sources, options: Options, task: ConvertTask): Promise<Produced[]> {
  const bytes = totalBytes(sources);
  assertFileSize(bytes, LIMITS.wholePdfBytes);
  await task.reserve(
    bytes * MEMORY.timesInput + MEMORY.editor + (compresses(options) ? task.cores * VIEWER_BYTES : 0),
  );
  return withEditor(
    task,
    async (editor) => {
      const produced = await writeParts(editor, sources, options, task);
      await editor.close();
      return produced;
    },
    { light: compresses(options), once: bytes > LARGE_INPUT_BYTES },
  );
}

async function writeParts(editor: RemoteEditor, sources: Sources, options: Options, task: ConvertTask) {
  const { parts, pageCount, losses, hadLocation } = await editor.open(
    sources,
    options,
    proxy(xmpWithoutLocation),
  );
  const produced: Produced[] = [];
  let [largest, linksDropped] = [0, 0];
  for (const part of parts) {
    const onProgress = (fraction: number) => task.progress((produced.length + fraction) / parts.length);
    const recoded = compresses(options)
      ? await recodePictures({ editor, part, task, onProgress }, options)
      : [];
    const output = task.createOutput();
    const written = await editor.writePart(part, recoded, output);
    largest = Math.max(largest, written.size);
    linksDropped += written.linksDropped;
    onProgress(1);
    const suffix = options.split === undefined ? undefined : suffixOf(part, pageCount);
    produced.push({ output, suffix, expect: { format: 'pdf', pages: part.last - part.first + 1 } });
  }

  const [source] = sources;
  const keepsOriginal = largest >= source.size && !hadLocation && (await originalWouldDo(source, options));
  const size = keepsOriginal ? source.size : largest;
  if (size > (options.targetKB ?? Infinity) * KB) task.warn('pdf-above-target', { size });
  if (keepsOriginal) {
    task.warn('already-compact');
    const output = task.createOutput();
    await writeAll(output, new Reader(source).chunks());
    return [{ output, expect: { format: 'pdf' } }];
  }
  for (const loss of losses) task.warn(loss);
  if (linksDropped > 0) task.warn('links-dropped', { count: linksDropped });
  return produced;
}

/** A location can also lie in what earlier saves left behind, which no page uses. */
async function originalWouldDo(source: ReadableSource, options: Options): Promise<boolean> {
  return toolOf(options) === 'compress' && !(removesLocation(options) && (await showsLocation(source)));
}
