import { expect, fixture, test } from './app';
import { look, TABLET } from './look';

test.use(TABLET);

test('Settings shows and clears storage, and its feedback names no file', async ({ app, page }) => {
  await app.open({ store: { outcome: 'pending' } });
  await app.pick(fixture('image/photo.jpg'));
  await app.convert(1);
  await app.button('Done').click();
  await app.button('Settings').click();
  await expect(page.getByText(/^1 file · [\d.]+ KB$/)).toBeVisible();
  await look(page, 'settings');

  await page.evaluate(() => void (window.open = (link) => (window.mailLink = link)));
  await app.button(/^Send feedback/).click();
  const body = new URL(await page.evaluate(() => window.mailLink)).searchParams.get('body');
  expect(body).toMatch(/version: \d+\.\d+\.\d+[^]*probe: [1-9]\d+\/\d+/);
  expect(body).not.toContain('photo');

  await app.button('Delete converted files').click();
  await look(page, 'settings-delete');
  await app.button('Delete').click();
  await expect.poll(app.appFolder).toEqual([]);
  await app.button(/^Clear history/).click();
  await app.button('Clear history').click();

  await app.button(/^Restore purchase/).click();
  await expect(page.getByRole('alertdialog')).toContainText('has not bought Pro');
  await app.button('OK').click();
  await app.button(/^Free plan/).click();
  await app.button(/^Buy Pro/).click();
  await expect(page.getByRole('dialog')).toContainText('waiting for approval');
  await page.evaluate(() => window.app.device.store.approve());
  await app.button('Continue').click();
  await expect(app.button(/^You have Pro/)).toBeVisible();

  await app.button('Open-source licences').click();
  await expect(page.getByText(/must first swap in an LGPL build/)).toBeVisible();
  await look(page, 'licences');
  await app.button(/^7z-wasm/).click();
  await expect(page.getByText(/GNU LGPL/).first()).toBeVisible();
  await look(page, 'licence');
  await page.keyboard.press('Escape');
  await app.button('Components in use').click();
  await expect(page.getByText(/libmp3lame/)).toBeVisible();

  await app.button('Back').click();
  await app.button('Back').click();
  await page.getByRole('tab', { name: 'History' }).click();
  await expect(page.getByText('No conversions yet.')).toBeVisible();
});

test('the Capability Sheet gives the reason for what Re-measure finds missing', async ({ app, page }) => {
  const images = page.getByRole('group', { name: 'Images' });
  await app.open({ failing: ['image.read.heic', 'image.write.jpeg'] });
  await app.button('Settings').click();
  await app.button(/^Capability Sheet/).click();
  await expect(images.getByLabel('HEIC · Available')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Video' }).getByLabel('H.264 · Available')).toBeVisible();
  await look(page, 'capabilities');

  await app.button('Re-measure').click();
  await expect(images.getByLabel('HEIC · Unavailable')).toBeVisible();
  await expect(images.getByText('This phone cannot read HEIC.')).toBeVisible();
  await expect(images.getByText('This phone cannot write JPEG.')).toBeVisible();
  await look(page, 'capabilities-measuring');
});
