import type { ConvertTask } from '../domain';
import type { Run } from '../ffmpeg/run';
import type { Sink } from '../io/services';
import { CODECS } from './codecs';
import { decode } from './decode';
import { filtersOf, type Plan } from './plan';
import type { Sleeve } from './sleeve';
import { withSleeve } from './sleeve-command';
import { appendId3 } from './wav-id3';

/** An output, and the run that decoded its sound. */
export interface Written {
  output: Sink;
  run: Run;
}

async function write(
  plan: Plan,
  sleeve: Sleeve,
  sound: string,
  ending: string[],
  task: ConvertTask,
): Promise<Written> {
  const output = task.createOutput();
  const { args, inputs } = withSleeve(sleeve, sound);
  const command = { args: [...args, ...ending], inputs, outputs: { output } };
  const onTime = (seconds: number) => task.progress(seconds / plan.seconds);
  return {
    output,
    run: await decode(task, { passage: plan.passage, filters: filtersOf(plan) }, command, { onTime }),
  };
}

/** Decodes and encodes in one run, on one core. */
export async function encodeWhole(plan: Plan, sleeve: Sleeve, task: ConvertTask): Promise<Written> {
  const { encoder, muxer } = CODECS[plan.target];
  const ending = [...encoder(plan), ...muxer(plan), 'output'];
  if (plan.target !== 'wav') return write(plan, sleeve, '[sound]', ending, task);

  const written = await write(plan, { ...sleeve, covers: [] }, '[sound]', ending, task);
  await appendId3(sleeve, written.output, written.run.bytes, task);
  return written;
}

/** Moves the packets as they are. They are decoded as well, to nowhere, since only that finds damage. */
export function copyWhole(plan: Plan, sleeve: Sleeve, task: ConvertTask): Promise<Written> {
  const copy = ['-c:a', 'copy', ...CODECS[plan.target].muxer(plan), 'output'];
  const check = ['-map', '[sound]', '-c:a', 'pcm_f32le', '-f', 'null', '-'];
  return write(plan, sleeve, `0:${plan.passage.sound.stream.index}`, [...copy, ...check], task);
}
