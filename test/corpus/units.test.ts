import { expect, test } from 'vitest';
import firstTable from '../../src/core/currency/first-table.json';
import { exact } from '../../src/core/numbers/exact';
import { MEASURES, measureOf } from '../../src/core/units/measures';
import { convertAmount } from '../../src/core/units/scales';
import { judge } from './corpus';
import { GNU_NAMES } from './gnu-unit-names';

const { K: temperatures, ...byBase } = GNU_NAMES;

async function expectAgreement(ours: number, have: string, want: string) {
  const theirs = Number(await judge('units', '--terse', '--digits', '15', '--', have, want));
  expect(Math.abs(ours / theirs - 1), `${ours} against ${theirs}`).toBeLessThan(5e-13);
}

test('every unit is checked', () => {
  expect(Object.values(GNU_NAMES).flatMap(Object.keys).sort()).toEqual([...MEASURES.keys()].sort());
});

const factors = Object.entries(byBase).flatMap(([base, names]) =>
  Object.entries(names).map(([id, name]) => [id, name, base]),
);

test.each(factors)('%s is %s', async (id, name, base) => {
  const { size, reciprocal } = measureOf(id);
  await expectAgreement(size.valueOf(), reciprocal ? `1/(${name})` : name, base);
});

const scales = Object.keys(temperatures);

test.each(scales.flatMap((from) => scales.map((to) => [from, to])))('37.5 %s in %s', async (from, to) => {
  const ours = convertAmount(exact(37.5), { category: 'temperature', from, to }, firstTable);
  await expectAgreement(ours.valueOf(), `${temperatures[from]}(37.5)`, temperatures[to]);
});
