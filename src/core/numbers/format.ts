import type Fraction from 'fraction.js';
import { powerOfTen } from './exact';
import type { Notation } from './notation';

/** A value that ends within `exact` significant digits is written whole. Any other is cut to `rounded`. */
export interface Precision {
  exact: number;
  rounded: number;
}

/** Between these powers of ten, a number is written without an exponent. */
const SMALLEST_PLAIN = -6;
const LARGEST_PLAIN = 14;

/** The size of a value in steps of its last decimal place, with halves rounded away from zero. */
function roundAt({ n, d }: Fraction, places: number) {
  const [top, bottom] = places < 0 ? [n, d * powerOfTen(-places)] : [n * powerOfTen(places), d];
  return { digits: String((2n * top + bottom) / (2n * bottom)), isExact: top % bottom === 0n };
}

/** The power of ten of the first digit. */
function magnitudeOf({ n, d }: Fraction): number {
  const guess = String(n).length - String(d).length;
  const reaches = guess < 0 ? n * powerOfTen(-guess) >= d : n >= d * powerOfTen(guess);
  return reaches ? guess : guess - 1;
}

function withPoint(digits: string, places: number): string {
  if (places <= 0) return digits + '0'.repeat(-places);
  const padded = digits.padStart(places + 1, '0');
  return `${padded.slice(0, -places)}.${padded.slice(-places)}`;
}

const signOf = (value: Fraction) => (value.lt(0) ? '-' : '');

/** A plain decimal, such as "1803.4" or "1.5e-9". Hermes's own formatting would pass through a double. */
export function toPlain(value: Fraction, precision: Precision): string {
  if (value.equals(0)) return '0';
  const magnitude = magnitudeOf(value);
  const largestPlain = Math.max(LARGEST_PLAIN, precision.rounded);
  const wholeDigits = magnitude <= largestPlain ? magnitude + 1 : 0;
  const { isExact } = roundAt(value, precision.exact - 1 - magnitude);
  const significant = Math.max(isExact ? precision.exact : precision.rounded, wholeDigits);

  const rounded = roundAt(value, significant - 1 - magnitude).digits;
  const exponent = magnitude + rounded.length - significant;
  const digits = rounded.replace(/0+$/, '');
  return exponent < SMALLEST_PLAIN || exponent > largestPlain
    ? `${signOf(value)}${withPoint(digits, digits.length - 1)}e${exponent}`
    : signOf(value) + withPoint(digits, digits.length - 1 - exponent);
}

/** A plain decimal with that many places, or `null` where it would show as zero or needs an exponent. */
export function toPlaces(value: Fraction, places: number): string | null {
  const { digits, isExact } = roundAt(value, places);
  if ((digits === '0' && !isExact) || digits.length - places > LARGEST_PLAIN + 1) return null;
  return signOf(value) + withPoint(digits, places);
}

/** A plain decimal as a field or a spreadsheet takes it. */
export const asTyped = (plain: string, { decimal }: Notation): string => plain.replaceAll('.', decimal);

const raised = (exponent: string) => exponent.replace(/./g, (sign) => '⁰¹²³⁴⁵⁶⁷⁸⁹'[Number(sign)] ?? '⁻');

/** A plain decimal as it is read: "1,803.4", "1.5×10⁻⁹". */
export const asShown = (plain: string, notation: Notation): string =>
  asTyped(plain, notation)
    .replace(/\d+/, (whole) => whole.replace(/\B(?=(?:\d{3})+$)/g, notation.group))
    .replace(/e(-?\d+)$/, (_, exponent: string) => `×10${raised(exponent)}`);
