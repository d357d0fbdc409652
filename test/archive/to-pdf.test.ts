import { readFileSync } from 'node:fs';
import { gzipSync, inflateSync } from 'node:zlib';
import exifr from 'exifr';
import { zipSync } from 'fflate';
import { PDFDocument } from 'pdf-lib';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { located } from '../image/pictures';
import { filesUnder, testPhone } from '../support/phone';
import { packed, pagesIn, quartersOf } from './judges';
import { rar5, tar } from './make';

const app = testPhone();

const QUARTERS = ['f00', '0f0', '00f', 'ff0'];

/** Four colours in four quarters. With four channels, the last quarter is clear. */
function quartered(width = 64, height = 32, channels = 3) {
  const pixels = Buffer.alloc(width * height * channels).map((_, at) => {
    const [x, y] = [Math.floor(at / channels) % width, Math.floor(at / channels / width)];
    const quarter = (x < width / 2 ? 0 : 1) + (y < height / 2 ? 0 : 2);
    return `${QUARTERS[quarter]}${quarter < 3 ? 'f' : '0'}`[at % channels] === 'f' ? 255 : 0;
  });
  return sharp(pixels, { raw: { width, height, channels } });
}

const jpeg = (width: number) => quartered(width).jpeg().toBuffer();

async function pdfOf(files: Record<string, Uint8Array | Promise<Uint8Array>>, options = {}) {
  const paths = await Promise.all(
    Object.entries(files).map(async ([name, bytes]) => app.write(name, await bytes)),
  );
  const reports = await app.convertAll(paths, 'pdf', options);
  expect(reports).toHaveLength(1);
  return { ...reports[0], path: reports[0].outputs[0] };
}

