import { areaOf, type Rect, type Size, tilesOf, wholeOf } from '../../../core/image/geometry';
import type { Task } from '../../domain';
import type { Bytes, Parts } from '../../io/bytes';
import { joinJpegs, JPEG_STRIP_STEP } from '../codecs/join-jpegs';
import { asDraft, bandOf, type Draft, finished, shrinks } from '../draft';
import { canvasHolds } from '../pixels/canvas';
import { BAND_PIXELS, bandsOf, moved, moving, release } from '../pixels/pixels';
import { type PictureWorker, overCores, withPictureWorker } from '../workers';

/** A canvas takes a few milliseconds to hand over each file, so a strip is several bands. */
const STRIP_PIXELS = { fewest: 500_000, most: 1_100_000 };

/** A JPEG without metadata, encoded in strips over all cores. Uses the draft up. */
export async function encodeJpegFile(draft: Draft, quality: number, task: Task): Promise<Bytes> {
  // One strip of a shrinking picture could take most of the source.
  const ready = shrinks(draft) ? asDraft(await finished(draft, task)) : draft;
  return encodeInStrips(ready, quality, task).finally(() => release(ready.source));
}

async function encodeInStrips(draft: Draft, quality: number, task: Task): Promise<Bytes> {
  function encodeStrip(worker: PictureWorker, strip: Rect) {
    const bands = bandsOf(strip, BAND_PIXELS).map((rows) => bandOf(draft, { ...rows, y: strip.y + rows.y }));
    return worker.jpegOfBands(moving(bands, ...bands.map(({ picture }) => picture)), strip, quality);
  }
  async function encodeWhole(worker: PictureWorker) {
    const pixels = await worker.editBand(bandOf(draft, wholeOf(draft.size)));
    return worker.encodeFile(moved(pixels), { target: 'jpeg', quality, isOpaque: true });
  }

  const strips = stripsOf(draft.size, task);
  const files = strips.every(canvasHolds) ? await overCores(task, strips, encodeStrip) : [];
  return (await joinOverCores(files, task)) ?? withPictureWorker(task, encodeWhole, draft.size);
}

/** As many for each core. */
function stripsOf(size: Size, { cores }: Task): Rect[] {
  const area = areaOf(size);
  const count = Math.min(
    Math.ceil(area / STRIP_PIXELS.fewest),
    cores * Math.ceil(area / STRIP_PIXELS.most / cores),
  );
  return tilesOf(size, {
    ...size,
    height: JPEG_STRIP_STEP * Math.ceil(size.height / count / JPEG_STRIP_STEP),
  });
}

/** Gives up on a platform whose strips do not fit together, or whose coded data is not as expected. */
export function joinOverCores(files: Parts, task: Task): Promise<Bytes | undefined> {
  return joinJpegs(files, async (strips, layout, tables) =>
    (await overCores(task, strips, (worker, strip) => worker.recodeStrip(strip, layout, tables))).flat(),
  ).catch(() => undefined);
}
