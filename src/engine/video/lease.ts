import { proxy, type Remote } from 'comlink';
import { clamp } from '../../core/arithmetic';
import { areaOf } from '../../core/image/geometry';
import { MiB } from '../../core/limits';
import { KEY_FRAME_SECONDS } from '../../core/video/encoding';
import type { Task } from '../domain';
import { workerOf } from '../workers/pool';
import { type Feed, openFeed } from './feeds';
import type { Movie } from './movie';
import type { OpenFeed } from './worker/reading';
import type { VideoApi } from './worker/video.worker';
import script from './worker/video.worker.ts?worker';

const videoWorker = workerOf<VideoApi>(script);

/** Reference frames and queues in the decoder and the encoder, at 1.5 bytes a pixel each. */
const BYTES_A_PIXEL = 40;
const BYTES_A_TRACK = 48 * MiB;
const MOST_TRACKS_COUNTED = 4;
/** What is spent on speed alone must leave room for previews and other items. */
const MOST_OF_MEMORY = 0.5;

export const memoryFor = ({ picture, sounds }: Movie): number =>
  areaOf(picture) * BYTES_A_PIXEL + Math.min(1 + sounds.length, MOST_TRACKS_COUNTED) * BYTES_A_TRACK;

/** How many stretches of the picture can be worked on at once, and the memory that it takes. */
export function roomFor(movie: Movie, task: Task): { stretches: number; memory: number } {
  const [first, further] = [memoryFor(movie), memoryFor({ ...movie, sounds: [] })];
  const spare = task.memory * MOST_OF_MEMORY - first;
  const most = Math.min(task.cores, Math.ceil(movie.info.durationSec / KEY_FRAME_SECONDS));
  const stretches = clamp(1 + Math.floor(spare / further), 1, most);
  return { stretches, memory: first + (stretches - 1) * further };
}

/** Lends the video worker, with the means to open feeds. It takes no core: it waits on codecs and on FFmpeg. */
export async function withVideoWorker<T>(
  { source }: Movie,
  task: Task,
  work: (worker: Remote<VideoApi>, open: OpenFeed) => Promise<T>,
): Promise<T> {
  // WebKitGTK starts its media framework here, and crashes if a worker uses WebCodecs first.
  document.createElement('video').canPlayType('video/mp4');
  const feeds: Feed[] = [];
  const open: OpenFeed = (args) => {
    const feed = openFeed(source, args, task);
    feeds.push(feed);
    return Promise.resolve(proxy(feed));
  };
  try {
    return await task.withWorker(videoWorker, (worker) => work(worker, proxy(open)), { light: true });
  } finally {
    for (const feed of feeds) feed.stop();
  }
}
