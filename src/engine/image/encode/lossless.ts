import type { Task } from '../../domain';
import type { Parts } from '../../io/bytes';
import { layoutOf, type RowLayout } from '../codecs/rows';
import { zlibStream } from '../codecs/zlib-bands';
import { writeBmp } from '../containers/bmp';
import { pngChunk } from '../containers/png-chunks';
import { writePng } from '../containers/png-write';
import type { TiffPage } from '../containers/tiff-write';
import { bandOf, type Draft, finished, rowsOf } from '../draft';
import { Directory, TAG, TYPE } from '../metadata/directory';
import { pixelsIn } from '../pixels/canvas';
import { BAND_PIXELS, bandsOf, moved, type Picture, release } from '../pixels/pixels';
import { overCores } from '../workers';
import type { Prepared } from './prepare';

const TIFF = { deflate: 8, grey: 1, rgb: 2, differencing: 2, straightAlpha: 2 };

/** A PNG's zlib stream of filtered rows. Uses the picture up. */
export async function deflatePngRows(picture: Picture, layout: RowLayout, task: Task): Promise<Parts> {
  const bands = overCores(task, bandsOf(picture, BAND_PIXELS), (worker, band) => {
    const above = Math.min(band.y, 1);
    const part = pixelsIn(picture, { ...band, y: band.y - above, height: band.height + above });
    return worker.pngBand(moved(part), above, layout);
  });
  return zlibStream(await bands.finally(() => release(picture)));
}

export async function encodePngFile(prepared: Prepared, task: Task): Promise<Parts> {
  const { size, isOpaque, metadata } = prepared;
  const picture = await finished(prepared, task);
  const layout = layoutOf(picture, isOpaque, { palette: true, grey: !metadata.icc });
  return writePng(size, layout, metadata, pngChunk('IDAT', ...(await deflatePngRows(picture, layout, task))));
}

export async function encodeTiffPage(prepared: Prepared, task: Task): Promise<TiffPage> {
  const { size, isOpaque, metadata } = prepared;
  const picture = await finished(prepared, task);
  const rows = layoutOf(picture, isOpaque, { palette: false, grey: !metadata.icc });
  const bands = bandsOf(picture, BAND_PIXELS);
  const strips = overCores(task, bands, (worker, band) =>
    worker.tiffStrip(moved(pixelsIn(picture, band)), rows),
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
  return { layout, metadata, blocks: await strips.finally(() => release(picture)) };
}

export async function encodeOpaqueBmp(draft: Draft, task: Task): Promise<Parts> {
  const bands = await overCores(task, rowsOf(draft), (worker, rows) => worker.bmpRows(bandOf(draft, rows)));
  release(draft.source);
  return writeBmp(draft.size, bands.reverse());
}
