import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import JSZip from 'jszip';
import { PDFDocument } from 'pdf-lib';
import sharp from 'sharp';
import firstTable from '../../src/core/currency/first-table.json';
import { driveApp, expect, fixture, test } from './app';
import { look } from './look';

const PHOTO = fixture('image/photo.jpg');
const CLIP = fixture('video/clip.mp4');

const copies = (count: number, path: string) =>
  Array.from({ length: count }, (_, index) => ({
    name: `${index + 1}.${path.split('.').pop()}`,
    mimeType: '',
    buffer: readFileSync(path),
  }));
const radio = (page: Page, name: string | RegExp) => page.getByRole('radio', { name, exact: true });
const tab = (page: Page, name: string) => page.getByRole('tab', { name });
const result = (page: Page) => page.getByTestId('result');

async function chooseUnits(page: Page, From: string, To: string) {
  for (const [side, unit] of Object.entries({ From, To })) {
    await page.getByRole('button', { name: `${side}:` }).click();
    await page.getByRole('textbox', { name: 'Search' }).fill(unit);
    await page.getByRole('radio', { name: unit }).first().click();
  }
}

test('Acceptance 1: image conversion offline', async ({ app, page }) => {
  await app.open({ firstLaunch: true, offline: true, rates: 'unreachable', store: { reachable: false } });
  await app.pick(fixture('image/photo.heic'));
  await expect(radio(page, 'JPEG')).toBeChecked();
  await app.convert(1);

  expect(await app.appFolder()).toEqual(['photo.jpg']);
  const { bytes } = await app.download();
  expect(await sharp(bytes).metadata()).toMatchObject({ format: 'jpeg', width: 640, height: 480 });
  await app.button('Done').click();
  await tab(page, 'History').click();
  await expect(app.button(/^photo\.heic → JPEG/)).toBeVisible();
  await expect(app.button('Delete from History')).toHaveCount(1);
});

test('Acceptance 2: unavailable target', async ({ app, page }) => {
  await app.open({ firstLaunch: true, failing: ['image.write.avif'], store: { owned: true } });
  await app.pick(PHOTO);
  await expect(radio(page, 'AVIF')).toBeDisabled();
  await expect(page.getByText('This phone cannot write AVIF.')).toBeVisible();
  await radio(page, 'AVIF').click({ force: true });
  await expect(radio(page, 'AVIF')).not.toBeChecked();
});

test('Acceptance 3: image batch limit', async ({ app, page }) => {
  await app.open();
  await app.pick(copies(4, PHOTO));
  await expect(page.getByText('Free: up to 3 images at a time')).toBeVisible();
  await app.button('Convert').click();
  await expect(app.button('Go Pro')).toBeVisible();
  expect(await app.appFolder()).toEqual([]);

  await app.button('Keep the first 3 and convert').click();
  await expect(page.getByText('3 of 3 done')).toBeVisible();
  expect(await app.appFolder()).toEqual(['1.jpg', '2.jpg', '3.jpg']);
});

test('Acceptance 4: daily video limit', async ({ app, page }) => {
  await app.open({ now: '2027-03-09T23:59:59' });
  await app.pick(copies(3, CLIP));
  await app.convert(3);
  await app.button('Done').click();

  await app.pick(CLIP);
  await expect(page.getByText('0 of 3 video conversions left today')).toBeVisible();
  await app.button('Convert').click();
  await expect(page.getByRole('alertdialog')).toContainText('Free includes 3 video conversions a day');
  await app.button('Not now').click();
  expect(await app.appFolder()).toHaveLength(3);

  await page.evaluate(() => (window.testSetting.now = '2027-03-10T00:00:00'));
  await expect(page.getByText('3 of 3 video conversions left today')).toBeVisible();
  await app.convert(1);
  expect(await app.appFolder()).toHaveLength(4);
});

test('Acceptance 5: video length limit', async ({ app, page }) => {
  const end = page.getByRole('textbox', { name: 'End' });
  await app.open();
  await app.pick(fixture('video/three-minutes.mp4'));
  for (const tooLong of ['', '2:01']) {
    await end.fill(tooLong);
    await app.button('Convert').click();
    await expect(page.getByRole('alertdialog')).toContainText('Trim it to 2:00 or less');
    await app.button('Not now').click();
  }
  expect(await app.appFolder()).toEqual([]);

  await end.fill('2:00');
  await app.convert(1);
  const { bytes } = await app.download();
  const header = bytes.indexOf('mvhd');
  const [ticksASecond, ticks] = [16, 20].map((offset) => bytes.readUInt32BE(header + offset));
  expect(ticks / ticksASecond).toBeCloseTo(120, 0);
});

test('Acceptance 6: temperature', async ({ app, page }) => {
  await app.open();
  await radio(page, 'Units').click();
  await radio(page, 'Temperature').click();
  await chooseUnits(page, 'Celsius', 'Fahrenheit');
  await page.getByRole('textbox', { name: 'Value' }).fill('100');
  await expect(result(page)).toHaveText('212');
});

