import { expect, test } from 'vitest';
import { readPhrase } from '../../src/core/units/reading/phrase';
import { dialectOf } from '../../src/locales/dialect';
import { createI18n } from '../../src/locales/i18n';

test.each([
  ['4500 yen', 'GBP', 'GBP'],
  ['20 GBP', 'GBP', 'EUR'],
  ['20 EUR', 'EUR', 'USD'],
  ['4500 yen in CHF', 'GBP', 'CHF'],
  ['4500 yen', null, 'USD'],
  ['4500 yen', 'XXX', 'USD'],
  ['5 lb', 'GBP', 'kilogram'],
])('“%s” on a phone whose currency is %s goes to %s', (phrase, currencyCode, to) => {
  const region = { regionCode: null, decimalSeparator: '.', digitGroupingSeparator: ',', currencyCode };
  expect(readPhrase(phrase, dialectOf(createI18n('en').t, region)).value.to).toBe(to);
});
