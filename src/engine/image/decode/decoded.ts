import { type Orientation, UPRIGHT } from '../../../core/image/geometry';
import type { DecodedFile } from '../codecs/decode-file';
import type { Page } from '../containers/description';
import { isRgbProfile } from '../metadata/colour';
import { type Pixels, transparencyOf } from '../pixels/pixels';

export interface Decoded extends DecodedFile {
  /** What is still to be done to stand it upright. */
  orientation: Orientation;
}

export interface DecodeRequest {
  /** For a preview: any picture will do whose longer side is at least this. */
  roughSide?: number;
  /** From 0 to 1. */
  progress?: (fraction: number) => void;
}

/** For a decoder that has turned the page's pixels, and left their colours as they were. */
export function uprightPixels(picture: Pixels, { hasAlpha, metadata: { icc } }: Page): Decoded {
  const transparency = hasAlpha ? transparencyOf(picture) : 'none';
  return { picture, orientation: UPRIGHT, transparency, icc: icc && isRgbProfile(icc) ? icc : undefined };
}
