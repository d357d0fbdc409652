import { transfer } from 'comlink';
import type { Size } from '../../../core/image/geometry';
import { Failure } from '../../../core/problems';
import { encodeJpeg, encodePng } from '../../image/encode-here';
import { canvasHolds } from '../../image/pixels/canvas';
import { moved, OPAQUE } from '../../image/pixels/pixels';
import type { ReadableSource } from '../../io/reader';
import { serveWorker } from '../../workers/serve';
import { textOf } from '../extract/page-text';
import { type OpenDocument, openDocument, pageSize } from './document';
import { glyphsOn } from './glyphs';
import { startPdfium } from './library';
import { withPixels } from './render';
import { offerStandInFonts } from './stand-in-fonts';

export interface PictureSetting {
  target: 'jpeg' | 'png';
  quality?: number | undefined;
  dpi?: number;
}

const start = () => startPdfium().then((lib) => ({ lib, loadWantedFonts: offerStandInFonts(lib) }));
let started: Awaited<ReturnType<typeof start>> | undefined;
/** A worker is lent to one call at a time, which opens its document first. */
let open: { source: ReadableSource; document: OpenDocument };

/** Does the work again if PDFium went without a font. It remembers that for as long as the document is open. */
async function withFonts<T>(work: (document: OpenDocument) => T | Promise<T>): Promise<T> {
  const result = await work(open.document);
  if (!(await started?.loadWantedFonts())) return result;
  api.close();
  await api.open(open.source);
  return work(open.document);
}

const api = {
  async open(source: ReadableSource) {
    started ??= await start();
    open = { source, document: openDocument(started.lib, source) };
    return open.document.pageCount;
  },
  close: () => open.document.close(),
  size: (page: number) => pageSize(open.document, page),
  sizes: (pages: number[]) => pages.map((page) => ({ page, points: pageSize(open.document, page) })),
  text: (page: number) => withFonts((document) => textOf(glyphsOn(document, page))),

  grey: (page: number, size: Size) =>
    withFonts((document) =>
      withPixels(document, page, { ...size, isGrey: true }, (lent) =>
        moved({ ...lent, data: lent.data.slice() }),
      ),
    ),

  async picture(page: number, size: Size, { target, quality, dpi }: PictureSetting) {
    if (target === 'jpeg' && !canvasHolds(size)) throw new Failure('page-too-large', { page });
    const metadata = dpi ? { dpi: { x: dpi, y: dpi } } : {};
    const file = await withFonts((document) =>
      withPixels(document, page, size, (pixels) =>
        target === 'jpeg' ? encodeJpeg(pixels, quality, metadata) : encodePng(pixels, metadata),
      ),
    );
    return transfer(file, [file.buffer]);
  },

  /** The first page as a JPEG. Nothing if it is blank, which is all that PDFium shows of a picture that it cannot decode. */
  recode: (size: Size, quality: number) =>
    withPixels(open.document, 1, size, (pixels) =>
      pixels.data.some((level) => level !== OPAQUE) ? encodeJpeg(pixels, quality) : undefined,
    ),
};

export type PdfiumApi = typeof api;
serveWorker(api);
