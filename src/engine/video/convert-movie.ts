import { proxy } from 'comlink';
import type { Expectation } from '../../core/engine/contract';
import { type Options, removesLocation } from '../../core/formats/options';
import type { MovieTarget } from '../../core/formats/video';
import { fitInside } from '../../core/image/geometry';
import { Failure, problemOf } from '../../core/problems';
import { keptRange } from '../../core/trim/range';
import { type Attempt, bestAttempt, type Way } from '../../core/video/attempts';
import { planEncoding } from '../../core/video/encoding';
import type { ConvertTask, Produced } from '../domain';
import { hasHoles } from './holes';
import { roomFor, withVideoWorker } from './lease';
import { warnOfLeftOut } from './left-out';
import type { Movie, MovieTrack } from './movie';
import { tagsToKeep } from './tags';
import type { MovieJob } from './worker/write-movie';

interface MovieOrder {
  movie: Movie;
  /** The user's file, where `movie` is what the phone's compressor made of it. Tags and warnings follow this one. */
  original: Movie;
  target: MovieTarget;
  options: Options;
}

type Written = Attempt & { job: MovieJob; damaged: boolean };

const EIGHT_BIT = ['yuv420p', 'yuvj420p'];
const SURROUND_CHANNELS = 6;

const isKnown = ({ stream }: MovieTrack) => stream.codec_name !== undefined;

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

function jobFor(
  { movie, original, target, options }: MovieOrder,
  way: Way,
): Omit<MovieJob, 'output' | 'atOnce'> {
  const { start, end } = keptRange(options, movie.info.durationSec);
  const footage = { bytes: movie.source.size, info: movie.info };
  const asItIs = { ...options, compressPreset: undefined, targetKB: undefined };
  const { picture, sounds } = way.copy
    ? planEncoding(footage, asItIs)
    : planEncoding(footage, options, way.squeeze);
  return {
    target,
    span: { start: movie.span.start + start, end: movie.span.end - (movie.info.durationSec - end) },
    picture: way.copy ? 'copy' : picture,
    sounds: movie.sounds.flatMap((sound, i) =>
      sounds[i] && isKnown(sound) && sound.end > movie.span.start ? { ...sound, ...sounds[i] } : [],
    ),
    tags: tagsToKeep(original, options),
    keepsLocation: !removesLocation(options),
    mostBytes: way.mostBytes,
  };
}

function expectationOf(movie: Movie, { target, span, picture, sounds }: MovieJob): Expectation {
  const { width, height } = picture === 'copy' ? movie.picture : picture;
  const lastEnd = Math.max(
    ...[movie.picture, ...sounds].map(({ end }) => (end > span.start ? end : span.end)),
  );
  const durationSec = Math.min(lastEnd, span.end) - span.start;
  return { format: target, width, height, durationSec, videoTracks: 1, audioTracks: sounds.length };
}

/** Newer iPhones add a spatial sound track beside the ordinary one, which should not stop the conversion. */
function checkSounds({ sounds }: Movie, warn: ConvertTask['warn']) {
  for (const { codec } of sounds.filter((sound) => !isKnown(sound))) {
    if (!sounds.some(isKnown)) throw new Failure('no-decoder', { codec });
    warn('sound-track-skipped', { codec });
  }
}

export async function convertMovie(order: MovieOrder, task: ConvertTask): Promise<Produced[]> {
  const { movie, original, target, options } = order;
  if (!options.mute) checkSounds(movie, task.warn);
  const { memory, stretches } = roomFor(movie, task);
  await task.reserve(memory);

  async function attempt(way: Way, atOnce = stretches): Promise<Written | undefined> {
    const job = { ...jobFor(order, way), atOnce, output: task.createOutput() };
    try {
      const written = await withVideoWorker(movie, task, (worker, open) =>
        worker.write(movie, open, job, proxy(way.onProgress)),
      );
      return written && { ...written, job };
    } catch (error) {
      if (task.signal.aborted || problemOf(error).code !== 'unexpected') throw error;
      // Packets that cannot be copied, such as those with disordered times, can still be decoded.
      if (way.copy) return undefined;
      // A phone may have only one encoder to give.
      if (atOnce > 1) return attempt(way, 1);
      throw error;
    }
  }

  const resized = fitInside(movie.picture, options).width < movie.picture.width;
  const footage = { bytes: movie.source.size, info: movie.info };
  const copyable = !resized && playsAsItIs(movie, target);
  const { job, damaged } = await bestAttempt({ footage, options, copyable, attempt }, task);

  // A feed of sound has had FFmpeg read the file already.
  if (damaged || (job.sounds.length === 0 && (await hasHoles(movie, job.span, task))))
    task.warn('video-partly-damaged');
  if (job.picture !== 'copy' && movie.picture.hdr) task.warn('hdr-flattened');
  if (job.picture === 'copy' && movie.picture.dolbyVisionProfile) task.warn('dolby-vision-left-out');
  for (const {
    kept,
    stream: { channels = 0 },
  } of job.sounds)
    if (!kept && channels > SURROUND_CHANNELS) task.warn('mixed-to-surround', { channels });
  warnOfLeftOut(original, task.warn);
  return [{ output: job.output, expect: expectationOf(movie, job) }];
}
