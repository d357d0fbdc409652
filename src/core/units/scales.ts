import type Fraction from 'fraction.js';
import { rateOf, type RateTable } from '../currency/rate-table';
import { exact } from '../numbers/exact';
import { Failure } from '../problems';
import type { UnitEntry } from './categories';
import { DENSITIES } from './ingredients';
import { MEASURED, measureOf } from './measures';
import type { Scale } from './measures/measure';

export const isWeight = (unit: string): boolean => unit in MEASURED.mass;

const toBase = (amount: Fraction, { size, offset, reciprocal }: Scale) =>
  reciprocal ? size.div(amount) : (offset ? amount.add(offset) : amount).mul(size);

function fromBase(base: Fraction, { size, offset, reciprocal }: Scale) {
  if (reciprocal) return size.div(base);
  return offset ? base.div(size).sub(offset) : base.div(size);
}

function currencyScale(code: string, table: RateTable): Scale {
  const rate = rateOf(table, code);
  if (rate === undefined) throw new Failure('no-rate', { currency: code });
  return { size: exact(rate).inverse() };
}

/** Between kilograms and cubic metres of an ingredient. */
function throughIngredient(base: Fraction, { from, variant = '' }: Omit<UnitEntry, 'value'>) {
  const density = DENSITIES.get(variant);
  if (!density) throw new Failure('needs-ingredient');
  return isWeight(from) ? base.div(density) : base.mul(density);
}

/** Converts exactly, by way of the category's base unit. */
export function convertAmount(amount: Fraction, units: Omit<UnitEntry, 'value'>, table: RateTable): Fraction {
  const { category, from, to } = units;
  const scaleOf = (unit: string) => (category === 'currency' ? currencyScale(unit, table) : measureOf(unit));
  const [source, target] = [scaleOf(from), scaleOf(to)];
  if (amount.lte(0)) {
    if (category === 'fuelEconomy') throw new Failure('fuel-not-positive');
    if (source.reciprocal ?? target.reciprocal) throw new Failure('pace-not-positive');
  }
  const base = toBase(amount, source);
  if (category === 'temperature' && base.lt(0)) throw new Failure('below-absolute-zero');
  return fromBase(isWeight(from) === isWeight(to) ? base : throughIngredient(base, units), target);
}
