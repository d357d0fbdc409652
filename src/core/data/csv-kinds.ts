// What a table's cells look like. It only tells a header from the rows around it: no value is read by it.
import { inAscii } from '../numbers/digits';

const JUDGED_COLUMNS = 100;
const JUDGED_LENGTH = 40;

const PATTERNS = {
  /** Also what stands in a column of figures where there is none. */
  blank: /^[\s#.?–—-]*(?:n\/?a|nan|null|none|tb[acd]|unknown)?$/i,
  year: /^(?:19|20)\d\d$/,
  date: /^(?:\d{1,4}([./-])\d\d?\1\d|\d{4}年|\d\d?:\d\d|(?:\d\d?[ .-]+\p{L}{3,}|\p{L}{3,}\.? \d\d?)[ ,.-]+\d{4}\b)/u,
  /** An account's number: an IBAN, a masked one, or many bare digits. */
  code: /^(?:[A-Z]{2}\d\d[\dA-Z ]{8,}|[*xX•]{2,}[ -]?\d+|\d{5,})$/,
  /** With any country's marks, and a sign, currency or short unit. */
  number: /^(?:[A-Z]{3} (?=.*[.,])|[A-Z]{1,2}\$)?[^\p{L}\d]{0,3}\d[^\p{L}]*(?: \p{L}{1,3}|\p{Lo})?$/u,
};

export type Kind = keyof typeof PATTERNS | 'word';

const KINDS = Object.keys(PATTERNS) as (keyof typeof PATTERNS)[];

export const kindsOf = (cells: string[]): Kind[] =>
  cells.slice(0, JUDGED_COLUMNS).map((cell) => {
    const text = inAscii(cell.trim().slice(0, JUDGED_LENGTH));
    return KINDS.find((kind) => PATTERNS[kind].test(text)) ?? 'word';
  });

export const isFigure = (kind: Kind = 'blank'): boolean => kind !== 'blank' && kind !== 'word';

/** Several words side by side. The corner above a column of labels, or a sheet's margin, may be blank. */
export function areNames(kinds: Kind[]): boolean {
  const names = kinds.slice(kinds.findIndex((kind) => kind !== 'blank'));
  return names.length > 1 && names.every((kind) => kind === 'word');
}
