import { sumBy } from '../../../core/arithmetic';

/** Tesseract's confidence, from 0 to 100. */
const CONFIDENCE = { sure: 75, noise: 35 };
/** How the edge of a sheet is read, and confidently so. */
const EDGE = /^[|\\/_=~\s]+$/;
/** The columns of its table of results. */
const COLUMN = { confidence: 10, text: 11 };

export interface Reading {
  text: string;
  /** Whether it is probably right. */
  isSure: boolean;
  /** How many letters lie in words that are probably right. Of two readings of one page, the better has more. */
  sureLetters: number;
}

interface Word {
  text: string;
  confidence: number;
}

/** The largest thing that a strip can be the start of comes first. */
export const STARTS = ['paragraph', 'line', 'word'] as const;
export type Start = (typeof STARTS)[number];

export interface ReadStrip {
  starts: Start;
  words: Word[];
}

export const wordsIn = (table: string): Word[] =>
  table
    .split('\n')
    .map((row) => row.split('\t'))
    .map((cells) => ({
      text: cells[COLUMN.text]?.trim() ?? '',
      confidence: Number(cells[COLUMN.confidence]),
    }))
    .filter(({ text }) => text);

export function readingOf(strips: ReadStrip[]): Reading {
  const paragraphs: Word[][][] = [];
  for (const { starts, words } of strips) {
    const startsParagraph = starts === 'paragraph' || paragraphs.length === 0;
    if (startsParagraph) paragraphs.push([]);
    if (startsParagraph || starts === 'line') paragraphs.at(-1)?.push([]);
    paragraphs
      .at(-1)
      ?.at(-1)
      ?.push(...words);
  }

  const words = paragraphs.flat(2);
  const sure = words.filter(
    ({ text, confidence }) => confidence >= CONFIDENCE.sure && /\p{L}{3}/u.test(text),
  );
  // Specks and the edges of pictures come back as paragraphs too.
  const real = paragraphs.filter((lines) => confidenceOf(lines.flat()) > CONFIDENCE.noise);
  return {
    text: real
      .map(textOf)
      .filter((text) => !EDGE.test(text))
      .join('\n\n'),
    isSure: confidenceOf(words) >= CONFIDENCE.sure,
    sureLetters: lettersIn(sure),
  };
}

const lettersIn = (words: Word[]) => sumBy(words, ({ text }) => text.length);

const confidenceOf = (words: Word[]) =>
  sumBy(words, ({ text, confidence }) => text.length * confidence) / lettersIn(words);

const textOf = (lines: Word[][]) =>
  lines
    .map((words) => words.map(({ text }) => text).join(' '))
    .filter(Boolean)
    .join('\n');
