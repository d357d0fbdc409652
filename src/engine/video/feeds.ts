// The page's end of a feed: one track that FFmpeg decodes, encodes or repackages while the video worker reads it.
import { transfer } from 'comlink';
import { deferred } from '../../core/deferred';
import type { Task } from '../domain';
import { ffmpeg } from '../ffmpeg';
import type { Run } from '../ffmpeg/run';
import type { Bytes } from '../io/bytes';
import type { ReadableSource } from '../io/reader';

export interface Feed {
  /** The next bytes, and after the last of them how the run went. FFmpeg waits while nothing reads. */
  read(): Promise<Bytes | Run>;
  stop(): void;
}

/** `args` name the source "input" and the feed "output". */
export function openFeed(source: ReadableSource, args: string[], task: Task): Feed {
  const stopped = deferred<never>();
  // A worker whose work throws is ended, which is the only way to stop FFmpeg before its call is over.
  const withWorker: Task['withWorker'] = (kind, work, lease) =>
    task.withWorker(kind, (worker) => Promise.race([stopped.promise, work(worker)]), lease);

  const { readable, writable } = new TransformStream<Bytes, Bytes>();
  const [reader, writer] = [readable.getReader(), writable.getWriter()];
  const unlessStopped = (writing: Promise<unknown>) => writing.then(ignore, ignore);
  const output = task.pipe((bytes) => unlessStopped(writer.write(bytes)));
  const run = ffmpeg(
    { ...task, withWorker },
    { args, inputs: { input: source }, outputs: { output } },
    { light: true },
  );
  void unlessStopped(Promise.race([stopped.promise, run]).finally(() => writer.close()));

  return {
    async read() {
      const { value } = await reader.read();
      return value ? transfer(value, [value.buffer]) : run;
    },
    stop() {
      stopped.reject(new Error('The feed is no longer read.'));
      void reader.cancel();
    },
  };
}

const ignore = () => undefined;
