import fc from 'fast-check';
import Fraction from 'fraction.js';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { openNodeSqlite } from '../../dev/convert/node-sqlite';
import { dialectFor } from '../../dev/convert/text-command';
import { standInRateSource } from '../../dev/stand-ins/rates';
import { EMPTY_DRAFT } from '../../src/core/bench/draft';
import firstTable from '../../src/core/currency/first-table.json';
import { openRates } from '../../src/core/currency/rates';
import { createHistory } from '../../src/core/history/history';
import { openDatabase } from '../../src/core/storage/database';
import { CATEGORIES, FIRST_PAIRS, isSized, unitsOf } from '../../src/core/units/categories';
import { convert } from '../../src/core/units/conversion';
import { detailsOf, entryOf, summaryOf } from '../../src/core/units/details';
import { plainValue } from '../../src/core/units/display';
import { swapped, withUnit } from '../../src/core/units/edits';
import { likelyTarget } from '../../src/core/units/reading/likely-target';
import { readPhrase } from '../../src/core/units/reading/phrase';
import { restate } from '../../src/core/units/restate';
import { convertAmount } from '../../src/core/units/scales';
import { CHARTS } from '../../src/core/units/sizes/charts';
import { equivalentSize, readSize, sizesIn } from '../../src/core/units/sizes/look-up';
import { openUnitMode } from '../../src/core/units/unit-mode';

const english = dialectFor('en');
const { notation } = english;
const TABLE = {
  base: 'EUR',
  date: '2024-05-02',
  rates: { USD: 1.07, GBP: 0.85, JPY: 164.62, KWD: 0.3291, IDR: 17000 },
};

const entry = (phrase: string) => readPhrase(phrase, english).value;
const conversion = (phrase: string) => convert(entry(phrase), english, TABLE).value;

test('any amount comes back exactly from any other unit, also by way of a third', () => {
  const triples = fc
    .constantFrom(...CATEGORIES.filter((category) => !isSized(category)))
    .chain((category) => {
      const unit = fc.constantFrom(...unitsOf({ category }));
      return fc.tuple(fc.constant(category), unit, unit, unit);
    });
  const positive = fc.bigInt(1n, 10n ** 25n);
  fc.assert(
    fc.property(triples, positive, positive, ([category, first, second, third], top, bottom) => {
      const step = (amount: Fraction, from: string, to: string) =>
        convertAmount(amount, { category, from, to, variant: 'honey' }, firstTable);
      const amount = new Fraction(top, bottom);
      return step(step(step(amount, first, second), second, third), third, first).equals(amount);
    }),
    { numRuns: 2000 },
  );
});

test('first pairs and likely targets stay inside their category', () => {
  for (const category of CATEGORIES) {
    const { from, to, variant } = FIRST_PAIRS[category];
    const units = unitsOf({ category, variant });
    expect(units).toEqual(
      expect.arrayContaining([from, to, ...units.map((unit) => likelyTarget(category, unit))]),
    );
  }
});

test('every size can be typed, and leads back to itself', () => {
  for (const chart of Object.values(CHARTS).flatMap(Object.values)) {
    for (const system of Object.keys(chart)) {
      expect(sizesIn(chart, system)).toHaveLength(sizesIn(chart, 'sizeUs').length);
      for (const size of sizesIn(chart, system)) {
        const [american] = equivalentSize(
          chart,
          readSize(size.toLowerCase(), notation),
          system,
          'sizeUs',
        ).split(' / ');
        expect(equivalentSize(chart, american, 'sizeUs', system)).toBe(size);
      }
    }
  }
});

test.each([
  ['1 mi to km', '1.609344', undefined],
  ['1 mpg to L/100 km', '235.215', '≈ 235.214583333333 L/100 km'],
  ['180 cm to ft', '5.90551', '≈ 5 ft 10.9 in'],
  ['182.87 cm to ft', '5.99967', '≈ 6 ft'],
  ['158 lb to st', '11.2857', '11 st 4 lb'],
  ['10 mm to in', '0.393701', '≈ 25/64 in'],
  ['5415 s to h', '1.50417', '1 h 30 min 15 s'],
  ['11 km/h to min/km', '5.45455', '≈ 5:27 min/km'],
  ['10 EUR to USD', '10.70', '1 EUR = 1.07 USD'],
  ['10 USD to GBP', '7.94', '1 USD = 0.794393 GBP'],
  ['10 EUR to JPY', '1646', '1 EUR = 164.62 JPY'],
  ['10 EUR to KWD', '3.291', '1 EUR = 0.3291 KWD'],
  ['1 IDR to EUR', '0.0000588', '1 IDR = 0.0000588235 EUR'],
  ['women dress M letter to US', '10 / 12', undefined],
])('%s shows %s', (phrase, result, restated) => {
  const shown = conversion(phrase);
  expect([plainValue(shown.result, shown.entry.to), restate(shown, notation)]).toEqual([result, restated]);
});

test('a value that names its unit overrules the chosen one, until another is chosen', () => {
  const typed = convert(
    { category: 'length', value: `5'6"`, from: 'centimetre', to: 'foot' },
    english,
    TABLE,
  ).value;
  const shown = { entry: typed.entry, conversion: typed };
  expect(typed.entry).toMatchObject({ from: 'foot', to: 'centimetre' });
  expect(swapped(shown, notation)).toMatchObject({ value: '167.64', from: 'centimetre', to: 'foot' });
  expect(withUnit(shown, 'from', 'yard', notation)).toMatchObject({ value: '5.5', from: 'yard' });
});

test('an entry keeps its number when the phone’s notation changes', () => {
  const details = JSON.parse(JSON.stringify(detailsOf(conversion('1,500 m to km'), notation)));
  const german = dialectFor('de');
  expect(entryOf(details, notation).value).toBe('1,500');
  expect(entryOf(details, german.notation).value).toBe('1500');
  expect(summaryOf(details, german)).toBe('1.500 m = 1,5 km');
});

test('one entry is saved 1.5 s after typing stops, and each category remembers its pair', async () => {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const db = await openDatabase(openNodeSqlite());
  const now = () => new Date();
  const history = createHistory(db, now, async () => {});
  const bench = { draft: createStore(() => EMPTY_DRAFT) };
  const rates = await openRates(db, { rateSource: standInRateSource, online: createStore(() => true), now });
  const units = await openUnitMode({ db, bench, history, rates });
  const saved = async () =>
    (await history.list({ filter: 'units', limit: 9 })).map((row) => summaryOf(row, english));
  async function type(value: string, pause: number) {
    units.enter({ ...entry('1 mi to km'), value }, english);
    await vi.advanceTimersByTimeAsync(pause);
  }

  for (const value of ['2', '26', '26.', '26.2']) await type(value, 1499);
  expect(await saved()).toEqual([]);
  await vi.advanceTimersByTimeAsync(1);
  await type('26.25', 100);
  for (const value of ['26.2x', '', '26.2']) await type(value, 2000);
  expect(await saved()).toEqual(['26.2 mi = 42.1648128 km']);

  units.load(entry('3 st to kg'));
  await vi.advanceTimersByTimeAsync(2000);
  const relaunched = await openUnitMode({ db, bench, history, rates });
  expect(relaunched.state.getState().entry).toMatchObject({ category: 'mass', from: 'stone', value: '' });
  expect(relaunched.entryFor('length')).toMatchObject({ from: 'mile', to: 'kilometre' });

  bench.draft.setState({ inspecting: 1 });
  expect(units.state.getState().shown).toBe(false);
});
