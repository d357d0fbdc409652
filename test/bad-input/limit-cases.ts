// None of these files holds what it declares, so only a refusal before the work can name the limit.
import { appendFileSync, readFileSync, truncateSync } from 'node:fs';
import { expect, test } from 'vitest';
import { centralHeader, endRecords } from '../../src/engine/archive/zip/records';
import { paxHeader, rar4, rar5, tarHeader } from '../archive/make';
import { SAMPLES } from './mutants';

/** A screen of this size, on which each frame is one pixel. */
function gif(width: number, height: number, frames = 1) {
  const start = Buffer.from('GIF89a....\x80\0\0\0\0\0\xff\xff\xff', 'latin1');
  start.writeUInt16LE(width, 6);
  start.writeUInt16LE(height, 8);
  return Buffer.concat([start, Buffer.from(`${'2c0000000001000100000202440100'.repeat(frames)}3b`, 'hex')]);
}

function zipDirectory(entries: number) {
  const header = centralHeader({
    path: '1.jpg',
    kind: 'file',
    modified: 0,
    offset: 0,
    size: 9,
    packedSize: 9,
  });
  const directory = Buffer.alloc(entries * header.length, header);
  return Buffer.concat([Buffer.from('PK\x03\x04'), directory, endRecords(entries, 4, 4 + directory.length)]);
}

function crowdedRar(make: typeof rar5, openingBytes: number, closingBytes: number) {
  const [one] = make([{ name: 'a' }]);
  const entry = one.subarray(openingBytes, -closingBytes);
  return Buffer.concat([one.subarray(0, openingBytes), Buffer.alloc(500_001 * entry.length, entry)]);
}

const pdf = (pages: number) => `%PDF-1.4
1 0 obj <</Type/Catalog/Pages 2 0 R>> endobj
2 0 obj <</Type/Pages/Count ${pages}/Kids[${'3 0 R '.repeat(pages)}]>> endobj
3 0 obj <</Type/Page/Parent 2 0 R/MediaBox[0 0 14400 14400]>> endobj
trailer <</Root 1 0 R>>
%%EOF`;

/** Each line repeats the one above it twice. */
const doubling = (lines: number) =>
  Array.from({ length: lines }, (_, at) => `- &a${at} [${at ? `*a${at - 1}, *a${at - 1}` : 'x'}]`).join('\n');

export function limitCases({ convert, write }) {
  test.each([
    ['clip.mp4', SAMPLES['clip.mp4'], 'mov', 16e9, '16 GB'],
    ['scan.pdf', SAMPLES['three-pages.pdf'], 'pdf', 1e9, '1 GB'],
    ['table.csv', 'a,b\n1,2\n', 'json', 50e6, '50 MB'],
  ])('%s is a byte too large', async (name, start, target, bytes, limit) => {
    const path = write(name, start);
    truncateSync(path, bytes + 1 - start.length);
    appendFileSync(path, start);
    expect((await convert(path, target)).error).toBe(`This file is over the limit of ${limit}.`);
  });

  test.each([
    ['wide.gif', 'png', 'limit of 250 megapixels', () => gif(25_001, 10_000)],
    ['poster.pdf', 'png', 'limit of 250 megapixels', () => pdf(1)],
    ['long.gif', 'webp', 'limit of 2,000 megapixels', () => gif(1000, 1000, 2001)],
    ['large.gif', 'avif', 'of memory, and this phone can spare', () => gif(15_800, 15_800)],
    ['many.zip', 'zip', '500,000', () => zipDirectory(500_001)],
    ['many.7z', 'zip', '500,000', () => readFileSync('test/bad-input/declares-500001-entries.7z')],
    ['many-4.rar', 'zip', '500,000', () => crowdedRar(rar4, 20, 7)],
    ['many-5.rar', 'zip', '500,000', () => crowdedRar(rar5, 16, 8)],
    [
      'large.tar',
      'zip',
      'limit of 64 GB',
      () => Buffer.concat([paxHeader({ size: 64e9 + 1 }), tarHeader('disk', '0', 0)]),
    ],
    ['deep.json', 'yaml', 'limit of 200 levels', () => '['.repeat(201) + ']'.repeat(201)],
    ['deep.yaml', 'json', 'limit of 200 levels', () => `${'- '.repeat(201)}a`],
    ['repeats.yaml', 'json', 'aliases would expand', () => doubling(60)],
    ['long.pdf', 'txt', '10,000 pages', () => pdf(10_001)],
    ['long.cbz', 'pdf', '10,000 pages', () => zipDirectory(10_001)],
  ])('%s to %s is refused: %s', async (name, target, limit, make) => {
    expect((await convert(write(name, make()), target)).error).toContain(limit);
  });

  test('PDFs have too many pages together', async () => {
    const paths = [5000, 5001].map((pages) => write(`${pages}.pdf`, pdf(pages)));
    expect((await convert(paths, 'pdf', { merge: true })).error).toContain('10,000 pages');
  });
}
