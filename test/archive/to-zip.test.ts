import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { gzipSync } from 'node:zlib';
import { describe, expect, test } from 'vitest';
import { catalogue } from '../../src/core/formats/catalogue';
import { filesUnder, testPhone } from '../support/phone';
import { packed, textsIn, unzip } from './judges';
import { type Item, MODIFIED, padded, paxHeader, rar4, rar5, tar, tarHeader } from './make';

const app = testPhone();

const convert = (files: Record<string, Uint8Array>) =>
  app.convertAll(
    Object.entries(files).map(([name, bytes]) => app.write(name, bytes)),
    'zip',
  );

async function zipOf(files: Record<string, Uint8Array>) {
  const reports = await convert(files);
  expect(reports.map(({ error }) => error)).toEqual([null]);
  return { path: reports[0].outputs[0], warnings: reports[0].warnings };
}

/** The one error that the files give. Nothing may be left behind. */
async function errorOf(files: Record<string, Uint8Array>) {
  const before = filesUnder(app.outputFolder);
  const reports = await convert(files);
  expect(reports).toHaveLength(1);
  expect(filesUnder(app.outputFolder)).toEqual(before);
  return reports[0].error;
}

const prose = (lines: number) => Array.from({ length: lines }, (_, i) => `Line ${i * i}\n`).join('');
const first = async (volumes: Promise<Buffer[]>) => (await volumes)[0];

const MAKERS = {
  tar,
  tgz: (items: Item[]) => gzipSync(tar(items)),
  'tar.bz2': (items: Item[]) => first(packed('a.bz2', { a: tar(items) })),
  'tar.xz': (items: Item[]) => first(packed('a.xz', { a: tar(items) })),
  'v4.rar': (items: Item[]) => rar4(items)[0],
  'v5.rar': (items: Item[]) => rar5(items)[0],
};

