import { isAmr } from '../ffmpeg/probed';
import { type Command, type OnTime, type Run, run } from '../ffmpeg/run';
import type { Drain, Feed } from '../io/mounts';
import type { ReadableSource } from '../io/reader';
import type { Sink } from '../io/services';
import { serveWorker } from '../workers/serve';
import { openAmr } from './amr';
import { cutFilters, type Passage, seekOf } from './passage';

/** A command that follows the decoder. The passage is its input 0, and `-map [sound]` takes it after `filters`. */
export interface SoundCommand<Output = Sink> extends Command<ReadableSource, Output> {
  filters: string[];
}

async function decode(passage: Passage, command: SoundCommand<Sink | Drain>, onTime?: OnTime): Promise<Run> {
  const { source, stream } = passage.sound;
  const seek = seekOf(passage);
  function runOn(input: ReadableSource | Feed, options: string[], index: number) {
    const graph = `[0:${index}]${[...cutFilters(passage), ...command.filters].join(',')}[sound]`;
    const args = ['-filter_complex', graph, ...options, '-i', 'input', ...command.args];
    return run({ args, inputs: { ...command.inputs, input }, outputs: command.outputs }, onTime);
  }

  if (isAmr(stream)) {
    const amr = await openAmr(source, stream.index, seek);
    const result = await runOn(amr.feed, amr.format, 0).finally(amr.close);
    return { ...result, log: amr.log };
  }
  // Only FLAC's checksums are checked: some MP3 encoders wrote wrong ones.
  const check = stream.codec_name === 'flac' ? ['-err_detect', 'crccheck'] : [];
  return runOn(source, [...check, ...(seek > 0 ? ['-ss', String(seek)] : [])], stream.index);
}

const FULL_SCALE = 2 ** 15;

/** The loudest sample in each of `bars` equal stretches, from 0 to 1. */
async function peaks(passage: Passage, bars: number): Promise<number[]> {
  const { durationSec, sampleRateHz, channels } = passage.sound;
  const samplesABar = (durationSec * sampleRateHz * channels) / bars;
  const loudest = Array<number>(bars).fill(0);
  const measure: Drain = ({ buffer, byteOffset, length }, position) => {
    const samples = new Int16Array(buffer, byteOffset, length / Int16Array.BYTES_PER_ELEMENT);
    const first = position / Int16Array.BYTES_PER_ELEMENT;
    for (let at = 0; at < samples.length;) {
      const bar = Math.floor((first + at) / samplesABar);
      const end = Math.min(samples.length, Math.max(at + 1, (bar + 1) * samplesABar - first));
      let peak = loudest[bar] ?? 0;
      for (; at < end; at += 1) peak = Math.max(peak, Math.abs(samples[at] ?? 0));
      if (bar < bars) loudest[bar] = peak;
    }
  };
  const args = ['-map', '[sound]', '-f', 's16le', 'output'];
  await decode(passage, { filters: [], args, inputs: {}, outputs: { output: measure } });
  return loudest.map((peak) => peak / FULL_SCALE);
}

const api = { decode, peaks };

export type AudioApi = typeof api;
serveWorker(api);
