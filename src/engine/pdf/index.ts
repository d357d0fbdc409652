import type { PdfTarget } from '../../core/formats/pdf';
import { longSideOf, scaled } from '../../core/image/geometry';
import type { DomainEngine } from '../domain';
import { toDataUrl } from '../io/data-url';
import { holdUpTo } from '../io/reader';
import { showsLocation } from './location';
import { COPIED_WHOLE_BYTES, withChosenPages } from './page-work';
import { withDocument } from './pdfium/lease';
import { probeRead, probeWrite } from './probe';
import { pagesToImages } from './to-images';
import { editPdf } from './to-pdf';
import { pagesToText } from './to-text';

export const pdfEngine: DomainEngine<'pdf', PdfTarget> = {
  async inspect({ source: file }, task) {
    const source = await holdUpTo(COPIED_WHOLE_BYTES, file);
    const [pages, hasLocation] = await Promise.all([
      withDocument(task, source, (_, count) => count),
      showsLocation(source),
    ]);
    return { pages, hasLocation };
  },

  async preview({ source }, request, task) {
    if (request.kind !== 'picture' && request.kind !== 'pages') return {};
    return withDocument(task, source, async (viewer) => {
      const images = [];
      for (const { page, points } of await viewer.sizes(request.kind === 'pages' ? request.pages : [1])) {
        const size = scaled(points, request.size / longSideOf(points));
        const jpeg = await viewer.picture(page, size, { target: 'jpeg' });
        images.push(await toDataUrl(new Blob([jpeg], { type: 'image/jpeg' })));
      }
      return { images };
    });
  },

  convert({ inputs: [{ source }, ...others], target, options }, task) {
    if (target === 'pdf') return editPdf([source, ...others.map((input) => input.source)], options, task);
    return withChosenPages(task, source, options, (chosen) =>
      target === 'txt' ? pagesToText(chosen, options, task) : pagesToImages(chosen, target, options, task),
    );
  },

  probeRead,
  probeWrite,
};
