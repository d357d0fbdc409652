import { normalise } from '../../numbers/notation';
import { LETTER, spellingKey } from './spelling';

/** A way to write something, and its id. Where two are spelt alike, the earlier wins. */
export type Term = readonly [text: string, id: string];

export interface Match {
  id: string;
  start: number;
  end: number;
  /** It is a symbol with its capitals right, which tells Nm from nm. */
  isExact: boolean;
}

export interface Vocabulary {
  /** The id that the whole text names. */
  idOf(text: string): string | undefined;
  /** The longest term that starts here. */
  at(text: string, start: number): Match | null;
  /** The first term anywhere in the text. */
  find(text: string): Match | null;
}

const LONGEST_TERM = 60;

/** Milli or mega: a guess at these would be wrong a billion times over. */
const NEEDS_ITS_CAPITALS = /^(?:M[mgs]|m(?:Pa|Wh|Hz|eV|w|j|n))$/;

/** A symbol with a point inside it may have one at its end too. */
const DOTTED = /\..\.$/;

const splitsWord = (text: string, position: number) =>
  LETTER.test(text[position - 1] ?? '') && LETTER.test(text[position] ?? '');

const canStartTerm = (text: string, start: number): boolean =>
  !splitsWord(text, start) && !/[\s\d.,_()*+-]/.test(text[start] ?? ' ');

/** A key drops signs and brackets, which at a term's end belong to the arithmetic around it. */
function canEndTerm(text: string, start: number, end: number): boolean {
  const last = text[end - 1] ?? '';
  if (last === ')') return text.slice(start, end).includes('(');
  if (last === '.') return !/\d/.test(text[end] ?? '');
  return !splitsWord(text, end) && !/[\s_(*^-]/.test(last);
}

const firstWins = (terms: Term[], keyOf: (text: string) => string) =>
  new Map(terms.map(([text, id]) => [keyOf(text), id] as const).reverse());

export function createVocabulary(symbols: Term[], names: Term[]): Vocabulary {
  const exact = firstWins(symbols, normalise);
  const loose = firstWins([...symbols, ...names], spellingKey);

  const symbolIdOf = (text: string) =>
    exact.get(text) ?? (DOTTED.test(text) ? exact.get(text.slice(0, -1)) : undefined);
  const idOf = (text: string) =>
    symbolIdOf(text) ?? (NEEDS_ITS_CAPITALS.test(text) ? undefined : loose.get(spellingKey(text)));

  function at(text: string, start: number): Match | null {
    if (!canStartTerm(text, start)) return null;
    for (let end = Math.min(text.length, start + LONGEST_TERM); end > start; end--) {
      const term = text.slice(start, end);
      const id = canEndTerm(text, start, end) && idOf(term);
      if (id) return { id, start, end, isExact: symbolIdOf(term) !== undefined };
    }
    return null;
  }

  function find(text: string): Match | null {
    for (let start = 0; start < text.length; start++) {
      const match = at(text, start);
      if (match) return match;
    }
    return null;
  }

  return { idOf, at, find };
}
