import type { Container } from '../../core/formats/archive';
import type { ComicFormat } from '../../core/formats/comic';
import type { Options } from '../../core/formats/options';
import { byNaturalOrder } from '../../core/natural-order';
import { Failure } from '../../core/problems';
import { openParcel } from '../archive/parcel';
import { parcelsOf } from '../archive/unpack';
import { packedOf, stemOfSet, volumeOf } from '../archive/picked';
import { trySample } from '../archive/probe';
import type { Conversion, ConvertTask, DomainEngine, Produced, Task } from '../domain';
import { imageEngine } from '../image';
import { inputInMemory } from '../input-in-memory';
import type { Bytes } from '../io/bytes';
import { createPicturePdf } from '../picture-pdf';
import type { About } from '../picture-pdf/writer';
import { mapAhead } from '../workers/ahead';
import { workerOf } from '../workers/pool';
import { readComicInfo } from './comic-info';
import type { ComicApi, ComicFile, ComicPicture } from './comic.worker';
import script from './comic.worker.ts?worker';

const unpacker = workerOf<ComicApi>(script);
const USUAL_CONTAINERS: Record<ComicFormat, Container> = { cbz: 'zip', cbr: 'rar', cb7: '7z', cbt: 'tar' };

/** Pictures are written in the order in which they are stored, so a solid archive is unpacked only once. */
async function toPdf(
  inputs: Conversion['inputs'],
  task: ConvertTask,
  options: Options = {},
): Promise<Produced> {
  const pdf = createPicturePdf(options, task);
  let about: About | undefined;

  async function add(parcel: Bytes): Promise<{ name: string; pages?: number[]; target?: string }> {
    const { label, data } = openParcel<ComicFile>(parcel);
    if (label.format === 'comic-info') about ??= readComicInfo(data);
    if (label.format === 'comic-info' || label.format === 'hard-link') return label;
    // The resolutions in a comic's pictures are accidents of scanning, which would make its pages jump in size.
    return {
      ...label,
      pages: await pdf.add(inputInMemory(data, label.format, label.name), { dpi: undefined }),
    };
  }

  const files = [];
  for await (const file of mapAhead(parcelsOf(unpacker, inputs, task), task.cores + 1, add)) files.push(file);
  const pagesByName = new Map(files.map((file) => [file.name, file.pages]));
  const pages = files
    .sort((a, b) => byNaturalOrder(a.name, b.name))
    .flatMap((file) => file.pages ?? pagesByName.get(file.target ?? '') ?? []);
  if (pages.length === 0) throw new Failure('no-pages');
  return { ...(await pdf.finish(pages, about)), ...stemOfSet(inputs) };
}

const probe = (format: ComicFormat, task: Task) => trySample(USUAL_CONTAINERS[format], task, toPdf);

export const comicEngine: DomainEngine<ComicFormat, 'pdf'> = {
  async inspect(input, task) {
    if (input.format !== 'cbz') return { volume: volumeOf(input) };
    return { pages: await task.withWorker(unpacker, (worker) => worker.countPages(packedOf([input]))) };
  },

  async preview(input, request, task) {
    if (request.kind !== 'picture' || volumeOf(input)) return {};
    const parcel = await task.withWorker(unpacker, (worker) => worker.findCover(packedOf([input])));
    if (!parcel) return {};
    const { label, data } = openParcel<ComicPicture>(parcel);
    return imageEngine.preview?.(inputInMemory(data, label.format, label.name), request, task) ?? {};
  },

  convert: async ({ inputs, options }, task) => [await toPdf(inputs, task, options)],
  probeRead: probe,
  probeWrite: (_, task) => probe('cbt', task),
};
