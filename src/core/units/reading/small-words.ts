import { normalise } from '../../numbers/notation';
import { LETTER } from './spelling';

/** The words of a phrase that are neither number nor unit. */
export interface SmallWords {
  /** Takes words such as "convert" and "of" off both ends. Inside, they may be part of a name. */
  trim(text: string): string;
  /** Every way to cut the text in two at a word such as "to", the last one first. Both sides are trimmed. */
  cuts(text: string): [before: string, after: string][];
  /** "5 feet and 11 inches" and "1 and 1/2" without their "and". */
  withoutAnd(text: string): string;
}

const ARROWS = ['->', '=>', '→', '=', '>'];
const PUNCTUATION = ['?', '¿', '\u061f', '!', '=', '~', '≈'];

/** No phrase has more, and trying every one of a long text would be slow. */
const MOST_CUTS = 4;

/** Anywhere but between two letters. */
const EDGE = `(?!(?<=${LETTER.source})${LETTER.source})`;

/** A pattern for any of the words, whole, with the longest first. */
export function anyOf(words: string[]): string {
  const patterns = words
    .map((word) => normalise(word))
    .filter(Boolean)
    .sort((a, b) => b.length - a.length)
    .map((word) => word.replace(/[.*+?^${}()|[\]\\]/g, '\\$&'));
  return `${EDGE}(?:${patterns.join('|')})${EDGE}`;
}

export function createSmallWords(joiners: string[], fillers: string[], ands: string[]): SmallWords {
  const joiner = new RegExp(anyOf([...joiners, ...ARROWS]), 'gi');
  const filler = `(?: ?(?:${anyOf([...fillers, ...PUNCTUATION])})){1,4}`;
  const ends = new RegExp(`^${filler}|${filler}$`, 'gi');
  const and = new RegExp(` (?:${anyOf(ands)}) (?=\\d+/)|(?<=\\D) (?:${anyOf(ands)}) ?(?=\\d)`, 'gi');
  const trim = (text: string) => text.trim().replace(ends, '').trim();
  return {
    trim,
    withoutAnd: (text) => text.replace(and, ' '),
    cuts: (text) =>
      [...text.matchAll(joiner)]
        .slice(-MOST_CUTS)
        .reverse()
        .map(({ 0: word, index }) => [trim(text.slice(0, index)), trim(text.slice(index + word.length))]),
  };
}
