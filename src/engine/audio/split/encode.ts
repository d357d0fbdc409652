// One decoder feeds overlapping parts to an encoder a core, and their packets are joined in order.
import type { AudioTarget } from '../../../core/formats/audio';
import { MiB } from '../../../core/limits';
import type { ConvertTask } from '../../domain';
import type { Bytes } from '../../io/bytes';
import { collectingEvery } from '../../io/garbage';
import { CODECS } from '../codecs';
import { decodeTo } from '../decode';
import type { Written } from '../encode';
import type { Plan } from '../plan';
import type { Sleeve } from '../sleeve';
import { aacSplicer } from './aac';
import { Encoders } from './encoders';
import { Joiner } from './joiner';
import { mp3Splicer } from './mp3';
import { opusSplicer } from './opus';
import { PartCutter } from './parts';
import type { SplicerFor } from './splicer';
import { supplyFor } from './supply';

export const SPLICERS: Partial<Record<AudioTarget, SplicerFor>> = {
  mp3: mp3Splicer,
  aac: aacSplicer,
  opus: opusSplicer,
};

/** Bare samples do not say where more speakers stand. */
const MOST_CHANNELS = 2;

/** Each encoder adds tens of megabytes, and the peaks get higher the longer that they run. */
const LONG_RECORDING = { seconds: 30 * 60, partsAtOnce: 2 };

const countGarbage = collectingEvery(8 * MiB);

/** Encodes on every core. `undefined` where that cannot match one encoder, and the caller should use one. */
export async function encodeInParts(
  plan: Plan,
  sleeve: Sleeve,
  task: ConvertTask,
): Promise<Written | undefined> {
  const splicer = SPLICERS[plan.target]?.(plan);
  if (!splicer?.suits || task.cores === 1 || plan.channels > MOST_CHANNELS) return undefined;
  const joiner = new Joiner(splicer, plan);
  if (!joiner.pays) return undefined;

  const output = task.createOutput();
  const muxer = await splicer.open(output, sleeve, task);
  const { filters, writing, reading, frameBytes } = supplyFor(plan, splicer);
  const cutter = new PartCutter(joiner.stride * frameBytes, joiner.overlap * frameBytes);
  const args = [...reading, ...CODECS[plan.target].encoder(plan)];
  // A part for every core, and another ready.
  const atOnce = plan.seconds > LONG_RECORDING.seconds ? LONG_RECORDING.partsAtOnce : task.cores + 1;
  const recycle = (part: Bytes) => cutter.recycle(part);
  const encoders = new Encoders({ splicer, joiner, muxer, args, frameBytes, atOnce, recycle }, task);

  const run = await decodeTo(task, { passage: plan.passage, filters }, writing, async (bytes) => {
    countGarbage(bytes.length);
    // Waiting here holds the decoder back.
    for (const part of cutter.add(bytes)) if (await encoders.wantsMore()) void encoders.add(part, false);
  });
  if (run.samples === 0 || !(await encoders.add(cutter.last(), true))) return undefined;
  await muxer.finish(encoders.samples);
  return { output, run: { ...run, samples: encoders.samples } };
}
