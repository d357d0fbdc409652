import { type Encoding, encodingFor, isLossy } from '../../core/audio/encoding';
import { type AudioTarget, audioTargets } from '../../core/formats/audio';
import type { Options } from '../../core/formats/options';
import { GB } from '../../core/limits';
import { Failure } from '../../core/problems';
import { keptRange } from '../../core/trim/range';
import type { ConvertTask } from '../domain';
import { CODECS } from './codecs';
import type { Passage } from './passage';
import { bitsOf, type Depth, type Sound } from './sound';
import { speakerFilters } from './speakers';

/** How one sound becomes one output. */
export interface Plan extends Encoding {
  target: AudioTarget;
  passage: Passage;
  seconds: number;
  depth: Depth;
  /** The filters that give the sound the encoder's channels. */
  mixing: string[];
  /** The filter that gives it the encoder's rate. */
  resampling: string | undefined;
}

/** From the passage to what the encoder takes. */
export const filtersOf = ({ mixing, resampling }: Plan): string[] =>
  resampling ? [resampling, ...mixing] : mixing;

type Warn = ConvertTask['warn'];

/** Their headers count bytes in 32 bits, and AIFF's with a sign. */
const LARGEST_BYTES: Partial<Record<AudioTarget, number>> = { wav: 4 * GB, aiff: 2 * GB };

function encodingOf(sound: Sound, target: AudioTarget, options: Options, warn: Warn): Encoding {
  const format = audioTargets[target].label;
  const encoding = encodingFor(target, sound, options);
  const { sampleRateHz: hz, bitrateKbps: kbps } = encoding;
  const { sampleRateHz: wantedHz = Math.max(hz, sound.sampleRateHz), bitrateKbps: wantedKbps } = options;
  if (hz !== wantedHz) warn('sample-rate-adjusted', { format, wanted: wantedHz / 1000, used: hz / 1000 });
  if (kbps && wantedKbps && kbps !== wantedKbps)
    warn('bitrate-adjusted', { format, wanted: wantedKbps, used: kbps });
  return encoding;
}

function depthFor({ depth }: Sound, target: AudioTarget, warn: Warn): Depth {
  const { deepest } = CODECS[target];
  if (!deepest || bitsOf(depth) <= bitsOf(deepest)) return depth;
  warn('depth-reduced', { format: audioTargets[target].label, from: bitsOf(depth), to: bitsOf(deepest) });
  return deepest;
}

function resamplingOf(sound: Sound, target: AudioTarget, hz: number): string | undefined {
  if (hz === sound.sampleRateHz) return undefined;
  // Twice the default length of filter keeps the treble flat to 20 kHz, which a lossy target cuts off anyway.
  const length = isLossy(target) ? '' : ':filter_size=64';
  // FFmpeg would filter 16-bit sound in whole numbers, which is coarser and, in WebAssembly, half as fast.
  const numbers = sound.depth === 's16' ? ':internal_sample_fmt=fltp' : '';
  return `aresample=${hz}${length}${numbers}`;
}

export function planFor(sound: Sound, target: AudioTarget, options: Options, warn: Warn): Plan {
  const { start, end } = keptRange(options, sound.durationSec);
  const encoding = encodingOf(sound, target, options, warn);
  const { sampleRateHz, channels } = encoding;
  const depth = depthFor(sound, target, warn);

  const limit = LARGEST_BYTES[target] ?? Infinity;
  if (((end - start) * sampleRateHz * channels * bitsOf(depth)) / 8 > limit)
    throw new Failure('sound-too-long', { format: audioTargets[target].label, limit });

  return {
    ...encoding,
    target,
    passage: { sound, start, end: end < sound.durationSec ? end : undefined },
    seconds: end - start,
    depth,
    mixing: speakerFilters(sound, target, channels, warn),
    resampling: resamplingOf(sound, target, sampleRateHz),
  };
}
