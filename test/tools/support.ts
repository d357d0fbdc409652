import fc from 'fast-check';
import { convertText } from '../../src/core/data/convert';
import { problemOf } from '../../src/core/problems';

export const ENGLISH = { decimal: '.', group: ',' } as const;
export const GERMAN = { decimal: ',', group: '.' } as const;

export function convert(given: string, from, to, options = {}) {
  const { text, warnings } = convertText(given, { from, to, ...options });
  const compact = text.replace(/\n */g, '').replaceAll('": ', '":');
  return { text, compact, warnings, codes: warnings.map(({ code }) => code) };
}

export function readTable(csv: string, options = {}) {
  const { text, codes } = convert(csv, 'csv', 'json', options);
  return { rows: JSON.parse(text), codes };
}

export function failureOf(work: () => unknown) {
  try {
    return { gave: work() };
  } catch (error) {
    return problemOf(error);
  }
}

const AWKWARD = [
  ...'"\',;|\t\n\r #:-?[]{}&*!>%@`~\\=.e_0a\u00a0\u0085\u2028\ufeff\0é😀',
  '\r\n',
  ': ',
  ' #',
  '---',
  '<<',
  'sep=',
  '```',
];
const LOOKALIKES = [
  'no',
  'null',
  'true',
  'Off',
  '007',
  '1e3',
  '0x1F',
  '1_000',
  '12:30',
  '2024-05-02',
  '.inf',
];

/** Text that leans to what some format gives a meaning. */
export const anyText = fc.oneof(
  fc.string({ unit: fc.constantFrom(...AWKWARD, ...LOOKALIKES), maxLength: 5 }),
  fc.string({ unit: fc.constantFrom(...'ab \n#:'), maxLength: 8 }),
  fc.string({ unit: 'binary' }),
);
