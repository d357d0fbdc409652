import { proxy } from 'comlink';
import { lastsAbout } from '../../core/jobs/check-output';
import { Failure, problemOf } from '../../core/problems';
import { bestAttempt, type Way } from '../../core/video/attempts';
import type { ConvertTask, Produced } from '../domain';
import { hasHoles } from './holes';
import { roomFor, withVideoWorker } from './lease';
import { warnOfLeftOut } from './left-out';
import type { Movie } from './movie';
import { expectationOf, footageIn, isCopyable, isKnown, jobFor, type MovieOrder } from './movie-job';
import type { MovieJob, Written } from './worker/write-movie';

type Result = Written & { job: MovieJob; damaged: boolean };

const SURROUND_CHANNELS = 6;

/** Newer iPhones add a spatial sound track beside the ordinary one, which should not stop the conversion. */
function checkSounds({ sounds }: Movie, warn: ConvertTask['warn']) {
  for (const { codec } of sounds.filter((sound) => !isKnown(sound))) {
    if (!sounds.some(isKnown)) throw new Failure('no-decoder', { codec });
    warn('sound-track-skipped', { codec });
  }
}

function warnOfChanges({ picture }: Movie, job: MovieJob, warn: ConvertTask['warn']) {
  if (job.picture !== 'copy' && picture.hdr) warn('hdr-flattened');
  if (job.picture === 'copy' && picture.dolbyVisionProfile) warn('dolby-vision-left-out');
  for (const { kept, stream } of job.sounds) {
    const { channels = 0 } = stream;
    if (!kept && channels > SURROUND_CHANNELS) warn('mixed-to-surround', { channels });
  }
}

async function write(
  order: MovieOrder,
  way: Way,
  atOnce: number,
  task: ConvertTask,
): Promise<Result | undefined> {
  const job = { ...jobFor(order, way), atOnce, output: task.createOutput() };
  try {
    const written = await withVideoWorker(order.movie, task, (worker, open) =>
      worker.write(order.movie, open, job, proxy(way.onProgress)),
    );
    return written && { ...written, job };
  } catch (error) {
    if (task.signal.aborted || problemOf(error).code !== 'unexpected') throw error;
    // Packets that cannot be copied, such as those with disordered times, can still be decoded.
    if (way.copy) return undefined;
    // A phone may have only one encoder to give.
    if (atOnce > 1) return write(order, way, 1, task);
    throw error;
  }
}

export async function convertMovie(order: MovieOrder, task: ConvertTask): Promise<Produced[]> {
  const { movie, original, options } = order;
  if (!options.mute) checkSounds(movie, task.warn);
  const { memory, stretches } = roomFor(movie, task);
  await task.reserve(memory);

  const attempt = (way: Way) => write(order, way, stretches, task);
  const { span, sounds } = jobFor(order, { copy: true, squeeze: 1, mostBytes: Infinity });
  const [{ job, damaged, durationSec }, holed] = await Promise.all([
    bestAttempt({ footage: footageIn(movie), options, copyable: isCopyable(order), attempt }, task),
    // To encode a sound, FFmpeg reads the file anyway.
    sounds.every(({ kept }) => kept) && hasHoles(movie, span, task),
  ]);
  const expect = expectationOf(movie, job);
  // The input's packets do not last as long as its headers say.
  if (!lastsAbout(durationSec, expect.durationSec)) throw new Failure('damaged');

  if (damaged || holed) task.warn('video-partly-damaged');
  warnOfChanges(movie, job, task.warn);
  warnOfLeftOut(original, task.warn);
  return [{ output: job.output, expect }];
}
