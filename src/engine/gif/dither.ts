import { areaOf, type Size } from '../../core/image/geometry';
import { type Pixels, wordsOf } from '../image/pixels/pixels';
import type { Colour } from './palette';

/** The last of a GIF's colours lets the frame before show through. */
export const UNCHANGED = 255;

const CHANNELS = 3;
/** Colours that differ only in their last two bits share one search for the nearest. */
const CELL = { shift: 2, bits: 6, middle: 1.5 };
/** Sierra Lite's weights, in 32nds. A little of each error is let go, so that none is carried across the picture. */
const SHARE = { right: 14, below: 7, shift: 5, half: 16 };

const withinByte = (level: number) => (level < 0 ? 0 : level > 255 ? 255 : level);
const squared = (red: number, green: number, blue: number) => red * red + green * green + blue * blue;

/** Turns one frame after another into a palette's indices, by error diffusion. */
export class Ditherer {
  private readonly levels: Uint8Array;
  private readonly nearestInCell = new Uint8Array(1 << (CHANNELS * CELL.bits)).fill(UNCHANGED);
  /** The index that each pixel has on screen. */
  private readonly shown: Uint8Array;
  private readonly indices: Uint8Array;
  /** Of the last row, with room for one more pixel. */
  private readonly errors: Int32Array;
  private before: Int32Array | undefined;

  constructor(
    palette: Colour[],
    private readonly size: Size,
  ) {
    this.levels = Uint8Array.from(palette.flat());
    this.shown = new Uint8Array(areaOf(size)).fill(UNCHANGED);
    this.indices = new Uint8Array(areaOf(size));
    this.errors = new Int32Array(CHANNELS * (size.width + 1));
  }

  /** The result is overwritten by the next call. */
  next(frame: Pixels): Uint8Array {
    const pixels = wordsOf(frame);
    this.errors.fill(0);
    for (let start = 0; start < pixels.length; start += this.size.width) this.row(pixels, start);
    this.before = pixels;
    return this.indices;
  }

  private row(pixels: Int32Array, start: number) {
    const { levels, shown, indices, errors, before } = this;
    const end = start + this.size.width;
    for (let at = start, column = 0; at < end; at += 1, column += CHANNELS) {
      const pixel = pixels[at] ?? 0;
      const red = withinByte((pixel & 0xff) + this.owed(column));
      const green = withinByte(((pixel >> 8) & 0xff) + this.owed(column + 1));
      const blue = withinByte(((pixel >> 16) & 0xff) + this.owed(column + 2));
      const onScreen = shown[at] ?? 0;
      // What stands still keeps its dots, which would otherwise crawl.
      const index = pixel === before?.[at] ? onScreen : this.nearest(red, green, blue);
      indices[at] = index === onScreen ? UNCHANGED : index;
      shown[at] = index;
      errors[column] = red - (levels[CHANNELS * index] ?? 0);
      errors[column + 1] = green - (levels[CHANNELS * index + 1] ?? 0);
      errors[column + 2] = blue - (levels[CHANNELS * index + 2] ?? 0);
    }
  }

  /** From the pixel to the left, whose error is this row's already, and from the two above and above right. */
  private owed(at: number) {
    const { errors } = this;
    const left = at < CHANNELS ? 0 : (errors[at - CHANNELS] ?? 0);
    const above = (errors[at] ?? 0) + (errors[at + CHANNELS] ?? 0);
    return (SHARE.right * left + SHARE.below * above + SHARE.half) >> SHARE.shift;
  }

  private nearest(red: number, green: number, blue: number) {
    const { shift, bits } = CELL;
    const cell = ((((red >> shift) << bits) | (green >> shift)) << bits) | (blue >> shift);
    const known = this.nearestInCell[cell] ?? UNCHANGED;
    if (known !== UNCHANGED) return known;
    return (this.nearestInCell[cell] = this.search(middleOf(red), middleOf(green), middleOf(blue)));
  }

  private search(red: number, green: number, blue: number) {
    const { levels } = this;
    let [best, least] = [0, Infinity];
    for (let at = 0; at < levels.length; at += CHANNELS) {
      const distance = squared(
        red - (levels[at] ?? 0),
        green - (levels[at + 1] ?? 0),
        blue - (levels[at + 2] ?? 0),
      );
      if (distance >= least) continue;
      best = at;
      least = distance;
    }
    return best / CHANNELS;
  }
}

const middleOf = (level: number) => ((level >> CELL.shift) << CELL.shift) + CELL.middle;
