import { isTarHeader, TAR_BLOCK_BYTES } from '../../../core/archive/tar-checksum';
import { extensionOf } from '../../../core/formats/file-name';
import { type ReadableSource, Reader } from '../../io/reader';
import { type Archive, type Packed, sniff } from '../entry';
import { createTally } from '../tally';
import { listArchive } from './listing';
import { failureOf, runSevenZip } from './seven-zip';
import { readTar } from './tar';

/** Said only once the checksums of what came before have passed. */
const MORE_DATA = 'ERROR: There are some data after the end of the payload data';
/** No stream ends in this many zeros of its own. */
const PADDING_BYTES = 10;

/** GZ, BZ2 or XZ: one stream, which is either a tar or a file of its own. */
export async function openCompressed(packed: Packed): Promise<Archive> {
  const {
    entries: [stored],
    memoryBytes,
  } = await listArchive(packed);
  const name = bareName(packed.volumes[0].name, stored?.name);

  return {
    memoryBytes,
    async walk(visit, onProgress) {
      const count = createTally(packed.freeBytes);
      const content = sniff(TAR_BLOCK_BYTES, (head) =>
        isTarHeader(head)
          ? readTar(packed, visit)
          : visit({ name, kind: 'file', modified: stored?.modified }),
      );
      const complaints = await runSevenZip(packed, {
        args: ['x', '-so'],
        onProgress,
        onOutput(bytes) {
          count({ bytes: bytes.length });
          content.write(bytes);
        },
      });
      if (complaints && !(complaints[0]?.startsWith(MORE_DATA) && isPadded(packed.volumes[0])))
        throw failureOf(complaints);
      content.end();
    },
  };
}

/** Tools that write in blocks pad a file with zeros. Anything else there may be a further stream that is damaged. */
function isPadded(source: ReadableSource): boolean {
  return new Reader(source).readSync(source.size - PADDING_BYTES, PADDING_BYTES).every((byte) => byte === 0);
}

/** As gunzip names it, unless that leaves no extension and the file remembers its own name. */
function bareName(outer: string, stored = ''): string {
  const stripped = outer.replace(/\.(t?gz|gzip|t?bz2?|bzip2|t?xz)$/i, '');
  return extensionOf(stripped) || !stored ? stripped : stored;
}
