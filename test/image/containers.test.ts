import { readFileSync } from 'node:fs';
import exifr from 'exifr';
import fc from 'fast-check';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { recognise } from '../../src/core/formats/catalogue';
import { Failure } from '../../src/core/problems';
import { photoGif } from '../../src/engine/image/codecs/photo-gif';
import { describeGif } from '../../src/engine/image/containers/gif';
import { describeHeif } from '../../src/engine/image/containers/heif';
import { describeJpeg } from '../../src/engine/image/containers/jpeg';
import { fileInMemory } from '../../src/engine/image/containers/picture-file';
import { describePng } from '../../src/engine/image/containers/png';
import { describeTiff } from '../../src/engine/image/containers/tiff';
import { describeWebp } from '../../src/engine/image/containers/webp';
import { encodePng } from '../../src/engine/image/encode-here';
import { profileOf } from '../../src/engine/image/metadata/write-profile';
import { Directory, TAG, TYPE } from '../../src/engine/image/metadata/directory';
import { writeExif } from '../../src/engine/image/metadata/exif';
import { distance, lookOf } from './look';
import { fixture, heifGrid, located, moving, noise, scene } from './pictures';

const fileOf = (bytes: Uint8Array) => fileInMemory(new Uint8Array(bytes));

const PARSERS = [
  ['JPEG', describeJpeg, () => readFileSync(fixture('photo.jpg'))],
  ['HEIC', describeHeif, () => readFileSync(fixture('photo.heic'))],
  ['PNG', describePng, () => located().png().toBuffer()],
  ['WebP', describeWebp, () => located().webp().toBuffer()],
  ['TIFF', describeTiff, () => located().tiff().toBuffer()],
  ['GIF', describeGif, async () => (await moving('blue')).gif().toBuffer()],
] as const;

test.each(PARSERS)(
  'a %s that is cut anywhere in its picture is found to be',
  async (name, describe, make) => {
    const bytes = await make();
    // What follows a TIFF's directory is only its metadata.
    const max = name === 'TIFF' ? bytes.readUInt32LE(4) : bytes.length - 5;
    await fc.assert(
      fc.asyncProperty(fc.integer({ min: 12, max }), async (length) => {
        const verdict = await describe(fileOf(bytes.subarray(0, length))).then(
          ({ suspicion }) => suspicion,
          (error) => error.problem?.code,
        );
        expect(verdict).toBe('truncated');
      }),
    );
  },
);

test.each(PARSERS)('a %s with changed bytes is described or refused', async (_, describe, make) => {
  const bytes = await make();
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(fc.integer({ min: -900, max: 900 }), fc.nat(255))),
      async (changes) => {
        const changed = Buffer.from(bytes);
        for (const [at, byte] of changes) changed[at < 0 ? changed.length + at : at] = byte;
        const outcome = await describe(fileOf(changed)).catch((error) => error);
        expect('width' in outcome || outcome instanceof Failure || outcome instanceof RangeError).toBe(true);
      },
    ),
  );
});

test('a PNG holds its pixels exactly, as a palette, grey or true colour', async () => {
  const side = fc.integer({ min: 1, max: 40 });
  await fc.assert(
    fc.asyncProperty(
      side,
      side,
      fc.constantFrom(0x80, 0xc0, 0xff),
      fc.boolean(),
      fc.boolean(),
      async (width, height, mask, grey, opaque) => {
        const data = noise(width, height, 4).data.map((_, at, all) => {
          if (at % 4 === 3) return opaque ? 255 : all[at] & mask;
          return all[grey ? at - (at % 4) : at] & mask;
        });
        const decoded = await sharp(await encodePng({ width, height, data }))
          .toColourspace('srgb')
          .ensureAlpha()
          .raw()
          .toBuffer();
        expect(decoded.equals(data)).toBe(true);
      },
    ),
  );
});

test('written EXIF reads back, with a maker’s note at the offset that it had', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.boolean(),
      fc.stringMatching(/^[a-z]{1,300}$/),
      fc.integer({ min: 8, max: 400 }),
      async (littleEndian, model, offset) => {
        const note = { type: TYPE.undefined, value: Buffer.from('A note of the maker'), offset };
        const exif = new Directory(
          littleEndian,
          new Map([[272, { type: 2, value: Buffer.from(`${model}\0`) }]]),
        );
        exif.children.set(
          TAG.exif,
          new Directory(littleEndian, new Map([[TAG.makerNote, note]])).set(
            TAG.exifWidth,
            TYPE.long,
            [70_000],
          ),
        );
        const block = Buffer.from(writeExif(exif));
        expect(await exifr.parse(block)).toMatchObject({ Model: model, ExifImageWidth: 70_000 });
        expect(block.indexOf(note.value)).toBe(offset);
      },
    ),
  );
});

test('our Display P3 profile means what that of libvips does', async () => {
  const wide = await scene().withIccProfile('p3').png().toBuffer();
  const data = new Uint8Array(await sharp(wide, { ignoreIcc: true }).ensureAlpha().raw().toBuffer());
  const ours = Buffer.from(
    await encodePng({ width: 160, height: 120, data }, { icc: profileOf('Display P3') }),
  );
  expect(distance(await lookOf(ours), await lookOf(wide))).toBeLessThan(1);
});

test.each([
  ['svg', '\xef\xbb\xbf<?xml version="1.0"?>\n<!-- <html> -->\n<!DOCTYPE svg [<!ENTITY a "b">]>\n<svg>'],
  ['raw', 'II*\0\x10\0\0\0CR\x02\0'],
  ['raw', '\0\0\0\x18ftypcrx \0\0\0\x01crx isom'],
  ['raw', 'FUJIFILMCCD-RAW 0201'],
  ['raw', 'IIRO\x08\0\0\0'],
  ['raw', 'IIU\0\x18\0\0\0'],
  ['avif', '\0\0\0\x18ftypmif1\0\0\0\0mif1avif'],
  [undefined, '<html><svg></svg></html>'],
  [undefined, 'BMW prices, as plain text'],
])('recognises %s by its start', (format, start) => {
  const found = recognise({ bytes: new Uint8Array(Buffer.from(start, 'latin1')), extension: 'jpg' });
  expect(found?.domain === 'image' ? found.format : undefined).toBe(format);
});

test('a photo keeps its look as a GIF', async () => {
  const { data, info } = await scene().ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  const gif = Buffer.from(photoGif({ ...info, data: new Uint8Array(data) }));
  expect(distance(await lookOf(gif), await lookOf(await scene().png().toBuffer()))).toBeLessThan(2);
});

test('libheif reads an AVIF grid, with its profile, EXIF and XMP', async () => {
  const tile = await scene().resize(64, 64).avif({ effort: 0 }).toBuffer();
  const { metadata } = await describeJpeg(fileOf(await located().jpeg().toBuffer()));
  const grid = await heifGrid(tile, { width: 128, height: 100 }, [], metadata);
  const { icc, exif, xmp, ...found } = await sharp(grid).metadata();
  expect(found).toMatchObject({ width: 128, height: 100, compression: 'av1' });
  expect([icc.equals(metadata.icc), exif.includes('Field One'), xmp.includes('Hills')]).toEqual([
    true,
    true,
    true,
  ]);
  const second = await sharp(grid, { ignoreIcc: true })
    .extract({ left: 64, top: 0, width: 64, height: 64 })
    .raw()
    .toBuffer();
  expect(second.equals(await sharp(tile).raw().toBuffer())).toBe(true);
});
