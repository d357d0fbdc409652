import fc from 'fast-check';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { tilesOf } from '../../src/core/image/geometry';
import { joinJpegs } from '../../src/engine/image/codecs/join-jpegs';
import { recodeStrip } from '../../src/engine/image/codecs/recode';
import { noise, scene } from './pictures';

const join = (files) =>
  joinJpegs(files, (strips, ...rest) => strips.flatMap((strip) => recodeStrip(strip, ...rest)));
const pixelsOf = (jpeg) => sharp(jpeg, { failOn: 'warning' }).raw().toBuffer();

/** Smooth above and grainy below, so that the strips get very different tables. */
async function picture(width: number, height: number) {
  const smooth = await scene().resize(width, height, { fit: 'fill' }).raw().toBuffer();
  smooth.set(noise(width, height >> 2).data, 3 * width * (height - (height >> 2)));
  const whole = () => sharp(smooth, { raw: { width, height, channels: 3 } });
  const encode = async ({ y: top, height }, setting) =>
    new Uint8Array(await whole().extract({ left: 0, top, width, height }).jpeg(setting).toBuffer());
  return (rows: number, setting: object) =>
    Promise.all(tilesOf({ width, height }, { width, height: rows }).map((strip) => encode(strip, setting)));
}

test('strips join into the picture that libjpeg makes of the whole', async () => {
  const side = fc.integer({ min: 1, max: 200 });
  const settings = fc.record({
    quality: fc.integer({ min: 25, max: 100 }),
    chromaSubsampling: fc.constantFrom('4:2:0', '4:4:4'),
    optimiseCoding: fc.boolean(),
  });
  await fc.assert(
    fc.asyncProperty(side, side, fc.constantFrom(16, 48), settings, async (width, height, rows, setting) => {
      const stripsOf = await picture(width, height);
      const [joined, [whole]] = [await join(await stripsOf(rows, setting)), await stripsOf(height, setting)];
      expect((await pixelsOf(joined)).equals(await pixelsOf(whole))).toBe(true);
    }),
    { numRuns: 30 },
  );
});

test('the joined file is no larger, also from strips that have restart markers of their own', async () => {
  const stripsOf = await picture(640, 470);
  const [strips, [whole]] = [await stripsOf(32, {}), await stripsOf(470, {})];
  const joined = await join([await join(strips.slice(0, 9)), await join(strips.slice(9))]);
  expect((await pixelsOf(joined)).equals(await pixelsOf(whole))).toBe(true);
  expect(joined.length).toBeLessThan(1.01 * whole.length);
});

test('strips that do not fit together are not joined', async () => {
  const stripsOf = await picture(64, 64);
  const [[fine], [, coarse]] = [await stripsOf(32, { quality: 90 }), await stripsOf(32, { quality: 50 })];
  expect(await join([fine, coarse])).toBeUndefined();
  expect(await join(await stripsOf(32, { progressive: true }))).toBeUndefined();
  expect(await join(await stripsOf(24, {}))).toBeUndefined();
});
