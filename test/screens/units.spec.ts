import type { Page } from '@playwright/test';
import { expect, test } from './app';
import { look } from './look';

const value = (page: Page) => page.getByRole('textbox', { name: 'Value' });
const result = (page: Page) => page.getByTestId('result');
const radio = (page: Page, name: string | RegExp) => page.getByRole('radio', { name, exact: true }).last();

async function paste(page: Page, text: string) {
  await radio(page, 'Files').click();
  await page.evaluate((copied) => navigator.clipboard.writeText(copied), text);
  await page.getByRole('button', { name: 'Paste' }).click();
}

test('a height is typed with the extra keys, copied, saved once and reopened', async ({ app, page }) => {
  await app.open();
  await radio(page, 'Units').click();
  await look(page, 'units-empty');
  await value(page).pressSequentially('511');
  await app.button('in · Inch mark').click();
  for (let step = 0; step < 3; step++) await value(page).press('ArrowLeft');
  await app.button('ft · Feet mark').click();
  await expect(value(page)).toHaveValue('5′11″');
  await expect(result(page)).toHaveText('180.34');
  await expect(app.button('Millimetres 1,803.4 mm')).toBeVisible();
  await look(page, 'units-height');
  await app.button('Copy Result').click();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('180.34');

  await page.getByRole('tab', { name: 'History' }).click();
  await expect(app.button(/^5′11″ = 180.34 cm/)).toHaveCount(1);
  await app.open();
  await app.button(/^5′11″ = 180.34 cm/).click();
  await expect(value(page)).toHaveValue('5′11″');
  await app.button('Swap').click();
  await expect(value(page)).toHaveValue('180.34');
  await expect(page.getByText('5 ft 11 in')).toBeVisible();

  await app.button('To: Feet').click();
  await expect(page.getByRole('dialog').getByRole('radio').first()).toHaveText(/Centimetres/);
  await look(page, 'units-picker');
  await page.getByRole('textbox', { name: 'Search' }).fill('meter');
  await radio(page, 'Metres m').click();
  await expect(result(page)).toHaveText('1.8034');

  await radio(page, 'Temperature').click();
  await value(page).fill('100');
  await expect(result(page)).toHaveText('212');
  await value(page).fill('-300');
  await expect(page.getByText('This is below absolute zero')).toBeVisible();
  await value(page).fill('warm');
  await expect(page.getByText('This is not a number.')).toBeVisible();
  await expect(app.button(/^Kelvins? –$/)).toBeVisible();
  await look(page, 'units-error');
  await radio(page, 'Length').click();
  await expect(result(page)).toHaveText('1.8034');
});

test('Paste opens phrases, recipes and sizes, and takes typing when it cannot', async ({ app, page }) => {
  await app.open();
  await paste(page, '26.2 miles to km');
  await expect(value(page)).toHaveValue('26.2');
  await expect(result(page)).toHaveText('42.1648128');

  await paste(page, '2 cups of flour');
  await expect(result(page)).toHaveText('240');
  await expect(radio(page, 'Cooking')).toBeInViewport();
  await app.button(/^Flour/).click();
  await radio(page, 'Sugar (granulated)').click();
  await expect(result(page)).toHaveText('400');
  await value(page).press('End');
  await app.button('Three quarters').click();
  await expect(result(page)).toHaveText('550');
  await look(page, 'units-cooking');

  await paste(page, '30 mpg to litres');
  await expect(page.getByText('measure different things')).toBeVisible();
  await look(page, 'paste-sheet');
  await page.getByRole('textbox', { name: 'Text or number' }).fill('30 US mpg to l/100km');
  await app.button('Convert').click();
  await expect(result(page)).toHaveText('7.84049');

  await app.button('All categories').click();
  await look(page, 'units-categories');
  await radio(page, 'Shoe sizes').click();
  await radio(page, 'Men').click();
  await radio(page, '43').click();
  await expect(result(page)).toHaveText('10');
  await expect(app.button('UK 9')).toBeVisible();
  await look(page, 'units-shoes');
  await value(page).fill('60');
  await expect(page.getByText('No equivalent')).toBeVisible();
});

test.describe('west of Greenwich', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('currency starts on the bundled table, and works offline on yesterday’s', async ({
    app,
    page,
    context,
  }) => {
    await app.open({
      now: '2027-01-07T09:00',
      rates: { base: 'EUR', date: '2027-01-07', rates: { USD: 1.07 } },
    });
    await context.setOffline(true);
    await paste(page, '10 eur in usd');
    await expect(result(page)).toHaveText('11.36');
    await expect(page.getByText(/^Offline, rates from 29 Sept? 2026/)).toBeVisible();
    await expect(page.getByText('Connect once to download rates')).toBeVisible();
    await look(page, 'units-currency');
    await context.setOffline(false);
    await expect(page.getByText('Rates from 7 Jan 2027', { exact: true })).toBeVisible();

    await app.open({ now: '2027-01-08T09:00', rates: 'unreachable' });
    await paste(page, '10 eur in usd');
    await expect(page.getByText('The rates could not be updated.')).toBeVisible();
    await context.setOffline(true);
    await expect(page.getByText('Offline, rates from 7 Jan 2027')).toBeVisible();
    await expect(result(page)).toHaveText('10.70');
  });
});

test.describe('on a German phone', () => {
  test.use({ locale: 'en-DE' });

  test('numbers are read and written with its separators', async ({ app, page }) => {
    await app.open();
    await paste(page, '1.000,5 mi to km');
    await expect(result(page)).toHaveText('1.610,148672');
  });
});
