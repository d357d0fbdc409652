import { readFileSync } from 'node:fs';
import exifr from 'exifr';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { openWebKitView } from '../../dev/convert/webkit-view';
import { expectAsGoodAsSerial } from '../audio/seams';
import { wavOf } from '../audio/sounds';
import { testPhone } from '../support/phone';

const webkit = testPhone(() => ({ openView: openWebKitView }));
const pixelsOf = (path: string) => sharp(path).autoOrient().resize(32).removeAlpha().raw().toBuffer();

test.each(['jpeg', 'png', 'webp'])(
  'in WebKit a HEIC photo becomes the same picture as %s, without its location',
  async (format) => {
    const { outputs, error } = await webkit.convert('test/fixtures/image/photo.heic', format);
    expect(error).toBeNull();

    const { exif, ...found } = await sharp(outputs[0]).metadata();
    expect(found).toMatchObject({ format, width: 640, height: 480 });
    const tiff = exif?.subarray(exif.toString('latin1').search(/II|MM/));
    expect(tiff && (await exifr.gps(tiff))).toBeUndefined();

    const [result, original] = await Promise.all([outputs[0], 'test/fixtures/image/photo.jpg'].map(pixelsOf));
    const meanError =
      original.reduce((sum, value, at) => sum + Math.abs(value - result[at]), 0) / original.length;
    expect(meanError).toBeLessThan(4);
  },
);

test('in WebKit a text becomes a PDF, then a scan that is compressed, and is recognised again', async () => {
  const text = 'The last ferry leaves the harbour at seven in the evening.\n';
  const steps = [
    ['pdf'],
    ['jpeg', { dpi: 300 }],
    ['pdf'],
    ['pdf', { compressPreset: 'high' }],
    ['txt'],
  ] as const;
  let path = webkit.write('notice.txt', text);
  for (const [target, options] of steps) [path] = (await webkit.convert(path, target, options)).outputs;
  expect(readFileSync(path, 'utf8')).toBe(text);
});

test('in WebKit a table comes back from YAML as it was, and Latin-1 is refused', async () => {
  const yaml = await webkit.convert(webkit.write('towns.csv', '\ufeffzip;town\r\n01067;Zürich\r\n'), 'yaml');
  const { outputs } = await webkit.convert(yaml.outputs[0], 'json');
  expect(JSON.parse(readFileSync(outputs[0], 'utf8'))).toEqual([{ zip: '01067', town: 'Zürich' }]);

  const latin = webkit.write('latin.csv', Buffer.from('town\nZürich', 'latin1'));
  expect((await webkit.convert(latin, 'json')).error).toContain('not encoded as UTF-8');
});

test('in WebKit a recording is encoded on every core, as well as on one', async () => {
  const setting = { target: 'mp3', sampleRateHz: 44100, channels: 2, bitrateKbps: 192 };
  const wav = wavOf({ seconds: 30 });
  const { outputs, error } = await webkit.convert(webkit.write('tune.wav', wav), 'mp3');
  expect(error).toBeNull();
  await expectAsGoodAsSerial(readFileSync(outputs[0]), wav, setting);
});