describe('a comic', () => {
  const itemsOf = (files: object) => Object.entries(files).map(([name, data]) => ({ name, data }));
  const MAKERS = {
    'zip-inside.cbr': zipSync,
    'rar-inside.CBZ': (files: object) => rar5(itemsOf(files))[0],
    'gzipped.cbt': (files: object) => gzipSync(tar(itemsOf(files))),
  };

  test('a large ZIP gives its JPEGs whole and in order, whether it stores or deflates them, but no location', async () => {
    const noise = { type: 'gaussian', sigma: 60 } as const;
    const grainy = await sharp({ create: { width: 900, height: 900, channels: 3, noise } })
      .jpeg({ quality: 100 })
      .toBuffer();
    const pages = [await jpeg(64), ...Array(Math.ceil(17e6 / grainy.length)).fill(grainy), await jpeg(32)];
    const files = Object.fromEntries(
      pages.map((page, at) => [`p${at}.jpg`, [page, { level: at % 5 ? 0 : 1 }]]).reverse(),
    );
    const { path } = await pdfOf({
      'large.cbz': zipSync({ 'q.jpg': await located(quartered()).jpeg().toBuffer(), ...files }),
    });

    const found = (await pagesIn(path)).map(({ bytes, entries }) =>
      entries.includes('Flate') ? inflateSync(bytes) : bytes,
    );
    expect(await exifr.gps(found.pop())).toBeUndefined();
    expect(found.map((bytes, at) => bytes.equals(pages[at]))).toEqual(pages.map(() => true));
    expect(await quartersOf(path, 0)).toEqual(QUARTERS);
  });

  test.each(Object.entries(MAKERS))(
    '%s has its JPEGs as they are, in natural order across folders',
    async (name, make) => {
      const order = [
        'Ch 1/Page 1.jpg',
        'Ch 1/page 1b.JPG',
        'Ch 1/page 02.jpg',
        'Ch 1/Page 10',
        'Ch 1.5/1.jpg',
        'Ch 2/1.png',
        'Ch 10/1.jpg',
      ];
      const pages = await Promise.all(order.map((_, index) => jpeg(20 + index)));
      const stored = Object.fromEntries([6, 3, 0, 5, 2, 4, 1].map((index) => [order[index], pages[index]]));
      const junk = {
        '__MACOSX/Ch 1/._Page 1.jpg': pages[0],
        'Ch 2/._1.png': pages[0],
        '.DS_Store': Buffer.alloc(9),
        'notes.txt': Buffer.from('Hi'),
      };
      const { path, warnings } = await pdfOf({ [name]: make({ ...junk, ...stored }) });
      expect((await pagesIn(path)).map(({ bytes }) => bytes)).toEqual(pages);
      expect(warnings).toEqual([]);
    },
  );

  test('takes pages of other formats, and its title and direction', async () => {
    const formats = ['png', 'webp', 'gif', 'tiff', 'avif'];
    const pages = formats.map(async (format, index) => [
      `${index}.${format}`,
      await quartered().toFormat(format).toBuffer(),
    ]);
    const info =
      '<ComicInfo><Series>猫 &amp; Co)</Series><Number>2</Number><Manga>YesAndRightToLeft</Manga></ComicInfo>';
    const files = {
      ...Object.fromEntries(await Promise.all(pages)),
      'ComicInfo.xml': info,
      '9.jpg': 'Not found',
    };
    const { path, warnings } = await pdfOf({ 'mixed.cb7': (await packed('a.7z', files))[0] });

    const document = await PDFDocument.load(readFileSync(path));
    expect(document.getPageCount()).toBe(formats.length);
    for (const index of formats.keys()) expect(await quartersOf(path, index)).toEqual(QUARTERS);
    expect(document.getTitle()).toBe('猫 & Co) #2');
    expect(document.catalog.getViewerPreferences().getReadingDirection()).toBe('R2L');
    expect(warnings).toEqual(['“9.jpg” is named as a picture but is not one, and was skipped.']);
  });

  test('shows a page that is a hard link to another', async () => {
    const [blank, story] = await Promise.all([jpeg(20), jpeg(30)]);
    const items = [
      { name: '3.jpg', data: blank },
      { name: '2.jpg', data: story },
      { name: '1.jpg', hardLink: '3.jpg' },
    ];
    const { path } = await pdfOf({ 'linked.cbt': tar(items) });
    expect((await pagesIn(path)).map(({ bytes }) => bytes)).toEqual([blank, story, blank]);
  });

  test('fails without pages or with a damaged one, and leaves nothing', async () => {
    const before = filesUnder(app.outputFolder);
    expect((await pdfOf({ 'words.cbz': zipSync({ 'a.txt': Buffer.from('a') }) })).error).toBe(
      'This comic has no pictures in it.',
    );
    const torn = zipSync({ '1.jpg': await jpeg(64), '2.jpg': (await jpeg(640)).subarray(0, 400) });
    expect((await pdfOf({ 'torn.cbz': torn })).error).toMatch(/^“2\.jpg” is damaged or cut short/);
    expect(filesUnder(app.outputFolder)).toEqual(before);
  });

  test.each(['cbz', 'cbr'])('a %s shows its first page', async (kind) => {
    const files = { '10.jpg': await jpeg(30), '2.jpg': await jpeg(20), '3.jpg': await jpeg(30) };
    const bytes = kind === 'cbz' ? zipSync(files) : rar5(itemsOf(files))[0];
    const file = { uri: app.write(`cover.${kind}`, bytes), name: `cover.${kind}`, size: bytes.length };
    const { engine } = app.phone;
    const { images } = await engine.preview(
      { file, info: await engine.inspect(file) },
      { kind: 'picture', size: 64 },
    );
    expect((await sharp(Buffer.from(images[0].split(',')[1], 'base64')).metadata()).width).toBe(20);
  });
});

