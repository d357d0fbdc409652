import { expect, test, vi } from 'vitest';
import { createI18n } from '../../src/locales/i18n';
import { LANGUAGES } from '../../src/locales/languages';

const LOCALES = [...Object.values(LANGUAGES).map(({ locale }) => locale), 'en-GB', 'ar-EG', 'zh-Hans-CN'];
const COUNTS = [1, 2, 3, 11, 100, 1_000_000];
const FORMS = ['zero', 'one', 'two', 'few', 'many', 'other'];

test('with only the parts of Intl that Hermes has, each language gets its plurals and direction', async () => {
  const expected = LOCALES.map((locale) => COUNTS.map((count) => new Intl.PluralRules(locale).select(count)));

  const { Collator, DateTimeFormat, NumberFormat, getCanonicalLocales } = Intl;
  vi.stubGlobal('Intl', { Collator, DateTimeFormat, NumberFormat, getCanonicalLocales });
  await import('../../src/locales/plural-rules');

  const forms = Object.fromEntries(FORMS.map((form) => [`form_${form}`, form]));
  const chosen = LOCALES.map((locale) =>
    COUNTS.map((count) => createI18n(locale, forms).t('form', { count })),
  );
  expect(chosen).toEqual(expected);
  expect(LOCALES.filter((locale) => createI18n(locale).dir(locale) === 'rtl')).toEqual(['ar', 'ar-EG']);
});
