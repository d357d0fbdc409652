import type { Size } from '../../core/image/geometry';
import { assertPageCount } from '../../core/limits';
import { Failure } from '../../core/problems';
import { toUtf8 } from '../io/bytes';
import type { Sink } from '../io/services';
import { PdfFileWriter } from '../pdf/write/file-writer';
import { pageTreeSyntax } from '../pdf/write/syntax';
import { createLineSetter, type Line } from './lines';
import { embedOrnament, ornamentName } from './ornaments';
import type { Ornament } from './shape';
import { type Typeface, UNITS_AN_EM } from './typeface';
import { typefacesFor } from './typefaces';

/** In points. */
const [TYPE_SIZE, LINE_HEIGHT, MARGIN] = [11, 16, 60];
const LINE_END = /\r\n|[\n\v\r\x85\u2028\u2029]/;
const PAGE_END = /\r?\n?\f\r?\n?/;
// eslint-disable-next-line no-control-regex -- A terminal's colour codes, and control characters that mean nothing in print.
const UNPRINTED = /\x1b\[[\d;]*[a-zA-Z]|[\0-\x08\x0e-\x1f\x7f-\x84\x86-\x9f]/g;

const points = (units: number) => (units * TYPE_SIZE) / UNITS_AN_EM;
/** Puts the origin at a place, and makes an em the unit of length. */
const placeAt = (x: number, y: number) => `${TYPE_SIZE} 0 0 ${TYPE_SIZE} ${x.toFixed(2)} ${y.toFixed(2)}`;

/** Writes a text as a PDF, a page at a time. */
export async function typeset(
  raw: string,
  paper: Size,
  sink: Sink,
  onProgress: (fraction: number) => unknown,
) {
  const text = raw.replace(UNPRINTED, '').normalize().trimEnd();
  if (!text) throw new Failure('text-blank');
  const sections = text.split(PAGE_END).map((section) => section.split(LINE_END));
  const linesAPage = Math.floor((paper.height - 2 * MARGIN) / LINE_HEIGHT);
  assertPageCount(sections.reduce((least, { length }) => least + Math.ceil(length / linesAPage), 0));

  const typefaces = await typefacesFor(text);
  const linesOf = createLineSetter(typefaces, (paper.width - 2 * MARGIN) / points(1));
  const file = new PdfFileWriter(sink);
  const [tree, resources] = [file.reserve(), file.reserve()];
  const ornaments = new Map<string, Ornament>();
  const pages: number[] = [];
  let done = 0;

  async function addPage(lines: Line[]) {
    assertPageCount(pages.length + 1);
    const top = paper.height - MARGIN - TYPE_SIZE;
    const drawn = lines.map((line, at) => drawLine(line, top - at * LINE_HEIGHT, ornaments));
    const content = await file.addStream('', toUtf8(drawn.join('\n')));
    const frame = `/MediaBox[0 0 ${paper.width} ${paper.height}]/Resources ${resources} 0 R`;
    pages.push(await file.add(`<</Type/Page/Parent ${tree} 0 R${frame}/Contents ${content} 0 R>>`));
    onProgress(done / text.length);
  }

  for (const paragraphs of sections) {
    const lines: Line[] = [];
    for (const paragraph of paragraphs) {
      for (const line of linesOf(paragraph))
        if (lines.push(line) > linesAPage) await addPage(lines.splice(0, linesAPage));
      done += paragraph.length;
    }
    await addPage(lines);
  }

  await file.object(resources, await embedResources(file, typefaces.all, ornaments));
  await file.object(tree, pageTreeSyntax(pages));
  await file.finish(`/Root ${await file.add(`<</Type/Catalog/Pages ${tree} 0 R>>`)} 0 R`);
  return { pages: pages.length, missing: typefaces.missing };
}

function drawLine({ runs, indent }: Line, baseline: number, used: Map<string, Ornament>): string {
  let [text, shapes, pen] = ['', '', indent];
  for (const [at, { face, operators, ornaments, width }] of runs.entries()) {
    text += face === runs[at - 1]?.face ? operators : `${text && '>]TJ'}/${face.name} 1 Tf[<${operators}`;
    for (const ornament of ornaments) {
      used.set(ornamentName(ornament), ornament);
      shapes += ` q ${placeAt(MARGIN + points(pen + ornament.x), baseline + points(ornament.y))} cm/${ornamentName(ornament)} Do Q`;
    }
    pen += width;
  }
  return `BT ${placeAt(MARGIN + points(indent), baseline)} Tm${text && `${text}>]TJ`} ET${shapes}`;
}

async function embedResources(file: PdfFileWriter, faces: Typeface[], ornaments: Map<string, Ornament>) {
  let [fonts, forms] = ['', ''];
  for (const face of faces) fonts += `/${face.name} ${await face.embed(file)} 0 R`;
  for (const [name, ornament] of ornaments) forms += `/${name} ${await embedOrnament(file, ornament)} 0 R`;
  return `<</Font<<${fonts}>>/XObject<<${forms}>>>>`;
}
