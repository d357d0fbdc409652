// The checksums that sound formats carry. Neither is ZIP's CRC-32.
import type { Bytes } from '../io/bytes';

const POLYNOMIAL = { ogg: 0x04c11db7, lame: 0xa001 };

const eightTimes = (step: (sum: number) => number, start: number) =>
  Array.from({ length: 8 }).reduce(step, start);

const OGG = Int32Array.from({ length: 256 }, (_, byte) =>
  eightTimes((sum) => (sum << 1) ^ (sum < 0 ? POLYNOMIAL.ogg : 0), byte << 24),
);
const LAME = Uint16Array.from({ length: 256 }, (_, byte) =>
  eightTimes((sum) => (sum >> 1) ^ (sum & 1 ? POLYNOMIAL.lame : 0), byte),
);

export function oggCrc(bytes: Bytes): number {
  let sum = 0;
  for (let at = 0; at < bytes.length; at += 1) sum = (sum << 8) ^ (OGG[(sum >>> 24) ^ (bytes[at] ?? 0)] ?? 0);
  return sum;
}

export function lameCrc(bytes: Bytes, soFar = 0): number {
  let sum = soFar;
  for (let at = 0; at < bytes.length; at += 1)
    sum = (sum >> 8) ^ (LAME[(sum ^ (bytes[at] ?? 0)) & 0xff] ?? 0);
  return sum;
}
