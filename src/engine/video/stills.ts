import { proxy } from 'comlink';
import type { Preview, PreviewRequest } from '../../core/engine/contract';
import { numberSuffix } from '../../core/formats/file-name';
import type { Options } from '../../core/formats/options';
import { fitInside } from '../../core/image/geometry';
import { planFrames } from '../../core/video/stills';
import type { ConvertTask, Produced, Task } from '../domain';
import { toDataUrl } from '../io/data-url';
import { writeAll } from '../io/writer';
import { hasHoles } from './holes';
import { memoryFor, withVideoWorker } from './lease';
import type { Movie } from './movie';
import type { StillsJob } from './worker/stills';
import type { OnStill } from './worker/video.worker';

/** Many videos fade in from black. */
const COVER_SECONDS = 0.5;
const GLANCE: StillsJob = { times: [0.25], size: { width: 16, height: 12 }, form: 'rgba' };

/** Hands over each picture in turn. A conversion also hears of progress and of damage. */
export async function takeStills(
  movie: Movie,
  job: StillsJob,
  task: Task & Partial<ConvertTask>,
  onStill: OnStill,
): Promise<void> {
  let taken = 0;
  const take: OnStill = (bytes) => {
    task.progress?.(taken++ / job.times.length);
    return onStill(bytes);
  };
  const [start = 0, end = 0] = [job.times[0], job.times.at(-1)].map((time = 0) => movie.span.start + time);
  const [{ damaged }, holed] = await Promise.all([
    withVideoWorker(movie, task, (worker, open) => worker.stills(movie, open, job, proxy(take))),
    task.warn && hasHoles(movie, { start, end }, task),
  ]);
  if (damaged || holed) task.warn?.('video-partly-damaged');
}

/** A few RGBA pixels of an early frame, to judge its colours by. */
export async function glanceAt(movie: Movie, task: Task): Promise<Uint8Array> {
  let pixels = new Uint8Array();
  await takeStills(movie, GLANCE, task, (rgba) => void (pixels = rgba));
  return pixels;
}

export async function convertToFrames(
  movie: Movie,
  options: Options,
  task: ConvertTask,
): Promise<Produced[]> {
  const { times, size } = planFrames(movie.info, options);
  await task.reserve(memoryFor(movie));
  const produced: Produced[] = [];
  await takeStills(movie, { times, size, form: 'jpeg' }, task, (jpeg) => {
    const output = task.createOutput();
    const suffix = times.length > 1 ? numberSuffix(produced.length + 1, times.length) : '';
    produced.push({ output, suffix, expect: { format: 'jpeg', ...size } });
    return writeAll(output, [jpeg]);
  });
  return produced;
}

export async function previewMovie(movie: Movie, request: PreviewRequest, task: Task): Promise<Preview> {
  if (request.kind !== 'picture' && request.kind !== 'frames') return {};
  const times =
    request.kind === 'frames' ? request.times : [Math.min(COVER_SECONDS, movie.info.durationSec / 2)];
  const size = fitInside(movie.picture, { width: request.size, height: request.size });
  const images: string[] = [];
  await takeStills(movie, { times, size, form: 'jpeg' }, task, async (jpeg) =>
    images.push(await toDataUrl(new Blob([jpeg], { type: 'image/jpeg' }))),
  );
  return { images };
}
