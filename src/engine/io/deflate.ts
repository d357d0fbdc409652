import { Z_BLOCK, Z_OK, zlibInflate, zlibInflateInit2, ZStream } from 'pako';
import { KiB } from '../../core/limits';
import { type Bytes, joined } from './bytes';

/** The platform's zlib, which is nearly three times as fast as any in JavaScript. */
export async function deflate(bytes: Bytes, format: CompressionFormat = 'deflate-raw'): Promise<Bytes> {
  const { readable, writable } = new CompressionStream(format);
  const [reader, writer] = [readable.getReader(), writable.getWriter()];
  const written = Promise.all([writer.write(bytes), writer.close()]);
  const parts = [];
  for (let next = await reader.read(); !next.done; next = await reader.read()) parts.push(next.value);
  await written;
  return joined(parts);
}

const BLOCK_HEADER_BITS = 3;
const EMPTY_STORED_BLOCK = Uint8Array.of(0, 0, 0xff, 0xff);

/**
 * Raw deflate data that more can follow, so that the pieces of one stream can be made side by side. The platform
 * can only finish a stream, so its last block is unmarked, and an empty one brings it to a whole byte.
 */
export async function deflatePiece(bytes: Bytes): Promise<Bytes> {
  const data = await deflate(bytes);
  const { startBit, endBit } = lastBlockOf(data);
  const finalFlagAt = Math.floor(startBit / 8);
  data[finalFlagAt] = (data[finalFlagAt] ?? 0) & ~(1 << (startBit % 8));
  // zlib pads with zero bits, which is how a stored block starts.
  const hasRoom = data.length * 8 - endBit >= BLOCK_HEADER_BITS;
  return joined([data, new Uint8Array(hasRoom ? 0 : 1), EMPTY_STORED_BLOCK]);
}

const SCRATCH_BYTES = 256 * KiB;
const RAW_WINDOW_BITS = -15;
/** What zlib reports in `data_type` when it stops. */
const STOP = { unusedBits: 63, wasLast: 64, betweenBlocks: 128 };

/** Blocks have no lengths, so the only way to find them is to inflate. */
function lastBlockOf(data: Bytes) {
  const output = new Uint8Array(SCRATCH_BYTES);
  const stream = Object.assign(new ZStream(), { input: data, avail_in: data.length, output });
  const step = () => zlibInflate(Object.assign(stream, { next_out: 0, avail_out: output.length }), Z_BLOCK);
  zlibInflateInit2(stream, RAW_WINDOW_BITS);
  for (let startBit = 0; step() === Z_OK;) {
    if (!(stream.data_type & STOP.betweenBlocks)) continue;
    const endBit = stream.next_in * 8 - (stream.data_type & STOP.unusedBits);
    if (stream.data_type & STOP.wasLast) return { startBit, endBit };
    startBit = endBit;
  }
  throw new Error('The platform made deflate data that has no last block.');
}
