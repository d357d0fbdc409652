import type { Box, Glyph } from '../pdfium/glyphs';

/** A wider gap, in line heights, may be the one between two columns. */
const WIDEST_SPACE = 0.75;

/** Characters that stand together on one line. */
export interface Phrase extends Box {
  glyphs: Glyph[];
  /** Its place in the order in which the page is drawn. */
  index: number;
}

export const heightOf = ({ top, bottom }: Box): number => bottom - top;

export const shareLine = (a: Box, b: Box): boolean =>
  Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) >= Math.min(heightOf(a), heightOf(b)) / 2;

export function phrasesOf(glyphs: Glyph[]): Phrase[] {
  const phrases: Phrase[] = [];
  for (const glyph of glyphs) {
    const phrase = phrases.at(-1);
    // A space widens no phrase, since text is often padded into columns with them. One without width is PDFium's guess.
    if (glyph.text === ' ') {
      if (phrase && glyph.right > glyph.left && continues(phrase, glyph)) phrase.glyphs.push(glyph);
    } else if (phrase && continues(phrase, glyph)) extend(phrase, glyph);
    else phrases.push(phraseOf(glyph, phrases.length));
  }
  return phrases;
}

function phraseOf(glyph: Glyph, index: number): Phrase {
  const { left, top, right, bottom } = glyph;
  return { left, top, right, bottom, glyphs: [glyph], index };
}

function continues(phrase: Phrase, glyph: Glyph): boolean {
  const gap = Math.max(glyph.left - phrase.right, phrase.left - glyph.right);
  return shareLine(phrase, glyph) && gap <= WIDEST_SPACE * Math.max(heightOf(phrase), heightOf(glyph));
}

/** Its height is its latest full-sized character's, so that a tall initial does not draw the next line in. */
function extend(phrase: Phrase, glyph: Glyph) {
  phrase.glyphs.push(glyph);
  phrase.left = Math.min(phrase.left, glyph.left);
  phrase.right = Math.max(phrase.right, glyph.right);
  if ((phrase.glyphs.length === 2 || heightOf(glyph) > heightOf(phrase)) && /\p{L}/u.test(glyph.text))
    [phrase.top, phrase.bottom] = [glyph.top, glyph.bottom];
}
