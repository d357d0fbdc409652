import type { ReadableSource } from '../../io/reader';
import { serveWorker } from '../../workers/serve';
import { type OpenDocument, openDocument, pageSize } from './document';
import { loadPdfium } from './library';
import { renderPage } from './render';

/** A worker is lent to one call at a time, which opens its document first. */
let document: OpenDocument;

const api = {
  async open(source: ReadableSource) {
    document = openDocument(await loadPdfium(), source);
    return document.pageCount;
  },
  close: () => document.close(),
  sizes: (pages: number[]) => pages.map((page) => ({ page, ...pageSize(document, page) })),
  picture(page: number, size: { width: number; height: number }, type: string, quality: number) {
    const canvas = new OffscreenCanvas(size.width, size.height);
    canvas.getContext('2d')?.putImageData(renderPage(document, page, size), 0, 0);
    return canvas.convertToBlob({ type, quality: quality / 100 });
  },
};

export type PdfiumApi = typeof api;
serveWorker(api);
