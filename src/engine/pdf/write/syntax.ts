import { bytesToHex } from '@noble/hashes/utils.js';

/** Printable ASCII but for the delimiters and "#". */
const UNFIT_FOR_NAME = /[^!-~]|[#%()/<>[\]{}]/g;
const [FIRST_PRINTABLE, LAST_PRINTABLE] = [0x20, 0x7e];
const MOST_DECIMALS = 20;

export const nameSyntax = (name: string): string =>
  `/${name.replace(UNFIT_FOR_NAME, (byte) => `#${byte.charCodeAt(0).toString(16).toUpperCase().padStart(2, '0')}`)}`;

export function stringSyntax(bytes: Uint8Array): string {
  let text = '';
  for (const byte of bytes) {
    if (byte < FIRST_PRINTABLE || byte > LAST_PRINTABLE) return `<${bytesToHex(bytes)}>`;
    text += String.fromCharCode(byte);
  }
  return `(${text.replace(/[()\\]/g, '\\$&')})`;
}

/** PDF has no exponents. */
export function numberSyntax(number: number): string {
  const text = String(number);
  if (!text.includes('e')) return text;
  return number.toLocaleString('en', { useGrouping: false, maximumFractionDigits: MOST_DECIMALS });
}

/** A number of two bytes, for a hexadecimal string. */
export const hexCode = (code: number): string => code.toString(16).padStart(4, '0');

/** A text as UTF-16, for the same. */
export const hexText = (text: string): string => text.replace(/[^]/g, (unit) => hexCode(unit.charCodeAt(0)));

/** The root of a flat tree of these page objects. */
export const pageTreeSyntax = (pages: number[]): string =>
  `<</Type/Pages/Count ${pages.length}/Kids[${pages.map((page) => `${page} 0 R`).join(' ')}]>>`;
