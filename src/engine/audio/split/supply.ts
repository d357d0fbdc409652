import { rawArgs } from '../codecs';
import { filtersOf, type Plan } from '../plan';
import { bitsOf } from '../sound';
import type { Splicer } from './splicer';

/** The bare samples that go from the decoder to the encoders. */
interface Supply {
  /** The decoder's. */
  filters: string[];
  /** The decoder's output options. */
  writing: string[];
  /** The start of an encoder's command. */
  reading: string[];
  frameBytes: number;
}

/** Above it, parts that are not yet resampled take too much memory. */
const HIGHEST_SUPPLIED_HZ = 48000;

/**
 * One decoder that also resamples cannot keep the encoders busy. So they resample, where every part starts on a
 * sample of both rates and has a run-in for the filter to settle in.
 */
export function supplyFor(plan: Plan, { frameSamples }: Splicer): Supply {
  const samplesAFrame = (hz: number) => (frameSamples * hz) / plan.sampleRateHz;
  const { sampleRateHz: sourceHz, stream } = plan.passage.sound;
  const partsResample = sourceHz <= HIGHEST_SUPPLIED_HZ && Number.isInteger(samplesAFrame(sourceHz));

  const filters = partsResample ? plan.mixing : filtersOf(plan);
  // Half the bytes, where that loses nothing.
  const depth = filters.length === 0 && stream.sample_fmt?.startsWith('s16') ? 's16' : 'f32';
  const signal = { channels: plan.channels, sampleRateHz: partsResample ? sourceHz : plan.sampleRateHz };
  const writing = rawArgs(depth, signal);
  const resampling = partsResample && plan.resampling ? ['-af', plan.resampling] : [];
  return {
    filters,
    writing,
    reading: [...writing, '-i', 'input', '-map', '0', ...resampling],
    frameBytes: (samplesAFrame(signal.sampleRateHz) * signal.channels * bitsOf(depth)) / 8,
  };
}
