import { inAscii } from './digits';

const GROUPED = /^[1-9]\d{0,2}([., '’\u066c])\d{3}(?:\1\d{3})*$/;
const DECIMAL = /^(?:\d+[.,]?\d*|[.,]\d+)$/;

/**
 * Reads an option's value, zero or more, with either decimal mark. "1,500" is 1500 where only whole numbers make
 * sense; where fractions do, it is 1.5 in a language that writes it so, and otherwise ambiguous.
 */
export function readPlainNumber(
  typed: string,
  { decimal, language }: { decimal: boolean; language: string },
): number | 'invalid' | 'notWhole' | 'ambiguous' {
  const text = inAscii(typed);
  const separator = GROUPED.exec(text)?.[1];
  if (separator && !(decimal && DECIMAL.test(text))) return Number(text.replaceAll(separator, ''));
  if (separator && !inAscii((0.5).toLocaleString(language)).includes(separator)) return 'ambiguous';
  if (!DECIMAL.test(text)) return 'invalid';
  const value = Number(text.replace(',', '.'));
  return decimal || Number.isInteger(value) ? value : 'notWhole';
}
