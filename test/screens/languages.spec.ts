import { OFFERED_LANGUAGES } from '../../src/locales/choice';
import { LANGUAGES } from '../../src/locales/languages';
import { expect, test } from './app';
import { look } from './look';

test('each language takes effect at once, in its own direction, and outlasts a relaunch', async ({
  app,
  page,
}) => {
  const sheet = page.getByRole('dialog');
  const heading = sheet.getByRole('heading');
  const choices = sheet.getByRole('radio');
  const wordings = new Set();
  await app.open();
  await app.button('Settings').click();
  await app.button(/^Language/).click();

  for (const language of OFFERED_LANGUAGES) {
    await sheet.getByRole('radio', { name: LANGUAGES[language].name, exact: true }).click();
    await expect(page.locator(`div[lang|=${language}]`)).toBeVisible();
    wordings.add(await choices.first().innerText());
    const [title, close] = [await heading.boundingBox(), await sheet.getByRole('button').boundingBox()];
    expect(title.x > close.x).toBe(language === 'ar');
  }
  expect(wordings.size).toBe(OFFERED_LANGUAGES.length);
  await look(page, 'language');

  await app.open();
  await expect(page.locator(`div[lang|=${OFFERED_LANGUAGES.at(-1)}]`)).toBeVisible();
});
