import fc from 'fast-check';
import { expect, test } from 'vitest';
import { extensionOf, safeName, stemOf } from '../../src/core/formats/file-name';
import { createNamer } from '../../src/core/jobs/output-names';

test.each([
  ['IMG_2041.HEIC', 'IMG_2041', 'heic'],
  ['backup.2026.tar.gz', 'backup.2026', 'gz'],
  ['Dr. Who notes', 'Dr. Who notes', ''],
])('%s has its stem and extension', (name, stem, extension) => {
  expect([stemOf(name), extensionOf(name)]).toEqual([stem, extension]);
});

test.each([
  ['../../etc/passwd', '_.._etc_passwd.jpg'],
  [`it's "ours" 🎉`, `it's _ours_ 🎉.jpg`],
  ['.hidden', 'hidden.jpg'],
  ['', '_.jpg'],
])('the stem %j is written as %s', (stem, name) => {
  expect(safeName({ stem, extension: 'jpg' })).toBe(name);
});

test('any stem gives one visible, well-formed name of at most 255 bytes that keeps its ending', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 400, size: 'max' }), (stem) => {
      const name = safeName({ stem, suffix: '-07', extension: 'jpg' }, 12);
      expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
      expect(name).toMatch(/^[^./\\][^/\\]*-07 \(12\)\.jpg$/);
      expect(name.isWellFormed()).toBe(true);
    }),
  );
});

test('a taken name gets " (2)", whatever its letter case or accents', () => {
  const freeName = createNamer(['CAFE\u0301.JPG', 'café (3).jpg']);
  const names = [1, 2].map(() => freeName({ stem: 'café', extension: 'jpg' }));
  expect(names).toEqual(['café (2).jpg', 'café (4).jpg']);
});