describe('what is kept', () => {
  test.each(Object.entries(MAKERS))(
    '%s: bytes, names, dates, modes, links and empty folders',
    async (kind, make) => {
      const long = `日本語/${'папка '.repeat(20)}/ملف 😀.txt`;
      const { path, warnings } = await zipOf({
        [`kept.${kind}`]: await make([
          { name: 'GIF89a', data: 'Not a picture.' },
          { name: 'bin/latest', link: 'run.sh' },
          { name: 'bin/run.sh', data: prose(90), mode: 0o750 },
          { name: 'empty', folder: true, mode: 0o700 },
          { name: 'nothing = here' },
          { name: long, data: 'é' },
        ]),
      });
      const entries = Object.entries(await unzip(path));
      expect(warnings).toEqual([]);
      expect(Object.fromEntries(entries.map(([name, { text, mode }]) => [name, [mode, text]]))).toEqual({
        GIF89a: [0o100644, 'Not a picture.'],
        'bin/latest': [0o120777, 'run.sh'],
        'bin/run.sh': [0o100750, prose(90)],
        'empty/': [0o40700, ''],
        'nothing = here': [0o100644, ''],
        [long]: [0o100644, 'é'],
      });
      expect(new Set(entries.map(([, { modified }]) => modified))).toEqual(new Set([MODIFIED]));
    },
  );

  test('a file of many batches is whole, with its text deflated and its noise stored', async () => {
    const bytes = Buffer.concat([
      Buffer.from(prose(100_000)),
      randomBytes(2_500_000),
      Buffer.from(prose(60_000)),
    ]);
    const { large } = await unzip((await zipOf({ 'large.tar': tar([{ name: 'large', data: bytes }]) })).path);
    expect(large.bytes.equals(bytes)).toBe(true);
    expect(large.entry.compressedSize).toBeLessThan(gzipSync(bytes).length * 1.02);
  });

  test('a bare gzip of two members and padding becomes one file, named after it', async () => {
    const { path } = await zipOf({
      'Log.txt.GZ': Buffer.concat([gzipSync('one '), gzipSync('two'), Buffer.alloc(99)]),
    });
    expect(await textsIn(path)).toEqual({ 'Log.txt': 'one two' });
  });

  test.each(['tgz', 'v5.rar'])('%s: hard links become copies', async (kind) => {
    const items = [
      { name: 'a', data: 'same' },
      { name: 'b', hardLink: 'a' },
      { name: 'c', data: 'other' },
      { name: 'd/e', hardLink: 'a' },
    ];
    const { path } = await zipOf({ [`hard.${kind}`]: MAKERS[kind](items) });
    expect(await textsIn(path)).toEqual({ a: 'same', b: 'same', c: 'other', 'd/e': 'same' });
  });

  test('of two entries with one name, the later keeps it and the earlier is numbered', async () => {
    const joined = Buffer.concat([
      tar([{ name: 'a.txt', data: 'old' }]),
      tar([{ name: 'a.txt', data: 'new' }]),
    ]);
    const { path, warnings } = await zipOf({ 'twice.tar': joined });
    expect(await textsIn(path)).toEqual({ 'a.txt': 'new', 'a (2).txt': 'old' });
    expect(warnings).toEqual(['Two entries had the same name. One is now “a (2).txt”.']);
  });

  test('the holes of a sparse file are filled', async () => {
    const notes = paxHeader({ 'GNU.sparse.major': 1, 'GNU.sparse.name': 'disk', 'GNU.sparse.realsize': 10 });
    const sparse = Buffer.concat([
      notes,
      tarHeader('GNUSparseFile.0/disk', '0', 515),
      padded('2\n1\n2\n6\n1\n'),
      padded('abc'),
      tar([]),
    ]);
    expect(await textsIn((await zipOf({ 'sparse.tar': sparse })).path)).toEqual({
      disk: '\0ab\0\0\0c\0\0\0',
    });
  });

  test.each(['Deflate', 'LZMA'])('a ZIP packed with %s is packed again, with a note', async (method) => {
    const { path, warnings } = await zipOf({
      'really.rar': await first(packed('a.zip', { 'ü.txt': prose(50) }, `-mm=${method}`)),
    });
    expect(await textsIn(path)).toEqual({ 'ü.txt': prose(50) });
    expect(warnings).toEqual([expect.stringMatching(/^This was already a ZIP/)]);
  });
});

test.each(['tar', 'v5.rar'])('%s: nothing points outside the folder', async (kind) => {
  const { path, warnings } = await zipOf({
    [`outside.${kind}`]: MAKERS[kind]([
      { name: 'a.txt', data: 'inside' },
      { name: '../../a.txt', data: 'above' },
      { name: '/etc/b', data: 'rooted' },
      { name: 'd/top', link: '..' },
      { name: 'chained', link: 'd/TOP/..' },
      { name: 'absolute', link: '/etc' },
      { name: 'absolute/c', data: 'through' },
    ]),
  });
  expect(await textsIn(path)).toEqual({
    'a.txt': 'inside',
    'a (2).txt': 'above',
    'etc/b': 'rooted',
    'd/top': '..',
    'absolute/c': 'through',
  });
  expect(warnings).toContain('2 links, such as “chained”, point outside the archive, and were left out.');
});

describe('volumes', () => {
  const items = [
    { name: 'long', data: prose(40) },
    { name: 'tool', data: 'x', mode: 0o755 },
  ];
  const SETS = [
    { names: ['Set.part01.rar', 'Set.part02.rar', 'Set.part03.rar'], make: () => rar5(items, 130) },
    { names: ['Old.rar', 'Old.r00', 'Old.r01'], make: () => rar4(items, 130) },
    {
      names: ['Cut.7z.001', 'Cut.7z.002', 'Cut.7z.003'],
      make: () => packed('a.7z', { long: prose(40), tool: 'x' }, '-mx0', '-v200b'),
    },
  ];

  test.each(SETS)('$names join in any order, and one that is missing is named', async ({ names, make }) => {
    const volumes = await make();
    const pick = (...indexes: number[]) => Object.fromEntries(indexes.map((i) => [names[i], volumes[i]]));
    const { path } = await zipOf(pick(2, 0, 1));
    expect(basename(path)).toBe(`${names[0].slice(0, 3)}.zip`);
    expect(await textsIn(path)).toEqual({ long: prose(40), tool: 'x' });
    for (const lacking of [0, 1, 2])
      expect(await errorOf(pick(...[0, 1, 2].filter((i) => i !== lacking)))).toContain(
        `${names[lacking]} is missing.`,
      );
  });

  test('whole archives that are only named as parts stay apart', async () => {
    const reports = await convert({ 'own.part1.rar': rar5(items)[0], 'own.part2.rar': rar5(items)[0] });
    expect(reports.map(({ outputs }) => basename(outputs[0]))).toEqual(['own.part1.zip', 'own.part2.zip']);
  });
});

