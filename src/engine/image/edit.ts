import type { Framing } from '../../core/image/framing';
import {
  areaOf,
  isUpright,
  orientedRect,
  orientedSize,
  type Rect,
  sameSize,
  thenTurned,
  undone,
} from '../../core/image/geometry';
import type { Task } from '../domain';
import type { Recolouring } from './codecs/edit-band';
import type { Decoded } from './decode/decoded';
import { partOf } from './pixels/canvas';
import { bandsOf, blankPixels, moved, paste, type Picture, release } from './pixels/pixels';
import { sourceOf } from './pixels/resize';
import { bandCount, withPictureWorker } from './workers';

/** Crops, resizes, recolours and turns a picture, which it uses up, in bands over all cores. */
export async function editPicture(
  decoded: Decoded,
  framing: Framing,
  recolouring: Recolouring,
  task: Task,
): Promise<Picture> {
  const { picture } = decoded;
  // Turning comes last, when there are usually fewer pixels to turn.
  const orientation = thenTurned(decoded.orientation, framing.turns);
  const from = orientedRect(
    framing.crop,
    orientedSize(picture, decoded.orientation),
    undone(decoded.orientation),
  );
  const to = orientedSize(framing.size, orientation);
  const keepsShape = isUpright(orientation) && sameSize(picture, from) && sameSize(from, to);
  if (keepsShape && !Object.values(recolouring).some(Boolean)) return picture;

  const result = blankPixels(framing.size);
  const editBand = (band: Rect) =>
    withPictureWorker(task, async (worker) => {
      const resizing = sameSize(from, to) ? undefined : { from, to, band };
      const rows = resizing ? sourceOf(resizing) : band;
      const part = await partOf(picture, { ...rows, x: from.x, y: from.y + rows.y });
      const patch = await worker.editBand(moved(part), { ...recolouring, resizing, orientation });
      paste(patch, result, orientedRect(band, to, orientation));
    });
  await Promise.all(
    bandsOf(to, areaOf(to) / bandCount(Math.max(areaOf(from), areaOf(to)), task)).map(editBand),
  );
  release(picture);
  return result;
}
