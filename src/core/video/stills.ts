// Which moments of a video become pictures, and how large.
import type { Inspection } from '../engine/contract';
import type { Options } from '../formats/options';
import { areaOf, fitInside, type Size } from '../image/geometry';
import { LIMITS, MEGAPIXEL } from '../limits';
import { Failure } from '../problems';
import { keptRange } from '../trim/range';

export const GIF_DEFAULTS = { width: 480, framesPerSecond: 12 };
/** Each is a file of its own. */
const MOST_FRAMES = 1000;
/** Of an interval. Sound often runs a few milliseconds past a whole second, which should not earn one more frame. */
const IGNORED_SHARE = 0.05;

export interface Stills {
  /** In seconds, ascending. */
  times: number[];
  size: Size;
}

type Facts = Pick<Inspection, 'width' | 'height' | 'durationSec'>;

const series = (start: number, step: number, length: number) =>
  Array.from({ length }, (_, i) => start + i * step);

export function planGif({ width = 0, height = 0, durationSec = 0 }: Facts, options: Options): Stills {
  const { start, end } = keptRange(options, durationSec);
  const { framesPerSecond = GIF_DEFAULTS.framesPerSecond } = options;
  const size = fitInside({ width, height }, (options.width ?? options.height) ? options : GIF_DEFAULTS);
  const count = Math.max(1, Math.round((end - start) * framesPerSecond));
  const most = (LIMITS.allFramesMegapixels * MEGAPIXEL) / areaOf(size);
  if (count > most) throw new Failure('gif-too-long', { seconds: Math.floor(most / framesPerSecond) });
  return { size, times: series(start, 1 / framesPerSecond, count) };
}

export const frameTimeOf = ({ frameAt, trimStart }: Options): number => frameAt ?? trimStart ?? 0;

export function planFrames({ width = 0, height = 0, durationSec = 0 }: Facts, options: Options): Stills {
  const size = fitInside({ width, height }, options);
  const { frameEvery } = options;
  if (frameEvery === undefined) {
    const frameAt = frameTimeOf(options);
    if (frameAt > durationSec) throw new Failure('frame-outside', { seconds: durationSec });
    return { size, times: [frameAt] };
  }

  const { start, end } = keptRange(options, durationSec);
  const count = Math.max(1, Math.ceil((end - start) / frameEvery - IGNORED_SHARE));
  if (count > MOST_FRAMES) throw new Failure('too-many-frames', { frames: count, limit: MOST_FRAMES });
  return { size, times: series(start, frameEvery, count) };
}
