// One decoder feeds overlapping parts to an encoder a core, and their packets are joined in order.
import type { AudioTarget } from '../../../core/formats/audio';
import { MiB } from '../../../core/limits';
import type { ConvertTask } from '../../domain';
import { ffmpegPackets } from '../../ffmpeg';
import type { Run } from '../../ffmpeg/run';
import type { Bytes } from '../../io/bytes';
import { collectingEvery } from '../../io/garbage';
import { CODECS } from '../codecs';
import { decodeTo } from '../decode';
import type { Written } from '../encode';
import type { Plan } from '../plan';
import type { Sleeve } from '../sleeve';
import { aacSplicer } from './aac';
import { Joiner } from './joiner';
import { mp3Splicer } from './mp3';
import { opusSplicer } from './opus';
import { PartCutter } from './parts';
import type { Muxer, Splicer, SplicerFor } from './splicer';
import { supplyFor } from './supply';

export const SPLICERS: Partial<Record<AudioTarget, SplicerFor>> = {
  mp3: mp3Splicer,
  aac: aacSplicer,
  opus: opusSplicer,
};

/** Bare samples do not say where more speakers stand. */
const MOST_CHANNELS = 2;
/** Parts wait for a slow core to finish the one before them, each with its samples. */
const MOST_UNWRITTEN_PARTS = 10;

const countGarbage = collectingEvery(16 * MiB);

/** Resolves to the decoder's run with the encoders' count of samples, or to `undefined` if two parts did not join. */
async function encodeInto(
  muxer: Muxer,
  splicer: Splicer,
  joiner: Joiner,
  plan: Plan,
  task: ConvertTask,
): Promise<Run | undefined> {
  const { filters, writing, reading, frameBytes } = supplyFor(plan, splicer);
  const cutter = new PartCutter(joiner.stride * frameBytes, joiner.overlap * frameBytes);
  let samples = 0;

  function encode(part: Bytes, index: number, fromFrame = 0) {
    const skip = ['-skip_initial_bytes', String(fromFrame * frameBytes)];
    return ffmpegPackets(task, part, [
      ...skip,
      ...reading,
      ...CODECS[plan.target].encoder(plan),
      ...splicer.packetArgs(index === 0),
    ]);
  }

  /** For each part, whether it and all before it have been joined and written. */
  const written: Promise<boolean>[] = [];
  const underWay = new Set<Promise<unknown>>();
  async function write(part: Bytes, index: number, isLast: boolean) {
    const coding = encode(part, index);
    underWay.add(coding);
    const [coded, whole = true] = await Promise.all([
      coding.finally(() => underWay.delete(coding)),
      written[index - 1],
    ]);
    async function encodeFrom(frame: number) {
      const again = await encode(coded.spent, index, frame);
      coded.spent = again.spent;
      return again.packets;
    }
    const next = whole && (await joiner.join(coded.packets, isLast, encodeFrom));
    if (!next) return false;
    cutter.recycle(coded.spent);
    samples = index * joiner.stride * splicer.frameSamples + coded.samples;
    await muxer.add(next);
    task.progress((index + 1) / joiner.parts);
    return true;
  }

  const run = await decodeTo(task, { passage: plan.passage, filters }, writing, async (bytes) => {
    countGarbage(bytes.length);
    for (const part of cutter.add(bytes)) {
      // A part for every core, and another ready. Waiting here holds the decoder back.
      if (underWay.size > task.cores) await Promise.race(underWay);
      if ((await written.at(-MOST_UNWRITTEN_PARTS)) === false) return;
      const joining = write(part, written.length, false);
      // Its failure is met by the part after it.
      joining.catch(() => undefined);
      written.push(joining);
    }
  });
  return run.samples > 0 && (await write(cutter.last(), written.length, true))
    ? { ...run, samples }
    : undefined;
}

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
  const run = await encodeInto(muxer, splicer, joiner, plan, task);
  if (!run) return undefined;
  await muxer.finish(run.samples);
  return { output, run };
}
