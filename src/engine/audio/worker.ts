import type { Task } from '../domain';
import { assertFinished } from '../ffmpeg';
import type { Run } from '../ffmpeg/run';
import { type Bytes, joined, type Parts } from '../io/bytes';
import type { SinkConsumer } from '../io/services';
import { workerOf } from '../workers/pool';
import type { AudioApi } from './audio.worker';
import script from './audio.worker.ts?worker';
import type { Passage } from './passage';

export const audioWorker = workerOf<AudioApi>(script);

interface Filtered {
  passage: Passage;
  filters: string[];
}

/** Streams a passage to the page as `outputArgs` write it. It takes no core, since it may feed those that do. */
export function decodeTo(
  task: Task,
  { passage, filters }: Filtered,
  outputArgs: string[],
  consumer: SinkConsumer,
): Promise<Run> {
  const args = ['-map', '[sound]', ...outputArgs, 'output'];
  const command = { filters, args, inputs: {}, outputs: { output: task.pipe(consumer) } };
  return task.withWorker(audioWorker, (worker) => worker.decode(passage, command), { light: true });
}

/** The same for a short passage, whole. */
export async function decodedBytes(task: Task, filtered: Filtered, outputArgs: string[]): Promise<Bytes> {
  const parts: Parts = [];
  assertFinished(await decodeTo(task, filtered, outputArgs, (bytes) => void parts.push(bytes)));
  return joined(parts);
}
