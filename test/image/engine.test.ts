import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { basename } from 'node:path';
import exifr from 'exifr';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { image } from '../../src/core/formats/image';
import { filesUnder, testPhone } from '../support/phone';
import { distance, lookOf } from './look';
import { fixture, heifGrid, located, moving, noise, PLACE, sample, scene } from './pictures';
import { dngOf } from './sensor';

const app = testPhone();
const save = async (name: string, picture: ReturnType<typeof sharp>) =>
  app.write(name, await picture.toBuffer());
const fileAt = (uri: string) => ({ uri, name: basename(uri), size: readFileSync(uri).length });
const pixelsOf = (path: string, setting = {}) => sharp(path, setting).raw().toBuffer();
const apart = async (a, b, setting = {}) =>
  distance(await lookOf(a, 96, setting), await lookOf(b, 96, setting));

async function converted(path: string, target: string, options = {}) {
  const report = await app.convert(path, target, options);
  expect(report.error).toBeNull();
  return { ...report, output: report.outputs[0], said: report.warnings.join(' ') };
}

async function tagsOf(path: string) {
  const { exif, xmp, icc, format } = await sharp(path).metadata();
  const block =
    format === 'tiff' ? readFileSync(path) : exif.subarray(exif.toString('latin1').search(/II\*|MM\0/));
  return { ...(await exifr.parse(block, { reviveValues: false })), xmp: String(xmp), icc };
}

test('the probe passes for every format and target', async () => {
  const checks = [
    ...Object.keys(image.inputs).map((format) => ({ direction: 'read' as const, format })),
    ...Object.keys(image.targets).map((format) => ({ direction: 'write' as const, format })),
  ];
  for (const check of checks)
    await expect(app.phone.engine.probe({ domain: 'image', ...check })).resolves.toBeFalsy();
});

describe('metadata', () => {
  test.each(['jpeg', 'png', 'webp', 'tiff', 'avif'])(
    '%s keeps all but the place, and loses that without re-encoding',
    async (target) => {
      const source = await save('located.jpg', located().jpeg());
      const { icc } = await tagsOf(source);
      const kept = await converted(source, target, { width: 120, stripLocation: false });
      expect(await tagsOf(kept.output)).toMatchObject({
        GPSLatitude: [48, 51, 30],
        xmp: expect.stringMatching(PLACE),
      });
      expect(await app.phone.engine.inspect(fileAt(kept.output))).toMatchObject({ hasLocation: true });

      const [encoded, copied] = [
        await converted(source, target, { width: 120 }),
        await converted(kept.output, target),
      ];
      for (const { output } of [encoded, copied]) {
        const tags = await tagsOf(output);
        expect(tags).toMatchObject({ Model: 'Field One', DateTimeOriginal: '2024:05:17 09:30:00', icc });
        expect(tags.xmp).toContain('Hills');
        expect(Object.keys(tags).join() + tags.xmp + readFileSync(output, 'latin1')).not.toMatch(PLACE);
      }
      expect((await pixelsOf(copied.output)).equals(await pixelsOf(kept.output))).toBe(true);
    },
  );

  test('a place leaves IPTC, a second picture and a motion photo’s clip', async () => {
    const clip = Buffer.from('\0\0\0\x18ftypmp42 \xa9xyz\0\x12\x15\xc7+48.8584+002.2945/', 'latin1');
    const plain = await scene().jpeg().toBuffer();
    for (const parts of [
      [readFileSync(fixture('photo.jpg'))],
      [plain, await located().jpeg().toBuffer()],
      [plain, clip],
    ]) {
      const source = app.write('trailing.jpg', Buffer.concat(parts));
      expect(await app.phone.engine.inspect(fileAt(source))).toMatchObject({ hasLocation: true });
      const { output, said } = await converted(source, 'jpeg');
      expect(readFileSync(output, 'latin1')).not.toMatch(/Hiddenville|GPSLatitude|48\.8584/);
      expect(said.includes('video clip')).toBe(parts.includes(clip));
    }
  });

  test('a target without profiles gets sRGB colours, and says what it lost', async () => {
    const source = await save('wide.png', located().png());
    const { output, said } = await converted(source, 'gif');
    expect(await apart(output, source)).toBeLessThan(3);
    expect(said).toMatch(/sRGB.*camera data/);
  });
});

