import { RIGHT_TO_LEFT } from '../../text/bidi';
import { type OpenDocument, withPage } from './document';
import { type Pdfium, withFloats } from './library';

/** What PDFium gives for a hyphen at the end of a line. */
const BREAKING_HYPHEN = 2;
const AS_DISPLAYED = 0;
const JUNK_REACH = 2;
const RECT = { left: 0, top: 1, right: 2, bottom: 3, floats: 4 };

/** In points, with y going down. */
export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface Glyph extends Box {
  text: string;
  /** Its font does not say what it stands for. */
  isUnknown: boolean;
  /** Quarter turns clockwise. */
  turns: number;
  /** PDFium's view, which knows the font's own spacing. It holds only in PDFium's order. */
  startsWord: boolean | undefined;
}

/** A page's characters in the order that it draws them. None where its fonts do not say what most of them are. */
export function glyphsOn(document: OpenDocument, page: number): Glyph[] {
  const { lib } = document;
  // Flattening, in memory only, makes what was typed into a form part of the page.
  if (document.form) withPage(document, page, (handle) => lib.FPDFPage_Flatten(handle, AS_DISPLAYED));
  return withPage(document, page, (handle) => {
    const textPage = lib.FPDFText_LoadPage(handle);
    const glyphs = glyphsOf(lib, textPage);
    lib.FPDFText_ClosePage(textPage);
    const unknown = glyphs.filter(({ isUnknown }) => isUnknown).length;
    if (unknown > glyphs.length / 2) return [];
    return glyphs.filter(({ text }, at) => text && !(unknown > 0 && isJunk(text, at, glyphs)));
  });
}

/**
 * Of an unknown character PDFium gives the font's own code, which can be right only if it is ASCII. In right-to-left
 * text it forgets that one is unknown where that code is a symbol's.
 */
function isJunk(text: string, at: number, glyphs: Glyph[]): boolean {
  if (/[ -~]/.test(text)) return false;
  const near = glyphs.slice(Math.max(0, at - JUNK_REACH), at + JUNK_REACH + 1);
  const mayBeForgotten = /\p{S}/u.test(text) && near.some((glyph) => RIGHT_TO_LEFT.test(glyph.text));
  return (mayBeForgotten ? near : [glyphs[at]]).some((glyph) => glyph?.isUnknown);
}

/** Leaves out the spaces and line ends that PDFium itself puts in. */
function glyphsOf(lib: Pdfium, textPage: number): Glyph[] {
  const calls = lib.pdfium.wasmExports;
  const count = lib.FPDFText_CountChars(textPage);
  return withFloats(lib, RECT.floats, (box, side) => {
    const glyphs: Glyph[] = [];
    let lastGenerated = -Infinity;
    for (let index = 0; index < count; index += 1) {
      if (calls.FPDFText_IsGenerated(textPage, index)) lastGenerated = index;
      else if (calls.FPDFText_GetLooseCharBox(textPage, index, box))
        glyphs.push({
          text: textOf(calls.FPDFText_GetUnicode(textPage, index)),
          isUnknown: calls.FPDFText_HasUnicodeMapError(textPage, index) !== 0,
          startsWord: lastGenerated === index - 1,
          turns: Math.round(calls.FPDFText_GetCharAngle(textPage, index) / (Math.PI / 2)) & 3,
          left: side(RECT.left),
          right: side(RECT.right),
          top: -side(RECT.top),
          bottom: -side(RECT.bottom),
        });
    }
    return glyphs;
  });
}

const texts: Partial<Record<number, string>> = { [BREAKING_HYPHEN]: '-' };

const textOf = (code: number) =>
  (texts[code] ??= String.fromCodePoint(code)
    .replace(/[\t\n\r\p{Zs}]/u, ' ')
    .replace(/[\p{Cc}\ufeff\ufffe]/u, ''));
