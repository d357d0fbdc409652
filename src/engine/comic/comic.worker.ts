import type { Range } from '../../core/device/excerpt';
import { extensionOf } from '../../core/formats/file-name';
import { image, type ImageFormat } from '../../core/formats/image';
import { assertFileSize, assertPageCount, GB, KiB, MB } from '../../core/limits';
import { byNaturalOrder } from '../../core/natural-order';
import { Failure } from '../../core/problems';
import {
  type Archive,
  type Content,
  type Entry,
  gather,
  type Packed,
  type Progress,
  sniff,
} from '../archive/entry';
import { openArchive } from '../archive/read/open';
import { type SendParcel, unpackingBy } from '../archive/unpack-to';
import type { Bytes } from '../io/bytes';
import { adler32 } from '../io/zlib';
import { serveWorker } from '../workers/serve';
import { isComicInfo, isLeftover, isNamedAsPage } from './page-names';

interface ComicPicture {
  name: string;
  format: ImageFormat;
  /** Where the archive holds it as deflate data, with its Adler-32. */
  deflated?: { range: Range; checksum: number } | undefined;
}

/** The label of a file's parcel. */
export type ComicFile =
  | ComicPicture
  | { name: string; format: 'comic-info' }
  | { name: string; format: 'other' }
  | { name: string; format: 'hard-link'; target: string | undefined };

const SNIFFED_BYTES = 8 * KiB;
const LARGEST = { picture: GB / 2, comicInfo: MB };
/** A solid archive must be unpacked up to its cover, and a thumbnail is not worth a long wait. */
const COVER_PATIENCE_MS = 2000;

/** Takes the entry if it is a picture, and otherwise calls `skip`. */
function ifPicture(
  { name, kind, size = 0 }: Entry,
  take: (picture: ComicPicture, data: Bytes) => void,
  skip?: () => void,
): Content | undefined {
  if (kind === 'folder' || isLeftover(name)) return undefined;
  return sniff(SNIFFED_BYTES, (bytes) => {
    const head = { bytes, extension: extensionOf(name) };
    const format = (Object.keys(image.inputs) as ImageFormat[]).find((id) => image.inputs[id]?.matches(head));
    if (!format) return void skip?.();
    assertFileSize(size, LARGEST.picture);
    return gather((data, range) =>
      take({ name, format, deflated: range && { range, checksum: adler32(data) } }, data),
    );
  });
}

function countPages({ names }: Archive): number | undefined {
  const count = names?.filter(isNamedAsPage).length;
  assertPageCount(count ?? 0);
  return count;
}

async function sendFiles(archive: Archive, send: SendParcel<ComicFile>, onProgress: Progress) {
  countPages(archive);
  await archive.walk((entry) => {
    const { name, kind, size = 0, target } = entry;
    if (kind === 'hard-link' && !isLeftover(name)) return void send({ name, format: kind, target });
    if (isComicInfo(name) && size <= LARGEST.comicInfo)
      return gather((data) => send({ name, format: 'comic-info' }, data));
    return ifPicture(
      entry,
      (picture, data) => send(picture, data, !picture.deflated),
      () => isNamedAsPage(name) && send({ name, format: 'other' }),
    );
  }, onProgress);
  return [];
}

const api = {
  unpackTo: unpackingBy(sendFiles),

  countPages: async (packed: Packed) => countPages(await openArchive(packed)),

  /** The first page. A tar has no list of names, so there it is the first picture stored. */
  async findCover(packed: Packed) {
    const archive = await openArchive(packed);
    const first = archive.names?.filter(isNamedAsPage).sort(byNaturalOrder)[0];
    const deadline = performance.now() + COVER_PATIENCE_MS;
    let cover: (ComicPicture & { data: Bytes }) | undefined;
    // Throwing is the only way to stop a decoder halfway.
    function stop(picture?: ComicPicture, data?: Bytes): never {
      cover = picture && data && { ...picture, data };
      throw new Failure('interrupted');
    }
    const visit = (entry: Entry) => (first && entry.name !== first ? undefined : ifPicture(entry, stop));
    await archive.walk(visit, () => performance.now() > deadline && stop()).catch(() => undefined);
    return cover;
  },
};

export type ComicApi = typeof api;
serveWorker(api);
