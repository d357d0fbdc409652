import { posix, win32 } from 'node:path';
import { Reader, ZipReader } from '@zip.js/zip.js';
import { buf as crc32 } from 'crc-32';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readVolumeName, setsOf } from '../../src/core/archive/volumes';
import { Failure } from '../../src/core/problems';
import { gather } from '../../src/engine/archive/entry';
import { decodeName, encodeName } from '../../src/engine/archive/names';
import { readTar } from '../../src/engine/archive/read/tar';
import { createTally } from '../../src/engine/archive/tally';
import { joinCrcs } from '../../src/engine/archive/zip/crc';
import { linkCheck, pathInside } from '../../src/engine/archive/zip/paths';
import { HeaderParser } from '../../src/engine/archive/read/seven-zip-header';
import { Repacker } from '../../src/engine/archive/zip/repack';
import { ZipWriter } from '../../src/engine/archive/zip/zip-writer';
import { packed } from './judges';
import { tar } from './make';

function untar(bytes: Uint8Array, step = bytes.length, freeBytes = Infinity) {
  const found = [];
  const content = readTar({ container: 'tar', freeBytes }, ({ name }) =>
    gather((data) => found.push({ name, data: new Uint8Array(Buffer.from(data)) })),
  );
  for (let at = 0; at < bytes.length; at += step) content.write(bytes.subarray(at, at + step));
  content.end();
  return found;
}

const items = fc.array(
  fc.record({
    name: fc.string({
      unit: fc.constantFrom('a', ' ', '=', '\n', 'é', '語'),
      minLength: 1,
      maxLength: 120,
      size: 'max',
    }),
    data: fc.uint8Array({ maxLength: 1100, size: 'max' }),
  }),
  { minLength: 1, maxLength: 4 },
);

test('a tar reads the same however its bytes arrive', () => {
  fc.assert(
    fc.property(
      items,
      fc.integer({ min: 1, max: 2000 }),
      (given, step) => void expect(untar(tar(given), step)).toEqual(given),
    ),
  );
});

test('a tar that is cut anywhere before its closing blocks is refused', () => {
  fc.assert(
    fc.property(items.map(tar), fc.nat(), (whole, at) => {
      expect(() => untar(whole.subarray(0, 1 + (at % (whole.length - 1024))))).toThrow(
        new Failure('truncated'),
      );
    }),
  );
});

test('an archive is refused past the free space and past the limit of entries', () => {
  expect(() => untar(tar([{ name: 'a', data: 'four' }]), 512, 3)).toThrow('not-enough-space');
  const count = createTally(0);
  count({ entries: 500_000 });
  expect(() => count({ entries: 1 })).toThrow('too-many-entries');
});

test('a name keeps its bytes, whatever they are', () => {
  fc.assert(
    fc.property(fc.uint8Array(), (bytes) => void expect(encodeName(decodeName(bytes)).bytes).toEqual(bytes)),
  );
  expect(encodeName('💀')).toEqual({ bytes: new TextEncoder().encode('💀'), isUtf8: true });
});

test('two checksums join into the checksum of the whole', () => {
  const bytes = fc.uint8Array({ maxLength: 3000, size: 'max' });
  fc.assert(
    fc.property(
      bytes,
      bytes,
      (a, b) => joinCrcs(crc32(a), crc32(b), b.length) === crc32(Buffer.concat([a, b])) >>> 0,
    ),
  );
});

