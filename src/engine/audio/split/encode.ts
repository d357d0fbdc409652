// One decoder feeds overlapping parts to an encoder a core, and their packets are joined in order.
import type { AudioTarget } from '../../../core/formats/audio';
import { MiB } from '../../../core/limits';
import type { ConvertTask } from '../../domain';
import { ffmpegPackets } from '../../ffmpeg';
import type { Bytes } from '../../io/bytes';
import { collectingEvery } from '../../io/garbage';
import { CODECS, rawArgs } from '../codecs';
import { decodeTo } from '../decode';
import type { Written } from '../encode';
import type { Plan } from '../plan';
import type { Sleeve } from '../sleeve';
import { bitsOf, type Depth } from '../sound';
import { aacSplicer } from './aac';
import { Joiner } from './joiner';
import { mp3Splicer } from './mp3';
import { opusSplicer } from './opus';
import { PartCutter } from './parts';
import type { Muxer, Splicer } from './splicer';

const SPLICERS: Partial<Record<AudioTarget, Splicer>> = {
  mp3: mp3Splicer,
  aac: aacSplicer,
  opus: opusSplicer,
};

/** Below this, the overlaps cost what the cores save. */
const SHORTEST_SEC = 8;
/** The splicers know the frames of mono and stereo sound at the usual rates. */
const MOST = { channels: 2, sampleRateHz: 48000 };

/** Each encoder adds tens of megabytes, and the peaks get higher the longer that they run. */
const LONG_RECORDING = { seconds: 30 * 60, partsAtOnce: 2 };

/** A part for every core, and another waiting. */
const partsAtOnce = ({ seconds }: Plan, cores: number) =>
  seconds > LONG_RECORDING.seconds ? LONG_RECORDING.partsAtOnce : cores + 1;

/** Coded parts are small, so this many may wait for a slow core to finish the one before them. */
const MOST_UNWRITTEN_PARTS = 16;

const countGarbage = collectingEvery(8 * MiB);

/** In which samples reach the encoders. Half the bytes, where that loses nothing. */
const rawDepthOf = ({ filters, passage }: Plan): Depth =>
  filters.length === 0 && passage.sound.stream.sample_fmt?.startsWith('s16') ? 's16' : 'f32';

/** Resolves to the decoder's run, or to `undefined` if two parts could not be joined. */
async function encodeInto(muxer: Muxer, splicer: Splicer, plan: Plan, task: ConvertTask) {
  const joiner = new Joiner(splicer, plan);
  const depth = rawDepthOf(plan);
  const frameBytes = (splicer.frameSamples * plan.channels * bitsOf(depth)) / 8;
  const cutter = new PartCutter(joiner.stride * frameBytes, joiner.overlap * frameBytes);

  async function encode(samples: Bytes, isFirst: boolean) {
    const input = [...rawArgs(depth, plan), '-i', 'input', '-map', '0'];
    const args = [...input, ...CODECS[plan.target].encoder(plan), ...splicer.packetArgs(isFirst)];
    const { packets, spent } = await ffmpegPackets(task, samples, args);
    cutter.recycle(spent);
    return packets;
  }

  /** For each part, whether it and all before it have been joined and written. */
  const written: Promise<boolean>[] = [];
  const underWay = new Set<Promise<Bytes[]>>();
  async function write(samples: Bytes, index: number, isLast: boolean) {
    const coding = encode(samples, index === 0);
    underWay.add(coding);
    const coded = coding.finally(() => underWay.delete(coding));
    const [packets, whole = true] = await Promise.all([coded, written[index - 1]]);
    const next = whole && joiner.join(packets, isLast);
    if (next) await muxer.add(next);
    task.progress((index + 1) / joiner.parts);
    return Boolean(next);
  }

  const run = await decodeTo(task, plan, rawArgs(depth, plan), async (bytes) => {
    countGarbage(bytes.length);
    for (const samples of cutter.add(bytes)) {
      // Waiting here holds the decoder back.
      if (underWay.size >= partsAtOnce(plan, task.cores)) await Promise.race(underWay);
      if ((await written.at(-MOST_UNWRITTEN_PARTS)) === false) return;
      const writing = write(samples, written.length, false);
      // Its failure is met by the part after it.
      writing.catch(() => undefined);
      written.push(writing);
    }
  });
  return run.samples > 0 && (await write(cutter.last(), written.length, true)) ? run : undefined;
}

/** Encodes on every core. `undefined` where that cannot match one encoder, and the caller should use one. */
export async function encodeInParts(
  plan: Plan,
  sleeve: Sleeve,
  task: ConvertTask,
): Promise<Written | undefined> {
  const { target, channels, sampleRateHz, seconds } = plan;
  const splicer = SPLICERS[target];
  const worthwhile =
    task.cores > 1 &&
    seconds >= SHORTEST_SEC &&
    channels <= MOST.channels &&
    sampleRateHz <= MOST.sampleRateHz;
  if (!worthwhile || !splicer?.suits(plan)) return undefined;

  const output = task.createOutput();
  const muxer = await splicer.open(output, plan, sleeve, task);
  const run = await encodeInto(muxer, splicer, plan, task);
  if (!run) return undefined;
  await muxer.finish(run.samples);
  return { output, run };
}
