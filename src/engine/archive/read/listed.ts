import { bytesToHex } from '@noble/hashes/utils.js';
import { sumBy } from '../../../core/arithmetic';
import { Failure } from '../../../core/problems';
import { viewOf } from '../../io/bytes';
import { Reader } from '../../io/reader';
import type { Archive, Entry, Packed, Visitor } from '../entry';
import { isLinkMode } from '../unix-mode';
import { listArchive } from './listing';
import { feed, type Parser } from './parser';
import { isRar4, readRar4Modes } from './rar-headers';
import { failureOf, runSevenZip } from './seven-zip';

/** 7-Zip unpacks all entries into one stream, which the sizes in its listing cut apart again. */
export async function openListed(packed: Packed): Promise<Archive> {
  if (packed.container === '7z' && hasEncryptedHeader(packed)) throw new Failure('archive-password');
  const { entries: listed, memoryBytes } = await listArchive(packed);
  const entries = isRar4(packed) ? withModes(listed, readRar4Modes(packed.volumes)) : listed;
  const total = sumBy(entries, ({ size = 0 }) => size);
  // 7-Zip calls it an error that a RAR 5 link, whose target is in its header, has no data.
  const harmless = new Set(
    entries.filter(({ target }) => target).map(({ name }) => `ERROR: Data Error : ${name}`),
  );

  return {
    memoryBytes,
    names: entries.map(({ name }) => name),
    async walk(visit, onProgress) {
      const write = feed(cutApart(entries, visit));
      let unpacked = 0;
      const complaints = await runSevenZip(packed, {
        args: ['x', '-so'],
        onOutput(bytes) {
          write(bytes);
          onProgress((unpacked += bytes.length) / total);
        },
      });
      const isExcused = complaints?.length && complaints.every((line) => harmless.has(line));
      if (complaints && !isExcused) throw failureOf(complaints);
      if (unpacked !== total) throw new Failure('damaged');
    },
  };
}

const SEVEN_ZIP_HEADER = { sizeAt: 20, longestPacked: 256, packedMark: 0x17, aesCoder: '06f10701' };

/** A 7z ends with how its header is packed. 7-Zip decrypts that with no password, and then calls it damaged. */
function hasEncryptedHeader({ head, volumes }: Packed): boolean {
  const { sizeAt, longestPacked, packedMark, aesCoder } = SEVEN_ZIP_HEADER;
  const last = volumes.at(-1) ?? volumes[0];
  const size = head.length < sizeAt + 4 ? 0 : viewOf(head).getUint32(sizeAt, true);
  if (size > Math.min(longestPacked, last.size)) return false;
  const header = new Reader(last).readSync(last.size - size, size);
  return header[0] === packedMark && bytesToHex(header).includes(aesCoder);
}

function* cutApart(entries: Entry[], visit: Visitor): Parser {
  for (const entry of entries) {
    const content = visit(entry);
    yield { length: entry.size ?? 0, into: content };
    content?.end();
  }
}

function withModes(entries: Entry[], modes: number[]): Entry[] {
  if (modes.length !== entries.length) return entries;
  return entries.map((entry, index) => {
    const mode = modes[index];
    return { ...entry, mode, kind: isLinkMode(mode) ? 'link' : entry.kind };
  });
}
