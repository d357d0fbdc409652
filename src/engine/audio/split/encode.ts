// One decoder feeds overlapping parts to an encoder a core. Parts start a whole number of frames apart, so every
// encoder cuts the sound into the same frames, and the output can change from one's packets to the next's:
//
//   earlier part  ... | kept   | window | run-out |
//   later part        | run-in | window | kept      ...
import { transfer } from 'comlink';
import type { AudioTarget } from '../../../core/formats/audio';
import type { ConvertTask } from '../../domain';
import { assertFinished } from '../../ffmpeg';
import type { Bytes } from '../../io/bytes';
import { CODECS, rawArgs } from '../codecs';
import type { Written } from '../encode';
import type { Plan } from '../plan';
import type { Sleeve } from '../sleeve';
import { audioWorker } from '../worker';
import { aacSplicer } from './aac';
import { mp3Splicer } from './mp3';
import { opusSplicer } from './opus';
import { PartCutter } from './parts';
import type { Muxer, Splicer } from './splicer';

const SPLICERS: Partial<Record<AudioTarget, Splicer>> = {
  mp3: mp3Splicer,
  aac: aacSplicer,
  opus: opusSplicer,
};

/** The frames among which a seam is chosen. */
const WINDOW_FRAMES = 24;
/** An encoder looks ahead, so its last frames are coded as if the sound stopped there. */
const RUN_OUT_FRAMES = 6;
/** Below this, the overlaps cost what the cores save. */
const SHORTEST_SEC = 20;
/** Longer parts waste less on overlaps, but take more memory and leave fast cores waiting for slow ones. */
const LONGEST_PART_SEC = 40;

/** Frames from one part's start to the next's, such that every core gets as many parts. */
function strideOf({ seconds, sampleRateHz }: Plan, frameSamples: number, overlap: number, cores: number) {
  const parts = cores * Math.ceil(seconds / (LONGEST_PART_SEC * cores));
  const frames = (seconds * sampleRateHz) / frameSamples;
  // One frame more, so that a length stated a little short does not earn a part of its own.
  return Math.max(overlap, Math.ceil((frames - overlap) / parts) + 1);
}

async function encodePart(samples: Bytes, args: string[], task: ConvertTask): Promise<Bytes[]> {
  const { coded, lengths, ...run } = await task.withWorker(audioWorker, (worker) =>
    worker.encodePackets(transfer(samples, [samples.buffer]), args),
  );
  assertFinished(run);
  let at = 0;
  return lengths.map((length) => coded.subarray(at, (at += length)));
}

/** Returns the function that takes each part's packets in turn. It resolves to whether they could be joined. */
function joining(splicer: Splicer, stride: number, muxer: Muxer) {
  const { runInFrames } = splicer;
  let earlier: Bytes[] | undefined;
  return async (packets: Bytes[], isLast: boolean): Promise<boolean> => {
    const windowAt = (frame: number) => packets.slice(frame, frame + WINDOW_FRAMES);
    const seam = earlier ? splicer.changeOver(earlier, windowAt(runInFrames)) : [];
    if (!seam) return false;
    const kept = packets.slice(
      earlier && runInFrames + WINDOW_FRAMES,
      isLast ? undefined : stride + runInFrames,
    );
    earlier = windowAt(stride + runInFrames);
    await muxer.add([...seam, ...kept]);
    return true;
  };
}

/** Encodes on every core. `undefined` where that cannot match one encoder, and the caller should use one. */
export async function encodeInParts(
  plan: Plan,
  sleeve: Sleeve,
  task: ConvertTask,
): Promise<Written | undefined> {
  const { target, passage, channels, sampleRateHz, seconds, filters } = plan;
  const splicer = SPLICERS[target];
  const worthwhile = task.cores > 1 && seconds >= SHORTEST_SEC && channels <= 2 && sampleRateHz <= 48000;
  if (!worthwhile || !splicer?.suits(plan)) return undefined;

  const staysAt16Bits = filters.length === 0 && passage.sound.stream.sample_fmt?.startsWith('s16');
  const raw = rawArgs(staysAt16Bits ? 's16' : 'f32', plan);
  const frameBytes = splicer.frameSamples * channels * (staysAt16Bits ? 2 : 4);
  const overlap = splicer.runInFrames + WINDOW_FRAMES + RUN_OUT_FRAMES;
  const stride = strideOf(plan, splicer.frameSamples, overlap, task.cores);

  const output = task.createOutput();
  const muxer = await splicer.open(output, plan, sleeve, task);
  const join = joining(splicer, stride, muxer);
  const encoding: Promise<Bytes[]>[] = [];
  const parts = { started: 0, joined: 0, allFit: true };

  function start(samples: Bytes) {
    const encoder = [...CODECS[target].encoder(plan), ...splicer!.packetArgs(parts.started++ === 0)];
    const packets = encodePart(samples, [...raw, '-i', 'input', '-map', '0', ...encoder], task);
    // Its failure is met when its turn comes.
    packets.catch(() => undefined);
    encoding.push(packets);
  }

  async function joinUntil(left: number) {
    for (const packets of encoding.splice(0, encoding.length - left)) {
      parts.allFit &&= await join(await packets, ++parts.joined === parts.started && left === 0);
      task.progress((parts.joined * stride * splicer!.frameSamples) / (seconds * sampleRateHz));
    }
  }

  const cutter = new PartCutter(stride * frameBytes, overlap * frameBytes);
  const decoded = task.pipe(async (bytes) => {
    for (const part of cutter.add(bytes)) if (parts.allFit) start(part);
    await joinUntil(task.cores + 1);
  });
  const command = { filters, args: ['-map', '[sound]', ...raw, 'decoded'], inputs: {}, outputs: { decoded } };
  const run = await task.withWorker(audioWorker, (worker) => worker.decode(passage, command), {
    light: true,
  });
  start(cutter.last());
  await joinUntil(0);
  if (!parts.allFit || run.samples === 0) return undefined;
  await muxer.finish(run.samples);
  return { output, run };
}
