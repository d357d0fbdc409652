import type { Task } from '../domain';
import { rawArgs } from './codecs';
import { decodeTo } from './decode';
import { stretchesOf } from './passage';
import type { Sound } from './sound';

const FULL_SCALE = 2 ** 15;
const SAMPLE_BYTES = Int16Array.BYTES_PER_ELEMENT;

function peakOf(samples: Int16Array): number {
  let peak = 0;
  for (let at = 0; at < samples.length; at += 1) peak = Math.max(peak, Math.abs(samples[at] ?? 0));
  return peak;
}

/** The loudest sample in each of `bars` equal lengths, from 0 to 1. */
export async function peaksOf(sound: Sound, bars: number, task: Task): Promise<number[]> {
  const samplesASecond = sound.sampleRateHz * sound.channels;
  const samplesABar = (sound.durationSec * samplesASecond) / bars;
  const loudest = Array<number>(bars).fill(0);

  function measure(samples: Int16Array, first: number) {
    const startOf = (bar: number) => Math.max(0, bar * samplesABar - first);
    for (let bar = Math.floor(first / samplesABar); bar < bars && startOf(bar) < samples.length; bar += 1)
      loudest[bar] = Math.max(loudest[bar] ?? 0, peakOf(samples.subarray(startOf(bar), startOf(bar + 1))));
  }

  await Promise.all(
    stretchesOf(sound, task.cores).map((passage) =>
      decodeTo(
        task,
        { passage, filters: [] },
        rawArgs('s16', sound),
        ({ buffer, byteOffset, length }, position) =>
          measure(
            new Int16Array(buffer, byteOffset, length / SAMPLE_BYTES),
            passage.start * samplesASecond + position / SAMPLE_BYTES,
          ),
      ),
    ),
  );
  return loudest.map((peak) => peak / FULL_SCALE);
}
