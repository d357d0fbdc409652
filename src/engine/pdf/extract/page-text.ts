import { bidi, reordered, RIGHT_TO_LEFT } from '../../text/bidi';
import type { Glyph } from '../pdfium/glyphs';
import { heightOf, phrasesOf } from './phrases';
import { inReadingOrder, type Line } from './reading-order';

/** In line heights. */
const GAP = { word: 0.12, paragraph: 0.9 };
const IDEOGRAPHIC = /[\u3000-\u30ff\u3400-\u9fff\uff00-\uffef]/;

/** A page's text as it is read: column by column, line by line, with a blank line between blocks. */
export function textOf(glyphs: Glyph[]): string {
  const directions = [0, 1, 2, 3].map((turns) =>
    glyphs.filter((glyph) => glyph.turns === turns).map((glyph) => turnedBack(glyph, turns)),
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

function isMostlyRightToLeft(glyphs: Glyph[]): boolean {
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
  const drawn = line.toSorted((a, b) => a.left - b.left).flatMap(({ glyphs }) => clustersOf(glyphs));
  const isMixed = drawn.some(({ text }) => RIGHT_TO_LEFT.test(text));
  const seen = spaced(isMixed ? drawn.sort((a, b) => a.left + a.right - b.left - b.right) : drawn);
  const read = isMixed ? inLogicalOrder(seen, isMostlyRightToLeft(drawn)) : seen;
  return read.join('').replace(/ +/g, ' ').trim();
}

/** Joins accents to their letters, and the letters of one ligature, so that no reordering parts them. */
function clustersOf(glyphs: Glyph[]): Glyph[] {
  const clusters: Glyph[] = [];
  for (const glyph of glyphs) {
    const last = clusters.at(-1);
    const joins = /^\p{M}/u.test(glyph.text) || (last?.left === glyph.left && last.right === glyph.right);
    if (last && joins) last.text += glyph.text;
    else clusters.push({ ...glyph });
  }
  return clusters;
}

/** Most PDFs draw no spaces, and only leave room for them. */
function spaced(glyphs: Glyph[]): string[] {
  return glyphs.flatMap((glyph, at) => {
    const before = glyphs[at - 1];
    if (!before) return [glyph.text];
    const least = IDEOGRAPHIC.test(glyph.text) && IDEOGRAPHIC.test(before.text) ? GAP.paragraph : GAP.word;
    return glyph.left - before.right > least * Math.max(heightOf(glyph), heightOf(before))
      ? [' ', glyph.text]
      : [glyph.text];
  });
}

function inLogicalOrder(seen: string[], isRightToLeft: boolean): string[] {
  const { levels } = bidi.getEmbeddingLevels(
    seen.map((text) => text[0]).join(''),
    isRightToLeft ? 'rtl' : 'ltr',
  );
  return reordered(seen.map((text, at) => ({ text, level: levels[at] ?? 0 }))).map(({ text }) => text);
}
