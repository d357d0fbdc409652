import type { Orientation } from '../../../core/image/geometry';
import type { Bytes } from '../../io/bytes';
import type { Hdr } from '../metadata/colour';
import { flatten } from '../pixels/flatten';
import { oriented } from '../pixels/orient';
import type { Pixels, Transparency } from '../pixels/pixels';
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

/** A part of a picture and what is to be done to it, in this order: turning, resizing, recolouring. */
export interface Band extends Recolouring {
  picture: Pixels;
  orientation: Orientation;
  resizing?: Resizing | undefined;
}

/** Uses the band up. */
export async function editBand(band: Band): Promise<Pixels> {
  const { picture, orientation, resizing, hdr, fromProfile, flattenTo } = band;
  const turned = oriented(picture, orientation);
  const pixels = resizing ? resized(turned, resizing) : turned;
  if (hdr) toneMap(pixels, hdr);
  if (fromProfile) await toSrgb(pixels, fromProfile);
  if (flattenTo) flatten(pixels, flattenTo);
  return pixels;
}
