import { LineBreaker } from 'linebreak';
import { sumBy } from '../../core/arithmetic';
import { bidi, reordered, RIGHT_TO_LEFT } from './bidi';
import { advance, shape, type Shaped } from './shape';
import { type Typeface, UNITS_AN_EM } from './typeface';
import type { Typefaces } from './typefaces';

const TAB_STOP = 2.5 * UNITS_AN_EM;
/** A longer word fits on no line, so it is not shaped whole. */
const LONGEST_WORD = 200;
const WORDS_REMEMBERED = 50_000;
const LETTER_WITH_MARKS = /[^][\p{M}\u200d]{0,30}/gu;

export interface Line {
  /** From left to right. */
  runs: Shaped[];
  /** Where it starts, from the left margin. */
  indent: number;
}

interface Word {
  runs: Shaped[];
  /** Without the spaces after it, which may hang over the margin. */
  inkWidth: number;
}

function createMemory<T>(): (key: string, make: () => T) => T {
  const known = new Map<string, T>();
  return (key, make) => {
    if (known.size === WORDS_REMEMBERED) known.clear();
    let value = known.get(key);
    if (!value) known.set(key, (value = make()));
    return value;
  };
}

const widthOf = (runs: Shaped[]) => sumBy(runs, ({ width }) => width);
const trimmed = (runs: Shaped[]) => runs.slice(0, runs.findLastIndex(({ isSpace }) => !isSpace) + 1);

/** Gives the function that breaks a paragraph into lines no wider than `measure`. */
export function createLineSetter(
  { faceOf }: Typefaces,
  measure: number,
): (paragraph: string) => Generator<Line> {
  // Shaping is slow, and a text repeats its words.
  const [knownRun, knownWord] = [createMemory<Shaped>(), createMemory<Word>()];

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
      knownRun(`${face.name} ${level} ${text}`, () =>
        text === '\t' ? { ...shape(' ', face, level), isTab: true } : shape(text, face, level),
      ),
    );
  }

  /** The pieces between which a line may end: words or, of one that is too long for a line, letters. */
  function* wordsOf(paragraph: string, levels: Uint8Array | undefined): Generator<Word> {
    const wordAt = (start: number, text: string) =>
      knownWord(levels ? `${levels.subarray(start, start + text.length).join()}\n${text}` : text, () => {
        const runs = runsOf(text, (offset) => levels?.[start + offset] ?? 0);
        return { runs, inkWidth: widthOf(trimmed(runs)) };
      });
    const breaker = new LineBreaker(paragraph);
    for (let start = 0, end; (end = breaker.nextBreak()?.position); start = end) {
      const substring = paragraph.slice(start, end);
      const word = substring.length <= LONGEST_WORD && wordAt(start, substring);
      if (word && word.inkWidth <= measure) yield word;
      else
        for (const { 0: letter, index } of substring.matchAll(LETTER_WITH_MARKS))
          yield wordAt(start + index, letter);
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
      if (width > 0 && width + word.inkWidth > measure) {
        yield lineOf(trimmed(runs));
        [runs, width] = [[], 0];
      }
      for (const run of word.runs) {
        const placed = run.isTab ? widened(run, TAB_STOP - (width % TAB_STOP)) : run;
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
  operators: space.operators + advance(width - space.width),
});
