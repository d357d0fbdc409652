// Any picture as pages for a document. Call it on the page's thread, not while holding a worker: it borrows its own.
import type { ImageFormat } from '../../core/formats/image';
import { type Orientation, type Size, UPRIGHT } from '../../core/image/geometry';
import { defaultQuality } from '../../core/image/quality';
import type { ConvertTask, EngineInput } from '../domain';
import { type Bytes, joined } from '../io/bytes';
import { mapAhead } from '../workers/ahead';
import { layoutOf, type RowLayout } from './codecs/rows';
import type { Page } from './containers/description';
import { bareFile } from './decode/bare';
import { pngRows } from './encode/lossless';
import { type Commission, silenced, warnOfLosses } from './encode/plan';
import { preparePage } from './encode/prepare';
import { encodeStill } from './encode/still';
import { conversionMemory, pagesAtOnce } from './memory';
import { isRgbProfile } from './metadata/colour';
import type { Resolution } from './metadata/metadata';
import { withSubject } from './subject';

/** Lossy already, and many times larger as lossless rows. */
const PHOTO_FORMATS: ImageFormat[] = ['jpeg', 'heic', 'avif', 'jxl', 'raw', 'dng'];
const CHANNELS = { grey: 1, rgb: 3, cmyk: 4 } as const;
/** A drawing gets three pixels for each of CSS's, which is fit to print. */
const DRAWING = { scalePercent: 300, dpi: { x: 288, y: 288 } };

/** An opaque picture in a form that PDF takes as it is, with no metadata and so no location. */
export interface DocumentPage extends Size, RowLayout {
  /** A JPEG file, where four channels are CMYK, or a zlib stream of rows with PNG's filters. */
  coding: 'jpeg' | 'png-rows';
  data: Bytes;
  /** Other than upright only for a JPEG that was taken as it is. Its width and height are before turning. */
  orientation: Orientation;
  icc?: Bytes | undefined;
  dpi?: Resolution | undefined;
}

/**
 * Hands `take` each page in order, with transparency laid on white. It reserves no memory, since one call may read
 * many pictures: `needs` hears what this one will take, before the work.
 */
export function readDocumentPages(
  input: EngineInput<ImageFormat>,
  task: ConvertTask,
  take: (page: DocumentPage) => unknown,
  needs?: (bytes: number) => unknown,
): Promise<void> {
  return withSubject(input, task, async (subject) => {
    const { format, width, height, orientation, bitDepth, model = 'rgb', metadata, pages } = subject;
    if (format === 'jpeg' && bitDepth === 8) {
      const icc = metadata.icc && isRgbProfile(metadata.icc) === (model === 'rgb') ? metadata.icc : undefined;
      const layout = { width, height, orientation, channels: CHANNELS[model], depth: 8 };
      await take({ ...layout, coding: 'jpeg', data: await bareFile(subject), icc, dpi: metadata.dpi });
      return;
    }

    await needs?.(conversionMemory(subject, 'jpeg', pages, task));
    const options = format === 'svg' ? { scalePercent: DRAWING.scalePercent } : {};
    warnOfLosses({ subject, target: 'jpeg', options, task }, false);
    // Paper is white and has no camera data, so what a JPEG would lose is no loss here.
    const encode = (page: Page) =>
      encodePage({ subject, target: 'jpeg', options, task: silenced(task) }, page);
    for await (const page of mapAhead(pages, pagesAtOnce(subject, task), encode)) await take(page);
  });
}

async function encodePage(commission: Commission, page: Page): Promise<DocumentPage> {
  const { subject, task } = commission;
  const prepared = await preparePage(commission, page);
  const { icc, dpi = subject.format === 'svg' ? DRAWING.dpi : undefined } = prepared.metadata;
  const common = { ...prepared.size, orientation: UPRIGHT, icc, dpi };
  if (PHOTO_FORMATS.includes(subject.format) || subject.isLossy) {
    const parts = await encodeStill({ ...prepared, metadata: {} }, 'jpeg', defaultQuality('jpeg'), task);
    return { ...common, channels: 3, depth: 8, coding: 'jpeg', data: joined(parts) };
  }
  const layout = layoutOf(prepared.picture, true, { palette: true, grey: !icc });
  return {
    ...common,
    ...layout,
    coding: 'png-rows',
    data: joined(await pngRows(prepared.picture, layout, task)),
  };
}
