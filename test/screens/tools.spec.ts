import { createHash, randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { expect, fixture, test } from './app';
import { look, SMALL_DARK_PHONE } from './look';

test.use({ ...SMALL_DARK_PHONE, timezoneId: 'Europe/Berlin' });

const file = (name: string, content: string | Buffer) => ({
  name,
  mimeType: 'application/octet-stream',
  buffer: Buffer.from(content),
});

function driveTools(page: Page) {
  const byRole = (role) => (name: string) => page.getByRole(role, { name, exact: true });
  const [button, field, value, choice] = ['button', 'textbox', 'group', 'radio'].map(byRole);
  return {
    field,
    value,
    choice,
    back: () => button('Back').click(),
    async paste(text: string) {
      await page.evaluate((given) => navigator.clipboard.writeText(given), text);
      await button('Paste').click();
    },
    async copy(label: string) {
      await button(`Copy ${label}`).click();
      return page.evaluate(() => navigator.clipboard.readText());
    },
  };
}

test('Paste opens the right tool, and History reopens it as it was', async ({ app, page }) => {
  const { field, value, choice, back, paste, copy } = driveTools(page);
  await app.open();

  await paste('#ff880099');
  await expect(value('RGB')).toContainText('rgba(255, 136, 0, 0.6)');
  expect(await copy('HSL')).toBe('hsla(32, 100%, 50%, 0.6)');
  await look(page, 'tool-colour');
  await back();

  await paste('1700000000');
  await expect(value('ISO 8601, local')).toContainText('2023-11-14T23:13:20+01:00');
  await expect(value('Local time')).toContainText('14 Nov 2023, 23:13:20');
  await look(page, 'tool-timestamp');
  await choice('Milliseconds').click();
  await expect(value('ISO 8601, UTC')).toContainText('1970-01-20T16:13:20Z');
  await back();

  await paste('MCMXCIV');
  await expect(value('Number')).toContainText('1994');
  await look(page, 'tool-roman');
  await field('Number or numeral').fill('IC');
  await expect(page.getByRole('alert')).toContainText('IC is not a well-formed numeral');
  await back();

  await paste('0xFF');
  await expect(value('Decimal')).toContainText('255');
  await field('Number').fill('1000.1');
  await app.button(/^Another base/).click();
  await choice('Base 3').click();
  expect(await copy('Binary')).toBe('1111101000.0(0011)');
  await look(page, 'tool-bases');
  await back();

  await page.getByRole('tab', { name: 'History' }).click();
  await expect(app.button(/^1000\.1/)).toBeVisible();
  await look(page, 'tool-history');
  await app.button(/^1000\.1 → 3E8\.1\(9\)/).click();
  await expect(value('Base 3')).toContainText('110 1001.(0022)');
});

test('data converts as typed text, as long pasted text and as a file on the Bench', async ({ app, page }) => {
  const { field, value, choice, back, paste, copy } = driveTools(page);
  await app.open();

  await paste('Prices\n\nid;city\n007;Oslo\n008;no\n');
  await expect(page.getByText('The table starts on line 3')).toBeVisible();
  await choice('YAML').last().click();
  await expect(value('Result')).toHaveText('- id: "007" city: Oslo - id: "008" city: "no"');
  await look(page, 'tool-data');
  await field('Data').fill('{"a": 1,\n"b" 2}');
  await expect(page.getByRole('alert')).toContainText('Line 2');
  await expect(value('Result')).toBeHidden();
  await back();

  const rows = Array.from({ length: 5000 }, (_, id) => ({ id: `0${id}`, name: `Zoë ${id}` }));
  await paste(['id,name', ...rows.map(({ id, name }) => `${id},${name}`)].join('\n'));
  await expect(page.getByText(/^[\d,]+ characters$/)).toBeVisible();
  expect(JSON.parse(await copy('JSON'))).toEqual(rows);
  await back();

  await app.pick(file('orders.json', '[{"id": 12345678901234567890, "note": "=1+1"}]'));
  await app.button('Convert').click();
  await expect(page.getByText(/would run as a formula/)).toBeVisible();
  expect(String((await app.download()).bytes)).toBe("id,note\r\n12345678901234567890,'=1+1\r\n");
  await page.getByText('orders.csv').first().click();
  await expect(page.getByText('id,note')).toBeVisible();
  await look(page, 'data-result');
});

test('Base64 and hashes take text and files', async ({ app, page }) => {
  const { field, value, choice, back } = driveTools(page);
  const large = randomBytes(3_000_001);
  await app.open();
  await page.getByRole('tab', { name: 'Tools' }).click();
  await look(page, 'tools');

  await app.button(/^Hashes/).click();
  await field('Text').fill('abc');
  await expect(value('MD5')).toContainText('900150983cd24fb0d6963f7d28e17f72');
  await field('Expected checksum').fill(createHash('sha256').update(large).digest('hex').toUpperCase());
  await expect(page.getByRole('alert')).toContainText('The SHA-256 checksum does not match');
  await app.button('Clear Text').click();
  await app.pick(file('disk.img', large));
  await expect(page.getByText('The SHA-256 checksum matches.')).toBeVisible();
  await look(page, 'tool-hash');
  await back();

  await app.button(/^Base64/).click();
  await field('Text').fill('Grüße, 世界');
  await expect(value('Result')).toHaveText(Buffer.from('Grüße, 世界').toString('base64'));
  await app.button('Clear Text').click();
  await app.pick(file('disk.img', large));
  await app.button('Save as a file').click();
  expect(String((await app.download()).bytes) === large.toString('base64')).toBe(true);

  const picture = readFileSync(fixture('image/alpha.png'));
  await app.button('Clear Text').click();
  await choice('Decode').click();
  await field('Base64').fill(`data:image/png;base64,${picture.toString('base64')}`);
  await app.button('Save as a file').click();
  expect(await app.download()).toEqual({ name: 'Converted.png', bytes: picture });
  await look(page, 'tool-base64');
});
