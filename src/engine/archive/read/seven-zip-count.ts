import { LIMITS, MiB } from '../../../core/limits';
import { Failure } from '../../../core/problems';
import { type Bytes, joined, little, viewOf } from '../../io/bytes';
import { Reader } from '../../io/reader';
import type { Packed } from '../entry';
import { runSevenZip } from './seven-zip';
import { HeaderParser } from './seven-zip-header';

const START = { offsetAt: 12, sizeAt: 20, bytes: 32 };
const METHOD = { aes: '06f10701', lzma: '030101' };
/** The count of entries follows at most this much, if it is anywhere near the limit. */
const LEADING_BYTES = 8 * MiB;

/** Volumes are cuts of one file. Offsets count from the end of its first record. */
function readAcross({ volumes }: Packed, offset: number, length: number): Bytes {
  let start = START.bytes + offset;
  return joined(
    volumes.map((volume) => {
      const bytes = new Reader(volume).readSync(
        Math.max(0, start),
        Math.min(length, LEADING_BYTES) + Math.min(0, start),
      );
      start -= volume.size;
      return bytes;
    }),
  );
}

async function decodeStart(data: Bytes, setting: Bytes, size: number): Promise<Bytes> {
  const decoded = new Uint8Array(Math.min(size, LEADING_BYTES));
  const head = joined([setting, little(8, decoded.length), data]);
  let filled = 0;
  function onOutput(bytes: Uint8Array) {
    decoded.set(bytes, filled);
    filled += bytes.length;
  }
  await runSevenZip(
    { container: 'lzma', head, volumes: [{ name: '', size: head.length, from: head }] },
    { args: ['x', '-so'], onOutput },
  );
  return decoded;
}

async function readCount(packed: Packed): Promise<number> {
  const field = (at: number) => Number(viewOf(packed.head).getBigUint64(at, true));
  let header = new HeaderParser(readAcross(packed, field(START.offsetAt), field(START.sizeAt)));
  const real = header.packedHeader();
  if (real) {
    const { offset, length, unpackedSize } = real;
    // 7-Zip would decrypt it with no password, and then call it damaged.
    if (header.coders.has(METHOD.aes)) throw new Failure('archive-password');
    const setting = header.coders.get(METHOD.lzma);
    if (!setting || unpackedSize <= LIMITS.archiveEntries) return 0;
    header = new HeaderParser(await decodeStart(readAcross(packed, offset, length), setting, unpackedSize));
  }
  return header.entryCount();
}

/** How many entries it declares, or 0 where that is few or unclear. Refuses a header that is encrypted. */
export const countSevenZipEntries = (packed: Packed): Promise<number> =>
  // 7-Zip can tell better what is wrong with a header that ends early.
  readCount(packed).catch((error: unknown) =>
    error instanceof RangeError ? 0 : Promise.reject(error as Error),
  );
