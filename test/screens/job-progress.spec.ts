import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { expect, fixture, test } from './app';
import { look } from './look';

const buffer = readFileSync(fixture('image/photo.jpg'));
const photos = (length: number) =>
  Array.from({ length }, (_, index) => ({ name: `IMG_${index + 1}.jpeg`, mimeType: '', buffer }));

/** Lets the first conversion through, and holds later ones at 62% until `window.release()`. */
const holdConversions = (page: Page) =>
  page.evaluate(() => {
    const { engine } = window.app;
    const { convert } = engine;
    const released = new Promise((resolve) => (window.release = resolve));
    let calls = 0;
    engine.convert = async (request, control) => {
      if (calls++ > 0) {
        setTimeout(() => control.onProgress(0.62));
        await released;
      }
      return convert(request, control);
    };
  });

test('items are cancelled and retried, and a bar stands for the closed sheet', async ({ app, page }) => {
  await app.open({ now: '2027-01-08T09:14:00' });
  await holdConversions(page);
  await app.pick(photos(3));
  await app.button('Convert').click();
  await expect(page.getByText('1 of 3 done')).toBeVisible();
  await expect(page.getByText('Converting · 62%')).toHaveCount(2);

  await page.evaluate(() => (window.testSetting.now = '2027-01-08T09:16:00'));
  await app.button('Cancel IMG_3.jpeg').click();
  await expect(page.getByText('about 30 seconds left')).toBeVisible();
  await look(page, 'jobs-running');

  await app.button('Close').click();
  await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', '81');
  await look(page, 'job-bar');
  await app.button(/^Converting to/).click();
  await app.button('Cancel all').click();
  await expect(page.getByText('Cancelled')).toHaveCount(2);

  await page.evaluate(() => window.release());
  await app.button('Retry').last().click();
  await expect(page.getByText('2 of 3 done')).toBeVisible();
  expect(await app.appFolder()).toEqual(['IMG_1.jpg', 'IMG_3.jpg']);
  await app.button('Done').click();
  await expect(page.getByText('2 of 3 done')).toBeHidden();
});

test('a job that the app was closed on comes back as Interrupted, and can be retried', async ({
  app,
  page,
}) => {
  await app.open();
  await holdConversions(page);
  await app.pick(photos(3));
  await app.button('Convert').click();
  await expect(page.getByText('1 of 3 done')).toBeVisible();

  await app.open();
  await app.button(/^A conversion did not finish/).click();
  await expect(page.getByText('Interrupted')).toHaveCount(2);
  await look(page, 'jobs-interrupted');
  await app.button('Retry all').click();
  await expect(page.getByText('3 of 3 done')).toBeVisible();
  expect(await app.appFolder()).toEqual(['IMG_1.jpg', 'IMG_2.jpg', 'IMG_3.jpg']);
});
