import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readPlainNumber } from '../../src/core/numbers/plain-number';

const languages = fc.constantFrom('en', 'de', 'de-CH', 'fr', 'es', 'ar-EG', 'fa', 'ja');

test.each([
  ['1,5', true, 'en', 1.5],
  ['1.5', true, 'de', 1.5],
  [' ,25 ', true, 'de', 0.25],
  ['0,125', true, 'en', 0.125],
  ['1,500', true, 'de', 1.5],
  ['1,500', true, 'en', 'ambiguous'],
  ['1,500', false, 'de', 1500],
  ['２００', false, 'ja', 200],
  ['1,5', false, 'en', 'notWhole'],
  ['1,50,0', false, 'en', 'invalid'],
  ['-5', false, 'en', 'invalid'],
  ['0x10', false, 'en', 'invalid'],
  ['2 MB', false, 'en', 'invalid'],
])('"%s" (fractions: %s) in %s is %s', (text, decimal, language, expected) => {
  expect(readPlainNumber(text, { decimal, language })).toBe(expected);
});

test('a number reads back as its language writes it', () => {
  fc.assert(
    fc.property(fc.nat(), languages, (whole, language) => {
      expect(readPlainNumber(whole.toLocaleString(language), { decimal: false, language })).toBe(whole);
      const fraction = (whole / 1000).toLocaleString(language, { useGrouping: false });
      expect(readPlainNumber(fraction, { decimal: true, language })).toBe(whole / 1000);
    }),
  );
});
