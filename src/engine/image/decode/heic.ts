import { transfer } from 'comlink';
import {
  areaOf,
  longSideOf,
  orientedRect,
  orientedSize,
  type Size,
  tilesOf,
  wholeOf,
} from '../../../core/image/geometry';
import type { Task } from '../../domain';
import type { Bytes } from '../../io/bytes';
import type { Tile } from '../codecs/libheif';
import type { Page } from '../containers/description';
import { blankPixels, copyPixels, PIXEL_BYTES, type Pixels } from '../pixels/pixels';
import { shareOut } from '../share-out';
import type { Subject } from '../subject';
import { type PictureWorker, withPictureWorker } from '../workers';
import type { DecodeRequest } from './decoded';

const SHAPE_TOLERANCE = 0.02;

/** Upright. Phones code a photo as a grid of tiles, which the cores share. */
export async function decodeHeic(subject: Subject, task: Task, { progress }: DecodeRequest): Promise<Pixels> {
  const { tile, orientation } = subject;
  const bytes = await subject.file.whole();
  if (!tile) return decodeItem(bytes, subject, task);

  const picture = blankPixels(orientedSize(subject, orientation));
  const tiles = heicTiles(subject, tile);
  // A tile's memory goes back and forth, since fresh memory is slow.
  const spare: Bytes[] = [];
  const roomBytes = PIXEL_BYTES * areaOf(tile);
  let done = 0;

  async function gather(worker: PictureWorker, wanted: Tile) {
    const room = spare.pop() ?? new Uint8Array(roomBytes);
    const pixels = await worker.heicTile(wanted, transfer(room, [room.buffer]));
    copyPixels(pixels, wholeOf(pixels), picture, wanted.place);
    spare.push(pixels.data);
    progress?.(++done / tiles.length);
  }
  await shareOut(tiles, task.cores, (takeShare) => withHeic(bytes, tile, task, takeShare), gather);
  return picture;
}

export const heicTiles = (page: Page, tile: Size): Tile[] =>
  tilesOf(page, tile).map((rect) => ({
    column: rect.x / tile.width,
    row: rect.y / tile.height,
    orientation: page.orientation,
    place: orientedRect(rect, page, page.orientation),
  }));

/** The smallest embedded thumbnail whose longer side reaches `side`, unless it has another shape than the picture. */
export async function decodeHeicThumbnail(
  subject: Subject,
  side: number,
  task: Task,
): Promise<Pixels | undefined> {
  const [thumbnail] = (subject.thumbnails ?? [])
    .filter((size) => longSideOf(size) >= side)
    .sort((a, b) => a.width - b.width);
  const pixels = thumbnail && (await decodeItem(await subject.file.whole(), thumbnail, task));
  const { width, height } = orientedSize(subject, subject.orientation);
  return pixels && Math.abs((pixels.width * height) / (pixels.height * width) - 1) < SHAPE_TOLERANCE
    ? pixels
    : undefined;
}

const decodeItem = (bytes: Bytes, item: Size & { id?: number }, task: Task): Promise<Pixels> =>
  withHeic(bytes, item, task, (worker) => worker.wholeHeic());

/** Lends a worker that has opened the item with that id, or else the main picture, and decodes so much at once. */
export function withHeic<T>(
  bytes: Bytes,
  { id, ...size }: Size & { id?: number },
  task: Task,
  work: (worker: PictureWorker) => Promise<T>,
): Promise<T> {
  async function opened(worker: PictureWorker) {
    await worker.openHeic(bytes, id);
    const result = await work(worker);
    await worker.closeHeic();
    return result;
  }
  return withPictureWorker(task, opened, size);
}
