// The formats that a worker decodes from a file in one call.
import { transfer } from 'comlink';
import { areaOf, fitInside, wholeOf } from '../../../core/image/geometry';
import type { Task } from '../../domain';
import type { Bytes } from '../../io/bytes';
import type { FileToDecode } from '../codecs/decode-file';
import type { Page } from '../containers/description';
import { intoPixels } from '../pixels/canvas';
import { BAND_PIXELS, bandsOf, blankPixels, paste } from '../pixels/pixels';
import type { Subject } from '../subject';
import { overCores, withPictureWorker } from '../workers';
import { bareFile } from './bare';
import type { Decoded, DecodeRequest } from './decoded';

/** Less is decoded sooner than further workers can start ImageMagick. */
const FEWEST_SLICED_PIXELS = 2_000_000;
/** Converting from a printer's profile takes long to set up, so such a picture has few slices. */
const MOST_SLICE_PIXELS = 3_000_000;

/** Whether the platform decodes the page, where otherwise ImageMagick may have to. */
export function isPlatformPage({ format }: Subject, { hasAlpha, model }: Page): boolean {
  return ['jpeg', 'png', 'webp'].includes(format) && !hasAlpha && !model;
}

export const isSlicedPage = (page: Page): boolean =>
  !!page.slicer && areaOf(page) >= FEWEST_SLICED_PIXELS && page.slicer.step * page.width <= MOST_SLICE_PIXELS;

function fileOf(
  bytes: Bytes,
  { format }: Subject,
  page: Page,
  further: Partial<FileToDecode> = {},
): FileToDecode {
  const { hasAlpha, model, metadata } = page;
  // A view would take the whole file along with it.
  return transfer({ bytes, format, hasAlpha, model, icc: metadata.icc?.slice(), ...further }, [bytes.buffer]);
}

export async function decodeWhole(
  subject: Subject,
  page: Page,
  task: Task,
  { roughSide, isToBeFlattened = false }: DecodeRequest,
): Promise<Decoded> {
  const file = fileOf(await bareFile(subject), subject, page, {
    index: page.index ?? 0,
    mayPremultiply: isToBeFlattened || !!roughSide,
    ...(roughSide && {
      scaling: { stored: wholeOf(page), least: fitInside(page, { width: roughSide, height: roughSide }) },
    }),
  });
  const held = isPlatformPage(subject, page) ? undefined : page;
  return {
    ...(await withPictureWorker(task, (worker) => worker.decodeFile(file), held)),
    orientation: page.orientation,
  };
}

export async function decodeInSlices(subject: Subject, page: Page, task: Task): Promise<Decoded | undefined> {
  const { slicer, model, orientation } = page;
  if (!slicer || !isSlicedPage(page)) return undefined;

  const picture = blankPixels(page);
  const bands = bandsOf(page, model === 'cmyk' ? MOST_SLICE_PIXELS : BAND_PIXELS, slicer.step);
  const slices = await overCores(task, bands, async (worker, rows) => {
    const { picture: pixels, ...colours } = await worker.decodeFile(
      fileOf(await slicer.slice(rows), subject, page),
    );
    paste(intoPixels(pixels), picture, rows);
    return colours;
  });
  const found = slices.map(({ transparency }) => transparency);
  const transparency = (['partial', 'binary'] as const).find((kind) => found.includes(kind)) ?? 'none';
  return { picture, transparency, icc: slices[0]?.icc, orientation };
}
