import { toAsciiDigits } from './digits';

/** How the user's phone writes numbers. */
export interface Notation {
  decimal: '.' | ',';
  group: string;
}

/** Results are written in Latin digits, so Arabic's own marks give way to the point and the comma. */
export function notationOf(decimalMark: string | null, groupMark: string | null): Notation {
  const [decimal, other] = decimalMark === ',' ? ([',', '.'] as const) : (['.', ','] as const);
  return { decimal, group: groupMark && /^[\s'’]$/.test(groupMark) ? groupMark : other };
}

const INVISIBLE = /[\u061c\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
const DRAWN_FRACTION = /(?:(\d)-)?([¼-¾⅐-⅞]|[⁰¹²³⁴-⁹]+[⁄/][₀-₉]+)/g;
const SUPERSCRIPT = /[⁻⁰¹²³⁴-⁹]+/g;
const ARABIC_DECIMAL_MARK = /\u066b/g;

const LOOKALIKES: [RegExp, string][] = [
  [/[′’‘`]/g, "'"],
  [/''|[“”]/g, '"'],
  [/[−–—‐]/g, '-'],
  [/[⁄∕÷]/g, '/'],
  [/×/g, '*'],
  [/。/g, '.'],
  [/\u060c/g, ','],
  // Line breaks and tabs stay, so that a pasted column or row of numbers is not taken for one.
  [/[ \u066c]+/g, ' '],
];

/** Brings the many ways to type a digit, sign or mark down to one each. */
export function normalise(text: string, decimal = '.'): string {
  // NFKC alone would turn 1½ into 11/2, 10³ into 103 and º into o.
  const folded = toAsciiDigits(text)
    .replace(INVISIBLE, '')
    .replace(DRAWN_FRACTION, (_, whole: string = '', part: string) => `${whole} ${part.normalize('NFKC')}`)
    .replace(SUPERSCRIPT, '^$&')
    .replace(/[º˚]/g, '°')
    .replace(ARABIC_DECIMAL_MARK, decimal)
    .normalize('NFKC');
  return LOOKALIKES.reduce((result, [marks, plain]) => result.replace(marks, plain), folded).trim();
}
