import { hasMp3Frames, mp3FrameBytes } from '../audio/mpeg';
import type { TrimProblem } from '../trim/range';
import { FORM_AT, hasAnySignature, hasSignature, isoBrands } from './signature';
import type { DomainSpec, InputFormat, Target } from './types';

export type AudioProblem =
  | TrimProblem
  | 'no-decoder'
  | 'no-sound'
  | 'sound-protected'
  | 'too-many-channels'
  | 'sound-too-long'
  | 'sound-cut-short'
  | 'sound-damaged'
  | 'sound-track-skipped'
  | 'sound-only'
  | 'bitrate-adjusted'
  | 'sample-rate-adjusted'
  | 'depth-reduced'
  | 'mixed-to-stereo'
  | 'speakers-changed'
  | 'tags-dropped'
  | 'covers-dropped'
  | 'sound-chapters-dropped';

const OGG_FIRST_PACKET_AT = 28;
const ADTS_SYNC = ['\xff\xf0', '\xff\xf1', '\xff\xf8', '\xff\xf9'];
const SOUND_BRANDS = ['M4A ', 'M4B ', 'M4P '];

// A head tells the container. The engine's `inspect` then names the codec, which is how Apple Lossless is told from
// AAC, and FLAC behind an ID3 tag from MP3. It also hands over the video containers that hold only sound.
const inputs = {
  mp3: {
    label: 'MP3',
    matches: (head) =>
      hasAnySignature(head, ['ID3\x02', 'ID3\x03', 'ID3\x04']) ||
      mp3FrameBytes(head.bytes, 0) > 0 ||
      (head.extension === 'mp3' && hasMp3Frames(head.bytes)),
  },
  aac: {
    label: 'AAC',
    matches: (head) => hasAnySignature(head, ADTS_SYNC) || SOUND_BRANDS.includes(isoBrands(head)[0] ?? ''),
  },
  wav: {
    label: 'WAV',
    matches: (head) =>
      hasAnySignature(head, ['RIFF', 'RIFX', 'RF64', 'BW64']) && hasSignature(head, 'WAVE', FORM_AT),
  },
  aiff: {
    label: 'AIFF',
    matches: (head) => hasSignature(head, 'FORM') && hasAnySignature(head, ['AIFF', 'AIFC'], FORM_AT),
  },
  flac: { label: 'FLAC', matches: (head) => hasAnySignature(head, ['fLaC\0', 'fLaC\x80']) },
  opus: {
    label: 'Opus',
    matches: (head) => hasSignature(head, 'OggS') && hasSignature(head, 'OpusHead', OGG_FIRST_PACKET_AT),
  },
  vorbis: { label: 'Ogg Vorbis', matches: (head) => hasSignature(head, 'OggS\0') },
  alac: { label: 'Apple Lossless', matches: () => false },
  amr: { label: 'AMR', matches: (head) => hasAnySignature(head, ['#!AMR\n', '#!AMR-WB\n']) },
} satisfies Record<string, InputFormat>;

const LOSSLESS = ['trimStart', 'trimEnd', 'sampleRateHz', 'stripLocation'] as const;
const LOSSY = [...LOSSLESS, 'bitrateKbps'] as const;

export const audioTargets = {
  mp3: { label: 'MP3', extension: 'mp3', mime: 'audio/mpeg', options: LOSSY },
  aac: { label: 'AAC', extension: 'm4a', mime: 'audio/mp4', options: LOSSY },
  wav: { label: 'WAV', extension: 'wav', mime: 'audio/x-wav', options: LOSSLESS },
  flac: { label: 'FLAC', extension: 'flac', mime: 'audio/flac', options: LOSSLESS },
  opus: { label: 'Opus', extension: 'opus', mime: 'audio/ogg', options: LOSSY },
  vorbis: { label: 'Vorbis', extension: 'ogg', mime: 'audio/ogg', options: LOSSY },
  aiff: { label: 'AIFF', extension: 'aiff', mime: 'audio/x-aiff', options: LOSSLESS },
  alac: { label: 'ALAC', extension: 'm4a', mime: 'audio/mp4', options: LOSSLESS },
} satisfies Record<string, Target>;

export type AudioFormat = keyof typeof inputs;
export type AudioTarget = keyof typeof audioTargets;

export const isAudioTarget = (target: string): target is AudioTarget => target in audioTargets;

export const audio: DomainSpec = {
  inputs,
  targets: audioTargets,
  allowance: 'audio',
  likeliestTarget: () => 'mp3',
};
