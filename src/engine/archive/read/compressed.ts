import { isTarHeader, TAR_BLOCK_BYTES } from '../../../core/archive/tar-checksum';
import { extensionOf } from '../../../core/formats/file-name';
import { type Archive, type Packed, sniff } from '../entry';
import { createTally } from '../tally';
import { listArchive } from './listing';
import { failureOf, runSevenZip } from './seven-zip';
import { readTar } from './tar';

/** Said only once the checksums have passed. Tape blocks and some servers pad a file. */
const PADDED = 'ERROR: There are some data after the end of the payload data';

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
      if (complaints && !complaints[0]?.startsWith(PADDED)) throw failureOf(complaints);
      content.end();
    },
  };
}

/** As gunzip names it, unless that leaves no extension and the file remembers its own name. */
function bareName(outer: string, stored = ''): string {
  const stripped = outer.replace(/\.(t?gz|gzip|t?bz2?|bzip2|t?xz)$/i, '');
  return extensionOf(stripped) || !stored ? stripped : stored;
}
