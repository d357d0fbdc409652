import { type Orientation, UPRIGHT } from '../../../core/image/geometry';
import type { Bytes } from '../../io/bytes';
import type { DecodedFile } from '../codecs/decode-file';
import type { Page } from '../containers/description';
import { isRgbProfile } from '../metadata/profile';
import { type Pixels, transparencyOf } from '../pixels/pixels';

export interface Decoded extends DecodedFile {
  /** What is still to be done to stand it upright. */
  orientation: Orientation;
}

export interface DecodeRequest {
  /** For a preview: any picture will do whose longer side is at least this. */
  roughSide?: number;
  /** It will be laid on white, where half-transparent colours need not be exact. */
  isToBeFlattened?: boolean;
  /** From 0 to 1. */
  progress?: (fraction: number) => void;
}

export const rgbProfileOf = ({ metadata: { icc } }: Page): Bytes | undefined =>
  icc && isRgbProfile(icc) ? icc : undefined;

/** For a decoder that has turned the page's pixels, and left their colours as they were. */
export function uprightPixels(picture: Pixels, page: Page): Decoded {
  const transparency = page.hasAlpha ? transparencyOf(picture) : 'none';
  return { picture, orientation: UPRIGHT, transparency, icc: rgbProfileOf(page) };
}
