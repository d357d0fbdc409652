import { sumBy } from '../../../core/arithmetic';

/** Tesseract's confidence, from 0 to 100. */
const CONFIDENCE = { sure: 75, noise: 35 };
/** The columns of its table of results. */
const COLUMN = { block: 2, paragraph: 3, line: 4, confidence: 10, text: 11 };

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
  line: string | undefined;
}

export function readingOf(table: string): Reading {
  const paragraphs = new Map<string, Word[]>();
  for (const cells of table.split('\n').map((row) => row.split('\t'))) {
    const text = cells[COLUMN.text]?.trim();
    if (!text) continue;
    const key = `${cells[COLUMN.block]} ${cells[COLUMN.paragraph]}`;
    if (!paragraphs.has(key)) paragraphs.set(key, []);
    paragraphs
      .get(key)
      ?.push({ text, confidence: Number(cells[COLUMN.confidence]), line: cells[COLUMN.line] });
  }

  const words = [...paragraphs.values()].flat();
  const sure = words.filter(
    ({ text, confidence }) => confidence >= CONFIDENCE.sure && /\p{L}{3}/u.test(text),
  );
  // Specks and the edges of pictures come back as paragraphs too.
  const real = [...paragraphs.values()].filter((paragraph) => confidenceOf(paragraph) > CONFIDENCE.noise);
  return {
    text: real.map(textOf).join('\n\n'),
    isSure: confidenceOf(words) >= CONFIDENCE.sure,
    sureLetters: lettersIn(sure),
  };
}

const lettersIn = (words: Word[]) => sumBy(words, ({ text }) => text.length);

const confidenceOf = (words: Word[]) =>
  sumBy(words, ({ text, confidence }) => text.length * confidence) / lettersIn(words);

function textOf(words: Word[]): string {
  return words
    .map(({ text, line }, at) => text + (line === words[at + 1]?.line ? ' ' : '\n'))
    .join('')
    .trimEnd();
}
