import type { Inspection, Preview } from '../../core/engine/contract';
import type { ImageFormat, ImageTarget } from '../../core/formats/image';
import { fitInside, orientedSize } from '../../core/image/geometry';
import type { DomainEngine, Task } from '../domain';
import { toDataUrl } from '../io/data-url';
import { picturesToPdf } from '../picture-pdf';
import { holdsLocation } from './containers/description';
import { convertPicture } from './convert';
import { decodePage } from './decode/page';
import { decodingMemory } from './memory';
import { hdrOfProfile } from './metadata/profile';
import { moved } from './pixels/pixels';
import { probeRead, probeWrite } from './probe';
import { frameCountOf, type Subject, openSubject } from './subject';
import { withPictureWorker } from './workers';

function inspectionOf(subject: Subject): Partial<Inspection> {
  const { format, hasAlpha, pages, orientation } = subject;
  const frames = frameCountOf(subject);
  return {
    format,
    ...orientedSize(subject, orientation),
    hasAlpha,
    hasLocation: holdsLocation(subject),
    ...(frames > 1 && { frames }),
    ...(pages.length > 1 && { pages: pages.length }),
  };
}

async function previewOf(subject: Subject, side: number, task: Task): Promise<Preview> {
  await task.reserve(decodingMemory(subject, task));
  const { picture, orientation, icc } = await decodePage(subject, subject.pages[0] ?? subject, task, {
    roughSide: side,
  });
  const size = fitInside(picture, { width: side, height: side });
  const hdr = subject.hdr ?? hdrOfProfile(icc);
  const profile = hdr ? undefined : icc?.slice();
  const file = await withPictureWorker(task, (worker) =>
    worker.thumbnailOf(moved(picture), size, { orientation, hdr }, profile),
  );
  return { images: [await toDataUrl(file)] };
}

export const imageEngine: DomainEngine<ImageFormat, ImageTarget | 'pdf'> = {
  inspect: (input, task) => openSubject(input, task).then(inspectionOf),
  preview: async (input, request, task) =>
    request.kind === 'picture'
      ? openSubject(input, task).then((subject) => previewOf(subject, request.size, task))
      : {},
  convert: ({ target, ...rest }, task) =>
    target === 'pdf' ? picturesToPdf(rest, task) : convertPicture({ ...rest, target }, task),
  probeRead,
  // A PDF holds what it cannot take as it is as a JPEG.
  probeWrite: (target, task) => probeWrite(target === 'pdf' ? 'jpeg' : target, task),
};
