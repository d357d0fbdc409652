import { isIso, type VideoFormat } from '../../core/formats/video';
import { Failure } from '../../core/problems';
import { soundTrackOf } from '../audio/inspect';
import type { EngineInput, Task } from '../domain';
import { ffprobe } from '../ffmpeg';
import { pictureStreams, type Probed, type ProbedStream, soundStreams } from '../ffmpeg/probed';
import { hasLocation } from '../ffmpeg/tags';
import type { ReadableSource } from '../io/reader';
import { pictureCodecName } from './codec-names';
import { isCutShort } from './cut-short';
import { type Movie, storedSize } from './movie';
import { timeTracks } from './track-times';

const HDR_TRANSFERS = ['arib-std-b67', 'smpte2084'];
/** The tracks in which GoPro and Street View cameras record where they are. */
const LOCATION_TRACKS = ['gpmd', 'camm'];
const INTERLACED = /^[tb]{2}$/;
const USUAL_FRAME_RATE = 30;
/** A higher rate is the container's clock, reported for want of a frame rate. */
const HIGHEST_FRAME_RATE = 480;

/** Reads "30000/1001" and "4:3". What FFmpeg does not know is "0/0" or "0:1". */
function ratio(text = ''): number | undefined {
  const [numerator, denominator] = text.split(/[/:]/).map(Number);
  return numerator && denominator ? numerator / denominator : undefined;
}

function frameRateOf({ avg_frame_rate, r_frame_rate }: ProbedStream): number {
  const rates = [ratio(avg_frame_rate), ratio(r_frame_rate)];
  return rates.find((rate) => rate && rate <= HIGHEST_FRAME_RATE) ?? USUAL_FRAME_RATE;
}

function shapeOf({ width = 0, height = 0, sample_aspect_ratio, side_data_list = [] }: ProbedStream) {
  const turned = side_data_list.some(({ rotation = 0 }) => Math.round(rotation / 90) % 2 !== 0);
  const pixelShape = ratio(sample_aspect_ratio) ?? 1;
  // WebKitGTK's encoder, like FFmpeg's, makes up for a side that was rounded to even with barely oblong pixels.
  const fromRounding = Math.abs(pixelShape - 1) * Math.min(width, height) <= 2;
  const square = { width: fromRounding ? width : Math.round(width * pixelShape), height };
  return { turned, ...storedSize({ turned }, square) };
}

/** ffprobe would decode several frames to learn how they are reordered, which MP4 and its kin state. */
const KEY_FRAMES_ONLY = ['-skip_frame', 'nointra', '-skip_loop_filter', 'all'];

export const probeVideo = (source: ReadableSource, format: VideoFormat, task: Task): Promise<Probed> =>
  ffprobe(task, source, isIso(format) ? KEY_FRAMES_ONLY : []);

/** Reads a file's headers. There is no `movie` when it holds no picture track. */
export async function describe({ source, format, head }: EngineInput<VideoFormat>, task: Task) {
  const [probed, cutShort] = await Promise.all([
    probeVideo(source, format, task),
    isCutShort(source, format),
  ]);
  if (cutShort) throw new Failure('truncated');
  if (!probed.format) throw new Failure('damaged');
  const [stream] = pictureStreams(probed);
  if (!stream) return { probed };

  const framesPerSecond = frameRateOf(stream);
  const sounds = soundStreams(probed);
  const file = { source, format, probed };
  const { span, endOf } = await timeTracks(file, [stream, ...sounds], 1 / framesPerSecond, task);
  const { width, height, turned } = shapeOf(stream);
  if (!(width && height && span.end > span.start)) throw new Failure('damaged');

  const codec = pictureCodecName(stream, head);
  const interlaced = INTERLACED.test(stream.field_order ?? '');
  const hdr = HDR_TRANSFERS.includes(stream.color_transfer ?? '');
  const dolbyVisionProfile = stream.side_data_list?.find(({ dv_profile }) => dv_profile)?.dv_profile;
  const bitrateKbps = Number(stream.bit_rate) / 1000 || undefined;
  const movie: Movie = {
    ...file,
    span,
    picture: {
      stream,
      codec,
      end: endOf(stream),
      width,
      height,
      turned,
      interlaced,
      hdr,
      dolbyVisionProfile,
      framesPerSecond,
      tick: ratio(stream.time_base) ?? 1 / framesPerSecond,
    },
    sounds: sounds.map((sound) => ({
      stream: sound,
      codec: soundTrackOf(sound).codec,
      end: endOf(sound),
    })),
    info: {
      width,
      height,
      durationSec: span.end - span.start,
      hasLocation:
        hasLocation(probed) ||
        probed.streams.some(({ codec_tag_string = '' }) => LOCATION_TRACKS.includes(codec_tag_string)),
      tracks: [{ kind: 'video', codec, framesPerSecond, hdr, bitrateKbps }, ...sounds.map(soundTrackOf)],
    },
  };
  return { probed, movie };
}
