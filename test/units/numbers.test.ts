import fc from 'fast-check';
import Fraction from 'fraction.js';
import { expect, test } from 'vitest';
import { dialectFor } from '../../dev/convert/text-command';
import { exact } from '../../src/core/numbers/exact';
import { evaluate } from '../../src/core/numbers/expression';
import { asShown, asTyped, toPlain } from '../../src/core/numbers/format';
import { normalise } from '../../src/core/numbers/notation';
import { attempt } from '../../src/core/outcome';

const LOCALES = ['en', 'de', 'fr', 'es', 'pt-BR', 'ja', 'zh', 'ar-EG', 'fa', 'de-CH', 'en-IN', 'sv'];
const notations = Object.fromEntries(LOCALES.map((locale) => [locale, dialectFor(locale).notation]));
const locales = fc.constantFrom(...LOCALES);

function read(text: string, locale = 'en') {
  const notation = notations[locale];
  const { value, problem } = attempt(() => evaluate(normalise(text, notation.decimal), notation));
  return problem?.code ?? value.toFraction();
}

test.each([
  [
    'en',
    '3/2',
    ['1.5', '1,5', '1,50', '1 1/2', '1-1/2', '1½', '1 ½', '1-½', '3/2', '15e-1', '١٫٥', '１．５', ' +1.5 '],
  ],
  [
    'en',
    '1500',
    ['1,500', '1 500', "1'500", '1,500.', '1,500.00', '1.500,00', '1.5E3', '1.5×10³', '1.5 x 10^3'],
  ],
  ['de', '1500', ['1.500', '1.500,0', '1,500.0', '1,5e3']],
  ['de', '3/2', ['1,500', '1.5', '1,5']],
  ['en', '1/8', ['0,125', '.125', '⅛', '¹⁄₈', '2^-3']],
  ['en', '1234567', ['12,34,567', '1.234.567', '1\u202f234\u202f567']],
  ['en', '-7/4', ['-1 3/4', '−1¾', '–1.75', '1 - 11/4', '-(1+3/4)', '7/-4']],
  ['en', '14', ['2+3*4', '(3+4)×2', '56÷2/2', '11 - -3', '2x7']],
  ['en', 'amount-bracketed', ['(0.25)', '(1,200)']],
  ['fr', 'amount-ambiguous', ['1.500']],
  [
    'en',
    'amount-invalid',
    ['abc', '1.2.3', '1,2,3', '1,23.4', '12 34 5x', '1\n234', '1\t234', '0x10', 'NaN', '2**3', '1)', ''],
  ],
  ['en', 'amount-unfinished', ['-', '1/', '1 3', '2+', '(2+3', '1e', '1e-', '.']],
  ['en', 'amount-divided-by-zero', ['1/0', '1/(2-2)', '0^-1']],
  ['en', 'amount-exponent', ['1e1001', '1e-99999999999', '2^1001']],
  [
    'en',
    'amount-too-long',
    ['9'.repeat(10_001), '9'.repeat(1e6), '1e1000*'.repeat(20) + '1', '(9^1000)^1000'],
  ],
  ['en', 'amount-invalid', ['('.repeat(5000) + '1' + ')'.repeat(5000)]],
])('in %s, each spelling of %s is read so', (locale, expected, spellings) => {
  for (const text of spellings) expect.soft(read(text, locale), text.slice(0, 30)).toBe(expected);
});

test('the longest number is read whole', () => {
  expect(read('9'.repeat(10_000))).toBe('9'.repeat(10_000));
});

test('a number as Intl writes it for a locale is read back exactly', () => {
  fc.assert(
    fc.property(locales, fc.bigInt(-(10n ** 13n), 10n ** 13n), fc.nat(6), (locale, digits, places) => {
      const written = Number(`${digits}e-${places}`).toLocaleString(locale, { maximumFractionDigits: 6 });
      expect(read(written, locale), written).toBe(new Fraction(digits, 10n ** BigInt(places)).toFraction());
    }),
    { numRuns: 1000 },
  );
});

test('arithmetic agrees with JavaScript’s', () => {
  const { sum } = fc.letrec<{ sum: string; term: string }>((tie) => ({
    term: fc.oneof(
      { maxDepth: 3 },
      fc.integer({ min: 1, max: 99 }).map(String),
      tie('sum').map((inner) => `(${inner})`),
    ),
    sum: fc
      .tuple(
        tie('term'),
        fc.array(fc.tuple(fc.constantFrom('+', ' - ', '*', '/'), tie('term')), { maxLength: 3 }),
      )
      .map((parts) => parts.flat(2).join('')),
  }));
  fc.assert(
    fc.property(sum, (text) => {
      const ours = read(text);
      fc.pre(ours !== 'amount-divided-by-zero' && ours !== 'amount-bracketed');
      const expected = Function(`return ${text}`)();
      expect(Math.abs(new Fraction(ours).valueOf() - expected)).toBeLessThan(1e-7 * (1 + Math.abs(expected)));
    }),
    { numRuns: 500 },
  );
});

const decimals = fc
  .tuple(fc.bigInt(-(10n ** 20n), 10n ** 20n), fc.integer({ min: -40, max: 20 }))
  .map(([digits, exponent]) => `${digits}e${exponent}`);

test('rounding agrees with Intl’s, and never drops a whole digit that can be shown', () => {
  const intl = new Intl.NumberFormat('en', { maximumSignificantDigits: 6, notation: 'scientific' });
  fc.assert(
    fc.property(decimals, (decimal) => {
      const size = Math.abs(Number(decimal));
      fc.pre(size < 1e6 || size >= 1e15);
      expect(Number(toPlain(exact(decimal), { exact: 6, rounded: 6 }))).toBe(Number(intl.format(decimal)));
    }),
    { numRuns: 500 },
  );
  const rounded = ['123456789.6', '0.9999999', '999999999999999.9', '0.00000012'];
  expect(rounded.map((value) => toPlain(exact(value), { exact: 6, rounded: 6 }))).toEqual([
    '123456790',
    '1',
    '1e15',
    '1.2e-7',
  ]);
});

test('a result, shown or copied, is read back as itself', () => {
  fc.assert(
    fc.property(locales, decimals, (locale, decimal) => {
      const plain = toPlain(exact(decimal), { exact: 25, rounded: 6 });
      for (const write of [asShown, asTyped]) {
        expect(read(write(plain, notations[locale]), locale)).toBe(exact(decimal).toFraction());
      }
    }),
    { numRuns: 500 },
  );
});
