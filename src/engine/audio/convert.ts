import { passesThrough } from '../../core/audio/encoding';
import type { AudioTarget } from '../../core/formats/audio';
import type { Options } from '../../core/formats/options';
import { MB } from '../../core/limits';
import { Failure } from '../../core/problems';
import { writeLength } from '../../core/trim/time';
import type { ConvertTask, Produced } from '../domain';
import { assertFinished } from '../ffmpeg';
import type { Probed } from '../ffmpeg/probed';
import type { ReadableSource } from '../io/reader';
import { soundCodecName } from './codec-names';
import { damageOf } from './damage';
import { copyWhole, encodeWhole, type Written } from './encode';
import { type Plan, planFor } from './plan';
import { sleeveFor } from './sleeve';
import { openRecording, type Recording } from './sound';
import { encodeInParts } from './split/encode';

interface SoundOrder {
  source: ReadableSource;
  /** The name of the source's format, for messages. */
  label: string;
  target: AudioTarget;
  options: Options;
  probed: Probed;
}

/** Everything is streamed, so it does not depend on the length. */
const WORKING_BYTES = 200 * MB;

async function write(
  recording: Recording,
  plan: Plan,
  options: Options,
  task: ConvertTask,
): Promise<Written> {
  const sleeve = await sleeveFor(recording, plan, options, task);
  const { sound } = plan.passage;
  if (passesThrough(plan.target, { ...sound, codec: soundCodecName(sound.stream) }, options)) {
    const copy = await copyWhole(plan, sleeve, task);
    if (copy.run.finished && !(await damageOf(plan.passage, copy.run, plan.sampleRateHz))) return copy;
  }
  return (await encodeInParts(plan, sleeve, task)) ?? encodeWhole(plan, sleeve, task);
}

/** What can be saved of a damaged recording is kept, with a warning: it may be the only copy there is. */
async function convertOne(
  recording: Recording,
  plan: Plan,
  { options, label: format }: SoundOrder,
  task: ConvertTask,
): Promise<Produced> {
  const { output, run } = await write(recording, plan, options, task);
  const damage = await damageOf(plan.passage, run, plan.sampleRateHz);
  if (damage && (!run.finished || run.samples === 0))
    throw new Failure(damage === 'cut-short' ? 'truncated' : 'damaged');
  assertFinished(run);
  if (run.samples === 0) throw new Failure('no-sound');

  const durationSec = run.samples / plan.sampleRateHz;
  if (damage) task.warn(`sound-${damage}`, { format, length: writeLength(durationSec) });
  return { output, expect: { format: plan.target, audioTracks: 1, durationSec } };
}

/** Converts a recording, or the soundtrack of a video. Each sound track becomes an output of its own. */
export async function convertSound(order: SoundOrder, task: ConvertTask): Promise<Produced[]> {
  const { source, target, options, probed } = order;
  const recording = await openRecording(source, task, probed);
  for (const stream of recording.undecodable)
    task.warn('sound-track-skipped', { codec: soundCodecName(stream) });
  const plans = recording.sounds.map((sound) => planFor(sound, target, options, task.warn));
  await task.reserve(WORKING_BYTES);

  const produced: Produced[] = [];
  for (const [i, plan] of plans.entries()) {
    const progress = (fraction: number) => task.progress((i + fraction) / plans.length);
    const suffix = plans.length > 1 ? `-${i + 1}` : undefined;
    produced.push({ ...(await convertOne(recording, plan, order, { ...task, progress })), suffix });
  }
  return produced;
}
