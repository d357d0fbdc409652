import type { Encoding, Signal } from '../../core/audio/encoding';
import type { AudioTarget } from '../../core/formats/audio';
import type { Depth } from './sound';

/** How FFmpeg writes a target. */
interface Codec {
  encoder(setting: Encoding & { depth: Depth }): string[];
  muxer(signal: Signal): string[];
  /** Without it, any depth goes in as it is. */
  deepest?: Depth;
}

const atBitrate = (encoder: string, { bitrateKbps }: Encoding) => [
  '-c:a',
  encoder,
  '-b:a',
  `${bitrateKbps}k`,
];

/** FFmpeg's manual finds its fast AAC coder the better one at higher bitrates, and it takes half the time. */
export const usesFastAacCoder = ({ bitrateKbps = 0, channels }: Encoding): boolean =>
  bitrateKbps / channels >= 64;

/** At those bitrates, the tools that save bits by standing noise in for a band, or one channel for both, only harm. */
const FAST_AAC = ['-aac_coder', 'fast', '-aac_pns', '0', '-aac_is', '0'];

/** Windows and many car stereos cannot read ID3v2.4. */
const ID3_VERSION = ['-id3v2_version', '3'];
/** About 160 kbps for stereo at 44.1 kHz. */
const VORBIS_QUALITY = '5';

/** The edit list gives the exact length only if the movie's clock counts samples. */
const m4a = ({ sampleRateHz }: Signal) => ['-f', 'ipod', '-movie_timescale', String(sampleRateHz)];

export const CODECS: Record<AudioTarget, Codec> = {
  mp3: { encoder: (setting) => atBitrate('libmp3lame', setting), muxer: () => ['-f', 'mp3', ...ID3_VERSION] },
  aac: {
    encoder: (setting) => [...atBitrate('aac', setting), ...(usesFastAacCoder(setting) ? FAST_AAC : [])],
    muxer: m4a,
  },
  opus: { encoder: (setting) => atBitrate('libopus', setting), muxer: () => ['-f', 'opus'] },
  vorbis: {
    encoder: (setting) =>
      setting.bitrateKbps ? atBitrate('libvorbis', setting) : ['-c:a', 'libvorbis', '-q:a', VORBIS_QUALITY],
    muxer: () => ['-f', 'ogg'],
  },
  wav: { encoder: ({ depth }) => ['-c:a', `pcm_${depth}le`], muxer: () => ['-f', 'wav'] },
  aiff: {
    encoder: ({ depth }) => ['-c:a', `pcm_${depth}be`],
    muxer: () => ['-f', 'aiff', '-write_id3v2', '1', ...ID3_VERSION],
  },
  flac: {
    encoder: ({ depth }) => ['-c:a', 'flac', '-sample_fmt', depth === 's16' ? 's16' : 's32'],
    muxer: () => ['-f', 'flac'],
    deepest: 's24',
  },
  alac: {
    encoder: ({ depth }) => ['-c:a', 'alac', '-sample_fmt', depth === 's16' ? 's16p' : 's32p'],
    muxer: m4a,
    deepest: 's24',
  },
};

/** The options that read or write bare samples. */
export const rawArgs = (depth: Depth, { sampleRateHz, channels }: Signal): string[] => [
  '-f',
  `${depth}le`,
  '-ar',
  String(sampleRateHz),
  '-ac',
  String(channels),
];
