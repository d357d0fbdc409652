import Fraction from 'fraction.js';
import { LIMITS } from '../limits';
import { LONGEST_AMOUNT } from '../numbers/expression';
import { normalise, type Notation } from '../numbers/notation';
import { readNumeral, tooLong } from '../numbers/numeral';
import { Failure } from '../problems';

const DIGITS = '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ';
export const BASES = Array.from({ length: DIGITS.length - 1 }, (_, index) => index + 2);
export const COMMON_BASES = [10, 16, 2, 8] as const;

/** A fraction that neither ends nor repeats within this many places is cut there. */
export const PLACES_SHOWN = 64;

const PREFIXES: [RegExp, number][] = [
  [/^(?:0x|&h|\\x|[#$])/i, 16],
  [/^0o/i, 8],
  [/^(?:0b|%)/i, 2],
];
const NAMED_BASE = /^(\d{1,2})#/;
const SEPARATORS = /[ _':]/g;
/** Whole digits, places, and repeating places in brackets. */
const POSITIONAL = /^(?=\.?\(?\w)(\w*)(?:\.(\w*)(?:\((\w+)\))?)?$/;
const DECIMAL = /^((?=[.,]?\d)[\d., ']+)(?:e([+-]?\d+))?$/i;

/** A prefix overrules the chosen base, unless it is digits of that base: 0B1 is a hexadecimal number too. */
function withoutPrefix(text: string, chosen: number): [body: string, base: number] {
  const [named = '', base] = NAMED_BASE.exec(text) ?? [];
  if (BASES.includes(Number(base))) return [text.slice(named.length), Number(base)];
  const prefix = PREFIXES.find(([pattern]) => pattern.test(text));
  const isDigits = text.startsWith('0') && parseInt(text.charAt(1), DIGITS.length) < chosen;
  return prefix && !isDigits ? [text.replace(prefix[0], ''), prefix[1]] : [text, chosen];
}

function wholeOf(digits: string, base: number): bigint {
  let value = 0n;
  for (const digit of digits) value = value * BigInt(base) + BigInt(DIGITS.indexOf(digit));
  return value;
}

function readPositional(body: string, base: number, { decimal }: Notation): Fraction {
  const text = body
    .replace(SEPARATORS, '')
    .replace(decimal, '.')
    .replace(/[a-z]+/g, (run) => run.toUpperCase());
  const stranger = new RegExp(`[^${DIGITS.slice(0, base)}.()]`, 'u').exec(text);
  if (stranger) throw new Failure('base-digit', { digit: stranger[0], base });
  const [all, whole = '', places = '', repeating = ''] = POSITIONAL.exec(text) ?? [];
  if (!all) throw new Failure('base-invalid');
  if ((whole + places + repeating).length > LIMITS.numberDigits) throw tooLong();

  const scaleOf = ({ length }: string) => wholeOf(`1${'0'.repeat(length)}`, base);
  const period = repeating ? scaleOf(repeating) - 1n : 1n;
  return new Fraction(
    wholeOf(whole + places, base) * period + wholeOf(repeating, base),
    scaleOf(places) * period,
  );
}

/** The exact value of a number, the base that it turned out to be in, and its text without a prefix. */
export function readInBase(typed: string, chosen: number, notation: Notation) {
  if (typed.length > LONGEST_AMOUNT) throw tooLong();
  const text = normalise(typed, notation.decimal);
  const [body, base] = withoutPrefix(text.replace(/^[+-] ?/, ''), chosen);
  const [, numeral, exponent = '0'] = (base === 10 && DECIMAL.exec(body.replaceAll('_', ''))) || [];
  const size = numeral
    ? readNumeral(
        numeral.replace(/[.,][\d ']*$/, (places) => places.replace(SEPARATORS, '')),
        Number(exponent),
        notation,
      )
    : readPositional(body, base, notation);
  const sign = text.startsWith('-') ? '-' : '';
  return { value: sign ? size.neg() : size, base, unprefixed: sign + body };
}

/** A fraction ends in a base when its denominator has no factor that the base lacks. */
function endsIn(denominator: bigint, radix: bigint): boolean {
  let rest = denominator;
  for (let factor = radix; factor > 1n; factor -= 1n)
    while (radix % factor === 0n && rest % factor === 0n) rest /= factor;
  return rest === 1n;
}

/** Long division. A remainder that comes again starts the repeating places. */
function placesOf(numerator: bigint, denominator: bigint, radix: bigint): string {
  const ends = endsIn(denominator, radix);
  const remainders: bigint[] = [];
  let places = '';
  for (let rest = numerator; rest > 0n;) {
    if (!ends) {
      const since = remainders.indexOf(rest);
      if (since >= 0) return `${places.slice(0, since)}(${places.slice(since)})`;
      if (remainders.push(rest) > PLACES_SHOWN) return `${places}…`;
    }
    const digit = (rest * radix) / denominator;
    places += DIGITS.charAt(Number(digit));
    rest = rest * radix - digit * denominator;
  }
  return places;
}

/** "-FF.8", with repeating places in brackets, "0.0(0011)", and an ellipsis where it had to be cut. */
export function writeInBase(value: Fraction, base: number, { decimal }: Notation): string {
  const { n, d } = value;
  const places = placesOf(n % d, d, BigInt(base));
  return (value.lt(0) ? '-' : '') + (n / d).toString(base).toUpperCase() + (places && decimal + places);
}

/** With the whole part in groups, for reading: threes in decimal and octal, and otherwise fours. */
export function grouped(digits: string, base: number): string {
  const size = base === 10 || base === 8 ? 3 : 4;
  return digits.replace(/\w+/, (whole) =>
    whole.replace(/\B/g, (_, at: number) => ((whole.length - at) % size === 0 ? ' ' : '')),
  );
}
