import sharp from 'sharp';
import { expect, test } from 'vitest';
import { openWebKitView } from '../../dev/convert/webkit-view';
import { image } from '../../src/core/formats/image';
import { distance, lookOf } from '../image/look';
import { scene } from '../image/pictures';
import { testPhone } from '../support/phone';

const webkit = testPhone(() => ({ openView: openWebKitView }));

test.each([
  ...Object.keys(image.inputs).map((format) => ['read', format] as const),
  ...Object.keys(image.targets).map((format) => ['write', format] as const),
])('WebKit passes the probe to %s %s', async (direction, format) => {
  await expect(webkit.phone.engine.probe({ domain: 'image', direction, format })).resolves.toBeFalsy();
});

test('in WebKit a turned, wide-gamut JPEG is resized in bands, encoded in strips and looks the same', async () => {
  const photo = scene(1600).withMetadata({ orientation: 6 }).withIccProfile('p3').jpeg();
  const source = webkit.write('turned.jpg', await photo.toBuffer());
  const { outputs } = await webkit.convert(source, 'jpeg', { width: 900 });
  expect(await sharp(outputs[0]).metadata()).toMatchObject({ width: 900, height: 1200, hasProfile: true });
  expect(distance(await lookOf(outputs[0]), await lookOf(source))).toBeLessThan(1.5);
});
