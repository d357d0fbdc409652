import { excerpt } from '../excerpt';
import { normalise } from '../numbers/notation';
import { Failure } from '../problems';

const LARGEST = 3999;
const SIGNS = Object.entries({
  M: 1000,
  CM: 900,
  D: 500,
  CD: 400,
  C: 100,
  XC: 90,
  L: 50,
  XL: 40,
  X: 10,
  IX: 9,
  V: 5,
  IV: 4,
  I: 1,
});

const outOfRange = () => new Failure('roman-range', { limit: LARGEST });

function toRoman(value: number): string {
  if (!Number.isInteger(value) || value < 1 || value > LARGEST) throw outOfRange();
  let [numeral, rest] = ['', value];
  for (const [sign, worth] of SIGNS) {
    numeral += sign.repeat(Math.floor(rest / worth));
    rest %= worth;
  }
  return numeral;
}

/** Each number has one right spelling, so a numeral is well formed when it is written back the same. */
function fromRoman(numeral: string): number {
  const stranger = /[^IVXLCDM]/u.exec(numeral);
  if (stranger) throw new Failure('roman-letter', { letter: stranger[0] });
  let [value, at] = [0, 0];
  for (const [sign, worth] of SIGNS) for (; numeral.startsWith(sign, at); at += sign.length) value += worth;
  if (toRoman(value) !== numeral) throw new Failure('roman-malformed', { numeral: excerpt(numeral) });
  return value;
}

/** Reads a number or a numeral, and gives both with the numeral's parts: M, CM, XC and IV for 1994. */
export function convertRoman(typed: string) {
  const text = normalise(typed).toUpperCase();
  const isNumber = /^[+-]?\d[\d., ']*$/.test(text);
  const value = isNumber ? Number(text.replace(/^([1-9])[., '](?=\d{3}$)/, '$1')) : fromRoman(text);
  const numeral = toRoman(value);
  const parts = [1000, 100, 10, 1]
    .map((place) => (value % (10 * place)) - (value % place))
    .filter((part) => part > 0)
    .map((part) => ({ value: part, numeral: toRoman(part) }));
  return { isNumber, result: isNumber ? numeral : String(value), parts };
}
