import { proxy } from 'comlink';
import type { Task } from '../domain';
import { assertFinished, ffmpeg, type RunOptions } from '../ffmpeg';
import { isAmr } from '../ffmpeg/probed';
import type { Command, Run } from '../ffmpeg/run';
import { type Bytes, joined, type Parts } from '../io/bytes';
import type { SinkConsumer } from '../io/services';
import { workerOf } from '../workers/pool';
import type { AmrApi } from './amr.worker';
import amrScript from './amr.worker.ts?worker';
import { cutFilters, type Passage, seekOf } from './passage';
import { NO_PICTURES } from './sound';

const INPUT = ['-i', 'input'];

interface Filtered {
  passage: Passage;
  filters: string[];
}

function inputArgs(passage: Passage): string[] {
  const { codec_name = '' } = passage.sound.stream;
  const seek = seekOf(passage);
  return [
    ...NO_PICTURES,
    // FFmpeg would count from the first track that it is shown.
    ...(passage.sound.startsAtZero ? ['-seek_timestamp', '1'] : []),
    // Only FLAC's checksums are checked: some MP3 encoders wrote wrong ones.
    ...(codec_name === 'flac' ? ['-err_detect', 'crccheck'] : []),
    // ffprobe has already searched it for DTS that poses as PCM.
    ...(codec_name.startsWith('pcm') ? ['-max_probe_packets', '1'] : []),
    ...(seek > 0 ? ['-ss', String(seek)] : []),
    ...INPUT,
  ];
}

function decodeAmr(task: Task, passage: Passage, command: Command, { onTime, ...lease }: RunOptions) {
  return task.withWorker(
    workerOf<AmrApi>(amrScript),
    (worker) => worker.runOn(passage.sound, seekOf(passage), command, onTime && proxy(onTime)),
    lease,
  );
}

/** Runs a command that follows the decoder. The passage is its input 0, and `-map [sound]` takes it filtered. */
export function decode(
  task: Task,
  { passage, filters }: Filtered,
  { args, inputs, outputs }: Command,
  options: RunOptions,
): Promise<Run> {
  const { sound } = passage;
  const chain = [...cutFilters(passage), ...filters].join(',');
  const filtering = (index: number) => ['-filter_complex', `[0:${index}]${chain}[sound]`, ...args];
  if (isAmr(sound.stream))
    return decodeAmr(task, passage, { args: [...INPUT, ...filtering(0)], inputs, outputs }, options);
  const line = [...inputArgs(passage), ...filtering(sound.stream.index)];
  return ffmpeg(task, { args: line, inputs: { ...inputs, input: sound.source }, outputs }, options);
}

/** Streams a passage to the page as `outputArgs` write it. It takes no core, since it may feed those that do. */
export function decodeTo(
  task: Task,
  filtered: Filtered,
  outputArgs: string[],
  consumer: SinkConsumer,
): Promise<Run> {
  const args = ['-map', '[sound]', ...outputArgs, 'output'];
  return decode(
    task,
    filtered,
    { args, inputs: {}, outputs: { output: task.pipe(consumer) } },
    { light: true },
  );
}

/** The same for a short passage, whole. */
export async function decodedBytes(task: Task, filtered: Filtered, outputArgs: string[]): Promise<Bytes> {
  const parts: Parts = [];
  assertFinished(await decodeTo(task, filtered, outputArgs, (bytes) => void parts.push(bytes)));
  return joined(parts);
}
