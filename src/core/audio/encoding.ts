// What each target can take. The Bench offers these values, and the engine brings any other to the nearest.
import { clamp } from '../arithmetic';
import { type AudioTarget, audioTargets } from '../formats/audio';
import type { Options } from '../formats/options';
import { MPEG1_KBPS, MPEG2_KBPS } from './mpeg';

export interface Signal {
  sampleRateHz: number;
  channels: number;
}

export interface Encoding extends Signal {
  /** None for a lossless target, or where the encoder aims at a quality. */
  bitrateKbps?: number;
}

type Span = readonly [least: number, most: number];

interface Limits {
  /** Without it, any rate in `ANY_RATE_HZ`. */
  ratesHz?: number[];
  /** More are mixed down. */
  mostChannels?: number;
  /** The only values that it takes, or the span of those that it takes for each channel. */
  kbps?: (sampleRateHz: number) => { only: number[] } | { aChannel: Span };
  /** For each channel, at 44.1 kHz or more. */
  usualKbps?: number;
}

const CD_HZ = 44100;
const MPEG_RATES_HZ = [8000, 11025, 12000, 16000, 22050, 24000, 32000, CD_HZ, 48000];
const OFFERED_RATES_HZ = [8000, 11025, 16000, 22050, 24000, 32000, CD_HZ, 48000, 88200, 96000, 192000];
const ANY_RATE_HZ: Span = [8000, 384000];
/** A FLAC frame states its rate in 16 bits. */
const FLAC_IN_TENS_FROM_HZ = 65535;
const OFFERED_KBPS = [16, 24, 32, 48, 64, 96, 128, 160, 192, 256, 320, 384, 448, 640];

/** Outside these spans for each channel, libvorbis refuses to start. */
const VORBIS_KBPS: { belowHz: number; aChannel: Span }[] = [
  { belowHz: 9001, aChannel: [8, 31] },
  { belowHz: 15001, aChannel: [12, 43] },
  { belowHz: 26000, aChannel: [16, 85] },
  { belowHz: 40000, aChannel: [30, 189] },
  { belowHz: 50000, aChannel: [32, 240] },
];

const LIMITS: Record<AudioTarget, Limits> = {
  mp3: {
    ratesHz: MPEG_RATES_HZ,
    mostChannels: 2,
    usualKbps: 96,
    kbps: (hz) => ({
      only: hz >= 32000 ? MPEG1_KBPS : MPEG2_KBPS.filter((kbps) => hz >= 16000 || kbps <= 64),
    }),
  },
  aac: {
    ratesHz: [...MPEG_RATES_HZ, 64000, 88200, 96000],
    usualKbps: 96,
    // The format allows six bits a sample, but FFmpeg's encoder finds no use for that many.
    kbps: (hz) => ({ aChannel: [hz > 24000 ? 16 : 8, Math.min(160, Math.floor((4 * hz) / 1000))] }),
  },
  // Opus is always played at 48 kHz, whatever it was made from.
  opus: { ratesHz: [48000], usualKbps: 64, kbps: () => ({ aChannel: [6, 255] }) },
  vorbis: { kbps: (hz) => VORBIS_KBPS.find(({ belowHz }) => hz < belowHz) ?? { only: [] } },
  wav: {},
  aiff: {},
  flac: {},
  alac: {},
};

export const isLossy = (target: AudioTarget): boolean => LIMITS[target].kbps !== undefined;

/** Of two that are as near, the higher. */
export const nearest = (values: number[], wanted: number): number =>
  values.reduce((best, value) => (Math.abs(value - wanted) <= Math.abs(best - wanted) ? value : best));

function ratesOf(target: AudioTarget, { bitrateKbps }: Options): number[] | undefined {
  if (target !== 'vorbis') return LIMITS[target].ratesHz;
  // Above 48 kHz, libvorbis can aim at a quality but not at a bitrate.
  return bitrateKbps ? MPEG_RATES_HZ : [...MPEG_RATES_HZ, 64000, 88200, 96000, 176400, 192000];
}

function rateFor(target: AudioTarget, sourceHz: number, options: Options): number {
  const rates = ratesOf(target, options);
  const asked = options.sampleRateHz;
  // Going up loses nothing.
  if (rates) return nearest(rates, asked ?? rates.find((hz) => hz >= sourceHz) ?? sourceHz);
  const hz = asked ? clamp(asked, ...ANY_RATE_HZ) : sourceHz;
  return target === 'flac' && hz >= FLAC_IN_TENS_FROM_HZ
    ? 10 * Math.round(clamp(hz, ...ANY_RATE_HZ) / 10)
    : hz;
}

function bitrateFor(target: AudioTarget, { sampleRateHz, channels }: Signal, wanted: number) {
  const taken = LIMITS[target].kbps?.(sampleRateHz);
  if (!taken) return undefined;
  if ('aChannel' in taken) return Math.round(channels * clamp(wanted / channels, ...taken.aChannel));
  return taken.only.length > 0 ? nearest(taken.only, wanted) : undefined;
}

/** Sound with less treble needs fewer bits, down to this share of the usual. */
const LEAST_SHARE = 1 / 3;

/** What the options come to for this source: each value as asked, or the nearest that the target takes. */
export function encodingFor(target: AudioTarget, source: Signal, options: Options): Encoding {
  const { mostChannels = Infinity, usualKbps } = LIMITS[target];
  const channels = Math.min(source.channels, mostChannels);
  const signal = { channels, sampleRateHz: rateFor(target, source.sampleRateHz, options) };
  const share = clamp(Math.min(source.sampleRateHz, signal.sampleRateHz) / CD_HZ, LEAST_SHARE, 1);
  const wanted = options.bitrateKbps ?? (usualKbps && nearest(OFFERED_KBPS, usualKbps * channels * share));
  return { ...signal, bitrateKbps: wanted && bitrateFor(target, signal, wanted) };
}

/** Whether lossy sound already is what is asked for. Encoding it again would only make it worse. */
export function passesThrough(
  target: AudioTarget,
  source: Signal & { codec: string },
  options: Options,
): boolean {
  const { bitrateKbps, trimStart, trimEnd } = options;
  const sameCodec = isLossy(target) && source.codec === audioTargets[target].label;
  const sameRate = rateFor(target, source.sampleRateHz, options) === source.sampleRateHz;
  return sameCodec && sameRate && !bitrateKbps && !trimStart && !trimEnd;
}

export const offeredRates = (target: AudioTarget, options: Options): number[] =>
  OFFERED_RATES_HZ.filter((hz) => ratesOf(target, options)?.includes(hz) ?? true);

export const offeredBitrates = (target: AudioTarget, signal: Signal): number[] =>
  OFFERED_KBPS.filter((kbps) => bitrateFor(target, signal, kbps) === kbps);
