import fc from 'fast-check';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { fractionOf, framingOf } from '../../src/core/image/framing';
import { orientedRect, orientedSize, undone, wholeOf } from '../../src/core/image/geometry';
import { searchQuality } from '../../src/core/image/size-search';
import { delaysInTicks } from '../../src/engine/image/containers/delays';
import { numberedOrientation } from '../../src/engine/image/metadata/exif';
import { oriented } from '../../src/engine/image/pixels/orient';
import { bandsOf, cropped } from '../../src/engine/image/pixels/pixels';
import { resized, sourceOf } from '../../src/engine/image/pixels/resize';
import { toneMap } from '../../src/engine/image/pixels/tone-map';
import { distance } from './look';
import { noise, scene } from './pictures';

const upTo = (max: number) => fc.integer({ min: 1, max });
const sizes = (max: number) => fc.record({ width: upTo(max), height: upTo(max) });
const fraction = fc.double({ min: 0, max: 1, noNaN: true });

test.each([1, 2, 3, 4, 5, 6, 7, 8])(
  'EXIF orientation %i turns pixels as libvips does, and can be undone',
  async (number) => {
    const pixels = noise(70, 5, 4);
    const stored = await pixels.picture().withMetadata({ orientation: number }).png().toBuffer();
    const orientation = numberedOrientation(number);
    const part = { x: 3, y: 1, width: 9, height: 2 };
    expect(Buffer.from(oriented(pixels, orientation).data)).toEqual(
      await sharp(stored, { autoOrient: true, ignoreIcc: true }).raw().toBuffer(),
    );
    expect(
      orientedRect(
        orientedRect(part, pixels, orientation),
        orientedSize(pixels, orientation),
        undone(orientation),
      ),
    ).toEqual(part);
  },
);

test('a crop stays inside the picture, and the result inside its box', () => {
  const boxes = fc.record({ x: fraction, y: fraction, width: fraction, height: fraction });
  fc.assert(
    fc.property(
      sizes(9000),
      sizes(9000),
      boxes,
      fc.constantFrom(undefined, 1, 16 / 9),
      (picture, box, cropFraction, cropAspect) => {
        const { crop, size } = framingOf(picture, { ...box, cropFraction, cropAspect, rotate: 90 });
        expect(Math.min(crop.x, crop.y, crop.width - 1, crop.height - 1)).toBeGreaterThanOrEqual(0);
        expect(crop.x + crop.width <= picture.width && crop.y + crop.height <= picture.height).toBe(true);
        expect(
          size.width <= Math.min(box.width, crop.height) && size.height <= Math.min(box.height, crop.width),
        ).toBe(true);
        if (cropAspect === 1) expect(crop.width).toBe(crop.height);
      },
    ),
  );
  expect(fractionOf({ x: -1, y: 25, width: 101, height: 25 }, { width: 100, height: 50 })).toEqual({
    x: 0,
    y: 0.5,
    width: 1,
    height: 0.5,
  });
});

test('the size search takes at most 8 passes, and fits whenever the lowest quality does, however bad its estimates', async () => {
  const growth = fc.array(fc.nat(5000), { minLength: 96, maxLength: 96 });
  const sumTo = (steps: number[], quality: number) =>
    steps.slice(0, quality).reduce((sum, step) => sum + step, 1);
  await fc.assert(
    fc.asyncProperty(
      growth,
      fc.option(growth, { freq: 2 }),
      upTo(300_000),
      async (real, guessed, maxBytes) => {
        const tried = [];
        const found = await searchQuality(
          { maxBytes, lowest: 5, highest: 95 },
          {
            encode: async (quality) => (tried.push(quality), quality),
            bytesOf: (quality) => sumTo(real, quality),
            estimate: guessed ? async (quality) => sumTo(guessed, quality) : undefined,
          },
        );
        expect(tried.length).toBeLessThanOrEqual(8);
        expect(tried.every((quality) => quality >= 5 && quality <= 95)).toBe(true);
        if (sumTo(real, found) > maxBytes) expect(found).toBe(5);
        else if (!guessed && found < 95) expect(sumTo(real, found + 1)).toBeGreaterThan(maxBytes);
      },
    ),
  );
});

function resizeInBands(from, to, bandPixels: number, isOpaque = false) {
  const bands = bandsOf(to, bandPixels).map((band) => ({ from, to, band, isOpaque }));
  return Buffer.concat(bands.map((resizing) => resized(cropped(from, sourceOf(resizing)), resizing).data));
}

test('a resize in bands equals the whole', () => {
  fc.assert(
    fc.property(sizes(40), sizes(40), upTo(200), ({ width, height }, to, bandPixels) => {
      const from = noise(width, height, 4);
      expect(resizeInBands(from, to, bandPixels).equals(resizeInBands(from, to, 40 * 40))).toBe(true);
    }),
  );
});

test('a resize agrees with the Lanczos filter of libvips, and hidden colours do not bleed', async () => {
  const [from, to] = [
    { width: 640, height: 480 },
    { width: 400, height: 300 },
  ];
  const data = new Uint8Array(await scene(640).ensureAlpha().raw().toBuffer());
  const reference = await sharp(data, { raw: { ...from, channels: 4 } })
    .resize(to)
    .raw()
    .toBuffer();
  expect(distance({ data: resizeInBands({ ...from, data }, to, 30_000) }, { data: reference })).toBeLessThan(
    0.5,
  );

  const blueBesideClearRed = { width: 2, height: 1, data: Uint8Array.of(0, 0, 255, 255, 255, 0, 0, 0) };
  expect([...resizeInBands(blueBesideClearRed, wholeOf({ width: 1, height: 1 }), 1)]).toEqual([
    0, 0, 255, 128,
  ]);
});

test('the quick blend of opaque pixels stays close to the exact one, even at the sharpest edges', () => {
  fc.assert(
    fc.property(sizes(60), sizes(60), fc.nat(), ({ width, height }, to, seed) => {
      const data = noise(width, height, 4, seed).data.map((level, at) =>
        at % 4 === 3 || level > 127 ? 255 : 0,
      );
      const [quick, exact] = [true, false].map((isOpaque) =>
        resizeInBands({ width, height, data }, to, 500, isOpaque),
      );
      expect(quick.every((level, at) => Math.abs(level - exact[at]) <= 10)).toBe(true);
    }),
  );
});

// ITU-R BT.2408 puts an 18% grey card at 26 nits, which is 38% of either signal and level 100 under a white of 203.
test.each(['pq', 'hlg'] as const)(
  '%s grey stays grey at its brightness, and the peak is white',
  (transfer) => {
    const pixels = { width: 2, height: 1, data: Uint8Array.of(97, 97, 97, 255, 255, 255, 255, 255) };
    toneMap(pixels, { transfer, gamut: 'Rec. 2020' });
    expect(
      distance({ data: pixels.data.subarray(0, 3) }, { data: Uint8Array.of(100, 100, 100) }),
    ).toBeLessThan(2);
    expect(Math.min(...pixels.data.subarray(4))).toBeGreaterThan(245);
  },
);

test('an animation keeps its length in the hundredths of a second of GIF', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 25, max: 500 })), (delays) => {
      const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);
      const ticks = delaysInTicks(
        delays.map((delayMs) => ({ delayMs })),
        10,
      );
      expect(Math.abs(10 * sum(ticks) - sum(delays))).toBeLessThanOrEqual(5);
    }),
  );
});
