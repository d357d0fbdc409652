import type { Glyph } from 'fontkit';
import { bidi } from './bidi';
import { type Typeface, UNITS_AN_EM } from './typeface';

/** A piece of a letter that stands for no text, such as the dots of an Arabic one. */
export interface Ornament {
  face: Typeface;
  glyph: Glyph;
  x: number;
  y: number;
}

/** Text of one font and one direction, ready to draw. Lengths are in `UNITS_AN_EM`. */
export interface Shaped {
  face: Typeface;
  /** Its depth in the bidirectional algorithm. Odd runs right to left. */
  level: number;
  width: number;
  isSpace: boolean;
  /** A space that widens to the next tab stop. */
  isTab: boolean;
  /** Draws it at the pen, and moves the pen on. It starts and ends inside the string of a `[<…>]TJ`, so runs just join. */
  operators: string;
  /** Drawn as shapes. As characters they would turn up as junk in what a reader copies or searches. */
  ornaments: Ornament[];
}

/** The operators that move the pen on. */
export const advance = (width: number): string => `>${-width}<`;

export function shape(text: string, face: Typeface, level: number): Shaped {
  const isRightToLeft = level % 2 === 1;
  const seen = isRightToLeft
    ? text.replace(/./gu, (character) => bidi.getMirroredCharacter(character) ?? character)
    : text;
  const { glyphs, positions } = face.font.layout(seen, [], null, null, isRightToLeft ? 'rtl' : 'ltr');

  const ornaments: Ornament[] = [];
  let [operators, width, pen, rise] = ['', 0, 0, 0];
  function moveTo(x: number, y: number) {
    if (y !== rise) operators += `>]TJ ${y / UNITS_AN_EM} Ts[<`;
    if (x !== pen) operators += advance(x - pen);
    [pen, rise] = [x, y];
  }

  for (const [at, glyph] of glyphs.entries()) {
    const { xAdvance = 0, xOffset = 0, yOffset = 0 } = positions[at] ?? {};
    const [x, y] = [width + face.scaled(xOffset), face.scaled(yOffset)];
    const meaning = String.fromCodePoint(...glyph.codePoints);
    width += face.scaled(xAdvance);
    if (!meaning) ornaments.push({ face, glyph, x, y });
    // An invisible character comes back as a space without width.
    if (!meaning || (meaning === ' ' && xAdvance === 0)) continue;
    moveTo(x, y);
    operators += face.codeOf(glyph, meaning);
    pen += face.scaled(glyph.advanceWidth);
  }
  moveTo(width, 0);
  return { face, level, width, ornaments, operators, isSpace: !text.trim(), isTab: false };
}
