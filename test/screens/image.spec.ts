import sharp from 'sharp';
import { distance, lookOf } from '../image/look';
import { expect, fixture, test } from './app';
import { look } from './look';

test('a HEIC is cropped, turned, resized and fitted under a size, and opens before and after', async ({
  app,
  page,
}) => {
  const choose = (name: string) => page.getByRole('radio', { name, exact: true }).click();
  await app.open();
  await app.pick(fixture('image/photo.heic'));

  await app.button(/^Crop/).click();
  await look(page, 'image-shapes');
  await choose('1:1');
  // The box starts in the middle, and goes as far left as it can.
  const box = await page.getByRole('group', { name: /move the crop/ }).boundingBox();
  await page.mouse.move(box.x + box.width / 2, box.y + box.height / 2);
  await page.mouse.down();
  await page.mouse.move(box.x, box.y + box.height / 2, { steps: 3 });
  await page.mouse.up();
  await look(page, 'image-cropper');
  await app.button('Done').click();

  await app.button('Rotate right').click();
  await app.button(/^Size/).click();
  await choose('By pixels');
  await page.getByLabel('Largest width').fill('300');
  await expect(page.getByText('The result will be 300 × 300')).toBeVisible();

  await page.getByLabel('Fit under').fill('9');
  await expect(page.getByText('Enter 10 or more.').first()).toBeVisible();
  await page.getByLabel('Fit under').fill('10');
  await expect(page.getByRole('switch', { name: 'Allow smaller dimensions' })).toBeChecked();
  await look(page, 'image-options');

  await app.convert(1);
  const { bytes } = await app.download();
  const square = await sharp(fixture('image/photo.jpg'))
    .extract({ left: 0, top: 0, width: 480, height: 480 })
    .toBuffer();
  expect(bytes.length).toBeLessThanOrEqual(10_000);
  expect(await sharp(bytes).metadata()).toMatchObject({ width: 300, height: 300 });
  expect(distance(await lookOf(bytes), await lookOf(await sharp(square).rotate(90).toBuffer()))).toBeLessThan(
    5,
  );

  await app.button(/^photo\.jpg/).click();
  const divider = page.getByRole('slider', { name: /before and after/ });
  await divider.hover();
  await look(page, 'image-compare');
  await divider.hover();
  await page.mouse.down();
  await page.mouse.move(0, (await divider.boundingBox()).y, { steps: 5 });
  await page.mouse.up();
  await expect(divider).toHaveAttribute('aria-valuenow', /^\d$/);
  await app.button('Before').click();
  await expect(divider).toHaveAttribute('aria-valuenow', '100');
});
