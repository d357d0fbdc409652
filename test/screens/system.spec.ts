import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import type { Page } from '@playwright/test';
import exifr from 'exifr';
import { de } from '../../src/locales/de';
import { expect, fixture, test } from './app';
import { look, SMALL_DARK_PHONE } from './look';

test.use(SMALL_DARK_PHONE);

const KEEPING_LOCATION = {
  name: 'Holiday',
  domain: 'image',
  target: 'jpeg',
  options: { stripLocation: false },
};

async function share(page: Page, paths: string[], asExtension = false) {
  const files = paths.map((path) => ({ name: basename(path), bytes: [...readFileSync(fixture(path))] }));
  await page.evaluate(
    ({ files, asExtension }) => {
      const { system, adoptFile } = window.phone;
      const shared = files.map(({ name, bytes }) => adoptFile(new File([new Uint8Array(bytes)], name)));
      system.setState({ shared, asExtension });
    },
    { files, asExtension },
  );
}

const isSharing = (page: Page) => page.evaluate(() => window.phone.system.getState().shared !== null);
const openLink = (page: Page, url: string) => page.evaluate((url) => window.phone.openLink(url), url);
const home = (page: Page) => page.evaluate(() => window.phone.system.getState().home);
const shown = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true });
const addRecipe = (page: Page) => page.evaluate((recipe) => window.app.recipes.add(recipe), KEEPING_LOCATION);

test('a share converts under the free limits, without location, and leaves the app’s own Bench alone', async ({
  app,
  page,
}) => {
  await app.open({ ads: true });
  await addRecipe(page);
  await page.evaluate(() => window.app.settings.update({ stripLocation: false }));
  await app.pick(fixture('image/alpha.png'));

  await share(page, Array(4).fill('image/photo.heic'));
  await expect(page.getByRole('switch', { name: 'Remove location' })).toBeChecked();
  await look(page, 'share');
  await app.button('Convert').click();
  await app.button('Keep the first 3 and convert').click();
  await expect(shown(page, '3 of 3 done')).toBeVisible();
  expect(await exifr.gps((await app.download()).bytes)).toBeUndefined();
  await app.button('Done').click();
  await expect.poll(() => isSharing(page)).toBe(false);

  await share(page, ['image/photo.heic']);
  await app.button(/^Holiday/).click();
  await expect(shown(page, '1 of 1 done')).toBeVisible();
  expect(await exifr.gps((await app.download()).bytes)).toBeUndefined();
  await app.button('Done').click();

  await page.evaluate(() => void (window.app.device.files.createTemporary = () => new Promise(() => {})));
  await share(page, ['image/photo.heic']);
  await app.button('Convert').click();
  await expect(app.button('Cancel all')).toBeVisible();
  await app.button('Close').click();
  await app.button('Stop and close').click();

  await expect(app.button('Remove alpha.png')).toBeVisible();
  expect(await page.evaluate(() => window.app.runner.jobs.getState())).toEqual([]);
  expect(await app.appFolder()).toEqual(['photo (2).jpg', 'photo (3).jpg', 'photo (4).jpg', 'photo.jpg']);
  expect(await page.evaluate(() => window.app.history.list({ filter: 'all', limit: 9 }))).toHaveLength(2);
});

test('an extension offers only what it can do, and hands the rest to the app with its settings', async ({
  app,
  page,
}) => {
  await app.open();
  await share(page, [], true);
  await expect(shown(page, /handed over no file/)).toBeVisible();
  await look(page, 'share-nothing');
  await app.button('Cancel').click();
  await expect.poll(() => isSharing(page)).toBe(false);

  await share(page, ['image/alpha.png'], true);
  await app.button('Convert').click();
  await expect(shown(page, /when you next open the app/)).toBeVisible();
  await expect(app.button(/Open in Files|Save as Recipe/)).toHaveCount(0);
  await look(page, 'share-done');
  await app.button('Done').click();
  await expect.poll(() => isSharing(page)).toBe(false);

  await share(page, ['video/three-minutes.mp4', 'video/clip.mp4'], true);
  await expect(shown(page, /too much to convert/)).toBeVisible();
  await expect(app.button('Convert')).toHaveCount(0);
  await page.getByRole('radio', { name: 'MOV' }).click();
  await look(page, 'share-too-much');
  await app.button('Continue in the app').click();
  await expect(shown(page, 'Open Offline Converter to continue')).toBeVisible();
  await look(page, 'share-handed-over');
  await app.button('Done').click();
  await expect(app.button('Remove three-minutes.mp4')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'MOV' })).toBeChecked();
});

test('the widget follows Pro, recipes and language, and its links and typed ones stay within the limits', async ({
  app,
  page,
}) => {
  await app.open({}, '/#offlineconverter://recipes');
  await expect(shown(page, 'No recipes yet')).toBeVisible();
  await openLink(page, 'offlineconverter://units?phrase=5+ft+11+in+to+cm');
  await expect(shown(page, '180.34').first()).toBeVisible();

  await addRecipe(page);
  await expect.poll(async () => (await home(page)).recipes).toHaveLength(1);
  const { widget, recipes } = await home(page);
  expect(widget).toMatchObject({ rows: [], message: expect.stringContaining('Pro') });

  for (const [url, title] of [
    ['offlineconverter://units?phrase=lovely+weather', 'No amount and unit found'],
    [`${recipes[0].link}&files=outputs/photo.jpg`, 'This link cannot be opened'],
    [`${recipes[0].link}&files=1-${crypto.randomUUID()}`, 'These files are no longer here'],
    ['offlineconverter://recipe?id=deleted', 'This recipe no longer exists'],
  ]) {
    await openLink(page, url);
    await expect(shown(page, title)).toBeVisible();
    await app.button('OK').click();
  }

  await openLink(page, recipes[0].link);
  await app.pick(Array(4).fill(fixture('image/alpha.png')));
  await expect(shown(page, 'Too many images for Free')).toBeVisible();
  await app.button('Not now').click();
  expect(await app.appFolder()).toEqual([]);

  await openLink(page, widget.link);
  await app.button(/^Buy Pro/).click();
  await expect
    .poll(async () => (await home(page)).widget.rows)
    .toMatchObject([{ title: 'Holiday', detail: 'Images → JPEG · keeps location' }]);
  await page.evaluate((id) => window.app.recipes.remove(id), recipes[0].id);
  await expect.poll(async () => (await home(page)).widget.message).toContain('No recipes yet');
  await page.evaluate(() => window.app.settings.update({ language: 'de' }));
  await expect.poll(async () => (await home(page)).widget.message).toBe(de.widget.empty);
});