test('Acceptance 7: currency offline', async ({ app, page }) => {
  const rates = { base: 'EUR', date: '2027-03-09', rates: { ...firstTable.rates, USD: 1.25 } };
  await app.open({ now: '2027-03-09T18:00:00', rates });
  await app.button('Settings').click();
  await app.button('Update rates').click();
  await expect(page.getByText('The rates are up to date')).toBeVisible();

  await app.open({ now: '2027-03-10T09:00:00', offline: true, rates: 'unreachable' });
  await radio(page, 'Units').click();
  await radio(page, 'Currency').click();
  await chooseUnits(page, 'Euro', 'US Dollar');
  await page.getByRole('textbox', { name: 'Value' }).fill('10');
  await expect(result(page)).toHaveText('12.50');
  await expect(page.getByText('Offline, rates from 9 Mar 2027')).toBeVisible();
});

test('Acceptance 8: comic to PDF', async ({ app }) => {
  const comic = new JSZip();
  for (const number of [10, 1, 2]) {
    const create = { width: 20 * number, height: 20, channels: 3, background: 'teal' } as const;
    comic.file(`${number}.png`, await sharp({ create }).png().toBuffer());
  }
  await app.open();
  await app.pick({
    name: 'comic.cbz',
    mimeType: '',
    buffer: await comic.generateAsync({ type: 'nodebuffer' }),
  });
  await app.convert(1);
  const pdf = await PDFDocument.load((await app.download()).bytes);
  expect(pdf.getPages().map((each) => each.getWidth() / each.getHeight())).toEqual([1, 2, 10]);
});

test('Acceptance 9: recipe cap', async ({ app, page }) => {
  await app.open();
  await tab(page, 'Recipes').click();
  for (const count of [1, 2, 3]) {
    await app.button('Add recipe').click();
    await page.getByRole('textbox', { name: 'Name' }).fill(`Recipe ${count}`);
    await app.button('Save').click();
    await expect(page.getByText(`${count} of 3 recipes`)).toBeVisible();
  }
  await expect(app.button('Add recipe')).toBeDisabled();
});

test('Acceptance 10: full-screen ad cap', async ({ app, page }) => {
  const ad = page.getByRole('dialog', { name: 'Full-screen ad' });
  await app.open({ ads: true, now: '2027-03-09T10:00:00' });
  await app.pick(copies(3, PHOTO));
  await look(page, 'bench-banner');
  await app.convert(3);
  await expect(ad).toBeVisible();
  await look(page, 'ad');
  await app.button('Close the ad').click();
  await app.button('Done').click();

  await app.pick(copies(3, PHOTO));
  await app.convert(3);
  await app.button('Done').click();
  await tab(page, 'History').click();
  await expect(app.button('Delete from History')).toHaveCount(2);
  await expect(ad).toBeHidden();
});

async function expectPlan(page: Page, plan: 'free' | 'pro') {
  const locks = plan === 'free' ? 1 : 0;
  const app = driveApp(page);
  await tab(page, 'Tools').click();
  for (const tool of [app.button(/^Merge/), app.button(/^Split/)]) {
    await expect(tool).toBeEnabled();
    await expect(tool.getByLabel('Needs Pro')).toHaveCount(locks);
  }
  await tab(page, 'Bench').click();
  await expect(page.getByLabel('Advertisement')).toHaveCount(locks);
  await expect(radio(page, /^AVIF/)).toBeEnabled();
  await expect(radio(page, /^AVIF/).getByLabel('Needs Pro')).toHaveCount(locks);
}

test('Acceptance 11: purchase', async ({ app, page, browser }) => {
  await app.open({ ads: true });
  await app.pick(fixture('image/alpha.png'));
  await expectPlan(page, 'free');
  await radio(page, /^AVIF/).click();
  await app.button('Convert').click();

  await app.button('Buy Pro for $9.99').click();
  await app.button('Continue').click();
  await expectPlan(page, 'pro');
  await app.convert(1);
  expect(await app.appFolder()).toEqual(['alpha.avif']);

  // A reinstall: empty storage, and the same store account.
  const account = await page.evaluate(() => window.app.device.store.account.getState());
  const freshPage = await browser.newPage();
  const fresh = driveApp(freshPage);
  await fresh.open({ ads: true, store: { ...account, synced: false } });
  await fresh.pick(PHOTO);
  await expectPlan(freshPage, 'free');
  await fresh.button('Settings').click();
  await fresh.button(/^Restore purchase/).click();
  await expect(freshPage.getByText('You have Pro')).toBeVisible();
  await fresh.button('Back').click();
  await expectPlan(freshPage, 'pro');
  await freshPage.close();
});

test('Acceptance 12: missing codec', async ({ app, page }) => {
  await app.open();
  await app.pick(fixture('video/unknown-codec.mkv'));
  await app.button('Convert').click();
  await expect(page.getByRole('dialog').getByText('This phone cannot decode H.266 (VVC)')).toBeVisible();
  await expect(page.getByText('0 of 1 done · 1 failed')).toBeVisible();
  expect(await app.appFolder()).toEqual([]);
});
