import { RIGHT_TO_LEFT } from '../../text/bidi';
import type { Glyph } from '../pdfium/glyphs';

/** TeX draws an accent as a character of its own, over its letter. */
const LOOSE_ACCENTS: Partial<Record<string, string>> = {
  '`': '\u0300',
  '´': '\u0301',
  ˆ: '\u0302',
  '˜': '\u0303',
  '¨': '\u0308',
  '˚': '\u030a',
  ˇ: '\u030c',
  '¸': '\u0327',
};
const FIRST_MARK = 0x300;
/** How far from its letter, in the order of drawing, an accent may come. */
const ACCENT_REACH = 200;
/** Ligatures with a character of their own, which PDFium itself takes apart in the right order. */
const IN_ORDER = /^(ل[اأإآ]|ا?لله)$/;

/** Joins the characters of one ligature, and accents to their letters, so that no reordering parts them. Uses the glyphs up. */
export function lettersOf(glyphs: Glyph[]): Glyph[] {
  const all = joinLigatures(glyphs);
  return all.filter((glyph, at) => {
    const accent = isMark(glyph) ? glyph.text : LOOSE_ACCENTS[glyph.text];
    const letter = accent && letterUnder(glyph, all.slice(Math.max(0, at - ACCENT_REACH), at + ACCENT_REACH));
    if (letter) letter.text = (letter.text.replace('ı', 'i') + accent).normalize();
    return !letter;
  });
}

const isMark = ({ text }: Glyph) => text.charCodeAt(0) >= FIRST_MARK && /^\p{M}+$/u.test(text);

function joinLigatures(glyphs: Glyph[]): Glyph[] {
  const joined: Glyph[] = [];
  for (const glyph of glyphs) {
    const last = joined.at(-1);
    if (last?.left === glyph.left && last.right === glyph.right && last.top === glyph.top)
      last.text += glyph.text;
    else joined.push(glyph);
  }
  // PDFium turns right-to-left text round a character at a time, within a ligature too.
  for (const glyph of joined)
    if (glyph.text.length > 1 && RIGHT_TO_LEFT.test(glyph.text) && !IN_ORDER.test(glyph.text))
      glyph.text = [...glyph.text].reverse().join('');
  return joined;
}

/** A mark takes the nearest letter. A loose accent must stand right over one, or it is meant as it is. */
function letterUnder(accent: Glyph, near: Glyph[]): Glyph | undefined {
  const [x, y] = [(accent.left + accent.right) / 2, (accent.top + accent.bottom) / 2];
  let [nearest, least] = [undefined as Glyph | undefined, Infinity];
  for (const glyph of near) {
    const { left, top, right, bottom } = glyph;
    const outside = Math.max(left - x, x - right, 0) + Math.max(top - y, y - bottom, 0);
    const distance = outside + Math.hypot(x - (left + right) / 2, y - (top + bottom) / 2) / 10;
    if (
      distance < least &&
      (outside === 0 || isMark(accent)) &&
      !LOOSE_ACCENTS[glyph.text] &&
      /^\p{L}/u.test(glyph.text)
    )
      [nearest, least] = [glyph, distance];
  }
  return nearest;
}
