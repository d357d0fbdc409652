import { readFileSync } from 'node:fs';
import { parseBuffer } from 'music-metadata';
import { PDFDocument } from 'pdf-lib';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { openChromiumView } from '../../dev/convert/chromium-view';
import { openWebKitView } from '../../dev/convert/webkit-view';
import { DOMAINS } from '../../src/core/formats/catalogue';
import { runProbe } from '../app/probe';
import { packed, unzip } from '../archive/judges';
import { wavOf } from '../audio/sounds';
import { testPhone } from '../support/phone';

const fixture = (path: string) => () => readFileSync(`test/fixtures/${path}`);
const picture = (path: string) => sharp(path).metadata();
const recording = async (path: string) =>
  (await parseBuffer(readFileSync(path), undefined, { duration: true })).format;
const pageCount = async (path: string) => ({
  pages: (await PDFDocument.load(readFileSync(path))).getPageCount(),
});

/** The input's name and bytes, the target and options, an independent reader, and what it should find. */
const CASES = {
  image: [
    'a.heic',
    fixture('image/photo.heic'),
    ['jpeg'],
    picture,
    { format: 'jpeg', width: 640, height: 480 },
  ],
  audio: ['a.wav', () => wavOf({ seconds: 2 }), ['flac'], recording, { codec: 'FLAC', duration: 2 }],
  video: [
    'a.mp4',
    fixture('video/clip.mp4'),
    // The height has to be rounded, to 76.
    ['mp4', { width: 128 }],
    recording,
    { hasVideo: true, hasAudio: true, duration: expect.closeTo(4, 0) },
  ],
  archive: [
    'a.7z',
    async () => (await packed('a.7z', { 'note.txt': Buffer.from('ferry') }))[0],
    ['zip'],
    unzip,
    { 'note.txt': { bytes: Buffer.from('ferry') } },
  ],
  comic: ['a.cbz', fixture('comic/pages.cbz'), ['pdf'], pageCount, { pages: 3 }],
  pdf: ['a.pdf', fixture('pdf/three-pages.pdf'), ['pdf', { split: '2-3' }], pageCount, { pages: 2 }],
  data: [
    'a.csv',
    () => 'zip,town\n01067,Dresden\n',
    ['json'],
    (path) => JSON.parse(readFileSync(path, 'utf8')),
    [{ zip: '01067', town: 'Dresden' }],
  ],
  text: ['a.txt', () => 'The last ferry leaves at seven.\n', ['pdf'], pageCount, { pages: 1 }],
};

describe.each([
  ['Chromium', openChromiumView],
  ['WebKit', openWebKitView],
])('through the phone link in %s', (_, openView) => {
  const phone = testPhone(() => ({ openView }));

  test('the probe finds every format and codec', { timeout: 600_000 }, async () => {
    const findings = await runProbe({ openView });
    expect(new Set(findings.map(({ domain }) => domain))).toEqual(new Set(DOMAINS));
    expect(findings.filter(({ problem }) => problem)).toEqual([]);
  });

  test.each(DOMAINS)('%s converts', async (domain) => {
    const [name, bytes, order, read, expected] = CASES[domain];
    const { outputs, error } = await phone.convert(phone.write(name, await bytes()), ...order);
    expect(error).toBeNull();
    expect(await read(outputs[0])).toMatchObject(expected);
  });
});
