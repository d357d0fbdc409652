// One zlib stream from bands that are compressed apart, so that workers can share one picture.
import { Deflate, type DeflateOptions, deflateRaw, Z_RLE, Z_SYNC_FLUSH } from 'pako';
import { big, type Bytes, joined, type Parts } from '../../io/bytes';
import { deflate, deflatePiece } from '../../io/deflate';
import { ADLER_BASE, adler32, ZLIB_HEADER } from '../../io/zlib';

interface DeflatedBand {
  data: Bytes;
  /** The Adler-32 checksum and the length of what went in. */
  checksum: number;
  length: number;
}

const LAST_BLOCK = big(1, 3, 0);
const TRIAL_BYTES = 24_000;
const RUNS_ONLY: DeflateOptions = { level: 1, strategy: Z_RLE };

/** Searching for repeats takes twice as long as coding runs alone, and gains little on a grainy photo. A sample decides. */
function searchPays(rows: Bytes): boolean {
  const sample = rows.subarray(rows.length >> 1).subarray(0, TRIAL_BYTES);
  return deflateRaw(sample, { level: 2 }).length < deflateRaw(sample, RUNS_ONLY).length;
}

/** A whole stream, for rows that are all in one place. */
export async function deflateRows(rows: Bytes): Promise<Parts> {
  return searchPays(rows) ? [await deflate(rows, 'deflate')] : zlibStream([bandOf(rows, deflateRuns(rows))]);
}

export async function deflateBand(rows: Bytes): Promise<DeflatedBand> {
  return bandOf(rows, searchPays(rows) ? await deflatePiece(rows) : deflateRuns(rows));
}

const bandOf = (rows: Bytes, data: Bytes): DeflatedBand => ({
  data,
  checksum: adler32(rows),
  length: rows.length,
});

function deflateRuns(rows: Bytes): Bytes {
  const deflater = new Deflate({ ...RUNS_ONLY, raw: true });
  // A flush ends on a whole byte and leaves the stream open, so the next band can follow it.
  deflater.push(rows, Z_SYNC_FLUSH);
  return joined(deflater.chunks);
}

export function zlibStream(bands: DeflatedBand[]): Parts {
  let [low, high] = [1, 0];
  for (const { checksum, length } of bands) {
    high = (high + (checksum >>> 16) + (length % ADLER_BASE) * (low - 1 + ADLER_BASE)) % ADLER_BASE;
    low = (low + (checksum & 0xffff) - 1 + ADLER_BASE) % ADLER_BASE;
  }
  return [ZLIB_HEADER, ...bands.map(({ data }) => data), LAST_BLOCK, big(2, high, low)];
}
