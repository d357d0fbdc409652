import type { ImageFormat } from '../../core/formats/image';
import { type Options, removesLocation } from '../../core/formats/options';
import { DEFAULT_PAGE_SIZE } from '../../core/formats/picture-pdf';
import { assertPageCount, MB } from '../../core/limits';
import { Failure, problemOf } from '../../core/problems';
import type { Conversion, ConvertTask, EngineInput, Produced } from '../domain';
import { type DocumentPage, readDocumentPages } from '../image/document-pages';
import { Echoes } from '../io/echoes';
import { holdUpTo } from '../io/reader';
import { mapAhead } from '../workers/ahead';
import { type About, type Picture, PicturePdfWriter } from './writer';

/** Any phone's photo. */
const LARGEST_ECHOED_BYTES = 12 * MB;

/** A PDF that pictures of any format are added to, several at once if need be. */
export function createPicturePdf(options: Options, task: ConvertTask) {
  const output = task.createOutput();
  const echoes = new Echoes(task.cores * LARGEST_ECHOED_BYTES);
  const writer = new PicturePdfWriter(output, echoes, options.pageSize ?? DEFAULT_PAGE_SIZE);
  // One picture's progress is not the document's.
  const pictureTask = { ...task, progress: () => undefined };

  return {
    echoes,

    /** Resolves to the picture's pages, for `finish`. */
    async add(
      picture: EngineInput<ImageFormat>,
      adapt = (page: DocumentPage): Picture => page,
    ): Promise<number[]> {
      const pages: number[] = [];
      let giveBack: (() => void) | undefined;
      try {
        await readDocumentPages(picture, pictureTask, {
          keepsLocation: !removesLocation(options),
          preset: options.compressPreset,
          needs: async (bytes) => (giveBack = await task.reserve(bytes)),
          take: async (page) => pages.push(await writer.addPage(adapt(page))),
        });
        return pages;
      } catch (error) {
        const isUnreadable = ['damaged', 'truncated'].includes(problemOf(error).code);
        throw isUnreadable ? new Failure('unreadable-picture', { name: picture.source.name }) : error;
      } finally {
        giveBack?.();
      }
    },

    async finish(pages: number[], about?: About): Promise<Produced> {
      await writer.finish(pages, about);
      return { output, expect: { format: 'pdf', pages: pages.length } };
    },
  };
}

export async function picturesToPdf(
  { inputs, options }: Omit<Conversion<ImageFormat>, 'target'>,
  task: ConvertTask,
): Promise<Produced[]> {
  assertPageCount(inputs.length);
  const pdf = createPicturePdf(options, task);
  async function add(input: EngineInput<ImageFormat>) {
    const source = await holdUpTo(LARGEST_ECHOED_BYTES, input.source);
    if (source.uri && source.from instanceof Uint8Array) pdf.echoes.remember(source.uri, 0, source.from);
    return pdf.add({ ...input, source });
  }

  const pages = [];
  for await (const added of mapAhead(inputs, task.cores, add))
    task.progress(pages.push(added) / inputs.length);
  return [await pdf.finish(pages.flat())];
}
