import type { Container } from '../../core/formats/archive';
import type { ComicFormat } from '../../core/formats/comic';
import type { Options } from '../../core/formats/options';
import { MB } from '../../core/limits';
import { byNaturalOrder } from '../../core/natural-order';
import { Failure } from '../../core/problems';
import type { Parcel } from '../archive/parcel';
import { packedOf, stemOfSet, volumeOf } from '../archive/picked';
import { trySample } from '../archive/probe';
import { parcelsOf } from '../archive/unpack';
import type { Conversion, ConvertTask, DomainEngine, Produced, Task } from '../domain';
import { imageEngine } from '../image';
import { inputInMemory } from '../input-in-memory';
import { big, sameBytes } from '../io/bytes';
import { ZLIB_HEADER } from '../io/zlib';
import { createPicturePdf } from '../picture-pdf';
import type { About } from '../picture-pdf/writer';
import { mapAhead } from '../workers/ahead';
import { workerOf } from '../workers/pool';
import { readComicInfo } from './comic-info';
import type { ComicApi, ComicFile } from './comic.worker';
import script from './comic.worker.ts?worker';

const unpacker = workerOf<ComicApi>(script);
const USUAL_CONTAINERS: Record<ComicFormat, Container> = { cbz: 'zip', cbr: 'rar', cb7: '7z', cbt: 'tar' };

/** From this size on, a ZIP is shared among workers, and its JPEGs go into the PDF still deflated, which the app can copy. */
const LARGE_ZIP_BYTES = 16 * MB;
/** Each worker's heap grows with the work that it has done, so a very large ZIP has only one. */
const SHARING = { lanes: 3, upToBytes: 200 * MB };

/** Pictures are written in the order in which they are stored, so a solid archive is unpacked only once. */
async function toPdf(
  inputs: Conversion['inputs'],
  task: ConvertTask,
  options: Options = {},
): Promise<Produced> {
  const pdf = createPicturePdf(options, task);
  const { uri, size } = inputs[0].source;
  const isLargeZip = packedOf(inputs).container === 'zip' && size >= LARGE_ZIP_BYTES;
  let about: About | undefined;

  async function add({
    label,
    data,
  }: Parcel<ComicFile>): Promise<ComicFile & { pages?: number[]; target?: string }> {
    if (label.format === 'comic-info') about ??= readComicInfo(data);
    if (label.format === 'comic-info' || label.format === 'hard-link' || label.format === 'other')
      return label;
    const { name, format, deflated } = label;
    const pages = await pdf.add(inputInMemory(data, format, name), (page) => ({
      ...page,
      // The resolutions in a comic's pictures are accidents of scanning, which would make its pages jump in size.
      dpi: undefined,
      deflated:
        isLargeZip && uri && deflated && sameBytes(page.data, data)
          ? [ZLIB_HEADER, { uri, ranges: [deflated.range] }, big(4, deflated.checksum)]
          : undefined,
    }));
    return { ...label, pages };
  }

  const lanes = isLargeZip && size <= SHARING.upToBytes ? Math.min(task.cores, SHARING.lanes) : 1;
  const parcels = parcelsOf<ComicFile>({ kind: unpacker, inputs, echoes: pdf.echoes, lanes }, task);
  const files = [];
  for await (const file of mapAhead(parcels, task.cores + 1, add)) files.push(file);
  files.sort((a, b) => byNaturalOrder(a.name, b.name));

  const skipped = files.filter(({ format }) => format === 'other');
  if (skipped[0]) task.warn('pages-skipped', { name: skipped[0].name, count: skipped.length });
  const pagesByName = new Map(files.map((file) => [file.name, file.pages]));
  const pages = files.flatMap((file) => file.pages ?? pagesByName.get(file.target ?? '') ?? []);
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
    const cover = await task.withWorker(unpacker, (worker) => worker.findCover(packedOf([input])));
    if (!cover) return {};
    return imageEngine.preview?.(inputInMemory(cover.data, cover.format, cover.name), request, task) ?? {};
  },

  convert: async ({ inputs, options }, task) => [await toPdf(inputs, task, options)],
  probeRead: probe,
  probeWrite: (_, task) => probe('cbt', task),
};
