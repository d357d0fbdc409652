import type Fraction from 'fraction.js';
import { ONE } from '../../numbers/exact';
import { evaluate, LONGEST_AMOUNT, type WrittenUnit } from '../../numbers/expression';
import { normalise } from '../../numbers/notation';
import { tooLong } from '../../numbers/numeral';
import { Failure } from '../../problems';
import type { Category } from '../categories';
import { measureOf, MEASURES, MINOR_UNITS } from '../measures';
import { isWeight } from '../scales';
import type { Dialect } from './dialect';
import { plainHanAmount } from './han-amount';
import { plainPrice } from './price';
import type { Match } from './vocabulary';

export interface Amount {
  amount: Fraction;
  /** The first unit that the text names, in which `amount` is counted. */
  named: Match | undefined;
}

/** How many colons a value can have: 1:30:15 hours, but only 5:30 minutes. */
const COLONS: Partial<Record<string, number>> = {
  hour: 2,
  degree: 2,
  minute: 1,
  minutePerKilometre: 1,
  minutePerMile: 1,
};

/** "40 m2" and "40 ft2" are areas, never a length and a bit. "5ft2" may be a height. */
const UNRAISED_POWER = /( ft|(?<![a-z])m|(?<=\d ?)\u0645|(?<=\d\d ?)米)([23])(?![\w.,"]|\/\d)/gi;

/** On a drawing, 5'-11" is five feet and eleven inches. */
const FEET_DASH = /('|ft(?=-)) ?- ?(?=(?:1[01]|\d)(?!\d)[\d ./,-]{0,12}(?:"|in\b|$))/gi;

/** "2-3 cups" is no subtraction. */
const RANGE = /^\d[\d.,/ ]*-[\d.,/ ]+[^\d.,/ ]\D*$/;

/** Whether amounts of the two can be added. */
function addsUp(category: Category, first: string, next: string): boolean {
  const isLinear = (id: string) => MEASURES.has(id) && !measureOf(id).reciprocal;
  return (
    category !== 'temperature' && isLinear(first) && isLinear(next) && isWeight(first) === isWeight(next)
  );
}

/** Reads a value that may name units of its category: "1 3/4", "5 ft 11 in". `unit` is that of a bare number. */
export function readAmount(typed: string, category: Category, dialect: Dialect, unit?: string): Amount {
  if (typed.length > LONGEST_AMOUNT) throw tooLong();
  const written = dialect
    .withoutAnd(normalise(typed, dialect.notation.decimal))
    .replace(UNRAISED_POWER, '$1^$2')
    .replace(FEET_DASH, '$1 ');
  const plain = plainHanAmount(written);
  const text = category === 'currency' ? plainPrice(plain, dialect.units(category)) : plain;
  let named: Match | undefined;

  function readUnit(start: number): WrittenUnit | null {
    const match = dialect.units(category).at(text, start);
    if (!match) return null;
    const first = (named ??= match).id;
    if (match.id !== first && !addsUp(category, first, match.id)) return null;
    const sizeOf = (id: string) => (id === first ? ONE : measureOf(id).size.div(measureOf(first).size));
    const minor = MINOR_UNITS[match.id];
    return { end: match.end, size: sizeOf(match.id), minor: minor && sizeOf(minor) };
  }

  const amount = evaluate(text, dialect.notation, readUnit);
  const colons = /:\d+:/.test(text) ? 2 : Number(text.includes(':'));
  if (colons > (COLONS[named?.id ?? unit ?? ''] ?? 0)) throw new Failure('amount-invalid');
  if (amount.lt(0) && RANGE.test(text)) throw new Failure('amount-range');
  return { amount, named };
}
