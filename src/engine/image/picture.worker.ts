import { transfer } from 'comlink';
import type { ImageFormat } from '../../core/formats/image';
import type { Size } from '../../core/image/geometry';
import { type Bytes, joined } from '../io/bytes';
import { serveWorker } from '../workers/serve';
import { decodeFile, decodeManaged, type FileToDecode } from './codecs/decode-file';
import { type Band, editBand } from './codecs/edit-band';
import { encodeFile } from './codecs/encode-file';
import { jpegOfBands, jpegOfTiles } from './codecs/jpeg-strips';
import { openHeic, type OpenHeic, type Tile } from './codecs/libheif';
import { decodeFrames, decodeWithMagick, describeFrames } from './codecs/magick';
import { recodeStrip } from './codecs/recode';
import { bmpRows, pngRows, type RowLayout, tiffRows } from './codecs/rows';
import { thumbnailOf } from './codecs/thumbnail';
import { deflateBand, deflateRows } from './codecs/zlib-bands';
import { moved, moving, type Pixels, release } from './pixels/pixels';

let heic: OpenHeic;

const movedBytes = (bytes: Bytes) => transfer(bytes, [bytes.buffer]);

function usingUp(pixels: Pixels, rowsOf: (pixels: Pixels) => Bytes): Bytes {
  const rows = rowsOf(pixels);
  release(pixels);
  return rows;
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
  heicTile: (tile: Tile, room: Bytes) => moved(heic.tile(tile, room)),
  closeHeic: () => heic.close(),

  editBand: async (band: Band) => moved(await editBand(band)),

  jpegOfBands,
  jpegOfTiles: (tiles: Tile[], size: Size, quality: number) => jpegOfTiles(heic, tiles, size, quality),
  recodeStrip,

  pngBand: (band: Pixels, firstRow: number, layout: RowLayout) =>
    deflateBand(usingUp(band, () => pngRows(band, firstRow, layout))),
  tiffStrip: async (band: Pixels, layout: RowLayout) =>
    movedBytes(joined(await deflateRows(usingUp(band, () => tiffRows(band, layout))))),
  bmpRows: async (band: Band) => movedBytes(usingUp(await editBand(band), bmpRows)),
};

export type PictureApi = typeof api;
serveWorker(api);
