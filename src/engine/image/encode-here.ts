// For other domains' workers, which have pixels of their own: each call does all its work on the calling thread.
import { wholeOf } from '../../core/image/geometry';
import { defaultQuality } from '../../core/image/quality';
import { type Bytes, joined } from '../io/bytes';
import { layoutOf, pngRows } from './codecs/rows';
import { deflateRows } from './codecs/zlib-bands';
import { writeJpeg } from './containers/jpeg';
import { parseJpeg } from './containers/jpeg-segments';
import { pngChunk } from './containers/png-chunks';
import { writePng } from './containers/png-write';
import type { Metadata } from './metadata/metadata';
import { drawnPixels, encodeCanvas, paint, withCanvas } from './pixels/canvas';
import { isPixels, type Pixels, transparencyOf } from './pixels/pixels';

/** The picture must be opaque. */
export async function encodeJpeg(
  picture: Pixels | OffscreenCanvas,
  quality = defaultQuality('jpeg'),
  metadata: Metadata = {},
): Promise<Bytes> {
  const encode = (canvas: OffscreenCanvas) => encodeCanvas(canvas, 'image/jpeg', quality);
  const bytes = await (isPixels(picture)
    ? withCanvas(picture, (context) => encode(paint(context, picture)))
    : encode(picture));
  return joined(writeJpeg(parseJpeg(bytes), metadata));
}

export async function encodePng(picture: Pixels | OffscreenCanvas, metadata: Metadata = {}): Promise<Bytes> {
  const pixels = isPixels(picture) ? picture : drawnPixels(picture, wholeOf(picture));
  const layout = layoutOf(pixels, transparencyOf(pixels) === 'none', { palette: true, grey: !metadata.icc });
  const rows = await deflateRows(pngRows(pixels, 0, layout));
  return joined(writePng(pixels, layout, metadata, pngChunk('IDAT', ...rows)));
}
