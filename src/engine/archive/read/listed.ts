import { sumBy } from '../../../core/arithmetic';
import { Failure } from '../../../core/problems';
import type { Archive, Entry, Packed, Visitor } from '../entry';
import { createTally } from '../tally';
import { isLinkMode } from '../unix-mode';
import { listArchive } from './listing';
import { feed, type Parser } from './parser';
import { countRarEntries, isRar4, readRar4Modes } from './rar-headers';
import { failureOf, runSevenZip } from './seven-zip';
import { countSevenZipEntries } from './seven-zip-count';

/** 7-Zip unpacks all entries into one stream, which the sizes in its listing cut apart again. */
export async function openListed(packed: Packed): Promise<Archive> {
  // Listing as many entries as the limit takes a quarter of a minute.
  const declared = packed.container === '7z' ? await countSevenZipEntries(packed) : countRarEntries(packed);
  createTally(Infinity)({ entries: declared });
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
