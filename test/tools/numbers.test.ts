import fc from 'fast-check';
import Fraction from 'fraction.js';
import { describe, expect, test } from 'vitest';
import { readInBase, writeInBase } from '../../src/core/tools/bases';
import { convertRoman } from '../../src/core/tools/roman';
import { ENGLISH, failureOf, GERMAN } from './support';

describe('number bases', () => {
  const rebase = (text: string, from: number, to: number, notation = ENGLISH) =>
    writeInBase(readInBase(text, from, notation).value, to, notation);

  test.each([
    ['0xFF', 10, 10, '255'],
    ['#ff', 10, 2, '11111111'],
    ['−0b1010_0110', 10, 16, '-A6'],
    ['0o17', 16, 10, '15'],
    ['0b1', 16, 10, '177'],
    ['36#zz', 10, 10, '1295'],
    ['de:ad be:ef', 16, 10, '3735928559'],
    ['18,446,744,073,709,551,617', 10, 16, '10000000000000001'],
    ['٢٥٥', 10, 16, 'FF'],
    ['1e3', 10, 16, '3E8'],
    ['1e3', 16, 10, '483'],
    ['-.8', 16, 10, '-0.5'],
    ['0.1', 10, 2, '0.0(0011)'],
    ['0.(3)', 10, 3, '0.1'],
    ['-0', 10, 2, '0'],
  ])('%s from base %i to %i is %s', (text, from, to, expected) =>
    expect(rebase(text, from, to)).toBe(expected),
  );

  test('follows the phone’s decimal mark', () => expect(rebase('1.024,5', 10, 16, GERMAN)).toBe('400,8'));

  test('marks a fraction that it had to cut, and cuts none that ends', () => {
    expect(rebase('0.123456789', 10, 2)).toMatch(/^0\.[01]{64}…$/);
    expect(rebase(`0.${'F'.repeat(100)}`, 16, 2)).toBe(`0.${'1'.repeat(400)}`);
  });

  test.each([
    ['102', 2, 'base-digit'],
    ['FF', 10, 'base-digit'],
    ['1010,1010', 2, 'base-digit'],
    ['1.0.1', 2, 'base-invalid'],
    ['0x', 10, 'base-invalid'],
    ['1'.repeat(10_001), 2, 'amount-too-long'],
    ['1e1001', 10, 'amount-exponent'],
  ])('refuses fault %#', (text, from, code) =>
    expect(failureOf(() => rebase(text, from, 10))).toMatchObject({ code }),
  );

  test('agrees with BigInt up to the longest number', () => {
    const longest = '9'.repeat(10_000);
    expect(rebase(longest, 10, 16)).toBe(BigInt(longest).toString(16).toUpperCase());
  });

  test('any fraction reads back exactly from any base', () => {
    fc.assert(
      fc.property(fc.bigInt(), fc.bigInt(1n, 64n), fc.integer({ min: 2, max: 36 }), (n, d, base) => {
        const value = new Fraction(n, d);
        expect(readInBase(writeInBase(value, base, ENGLISH), base, ENGLISH).value.equals(value)).toBe(true);
      }),
      { numRuns: 500 },
    );
  });
});

describe('Roman numerals', () => {
  test.each([
    ['1994', 'MCMXCIV'],
    ['3,999', 'MMMCMXCIX'],
    [' mcmxciv ', '1994'],
    ['Ⅻ', '12'],
  ])('%s is %s', (text, result) => expect(convertRoman(text).result).toBe(result));

  test.each([
    ...['IIII', 'IC', 'VX', 'VV', 'IXI', 'CMCM', 'XXL'].map((text) => [text, 'roman-malformed']),
    ...['0', '4000', '-5', '1.5', 'MMMM'].map((text) => [text, 'roman-range']),
    ['XA', 'roman-letter'],
  ])('refuses %s', (text, code) => expect(failureOf(() => convertRoman(text))).toMatchObject({ code }));

  test('every number has a standard numeral, which reads back', () => {
    for (let value = 1; value <= 3999; value += 1) {
      const { result } = convertRoman(String(value));
      expect(result).toMatch(/^M{0,3}(CM|CD|D?C{0,3})(XC|XL|L?X{0,3})(IX|IV|V?I{0,3})$/);
      expect(convertRoman(result).result).toBe(String(value));
    }
  });
});
