import type { Page } from '@playwright/test';
import { PDFDocument } from 'pdf-lib';
import { expect, fixture, test } from './app';
import { look, TABLET } from './look';

const THREE_PAGES = fixture('pdf/three-pages.pdf');

test.use(TABLET);

async function tool(page: Page, name: string) {
  await page.getByRole('tab', { name: 'Tools' }).click();
  return page.getByRole('button', { name: new RegExp(`^${name} `) });
}

test('a free user sees locks, and turns chosen pages into pictures', async ({ app, page }) => {
  await app.open();
  const merge = await tool(page, 'Merge');
  await expect(page.getByRole('img', { name: 'Needs Pro' })).toHaveCount(6);
  await look(page, 'pdf-tools');
  await merge.click();
  await expect(app.button(/^Buy Pro/)).toBeVisible();
  await app.button('Close').click();

  await app.pick([THREE_PAGES, fixture('pdf/password.pdf')], await tool(page, 'PDF to images'));
  await expect(page.getByText(/This PDF needs a password/)).toBeVisible();
  await app.button('Remove password.pdf').click();
  const pages = page.getByRole('textbox', { name: 'Pages' });
  await pages.fill('5');
  await expect(page.getByText('There is no page 5. This PDF has 3 pages.')).toBeVisible();
  await expect(app.button('Convert')).toBeDisabled();
  await pages.fill('3');
  await app.button('Page 1').click();
  await expect(pages).toHaveValue('1, 3');
  await expect(app.button(/^Page \d/).locator('img')).toHaveCount(3);
  await look(page, 'pdf-pages');

  await app.convert(1);
  expect(await app.appFolder()).toEqual(['three-pages-1.jpg', 'three-pages-3.jpg']);
});

test('with Pro, pasted text becomes a PDF that is merged, rotated, split and read', async ({ app, page }) => {
  async function convert(inPreview?: () => Promise<void>) {
    await app.convert(1);
    const { name, bytes } = await app.download();
    if (inPreview) {
      await page.getByRole('dialog').getByText(name).click();
      await inPreview();
      await page.keyboard.press('Escape');
    }
    await app.button('Done').click();
    return { name, mimeType: '', buffer: bytes };
  }

  await app.open({ store: { owned: true } });
  await page.evaluate(() => navigator.clipboard.writeText(`Cover\n${'Dear reader, '.repeat(7)}`));
  await app.button('Paste').click();
  await expect(page.getByText('Cover.txt')).toBeVisible();
  const cover = await convert();

  await (await tool(page, 'Text to PDF')).click();
  await page.getByRole('textbox', { name: 'Text' }).fill('Preface');
  await look(page, 'pdf-text');
  await app.button('Continue').click();
  const preface = await convert();

  await app.pick([cover, preface], await tool(page, 'Merge'));
  await app.button('Move later').click();
  await look(page, 'pdf-merge');
  const merged = await convert(async () => {
    const shown = page.getByLabel(/^Preview of/).locator('img');
    const first = await shown.getAttribute('src');
    await app.button('Next page').click();
    await expect(shown).not.toHaveAttribute('src', first);

    const { x, y, width } = await shown.boundingBox();
    await page.mouse.move(x + width / 4, y + 100);
    await page.mouse.down();
    await page.mouse.move(x + width / 2, y + 100, { steps: 4 });
    await page.mouse.up();
    await expect(shown).toHaveAttribute('src', first);
    await look(page, 'pdf-result');
  });

  await app.pick(merged, await tool(page, 'Compress'));
  await expect(page.getByRole('radio', { name: 'Medium' })).toBeChecked();
  await look(page, 'pdf-compress');
  await page.getByRole('radio', { name: 'Rotate' }).click();
  await app.button('Page 2').click();
  await look(page, 'pdf-rotate');
  const turned = await convert();
  expect((await PDFDocument.load(turned.buffer)).getPages().map((each) => each.getRotation().angle)).toEqual([
    0, 90,
  ]);

  await app.pick(turned, await tool(page, 'PDF to text'));
  const text = String((await convert(() => app.button(/^Copy/).click())).buffer);
  expect(text).toMatch(/^Preface\n\f\nCover\nDear reader/);
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(text);

  await app.pick(THREE_PAGES, await tool(page, 'Split'));
  await app.button('Page 3 · Part 3').click();
  await expect(page.getByText('Makes 2 PDFs')).toBeVisible();
  await look(page, 'pdf-split');
  await app.button('Convert').click();
  await expect
    .poll(app.appFolder)
    .toEqual(expect.arrayContaining(['three-pages-1-2.pdf', 'three-pages-3.pdf']));
});
