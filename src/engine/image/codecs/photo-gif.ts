import { GIFEncoder } from 'gifenc';
import { areaOf } from '../../../core/image/geometry';
import { Ditherer, UNCHANGED } from '../../gif/dither';
import { paletteOf } from '../../gif/palette';
import { type Bytes, joined } from '../../io/bytes';
import { TRAILER } from '../containers/gif-blocks';
import { type Pixels, transparencyOf } from '../pixels/pixels';
import { coloursOf } from './rows';

/** ImageMagick's GIFs are a quarter smaller, but past this it needs more memory than a phone should give. */
const FEWEST_PIXELS = 20_000_000;

export const isLargePhoto = (pixels: Pixels): boolean =>
  areaOf(pixels) >= FEWEST_PIXELS && !coloursOf(pixels) && transparencyOf(pixels) === 'none';

export function photoGif(pixels: Pixels): Bytes {
  const palette = paletteOf([pixels], UNCHANGED);
  const gif = GIFEncoder({ auto: false });
  gif.writeHeader();
  gif.writeFrame(new Ditherer(palette, pixels).next(pixels), pixels.width, pixels.height, {
    first: true,
    palette,
    repeat: -1,
  });
  return joined([gif.bytes(), TRAILER]);
}
