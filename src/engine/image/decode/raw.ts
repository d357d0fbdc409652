import { areaOf, longSideOf, wholeOf } from '../../../core/image/geometry';
import type { Task } from '../../domain';
import { joined } from '../../io/bytes';
import { bareJpeg } from '../containers/jpeg';
import { fileInMemory } from '../containers/picture-file';
import { expose, whiteOf } from '../pixels/exposure';
import { type Pixels, release } from '../pixels/pixels';
import type { Subject } from '../subject';
import { withPictureWorker, withRawWorker } from '../workers';
import type { Decoded, DecodeRequest } from './decoded';
import { developInBands } from './raw-bands';

/** The camera's JPEG is framed and toned in its own way, so it stands in only for a small thumbnail. */
const LARGEST_BORROWED_SIDE = 512;
const FEWEST_SHARED_PIXELS = 1_000_000;

export async function decodeRaw(subject: Subject, task: Task, request: DecodeRequest): Promise<Decoded> {
  const { roughSide = Infinity } = request;
  const borrowed = roughSide <= LARGEST_BORROWED_SIDE && (await embeddedPicture(subject, roughSide, task));
  if (borrowed) return borrowed;

  // Only a mosaic can be developed at half its size.
  const halfSize = 2 * roughSide <= longSideOf(subject) && !subject.isDemosaiced;
  const isShared = !halfSize && areaOf(subject) >= FEWEST_SHARED_PIXELS;
  const picture =
    (isShared && (await developInBands(subject, task, request))) ||
    (await developWhole(subject, halfSize, task));
  return { picture, transparency: 'none', orientation: subject.orientation };
}

async function developWhole(subject: Subject, halfSize: boolean, task: Task): Promise<Pixels> {
  const bytes = await subject.file.whole();
  const { pixels, metering } = await withRawWorker(
    task,
    (worker) => worker.developWhole(bytes, halfSize),
    subject,
  );
  expose(pixels, wholeOf(pixels), metering, whiteOf([metering]));
  return pixels;
}

async function embeddedPicture(
  { file, orientation }: Subject,
  side: number,
  task: Task,
): Promise<Decoded | undefined> {
  const raw = await file.whole();
  const jpeg = await withRawWorker(task, (worker) => worker.embeddedJpeg(raw));
  const bare = jpeg && (await bareJpeg(fileInMemory(jpeg)).catch(() => undefined));
  if (!bare) return undefined;
  const decoded = await withPictureWorker(task, (worker) =>
    worker.decodeFile({ bytes: joined(bare), format: 'jpeg', hasAlpha: false }),
  );
  if (longSideOf(decoded.picture) >= side) return { ...decoded, orientation };
  release(decoded.picture);
  return undefined;
}
