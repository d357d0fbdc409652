// Every picture to every target. With CONTACT_SHEETS set to a folder, it also draws the results there.
import { rmSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { distance, lookOf } from '../image/look';
import { testPhone } from '../support/phone';
import { corpusFiles, judge } from './corpus';
import { referenceOf } from './image-reference';

const TARGETS = ['jpeg', 'png', 'webp', 'gif', 'tiff', 'bmp', 'avif'];
const SIDE = 96;
/** A picture that is half transparent all over loses its fainter half in a GIF. */
const HARDENED_TOLERANCE = 50;
const PLACES = ['-GPS*', '-City', '-Country*', '-*Location*'];
const DETAILS = ['-EXIF:Model', '-EXIF:DateTimeOriginal', '-EXIF:FNumber', '-EXIF:ExposureTime'];

const app = testPhone();
const rows: Awaited<ReturnType<typeof lookOf>>[][] = [];

async function tagsOf(path: string, names: string[]) {
  // exiftool does not know TGA, which holds none of these.
  if (path.endsWith('.tga')) return {};
  const [tags] = JSON.parse(await judge('exiftool', '-json', '-n', '-extractEmbedded', ...names, path));
  delete tags.SourceFile;
  return tags;
}

/**
 * Lossy coding shows most in a picture too small to be scaled down. The smallest is also in linear light, where
 * laying it on white gives paler colours than libvips's. Each tool draws text in its own font.
 */
function toleranceFor(name: string, target: string, longestSide: number) {
  const isLossy = ['jpeg', 'webp', 'avif', 'gif'].includes(target);
  return (
    (isLossy ? (longestSide < SIDE / 2 ? 30 : longestSide < 3 * SIDE ? 18 : 5) : 3) +
    (name.endsWith('.svg') ? 8 : 0)
  );
}

describe.each(corpusFiles('image'))('$name', ({ name, path }) => {
  const row = [];
  let source, look, details, profile;
  beforeAll(async () => {
    const reference = await referenceOf(path, app.folder);
    [source, look] = [await sharp(reference).metadata(), await lookOf(reference, SIDE)];
    const { ProfileDescription, ColorSpaceData, ...rest } = await tagsOf(path, [
      ...DETAILS,
      '-ProfileDescription',
      '-ColorSpaceData',
    ]);
    [details, profile] = [rest, ColorSpaceData?.startsWith('RGB') ? { ProfileDescription } : {}];
    row.push(look);
    rows.push(row);
  });

  test.each(TARGETS)('to %s', async (target) => {
    const { error, outputs, warnings } = await app.convert(path, target);
    expect(error).toBeNull();
    const output = await referenceOf(outputs[0], app.folder);
    const [result, resultLook] = [
      await sharp(output, { failOn: 'error' }).metadata(),
      await lookOf(output, SIDE),
    ];
    const warned = (words: string) => warnings.some((warning) => warning.includes(words));
    row.push(resultLook);

    expect(result.autoOrient).toEqual(source.autoOrient);
    // libvips does not map HDR, so that picture is held against the same scene in standard range.
    if (warned('HDR'))
      expect(distance(resultLook, await lookOf(join(path, '../gainmap-gps.jpg'), SIDE))).toBeLessThan(30);
    else
      expect(distance(resultLook, look)).toBeLessThan(
        warned('soft edges')
          ? HARDENED_TOLERANCE
          : toleranceFor(name, target, Math.max(source.width, source.height)),
      );

    if (source.delay && ['gif', 'webp'].includes(target))
      expect([result.delay, result.loop]).toEqual([source.delay, source.loop]);
    else if (source.delay) expect(warned('first frame')).toBe(true);
    else if (source.format === 'tiff')
      expect(target === 'tiff' ? result.pages : outputs.length).toBe(source.pages);

    const { ProfileDescription, ...tags } = await tagsOf(outputs[0], [
      ...PLACES,
      ...DETAILS,
      '-ProfileDescription',
    ]);
    const holdsMetadata = !['gif', 'bmp'].includes(target);
    expect(tags).toEqual(holdsMetadata ? details : {});
    if (holdsMetadata) expect({ ProfileDescription }).toMatchObject(profile);
    else if (details.Model) expect(warned('camera data')).toBe(true);
    for (const file of outputs) rmSync(file);
  });
});

afterAll(async () => {
  if (!process.env.CONTACT_SHEETS) return;
  const [cell, perColumn, columns] = [SIDE + 4, 15, TARGETS.length + 1.5];
  const tiles = rows.flatMap((row, i) =>
    row.map(({ data, width, height }, j) => ({
      input: data,
      raw: { width, height, channels: 3 as const },
      left: cell * (j + columns * Math.floor(i / perColumn)),
      top: cell * (i % perColumn),
    })),
  );
  const size = { width: cell * columns * Math.ceil(rows.length / perColumn), height: cell * perColumn };
  await sharp({ create: { ...size, channels: 3, background: '#888' } })
    .composite(tiles)
    .toFile(join(process.env.CONTACT_SHEETS, 'pictures.png'));
});
