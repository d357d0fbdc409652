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

/** Decodes and encodes in one run, on one core. */
export async function encodeWhole(plan: Plan, sleeve: Sleeve, task: ConvertTask): Promise<Written> {
  const { encoder, muxer } = CODECS[plan.target];
  const isWav = plan.target === 'wav';
  const output = task.createOutput();
  const { args, inputs } = withSleeve(isWav ? { ...sleeve, covers: [] } : sleeve, '[sound]');
  const command = {
    args: [...args, ...encoder(plan), ...muxer(plan), 'output'],
    inputs,
    outputs: { output },
  };
  const onTime = (seconds: number) => task.progress(seconds / plan.seconds);
  const run = await decode(task, { passage: plan.passage, filters: filtersOf(plan) }, command, { onTime });
  if (isWav) await appendId3(sleeve, output, run.bytes, task);
  return { output, run };
}
