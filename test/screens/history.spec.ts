import { copyFileSync, rmSync } from 'node:fs';
import { expect, fixture, test } from './app';
import { look } from './look';

test('an entry reopens with its settings and shares its output, or says what is gone', async ({
  app,
  page,
}) => {
  const original = test.info().outputPath('Harbour.jpg');
  copyFileSync(fixture('image/photo.jpg'), original);
  const history = page.getByRole('tab', { name: 'History' });
  const entry = app.button(/^Harbour\.jpg → WebP/);
  const share = app.button('Share the result of Harbour.jpg');
  const webp = page.getByRole('radio', { name: 'WebP' });
  const quality = page.getByRole('slider', { name: 'Quality' });

  await app.open();
  await app.pick(original);
  await webp.click();
  await app.button('Decrease Quality').click();
  const chosenQuality = await quality.getAttribute('aria-valuenow');
  await app.button('Convert').click();
  await app.button('Done').click();

  await history.click();
  expect((await app.download(share)).name).toBe('Harbour.webp');
  await entry.click();
  await expect(webp).toBeChecked();
  await expect(quality).toHaveAttribute('aria-valuenow', chosenQuality);

  rmSync(original);
  await page.evaluate(() =>
    window.app.device.files.remove(window.app.device.files.outputUri('Harbour.webp')),
  );
  await history.click();
  await share.click();
  await expect(page.getByText('Harbour.webp has been moved or deleted.')).toBeVisible();
  await app.button('OK').click();
  await entry.click();
  await expect(page.getByText('Harbour.jpg has been moved, changed or deleted.')).toBeVisible();
  await look(page, 'bench-original-gone');
  await app.pick(fixture('image/photo.jpg'));
  await expect(webp).toBeChecked();
});

test('a long History pages, filters, deletes by swipe or button, and clears after asking', async ({
  app,
  page,
}) => {
  const entry = (number: number) => app.button(new RegExp(`^IMG_${number}\\.HEIC`));
  await app.open({ now: '2027-01-08T09:14:00' });
  await page.evaluate(async () => {
    const details = { kind: 'file', jobId: null, domain: 'image', target: 'jpeg', outputBytes: 487_000 };
    for (let number = 110; number >= 1; number--) {
      window.testSetting.now = new Date(2027, 0, 8, 17 - number * 8, 14).toISOString();
      await window.app.history.add({
        ...details,
        sourceName: `IMG_${number}.HEIC`,
        sourceCount: number % 4 ? 1 : 3,
      });
    }
  });
  await page.getByRole('tab', { name: 'History' }).click();
  await expect(entry(1)).toContainText(/Today, 0?9:14 · 487 KB/);
  await expect(entry(3)).toContainText('Yesterday, 17:14');
  await look(page, 'history');

  const { x, y, width } = await entry(2).boundingBox();
  await page.mouse.move(x + width - 10, y + 20);
  await page.mouse.down();
  await page.mouse.move(x, y + 20, { steps: 10 });
  await page.mouse.up();
  await expect(entry(2)).toBeHidden();
  await expect(entry(3)).toBeInViewport({ ratio: 1 });
  await entry(1).locator('..').getByRole('button', { name: 'Delete from History' }).click();
  await expect(entry(1)).toBeHidden();

  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await expect(entry(110)).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0], timeout: 30_000 });

  await page.getByRole('radio', { name: 'Units' }).click();
  await expect(page.getByText('No conversions yet.')).toBeVisible();
  await page.getByRole('radio', { name: 'Files' }).click();
  await app.button('Clear All').click();
  await app.button('Cancel').click();
  await expect(entry(3)).toBeVisible();
  await app.button('Clear All').click();
  await app.button('Clear history').click();
  await expect(page.getByText('No conversions yet.')).toBeVisible();
  await look(page, 'history-empty');
});
