import type { ImageFormat } from '../../../core/formats/image';
import { sameSize } from '../../../core/image/geometry';
import type { Bytes } from '../../io/bytes';
import { loadFileBytes } from '../../io/shipped';
import type { Pixels } from '../pixels/pixels';
import avif from './sample.avif?file';
import bmp from './sample.bmp?file';
import dng from './sample.dng?file';
import gif from './sample.gif?file';
import heic from './sample.heic?file';
import jpeg from './sample.jpg?file';
import jxl from './sample.jxl?file';
import png from './sample.png?file';
import psd from './sample.psd?file';
import svg from './sample.svg?file';
import tga from './sample.tga?file';
import tiff from './sample.tiff?file';
import webp from './sample.webp?file';

/** Each is sample.svg, as make.sh writes it. One decoder reads DNG and the makers' own RAW formats. */
const FILES: Record<ImageFormat, string> = {
  avif,
  bmp,
  dng,
  gif,
  heic,
  jpeg,
  jxl,
  png,
  psd,
  raw: dng,
  svg,
  tga,
  tiff,
  webp,
};
const SIZE = { width: 96, height: 64 };
const QUARTERS = [
  { x: 24, y: 16, colour: [200, 80, 60] },
  { x: 72, y: 16, colour: [100, 180, 80] },
  { x: 24, y: 48, colour: [60, 80, 200] },
  { x: 72, y: 48, colour: [255, 255, 255] },
];
/** Room for lossy coding, but not for a conversion from Display P3. */
const TOLERANCE = 10;

export const loadSample = (format: ImageFormat): Promise<Bytes> => loadFileBytes(FILES[format]);

export function isSamplePicture(pixels: Pixels): boolean {
  const matches = ({ x, y, colour }: (typeof QUARTERS)[number]) =>
    colour.every(
      (level, channel) =>
        Math.abs((pixels.data[4 * (y * SIZE.width + x) + channel] ?? 0) - level) <= TOLERANCE,
    );
  return sameSize(pixels, SIZE) && QUARTERS.every(matches);
}
