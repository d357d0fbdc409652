import { LIMITS } from '../limits';
import type { Report } from './report';
import { JSON_NUMBER, Numeral, type Scalar } from './value';

const WORDS = new Map<string, Scalar>([
  ...['', '~', 'null', 'Null', 'NULL'].map((word) => [word, null] as const),
  ...['true', 'True', 'TRUE'].map((word) => [word, true] as const),
  ...['false', 'False', 'FALSE'].map((word) => [word, false] as const),
]);
const MAY_BE_NUMBER = /^[-+.\d]/;
/** Leading zeros, which YAML 1.1 reads as octal and 1.2 drops, and the numbers that JSON has no way to write. */
const KEPT_AS_TEXT = /^[-+]?(?:0\d+(?:\.\d*)?(?:e[-+]?\d+)?|\.inf|\.nan)$/i;
const DECIMAL = /^(?:\+|(-))?(?=\.?\d)(\d*)(?:\.|(\.\d+))?([eE][-+]?\d+)?$/;
const OTHER_BASE = /^0(?:x[\da-fA-F]+|o[0-7]+)$/;

function inJsonSpelling(text: string): string | null {
  if (OTHER_BASE.test(text)) return text.length > LIMITS.numberDigits ? null : String(BigInt(text));
  const match = DECIMAL.exec(text);
  if (!match) return null;
  const [, sign = '', whole, fraction = '', exponent = ''] = match;
  return sign + (whole || '0') + fraction + exponent;
}

/** What an unquoted value means in YAML 1.2, where "no" and "2024-05-02" are text. */
export function plainScalar(text: string, report: Report, at: number): Scalar {
  if (!MAY_BE_NUMBER.test(text)) return WORDS.has(text) ? (WORDS.get(text) ?? null) : text;
  if (JSON_NUMBER.test(text)) return new Numeral(text);
  if (KEPT_AS_TEXT.test(text)) {
    report.warn('yaml-kept-as-text', { text }, at);
    return text;
  }
  const number = inJsonSpelling(text);
  if (number === null) return text;
  report.warn('yaml-respelled', { text, number }, at);
  return new Numeral(number);
}
