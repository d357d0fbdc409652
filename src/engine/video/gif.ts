// A GIF is made in runs of frames, side by side. Each run gets a palette of its own, which also suits a changing
// scene better than one palette for the whole, and no more than a few runs are ever in memory.
import type { Options } from '../../core/formats/options';
import { areaOf } from '../../core/image/geometry';
import { MiB } from '../../core/limits';
import { GIF_DEFAULTS, planGif } from '../../core/video/stills';
import type { ConvertTask, Produced, Task } from '../domain';
import { TRAILER } from '../image/containers/gif-blocks';
import { moving, PIXEL_BYTES, type Pixels } from '../image/pixels/pixels';
import type { Bytes } from '../io/bytes';
import { Writer } from '../io/writer';
import { workerOf } from '../workers/pool';
import { memoryFor } from './lease';
import type { Movie } from './movie';
import { takeStills } from './stills';
import type { GifApi, Run } from './gif.worker';
import script from './gif.worker.ts?worker';

const gifWorker = workerOf<GifApi>(script);

const RUN = { seconds: 2, bytes: 12 * MiB };
/** A worker holds a run's frames, what it makes of them, and the run before until that is collected. */
const MEMORY_A_RUN = 4 * RUN.bytes;

const encodeRun = (run: Run, task: Task) =>
  task.withWorker(gifWorker, (worker) => worker.encode(moving(run, ...run.frames)));

export async function convertToGif(movie: Movie, options: Options, task: ConvertTask): Promise<Produced[]> {
  const { times, size } = planGif(movie.info, options);
  const { framesPerSecond = GIF_DEFAULTS.framesPerSecond } = options;
  const framesARun = Math.min(RUN.seconds * framesPerSecond, RUN.bytes / (areaOf(size) * PIXEL_BYTES));
  await task.reserve(memoryFor(movie) + task.cores * MEMORY_A_RUN);

  const output = task.createOutput();
  const writer = new Writer(output);
  const encoding: Promise<Bytes>[] = [];
  const frames: Pixels[] = [];
  let taken = 0;
  await takeStills(movie, { times, size, form: 'rgba' }, task, async (data) => {
    const last = ++taken === times.length;
    if (frames.push({ ...size, data }) < framesARun && !last) return;
    encoding.push(
      encodeRun({ first: taken - frames.length, frames: frames.splice(0), size, framesPerSecond }, task),
    );
    for (const run of encoding.splice(0, encoding.length - (last ? 0 : task.cores)))
      await writer.write(await run);
  });
  await writer.write(TRAILER);
  await writer.flush();
  return [
    { output, expect: { format: 'gif', ...size, frames: times.length > 1 ? times.length : undefined } },
  ];
}
