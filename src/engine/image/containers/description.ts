import type { ImageFormat, ImageProblem } from '../../../core/formats/image';
import type { Orientation, Rect, Size } from '../../../core/image/geometry';
import type { Bytes, Parts } from '../../io/bytes';
import type { Hdr } from '../metadata/colour';
import { hasLocation, type Metadata } from '../metadata/metadata';

/** Cuts rows out of a picture without decoding it, so that workers can share one that no decoder takes in parts. */
export interface Slicer {
  /** Slices that start and end on multiples of this waste nothing. */
  step: number;
  /** Those rows as a file of their own. */
  slice: (rows: Rect) => Promise<Bytes>;
}

/** A picture as it is stored. */
export interface Page extends Size {
  orientation: Orientation;
  /** Its place among the file's pictures, where there can be several. */
  index?: number;
  hasAlpha: boolean;
  bitDepth?: number;
  /** Absent for RGB. */
  model?: 'grey' | 'cmyk' | undefined;
  hdr?: Hdr | undefined;
  metadata: Metadata;
  slicer?: Slicer | undefined;
}

/** How a frame of an animation is laid on those before it. */
export interface FramePlacing {
  rect: Rect;
  delayMs: number;
  /** Whether what lies beneath shows through it. */
  blends: boolean;
  /** What becomes of its rectangle before the next frame. */
  disposal: 'keep' | 'clear' | 'restore';
}

export interface StoredFrame extends FramePlacing {
  /** The frame as a file of its own. */
  still: Parts;
}

export interface Animation {
  frameCount: number;
  /** 0 is for ever. */
  plays: number;
  /** Absent where only a decoder can take the frames apart. */
  frames?: () => StoredFrame[] | Promise<StoredFrame[]>;
}

/** What a picture file says of itself, without being decoded. */
export interface Description extends Page {
  /** Set where the start of the file could not tell. */
  format?: ImageFormat;
  /** Whether a location lies outside `metadata`, as in a second picture or a trailer. */
  hidesLocation?: boolean;
  /** What a new picture made from its pixels lacks. */
  losses?: ImageProblem[];
  /** What it is to fail as, unless a decoder finds the whole picture in it all the same. */
  suspicion?: 'truncated' | 'damaged' | undefined;
  /** For a format that can be either. */
  isLossy?: boolean;
  /** Whether it is the kind of JPEG that every decoder takes: 8 bits, Huffman codes, baseline or progressive. */
  isCommonJpeg?: boolean;
  /** For a RAW picture, whether each pixel has all its colours, and so needs nothing of its neighbours. */
  isDemosaiced?: boolean;
  pages?: Page[];
  animation?: Animation | undefined;
  /** The size of the tiles that it is coded in. */
  tile?: Size | undefined;
  thumbnails?: (Size & { id: number })[];
}

export const holdsLocation = ({ hidesLocation = false, metadata }: Description): boolean =>
  hidesLocation || hasLocation(metadata);