describe('refusals', () => {
  test.each([
    ['a.7z', '-mhe-'],
    ['a.7z', '-mhe'],
    ['a.zip', '-mem=AES256'],
  ])('a password on %s %s', async (name, setting) => {
    const locked = await first(packed(name, { a: 'secret' }, '-pword', setting));
    expect(await errorOf({ [name]: locked })).toBe('Password-protected archives are not supported');
  });

  const bySevenZip =
    (name: string) =>
    ([{ data }]: Item[]) =>
      first(packed(name, { 'Wrong password': data }));
  const all = { ...MAKERS, '7z': bySevenZip('a.7z'), zip: bySevenZip('a.zip') };

  test.each(Object.entries(all))('%s that is cut short or has a wrong byte', async (kind, make) => {
    const whole = await make([
      { name: 'Wrong password', data: prose(400) },
      { name: 'b', data: 'x' },
    ]);
    const flawed = Buffer.from(whole);
    // A tar has checksums only on its headers.
    flawed[kind === 'tar' ? whole.length - 2048 : whole.length >> 1] ^= 0x10;
    expect(await errorOf({ [`cut.${kind}`]: whole.subarray(0, whole.length >> 1) })).toMatch(/is cut short/);
    expect(await errorOf({ [`flawed.${kind}`]: flawed })).toMatch(/^This \w+ file is damaged/);
  });

  test('a gzip whose second member is damaged is not taken for its first alone', async () => {
    const members = Buffer.concat([gzipSync('one'), gzipSync('two').fill(7, 0, 1)]);
    expect(await errorOf({ 'members.gz': members })).toMatch(/^This GZ file is damaged/);
  });

  test('a cut that is found while batches are still on their way', async () => {
    const long = tar([{ name: 'a', data: Buffer.alloc(30e6, prose(9000)) }]).subarray(0, 29e6);
    expect(await errorOf({ 'long.tar': long })).toMatch(/^This TAR file is cut short/);
  });

  test('a tar that is cut between two entries', async () => {
    expect(await errorOf({ 'cut.tar': tar([{ name: 'a' }, { name: 'b' }]).subarray(0, 512) })).toMatch(
      /is cut short/,
    );
  });

  test('an entry past the limit is refused by its header', async () => {
    const huge = gzipSync(
      Buffer.concat([paxHeader({ size: 65e9 }), tarHeader('huge', '0', 0), Buffer.alloc(4096)]),
    );
    expect(await errorOf({ 'huge.tgz': huge })).toBe('Unpacked, this archive is over the limit of 64 GB.');
  });

  test('a document that is a ZIP inside is not taken for an archive', async () => {
    expect(await errorOf({ 'letter.docx': readFileSync('test/fixtures/comic/pages.cbz') })).toMatch(
      /not a kind of file/,
    );
  });
});

test.each(['archive', 'comic'] as const)('every %s probe passes', async (domain) => {
  const { inputs, targets } = catalogue[domain];
  for (const [direction, formats] of [
    ['read', inputs],
    ['write', targets],
  ] as const)
    for (const format of Object.keys(formats))
      await expect(app.phone.engine.probe({ domain, direction, format })).resolves.toBeUndefined();
});
