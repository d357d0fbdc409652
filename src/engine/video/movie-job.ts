// What the video worker is asked to write, and what must come of it.
import type { Expectation } from '../../core/engine/contract';
import { type Options, removesLocation } from '../../core/formats/options';
import type { MovieTarget } from '../../core/formats/video';
import { fitInside } from '../../core/image/geometry';
import { keptRange } from '../../core/trim/range';
import type { Way } from '../../core/video/attempts';
import { type Footage, planEncoding } from '../../core/video/encoding';
import type { Movie, MovieTrack, Span } from './movie';
import { tagsToKeep } from './tags';
import type { MovieJob } from './worker/write-movie';

export interface MovieOrder {
  movie: Movie;
  /** The user's file, where `movie` is what the phone's compressor made of it. Tags and warnings follow this one. */
  original: Movie;
  target: MovieTarget;
  options: Options;
}

const EIGHT_BIT = ['yuv420p', 'yuvj420p'];

export const isKnown = ({ stream }: MovieTrack) => stream.codec_name !== undefined;

/** Whether phones play the picture as it is, in this container. */
function playsAsItIs(
  { format, changesSetup, picture: { stream, interlaced } }: Movie,
  target: MovieTarget,
): boolean {
  const { codec_name, pix_fmt = '', has_b_frames } = stream;
  // AVI does not store when frames are shown, only their order.
  if (interlaced || changesSetup || (format === 'avi' && has_b_frames)) return false;
  if (codec_name === 'h264') return EIGHT_BIT.includes(pix_fmt);
  return codec_name === 'hevc' && target !== '3gp' && [...EIGHT_BIT, 'yuv420p10le'].includes(pix_fmt);
}

export const isCopyable = ({ movie, target, options }: MovieOrder): boolean =>
  fitInside(movie.picture, options).width === movie.picture.width && playsAsItIs(movie, target);

export const footageIn = ({ source, info }: Movie): Footage => ({ bytes: source.size, info });

const withoutCompression = (options: Options) => ({
  ...options,
  compressPreset: undefined,
  targetKB: undefined,
});

function spanOf({ span, info }: Movie, options: Options): Span {
  const { start, end } = keptRange(options, info.durationSec);
  return { start: span.start + start, end: span.end - (info.durationSec - end) };
}

export function jobFor(
  { movie, original, target, options }: MovieOrder,
  way: Omit<Way, 'onProgress'>,
): Omit<MovieJob, 'output' | 'atOnce'> {
  const footage = footageIn(movie);
  const { picture, sounds } = way.copy
    ? planEncoding(footage, withoutCompression(options))
    : planEncoding(footage, options, way.squeeze);
  return {
    target,
    span: spanOf(movie, options),
    picture: way.copy ? 'copy' : picture,
    sounds: movie.sounds.flatMap((sound, i) =>
      sounds[i] && isKnown(sound) && sound.end > movie.span.start ? { ...sound, ...sounds[i] } : [],
    ),
    tags: tagsToKeep(original, options),
    keepsLocation: !removesLocation(options),
    mostBytes: way.mostBytes,
  };
}

export function expectationOf(movie: Movie, { target, span, picture, sounds }: MovieJob) {
  const { width, height } = picture === 'copy' ? movie.picture : picture;
  const lastEnd = Math.max(
    ...[movie.picture, ...sounds].map(({ end }) => (end > span.start ? end : span.end)),
  );
  const durationSec = Math.min(lastEnd, span.end) - span.start;
  return {
    format: target,
    width,
    height,
    durationSec,
    videoTracks: 1,
    audioTracks: sounds.length,
  } satisfies Expectation;
}
