import { transfer } from 'comlink';
import type { ImageFormat } from '../../core/formats/image';
import type { Size } from '../../core/image/geometry';
import type { Bytes } from '../io/bytes';
import { serveWorker } from '../workers/serve';
import { decodeFile, decodeManaged, type FileToDecode } from './codecs/decode-file';
import { type Band, editBand } from './codecs/edit-band';
import { encodeFile } from './codecs/encode-file';
import { jpegOfBands, jpegOfTiles } from './codecs/jpeg-strips';
import { openHeic, type OpenHeic, type Tile } from './codecs/libheif';
import { decodeFrames, decodeWithMagick, describeFrames } from './codecs/magick';
import { recodeStrip } from './codecs/recode';
import { deflatePngBand, deflateTiffStrip, type RowLayout } from './codecs/rows';
import { thumbnailOf } from './codecs/thumbnail';
import { exposed, type LinearBand } from './pixels/exposure';
import { moved, moving, type Pixels, release } from './pixels/pixels';

let heic: OpenHeic;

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
  heicTile: (tile: Tile, room: Bytes) => moved(heic.tile(tile, room)),
  closeHeic: () => heic.close(),

  expose: (band: LinearBand, white: number) => moved(exposed(band, white)),
  editBand: async (band: Band) => moved(await editBand(band)),

  jpegOfBands,
  jpegOfTiles: (tiles: Tile[], size: Size, quality: number) => jpegOfTiles(heic, tiles, size, quality),
  recodeStrip,

  async pngBand(band: Pixels, firstRow: number, layout: RowLayout) {
    const deflated = await deflatePngBand(band, firstRow, layout).finally(() => release(band));
    return transfer(deflated, [deflated.data.buffer]);
  },
  async tiffStrip(band: Pixels, layout: RowLayout) {
    const strip = await deflateTiffStrip(band, layout).finally(() => release(band));
    return transfer(strip, [strip.buffer]);
  },
};

export type PictureApi = typeof api;
serveWorker(api);
