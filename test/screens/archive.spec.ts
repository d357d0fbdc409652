import JSZip from 'jszip';
import { PDFDocument } from 'pdf-lib';
import sharp from 'sharp';
import { rar5 } from '../archive/make';
import { expect, fixture, test } from './app';
import { look } from './look';

const named = (name: string, buffer: Buffer) => ({ name, mimeType: '', buffer });
const pageWidths = async (pdf: Buffer) =>
  (await PDFDocument.load(pdf)).getPages().map((page) => page.getWidth());

test('volumes join into one ZIP, a comic’s pages come in order, and both count as archives', async ({
  app,
  page,
}) => {
  const text = 'A line of the diary.\n'.repeat(20);
  const [one, two, three] = rar5([{ name: 'trip/diary.txt', data: text }], 150).map((bytes, index) =>
    named(`Trip.part${index + 1}.rar`, bytes),
  );
  await app.open();
  await app.pick([three, one]);
  await app.button('Convert').click();
  await expect(page.getByText(/^Trip\.part2\.rar is missing\./)).toBeVisible();
  await look(page, 'archive-missing');
  await app.button('Done').click();

  await app.pick([three, one, two]);
  await expect(page.getByText('RAR archive')).toBeVisible();
  await expect(page.getByText(/3 of 3 archive conversions left/)).toBeVisible();
  await app.convert(1);
  const zip = await app.download();
  expect(zip.name).toBe('Trip.zip');
  expect(await (await JSZip.loadAsync(zip.bytes)).file('trip/diary.txt').async('string')).toBe(text);
  await app.button('Done').click();

  await app.pick(fixture('comic/pages.cbz'));
  await expect(page.getByText('CBZ comic')).toBeVisible();
  await expect(page.getByText(/3 pages/)).toBeVisible();
  await expect(page.getByText(/2 of 3 archive conversions left/)).toBeVisible();
  await look(page, 'comic');
  await app.convert(1);
  expect(await pageWidths((await app.download()).bytes)).toEqual([60, 80, 100]);
});

test('a free user puts three pictures in order, by button and by dragging, and gets one PDF', async ({
  app,
  page,
}) => {
  const picture = async (name: string, width: number, background: string) =>
    named(
      name,
      await sharp({ create: { width, height: 150, channels: 3, background } })
        .jpeg()
        .toBuffer(),
    );
  const tile = (name: string) => page.getByRole('radio', { name });
  await app.open();
  await app.pick(
    await Promise.all([
      picture('scan 10.jpg', 110, 'steelblue'),
      picture('scan 2.jpg', 102, 'goldenrod'),
      picture('scan 1.jpg', 101, 'tomato'),
    ]),
  );
  await tile('PDF').click();
  await expect(tile('Fit')).toBeChecked();

  await app.button('Sort by name').click();
  await tile('scan 10.jpg, 3 of 3').click();
  await expect(app.button('Move later')).toBeDisabled();
  await app.button('Move earlier').click();
  await expect(tile('scan 10.jpg, 2 of 3')).toBeChecked();
  await look(page, 'images-to-pdf');

  await tile('scan 1.jpg').hover();
  await page.mouse.down();
  // A drag begins only after a hold.
  await page.waitForTimeout(600);
  const last = await tile('scan 2.jpg').boundingBox();
  await page.mouse.move(last.x + last.width * 0.8, last.y + last.height / 2, { steps: 12 });
  await expect.poll(async () => (await tile('scan 2.jpg').boundingBox()).x).toBeLessThan(last.x);
  await page.mouse.up();
  await expect(tile('scan 1.jpg, 3 of 3')).toBeVisible();

  await app.convert(1);
  await look(page, 'images-to-pdf-done');
  expect(await pageWidths((await app.download()).bytes)).toEqual([110, 102, 101]);
});
