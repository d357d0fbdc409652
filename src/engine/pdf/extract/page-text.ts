import { bidi, reordered, RIGHT_TO_LEFT } from '../../text/bidi';
import type { Glyph } from '../pdfium/glyphs';
import { lettersOf } from './letters';
import { heightOf, phrasesOf } from './phrases';
import { inReadingOrder, type Line } from './reading-order';

/** In line heights. */
const GAP = { none: 0.01, word: 0.12, wide: 0.6, paragraph: 0.9 };
const IDEOGRAPHIC = /[\u3000-\u30ff\u3400-\u9fff\uff00-\uffef]/;

/** A page's text as it is read: column by column, line by line, with a blank line between blocks. */
export function textOf(glyphs: Glyph[]): string {
  const letters = lettersOf(glyphs);
  const directions = [0, 1, 2, 3].map((turns) =>
    letters.filter((glyph) => glyph.turns === turns).map((glyph) => turnedBack(glyph, turns)),
  );
  return directions
    .sort((a, b) => b.length - a.length)
    .map((level) => textOfLevel(runsDownwards(level) ? level.map((glyph) => turnedBack(glyph, 1)) : level))
    .filter(Boolean)
    .join('\n\n');
}

function turnedBack(glyph: Glyph, turns: number): Glyph {
  const { left, top, right, bottom } = glyph;
  return turns === 0
    ? glyph
    : turnedBack({ ...glyph, left: top, right: bottom, top: -right, bottom: -left }, turns - 1);
}

/** Whether it is vertical writing: most characters are ideographs that stand below the one before. */
function runsDownwards(glyphs: Glyph[]): boolean {
  const below = glyphs.filter((glyph, at) => {
    const before = glyphs[at - 1];
    return (
      before && IDEOGRAPHIC.test(glyph.text) && glyph.top - before.top > Math.abs(glyph.left - before.left)
    );
  });
  return below.length > glyphs.length / 2;
}

const hasRightToLeft = (glyphs: Glyph[]) => RIGHT_TO_LEFT.test(glyphs.map(({ text }) => text).join(''));

function isMostlyRightToLeft(glyphs: Glyph[]): boolean {
  if (!hasRightToLeft(glyphs)) return false;
  const letters = glyphs.filter(({ text }) => /\p{L}/u.test(text));
  return letters.filter(({ text }) => RIGHT_TO_LEFT.test(text)).length > letters.length / 2;
}

function textOfLevel(glyphs: Glyph[]): string {
  const lines = inReadingOrder(phrasesOf(glyphs), isMostlyRightToLeft(glyphs));
  return lines
    .map((line, at) => (startsBlock(line, lines[at - 1]) ? '\n' : '') + textOfLine(line))
    .join('\n');
}

function startsBlock([phrase]: Line, [above]: Line = []): boolean {
  return (
    !!phrase &&
    !!above &&
    (phrase.top < above.top || phrase.top - above.bottom > GAP.paragraph * heightOf(phrase))
  );
}

function textOfLine(line: Line): string {
  const drawn = ([] as Glyph[]).concat(
    ...line.toSorted((a, b) => a.left - b.left).map(({ glyphs }) => glyphs),
  );
  const seen = spaced(drawn).join('');
  return (RIGHT_TO_LEFT.test(seen) ? inLogicalOrder(drawn).join('') : seen).replace(/ {2,}/g, ' ').trim();
}

/** Most PDFs draw no spaces, and only leave room for them. */
function spaced(glyphs: Glyph[]): string[] {
  const texts = [];
  let before: Glyph | undefined;
  for (const glyph of glyphs) {
    if (before && isSetApart(glyph, before)) texts.push(' ');
    texts.push(glyph.text);
    before = glyph;
  }
  return texts;
}

function isSetApart(glyph: Glyph, before: Glyph): boolean {
  const gap = (glyph.left - before.right) / Math.max(heightOf(glyph), heightOf(before));
  if (gap > GAP.wide) return true;
  if (glyph.startsWord === false || (IDEOGRAPHIC.test(glyph.text) && IDEOGRAPHIC.test(before.text)))
    return false;
  if (glyph.startsWord === undefined) return gap > GAP.word;
  // Slanted letters reach over a space, which PDFium allows for. It also sees spaces beside accents and between letters that touch.
  return Math.abs(gap) >= GAP.none && (gap >= GAP.word || !/\p{M}/u.test(before.text + glyph.text));
}

function inLogicalOrder(drawn: Glyph[]): string[] {
  // PDFium lists the runs of such a line from the right, which settles the order of two at one place.
  const byPlace = drawn.toReversed().sort((a, b) => a.left + a.right - b.left - b.right);
  const seen = spaced(byPlace.map((glyph) => ({ ...glyph, startsWord: undefined })));
  const direction = isMostlyRightToLeft(drawn) ? 'rtl' : 'ltr';
  const { levels } = bidi.getEmbeddingLevels(
    seen.map((text) => text.replace(/\p{M}+$/u, '').at(-1) ?? ' ').join(''),
    direction,
  );
  return reordered(seen.map((text, at) => ({ text, level: levels[at] ?? 0 }))).map(({ text }) => text);
}
