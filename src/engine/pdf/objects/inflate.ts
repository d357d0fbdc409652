import {
  Z_BUF_ERROR,
  Z_OK,
  Z_STREAM_END,
  Z_SYNC_FLUSH,
  zlibInflate,
  zlibInflateInit2,
  zlibInflateReset,
  ZStream,
} from 'pako';
import { KiB } from '../../../core/limits';
import { Failure } from '../../../core/problems';
import { big, type Bytes, joined, type Parts } from '../../io/bytes';
import { adler32, ZLIB_HEADER } from '../../io/zlib';
import { byteText } from './values';

const RAW_WINDOW_BITS = -15;
const [CHECKSUM_BYTES, ENDING_BYTES] = [4, 8];
/** The empty block that a flush leaves. */
const FLUSHED = /\0\0\xff\xff\s*$/;

// A PDF has thousands of short streams, for which setting zlib up afresh would take longer than the work.
const output = new Uint8Array(256 * KiB);
const stream = new ZStream();
zlibInflateInit2(stream, RAW_WINDOW_BITS);

export interface Unpacked {
  data: Bytes;
  /** Whether its checksum is right, where it has one. */
  sumAgrees?: boolean;
}

/**
 * Throws where the data breaks off, of which libpdf says nothing. Some programs write no checksum or a part of it,
 * or flush a stream and never finish it. Nothing is lost by that.
 */
export function inflate(input: Bytes): Unpacked {
  if (input.length <= ZLIB_HEADER.length) return { data: new Uint8Array() };
  const { status, data, unread } = inflateRaw(input.subarray(ZLIB_HEADER.length));
  if (status === Z_BUF_ERROR && FLUSHED.test(byteText(input.subarray(-ENDING_BYTES)))) return { data };
  if (status !== Z_STREAM_END) throw new Failure('damaged');
  const stated = byteText(unread.subarray(0, CHECKSUM_BYTES)).replace(/[\0\r\n]+$/, '');
  return stated
    ? { data, sumAgrees: byteText(big(CHECKSUM_BYTES, adler32(data))).startsWith(stated) }
    : { data };
}

function inflateRaw(input: Bytes) {
  zlibInflateReset(Object.assign(stream, { input, next_in: 0, avail_in: input.length, output }));
  const parts: Parts = [];
  let status: number;
  do {
    status = zlibInflate(Object.assign(stream, { next_out: 0, avail_out: output.length }), Z_SYNC_FLUSH);
    parts.push(output.slice(0, stream.next_out));
  } while (status === Z_OK);
  // The input is a view of the whole file, which the stream must not keep alive.
  stream.input = output;
  return {
    status,
    data: (parts.length === 1 && parts[0]) || joined(parts),
    unread: input.subarray(stream.next_in),
  };
}
