import type { Orientation } from '../../../core/image/geometry';
import type { Bytes } from '../../io/bytes';
import type { Hdr } from '../metadata/colour';
import { intoPixels } from '../pixels/canvas';
import { flatten } from '../pixels/flatten';
import { oriented } from '../pixels/orient';
import type { Picture, Pixels, Transparency } from '../pixels/pixels';
import { resized, type Resizing } from '../pixels/resize';
import { toneMap } from '../pixels/tone-map';
import { toSrgb } from './magick';

/** What must change in a picture's colours for a target to hold them. */
export interface Recolouring {
  hdr?: Hdr | undefined;
  /** The profile to convert from, to sRGB. */
  fromProfile?: Bytes | undefined;
  flattenTo?: Transparency | undefined;
}

export interface BandEdit extends Recolouring {
  resizing?: Resizing | undefined;
  orientation: Orientation;
}

/** Uses the band up. */
export async function editBand(
  band: Picture,
  { resizing, hdr, fromProfile, flattenTo, orientation }: BandEdit,
): Promise<Pixels> {
  const pixels = resizing ? resized(intoPixels(band), resizing) : intoPixels(band);
  if (hdr) toneMap(pixels, hdr);
  if (fromProfile) await toSrgb(pixels, fromProfile);
  if (flattenTo) flatten(pixels, flattenTo);
  return oriented(pixels, orientation);
}
