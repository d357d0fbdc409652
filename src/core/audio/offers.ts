import type { AudioTarget } from '../formats/audio';
import type { Options } from '../formats/options';
import type { Input } from '../formats/types';
import { encodingFor, nearest, offeredBitrates, offeredRates, passesThrough } from './encoding';

/** The choices for one option. */
export interface Offer {
  /** Empty where there is nothing to choose. */
  values: number[];
  /** What leaving it unset comes to. There is no value where the inputs come to different ones. */
  unset: { keepsOriginal: boolean; value?: number };
}

type Offers = Record<'bitrateKbps' | 'sampleRateHz', Offer>;

/** Stands for the files that a recipe does not have yet. */
const USUAL_SOUND = { sampleRateHz: 44100, channels: 2 };

const sameForAll = <T>(values: T[]) => (new Set(values).size === 1 ? values[0] : undefined);

/** The values that the target takes for every sound track of the inputs. */
export function offersFor(target: AudioTarget, inputs: Input[], options: Options): Offers {
  const tracks = inputs
    .flatMap(({ info }) => info.tracks ?? [])
    .flatMap(({ kind, sampleRateHz, channels, ...track }) =>
      kind === 'audio' && sampleRateHz && channels ? { ...track, sampleRateHz, channels } : [],
    );
  const encodingsWith = (change: Options) =>
    tracks.map((track) => encodingFor(target, track, { ...options, ...change }));

  const signals = tracks.length > 0 ? encodingsWith({}) : [encodingFor(target, USUAL_SOUND, options)];
  const bitrates = signals
    .map((signal) => offeredBitrates(target, signal))
    .reduce((shared, own) => shared.filter((kbps) => own.includes(kbps)));
  const untouched = tracks.map((track) =>
    passesThrough(target, track, { ...options, bitrateKbps: undefined }),
  );
  const keepsBitrate = sameForAll(untouched) ?? false;
  const bitrate = sameForAll(
    (keepsBitrate ? tracks : encodingsWith({ bitrateKbps: undefined })).map(({ bitrateKbps }) => bitrateKbps),
  );

  const rates = offeredRates(target, options);
  const unsetRates = encodingsWith({ sampleRateHz: undefined }).map(({ sampleRateHz }) => sampleRateHz);
  const keepsRate = tracks.every(({ sampleRateHz }, i) => sampleRateHz === unsetRates[i]);
  return {
    bitrateKbps: { values: bitrates, unset: { keepsOriginal: keepsBitrate, value: bitrate } },
    sampleRateHz: {
      values: rates.length > 1 ? rates : [],
      unset: { keepsOriginal: keepsRate, value: sameForAll(unsetRates) },
    },
  };
}

/** Moves a value that was chosen for another target, or other files, to the nearest on offer. */
export function correctionOf(offers: Offers, options: Options): Options | undefined {
  // The rate goes first, since the bitrates on offer depend on it.
  for (const option of ['sampleRateHz', 'bitrateKbps'] as const) {
    const [chosen, { values }] = [options[option], offers[option]];
    if (chosen && !values.includes(chosen))
      return { [option]: values.length > 0 ? nearest(values, chosen) : undefined };
  }
  return undefined;
}
