import { expect, test } from 'vitest';
import { openWebKitView } from '../../dev/convert/webkit-view';
import { packed, pagesIn, unzip } from '../archive/judges';
import { testPhone } from '../support/phone';

const webkit = testPhone(() => ({ openView: openWebKitView }));

test('in WebKit a 7z becomes a ZIP, from pieces that its own zlib deflated', async () => {
  const text = Buffer.from(Array.from({ length: 1_000_000 }, (_, i) => `${i * i}\n`).join(''));
  const [archive] = await packed('a.7z', { 'squares.txt': text }, '-mx1');
  const { outputs, error } = await webkit.convert(webkit.write('a.7z', archive), 'zip');
  expect(error).toBeNull();
  expect((await unzip(outputs[0]))['squares.txt'].bytes.equals(text)).toBe(true);
});

test.each([
  ['a comic', ['comic/pages.cbz'], [60, 80, 100]],
  ['a pick of images', ['image/photo.jpg', 'image/photo.heic', 'image/alpha.png'], [640, 640, 160]],
])('in WebKit %s becomes a PDF', async (_, fixtures, widths) => {
  const { outputs, error } = await webkit.convert(
    fixtures.map((path) => `test/fixtures/${path}`),
    'pdf',
  );
  expect(error).toBeNull();
  expect((await pagesIn(outputs[0])).map(({ size }) => size[0])).toEqual(widths);
});
