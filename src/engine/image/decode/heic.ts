import {
  areaOf,
  clipped,
  longSideOf,
  orientedRect,
  orientedSize,
  type Size,
} from '../../../core/image/geometry';
import type { Task } from '../../domain';
import type { Bytes } from '../../io/bytes';
import { blankPixels, paste, type Pixels } from '../pixels/pixels';
import type { Subject } from '../subject';
import { withPictureWorker } from '../workers';
import type { DecodeRequest } from './decoded';

/** With fewer, a worker that took two at once could leave another without any. */
const FEW_TILES_A_CORE = 4;
/** Past this the workers end with their tiles, to make room for the encoder's copy of the picture. */
const LARGE_PIXELS = 30_000_000;
const SHAPE_TOLERANCE = 0.02;

/** Upright. Phones code a photo as a grid of tiles, which the cores share. */
export async function decodeHeic(subject: Subject, task: Task, { progress }: DecodeRequest): Promise<Pixels> {
  const { tile, orientation } = subject;
  const bytes = await subject.file.whole();
  if (!tile) return decodeItem(bytes, subject, task);

  const picture = blankPixels(orientedSize(subject, orientation));
  const columns = Math.ceil(subject.width / tile.width);
  const count = columns * Math.ceil(subject.height / tile.height);
  let taken = 0;

  const decodeTiles = () =>
    withPictureWorker(
      task,
      async (worker) => {
        if (taken === count) return;
        await worker.openHeic(bytes);
        const takeTiles = async () => {
          while (taken < count) {
            const [column, row] = [taken % columns, Math.floor(taken++ / columns)];
            const rect = clipped({ x: column * tile.width, y: row * tile.height, ...tile }, subject);
            paste(
              await worker.heicTile(column, row, rect, orientation),
              picture,
              orientedRect(rect, subject, orientation),
            );
            progress?.(taken / count);
          }
        };
        // With a second tile asked for, a worker never waits for the page.
        await Promise.all(count > FEW_TILES_A_CORE * task.cores ? [takeTiles(), takeTiles()] : [takeTiles()]);
        await worker.closeHeic();
      },
      areaOf(subject) > LARGE_PIXELS ? subject : undefined,
    );
  await Promise.all(Array.from({ length: Math.min(task.cores, count) }, decodeTiles));
  return picture;
}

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

function decodeItem(bytes: Bytes, item: Size & { id?: number }, task: Task): Promise<Pixels> {
  return withPictureWorker(
    task,
    async (worker) => {
      await worker.openHeic(bytes, item.id);
      const pixels = await worker.wholeHeic();
      await worker.closeHeic();
      return pixels;
    },
    item,
  );
}