describe('images', () => {
  test('stand upright in all eight orientations, in the order picked', async () => {
    const shown = ['0123', '1032', '3210', '2301', '0213', '2031', '3120', '1302'];
    const files = shown.map((_, index) => [
      `${9 - index}.jpg`,
      quartered()
        .withMetadata({ orientation: index + 1, density: 72 })
        .jpeg()
        .toBuffer(),
    ]);
    const { path } = await pdfOf(Object.fromEntries(files));
    expect((await pagesIn(path)).map(({ size }) => size[0])).toEqual([64, 64, 64, 64, 32, 32, 32, 32]);
    for (const [index, order] of shown.entries())
      expect(await quartersOf(path, index)).toEqual([...order].map((quarter) => QUARTERS[quarter]));
  });

  test.each([
    [
      'fit',
      [
        [72, 144],
        [64, 32],
      ],
    ],
    [
      'a4',
      [
        [595, 842],
        [842, 595],
      ],
    ],
    [
      'letter',
      [
        [612, 792],
        [792, 612],
      ],
    ],
  ])('go on %s pages', async (pageSize, sizes) => {
    const scan = quartered(300, 600).withMetadata({ density: 300 }).png().toBuffer();
    const { path } = await pdfOf({ 'scan.png': scan, 'wide.jpg': jpeg(64) }, { pageSize });
    expect((await pagesIn(path)).map(({ size }) => size)).toEqual(sizes);
    expect(await quartersOf(path, 0)).toEqual(QUARTERS);
  });

  test('keep their colours however they are stored, their profile and their transparency', async () => {
    const { path, warnings } = await pdfOf({
      'profile.jpg': quartered().withIccProfile('p3').jpeg().toBuffer(),
      'palette.png': quartered().png({ palette: true, colours: 4 }).toBuffer(),
      'deep.png': quartered().toColourspace('rgb16').png().toBuffer(),
      'interlaced.png': quartered().png({ progressive: true }).toBuffer(),
      'clear.png': quartered(64, 32, 4).png().toBuffer(),
    });
    expect((await pagesIn(path))[0].entries).toContain('/ICCBased');
    for (const index of [0, 1, 2, 3]) expect(await quartersOf(path, index)).toEqual(QUARTERS);
    expect(await quartersOf(path, 4)).toEqual(['f00', '0f0', '00f', '888']);
    expect(warnings).toEqual([]);
  });

  test('are compressed on pages of the same size, and never grow', async () => {
    const files = {
      'photo.jpg': quartered(3000, 2000)
        .withMetadata({ orientation: 6, density: 300 })
        .jpeg({ quality: 98 })
        .toBuffer(),
      'drawing.png': quartered().png({ palette: true, colours: 4 }).toBuffer(),
    };
    const [whole, small] = [await pdfOf(files), await pdfOf(files, { compressPreset: 'small' })];
    const [before, after] = [await pagesIn(whole.path), await pagesIn(small.path)];
    expect(after.map(({ size }) => size)).toEqual(before.map(({ size }) => size));
    expect(await sharp(after[0].bytes).metadata()).toMatchObject({ width: 1000, height: 1500 });
    expect(await quartersOf(small.path, 0)).toEqual(await quartersOf(whole.path, 0));
    expect(after[1].bytes).toEqual(before[1].bytes);
  });

  test('lose their location unless it is wanted', async () => {
    const photos = Object.fromEntries(
      ['photo.jpg', 'photo.heic'].map((name) => [name, readFileSync(`test/fixtures/image/${name}`)]),
    );
    const locations = async (options: object) =>
      Promise.all((await pagesIn((await pdfOf(photos, options)).path)).map(({ bytes }) => exifr.gps(bytes)));
    expect(await locations({})).toEqual([undefined, undefined]);
    for (const compressPreset of [undefined, 'small'])
      for (const kept of await locations({ stripLocation: false, compressPreset }))
        expect(kept).toHaveProperty('latitude');
    const { warnings } = await pdfOf({ 'map.png': located().png().toBuffer() }, { stripLocation: false });
    expect(warnings).toEqual([expect.stringContaining('PDF cannot hold')]);
  });
});
