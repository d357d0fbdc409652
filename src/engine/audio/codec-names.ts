import type { AudioFormat } from '../../core/formats/audio';
import type { ProbedStream } from '../ffmpeg/probed';

/** By the first word of FFmpeg's name or, for a codec newer than it, by the container's tag. */
const NAMES: Record<string, string | undefined> = {
  aac: 'AAC',
  ac3: 'Dolby Digital',
  'ac-4': 'Dolby AC-4',
  adpcm: 'ADPCM',
  alac: 'Apple Lossless',
  amr: 'AMR',
  apac: 'Apple Spatial Audio',
  dts: 'DTS',
  eac3: 'Dolby Digital Plus',
  flac: 'FLAC',
  mha1: 'MPEG-H',
  mhm1: 'MPEG-H',
  mp2: 'MP2',
  mp3: 'MP3',
  opus: 'Opus',
  pcm: 'PCM',
  vorbis: 'Vorbis',
};

const idOf = ({ codec_name, codec_tag_string = '' }: ProbedStream) =>
  codec_name?.split('_')[0] ?? codec_tag_string;

export function soundCodecName(stream: ProbedStream): string {
  if (stream.profile?.startsWith('HE-AAC')) return 'HE-AAC';
  return NAMES[idOf(stream)] ?? stream.codec_long_name ?? idOf(stream);
}

const NAMED_BY_CONTAINER: AudioFormat[] = ['wav', 'aiff'];
const NAMED_BY_CODEC: AudioFormat[] = ['mp3', 'aac', 'flac', 'opus', 'vorbis', 'alac', 'amr'];

/** The catalogue's id. Sound that it has no entry for, such as Dolby Digital in Matroska, goes by its codec's name. */
export function formatOf(container: string, stream: ProbedStream): string {
  return (
    NAMED_BY_CONTAINER.find((id) => id === container) ??
    NAMED_BY_CODEC.find((id) => id === idOf(stream)) ??
    soundCodecName(stream)
  );
}
