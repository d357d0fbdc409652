import { changesShape, framingOf } from '../../../core/image/framing';
import { orientedSize, type Rect, tilesOf } from '../../../core/image/geometry';
import type { Parts } from '../../io/bytes';
import { JPEG_STRIP_STEP } from '../codecs/join-jpegs';
import { writeJpeg } from '../containers/jpeg';
import { parseJpeg } from '../containers/jpeg-segments';
import { rgbProfileOf } from '../decode/decoded';
import { heicTiles, withHeic } from '../decode/heic';
import { platformSpaceOf } from '../decode/platform-heif';
import { recolours } from '../draft';
import { canvasHolds } from '../pixels/canvas';
import { shareOut } from '../share-out';
import type { PictureWorker } from '../workers';
import { joinOverCores } from './jpeg';
import { type Commission, planColours, planMetadata } from './plan';

/**
 * The commonest job of all, by a short cut where there is one: the worker that decodes a row of tiles also encodes it,
 * so no pixel passes between threads and the picture is never whole in memory.
 */
export async function heicStraightToJpeg(
  commission: Commission,
  quality: number,
): Promise<Parts | undefined> {
  const { subject, options, task } = commission;
  const { format, tile, orientation, file } = subject;
  if (format !== 'heic' || !tile || (await platformSpaceOf(subject, task))) return undefined;

  const size = orientedSize(subject, orientation);
  const framing = framingOf(size, options);
  const { recolouring, icc } = planColours(commission, subject, {
    icc: rgbProfileOf(subject),
    transparency: 'none',
  });
  if (changesShape(size, framing) || recolours(recolouring)) return undefined;

  // Where a turn has brought the short row of tiles to the top, the rows do not suit JPEG's strips.
  const { height } = orientedSize(tile, orientation);
  const [tiles, strips] = [heicTiles(subject, tile), tilesOf(size, { ...size, height })];
  const suit = height % JPEG_STRIP_STEP === 0 && tiles.every(({ place }) => place.y % height === 0);
  if (!suit || !strips.every(canvasHolds)) return undefined;

  let done = 0;
  async function encodeStrip(worker: PictureWorker, strip: Rect) {
    const jpeg = await worker.jpegOfTiles(
      tiles.filter(({ place }) => place.y === strip.y),
      strip,
      quality,
    );
    task.progress(++done / strips.length);
    return jpeg;
  }
  const bytes = await file.whole();
  const files = await shareOut(
    strips,
    task.cores,
    (takeShare) => withHeic(bytes, tile, task, takeShare),
    encodeStrip,
  );
  const jpeg = await joinOverCores(files, task);
  return jpeg && writeJpeg(parseJpeg(jpeg), { ...planMetadata(commission, subject, framing, false), icc });
}
