import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { expect, fixture, test } from './app';
import { look } from './look';

const PHOTO = fixture('image/photo.jpg');

test('a suggestion is tuned, saved and run from the Bench, under the free limits', async ({ app, page }) => {
  const fitUnder = page.getByRole('textbox', { name: 'Fit under' });
  const run = (files) => app.pick(files, app.button(/^Photo for a form Images → JPEG · under 12 KB/));
  await app.open();
  await page.getByRole('tab', { name: 'Recipes' }).click();
  await look(page, 'recipes-empty');
  await app.button(/^Photo for a form/).click();
  await fitUnder.fill('5');
  await expect(app.button('Save')).toBeDisabled();
  await fitUnder.fill('12');
  await look(page, 'recipe-editor');

  await page.keyboard.press('Escape');
  for (const name of ['Discard', 'Keep editing', 'Discard']) {
    await page.keyboard.press('Tab');
    await expect(app.button(name)).toBeFocused();
  }
  await page.keyboard.press('Escape');
  await app.button('Save').click();
  await expect(page.getByText('1 of 3 recipes')).toBeVisible();

  await page.getByRole('tab', { name: 'Bench' }).click();
  await run(PHOTO);
  await expect(page.getByText('1 of 1 done')).toBeVisible();
  const { bytes } = await app.download();
  expect(bytes.length).toBeLessThanOrEqual(12_000);
  expect((await sharp(bytes).metadata()).format).toBe('jpeg');
  await look(page, 'recipe-done');
  await app.button('Save as Recipe').click();
  await expect(fitUnder).toHaveValue('12');
  await app.button('Save').click();
  await app.button('Done').click();
  await expect(app.button(/^Images to JPEG/)).toBeVisible();
  await look(page, 'bench-recipes');

  await run([1, 2, 3, 4].map((n) => ({ name: `${n}.jpg`, mimeType: '', buffer: readFileSync(PHOTO) })));
  await expect(app.button('Keep the first 3 and convert')).toBeVisible();
  await app.button('Not now').click();
  await app.button('Remove all').click();
  await app.pick(fixture('archive/notes.tar.gz'), app.button('Run on files · Photo for a form'));
  await expect(page.getByText('Not every file suits this recipe')).toBeVisible();
  expect(await app.appFolder()).toEqual(['photo.jpg']);
});

test('recipes are renamed, edited, reordered and deleted, and a refund leaves the fourth read-only', async ({
  app,
  page,
}) => {
  const menus = app.button(/^Options for/);
  const names = () =>
    menus.evaluateAll((all) => all.map((menu) => menu.ariaLabel.replace('Options for ', '')));
  const choose = async (recipe: string, action: string) => {
    await app.button(`Options for ${recipe}`).click();
    await app.button(action).click();
  };
  await app.open({ store: { owned: true } });
  await page.evaluate(async () => {
    await window.app.entitlement.refresh();
    for (const name of ['Blog', 'Shop', 'Passport', 'Old', 'Wallpaper']) {
      await window.app.recipes.add({ name, domain: 'image', target: 'webp', options: { width: 1200 } });
    }
  });
  await page.getByRole('tab', { name: 'Recipes' }).click();

  await choose('Shop', 'Rename');
  await page.getByRole('textbox', { name: 'Name' }).fill(' ');
  await expect(page.getByText('Give the recipe a name.')).toBeVisible();
  await look(page, 'recipe-rename');
  await page.keyboard.type('Podcast\n');
  await choose('Podcast', 'Edit');
  await page.getByRole('radio', { name: 'Video' }).click();
  await page.getByRole('radio', { name: 'Opus' }).click();
  await page.getByRole('textbox', { name: 'End' }).fill('1:30');
  await look(page, 'recipe-video');
  await app.button('Save').click();
  await expect(app.button(/^Podcast Videos? → Opus · until 1:30/)).toBeVisible();

  await app.button('Reorder').click();
  await app.button('Move Blog down').click();
  await look(page, 'recipes-order');
  await app.button('Done').click();
  await choose('Old', 'Delete');
  await app.button('Delete recipe').click();
  await expect.poll(names).toEqual(['Podcast', 'Blog', 'Passport', 'Wallpaper']);

  await page.evaluate(() => window.app.device.store.account.setState({ owned: false }));
  await app.leaveAndReturn();
  await expect(page.getByText('3 of 3 recipes')).toBeVisible();
  await expect(menus).toHaveCount(4);
  await look(page, 'recipes-read-only');
  await app.button('Options for Wallpaper').click();
  await expect(page.getByRole('alertdialog').getByRole('button')).toHaveText([
    'Run on files',
    'Go Pro',
    'Delete',
    'Cancel',
  ]);
});
