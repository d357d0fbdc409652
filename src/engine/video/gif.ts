// A GIF is made in runs of frames, side by side. Each run gets a palette of its own, which also suits a changing
// scene better than one palette for the whole, and no more than a few runs are ever in memory.
import type { Options } from '../../core/formats/options';
import { areaOf, type Size } from '../../core/image/geometry';
import { MiB } from '../../core/limits';
import { GIF_DEFAULTS, planGif } from '../../core/video/stills';
import type { ConvertTask, Produced, Task } from '../domain';
import { ffmpegBytes } from '../ffmpeg';
import { portableFrames, TRAILER } from '../image/containers/gif-blocks';
import { PIXEL_BYTES } from '../image/pixels/pixels';
import { type Bytes, joined, type Parts } from '../io/bytes';
import { blobSource } from '../io/reader';
import { Writer } from '../io/writer';
import { memoryFor } from './lease';
import type { Movie } from './movie';
import { takeStills } from './stills';

const RUN = { seconds: 2, bytes: 12 * MiB };
/** A run's frames are on the page, in a blob, and in FFmpeg, which holds them until it has the palette. */
const MEMORY_A_RUN = 32 * MiB + 3 * RUN.bytes;
const DITHERED = 'split[all][each];[all]palettegen[palette];[each][palette]paletteuse=diff_mode=rectangle';

/** Browsers show a frame with a shorter delay, in hundredths of a second, for a tenth. */
const LEAST_DELAY = 2;

interface Run {
  frames: Parts;
  /** How many frames come before it. */
  first: number;
  size: Size;
  framesPerSecond: number;
}

/** The blocks of a run's frames. Those of the first run come after the file's header. */
async function encodeRun({ frames, first, size, framesPerSecond }: Run, task: Task): Promise<Bytes> {
  const hundredths = (count: number) => Math.round((100 * count) / framesPerSecond);
  const lastDelay = hundredths(first + frames.length) - hundredths(first) - hundredths(frames.length - 1);
  const args = [
    `-f rawvideo -pixel_format rgba -video_size ${size.width}x${size.height} -framerate ${framesPerSecond} -i input`,
    `-filter_complex ${DITHERED} -final_delay ${Math.max(LEAST_DELAY, lastDelay)} -f gif output`,
  ].flatMap((words) => words.split(' '));

  const gif = await ffmpegBytes(task, { args, inputs: { input: blobSource(new Blob(frames)) } });
  // `-global_palette 0` would also give each frame its palette, but then it makes the wrong pixels transparent.
  return first === 0 ? gif.subarray(0, -TRAILER.length) : joined(portableFrames(gif));
}

export async function convertToGif(movie: Movie, options: Options, task: ConvertTask): Promise<Produced[]> {
  const { times, size } = planGif(movie.info, options);
  const { framesPerSecond = GIF_DEFAULTS.framesPerSecond } = options;
  const framesARun = Math.min(RUN.seconds * framesPerSecond, RUN.bytes / (areaOf(size) * PIXEL_BYTES));
  await task.reserve(memoryFor(movie) + task.cores * MEMORY_A_RUN);

  const output = task.createOutput();
  const writer = new Writer(output);
  const encoding: Promise<Bytes>[] = [];
  const frames: Parts = [];
  let taken = 0;
  await takeStills(movie, { times, size, form: 'rgba' }, task, async (frame) => {
    const last = ++taken === times.length;
    if (frames.push(frame) < framesARun && !last) return;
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
