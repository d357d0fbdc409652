// Our own readers of files, on changed copies of our own samples. A hang shows as the run not ending.
import exifr from 'exifr';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { recognise } from '../../src/core/formats/catalogue';
import { extensionOf } from '../../src/core/formats/file-name';
import { Failure } from '../../src/core/problems';
import { gather } from '../../src/engine/archive/entry';
import { readRar4Modes, readRarHead } from '../../src/engine/archive/read/rar-headers';
import { readTar } from '../../src/engine/archive/read/tar';
import { zipEntries } from '../../src/engine/archive/read/zip-directory';
import { endsInsidePage } from '../../src/engine/audio/ogg';
import { describeBmp } from '../../src/engine/image/containers/bmp';
import { tiffKindOf } from '../../src/engine/image/containers/dng';
import { describeGif, gifWithoutLocation } from '../../src/engine/image/containers/gif';
import { describeHeif, heifWithoutLocation } from '../../src/engine/image/containers/heif';
import { describeJpeg } from '../../src/engine/image/containers/jpeg';
import { jpegWithoutLocation } from '../../src/engine/image/containers/jpeg-copy';
import { fileInMemory } from '../../src/engine/image/containers/picture-file';
import { describePng, pngWithoutLocation } from '../../src/engine/image/containers/png';
import { describePsd } from '../../src/engine/image/containers/psd';
import { describeTga } from '../../src/engine/image/containers/tga';
import { describeTiff, tiffWithoutLocation } from '../../src/engine/image/containers/tiff';
import { describeWebp, webpWithoutLocation } from '../../src/engine/image/containers/webp';
import { connectThread } from '../../src/engine/io/services';
import { openEditor } from '../../src/engine/pdf/edit/editor';
import { isCutShort } from '../../src/engine/video/cut-short';
import { nalUnitsFor } from '../../src/engine/video/worker/nal-units';
import { padded, paxHeader, rar4, rar5, tar, tarHeader } from '../archive/make';
import { scene } from '../image/pictures';
import { mutantsOf, RUNS, SAMPLES } from './mutants';

const MOST_ALLOCATED = 64e6;
const sourceOf = (bytes: Uint8Array) => ({ name: '', size: bytes.length, from: bytes });

/** Each copy must be read or refused. The page reports a read past the end as damage. */
function survives(sample: Uint8Array, read: (bytes: Uint8Array) => unknown, numRuns = RUNS) {
  const property = fc.asyncProperty(mutantsOf(sample), async (bytes) => {
    const before = process.memoryUsage().arrayBuffers;
    try {
      await read(bytes);
    } catch (error) {
      if (!(error instanceof Failure) && !/outside the bounds/.test(error.message)) throw error;
    }
    return process.memoryUsage().arrayBuffers - before < MOST_ALLOCATED;
  });
  return fc.assert(property, { numRuns, endOnFailure: true });
}

test('any start of a file is recognised or not, under any name', () => {
  const heads = fc.oneof(...Object.values(SAMPLES).map((bytes) => mutantsOf(bytes.subarray(0, 600))));
  const extensions = fc.constantFrom(...Object.keys(SAMPLES).map(extensionOf), '', 'csv', 'json', '002');
  fc.assert(
    fc.property(heads, extensions, (bytes, extension) => void recognise({ bytes, extension })),
    { numRuns: 4 * RUNS },
  );
});

test.each([
  'MMORPG guilds',
  'IIRO notes',
  '8BPS is slow',
  'OggS and ham',
  'fLaC or not',
  'The ftyp box',
  'BMW',
])('a text that starts with “%s” is text', (text) =>
  expect(recognise({ bytes: Buffer.from(`${text}\n`), extension: 'txt' })?.format).toBe('txt'),
);