describe('tools', () => {
  test.each([2, 5, 6])(
    'crop, rotate and resize apply to the upright picture at orientation %i',
    async (orientation) => {
      const source = await save('turned.jpg', scene(900).withMetadata({ orientation }).jpeg());
      const options = { crop: { x: 40, y: 60, width: 600, height: 500 }, rotate: 270, width: 250 };
      const { output } = await converted(source, 'png', options);
      const part = await sharp(source)
        .autoOrient()
        .extract({ left: 40, top: 60, width: 600, height: 500 })
        .png()
        .toBuffer();
      expect(await sharp(output).metadata()).toMatchObject({ width: 250, height: 300, orientation: 1 });
      expect(await apart(output, await sharp(part).rotate(270).toBuffer())).toBeLessThan(1.5);
    },
  );

  test('a named size gets nearly all that it allows, or the smallest with a warning, or smaller dimensions', async () => {
    const source = await save('noise.jpg', noise(1200, 900).picture().jpeg({ quality: 98 }));
    const { size } = fileAt((await converted(source, 'jpeg', { targetKB: 400 })).output);
    expect(size > 380_000 && size <= 400_000).toBe(true);

    const over = await converted(source, 'jpeg', { targetKB: 10 });
    expect(over.said).toContain('over your 10 KB');
    const coarsest = await converted(source, 'jpeg', { quality: 5 });
    expect((await pixelsOf(over.output)).equals(await pixelsOf(coarsest.output))).toBe(true);

    for (const target of ['jpeg', 'png']) {
      const { output, said } = await converted(source, target, {
        targetKB: 10,
        allowSmallerDimensions: true,
      });
      expect(fileAt(output).size).toBeLessThanOrEqual(10_000);
      // Even without compression, 10 KB holds 60 by 45 pixels.
      const { width } = await sharp(output).metadata();
      expect(width).toBeGreaterThanOrEqual(60);
      expect(said).toContain(`resized to ${width} ×`);
    }
  });
});

