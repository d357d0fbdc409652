import { readFileSync } from 'node:fs';
import { deflateSync } from 'node:zlib';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { pngChunk } from '../../src/engine/image/containers/png-chunks';
import { statesPosition } from '../../src/engine/io/position';
import { plainFfmpeg } from '../audio/judges';
import { scene } from '../image/pictures';
import { SAMPLES } from './mutants';

const LATITUDE = '48.8584';
const NOTE = `Lat: ${LATITUDE} Lon: 2.2945`;

const xmp = (content: string) =>
  `http://ns.adobe.com/xap/1.0/\0<x:xmpmeta xmlns:x="adobe:ns:meta/" xmlns:exif="exif">${content}</x:xmpmeta>`;

async function jpegWith(marker: number, ...payloads: string[]) {
  const jpeg = await scene(16).jpeg().toBuffer();
  const segments = payloads.flatMap((text) => [[0xff, marker, 0, text.length + 2], text]);
  return Buffer.concat([jpeg.subarray(0, 2), ...segments, jpeg.subarray(2)].map((part) => Buffer.from(part)));
}

const iptc = `\x1c\x02\x78\0${String.fromCharCode(NOTE.length)}${NOTE}`;
const JPEGS = {
  description: () =>
    scene(16)
      .withExif({ IFD0: { ImageDescription: NOTE } })
      .jpeg()
      .toBuffer(),
  'user comment': () =>
    scene(16)
      .withExif({ IFD2: { UserComment: NOTE } })
      .jpeg()
      .toBuffer(),
  comment: () => jpegWith(0xfe, NOTE),
  'IPTC caption': () =>
    jpegWith(0xed, `Photoshop 3.0\x008BIM\x04\x04\0\0\0\0\0${String.fromCharCode(iptc.length)}${iptc}`),
  'XMP comment': () => jpegWith(0xe1, xmp(`<exif:UserComment>${NOTE}</exif:UserComment>`)),
  'second XMP packet': () => jpegWith(0xe1, xmp(''), xmp(`<exif:GPSLatitude>${LATITUDE}</exif:GPSLatitude>`)),
};

export function locationCases({ convert, write }) {
  async function showsIn(path: string, target: string, options = {}) {
    const { outputs, error } = await convert(path, target, options);
    expect(error).toBeNull();
    return readFileSync(outputs[0]).includes(LATITUDE);
  }

  async function expectOnlyWhenKept(path: string, targets: string[]) {
    for (const target of targets) expect(await showsIn(path, target), target).toBe(false);
    expect(await showsIn(path, targets[0], { stripLocation: false })).toBe(true);
  }

  test('coordinates are told from other figures', () => {
    const positions = [
      '{"MAPLatitude":48.8584}',
      'GPS(-33.8568,151.2153)',
      '+48.8584+002.2945/',
      `48°51'30.2"N 2°17'40.2"E`,
      '48.8584 N, 2.2945 E',
      'N48.8584 E2.2945',
      'https://maps.example/?q=48.8584,2.2945',
      [...NOTE].join('\0'),
    ];
    const others = [
      'Flat 12.345',
      'Location: Studio 2',
      'GPS: off',
      'Lavf59.27.100',
      'gain -6.1234 dB',
      '1/250 s f/2.8',
    ];
    expect([...positions, ...others].filter(statesPosition)).toEqual(positions);
  });

  test.concurrent.each(Object.entries(JPEGS))('a JPEG’s %s', async (name, make) =>
    expectOnlyWhenKept(write(`${name}.jpg`, await make()), ['jpeg', 'webp', 'pdf']),
  );

  test('a PNG’s compressed comment', async () => {
    const png = await scene(16).png().toBuffer();
    const chunks = [
      ...pngChunk('zTXt', Buffer.from('Comment\0\0'), deflateSync(NOTE)),
      ...pngChunk('tEXt', Buffer.from('Title\0Hills')),
    ];
    const path = write('noted.png', Buffer.concat([png.subarray(0, 33), ...chunks, png.subarray(33)]));
    const { comments } = await sharp((await convert(path, 'png')).outputs[0]).metadata();
    expect(comments).toEqual([{ keyword: 'Title', text: 'Hills' }]);
  });

  test('a video’s comment', async () => {
    const command = ['-i', 'in', '-t', '1', '-c', 'copy', '-metadata', `comment=${NOTE}`, '-f', 'mp4'];
    const path = write('noted.mp4', await plainFfmpeg(command, { in: SAMPLES['clip.flv'] }));
    await expectOnlyWhenKept(path, ['mov', 'flac', 'frames']);
  });
}
