// The frame that makes raw deflate data a zlib stream: this header before it, and the checksum after.
import { big, type Bytes } from './bytes';

export const ZLIB_HEADER = big(1, 0x78, 0x9c);
export const ADLER_BASE = 65_521;
/** Bytes between reductions, few enough that the sums stay small integers. */
const ADLER_RUN = 2000;

export function adler32(bytes: Bytes): number {
  let [low, high] = [1, 0];
  for (let at = 0; at < bytes.length; low %= ADLER_BASE, high %= ADLER_BASE)
    for (const end = Math.min(bytes.length, at + ADLER_RUN); at < end; at += 1) high += low += bytes[at] ?? 0;
  return high * 0x10000 + low;
}
