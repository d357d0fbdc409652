import { transfer } from 'comlink';
import type { ImageFormat } from '../../core/formats/image';
import type { Orientation, Size } from '../../core/image/geometry';
import type { Bytes } from '../io/bytes';
import { serveWorker } from '../workers/serve';
import { decodeFile, decodeManaged, type FileToDecode } from './codecs/decode-file';
import { type BandEdit, editBand } from './codecs/edit-band';
import { encodeFile } from './codecs/encode-file';
import { openHeic, type OpenHeic } from './codecs/libheif';
import { decodeFrames, decodeWithMagick, describeFrames } from './codecs/magick';
import { deflatePngBand, deflateTiffStrip, type RowLayout } from './codecs/rows';
import { thumbnailOf } from './codecs/thumbnail';
import { intoPixels } from './pixels/canvas';
import { exposed, type LinearBand } from './pixels/exposure';
import { oriented } from './pixels/orient';
import { moved, moving, type Picture, type Pixels, release } from './pixels/pixels';

let heic: OpenHeic;

function usingUp<T>(picture: Picture, use: (pixels: Pixels) => Promise<T>): Promise<T> {
  const pixels = intoPixels(picture);
  return use(pixels).finally(() => release(pixels));
}

/** One kind of worker does every step, so that a warm one suits whatever comes next. Each codec loads on first use. */
const api = {
  describeFrames,
  encodeFile,
  thumbnailOf,

  async decodeFile(file: FileToDecode) {
    const decoded = await decodeFile(file);
    return moving(decoded, decoded.picture);
  },
  async decodeManaged(bytes: Bytes, colorSpace: PredefinedColorSpace) {
    const pixels = await decodeManaged(bytes, colorSpace);
    return pixels && moved(pixels);
  },
  async decodeFrames(bytes: Bytes, format: ImageFormat) {
    const frames = await decodeFrames(bytes, format);
    return moving(frames, ...frames.map(({ picture }) => picture));
  },
  isWholeJpeg: (bytes: Bytes) =>
    decodeWithMagick(bytes, 'jpeg').then(
      () => true,
      () => false,
    ),

  openHeic: async (bytes: Bytes, itemId?: number) => void (heic = await openHeic(bytes, itemId)),
  wholeHeic: () => moved(heic.upright()),
  heicTile: (column: number, row: number, size: Size, orientation: Orientation) =>
    moved(oriented(heic.tile(column, row, size), orientation)),
  closeHeic: () => heic.close(),

  expose: (band: LinearBand, white: number) => moved(exposed(band, white)),
  editBand: async (band: Picture, edit: BandEdit) => moved(await editBand(band, edit)),

  async pngBand(band: Picture, firstRow: number, layout: RowLayout) {
    const deflated = await usingUp(band, (pixels) => deflatePngBand(pixels, firstRow, layout));
    return transfer(deflated, [deflated.data.buffer]);
  },
  async tiffStrip(band: Picture, layout: RowLayout) {
    const strip = await usingUp(band, (pixels) => deflateTiffStrip(pixels, layout));
    return transfer(strip, [strip.buffer]);
  },
};

export type PictureApi = typeof api;
serveWorker(api);
