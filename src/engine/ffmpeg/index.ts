// FFmpeg for the page. A worker that has more to do with the bytes calls `./run` itself.
import { proxy, transfer } from 'comlink';
import type { LeaseOptions, Task } from '../domain';
import type { Bytes } from '../io/bytes';
import type { ReadableSource } from '../io/reader';
import { workerOf } from '../workers/pool';
import type { FfmpegApi } from './ffmpeg.worker';
import script from './ffmpeg.worker.ts?worker';
import { errorsOf } from './log';
import type { Probed } from './probed';
import type { Command, OnTime, Run } from './run';

const ffmpegWorker = workerOf<FfmpegApi>(script);

export interface RunOptions extends LeaseOptions {
  onTime?: OnTime;
}

export function ffmpeg(task: Task, command: Command, { onTime, ...lease }: RunOptions = {}): Promise<Run> {
  return task.withWorker(ffmpegWorker, (worker) => worker.run(command, onTime && proxy(onTime)), lease);
}

/** It takes no core, since it is over in milliseconds and should not wait behind an encoder. */
export function ffprobe(task: Task, source: ReadableSource, args?: string[]): Promise<Probed> {
  return task.withWorker(ffmpegWorker, (worker) => worker.probe(source, args), { light: true });
}

/** For a run that the input cannot fail. */
export function assertFinished({ finished, log }: Run): void {
  if (!finished) throw new Error(errorsOf(log));
}

/** The bytes of a small file, which the command writes under the name "output". */
export async function ffmpegBytes(task: Task, command: Omit<Command, 'outputs'>): Promise<Bytes> {
  const { output, ...run } = await task.withWorker(ffmpegWorker, (worker) => worker.capture(command), {
    light: true,
  });
  assertFinished(run);
  return output;
}

/** The packets that `args` write of "input". Its buffer is transferred away, and comes back as `spent`. */
export async function ffmpegPackets(task: Task, input: Bytes, args: string[]) {
  // With this, each write is one packet.
  const line = [...args, '-flush_packets', '1', 'output'];
  const run = await task.withWorker(ffmpegWorker, (worker) =>
    worker.captureFrom(transfer(input, [input.buffer]), line),
  );
  assertFinished(run);
  let at = 0;
  const packets = run.lengths.map((length) => run.output.subarray(at, (at += length)));
  return { packets, samples: run.samples, spent: run.input };
}
