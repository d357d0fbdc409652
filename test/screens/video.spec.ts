import sharp from 'sharp';
import { colourRuns, nameOf, probe } from '../video/judge';
import { expect, fixture, test } from './app';
import { look } from './look';

test('a video is trimmed on its filmstrip, compressed and muted', async ({ app, page }) => {
  await app.open();
  await app.pick(fixture('video/wide-pixels.avi'));
  await expect(page.getByText('AVI video')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'MP4' })).toBeChecked();
  const strip = page.getByTestId('filmstrip');
  await expect(strip.locator('img')).toHaveCount(6);

  const handle = page.getByRole('slider').first();
  await handle.hover();
  const [from, { width }] = [await handle.boundingBox(), await strip.boundingBox()];
  await page.mouse.down();
  await page.mouse.move(from.x + from.width / 2 + width * (1.5 / 4), from.y, { steps: 3 });
  await page.mouse.up();
  await page.getByRole('textbox', { name: 'End' }).fill('0:03');
  await page.getByRole('radio', { name: 'Medium' }).click();
  await expect(page.getByText(/^About [\d.]+ KB · 160 × 96$/)).toBeVisible();
  await page.getByRole('switch', { name: 'Mute' }).click();
  await look(page, 'video-options');

  await app.convert(1);
  const { bytes } = await app.download();
  expect(await colourRuns(bytes)).toBe('5 green, 10 blue');
  expect((await probe(bytes)).sounds).toEqual([]);
});

test('Pro takes the frame that the slider shows, and makes a GIF', async ({ app, page }) => {
  await app.open({ store: { owned: true } });
  await app.pick(fixture('video/rotated.mov'));
  await page.getByRole('radio', { name: 'JPEG' }).click();
  await page.getByRole('radio', { name: 'A series' }).click();
  await expect(page.getByText('4 pictures')).toBeVisible();
  await page.getByRole('radio', { name: 'One frame' }).click();
  await page.getByRole('textbox', { name: 'Frame at' }).fill('9');
  await expect(page.getByText(/^This video is only 4 s long/)).toBeVisible();
  await page.getByRole('textbox', { name: 'Frame at' }).fill('1.9');
  await app.button('Increase Position').click();
  await expect(page.getByLabel(/^The frame at 0:02/).first()).toBeVisible();
  await look(page, 'video-frame');

  await app.button('Convert').click();
  const { data, info } = await sharp((await app.download()).bytes)
    .raw()
    .toBuffer({ resolveWithObject: true });
  expect([info.width, info.height, nameOf([...data.subarray(0, 3)])]).toEqual([96, 160, 'blue']);
  await app.button('Done').click();

  await app.pick(fixture('video/clip.mp4'));
  await page.getByRole('radio', { name: 'GIF' }).click();
  await app.button(/^Size/).click();
  await page.getByRole('radio', { name: 'Custom' }).click();
  await page.getByRole('textbox', { name: 'Width' }).fill('80');
  await app.button(/^Frame rate/).click();
  await look(page, 'video-gif');
  await page.getByRole('radio', { name: '5 fps', exact: true }).click();
  await app.button('Convert').click();
  expect(await sharp((await app.download()).bytes).metadata()).toMatchObject({
    format: 'gif',
    width: 80,
    pages: 20,
  });
});
