/** Arabic-Indic, Persian and full-width digits. Each block's zero is at a multiple of 16. */
const OTHER_DIGIT = /[\u0660-\u0669\u06f0-\u06f9\uff10-\uff19]/g;

export const toAsciiDigits = (text: string): string =>
  text.replace(OTHER_DIGIT, (digit) => String(digit.charCodeAt(0) % 16));

const ARABIC_DECIMAL_MARK = '\u066b';

export const inAscii = (text: string): string =>
  toAsciiDigits(text.normalize('NFKC')).replace(ARABIC_DECIMAL_MARK, '.').trim();
