import type { ImageTarget } from '../../../core/formats/image';
import type { Transparency } from '../pixels/pixels';

interface Traits {
  transparency: Transparency;
  /** Whether it holds a colour profile, EXIF and XMP. */
  holdsMetadata: boolean;
  holdsIptc?: true;
  longestSide?: number;
  /** The memory that encoding takes for each pixel, the pixel itself included. */
  bytesAPixel: number;
}

export const TRAITS: Record<ImageTarget, Traits> = {
  jpeg: { transparency: 'none', holdsMetadata: true, holdsIptc: true, longestSide: 65_500, bytesAPixel: 8 },
  png: { transparency: 'partial', holdsMetadata: true, bytesAPixel: 8 },
  webp: { transparency: 'partial', holdsMetadata: true, longestSide: 16_383, bytesAPixel: 18 },
  gif: { transparency: 'binary', holdsMetadata: false, longestSide: 65_535, bytesAPixel: 16 },
  tiff: { transparency: 'partial', holdsMetadata: true, holdsIptc: true, bytesAPixel: 8 },
  bmp: { transparency: 'partial', holdsMetadata: false, bytesAPixel: 20 },
  avif: { transparency: 'partial', holdsMetadata: true, longestSide: 16_384, bytesAPixel: 50 },
};
