import { isTarHeader, TAR_BLOCK_BYTES } from '../../../core/archive/tar-checksum';
import { MiB } from '../../../core/limits';
import { Failure } from '../../../core/problems';
import type { Bytes } from '../../io/bytes';
import { Reader } from '../../io/reader';
import type { Archive, Content, Entry, Packed, Visitor } from '../entry';
import { createTally } from '../tally';
import { feed, type Parser, take } from './parser';
import { parsePax, parseTarHeader, type PaxRecords, sizeOf, type TarHeader, textOf } from './tar-header';
import { fillHoles, readSparseMap } from './tar-sparse';

/** Any other type is a file, as POSIX says. */
const KINDS: Partial<Record<string, Entry['kind']>> = {
  1: 'hard-link',
  2: 'link',
  3: 'device',
  4: 'device',
  5: 'folder',
  6: 'device',
  D: 'folder',
};

/** The types whose data describes the next entry, or the archive. */
const NOTES: Partial<Record<string, (data: Bytes) => PaxRecords>> = {
  x: parsePax,
  X: parsePax,
  L: (data) => [['path', textOf(data)]],
  K: (data) => [['linkpath', textOf(data)]],
  g: () => [],
  V: () => [],
};

const LONGEST_NOTE_BYTES = 16 * MiB;
/** Old writers left whatever was in memory in the rest of their last record. */
const RECORD_BLOCKS = 20;

export function openTar(packed: Packed): Archive {
  const [source] = packed.volumes;
  return {
    memoryBytes: 0,
    async walk(visit, onProgress) {
      const content = readTar(packed, visit);
      let read = 0;
      for await (const chunk of new Reader(source).chunks()) {
        content.write(chunk);
        onProgress((read += chunk.length) / source.size);
      }
      content.end();
    },
  };
}

/** Takes a tar's bytes and visits its entries. Tars that were joined end to end are all read. */
export function readTar({ container, freeBytes }: Packed, visit: Visitor): Content {
  const count = createTally(freeBytes);
  let state: 'between' | 'inside' | 'ended' = 'between';
  let length = 0;

  const counting: Visitor = (entry) => {
    count({ entries: 1, bytes: entry.size });
    return visit(entry);
  };

  function* parse(): Parser {
    const block = new Uint8Array(TAR_BLOCK_BYTES);
    for (let strayBlocks = 0; ;) {
      yield* take(TAR_BLOCK_BYTES, block);
      if (block.every((byte) => byte === 0)) state = 'ended';
      else if (isTarHeader(block) && strayBlocks === 0) {
        state = 'inside';
        yield* parseEntry(block, counting);
        state = 'between';
      } else if (state !== 'ended' || isTarHeader(block) || ++strayBlocks >= RECORD_BLOCKS)
        throw new Failure('damaged');
    }
  }

  const write = feed(parse());
  return {
    write(bytes) {
      length += bytes.length;
      write(bytes);
    },
    end() {
      // Some writers leave out the closing blocks. Only a checksum around the tar shows that it is whole all the same.
      const isWhole = state === 'between' && length % TAR_BLOCK_BYTES === 0 && container !== 'tar';
      if (state !== 'ended' && !isWhole) throw new Failure('truncated');
    },
  };
}

const paddingOf = (size: number) => (TAR_BLOCK_BYTES - (size % TAR_BLOCK_BYTES)) % TAR_BLOCK_BYTES;

/** Reads on to the header of the entry that the notes describe. */
function* parseNotes(first: Bytes): Parser<{ block: Bytes; header: TarHeader; records: PaxRecords }> {
  let records: PaxRecords = [];
  for (let block = first, total = 0; ;) {
    const header = parseTarHeader(block);
    const parseNote = NOTES[header.type];
    if (!parseNote) return { block, header, records };
    if ((total += header.size) > LONGEST_NOTE_BYTES) throw new Failure('damaged');
    records = records.concat(parseNote(yield* take(header.size)));
    yield { length: paddingOf(header.size) };
    block = yield* take(TAR_BLOCK_BYTES);
    if (!isTarHeader(block)) throw new Failure('damaged');
  }
}

function* parseEntry(first: Bytes, visit: Visitor): Parser {
  const { block, header, records } = yield* parseNotes(first);
  const pax = new Map(records);
  const name = pax.get('GNU.sparse.name') ?? pax.get('path') ?? header.name;
  const kind = KINDS[header.type] ?? (name.endsWith('/') ? 'folder' : 'file');
  // Whatever size a folder or link states, no data follows it, except for the listing in an incremental dump.
  const stored = KINDS[header.type] && header.type !== 'D' ? 0 : sizeOf(pax.get('size') ?? header.size);
  const map = yield* readSparseMap({ type: header.type, block, records, stored });

  const content = visit({
    name,
    kind,
    size: map.size,
    mode: header.mode,
    modified: Math.floor(Number(pax.get('mtime') ?? header.modified)),
    target: pax.get('linkpath') ?? header.target,
  });
  yield* fillHoles(map, content);
  content?.end();
  yield { length: paddingOf(stored) };
}
