import { clamp } from '../../core/arithmetic';
import type { Framing } from '../../core/image/framing';
import {
  areaOf,
  isUpright,
  type Orientation,
  orientedRect,
  orientedSize,
  type Rect,
  sameSize,
  type Size,
  thenTurned,
  undone,
  UPRIGHT,
  wholeOf,
} from '../../core/image/geometry';
import type { Task } from '../domain';
import type { Band, Recolouring } from './codecs/edit-band';
import type { Decoded } from './decode/decoded';
import { pixelsIn } from './pixels/canvas';
import {
  BAND_PIXELS,
  bandsOf,
  blankPixels,
  moving,
  paste,
  type Picture,
  release,
  type Transparency,
} from './pixels/pixels';
import { sourceOf } from './pixels/resize';
import { overCores } from './workers';

/** Making a smaller picture, a band shares six rows' worth of the source with its neighbours, so it must not be thin. */
const SHRINKING_BAND = { rows: 16, fewestSourcePixels: 150_000, mostSourcePixels: 1_000_000 };

/** A picture and what is still to be done to it. Any band of the result can be made by itself, in a worker. */
export interface Draft {
  source: Picture;
  transparency?: Transparency;
  orientation: Orientation;
  /** Of the source once it is oriented. */
  crop: Rect;
  /** Of the result. */
  size: Size;
  recolouring: Recolouring;
}

export function draftOf(decoded: Decoded, { crop, turns, size }: Framing, recolouring: Recolouring): Draft {
  const { picture, transparency, orientation } = decoded;
  return {
    source: picture,
    transparency,
    orientation: thenTurned(orientation, turns),
    crop: orientedRect(crop, orientedSize(picture, orientation), thenTurned(UPRIGHT, turns)),
    size,
    recolouring,
  };
}

/** With nothing left to do. */
export function asDraft(picture: Picture): Draft {
  const size = { width: picture.width, height: picture.height };
  return { source: picture, orientation: UPRIGHT, crop: wholeOf(size), size, recolouring: {} };
}

export const recolours = (recolouring: Recolouring): boolean => Object.values(recolouring).some(Boolean);

export const shrinks = ({ crop, size }: Draft): boolean => areaOf(size) < areaOf(crop);

/** What a worker needs to make those rows of the result, ready to be moved there. */
export function bandOf(draft: Draft, rows: Rect): Band {
  const { source, transparency, orientation, crop, size, recolouring } = draft;
  const resizing = sameSize(crop, size)
    ? undefined
    : { from: crop, to: size, band: rows, isOpaque: transparency === 'none' };
  const { y, height } = resizing ? sourceOf(resizing) : rows;
  const part = { ...crop, y: crop.y + y, height };
  const picture = pixelsIn(
    source,
    orientedRect(part, orientedSize(source, orientation), undone(orientation)),
  );
  return moving({ picture, orientation, resizing, ...recolouring }, picture);
}

/** The result in one piece, made over all cores. Uses the draft up. */
export async function finished(draft: Draft, task: Task): Promise<Picture> {
  const { source, orientation, crop, size, recolouring } = draft;
  const keepsShape = isUpright(orientation) && sameSize(source, crop) && sameSize(crop, size);
  if (keepsShape && !recolours(recolouring)) return source;

  const result = blankPixels(size);
  await overCores(task, rowsOf(draft), async (worker, rows) =>
    paste(await worker.editBand(bandOf(draft, rows)), result, rows),
  );
  release(source);
  return result;
}

/** The rows of each band that the result is best made in. */
export function rowsOf(draft: Draft): Rect[] {
  const { crop, size } = draft;
  if (!shrinks(draft)) return bandsOf(size, BAND_PIXELS);
  const { rows, fewestSourcePixels, mostSourcePixels } = SHRINKING_BAND;
  const share = areaOf(size) / areaOf(crop);
  return bandsOf(size, clamp(rows * size.width, share * fewestSourcePixels, share * mostSourcePixels));
}
