// Packets that are moved as they are must be decoded all the same, to nowhere, since only that finds damage.
import { sumBy } from '../../core/arithmetic';
import type { ConvertTask } from '../domain';
import { ffmpeg } from '../ffmpeg';
import { pictureStreams } from '../ffmpeg/probed';
import type { Command, Run } from '../ffmpeg/run';
import { CODECS } from './codecs';
import { damageOf } from './damage';
import { decode, inputArgs } from './decode';
import type { Written } from './encode';
import { type Passage, stretchesOf } from './passage';
import type { Plan } from './plan';
import type { Sleeve } from './sleeve';
import { withSleeve } from './sleeve-command';
import type { Recording } from './sound';

const TO_NOWHERE = ['-map', '[sound]', '-c:a', 'pcm_f32le', '-f', 'null', '-'];

async function checkStretch(passage: Passage, task: ConvertTask) {
  const run = await decode(task, { passage, filters: [] }, { args: TO_NOWHERE, inputs: {} });
  return { samples: run.samples, isWhole: await isWhole(passage, run) };
}

const isWhole = async (passage: Passage, run: Run) =>
  run.finished && !(await damageOf(passage, run, passage.sound.sampleRateHz));

async function copyAndCheck(
  command: Command,
  stretches: Passage[],
  { passage, seconds }: Plan,
  task: ConvertTask,
) {
  const { args, inputs, outputs } = command;
  const onTime = (reached: number) => task.progress(reached / seconds);
  if (stretches.length === 1)
    return decode(task, { passage, filters: [] }, { ...command, args: [...args, ...TO_NOWHERE] }, { onTime });

  const copy = {
    args: [...inputArgs(passage), ...args],
    inputs: { ...inputs, input: passage.sound.source },
    outputs,
  };
  const [run, ...checks] = await Promise.all([
    ffmpeg(task, copy, { light: true, onTime }),
    ...stretches.map((stretch) => checkStretch(stretch, task)),
  ]);
  const samples = sumBy(checks, (check) => check.samples);
  return { ...run, samples, lostPackets: checks.some((check) => !check.isWhole) };
}

/** `undefined` where the sound is damaged, and what can be saved of it should be encoded anew. */
export async function copyIfWhole(
  { probed }: Recording,
  plan: Plan,
  sleeve: Sleeve,
  task: ConvertTask,
): Promise<Written | undefined> {
  const { sound } = plan.passage;
  const output = task.createOutput();
  const { args, inputs } = withSleeve(sleeve, `0:${sound.stream.index}`);
  const ending = ['-c:a', 'copy', ...CODECS[plan.target].muxer(plan), 'output'];
  // Fetching pictures a second time costs more than decoding on one core.
  const stretches = stretchesOf(sound, pictureStreams(probed).length > 0 ? 1 : task.cores);
  const run = await copyAndCheck(
    { args: [...args, ...ending], inputs, outputs: { output } },
    stretches,
    plan,
    task,
  );
  return (await isWhole(plan.passage, run)) ? { output, run } : undefined;
}
