import type { Dialect } from './dialect';
import type { Vocabulary } from './vocabulary';

/** One guess at which part of a phrase is what is given, and which names the target. */
export interface Layout {
  given: string;
  target?: string;
}

/** The most words that a target can have where no "to" marks its start. */
const TARGET_WORDS = 3;

/** Likeliest first: "5 mi to km", then "5 ft 11 in", then "km in 5 mi", those with number words, and then "5 mi km". */
export function layoutsOf(text: string, dialect: Dialect): Layout[] {
  const cuts = dialect.cuts(text);
  const words = text.split(' ');
  const lengths = Array.from({ length: Math.min(TARGET_WORDS, words.length - 1) }, (_, index) => index + 1);
  const marked: Layout[] = [
    ...cuts.map(([given, target]) => ({ given, target })),
    { given: text },
    ...cuts.map(([target, given]) => ({ given, target })),
  ];
  const inDigits = marked.flatMap((layout) => {
    const given = dialect.inDigits(layout.given);
    return given === layout.given ? [] : [{ ...layout, given }];
  });
  return [
    ...marked,
    ...inDigits,
    ...lengths.map((count) => ({
      given: words.slice(0, -count).join(' '),
      target: words.slice(-count).join(' '),
    })),
  ];
}

/** Takes a word such as "flour" or "women's" out of the phrase, wherever it stands. */
export function extract(
  text: string,
  vocabulary: Vocabulary,
  dialect: Dialect,
): { id?: string; rest: string } {
  const match = vocabulary.find(text);
  if (!match) return { rest: text };
  const sides = [text.slice(0, match.start), text.slice(match.end)];
  return { id: match.id, rest: sides.map(dialect.trim).join(' ').trim() };
}
