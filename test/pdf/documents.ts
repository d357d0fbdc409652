// PDFs for the tests, made and read by libraries that the engine does not use.
import { readFileSync } from 'node:fs';
import { PDFArray, PDFDict, PDFDocument, PDFHexString, PDFName, PDFRawStream, PDFString } from 'pdf-lib';
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';

export const load = (path: string) => PDFDocument.load(readFileSync(path), { updateMetadata: false });

/** Follows keys and array places. */
export const at = (object, ...steps: (string | number)[]) =>
  steps.reduce((from, step) => from?.lookup(typeof step === 'number' ? step : PDFName.of(step)), object);

export const itemsOf = (array?: PDFArray) => array?.asArray().map((_, place) => at(array, place)) ?? [];

/**
 * Three pages that each have a bookmark, a tag and a link to the next. Bookmarks and links go by names that every
 * report uses. The second page has a filled field.
 */
export async function report(title: string) {
  const pdf = await PDFDocument.create();
  const { context, catalog } = pdf;
  const set = (dict: PDFDict, entries: object) => {
    for (const [key, value] of Object.entries(entries)) dict.set(PDFName.of(key), context.obj(value));
  };
  const [outline, tagRoot] = [context.nextRef(), context.nextRef()];
  const pages = [0, 1, 2].map(() => pdf.addPage([300, 400]));
  const marks = pages.map(() => context.nextRef());
  const place = (index: number) => PDFString.of(`section.${index % 3}`);

  const tags = pages.map((page, index) => {
    page.drawText(`${title} ${index + 1}`, { x: 30, y: 350 });
    const [Prev, Next, Title] = [
      marks[index - 1],
      marks[index + 1],
      PDFHexString.fromText(`${title} ${index + 1}`),
    ];
    context.assign(marks[index], context.obj({ Title, Parent: outline, Prev, Next, Dest: place(index) }));
    const link = { Subtype: 'Link', Rect: [0, 0, 50, 50], A: { S: 'GoTo', D: place(index + 1) } };
    page.node.addAnnot(context.register(context.obj(link)));
    set(page.node, { StructParents: index });
    return context.register(context.obj({ S: 'H1', P: tagRoot, Pg: page.ref, K: 0 }));
  });
  context.assign(outline, context.obj({ First: marks[0], Last: marks[2], Count: 3 }));
  context.assign(
    tagRoot,
    context.obj({ K: tags, ParentTree: { Nums: tags.flatMap((tag, index) => [index, [tag]]) } }),
  );
  set(catalog, {
    Outlines: outline,
    StructTreeRoot: tagRoot,
    PageLabels: { Nums: [0, { S: 'r' }] },
    Names: { Dests: { Names: pages.flatMap((page, index) => [place(index), [page.ref, 'Fit']]) } },
  });

  const field = pdf.getForm().createTextField('author');
  field.setText(`By ${title}`);
  field.addToPage(pages[1], { x: 30, y: 200, width: 200, height: 24 });
  await pdf.attach(Buffer.from(title), 'notes.txt');
  return pdf;
}

/** What a PDF reader shows of a file. Pages count from 1. */
export async function asRead(path: string) {
  const loading = getDocument({ data: new Uint8Array(readFileSync(path)), verbosity: 0 });
  const pdf = await loading.promise;
  const pages = await Promise.all(Array.from({ length: pdf.numPages }, (_, index) => pdf.getPage(index + 1)));
  const notes = (await Promise.all(pages.map((page) => page.getAnnotations()))).flat();
  const pageOf = async (dest) =>
    1 + (await pdf.getPageIndex((typeof dest === 'string' ? await pdf.getDestination(dest) : dest)[0]));
  const contents = await Promise.all(pages.map(async (page) => (await page.getTextContent()).items));
  const read = {
    items: contents.flat(),
    texts: contents.map((items) => items.map((item) => item.str + (item.hasEOL ? '\n' : '')).join('')),
    turns: pages.map((page) => page.rotate),
    labels: await pdf.getPageLabels(),
    bookmarks: await Promise.all(
      ((await pdf.getOutline()) ?? []).map(async ({ title, dest }) => `${title} > ${await pageOf(dest)}`),
    ),
    links: await Promise.all(notes.filter(({ dest }) => dest).map(({ dest }) => pageOf(dest))),
    fields: Object.fromEntries(
      notes.filter(({ fieldName }) => fieldName).map((note) => [note.fieldName, note.fieldValue]),
    ),
  };
  await loading.destroy();
  return read;
}

export async function picturesIn(path: string) {
  return (await load(path)).context
    .enumerateIndirectObjects()
    .map(([, object]) => object)
    .filter((object) => object instanceof PDFRawStream && String(at(object.dict, 'Subtype')) === '/Image')
    .map(({ dict, contents }: PDFRawStream) => ({
      width: at(dict, 'Width').asNumber(),
      data: Buffer.from(contents),
    }));
}
