import { transfer } from 'comlink';
import { GIFEncoder } from 'gifenc';
import type { Size } from '../../core/image/geometry';
import { type Pixels, release } from '../image/pixels/pixels';
import type { Bytes } from '../io/bytes';
import { serveWorker } from '../workers/serve';
import { Ditherer, UNCHANGED } from '../gif/dither';
import { paletteOf } from '../gif/palette';

export interface Run {
  frames: Pixels[];
  /** How many frames come before it. */
  first: number;
  size: Size;
  framesPerSecond: number;
}

const TICK_MS = 10;
/** Browsers show a frame with a shorter delay for a tenth of a second. */
const LEAST_DELAY_MS = 20;
const STAYS_ON_SCREEN = 1;

const api = {
  /** The blocks of a run's frames. Those of the first run come after the file's header. */
  encode({ frames, first, size, framesPerSecond }: Run): Bytes {
    const startMs = (frame: number) => TICK_MS * Math.round((1000 * frame) / framesPerSecond / TICK_MS);
    const colours = paletteOf(frames, UNCHANGED);
    const palette = Array.from({ length: UNCHANGED + 1 }, (_, index) => colours[index] ?? [0, 0, 0]);
    const ditherer = new Ditherer(colours, size);
    const gif = GIFEncoder({ auto: false });
    if (first === 0) gif.writeHeader();
    for (const [i, frame] of frames.entries())
      gif.writeFrame(ditherer.next(frame), size.width, size.height, {
        first: first + i === 0,
        palette,
        delay: Math.max(LEAST_DELAY_MS, startMs(first + i + 1) - startMs(first + i)),
        transparent: i > 0,
        transparentIndex: UNCHANGED,
        dispose: STAYS_ON_SCREEN,
      });
    frames.forEach(release);
    const bytes = gif.bytes();
    return transfer(bytes, [bytes.buffer]);
  },
};

export type GifApi = typeof api;
serveWorker(api);
