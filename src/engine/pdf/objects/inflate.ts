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
import { type Bytes, joined, type Parts, textAt } from '../../io/bytes';

const WINDOW_BITS = { checked: 15, raw: -15 };
const [HEADER_BYTES, CHECKSUM_BYTES, ENDING_BYTES] = [2, 4, 8];
/** The empty block that a flush leaves. */
const FLUSHED = /\0\0\xff\xff\s*$/;

const output = new Uint8Array(256 * KiB);
const [checked, raw] = [createInflater(WINDOW_BITS.checked), createInflater(WINDOW_BITS.raw)];

/**
 * Fails on damage, where libpdf gives a part of the data and fflate skips the checksum. Some programs write no
 * checksum, or flush a stream and never finish it. Nothing is lost by that, so it passes.
 */
export function inflate(data: Bytes): Bytes {
  if (data.length <= HEADER_BYTES) return new Uint8Array();
  const strict = checked(data);
  if (strict.status === Z_STREAM_END) return strict.bytes;

  const { status, bytes, unread } = raw(data.subarray(HEADER_BYTES));
  const lacksChecksum = unread.length < CHECKSUM_BYTES || /^[\0\s]*$/.test(textAt(unread));
  const isUnfinished = status === Z_BUF_ERROR && FLUSHED.test(textAt(data.subarray(-ENDING_BYTES)));
  if (status === Z_STREAM_END ? lacksChecksum : isUnfinished) return bytes;
  throw new Failure('damaged');
}

/** A PDF has thousands of short streams, for which setting zlib up afresh would take longer than the work. */
function createInflater(windowBits: number) {
  const stream = new ZStream();
  zlibInflateInit2(stream, windowBits);
  return (input: Bytes) => {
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
      bytes: (parts.length === 1 && parts[0]) || joined(parts),
      unread: input.subarray(stream.next_in),
    };
  };
}
