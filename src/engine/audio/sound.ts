import type { Signal } from '../../core/audio/encoding';
import { Failure } from '../../core/problems';
import type { Task } from '../domain';
import { ffmpeg, ffprobe } from '../ffmpeg';
import { type Probed, type ProbedStream, soundStreams } from '../ffmpeg/probed';
import { says } from '../ffmpeg/signs';
import { type ReadableSource, readAll } from '../io/reader';
import { walkAmr } from './amr';
import { soundCodecName } from './codec-names';

/** How a sample is stored, in FFmpeg's words. */
export type Depth = 's16' | 's24' | 's32' | 'f32' | 'f64';

export const bitsOf = (depth: Depth): number => Number(depth.slice(1));

/** One track that can be decoded. It can be passed to a worker. */
export interface Sound extends Signal {
  source: ReadableSource;
  /** The first of the demuxer's names. */
  container: string;
  stream: ProbedStream;
  /** What holds its samples without loss. Lossy sound has no depth of its own, and counts as 16-bit. */
  depth: Depth;
  /** From the start of the file, which in a video can come before the start of the sound. */
  durationSec: number;
  /** Whether the file's clock does. */
  startsAtZero: boolean;
}

/** A file with sound in it, which may be a video. */
export interface Recording {
  source: ReadableSource;
  probed: Probed;
  sounds: [Sound, ...Sound[]];
  undecodable: ProbedStream[];
}

/** To describe a video, FFmpeg would otherwise decode its first frames. */
export const NO_PICTURES = ['-skip_frame:v', 'all'];

export const probeSound = (source: ReadableSource, task: Task): Promise<Probed> =>
  ffprobe(task, source, NO_PICTURES);

/** The sample entries of FairPlay, Audible and Common Encryption. */
const PROTECTED_TAGS = ['drms', 'aavd', 'enca'];

const isDecodable = ({ sample_fmt, sample_rate, channels }: ProbedStream) =>
  Boolean(sample_fmt && Number(sample_rate) && channels);

function depthOf({ codec_name = '', bits_per_raw_sample, bits_per_sample = 0 }: ProbedStream): Depth {
  if (codec_name.startsWith('pcm_f')) return bits_per_sample > 32 ? 'f64' : 'f32';
  const bits = Number(bits_per_raw_sample) || bits_per_sample;
  if (bits <= 16) return 's16';
  return bits <= 24 ? 's24' : 's32';
}

/** A length guessed from the bitrate can be out by half, so such a file, like one with none, is read through. */
async function durationOf(source: ReadableSource, { format, log }: Probed, stream: ProbedStream, task: Task) {
  const lateBy = Number(stream.start_time) - Number(format?.start_time) || 0;
  const stated = lateBy + Number(stream.duration) || Number(format?.duration);
  if (stated && !says(log, 'lengthEstimated')) return stated;
  if (format?.format_name === 'amr') return walkAmr(await readAll(source)).seconds;
  const args = [...NO_PICTURES, '-i', 'input', '-map', `0:${stream.index}`, '-c', 'copy', '-f', 'null', '-'];
  return (await ffmpeg(task, { args, inputs: { input: source } }, { light: true })).seconds;
}

function whyNoSound({ format, log }: Probed, [stream]: ProbedStream[]): Failure {
  if (format && !stream) return new Failure('no-sound');
  if (stream && !stream.sample_fmt) return new Failure('no-decoder', { codec: soundCodecName(stream) });
  return new Failure(says(log, 'endsInsideHeader') ? 'truncated' : 'damaged');
}

export async function openRecording(source: ReadableSource, task: Task, known?: Probed): Promise<Recording> {
  const probed = known ?? (await probeSound(source, task));
  const streams = soundStreams(probed);
  if (streams.some(({ codec_tag_string = '' }) => PROTECTED_TAGS.includes(codec_tag_string)))
    throw new Failure('sound-protected');

  const open = async (stream: ProbedStream): Promise<Sound> => ({
    source,
    container: probed.format?.format_name.split(',')[0] ?? '',
    stream,
    sampleRateHz: Number(stream.sample_rate),
    channels: Number(stream.channels),
    depth: depthOf(stream),
    durationSec: await durationOf(source, probed, stream, task),
    startsAtZero: Number(probed.format?.start_time) === 0,
  });
  const [first, ...rest] = await Promise.all(streams.filter(isDecodable).map(open));
  if (!first) throw whyNoSound(probed, streams);
  const undecodable = streams.filter((stream) => !isDecodable(stream));
  return { source, probed, sounds: [first, ...rest], undecodable };
}
