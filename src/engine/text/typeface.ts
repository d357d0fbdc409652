import type { Font, Glyph, Subset } from 'fontkit';
import { big, type Bytes, joined, toUtf8 } from '../io/bytes';
import type { PdfFileWriter } from '../pdf/write/file-writer';
import { hexCode, hexText, nameSyntax } from '../pdf/write/syntax';

/** PDF measures glyphs in thousandths of the type size. */
export const UNITS_AN_EM = 1000;
const SYMBOLIC = 4;
/** The glyph, and the code, of a character that the font lacks. */
const EMPTY_BOX = 0;
const MOST_CODES = 0xffff;
const MAPPINGS_A_BLOCK = 100;

/** A font as one PDF uses it. Only the glyphs that it draws are embedded. */
export class Typeface {
  private readonly subset: Subset;
  /** By code. One glyph has a code for each text that it stands for, as an Arabic letter's body does for several. */
  private readonly used = [{ glyph: 0, width: 0, text: '\ufffd' }];
  private readonly codes = new Map<string, number>();

  constructor(
    readonly font: Font,
    /** Its name among the pages' resources. */
    readonly name: string,
  ) {
    this.subset = font.createSubset();
  }

  readonly scaled = (fontUnits: number): number =>
    Math.round((fontUnits * UNITS_AN_EM) / this.font.unitsPerEm);

  /** In hexadecimal. */
  codeOf(glyph: Glyph, text: string): string {
    if (glyph.id === EMPTY_BOX && this.used.length > MOST_CODES / 2) return hexCode(EMPTY_BOX);
    const key = `${glyph.id} ${text}`;
    const code =
      this.codes.get(key) ??
      this.used.push({
        glyph: this.subset.includeGlyph(glyph),
        width: this.scaled(glyph.advanceWidth),
        text,
      }) - 1;
    this.codes.set(key, code);
    return hexCode(code);
  }

  /** Resolves to the number of its object. */
  async embed(file: PdfFileWriter): Promise<number> {
    const { font, used, scaled } = this;
    const program = this.subset.encode() as Bytes;
    const programAt = await file.addStream(`/Length1 ${program.length}`, program);
    const glyphsAt = await file.addStream('', joined(used.map(({ glyph }) => big(2, glyph))));
    const textsAt = await file.addStream('', toUtf8(this.textMap()));

    // A subset's name starts with any six capitals and a plus.
    const name = nameSyntax(`SUBSET+${font.postscriptName}`);
    const { minX, minY, maxX, maxY } = font.bbox;
    const descriptorAt = await file.add(
      `<</Type/FontDescriptor/FontName${name}/Flags ${SYMBOLIC}/FontBBox[${[minX, minY, maxX, maxY].map(scaled).join(' ')}]` +
        `/ItalicAngle 0/StemV 0/Ascent ${scaled(font.ascent)}/Descent ${scaled(font.descent)}` +
        `/CapHeight ${scaled(font.capHeight)}/FontFile2 ${programAt} 0 R>>`,
    );
    const glyphFontAt = await file.add(
      `<</Type/Font/Subtype/CIDFontType2/BaseFont${name}/FontDescriptor ${descriptorAt} 0 R/CIDToGIDMap ${glyphsAt} 0 R` +
        `/CIDSystemInfo<</Registry(Adobe)/Ordering(Identity)/Supplement 0>>/W[0[${used.map(({ width }) => width).join(' ')}]]>>`,
    );
    return file.add(
      `<</Type/Font/Subtype/Type0/BaseFont${name}/Encoding/Identity-H/DescendantFonts[${glyphFontAt} 0 R]/ToUnicode ${textsAt} 0 R>>`,
    );
  }

  /** What lets a reader search and copy the text. */
  private textMap(): string {
    const mappings = this.used.map(({ text }, code) => `<${hexCode(code)}><${hexText(text)}>`);
    const blocks = [];
    for (let block; (block = mappings.splice(0, MAPPINGS_A_BLOCK)).length > 0;)
      blocks.push(`${block.length} beginbfchar`, ...block, 'endbfchar');
    return [
      '/CIDInit /ProcSet findresource begin 12 dict begin begincmap',
      '/CIDSystemInfo <</Registry (Adobe) /Ordering (UCS) /Supplement 0>> def',
      '/CMapName /Adobe-Identity-UCS def /CMapType 2 def',
      '1 begincodespacerange <0000><ffff> endcodespacerange',
      ...blocks,
      'endcmap CMapName currentdict /CMap defineresource pop end end',
    ].join('\n');
  }
}
