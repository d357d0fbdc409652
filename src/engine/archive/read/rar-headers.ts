import { totalBytes } from '../../../core/arithmetic';
import { LIMITS } from '../../../core/limits';
import { type Bytes, viewOf } from '../../io/bytes';
import { type ReadableSource, Reader } from '../../io/reader';
import type { Packed } from '../entry';

interface RarHead {
  version: 4 | 5;
  hasEncryptedHeaders: boolean;
  isVolume: boolean;
  /** From 1. RAR 4 marks only the first. */
  volume: number | undefined;
  /** Whether its volumes are named "a.r00" rather than "a.part2.rar". */
  hasLetteredVolumes: boolean;
}

const VERSION_AT = 6;
const RAR4 = {
  firstBlockAt: 7,
  block: { typeAt: 2, flagsAt: 3, sizeAt: 5, dataSizeAt: 7, hasData: 0x8000 },
  main: { volume: 0x01, countedVolumes: 0x10, encrypted: 0x80, firstVolume: 0x100 },
  file: { type: 0x74, hostAt: 15, modeAt: 28, highDataSizeAt: 32, bytes: 36, continued: 0x01, large: 0x100 },
  endType: 0x7b,
  unixHost: 3,
};
const RAR5 = {
  firstBlockAt: 8,
  sizeAt: 4,
  leadingBytes: 48,
  fileType: 2,
  encryptionType: 4,
  endType: 5,
  hasExtra: 0x01,
  hasData: 0x02,
  continued: 0x08,
  volume: 0x01,
  hasVolumeNumber: 0x02,
};

export const isRar4 = ({ container, head }: Packed): boolean => container === 'rar' && head[VERSION_AT] === 0;

/** What the first block says, which is all that one volume can tell without the others. */
export const readRarHead = (head: Bytes): RarHead =>
  head[VERSION_AT] === 0 ? rar4Head(head) : rar5Head(head);

function rar4Head(head: Bytes): RarHead {
  const [low = 0, high = 0] = head.subarray(RAR4.firstBlockAt + RAR4.block.flagsAt);
  const has = (flag: number) => ((low + high * 256) & flag) !== 0;
  return {
    version: 4,
    hasEncryptedHeaders: has(RAR4.main.encrypted),
    isVolume: has(RAR4.main.volume),
    volume: has(RAR4.main.firstVolume) ? 1 : undefined,
    hasLetteredVolumes: !has(RAR4.main.countedVolumes),
  };
}

/** What every block starts with, and the function that reads on. */
function rar5Block(bytes: Bytes) {
  let at = RAR5.sizeAt;
  /** Seven bits a byte, the low ones first. */
  function next(): number {
    for (let value = 0, weight = 1; ; weight *= 0x80) {
      const byte = bytes[at++] ?? 0;
      value += (byte & 0x7f) * weight;
      if (byte < 0x80) return value;
    }
  }

  const [headerSize, start, type, flags] = [next(), at, next(), next()];
  if (flags & RAR5.hasExtra) next();
  return { type, flags, next, size: start + headerSize + (flags & RAR5.hasData ? next() : 0) };
}

function rar5Head(head: Bytes): RarHead {
  const { type, next } = rar5Block(head.subarray(RAR5.firstBlockAt));
  const flags = next();
  return {
    version: 5,
    hasEncryptedHeaders: type === RAR5.encryptionType,
    isVolume: (flags & RAR5.volume) !== 0,
    volume: flags & RAR5.hasVolumeNumber ? next() + 1 : 1,
    hasLetteredVolumes: false,
  };
}

/** The Unix mode of each entry, in order. 7-Zip does not report them for RAR 4, and they are what marks a link. */
export function readRar4Modes(volumes: ReadableSource[]): number[] {
  const modes = [];
  for (const volume of volumes) {
    for (const { header } of rar4Entries(new Reader(volume))) {
      if (header.getUint8(RAR4.file.hostAt) !== RAR4.unixHost) return [];
      modes.push(header.getUint32(RAR4.file.modeAt, true));
    }
  }
  return modes;
}

/** It stops counting once the entries lie too far apart to make even a tenth of the limit. */
export function countRarEntries(packed: Packed): number {
  const total = totalBytes(packed.volumes);
  let [count, before] = [0, 0];
  for (const volume of packed.container === 'rar' ? packed.volumes : []) {
    for (const { end } of (isRar4(packed) ? rar4Entries : rar5Entries)(new Reader(volume))) {
      const likely = (++count * total) / (before + end);
      if (count > LIMITS.archiveEntries || likely < LIMITS.archiveEntries / 10) return count;
    }
    before += volume.size;
  }
  return count;
}

function* rar5Entries(reader: Reader) {
  const bytes = new Uint8Array(RAR5.leadingBytes);
  for (let at = RAR5.firstBlockAt; reader.readIntoSync(bytes.fill(0), at) > 0;) {
    const { type, flags, size } = rar5Block(bytes);
    if (type === 0 || type >= RAR5.endType) return;
    at += size;
    if (type === RAR5.fileType && !(flags & RAR5.continued)) yield { end: at };
  }
}

/** A header is valid until the next. */
function* rar4Entries(reader: Reader) {
  const { block, file } = RAR4;
  const bytes = new Uint8Array(file.bytes);
  const header = viewOf(bytes);
  for (let at = RAR4.firstBlockAt; ;) {
    reader.readIntoSync(bytes.fill(0), at);
    const [type, flags, size] = [
      header.getUint8(block.typeAt),
      header.getUint16(block.flagsAt, true),
      header.getUint16(block.sizeAt, true),
    ];
    if (size === 0 || type === RAR4.endType) return;
    at += size + (type === file.type || flags & block.hasData ? header.getUint32(block.dataSizeAt, true) : 0);
    if (type !== file.type) continue;
    if (flags & file.large) at += header.getUint32(file.highDataSizeAt, true) * 2 ** 32;
    if (!(flags & file.continued)) yield { header, end: at };
  }
}
