import { LineBreaker } from 'linebreak';
import { sumBy } from '../../core/arithmetic';
import { bidi, reordered, RIGHT_TO_LEFT } from './bidi';
import { createShaper, type Shaped } from './shape';
import { type Typeface, UNITS_AN_EM } from './typeface';
import type { Typefaces } from './typefaces';

const TAB_STOP = 2.5 * UNITS_AN_EM;
/** A longer word fits on no line, so it is not shaped whole. */
const LONGEST_WORD = 200;
const LETTER_WITH_MARKS = /[^][\p{M}\u200d]{0,30}/gu;

export interface Line {
  /** From left to right. */
  runs: Shaped[];
  /** Where it starts, from the left margin. */
  indent: number;
}

const widthOf = (runs: Shaped[]) => sumBy(runs, ({ width }) => width);
const trimmed = (runs: Shaped[]) => runs.slice(0, runs.findLastIndex(({ isSpace }) => !isSpace) + 1);

/** Gives the function that breaks a paragraph into lines no wider than `measure`. */
export function createLineSetter(
  { faceOf }: Typefaces,
  measure: number,
): (paragraph: string) => Generator<Line> {
  const shape = createShaper();

  /** A new run starts where the font or the direction changes, and at each space. */
  function runsOf(text: string, levelAt: (offset: number) => number): Shaped[] {
    const runs: { text: string; face: Typeface; level: number }[] = [];
    let offset = 0;
    for (const character of text) {
      const last = runs.at(-1);
      const [face, level] = [faceOf(character, last?.face), levelAt(offset)];
      if (last?.face === face && last.level === level && character.trim() && last.text.trim())
        last.text += character;
      else runs.push({ text: character, face, level });
      offset += character.length;
    }
    return runs.map(({ text, face, level }) =>
      text === '\t' ? { ...shape(' ', face, level), isTab: true } : shape(text, face, level),
    );
  }

  /** The pieces between which a line may end: words or, of one that is too long for a line, letters. */
  function* wordsOf(paragraph: string, levels: Uint8Array | undefined): Generator<Shaped[]> {
    const from = (start: number) => (offset: number) => levels?.[start + offset] ?? 0;
    for (const { substring, position } of new LineBreaker(paragraph)) {
      const start = position - substring.length;
      const word = substring.length <= LONGEST_WORD && runsOf(substring, from(start));
      if (word && widthOf(trimmed(word)) <= measure) yield word;
      else
        for (const { 0: letter, index } of substring.matchAll(LETTER_WITH_MARKS))
          yield runsOf(letter, from(start + index));
    }
  }

  return function* (paragraph) {
    const embedding = RIGHT_TO_LEFT.test(paragraph) ? bidi.getEmbeddingLevels(paragraph) : undefined;
    const isRightToLeft = embedding?.paragraphs[0]?.level === 1;
    const lineOf = (runs: Shaped[]) => ({
      runs: reordered(runs),
      indent: isRightToLeft ? measure - widthOf(runs) : 0,
    });

    let [runs, width] = [[] as Shaped[], 0];
    for (const word of wordsOf(paragraph, embedding?.levels)) {
      if (width > 0 && width + widthOf(trimmed(word)) > measure) {
        yield lineOf(trimmed(runs));
        [runs, width] = [[], 0];
      }
      for (const run of word) {
        const placed = 'isTab' in run ? widened(run, TAB_STOP - (width % TAB_STOP)) : run;
        runs.push(placed);
        width += placed.width;
      }
    }
    yield lineOf(trimmed(runs));
  };
}

const widened = (space: Shaped, width: number): Shaped => ({
  ...space,
  width,
  operators: `${space.operators}[${space.width - width}]TJ`,
});