describe('pictures', () => {
  test.each([
    ['photo.jpg', describeJpeg],
    ['photo.heic', describeHeif],
    ['moving.png', describePng, pngWithoutLocation],
    ['sample.webp', describeWebp],
    ['sample.gif', describeGif, gifWithoutLocation],
    ['sample.tiff', describeTiff, tiffWithoutLocation],
    ['sample.dng', tiffKindOf],
    ['sample.bmp', describeBmp],
    ['sample.psd', describePsd],
    ['sample.tga', describeTga],
  ])('%s', (name, ...readers) =>
    survives(SAMPLES[name], async (bytes) => {
      for (const read of readers) await (await read(fileInMemory(bytes)))?.animation?.frames();
    }),
  );

  test.each([
    ['jpeg', jpegWithoutLocation],
    ['png', pngWithoutLocation],
    ['webp', webpWithoutLocation],
    ['avif', heifWithoutLocation],
  ])('a damaged %s is copied without a location that can be read, or not at all', async (format, copy) => {
    const sample = await scene(16)
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '48/1 51/1 30/1' } })
      .toFormat(format)
      .toBuffer();
    const latitudeIn = (file: Buffer) =>
      exifr.parse(new Uint8Array(file.subarray(file.toString('latin1').search(/II\*\0|MM\0\*/)))).then(
        (tags) => tags?.GPSLatitude,
        () => undefined,
      );
    expect(await latitudeIn(sample)).toBeDefined();
    await survives(sample, async (bytes) =>
      expect(await latitudeIn(Buffer.concat((await copy(fileInMemory(bytes))) ?? []))).toBeUndefined(),
    );
  });
});

describe('sound and video', () => {
  test('Ogg pages', () => survives(SAMPLES['tone.opus'], (bytes) => endsInsidePage(sourceOf(bytes))));

  test.each(['h264.mp4', 'vp9.mkv', 'mjpeg.avi'])('the parts of %s', (name) =>
    survives(SAMPLES[name], (bytes) => isCutShort(sourceOf(bytes), extensionOf(name))),
  );

  test.each(['avc1', 'hvc1'])('the units of a packet of %s', (codec) => {
    const { split, withoutPrivateMessages } = nalUnitsFor({ codec, description: new Uint8Array(23).fill(3) });
    const messages = 'ff0101aa 0503bbbbbb 0104 0000030100 80';
    const packet = Buffer.from(`00000012 06${messages} 00000013 4e01${messages}`.replaceAll(' ', ''), 'hex');
    return survives(packet, (bytes) => withoutPrivateMessages(split(bytes) ?? []));
  });
});

describe('archives', () => {
  const ITEMS = [
    { name: 'notes', folder: true },
    { name: `notes/${'long '.repeat(30)}`, data: 'one' },
    { name: 'link', link: 'notes' },
    { name: 'last', data: 'two' },
  ];

  function untar(bytes: Uint8Array) {
    const sizes = [];
    const content = readTar({ container: 'tar', freeBytes: 1e6 }, ({ size }) =>
      gather(({ length }) => sizes.push([size, length])),
    );
    content.write(bytes);
    content.end();
    for (const [stated, given] of sizes) expect(given).toBe(stated);
    return sizes.length;
  }

  test('a tar gives each entry as many bytes as it states', () => {
    const sparse = [
      paxHeader({ 'GNU.sparse.major': 1, 'GNU.sparse.realsize': 900 }),
      tarHeader('sparse', '0', 515),
      ...['1\n600\n3\n', 'end'].map(padded),
    ];
    const sample = Buffer.concat([...sparse, tar(ITEMS)]);
    expect(untar(sample)).toBe(5);
    return survives(sample, untar, 2 * RUNS);
  });

  test('the directory of a ZIP', () =>
    survives(SAMPLES['pages.cbz'], async (bytes) => {
      for await (const { filename } of zipEntries(sourceOf(bytes))) expect(filename).toBeTypeOf('string');
    }));

  test.each([rar4, rar5])('the headers of a %o', (make) =>
    survives(make(ITEMS)[0], (bytes) => [readRarHead(bytes), readRar4Modes([sourceOf(bytes)])]),
  );
});

test.each(['three-pages.pdf', 'owner-password.pdf'])('the objects of %s', (name) => {
  connectThread({ write: async () => undefined });
  async function split(bytes: Uint8Array) {
    const editor = await openEditor([sourceOf(bytes)], { split: '1-' }, (xmp) => xmp);
    const [part] = editor.plan.parts;
    editor.findPictures(part);
    await editor.writePart(part, [], 1);
    return editor.plan.pageCount;
  }
  return split(new Uint8Array(SAMPLES[name])).then((pages) =>
    survives(SAMPLES[name], async (bytes) => expect(await split(bytes)).toBe(pages), RUNS / 3),
  );
});
