import { areaOf } from '../../../core/image/geometry';
import type { Task } from '../../domain';
import type { Parts } from '../../io/bytes';
import { layoutOf, type RowLayout } from '../codecs/rows';
import { zlibStream } from '../codecs/zlib-bands';
import { writePng } from '../containers/png';
import { pngChunk } from '../containers/png-chunks';
import type { TiffPage } from '../containers/tiff';
import { Directory, TAG, TYPE } from '../metadata/directory';
import { partOf } from '../pixels/canvas';
import { bandsOf, moved, type Picture, release } from '../pixels/pixels';
import { bandCount, withPictureWorker } from '../workers';
import type { Prepared } from './prepare';

const TIFF = { deflate: 8, grey: 1, rgb: 2, differencing: 2, straightAlpha: 2 };

const bandsFor = (picture: Picture, task: Task) =>
  bandsOf(picture, areaOf(picture) / bandCount(areaOf(picture), task));

/** A PNG's zlib stream of filtered rows. Uses the picture up. */
export async function pngRows(picture: Picture, layout: RowLayout, task: Task): Promise<Parts> {
  const bands = bandsFor(picture, task).map((band) =>
    withPictureWorker(task, async (worker) => {
      const above = Math.min(band.y, 1);
      const part = await partOf(picture, { ...band, y: band.y - above, height: band.height + above });
      return worker.pngBand(moved(part), above, layout);
    }),
  );
  return zlibStream(await Promise.all(bands).finally(() => release(picture)));
}

export async function encodePngFile(
  { picture, size, isOpaque, metadata }: Prepared,
  task: Task,
): Promise<Parts> {
  const layout = layoutOf(picture, isOpaque, { palette: true, grey: !metadata.icc });
  return writePng(size, layout, metadata, pngChunk('IDAT', ...(await pngRows(picture, layout, task))));
}

export async function encodeTiffPage(
  { picture, size, isOpaque, metadata }: Prepared,
  task: Task,
): Promise<TiffPage> {
  const rows = layoutOf(picture, isOpaque, { palette: false, grey: !metadata.icc });
  const bands = bandsFor(picture, task);
  const strips = bands.map((band) =>
    withPictureWorker(task, async (worker) => worker.tiffStrip(moved(await partOf(picture, band)), rows)),
  );
  const layout = new Directory(metadata.exif?.littleEndian ?? true)
    .set(TAG.width, TYPE.long, [size.width])
    .set(TAG.height, TYPE.long, [size.height])
    .set(TAG.rowsPerStrip, TYPE.long, [bands[0]?.height ?? size.height])
    .set(TAG.samplesPerPixel, TYPE.short, [rows.channels])
    .set(TAG.bitsPerSample, TYPE.short, Array<number>(rows.channels).fill(rows.depth))
    .set(TAG.photometric, TYPE.short, [rows.channels === 1 ? TIFF.grey : TIFF.rgb])
    .set(TAG.compression, TYPE.short, [TIFF.deflate])
    .set(TAG.predictor, TYPE.short, [TIFF.differencing]);
  if (!isOpaque) layout.set(TAG.extraSamples, TYPE.short, [TIFF.straightAlpha]);
  return { layout, metadata, blocks: await Promise.all(strips).finally(() => release(picture)) };
}
