import type Fraction from 'fraction.js';
import type { RateTable } from '../currency/rate-table';
import { ONE } from '../numbers/exact';
import { attempt, type Outcome } from '../outcome';
import { Failure } from '../problems';
import { chartOf, isSized, type UnitEntry } from './categories';
import { readAmount } from './reading/amount';
import type { Dialect } from './reading/dialect';
import { convertAmount } from './scales';
import { equivalentSize, readSize } from './sizes/look-up';

/** An exact amount, or a size as its chart writes it. */
export type Value = Fraction | string;

export interface Conversion {
  /** With the units in force: a value such as "5 ft" overrules the chosen one. */
  entry: UnitEntry;
  namesUnits: boolean;
  amount: Value;
  result: Value;
  /** What one unit of a currency gives. */
  rate?: Fraction;
  /** Throws a `Failure` where the amount has no value in that unit. */
  inUnit(unit: string): Value;
}

function readSized(entry: UnitEntry, { notation }: Dialect): Omit<Conversion, 'result'> {
  const chart = chartOf(entry);
  if (!chart) throw new Failure('needs-wearer');
  const amount = readSize(entry.value, notation);
  return { entry, namesUnits: false, amount, inUnit: (to) => equivalentSize(chart, amount, entry.from, to) };
}

function readCounted(chosen: UnitEntry, dialect: Dialect, table: RateTable): Omit<Conversion, 'result'> {
  const { amount, named } = readAmount(chosen.value, chosen.category, dialect, chosen.from);
  const from = named?.id ?? chosen.from;
  const entry = { ...chosen, from, to: from === chosen.to ? chosen.from : chosen.to };
  const inUnit = (to: string) => convertAmount(amount, { ...entry, to }, table);
  const rate = entry.category === 'currency' ? convertAmount(ONE, entry, table) : undefined;
  return { entry, namesUnits: named !== undefined, amount, rate, inUnit };
}

export function convert(entry: UnitEntry, dialect: Dialect, table: RateTable): Outcome<Conversion> {
  return attempt(() => {
    const reading = isSized(entry.category) ? readSized(entry, dialect) : readCounted(entry, dialect, table);
    return { ...reading, result: reading.inUnit(reading.entry.to) };
  });
}
