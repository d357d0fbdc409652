import { proxy, type Remote } from 'comlink';
import { areaOf } from '../../core/image/geometry';
import { MiB } from '../../core/limits';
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

export const memoryFor = ({ picture, sounds }: Movie): number =>
  areaOf(picture) * BYTES_A_PIXEL + Math.min(1 + sounds.length, MOST_TRACKS_COUNTED) * BYTES_A_TRACK;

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