test('any name leads inside the folder, on Unix and on Windows', () => {
  const name = fc.string({ unit: fc.constantFrom('..', '.', '/', '/', '\\', 'a', 'C:', ' ') });
  fc.assert(
    fc.property(name.map(pathInside), (path) => {
      expect(`${posix.resolve('/zip', path)}/`).toMatch(/^\/zip\//);
      expect(`${win32.resolve('D:\\zip', path)}\\`).toMatch(/^D:\\zip\\/);
    }),
    { numRuns: 5000 },
  );
});

test('no chain of the links that are kept leads outside', () => {
  const route = (...parts: string[]) =>
    fc.array(fc.constantFrom(...parts), { minLength: 1, maxLength: 3 }).map((all) => all.join('/'));
  fc.assert(
    fc.property(
      fc.dictionary(route('a', 'b'), route('a', 'B', 'b', '..', '..', '.'), { maxKeys: 4 }),
      (all) => {
        const leadsInside = linkCheck(Object.keys(all));
        const kept = new Map(Object.entries(all).filter(([path, target]) => leadsInside(path, target)));
        // Follows each as a file system that ignores letter case would.
        for (const path of kept.keys()) {
          const [place, ahead] = [[], [...path.split('/').slice(0, -1), ...kept.get(path).split('/')]];
          for (let steps = 0; ahead.length > 0 && steps < 100; steps += 1) {
            const part = ahead.shift().toLowerCase();
            const target = kept.get([...place, part].join('/'));
            if (part === '..') expect(place.pop()).toBeDefined();
            else if (target) ahead.unshift(...target.split('/'));
            else if (part !== '.') place.push(part);
          }
        }
      },
    ),
    { numRuns: 3000 },
  );
});

test('sizes, offsets and counts past the old limits are written as ZIP64', async () => {
  const GAP = 5 * 2 ** 30;
  const tail = Buffer.alloc(8_000_000);
  const writer = {
    position: GAP,
    flush: async () => undefined,
    async write(bytes: Uint8Array) {
      tail.set(bytes, this.position - GAP);
      this.position += bytes.length;
    },
  };
  const zip = new ZipWriter(writer);
  const piece = { crc: 0, packedLength: 0, length: 0, isLast: true, isDeflated: false };
  const many = Array.from({ length: 66_000 }, (_, i) => ({ ...piece, item: { path: `${i}`, kind: 'file' } }));
  const halves = [
    { ...piece, length: 3e9, isLast: false, item: { path: 'large', kind: 'file' } },
    { ...piece, length: 3e9 },
  ];
  await zip.add({ pieces: [...halves, ...many], bytes: new Uint8Array() });
  await zip.finish();

  const source = Object.assign(new Reader(), {
    size: writer.position,
    readUint8Array: (at: number, length: number) =>
      new Uint8Array(at < GAP ? length : tail.subarray(at - GAP, at - GAP + length)),
  });
  let count;
  const { value } = await new ZipReader(source)
    .getEntriesGenerator({ onprogress: (_, total) => (count = total) })
    .next();
  expect([count, value.filename, value.uncompressedSize, value.offset]).toEqual([66_001, 'large', 6e9, GAP]);
});

test.each(['-ms=on', '-ms=off', '-ms=7f', '-mf=BCJ', '-m0=Copy'])(
  'a 7z packed with %s tells its count',
  async (way) => {
    const files = Object.fromEntries(Array.from({ length: 150 }, (_, at) => [`f${at}`, 'x'.repeat(at * 9)]));
    const [archive] = await packed('a.7z', files, '-mhc=off', '-mx=1', way);
    expect(new HeaderParser(archive.subarray(32 + archive.readUInt32LE(12))).entryCount()).toBe(150);
  },
);

test('a tar that heads for the limit is counted first, and then loses and repeats no entry', async () => {
  const names = Array.from({ length: 30_000 }, (_, at) => `f${at}`);
  const [written, afterWalks] = [[], []];
  async function walk(visit) {
    for (const name of names) visit({ name, kind: 'file' });
    afterWalks.push(written.length);
  }
  await new Repacker({ open: ({ path }) => written.push(path) }, Infinity).repack({ walk });
  expect(afterWalks).toEqual([25_000, 30_000]);
  expect(written).toEqual(names);
});

test('volumes are grouped as people really have them named', () => {
  const picked = {
    'b.part2.rar': 2,
    'A.PART2 (1).RAR': 2,
    'a.part1.rar': 1,
    'b.part1.rar': 1,
    'a.rar': undefined,
  };
  const inputs = Object.entries(picked).map(([name, volume]) => ({
    file: { name },
    info: { format: 'rar', volume },
  }));
  expect(setsOf(inputs).map((set) => set.map(({ file }) => file.name))).toEqual([
    ['b.part1.rar', 'b.part2.rar'],
    ['a.part1.rar', 'A.PART2 (1).RAR'],
    ['a.rar'],
  ]);
  expect(readVolumeName('v1.2.r99').sibling(102)).toBe('v1.2.s00');
  expect(readVolumeName('v1.2.s00').number).toBe(102);
});
