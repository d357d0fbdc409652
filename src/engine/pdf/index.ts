import { DEFAULT_DPI, type PdfTarget } from '../../core/formats/pdf';
import { chosenPages, suffixOf } from '../../core/pdf/page-ranges';
import type { DomainEngine, Task } from '../domain';
import { toDataUrl } from '../io/data-url';
import { blobSource } from '../io/reader';
import { loadFile } from '../io/shipped';
import { writeAll } from '../io/writer';
import { withDocument } from './pdfium/lease';
import sample from './sample.pdf?file';

const QUALITY = 85;
const scaled = ({ width, height }: { width: number; height: number }, scale: number) => ({
  width: Math.max(1, Math.round(width * scale)),
  height: Math.max(1, Math.round(height * scale)),
});

async function trial(target: PdfTarget, task: Task) {
  await withDocument(task, blobSource(await loadFile(sample)), (viewer) =>
    viewer.picture(1, { width: 8, height: 8 }, `image/${target}`, QUALITY),
  );
}

export const pdfEngine: DomainEngine<'pdf', PdfTarget> = {
  inspect: ({ source }, task) => withDocument(task, source, (_, pages) => ({ pages })),

  async preview({ source }, request, task) {
    if (request.kind !== 'picture' && request.kind !== 'pages') return {};
    return withDocument(task, source, async (viewer) => {
      const sizes = await viewer.sizes(request.kind === 'pages' ? request.pages : [1]);
      const pictures = sizes.map((size) =>
        viewer.picture(
          size.page,
          scaled(size, request.size / Math.max(size.width, size.height)),
          'image/jpeg',
          QUALITY,
        ),
      );
      return { images: await Promise.all(pictures.map((picture) => picture.then(toDataUrl))) };
    });
  },

  convert: ({ inputs: [{ source }], target, options }, task) =>
    withDocument(task, source, async (viewer, count) => {
      const produced = [];
      for (const { page, ...points } of await viewer.sizes(chosenPages(options.pages, count))) {
        const size = scaled(points, (options.dpi ?? DEFAULT_DPI) / 72);
        const picture = await viewer.picture(page, size, `image/${target}`, options.quality ?? QUALITY);
        const output = task.createOutput();
        await writeAll(output, new Uint8Array(await picture.arrayBuffer()));
        produced.push({
          output,
          suffix: suffixOf({ first: page, last: page }, count),
          expect: { format: target, ...size },
        });
      }
      return produced;
    }),

  probeRead: (_, task) => trial('png', task),
  probeWrite: trial,
};
