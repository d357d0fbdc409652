import { extensionOf } from '../../core/formats/file-name';
import { image, type ImageFormat } from '../../core/formats/image';
import { assertFileSize, assertPageCount, GB, KiB, MB } from '../../core/limits';
import { byNaturalOrder } from '../../core/natural-order';
import { Failure, type Problem } from '../../core/problems';
import {
  type Archive,
  type Content,
  type Entry,
  gather,
  type Packed,
  type Progress,
  sniff,
} from '../archive/entry';
import { wrapParcel } from '../archive/parcel';
import { openArchive } from '../archive/read/open';
import { unpackingBy } from '../archive/unpack-to';
import type { Bytes } from '../io/bytes';
import type { Writer } from '../io/writer';
import { serveWorker } from '../workers/serve';
import { isComicInfo, isLeftover, isNamedAsPage } from './page-names';

export interface ComicPicture {
  name: string;
  format: ImageFormat;
}

/** The label of a file's parcel. */
export type ComicFile =
  | ComicPicture
  | { name: string; format: 'comic-info' }
  | { name: string; format: 'hard-link'; target: string };

const SNIFFED_BYTES = 8 * KiB;
const LARGEST = { picture: GB / 2, comicInfo: MB };
/** A solid archive must be unpacked up to its cover, and a thumbnail is not worth a long wait. */
const COVER_PATIENCE_MS = 2000;

/** Makes a parcel of the entry if it is a picture, and otherwise calls `skip`. */
function ifPicture(
  { name, kind, size = 0 }: Entry,
  take: (parcel: Bytes) => void,
  skip?: () => void,
): Content | undefined {
  if (kind === 'folder' || isLeftover(name)) return undefined;
  return sniff(SNIFFED_BYTES, (bytes) => {
    const head = { bytes, extension: extensionOf(name) };
    const format = Object.keys(image.inputs).find((id) => image.inputs[id]?.matches(head));
    if (!format) return void skip?.();
    assertFileSize(size, LARGEST.picture);
    return gather((parts) => take(wrapParcel({ name, format }, parts)));
  });
}

function countPages({ names }: Archive): number | undefined {
  const count = names?.filter(isNamedAsPage).length;
  assertPageCount(count ?? 0);
  return count;
}

async function sendFiles(archive: Archive, writer: Writer, onProgress: Progress): Promise<Problem[]> {
  countPages(archive);
  const send = (parcel: Bytes) => writer.handOverSync(parcel);
  const skipped: string[] = [];
  await archive.walk((entry) => {
    const { name, kind, size = 0, target } = entry;
    if (kind === 'hard-link' && !isLeftover(name))
      return void send(wrapParcel({ name, format: kind, target }, []));
    if (!isComicInfo(name) || size > LARGEST.comicInfo)
      return ifPicture(entry, send, () => skipped.push(name));
    return gather((parts) => send(wrapParcel({ name, format: 'comic-info' }, parts)));
  }, onProgress);

  const [name, ...others] = skipped.filter(isNamedAsPage);
  return name ? [{ code: 'pages-skipped', values: { name, count: others.length + 1 } }] : [];
}

const api = {
  unpackTo: unpackingBy(sendFiles),

  countPages: async (packed: Packed) => countPages(await openArchive(packed)),

  /** The first page's parcel. A tar has no list of names, so there it is the first picture stored. */
  async findCover(packed: Packed): Promise<Bytes | undefined> {
    const archive = await openArchive(packed);
    const first = archive.names?.filter(isNamedAsPage).sort(byNaturalOrder)[0];
    const deadline = performance.now() + COVER_PATIENCE_MS;
    let cover: Bytes | undefined;
    // Throwing is the only way to stop a decoder halfway.
    function stop(found?: Bytes): never {
      cover = found;
      throw new Failure('interrupted');
    }
    const visit = (entry: Entry) => (first && entry.name !== first ? undefined : ifPicture(entry, stop));
    await archive.walk(visit, () => performance.now() > deadline && stop()).catch(() => undefined);
    return cover;
  },
};

export type ComicApi = typeof api;
serveWorker(api);
