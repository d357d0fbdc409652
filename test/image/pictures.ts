import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import sharp from 'sharp';
import { type Size, tilesOf } from '../../src/core/image/geometry';
import { describeHeif, itemData, openHeif } from '../../src/engine/image/containers/heif';
import { writeHeifGrid } from '../../src/engine/image/containers/heif-grid';
import { fileInMemory } from '../../src/engine/image/containers/picture-file';

export const fixture = (name: string) => resolve(__dirname, '../fixtures/image', name);
export const sample = (extension: string) =>
  resolve(__dirname, `../../src/engine/image/samples/sample.${extension}`);

/** Every spelling of the place in `located` holds one of these. */
export const PLACE = /Hiddenville|GPSLatitude|GpsLongtitude/;

const XMP = `<x:xmpmeta xmlns:x="adobe:ns:meta/"><rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">
<rdf:Description xmlns:exif="http://ns.adobe.com/exif/1.0/" xmlns:dc="http://purl.org/dc/elements/1.1/"
 xmlns:drone-dji="http://www.dji.com/drone-dji/1.0/" xmlns:Iptc4xmpExt="http://iptc.org/std/Iptc4xmpExt/2008-02-29/"
 exif:GPSLatitude="48,51.5N" drone-dji:GpsLongtitude="2.29"><dc:source>Hills</dc:source>
<Iptc4xmpExt:LocationCreated rdf:parseType="Resource"><Iptc4xmpExt:City>Hiddenville</Iptc4xmpExt:City></Iptc4xmpExt:LocationCreated>
</rdf:Description></rdf:RDF></x:xmpmeta>`;

export const scene = (width = 160) => sharp(readFileSync(fixture('photo.jpg'))).resize(width);

/** The scene in Display P3, with a camera, a capture date and a place. */
export const located = () =>
  scene()
    .withIccProfile('p3')
    .withXmp(XMP)
    .withExif({
      IFD0: { Model: 'Field One' },
      IFD2: { DateTimeOriginal: '2024:05:17 09:30:00' },
      IFD3: {
        GPSLatitudeRef: 'N',
        GPSLatitude: '48/1 51/1 30/1',
        GPSLongitudeRef: 'E',
        GPSLongitude: '2/1 17/1 40/1',
      },
    });

/** Seeded noise, which no codec can make small. */
export function noise(width: number, height: number, channels: 3 | 4 = 3, seed = 1) {
  const data = Uint8Array.from(
    { length: width * height * channels },
    () => (seed = (Math.imul(seed, 1664525) + 1013904223) | 0) >>> 24,
  );
  return { data, width, height, picture: () => sharp(data, { raw: { width, height, channels } }) };
}

/** Three frames in which a square moves over a background. */
export async function moving(background: string) {
  const square = { create: { width: 10, height: 10, channels: 4 as const, background: 'red' } };
  const frames = [3, 17, 31].map((left) =>
    sharp({ create: { width: 48, height: 32, channels: 4, background } })
      .composite([{ input: square, left, top: 9 }])
      .png()
      .toBuffer(),
  );
  return sharp(await Promise.all(frames), { join: { animated: true } });
}

/** A HEIC or AVIF laid out as a phone does it, from another's tiles, or its one picture, over and over. heif-enc 1.15 writes no grids. */
export async function heifGrid(source: Buffer, size: Size, properties = [], metadata = {}) {
  const file = fileInMemory(new Uint8Array(source));
  const [{ primary, items }, description] = [await openHeif(file), await describeHeif(file)];
  const coded = items.filter(({ id }) => (primary.references.dimg ?? [primary.id]).includes(id));
  const tile = description.tile ?? description;
  const tiles = await Promise.all(tilesOf(size, tile).map((_, i) => itemData(file, coded[i % coded.length])));
  return Buffer.concat(writeHeifGrid({ size, tile, coding: coded[0], tiles, properties }, metadata));
}
