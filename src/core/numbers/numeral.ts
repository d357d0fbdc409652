import type Fraction from 'fraction.js';
import { LIMITS } from '../limits';
import { Failure } from '../problems';
import { exact } from './exact';
import type { Notation } from './notation';

/** In threes, or in India's twos before a last three. */
const GROUPED = /^[1-9]\d{0,2}([., '])(?:(?:\d{3}\1)*|(?:\d{2}\1)+)\d{3}$/;

/** Splits a numeral at its decimal mark. Only a lone mark before three digits needs the notation to settle it. */
function splitAtDecimal(numeral: string, { decimal, group }: Notation): [string, string] {
  const position = Math.max(numeral.lastIndexOf('.'), numeral.lastIndexOf(','));
  const mark = numeral[position];
  if (!mark) return [numeral, ''];
  if (GROUPED.test(numeral)) {
    if (mark === group || numeral.indexOf(mark) < position) return [numeral, ''];
    if (mark !== decimal) throw new Failure('amount-ambiguous', { text: numeral });
  }
  return [numeral.slice(0, position), numeral.slice(position + 1)];
}

export function checkExponent(exponent: number): number {
  if (Math.abs(exponent) <= LIMITS.numberExponent) return exponent;
  throw new Failure('amount-exponent', { limit: LIMITS.numberExponent });
}

export const tooLong = () => new Failure('amount-too-long', { limit: LIMITS.numberDigits });

/** Reads digits with their decimal and grouping marks, times a power of ten. */
export function readNumeral(numeral: string, exponent: number, notation: Notation): Fraction {
  const [grouped, part] = splitAtDecimal(numeral, notation);
  const whole = grouped.replace(/\D/g, '');
  const mark = numeral[grouped.length];
  const wellGrouped = GROUPED.test(grouped) && !(mark && grouped.includes(mark));
  if (whole !== grouped && !wellGrouped) throw new Failure('amount-invalid');
  if (whole.length + part.length > LIMITS.numberDigits) throw tooLong();
  return exact(`${whole}.${part}e${checkExponent(exponent)}`);
}
