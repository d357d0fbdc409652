// Hermes throws where a BigInt passes 65,536 bits, which Node never does. So its cap is put on fraction.js here.
import Fraction from 'fraction.js';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { dialectFor } from '../../dev/convert/text-command';
import firstTable from '../../src/core/currency/first-table.json';
import { readInBase, writeInBase } from '../../src/core/tools/bases';
import { convert } from '../../src/core/units/conversion';
import { detailsOf } from '../../src/core/units/details';
import { restate } from '../../src/core/units/restate';

const HERMES_CAP = 2n ** (65_536n - 128n);
const english = dialectFor('en');

beforeAll(() => {
  for (const name of ['add', 'sub', 'mul', 'div', 'mod', 'equals', 'lt', 'lte', 'gt', 'gte', 'roundTo']) {
    const real = Fraction.prototype[name];
    vi.spyOn(Fraction.prototype, name).mockImplementation(function (...given) {
      const { n, d } = given[0] instanceof Fraction ? given[0] : new Fraction(...given);
      const products = name === 'mul' ? [this.n * n] : [this.n * d, this.d * n];
      if (['add', 'sub', 'mul', 'mod'].includes(name)) products.push(this.d * d);
      if (products.some((product) => product > HERMES_CAP))
        throw new RangeError('Maximum BigInt size exceeded');
      return real.apply(this, given);
    });
  }
});
afterAll(() => vi.restoreAllMocks());

const LONGEST = `1.${'3'.repeat(9999)}`;
const inMetres = (value: string) =>
  convert({ category: 'length', from: 'foot', to: 'metre', value }, english, firstTable);

test.each([
  ['length', 'metre', 'foot', '4.37445'],
  ['temperature', 'celsius', 'fahrenheit', '34.4'],
  ['fuelEconomy', 'usMpg', 'litrePer100Km', '176.411'],
  ['currency', 'EUR', 'USD', '1.51'],
])('a number of 10,000 digits converts in %s, with any exponent', (category, from, to, result) => {
  const results = ['', 'e1000', 'e-1000'].map((exponent) => {
    const { value } = convert({ category, from, to, value: LONGEST + exponent }, english, firstTable);
    restate(value, english.notation);
    return detailsOf(value, english.notation).result;
  });
  expect(results[0]).toBe(result);
});

test('10,000 digits of base 36 come back as they were', () => {
  const digits = `${'Z'.repeat(9990)}.${'Z'.repeat(10)}`;
  expect(writeInBase(readInBase(digits, 36, english.notation).value, 36, english.notation)).toBe(digits);
});

test('arithmetic that would pass the cap is refused with the limit', () => {
  const tiny = `(${'1e-1000*'.repeat(10)}1)`;
  for (const value of [`${tiny}+${tiny}`, `${tiny}/${tiny}`, `${LONGEST}*${tiny}`, `${'9'.repeat(30_000)}万`])
    expect(inMetres(value).problem).toEqual({ code: 'amount-too-long', values: { limit: 10_000 } });
  expect(inMetres(`${LONGEST}*3+1`).problem).toBeUndefined();
});
