import { type OpenDocument, withPage } from './document';
import { floatsFrom, type Pdfium } from './library';

/** What PDFium gives for a hyphen at the end of a line. */
const BREAKING_HYPHEN = 2;
const AS_DISPLAYED = 0;

/** In points, with y going down. */
export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface Glyph extends Box {
  text: string;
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
    const all = Array.from({ length: lib.FPDFText_CountChars(textPage) }, (_, index) => index);
    const drawn = all.filter((index) => !lib.FPDFText_IsGenerated(textPage, index));
    const unknown = new Set(drawn.filter((index) => lib.FPDFText_HasUnicodeMapError(textPage, index)));
    const glyphs = drawn.flatMap((index) => {
      const glyph = glyphAt(lib, textPage, index);
      return glyph.text && !isJunk(glyph.text, index, unknown) ? [glyph] : [];
    });
    lib.FPDFText_ClosePage(textPage);
    return unknown.size > drawn.length / 2 ? [] : glyphs;
  });
}

/**
 * Of an unknown character PDFium gives the font's own code, which can be right only if it is ASCII. In right-to-left
 * text it forgets that one is unknown where that code is a symbol's.
 */
function isJunk(text: string, index: number, unknown: Set<number>): boolean {
  if (unknown.size === 0 || /[ -~]/.test(text)) return false;
  const suspects = /\p{S}/u.test(text) ? [-2, -1, 0, 1, 2] : [0];
  return suspects.some((offset) => unknown.has(index + offset));
}

function glyphAt(lib: Pdfium, textPage: number, index: number): Glyph {
  const code = lib.FPDFText_GetUnicode(textPage, index);
  const [left = 0, top = 0, right = 0, bottom = 0] = floatsFrom(lib, 4, (box) =>
    lib.FPDFText_GetLooseCharBox(textPage, index, box),
  );
  return {
    text:
      code === BREAKING_HYPHEN
        ? '-'
        : String.fromCodePoint(code)
            .replace(/[\t\n\r\p{Zs}]/u, ' ')
            .replace(/[\p{Cc}\ufeff\ufffe]/u, ''),
    startsWord: lib.FPDFText_IsGenerated(textPage, index - 1) === 1,
    turns: Math.round(lib.FPDFText_GetCharAngle(textPage, index) / (Math.PI / 2)) & 3,
    left,
    right,
    top: -top,
    bottom: -bottom,
  };
}