describe('what a picture holds', () => {
  test('half-transparent colours stay exact, and JPEG lays them on white', async () => {
    const { data, picture } = noise(700, 500, 4);
    const tiff = await converted(await save('glass.png', picture().png()), 'tiff');
    for (const { output } of [tiff, await converted(tiff.output, 'png')])
      expect((await pixelsOf(output)).equals(data)).toBe(true);

    for (const target of ['jpeg', 'webp']) {
      const { output, said } = await converted(fixture('alpha.png'), target);
      expect(await apart(output, fixture('alpha.png'))).toBeLessThan(4);
      expect([(await sharp(output).metadata()).hasAlpha, !said.includes('now white')]).toEqual(
        Array(2).fill(target === 'webp'),
      );
    }
  });

  test.each([
    ['gif', 'webp', 'white'],
    ['gif', 'webp', 'transparent'],
    ['webp', 'gif', 'blue'],
    ['webp', 'gif', 'transparent'],
  ] as const)('%s to %s on %s keeps frames, timing and loops', async (format, target, background) => {
    const timing = { delay: [40, 250, 1000], loop: 3 };
    const source = await save(
      `moving.${format}`,
      (await moving(background))[format]({ ...timing, lossless: true }),
    );
    const { output } = await converted(source, target, { quality: 100 });
    expect(await sharp(output).metadata()).toMatchObject(timing);
    for (const page of [0, 1, 2]) expect(await apart(output, source, { page })).toBeLessThan(1);
    expect((await converted(source, 'png')).said).toContain('first frame');
  });

  test('an animated PNG stays animated through a turn', async () => {
    const turned = await converted(fixture('moving.png'), 'png', { rotate: 180 });
    const { output } = await converted(turned.output, 'gif', { rotate: 180 });
    const reference = await (await moving('blue')).gif().toBuffer();
    expect(await sharp(output).metadata()).toMatchObject({ delay: [200, 200, 200], loop: 2 });
    for (const page of [0, 1, 2]) expect(await apart(output, reference, { page })).toBeLessThan(1);
  });

  test('a BMP of an odd width keeps every pixel', async () => {
    const { data, picture } = noise(601, 420);
    const { output } = await converted(await save('grain.png', picture().png()), 'bmp');
    expect((await pixelsOf((await converted(output, 'tiff')).output)).equals(data)).toBe(true);
  });

  test('a TGA whose fourth bytes are all zero is opaque', async () => {
    const redPixel = Buffer.from([0, 0, 2, ...Buffer.alloc(9), 1, 0, 1, 0, 32, 0, 0, 0, 255, 0]);
    const { output } = await converted(app.write('spare.tga', redPixel), 'png');
    expect([...(await pixelsOf(output))]).toEqual([255, 0, 0]);
  });

  test('a TIFF loses no page', async () => {
    const source = await save('pages.tiff', (await moving('blue')).tiff({ compression: 'lzw' }));
    const { outputs } = await converted(source, 'png');
    const { output } = await converted((await converted(source, 'tiff', { rotate: 90 })).output, 'tiff', {
      rotate: 270,
    });
    expect(outputs.map((path) => basename(path))).toEqual([
      'pages-001.png',
      'pages-002.png',
      'pages-003.png',
    ]);
    for (const [page, single] of outputs.entries()) {
      expect(await apart(output, source, { page })).toBe(0);
      expect(distance(await lookOf(single), await lookOf(source, 96, { page }))).toBe(0);
    }
  });

  test('a CMYK JPEG becomes sRGB by its profile', async () => {
    const source = await save('print.jpg', scene().withIccProfile('cmyk').jpeg());
    const { output } = await converted(source, 'jpeg');
    expect((await sharp(output).metadata()).space).toBe('srgb');
    expect(await apart(output, source)).toBeLessThan(6);
  });

  test('an SVG is drawn sharp at any size, runs no script and fetches nothing', async () => {
    const requests = [];
    const server = createServer((request, response) => response.end(void requests.push(request.url)));
    await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
    const address = `http://127.0.0.1:${server.address().port}`;
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 4 2"><style>@import url(${address}/a.css);</style>
      <image href="${address}/a.png"/><rect id="r" width="2" height="2" fill="blue"/>
      <script>document.getElementById('r').setAttribute('fill', 'red')</script></svg>`;
    const { output, said } = await converted(app.write('drawing.svg', svg), 'png', { width: 400 });
    server.close();
    expect([...(await pixelsOf(output)).subarray(4 * 199, 4 * 201)]).toEqual([0, 0, 255, 255, 0, 0, 0, 0]);
    expect([requests, said]).toEqual([[], expect.stringContaining('links to')]);
  });

  test('a preview is upright and in sRGB', async () => {
    const file = fileAt(
      await save('seen.jpg', scene().withMetadata({ orientation: 6 }).withIccProfile('p3').jpeg()),
    );
    const { engine } = app.phone;
    const { images } = await engine.preview(
      { file, info: await engine.inspect(file) },
      { kind: 'picture', size: 96 },
    );
    const shown = await lookOf(Buffer.from(images[0].split(',')[1], 'base64'), 24, { ignoreIcc: true });
    expect(distance(shown, await lookOf(file.uri, 24))).toBeLessThan(4);
  });
});

describe('a picture that workers share has no seams', () => {
  const rgbOf = (path: string) => lookOf(path, 5000, { ignoreIcc: true });

  /** The distance in the row where it is greatest. */
  function worstRow(a, b) {
    expect([a.width, a.height]).toEqual([b.width, b.height]);
    const rowOf = ({ data, width }, y: number) => ({
      data: data.subarray(3 * y * width, 3 * (y + 1) * width),
    });
    return Math.max(...Array.from({ length: a.height }, (_, y) => distance(rowOf(a, y), rowOf(b, y))));
  }

  test.each([2, 3])('a HEIC in tiles, turned back by %i quarters', async (quarters) => {
    const tile = (await converted(fixture('photo.heic'), 'png')).output;
    const { width, height } = await sharp(tile).metadata();
    const size = { width: 3 * width - 10, height: 3 * height - 22 };
    const turn = { type: 'irot', data: Uint8Array.of(quarters) };
    const source = app.write('tiles.heic', await heifGrid(readFileSync(fixture('photo.heic')), size, [turn]));
    const repeated = sharp(tile, { ignoreIcc: true }).extend({
      right: size.width - width,
      bottom: size.height - height,
      extendWith: 'repeat',
    });
    const expected = sharp(await repeated.toBuffer()).rotate(-90 * quarters);

    for (const target of ['png', 'jpeg'] as const) {
      const reference = await expected[target](target === 'jpeg' ? { quality: 90 } : {}).toBuffer();
      expect(
        worstRow(await rgbOf((await converted(source, target)).output), await rgbOf(reference)),
      ).toBeLessThan(1);
    }
  });

  test.each([{ isMosaic: true }, { isMosaic: true, tileSide: 128 }, { isMosaic: false, tileSide: 128 }])(
    'a DNG of %o',
    async (storage) => {
      // White in one corner sets the exposure, which the bands without it must follow.
      const white = { create: { width: 200, height: 200, channels: 3 as const, background: 'white' } };
      const lit = await sharp(await scene(1200).linear(0.7).toBuffer())
        .composite([{ input: white, left: 0, top: 0 }])
        .jpeg()
        .toBuffer();
      const seen = await sharp(lit).blur(3).raw().toBuffer({ resolveWithObject: true });
      const { output } = await converted(app.write('sensor.dng', dngOf(seen, storage)), 'tiff');
      expect(worstRow(await rgbOf(output), { ...seen.info, data: seen.data })).toBeLessThan(1.5);
    },
  );

  test.each([{ compression: 'none' }, { compression: 'lzw' }, { compression: 'jpeg', tile: true }] as const)(
    'a TIFF of %o',
    async (storage) => {
      const source = await save('scan.tiff', scene(1700).withMetadata({ orientation: 6 }).tiff(storage));
      expect(
        worstRow(await rgbOf((await converted(source, 'png')).output), await rgbOf(source)),
      ).toBeLessThan(1);
    },
  );
});

test('bad pictures fail with their cause and leave nothing, while the rest of the batch finishes', async () => {
  const jpeg = await noise(300, 200).picture().jpeg().toBuffer();
  const png = await scene().png().toBuffer();
  const huge = readFileSync(sample('gif')).fill(0x7f, 6, 10);
  const half = (bytes: Buffer) => bytes.subarray(0, bytes.length >> 1);
  const expected: [string, Buffer, string | null][] = [
    ['cut.jpg', half(jpeg), 'JPEG file is cut short'],
    ['cut-and-closed.jpg', Buffer.concat([half(jpeg), jpeg.subarray(-2)]), 'JPEG file is damaged'],
    ['zeroed.jpg', Buffer.from(jpeg).fill(0, 8000, 16_000), 'JPEG file is damaged'],
    ['changed.png', Buffer.from(png).fill(7, 900, 904), 'PNG file is damaged'],
    ['cut.heic', half(readFileSync(fixture('photo.heic'))), 'HEIC file is cut short'],
    ...['dng', 'svg', 'bmp', 'tga', 'psd', 'jxl'].map((type) => [
      `cut.${type}`,
      half(readFileSync(sample(type))),
      'cut short',
    ]),
    ['huge.gif', huge, 'limit of 250 megapixels'],
    ['unclosed.jpg', jpeg.subarray(0, -2), null],
    ['misnamed.jpg', readFileSync(sample('dng')), null],
  ];
  const before = filesUnder(app.outputFolder);
  const reports = await app.convertAll(
    expected.map(([name, bytes]) => app.write(name, bytes)),
    'webp',
  );
  expect(reports.map(({ source, error }) => [source, error])).toEqual(
    expected.map(([name, , cause]) => [name, cause && expect.stringContaining(cause)]),
  );
  expect(filesUnder(app.outputFolder)).toEqual([...before, 'misnamed.webp', 'unclosed.webp'].sort());
});
